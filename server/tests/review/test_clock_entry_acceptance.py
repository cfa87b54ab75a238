import pytest

from tests.support.http import read_error
from tests.support.sync import (
    accept_review_items,
    build_clock_in,
    build_clock_out,
    list_review_items,
    list_shifts,
    post_review_decision,
    sync_entries,
)


def build_instant(hour):
    return f"2026-03-02T{hour:02}:00:00Z"


@pytest.fixture(autouse=True)
async def recorded_shift(employee_client, store):
    """A shift from 10:00 to 15:00."""
    await sync_entries(
        employee_client,
        build_clock_in(store, build_instant(10)),
        build_clock_out(build_instant(15)),
    )


async def list_shift_hours(client):
    return [(start[11:13], end[11:13]) for start, end in await list_shifts(client)]


@pytest.mark.parametrize(
    ("hour", "expected"), [(9, [("09", "10"), ("10", "15")]), (11, [("10", "15")])]
)
async def test_clock_in_adds_only_uncovered_time(
    owner_client, employee_client, store, hour, expected
):
    await sync_entries(employee_client, build_clock_in(store, build_instant(hour)))

    await accept_review_items(owner_client)

    assert await list_shift_hours(employee_client) == expected


async def test_clock_out_moves_the_end_of_its_shift(owner_client, employee_client):
    await sync_entries(employee_client, build_clock_out(build_instant(16)))

    await accept_review_items(owner_client)

    assert await list_shift_hours(employee_client) == [("10", "16")]


async def test_earlier_shift_from_another_phone_is_recorded_whole(
    owner_client, employee_client, store
):
    await sync_entries(
        employee_client, build_clock_in(store, build_instant(5)), build_clock_out(build_instant(7))
    )

    await accept_review_items(owner_client)

    assert await list_shift_hours(employee_client) == [("05", "07"), ("10", "15")]


async def test_clock_out_cannot_be_accepted_before_its_clock_in(
    owner_client, employee_client, store
):
    await sync_entries(
        employee_client, build_clock_in(store, build_instant(5)), build_clock_out(build_instant(7))
    )
    _, clock_out = await list_review_items(owner_client)

    response = await post_review_decision(owner_client, clock_out, "accept")

    assert read_error(response) == (422, "earlier_clock_entry_pending")
