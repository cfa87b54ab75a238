import asyncio
from uuid import uuid4

import pytest

from tests.support.cash import close_cash_session, get_expected_cash, post_cash_movement
from tests.support.http import read_error, read_invalid_fields


@pytest.mark.parametrize(("amount", "expected"), [("20.00", "70.00"), ("-1.50", "48.50")])
async def test_movement_changes_expected_cash(owner_client, cash_session, amount, expected):
    await post_cash_movement(owner_client, session=cash_session, amount=amount)

    assert await get_expected_cash(owner_client, session=cash_session) == expected


async def test_parallel_movements_all_count(owner_client, cash_session):
    await asyncio.gather(
        *(post_cash_movement(owner_client, session=cash_session, amount="1") for _ in range(5))
    )

    assert await get_expected_cash(owner_client, session=cash_session) == "55.00"


async def test_repeated_movement_counts_once(owner_client, cash_session):
    options = {"session": cash_session, "clientId": str(uuid4()), "amount": "-10.00"}

    responses = [await post_cash_movement(owner_client, **options) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert await get_expected_cash(owner_client, session=cash_session) == "40.00"


async def test_client_id_with_another_amount_is_refused(owner_client, cash_session):
    options = {"session": cash_session, "clientId": str(uuid4())}
    await post_cash_movement(owner_client, amount="-10.00", **options)

    response = await post_cash_movement(owner_client, amount="-20.00", **options)

    assert read_error(response) == (422, "client_id_reused")


@pytest.mark.parametrize(("field", "value"), [("amount", "0"), ("amount", "1.001"), ("reason", "")])
async def test_invalid_value_is_refused_at_its_field(owner_client, cash_session, field, value):
    response = await post_cash_movement(owner_client, session=cash_session, **{field: value})

    assert read_invalid_fields(response) == [field]


async def test_closed_session_takes_no_movement(owner_client, cash_session):
    await close_cash_session(owner_client, session=cash_session, counted="50.00")

    response = await post_cash_movement(owner_client, session=cash_session)

    assert read_error(response) == (422, "cash_session_closed")


async def test_employee_cannot_move_cash(employee_client, cash_session):
    assert (await post_cash_movement(employee_client, session=cash_session)).status_code == 403


async def test_other_business_cannot_move_cash(other_business_client, cash_session):
    response = await post_cash_movement(other_business_client, session=cash_session)

    assert response.status_code == 404
