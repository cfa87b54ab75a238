"""Each entry point that can write an amount in a message sets the business's currency."""

import asyncio
from contextvars import Context

import pytest

from tests.support.accounts import register_owner
from tests.support.imports import Importer, run_import_steps
from tests.support.items import create_item
from tests.support.purchasing import create_supplier
from tests.support.scales import build_ticket, create_scale_client, send_tickets
from tests.support.sync import build_sale_entry, list_review_items, sync_entries
from tests.support.treasury import create_customer, post_payment


@pytest.fixture
async def owner_client(app):
    return await register_owner(app, currency="GBP")


async def run_in_new_context(coroutine):
    """In-process requests share the test's context, where an earlier one has set a currency."""
    return await asyncio.create_task(coroutine, context=Context())


async def test_parallel_refusals_each_use_their_business_currency(
    owner_client, other_business_client
):
    clients = [owner_client, other_business_client]
    suppliers = [await create_supplier(client) for client in clients]

    responses = await asyncio.gather(
        *(
            run_in_new_context(post_payment(client, party=supplier, amount="5.00"))
            for client, supplier in zip(clients, suppliers, strict=True)
        )
    )

    assert [response.json()["message"] for response in responses] == [
        "You owe Sierra Meats £0.00, so you can't pay £5.00.",
        "You owe Sierra Meats €0.00, so you can't pay €5.00.",
    ]


async def test_rejected_queue_entry_is_stored_with_the_currency(owner_client, store, item):
    customer = await create_customer(owner_client, creditLimit="4.00")
    entry = build_sale_entry(store=store, item=item, method="account", customerId=customer["id"])

    await run_in_new_context(sync_entries(owner_client, entry))

    [review_item] = await list_review_items(owner_client)
    assert review_item["message"] == "Casa Paco has £4.00 of credit left, and this sale is £9.00."


async def test_ticket_sent_with_a_scale_key_is_reviewed_with_the_currency(owner_client, store):
    await create_item(owner_client, plu=101)
    scale_client = await create_scale_client(owner_client, store=store)

    await run_in_new_context(send_tickets(scale_client, build_ticket(store, total="8.50")))

    [review_item] = await list_review_items(owner_client)
    assert review_item["message"] == (
        "The scale charged £8.50 for Mince, but 0.750 × £12.00 is £9.00."
    )


async def test_import_warning_has_the_currency(owner_client, engine, store):
    await create_item(owner_client, plu=101)
    importer = Importer(owner_client, store=store, kind="scaleTickets")
    job = await importer.upload_file(
        "at,plu,weightKg,price,total\n2026-03-14T10:30:00,101,0.750,12.00,8.50"
    )

    await run_in_new_context(run_import_steps(engine, job=job))

    assert await importer.list_messages(job) == [
        "Weight × price is £9.00, not £8.50. The sale goes to Review."
    ]
