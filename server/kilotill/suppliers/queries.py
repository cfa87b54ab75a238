from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import with_expression

from kilotill.businesses.models import Business
from kilotill.core.database import get_record
from kilotill.core.date_filters import build_day_conditions
from kilotill.core.dates import get_local_date, get_now
from kilotill.core.errors import NotFoundError
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.core.parties import PartyListQuery, build_words_condition
from kilotill.core.text import normalize_search_text
from kilotill.delivery_notes.models import DeliveryNote, DeliveryNoteStatus
from kilotill.invoices.models import UNPAID_AMOUNT, PurchaseInvoice, build_overdue_condition
from kilotill.suppliers.models import PurchaseDocument, Supplier
from kilotill.suppliers.schemas import PurchaseDocumentFilters


async def get_supplier(db: AsyncSession, *, business: Business, supplier_id: UUID) -> Supplier:
    supplier = await db.scalar(_select_suppliers(business).where(Supplier.id == supplier_id))
    if supplier is None:
        raise NotFoundError(table=Supplier.__tablename__, record_id=supplier_id)
    return supplier


async def list_suppliers(
    db: AsyncSession, *, business: Business, query: PartyListQuery
) -> RecordPage[Supplier]:
    statement = _select_suppliers(business).where(
        Supplier.active == query.active,
        build_words_condition(Supplier.search_name, query.search)
        | Supplier.tax_id.icontains(query.search, autoescape=True),
    )
    return await fetch_page(
        db, statement, query=query, sort_columns=[Supplier.search_name, Supplier.id]
    )


async def build_document_conditions(
    db: AsyncSession,
    model: type[PurchaseDocument],
    *,
    business_id: UUID,
    filters: PurchaseDocumentFilters,
) -> list[ColumnElement[bool]]:
    conditions = [model.business_id == business_id, *build_day_conditions(model.date, filters)]
    if filters.supplier_id:
        await get_record(db, Supplier, business_id=business_id, record_id=filters.supplier_id)
        conditions.append(model.supplier_id == filters.supplier_id)
    if words := normalize_search_text(filters.search or "").split():
        conditions += await _build_word_conditions(db, model, business_id=business_id, words=words)
    return conditions


async def _build_word_conditions(
    db: AsyncSession, model: type[PurchaseDocument], *, business_id: UUID, words: list[str]
) -> list[ColumnElement[bool]]:
    """Match each word in the document's number or its supplier's name.

    The suppliers are found first, so that PostgreSQL can choose an index for each alternative.
    """
    id_lists = [
        func.array_agg(Supplier.id).filter(Supplier.search_name.contains(word, autoescape=True))
        for word in words
    ]
    result = await db.execute(select(*id_lists).where(Supplier.business_id == business_id))
    return [
        model.search_number.contains(word, autoescape=True) | model.supplier_id.in_(ids or [])
        for word, ids in zip(words, result.one(), strict=True)
    ]


def _select_suppliers(business: Business) -> Select[Supplier]:
    overdue_total = select(func.coalesce(func.sum(UNPAID_AMOUNT), 0)).where(
        PurchaseInvoice.business_id == business.id,
        PurchaseInvoice.supplier_id == Supplier.id,
        build_overdue_condition(get_local_date(get_now(), business.time_zone)),
    )
    note_count = select(func.count()).where(
        DeliveryNote.supplier_id == Supplier.id, DeliveryNote.status == DeliveryNoteStatus.RECEIVED
    )
    return (
        select(Supplier)
        .where(Supplier.business_id == business.id)
        .options(
            with_expression(Supplier.overdue_total, overdue_total.scalar_subquery()),
            with_expression(Supplier.uninvoiced_note_count, note_count.scalar_subquery()),
        )
        .execution_options(populate_existing=True)
    )
