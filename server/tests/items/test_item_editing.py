import pytest

from tests.support.http import get_results, patch_json, read_error, read_invalid_fields
from tests.support.items import create_category, create_item, post_item
from tests.support.sales import create_sale


async def test_tax_rate_defaults_to_the_business_rate(item):
    assert item["taxRate"] == "10"


async def test_zero_tax_rate_is_kept(owner_client):
    assert (await create_item(owner_client, taxRate=0))["taxRate"] == "0"


async def test_json_number_is_stored_as_its_decimal_value(owner_client):
    assert (await create_item(owner_client, price=19.9))["price"] == "19.90"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", ""),
        ("name", "x" * 81),
        ("unit", "litre"),
        ("price", "0"),
        ("price", "1.005"),
        ("price", "NaN"),
        ("price", "1e30"),
        ("cost", "-1"),
        ("taxRate", "100.5"),
        ("plu", 0),
        ("plu", 1_000_000),
        ("barcode", "ñ123"),
        ("minStock", "-1"),
    ],
)
async def test_invalid_value_is_refused_at_its_field(owner_client, field, value):
    response = await post_item(owner_client, **{field: value})

    assert read_invalid_fields(response) == [field]
    assert await get_results(owner_client, "/items") == []


@pytest.mark.parametrize(("field", "value"), [("plu", 101), ("barcode", "8437000010012")])
async def test_code_is_unique_among_active_items(owner_client, field, value):
    await create_item(owner_client, **{field: value})

    assert read_invalid_fields(await post_item(owner_client, **{field: value})) == [field]


async def test_upc_a_equals_its_ean_13_form(owner_client):
    await create_item(owner_client, barcode="050000463916")

    response = await post_item(owner_client, barcode="0050000463916")

    assert read_error(response) == (422, "duplicate_barcode")


async def test_archiving_frees_the_plu(owner_client):
    item = await create_item(owner_client, plu=101)

    await patch_json(owner_client, f"/items/{item['id']}", active=False)

    assert (await post_item(owner_client, plu=101)).status_code == 201


async def test_another_business_can_use_the_same_plu(owner_client, other_business_client):
    await create_item(owner_client, plu=101)

    assert (await post_item(other_business_client, plu=101)).status_code == 201


async def test_unit_can_change_before_the_first_movement(owner_client, item):
    assert (await patch_json(owner_client, f"/items/{item['id']}", unit="unit"))["unit"] == "unit"


async def test_unit_is_fixed_after_the_first_movement(owner_client, store, item):
    await create_sale(owner_client, store=store, item=item)

    response = await owner_client.patch(f"/items/{item['id']}", json={"unit": "unit"})

    assert read_error(response) == (422, "item_unit_locked")


@pytest.mark.parametrize("method", ["GET", "PATCH"])
async def test_other_business_cannot_reach_item(other_business_client, item, method):
    response = await other_business_client.request(
        method, f"/items/{item['id']}", json={"name": "Taken"}
    )

    assert response.status_code == 404


async def test_item_cannot_be_created_in_a_foreign_category(owner_client, other_business_client):
    category = await create_category(other_business_client)

    assert (await post_item(owner_client, category=category)).status_code == 404


async def test_item_cannot_move_to_a_foreign_category(owner_client, other_business_client, item):
    category = await create_category(other_business_client)

    response = await owner_client.patch(f"/items/{item['id']}", json={"categoryId": category["id"]})

    assert response.status_code == 404
