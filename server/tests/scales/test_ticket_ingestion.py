from uuid import UUID

import pytest

from kilotill.core.database import open_transaction
from kilotill.stores.models import Store
from tests.support.http import get_json, get_results, read_error
from tests.support.items import create_item, get_stock_quantity
from tests.support.scales import (
    build_ticket,
    get_counts,
    list_tickets,
    send_tickets,
)
from tests.support.servers import open_event_socket, receive_events_until


async def test_ticket_becomes_a_cash_sale_with_its_own_figures(owner_client, store):
    await send_tickets(owner_client, build_ticket(store, price="11.00", total="8.25"))

    [ticket] = await list_tickets(owner_client)
    sale = await get_json(owner_client, f"/sales/{ticket['saleId']}")
    assert (sale["source"], sale["method"], sale["memberId"]) == ("scale", "cash", None)
    assert (sale["total"], sale["lines"][0]["price"]) == ("8.25", "11.00")


async def test_ticket_deducts_stock(owner_client, store, item):
    await send_tickets(owner_client, build_ticket(store))

    assert await get_stock_quantity(owner_client, store=store, item=item) == "-0.750"


async def test_ticket_reaches_the_live_feed(owner_client, store):
    async with open_event_socket(owner_client) as websocket:
        await send_tickets(owner_client, build_ticket(store))
        events = await receive_events_until(websocket, "scaleTicket.created")

    assert "sale.created" in [event["type"] for event in events]


async def test_ticket_marks_the_store_as_using_tickets(engine, owner_client, store):
    await send_tickets(owner_client, build_ticket(store))

    async with open_transaction(engine) as db:
        assert (await db.get_one(Store, UUID(store["id"]))).uses_scale_tickets


@pytest.mark.parametrize(
    ("at", "expected"),
    [
        ("2026-03-14T10:30:00", "2026-03-14T09:30:00Z"),
        ("2026-07-14 10:30", "2026-07-14T08:30:00Z"),
        ("2026-03-14T10:30:00-06:00", "2026-03-14T16:30:00Z"),
    ],
)
async def test_time_without_an_offset_is_in_the_business_zone(owner_client, store, at, expected):
    await send_tickets(owner_client, build_ticket(store, at=at))

    assert [sale["at"] for sale in await get_results(owner_client, "/sales")] == [expected]


async def test_weight_of_a_unit_item_is_its_count(owner_client, store):
    burger = await create_item(owner_client, name="Burger", unit="unit", price="2.00", plu=105)

    await send_tickets(owner_client, build_ticket(store, plu=105, weightKg=3, price=2, total=6))

    assert await get_stock_quantity(owner_client, store=store, item=burger) == "-3.000"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("weightKg", "0"),
        ("weightKg", "1000"),
        ("weightKg", "NaN"),
        ("total", "-1"),
        ("price", "1.234"),
        ("plu", 10**12),
        ("at", "2026-03-14"),
        ("at", "0001-01-01T00:00:00"),
        ("at", 20260314),
        ("method", "account"),
        ("terminalRef", "a\x00"),
        ("storeId", None),
    ],
)
async def test_invalid_record_fails_alone(owner_client, store, field, value):
    body = await send_tickets(
        owner_client, build_ticket(store), build_ticket(store, **{field: value})
    )

    assert get_counts(body) == {"matchedCount": 1}
    assert [(error["index"], *error["fields"]) for error in body["errors"]] == [(1, field)]


async def test_record_that_is_not_an_object_fails_alone(owner_client, store):
    body = await send_tickets(owner_client, None, "text", build_ticket(store))

    assert (body["matchedCount"], [error["index"] for error in body["errors"]]) == (1, [0, 1])


async def test_batch_over_the_limit_is_refused(owner_client, store):
    response = await owner_client.post("/scale/tickets", json=[build_ticket(store)] * 5001)

    assert response.json()["fields"] == {"body": "The limit is 5000."}
    assert await list_tickets(owner_client) == []


async def test_store_of_another_business_is_not_found(owner_client, other_business_client, store):
    await send_tickets(owner_client, build_ticket(store))

    body = await send_tickets(other_business_client, build_ticket(store))

    assert (get_counts(body), body["errors"][0]["code"]) == ({}, "not_found")


async def test_employee_cannot_send_tickets(employee_client, store):
    response = await employee_client.post("/scale/tickets", json=[build_ticket(store)])

    assert read_error(response) == (403, "forbidden")
