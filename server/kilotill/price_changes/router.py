from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page, PageQuery
from kilotill.price_changes import preview, queries, service
from kilotill.price_changes.schemas import (
    PriceChangeCreate,
    PriceChangeResponse,
    PriceChangeSummary,
    PricePreview,
    PricePreviewRequest,
)

router = APIRouter(prefix="/price-changes", tags=["price changes"])


@router.get("")
async def list_price_changes(
    db: Database, owner: CurrentOwner, query: Annotated[PageQuery, Query()]
) -> Page[PriceChangeSummary]:
    page = await queries.list_price_changes(db, business_id=owner.business_id, query=query)
    return Page[PriceChangeSummary].model_validate(page)


@router.post("/preview")
async def preview_price_change(
    db: Database, owner: CurrentOwner, body: PricePreviewRequest
) -> PricePreview:
    return await preview.preview_price_change(db, business_id=owner.business_id, body=body)


@router.post("", status_code=201)
async def create_price_change(
    db: Database, owner: CurrentOwner, body: PriceChangeCreate
) -> PriceChangeResponse:
    change = await service.create_price_change(db, member=owner, body=body)
    return await queries.build_change_response(db, change=change)


@router.get("/{price_change_id}")
async def get_price_change(
    db: Database, owner: CurrentOwner, price_change_id: UUID
) -> PriceChangeResponse:
    change = await queries.get_price_change(
        db, business_id=owner.business_id, price_change_id=price_change_id
    )
    return await queries.build_change_response(db, change=change)


@router.post("/{price_change_id}/undo")
async def undo_price_change(
    db: Database, owner: CurrentOwner, price_change_id: UUID
) -> PriceChangeResponse:
    change = await service.undo_price_change(db, member=owner, price_change_id=price_change_id)
    return await queries.build_change_response(db, change=change)
