from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.inputs import DateRangeQuery
from kilotill.core.pagination import Page
from kilotill.core.parties import PartyListQuery
from kilotill.customers import service, statements
from kilotill.customers.schemas import (
    CustomerCreate,
    CustomerResponse,
    CustomersSummary,
    CustomerStatement,
    CustomerUpdate,
)

router = APIRouter(prefix="/customers", tags=["customers"])


@router.get("")
async def list_customers(
    db: Database, owner: CurrentOwner, query: Annotated[PartyListQuery, Query()]
) -> Page[CustomerResponse]:
    page = await service.list_customers(db, business_id=owner.business_id, query=query)
    return Page[CustomerResponse].model_validate(page)


@router.get("/summary")
async def summarize_customers(db: Database, owner: CurrentOwner) -> CustomersSummary:
    return await service.summarize_customers(db, business_id=owner.business_id)


@router.post("", status_code=201)
async def create_customer(
    db: Database, owner: CurrentOwner, body: CustomerCreate
) -> CustomerResponse:
    customer = await service.create_customer(db, business_id=owner.business_id, body=body)
    return CustomerResponse.model_validate(customer)


@router.get("/{customer_id}")
async def get_customer(db: Database, owner: CurrentOwner, customer_id: UUID) -> CustomerResponse:
    customer = await service.get_customer(
        db, business_id=owner.business_id, customer_id=customer_id
    )
    return CustomerResponse.model_validate(customer)


@router.patch("/{customer_id}")
async def update_customer(
    db: Database, owner: CurrentOwner, customer_id: UUID, body: CustomerUpdate
) -> CustomerResponse:
    customer = await service.update_customer(
        db, business_id=owner.business_id, customer_id=customer_id, body=body
    )
    return CustomerResponse.model_validate(customer)


@router.get("/{customer_id}/statement")
async def get_customer_statement(
    db: Database, owner: CurrentOwner, customer_id: UUID, period: Annotated[DateRangeQuery, Query()]
) -> CustomerStatement:
    customer = await service.get_customer(
        db, business_id=owner.business_id, customer_id=customer_id
    )
    return await statements.get_statement(
        db, customer=customer, period=period, time_zone=owner.business.time_zone
    )
