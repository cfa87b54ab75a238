from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentMember, CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page, PageQuery
from kilotill.stores import service
from kilotill.stores.schemas import StoreCreate, StoreResponse, StoreUpdate

router = APIRouter(prefix="/stores", tags=["stores"])


@router.get("")
async def list_stores(
    db: Database, member: CurrentMember, query: Annotated[PageQuery, Query()]
) -> Page[StoreResponse]:
    page = await service.list_stores(db, business_id=member.business_id, query=query)
    return Page[StoreResponse].model_validate(page)


@router.post("", status_code=201)
async def create_store(db: Database, owner: CurrentOwner, body: StoreCreate) -> StoreResponse:
    store = await service.create_store(db, business_id=owner.business_id, name=body.name)
    return StoreResponse.model_validate(store)


@router.get("/{store_id}")
async def get_store(db: Database, member: CurrentMember, store_id: UUID) -> StoreResponse:
    store = await service.get_store(db, business_id=member.business_id, store_id=store_id)
    return StoreResponse.model_validate(store)


@router.patch("/{store_id}")
async def update_store(
    db: Database, owner: CurrentOwner, store_id: UUID, body: StoreUpdate
) -> StoreResponse:
    store = await service.update_store(
        db, business_id=owner.business_id, store_id=store_id, body=body
    )
    return StoreResponse.model_validate(store)
