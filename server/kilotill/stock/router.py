from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page
from kilotill.stock import adjustments, history, service
from kilotill.stock.schemas import (
    ItemStockResponse,
    StockAdjustmentCreate,
    StockAdjustmentResponse,
    StockAvailabilityUpdate,
    StockListQuery,
    StockMovementListQuery,
    StockMovementResponse,
    StockRow,
    StockSummary,
    StockSummaryQuery,
)
from kilotill.stores.service import get_store

router = APIRouter(prefix="/stock", tags=["stock"])


@router.get("")
async def list_stock(
    db: Database, owner: CurrentOwner, query: Annotated[StockListQuery, Query()]
) -> Page[StockRow]:
    page = await service.list_stock(db, business_id=owner.business_id, query=query)
    return Page[StockRow].model_validate(page)


@router.get("/summary")
async def summarize_stock(
    db: Database, owner: CurrentOwner, query: Annotated[StockSummaryQuery, Query()]
) -> StockSummary:
    store = await get_store(db, business_id=owner.business_id, store_id=query.store_id)
    return await service.summarize_stock(db, store=store)


@router.get("/movements")
async def list_stock_movements(
    db: Database, owner: CurrentOwner, query: Annotated[StockMovementListQuery, Query()]
) -> Page[StockMovementResponse]:
    page = await history.list_movements(db, business_id=owner.business_id, query=query)
    return Page[StockMovementResponse].model_validate(page)


@router.post("/adjustments", status_code=201)
async def create_stock_adjustment(
    db: Database, owner: CurrentOwner, body: StockAdjustmentCreate
) -> StockAdjustmentResponse:
    adjustment = await adjustments.create_adjustment(db, member=owner, body=body)
    return StockAdjustmentResponse.model_validate(adjustment)


@router.get("/items/{item_id}")
async def get_item_stock(db: Database, owner: CurrentOwner, item_id: UUID) -> ItemStockResponse:
    return await service.get_item_stock(db, business_id=owner.business_id, item_id=item_id)


@router.patch("/items/{item_id}")
async def set_item_availability(
    db: Database, owner: CurrentOwner, item_id: UUID, body: StockAvailabilityUpdate
) -> ItemStockResponse:
    await service.set_availability(db, business_id=owner.business_id, item_id=item_id, body=body)
    return await service.get_item_stock(db, business_id=owner.business_id, item_id=item_id)
