"""The effect of sales on cash sessions. Every caller holds the store's lock."""

from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.cash.errors import CashSessionRequiredError, RefundAnswerRequiredError
from kilotill.cash.models import CashCorrection, CashCorrectionKind, CashSession
from kilotill.cash.queries import find_open_session
from kilotill.cash.schemas import CashMovementCreate
from kilotill.cash.service import create_cash_movement
from kilotill.core.dates import get_now
from kilotill.members.models import Member
from kilotill.sales.models import Sale
from kilotill.stores.models import Store


def post_cash_sale(db: AsyncSession, *, session: CashSession, sale: Sale) -> None:
    """Add a cash sale to its session, or list it as late if that session is closed."""
    if session.is_open:
        session.sales_total += sale.total
    else:
        _add_correction(
            db,
            session=session,
            kind=CashCorrectionKind.LATE_SALE,
            amount=sale.total,
            sale_id=sale.id,
        )


async def reverse_cash_sale(
    db: AsyncSession,
    *,
    member: Member,
    store: Store,
    sale: Sale,
    reason: str,
    is_cash_refunded: bool | None,
) -> None:
    """Take a voided cash sale out of the till that it affects.

    While its session is open, the sale simply stops counting. Otherwise a refund leaves the
    currently open till, and a void without a refund corrects the closed session.
    """
    session = await db.get(CashSession, sale.cash_session_id) if sale.cash_session_id else None
    if session and session.is_open:
        session.sales_total -= sale.total
    elif is_cash_refunded is None:
        raise RefundAnswerRequiredError(sale_id=sale.id)
    elif is_cash_refunded:
        await _refund_sale(db, member=member, store=store, sale=sale, reason=reason)
    elif session:
        _add_correction(
            db, session=session, kind=CashCorrectionKind.VOID, amount=-sale.total, sale_id=sale.id
        )


async def _refund_sale(
    db: AsyncSession, *, member: Member, store: Store, sale: Sale, reason: str
) -> None:
    open_session = await find_open_session(db, store=store)
    if open_session is None:
        raise CashSessionRequiredError(store_name=store.name)
    # A sale's total is not bound by the limits of a typed movement, so validation is skipped.
    body = CashMovementCreate.model_construct(client_id=uuid4(), amount=-sale.total, reason=reason)
    movement = await create_cash_movement(
        db, member=member, cash_session_id=open_session.id, body=body
    )
    movement.sale_id = sale.id


def _add_correction(
    db: AsyncSession,
    *,
    session: CashSession,
    kind: CashCorrectionKind,
    amount: Decimal,
    sale_id: UUID,
) -> None:
    session.correction_total += amount
    db.add(
        CashCorrection(
            business_id=session.business_id,
            cash_session_id=session.id,
            kind=kind,
            amount=amount,
            sale_id=sale_id,
            at=get_now(),
        )
    )
