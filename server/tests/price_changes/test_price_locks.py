"""Each test keeps one transaction open, so a request that needs its locks would time out."""

import asyncio
from contextlib import asynccontextmanager
from uuid import UUID, uuid4

from sqlalchemy import text

from kilotill.core.database import open_transaction
from kilotill.members.models import Member
from kilotill.price_changes import service
from kilotill.price_changes.schemas import PriceChangeCreate
from tests.support.http import read_error
from tests.support.items import create_item
from tests.support.price_changes import build_price_line, create_price_change, post_undo
from tests.support.sales import create_sale
from tests.support.servers import TIMEOUT_SECONDS, wait_until


@asynccontextmanager
async def open_owner_transaction(client):
    async with asyncio.timeout(TIMEOUT_SECONDS), open_transaction(client.app.state.engine) as db:
        yield db, await db.get(Member, UUID(client.member["id"]))


async def has_blocked_request(db):
    statement = "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    return await db.scalar(text(statement)) > 0


async def test_item_sells_while_its_price_change_is_uncommitted(owner_client, store, item):
    body = PriceChangeCreate(client_id=uuid4(), lines=[build_price_line(item, "13.20")])
    async with open_owner_transaction(owner_client) as (db, owner):
        await service.create_price_change(db, member=owner, body=body)

        sale = await create_sale(owner_client, store=store, item=item)

    assert sale["total"] == "9.00"


async def test_item_sells_while_an_undo_is_uncommitted(owner_client, store, item):
    change = await create_price_change(owner_client, build_price_line(item, "13.20"))
    async with open_owner_transaction(owner_client) as (db, owner):
        await service.undo_price_change(db, member=owner, price_change_id=UUID(change["id"]))

        sale = await create_sale(owner_client, store=store, item={**item, "price": "13.20"})

    assert sale["total"] == "9.90"


async def test_undo_cannot_overtake_a_later_change_of_other_items(owner_client, item):
    change = await create_price_change(owner_client, build_price_line(item, "13.20"))
    ribeye = await create_item(owner_client, name="Ribeye", price="29.90")
    body = PriceChangeCreate(client_id=uuid4(), lines=[build_price_line(ribeye, "31.00")])
    async with open_owner_transaction(owner_client) as (db, owner):
        await service.create_price_change(db, member=owner, body=body)

        undo = asyncio.create_task(post_undo(owner_client, change))
        await wait_until(lambda: has_blocked_request(db))

    assert read_error(await undo) == (422, "price_change_not_latest")
