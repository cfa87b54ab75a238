import asyncio

import pytest

from tests.support.accounts import PASSWORD, create_member, invite_member, post_login
from tests.support.clock import advance_clock
from tests.support.http import get_json, post_json, read_error
from tests.support.staff import patch_member

NEW_PASSWORD = "battery staple"
INVALID_CODE = (422, "invalid_reset_code")


@pytest.fixture
def post_reset(code_client):
    async def post(client, code):
        body = {"email": client.email, "code": code, "newPassword": NEW_PASSWORD}
        return await code_client.post("/auth/reset-password", json=body)

    return post


@pytest.fixture
async def reset_code(owner_client, employee_client):
    path = f"/members/{employee_client.member['id']}/reset-code"
    return (await post_json(owner_client, path))["resetCode"]


async def create_recovery_code(client):
    return (await post_json(client, "/auth/recovery-code", currentPassword=PASSWORD))[
        "recoveryCode"
    ]


async def test_reset_code_replaces_the_password(app, employee_client, post_reset, reset_code):
    await post_reset(employee_client, reset_code.lower())

    email = employee_client.email
    assert (await post_login(app, email=email, password=NEW_PASSWORD)).status_code == 200
    assert (await post_login(app, email=email, password=PASSWORD)).status_code == 401


async def test_reset_ends_other_sign_ins(employee_client, post_reset, reset_code):
    await post_reset(employee_client, reset_code)

    assert (await employee_client.get("/profile")).status_code == 401


async def test_reset_code_is_single_use_even_in_parallel(employee_client, post_reset, reset_code):
    responses = await asyncio.gather(*(post_reset(employee_client, reset_code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_reset_code_expires_after_seven_days(employee_client, post_reset, reset_code):
    with advance_clock(days=7, minutes=1):
        assert read_error(await post_reset(employee_client, reset_code)) == INVALID_CODE


async def test_reset_code_does_not_match_another_email(owner_client, post_reset, reset_code):
    assert read_error(await post_reset(owner_client, reset_code)) == INVALID_CODE


async def test_disabling_revokes_the_reset_code(
    owner_client, employee_client, post_reset, reset_code
):
    await patch_member(owner_client, employee_client.member, status="disabled")
    await patch_member(owner_client, employee_client.member, status="active")

    assert read_error(await post_reset(employee_client, reset_code)) == INVALID_CODE


async def test_password_change_revokes_the_reset_code(employee_client, post_reset, reset_code):
    body = {"currentPassword": PASSWORD, "newPassword": "remembered it"}
    await employee_client.post("/auth/change-password", json=body)

    assert read_error(await post_reset(employee_client, reset_code)) == INVALID_CODE


async def test_ten_wrong_codes_block_the_right_one(employee_client, post_reset, reset_code):
    await asyncio.gather(*(post_reset(employee_client, "0000-0000") for _ in range(10)))

    assert read_error(await post_reset(employee_client, reset_code)) == (429, "too_many_attempts")


async def test_owner_cannot_issue_their_own_reset_code(owner_client):
    response = await owner_client.post(f"/members/{owner_client.member['id']}/reset-code")

    assert read_error(response) == (422, "own_reset_code")


async def test_invited_member_gets_no_reset_code(owner_client):
    member = await invite_member(owner_client)

    response = await owner_client.post(f"/members/{member['id']}/reset-code")

    assert read_error(response) == (422, "member_not_active")


async def test_recovery_code_does_not_expire(owner_client, post_reset):
    code = await create_recovery_code(owner_client)

    with advance_clock(days=800):
        assert (await post_reset(owner_client, code)).status_code == 200


async def test_recovery_code_is_single_use(owner_client, post_reset):
    code = await create_recovery_code(owner_client)
    await post_reset(owner_client, code)

    assert read_error(await post_reset(owner_client, code)) == INVALID_CODE


async def test_new_recovery_code_replaces_the_old_one(owner_client, post_reset):
    old_code = await create_recovery_code(owner_client)
    await create_recovery_code(owner_client)

    assert read_error(await post_reset(owner_client, old_code)) == INVALID_CODE


async def test_recovery_code_requires_the_password(owner_client):
    response = await owner_client.post("/auth/recovery-code", json={"currentPassword": "wrong"})

    assert read_error(response) == (422, "wrong_password")


async def test_profile_says_that_a_recovery_code_exists(owner_client):
    await create_recovery_code(owner_client)

    assert (await get_json(owner_client, "/profile"))["hasRecoveryCode"] is True


async def test_demotion_revokes_the_recovery_code(owner_client, post_reset):
    client = await create_member(owner_client, role="owner")
    code = await create_recovery_code(client)

    await patch_member(owner_client, client.member, role="employee")

    assert read_error(await post_reset(client, code)) == INVALID_CODE
