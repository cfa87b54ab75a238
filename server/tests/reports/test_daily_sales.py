import pytest

from tests.support.accounts import register_owner
from tests.support.clock import set_clock
from tests.support.http import get_results, patch_json
from tests.support.items import create_item
from tests.support.reports import build_range, create_sale_at, get_report, pick_fields


async def test_days_without_sales_are_zero(owner_client, store, item):
    await create_sale_at(owner_client, "2026-03-02T10:00+01:00", store=store, item=item)

    report = await get_report(owner_client, "daily-sales", build_range("2026-03-01", "2026-03-03"))

    assert pick_fields(report["rows"], "date", "salesTotal", "ticketCount", "grossProfit") == [
        ("2026-03-01", "0.00", 0, "0.00"),
        ("2026-03-02", "9.00", 1, "3.75"),
        ("2026-03-03", "0.00", 0, "0.00"),
    ]


async def test_year_has_a_row_per_day_without_grouping(owner_client):
    report = await get_report(owner_client, "daily-sales", build_range("2025-01-01", "2025-12-31"))

    assert len(report["rows"]) == 365


async def test_month_groups_are_clipped_to_the_range(owner_client):
    dates = build_range("2024-01-20", "2024-03-05")

    report = await get_report(owner_client, "daily-sales", dates, groupBy="month")

    assert pick_fields(report["rows"], "date", "lastDate") == [
        ("2024-01-20", "2024-01-31"),
        ("2024-02-01", "2024-02-29"),
        ("2024-03-01", "2024-03-05"),
    ]


async def test_evening_sale_belongs_to_the_local_day(app):
    client = await register_owner(app, timeZone="America/Mexico_City")
    [store] = await get_results(client, "/stores")
    await create_sale_at(
        client, "2026-03-02T19:30-06:00", store=store, item=await create_item(client)
    )

    report = await get_report(client, "daily-sales", build_range("2026-03-02", "2026-03-03"))

    assert pick_fields(report["rows"], "salesTotal") == [("9.00",), ("0.00",)]


async def test_total_profit_is_rounded_once(owner_client, store, item):
    for instant in ["2026-03-01T10:00+01:00", "2026-03-02T10:00+01:00"]:
        await create_sale_at(owner_client, instant, store=store, item=item, quantity="0.101")

    report = await get_report(owner_client, "daily-sales", build_range("2026-03-01", "2026-03-02"))

    assert pick_fields(report["rows"], "grossProfit") == [("0.51",), ("0.51",)]
    assert report["totals"]["grossProfit"] == "1.01"


async def test_profit_keeps_the_cost_and_tax_rate_of_the_sale(owner_client, store, item):
    await create_sale_at(owner_client, "2026-03-02T10:00+01:00", store=store, item=item)
    await patch_json(owner_client, f"/items/{item['id']}", cost="11.00", taxRate="21")

    report = await get_report(owner_client, "daily-sales")

    assert report["totals"] == {
        "salesTotal": "9.00",
        "ticketCount": 1,
        "grossProfit": "3.75",
        "grossProfitWithoutTax": "3.41",
        "marginPercent": "41.7",
    }


@pytest.mark.parametrize(
    ("dates", "expected"),
    [
        (("2026-03-10", "2026-03-10"), ("2026-03-09", "2026-03-09")),
        (("2026-03-02", "2026-03-08"), ("2026-02-23", "2026-03-01")),
        (("2026-03-01", "2026-03-31"), ("2026-02-01", "2026-02-28")),
        (("2026-01-01", "2026-03-31"), ("2025-10-01", "2025-12-31")),
        (("2026-03-01", "2026-03-10"), ("2026-02-19", "2026-02-28")),
    ],
)
async def test_previous_period_has_as_many_days_or_whole_months(owner_client, dates, expected):
    report = await get_report(
        owner_client, "daily-sales", build_range(*dates), includePrevious=True
    )

    assert pick_fields([report["previous"]], "from", "to") == [expected]


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2026-04-01T12:00+02:00", ("9.00", True)),
        ("2026-04-06T00:30+02:00", ("18.00", False)),
    ],
)
async def test_week_in_progress_is_compared_up_to_the_same_local_time(
    owner_client, store, item, now, expected
):
    for instant in ["2026-03-25T11:30+01:00", "2026-03-25T12:30+01:00"]:
        await create_sale_at(owner_client, instant, store=store, item=item)

    with set_clock(now):
        report = await get_report(
            owner_client,
            "daily-sales",
            build_range("2026-03-30", "2026-04-05"),
            includePrevious=True,
        )

    previous = report["previous"]
    assert (previous["salesTotal"], previous["until"] is not None) == expected


async def test_comparison_with_a_shorter_month_excludes_the_current_one(owner_client, store, item):
    await create_sale_at(owner_client, "2026-03-01T10:00+01:00", store=store, item=item)

    with set_clock("2026-03-31T12:00+02:00"):
        report = await get_report(owner_client, "daily-sales", includePrevious=True)

    assert report["previous"]["salesTotal"] == "0.00"
