from typing import Annotated

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.dashboard import service
from kilotill.dashboard.schemas import DashboardResponse
from kilotill.stores.schemas import StoreQuery
from kilotill.stores.service import get_store

router = APIRouter(prefix="/dashboard", tags=["dashboard"])


@router.get("")
async def get_dashboard(
    db: Database, owner: CurrentOwner, query: Annotated[StoreQuery, Query()]
) -> DashboardResponse:
    store = await get_store(db, business_id=owner.business_id, store_id=query.store_id)
    return await service.get_dashboard(db, owner=owner, store=store)
