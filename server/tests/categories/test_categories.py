import pytest

from tests.support.http import get_results, patch_json, read_error, read_invalid_fields
from tests.support.items import create_category
from tests.support.stock import set_sold_here


@pytest.fixture
async def categories(owner_client):
    return [await create_category(owner_client, name=name) for name in ["Pork", "Beef"]]


async def list_category_names(client):
    return [category["name"] for category in await get_results(client, "/categories")]


async def post_order(client, categories):
    category_ids = [category["id"] for category in categories]
    return await client.post("/categories/reorder", json={"categoryIds": category_ids})


async def test_new_category_comes_last(owner_client, categories):
    assert await list_category_names(owner_client) == ["Pork", "Beef"]


async def test_categories_can_be_reordered(owner_client, categories):
    await post_order(owner_client, reversed(categories))

    assert await list_category_names(owner_client) == ["Beef", "Pork"]


async def test_order_that_omits_a_category_is_refused(owner_client, categories):
    response = await post_order(owner_client, categories[:1])

    assert read_error(response) == (422, "category_order_outdated")


async def test_category_can_be_renamed(owner_client, categories):
    await patch_json(owner_client, f"/categories/{categories[0]['id']}", name="Lamb")

    assert await list_category_names(owner_client) == ["Lamb", "Beef"]


async def test_duplicate_name_is_refused_at_its_field(owner_client, categories):
    response = await owner_client.post("/categories", json={"name": "BEEF"})

    assert read_invalid_fields(response) == ["name"]


async def test_empty_category_can_be_deleted(owner_client, categories):
    await owner_client.delete(f"/categories/{categories[0]['id']}")

    assert await list_category_names(owner_client) == ["Beef"]


async def test_category_with_items_cannot_be_deleted(owner_client, item):
    response = await owner_client.delete(f"/categories/{item['categoryId']}")

    assert read_error(response) == (422, "category_not_empty")


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_other_business_cannot_reach_category(other_business_client, categories, method):
    response = await other_business_client.request(
        method, f"/categories/{categories[0]['id']}", json={"name": "Taken"}
    )

    assert response.status_code == 404


async def test_other_business_cannot_reorder_categories(other_business_client, categories):
    assert (await post_order(other_business_client, categories)).status_code == 404


async def test_item_count_includes_an_item_not_sold_in_the_store(owner_client, store, item):
    await set_sold_here(owner_client, store=store, item=item, is_sold_here=False)

    [category] = await get_results(owner_client, "/categories")

    assert category["itemCount"] == 1


async def test_item_count_excludes_an_archived_item(owner_client, item):
    await patch_json(owner_client, f"/items/{item['id']}", active=False)

    [category] = await get_results(owner_client, "/categories")

    assert category["itemCount"] == 0
