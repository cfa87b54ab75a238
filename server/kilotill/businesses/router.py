from fastapi import APIRouter

from kilotill.auth.dependencies import CurrentMember, CurrentOwner
from kilotill.businesses import regions, service
from kilotill.businesses.schemas import BusinessResponse, BusinessUpdate, RegionOptions
from kilotill.core.dependencies import Database, RequestLanguage

router = APIRouter(tags=["business"])


@router.get("/business")
async def get_business(member: CurrentMember) -> BusinessResponse:
    return BusinessResponse.model_validate(member.business)


@router.patch("/business")
async def update_business(
    db: Database, owner: CurrentOwner, body: BusinessUpdate
) -> BusinessResponse:
    await service.update_business(db, business=owner.business, body=body)
    return BusinessResponse.model_validate(owner.business)


@router.get("/region-options")
async def get_region_options(language: RequestLanguage) -> RegionOptions:
    """List currencies and time zones. Public, because registration needs them."""
    return regions.get_region_options(language)
