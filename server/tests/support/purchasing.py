from uuid import uuid4

from tests.support.http import get_json, post_json, read_json


async def create_supplier(client, **overrides):
    return await post_json(
        client, "/suppliers", **{"name": "Sierra Meats", "termsDays": 30, **overrides}
    )


async def get_supplier_balance(client, *, supplier):
    return (await get_json(client, f"/suppliers/{supplier['id']}"))["balance"]


async def get_item_cost(client, *, item):
    return (await get_json(client, f"/items/{item['id']}"))["cost"]


def build_note_line(item, quantity="10", unit_cost="7.00"):
    return {"itemId": item["id"], "quantity": quantity, "unitCost": unit_cost}


def build_document(supplier, **fields):
    return {
        "clientId": str(uuid4()),
        "supplierId": supplier["id"],
        "number": uuid4().hex[:8],
        "date": "2026-03-10",
        **fields,
    }


async def post_note(
    client, *, supplier, store, item=None, quantity="10", unit_cost="7.00", **overrides
):
    """Post a draft. Pass either `item` or `lines`."""
    lines = [build_note_line(item, quantity, unit_cost)] if item else []
    body = build_document(supplier, **{"storeId": store["id"], "lines": lines, **overrides})
    return await client.post("/delivery-notes", json=body)


async def create_note(client, **options):
    return read_json(await post_note(client, **options))


async def create_received_note(client, **options):
    return await create_note(client, isReceived=True, **options)


async def get_note(client, *, note):
    return await get_json(client, f"/delivery-notes/{note['id']}")


async def post_receipt(client, *, note):
    return await client.post(f"/delivery-notes/{note['id']}/receive")


async def post_note_cancellation(client, *, note):
    return await client.post(f"/delivery-notes/{note['id']}/cancel", json={"reason": "Mistake"})


async def cancel_note(client, *, note):
    return read_json(await post_note_cancellation(client, note=note))


async def post_invoice(client, *, supplier, notes=(), total=None, **overrides):
    """Post an invoice of `notes`, of `lines`, or of one charge of `total`."""
    fields = {"noteIds": [note["id"] for note in notes], **overrides}
    if total:
        fields["lines"] = [{"name": "Meat", "unitCost": total}]
    return await client.post("/invoices", json=build_document(supplier, **fields))


async def create_invoice(client, **options):
    return read_json(await post_invoice(client, **options))


async def get_invoice(client, *, invoice):
    return await get_json(client, f"/invoices/{invoice['id']}")


async def post_invoice_cancellation(client, *, invoice):
    return await client.post(f"/invoices/{invoice['id']}/cancel", json={"reason": "Mistake"})
