"""The effect of delivery notes on items' costs."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.delivery_notes.models import IS_DELIVERED, DeliveryNote, DeliveryNoteLine
from kilotill.delivery_notes.queries import select_latest_lines
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.items.models import Item
from kilotill.items.service import lock_items


async def lock_note_items(db: AsyncSession, *, note: DeliveryNote) -> None:
    """Lock the note's items, which also refreshes each `line.item`."""
    item_ids = [line.item_id for line in note.lines]
    await lock_items(db, business_id=note.business_id, condition=Item.id.in_(item_ids))


async def apply_note_costs(db: AsyncSession, *, note: DeliveryNote, received_at: datetime) -> None:
    """Set each locked item's cost from the note, unless a later-dated note already did."""
    lines = _get_last_lines(note)
    superseded_ids = set(
        await db.scalars(
            select(DeliveryNoteLine.item_id)
            .join(DeliveryNote)
            .where(
                DeliveryNote.business_id == note.business_id,
                DeliveryNote.date > note.date,
                IS_DELIVERED,
                DeliveryNoteLine.item_id.in_(lines),
            )
            .distinct()
        )
    )
    source_lines = await _get_cost_source_lines(db, note=note)

    for item_id, line in lines.items():
        item = line.item
        if source_line := source_lines.get(item_id):
            line.fallback_cost = source_line.fallback_cost
            line.fallback_source_id = source_line.fallback_source_id
            line.fallback_at = source_line.fallback_at
        else:
            line.fallback_cost = item.cost
            line.fallback_source_id = item.cost_source_id
            line.fallback_at = received_at
        if item_id not in superseded_ids:
            line.previous_cost = item.cost
            item.set_cost(line.item_cost, source_id=note.id)
    _add_cost_event(db, note=note)


async def revert_note_costs(db: AsyncSession, *, note: DeliveryNote) -> None:
    """Restore each locked item's cost that `note`, already flushed as cancelled, had set.

    The cost becomes that of the latest remaining note, or the cost from before the notes if that
    is more recent.
    """
    lines = {
        item_id: line
        for item_id, line in _get_last_lines(note).items()
        if line.item.cost_source_id == note.id
    }
    for line in lines.values():
        assert line.fallback_cost is not None  # `apply_note_costs` set it with the item's cost.
        line.item.set_cost(line.fallback_cost, source_id=line.fallback_source_id)

    remaining_lines = await db.execute(
        select_latest_lines(note.business_id)
        .where(DeliveryNoteLine.item_id.in_(lines))
        .add_columns(DeliveryNote.received_at)
    )
    for remaining_line, received_at in remaining_lines:
        line = lines[remaining_line.item_id]
        if received_at >= line.fallback_at:
            line.item.set_cost(remaining_line.item_cost, source_id=remaining_line.note_id)
    _add_cost_event(db, note=note)


def _get_last_lines(note: DeliveryNote) -> dict[UUID, DeliveryNoteLine]:
    """Return the lines by item id. Of several lines for one item, the last gives its cost."""
    return {line.item_id: line for line in note.lines}


async def _get_cost_source_lines(
    db: AsyncSession, *, note: DeliveryNote
) -> dict[UUID, DeliveryNoteLine]:
    """Return by item id the lines that set the current costs of the note's items."""
    lines = await db.scalars(
        select(DeliveryNoteLine)
        .join(Item)
        .where(
            Item.business_id == note.business_id,
            Item.id.in_([line.item_id for line in note.lines]),
            DeliveryNoteLine.note_id == Item.cost_source_id,
        )
        .order_by(DeliveryNoteLine.line_index)
    )
    return {line.item_id: line for line in lines}


def _add_cost_event(db: AsyncSession, *, note: DeliveryNote) -> None:
    item_ids = list(_get_last_lines(note))
    add_event(db, Event(type="item.updated", business_id=note.business_id, ids=item_ids))
