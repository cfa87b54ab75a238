from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page
from kilotill.core.parties import PartyListQuery
from kilotill.suppliers import queries, service
from kilotill.suppliers.schemas import SupplierCreate, SupplierResponse, SupplierUpdate

router = APIRouter(prefix="/suppliers", tags=["suppliers"])


@router.get("")
async def list_suppliers(
    db: Database, owner: CurrentOwner, query: Annotated[PartyListQuery, Query()]
) -> Page[SupplierResponse]:
    page = await queries.list_suppliers(db, business=owner.business, query=query)
    return Page[SupplierResponse].model_validate(page)


@router.post("", status_code=201)
async def create_supplier(
    db: Database, owner: CurrentOwner, body: SupplierCreate
) -> SupplierResponse:
    supplier = await service.create_supplier(db, business=owner.business, body=body)
    return SupplierResponse.model_validate(supplier)


@router.get("/{supplier_id}")
async def get_supplier(db: Database, owner: CurrentOwner, supplier_id: UUID) -> SupplierResponse:
    supplier = await queries.get_supplier(db, business=owner.business, supplier_id=supplier_id)
    return SupplierResponse.model_validate(supplier)


@router.patch("/{supplier_id}")
async def update_supplier(
    db: Database, owner: CurrentOwner, supplier_id: UUID, body: SupplierUpdate
) -> SupplierResponse:
    supplier = await service.update_supplier(
        db, business=owner.business, supplier_id=supplier_id, body=body
    )
    return SupplierResponse.model_validate(supplier)
