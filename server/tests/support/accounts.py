from uuid import uuid4

from kilotill.auth.service import create_auth_user, issue_tokens
from kilotill.core.database import open_transaction
from kilotill.members.models import Member, MemberRole, MemberStatus
from tests.support.http import create_client, post_json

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


async def create_employee(owner_client, *, can_sell, name="Lucía"):
    """Add an active employee to the owner's business and return their client."""
    email = generate_email()
    async with open_transaction(owner_client.app.state.engine) as db:
        user = await create_auth_user(db, email=email, password=PASSWORD)
        member = Member(
            business_id=owner_client.member["businessId"],
            auth_user_id=user.id,
            name=name,
            role=MemberRole.EMPLOYEE,
            status=MemberStatus.ACTIVE,
            can_sell=can_sell,
        )
        db.add(member)
        await db.flush()
        tokens = await issue_tokens(db, member=member)
    client = create_client(owner_client.app, tokens.model_dump(mode="json"))
    client.email = email
    return client


async def create_store(client, *, name):
    return await post_json(client, "/stores", name=name)
