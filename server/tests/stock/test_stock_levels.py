import pytest

from tests.support.items import create_item, get_stock_quantity, get_stock_row
from tests.support.sales import build_line, create_sale
from tests.support.stock import add_stock


async def test_sale_deducts_a_fractional_weight(owner_client, store, item):
    await add_stock(owner_client, store=store, item=item, quantity="10")

    await create_sale(owner_client, store=store, item=item, quantity="0.500")

    assert await get_stock_quantity(owner_client, store=store, item=item) == "9.500"


async def test_first_sale_without_a_level_is_flagged_negative(owner_client, store, item):
    await create_sale(owner_client, store=store, item=item, quantity="0.750")

    row = await get_stock_row(owner_client, store=store, item=item)

    assert (row["quantity"], row["isNegative"]) == ("-0.750", True)


async def test_two_lines_of_one_item_both_deduct(owner_client, store, item):
    lines = [build_line(item, "0.250"), build_line(item, "0.500")]

    await create_sale(owner_client, store=store, lines=lines)

    assert await get_stock_quantity(owner_client, store=store, item=item) == "-0.750"


async def test_sale_leaves_another_store_unchanged(owner_client, store, second_store, item):
    await create_sale(owner_client, store=store, item=item)

    assert await get_stock_quantity(owner_client, store=second_store, item=item) == "0.000"


@pytest.mark.parametrize(("quantity", "expected"), [("2.000", True), ("2.001", False)])
async def test_stock_is_low_up_to_the_minimum(owner_client, store, quantity, expected):
    item = await create_item(owner_client, minStock="2")

    await add_stock(owner_client, store=store, item=item, quantity=quantity)

    assert (await get_stock_row(owner_client, store=store, item=item))["isLow"] is expected


async def test_other_business_cannot_read_stock(other_business_client, store):
    response = await other_business_client.get("/stock", params={"storeId": store["id"]})

    assert response.status_code == 404
