from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.auth.dependencies import CurrentOwner, CurrentSeller
from kilotill.cash import closing_check, queries, service
from kilotill.cash.models import CashSession
from kilotill.cash.schemas import (
    CashMovementCreate,
    CashMovementResponse,
    CashSessionClosing,
    CashSessionDetail,
    CashSessionListQuery,
    CashSessionOpening,
    CashSessionResponse,
    ClosingCheck,
    OwnerCashSessionResponse,
    ScaleCardCorrection,
)
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page
from kilotill.members.models import Member

router = APIRouter(prefix="/cash-sessions", tags=["cash"])


@router.get("")
async def list_cash_sessions(
    db: Database, owner: CurrentOwner, query: Annotated[CashSessionListQuery, Query()]
) -> Page[OwnerCashSessionResponse]:
    page = await queries.list_cash_sessions(db, business=owner.business, query=query)
    return Page[OwnerCashSessionResponse].model_validate(page)


@router.post("", status_code=201)
async def open_cash_session(
    db: Database, seller: CurrentSeller, body: CashSessionOpening
) -> CashSessionDetail | CashSessionResponse:
    session = await service.open_cash_session(db, member=seller, body=body)
    return await _serialize_session(db, session=session, viewer=seller)


@router.get("/{cash_session_id}")
async def get_cash_session(
    db: Database, owner: CurrentOwner, cash_session_id: UUID
) -> CashSessionDetail:
    return await queries.get_session_detail(
        db, business_id=owner.business_id, cash_session_id=cash_session_id
    )


@router.post("/{cash_session_id}/movements", status_code=201)
async def create_cash_movement(
    db: Database, owner: CurrentOwner, cash_session_id: UUID, body: CashMovementCreate
) -> CashMovementResponse:
    movement = await service.create_cash_movement(
        db, member=owner, cash_session_id=cash_session_id, body=body
    )
    return CashMovementResponse.model_validate(movement)


@router.get("/{cash_session_id}/closing-check")
async def get_closing_check(
    db: Database, seller: CurrentSeller, cash_session_id: UUID
) -> ClosingCheck:
    return await closing_check.get_closing_check(
        db, business_id=seller.business_id, cash_session_id=cash_session_id
    )


@router.post("/{cash_session_id}/close")
async def close_cash_session(
    db: Database, seller: CurrentSeller, cash_session_id: UUID, body: CashSessionClosing
) -> CashSessionDetail | CashSessionResponse:
    session = await service.close_cash_session(
        db, member=seller, cash_session_id=cash_session_id, body=body
    )
    return await _serialize_session(db, session=session, viewer=seller)


@router.post("/{cash_session_id}/scale-card")
async def correct_scale_card_total(
    db: Database, owner: CurrentOwner, cash_session_id: UUID, body: ScaleCardCorrection
) -> CashSessionDetail:
    await service.correct_scale_card_total(
        db, member=owner, cash_session_id=cash_session_id, amount=body.scale_card_amount
    )
    return await queries.get_session_detail(
        db, business_id=owner.business_id, cash_session_id=cash_session_id
    )


async def _serialize_session(
    db: AsyncSession, *, session: CashSession, viewer: Member
) -> CashSessionDetail | CashSessionResponse:
    if viewer.is_owner:
        return await queries.get_session_detail(
            db, business_id=session.business_id, cash_session_id=session.id
        )
    return CashSessionResponse.model_validate(session)
