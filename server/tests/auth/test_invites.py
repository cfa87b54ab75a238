import asyncio
import re

import pytest

from tests.support.accounts import (
    create_code_client,
    generate_email,
    invite_member,
    post_invite,
    post_login,
)
from tests.support.clock import advance_clock, set_clock
from tests.support.http import get_json, post_json, read_error, read_json
from tests.support.staff import patch_member

INVALID_CODE = (422, "invalid_invite_code")


@pytest.fixture
async def member(owner_client):
    return await invite_member(owner_client)


@pytest.fixture
def code(member):
    return member["inviteCode"]


async def fail_invites(client, *, count):
    await asyncio.gather(*(post_invite(client, code="0000-0000") for _ in range(count)))


def test_code_has_no_easily_confused_characters(code):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{4}-[2-9A-HJKMNP-Z]{4}", code)


async def test_redeeming_sets_the_email_and_password(app, code_client, member, code):
    email = generate_email()
    await post_invite(code_client, code=code, email=email.upper())

    response = await post_login(app, email=email)

    assert read_json(response)["member"]["id"] == member["id"]


@pytest.mark.parametrize("separator", ["", " ", "-", "–"])
async def test_code_ignores_case_and_separators(code_client, code, separator):
    response = await post_invite(code_client, code=code.lower().replace("-", separator))

    assert read_json(response)["member"]["status"] == "active"


async def test_code_is_single_use(code_client, code):
    await post_invite(code_client, code=code)

    assert read_error(await post_invite(code_client, code=code)) == INVALID_CODE


async def test_only_one_of_parallel_redemptions_succeeds(code_client, code):
    responses = await asyncio.gather(*(post_invite(code_client, code=code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


@pytest.mark.parametrize(("hours", "expected_status"), [(167, 200), (169, 422)])
async def test_code_expires_after_seven_days(code_client, code, hours, expected_status):
    with advance_clock(hours=hours):
        response = await post_invite(code_client, code=code)

    assert response.status_code == expected_status


async def test_expired_code_is_hidden_from_the_owner(owner_client):
    with set_clock("2020-01-01T00:00:00Z"):
        member = await invite_member(owner_client)

    assert (await get_json(owner_client, f"/members/{member['id']}"))["inviteCode"] is None


async def test_reissuing_replaces_the_code(owner_client, code_client, member, code):
    reissued = await post_json(owner_client, f"/members/{member['id']}/invite-code")

    assert read_error(await post_invite(code_client, code=code)) == INVALID_CODE
    assert (await post_invite(code_client, code=reissued["inviteCode"])).status_code == 200


async def test_active_member_gets_no_invite_code(owner_client, employee_client):
    response = await owner_client.post(f"/members/{employee_client.member['id']}/invite-code")

    assert read_error(response) == (422, "member_not_invited")


async def test_taken_email_does_not_consume_the_code(owner_client, code_client, code):
    response = await post_invite(code_client, code=code, email=owner_client.email)

    assert read_error(response) == (422, "email_taken")
    assert (await post_invite(code_client, code=code)).status_code == 200


async def test_disabling_revokes_the_code(owner_client, code_client, member, code):
    await patch_member(owner_client, member, status="disabled")

    assert read_error(await post_invite(code_client, code=code)) == INVALID_CODE


async def test_enabling_a_member_who_never_joined_invites_them_again(
    owner_client, code_client, member
):
    await patch_member(owner_client, member, status="disabled")

    enabled = read_json(await patch_member(owner_client, member, status="active"))

    assert enabled["status"] == "invited"
    assert (await post_invite(code_client, code=enabled["inviteCode"])).status_code == 200


async def test_ten_wrong_codes_block_the_right_one(code_client, code):
    await fail_invites(code_client, count=10)

    assert read_error(await post_invite(code_client, code=code)) == (429, "too_many_attempts")


async def test_wrong_codes_do_not_block_another_address(app, code_client, code):
    await fail_invites(code_client, count=10)

    assert (await post_invite(create_code_client(app), code=code)).status_code == 200
