from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page
from kilotill.stock_counts import queries, service
from kilotill.stock_counts.schemas import (
    StockCountCreate,
    StockCountDetail,
    StockCountLineInput,
    StockCountLineListQuery,
    StockCountLineResponse,
    StockCountListQuery,
    StockCountResponse,
)

router = APIRouter(prefix="/stock-counts", tags=["stock counts"])


@router.get("")
async def list_stock_counts(
    db: Database, owner: CurrentOwner, query: Annotated[StockCountListQuery, Query()]
) -> Page[StockCountResponse]:
    page = await queries.list_stock_counts(db, business_id=owner.business_id, query=query)
    return Page[StockCountResponse].model_validate(page)


@router.post("", status_code=201)
async def start_stock_count(
    db: Database, owner: CurrentOwner, body: StockCountCreate
) -> StockCountDetail:
    """Returns the open count of that store and category if there is one."""
    count = await service.start_stock_count(db, member=owner, body=body)
    return await queries.get_count_detail(db, count=count)


@router.get("/{stock_count_id}")
async def get_stock_count(
    db: Database, owner: CurrentOwner, stock_count_id: UUID
) -> StockCountDetail:
    count = await queries.get_stock_count(
        db, business_id=owner.business_id, stock_count_id=stock_count_id
    )
    return await queries.get_count_detail(db, count=count)


@router.get("/{stock_count_id}/lines")
async def list_stock_count_lines(
    db: Database,
    owner: CurrentOwner,
    stock_count_id: UUID,
    query: Annotated[StockCountLineListQuery, Query()],
) -> Page[StockCountLineResponse]:
    count = await queries.get_stock_count(
        db, business_id=owner.business_id, stock_count_id=stock_count_id
    )
    page = await queries.list_count_lines(db, count=count, query=query)
    return Page[StockCountLineResponse].model_validate(page)


@router.put("/{stock_count_id}/lines/{item_id}")
async def set_stock_count_line(
    db: Database,
    owner: CurrentOwner,
    stock_count_id: UUID,
    item_id: UUID,
    body: StockCountLineInput,
) -> StockCountDetail:
    count = await service.set_count_line(
        db, member=owner, stock_count_id=stock_count_id, item_id=item_id, quantity=body.quantity
    )
    return await queries.get_count_detail(db, count=count)


@router.delete("/{stock_count_id}/lines/{item_id}")
async def delete_stock_count_line(
    db: Database, owner: CurrentOwner, stock_count_id: UUID, item_id: UUID
) -> StockCountDetail:
    count = await service.delete_count_line(
        db, member=owner, stock_count_id=stock_count_id, item_id=item_id
    )
    return await queries.get_count_detail(db, count=count)


@router.post("/{stock_count_id}/confirm")
async def confirm_stock_count(
    db: Database, owner: CurrentOwner, stock_count_id: UUID
) -> StockCountDetail:
    count = await service.confirm_stock_count(db, member=owner, stock_count_id=stock_count_id)
    return await queries.get_count_detail(db, count=count)


@router.post("/{stock_count_id}/cancel")
async def cancel_stock_count(
    db: Database, owner: CurrentOwner, stock_count_id: UUID
) -> StockCountDetail:
    count = await service.cancel_stock_count(db, member=owner, stock_count_id=stock_count_id)
    return await queries.get_count_detail(db, count=count)
