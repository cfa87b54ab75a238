import pytest

from tests.support.accounts import build_registration, post_login, register_owner
from tests.support.http import get_results, read_error, read_invalid_fields


async def post_registration(client, **overrides):
    return await client.post("/auth/register-business", json=build_registration(**overrides))


async def test_registration_signs_in_an_active_owner(owner_client):
    assert (owner_client.member["role"], owner_client.member["status"]) == ("owner", "active")


async def test_registration_creates_stores_in_order(app):
    client = await register_owner(app, storeNames=["Market Hall", "High Street"])

    stores = await get_results(client, "/stores")

    assert [store["name"] for store in stores] == ["Market Hall", "High Street"]


async def test_email_in_another_case_is_taken(anonymous_client, owner_client):
    response = await post_registration(anonymous_client, email=owner_client.email.upper())

    assert read_error(response) == (422, "email_taken")


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"email": "ana"}, "email"),
        ({"password": "1234567"}, "password"),
        ({"password": "ñ" * 37}, "password"),
        ({"businessName": "  "}, "businessName"),
        ({"currency": "EURO"}, "currency"),
        ({"defaultTaxRate": "101"}, "defaultTaxRate"),
        ({"timeZone": "Europe/Segovia"}, "timeZone"),
        ({"storeNames": []}, "storeNames"),
        ({"storeNames": ["Market", "market"]}, "storeNames.1"),
    ],
)
async def test_invalid_registration_names_the_field(anonymous_client, overrides, expected_field):
    response = await post_registration(anonymous_client, **overrides)

    assert read_invalid_fields(response) == [expected_field]


async def test_refused_registration_creates_no_account(app, anonymous_client):
    body = build_registration(storeNames=["Market", "Market"])

    await anonymous_client.post("/auth/register-business", json=body)

    assert read_error(await post_login(app, email=body["email"])) == (401, "invalid_credentials")
