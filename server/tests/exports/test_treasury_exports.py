from tests.support.cash import close_cash_session, open_cash_session, post_cash_movement
from tests.support.clock import set_clock
from tests.support.http import read_json
from tests.support.purchasing import create_invoice, create_supplier, post_invoice_cancellation
from tests.support.reports import get_export_rows, get_export_text, pick_fields
from tests.support.sales import build_sale, create_sale, record_past_sales
from tests.support.treasury import (
    create_account_sale,
    create_customer,
    create_payment,
    reverse_payment,
)


async def test_invoice_has_a_row_per_tax_rate(owner_client):
    supplier = await create_supplier(owner_client, taxId="B123")
    lines = [
        {"name": "Meat", "unitCost": "70.00", "taxRate": "10"},
        {"name": "Transport", "unitCost": "12.10", "taxRate": "21"},
    ]
    await create_invoice(owner_client, supplier=supplier, number="F-1", lines=lines)

    text = await get_export_text(owner_client, "purchases", language="es")

    assert text.splitlines()[1:] == [
        "2026-03-10;F-1;Sierra Meats;B123;10;63,64;6,36;70,00;2026-04-09;Pendiente",
        "2026-03-10;F-1;Sierra Meats;B123;21;10,00;2,10;12,10;2026-04-09;Pendiente",
    ]


async def test_cancelled_and_later_invoices_are_omitted(owner_client):
    supplier = await create_supplier(owner_client)
    invoice = await create_invoice(owner_client, supplier=supplier, total="70.00")
    read_json(await post_invoice_cancellation(owner_client, invoice=invoice))
    await create_invoice(owner_client, supplier=supplier, total="70.00", date="2026-04-01")

    assert await get_export_rows(owner_client, "purchases") == []


async def test_payments_name_their_party_and_documents(owner_client, store, item):
    supplier, customer = await create_supplier(owner_client), await create_customer(owner_client)
    await create_invoice(owner_client, supplier=supplier, number="F-1", total="70.00")
    for _ in range(2):
        await create_account_sale(owner_client, customer=customer, store=store, item=item)
    await create_payment(owner_client, party=supplier, amount="30.00")
    await create_payment(owner_client, party=customer, amount="10.00", method="card")

    rows = await get_export_rows(owner_client, "payments")

    assert pick_fields(
        rows, "Type", "Name", "Payment method", "Documents", "Collected", "Paid"
    ) == [
        ("Supplier payment", "Sierra Meats", "Bank transfer", "F-1", "", "30.00"),
        ("Collection", "Casa Paco", "Card", "#1, #2", "10.00", ""),
    ]


async def test_reversed_payment_is_listed_outside_the_totals(owner_client):
    payment = await create_payment(
        owner_client, party=await create_customer(owner_client), amount="10.00"
    )
    await reverse_payment(owner_client, payment=payment)

    rows = await get_export_rows(owner_client, "payments")

    assert pick_fields(rows, "Status", "Collected", "Reversed amount", "Reversal reason") == [
        ("Reversed", "", "10.00", "Entered twice")
    ]


async def test_another_business_gets_no_invoice_or_payment(owner_client, other_business_client):
    supplier = await create_supplier(owner_client)
    await create_invoice(owner_client, supplier=supplier, total="70.00")
    await create_payment(owner_client, party=supplier, amount="30.00")

    assert await get_export_rows(other_business_client, "purchases") == []
    assert await get_export_rows(other_business_client, "payments") == []


async def test_cash_closing_has_every_term_of_the_session(owner_client, store, item):
    supplier, customer = await create_supplier(owner_client), await create_customer(owner_client)
    await create_invoice(owner_client, supplier=supplier, total="70.00")
    with set_clock("2026-03-20T08:00+01:00"):
        session = await open_cash_session(owner_client, store=store)
        await create_sale(owner_client, store=store, item=item, method="cash")
        await create_payment(owner_client, party=customer, amount="20.00", session=session)
        await create_payment(owner_client, party=supplier, amount="5.00", session=session)
        read_json(await post_cash_movement(owner_client, session=session))
    with set_clock("2026-03-20T20:00+01:00"):
        await close_cash_session(owner_client, session=session, counted="72.00")
        await open_cash_session(owner_client, store=store)
    late_sale = build_sale(store=store, item=item, method="cash")
    await record_past_sales(owner_client, bodies=[late_sale], occurred_at="2026-03-20T12:00Z")

    text = await get_export_text(owner_client, "cash-closings")

    assert text.splitlines()[1:] == [
        "Market Hall,2026-03-20 08:00,Ana,2026-03-20 20:00,Ana,"
        "50.00,9.00,20.00,-5.00,-10.00,64.00,72.00,8.00,9.00,-1.00,0.00"
    ]
