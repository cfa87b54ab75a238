from uuid import uuid4

from tests.support.http import get_results, patch_json, post_json, read_json
from tests.support.items import get_stock_quantity


def build_lines(*item_quantities):
    return [{"itemId": item["id"], "quantity": quantity} for item, quantity in item_quantities]


async def post_item_record(client, path, *, store, item, **fields):
    body = {"clientId": str(uuid4()), "storeId": store["id"], "itemId": item["id"], **fields}
    return await client.post(path, json=body)


async def post_adjustment(client, **overrides):
    fields = {"delta": "5", "reason": "Opening stock", **overrides}
    return await post_item_record(client, "/stock/adjustments", **fields)


async def add_stock(client, *, store, item, quantity):
    read_json(await post_adjustment(client, store=store, item=item, delta=quantity))


async def get_store_quantities(client, *, stores, item):
    return [await get_stock_quantity(client, store=store, item=item) for store in stores]


async def list_movements(client, *, store, item):
    return await get_results(client, "/stock/movements", storeId=store["id"], itemId=item["id"])


async def set_sold_here(client, *, store, item, is_sold_here):
    path = f"/stock/items/{item['id']}"
    return await patch_json(client, path, storeId=store["id"], isSoldHere=is_sold_here)


async def post_transfer(client, *, origin, destination, item, quantity="2", **overrides):
    body = {
        "clientId": str(uuid4()),
        "fromStoreId": origin["id"],
        "toStoreId": destination["id"],
        "lines": build_lines((item, quantity)),
    }
    return await client.post("/transfers", json=body | overrides)


async def post_waste(client, **overrides):
    return await post_item_record(
        client, "/waste", **{"quantity": "0.750", "reason": "spoiled", **overrides}
    )


async def create_waste(client, **options):
    return read_json(await post_waste(client, **options))


async def post_cutting(client, *, cuts, quantity="100", **fields):
    lines = build_lines(*cuts)
    return await post_item_record(client, "/cuttings", quantity=quantity, lines=lines, **fields)


async def start_count(client, *, store, **fields):
    return await post_json(client, "/stock-counts", storeId=store["id"], **fields)


async def put_count_line(client, *, count, item, quantity):
    path = f"/stock-counts/{count['id']}/lines/{item['id']}"
    return await client.put(path, json={"quantity": quantity})


async def confirm_count(client, *, count):
    return await post_json(client, f"/stock-counts/{count['id']}/confirm")


async def count_item(client, *, store, item, quantity):
    """Start, fill and confirm a count of one item."""
    count = await start_count(client, store=store)
    read_json(await put_count_line(client, count=count, item=item, quantity=quantity))
    return await confirm_count(client, count=count)
