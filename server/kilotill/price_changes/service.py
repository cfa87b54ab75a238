"""Confirming and undoing bulk price changes.

An advisory lock serialises a business's changes, so that client ids and "the latest change" are
checked reliably even when two changes share no item. No store is locked, and a sale takes no item
lock, so counters keep selling at the committed prices.
"""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from kilotill.core.bulk import build_bulk_insert, encode_rows
from kilotill.core.dates import get_now
from kilotill.core.errors import NotFoundError
from kilotill.core.idempotency import find_repeated_record
from kilotill.core.locks import acquire_advisory_lock
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.items.errors import ItemArchivedError
from kilotill.items.models import Item
from kilotill.items.service import add_item_event, lock_items
from kilotill.members.models import Member
from kilotill.price_changes import errors
from kilotill.price_changes.models import PriceChange, PriceChangeLine
from kilotill.price_changes.queries import find_undoable_id, get_price_change
from kilotill.price_changes.schemas import PriceChangeCreate, PriceLineInput

LOCK_NAME = "price changes"
INSERT_LINES = build_bulk_insert(PriceChangeLine, "lines")


async def create_price_change(
    db: AsyncSession, *, member: Member, body: PriceChangeCreate
) -> PriceChange:
    """Apply all of the previewed prices, or none if an item has changed since the preview."""
    business_id = member.business_id
    request_hash = body.calculate_hash()
    await acquire_advisory_lock(db, business_id=business_id, name=LOCK_NAME)
    if repeated := await find_repeated_record(
        db,
        PriceChange,
        business_id=business_id,
        client_id=body.client_id,
        request_hash=request_hash,
    ):
        return await get_price_change(db, business_id=business_id, price_change_id=repeated.id)

    item_ids = [line.item_id for line in body.lines]
    items = await _lock_items_by_id(db, business_id=business_id, item_ids=item_ids)
    for index, line in enumerate(body.lines):
        _check_previewed_line(line, item=items.get(line.item_id), index=index)
    changed_lines = [line for line in body.lines if line.new_price != line.old_price]
    if not changed_lines:
        raise errors.NoPriceChangedError(line_count=len(body.lines))

    change = PriceChange(
        business_id=business_id,
        client_id=body.client_id,
        request_hash=request_hash,
        item_count=len(changed_lines),
        author=member,
        at=get_now(),
    )
    db.add(change)
    await db.flush()
    rows = encode_rows({"price_change_id": change.id, **dict(line)} for line in changed_lines)
    await db.execute(INSERT_LINES, {"lines": rows})
    await _set_item_prices(db, change=change, price_column=PriceChangeLine.new_price)
    _add_events(db, "priceChange.created", change=change)
    return change


async def undo_price_change(
    db: AsyncSession, *, member: Member, price_change_id: UUID
) -> PriceChange:
    """Restore all of the change's old prices, or none if an item has been repriced since."""
    business_id = member.business_id
    await acquire_advisory_lock(db, business_id=business_id, name=LOCK_NAME)
    change = await get_price_change(db, business_id=business_id, price_change_id=price_change_id)
    if change.undone_at:
        raise errors.PriceChangeAlreadyUndoneError(price_change_id=change.id)
    if change.id != await find_undoable_id(db, business_id=business_id):
        raise errors.PriceChangeNotLatestError(price_change_id=change.id)

    lines = list(await db.scalars(select(PriceChangeLine).filter_by(price_change_id=change.id)))
    item_ids = [line.item_id for line in lines]
    items = await _lock_items_by_id(db, business_id=business_id, item_ids=item_ids)
    for line in lines:
        item = items[line.item_id]
        if item.price not in (line.new_price, line.old_price):
            raise errors.ItemRepricedError(
                name=item.name, new_price=line.new_price, item_price=item.price
            )

    await _set_item_prices(db, change=change, price_column=PriceChangeLine.old_price)
    change.undone_by = member.id
    change.undone_at = get_now()
    await db.flush()
    _add_events(db, "priceChange.undone", change=change)
    return change


async def _lock_items_by_id(
    db: AsyncSession, *, business_id: UUID, item_ids: list[UUID]
) -> dict[UUID, Item]:
    items = await lock_items(db, business_id=business_id, condition=Item.id.in_(item_ids))
    return {item.id: item for item in items}


async def _set_item_prices(
    db: AsyncSession, *, change: PriceChange, price_column: InstrumentedAttribute[Decimal]
) -> None:
    """Copy `price_column` of the change's lines to their items. Loaded items are not refreshed."""
    await db.execute(
        update(Item)
        .where(PriceChangeLine.price_change_id == change.id, PriceChangeLine.item_id == Item.id)
        .values(price=price_column)
        .execution_options(synchronize_session=False)
    )


def _check_previewed_line(line: PriceLineInput, *, item: Item | None, index: int) -> None:
    if item is None:
        raise NotFoundError(field=f"lines.{index}.itemId", item_id=line.item_id)
    if not item.active:
        raise ItemArchivedError(field=f"lines.{index}.itemId", name=item.name)
    if item.price != line.old_price:
        raise errors.PreviewOutdatedError(
            field=f"lines.{index}.oldPrice",
            name=item.name,
            item_price=item.price,
            old_price=line.old_price,
        )


def _add_events(db: AsyncSession, event_type: str, *, change: PriceChange) -> None:
    add_event(db, Event(type=event_type, business_id=change.business_id, ids=[change.id]))
    # The ids are omitted because there can be thousands, and clients reload the whole catalogue.
    add_item_event(db, "item.updated", business_id=change.business_id, ids=[])
