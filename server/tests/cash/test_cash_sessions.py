import asyncio
from uuid import uuid4

from tests.support.cash import (
    close_cash_session,
    get_cash_session,
    get_expected_cash,
    open_cash_session,
    post_cash_closing,
    post_cash_session,
)
from tests.support.http import get_results, read_error, read_invalid_fields
from tests.support.sales import create_sale

BLIND_FIELDS = {"id", "storeId", "status", "openedAt", "closedAt"}


async def test_cash_sale_raises_expected_cash(owner_client, store, item, cash_session):
    await create_sale(owner_client, store=store, item=item, quantity="0.750", method="cash")

    assert await get_expected_cash(owner_client, session=cash_session) == "59.00"


async def test_card_sale_leaves_expected_cash_unchanged(owner_client, store, item, cash_session):
    await create_sale(owner_client, store=store, item=item, method="card")

    assert await get_expected_cash(owner_client, session=cash_session) == "50.00"


async def test_negative_float_is_refused(owner_client, store):
    response = await post_cash_session(owner_client, store=store, openingFloat="-1")

    assert read_invalid_fields(response) == ["openingFloat"]


async def test_store_has_one_open_session(owner_client, store, cash_session):
    response = await post_cash_session(owner_client, store=store)

    assert read_error(response) == (422, "cash_session_already_open")


async def test_parallel_openings_create_one_session(owner_client, store):
    await asyncio.gather(*(post_cash_session(owner_client, store=store) for _ in range(4)))

    assert len(await get_results(owner_client, "/cash-sessions")) == 1


async def test_each_store_has_its_own_session(owner_client, second_store, cash_session):
    assert (await post_cash_session(owner_client, store=second_store)).status_code == 201


async def test_repeated_opening_returns_the_same_session(owner_client, store):
    client_id = str(uuid4())
    session = await open_cash_session(owner_client, store=store, clientId=client_id)

    assert await open_cash_session(owner_client, store=store, clientId=client_id) == session


async def test_difference_is_counted_minus_expected(owner_client, store, item, cash_session):
    await create_sale(owner_client, store=store, item=item, quantity="0.750", method="cash")

    session = await close_cash_session(owner_client, session=cash_session, counted="58.00")

    assert (session["status"], session["difference"]) == ("closed", "-1.00")


async def test_repeated_closing_returns_the_same_session(owner_client, cash_session):
    session = await close_cash_session(owner_client, session=cash_session, counted="50.00")

    assert await close_cash_session(owner_client, session=cash_session, counted="50.00") == session


async def test_closed_session_cannot_be_recounted(owner_client, cash_session):
    session = await close_cash_session(owner_client, session=cash_session, counted="49.00")

    response = await post_cash_closing(owner_client, session=cash_session, counted="50.00")

    assert read_error(response) == (422, "cash_session_closed")
    assert await get_cash_session(owner_client, session=cash_session) == session


async def test_list_filters_by_status(owner_client, store, cash_session):
    await close_cash_session(owner_client, session=cash_session, counted="50.00")
    await open_cash_session(owner_client, store=store)

    sessions = await get_results(owner_client, "/cash-sessions", status="closed")

    assert [session["id"] for session in sessions] == [cash_session["id"]]


async def test_employee_opens_without_seeing_figures(employee_client, store):
    assert set(await open_cash_session(employee_client, store=store)) == BLIND_FIELDS


async def test_employee_closes_with_a_blind_count(employee_client, cash_session):
    session = await close_cash_session(employee_client, session=cash_session, counted="40.00")

    assert set(session) == BLIND_FIELDS


async def test_employee_cannot_read_a_session(employee_client, cash_session):
    assert (await employee_client.get(f"/cash-sessions/{cash_session['id']}")).status_code == 403


async def test_other_business_cannot_read_session(other_business_client, cash_session):
    response = await other_business_client.get(f"/cash-sessions/{cash_session['id']}")

    assert response.status_code == 404


async def test_other_business_cannot_open_session(other_business_client, store):
    assert (await post_cash_session(other_business_client, store=store)).status_code == 404


async def test_other_business_cannot_close_session(other_business_client, cash_session):
    response = await post_cash_closing(other_business_client, session=cash_session, counted="0")

    assert response.status_code == 404
