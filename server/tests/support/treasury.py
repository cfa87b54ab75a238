from uuid import uuid4

from tests.support.http import get_json, post_json, read_json
from tests.support.sales import post_sale


async def create_customer(client, **overrides):
    return await post_json(
        client, "/customers", **{"name": "Casa Paco", "creditLimit": "100.00", **overrides}
    )


async def get_customer_balance(client, *, customer):
    return (await get_json(client, f"/customers/{customer['id']}"))["balance"]


async def post_account_sale(client, *, customer, **options):
    return await post_sale(client, method="account", customerId=customer["id"], **options)


async def create_account_sale(client, **options):
    return read_json(await post_account_sale(client, **options))


async def get_sale_paid(client, *, sale):
    return (await get_json(client, f"/sales/{sale['id']}"))["paid"]


def build_allocation(document, amount):
    return {"docId": document["id"], "amount": amount}


async def post_payment(client, *, party, amount, session=None, **overrides):
    """Post a transfer to a supplier or from a customer. With `session` it is cash."""
    body = {
        "clientId": str(uuid4()),
        "direction": "collection" if "creditLimit" in party else "supplierPayment",
        "partyId": party["id"],
        "amount": amount,
        "method": "cash" if session else "transfer",
        "cashSessionId": session and session["id"],
        "date": "2026-03-20",
        **overrides,
    }
    return await client.post("/payments", json=body)


async def create_payment(client, **options):
    return read_json(await post_payment(client, **options))


async def post_reversal(client, *, payment, **fields):
    body = {"reason": "Entered twice", **fields}
    return await client.post(f"/payments/{payment['id']}/reverse", json=body)


async def reverse_payment(client, **options):
    return read_json(await post_reversal(client, **options))
