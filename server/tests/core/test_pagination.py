import base64

import pytest

from tests.support.http import get_json, read_invalid_fields
from tests.support.items import create_category, create_item
from tests.support.sales import create_sale, list_sale_ids

NIL_UUID = "00000000-0000-0000-0000-000000000000"


async def test_pages_cover_records_with_equal_names_once(owner_client):
    category = await create_category(owner_client)
    items = [await create_item(owner_client, category=category) for _ in range(3)]

    first_page = await get_json(owner_client, "/items", limit=2)
    second_page = await get_json(owner_client, "/items", limit=2, cursor=first_page["nextCursor"])

    listed_ids = [row["id"] for row in first_page["results"] + second_page["results"]]
    assert sorted(listed_ids) == sorted(item["id"] for item in items)


async def test_full_last_page_has_no_cursor(owner_client, item):
    assert (await get_json(owner_client, "/items", limit=1))["nextCursor"] is None


async def test_new_record_does_not_shift_the_next_page(owner_client, store, item):
    oldest_sale = await create_sale(owner_client, store=store, item=item)
    await create_sale(owner_client, store=store, item=item)
    cursor = (await get_json(owner_client, "/sales", limit=1))["nextCursor"]

    await create_sale(owner_client, store=store, item=item)

    assert await list_sale_ids(owner_client, cursor=cursor) == [oldest_sale["id"]]


@pytest.mark.parametrize("limit", [0, 201])
async def test_limit_outside_its_range_is_refused(owner_client, limit):
    response = await owner_client.get("/items", params={"limit": limit})

    assert read_invalid_fields(response) == ["limit"]


@pytest.mark.parametrize(
    "content",
    [
        "not json",
        "7",
        "[1]",
        f'[99999999999, "{NIL_UUID}", "a", "{NIL_UUID}"]',
        f'[1, "{NIL_UUID}", "\\u0000", "{NIL_UUID}"]',
    ],
)
async def test_malformed_cursor_is_refused(owner_client, content):
    cursor = base64.urlsafe_b64encode(content.encode()).decode()

    response = await owner_client.get("/items", params={"cursor": cursor})

    assert read_invalid_fields(response) == ["cursor"]
