"""Undoing the costs that a cancelled cutting set."""

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, selectinload

from kilotill.cuttings.models import Cutting, CuttingLine
from kilotill.delivery_notes.costs import revert_note_costs
from kilotill.delivery_notes.models import DeliveryNote, DeliveryNoteLine, DeliveryNoteStatus


async def restore_costs(db: AsyncSession, *, cutting: Cutting) -> None:
    """Restore the previous cost of each locked cut whose current cost came from `cutting`."""
    for line in cutting.lines:
        if line.item.cost_source_id == cutting.id:
            line.item.set_cost(line.previous_cost, source_id=line.previous_cost_source_id)
    await _revert_cancelled_notes(db, cutting=cutting)
    await _relink_later_documents(db, cutting=cutting)


async def _revert_cancelled_notes(db: AsyncSession, *, cutting: Cutting) -> None:
    """Undo restored costs whose delivery note was cancelled after `cutting` replaced them."""
    notes = await db.scalars(
        select(DeliveryNote)
        .where(
            DeliveryNote.id.in_({line.previous_cost_source_id for line in cutting.lines}),
            DeliveryNote.status == DeliveryNoteStatus.CANCELLED,
        )
        .options(selectinload(DeliveryNote.lines).joinedload(DeliveryNoteLine.item))
    )
    for note in notes:
        await revert_note_costs(db, note=note)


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
