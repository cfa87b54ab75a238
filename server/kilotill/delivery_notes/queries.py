from uuid import UUID

from sqlalchemy import Select, any_, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload, selectinload

from kilotill.core.database import get_record
from kilotill.core.errors import NotFoundError
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.delivery_notes.models import IS_DELIVERED, DeliveryNote, DeliveryNoteLine
from kilotill.delivery_notes.schemas import DeliveryNoteListQuery, LastCostListQuery
from kilotill.stores.service import get_store
from kilotill.suppliers.models import Supplier
from kilotill.suppliers.queries import build_document_conditions

LAST_COST_NOTE_COUNT = 200


def select_notes(business_id: UUID) -> Select[DeliveryNote]:
    return (
        select(DeliveryNote)
        .where(DeliveryNote.business_id == business_id)
        .options(
            joinedload(DeliveryNote.supplier, innerjoin=True),
            selectinload(DeliveryNote.lines).joinedload(DeliveryNoteLine.item, innerjoin=True),
        )
        .execution_options(populate_existing=True)
    )


def select_latest_lines(business_id: UUID) -> Select[DeliveryNoteLine]:
    """Select each item's last line in the latest-dated delivered note that has the item."""
    return (
        select(DeliveryNoteLine)
        .join(DeliveryNote)
        .where(DeliveryNote.business_id == business_id, IS_DELIVERED)
        .ext(distinct_on(DeliveryNoteLine.item_id))
        .order_by(
            DeliveryNoteLine.item_id,
            DeliveryNote.date.desc(),
            DeliveryNote.received_at.desc(),
            DeliveryNoteLine.line_index.desc(),
        )
    )


async def get_note(db: AsyncSession, *, business_id: UUID, note_id: UUID) -> DeliveryNote:
    note = await db.scalar(select_notes(business_id).where(DeliveryNote.id == note_id))
    if note is None:
        raise NotFoundError(table=DeliveryNote.__tablename__, record_id=note_id)
    return note


async def list_notes(
    db: AsyncSession, *, business_id: UUID, query: DeliveryNoteListQuery
) -> RecordPage[DeliveryNote]:
    conditions = await build_document_conditions(
        db, DeliveryNote, business_id=business_id, filters=query
    )
    if query.store_id:
        await get_store(db, business_id=business_id, store_id=query.store_id)
        conditions.append(DeliveryNote.store_id == query.store_id)
    if query.status:
        conditions.append(DeliveryNote.status == query.status)
    if query.is_delivered:
        conditions.append(IS_DELIVERED)
    return await fetch_page(
        db,
        select_notes(business_id).where(*conditions),
        query=query,
        sort_columns=[DeliveryNote.date, DeliveryNote.created_at, DeliveryNote.id],
        is_descending=True,
    )


async def list_last_costs(
    db: AsyncSession, *, business_id: UUID, query: LastCostListQuery
) -> RecordPage[DeliveryNoteLine]:
    """List each item's last cost in the supplier's latest `LAST_COST_NOTE_COUNT` notes.

    Only notes with the supplier's current `prices_exclude_tax` count.
    """
    supplier = await get_record(db, Supplier, business_id=business_id, record_id=query.supplier_id)
    note_ids = (
        select(DeliveryNote.id)
        .where(
            DeliveryNote.supplier_id == supplier.id,
            DeliveryNote.prices_exclude_tax == supplier.prices_exclude_tax,
            IS_DELIVERED,
        )
        .order_by(DeliveryNote.date.desc(), DeliveryNote.created_at.desc())
        .limit(LAST_COST_NOTE_COUNT)
    )
    # An array keeps this a lookup by id, whereas IN may be planned as a scan of every note.
    is_recent = DeliveryNote.id == any_(func.array(note_ids.scalar_subquery()))
    latest_lines = select_latest_lines(business_id).where(is_recent)
    line = aliased(DeliveryNoteLine, latest_lines.subquery())
    return await fetch_page(db, select(line), query=query, sort_columns=[line.item_id])
