import pytest
from redis import Redis

from kilotill.core.jobs import get_heartbeat_key
from kilotill.core.settings import get_settings
from tests.support.imports import Importer
from tests.support.items import create_item


@pytest.fixture(autouse=True)
def clear_task_queue(database_url):
    """Remove this process's own heartbeat and unconsumed tasks from Redis."""
    queue = get_settings().task_queue
    with Redis.from_url(get_settings().redis_url) as redis:
        redis.delete(get_heartbeat_key())
        yield
        redis.delete(queue)


@pytest.fixture
def item_importer(owner_client, store):
    return Importer(owner_client, store=store, kind="items")


@pytest.fixture
async def ticket_importer(owner_client, store):
    """An importer for a shop that sells Mince as PLU 101 and Burger, by the unit, as PLU 105."""
    await create_item(owner_client, plu=101)
    await create_item(owner_client, name="Burger", unit="unit", price="2.00", plu=105)
    return Importer(owner_client, store=store, kind="scaleTickets")
