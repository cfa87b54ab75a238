"""Appends movements and corrections, and keeps the session's totals equal to their sums."""

from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.cash.models import CashCorrection, CashEntryKind, CashMovement, CashSession
from kilotill.core.dates import get_now
from kilotill.events.schemas import Audience, Event
from kilotill.events.service import add_event
from kilotill.members.models import Member


def add_movement(
    db: AsyncSession,
    *,
    session: CashSession,
    member: Member,
    kind: CashEntryKind,
    amount: Decimal,
    reason: str,
    ref_id: UUID | None = None,
    client_id: UUID | None = None,
    request_hash: str = "",
) -> CashMovement:
    """Add a movement to an open session. Only a typed movement has a client id of its own."""
    session.movement_total += amount
    movement = CashMovement(
        business_id=session.business_id,
        client_id=client_id or uuid4(),
        request_hash=request_hash,
        cash_session_id=session.id,
        member=member,
        kind=kind,
        amount=amount,
        reason=reason,
        ref_id=ref_id,
        at=get_now(),
    )
    db.add(movement)
    add_cash_event(db, "cashMovement.created", session=session, audience=Audience.OWNERS)
    return movement


def add_correction(
    db: AsyncSession, *, session: CashSession, kind: CashEntryKind, amount: Decimal, ref_id: UUID
) -> None:
    """Record that a closed session should have held `amount` more."""
    session.correction_total += amount
    db.add(
        CashCorrection(
            business_id=session.business_id,
            cash_session_id=session.id,
            kind=kind,
            amount=amount,
            ref_id=ref_id,
            at=get_now(),
        )
    )


def add_cash_event(
    db: AsyncSession, event_type: str, *, session: CashSession, audience: Audience
) -> None:
    add_event(
        db,
        Event(
            type=event_type,
            business_id=session.business_id,
            store_id=session.store_id,
            ids=[session.id],
            audience=audience,
        ),
    )
