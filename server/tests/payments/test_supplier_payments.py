from functools import partial

import pytest

from tests.support.http import get_results, read_error, read_invalid_fields, read_json
from tests.support.purchasing import (
    create_invoice,
    create_supplier,
    get_invoice,
    get_supplier_balance,
    post_invoice_cancellation,
)
from tests.support.treasury import build_allocation, post_payment, post_reversal, reverse_payment


@pytest.fixture
def pay_supplier(owner_client, supplier, invoice):
    return partial(post_payment, owner_client, party=supplier)


@pytest.fixture
async def older_invoice(owner_client, supplier, invoice):
    """F-0 for 20.00, entered after `invoice` but dated before it."""
    return await create_invoice(
        owner_client, supplier=supplier, number="F-0", date="2026-03-01", total="20.00"
    )


def read_allocations(response):
    return [(entry["number"], entry["amount"]) for entry in read_json(response)["allocations"]]


@pytest.mark.parametrize(
    ("amounts", "expected"),
    [
        (["30.00"], ("partial", "30.00", None)),
        (["30.00", "40.00"], ("paid", "70.00", "2026-03-20")),
    ],
)
async def test_status_follows_the_paid_amount(
    owner_client, invoice, pay_supplier, amounts, expected
):
    for amount in amounts:
        await pay_supplier(amount=amount)

    invoice = await get_invoice(owner_client, invoice=invoice)
    assert (invoice["status"], invoice["paid"], invoice["paidDate"]) == expected


@pytest.mark.parametrize(
    ("language", "expected_message"),
    [
        ("en", "You owe Sierra Meats €40.00, so you can't pay €50.00."),
        ("es", "Debes 40,00\u00a0€ a Sierra Meats, así que no puedes pagar 50,00\u00a0€."),
    ],
)
async def test_overpayment_is_refused_with_its_amounts(
    owner_client, supplier, pay_supplier, language, expected_message
):
    owner_client.headers["Accept-Language"] = language
    await pay_supplier(amount="30.00")

    response = await pay_supplier(amount="50.00")

    assert response.json()["fields"] == {"amount": expected_message}
    assert await get_supplier_balance(owner_client, supplier=supplier) == "40.00"


async def test_payment_is_allocated_oldest_first(older_invoice, pay_supplier):
    response = await pay_supplier(amount="30.00")

    assert read_allocations(response) == [("F-0", "20.00"), ("F-1", "10.00")]


async def test_chosen_invoice_is_paid_before_older_ones(invoice, older_invoice, pay_supplier):
    response = await pay_supplier(amount="30.00", allocations=[build_allocation(invoice, "30.00")])

    assert read_allocations(response) == [("F-1", "30.00")]


async def test_rest_of_a_payment_goes_to_invoices_not_chosen(older_invoice, pay_supplier):
    allocations = [build_allocation(older_invoice, "5.00")]

    response = await pay_supplier(amount="30.00", allocations=allocations)

    assert read_allocations(response) == [("F-0", "5.00"), ("F-1", "25.00")]


@pytest.mark.parametrize("amounts", [["25.00"], ["15.00", "10.00"]])
async def test_allocation_cannot_exceed_what_is_outstanding(
    owner_client, older_invoice, pay_supplier, amounts
):
    allocations = [build_allocation(older_invoice, amount) for amount in amounts]

    response = await pay_supplier(amount="25.00", allocations=allocations)

    assert read_error(response) == (422, "allocation_exceeds_outstanding")
    assert await get_results(owner_client, "/payments") == []


async def test_allocations_cannot_exceed_the_amount(invoice, pay_supplier):
    response = await pay_supplier(amount="10.00", allocations=[build_allocation(invoice, "11.00")])

    assert read_error(response) == (422, "allocations_exceed_amount")


async def test_cancelled_invoice_takes_no_payment(owner_client, older_invoice, pay_supplier):
    await post_invoice_cancellation(owner_client, invoice=older_invoice)

    response = await pay_supplier(amount="5", allocations=[build_allocation(older_invoice, "5")])

    assert read_error(response) == (422, "allocation_exceeds_outstanding")


async def test_invoice_of_another_supplier_is_refused(owner_client, pay_supplier):
    supplier = await create_supplier(owner_client)
    invoice = await create_invoice(owner_client, supplier=supplier, total="5")

    response = await pay_supplier(amount="5", allocations=[build_allocation(invoice, "5")])

    assert read_error(response) == (422, "document_party_mismatch")


async def test_invoice_of_another_business_is_not_found(other_business_client, pay_supplier):
    supplier = await create_supplier(other_business_client)
    invoice = await create_invoice(other_business_client, supplier=supplier, total="5")

    response = await pay_supplier(amount="5", allocations=[build_allocation(invoice, "5")])

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("amount", ["0", "-5.00", "1.005", "1e20"])
async def test_invalid_amount_is_refused(pay_supplier, amount):
    assert read_invalid_fields(await pay_supplier(amount=amount)) == ["amount"]


async def test_repeated_request_pays_once(owner_client, supplier, pay_supplier):
    payment = read_json(await pay_supplier(amount="70.00"))

    response = await pay_supplier(amount="70.00", clientId=payment["clientId"])

    assert read_json(response) == payment
    assert await get_supplier_balance(owner_client, supplier=supplier) == "0.00"


async def test_reversal_restores_the_invoice_and_the_balance(
    owner_client, supplier, invoice, pay_supplier
):
    payment = read_json(await pay_supplier(amount="30.00"))
    await pay_supplier(amount="40.00")

    payment = await reverse_payment(owner_client, payment=payment)

    invoice = await get_invoice(owner_client, invoice=invoice)
    assert (payment["status"], payment["reversalReason"]) == ("reversed", "Entered twice")
    assert (invoice["status"], invoice["paid"], invoice["paidDate"]) == ("partial", "40.00", None)
    assert await get_supplier_balance(owner_client, supplier=supplier) == "30.00"


async def test_reversal_requires_a_reason(owner_client, pay_supplier):
    payment = read_json(await pay_supplier(amount="30.00"))

    response = await post_reversal(owner_client, payment=payment, reason=" ")

    assert read_invalid_fields(response) == ["reason"]


async def test_unpaid_invoices_are_listed_oldest_first(
    owner_client, supplier, older_invoice, pay_supplier
):
    await pay_supplier(amount="5.00")

    documents = await get_results(
        owner_client,
        "/payments/unpaid-documents",
        direction="supplierPayment",
        partyId=supplier["id"],
    )

    assert [(entry["number"], entry["outstanding"]) for entry in documents] == [
        ("F-0", "15.00"),
        ("F-1", "70.00"),
    ]
