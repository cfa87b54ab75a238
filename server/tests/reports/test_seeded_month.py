"""Every report of a seeded month against a calculation in exact fractions from the seed data."""

from datetime import date
from fractions import Fraction

import pytest

from tests.support.clock import set_clock
from tests.support.http import get_json, get_results
from tests.support.reports import MARCH, build_range, get_export_rows, get_report, pick_fields
from tests.support.seeded_month import (
    CARD_AMOUNTS,
    HOURLY_COSTS,
    ITEMS,
    SALES,
    SHIFTS,
    STORES,
    format_decimal,
    seed_month,
)


def round_cents(value):
    return Fraction(format_decimal(value))


def calculate_formula_total(line):
    return Fraction(line.quantity) * Fraction(line.item.price)


def calculate_total(line):
    return Fraction(line.printed_total or round_cents(calculate_formula_total(line)))


def calculate_profit(line):
    revenue = calculate_formula_total(line)
    if calculate_total(line) != round_cents(revenue):
        revenue = calculate_total(line)
    return revenue - Fraction(line.quantity) * Fraction(line.item.cost)


def calculate_profit_without_tax(line):
    return calculate_profit(line) / (1 + Fraction(line.item.tax_rate) / 100)


def sum_lines(sales, calculate=calculate_total, **item_values):
    """Sum `calculate(line)` over the lines whose item has `item_values`."""
    return sum(
        calculate(line)
        for sale in sales
        for line in sale.lines
        if all(getattr(line.item, name) == value for name, value in item_values.items())
    )


def calculate_sales_figures(sales):
    return (
        len(sales),
        format_decimal(sum_lines(sales)),
        format_decimal(sum_lines(sales, calculate_profit)),
        format_decimal(sum_lines(sales, calculate_profit_without_tax)),
    )


def calculate_tax(sales, rate):
    share = Fraction(rate) / (100 + Fraction(rate))
    return sum(round_cents(sum_lines([sale], tax_rate=rate) * share) for sale in sales)


def pick_sales_figures(rows):
    return pick_fields(rows, "ticketCount", "salesTotal", "grossProfit", "grossProfitWithoutTax")


class MonthView:
    """March for `store_names`: the seed data that counts, and the matching requests."""

    def __init__(self, client, params, store_names):
        self.client, self.params, self.store_names = client, params, store_names
        self.sales = [
            sale
            for sale in SALES
            if sale.at.month == 3 and sale.store in store_names and not sale.is_voided
        ]

    def sum_minutes(self, name):
        return sum(
            shift[4] for shift in SHIFTS if shift[0] == name and shift[1] in self.store_names
        )

    async def get_report(self, name, **params):
        return await get_report(self.client, name, **self.params, **params)


@pytest.fixture(scope="module")
async def seeded_business(app):
    return await seed_month(app)


@pytest.fixture(params=[None, "High Street"], ids=["all stores", "one store"])
def month(request, seeded_business):
    client, stores = seeded_business
    if request.param is None:
        return MonthView(client, {}, STORES)
    return MonthView(client, {"storeId": stores[request.param]["id"]}, [request.param])


async def test_daily_figures(month):
    report = await month.get_report("daily-sales")

    assert pick_sales_figures(report["rows"]) == [
        calculate_sales_figures([sale for sale in month.sales if sale.at.day == day])
        for day in range(1, 32)
    ]
    assert pick_sales_figures([report["totals"]]) == [calculate_sales_figures(month.sales)]


async def test_weekly_figures(month):
    report = await month.get_report("daily-sales", groupBy="week")

    assert pick_sales_figures(report["rows"]) == [
        calculate_sales_figures([sale for sale in month.sales if first <= sale.at.day <= last])
        for first, last in [(1, 1), (2, 8), (9, 15), (16, 22), (23, 29), (30, 31)]
    ]


async def test_employee_figures(month):
    expected = set()
    for name in ["Ana", "Lucía", "Marcos", None]:
        total = sum_lines([sale for sale in month.sales if sale.seller == name])
        minutes = month.sum_minutes(name)
        per_hour = format_decimal(total * 60 / minutes) if minutes else None
        if total:
            expected.add((name, format_decimal(total), minutes, per_hour))

    report = await month.get_report("employees")

    assert (
        set(pick_fields(report["rows"], "name", "salesTotal", "minutes", "salesPerHour"))
        == expected
    )


async def test_labour_cost(month):
    cost = sum(
        round_cents(Fraction(hourly_cost) * month.sum_minutes(name) / 60)
        for name, hourly_cost in HOURLY_COSTS.items()
    )

    totals = (await month.get_report("employees"))["totals"]

    assert totals["labourCost"] == format_decimal(cost)
    assert totals["labourCostPercent"] == format_decimal(cost * 100 / sum_lines(month.sales), 1)


@pytest.mark.parametrize(
    ("report_name", "attribute"), [("items", "name"), ("categories", "category")]
)
async def test_line_figures(month, report_name, attribute):
    expected = set()
    for name in {getattr(item, attribute) for item in ITEMS}:
        group = {attribute: name}
        total = sum_lines(month.sales, **group)
        profit = sum_lines(month.sales, calculate_profit, **group)
        weight = sum_lines(month.sales, lambda line: Fraction(line.quantity), unit="kg", **group)
        margin = format_decimal(profit * 100 / total, 1)
        expected.add(
            (name, format_decimal(total), format_decimal(weight, 3), format_decimal(profit), margin)
        )

    rows = (await month.get_report(report_name))["rows"]

    assert (
        set(pick_fields(rows, "name", "salesTotal", "weight", "grossProfit", "marginPercent"))
        == expected
    )


async def test_tax_figures(month):
    expected = []
    for rate in ["4", "10", "21"]:
        total, tax = sum_lines(month.sales, tax_rate=rate), calculate_tax(month.sales, rate)
        expected.append((rate, *map(format_decimal, [total - tax, tax, total])))

    report = await month.get_report("taxes")

    assert pick_fields(report["rows"], "rate", "base", "tax", "total") == expected


async def test_payment_method_figures(month):
    totals = {
        method: sum_lines([sale for sale in month.sales if (sale.method or "cash") == method])
        for method in ["cash", "card", "account"]
    }
    declared = sum(map(Fraction, CARD_AMOUNTS.values())) if STORES[0] in month.store_names else 0

    report = await month.get_report("payment-methods")

    assert pick_fields(report["rows"], "method", "salesTotal") == [
        ("cash", format_decimal(totals["cash"] - declared)),
        ("card", format_decimal(totals["card"] + declared)),
        ("account", format_decimal(totals["account"])),
    ]


@pytest.mark.parametrize("export_name", ["sales", "tickets"])
async def test_exported_tax_of_each_day(month, export_name):
    rows = await get_export_rows(month.client, export_name, **month.params)

    for day in range(1, 32):
        sales = [sale for sale in month.sales if sale.at.day == day]
        day_rows = [row for row in rows if row["Date"].startswith(str(date(2026, 3, day)))]
        assert sum(Fraction(row["Total"] or 0) for row in day_rows) == sum_lines(sales)
        assert sum(Fraction(row["Tax"] or 0) for row in day_rows) == sum(
            calculate_tax(sales, rate) for rate in ["4", "10", "21"]
        )


@pytest.mark.parametrize(
    "report_name", ["daily-sales", "employees", "items", "categories", "payment-methods"]
)
async def test_total_agrees_with_the_sales_list(month, report_name):
    summary = await get_json(month.client, "/sales/summary", **MARCH, **month.params)

    report = await month.get_report(report_name)

    assert report["totals"]["salesTotal"] == summary["salesTotal"]


async def test_day_of_the_clock_change_agrees_with_the_dashboard(seeded_business):
    client, stores = seeded_business
    store_id = stores["Market Hall"]["id"]
    with set_clock("2026-03-29T22:00+02:00"):
        dashboard = await get_json(client, "/dashboard", storeId=store_id)

    report = await get_report(client, "daily-sales", build_range("2026-03-29"), storeId=store_id)

    fields = ("date", "salesTotal", "ticketCount")
    assert pick_fields(report["rows"], *fields) == pick_fields([dashboard], *fields)


async def test_cash_agrees_with_the_cash_sessions(seeded_business):
    client, _ = seeded_business
    sessions = await get_results(client, "/cash-sessions", **MARCH)
    uncovered = await get_json(
        client, "/sales/summary", **MARCH, method="cash", hasCashSession=False
    )
    amounts = pick_fields(sessions, "salesTotal", "movementTotal", "correctionTotal")

    cash_row = (await get_report(client, "payment-methods"))["rows"][0]

    assert any(session["correctionTotal"] != "0.00" for session in sessions)
    assert Fraction(cash_row["salesTotal"]) == Fraction(uncovered["salesTotal"]) + sum(
        Fraction(amount) for session_amounts in amounts for amount in session_amounts
    )


@pytest.mark.usefixtures("seeded_business")
async def test_another_business_sees_none_of_the_month(other_business_client):
    for name in ["daily-sales", "employees", "items", "categories", "payment-methods"]:
        assert (await get_report(other_business_client, name))["totals"]["salesTotal"] == "0.00"
    assert (await get_report(other_business_client, "taxes"))["rows"] == []
    for name in ["sales", "tickets", "cash-closings", "stock-value", "hours"]:
        assert await get_export_rows(other_business_client, name) == []
