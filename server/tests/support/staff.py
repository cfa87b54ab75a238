from uuid import uuid4

from tests.support.clock import set_clock
from tests.support.http import read_json


async def patch_member(owner_client, member, **changes):
    return await owner_client.patch(f"/members/{member['id']}", json=changes)


async def post_clock_in(client, *, store, client_id=None):
    body = {"clientId": client_id or str(uuid4()), "storeId": store["id"]}
    return await client.post("/time-entries/clock-in", json=body)


async def post_clock_out(client, *, client_id=None):
    return await client.post(
        "/time-entries/clock-out", json={"clientId": client_id or str(uuid4())}
    )


async def record_shift(client, *, store, start, end=None):
    """Clock in at the past instant `start` and, with `end`, clock out. Return the entry."""
    with set_clock(start):
        entry = read_json(await post_clock_in(client, store=store))
    if end is None:
        return entry
    with set_clock(end):
        return read_json(await post_clock_out(client))


async def post_time_entry(
    owner_client,
    *,
    member,
    store,
    start="2024-01-15T15:00+01:00",
    end="2024-01-15T17:00+01:00",
    **overrides,
):
    body = {
        "memberId": member["id"],
        "storeId": store["id"],
        "clockIn": start,
        "clockOut": end,
        "reason": "Forgot to clock in",
        **overrides,
    }
    return await owner_client.post("/time-entries", json=body)


async def patch_time_entry(client, entry, **changes):
    return await client.patch(
        f"/time-entries/{entry['id']}", json={"reason": "Corrected", **changes}
    )


async def post_leave(client, *, start="2030-07-01", end="2030-07-03", **overrides):
    body = {"type": "vacation", "from": start, "to": end, **overrides}
    return await client.post("/leave-requests", json=body)


async def create_leave(client, **options):
    return read_json(await post_leave(client, **options))


async def post_leave_action(client, leave, action, **body):
    return await client.post(f"/leave-requests/{leave['id']}/{action}", json=body or None)
