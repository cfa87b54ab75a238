from tests.support.http import get_json, post_json, read_json
from tests.support.imports import Importer
from tests.support.items import create_item
from tests.support.purchasing import cancel_note, create_received_note, create_supplier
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


async def test_receipt_and_its_reversal_name_the_delivery_note(owner_client, store, item):
    supplier = await create_supplier(owner_client)
    note = await create_received_note(
        owner_client, supplier=supplier, store=store, item=item, number="A-17"
    )
    await cancel_note(owner_client, note=note)

    movements = await list_movements(owner_client, store=store, item=item)

    assert [(row["documentType"], row["refId"], row["documentNumber"]) for row in movements] == [
        ("deliveryNote", note["id"], "A-17")
    ] * 2


async def test_opening_stock_names_its_import(owner_client, store, item):
    importer = Importer(owner_client, store=store, kind="items")
    job = await importer.import_file(b"Name,Price,In stock\nMince,12.00,4\n")

    [movement] = await list_movements(owner_client, store=store, item=item)

    assert (movement["kind"], movement["documentType"], movement["refId"]) == (
        "count",
        "import",
        job["id"],
    )
