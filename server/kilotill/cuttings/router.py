from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page
from kilotill.cuttings import queries, service
from kilotill.cuttings.schemas import (
    CuttingCancellation,
    CuttingCreate,
    CuttingListQuery,
    CuttingPreview,
    CuttingResponse,
    CuttingTemplate,
    CuttingTemplateQuery,
    CuttingWeights,
)

router = APIRouter(prefix="/cuttings", tags=["cuttings"])


@router.get("")
async def list_cuttings(
    db: Database, owner: CurrentOwner, query: Annotated[CuttingListQuery, Query()]
) -> Page[CuttingResponse]:
    page = await queries.list_cuttings(db, business_id=owner.business_id, query=query)
    return Page[CuttingResponse].model_validate(page)


@router.post("", status_code=201)
async def create_cutting(db: Database, owner: CurrentOwner, body: CuttingCreate) -> CuttingResponse:
    cutting = await service.create_cutting(db, member=owner, body=body)
    return CuttingResponse.model_validate(cutting)


@router.post("/preview")
async def preview_cutting(
    db: Database, owner: CurrentOwner, body: CuttingWeights
) -> CuttingPreview:
    cutting = await service.preview_cutting(db, business_id=owner.business_id, body=body)
    return CuttingPreview.model_validate(cutting)


@router.get("/template")
async def get_cutting_template(
    db: Database, owner: CurrentOwner, query: Annotated[CuttingTemplateQuery, Query()]
) -> CuttingTemplate:
    return await queries.get_template(db, business_id=owner.business_id, item_id=query.item_id)


@router.get("/{cutting_id}")
async def get_cutting(db: Database, owner: CurrentOwner, cutting_id: UUID) -> CuttingResponse:
    cutting = await queries.get_cutting(db, business_id=owner.business_id, cutting_id=cutting_id)
    return CuttingResponse.model_validate(cutting)


@router.post("/{cutting_id}/cancel")
async def cancel_cutting(
    db: Database, owner: CurrentOwner, cutting_id: UUID, body: CuttingCancellation
) -> CuttingResponse:
    cutting = await service.cancel_cutting(
        db, member=owner, cutting_id=cutting_id, reason=body.reason
    )
    return CuttingResponse.model_validate(cutting)
