from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page, PageQuery
from kilotill.members import service
from kilotill.members.schemas import OwnerMemberResponse

router = APIRouter(prefix="/members", tags=["members"])


@router.get("")
async def list_members(
    db: Database, owner: CurrentOwner, query: Annotated[PageQuery, Query()]
) -> Page[OwnerMemberResponse]:
    page = await service.list_members(db, business_id=owner.business_id, query=query)
    return Page[OwnerMemberResponse].model_validate(page)


@router.get("/{member_id}")
async def get_member(db: Database, owner: CurrentOwner, member_id: UUID) -> OwnerMemberResponse:
    member = await service.get_member(db, business_id=owner.business_id, member_id=member_id)
    return OwnerMemberResponse.model_validate(member)
