from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page
from kilotill.items import service
from kilotill.items.schemas import (
    ItemCreate,
    ItemListQuery,
    ItemListRow,
    ItemResponse,
    ItemUpdate,
)

router = APIRouter(prefix="/items", tags=["items"])


@router.get("")
async def list_items(
    db: Database, owner: CurrentOwner, query: Annotated[ItemListQuery, Query()]
) -> Page[ItemListRow]:
    page = await service.list_items(db, business_id=owner.business_id, query=query)
    return Page[ItemListRow].model_validate(page)


@router.post("", status_code=201)
async def create_item(db: Database, owner: CurrentOwner, body: ItemCreate) -> ItemResponse:
    item = await service.create_item(db, business=owner.business, body=body)
    return ItemResponse.model_validate(item)


@router.get("/{item_id}")
async def get_item(db: Database, owner: CurrentOwner, item_id: UUID) -> ItemResponse:
    item = await service.get_item(db, business_id=owner.business_id, item_id=item_id)
    return ItemResponse.model_validate(item)


@router.patch("/{item_id}")
async def update_item(
    db: Database, owner: CurrentOwner, item_id: UUID, body: ItemUpdate
) -> ItemResponse:
    item = await service.update_item(db, business_id=owner.business_id, item_id=item_id, body=body)
    return ItemResponse.model_validate(item)
