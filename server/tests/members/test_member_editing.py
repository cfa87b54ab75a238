import asyncio

import pytest

from tests.support.accounts import create_member, invite_member, post_login
from tests.support.http import get_json, read_error, read_invalid_fields, read_json
from tests.support.sales import post_sale
from tests.support.servers import open_event_socket, wait_for_close_code
from tests.support.staff import patch_member

OWNERSHIP_LOSSES = [{"role": "employee"}, {"status": "disabled"}]


async def test_update_changes_only_the_given_fields(owner_client):
    member = await invite_member(owner_client, hourlyCost="11.50")

    updated = read_json(await patch_member(owner_client, member, hourlyCost=12))

    assert updated == {**member, "hourlyCost": "12.00"}


async def test_employee_does_not_see_their_hourly_cost(employee_client):
    profile = await get_json(employee_client, "/profile")

    assert "hourlyCost" not in profile["member"] | employee_client.member


@pytest.mark.parametrize("changes", [{"hourlyCost": "-1"}, {"status": "invited"}, {"name": None}])
async def test_invalid_change_is_refused(owner_client, changes):
    response = await patch_member(owner_client, owner_client.member, **changes)

    assert read_invalid_fields(response) == list(changes)


async def test_disabling_applies_from_the_next_request(owner_client, employee_client):
    await patch_member(owner_client, employee_client.member, status="disabled")

    assert (await employee_client.get("/profile")).status_code == 401


async def test_enabled_member_must_sign_in_again(app, owner_client, employee_client):
    await patch_member(owner_client, employee_client.member, status="disabled")

    await patch_member(owner_client, employee_client.member, status="active")

    assert (await employee_client.get("/profile")).status_code == 401
    assert (await post_login(app, email=employee_client.email)).status_code == 200


async def test_promotion_applies_from_the_next_request(owner_client, employee_client):
    await patch_member(owner_client, employee_client.member, role="owner")

    assert (await employee_client.get("/members")).status_code == 200


async def test_removing_can_sell_refuses_the_next_sale(owner_client, employee_client, store, item):
    await patch_member(owner_client, employee_client.member, canSell=False)

    assert (await post_sale(employee_client, store=store, item=item)).status_code == 403


@pytest.mark.parametrize("changes", [{"status": "disabled"}, {"role": "owner"}, {"canSell": False}])
async def test_access_change_closes_the_socket(owner_client, employee_client, changes):
    async with open_event_socket(employee_client) as websocket:
        await patch_member(owner_client, employee_client.member, **changes)

        assert await wait_for_close_code(websocket) == 4401


@pytest.mark.parametrize("changes", OWNERSHIP_LOSSES)
async def test_last_active_owner_stays_despite_an_invited_owner(owner_client, changes):
    await invite_member(owner_client, role="owner")

    response = await patch_member(owner_client, owner_client.member, **changes)

    assert read_error(response) == (422, "last_active_owner")


@pytest.mark.parametrize("changes", OWNERSHIP_LOSSES)
@pytest.mark.parametrize("is_mutual", [True, False])
async def test_parallel_changes_leave_one_active_owner(owner_client, changes, is_mutual):
    clients = [owner_client, await create_member(owner_client, role="owner")]
    targets = clients[::-1] if is_mutual else clients

    responses = await asyncio.gather(
        *(
            patch_member(client, target.member, **changes)
            for client, target in zip(clients, targets, strict=True)
        )
    )

    assert sum(response.is_success for response in responses) == 1


async def test_employee_cannot_promote_themselves(employee_client):
    response = await patch_member(employee_client, employee_client.member, role="owner")

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("method", "suffix"), [("PATCH", ""), ("POST", "/invite-code"), ("POST", "/reset-code")]
)
async def test_other_business_cannot_change_member(
    owner_client, other_business_client, method, suffix
):
    path = f"/members/{owner_client.member['id']}{suffix}"

    assert (await other_business_client.request(method, path, json={})).status_code == 404
