import pytest

from kilotill.customers import statements
from tests.support.clock import set_clock
from tests.support.http import get_json, get_results, patch_json, read_error, read_invalid_fields
from tests.support.sales import void_sale
from tests.support.treasury import create_customer, create_payment, reverse_payment


@pytest.fixture
async def statement_path(owner_client, customer, sell_on_account):
    """Sales of 12.00 on 1 March and 24.00 on 25 March, and 5.00 collected on 20 March."""
    with set_clock("2026-02-28T23:30:00Z"):
        await sell_on_account(quantity="1")
    with set_clock("2026-03-25T10:00:00Z"):
        await sell_on_account(quantity="2")
    await create_payment(owner_client, party=customer, amount="5.00")
    return f"/customers/{customer['id']}/statement"


async def test_negative_credit_limit_is_refused(owner_client):
    response = await owner_client.post("/customers", json={"name": "Paco", "creditLimit": "-1"})

    assert read_invalid_fields(response) == ["creditLimit"]


async def test_search_ignores_accents(owner_client, customer):
    expected_customer = await create_customer(owner_client, name="Mesón Cándido")

    assert await get_results(owner_client, "/customers", search="meson") == [expected_customer]


async def test_limit_below_the_debt_leaves_no_credit(owner_client, customer, sell_on_account):
    await sell_on_account()

    updated = await patch_json(owner_client, f"/customers/{customer['id']}", creditLimit="5")

    assert (updated["balance"], updated["availableCredit"]) == ("9.00", "0.00")


async def test_summary_does_not_offset_debt_with_other_customers_credit(
    owner_client, sell_on_account
):
    await sell_on_account()
    await create_payment(owner_client, party=await create_customer(owner_client), amount="4.00")

    summary = await get_json(owner_client, "/customers/summary")

    assert summary == {"outstandingTotal": "9.00", "debtorCount": 1}


async def test_statement_has_a_running_balance(owner_client, statement_path):
    statement = await get_json(owner_client, statement_path)

    assert [(row["date"], row["amount"], row["balance"]) for row in statement["rows"]] == [
        ("2026-03-01", "12.00", "12.00"),
        ("2026-03-20", "-5.00", "7.00"),
        ("2026-03-25", "24.00", "31.00"),
    ]


async def test_statement_of_a_period_opens_with_the_earlier_balance(owner_client, statement_path):
    period = {"from": "2026-03-02", "to": "2026-03-24"}

    statement = await get_json(owner_client, statement_path, **period)

    assert (statement["openingBalance"], statement["closingBalance"]) == ("12.00", "7.00")


async def test_long_statement_moves_early_rows_into_the_opening_balance(
    owner_client, statement_path, monkeypatch
):
    monkeypatch.setattr(statements, "MAX_ROW_COUNT", 2)

    statement = await get_json(owner_client, statement_path)

    assert (statement["openingBalance"], statement["isTruncated"]) == ("12.00", True)


async def test_statement_omits_voids_and_reversals(owner_client, customer, sell_on_account):
    await void_sale(owner_client, sale=await sell_on_account())
    payment = await create_payment(owner_client, party=customer, amount="5.00")
    await reverse_payment(owner_client, payment=payment)

    statement = await get_json(owner_client, f"/customers/{customer['id']}/statement")

    assert (statement["rows"], statement["closingBalance"]) == ([], "0.00")


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("PATCH", ""), ("GET", "/statement")])
async def test_other_business_cannot_reach_customer(
    other_business_client, customer, method, suffix
):
    response = await other_business_client.request(
        method, f"/customers/{customer['id']}{suffix}", json={}
    )

    assert read_error(response) == (404, "not_found")
