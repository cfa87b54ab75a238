import pytest

from tests.support.accounts import create_employee
from tests.support.http import get_results, read_error
from tests.support.sales import list_sale_ids
from tests.support.sync import (
    build_clock_out,
    build_sale_entry,
    list_review_items,
    post_review_decision,
    sync_entries,
)

SALE_TIMES = ["2026-03-02T10:00:00Z", "2026-03-02T11:00:00Z"]


@pytest.fixture
async def review_items(owner_client, store, item):
    """Two rejected sales and a rejected clock-out, all of Lucía."""
    await sync_entries(
        await create_employee(owner_client, can_sell=False),
        *(build_sale_entry(store=store, item=item, device_time=time) for time in SALE_TIMES),
        build_clock_out("2026-03-02T12:00:00Z"),
    )
    return await list_review_items(owner_client)


async def post_acceptance(client, review_items):
    body = {"reviewItemIds": [review_item["id"] for review_item in review_items]}
    return await client.post("/review-items/accept-sales", json=body)


async def test_sales_are_recorded_in_order_as_their_author(owner_client, review_items):
    await post_acceptance(owner_client, reversed(review_items))

    sales = await get_results(owner_client, "/sales")
    assert [(sale["ticketNumber"], sale["at"], sale["memberName"]) for sale in sales] == [
        (2, SALE_TIMES[1], "Lucía"),
        (1, SALE_TIMES[0], "Lucía"),
    ]


async def test_clock_entry_stays_in_review(owner_client, review_items):
    await post_acceptance(owner_client, review_items)

    assert [item["entry"]["type"] for item in await list_review_items(owner_client)] == ["clockOut"]


async def test_nothing_is_recorded_if_one_sale_was_discarded(owner_client, review_items):
    await post_review_decision(owner_client, review_items[1], "discard")

    response = await post_acceptance(owner_client, review_items)

    assert read_error(response) == (422, "review_item_resolved")
    assert await list_sale_ids(owner_client) == []


async def test_other_business_cannot_accept(other_business_client, review_items):
    response = await post_acceptance(other_business_client, review_items)

    assert response.status_code == 404
