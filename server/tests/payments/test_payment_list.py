import pytest

from tests.support.http import get_json, get_results
from tests.support.treasury import (
    create_customer,
    create_payment,
    post_payment,
    post_reversal,
    reverse_payment,
)


@pytest.fixture
async def payments(owner_client, customer, supplier, invoice, cash_session):
    """A cash collection of 1.00, a later supplier payment of 2.00 and a reversed one of 4.00."""
    collection = await create_payment(
        owner_client, party=customer, amount="1", session=cash_session, date="2026-03-01"
    )
    payment = await create_payment(owner_client, party=supplier, amount="2")
    mistake = await create_payment(owner_client, party=supplier, amount="4")
    return [collection, payment, await reverse_payment(owner_client, payment=mistake)]


async def list_amounts(client, **params):
    return [payment["amount"] for payment in await get_results(client, "/payments", **params)]


@pytest.mark.parametrize(
    ("params", "expected_amounts"),
    [
        ({}, ["4.00", "2.00", "1.00"]),
        ({"direction": "collection"}, ["1.00"]),
        ({"method": "transfer", "status": "completed"}, ["2.00"]),
        ({"to": "2026-03-01"}, ["1.00"]),
    ],
)
async def test_list_filters(owner_client, payments, params, expected_amounts):
    assert await list_amounts(owner_client, **params) == expected_amounts


async def test_list_filters_by_related_record(
    owner_client, customer, invoice, cash_session, payments
):
    assert await list_amounts(owner_client, partyId=customer["id"]) == ["1.00"]
    assert await list_amounts(owner_client, cashSessionId=cash_session["id"]) == ["1.00"]
    assert await list_amounts(owner_client, docId=invoice["id"]) == ["4.00", "2.00"]


async def test_summary_omits_reversed_payments(owner_client, payments):
    summary = await get_json(owner_client, "/payments/summary")

    assert summary == {"collectionTotal": "1.00", "supplierPaymentTotal": "2.00"}


async def test_ids_of_another_business_are_not_found(
    other_business_client, customer, supplier, invoice, cash_session, payments
):
    client = other_business_client
    own_customer = await create_customer(client)
    party_params = {"direction": "collection", "partyId": customer["id"]}

    responses = [
        await client.get(f"/payments/{payments[0]['id']}"),
        await client.get("/payments", params=party_params),
        await client.get("/payments", params={"docId": invoice["id"]}),
        await client.get("/payments/unpaid-documents", params=party_params),
        await post_reversal(client, payment=payments[0]),
        await post_payment(client, party=customer, amount="1"),
        await post_payment(client, party=supplier, amount="1"),
        await post_payment(client, party=own_customer, amount="1", session=cash_session),
    ]

    assert {response.status_code for response in responses} == {404}
