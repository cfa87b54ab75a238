from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from kilotill.businesses.models import Business
from kilotill.cash.models import CashSession
from kilotill.core.database import get_record
from kilotill.core.date_filters import build_day_conditions
from kilotill.core.dates import get_local_date
from kilotill.core.errors import NotFoundError
from kilotill.core.models import BusinessRecord
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.customers.models import Customer
from kilotill.invoices.models import PurchaseInvoice
from kilotill.payments.allocation import (
    INVOICE_ORDER,
    SALE_ORDER,
    select_unpaid_invoices,
    select_unpaid_sales,
)
from kilotill.payments.models import (
    Payment,
    PaymentAllocation,
    PaymentDirection,
    PaymentStatus,
    get_document_number,
)
from kilotill.payments.schemas import (
    PaymentFilters,
    PaymentListQuery,
    PaymentsSummary,
    UnpaidDocument,
    UnpaidDocumentListQuery,
)
from kilotill.sales.models import Sale
from kilotill.suppliers.models import Supplier


async def get_payment(db: AsyncSession, *, business_id: UUID, payment_id: UUID) -> Payment:
    payment = await db.scalar(_select_payments(business_id).where(Payment.id == payment_id))
    if payment is None:
        raise NotFoundError(table=Payment.__tablename__, record_id=payment_id)
    return payment


async def list_payments(
    db: AsyncSession, *, business_id: UUID, query: PaymentListQuery
) -> RecordPage[Payment]:
    conditions = await _build_filter_conditions(db, business_id=business_id, filters=query)
    return await fetch_page(
        db,
        _select_payments(business_id).where(*conditions),
        query=query,
        sort_columns=[Payment.date, Payment.created_at, Payment.id],
        is_descending=True,
    )


async def summarize_payments(
    db: AsyncSession, *, business_id: UUID, filters: PaymentFilters
) -> PaymentsSummary:
    conditions = await _build_filter_conditions(db, business_id=business_id, filters=filters)
    is_collection = Payment.direction == PaymentDirection.COLLECTION
    total = func.sum(Payment.amount)
    result = await db.execute(
        select(
            func.coalesce(total.filter(is_collection), 0).label("collection_total"),
            func.coalesce(total.filter(~is_collection), 0).label("supplier_payment_total"),
        ).where(
            Payment.business_id == business_id,
            Payment.status == PaymentStatus.COMPLETED,
            *conditions,
        )
    )
    return PaymentsSummary.model_validate(result.one())


async def list_allocation_targets(
    db: AsyncSession, *, business: Business, query: UnpaidDocumentListQuery
) -> RecordPage[UnpaidDocument]:
    """List the party's unpaid documents in the order in which a payment settles them."""
    page: RecordPage[Sale] | RecordPage[PurchaseInvoice]
    if query.direction is PaymentDirection.COLLECTION:
        customer = await get_record(db, Customer, business_id=business.id, record_id=query.party_id)
        page = await fetch_page(
            db, select_unpaid_sales([customer]), query=query, sort_columns=SALE_ORDER
        )
    else:
        supplier = await get_record(db, Supplier, business_id=business.id, record_id=query.party_id)
        page = await fetch_page(
            db, select_unpaid_invoices(supplier), query=query, sort_columns=INVOICE_ORDER
        )
    results = [
        UnpaidDocument(
            doc_id=document.id,
            number=get_document_number(document),
            date=(
                get_local_date(document.at, business.time_zone)
                if isinstance(document, Sale)
                else document.date
            ),
            total=document.total,
            outstanding=document.total - document.paid,
        )
        for document in page.results
    ]
    return RecordPage(results=results, next_cursor=page.next_cursor)


def _select_payments(business_id: UUID) -> Select[Payment]:
    return (
        select(Payment)
        .where(Payment.business_id == business_id)
        .options(
            joinedload(Payment.customer),
            joinedload(Payment.supplier),
            joinedload(Payment.cash_session),
            selectinload(Payment.allocation_history).options(
                joinedload(PaymentAllocation.invoice), joinedload(PaymentAllocation.sale)
            ),
        )
        .execution_options(populate_existing=True)
    )


async def _build_filter_conditions(
    db: AsyncSession, *, business_id: UUID, filters: PaymentFilters
) -> list[ColumnElement[bool]]:
    conditions = build_day_conditions(Payment.date, filters)
    if party_id := filters.party_id:
        await _check_exists(db, [Customer, Supplier], business_id=business_id, record_id=party_id)
        conditions.append(or_(Payment.customer_id == party_id, Payment.supplier_id == party_id))
    if doc_id := filters.doc_id:
        await _check_exists(db, [PurchaseInvoice, Sale], business_id=business_id, record_id=doc_id)
        conditions.append(
            Payment.allocation_history.any(
                or_(PaymentAllocation.invoice_id == doc_id, PaymentAllocation.sale_id == doc_id)
            )
        )
    if session_id := filters.cash_session_id:
        await get_record(db, CashSession, business_id=business_id, record_id=session_id)
        conditions.append(Payment.cash_session_id == session_id)
    if filters.direction:
        conditions.append(Payment.direction == filters.direction)
    if filters.method:
        conditions.append(Payment.method == filters.method)
    if filters.status:
        conditions.append(Payment.status == filters.status)
    return conditions


async def _check_exists(
    db: AsyncSession, models: Sequence[type[BusinessRecord]], *, business_id: UUID, record_id: UUID
) -> None:
    """Raise `NotFoundError` unless one of `models` has `record_id` in the business."""
    matches = [
        exists().where(model.business_id == business_id, model.id == record_id) for model in models
    ]
    if not await db.scalar(select(or_(*matches))):
        raise NotFoundError(tables=[model.__tablename__ for model in models], record_id=record_id)
