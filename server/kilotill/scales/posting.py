"""Turns tickets into sales. Every caller holds the locks of the tickets' stores."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Integer, any_, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.errors import AppError
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.items.models import Item, ItemUnit
from kilotill.sales.drafts import SaleDraft, SaleLineDraft
from kilotill.sales.models import SaleMethod, SaleSource
from kilotill.sales.recording import record_sales
from kilotill.scales.models import ScaleTicket, ScaleTicketStatus, TimePrecision
from kilotill.stores.models import PaymentPoint, Store

# A counter sale waits for the store's lock, so no transaction handles more tickets than this.
CHUNK_SIZE = 500

ValueT = TypeVar("ValueT")


class PluItem(NamedTuple):
    id: UUID
    name: str
    unit: ItemUnit


@dataclass(kw_only=True)
class NewTicket:
    """The columns of a `ScaleTicket` to insert, without the cost of a mapped object."""

    id: UUID
    business_id: UUID
    store_id: UUID
    terminal_ref: str
    ticket_number: str | None
    plu: int
    weight_kg: Decimal
    price: Decimal
    total: Decimal
    method: SaleMethod | None
    at: datetime
    time_precision: TimePrecision
    has_future_date: bool
    received_at: datetime
    status: ScaleTicketStatus
    item_id: UUID | None
    sale_id: UUID | None = None


def split_into_chunks(values: Sequence[ValueT]) -> Iterator[Sequence[ValueT]]:
    return (values[start : start + CHUNK_SIZE] for start in range(0, len(values), CHUNK_SIZE))


def choose_ticket_status(store: Store, *, has_item: bool) -> ScaleTicketStatus:
    if store.payment_point is PaymentPoint.COUNTER:
        return ScaleTicketStatus.KEPT
    if store.payment_point is None and store.uses_scale_labels:
        return ScaleTicketStatus.HELD
    return ScaleTicketStatus.MATCHED if has_item else ScaleTicketStatus.UNMATCHED


def fits_unit(weight_kg: Decimal, unit: ItemUnit) -> bool:
    """For an item sold by the unit, `weight_kg` is a count and must be whole."""
    return unit is ItemUnit.KG or weight_kg % 1 == 0


async def get_items_by_plu(
    db: AsyncSession, *, business_id: UUID, plus: Collection[int]
) -> dict[int, PluItem]:
    rows = await db.execute(
        select(Item.plu, Item.id, Item.name, Item.unit).where(
            Item.business_id == business_id,
            Item.active,
            Item.plu == any_(cast(list(plus), ARRAY(Integer))),
        )
    )
    return {plu: PluItem(item_id, name, unit) for plu, item_id, name, unit in rows if plu}


async def record_ticket_sales(
    db: AsyncSession, *, business_id: UUID, tickets: Sequence[tuple[ScaleTicket | NewTicket, UUID]]
) -> dict[UUID, AppError]:
    """Record a sale per `(ticket, item_id)`. Refused tickets become unmatched; errors are by id."""
    drafts = [_build_draft(ticket, item_id) for ticket, item_id in tickets]
    outcomes = await record_sales(db, business_id=business_id, drafts=drafts)
    errors = {}
    for (ticket, item_id), outcome in zip(tickets, outcomes, strict=True):
        if isinstance(outcome, AppError):
            errors[ticket.id] = outcome
            ticket.status = ScaleTicketStatus.UNMATCHED
            ticket.item_id = None
        else:
            ticket.status = ScaleTicketStatus.MATCHED
            ticket.item_id = item_id
            ticket.sale_id = outcome.id
    return errors


def add_ticket_events(
    db: AsyncSession, event_type: str, *, business_id: UUID, store_ids: Collection[UUID]
) -> None:
    for store_id in store_ids:
        add_event(db, Event(type=event_type, business_id=business_id, store_id=store_id))


def _build_draft(ticket: ScaleTicket | NewTicket, item_id: UUID) -> SaleDraft:
    line = SaleLineDraft(
        item_id=item_id, quantity=ticket.weight_kg, price=ticket.price, printed_total=ticket.total
    )
    return SaleDraft(
        client_id=ticket.id,
        request_hash=ticket.id.hex,
        store_id=ticket.store_id,
        member=None,
        method=ticket.method or SaleMethod.CASH,
        is_method_assumed=ticket.method is None,
        source=SaleSource.SCALE,
        lines=[line],
        occurred_at=ticket.received_at if ticket.has_future_date else ticket.at,
        terminal_ref=ticket.terminal_ref or None,
    )
