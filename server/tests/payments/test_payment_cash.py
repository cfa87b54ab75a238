import pytest

from tests.support.cash import (
    close_cash_session,
    get_cash_session,
    get_expected_cash,
    open_cash_session,
)
from tests.support.http import read_error
from tests.support.treasury import create_payment, post_payment, post_reversal, reverse_payment


@pytest.fixture
def parties(customer, supplier, invoice):
    return {"customer": customer, "supplier": supplier}


@pytest.fixture
def pay_and_close(owner_client, cash_session):
    async def create_closed_payment(party, counted="50.00"):
        payment = await create_payment(owner_client, party=party, amount="20", session=cash_session)
        await close_cash_session(owner_client, session=cash_session, counted=counted)
        return payment

    return create_closed_payment


@pytest.mark.parametrize(("party", "expected"), [("customer", "70.00"), ("supplier", "30.00")])
async def test_cash_payment_changes_expected_cash(
    owner_client, cash_session, parties, party, expected
):
    await create_payment(owner_client, party=parties[party], amount="20", session=cash_session)

    assert await get_expected_cash(owner_client, session=cash_session) == expected


async def test_cash_without_a_session_leaves_the_till_alone(owner_client, cash_session, customer):
    await create_payment(owner_client, party=customer, amount="20", method="cash")

    assert await get_expected_cash(owner_client, session=cash_session) == "50.00"


async def test_card_payment_cannot_name_a_session(owner_client, cash_session, customer):
    response = await post_payment(
        owner_client, party=customer, amount="20", session=cash_session, method="card"
    )

    assert read_error(response) == (422, "cash_session_not_allowed")


async def test_closed_session_takes_no_payment(owner_client, cash_session, customer):
    await close_cash_session(owner_client, session=cash_session, counted="50.00")

    response = await post_payment(owner_client, party=customer, amount="20", session=cash_session)

    assert read_error(response) == (422, "cash_session_closed")


@pytest.mark.parametrize("party", ["customer", "supplier"])
async def test_reversal_restores_an_open_session(owner_client, cash_session, parties, party):
    payment = await create_payment(
        owner_client, party=parties[party], amount="20", session=cash_session
    )

    await reverse_payment(owner_client, payment=payment)

    assert await get_expected_cash(owner_client, session=cash_session) == "50.00"


@pytest.mark.parametrize(
    ("answer", "expected_code"), [(None, "refund_answer_required"), (True, "cash_session_required")]
)
async def test_reversal_after_closing_needs_an_answer_and_a_till(
    owner_client, customer, pay_and_close, answer, expected_code
):
    payment = await pay_and_close(customer)

    response = await post_reversal(owner_client, payment=payment, isCashRefunded=answer)

    assert read_error(response) == (422, expected_code)


@pytest.mark.parametrize(("party", "expected"), [("customer", "30.00"), ("supplier", "70.00")])
async def test_refunded_reversal_moves_the_open_session(
    owner_client, store, parties, pay_and_close, party, expected
):
    payment = await pay_and_close(parties[party])
    open_session = await open_cash_session(owner_client, store=store)

    await reverse_payment(owner_client, payment=payment, isCashRefunded=True)

    assert await get_expected_cash(owner_client, session=open_session) == expected


@pytest.mark.parametrize(("party", "difference"), [("customer", "-20.00"), ("supplier", "20.00")])
async def test_unrefunded_reversal_changes_only_the_adjusted_difference(
    owner_client, cash_session, parties, pay_and_close, party, difference
):
    payment = await pay_and_close(parties[party])

    await reverse_payment(owner_client, payment=payment, isCashRefunded=False)

    session = await get_cash_session(owner_client, session=cash_session)
    assert (session["difference"], session["adjustedDifference"]) == (difference, "0.00")
