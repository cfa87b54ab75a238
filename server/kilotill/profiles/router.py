from fastapi import APIRouter

from kilotill.auth.dependencies import CurrentMember
from kilotill.core.dependencies import Database
from kilotill.profiles import service
from kilotill.profiles.schemas import ProfileResponse, ProfileUpdate

router = APIRouter(prefix="/profile", tags=["profile"])


@router.get("")
async def get_profile(db: Database, member: CurrentMember) -> ProfileResponse:
    return await service.get_profile(db, member=member)


@router.patch("")
async def update_profile(
    db: Database, member: CurrentMember, body: ProfileUpdate
) -> ProfileResponse:
    service.rename_member(db, member=member, name=body.name)
    return await service.get_profile(db, member=member)
