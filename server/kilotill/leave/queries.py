from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kilotill.core.errors import NotFoundError
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.leave.models import LeaveRequest, LeaveStatus
from kilotill.leave.schemas import LeaveRequestListQuery
from kilotill.members.models import Member
from kilotill.members.service import get_visible_member


async def get_leave_request(
    db: AsyncSession, *, viewer: Member, leave_request_id: UUID
) -> LeaveRequest:
    request = await db.scalar(
        _select_visible_requests(viewer).where(LeaveRequest.id == leave_request_id)
    )
    if request is None:
        raise NotFoundError(table=LeaveRequest.__tablename__, record_id=leave_request_id)
    return request


async def list_leave_requests(
    db: AsyncSession, *, viewer: Member, query: LeaveRequestListQuery
) -> RecordPage[LeaveRequest]:
    statement = _select_visible_requests(viewer)
    if query.member_id:
        await get_visible_member(db, viewer=viewer, member_id=query.member_id)
        statement = statement.where(LeaveRequest.member_id == query.member_id)
    if query.status:
        statement = statement.where(LeaveRequest.status == query.status)
    if query.from_date:
        statement = statement.where(LeaveRequest.to_date >= query.from_date)
    if query.to_date:
        statement = statement.where(LeaveRequest.from_date <= query.to_date)
    return await fetch_page(
        db,
        statement,
        query=query,
        sort_columns=[LeaveRequest.from_date, LeaveRequest.id],
        is_descending=True,
    )


async def count_pending_leave(db: AsyncSession, *, business_id: UUID) -> int:
    counts = await db.scalars(
        select(func.count()).where(
            LeaveRequest.business_id == business_id, LeaveRequest.status == LeaveStatus.PENDING
        )
    )
    return counts.one()


def _select_visible_requests(viewer: Member) -> Select[LeaveRequest]:
    statement = (
        select(LeaveRequest)
        .where(LeaveRequest.business_id == viewer.business_id)
        .options(joinedload(LeaveRequest.member, innerjoin=True))
    )
    return statement if viewer.is_owner else statement.where(LeaveRequest.member_id == viewer.id)
