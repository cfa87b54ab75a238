import asyncio
from collections import Counter
from decimal import Decimal
from uuid import uuid4

from tests.support.cash import close_cash_session
from tests.support.items import create_item, get_stock_quantity
from tests.support.purchasing import (
    build_note_line,
    create_invoice,
    create_note,
    create_supplier,
    get_invoice,
    get_item_cost,
    get_supplier_balance,
    post_invoice,
    post_invoice_cancellation,
    post_note_cancellation,
    post_receipt,
)
from tests.support.treasury import (
    build_allocation,
    create_payment,
    get_customer_balance,
    post_account_sale,
    post_payment,
    post_reversal,
)


async def count_status_codes(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


async def test_parallel_payments_cannot_overpay_an_invoice(owner_client, supplier, invoice):
    await create_invoice(owner_client, supplier=supplier, total="500.00")
    allocations = [build_allocation(invoice, "30.00")]

    status_codes = await count_status_codes(
        post_payment(owner_client, party=supplier, amount="30.00", allocations=allocations)
        for _ in range(6)
    )

    assert status_codes == {201: 2, 422: 4}
    assert (await get_invoice(owner_client, invoice=invoice))["paid"] == "60.00"


async def test_parallel_repeats_of_a_payment_pay_once(owner_client, supplier, invoice):
    client_id = str(uuid4())

    status_codes = await count_status_codes(
        post_payment(owner_client, party=supplier, amount="30.00", clientId=client_id)
        for _ in range(4)
    )

    assert status_codes == {201: 4}
    assert await get_supplier_balance(owner_client, supplier=supplier) == "40.00"


async def test_parallel_reversals_restore_the_balance_once(owner_client, supplier, invoice):
    payment = await create_payment(owner_client, party=supplier, amount="30.00")

    status_codes = await count_status_codes(
        post_reversal(owner_client, payment=payment) for _ in range(4)
    )

    assert status_codes == {200: 1, 422: 3}
    assert await get_supplier_balance(owner_client, supplier=supplier) == "70.00"


async def test_parallel_receipts_add_stock_once(owner_client, supplier, store, item):
    note = await create_note(owner_client, supplier=supplier, store=store, item=item)

    status_codes = await count_status_codes(post_receipt(owner_client, note=note) for _ in range(5))

    assert status_codes == {200: 1, 422: 4}
    assert await get_stock_quantity(owner_client, store=store, item=item) == "10.000"


async def test_parallel_invoices_take_a_note_once(owner_client, supplier, receive_delivery):
    note = await receive_delivery()

    status_codes = await count_status_codes(
        post_invoice(owner_client, supplier=supplier, notes=[note]) for _ in range(5)
    )

    assert status_codes == {201: 1, 422: 4}
    assert await get_supplier_balance(owner_client, supplier=supplier) == "70.00"


async def test_note_is_either_invoiced_or_cancelled(owner_client, supplier, receive_delivery):
    note = await receive_delivery()

    status_codes = await count_status_codes(
        [
            post_note_cancellation(owner_client, note=note),
            post_invoice(owner_client, supplier=supplier, notes=[note]),
        ]
    )

    assert status_codes in ({200: 1, 422: 1}, {201: 1, 422: 1})


async def test_invoice_is_either_paid_or_cancelled(owner_client, supplier, invoice):
    status_codes = await count_status_codes(
        [
            post_invoice_cancellation(owner_client, invoice=invoice),
            post_payment(owner_client, party=supplier, amount="70.00"),
        ]
    )

    assert status_codes in ({200: 1, 422: 1}, {201: 1, 422: 1})
    assert await get_supplier_balance(owner_client, supplier=supplier) == "0.00"


async def test_latest_note_sets_the_cost_when_two_stores_receive_at_once(
    owner_client, store, second_store, item, receive_delivery
):
    items = [item, await create_item(owner_client)]
    suppliers = [await create_supplier(owner_client) for _ in range(2)]

    await asyncio.gather(
        *(
            receive_delivery(
                store=[store, second_store][day % 2],
                supplier=suppliers[day % 2],
                date=f"2026-03-0{day}",
                lines=[
                    build_note_line(entry, "1", str(day))
                    for entry in (items if day % 2 else reversed(items))
                ],
            )
            for day in range(6, 0, -1)
        )
    )

    assert await get_item_cost(owner_client, item=item) == "6.00"


async def test_two_stores_cannot_exceed_a_credit_limit(
    owner_client, customer, store, second_store, item
):
    status_codes = await count_status_codes(
        post_account_sale(owner_client, customer=customer, store=entry, item=item, quantity="2.5")
        for entry in [store, second_store] * 4
    )

    assert status_codes == {201: 3, 422: 5}
    assert await get_customer_balance(owner_client, customer=customer) == "90.00"


async def test_closing_includes_every_collection_accepted_in_parallel(
    owner_client, customer, cash_session
):
    requests = [
        post_payment(owner_client, party=customer, amount="5", session=cash_session)
        for _ in range(8)
    ]

    *responses, closed_session = await asyncio.gather(
        *requests, close_cash_session(owner_client, session=cash_session, counted="0")
    )

    accepted_count = sum(response.is_success for response in responses)
    assert Decimal(closed_session["collectionTotal"]) == 5 * accepted_count
