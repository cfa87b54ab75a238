from functools import partial

import pytest

from tests.support.cash import close_cash_session, get_expected_cash, open_cash_session
from tests.support.http import get_json, patch_json, read_error
from tests.support.items import get_stock_quantity
from tests.support.sales import create_sale, post_sale, void_sale
from tests.support.treasury import (
    create_customer,
    create_payment,
    get_customer_balance,
    get_sale_paid,
    post_account_sale,
)


@pytest.fixture
def submit_sale(customer, store, item):
    return partial(post_account_sale, customer=customer, store=store, item=item)


async def test_account_sale_adds_debt_and_no_cash(
    owner_client, customer, cash_session, sell_on_account
):
    await sell_on_account()

    assert await get_customer_balance(owner_client, customer=customer) == "9.00"
    assert await get_expected_cash(owner_client, session=cash_session) == "50.00"


async def test_card_sale_to_a_customer_adds_no_debt(owner_client, customer, store, item):
    await create_sale(owner_client, store=store, item=item, customerId=customer["id"])

    assert await get_customer_balance(owner_client, customer=customer) == "0.00"


async def test_account_sale_requires_a_customer(owner_client, store, item):
    response = await post_sale(owner_client, store=store, item=item, method="account")

    assert read_error(response) == (422, "customer_required")


@pytest.mark.parametrize(("limit", "expected_status"), [("9.00", 201), ("8.99", 422), ("0", 422)])
async def test_sale_may_reach_the_limit_but_not_exceed_it(
    owner_client, submit_sale, limit, expected_status
):
    customer = await create_customer(owner_client, creditLimit=limit)

    response = await submit_sale(owner_client, customer=customer)

    assert response.status_code == expected_status


async def test_blocked_sale_names_the_amounts_and_writes_nothing(
    owner_client, customer, store, item, submit_sale, sell_on_account
):
    await sell_on_account(quantity="8")

    response = await submit_sale(owner_client)

    assert (
        response.json()["message"] == "Casa Paco has €4.00 of credit left, and this sale is €9.00."
    )
    assert await get_customer_balance(owner_client, customer=customer) == "96.00"
    assert await get_stock_quantity(owner_client, store=store, item=item) == "-8.000"


async def test_override_records_its_owner(owner_client, customer, sell_on_account):
    sale = await sell_on_account(quantity="10", overrideCreditLimit=True)

    assert sale["approvedBy"] == owner_client.member["id"]
    assert await get_customer_balance(owner_client, customer=customer) == "120.00"


async def test_override_has_no_effect_for_an_employee(employee_client, submit_sale):
    response = await submit_sale(employee_client, quantity="10", overrideCreditLimit=True)

    assert read_error(response) == (422, "credit_limit_exceeded")


async def test_seller_sees_only_names_and_available_credit(
    employee_client, customer, store, submit_sale
):
    await submit_sale(employee_client)

    catalog = await get_json(employee_client, "/catalog", storeId=store["id"])

    assert catalog["customers"] == [
        {"id": customer["id"], "name": "Casa Paco", "availableCredit": "91.00"}
    ]


async def test_archived_customer_cannot_buy_on_account(owner_client, customer, submit_sale):
    await patch_json(owner_client, f"/customers/{customer['id']}", active=False)

    assert read_error(await submit_sale(owner_client)) == (422, "customer_archived")


async def test_customer_of_another_business_is_not_found(
    owner_client, other_business_client, submit_sale
):
    customer = await create_customer(other_business_client)

    assert read_error(await submit_sale(owner_client, customer=customer)) == (404, "not_found")


async def test_credit_pays_the_next_account_sales(owner_client, customer, sell_on_account):
    await create_payment(owner_client, party=customer, amount="10.00")

    sales = [await sell_on_account() for _ in range(3)]

    assert [sale["paid"] for sale in sales] == ["9.00", "1.00", "0.00"]


async def test_customer_without_a_limit_can_spend_their_credit(owner_client, sell_on_account):
    customer = await create_customer(owner_client, creditLimit="0")
    await create_payment(owner_client, party=customer, amount="9.00")

    assert (await sell_on_account(customer=customer))["paid"] == "9.00"


async def test_void_in_a_later_session_pays_nothing_out(
    owner_client, customer, store, cash_session, sell_on_account
):
    sale = await sell_on_account()
    await close_cash_session(owner_client, session=cash_session, counted="50.00")
    later_session = await open_cash_session(owner_client, store=store)

    await void_sale(owner_client, sale=sale, isCashRefunded=True)

    assert await get_customer_balance(owner_client, customer=customer) == "0.00"
    assert await get_expected_cash(owner_client, session=later_session) == "50.00"


async def test_void_turns_what_was_collected_into_credit(owner_client, customer, sell_on_account):
    sale = await sell_on_account()
    payment = await create_payment(owner_client, party=customer, amount="4.00")

    voided_sale = await void_sale(owner_client, sale=sale)

    payment = await get_json(owner_client, f"/payments/{payment['id']}")
    assert (payment["unallocated"], payment["allocations"]) == ("4.00", [])
    assert voided_sale["paid"] == "0.00"
    assert await get_customer_balance(owner_client, customer=customer) == "-4.00"


async def test_credit_from_a_void_pays_other_unpaid_sales(owner_client, customer, sell_on_account):
    first_sale, second_sale = await sell_on_account(), await sell_on_account()
    await create_payment(owner_client, party=customer, amount="4.00")

    await void_sale(owner_client, sale=first_sale)

    assert await get_sale_paid(owner_client, sale=second_sale) == "4.00"
