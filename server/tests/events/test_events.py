import json

import pytest
from websockets.asyncio.client import connect

from tests.support.accounts import create_store
from tests.support.http import get_json
from tests.support.sales import create_sale, post_sale
from tests.support.servers import (
    find_unused_port,
    open_event_socket,
    receive_events_until,
    run_api_process,
    wait_for_close_code,
)


async def list_types_before_marker(websocket, *, owner_client):
    """Publish an event that every member receives, and return the types that preceded it."""
    marker = await create_store(owner_client, name="Marker")
    messages = []
    while not messages or messages[-1]["ids"] != [marker["id"]]:
        messages += await receive_events_until(websocket, "store.created")
    return [message["type"] for message in messages[:-1]]


@pytest.fixture
async def client_without_redis(owner_client):
    async with run_api_process(REDIS_URL=f"redis://127.0.0.1:{find_unused_port()}") as client:
        client.headers["Authorization"] = owner_client.headers["Authorization"]
        yield client


async def test_sale_reaches_a_socket_of_another_api_process(owner_client, store, item):
    async with open_event_socket(owner_client) as websocket, run_api_process() as client:
        client.headers["Authorization"] = owner_client.headers["Authorization"]

        sale = await create_sale(client, store=store, item=item)

        messages = await receive_events_until(websocket, "sale.created")
    assert messages[-1] == {"type": "sale.created", "storeId": store["id"], "ids": [sale["id"]]}


async def test_other_business_receives_no_sale_event(
    owner_client, other_business_client, store, item
):
    async with open_event_socket(other_business_client) as websocket:
        await create_sale(owner_client, store=store, item=item)

        types = await list_types_before_marker(websocket, owner_client=other_business_client)
    assert "sale.created" not in types


async def test_employee_receives_no_event_of_a_colleagues_sale(
    owner_client, employee_client, store, item
):
    async with open_event_socket(employee_client) as websocket:
        await create_sale(owner_client, store=store, item=item)

        types = await list_types_before_marker(websocket, owner_client=owner_client)
    assert "sale.created" not in types


async def test_employee_receives_the_event_of_their_own_sale(employee_client, store, item):
    async with open_event_socket(employee_client) as websocket:
        sale = await create_sale(employee_client, store=store, item=item)

        messages = await receive_events_until(websocket, "sale.created")
    assert messages[-1]["ids"] == [sale["id"]]


@pytest.mark.parametrize("first_message", ['{"token": "invalid"}', "not json", b"\x00"])
async def test_socket_without_a_valid_token_is_closed(app, first_message):
    async with connect(f"ws://{app.state.address}/events") as websocket:
        await websocket.send(first_message)

        assert await wait_for_close_code(websocket) == 4401


async def test_sign_out_closes_the_socket(owner_client):
    async with open_event_socket(owner_client) as websocket:
        await owner_client.post(
            "/auth/logout", json={"refreshToken": owner_client.tokens["refreshToken"]}
        )

        assert await wait_for_close_code(websocket) == 4401


async def test_selling_works_without_redis(client_without_redis, store, item):
    assert (await post_sale(client_without_redis, store=store, item=item)).status_code == 201


async def test_health_reports_missing_redis(client_without_redis):
    assert (await get_json(client_without_redis, "/health"))["isRedisConnected"] is False


async def test_socket_is_closed_for_retry_without_redis(owner_client, client_without_redis):
    async with connect(f"ws://127.0.0.1:{client_without_redis.base_url.port}/events") as websocket:
        await websocket.send(json.dumps({"token": owner_client.tokens["accessToken"]}))

        assert await wait_for_close_code(websocket) == 1013
