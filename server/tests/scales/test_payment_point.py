import pytest

from tests.support.http import get_results, read_error
from tests.support.scales import (
    build_ticket,
    choose_payment_point,
    get_counts,
    list_sale_totals,
    list_tickets,
    mark_store_as_using_labels,
    send_tickets,
)


@pytest.fixture(autouse=True)
async def held_batch(engine, owner_client, store, item):
    await mark_store_as_using_labels(engine, store=store)
    return await send_tickets(owner_client, build_ticket(store), build_ticket(store, plu=900))


async def list_statuses(client):
    return sorted(ticket["status"] for ticket in await list_tickets(client))


async def test_tickets_are_held_while_a_store_with_labels_is_undecided(owner_client, held_batch):
    [held_store] = await get_results(owner_client, "/scale/held-stores")

    assert get_counts(held_batch) == {"heldCount": 2}
    assert (held_store["name"], held_store["ticketCount"]) == ("Market Hall", 2)
    assert await list_sale_totals(owner_client) == []


async def test_paying_at_the_scale_releases_held_tickets(owner_client, store):
    await choose_payment_point(owner_client, store=store, payment_point="scale")

    assert await list_statuses(owner_client) == ["matched", "unmatched"]
    assert await list_sale_totals(owner_client) == ["9.00"]


async def test_paying_at_the_counter_keeps_tickets_without_sales(owner_client, store):
    await choose_payment_point(owner_client, store=store, payment_point="counter")

    await send_tickets(owner_client, build_ticket(store, at="2026-03-14T12:00"))

    assert await list_statuses(owner_client) == ["kept", "kept", "kept"]
    assert await list_sale_totals(owner_client) == []


async def test_kept_tickets_never_become_sales(owner_client, store):
    await choose_payment_point(owner_client, store=store, payment_point="counter")
    await choose_payment_point(owner_client, store=store, payment_point="scale")

    await send_tickets(owner_client, build_ticket(store))

    assert await list_sale_totals(owner_client) == []


async def test_only_the_stores_owner_chooses(employee_client, other_business_client, store):
    body = {"storeId": store["id"], "paymentPoint": "scale"}

    errors = [
        read_error(await client.post("/scale/payment-point", json=body))
        for client in (employee_client, other_business_client)
    ]

    assert errors == [(403, "forbidden"), (404, "not_found")]
