import asyncio

import pytest

from tests.support.items import get_stock_quantity
from tests.support.scales import build_ticket, get_counts, list_sale_totals, send_tickets


def build_equal_tickets(store, batch):
    """Build equal weighings from `batch`, which lists them as `<time>#<ticket number>`."""
    parts = [text.partition("#") for text in batch.split()]
    return [
        build_ticket(store, at=f"2026-03-14T{time}", ticketNumber=number or None)
        for time, _, number in parts
    ]


async def test_respelled_ticket_is_a_duplicate(owner_client, store):
    await send_tickets(owner_client, build_ticket(store))

    body = await send_tickets(
        owner_client,
        build_ticket(
            store,
            plu="0101",
            weightKg=0.75,
            total=9,
            at="2026-03-14T09:30Z",
            terminalRef="SCALE  1",
        ),
    )

    assert get_counts(body) == {"duplicateCount": 1}


async def test_equal_weighings_on_two_terminals_both_count(owner_client, store):
    await send_tickets(owner_client, build_ticket(store))
    await send_tickets(owner_client, build_ticket(store, terminalRef="Scale 2"))

    assert await list_sale_totals(owner_client) == ["9.00", "9.00"]


@pytest.mark.parametrize(
    ("batches", "expected_count"),
    [
        ([[None, None]], 2),
        ([[None, None], [None, None]], 2),
        ([[None], [None, None, None], [None]], 3),
        ([["1"], ["2"]], 2),
        ([["1", "2"], ["2"], [1], ["002", "3"]], 3),
        ([["1", "1"], ["1", "1"]], 2),
        ([["1", "2"], [None, None]], 2),
        ([[None], ["1"], ["2"], ["1"]], 2),
        ([[None, "1"], [None, "1"]], 2),
    ],
)
async def test_equal_records_count_by_occurrence_and_number(
    owner_client, store, batches, expected_count
):
    for numbers in batches:
        tickets = [build_ticket(store, ticketNumber=number) for number in numbers]
        await send_tickets(owner_client, *tickets)

    assert len(await list_sale_totals(owner_client)) == expected_count


async def test_batch_of_several_chunks_sent_twice_at_once_counts_once(owner_client, store, item):
    tickets = [build_ticket(store)] * 600

    bodies = await asyncio.gather(*(send_tickets(owner_client, *tickets) for _ in range(2)))

    assert sum(body["matchedCount"] for body in bodies) == 600
    assert await get_stock_quantity(owner_client, store=store, item=item) == "-450.000"


@pytest.mark.parametrize(
    ("batches", "expected_count"),
    [
        (["10:30", "10:30:15"], 1),
        (["10:30:15", "10:30"], 1),
        (["10:30:15.250", "10:30:15"], 1),
        (["10:30", "10:30:15", "10:30:15.250"], 1),
        (["10:30:00", "10:30:15"], 2),
        (["10:30:15", "10:30:00"], 2),
        (["10:30:15.250", "10:30:15.900"], 2),
        (["10:30", "10:30:15", "10:30:40"], 2),
        (["10:30:15", "10:30 10:30", "10:30:40"], 2),
        (["10:30#1", "10:30:15#2"], 2),
        (["10:30#1", "10:30:15", "10:30:15#1"], 1),
        (["10:30:15 10:30:40", "10:30#10 10:30#9", "10:30:15#9", "10:30:40#10"], 2),
        (["10:30#10 10:30#9", "10:30:40 10:30:15", "10:30:15#9", "10:30:40#10"], 2),
        (["10:30:15", "10:30#1 10:30#2", "10:30:40#2"], 2),
        (["10:30:15", "10:30 10:30", "10:30#1 10:30#2", "10:30:15#1"], 2),
        (["10:30#1", "10:30 10:30", "10:30:15", "10:30:15#1 10:30:40#2"], 2),
    ],
)
async def test_reports_of_one_weighing_in_different_detail_count_once(
    owner_client, store, batches, expected_count
):
    for batch in batches * 2:
        await send_tickets(owner_client, *build_equal_tickets(store, batch))

    assert len(await list_sale_totals(owner_client)) == expected_count


async def test_equal_tickets_over_several_chunks_gain_their_seconds(owner_client, store):
    await send_tickets(owner_client, *build_equal_tickets(store, "10:30 " * 550))

    body = await send_tickets(owner_client, *build_equal_tickets(store, "10:30:15 10:30:40 " * 300))

    assert get_counts(body) == {"duplicateCount": 550, "matchedCount": 50}
