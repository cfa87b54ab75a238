from tests.support.clock import set_clock
from tests.support.items import create_item
from tests.support.reports import create_sale_at, get_export_rows, pick_fields
from tests.support.stock import add_stock


async def test_stock_is_valued_at_cost(owner_client, store):
    item = await create_item(owner_client, name="=1+1")
    await create_item(owner_client, name="Without stock")
    await add_stock(owner_client, store=store, item=item, quantity="10")

    rows = await get_export_rows(owner_client, "stock-value", {})

    assert pick_fields(rows, "Item", "Quantity", "Unit", "Value with tax", "Value without tax") == [
        ("'=1+1", "10.000", "kg", "70.00", "63.64")
    ]


async def test_quantity_is_that_at_the_end_of_the_date(owner_client, store, item):
    with set_clock("2026-03-01T10:00+01:00"):
        await add_stock(owner_client, store=store, item=item, quantity="10")
    for instant in ["2026-03-31T23:30+02:00", "2026-04-01T00:30+02:00"]:
        await create_sale_at(owner_client, instant, store=store, item=item)

    rows = await get_export_rows(owner_client, "stock-value", {"date": "2026-03-31"})

    assert pick_fields(rows, "Quantity") == [("9.250",)]


async def test_store_filter_excludes_other_stores(owner_client, store, second_store, item):
    await add_stock(owner_client, store=store, item=item, quantity="10")
    await add_stock(owner_client, store=second_store, item=item, quantity="2")

    rows = await get_export_rows(owner_client, "stock-value", {}, storeId=second_store["id"])

    assert pick_fields(rows, "Store", "Value with tax") == [("High Street", "14.00")]


async def test_negative_stock_is_listed_without_value(owner_client, store, item):
    await add_stock(owner_client, store=store, item=item, quantity="-2")

    rows = await get_export_rows(owner_client, "stock-value", {})

    assert pick_fields(rows, "Quantity", "Value with tax") == [("-2.000", "0.00")]
