import asyncio
import json
import os
from contextlib import suppress
from decimal import Decimal
from urllib.parse import urlsplit

import pytest
from httpx import TransportError
from redis.asyncio import Redis
from sqlalchemy import select, text
from websockets.asyncio.client import connect

from kilotill.core.database import open_transaction
from kilotill.reconciliation.service import find_discrepancies
from kilotill.sales.models import Sale
from tests.support.cash import get_expected_cash
from tests.support.http import read_json
from tests.support.items import get_stock_quantity
from tests.support.sales import build_sale
from tests.support.servers import receive_events_until, wait_until

pytestmark = pytest.mark.xdist_group("faults")

CLIENT_COUNT = 8
FAULT_COUNT = 2
SALES_BETWEEN_FAULTS = 40
RETRY_DELAY_SECONDS = 0.05
DEFAULT_REDIS_PORT = 6379


async def kill_api_workers(shop):
    workers = shop.server.list_workers()
    for worker in workers:
        worker.kill()
    await wait_until(lambda: not any(worker.is_running() for worker in workers))


async def terminate_database_connections(shop):
    async with open_transaction(shop.engine) as db:
        results = await db.scalars(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND usename = current_user"
                " AND pid <> pg_backend_pid()"
            )
        )
        assert any(results)


def list_redis_client_addresses(*workers):
    """Omit other connections: another process can use the same local port to reach Redis."""
    redis_port = urlsplit(os.environ["REDIS_URL"]).port or DEFAULT_REDIS_PORT
    return {
        f"{connection.laddr.ip}:{connection.laddr.port}"
        for worker in workers
        for connection in worker.net_connections()
        if connection.raddr and connection.raddr.port == redis_port
    }


async def disconnect_redis_clients(shop):
    addresses = list_redis_client_addresses(*shop.server.list_workers())
    async with Redis.from_url(os.environ["REDIS_URL"]) as redis:
        assert sum([await redis.client_kill_filter(addr=address) for address in addresses]) > 0


async def is_every_worker_subscribed(shop):
    async with Redis.from_url(os.environ["REDIS_URL"]) as redis:
        addresses = {client["addr"] for client in await redis.client_list("pubsub")}
    return all(
        addresses & list_redis_client_addresses(worker) for worker in shop.server.list_workers()
    )


async def sell_with_retries(shop):
    """Repeat one cash sale of 1 kg until it is acknowledged, as the app does."""
    body = build_sale(store=shop.stores[0], item=shop.items[0], quantity="1", method="cash")
    while True:
        with suppress(TransportError):
            return read_json(await shop.client.post("/sales", json=body))
        await asyncio.sleep(RETRY_DELAY_SECONDS)


async def sell_through_faults(shop, inject_fault):
    sales = []
    is_finished = False

    async def sell_until_finished():
        while not is_finished:
            sales.append(await sell_with_retries(shop))

    async def wait_for_more_sales():
        expected_count = len(sales) + SALES_BETWEEN_FAULTS
        await wait_until(lambda: len(sales) >= expected_count)

    async with asyncio.TaskGroup() as group:
        for _ in range(CLIENT_COUNT):
            group.create_task(sell_until_finished())
        for _ in range(FAULT_COUNT):
            await wait_for_more_sales()
            await inject_fault(shop)
            await asyncio.to_thread(shop.server.wait_until_ready)
        await wait_for_more_sales()
        is_finished = True
    return sales


@pytest.mark.parametrize(
    "inject_fault", [kill_api_workers, terminate_database_connections, disconnect_redis_clients]
)
async def test_every_acknowledged_sale_is_recorded_exactly_once(shop, inject_fault):
    sales = await sell_through_faults(shop, inject_fault)

    store = shop.stores[0]
    async with open_transaction(shop.engine) as db:
        rows = await db.execute(select(Sale.id, Sale.ticket_number).filter_by(store_id=store["id"]))
        ticket_numbers = {str(sale_id): number for sale_id, number in rows}
        assert await find_discrepancies(db) == []
    assert ticket_numbers == {sale["id"]: sale["ticketNumber"] for sale in sales}
    assert sorted(ticket_numbers.values()) == list(range(1, len(sales) + 1))
    quantity = await get_stock_quantity(shop.client, store=store, item=shop.items[0])
    assert Decimal(quantity) == -len(sales)
    expected_cash = await get_expected_cash(shop.client, session=shop.sessions[0])
    assert Decimal(expected_cash) == 50 + 12 * len(sales)


async def test_events_resume_after_redis_disconnects(shop):
    await sell_through_faults(shop, disconnect_redis_clients)
    await wait_until(lambda: is_every_worker_subscribed(shop))

    async with connect(f"ws://127.0.0.1:{shop.server.port}/events") as websocket:
        await websocket.send(json.dumps({"token": shop.access_token}))
        await receive_events_until(websocket, "ready")
        sale = await sell_with_retries(shop)

        assert (await receive_events_until(websocket, "sale.created"))[-1]["ids"] == [sale["id"]]
