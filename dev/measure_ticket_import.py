"""Times ticket batches, and counter sales during a ticket import, against a running API."""

import argparse
import os
import statistics
import time
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import uuid4

import httpx

ITEM_COUNT = 400
BATCH_SIZES = (1000, 5000)
FILE_TICKET_COUNT = 50_000
POLL_INTERVAL_SECONDS = 0.1
TIMEOUT_SECONDS = 300


def post_json(client: httpx.Client, path: str, **body: object) -> dict:
    return client.post(path, json={"clientId": str(uuid4()), **body}).raise_for_status().json()


def create_shop(client: httpx.Client) -> tuple[str, str]:
    """Register a business with items and an open till. Return its store's id and an item's."""
    tokens = post_json(
        client,
        "/auth/register-business",
        ownerName="Owner",
        email=f"{uuid4().hex}@example.com",
        password=uuid4().hex,
        businessName="Measurement",
        currency="EUR",
        defaultTaxRate="10",
        timeZone="Europe/Madrid",
        storeNames=["Store"],
    )
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    store_id = client.get("/stores").json()["results"][0]["id"]
    category = post_json(client, "/categories", name="Meat")
    item_fields = {"categoryId": category["id"], "unit": "kg", "price": "10.00"}
    for plu in range(1, ITEM_COUNT + 1):
        item = post_json(client, "/items", name=f"Item {plu}", plu=plu, **item_fields)
    post_json(client, "/cash-sessions", storeId=store_id, openingFloat="50.00")
    return store_id, item["id"]


def build_tickets(store_id: str, ticket_count: int) -> list[dict[str, str]]:
    now = datetime.now(UTC).replace(microsecond=0)
    return [
        {
            "storeId": store_id,
            "plu": str(index % ITEM_COUNT + 1),
            "weightKg": str(Decimal(200 + index % 700) / 1000),
            "price": "10.00",
            "total": str(Decimal(200 + index % 700) / 100),
            "at": (now - timedelta(minutes=index)).isoformat(),
            "terminalRef": f"Scale {ticket_count}",
        }
        for index in range(ticket_count)
    ]


def is_processing(client: httpx.Client, import_path: str) -> bool:
    time.sleep(POLL_INTERVAL_SECONDS)
    return client.get(import_path).json()["status"] == "processing"


def measure_batch(client: httpx.Client, store_id: str, ticket_count: int) -> None:
    response = client.post("/scale/tickets", json=build_tickets(store_id, ticket_count))
    print(f"Batch: {response.elapsed.total_seconds():.2f} s {response.json()}")


def measure_import(client: httpx.Client, store_id: str, item_id: str) -> None:
    tickets = build_tickets(store_id, FILE_TICKET_COUNT)
    content = "\n".join(map(",".join, [tickets[0], *map(dict.values, tickets)]))
    started_at = time.monotonic()
    job = client.post(
        "/imports",
        data={"kind": "scaleTickets", "storeId": store_id},
        files={"file": ("tickets.csv", content)},
    ).json()
    import_path = f"/imports/{job['id']}"
    while is_processing(client, import_path):
        pass
    print(f"Preview: {time.monotonic() - started_at:.1f} s")

    started_at = time.monotonic()
    post_json(client, f"{import_path}/confirm")
    lines = [{"itemId": item_id, "quantity": "0.500", "price": "10.00"}]
    latencies = []
    while is_processing(client, import_path):
        sale_started_at = time.monotonic()
        post_json(client, "/sales", storeId=store_id, method="cash", lines=lines)
        latencies.append(time.monotonic() - sale_started_at)
    row_counts = client.get(import_path).json()["rowCounts"]
    print(f"Import: {time.monotonic() - started_at:.1f} s {row_counts}")
    print(
        f"Counter sales: count={len(latencies)} median={statistics.median(latencies):.2f} s "
        f"p95={statistics.quantiles(latencies, n=20)[-1]:.2f} s max={max(latencies):.2f} s"
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("api_url")
    with httpx.Client(base_url=parser.parse_args().api_url, timeout=TIMEOUT_SECONDS) as client:
        store_id, item_id = create_shop(client)
        for ticket_count in BATCH_SIZES:
            measure_batch(client, store_id, ticket_count)
        measure_import(client, store_id, item_id)
    print(f"Cores: {os.cpu_count()}, load average: {os.getloadavg()[0]:.1f}")


if __name__ == "__main__":
    main()
