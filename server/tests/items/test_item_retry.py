import asyncio
from uuid import uuid4

import pytest

from tests.support.http import get_results, patch_json, read_error
from tests.support.items import create_category, create_item, post_item


@pytest.fixture
async def options(owner_client):
    """Requests with these options are repeats of each other."""
    return {"clientId": str(uuid4()), "category": await create_category(owner_client), "plu": 101}


async def list_prices(client):
    return [item["price"] for item in await get_results(client, "/items")]


async def test_repeat_returns_the_existing_item(owner_client, options):
    item = await create_item(owner_client, **options)

    assert await create_item(owner_client, **options) == item


async def test_late_repeat_keeps_later_edits(owner_client, options):
    item = await create_item(owner_client, **options)
    await patch_json(owner_client, f"/items/{item['id']}", price="13.20", cost="8.00")

    repeated_item = await create_item(owner_client, **options)

    assert (repeated_item["price"], repeated_item["cost"]) == ("13.20", "8.00")


async def test_client_id_with_other_content_is_refused(owner_client, options):
    await create_item(owner_client, **options, price="12.00")

    response = await post_item(owner_client, **options, price="12.50")

    assert read_error(response) == (422, "client_id_reused")
    assert await list_prices(owner_client) == ["12.00"]


async def test_refusal_does_not_consume_the_client_id(owner_client, options):
    await create_item(owner_client, name="Bag", price="0.10", barcode="BAG")
    await post_item(owner_client, **options, barcode="BAG")

    item = await create_item(owner_client, **options, barcode="MINCE")

    assert item["barcode"] == "MINCE"


async def test_concurrent_requests_with_one_client_id_create_one_item(owner_client, options):
    await asyncio.gather(create_item(owner_client, **options), create_item(owner_client, **options))

    assert await list_prices(owner_client) == ["12.00"]


async def test_client_id_of_another_business_creates_a_separate_item(
    owner_client, other_business_client, options
):
    await create_item(owner_client, **options, price="12.00")

    await create_item(other_business_client, clientId=options["clientId"], price="99.00")

    assert await list_prices(owner_client) == ["12.00"]
    assert await list_prices(other_business_client) == ["99.00"]
