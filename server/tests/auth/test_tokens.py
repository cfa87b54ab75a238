import jwt
import pytest
from sqlalchemy import select, update

from kilotill.auth.models import RefreshToken
from kilotill.core.database import open_transaction
from kilotill.members.models import Member
from tests.support.accounts import post_refresh
from tests.support.clock import advance_clock
from tests.support.http import read_error, read_json


async def update_member_row(client, **values):
    async with open_transaction(client.app.state.engine) as db:
        await db.execute(update(Member).where(Member.id == client.member["id"]).values(**values))


async def sign_out(client):
    await client.post("/auth/logout", json={"refreshToken": client.tokens["refreshToken"]})


def decode_claims(client):
    return jwt.decode(client.tokens["accessToken"], options={"verify_signature": False})


async def test_access_token_carries_role_and_business(owner_client):
    claims = decode_claims(owner_client)

    assert (claims["role"], claims["businessId"]) == ("owner", owner_client.member["businessId"])


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (16, 401)])
async def test_access_token_lasts_fifteen_minutes(owner_client, minutes, expected_status):
    with advance_clock(minutes=minutes):
        response = await owner_client.get("/profile")

    assert response.status_code == expected_status


async def test_token_signed_with_another_secret_is_refused(owner_client):
    token = jwt.encode(decode_claims(owner_client), jwt.Key.load("x" * 32, "HS256"), "HS256")

    response = await owner_client.get("/profile", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_refresh_issues_a_working_access_token(owner_client):
    with advance_clock(days=30):
        owner_client.use_tokens(read_json(await post_refresh(owner_client)))

        assert (await owner_client.get("/profile")).status_code == 200


async def test_refresh_can_be_repeated_after_a_lost_response(owner_client):
    await post_refresh(owner_client)

    assert (await post_refresh(owner_client)).status_code == 200


async def test_refresh_token_expires_after_ninety_idle_days(owner_client):
    with advance_clock(days=91):
        assert (await post_refresh(owner_client)).status_code == 401


async def test_refresh_token_is_stored_hashed(engine, owner_client):
    async with open_transaction(engine) as db:
        token_hash = await db.scalar(
            select(RefreshToken.token_hash).where(
                RefreshToken.member_id == owner_client.member["id"]
            )
        )

    assert owner_client.tokens["refreshToken"] not in token_hash


async def test_sign_out_revokes_the_refresh_token(owner_client):
    await sign_out(owner_client)

    assert (await post_refresh(owner_client)).status_code == 401


async def test_sign_out_revokes_the_access_token(owner_client):
    await sign_out(owner_client)

    assert (await owner_client.get("/profile")).status_code == 401


async def test_status_is_read_from_the_database_on_each_request(owner_client):
    await update_member_row(owner_client, status="disabled")

    assert read_error(await owner_client.get("/profile")) == (401, "not_authenticated")


async def test_role_is_read_from_the_database_on_each_request(owner_client):
    await update_member_row(owner_client, role="employee")

    assert read_error(await owner_client.get("/items")) == (403, "forbidden")
