"""The only code that changes stock."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.stock.models import StockLevel, StockMovement, StockMovementKind

# Without `render_nulls`, rows with different null columns are sent as separate statements.
INSERT_MOVEMENT = insert(StockMovement).execution_options(render_nulls=True)
_INSERT_LEVEL = insert(StockLevel)
ADD_TO_LEVEL = _INSERT_LEVEL.on_conflict_do_update(
    index_elements=[StockLevel.store_id, StockLevel.item_id],
    set_={"quantity": StockLevel.quantity + _INSERT_LEVEL.excluded.quantity},
)


@dataclass(frozen=True, kw_only=True)
class StockChange:
    store_id: UUID
    item_id: UUID
    delta: Decimal
    kind: StockMovementKind
    ref_id: UUID
    member_id: UUID | None
    at: datetime
    reason: str | None = None


async def apply_stock_changes(
    db: AsyncSession, *, business_id: UUID, changes: Sequence[StockChange]
) -> None:
    """Append a movement per change and add the deltas to the levels.

    The caller holds the lock of every store in `changes`.
    """
    if not changes:
        return

    deltas: defaultdict[tuple[UUID, UUID], Decimal] = defaultdict(Decimal)
    for change in changes:
        deltas[change.store_id, change.item_id] += change.delta

    await db.execute(
        INSERT_MOVEMENT, [{"business_id": business_id, **vars(change)} for change in changes]
    )
    await db.execute(
        ADD_TO_LEVEL,
        [
            {"store_id": store_id, "item_id": item_id, "quantity": delta}
            for (store_id, item_id), delta in deltas.items()
        ],
    )
    for store_id in {change.store_id for change in changes}:
        add_event(db, Event(type="stock.changed", business_id=business_id, store_id=store_id))
