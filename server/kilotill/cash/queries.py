from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kilotill.businesses.models import Business
from kilotill.cash.models import CashCorrection, CashMovement, CashSession, CashSessionStatus
from kilotill.cash.schemas import CashSessionDetail, CashSessionListQuery, OwnerCashSessionResponse
from kilotill.core.dates import build_date_conditions
from kilotill.core.errors import NotFoundError
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.stores.models import Store
from kilotill.stores.service import get_store

MAX_LISTED_CORRECTION_COUNT = 50


async def find_open_session(db: AsyncSession, *, store: Store) -> CashSession | None:
    sessions = await db.scalars(
        select(CashSession)
        .where(CashSession.store_id == store.id, CashSession.closed_at.is_(None))
        .execution_options(populate_existing=True)
    )
    return sessions.one_or_none()


async def list_cash_sessions(
    db: AsyncSession, *, business: Business, query: CashSessionListQuery
) -> RecordPage[CashSession]:
    statement = _select_sessions(business.id).where(
        *build_date_conditions(
            CashSession.opened_at,
            from_date=query.from_date,
            to_date=query.to_date,
            time_zone=business.time_zone,
        )
    )
    if query.store_id:
        await get_store(db, business_id=business.id, store_id=query.store_id)
        statement = statement.where(CashSession.store_id == query.store_id)
    if query.status:
        is_open = CashSession.closed_at.is_(None)
        statement = statement.where(is_open if query.status is CashSessionStatus.OPEN else ~is_open)
    return await fetch_page(
        db,
        statement,
        query=query,
        sort_columns=[CashSession.opened_at, CashSession.id],
        is_descending=True,
    )


async def get_session_detail(
    db: AsyncSession, *, business_id: UUID, cash_session_id: UUID
) -> CashSessionDetail:
    session = await db.scalar(
        _select_sessions(business_id).where(CashSession.id == cash_session_id)
    )
    if session is None:
        raise NotFoundError(table=CashSession.__tablename__, record_id=cash_session_id)

    movements = await db.scalars(
        select(CashMovement)
        .where(CashMovement.cash_session_id == session.id)
        .order_by(CashMovement.at.desc())
        .options(joinedload(CashMovement.member))
    )
    corrections = await db.scalars(
        select(CashCorrection)
        .where(CashCorrection.cash_session_id == session.id)
        .order_by(CashCorrection.at.desc())
        .limit(MAX_LISTED_CORRECTION_COUNT)
    )
    return CashSessionDetail(
        **dict(OwnerCashSessionResponse.model_validate(session)),
        movements=movements.all(),
        corrections=corrections.all(),
    )


def _select_sessions(business_id: UUID) -> Select[CashSession]:
    return (
        select(CashSession)
        .where(CashSession.business_id == business_id)
        .options(joinedload(CashSession.opener), joinedload(CashSession.closer))
        .execution_options(populate_existing=True)
    )
