from datetime import UTC, datetime
from uuid import uuid4

from tests.support.http import get_results, post_json, read_json
from tests.support.sales import build_sale


def build_entry(entry_type, payload, *, device_time=None):
    return {
        "clientId": payload.get("clientId", str(uuid4())),
        "type": entry_type,
        "deviceTime": device_time or datetime.now(UTC).isoformat(),
        "payload": payload,
    }


def build_sale_entry(*, device_time=None, **options):
    return build_entry("sale", build_sale(**options), device_time=device_time)


def build_clock_in(store, device_time):
    return build_entry("clockIn", {"storeId": store["id"]}, device_time=device_time)


def build_clock_out(device_time):
    return build_entry("clockOut", {}, device_time=device_time)


async def sync_entries(client, *entries, **fields):
    return (await post_json(client, "/sync", entries=entries, **fields))["results"]


async def sync_statuses(client, *entries, **fields):
    return [result["status"] for result in await sync_entries(client, *entries, **fields)]


async def list_review_items(client):
    return await get_results(client, "/review-items")


async def list_review_kinds(client):
    return [item["kind"] for item in await list_review_items(client)]


async def post_review_decision(client, review_item, decision):
    return await client.post(f"/review-items/{review_item['id']}/{decision}")


async def accept_review_items(client):
    for review_item in await list_review_items(client):
        read_json(await post_review_decision(client, review_item, "accept"))


async def list_shifts(client):
    """Return the caller's time entries as (clockIn, clockOut), oldest first."""
    entries = await get_results(client, "/time-entries")
    return sorted((entry["clockIn"], entry["clockOut"]) for entry in entries)
