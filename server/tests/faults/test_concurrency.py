import asyncio
from collections import Counter
from itertools import cycle, islice
from random import Random

import pytest

from kilotill.core.database import open_transaction
from kilotill.reconciliation.service import find_discrepancies
from tests.support.cash import post_cash_closing, post_cash_session
from tests.support.http import get_results
from tests.support.purchasing import build_note_line, create_supplier, post_note
from tests.support.sales import build_line, post_sale, post_void
from tests.support.stock import build_lines, post_transfer

pytestmark = pytest.mark.xdist_group("faults")

CLIENT_COUNT = 400


async def sell_items(shop, stores, items):
    lines = [build_line(item) for item in items]
    return await post_sale(shop.client, store=stores[0], lines=lines, method="cash")


async def sell_and_void(shop, stores, items):
    response = await sell_items(shop, stores, items)
    if not response.is_success:
        return
    sale = response.json()
    # A refund needs an open session, and the closings can precede every void.
    if not (await post_void(shop.client, sale=sale, isCashRefunded=True)).is_success:
        await post_void(shop.client, sale=sale, isCashRefunded=False)


async def receive_delivery(shop, stores, items):
    lines = [build_note_line(item) for item in items]
    await post_note(
        shop.client, supplier=shop.supplier, store=stores[0], lines=lines, isReceived=True
    )


async def transfer_items(shop, stores, items):
    lines = build_lines(*((item, "1") for item in items))
    response = await post_transfer(
        shop.client, origin=stores[0], destination=stores[1], item=items[0], lines=lines
    )
    if response.is_success:
        await shop.client.post(f"/transfers/{response.json()['id']}/send")
        await shop.client.post(f"/transfers/{response.json()['id']}/receive")


async def close_and_reopen_cash(shop, stores, _items):
    params = {"storeId": stores[0]["id"], "status": "open"}
    for session in await get_results(shop.client, "/cash-sessions", **params):
        await post_cash_closing(shop.client, session=session, counted="50.00")
    await post_cash_session(shop.client, store=stores[0])


OPERATIONS = [sell_items, sell_and_void, receive_delivery, transfer_items, close_and_reopen_cash]


async def test_concurrent_writers_cause_no_server_error_and_reconcile(shop):
    """PostgreSQL ends a deadlock with an error, which the API would answer with a 500."""
    shop.supplier = await create_supplier(shop.client)
    random = Random(1)
    responses = []

    async def record_response(response):
        responses.append(response)

    shop.client.event_hooks["response"] = [record_response]
    await asyncio.gather(
        *(
            run_operation(shop, random.sample(shop.stores, 2), random.sample(shop.items, 3))
            for run_operation in islice(cycle(OPERATIONS), CLIENT_COUNT)
        )
    )

    status_counts = Counter(response.status_code for response in responses)
    assert set(status_counts) <= {200, 201, 422}, status_counts
    completed_actions = {
        response.url.path.rpartition("/")[2] for response in responses if response.is_success
    }
    assert completed_actions >= {"sales", "void", "delivery-notes", "receive", "close"}
    async with open_transaction(shop.engine) as db:
        assert await find_discrepancies(db) == []
