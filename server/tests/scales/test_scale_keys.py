from uuid import UUID

import pytest

from kilotill.core.database import open_transaction
from kilotill.scales.models import ScaleKey
from tests.support.http import post_json, read_error
from tests.support.scales import build_ticket, create_scale_client, get_counts, send_tickets


@pytest.fixture
async def scale_client(owner_client, store):
    return await create_scale_client(owner_client, store=store)


async def test_key_sends_only_its_own_stores_tickets(scale_client, store, second_store):
    body = await send_tickets(scale_client, build_ticket(store), build_ticket(second_store))

    assert get_counts(body) == {"matchedCount": 1}
    assert [(error["index"], error["code"]) for error in body["errors"]] == [(1, "scale_key_store")]


async def test_key_supplies_an_omitted_store(scale_client, store):
    ticket = build_ticket(store)
    del ticket["storeId"]

    assert get_counts(await send_tickets(scale_client, ticket)) == {"matchedCount": 1}


async def test_key_cannot_read(scale_client):
    assert read_error(await scale_client.get("/scale/tickets")) == (401, "not_authenticated")


async def test_secret_is_neither_stored_nor_shown_again(engine, owner_client, scale_client, store):
    response = await owner_client.get("/scale/overview", params={"storeId": store["id"]})
    async with open_transaction(engine) as db:
        stored_key = await db.get_one(ScaleKey, UUID(scale_client.key["id"]))

    assert [key["name"] for key in response.json()["keys"]] == ["Counter"]
    assert scale_client.key["key"] not in response.text + str(vars(stored_key))


async def test_revoked_key_is_refused(owner_client, scale_client, store):
    await post_json(owner_client, f"/scale/keys/{scale_client.key['id']}/revoke")

    response = await scale_client.post("/scale/tickets", json=[build_ticket(store)])

    assert read_error(response) == (401, "invalid_scale_key")


async def test_store_has_at_most_twenty_keys(owner_client, store):
    for _ in range(20):
        await create_scale_client(owner_client, store=store)

    response = await owner_client.post("/scale/keys", json={"storeId": store["id"], "name": "A"})

    assert read_error(response) == (422, "too_many_scale_keys")


async def test_another_business_cannot_manage_keys(other_business_client, scale_client, store):
    responses = [
        await other_business_client.post(f"/scale/keys/{scale_client.key['id']}/revoke"),
        await other_business_client.post("/scale/keys", json={"storeId": store["id"], "name": "A"}),
        await other_business_client.get("/scale/overview", params={"storeId": store["id"]}),
    ]

    assert {read_error(response) for response in responses} == {(404, "not_found")}
