from uuid import UUID

import pytest

from kilotill.core.database import open_transaction
from kilotill.events.service import get_pending_events
from kilotill.time_entries.flags import notify_overdue_entries
from kilotill.time_entries.queries import count_clocked_in_members, count_flagged_entries
from tests.support.clock import set_clock
from tests.support.http import get_json, get_results, read_json
from tests.support.staff import patch_time_entry, post_clock_in, post_clock_out, record_shift


@pytest.fixture
async def open_entry(employee_client, store):
    return await record_shift(employee_client, store=store, start="2024-01-15T07:00:00Z")


@pytest.fixture
async def long_entry(employee_client, open_entry):
    with set_clock("2024-01-16T00:00:50Z"):
        return read_json(await post_clock_out(employee_client))


async def get_total_minutes(client):
    return (await get_json(client, "/time-entries/weekly-totals"))["totalMinutes"]


@pytest.mark.parametrize(
    ("now", "expected_flag"), [("2024-01-15T22:59Z", False), ("2024-01-15T23:01Z", True)]
)
async def test_open_entry_is_flagged_after_sixteen_hours(
    owner_client, open_entry, now, expected_flag
):
    with set_clock(now):
        entry = await get_json(owner_client, f"/time-entries/{open_entry['id']}")

    assert entry["isFlagged"] is expected_flag


async def test_flag_remains_after_clocking_out(long_entry):
    assert (long_entry["minutes"], long_entry["isFlagged"]) == (1020, True)


async def test_flagged_entry_counts_in_no_total(employee_client, long_entry):
    with set_clock("2024-01-16T10:00Z"):
        summary = await get_json(employee_client, "/time-entries/summary")

    assert (summary["weekMinutes"], await get_total_minutes(employee_client)) == (0, 0)


async def test_employee_can_clock_in_after_a_flagged_entry(employee_client, store, long_entry):
    assert (await post_clock_in(employee_client, store=store)).status_code == 201


async def test_confirmed_entry_counts(owner_client, employee_client, long_entry):
    entry = read_json(await patch_time_entry(owner_client, long_entry, reason="Stock count"))

    assert (entry["isFlagged"], await get_total_minutes(employee_client)) == (False, 1020)


async def test_owner_closes_a_flagged_entry(owner_client, open_entry):
    entry = read_json(
        await patch_time_entry(owner_client, open_entry, clockOut="2024-01-15T14:00:50Z")
    )

    assert (entry["isFlagged"], entry["edited"], entry["minutes"]) == (False, True, 420)


async def test_edit_of_an_open_entry_does_not_prevent_its_flag(
    owner_client, employee_client, open_entry
):
    await patch_time_entry(owner_client, open_entry, clockIn="2024-01-15T06:30Z")

    assert read_json(await post_clock_out(employee_client))["isFlagged"] is True


async def test_list_filters_flagged_entries(owner_client, store, long_entry):
    await post_clock_in(owner_client, store=store)

    entries = await get_results(owner_client, "/time-entries", isFlagged=True)

    assert [entry["memberName"] for entry in entries] == ["Lucía"]


async def test_counts_of_flagged_entries_and_clocked_in_members(
    engine, owner_client, store, open_entry
):
    await post_clock_in(owner_client, store=store)
    business_id = UUID(owner_client.member["businessId"])

    async with open_transaction(engine) as db:
        assert await count_flagged_entries(db, business_id=business_id) == 1
        assert await count_clocked_in_members(db, business_id=business_id) == 2


async def test_overdue_entry_is_notified_once(engine, open_entry):
    async with open_transaction(engine) as db:
        await notify_overdue_entries(db)
        await notify_overdue_entries(db)

    events = [event for event in get_pending_events(db) if UUID(open_entry["id"]) in event.ids]
    assert [event.type for event in events] == ["timeEntry.flagged"]
