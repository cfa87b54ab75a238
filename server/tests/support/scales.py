from uuid import UUID

from kilotill.core.database import open_transaction
from kilotill.stores.models import Store
from tests.support.http import create_client, get_results, post_json, read_json


def build_ticket(store, **overrides):
    """Build a record of 0.750 kg of PLU 101 at 12.00."""
    return {
        "storeId": store["id"],
        "plu": 101,
        "weightKg": "0.750",
        "price": "12.00",
        "total": "9.00",
        "at": "2026-03-14T10:30:00",
        "terminalRef": "Scale 1",
        **overrides,
    }


async def send_tickets(client, *tickets):
    return read_json(await client.post("/scale/tickets", json=tickets))


def get_counts(body):
    """Return the non-zero counts of a response."""
    return {name: value for name, value in body.items() if name.endswith("Count") and value}


async def list_tickets(client, **params):
    return await get_results(client, "/scale/tickets", **params)


async def list_sale_totals(client):
    return sorted(sale["total"] for sale in await get_results(client, "/sales"))


async def create_scale_client(owner_client, *, store):
    """Create a key and return a client that sends it. The key's record is `client.key`."""
    client = create_client(owner_client.app)
    client.key = await post_json(owner_client, "/scale/keys", storeId=store["id"], name="Counter")
    client.headers["X-Scale-Key"] = client.key["key"]
    return client


async def mark_store_as_using_labels(engine, *, store):
    async with open_transaction(engine) as db:
        (await db.get_one(Store, UUID(store["id"]))).uses_scale_labels = True


async def choose_payment_point(client, *, store, payment_point):
    return await post_json(
        client, "/scale/payment-point", storeId=store["id"], paymentPoint=payment_point
    )
