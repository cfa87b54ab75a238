"""The effect of sales and payments on cash sessions. Every caller holds the store's lock."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.cash.errors import CashSessionRequiredError, RefundAnswerRequiredError
from kilotill.cash.ledger import add_correction, add_movement
from kilotill.cash.models import CashEntryKind, CashSession
from kilotill.cash.queries import find_open_session
from kilotill.core.bulk import assign_untracked
from kilotill.core.dates import get_now
from kilotill.core.translation import Translation
from kilotill.members.models import Member
from kilotill.review.models import ReviewItem, ReviewKind, ReviewStatus
from kilotill.review.recording import add_review_items
from kilotill.sales.models import Sale, SaleMethod
from kilotill.stores.models import Store

SALE_TOTAL_COLUMNS = ["sales_total", "assumed_cash_total"]
LATE_SALE = Translation(
    en="Cash sales arrived after their till was closed.",
    es="Llegaron ventas en efectivo con su caja ya cerrada.",
)


@dataclass(frozen=True, kw_only=True)
class CashReversal:
    """The undoing of cash that is no longer in an open session. `amount` is signed for the till."""

    kind: CashEntryKind
    ref_id: UUID
    amount: Decimal
    reason: str
    is_cash_refunded: bool | None


async def post_cash_sales(
    db: AsyncSession, *, sales: Sequence[Sale], sessions: Mapping[UUID, CashSession]
) -> list[CashSession]:
    """Add each cash sale to its session, or list it as late if that session is closed.

    Returns the changed sessions, whose `SALE_TOTAL_COLUMNS` the caller saves with the sales.
    """
    changed_sessions = {}
    for sale in sales:
        if sale.method is not SaleMethod.CASH or sale.cash_session_id is None:
            continue
        session = sessions[sale.cash_session_id]
        changed_sessions[session.id] = session
        if sale.is_method_assumed:
            assign_untracked(session, assumed_cash_total=session.assumed_cash_total + sale.total)
        if session.is_open:
            assign_untracked(session, sales_total=session.sales_total + sale.total)
        else:
            add_correction(
                db, session=session, kind=CashEntryKind.LATE_SALE, amount=sale.total, ref_id=sale.id
            )
    late_sessions = {
        session.id: session for session in changed_sessions.values() if not session.is_open
    }
    if late_sessions:
        await _report_late_sales(db, sessions=late_sessions)
    return list(changed_sessions.values())


async def reverse_cash_sale(
    db: AsyncSession,
    *,
    member: Member,
    store: Store,
    sale: Sale,
    reason: str,
    is_cash_refunded: bool | None,
) -> None:
    session = await db.get(CashSession, sale.cash_session_id) if sale.cash_session_id else None
    if session and sale.is_method_assumed:
        session.assumed_cash_total -= sale.total
    if session and session.is_open:
        session.sales_total -= sale.total
        return
    reversal = CashReversal(
        kind=CashEntryKind.VOID,
        ref_id=sale.id,
        amount=-sale.total,
        reason=reason,
        is_cash_refunded=is_cash_refunded,
    )
    await reverse_closed_cash(db, member=member, store=store, session=session, reversal=reversal)


async def reverse_closed_cash(
    db: AsyncSession,
    *,
    member: Member,
    store: Store,
    session: CashSession | None,
    reversal: CashReversal,
) -> None:
    """Move the open till if cash changes hands now, and otherwise correct the closed `session`."""
    if reversal.is_cash_refunded is None:
        raise RefundAnswerRequiredError(ref_id=reversal.ref_id)
    if reversal.is_cash_refunded:
        open_session = await find_open_session(db, store=store)
        if open_session is None:
            raise CashSessionRequiredError(store_name=store.name)
        add_movement(
            db,
            session=open_session,
            member=member,
            kind=reversal.kind,
            amount=reversal.amount,
            reason=reversal.reason,
            ref_id=reversal.ref_id,
        )
    elif session:
        add_correction(
            db, session=session, kind=reversal.kind, amount=reversal.amount, ref_id=reversal.ref_id
        )


async def _report_late_sales(db: AsyncSession, *, sessions: Mapping[UUID, CashSession]) -> None:
    """Keep one pending review item per session, however many sales arrive late."""
    reported_ids = set(
        await db.scalars(
            select(ReviewItem.cash_session_id).where(
                ReviewItem.business_id.in_({session.business_id for session in sessions.values()}),
                ReviewItem.status == ReviewStatus.PENDING,
                ReviewItem.cash_session_id.in_(sessions),
            )
        )
    )
    items = [
        ReviewItem(
            business_id=session.business_id,
            kind=ReviewKind.LATE_SALE,
            messages=LATE_SALE.format_texts(),
            cash_session_id=session.id,
            at=session.closed_at or get_now(),
        )
        for session in sessions.values()
        if session.id not in reported_ids
    ]
    add_review_items(db, items)
