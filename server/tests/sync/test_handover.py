import pytest

from tests.support.http import get_results, patch_json, post_json
from tests.support.sales import list_sale_ids
from tests.support.sync import build_sale_entry, list_review_items, post_review_decision


@pytest.fixture
def entry(store, item):
    return build_sale_entry(store=store, item=item)


async def post_handover(client, *, author, entry):
    body = {"memberId": author.member["id"], "entries": [entry]}
    return await client.post("/sync/handovers", json=body)


async def test_handed_over_sale_waits_in_review(owner_client, employee_client, entry):
    await post_handover(owner_client, author=employee_client, entry=entry)

    assert [item["memberName"] for item in await list_review_items(owner_client)] == ["Lucía"]
    assert await list_sale_ids(owner_client) == []


async def test_accepted_sale_is_credited_to_its_disabled_author(
    owner_client, employee_client, entry
):
    await patch_json(owner_client, f"/members/{employee_client.member['id']}", status="disabled")
    await post_handover(owner_client, author=employee_client, entry=entry)
    [review_item] = await list_review_items(owner_client)

    await post_review_decision(owner_client, review_item, "accept")

    [sale] = await get_results(owner_client, "/sales")
    assert sale["memberId"] == employee_client.member["id"]


async def test_already_recorded_sale_needs_no_review(owner_client, employee_client, entry):
    await post_json(employee_client, "/sales", **entry["payload"])

    await post_handover(owner_client, author=employee_client, entry=entry)

    assert await list_review_items(owner_client) == []


async def test_other_business_cannot_hand_over(other_business_client, employee_client, entry):
    response = await post_handover(other_business_client, author=employee_client, entry=entry)

    assert response.status_code == 404
