from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.categories import service
from kilotill.categories.schemas import (
    CategoryInput,
    CategoryListRow,
    CategoryOrder,
    CategoryResponse,
)
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page, PageQuery

router = APIRouter(prefix="/categories", tags=["categories"])


@router.get("")
async def list_categories(
    db: Database, owner: CurrentOwner, query: Annotated[PageQuery, Query()]
) -> Page[CategoryListRow]:
    page = await service.list_categories(db, business_id=owner.business_id, query=query)
    return Page[CategoryListRow].model_validate(page)


@router.post("", status_code=201)
async def create_category(
    db: Database, owner: CurrentOwner, body: CategoryInput
) -> CategoryResponse:
    category = await service.create_category(db, business_id=owner.business_id, name=body.name)
    return CategoryResponse.model_validate(category)


@router.post("/reorder", status_code=204)
async def reorder_categories(db: Database, owner: CurrentOwner, body: CategoryOrder) -> None:
    await service.reorder_categories(
        db, business_id=owner.business_id, category_ids=body.category_ids
    )


@router.get("/{category_id}")
async def get_category(db: Database, owner: CurrentOwner, category_id: UUID) -> CategoryResponse:
    category = await service.get_category(
        db, business_id=owner.business_id, category_id=category_id
    )
    return CategoryResponse.model_validate(category)


@router.patch("/{category_id}")
async def rename_category(
    db: Database, owner: CurrentOwner, category_id: UUID, body: CategoryInput
) -> CategoryResponse:
    category = await service.rename_category(
        db, business_id=owner.business_id, category_id=category_id, name=body.name
    )
    return CategoryResponse.model_validate(category)


@router.delete("/{category_id}", status_code=204)
async def delete_category(db: Database, owner: CurrentOwner, category_id: UUID) -> None:
    await service.delete_category(db, business_id=owner.business_id, category_id=category_id)
