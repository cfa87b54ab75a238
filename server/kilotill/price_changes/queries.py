from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kilotill.core.errors import NotFoundError
from kilotill.core.pagination import PageQuery, RecordPage, fetch_page
from kilotill.items.models import Item
from kilotill.price_changes.models import PriceChange, PriceChangeLine
from kilotill.price_changes.schemas import (
    PriceChangeResponse,
    PriceChangeSummary,
    PriceLineResponse,
)


async def list_price_changes(
    db: AsyncSession, *, business_id: UUID, query: PageQuery
) -> RecordPage[PriceChange]:
    return await fetch_page(
        db,
        _select_changes(business_id),
        query=query,
        sort_columns=[PriceChange.at, PriceChange.id],
        is_descending=True,
    )


async def get_price_change(
    db: AsyncSession, *, business_id: UUID, price_change_id: UUID
) -> PriceChange:
    change = await db.scalar(_select_changes(business_id).where(PriceChange.id == price_change_id))
    if change is None:
        raise NotFoundError(table=PriceChange.__tablename__, record_id=price_change_id)
    return change


async def find_undoable_id(db: AsyncSession, *, business_id: UUID) -> UUID | None:
    """Return the id of the latest change that has not been undone."""
    change_ids = await db.scalars(
        select(PriceChange.id)
        .where(PriceChange.business_id == business_id, PriceChange.undone_at.is_(None))
        .order_by(PriceChange.at.desc(), PriceChange.id.desc())
        .limit(1)
    )
    return change_ids.first()


async def build_change_response(db: AsyncSession, *, change: PriceChange) -> PriceChangeResponse:
    rows = await db.execute(
        select(Item, PriceChangeLine.old_price, PriceChangeLine.new_price)
        .join(PriceChangeLine)
        .where(Item.business_id == change.business_id, PriceChangeLine.price_change_id == change.id)
    )
    return PriceChangeResponse(
        **dict(PriceChangeSummary.model_validate(change)),
        can_undo=change.id == await find_undoable_id(db, business_id=change.business_id),
        lines=build_line_responses(rows),
    )


def build_line_responses(rows: Iterable[tuple[Item, Decimal, Decimal]]) -> list[PriceLineResponse]:
    """Convert `(item, old_price, new_price)` rows, ordered below cost first and then by name."""
    lines = [
        PriceLineResponse(
            item_id=item.id,
            name=item.name,
            unit=item.unit,
            cost=item.cost,
            old_price=old_price,
            new_price=new_price,
            is_below_cost=new_price < item.cost,
        )
        for item, old_price, new_price in sorted(
            rows, key=lambda row: (row[0].search_name, row[0].id)
        )
    ]
    return sorted(lines, key=lambda line: not line.is_below_cost)


def _select_changes(business_id: UUID) -> Select[PriceChange]:
    return (
        select(PriceChange)
        .where(PriceChange.business_id == business_id)
        .options(joinedload(PriceChange.author))
    )
