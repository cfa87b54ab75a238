"""Undoing the costs that a cancelled cutting set."""

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kilotill.cuttings.models import Cutting, CuttingLine
from kilotill.delivery_notes.models import DeliveryNoteLine
from kilotill.items.models import Item
from kilotill.items.service import lock_items


async def restore_costs(db: AsyncSession, *, cutting: Cutting) -> None:
    """Restore the previous cost of each cut whose current cost came from `cutting`."""
    item_ids = [line.item_id for line in cutting.lines]
    await lock_items(db, business_id=cutting.business_id, condition=Item.id.in_(item_ids))
    for line in cutting.lines:
        if line.item.cost_source_id == cutting.id:
            line.item.set_cost(line.previous_cost, source_id=line.previous_cost_source_id)
    await _relink_later_documents(db, cutting=cutting)


async def _relink_later_documents(db: AsyncSession, *, cutting: Cutting) -> None:
    """Keep a later document's cancellation from restoring the costs of `cutting`."""
    cancelled = aliased(CuttingLine)
    await db.execute(
        update(CuttingLine)
        .where(
            cancelled.cutting_id == cutting.id,
            CuttingLine.item_id == cancelled.item_id,
            CuttingLine.previous_cost_source_id == cutting.id,
        )
        .values(
            previous_cost=cancelled.previous_cost,
            previous_cost_source_id=cancelled.previous_cost_source_id,
        )
    )
    await db.execute(
        update(DeliveryNoteLine)
        .where(
            cancelled.cutting_id == cutting.id,
            DeliveryNoteLine.item_id == cancelled.item_id,
            DeliveryNoteLine.fallback_source_id == cutting.id,
        )
        .values(
            fallback_cost=cancelled.previous_cost,
            fallback_source_id=cancelled.previous_cost_source_id,
        )
    )
