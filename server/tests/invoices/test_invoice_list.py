from uuid import UUID

import pytest

from kilotill.businesses.models import Business
from kilotill.core.database import open_transaction
from kilotill.invoices.queries import count_overdue_invoices
from tests.support.clock import set_clock
from tests.support.http import get_json, get_results
from tests.support.purchasing import create_invoice, create_supplier, get_invoice
from tests.support.treasury import create_payment

MID_APRIL = "2026-04-16T10:00:00Z"


@pytest.fixture
async def invoices(owner_client, supplier, invoice):
    """In mid April, E-9 is paid, F-1 has 40.00 overdue and F-2 has 20.00 that is not yet due."""
    other_supplier = await create_supplier(owner_client, name="Eggs & Co")
    await create_invoice(
        owner_client, supplier=other_supplier, number="E-9", date="2026-01-05", total="5.00"
    )
    await create_invoice(
        owner_client, supplier=supplier, number="F-2", date="2026-04-01", total="20.00"
    )
    await create_payment(owner_client, party=other_supplier, amount="5.00")
    await create_payment(owner_client, party=supplier, amount="30.00")


async def list_numbers(client, **params):
    with set_clock(MID_APRIL):
        return [invoice["number"] for invoice in await get_results(client, "/invoices", **params)]


@pytest.mark.parametrize(
    ("params", "expected_numbers"),
    [
        ({}, ["F-2", "F-1", "E-9"]),
        ({"status": "paid"}, ["E-9"]),
        ({"isOverdue": True}, ["F-1"]),
        ({"from": "2026-03-10", "to": "2026-03-10"}, ["F-1"]),
        ({"search": "f-2"}, ["F-2"]),
        ({"search": "eggs"}, ["E-9"]),
    ],
)
async def test_list_filters(owner_client, invoices, params, expected_numbers):
    assert await list_numbers(owner_client, **params) == expected_numbers


async def test_list_filters_by_supplier(owner_client, supplier, invoices):
    assert await list_numbers(owner_client, supplierId=supplier["id"]) == ["F-2", "F-1"]


async def test_cursor_continues_the_list(owner_client, invoices):
    page = await get_json(owner_client, "/invoices", limit=2)

    assert await list_numbers(owner_client, cursor=page["nextCursor"]) == ["E-9"]


async def test_summary_adds_up_what_is_unpaid(owner_client, invoices):
    with set_clock(MID_APRIL):
        summary = await get_json(owner_client, "/invoices/summary")

    assert summary == {"outstandingTotal": "60.00", "overdueTotal": "40.00", "overdueCount": 1}


async def test_overdue_count_omits_paid_and_future_invoices(engine, supplier, invoices):
    async with open_transaction(engine) as db:
        business = await db.get_one(Business, UUID(supplier["businessId"]))

        with set_clock(MID_APRIL):
            assert await count_overdue_invoices(db, business=business) == 1


@pytest.mark.parametrize(
    ("instant", "expected_days"),
    [("2026-04-09T21:50:00Z", 0), ("2026-04-09T22:10:00Z", 1), (MID_APRIL, 7)],
)
async def test_invoice_is_overdue_from_local_midnight(
    owner_client, invoice, instant, expected_days
):
    with set_clock(instant):
        assert (await get_invoice(owner_client, invoice=invoice))["overdueDays"] == expected_days
