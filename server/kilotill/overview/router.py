from fastapi import APIRouter

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.overview import service
from kilotill.overview.schemas import OverviewResponse

router = APIRouter(prefix="/overview", tags=["overview"])


@router.get("")
async def get_overview(db: Database, owner: CurrentOwner) -> OverviewResponse:
    return await service.get_overview(db, business=owner.business)
