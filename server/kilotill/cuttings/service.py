from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.database import get_record
from kilotill.core.dates import get_now
from kilotill.core.idempotency import find_repeated_record
from kilotill.cuttings.calculation import build_cutting
from kilotill.cuttings.costs import restore_costs
from kilotill.cuttings.errors import CuttingCancelledError
from kilotill.cuttings.models import Cutting, CuttingLine, CuttingStatus
from kilotill.cuttings.queries import get_cutting
from kilotill.cuttings.schemas import CuttingCreate, CuttingWeights
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.items.models import Item
from kilotill.items.service import add_item_event, get_items_by_id, lock_items
from kilotill.members.models import Member
from kilotill.stock.models import StockMovementKind
from kilotill.stock.movements import StockChange, apply_stock_changes
from kilotill.stores.service import check_store_active, lock_store


async def preview_cutting(db: AsyncSession, *, business_id: UUID, body: CuttingWeights) -> Cutting:
    items = await get_items_by_id(db, business_id=business_id, item_ids=_list_item_ids(body))
    return build_cutting(body, items=items)


async def create_cutting(db: AsyncSession, *, member: Member, body: CuttingCreate) -> Cutting:
    """Deduct the input from stock, add the cuts and set their costs."""
    business_id = member.business_id
    store = await lock_store(db, business_id=business_id, store_id=body.store_id)
    request_hash = body.calculate_hash()
    if repeated_cutting := await find_repeated_record(
        db, Cutting, business_id=business_id, client_id=body.client_id, request_hash=request_hash
    ):
        return await get_cutting(db, business_id=business_id, cutting_id=repeated_cutting.id)
    check_store_active(store)
    items = await lock_items(
        db, business_id=business_id, condition=Item.id.in_(_list_item_ids(body))
    )

    cutting = build_cutting(body, items={item.id: item for item in items})
    cutting.business_id = business_id
    cutting.client_id = body.client_id
    cutting.request_hash = request_hash
    cutting.store_id = store.id
    cutting.status = CuttingStatus.CONFIRMED
    cutting.member = member
    cutting.at = get_now()
    db.add(cutting)
    await db.flush()
    for line in cutting.lines:
        line.item.set_cost(line.cost, source_id=cutting.id)
    await _apply_stock_changes(db, member=member, cutting=cutting, is_reversal=False)
    await _save_cutting(db, cutting=cutting, event_type="cutting.created")
    return cutting


async def cancel_cutting(
    db: AsyncSession, *, member: Member, cutting_id: UUID, reason: str
) -> Cutting:
    """Reverse the cutting's stock movements and the costs that it is still the source of."""
    cutting = await _lock_cutting(db, business_id=member.business_id, cutting_id=cutting_id)
    if cutting.status is CuttingStatus.CANCELLED:
        raise CuttingCancelledError(cutting_id=cutting_id)

    cutting.status = CuttingStatus.CANCELLED
    cutting.cancelled_at = get_now()
    cutting.cancel_reason = reason
    await db.flush()
    await restore_costs(db, cutting=cutting)
    await _apply_stock_changes(db, member=member, cutting=cutting, is_reversal=True)
    await _save_cutting(db, cutting=cutting, event_type="cutting.cancelled")
    return cutting


async def _lock_cutting(db: AsyncSession, *, business_id: UUID, cutting_id: UUID) -> Cutting:
    """Lock the cutting's store and cuts, and return it as it is under those locks."""
    cutting = await get_record(db, Cutting, business_id=business_id, record_id=cutting_id)
    await lock_store(db, business_id=business_id, store_id=cutting.store_id)
    cut_ids = select(CuttingLine.item_id).where(CuttingLine.cutting_id == cutting_id)
    await lock_items(db, business_id=business_id, condition=Item.id.in_(cut_ids))
    await db.refresh(cutting)
    return await get_cutting(db, business_id=business_id, cutting_id=cutting_id)


def _list_item_ids(weights: CuttingWeights) -> list[UUID]:
    return [weights.item_id, *(line.item_id for line in weights.lines)]


async def _apply_stock_changes(
    db: AsyncSession, *, member: Member, cutting: Cutting, is_reversal: bool
) -> None:
    deltas = {line.item_id: line.quantity for line in cutting.lines}
    deltas[cutting.item_id] = -cutting.quantity
    # A reversal has the date of the cutting, so a count that already corrected a level stands.
    changes = [
        StockChange(
            store_id=cutting.store_id,
            item_id=item_id,
            delta=-delta if is_reversal else delta,
            kind=StockMovementKind.CUTTING_REVERSAL if is_reversal else StockMovementKind.CUTTING,
            ref_id=cutting.id,
            member_id=member.id,
            reason=cutting.cancel_reason,
            at=cutting.at,
        )
        for item_id, delta in deltas.items()
    ]
    await apply_stock_changes(db, business_id=cutting.business_id, changes=changes)


async def _save_cutting(db: AsyncSession, *, cutting: Cutting, event_type: str) -> None:
    await db.flush()
    business_id = cutting.business_id
    add_event(
        db,
        Event(
            type=event_type, business_id=business_id, store_id=cutting.store_id, ids=[cutting.id]
        ),
    )
    add_item_event(
        db, "item.updated", business_id=business_id, ids=[line.item_id for line in cutting.lines]
    )
