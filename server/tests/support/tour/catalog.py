from uuid import uuid4

from tests.support.http import get_results

LABEL_LAYOUT = {
    "prefix": "21",
    "pluDigits": 5,
    "hasVerifier": False,
    "valueType": "weight",
    "decimals": 3,
}


async def call_store_routes(tour):
    """Work in the business's first store, unless `storeId` is set, and add a second one."""
    stores = await get_results(tour.client, "/stores")
    tour.parameters.setdefault("storeId", stores[0]["id"])
    store = await tour.call_route("POST /stores", name=uuid4().hex)
    await tour.call_route("PATCH /stores/{store_id}", store, name=uuid4().hex)
    tour.parameters["store_id"] = store["id"]

    await tour.call_route("PATCH /business", address=uuid4().hex)
    await tour.call_route("PUT /business/label-layouts", labelLayouts=[LABEL_LAYOUT])


async def call_item_routes(tour, *, row_count):
    unused_category = await tour.call_route("POST /categories", name=uuid4().hex)
    await tour.call_route("DELETE /categories/{category_id}", unused_category)
    category = await tour.call_route("POST /categories", name=uuid4().hex)
    await tour.call_route("PATCH /categories/{category_id}", category, name=uuid4().hex)
    categories = await get_results(tour.client, "/categories")
    await tour.call_route(
        "POST /categories/reorder", categoryIds=[entry["id"] for entry in reversed(categories)]
    )

    fields = {"categoryId": category["id"], "unit": "kg", "price": "12.00", "taxRate": "7"}
    tour.items = [
        await tour.call_route("POST /items", name=uuid4().hex, plu=next(tour.plus), **fields)
        for _ in range(row_count)
    ]
    item = await tour.call_route(
        "PATCH /items/{item_id}", tour.items[0], cost="7.00", barcode=uuid4().hex
    )
    await tour.call_route("POST /tax-rates/replace", oldRate="7", newRate="8")
    tour.parameters.update(
        category_id=category["id"], item_id=item["id"], itemId=item["id"], code=item["barcode"]
    )


async def call_price_routes(tour):
    await tour.call_route(
        "POST /price-changes/preview",
        categoryId=tour.parameters["category_id"],
        changeType="percent",
        changeValue="10",
    )
    lines = [
        {"itemId": item["id"], "oldPrice": item["price"], "newPrice": "13.20"}
        for item in tour.items
    ]
    change = await tour.create_record("POST /price-changes", lines=lines)
    await tour.call_route("POST /price-changes/{price_change_id}/undo", change)
    tour.parameters["price_change_id"] = change["id"]
