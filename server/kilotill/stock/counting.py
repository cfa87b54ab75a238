"""Setting stock to counted quantities. The caller holds the store's lock."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, Uuid, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.money import ZERO
from kilotill.stock.expressions import build_past_quantity
from kilotill.stock.models import StockLevel, StockMovementKind
from kilotill.stock.movements import StockChange, apply_stock_changes
from kilotill.stores.models import Store


@dataclass(frozen=True, kw_only=True)
class CountedQuantity:
    item_id: UUID
    quantity: Decimal
    counted_at: datetime


async def calculate_count_deltas(
    db: AsyncSession, *, store_id: UUID, counts: Sequence[CountedQuantity]
) -> dict[UUID, Decimal]:
    """Return, by item id, the counted quantity minus the stock at the instant of its count."""
    counted = (
        func.unnest(
            cast([count.item_id for count in counts], ARRAY(Uuid)),
            cast([count.counted_at for count in counts], ARRAY(DateTime(timezone=True))),
        )
        .table_valued("item_id", "counted_at")
        .render_derived()
    )
    rows = await db.execute(
        select(StockLevel.item_id, build_past_quantity(counted.c.counted_at))
        .join(counted, counted.c.item_id == StockLevel.item_id)
        .where(StockLevel.store_id == store_id)
    )
    quantities = dict(rows.all())
    return {count.item_id: count.quantity - quantities.get(count.item_id, ZERO) for count in counts}


async def apply_counts(
    db: AsyncSession,
    *,
    store: Store,
    member_id: UUID,
    ref_id: UUID,
    counts: Sequence[CountedQuantity],
) -> dict[UUID, Decimal]:
    """Record a count movement for each of `counts`, one per item, and return their deltas."""
    deltas = await calculate_count_deltas(db, store_id=store.id, counts=counts)
    changes = [
        StockChange(
            store_id=store.id,
            item_id=count.item_id,
            delta=deltas[count.item_id],
            kind=StockMovementKind.COUNT,
            ref_id=ref_id,
            member_id=member_id,
            at=count.counted_at,
        )
        for count in counts
    ]
    await apply_stock_changes(db, business_id=store.business_id, changes=changes)
    return deltas
