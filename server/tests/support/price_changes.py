from uuid import uuid4

from tests.support.http import get_json, read_json


async def post_preview(client, *, items=None, **overrides):
    selection = {"itemIds": [item["id"] for item in items]} if items else {}
    body = {"changeType": "percent", "changeValue": "10", **selection, **overrides}
    return await client.post("/price-changes/preview", json=body)


async def get_preview_lines(client, **options):
    return read_json(await post_preview(client, **options))["lines"]


def build_price_line(item, new_price, **overrides):
    return {"itemId": item["id"], "oldPrice": item["price"], "newPrice": new_price, **overrides}


async def post_price_change(client, *lines, client_id=None):
    body = {"clientId": str(client_id or uuid4()), "lines": lines}
    return await client.post("/price-changes", json=body)


async def create_price_change(client, *lines, **options):
    return read_json(await post_price_change(client, *lines, **options))


async def post_undo(client, change):
    return await client.post(f"/price-changes/{change['id']}/undo")


async def get_price(client, item):
    return (await get_json(client, f"/items/{item['id']}"))["price"]
