from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page
from kilotill.payments import queries, service
from kilotill.payments.schemas import (
    PaymentCreate,
    PaymentFilters,
    PaymentListQuery,
    PaymentResponse,
    PaymentReversal,
    PaymentsSummary,
    UnpaidDocument,
    UnpaidDocumentListQuery,
)

router = APIRouter(prefix="/payments", tags=["payments"])


@router.get("")
async def list_payments(
    db: Database, owner: CurrentOwner, query: Annotated[PaymentListQuery, Query()]
) -> Page[PaymentResponse]:
    page = await queries.list_payments(db, business_id=owner.business_id, query=query)
    return Page[PaymentResponse].model_validate(page)


@router.get("/summary")
async def summarize_payments(
    db: Database, owner: CurrentOwner, filters: Annotated[PaymentFilters, Query()]
) -> PaymentsSummary:
    return await queries.summarize_payments(db, business_id=owner.business_id, filters=filters)


@router.get("/unpaid-documents")
async def list_unpaid_documents(
    db: Database, owner: CurrentOwner, query: Annotated[UnpaidDocumentListQuery, Query()]
) -> Page[UnpaidDocument]:
    page = await queries.list_allocation_targets(db, business=owner.business, query=query)
    return Page[UnpaidDocument].model_validate(page)


@router.post("", status_code=201)
async def create_payment(db: Database, owner: CurrentOwner, body: PaymentCreate) -> PaymentResponse:
    payment = await service.create_payment(db, member=owner, body=body)
    return PaymentResponse.model_validate(payment)


@router.get("/{payment_id}")
async def get_payment(db: Database, owner: CurrentOwner, payment_id: UUID) -> PaymentResponse:
    payment = await queries.get_payment(db, business_id=owner.business_id, payment_id=payment_id)
    return PaymentResponse.model_validate(payment)


@router.post("/{payment_id}/reverse")
async def reverse_payment(
    db: Database, owner: CurrentOwner, payment_id: UUID, body: PaymentReversal
) -> PaymentResponse:
    payment = await service.reverse_payment(db, member=owner, payment_id=payment_id, body=body)
    return PaymentResponse.model_validate(payment)
