"""Customers, suppliers and members, whose `clientId` is optional."""

import asyncio
from functools import partial
from uuid import uuid4

import pytest

from tests.support.http import get_results, patch_json, post_json, read_error, read_json

BODIES_BY_PATH = {
    "/customers": {"name": "Paco", "creditLimit": "100.00"},
    "/suppliers": {"name": "Paco", "termsDays": 30},
    "/members": {"name": "Paco", "role": "employee", "canSell": True},
}


@pytest.fixture(params=BODIES_BY_PATH)
def path(request):
    return request.param


@pytest.fixture
def body(path):
    return {"clientId": str(uuid4()), **BODIES_BY_PATH[path]}


async def count_created_records(client, path):
    return [record["name"] for record in await get_results(client, path)].count("Paco")


async def test_repeat_returns_the_same_record(owner_client, path, body):
    record = await post_json(owner_client, path, **body)

    assert await post_json(owner_client, path, **body) == record


async def test_record_shows_its_client_id(owner_client, path, body):
    assert (await post_json(owner_client, path, **body))["clientId"] == body["clientId"]


async def test_parallel_repeats_create_one_record(owner_client, path, body):
    responses = await asyncio.gather(*(owner_client.post(path, json=body) for _ in range(8)))

    assert [response.status_code for response in responses] == [201] * 8
    assert await count_created_records(owner_client, path) == 1


async def test_each_request_without_client_id_creates_a_record(owner_client, path):
    await post_json(owner_client, path, **BODIES_BY_PATH[path])
    await post_json(owner_client, path, **BODIES_BY_PATH[path])

    assert await count_created_records(owner_client, path) == 2


async def test_repeat_with_different_content_is_refused(owner_client, path, body):
    await post_json(owner_client, path, **body)

    response = await owner_client.post(path, json={**body, "name": "Pepe"})

    assert read_error(response) == (422, "client_id_reused")


async def test_repeat_keeps_a_later_edit(owner_client, path, body):
    record = await post_json(owner_client, path, **body)
    await patch_json(owner_client, f"{path}/{record['id']}", name="Francisco")

    assert (await post_json(owner_client, path, **body))["name"] == "Francisco"


async def test_client_id_is_scoped_by_business(owner_client, other_business_client, path, body):
    record = await post_json(owner_client, path, **body)

    assert (await post_json(other_business_client, path, **body))["id"] != record["id"]


@pytest.fixture
def invite_member(owner_client):
    body = {"clientId": str(uuid4()), **BODIES_BY_PATH["/members"]}
    return partial(post_json, owner_client, "/members", **body)


async def test_repeated_invite_returns_the_current_code(owner_client, invite_member):
    member = await invite_member()
    reissued = read_json(await owner_client.post(f"/members/{member['id']}/invite-code"))

    assert (await invite_member())["inviteCode"] == reissued["inviteCode"]


async def test_repeated_invite_of_a_disabled_member_issues_no_code(owner_client, invite_member):
    member = await invite_member()
    await patch_json(owner_client, f"/members/{member['id']}", status="disabled")

    repeated_member = await invite_member()

    assert (repeated_member["status"], repeated_member["inviteCode"]) == ("disabled", None)
