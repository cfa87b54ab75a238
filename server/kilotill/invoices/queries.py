from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload, with_expression

from kilotill.businesses.models import Business
from kilotill.core.dates import get_local_date, get_now
from kilotill.core.errors import NotFoundError
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.invoices.models import (
    IS_OUTSTANDING,
    UNPAID_AMOUNT,
    PurchaseInvoice,
    build_overdue_condition,
)
from kilotill.invoices.schemas import InvoiceFilters, InvoiceListQuery, InvoicesSummary
from kilotill.suppliers.queries import build_document_conditions


async def get_invoice(db: AsyncSession, *, business: Business, invoice_id: UUID) -> PurchaseInvoice:
    invoice = await db.scalar(
        _select_invoices(business)
        .where(PurchaseInvoice.id == invoice_id)
        .options(selectinload(PurchaseInvoice.lines), selectinload(PurchaseInvoice.taxes))
    )
    if invoice is None:
        raise NotFoundError(table=PurchaseInvoice.__tablename__, record_id=invoice_id)
    return invoice


async def list_invoices(
    db: AsyncSession, *, business: Business, query: InvoiceListQuery
) -> RecordPage[PurchaseInvoice]:
    conditions = await _build_filter_conditions(db, business=business, filters=query)
    return await fetch_page(
        db,
        _select_invoices(business).where(*conditions),
        query=query,
        sort_columns=[PurchaseInvoice.date, PurchaseInvoice.created_at, PurchaseInvoice.id],
        is_descending=True,
    )


async def summarize_invoices(
    db: AsyncSession, *, business: Business, filters: InvoiceFilters
) -> InvoicesSummary:
    conditions = await _build_filter_conditions(db, business=business, filters=filters)
    is_overdue = build_overdue_condition(_get_today(business))
    result = await db.execute(
        select(
            func.coalesce(func.sum(UNPAID_AMOUNT), 0).label("outstanding_total"),
            func.coalesce(func.sum(UNPAID_AMOUNT).filter(is_overdue), 0).label("overdue_total"),
            func.count().filter(is_overdue).label("overdue_count"),
        ).where(*conditions, IS_OUTSTANDING)
    )
    return InvoicesSummary.model_validate(result.one())


async def count_overdue_invoices(db: AsyncSession, *, business: Business) -> int:
    result = await db.execute(
        select(func.count()).where(
            PurchaseInvoice.business_id == business.id,
            build_overdue_condition(_get_today(business)),
        )
    )
    return result.scalar_one()


def _get_today(business: Business) -> date:
    return get_local_date(get_now(), business.time_zone)


def _select_invoices(business: Business) -> Select[PurchaseInvoice]:
    today = _get_today(business)
    overdue_days = case(
        (build_overdue_condition(today), literal(today) - PurchaseInvoice.due_date), else_=0
    )
    return (
        select(PurchaseInvoice)
        .where(PurchaseInvoice.business_id == business.id)
        .options(
            joinedload(PurchaseInvoice.supplier, innerjoin=True),
            selectinload(PurchaseInvoice.notes),
            with_expression(PurchaseInvoice.overdue_days, overdue_days),
        )
        .execution_options(populate_existing=True)
    )


async def _build_filter_conditions(
    db: AsyncSession, *, business: Business, filters: InvoiceFilters
) -> list[ColumnElement[bool]]:
    conditions = await build_document_conditions(
        db, PurchaseInvoice, business_id=business.id, filters=filters
    )
    if filters.status:
        conditions.append(PurchaseInvoice.status == filters.status)
    if filters.is_overdue:
        conditions.append(build_overdue_condition(_get_today(business)))
    return conditions
