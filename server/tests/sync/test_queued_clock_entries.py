import asyncio

import pytest

from tests.support.clock import set_clock
from tests.support.http import get_results
from tests.support.sync import (
    build_clock_in,
    build_clock_out,
    list_shifts,
    sync_entries,
    sync_statuses,
)

START = "2026-03-02T08:00:00Z"
END = "2026-03-02T15:00:00Z"


@pytest.fixture
def shift_entries(store):
    return [build_clock_in(store, START), build_clock_out(END)]


async def test_queued_shift_keeps_its_device_times(employee_client, shift_entries):
    await sync_entries(employee_client, *shift_entries)

    [entry] = await get_results(employee_client, "/time-entries")

    assert (entry["clockIn"], entry["minutes"], entry["source"]) == (START, 420, "queued")


async def test_shift_sent_twice_at_once_counts_once(employee_client, shift_entries):
    statuses = await asyncio.gather(
        *(sync_statuses(employee_client, *shift_entries) for _ in range(2))
    )

    assert statuses == [["accepted", "accepted"]] * 2
    assert await list_shifts(employee_client) == [(START, END)]


async def test_overlapping_clock_in_is_rejected(employee_client, store, shift_entries):
    await sync_entries(employee_client, *shift_entries)

    [result] = await sync_entries(employee_client, build_clock_in(store, "2026-03-02T10:00:00Z"))

    assert result["error"]["code"] == "time_entry_overlap"


async def test_clock_out_without_a_clock_in_blocks_no_later_entry(employee_client, shift_entries):
    statuses = await sync_statuses(employee_client, build_clock_out(START), *shift_entries)

    assert statuses == ["rejected", "accepted", "accepted"]


async def test_network_delay_does_not_reverse_the_order_of_a_phones_entries(employee_client, store):
    sent_at = "2026-03-02T08:01:00Z"
    with set_clock("2026-03-02T08:01:12Z"):
        await sync_entries(employee_client, build_clock_in(store, START), sentAt=sent_at)

    with set_clock(sent_at):
        statuses = await sync_statuses(
            employee_client, build_clock_out("2026-03-02T08:00:03Z"), sentAt=sent_at
        )

    assert statuses == ["accepted"]
