from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.dates import get_now
from kilotill.core.idempotency import find_repeated_record
from kilotill.items.service import check_quantity_unit, get_item
from kilotill.members.models import Member
from kilotill.stock.models import StockAdjustment, StockMovementKind
from kilotill.stock.movements import StockChange, apply_stock_changes
from kilotill.stock.schemas import StockAdjustmentCreate
from kilotill.stores.service import check_store_active, lock_store


async def create_adjustment(
    db: AsyncSession, *, member: Member, body: StockAdjustmentCreate
) -> StockAdjustment:
    business_id = member.business_id
    store = await lock_store(db, business_id=business_id, store_id=body.store_id)
    request_hash = body.calculate_hash()
    if repeated_adjustment := await find_repeated_record(
        db,
        StockAdjustment,
        business_id=business_id,
        client_id=body.client_id,
        request_hash=request_hash,
    ):
        return repeated_adjustment
    check_store_active(store)
    item = await get_item(db, business_id=business_id, item_id=body.item_id)
    check_quantity_unit(item, quantity=body.delta, field="delta")

    adjustment = StockAdjustment(
        business_id=business_id,
        request_hash=request_hash,
        member_id=member.id,
        at=get_now(),
        **body.model_dump(by_alias=False),
    )
    db.add(adjustment)
    await db.flush()
    change = StockChange(
        store_id=store.id,
        item_id=item.id,
        delta=body.delta,
        kind=StockMovementKind.ADJUSTMENT,
        ref_id=adjustment.id,
        member_id=member.id,
        reason=body.reason,
        at=adjustment.at,
    )
    await apply_stock_changes(db, business_id=business_id, changes=[change])
    return adjustment
