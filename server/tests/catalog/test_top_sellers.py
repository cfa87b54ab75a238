from tests.support.clock import set_clock
from tests.support.http import get_json, patch_json
from tests.support.items import create_item
from tests.support.sales import create_sale

EARLIER_DAY = "2026-03-02T10:00:00Z"


async def get_top_seller_ids(client, *, store):
    return (await get_json(client, "/catalog", storeId=store["id"]))["topSellerIds"]


async def test_most_often_sold_item_comes_first(owner_client, store, item):
    popular_item = await create_item(owner_client, name="Burger")
    with set_clock(EARLIER_DAY):
        for sold_item in [item, popular_item, popular_item]:
            await create_sale(owner_client, store=store, item=sold_item)

    assert await get_top_seller_ids(owner_client, store=store) == [popular_item["id"], item["id"]]


async def test_todays_sales_do_not_rearrange_the_counter(owner_client, store, item):
    await create_sale(owner_client, store=store, item=item)

    assert await get_top_seller_ids(owner_client, store=store) == []


async def test_archived_item_is_no_top_seller(owner_client, store, item):
    with set_clock(EARLIER_DAY):
        await create_sale(owner_client, store=store, item=item)

    await patch_json(owner_client, f"/items/{item['id']}", active=False)

    assert await get_top_seller_ids(owner_client, store=store) == []
