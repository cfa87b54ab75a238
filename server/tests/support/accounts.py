from uuid import uuid4

from httpx import ASGITransport, AsyncClient

from tests.support.http import create_client, post_json, read_json

PASSWORD = "correct horse"


def generate_email():
    return f"{uuid4().hex}@example.com"


def build_registration(**overrides):
    return {
        "ownerName": "Ana",
        "email": generate_email(),
        "password": PASSWORD,
        "businessName": "Ortega Butchers",
        "currency": "EUR",
        "defaultTaxRate": "10",
        "timeZone": "Europe/Madrid",
        "storeNames": ["Market Hall"],
        **overrides,
    }


async def register_owner(app, **overrides):
    """Register a business and return its owner's client."""
    body = build_registration(**overrides)
    tokens = await post_json(create_client(app), "/auth/register-business", **body)
    client = create_client(app, tokens)
    client.email = body["email"]
    return client


async def post_login(app, *, email, password=PASSWORD):
    return await create_client(app).post("/auth/login", json={"email": email, "password": password})


async def post_refresh(client):
    return await client.post("/auth/refresh", json={"refreshToken": client.tokens["refreshToken"]})


def create_code_client(app):
    """Return an anonymous in-process client with an address, and so a rate limit, of its own."""
    address = ".".join(map(str, [127, *uuid4().bytes[:3]]))
    transport = ASGITransport(app, raise_app_exceptions=False, client=(address, 0))
    return AsyncClient(transport=transport, base_url="http://localhost")


async def invite_member(owner_client, **overrides):
    body = {"name": "Lucía", "role": "employee", "canSell": True, **overrides}
    return await post_json(owner_client, "/members", **body)


async def post_invite(client, *, code, email=None):
    body = {"inviteCode": code, "email": email or generate_email(), "password": PASSWORD}
    return await client.post("/auth/invite", json=body)


async def create_member(owner_client, **overrides):
    """Invite a member to the owner's business, redeem the code and return their client."""
    member = await invite_member(owner_client, **overrides)
    email = generate_email()
    response = await post_invite(
        create_code_client(owner_client.app), code=member["inviteCode"], email=email
    )
    client = create_client(owner_client.app, read_json(response))
    client.email = email
    return client


async def create_employee(owner_client, *, can_sell, name="Lucía"):
    return await create_member(owner_client, name=name, canSell=can_sell)


async def create_store(client, *, name):
    return await post_json(client, "/stores", name=name)
