import asyncio

import pytest

from tests.support.http import get_results, patch_json, post_json, read_error, read_json
from tests.support.items import create_category, create_item, get_stock_quantity
from tests.support.sales import build_sale, create_sale, record_past_sales
from tests.support.stock import add_stock, confirm_count, put_count_line, set_sold_here, start_count


@pytest.fixture
async def count(owner_client, store, item):
    """An open count of the item's category, with 9.5 kg counted where 10 kg are expected."""
    await add_stock(owner_client, store=store, item=item, quantity="10")
    count = await start_count(owner_client, store=store, categoryId=item["categoryId"])
    return read_json(await put_count_line(owner_client, count=count, item=item, quantity="9.5"))


async def list_lines(client, count, **params):
    return await get_results(client, f"/stock-counts/{count['id']}/lines", **params)


async def get_variance(client, count):
    [line] = await list_lines(client, count, isCounted=True)
    return line["expectedQuantity"], line["delta"], line["varianceValue"]


async def test_variance_shows_before_stock_changes(owner_client, store, item, count):
    assert await get_variance(owner_client, count) == ("10.000", "-0.500", "-3.50")
    assert await get_stock_quantity(owner_client, store=store, item=item) == "10.000"


async def test_totals_separate_shortage_and_surplus(owner_client, item, count):
    liver = await create_item(owner_client, category={"id": item["categoryId"]}, cost="4.00")

    detail = read_json(await put_count_line(owner_client, count=count, item=liver, quantity="0.25"))

    assert (detail["shortageValue"], detail["surplusValue"], detail["varianceValue"]) == (
        "-3.50",
        "1.00",
        "-2.50",
    )


async def test_sale_between_counting_and_confirming_is_kept(owner_client, store, item, count):
    await create_sale(owner_client, store=store, item=item, quantity="2")

    await confirm_count(owner_client, count=count)

    assert await get_variance(owner_client, count) == ("10.000", "-0.500", "-3.50")
    assert await get_stock_quantity(owner_client, store=store, item=item) == "7.500"


async def test_late_sale_from_before_counting_explains_the_variance(
    owner_client, store, item, count
):
    body = build_sale(store=store, item=item, quantity="0.5")

    await record_past_sales(owner_client, bodies=[body], occurred_at="2026-03-02T09:00:00Z")

    assert await get_variance(owner_client, count) == ("9.500", "0.000", "0.00")


async def test_recounting_replaces_the_quantity_and_instant(owner_client, store, item, count):
    await create_sale(owner_client, store=store, item=item, quantity="2")

    await put_count_line(owner_client, count=count, item=item, quantity="0")

    assert await get_variance(owner_client, count) == ("8.000", "-8.000", "-56.00")


async def test_confirmed_variance_keeps_its_cost(owner_client, item, count):
    await confirm_count(owner_client, count=count)

    await patch_json(owner_client, f"/items/{item['id']}", cost="9.00")

    [row] = await get_results(owner_client, "/stock-counts")
    assert (row["status"], row["varianceValue"]) == ("confirmed", "-3.50")


async def test_confirming_twice_at_once_applies_once(owner_client, store, item, count):
    path = f"/stock-counts/{count['id']}/confirm"

    responses = await asyncio.gather(owner_client.post(path), owner_client.post(path))

    assert sorted(response.status_code for response in responses) == [200, 422]
    assert await get_stock_quantity(owner_client, store=store, item=item) == "9.500"


async def test_uncounted_item_keeps_its_stock(owner_client, store, item, count):
    liver = await create_item(owner_client, category={"id": item["categoryId"]})
    await add_stock(owner_client, store=store, item=liver, quantity="3")

    await confirm_count(owner_client, count=count)

    assert await get_stock_quantity(owner_client, store=store, item=liver) == "3.000"


async def test_starting_again_resumes_the_open_count(owner_client, store, item, count):
    resumed = await start_count(owner_client, store=store, categoryId=item["categoryId"])

    assert (resumed["id"], resumed["countedItemCount"]) == (count["id"], 1)


async def test_count_lists_the_category_items_sold_or_stocked_here(
    owner_client, store, item, count
):
    category = {"id": item["categoryId"]}
    await create_item(owner_client, name="Other category")
    await create_item(owner_client, name="Liver", category=category)
    unsold = await create_item(owner_client, name="Unsold", category=category)
    side = await create_item(owner_client, name="Side", category=category)
    await add_stock(owner_client, store=store, item=side, quantity="90")
    for hidden_item in (unsold, side):
        await set_sold_here(owner_client, store=store, item=hidden_item, is_sold_here=False)

    lines = await list_lines(owner_client, count)

    assert [(line["name"], line["quantity"]) for line in lines] == [
        ("Liver", None),
        ("Mince", "9.500"),
        ("Side", None),
    ]


async def test_item_of_another_category_is_refused(owner_client, count):
    response = await put_count_line(
        owner_client, count=count, item=await create_item(owner_client), quantity="1"
    )

    assert read_error(response) == (422, "item_outside_count")


async def test_count_whose_only_line_was_deleted_cannot_be_confirmed(owner_client, item, count):
    await owner_client.delete(f"/stock-counts/{count['id']}/lines/{item['id']}")

    response = await owner_client.post(f"/stock-counts/{count['id']}/confirm")

    assert read_error(response) == (422, "stock_count_empty")


async def test_cancelled_count_is_closed_and_changes_no_stock(owner_client, store, item, count):
    await post_json(owner_client, f"/stock-counts/{count['id']}/cancel")

    response = await put_count_line(owner_client, count=count, item=item, quantity="1")

    assert read_error(response) == (422, "stock_count_closed")
    assert await get_stock_quantity(owner_client, store=store, item=item) == "10.000"


async def test_count_keeps_the_name_of_a_deleted_category(owner_client, store):
    category = await create_category(owner_client, name="Game")
    await start_count(owner_client, store=store, categoryId=category["id"])

    response = await owner_client.delete(f"/categories/{category['id']}")

    [row] = await get_results(owner_client, "/stock-counts")
    assert (response.is_success, row["categoryName"]) == (True, "Game")
