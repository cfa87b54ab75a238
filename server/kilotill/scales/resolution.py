"""An owner's decisions about tickets that have no sale."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.errors import AppError
from kilotill.events.schemas import Audience, Event
from kilotill.events.service import add_event
from kilotill.items.errors import ItemArchivedError
from kilotill.items.schemas import ItemUpdate
from kilotill.items.service import get_item, update_item
from kilotill.members.models import Member
from kilotill.scales import posting
from kilotill.scales.errors import TicketAlreadyResolvedError, WeighedTicketError
from kilotill.scales.models import ScaleTicket, ScaleTicketStatus
from kilotill.scales.queries import IS_HELD, IS_UNMATCHED, get_ticket
from kilotill.scales.schemas import PaymentPointChoice, ScaleTicketDismissal, ScaleTicketMatch
from kilotill.stores.models import PaymentPoint, Store
from kilotill.stores.service import lock_all_stores, lock_store, lock_stores


async def match_ticket(
    db: AsyncSession, *, member: Member, ticket_id: UUID, body: ScaleTicketMatch
) -> ScaleTicket:
    """Sell one unmatched ticket as the item. Repeating the same match is a harmless retry."""
    business_id = member.business_id
    ticket = await get_ticket(db, business_id=business_id, ticket_id=ticket_id)
    store = await lock_store(db, business_id=business_id, store_id=ticket.store_id)
    await db.refresh(ticket)
    item = await get_item(db, business_id=business_id, item_id=body.item_id)
    if ticket.item_id == item.id:
        return ticket
    if ticket.status is not ScaleTicketStatus.UNMATCHED:
        raise TicketAlreadyResolvedError(ticket_id=ticket_id, status=ticket.status)
    if not item.active:
        raise ItemArchivedError(field="itemId", name=item.name)
    if not posting.fits_unit(ticket.weight_kg, item.unit):
        raise WeighedTicketError(name=item.name, weight=ticket.weight_kg)

    if body.save_plu:
        await update_item(
            db, business_id=business_id, item_id=item.id, body=ItemUpdate(plu=ticket.plu)
        )
    ticket.assign_values({"item_id": item.id, "resolved_by": member.id})
    if errors := await _post_tickets(
        db, business_id=business_id, stores={store.id: store}, tickets=[ticket]
    ):
        raise errors[ticket.id]
    return ticket


async def match_tickets(
    db: AsyncSession, *, member: Member, ticket_ids: Sequence[UUID], item_id: UUID
) -> None:
    """Sell one chunk of tickets as the item. A ticket that it cannot take stays unmatched."""
    stores, tickets = await _lock_tickets(
        db, business_id=member.business_id, ticket_ids=ticket_ids, condition=IS_UNMATCHED
    )
    for ticket in tickets:
        ticket.assign_values({"item_id": item_id, "resolved_by": member.id})
    await _post_tickets(db, business_id=member.business_id, stores=stores, tickets=tickets)


async def dismiss_tickets(
    db: AsyncSession, *, member: Member, ticket_id: UUID, body: ScaleTicketDismissal
) -> ScaleTicket:
    business_id = member.business_id
    await lock_all_stores(db, business_id=business_id)
    ticket = await get_ticket(db, business_id=business_id, ticket_id=ticket_id)
    if ticket.dismiss_reason == body.reason:
        return ticket
    if ticket.status is not ScaleTicketStatus.UNMATCHED:
        raise TicketAlreadyResolvedError(ticket_id=ticket_id, status=ticket.status)

    await db.execute(
        update(ScaleTicket)
        .where(
            ScaleTicket.business_id == business_id,
            IS_UNMATCHED,
            ScaleTicket.plu == ticket.plu if body.include_same_plu else ScaleTicket.id == ticket_id,
        )
        .values(
            status=ScaleTicketStatus.DISMISSED, dismiss_reason=body.reason, resolved_by=member.id
        )
    )
    add_event(db, Event(type="scaleTicket.updated", business_id=business_id))
    return ticket


async def choose_payment_point(
    db: AsyncSession, *, business_id: UUID, body: PaymentPointChoice
) -> Store:
    """Store the choice. For the scale, the caller then runs `release_held_tickets`."""
    store = await lock_store(db, business_id=business_id, store_id=body.store_id)
    store.payment_point = body.payment_point
    await db.flush()
    if body.payment_point is PaymentPoint.COUNTER:
        await db.execute(
            update(ScaleTicket)
            .where(
                ScaleTicket.business_id == business_id,
                ScaleTicket.store_id == store.id,
                IS_HELD | IS_UNMATCHED,
            )
            .values(status=ScaleTicketStatus.KEPT)
        )
    add_event(db, Event(type="scaleTicket.updated", business_id=business_id, store_id=store.id))
    add_event(
        db,
        Event(
            type="store.updated",
            business_id=business_id,
            ids=[store.id],
            audience=Audience.EVERYONE,
        ),
    )
    return store


async def release_held_tickets(
    db: AsyncSession, *, business_id: UUID, ticket_ids: Sequence[UUID]
) -> None:
    """Post one chunk of held tickets, now that their store has a payment point."""
    stores, tickets = await _lock_tickets(
        db, business_id=business_id, ticket_ids=ticket_ids, condition=IS_HELD
    )
    items = await posting.get_items_by_plu(
        db, business_id=business_id, plus={ticket.plu for ticket in tickets}
    )
    for ticket in tickets:
        if ticket.item_id is None and ticket.plu in items:
            ticket.item_id = items[ticket.plu].id
    await _post_tickets(db, business_id=business_id, stores=stores, tickets=tickets)


async def _lock_tickets(
    db: AsyncSession,
    *,
    business_id: UUID,
    ticket_ids: Sequence[UUID],
    condition: ColumnElement[bool],
) -> tuple[dict[UUID, Store], list[ScaleTicket]]:
    """Lock the tickets' stores, and return them with the tickets that still meet `condition`."""
    statement = select(ScaleTicket).where(
        ScaleTicket.business_id == business_id, ScaleTicket.id.in_(ticket_ids)
    )
    store_ids = await db.scalars(statement.with_only_columns(ScaleTicket.store_id).distinct())
    stores = await lock_stores(db, business_id=business_id, store_ids=store_ids.all())
    tickets = await db.scalars(statement.where(condition).order_by(ScaleTicket.at))
    return stores, list(tickets)


async def _post_tickets(
    db: AsyncSession,
    *,
    business_id: UUID,
    stores: Mapping[UUID, Store],
    tickets: Sequence[ScaleTicket],
) -> dict[UUID, AppError]:
    matched_tickets = []
    for ticket in tickets:
        status = posting.choose_ticket_status(
            stores[ticket.store_id], has_item=ticket.item_id is not None
        )
        if ticket.item_id and status is ScaleTicketStatus.MATCHED:
            matched_tickets.append((ticket, ticket.item_id))
        else:
            ticket.status = status
    errors = await posting.record_ticket_sales(db, business_id=business_id, tickets=matched_tickets)
    await db.flush()
    posting.add_ticket_events(db, "scaleTicket.updated", business_id=business_id, store_ids=stores)
    return errors
