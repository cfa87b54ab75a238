import pytest

from tests.support.http import get_json, get_results
from tests.support.items import create_item, get_stock_row
from tests.support.stock import add_stock, set_sold_here


@pytest.fixture
async def stocked_items(owner_client, store):
    for name, quantity in [("Mince", "10.005"), ("Jamón", "1"), ("Liver", "-2"), ("Side", "0.5")]:
        item = await create_item(owner_client, name=name, minStock="2")
        await add_stock(owner_client, store=store, item=item, quantity=quantity)
    await set_sold_here(owner_client, store=store, item=item, is_sold_here=False)


@pytest.mark.usefixtures("stocked_items")
@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({}, ["Jamón", "Liver", "Mince", "Side"]),
        ({"search": "JAMON"}, ["Jamón"]),
        ({"isLow": True}, ["Jamón", "Liver"]),
        ({"isNegative": True}, ["Liver"]),
        ({"isSoldHere": False}, ["Side"]),
    ],
)
async def test_stock_list_filters(owner_client, store, params, expected):
    rows = await get_results(owner_client, "/stock", storeId=store["id"], **params)

    assert [row["name"] for row in rows] == expected


@pytest.mark.usefixtures("stocked_items")
async def test_summary_values_positive_stock_at_cost(owner_client, store):
    summary = await get_json(owner_client, "/stock/summary", storeId=store["id"])

    assert summary == {
        "value": "80.54",
        "itemCount": 4,
        "lowCount": 2,
        "negativeCount": 1,
        "notSoldCount": 1,
    }


async def test_item_not_sold_here_leaves_only_that_counter(owner_client, store, second_store, item):
    await set_sold_here(owner_client, store=store, item=item, is_sold_here=False)

    catalog = await get_json(owner_client, "/catalog", storeId=store["id"])
    second_catalog = await get_json(owner_client, "/catalog", storeId=second_store["id"])

    assert (len(catalog["items"]), len(second_catalog["items"])) == (0, 1)


@pytest.mark.parametrize(("is_sold_here", "expected"), [(True, 1), (False, 0)])
async def test_low_stock_count_has_only_items_sold_here(
    owner_client, store, item, is_sold_here, expected
):
    await set_sold_here(owner_client, store=store, item=item, is_sold_here=is_sold_here)

    dashboard = await get_json(owner_client, "/dashboard", storeId=store["id"])

    assert dashboard["lowStockCount"] == expected


async def test_movement_keeps_an_item_not_sold_here(owner_client, store, item):
    await set_sold_here(owner_client, store=store, item=item, is_sold_here=False)

    await add_stock(owner_client, store=store, item=item, quantity="3")

    row = await get_stock_row(owner_client, store=store, item=item)
    assert (row["quantity"], row["isSoldHere"]) == ("3.000", False)


async def test_item_has_a_level_in_every_store(owner_client, store, second_store, item):
    await add_stock(owner_client, store=store, item=item, quantity="3")

    stock = await get_json(owner_client, f"/stock/items/{item['id']}")

    assert [(level["storeId"], level["quantity"], level["value"]) for level in stock["levels"]] == [
        (store["id"], "3.000", "21.00"),
        (second_store["id"], "0.000", "0.00"),
    ]
