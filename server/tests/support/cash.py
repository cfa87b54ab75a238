from uuid import uuid4

from tests.support.http import get_json, read_json


async def post_cash_session(client, *, store, **overrides):
    body = {"clientId": str(uuid4()), "storeId": store["id"], "openingFloat": "50.00", **overrides}
    return await client.post("/cash-sessions", json=body)


async def open_cash_session(client, **options):
    return read_json(await post_cash_session(client, **options))


async def post_cash_movement(client, *, session, **overrides):
    body = {"clientId": str(uuid4()), "amount": "-10.00", "reason": "Safe", **overrides}
    return await client.post(f"/cash-sessions/{session['id']}/movements", json=body)


async def post_cash_closing(client, *, session, counted, **fields):
    body = {"counted": counted, **fields}
    return await client.post(f"/cash-sessions/{session['id']}/close", json=body)


async def close_cash_session(client, **options):
    return read_json(await post_cash_closing(client, **options))


async def get_cash_session(client, *, session):
    return await get_json(client, f"/cash-sessions/{session['id']}")


async def get_expected_cash(client, *, session):
    return (await get_cash_session(client, session=session))["expected"]
