"""Stores incoming tickets, from the API and from files."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID, uuid5

from sqlalchemy import ARRAY, Uuid, any_, cast, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.errors import AppError, NotFoundError
from kilotill.items.models import Item, ItemUnit
from kilotill.items.service import check_quantity_unit
from kilotill.sales.errors import WeightTooLargeError
from kilotill.sales.lines import MAX_WEIGHT
from kilotill.scales import posting
from kilotill.scales.identity import TicketRecord, TicketRegistry, normalize_reference
from kilotill.scales.models import LatestScaleTicket, ScaleTicket, ScaleTicketStatus
from kilotill.stores.models import Store
from kilotill.stores.service import lock_stores

_INSERT_LATEST = insert(LatestScaleTicket)
UPSERT_LATEST = _INSERT_LATEST.on_conflict_do_update(
    constraint="pk_latest_scale_tickets",
    set_={"ticket_id": _INSERT_LATEST.excluded.ticket_id, "at": _INSERT_LATEST.excluded.at},
    where=LatestScaleTicket.at <= _INSERT_LATEST.excluded.at,
)


@dataclass(frozen=True, kw_only=True)
class NewTicket:
    record: TicketRecord
    occurrence_index: int
    status: ScaleTicketStatus
    item: Item | None


# `None` stands for a duplicate.
TicketOutcome = NewTicket | AppError | None


@dataclass(frozen=True)
class TicketPlan:
    outcomes: list[TicketOutcome]
    assigned_numbers: dict[UUID, str]


async def plan_tickets(
    db: AsyncSession,
    *,
    business_id: UUID,
    stores: Mapping[UUID, Store],
    records: Sequence[TicketRecord],
) -> TicketPlan:
    """Return what storing each of `records` would do. It writes nothing."""
    items = await posting.get_items_by_plu(
        db, business_id=business_id, plus={record.plu for record in records}
    )
    # A fingerprint derives from its store's id, which scopes this query to the business.
    fingerprints = [record.fingerprint for record in records if record.store_id in stores]
    registry = TicketRegistry(
        await db.execute(
            select(ScaleTicket.id, ScaleTicket.fingerprint, ScaleTicket.ticket_number).where(
                ScaleTicket.fingerprint == any_(cast(fingerprints, ARRAY(Uuid)))
            )
        )
    )
    outcomes: list[TicketOutcome] = []
    for record in records:
        try:
            outcomes.append(
                _plan_ticket(record, registry, stores.get(record.store_id), items.get(record.plu))
            )
        except AppError as error:
            outcomes.append(error)
    return TicketPlan(outcomes, registry.assigned_numbers)


async def ingest_tickets(
    db: AsyncSession, *, business_id: UUID, records: Sequence[TicketRecord]
) -> list[TicketOutcome]:
    """Store one chunk of `records` with their sales, and return an outcome per record."""
    stores = await lock_stores(
        db, business_id=business_id, store_ids={record.store_id for record in records}
    )
    plan = await plan_tickets(db, business_id=business_id, stores=stores, records=records)
    if plan.assigned_numbers:
        await db.execute(
            update(ScaleTicket),
            [
                {"id": ticket_id, "ticket_number": ticket_number}
                for ticket_id, ticket_number in plan.assigned_numbers.items()
            ],
        )

    tickets, matched_tickets = [], []
    for outcome in plan.outcomes:
        if isinstance(outcome, NewTicket):
            ticket = _build_ticket(outcome, business_id=business_id)
            tickets.append(ticket)
            stores[ticket.store_id].uses_scale_tickets = True
            if outcome.item and outcome.status is ScaleTicketStatus.MATCHED:
                matched_tickets.append((ticket, outcome.item.id))
    if tickets:
        # `record_sales` reloads the stores, which would discard their unflushed change.
        await db.flush()
        await posting.record_ticket_sales(db, business_id=business_id, tickets=matched_tickets)
        await _save_tickets(db, business_id=business_id, tickets=tickets)
    return plan.outcomes


def _plan_ticket(
    record: TicketRecord, registry: TicketRegistry, store: Store | None, item: Item | None
) -> NewTicket | None:
    if store is None:
        raise NotFoundError(field="storeId", store_id=record.store_id)
    if registry.claim_stored_ticket(record):
        return None
    if item:
        check_quantity_unit(item, quantity=record.weight_kg, field="weightKg")
        if item.unit is ItemUnit.KG and record.weight_kg > MAX_WEIGHT:
            raise WeightTooLargeError(field="weightKg", name=item.name, max_weight=MAX_WEIGHT)
    return NewTicket(
        record=record,
        occurrence_index=registry.add_ticket(record.fingerprint, record.ticket_number),
        status=posting.choose_ticket_status(store, has_item=item is not None),
        item=item,
    )


def _build_ticket(new_ticket: NewTicket, *, business_id: UUID) -> ScaleTicket:
    record = new_ticket.record
    return ScaleTicket(
        id=uuid5(record.fingerprint, str(new_ticket.occurrence_index)),
        business_id=business_id,
        store_id=record.store_id,
        fingerprint=record.fingerprint,
        occurrence_index=new_ticket.occurrence_index,
        terminal_ref=record.terminal_ref,
        ticket_number=record.ticket_number,
        plu=record.plu,
        weight_kg=record.weight_kg,
        price=record.price,
        total=record.total,
        method=record.method,
        at=record.at,
        status=new_ticket.status,
        item_id=new_ticket.item.id if new_ticket.item else None,
    )


async def _save_tickets(
    db: AsyncSession, *, business_id: UUID, tickets: Sequence[ScaleTicket]
) -> None:
    """Insert `tickets`, which are in time order, and note the latest per terminal and PLU."""
    db.add_all(tickets)
    await db.flush()
    latest_tickets = {
        (ticket.store_id, normalize_reference(ticket.terminal_ref), ticket.plu): ticket
        for ticket in tickets
    }
    await db.execute(
        UPSERT_LATEST,
        [
            {
                "store_id": store_id,
                "terminal_key": terminal_key,
                "plu": plu,
                "ticket_id": ticket.id,
                # A scale with a wrong clock must not hide the tickets that follow its correction.
                "at": min(ticket.at, ticket.received_at),
            }
            for (store_id, terminal_key, plu), ticket in latest_tickets.items()
        ],
    )
    store_ids = {ticket.store_id for ticket in tickets}
    posting.add_ticket_events(
        db, "scaleTicket.created", business_id=business_id, store_ids=store_ids
    )
