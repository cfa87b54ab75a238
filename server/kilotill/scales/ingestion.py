"""Stores incoming tickets, from the API and from files."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.businesses.models import Business
from kilotill.core.bulk import build_bulk_insert, build_bulk_update, encode_rows
from kilotill.core.dates import get_day_end, get_now
from kilotill.core.errors import AppError, NotFoundError
from kilotill.items.models import ItemUnit
from kilotill.sales.errors import WeightTooLargeError
from kilotill.sales.pricing import MAX_WEIGHT
from kilotill.scales import clocks, posting
from kilotill.scales.identity import StoredTicket, TicketRegistry, list_similar_tickets
from kilotill.scales.models import LatestScaleTicket, ScaleTicket, ScaleTicketStatus
from kilotill.scales.posting import NewTicket, PluItem
from kilotill.scales.records import TicketRecord, normalize_reference
from kilotill.stores.models import Store
from kilotill.stores.service import lock_stores

_INSERT_LATEST = build_bulk_insert(LatestScaleTicket, "latest_tickets")
INSERT_TICKETS = _INSERT_LATEST.on_conflict_do_update(
    constraint="pk_latest_scale_tickets",
    set_={"ticket_id": _INSERT_LATEST.excluded.ticket_id, "at": _INSERT_LATEST.excluded.at},
    where=LatestScaleTicket.at <= _INSERT_LATEST.excluded.at,
).add_cte(build_bulk_insert(ScaleTicket, "tickets").cte())
COMPLETE_TICKETS = build_bulk_update(
    ScaleTicket, "tickets", column_names=["at", "time_precision", "ticket_number"]
)

# `None` stands for a duplicate.
TicketOutcome = NewTicket | AppError | None


@dataclass(frozen=True, kw_only=True)
class TicketPlan:
    outcomes: list[TicketOutcome]
    items_by_plu: dict[int, PluItem]
    similar_tickets: list[StoredTicket]
    completed_tickets: list[StoredTicket]


async def plan_tickets(
    db: AsyncSession,
    *,
    business: Business,
    stores: Mapping[UUID, Store],
    records: Sequence[TicketRecord],
) -> TicketPlan:
    """Return what storing each of `records`, all of one batch, would do. It writes nothing."""
    items = await posting.get_items_by_plu(
        db, business_id=business.id, plus={record.plu for record in records}
    )
    similar_tickets = await list_similar_tickets(
        db, records=[record for record in records if record.store_id in stores]
    )
    registry = TicketRegistry(records, similar_tickets)
    now = get_now()
    future_start = get_day_end(
        clocks.get_latest_ticket_date(now, business.time_zone), business.time_zone
    )
    outcomes: list[TicketOutcome] = []
    for record in records:
        store, item = stores.get(record.store_id), items.get(record.plu)
        if store is None:
            outcomes.append(NotFoundError(field="storeId", store_id=record.store_id))
        elif registry.claim_stored_ticket(record):
            outcomes.append(None)
        elif item and item.unit is ItemUnit.KG and record.weight_kg > MAX_WEIGHT:
            outcomes.append(
                WeightTooLargeError(field="weightKg", name=item.name, max_weight=MAX_WEIGHT)
            )
        else:
            ticket_id = registry.add_new_ticket(record)
            outcomes.append(
                _build_ticket(ticket_id, record, store, item, now=now, future_start=future_start)
            )
    return TicketPlan(
        outcomes=outcomes,
        items_by_plu=items,
        similar_tickets=similar_tickets,
        completed_tickets=registry.completed_tickets,
    )


async def ingest_tickets(
    db: AsyncSession, *, business: Business, records: Sequence[TicketRecord]
) -> TicketPlan:
    """Store one chunk of `records` with their sales, and return what was done."""
    stores = await lock_stores(
        db, business_id=business.id, store_ids={record.store_id for record in records}
    )
    plan = await plan_tickets(db, business=business, stores=stores, records=records)
    if plan.completed_tickets:
        rows = (ticket._asdict() for ticket in plan.completed_tickets)
        await db.execute(COMPLETE_TICKETS, {"tickets": encode_rows(rows)})
    if tickets := [outcome for outcome in plan.outcomes if isinstance(outcome, NewTicket)]:
        await _save_new_tickets(db, business=business, stores=stores, tickets=tickets)
    return plan


def _build_ticket(
    ticket_id: UUID,
    record: TicketRecord,
    store: Store,
    item: PluItem | None,
    *,
    now: datetime,
    future_start: datetime,
) -> NewTicket:
    item_id = item.id if item and posting.fits_unit(record.weight_kg, item.unit) else None
    return NewTicket(
        id=ticket_id,
        business_id=store.business_id,
        store_id=record.store_id,
        terminal_ref=record.terminal_ref,
        ticket_number=record.ticket_number,
        plu=record.plu,
        weight_kg=record.weight_kg,
        price=record.price,
        total=record.total,
        method=record.method,
        at=record.at,
        time_precision=record.time_precision,
        has_future_date=record.at >= future_start,
        received_at=now,
        status=posting.choose_ticket_status(store, has_item=item_id is not None),
        item_id=item_id,
    )


async def _save_new_tickets(
    db: AsyncSession,
    *,
    business: Business,
    stores: Mapping[UUID, Store],
    tickets: Sequence[NewTicket],
) -> None:
    store_ids = {ticket.store_id for ticket in tickets}
    for store_id in store_ids:
        stores[store_id].uses_scale_tickets = True
    # `record_sales` reloads the stores, which would discard their unflushed change.
    await db.flush()
    matched_tickets = [
        (ticket, ticket.item_id)
        for ticket in tickets
        if ticket.item_id and ticket.status is ScaleTicketStatus.MATCHED
    ]
    await posting.record_ticket_sales(db, business_id=business.id, tickets=matched_tickets)
    await db.execute(
        INSERT_TICKETS,
        {
            "tickets": encode_rows(map(vars, tickets)),
            "latest_tickets": encode_rows(_build_latest_rows(tickets)),
        },
    )
    if future_tickets := [
        ticket
        for ticket in tickets
        if ticket.has_future_date and ticket.status is not ScaleTicketStatus.KEPT
    ]:
        await clocks.report_future_tickets(
            db, business=business, stores=stores, tickets=future_tickets
        )
    posting.add_ticket_events(
        db, "scaleTicket.created", business_id=business.id, store_ids=store_ids
    )


def _build_latest_rows(tickets: Sequence[NewTicket]) -> list[dict[str, object]]:
    latest_tickets = {
        (ticket.store_id, normalize_reference(ticket.terminal_ref), ticket.plu): ticket
        for ticket in sorted(tickets, key=lambda ticket: ticket.at)
    }
    return [
        {
            "store_id": store_id,
            "terminal_key": terminal_key,
            "plu": plu,
            "ticket_id": ticket.id,
            # A scale with a wrong clock must not hide the tickets that follow its correction.
            "at": min(ticket.at, ticket.received_at),
        }
        for (store_id, terminal_key, plu), ticket in latest_tickets.items()
    ]
