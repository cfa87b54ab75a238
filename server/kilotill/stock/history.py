"""An item's movements, each with the document behind it."""

from typing import Any
from uuid import UUID

from sqlalchemy import Text, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from kilotill.core.models import Record
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.cuttings.models import Cutting
from kilotill.delivery_notes.models import DeliveryNote
from kilotill.imports.models import ImportJob
from kilotill.items.service import get_item
from kilotill.members.models import Member
from kilotill.sales.models import Sale
from kilotill.stock.models import StockMovement
from kilotill.stock.schemas import StockDocumentType, StockMovementListQuery
from kilotill.stock_counts.models import StockCount
from kilotill.stores.service import get_store
from kilotill.transfers.models import Transfer
from kilotill.waste.models import WasteRecord

DOCUMENT_MODELS: dict[StockDocumentType, type[Record]] = {
    StockDocumentType.SALE: Sale,
    StockDocumentType.DELIVERY_NOTE: DeliveryNote,
    StockDocumentType.TRANSFER: Transfer,
    StockDocumentType.CUTTING: Cutting,
    StockDocumentType.WASTE: WasteRecord,
    StockDocumentType.STOCK_COUNT: StockCount,
    StockDocumentType.IMPORT: ImportJob,
}
# `kind` does not identify the table: a count can come from an import, and a count offset keeps
# the `ref_id` of the movement that it cancels. Scalar subqueries stay primary-key lookups, whereas
# PostgreSQL may evaluate EXISTS by hashing the whole table.
DOCUMENT_TYPE = case(
    *(
        (
            select(model.id).where(model.id == StockMovement.ref_id).scalar_subquery().is_not(None),
            document_type.value,
        )
        for document_type, model in DOCUMENT_MODELS.items()
    )
)
DOCUMENT_NUMBER = func.coalesce(
    select(cast(Sale.ticket_number, Text)).where(Sale.id == StockMovement.ref_id).scalar_subquery(),
    select(DeliveryNote.number).where(DeliveryNote.id == StockMovement.ref_id).scalar_subquery(),
)
MOVEMENT_ROW = Bundle[Any](
    "movement_row",
    StockMovement.id,
    StockMovement.store_id,
    StockMovement.item_id,
    StockMovement.delta,
    StockMovement.kind,
    StockMovement.ref_id,
    StockMovement.reason,
    StockMovement.at,
    DOCUMENT_TYPE.label("document_type"),
    DOCUMENT_NUMBER.label("document_number"),
    select(Member.name).where(Member.id == StockMovement.member_id).label("member_name"),
)


async def list_movements(
    db: AsyncSession, *, business_id: UUID, query: StockMovementListQuery
) -> RecordPage[Any]:
    """List the item's movements in the store, latest first."""
    await get_store(db, business_id=business_id, store_id=query.store_id)
    await get_item(db, business_id=business_id, item_id=query.item_id)
    statement = select(MOVEMENT_ROW).where(
        StockMovement.business_id == business_id,
        StockMovement.store_id == query.store_id,
        StockMovement.item_id == query.item_id,
    )
    # At an equal instant, `kind` puts a reversal or offset above the movement that it follows.
    sort_columns = (StockMovement.at, StockMovement.kind, StockMovement.id)
    return await fetch_page(
        db, statement, query=query, sort_columns=sort_columns, is_descending=True
    )
