import pytest

from tests.support.http import patch_json, read_error
from tests.support.items import create_item
from tests.support.price_changes import get_preview_lines, get_price, post_preview


@pytest.mark.parametrize(
    ("price", "change_type", "change_value", "expected"),
    [
        ("12.00", "percent", "10", "13.20"),
        ("1.15", "percent", "10", "1.27"),
        ("12.00", "percent", "-2.5", "11.70"),
        ("12.00", "fixed", "0.5", "12.50"),
        ("12.00", "fixed", "-11.99", "0.01"),
    ],
)
async def test_preview_calculates_new_price(
    owner_client, price, change_type, change_value, expected
):
    item = await create_item(owner_client, price=price)

    [line] = await get_preview_lines(
        owner_client, items=[item], changeType=change_type, changeValue=change_value
    )

    assert (line["itemId"], line["oldPrice"], line["newPrice"]) == (item["id"], price, expected)


async def test_preview_changes_no_price(owner_client, item):
    await get_preview_lines(owner_client, items=[item])

    assert await get_price(owner_client, item) == "12.00"


async def test_category_preview_has_only_its_active_items(owner_client, item):
    archived = await create_item(owner_client, name="Oxtail", category={"id": item["categoryId"]})
    await patch_json(owner_client, f"/items/{archived['id']}", active=False)
    await create_item(owner_client, name="Pork loin")

    lines = await get_preview_lines(owner_client, categoryId=item["categoryId"])

    assert [line["name"] for line in lines] == ["Mince"]


async def test_items_below_cost_come_first(owner_client, item):
    at_cost = await create_item(owner_client, name="Brisket", price="10.00", cost="11.00")
    below_cost = await create_item(owner_client, name="Tripe", price="7.60", cost="8.50")

    lines = await get_preview_lines(owner_client, items=[item, at_cost, below_cost])

    assert [(line["name"], line["isBelowCost"]) for line in lines] == [
        ("Tripe", True),
        ("Brisket", False),
        ("Mince", False),
    ]


@pytest.mark.parametrize(
    ("change_type", "change_value", "expected_code"),
    [
        ("fixed", "-12.00", "new_price_too_low"),
        ("percent", "-100", "new_price_too_low"),
        ("fixed", "9999999.99", "new_price_too_high"),
    ],
)
async def test_price_out_of_range_is_refused_by_name(
    owner_client, item, change_type, change_value, expected_code
):
    response = await post_preview(
        owner_client, items=[item], changeType=change_type, changeValue=change_value
    )

    assert read_error(response) == (422, expected_code)
    assert response.json()["message"].startswith("Mince would go from €12.00 to ")


async def test_preview_needs_exactly_one_selection(owner_client, item):
    neither = await post_preview(owner_client)
    both = await post_preview(owner_client, items=[item], categoryId=item["categoryId"])

    assert read_error(neither) == read_error(both) == (422, "invalid_input")


async def test_another_business_cannot_preview(other_business_client, item):
    by_item = await post_preview(other_business_client, items=[item])
    by_category = await post_preview(other_business_client, categoryId=item["categoryId"])

    assert read_error(by_item) == read_error(by_category) == (404, "not_found")


async def test_employee_cannot_preview(employee_client, item):
    assert read_error(await post_preview(employee_client, items=[item])) == (403, "forbidden")
