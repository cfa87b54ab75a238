from tests.support.clock import set_clock
from tests.support.http import read_json
from tests.support.reports import create_sale_at, get_report, pick_fields
from tests.support.staff import patch_time_entry, record_shift

LONG_SHIFT = {"start": "2026-03-02T06:00+01:00", "end": "2026-03-02T23:00:30+01:00"}


async def test_sales_per_hour_is_null_without_hours(owner_client, store, item):
    await create_sale_at(owner_client, "2026-03-02T10:00+01:00", store=store, item=item)

    report = await get_report(owner_client, "employees")

    assert pick_fields(report["rows"], "memberId", "salesTotal", "minutes", "salesPerHour") == [
        (owner_client.member["id"], "9.00", 0, None)
    ]


async def test_shift_over_16_hours_is_not_counted(owner_client, employee_client, store):
    await record_shift(employee_client, store=store, **LONG_SHIFT)

    report = await get_report(owner_client, "employees")

    assert pick_fields([report["totals"]], "minutes", "flaggedShiftCount") == [(0, 1)]


async def test_reviewed_long_shift_is_counted(owner_client, employee_client, store):
    entry = await record_shift(employee_client, store=store, **LONG_SHIFT)
    read_json(await patch_time_entry(owner_client, entry))

    report = await get_report(owner_client, "employees")

    assert pick_fields([report["totals"]], "minutes", "flaggedShiftCount") == [(1020, 0)]


async def test_shift_in_progress_is_neither_counted_nor_flagged(owner_client, store):
    await record_shift(owner_client, store=store, start="2026-03-02T08:00+01:00")

    with set_clock("2026-03-02T12:00+01:00"):
        report = await get_report(owner_client, "employees")

    assert pick_fields(report["rows"], "minutes", "flaggedShiftCount") == [(0, 0)]
