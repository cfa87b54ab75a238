"""These tests break their server, so they get two API workers and a database of their own."""

import asyncio
from types import SimpleNamespace

import pytest
from httpx import AsyncClient, AsyncHTTPTransport, Limits

from dev.api_server import run_api_server
from dev.databases import create_temporary_database, run_alembic
from kilotill.core.database import create_unpooled_engine
from tests.support.accounts import build_registration
from tests.support.cash import open_cash_session
from tests.support.http import get_results, post_json
from tests.support.items import create_item

# One request can wait for all of the 400 clients, which takes minutes on a busy machine.
REQUEST_TIMEOUT_SECONDS = 600
RETRY_DELAY_SECONDS = 0.05
ITEM_COUNT = 5


class RetryingTransport(AsyncHTTPTransport):
    """Repeats a request that is answered with a 503, as the API tells its clients to."""

    async def handle_async_request(self, request):
        async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
            while (response := await super().handle_async_request(request)).status_code == 503:
                await response.aclose()
                await asyncio.sleep(RETRY_DELAY_SECONDS)
        return response


@pytest.fixture(scope="package")
def isolated_database_url(database_url):
    with create_temporary_database(database_url, prefix="kilotill_faults") as url:
        run_alembic(url, "upgrade", "head")
        yield url


@pytest.fixture(scope="package")
def api_server(isolated_database_url):
    with run_api_server(isolated_database_url) as server:
        yield server


@pytest.fixture
async def shop(api_server, isolated_database_url):
    """Two stores with open cash sessions, and items at 12.00 per kg."""
    api_server.wait_until_ready()
    async with AsyncClient(
        base_url=api_server.url,
        timeout=REQUEST_TIMEOUT_SECONDS,
        transport=RetryingTransport(
            limits=Limits(max_connections=None, max_keepalive_connections=0)
        ),
    ) as client:
        registration = build_registration(storeNames=["First", "Second"])
        tokens = await post_json(client, "/auth/register-business", **registration)
        client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
        stores = await get_results(client, "/stores")
        yield SimpleNamespace(
            server=api_server,
            engine=create_unpooled_engine(isolated_database_url),
            client=client,
            access_token=tokens["accessToken"],
            stores=stores,
            sessions=[await open_cash_session(client, store=store) for store in stores],
            items=[await create_item(client, name=f"Item {n}") for n in range(ITEM_COUNT)],
        )
