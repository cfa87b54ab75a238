from uuid import uuid4

from tests.support.http import get_json, post_json
from tests.support.sales import create_sale
from tests.support.sync import build_clock_in, build_entry, sync_entries


async def get_nonzero_review_counts(client):
    counts = (await get_json(client, "/overview"))["reviewCounts"]
    return {kind: count for kind, count in counts.items() if count}


async def test_new_business_has_nothing_to_review(owner_client):
    assert await get_nonzero_review_counts(owner_client) == {}


async def test_rejected_entry_is_counted(owner_client):
    await sync_entries(owner_client, build_entry("sale", {}))

    assert await get_nonzero_review_counts(owner_client) == {"reviewItems": 1}


async def test_entry_open_over_16_hours_is_counted(owner_client, employee_client, store):
    await sync_entries(employee_client, build_clock_in(store, "2026-03-02T08:00:00Z"))

    assert await get_nonzero_review_counts(owner_client) == {"flaggedEntries": 1}


async def test_pending_leave_is_counted(owner_client, employee_client):
    dates = {"from": "2027-08-02", "to": "2027-08-04"}
    await post_json(employee_client, "/leave-requests", type="vacation", **dates)

    assert await get_nonzero_review_counts(owner_client) == {"pendingLeave": 1}


async def test_overdue_invoice_is_counted(owner_client):
    supplier = await post_json(owner_client, "/suppliers", name="Sierra", termsDays=0)
    invoice = {"number": "F-1", "date": "2026-03-02", "lines": [{"name": "Ice", "unitCost": "5"}]}
    await post_json(
        owner_client, "/invoices", clientId=str(uuid4()), supplierId=supplier["id"], **invoice
    )

    assert await get_nonzero_review_counts(owner_client) == {"overdueInvoices": 1}


async def test_customer_balance_is_the_outstanding_total(owner_client, store, item):
    customer = await post_json(owner_client, "/customers", name="La Plaza", creditLimit="100")
    await create_sale(
        owner_client, store=store, item=item, method="account", customerId=customer["id"]
    )

    assert (await get_json(owner_client, "/overview"))["customerBalance"] == "9.00"


async def test_counts_omit_another_business(owner_client, other_business_client):
    await sync_entries(owner_client, build_entry("sale", {}))

    assert await get_nonzero_review_counts(other_business_client) == {}
