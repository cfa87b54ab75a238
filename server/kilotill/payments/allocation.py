"""The only code that changes what is paid of a document. Every caller holds the party's lock."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.dates import get_now
from kilotill.core.pagination import SortColumns
from kilotill.customers.models import Customer
from kilotill.invoices.models import IS_OUTSTANDING, PurchaseInvoice
from kilotill.payments.models import Party, PayableDocument, Payment, PaymentAllocation
from kilotill.sales.models import Sale, SaleMethod, SaleStatus
from kilotill.suppliers.models import Supplier

SALE_ORDER: SortColumns = [Sale.at, Sale.ticket_number, Sale.id]
INVOICE_ORDER: SortColumns = [PurchaseInvoice.date, PurchaseInvoice.created_at, PurchaseInvoice.id]


def select_unpaid_sales(customers: Collection[Customer]) -> Select[Sale]:
    return select(Sale).where(
        Sale.business_id.in_({customer.business_id for customer in customers}),
        Sale.customer_id.in_([customer.id for customer in customers]),
        Sale.method == SaleMethod.ACCOUNT,
        Sale.status == SaleStatus.COMPLETED,
        Sale.paid < Sale.total,
    )


def select_unpaid_invoices(supplier: Supplier) -> Select[PurchaseInvoice]:
    return select(PurchaseInvoice).where(
        PurchaseInvoice.business_id == supplier.business_id,
        PurchaseInvoice.supplier_id == supplier.id,
        IS_OUTSTANDING,
    )


async def list_unpaid_documents(db: AsyncSession, *, party: Party) -> list[PayableDocument]:
    """Return the party's unpaid invoices or account sales, oldest first."""
    if isinstance(party, Supplier):
        return list(await db.scalars(select_unpaid_invoices(party).order_by(*INVOICE_ORDER)))
    return list(await db.scalars(select_unpaid_sales([party]).order_by(*SALE_ORDER)))


def allocate_amount(
    db: AsyncSession, *, payment: Payment, document: PayableDocument, amount: Decimal
) -> None:
    _move_amount(payment, document, amount)
    is_sale = isinstance(document, Sale)
    db.add(
        PaymentAllocation(
            payment_id=payment.id,
            sale_id=document.id if is_sale else None,
            invoice_id=None if is_sale else document.id,
            amount=amount,
            at=get_now(),
        )
    )


def allocate_in_order(
    db: AsyncSession, *, payment: Payment, documents: Iterable[PayableDocument]
) -> None:
    """Allocate as much of `payment.unallocated` as `documents` have outstanding."""
    for document in documents:
        if amount := min(payment.unallocated, document.total - document.paid):
            allocate_amount(db, payment=payment, document=document, amount=amount)


async def allocate_customer_credit(db: AsyncSession, *, customers: Collection[Customer]) -> None:
    """Pay the customers' oldest unpaid sales with their oldest unallocated collections."""
    payments = list(
        await db.scalars(
            select(Payment)
            .where(
                Payment.business_id.in_({customer.business_id for customer in customers}),
                Payment.customer_id.in_([customer.id for customer in customers]),
                Payment.unallocated > 0,
            )
            .order_by(Payment.date, Payment.created_at, Payment.id)
        )
    )
    if not payments:
        return
    sales_by_customer_id: defaultdict[UUID | None, list[Sale]] = defaultdict(list)
    for sale in await db.scalars(select_unpaid_sales(customers).order_by(*SALE_ORDER)):
        sales_by_customer_id[sale.customer_id].append(sale)
    for payment in payments:
        allocate_in_order(db, payment=payment, documents=sales_by_customer_id[payment.customer_id])
    await db.flush()


async def release_sale_allocations(db: AsyncSession, *, sale: Sale) -> None:
    """Return what was collected for a voided sale to its collections, as credit."""
    # The sale may have been read before its customer was locked.
    await db.refresh(sale, ["paid"])
    rows = await db.execute(
        select(PaymentAllocation, Payment)
        .join(Payment, Payment.id == PaymentAllocation.payment_id)
        .where(
            Payment.business_id == sale.business_id,
            PaymentAllocation.sale_id == sale.id,
            PaymentAllocation.released_at.is_(None),
        )
    )
    for allocation, payment in rows:
        allocation.released_at = get_now()
        _move_amount(payment, sale, -allocation.amount)
    await db.flush()


def release_payment_allocations(payment: Payment, *, released_at: datetime) -> None:
    for allocation in payment.allocations:
        allocation.released_at = released_at
        _move_amount(payment, allocation.document, -allocation.amount)


def _move_amount(payment: Payment, document: PayableDocument, amount: Decimal) -> None:
    payment.unallocated -= amount
    if isinstance(document, Sale):
        document.paid += amount
    else:
        document.set_paid(document.paid + amount, date=payment.date)
