import asyncio

import pytest

from tests.support.http import get_json, patch_json, read_error, read_invalid_fields


async def patch_archived(client, *, store):
    return await client.patch(f"/stores/{store['id']}", json={"active": False})


async def test_store_can_be_renamed(owner_client, store):
    await patch_json(owner_client, f"/stores/{store['id']}", name="Old Town")

    assert (await get_json(owner_client, f"/stores/{store['id']}"))["name"] == "Old Town"


async def test_duplicate_name_is_refused_at_its_field(owner_client):
    response = await owner_client.post("/stores", json={"name": "market hall"})

    assert read_invalid_fields(response) == ["name"]


async def test_archived_store_stays_readable(owner_client, second_store):
    await patch_archived(owner_client, store=second_store)

    assert (await get_json(owner_client, f"/stores/{second_store['id']}"))["active"] is False


async def test_last_active_store_cannot_be_archived(owner_client, store):
    assert read_error(await patch_archived(owner_client, store=store)) == (422, "last_active_store")


async def test_parallel_archiving_keeps_one_store(owner_client, store, second_store):
    responses = await asyncio.gather(
        patch_archived(owner_client, store=store), patch_archived(owner_client, store=second_store)
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_store_with_an_open_till_cannot_be_archived(
    owner_client, store, second_store, cash_session
):
    response = await patch_archived(owner_client, store=store)

    assert read_error(response) == (422, "store_has_open_session")


@pytest.mark.parametrize("method", ["GET", "PATCH"])
async def test_other_business_cannot_reach_store(other_business_client, store, method):
    response = await other_business_client.request(
        method, f"/stores/{store['id']}", json={"name": "Taken"}
    )

    assert response.status_code == 404
