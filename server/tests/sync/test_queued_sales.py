import asyncio

import pytest

from tests.support.accounts import create_employee
from tests.support.cash import close_cash_session, get_cash_session, get_expected_cash
from tests.support.http import get_results, patch_json, post_json, read_invalid_fields
from tests.support.sales import build_line, list_sale_ids
from tests.support.sync import (
    build_sale_entry,
    list_review_items,
    list_review_kinds,
    sync_entries,
    sync_statuses,
)

PAST_INSTANT = "2026-03-02T10:00:00Z"


@pytest.fixture
def entry(store, item):
    """A cash sale of 9.00 from before any session."""
    return build_sale_entry(store=store, item=item, method="cash", device_time=PAST_INSTANT)


async def test_tickets_are_numbered_in_the_order_of_the_queue(owner_client, store, item):
    entries = [build_sale_entry(store=store, item=item) for _ in range(3)]

    results = await sync_entries(owner_client, *entries)

    assert results == [
        {"clientId": entry["clientId"], "status": "accepted", "ticketNumber": number}
        for entry, number in zip(entries, [1, 2, 3], strict=True)
    ]


async def test_sale_is_recorded_at_its_device_time_as_its_author(employee_client, entry):
    await sync_entries(employee_client, entry)

    [sale] = await get_results(employee_client, "/sales")

    assert (sale["at"], sale["memberId"]) == (PAST_INSTANT, employee_client.member["id"])


async def test_same_queue_sent_twice_at_once_counts_once(owner_client, entry):
    statuses = await asyncio.gather(*(sync_statuses(owner_client, entry) for _ in range(2)))

    assert statuses == [["accepted"], ["accepted"]]
    assert len(await list_sale_ids(owner_client)) == 1


async def test_entry_repeated_within_a_batch_counts_once(owner_client, entry):
    await sync_entries(owner_client, entry, entry)

    assert len(await list_sale_ids(owner_client)) == 1


async def test_sale_whose_response_was_lost_counts_once(owner_client, entry, cash_session):
    await post_json(owner_client, "/sales", **entry["payload"])

    assert await sync_statuses(owner_client, entry) == ["accepted"]
    assert await get_expected_cash(owner_client, session=cash_session) == "59.00"


@pytest.mark.parametrize(
    "damage",
    [
        {"payload": {"lines": "\x00"}},
        {"payload": None},
        {"payload": [1]},
        {"type": "refund"},
        {"type": {"nested": 1}},
        {"deviceTime": "yesterday"},
    ],
)
async def test_malformed_entry_fails_alone(owner_client, store, item, damage):
    entries = [build_sale_entry(store=store, item=item) for _ in range(3)]
    entries[1].update(damage)

    assert await sync_statuses(owner_client, *entries) == ["accepted", "rejected", "accepted"]
    assert await list_review_kinds(owner_client) == ["rejectedEntry"]


async def test_rejection_leaves_no_gap_in_ticket_numbers(owner_client, store, item):
    unknown_item = {**item, "id": store["id"]}
    entries = [build_sale_entry(store=store, item=sold) for sold in [item, unknown_item, item]]

    results = await sync_entries(owner_client, *entries)

    assert [result.get("ticketNumber") for result in results] == [1, None, 2]


async def test_rejection_sent_twice_is_reviewed_once(owner_client, entry):
    entry["payload"]["lines"] = []

    results = [await sync_entries(owner_client, entry) for _ in range(2)]

    assert results[0] == results[1]
    assert await list_review_kinds(owner_client) == ["rejectedEntry"]


async def test_rejection_does_not_consume_the_client_id(owner_client, entry):
    await sync_entries(owner_client, {**entry, "payload": {}})

    assert await sync_statuses(owner_client, entry) == ["accepted"]
    assert await list_review_kinds(owner_client) == []


async def test_batch_over_200_entries_is_refused(owner_client, entry):
    response = await owner_client.post("/sync", json={"entries": [entry] * 201})

    assert read_invalid_fields(response) == ["entries"]


async def test_differing_price_is_recorded_as_charged(owner_client, store, item):
    entry = build_sale_entry(store=store, lines=[build_line(item, "1", price="11.00")])

    await sync_entries(owner_client, entry)

    assert [sale["total"] for sale in await get_results(owner_client, "/sales")] == ["11.00"]


async def test_differing_price_goes_to_review(owner_client, item, entry):
    await patch_json(owner_client, f"/items/{item['id']}", price="13.00")

    await sync_entries(owner_client, entry)

    [review_item] = await list_review_items(owner_client)
    assert review_item["message"] == "Mince was charged at €12.00, but its price is €13.00."


async def test_sale_of_a_since_archived_item_is_accepted(owner_client, item, entry):
    await patch_json(owner_client, f"/items/{item['id']}", active=False)

    assert await sync_statuses(owner_client, entry) == ["accepted"]


async def test_sale_of_a_member_who_may_not_sell_is_rejected(owner_client, entry):
    client = await create_employee(owner_client, can_sell=False)

    [result] = await sync_entries(client, entry)

    assert result["error"]["code"] == "selling_not_allowed"


async def test_sale_in_another_business_is_rejected(owner_client, other_business_client, entry):
    [result] = await sync_entries(other_business_client, entry)

    assert result["error"]["code"] == "not_found"
    assert await list_sale_ids(owner_client) == []


async def test_queued_cash_sales_join_the_open_session(owner_client, store, item, cash_session):
    entries = [build_sale_entry(store=store, item=item, method="cash") for _ in range(2)]
    await sync_entries(owner_client, *entries)

    session = await close_cash_session(owner_client, session=cash_session, counted="68.00")

    assert (session["salesTotal"], session["difference"]) == ("18.00", "0.00")


async def test_cash_sale_that_no_session_covered_is_listed(owner_client, entry, cash_session):
    await sync_entries(owner_client, entry)

    assert len(await list_sale_ids(owner_client, hasCashSession=False)) == 1
    assert await get_expected_cash(owner_client, session=cash_session) == "50.00"


async def test_late_sale_changes_only_the_adjusted_difference(owner_client, entry, cash_session):
    await close_cash_session(owner_client, session=cash_session, counted="59.00")

    await sync_entries(owner_client, {**entry, "deviceTime": cash_session["openedAt"]})

    session = await get_cash_session(owner_client, session=cash_session)
    assert (session["expected"], session["difference"]) == ("50.00", "9.00")
    assert session["adjustedDifference"] == "0.00"
    assert [(row["kind"], row["amount"]) for row in session["corrections"]] == [
        ("lateSale", "9.00")
    ]


async def test_late_sales_of_one_session_are_reviewed_once(owner_client, store, item, cash_session):
    entries = [build_sale_entry(store=store, item=item, method="cash") for _ in range(2)]
    await close_cash_session(owner_client, session=cash_session, counted="68.00")

    for entry in entries:
        await sync_entries(owner_client, entry)

    assert await list_review_kinds(owner_client) == ["lateSale"]
