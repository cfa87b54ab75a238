from tests.support.clock import set_clock
from tests.support.http import read_json
from tests.support.reports import build_range, get_export_rows, pick_fields
from tests.support.staff import patch_time_entry, record_shift


async def record_morning(client, *, store, day):
    """Record a shift of 4 h 20 min."""
    return await record_shift(
        client, store=store, start=f"{day}T08:00+01:00", end=f"{day}T12:20:30+01:00"
    )


async def test_last_row_of_each_employee_and_month_has_its_total(
    owner_client, employee_client, store
):
    await record_morning(owner_client, store=store, day="2026-03-02")
    for day in ["2026-02-27", "2026-03-02", "2026-03-03"]:
        await record_morning(employee_client, store=store, day=day)

    rows = await get_export_rows(owner_client, "hours", build_range("2026-02-01", "2026-03-31"))

    assert pick_fields(rows, "Employee", "Month", "Clock in", "Hours", "Hours in the month") == [
        ("Ana", "2026-03", "2026-03-02 08:00", "4.33", "4.33"),
        ("Lucía", "2026-02", "2026-02-27 08:00", "4.33", "4.33"),
        ("Lucía", "2026-03", "2026-03-02 08:00", "4.33", ""),
        ("Lucía", "2026-03", "2026-03-03 08:00", "4.33", "8.67"),
    ]


async def test_shift_with_two_edits_lists_both_and_counts_once(
    owner_client, employee_client, store
):
    entry = await record_morning(employee_client, store=store, day="2026-03-02")
    for day, time, reason in [("03", "13:00:30", "Left later"), ("04", "14:00:30", "Cleaning")]:
        with set_clock(f"2026-03-{day}T09:00+01:00"):
            clock_out = f"2026-03-02T{time}+01:00"
            read_json(
                await patch_time_entry(owner_client, entry, clockOut=clock_out, reason=reason)
            )

    rows = await get_export_rows(owner_client, "hours")

    assert pick_fields(rows, "Minutes", "Hours in the month") == [("360", ""), ("", "6.00")]
    assert pick_fields(rows, "Edited", "Edited by", "Reason", "Previous clock out") == [
        ("2026-03-03 09:00", "Ana", "Left later", "2026-03-02 12:20"),
        ("2026-03-04 09:00", "Ana", "Cleaning", "2026-03-02 13:00"),
    ]


async def test_flagged_shift_is_listed_without_hours(owner_client, store):
    await record_shift(
        owner_client, store=store, start="2026-03-02T06:00+01:00", end="2026-03-02T23:00+01:00"
    )

    rows = await get_export_rows(owner_client, "hours")

    assert pick_fields(rows, "Status", "Minutes", "Hours in the month") == [
        ("Needs review", "", "0.00")
    ]
