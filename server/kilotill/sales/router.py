from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentMember, CurrentOwner, CurrentSeller
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page
from kilotill.members.models import Member
from kilotill.sales import queries, service
from kilotill.sales.models import Sale
from kilotill.sales.schemas import (
    OwnerSaleResponse,
    SaleCreate,
    SaleFilters,
    SaleListQuery,
    SaleResponse,
    SalesSummary,
    SaleVoid,
)

router = APIRouter(prefix="/sales", tags=["sales"])


@router.get("")
async def list_sales(
    db: Database, member: CurrentMember, query: Annotated[SaleListQuery, Query()]
) -> Page[OwnerSaleResponse] | Page[SaleResponse]:
    page = await queries.list_sales(db, viewer=member, query=query)
    if member.is_owner:
        return Page[OwnerSaleResponse].model_validate(page)
    return Page[SaleResponse].model_validate(page)


@router.get("/summary")
async def summarize_sales(
    db: Database, member: CurrentMember, filters: Annotated[SaleFilters, Query()]
) -> SalesSummary:
    return await queries.summarize_sales(db, viewer=member, filters=filters)


@router.post("", status_code=201)
async def create_sale(
    db: Database, seller: CurrentSeller, body: SaleCreate
) -> OwnerSaleResponse | SaleResponse:
    sale = await service.create_sale(db, member=seller, body=body)
    # Releases the store's lock before the response is built.
    await db.commit()
    return _serialize_sale(sale, viewer=seller)


@router.get("/{sale_id}")
async def get_sale(
    db: Database, member: CurrentMember, sale_id: UUID
) -> OwnerSaleResponse | SaleResponse:
    sale = await queries.get_sale(db, viewer=member, sale_id=sale_id)
    return _serialize_sale(sale, viewer=member)


@router.post("/{sale_id}/void")
async def void_sale(
    db: Database, owner: CurrentOwner, sale_id: UUID, body: SaleVoid
) -> OwnerSaleResponse:
    sale = await service.void_sale(db, member=owner, sale_id=sale_id, body=body)
    return OwnerSaleResponse.model_validate(sale)


def _serialize_sale(sale: Sale, *, viewer: Member) -> OwnerSaleResponse | SaleResponse:
    if viewer.is_owner:
        return OwnerSaleResponse.model_validate(sale)
    return SaleResponse.model_validate(sale)
