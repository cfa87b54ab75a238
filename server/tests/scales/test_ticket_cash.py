from sqlalchemy import select

from kilotill.core.database import open_transaction
from kilotill.review.models import ReviewItem
from tests.support.cash import (
    close_cash_session,
    get_cash_session,
    get_expected_cash,
    post_cash_closing,
)
from tests.support.http import get_results, post_json, read_error
from tests.support.scales import build_ticket, list_sale_totals, send_tickets


async def list_review_kinds(client):
    async with open_transaction(client.app.state.engine) as db:
        is_own = ReviewItem.business_id == client.member["businessId"]
        return list(await db.scalars(select(ReviewItem.kind).where(is_own)))


async def test_only_cash_tickets_join_expected_cash(owner_client, store, cash_session):
    tickets = [
        build_ticket(store, at=cash_session["openedAt"], method=method)
        for method in (None, "cash", "card")
    ]

    await send_tickets(owner_client, *tickets)

    session = await get_cash_session(owner_client, session=cash_session)
    assert (session["expected"], session["assumedCashTotal"]) == ("68.00", "9.00")


async def test_ticket_from_before_the_session_joins_none(owner_client, store, cash_session):
    await send_tickets(owner_client, build_ticket(store))

    [sale] = await get_results(owner_client, "/sales")
    assert sale["cashSessionId"] is None
    assert await get_expected_cash(owner_client, session=cash_session) == "50.00"


async def test_total_that_is_not_weight_times_price_stands_and_goes_to_review(owner_client, store):
    await send_tickets(owner_client, build_ticket(store, total="8.50"), build_ticket(store))

    assert await list_sale_totals(owner_client) == ["8.50", "9.00"]
    assert await list_review_kinds(owner_client) == ["totalMismatch"]


async def test_card_amount_at_closing_is_a_negative_movement(owner_client, store, cash_session):
    await send_tickets(owner_client, build_ticket(store, at=cash_session["openedAt"]))

    session = await close_cash_session(
        owner_client, session=cash_session, counted="55.00", scaleCardAmount="4.00"
    )

    assert (session["expected"], session["difference"]) == ("55.00", "0.00")
    assert [movement["amount"] for movement in session["movements"]] == ["-4.00"]


async def test_card_amount_cannot_exceed_tickets_without_a_method(
    owner_client, store, cash_session
):
    await send_tickets(owner_client, build_ticket(store, at=cash_session["openedAt"]))

    response = await post_cash_closing(
        owner_client, session=cash_session, counted="50.00", scaleCardAmount="9.01"
    )

    assert read_error(response) == (422, "scale_card_amount_too_large")


async def test_late_ticket_changes_only_the_adjusted_difference(owner_client, store, cash_session):
    await close_cash_session(owner_client, session=cash_session, counted="59.00")

    await send_tickets(owner_client, build_ticket(store, at=cash_session["openedAt"]))

    session = await get_cash_session(owner_client, session=cash_session)
    assert (session["expected"], session["difference"]) == ("50.00", "9.00")
    assert session["adjustedDifference"] == "0.00"
    assert await list_review_kinds(owner_client) == ["lateSale"]


async def test_card_amount_of_late_tickets_changes_only_the_adjusted_difference(
    owner_client, store, cash_session
):
    await close_cash_session(owner_client, session=cash_session, counted="55.00")
    await send_tickets(owner_client, build_ticket(store, at=cash_session["openedAt"]))

    await post_json(
        owner_client, f"/cash-sessions/{cash_session['id']}/scale-card", scaleCardAmount="4.00"
    )

    session = await get_cash_session(owner_client, session=cash_session)
    assert (session["difference"], session["adjustedDifference"]) == ("5.00", "0.00")
    assert session["movements"] == []
