import pytest

from tests.support.http import get_json, read_error, read_invalid_fields
from tests.support.labels import PRICE_LAYOUT, WEIGHT_LAYOUT, put_layouts, save_layouts
from tests.support.servers import open_event_socket, receive_events_until


async def get_layouts(client):
    return (await get_json(client, "/profile"))["business"]["labelLayouts"]


async def test_new_business_has_no_layout(owner_client):
    assert await get_layouts(owner_client) == []


async def test_layouts_reach_only_the_business(
    owner_client, employee_client, other_business_client
):
    await save_layouts(owner_client, WEIGHT_LAYOUT, PRICE_LAYOUT)

    assert await get_layouts(employee_client) == [PRICE_LAYOUT, WEIGHT_LAYOUT]
    assert await get_layouts(other_business_client) == []


async def test_saving_replaces_the_layouts(owner_client):
    await save_layouts(owner_client, WEIGHT_LAYOUT)

    await save_layouts(owner_client, PRICE_LAYOUT)

    assert await get_layouts(owner_client) == [PRICE_LAYOUT]


async def test_saving_notifies_employees(owner_client, employee_client):
    async with open_event_socket(employee_client) as websocket:
        await save_layouts(owner_client, WEIGHT_LAYOUT)

        messages = await receive_events_until(websocket, "business.updated")

    assert [message["type"] for message in messages] == ["business.updated"]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"prefix": "84"}, "labelLayouts.0.prefix"),
        ({"pluDigits": 7}, "labelLayouts.0.pluDigits"),
        ({"pluDigits": 6, "hasVerifier": True}, "labelLayouts.0"),
        ({"valueType": "price", "decimals": 3}, "labelLayouts.0"),
    ],
)
async def test_invalid_layout_is_refused(owner_client, overrides, expected_field):
    response = await put_layouts(owner_client, WEIGHT_LAYOUT | overrides)

    assert read_invalid_fields(response) == [expected_field]


async def test_repeated_prefix_is_refused(owner_client):
    response = await put_layouts(owner_client, WEIGHT_LAYOUT, PRICE_LAYOUT | {"prefix": "21"})

    assert response.json()["fields"] == {
        "labelLayouts": "There is already a layout for codes that start with 21."
    }


async def test_employee_cannot_save_layouts(employee_client):
    assert read_error(await put_layouts(employee_client, WEIGHT_LAYOUT)) == (403, "forbidden")
