"""Monday's entry is left open on one phone, and another phone queues Tuesday's shift."""

import pytest

from tests.support.http import read_error, read_json
from tests.support.staff import patch_time_entry, post_clock_out, record_shift
from tests.support.sync import (
    accept_review_items,
    build_clock_in,
    build_clock_out,
    list_review_items,
    list_shifts,
    post_review_decision,
    sync_entries,
)

MONDAY_SHIFT = ("2026-03-02T08:00:00Z", "2026-03-02T15:00:00Z")
TUESDAY_SHIFT = ("2026-03-03T08:00:00Z", "2026-03-03T15:00:00Z")


@pytest.fixture(autouse=True)
async def open_entry(employee_client, store):
    return await record_shift(employee_client, store=store, start=MONDAY_SHIFT[0])


@pytest.fixture
def tuesday_entries(store):
    return [build_clock_in(store, TUESDAY_SHIFT[0]), build_clock_out(TUESDAY_SHIFT[1])]


async def test_queued_shift_is_recorded_whole_once_the_open_entry_is_corrected(
    owner_client, employee_client, open_entry, tuesday_entries
):
    await sync_entries(employee_client, *tuesday_entries)
    read_json(await patch_time_entry(owner_client, open_entry, clockOut=MONDAY_SHIFT[1]))

    await accept_review_items(owner_client)

    assert (await list_shifts(employee_client))[1:] == [TUESDAY_SHIFT]


@pytest.mark.parametrize("has_clocked_out", [False, True])
async def test_clock_in_inside_a_flagged_entry_cannot_be_accepted(
    owner_client, employee_client, tuesday_entries, has_clocked_out
):
    await sync_entries(employee_client, *tuesday_entries)
    if has_clocked_out:
        read_json(await post_clock_out(employee_client))
    clock_in, *_ = await list_review_items(owner_client)

    response = await post_review_decision(owner_client, clock_in, "accept")

    assert read_error(response) == (422, "flagged_entry_pending")


async def test_second_clock_in_of_a_shift_does_not_block_its_clock_out(employee_client, store):
    second_clock_in = build_clock_in(store, "2026-03-02T08:05:00Z")

    await sync_entries(employee_client, second_clock_in, build_clock_out(MONDAY_SHIFT[1]))

    assert [clock_out for _, clock_out in await list_shifts(employee_client)] == [MONDAY_SHIFT[1]]
