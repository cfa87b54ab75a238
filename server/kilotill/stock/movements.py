"""The only code that changes stock."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Executable, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.bulk import build_bulk_insert, encode_rows
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.stock.models import StockLevel, StockMovement, StockMovementKind

LevelKey = tuple[UUID, UUID]  # Store id and item id.

INSERT_LEVELS = build_bulk_insert(StockLevel, "levels")
WRITE_CHANGES = (
    INSERT_LEVELS.on_conflict_do_update(
        index_elements=[StockLevel.store_id, StockLevel.item_id],
        set_={
            "quantity": StockLevel.quantity + INSERT_LEVELS.excluded.quantity,
            "counted_at": func.greatest(StockLevel.counted_at, INSERT_LEVELS.excluded.counted_at),
        },
    )
    .returning(*INSERT_LEVELS.table.columns["store_id", "item_id", "counted_at"])
    .add_cte(build_bulk_insert(StockMovement, "movements").cte())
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
    db: AsyncSession,
    *,
    business_id: UUID,
    changes: Sequence[StockChange],
    statement: Executable = WRITE_CHANGES,
    parameters: Mapping[str, str] | None = None,
) -> None:
    """Append a movement per change and add the deltas to the levels.

    A change dated before the item's latest count is already part of that count, so an opposite
    movement keeps the level as counted. The caller holds the lock of every store in `changes`.

    To write its own rows in the same round trip, a caller adds CTEs to `WRITE_CHANGES` and passes
    the result as `statement`, with the CTEs' `parameters`.
    """
    if not changes:
        return
    encoded_changes = _encode_changes(changes, business_id=business_id)
    levels = await db.execute(statement, {**encoded_changes, **(parameters or {})})
    count_instants = {(store_id, item_id): counted_at for store_id, item_id, counted_at in levels}
    backdated_changes = [
        change
        for change in changes
        if (counted_at := count_instants[change.store_id, change.item_id])
        and change.at < counted_at
    ]
    if backdated_changes:
        offsets = await _build_offsets(db, changes=backdated_changes)
        await db.execute(WRITE_CHANGES, _encode_changes(offsets, business_id=business_id))
    for store_id in {change.store_id for change in changes}:
        add_event(db, Event(type="stock.changed", business_id=business_id, store_id=store_id))


async def _build_offsets(db: AsyncSession, *, changes: Sequence[StockChange]) -> list[StockChange]:
    """Return the opposite of each change, dated at the first count that follows it.

    The latest count's date would give the same level, but a wrong past quantity between counts.
    """
    counts = await db.execute(
        select(StockMovement.store_id, StockMovement.item_id, StockMovement.at).where(
            StockMovement.item_id.in_({change.item_id for change in changes}),
            StockMovement.store_id.in_({change.store_id for change in changes}),
            StockMovement.at > min(change.at for change in changes),
            StockMovement.kind == StockMovementKind.COUNT,
        )
    )
    count_instants: defaultdict[LevelKey, list[datetime]] = defaultdict(list)
    for store_id, item_id, counted_at in counts:
        count_instants[store_id, item_id].append(counted_at)
    return [
        replace(
            change,
            delta=-change.delta,
            kind=StockMovementKind.COUNT_OFFSET,
            at=min(at for at in count_instants[change.store_id, change.item_id] if at > change.at),
        )
        for change in changes
    ]


def _encode_changes(changes: Sequence[StockChange], *, business_id: UUID) -> dict[str, str]:
    """Return the parameters of `WRITE_CHANGES`."""
    deltas: defaultdict[LevelKey, Decimal] = defaultdict(Decimal)
    new_count_instants: dict[LevelKey, datetime] = {}
    for change in changes:
        key = (change.store_id, change.item_id)
        deltas[key] += change.delta
        if change.kind is StockMovementKind.COUNT:
            new_count_instants[key] = max(change.at, new_count_instants.get(key, change.at))

    movements = encode_rows(
        {"id": uuid4(), "business_id": business_id, **vars(change)} for change in changes
    )
    levels = encode_rows(
        {
            "store_id": store_id,
            "item_id": item_id,
            "quantity": delta,
            "counted_at": new_count_instants.get((store_id, item_id)),
            "is_sold_here": True,
        }
        for (store_id, item_id), delta in deltas.items()
    )
    return {"movements": movements, "levels": levels}
