import asyncio

import pytest

from tests.support.accounts import create_employee
from tests.support.http import get_results, read_error
from tests.support.sales import build_line, list_sale_ids
from tests.support.sync import (
    build_entry,
    build_sale_entry,
    list_review_items,
    list_review_kinds,
    post_review_decision,
    sync_entries,
    sync_statuses,
)

SOLD_AT = "2026-03-02T10:00:00Z"


@pytest.fixture
async def author_client(owner_client):
    return await create_employee(owner_client, can_sell=False)


@pytest.fixture
def entry(store, item):
    return build_sale_entry(store=store, item=item, device_time=SOLD_AT)


@pytest.fixture
async def rejection(owner_client, author_client, entry):
    """The review item of a 9.00 sale by a member who may not sell."""
    await sync_entries(author_client, entry)
    return (await list_review_items(owner_client))[0]


async def test_rejected_sale_is_shown_with_its_lines(rejection):
    assert rejection["entry"]["lines"] == [
        {"name": "Mince", "unit": "kg", "quantity": "0.750", "price": "12.00", "lineTotal": "9.00"}
    ]


async def test_message_follows_the_owners_language(owner_client, rejection):
    owner_client.headers["Accept-Language"] = "es"

    [review_item] = await list_review_items(owner_client)

    assert review_item["message"] == "Lucía ya no tiene permiso para vender."


async def test_accepting_records_the_sale_at_its_time(owner_client, author_client, rejection):
    await post_review_decision(owner_client, rejection, "accept")

    [sale] = await get_results(owner_client, "/sales")
    assert (sale["at"], sale["memberId"]) == (SOLD_AT, author_client.member["id"])
    assert sale["approvedBy"] == owner_client.member["id"]


@pytest.mark.parametrize(
    ("decision", "expected"), [("accept", "accepted"), ("discard", "rejected")]
)
async def test_entry_sent_again_gets_the_owners_decision(
    owner_client, author_client, entry, rejection, decision, expected
):
    await post_review_decision(owner_client, rejection, decision)

    assert await sync_statuses(author_client, entry) == [expected]
    assert await list_review_items(owner_client) == []


async def test_author_lists_a_rejection_until_it_is_decided(
    owner_client, author_client, entry, rejection
):
    assert await get_results(author_client, "/sync/rejections") == [{"clientId": entry["clientId"]}]

    await post_review_decision(owner_client, rejection, "discard")

    assert await get_results(author_client, "/sync/rejections") == []


async def test_discarded_sale_cannot_be_accepted(owner_client, rejection):
    await post_review_decision(owner_client, rejection, "discard")

    response = await post_review_decision(owner_client, rejection, "accept")

    assert read_error(response) == (422, "review_item_resolved")
    assert await list_sale_ids(owner_client) == []


async def test_parallel_acceptances_record_one_sale(owner_client, rejection):
    await asyncio.gather(
        *(post_review_decision(owner_client, rejection, "accept") for _ in range(3))
    )

    assert len(await list_sale_ids(owner_client)) == 1


async def test_malformed_entry_cannot_be_accepted(owner_client):
    await sync_entries(owner_client, build_entry("sale", {}))
    [review_item] = await list_review_items(owner_client)

    response = await post_review_decision(owner_client, review_item, "accept")

    assert read_error(response) == (422, "malformed_entry")


async def test_acknowledging_skips_rejected_entries(owner_client, store, item, rejection):
    await sync_entries(
        owner_client, build_sale_entry(store=store, lines=[build_line(item, price="1")])
    )
    item_ids = [review_item["id"] for review_item in await list_review_items(owner_client)]

    await owner_client.post("/review-items/acknowledge", json={"reviewItemIds": item_ids})

    assert (len(item_ids), await list_review_kinds(owner_client)) == (2, ["rejectedEntry"])


@pytest.mark.parametrize("decision", ["accept", "discard"])
async def test_other_business_cannot_decide(other_business_client, rejection, decision):
    response = await post_review_decision(other_business_client, rejection, decision)

    assert response.status_code == 404
