from tests.support.http import get_json, post_json, read_json
from tests.support.items import create_item
from tests.support.sales import create_sale, void_sale
from tests.support.stock import (
    add_stock,
    count_item,
    create_waste,
    list_movements,
    post_cutting,
    post_transfer,
)


async def test_each_movement_names_its_document(owner_client, store, second_store, item):
    side = await create_item(owner_client, name="Side of beef")
    await add_stock(owner_client, store=store, item=item, quantity="10")
    await void_sale(owner_client, sale=await create_sale(owner_client, store=store, item=item))
    transfer = read_json(
        await post_transfer(owner_client, origin=store, destination=second_store, item=item)
    )
    await post_json(owner_client, f"/transfers/{transfer['id']}/send")
    await post_cutting(owner_client, store=store, item=side, cuts=[(item, "5")])
    await create_waste(owner_client, store=store, item=item)
    await count_item(owner_client, store=store, item=item, quantity="12")

    movements = await list_movements(owner_client, store=store, item=item)

    assert [(row["kind"], row["documentType"], row["documentNumber"]) for row in movements] == [
        ("count", "stockCount", None),
        ("waste", "waste", None),
        ("cutting", "cutting", None),
        ("transferOut", "transfer", None),
        ("void", "sale", "1"),
        ("sale", "sale", "1"),
        ("adjustment", None, None),
    ]


async def test_pages_split_movements_of_one_instant(owner_client, store, item):
    waste = await create_waste(owner_client, store=store, item=item)
    await post_json(owner_client, f"/waste/{waste['id']}/cancel", reason="Wrong item")
    params = {"storeId": store["id"], "itemId": item["id"], "limit": 1}

    first = await get_json(owner_client, "/stock/movements", **params)
    second = await get_json(owner_client, "/stock/movements", cursor=first["nextCursor"], **params)

    assert [row["kind"] for row in first["results"] + second["results"]] == [
        "wasteReversal",
        "waste",
    ]
    assert second["nextCursor"] is None
