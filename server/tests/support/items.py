from uuid import uuid4

from tests.support.http import get_results, post_json, read_json


async def create_category(client, *, name=None):
    return await post_json(client, "/categories", name=name or uuid4().hex)


async def post_item(client, *, category=None, **overrides):
    category = category or await create_category(client)
    body = {"name": "Mince", "unit": "kg", "price": "12.00", "cost": "7.00", **overrides}
    return await client.post("/items", json={"categoryId": category["id"], **body})


async def create_item(client, **options):
    return read_json(await post_item(client, **options))


async def get_stock_row(client, *, store, item):
    rows = await get_results(client, "/stock", storeId=store["id"])
    return next(row for row in rows if row["itemId"] == item["id"])


async def get_stock_quantity(client, *, store, item):
    return (await get_stock_row(client, store=store, item=item))["quantity"]
