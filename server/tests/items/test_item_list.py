import pytest

from tests.support.http import get_results, patch_json
from tests.support.items import create_category, create_item
from tests.support.stock import add_stock


async def list_item_names(client, **params):
    return [item["name"] for item in await get_results(client, "/items", **params)]


async def test_new_item_has_stock_zero(owner_client, store, item):
    [row] = await get_results(owner_client, "/items", storeId=store["id"])

    assert row["stockQuantity"] == "0.000"


async def test_stock_is_that_of_the_requested_store(owner_client, store, second_store, item):
    await add_stock(owner_client, store=store, item=item, quantity="10")
    await add_stock(owner_client, store=second_store, item=item, quantity="3")

    [row] = await get_results(owner_client, "/items", storeId=second_store["id"])

    assert row["stockQuantity"] == "3.000"


async def test_items_are_ordered_by_category_then_name(owner_client):
    pork = await create_category(owner_client, name="Pork")
    beef = await create_category(owner_client, name="Beef")
    await create_item(owner_client, category=beef, name="Brisket")
    await create_item(owner_client, category=pork, name="Loin")
    await create_item(owner_client, category=pork, name="chops")

    assert await list_item_names(owner_client) == ["chops", "Loin", "Brisket"]


@pytest.mark.parametrize("search", ["jamon", "IBÉRICO jam", "602", "050000463916"])
async def test_search_finds_by_name_plu_or_barcode(owner_client, item, search):
    await create_item(owner_client, name="Jamón ibérico", plu=602, barcode="0050000463916")

    assert await list_item_names(owner_client, search=search) == ["Jamón ibérico"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "9" * 30])
async def test_search_text_is_literal(owner_client, item, search):
    assert await list_item_names(owner_client, search=search) == []


async def test_search_follows_a_rename(owner_client, item):
    await patch_json(owner_client, f"/items/{item['id']}", name="Picada")

    assert await list_item_names(owner_client, search="picada") == ["Picada"]


async def test_list_filters_by_category(owner_client, item):
    await create_item(owner_client, name="Loin")

    assert await list_item_names(owner_client, categoryId=item["categoryId"]) == ["Mince"]


async def test_archived_items_are_listed_separately(owner_client, item):
    await patch_json(owner_client, f"/items/{item['id']}", active=False)

    assert await list_item_names(owner_client) == []
    assert await list_item_names(owner_client, active=False) == ["Mince"]


async def test_list_omits_items_of_another_business(other_business_client, item):
    assert await list_item_names(other_business_client) == []
