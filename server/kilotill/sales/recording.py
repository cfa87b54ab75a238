"""The only code that creates sales."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.cash.errors import CashSessionRequiredError
from kilotill.cash.models import CashSession
from kilotill.cash.postings import post_cash_sale
from kilotill.cash.queries import list_sessions_since
from kilotill.core.dates import get_now
from kilotill.core.errors import AppError, ClientIdReusedError, NotFoundError
from kilotill.core.money import ZERO
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.items.models import Item
from kilotill.items.service import get_items_by_id
from kilotill.sales.drafts import SaleDraft
from kilotill.sales.lines import build_sale_lines, calculate_unrounded_profit
from kilotill.sales.models import Sale, SaleMethod, SaleStatus
from kilotill.sales.queries import get_sales_by_client_id
from kilotill.stock.models import StockMovementKind
from kilotill.stock.movements import StockChange, apply_stock_changes
from kilotill.stores.models import Store
from kilotill.stores.service import check_store_active, lock_stores


@dataclass(kw_only=True)
class _Batch:
    """The rows that a list of drafts refers to, read under the stores' locks."""

    now: datetime
    stores: dict[UUID, Store]
    items: dict[UUID, Item]
    sessions: dict[UUID, CashSession]
    sales_by_client_id: dict[UUID, Sale]
    new_sales: list[Sale] = field(default_factory=list)


async def record_sales(
    db: AsyncSession, *, business_id: UUID, drafts: Sequence[SaleDraft]
) -> list[Sale | AppError]:
    """Record `drafts` in order, with their ticket numbers, stock movements and cash.

    Returns one outcome per draft: the new sale, the existing sale of a repeated client id, or
    the error that refused it. A refused draft writes nothing and affects no other. The number
    of statements does not depend on the number of drafts.
    """
    batch = await _load_batch(db, business_id=business_id, drafts=drafts)
    outcomes: list[Sale | AppError] = []
    for draft in drafts:
        try:
            outcomes.append(_find_repeated_sale(batch, draft) or _add_sale(batch, draft))
        except AppError as error:
            outcomes.append(error)
    await _save_batch(db, business_id=business_id, batch=batch)
    return outcomes


async def _load_batch(
    db: AsyncSession, *, business_id: UUID, drafts: Sequence[SaleDraft]
) -> _Batch:
    stores = await lock_stores(
        db, business_id=business_id, store_ids={draft.store_id for draft in drafts}
    )
    now = get_now()
    item_ids = {line.item_id for draft in drafts for line in draft.lines}
    earliest_instant = min((draft.occurred_at or now for draft in drafts), default=now)
    sessions = await list_sessions_since(db, store_ids=stores.keys(), instant=earliest_instant)
    return _Batch(
        now=now,
        stores=stores,
        items=await get_items_by_id(db, business_id=business_id, item_ids=item_ids),
        sessions={session.id: session for session in sessions},
        sales_by_client_id=await get_sales_by_client_id(
            db, business_id=business_id, client_ids=[draft.client_id for draft in drafts]
        ),
    )


def _find_repeated_sale(batch: _Batch, draft: SaleDraft) -> Sale | None:
    sale = batch.sales_by_client_id.get(draft.client_id)
    if sale and sale.request_hash != draft.request_hash:
        raise ClientIdReusedError(client_id=draft.client_id)
    return sale


def _add_sale(batch: _Batch, draft: SaleDraft) -> Sale:
    store = batch.stores.get(draft.store_id)
    if store is None:
        raise NotFoundError(field="storeId", store_id=draft.store_id)
    lines = build_sale_lines(draft, items=batch.items)
    session = _find_session(batch, draft)
    if draft.is_live:
        check_store_active(store)
        if draft.method is SaleMethod.CASH and session is None:
            raise CashSessionRequiredError(store_name=store.name)

    # Every check has passed, so the ticket sequence gets no gap.
    store.last_ticket_number += 1
    sale = Sale(
        id=uuid4(),
        business_id=store.business_id,
        client_id=draft.client_id,
        request_hash=draft.request_hash,
        store_id=store.id,
        member=draft.member,
        cash_session_id=session.id if session else None,
        ticket_number=store.last_ticket_number,
        lines=lines,
        total=sum((line.line_total for line in lines), ZERO),
        unrounded_profit=calculate_unrounded_profit(lines),
        method=draft.method,
        status=SaleStatus.COMPLETED,
        source=draft.source,
        at=draft.occurred_at or batch.now,
        recorded_at=batch.now,
    )
    batch.sales_by_client_id[draft.client_id] = sale
    batch.new_sales.append(sale)
    return sale


def _find_session(batch: _Batch, draft: SaleDraft) -> CashSession | None:
    """Return the open session for a live draft, and otherwise the one that covered its time."""
    for session in batch.sessions.values():
        if session.store_id != draft.store_id:
            continue
        if session.covers_instant(draft.occurred_at) if draft.occurred_at else session.is_open:
            return session
    return None


async def _save_batch(db: AsyncSession, *, business_id: UUID, batch: _Batch) -> None:
    db.add_all(batch.new_sales)
    await db.flush()
    for sale in batch.new_sales:
        if sale.method is SaleMethod.CASH and sale.cash_session_id:
            post_cash_sale(db, session=batch.sessions[sale.cash_session_id], sale=sale)
    await db.flush()

    changes = [
        StockChange(
            store_id=sale.store_id,
            item_id=line.item_id,
            delta=-line.quantity,
            kind=StockMovementKind.SALE,
            ref_id=sale.id,
            member_id=sale.member_id,
            at=sale.at,
        )
        for sale in batch.new_sales
        for line in sale.lines
    ]
    await apply_stock_changes(db, business_id=business_id, changes=changes)
    add_sale_events(db, "sale.created", business_id=business_id, sales=batch.new_sales)


def add_sale_events(
    db: AsyncSession, event_type: str, *, business_id: UUID, sales: Sequence[Sale]
) -> None:
    """Add one event per store and seller, so that an employee hears only of their own sales."""
    ids_by_group: defaultdict[tuple[UUID, UUID | None], list[UUID]] = defaultdict(list)
    for sale in sales:
        ids_by_group[sale.store_id, sale.member_id].append(sale.id)
    for (store_id, member_id), ids in ids_by_group.items():
        add_event(
            db,
            Event(
                type=event_type,
                business_id=business_id,
                store_id=store_id,
                member_id=member_id,
                ids=ids,
            ),
        )
