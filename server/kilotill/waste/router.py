from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page
from kilotill.waste import queries, service
from kilotill.waste.schemas import (
    WasteCancellation,
    WasteCreate,
    WasteFilter,
    WasteListQuery,
    WasteResponse,
    WasteSummary,
)

router = APIRouter(prefix="/waste", tags=["waste"])


@router.get("")
async def list_waste(
    db: Database, owner: CurrentOwner, query: Annotated[WasteListQuery, Query()]
) -> Page[WasteResponse]:
    page = await queries.list_waste(db, business=owner.business, query=query)
    return Page[WasteResponse].model_validate(page)


@router.post("", status_code=201)
async def create_waste(db: Database, owner: CurrentOwner, body: WasteCreate) -> WasteResponse:
    waste = await service.create_waste(db, member=owner, body=body)
    return WasteResponse.model_validate(waste)


@router.get("/summary")
async def summarize_waste(
    db: Database, owner: CurrentOwner, query: Annotated[WasteFilter, Query()]
) -> WasteSummary:
    return await queries.summarize_waste(db, business=owner.business, query=query)


@router.get("/{waste_id}")
async def get_waste(db: Database, owner: CurrentOwner, waste_id: UUID) -> WasteResponse:
    waste = await queries.get_waste(db, business_id=owner.business_id, waste_id=waste_id)
    return WasteResponse.model_validate(waste)


@router.post("/{waste_id}/cancel")
async def cancel_waste(
    db: Database, owner: CurrentOwner, waste_id: UUID, body: WasteCancellation
) -> WasteResponse:
    waste = await service.cancel_waste(db, member=owner, waste_id=waste_id, reason=body.reason)
    return WasteResponse.model_validate(waste)
