from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.cash import errors
from kilotill.cash.ledger import add_cash_event, add_correction, add_movement
from kilotill.cash.models import CashEntryKind, CashMovement, CashSession
from kilotill.cash.schemas import CashMovementCreate, CashSessionClosing, CashSessionOpening
from kilotill.core.database import flush_or_raise, get_record
from kilotill.core.dates import get_now
from kilotill.core.idempotency import find_repeated_record
from kilotill.events.schemas import Audience
from kilotill.members.models import Member
from kilotill.stores.service import check_store_active, lock_store


async def lock_cash_session(
    db: AsyncSession, *, business_id: UUID, cash_session_id: UUID
) -> CashSession:
    """Lock the session's store and return the session as it is under that lock."""
    session = await get_record(db, CashSession, business_id=business_id, record_id=cash_session_id)
    await lock_store(db, business_id=business_id, store_id=session.store_id)
    await db.refresh(session)
    return session


async def open_cash_session(
    db: AsyncSession, *, member: Member, body: CashSessionOpening
) -> CashSession:
    store = await lock_store(db, business_id=member.business_id, store_id=body.store_id)
    request_hash = body.calculate_hash()
    if repeated_session := await find_repeated_record(
        db,
        CashSession,
        business_id=member.business_id,
        client_id=body.client_id,
        request_hash=request_hash,
    ):
        return repeated_session
    check_store_active(store)

    session = CashSession(
        business_id=member.business_id,
        client_id=body.client_id,
        request_hash=request_hash,
        store_id=store.id,
        opened_by=member.id,
        opened_at=get_now(),
        opening_float=body.opening_float,
    )
    db.add(session)
    await flush_or_raise(
        db, {"uq_cash_sessions_open": errors.CashSessionAlreadyOpenError(store_name=store.name)}
    )
    add_cash_event(db, "cashSession.opened", session=session, audience=Audience.SELLERS)
    return session


async def create_cash_movement(
    db: AsyncSession, *, member: Member, cash_session_id: UUID, body: CashMovementCreate
) -> CashMovement:
    session = await lock_cash_session(
        db, business_id=member.business_id, cash_session_id=cash_session_id
    )
    request_hash = body.calculate_hash(cash_session_id)
    if repeated_movement := await find_repeated_record(
        db,
        CashMovement,
        business_id=member.business_id,
        client_id=body.client_id,
        request_hash=request_hash,
    ):
        await db.refresh(repeated_movement, ["member"])
        return repeated_movement
    if not session.is_open:
        raise errors.CashSessionClosedError(cash_session_id=cash_session_id)

    movement = add_movement(
        db,
        session=session,
        member=member,
        kind=CashEntryKind.MANUAL,
        amount=body.amount,
        reason=body.reason,
        client_id=body.client_id,
        request_hash=request_hash,
    )
    await db.flush()
    return movement


async def close_cash_session(
    db: AsyncSession, *, member: Member, cash_session_id: UUID, body: CashSessionClosing
) -> CashSession:
    """Close the session. The same member sending the same count again is a harmless retry."""
    session = await lock_cash_session(
        db, business_id=member.business_id, cash_session_id=cash_session_id
    )
    if session.closed_by == member.id and session.counted == body.counted:
        return session
    if not session.is_open:
        raise errors.CashSessionClosedError(cash_session_id=cash_session_id)

    if body.scale_card_amount:
        _set_scale_card_total(session, body.scale_card_amount)
        add_movement(
            db,
            session=session,
            member=member,
            kind=CashEntryKind.SCALE_CARD,
            amount=-body.scale_card_amount,
            reason="",
        )
    session.closed_by = member.id
    session.closed_at = get_now()
    session.counted = body.counted
    await db.flush()
    add_cash_event(db, "cashSession.closed", session=session, audience=Audience.SELLERS)
    return session


async def correct_scale_card_total(
    db: AsyncSession, *, member: Member, cash_session_id: UUID, amount: Decimal
) -> None:
    """Restate what a closed session's scale tickets took by card, as a correction."""
    session = await lock_cash_session(
        db, business_id=member.business_id, cash_session_id=cash_session_id
    )
    if session.is_open:
        raise errors.CashSessionStillOpenError(cash_session_id=cash_session_id)
    if change := amount - session.scale_card_total:
        _set_scale_card_total(session, amount)
        add_correction(
            db, session=session, kind=CashEntryKind.SCALE_CARD, amount=-change, ref_id=member.id
        )
        await db.flush()
        add_cash_event(db, "cashSession.corrected", session=session, audience=Audience.OWNERS)


def _set_scale_card_total(session: CashSession, amount: Decimal) -> None:
    if amount > session.assumed_cash_total:
        raise errors.ScaleCardAmountTooLargeError(amount=amount)
    session.scale_card_total = amount
