from datetime import date, datetime

import pytest

from kilotill.core.dates import get_now
from kilotill.scales.clocks import get_latest_ticket_date
from tests.support.http import get_results, post_json
from tests.support.scales import build_ticket, get_counts, list_tickets, send_tickets

FUTURE_TIME = "2099-01-01T10:00:00"


async def list_sale_instants(client):
    return [datetime.fromisoformat(sale["at"]) for sale in await get_results(client, "/sales")]


@pytest.mark.parametrize(
    ("now", "expected"),
    [("2026-03-14T21:59+01:00", date(2026, 3, 14)), ("2026-03-14T22:00+01:00", date(2026, 3, 15))],
)
def test_next_day_is_accepted_only_shortly_before_midnight(now, expected):
    assert get_latest_ticket_date(datetime.fromisoformat(now), "Europe/Madrid") == expected


async def test_future_ticket_is_sold_at_the_time_of_its_arrival(owner_client, store):
    sent_at = get_now()

    body = await send_tickets(owner_client, build_ticket(store, at=FUTURE_TIME))

    [sold_at] = await list_sale_instants(owner_client)
    assert get_counts(body) == {"matchedCount": 1, "futureCount": 1}
    assert sent_at <= sold_at <= get_now()


async def test_future_ticket_keeps_its_own_time_and_is_marked(owner_client, store):
    await send_tickets(owner_client, build_ticket(store, at=FUTURE_TIME))

    [ticket] = await list_tickets(owner_client)
    assert (ticket["at"], ticket["hasFutureDate"]) == ("2099-01-01T09:00:00Z", True)


async def test_future_ticket_sent_again_is_a_duplicate(owner_client, store):
    await send_tickets(owner_client, build_ticket(store, at=FUTURE_TIME))

    body = await send_tickets(owner_client, build_ticket(store, at=FUTURE_TIME))

    assert get_counts(body) == {"duplicateCount": 1}


async def test_future_ticket_matched_later_keeps_the_time_of_its_arrival(owner_client, store, item):
    await send_tickets(owner_client, build_ticket(store, at=FUTURE_TIME, plu=900))
    [ticket] = await list_tickets(owner_client)
    matched_at = get_now()

    await post_json(owner_client, f"/scale/tickets/{ticket['id']}/match", itemId=item["id"])

    [sold_at] = await list_sale_instants(owner_client)
    assert sold_at < matched_at


async def test_wrong_clock_is_reported_once_per_scale(owner_client, store, monkeypatch):
    monkeypatch.setattr(
        "kilotill.scales.ingestion.get_now", lambda: datetime.fromisoformat("2026-03-14T12:00Z")
    )

    for number in ("1", "2"):
        await send_tickets(owner_client, build_ticket(store, at=FUTURE_TIME, ticketNumber=number))

    [review_item] = await get_results(owner_client, "/review-items")
    assert review_item["message"].startswith(
        "A scale (Scale 1, Market Hall) sent tickets dated in the future, such as on 1 Jan 2099."
    )
