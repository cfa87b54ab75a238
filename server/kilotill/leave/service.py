from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.dates import get_now
from kilotill.core.idempotency import find_repeated_record
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.leave import errors
from kilotill.leave.models import LeaveRequest, LeaveStatus
from kilotill.leave.queries import get_leave_request
from kilotill.leave.schemas import LeaveRequestCreate
from kilotill.members.models import Member
from kilotill.members.service import get_visible_member
from kilotill.time_entries.clocking import lock_member

MAX_LEAVE_DAYS = 366


async def create_leave_request(
    db: AsyncSession, *, author: Member, body: LeaveRequestCreate
) -> LeaveRequest:
    member = await get_visible_member(db, viewer=author, member_id=body.member_id)
    await lock_member(db, member_id=member.id)
    request_hash = body.calculate_hash(author.id)
    if repeated_request := await find_repeated_record(
        db,
        LeaveRequest,
        business_id=member.business_id,
        client_id=body.client_id,
        request_hash=request_hash,
    ):
        await db.refresh(repeated_request, ["member"])
        return repeated_request

    request = LeaveRequest(
        business_id=member.business_id,
        request_hash=request_hash,
        member=member,
        status=LeaveStatus.PENDING,
        **body.model_dump(exclude={"member_id"}, by_alias=False),
    )
    if request.days > MAX_LEAVE_DAYS:
        raise errors.LeaveTooLongError(max_days=MAX_LEAVE_DAYS)
    await _check_no_approved_overlap(db, request=request)
    if author.is_owner and body.member_id:
        _record_decision(request, LeaveStatus.APPROVED, owner=author, comment=None)
    db.add(request)
    await _save_request(db, "leaveRequest.created", request=request)
    return request


async def approve_leave_request(
    db: AsyncSession, *, owner: Member, leave_request_id: UUID, comment: str | None
) -> LeaveRequest:
    request = await _lock_request(db, viewer=owner, leave_request_id=leave_request_id)
    _check_pending(request)
    await _check_no_approved_overlap(db, request=request)
    _record_decision(request, LeaveStatus.APPROVED, owner=owner, comment=comment)
    await _save_request(db, "leaveRequest.approved", request=request)
    return request


async def reject_leave_request(
    db: AsyncSession, *, owner: Member, leave_request_id: UUID, comment: str | None
) -> LeaveRequest:
    """Reject a pending request, or revoke an approved one, which requires `comment`."""
    request = await _lock_request(db, viewer=owner, leave_request_id=leave_request_id)
    if request.status is not LeaveStatus.APPROVED:
        _check_pending(request)
    elif comment is None:
        raise errors.RevocationCommentRequiredError(leave_request_id=leave_request_id)
    _record_decision(request, LeaveStatus.REJECTED, owner=owner, comment=comment)
    await _save_request(db, "leaveRequest.rejected", request=request)
    return request


async def cancel_leave_request(
    db: AsyncSession, *, member: Member, leave_request_id: UUID
) -> LeaveRequest:
    request = await _lock_request(db, viewer=member, leave_request_id=leave_request_id)
    _check_pending(request)
    request.status = LeaveStatus.CANCELLED
    await _save_request(db, "leaveRequest.cancelled", request=request)
    return request


async def _lock_request(
    db: AsyncSession, *, viewer: Member, leave_request_id: UUID
) -> LeaveRequest:
    """Lock the request's member and return the request with its decision under that lock."""
    request = await get_leave_request(db, viewer=viewer, leave_request_id=leave_request_id)
    await lock_member(db, member_id=request.member_id)
    await db.refresh(request, ["status", "reviewer_id", "reviewer_comment"])
    return request


def _check_pending(request: LeaveRequest) -> None:
    if request.status is not LeaveStatus.PENDING:
        raise errors.LeaveNotPendingError(leave_request_id=request.id, status=request.status)


async def _check_no_approved_overlap(db: AsyncSession, *, request: LeaveRequest) -> None:
    approved_request = await db.scalar(
        select(LeaveRequest)
        .where(
            LeaveRequest.member_id == request.member.id,
            LeaveRequest.status == LeaveStatus.APPROVED,
            LeaveRequest.from_date <= request.to_date,
            LeaveRequest.to_date >= request.from_date,
        )
        .order_by(LeaveRequest.from_date)
        .limit(1)
    )
    if approved_request:
        raise errors.LeaveOverlapError(
            from_date=approved_request.from_date, to_date=approved_request.to_date
        )


def _record_decision(
    request: LeaveRequest, status: LeaveStatus, *, owner: Member, comment: str | None
) -> None:
    request.status = status
    request.reviewer_id = owner.id
    request.reviewer_comment = comment
    request.reviewed_at = get_now()


async def _save_request(db: AsyncSession, event_type: str, *, request: LeaveRequest) -> None:
    await db.flush()
    add_event(
        db,
        Event(
            type=event_type,
            business_id=request.business_id,
            member_id=request.member_id,
            ids=[request.id],
        ),
    )
