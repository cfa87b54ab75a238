from uuid import UUID

import pytest

from kilotill.labels.item_codes import parse_item_code
from tests.support.http import get_json, patch_json, read_error
from tests.support.items import create_item
from tests.support.labels import VECTORS, WEIGHT_LAYOUT, save_layouts
from tests.support.sales import create_sale


@pytest.fixture
async def item(owner_client):
    await save_layouts(owner_client, WEIGHT_LAYOUT)
    return await create_item(owner_client, plu=1, barcode="0050000463916")


async def request_lookup(client, **params):
    return await client.get("/item-lookup", params=params)


@pytest.mark.parametrize("vector", VECTORS["itemCodes"], ids=lambda vector: vector["code"])
def test_generated_code_covers_its_item_id(vector):
    first_id, last_id = parse_item_code(vector["code"])

    assert first_id <= UUID(vector["itemId"]) <= last_id
    assert str(first_id)[:13] == str(last_id)[:13]


@pytest.mark.parametrize("code", ["0050000463916", "050000463916", "1", "2100001027506"])
async def test_code_finds_the_item(owner_client, item, code):
    assert (await get_json(owner_client, "/item-lookup", code=code))["id"] == item["id"]


async def test_generated_code_finds_the_item(owner_client, item):
    code = f"9{int(UUID(item['id']).hex[:12], 16):015}"

    assert (await get_json(owner_client, "/item-lookup", code=code))["id"] == item["id"]


async def test_own_barcode_wins_over_a_layout(owner_client, item):
    await create_item(owner_client, name="Hamper", barcode="2100001027506")

    assert (await get_json(owner_client, "/item-lookup", code="2100001027506"))["name"] == "Hamper"


async def test_lookup_adds_the_stock_of_the_store(owner_client, store, item):
    await create_sale(owner_client, store=store, item=item)

    found = await get_json(owner_client, "/item-lookup", code="1", storeId=store["id"])

    assert found["stockQuantity"] == "-0.750"


@pytest.mark.parametrize("code", ["8437000010012", "9" * 16, "9" * 40, "AH8888"])
async def test_unknown_code_is_not_found(owner_client, item, code):
    assert read_error(await request_lookup(owner_client, code=code)) == (404, "unknown_item_code")


async def test_archived_item_is_not_found(owner_client, item):
    await patch_json(owner_client, f"/items/{item['id']}", active=False)

    assert (await request_lookup(owner_client, code="1")).status_code == 404


async def test_another_business_finds_no_item_or_store(other_business_client, store, item):
    by_code = await request_lookup(other_business_client, code="1")
    by_store = await request_lookup(other_business_client, code="1", storeId=store["id"])

    assert read_error(by_code) == (404, "unknown_item_code")
    assert read_error(by_store) == (404, "not_found")


async def test_employee_cannot_look_up_items(employee_client, item):
    assert read_error(await request_lookup(employee_client, code="1")) == (403, "forbidden")
