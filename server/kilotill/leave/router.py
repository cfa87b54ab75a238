from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query

from kilotill.auth.dependencies import CurrentMember, CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page
from kilotill.leave import queries, service
from kilotill.leave.schemas import (
    LeaveDecision,
    LeaveRequestCreate,
    LeaveRequestListQuery,
    LeaveRequestResponse,
)

router = APIRouter(prefix="/leave-requests", tags=["leave"])

OptionalDecision = Annotated[LeaveDecision, Body(default_factory=LeaveDecision)]


@router.get("")
async def list_leave_requests(
    db: Database, member: CurrentMember, query: Annotated[LeaveRequestListQuery, Query()]
) -> Page[LeaveRequestResponse]:
    page = await queries.list_leave_requests(db, viewer=member, query=query)
    return Page[LeaveRequestResponse].model_validate(page)


@router.post("", status_code=201)
async def create_leave_request(
    db: Database, member: CurrentMember, body: LeaveRequestCreate
) -> LeaveRequestResponse:
    request = await service.create_leave_request(db, author=member, body=body)
    return LeaveRequestResponse.model_validate(request)


@router.get("/{leave_request_id}")
async def get_leave_request(
    db: Database, member: CurrentMember, leave_request_id: UUID
) -> LeaveRequestResponse:
    request = await queries.get_leave_request(db, viewer=member, leave_request_id=leave_request_id)
    return LeaveRequestResponse.model_validate(request)


@router.post("/{leave_request_id}/approve")
async def approve_leave_request(
    db: Database, owner: CurrentOwner, leave_request_id: UUID, body: OptionalDecision
) -> LeaveRequestResponse:
    request = await service.approve_leave_request(
        db, owner=owner, leave_request_id=leave_request_id, comment=body.reviewer_comment
    )
    return LeaveRequestResponse.model_validate(request)


@router.post("/{leave_request_id}/reject")
async def reject_leave_request(
    db: Database, owner: CurrentOwner, leave_request_id: UUID, body: OptionalDecision
) -> LeaveRequestResponse:
    request = await service.reject_leave_request(
        db, owner=owner, leave_request_id=leave_request_id, comment=body.reviewer_comment
    )
    return LeaveRequestResponse.model_validate(request)


@router.post("/{leave_request_id}/cancel")
async def cancel_leave_request(
    db: Database, member: CurrentMember, leave_request_id: UUID
) -> LeaveRequestResponse:
    request = await service.cancel_leave_request(
        db, member=member, leave_request_id=leave_request_id
    )
    return LeaveRequestResponse.model_validate(request)
