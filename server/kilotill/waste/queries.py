from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kilotill.businesses.models import Business
from kilotill.core.database import get_record
from kilotill.core.dates import build_date_conditions
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.stores.service import get_store
from kilotill.waste.models import WasteRecord
from kilotill.waste.schemas import WasteFilter, WasteListQuery, WasteSummary


async def get_waste(db: AsyncSession, *, business_id: UUID, waste_id: UUID) -> WasteRecord:
    waste = await get_record(db, WasteRecord, business_id=business_id, record_id=waste_id)
    await db.refresh(waste, ["item", "member"])
    return waste


async def list_waste(
    db: AsyncSession, *, business: Business, query: WasteListQuery
) -> RecordPage[WasteRecord]:
    statement = (
        select(WasteRecord)
        .where(*await _build_conditions(db, business=business, query=query))
        .options(joinedload(WasteRecord.item), joinedload(WasteRecord.member))
    )
    return await fetch_page(
        db,
        statement,
        query=query,
        sort_columns=[WasteRecord.at, WasteRecord.id],
        is_descending=True,
    )


async def summarize_waste(
    db: AsyncSession, *, business: Business, query: WasteFilter
) -> WasteSummary:
    conditions = await _build_conditions(db, business=business, query=query)
    result = await db.execute(
        select(
            func.coalesce(func.sum(WasteRecord.value), 0).label("value"),
            func.count().label("record_count"),
        ).where(*conditions, WasteRecord.cancelled_at.is_(None))
    )
    return WasteSummary.model_validate(result.one())


async def _build_conditions(
    db: AsyncSession, *, business: Business, query: WasteFilter
) -> list[ColumnElement[bool]]:
    conditions = [
        WasteRecord.business_id == business.id,
        *build_date_conditions(
            WasteRecord.at,
            from_date=query.from_date,
            to_date=query.to_date,
            time_zone=business.time_zone,
        ),
    ]
    if query.store_id:
        await get_store(db, business_id=business.id, store_id=query.store_id)
        conditions.append(WasteRecord.store_id == query.store_id)
    return conditions
