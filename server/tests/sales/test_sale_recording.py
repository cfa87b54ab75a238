"""Batches and sales that have already happened, recorded through the service."""

from decimal import Decimal

from kilotill.core.errors import NotFoundError
from tests.support.cash import close_cash_session, get_cash_session, get_expected_cash
from tests.support.sales import build_line, build_sale, record_past_sales

PAST_INSTANT = "2026-03-02T10:00:00Z"


async def test_refused_draft_affects_no_other(owner_client, store, item):
    unknown_item = {**item, "id": store["id"]}
    bodies = [build_sale(store=store, item=entry) for entry in [item, unknown_item, item]]

    first, second, third = await record_past_sales(
        owner_client, bodies=bodies, occurred_at=PAST_INSTANT
    )

    assert (first.ticket_number, type(second), third.ticket_number) == (1, NotFoundError, 2)


async def test_client_id_repeated_within_a_batch_counts_once(owner_client, store, item):
    bodies = [build_sale(store=store, item=item)] * 2

    first, second = await record_past_sales(owner_client, bodies=bodies, occurred_at=PAST_INSTANT)

    assert first.id == second.id


async def test_past_sale_keeps_the_price_charged(owner_client, store, item):
    body = build_sale(store=store, lines=[build_line(item, "1", price="11.00")])

    [sale] = await record_past_sales(owner_client, bodies=[body], occurred_at=PAST_INSTANT)

    assert sale.total == Decimal("11.00")


async def test_cash_sale_from_before_the_opening_joins_no_session(
    owner_client, store, item, cash_session
):
    body = build_sale(store=store, item=item, method="cash")

    [sale] = await record_past_sales(owner_client, bodies=[body], occurred_at=PAST_INSTANT)

    assert sale.cash_session_id is None
    assert await get_expected_cash(owner_client, session=cash_session) == "50.00"


async def test_late_sale_changes_only_the_adjusted_difference(
    owner_client, store, item, cash_session
):
    await close_cash_session(owner_client, session=cash_session, counted="59.00")
    body = build_sale(store=store, item=item, method="cash")

    await record_past_sales(owner_client, bodies=[body], occurred_at=cash_session["openedAt"])

    session = await get_cash_session(owner_client, session=cash_session)
    assert (session["expected"], session["difference"]) == ("50.00", "9.00")
    assert session["adjustedDifference"] == "0.00"
    assert [(row["kind"], row["amount"]) for row in session["corrections"]] == [
        ("lateSale", "9.00")
    ]
