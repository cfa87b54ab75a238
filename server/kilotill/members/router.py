from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth import recovery
from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page, PageQuery
from kilotill.members import queries, service
from kilotill.members.schemas import (
    MemberCreate,
    MemberUpdate,
    OwnerMemberResponse,
    ResetCodeResponse,
)

router = APIRouter(prefix="/members", tags=["members"])


@router.get("")
async def list_members(
    db: Database, owner: CurrentOwner, query: Annotated[PageQuery, Query()]
) -> Page[OwnerMemberResponse]:
    return await queries.list_members(db, business_id=owner.business_id, query=query)


@router.post("", status_code=201)
async def invite_member(
    db: Database, owner: CurrentOwner, body: MemberCreate
) -> OwnerMemberResponse:
    member = await service.invite_member(db, owner=owner, body=body)
    return await queries.serialize_member(db, member=member)


@router.get("/{member_id}")
async def get_member(db: Database, owner: CurrentOwner, member_id: UUID) -> OwnerMemberResponse:
    member = await service.get_member(db, business_id=owner.business_id, member_id=member_id)
    return await queries.serialize_member(db, member=member)


@router.patch("/{member_id}")
async def update_member(
    db: Database, owner: CurrentOwner, member_id: UUID, body: MemberUpdate
) -> OwnerMemberResponse:
    member = await service.update_member(db, owner=owner, member_id=member_id, body=body)
    return await queries.serialize_member(db, member=member)


@router.post("/{member_id}/invite-code")
async def reissue_invite_code(
    db: Database, owner: CurrentOwner, member_id: UUID
) -> OwnerMemberResponse:
    member = await service.reissue_invite_code(
        db, business_id=owner.business_id, member_id=member_id
    )
    return await queries.serialize_member(db, member=member)


@router.post("/{member_id}/reset-code", status_code=201)
async def issue_reset_code(db: Database, owner: CurrentOwner, member_id: UUID) -> ResetCodeResponse:
    return await recovery.issue_reset_code(db, owner=owner, member_id=member_id)
