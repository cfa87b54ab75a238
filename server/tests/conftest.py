"""Each pytest process migrates a database of its own, and each test registers its own business."""

import os
from functools import partial
from uuid import uuid4

import pytest

from dev.databases import create_temporary_database, run_alembic
from dev.environment import load_development_environment
from kilotill.main import create_app
from tests.support import accounts
from tests.support.cash import open_cash_session
from tests.support.http import create_client, get_results
from tests.support.items import create_item
from tests.support.purchasing import create_invoice, create_received_note, create_supplier
from tests.support.servers import serve_app, wait_until
from tests.support.treasury import create_account_sale, create_customer


@pytest.fixture(scope="session")
def database_url():
    load_development_environment()
    with create_temporary_database(os.environ["DATABASE_URL"], prefix="kilotill_test") as url:
        os.environ.update(DATABASE_URL=url, BCRYPT_ROUNDS="4", TASK_QUEUE=f"test_{uuid4().hex}")
        run_alembic(url, "upgrade", "head")
        yield url


@pytest.fixture(scope="session")
async def app(database_url):
    """The started application. It also listens on `app.state.address`, for WebSocket tests."""
    app = create_app()
    async with serve_app(app) as address:
        app.state.address = address
        await wait_until(lambda: app.state.event_bus.is_connected)
        yield app


@pytest.fixture
def engine(app):
    return app.state.engine


@pytest.fixture
def anonymous_client(app):
    return create_client(app)


@pytest.fixture
async def owner_client(app):
    return await accounts.register_owner(app)


@pytest.fixture
async def other_business_client(app):
    return await accounts.register_owner(app)


@pytest.fixture
async def employee_client(owner_client):
    return await accounts.create_employee(owner_client, can_sell=True)


@pytest.fixture
async def store(owner_client):
    return (await get_results(owner_client, "/stores"))[0]


@pytest.fixture
async def second_store(owner_client):
    return await accounts.create_store(owner_client, name="High Street")


@pytest.fixture
async def item(owner_client):
    """Mince at 12.00 per kg, with a cost of 7.00 and 10% tax."""
    return await create_item(owner_client)


@pytest.fixture
async def cash_session(owner_client, store):
    """An open session with a float of 50.00."""
    return await open_cash_session(owner_client, store=store)


@pytest.fixture
async def supplier(owner_client):
    """Sierra Meats, with 30 days' terms and prices that include tax."""
    return await create_supplier(owner_client)


@pytest.fixture
async def customer(owner_client):
    """Casa Paco, with a credit limit of 100.00."""
    return await create_customer(owner_client)


@pytest.fixture
async def invoice(owner_client, supplier):
    """F-1 of 10 March 2026, for 70.00."""
    return await create_invoice(owner_client, supplier=supplier, number="F-1", total="70.00")


@pytest.fixture
def receive_delivery(owner_client, supplier, store, item):
    """Receives 10 kg of `item` at 7.00 by default."""
    return partial(create_received_note, owner_client, supplier=supplier, store=store, item=item)


@pytest.fixture
def sell_on_account(owner_client, customer, store, item):
    """Sells 9.00 of `item` to `customer` by default."""
    return partial(create_account_sale, owner_client, customer=customer, store=store, item=item)
