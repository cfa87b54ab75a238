"""Handles scales whose clock is set to a later day."""

from collections.abc import Mapping, Sequence
from datetime import date, datetime, timedelta
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.businesses.models import Business
from kilotill.core.dates import get_local_date
from kilotill.core.translation import Translation
from kilotill.review.models import ReviewItem, ReviewKind
from kilotill.review.recording import add_review_items
from kilotill.scales.posting import NewTicket
from kilotill.stores.models import Store

# Covers a clock that missed a daylight saving change, shortly before midnight.
CLOCK_TOLERANCE = timedelta(hours=2)
FUTURE_TICKETS = Translation(
    en="A scale ({name}) sent tickets dated in the future, such as on {day}. Their sales count "
    "at the time they arrived. Correct its clock, and don't send those tickets again with "
    "another date.",
    es="Una balanza ({name}) envió tickets con fecha futura, como el {day}. Sus ventas cuentan "
    "a la hora en que llegaron. Corrige su reloj y no reenvíes esos tickets con otra fecha.",
)


def get_latest_ticket_date(now: datetime, time_zone: str) -> date:
    return get_local_date(now + CLOCK_TOLERANCE, time_zone)


async def report_future_tickets(
    db: AsyncSession,
    *,
    business: Business,
    stores: Mapping[UUID, Store],
    tickets: Sequence[NewTicket],
) -> None:
    """Add one review item per scale and day of arrival, however many `tickets` it sent."""
    tickets_by_item_id = {
        uuid5(
            ticket.store_id,
            f"{get_local_date(ticket.received_at, business.time_zone)}|{ticket.terminal_ref}",
        ): ticket
        for ticket in tickets
    }
    reported_ids = set(
        await db.scalars(select(ReviewItem.id).where(ReviewItem.id.in_(tickets_by_item_id)))
    )
    review_items = [
        ReviewItem(
            id=item_id,
            business_id=business.id,
            kind=ReviewKind.CLOCK_OFFSET,
            messages=FUTURE_TICKETS.format_texts(
                name=", ".join(filter(None, [ticket.terminal_ref, stores[ticket.store_id].name])),
                day=get_local_date(ticket.at, business.time_zone),
            ),
            sale_id=ticket.sale_id,
            at=ticket.received_at,
        )
        for item_id, ticket in tickets_by_item_id.items()
        if item_id not in reported_ids
    ]
    add_review_items(db, review_items)
    await db.flush()
