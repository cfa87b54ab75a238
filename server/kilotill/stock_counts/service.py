from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.categories.service import get_category
from kilotill.core.dates import get_now
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.items.models import Item
from kilotill.items.service import check_quantity_unit, get_item
from kilotill.members.models import Member
from kilotill.stock.counting import CountedQuantity, apply_counts
from kilotill.stock_counts import errors
from kilotill.stock_counts.models import StockCount, StockCountLine, StockCountStatus
from kilotill.stock_counts.queries import get_stock_count
from kilotill.stock_counts.schemas import StockCountCreate
from kilotill.stores.service import check_store_active, get_store, lock_store


async def start_stock_count(
    db: AsyncSession, *, member: Member, body: StockCountCreate
) -> StockCount:
    """Start a count, or return the open one of the same store and category."""
    store = await lock_store(db, business_id=member.business_id, store_id=body.store_id)
    if open_count := await db.scalar(
        select(StockCount).where(
            StockCount.store_id == store.id,
            StockCount.category_id == body.category_id,
            StockCount.closed_at.is_(None),
        )
    ):
        return open_count
    check_store_active(store)

    count = StockCount(
        business_id=member.business_id,
        store_id=store.id,
        status=StockCountStatus.OPEN,
        started_by=member.id,
        started_at=get_now(),
    )
    if body.category_id:
        category = await get_category(
            db, business_id=member.business_id, category_id=body.category_id
        )
        count.category_id = category.id
        count.category_name = category.name
    db.add(count)
    await _save_count(db, count=count, event_type="stockCount.created")
    return count


async def set_count_line(
    db: AsyncSession, *, member: Member, stock_count_id: UUID, item_id: UUID, quantity: Decimal
) -> StockCount:
    """Store `quantity` as counted now, replacing the item's earlier line."""
    count = await _lock_open_count(db, member=member, stock_count_id=stock_count_id)
    item = await get_item(db, business_id=member.business_id, item_id=item_id)
    check_quantity_unit(item, quantity=quantity, field="quantity")

    line = await db.get(StockCountLine, (count.id, item.id))
    if line is None:
        if count.category_id not in (None, item.category_id):
            raise errors.ItemOutsideCountError(name=item.name, category_name=count.category_name)
        line = StockCountLine(stock_count_id=count.id, item_id=item.id)
        db.add(line)
    line.quantity = quantity
    line.counted_at = get_now()
    await _save_count(db, count=count, event_type="stockCount.updated")
    return count


async def delete_count_line(
    db: AsyncSession, *, member: Member, stock_count_id: UUID, item_id: UUID
) -> StockCount:
    count = await _lock_open_count(db, member=member, stock_count_id=stock_count_id)
    item = await get_item(db, business_id=member.business_id, item_id=item_id)
    await db.execute(
        delete(StockCountLine).where(
            StockCountLine.stock_count_id == count.id, StockCountLine.item_id == item.id
        )
    )
    await _save_count(db, count=count, event_type="stockCount.updated")
    return count


async def confirm_stock_count(
    db: AsyncSession, *, member: Member, stock_count_id: UUID
) -> StockCount:
    """Apply each line's delta to the stock. Items without a line keep their level."""
    count = await _lock_open_count(db, member=member, stock_count_id=stock_count_id)
    result = await db.execute(
        select(StockCountLine, Item).join(Item).where(StockCountLine.stock_count_id == count.id)
    )
    rows = result.all()
    if not rows:
        raise errors.StockCountEmptyError(stock_count_id=stock_count_id)
    for line, item in rows:
        # The unit of an item without movements can change after it is counted.
        check_quantity_unit(item, quantity=line.quantity, field="lines")

    deltas = await apply_counts(
        db,
        store=await get_store(db, business_id=member.business_id, store_id=count.store_id),
        member_id=member.id,
        ref_id=count.id,
        counts=[
            CountedQuantity(item_id=item.id, quantity=line.quantity, counted_at=line.counted_at)
            for line, item in rows
        ],
    )
    for line, item in rows:
        line.delta = deltas[item.id]
        line.cost = item.cost
    await _close_count(db, count=count, status=StockCountStatus.CONFIRMED)
    return count


async def cancel_stock_count(
    db: AsyncSession, *, member: Member, stock_count_id: UUID
) -> StockCount:
    count = await _lock_open_count(db, member=member, stock_count_id=stock_count_id)
    await _close_count(db, count=count, status=StockCountStatus.CANCELLED)
    return count


async def _lock_open_count(db: AsyncSession, *, member: Member, stock_count_id: UUID) -> StockCount:
    count = await get_stock_count(db, business_id=member.business_id, stock_count_id=stock_count_id)
    await lock_store(db, business_id=member.business_id, store_id=count.store_id)
    await db.refresh(count)
    if count.status is not StockCountStatus.OPEN:
        raise errors.StockCountClosedError(stock_count_id=stock_count_id, status=count.status)
    return count


async def _close_count(db: AsyncSession, *, count: StockCount, status: StockCountStatus) -> None:
    count.status = status
    count.closed_at = get_now()
    await _save_count(db, count=count, event_type=f"stockCount.{status}")


async def _save_count(db: AsyncSession, *, count: StockCount, event_type: str) -> None:
    await db.flush()
    add_event(
        db,
        Event(
            type=event_type, business_id=count.business_id, store_id=count.store_id, ids=[count.id]
        ),
    )
