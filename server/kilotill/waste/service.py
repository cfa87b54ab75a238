from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.dates import get_now
from kilotill.core.idempotency import find_repeated_record
from kilotill.core.money import calculate_line_total
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.items.service import check_quantity_unit, get_item
from kilotill.members.models import Member
from kilotill.stock.models import StockMovementKind
from kilotill.stock.movements import StockChange, apply_stock_changes
from kilotill.stores.service import check_store_active, lock_store
from kilotill.transfers.models import Transfer, TransferLine
from kilotill.waste import errors
from kilotill.waste.models import WasteReason, WasteRecord
from kilotill.waste.queries import get_waste
from kilotill.waste.schemas import WasteCreate


async def create_waste(db: AsyncSession, *, member: Member, body: WasteCreate) -> WasteRecord:
    """Deduct the quantity from stock and value it at the item's current cost."""
    business_id = member.business_id
    store = await lock_store(db, business_id=business_id, store_id=body.store_id)
    request_hash = body.calculate_hash()
    if repeated_waste := await find_repeated_record(
        db,
        WasteRecord,
        business_id=business_id,
        client_id=body.client_id,
        request_hash=request_hash,
    ):
        return await get_waste(db, business_id=business_id, waste_id=repeated_waste.id)
    check_store_active(store)
    item = await get_item(db, business_id=business_id, item_id=body.item_id)
    check_quantity_unit(item, quantity=body.quantity, field="quantity")

    waste = WasteRecord(
        business_id=business_id,
        client_id=body.client_id,
        request_hash=request_hash,
        store_id=store.id,
        item=item,
        quantity=body.quantity,
        value=calculate_line_total(body.quantity, item.cost),
        reason=WasteReason(body.reason),
        note=body.note,
        member=member,
        at=get_now(),
    )
    db.add(waste)
    await db.flush()
    await _apply_stock_change(db, member=member, waste=waste, is_reversal=False)
    _add_waste_event(db, "waste.created", waste=waste)
    return waste


async def cancel_waste(
    db: AsyncSession, *, member: Member, waste_id: UUID, reason: str
) -> WasteRecord:
    waste = await get_waste(db, business_id=member.business_id, waste_id=waste_id)
    await lock_store(db, business_id=member.business_id, store_id=waste.store_id)
    await db.refresh(waste, ["cancelled_at"])
    if waste.cancelled_at:
        raise errors.WasteCancelledError(waste_id=waste_id)
    if waste.transfer_id:
        raise errors.TransferShortfallLockedError(waste_id=waste_id, transfer_id=waste.transfer_id)

    waste.cancelled_at = get_now()
    waste.cancel_reason = reason
    await db.flush()
    await _apply_stock_change(db, member=member, waste=waste, is_reversal=True)
    _add_waste_event(db, "waste.cancelled", waste=waste)
    return waste


def add_transfer_shortfall(
    db: AsyncSession, *, member: Member, transfer: Transfer, line: TransferLine
) -> WasteRecord:
    """Add the waste of a short receipt. It has no movement: sending already deducted the stock."""
    waste = WasteRecord(
        id=uuid4(),
        business_id=transfer.business_id,
        client_id=uuid4(),
        request_hash="",
        store_id=transfer.from_store_id,
        item=line.item,
        quantity=line.shortfall,
        value=calculate_line_total(line.shortfall, line.item.cost),
        reason=WasteReason.TRANSFER_SHORTFALL,
        transfer_id=transfer.id,
        member=member,
        at=transfer.received_at,
    )
    db.add(waste)
    _add_waste_event(db, "waste.created", waste=waste)
    return waste


async def _apply_stock_change(
    db: AsyncSession, *, member: Member, waste: WasteRecord, is_reversal: bool
) -> None:
    # A reversal has the date of the record, so a count that already corrected the level stands.
    change = StockChange(
        store_id=waste.store_id,
        item_id=waste.item_id,
        delta=waste.quantity if is_reversal else -waste.quantity,
        kind=StockMovementKind.WASTE_REVERSAL if is_reversal else StockMovementKind.WASTE,
        ref_id=waste.id,
        member_id=member.id,
        reason=waste.cancel_reason if is_reversal else waste.note,
        at=waste.at,
    )
    await apply_stock_changes(db, business_id=waste.business_id, changes=[change])


def _add_waste_event(db: AsyncSession, event_type: str, *, waste: WasteRecord) -> None:
    add_event(
        db,
        Event(
            type=event_type, business_id=waste.business_id, store_id=waste.store_id, ids=[waste.id]
        ),
    )
