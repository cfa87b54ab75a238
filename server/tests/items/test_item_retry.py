import asyncio
from uuid import uuid4

from tests.support.http import get_results
from tests.support.items import create_category, create_item


async def list_prices(client):
    return [item["price"] for item in await get_results(client, "/items")]


async def test_repeated_client_id_keeps_one_item_with_the_latest_values(owner_client):
    client_id = str(uuid4())
    await create_item(owner_client, clientId=client_id, plu=101, price="12.00")

    await create_item(owner_client, clientId=client_id, plu=101, price="12.50")

    assert await list_prices(owner_client) == ["12.50"]


async def test_concurrent_requests_with_one_client_id_create_one_item(owner_client):
    options = {"clientId": str(uuid4()), "category": await create_category(owner_client)}

    await asyncio.gather(create_item(owner_client, **options), create_item(owner_client, **options))

    assert await list_prices(owner_client) == ["12.00"]


async def test_client_id_of_another_business_overwrites_nothing(
    owner_client, other_business_client
):
    client_id = str(uuid4())
    await create_item(owner_client, clientId=client_id, price="12.00")

    await create_item(other_business_client, clientId=client_id, price="99.00")

    assert await list_prices(owner_client) == ["12.00"]
