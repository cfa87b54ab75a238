import asyncio

from tests.support.accounts import generate_email, post_login
from tests.support.clock import advance_clock
from tests.support.http import read_error, read_json


async def fail_sign_ins(client, *, count):
    attempts = [post_login(client.app, email=client.email, password="wrong") for _ in range(count)]
    return await asyncio.gather(*attempts)


async def test_email_is_case_insensitive(app, owner_client):
    response = await post_login(app, email=f" {owner_client.email.upper()} ")

    assert read_json(response)["member"] == owner_client.member


async def test_wrong_password_is_refused(app, owner_client):
    response = await post_login(app, email=owner_client.email, password="wrong")

    assert read_error(response) == (401, "invalid_credentials")


async def test_unknown_email_is_refused_like_a_wrong_password(app):
    assert read_error(await post_login(app, email=generate_email())) == (401, "invalid_credentials")


async def test_ten_failures_block_the_right_password(app, owner_client):
    await fail_sign_ins(owner_client, count=10)

    response = await post_login(app, email=owner_client.email)

    assert read_error(response) == (429, "too_many_attempts")


async def test_parallel_guesses_share_the_limit(owner_client):
    responses = await fail_sign_ins(owner_client, count=14)

    assert [response.status_code for response in responses].count(401) == 10


async def test_block_ends_after_fifteen_minutes(app, owner_client):
    await fail_sign_ins(owner_client, count=10)

    with advance_clock(minutes=16):
        response = await post_login(app, email=owner_client.email)

    assert response.status_code == 200


async def test_successful_sign_ins_are_not_limited(app, owner_client):
    responses = [await post_login(app, email=owner_client.email) for _ in range(11)]

    assert responses[-1].status_code == 200
