from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from kilotill.core.errors import NotFoundError
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.cuttings.models import Cutting, CuttingLine, CuttingStatus
from kilotill.cuttings.schemas import CuttingListQuery, CuttingTemplate
from kilotill.items.service import get_item
from kilotill.stores.service import get_store


async def get_cutting(db: AsyncSession, *, business_id: UUID, cutting_id: UUID) -> Cutting:
    cutting = await db.scalar(_select_cuttings(business_id).where(Cutting.id == cutting_id))
    if cutting is None:
        raise NotFoundError(table=Cutting.__tablename__, record_id=cutting_id)
    return cutting


async def list_cuttings(
    db: AsyncSession, *, business_id: UUID, query: CuttingListQuery
) -> RecordPage[Cutting]:
    statement = _select_cuttings(business_id)
    if query.store_id:
        await get_store(db, business_id=business_id, store_id=query.store_id)
        statement = statement.where(Cutting.store_id == query.store_id)
    return await fetch_page(
        db, statement, query=query, sort_columns=[Cutting.at, Cutting.id], is_descending=True
    )


async def get_template(db: AsyncSession, *, business_id: UUID, item_id: UUID) -> CuttingTemplate:
    item = await get_item(db, business_id=business_id, item_id=item_id)
    last_cutting = await db.scalar(
        _select_cuttings(business_id)
        .where(Cutting.item_id == item_id, Cutting.status == CuttingStatus.CONFIRMED)
        .order_by(Cutting.at.desc())
        .limit(1)
    )
    return CuttingTemplate(
        item_id=item.id,
        name=item.name,
        cost=item.cost,
        quantity=last_cutting.quantity if last_cutting else None,
        lines=[line for line in last_cutting.lines if line.item.active] if last_cutting else [],
    )


def _select_cuttings(business_id: UUID) -> Select[Cutting]:
    return (
        select(Cutting)
        .where(Cutting.business_id == business_id)
        .options(
            joinedload(Cutting.item),
            joinedload(Cutting.member),
            selectinload(Cutting.lines).joinedload(CuttingLine.item),
        )
    )
