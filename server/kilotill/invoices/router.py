from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page
from kilotill.invoices import queries, service
from kilotill.invoices.schemas import (
    InvoiceCreate,
    InvoiceDetail,
    InvoiceFilters,
    InvoiceListQuery,
    InvoiceResponse,
    InvoicesSummary,
    InvoiceUpdate,
)
from kilotill.suppliers.schemas import PurchaseDocumentCancellation

router = APIRouter(prefix="/invoices", tags=["invoices"])


@router.get("")
async def list_invoices(
    db: Database, owner: CurrentOwner, query: Annotated[InvoiceListQuery, Query()]
) -> Page[InvoiceResponse]:
    page = await queries.list_invoices(db, business=owner.business, query=query)
    return Page[InvoiceResponse].model_validate(page)


@router.get("/summary")
async def summarize_invoices(
    db: Database, owner: CurrentOwner, filters: Annotated[InvoiceFilters, Query()]
) -> InvoicesSummary:
    return await queries.summarize_invoices(db, business=owner.business, filters=filters)


@router.post("", status_code=201)
async def create_invoice(db: Database, owner: CurrentOwner, body: InvoiceCreate) -> InvoiceDetail:
    invoice = await service.create_invoice(db, member=owner, body=body)
    return InvoiceDetail.model_validate(invoice)


@router.get("/{invoice_id}")
async def get_invoice(db: Database, owner: CurrentOwner, invoice_id: UUID) -> InvoiceDetail:
    invoice = await queries.get_invoice(db, business=owner.business, invoice_id=invoice_id)
    return InvoiceDetail.model_validate(invoice)


@router.patch("/{invoice_id}")
async def update_invoice(
    db: Database, owner: CurrentOwner, invoice_id: UUID, body: InvoiceUpdate
) -> InvoiceDetail:
    invoice = await service.update_invoice(
        db, business=owner.business, invoice_id=invoice_id, body=body
    )
    return InvoiceDetail.model_validate(invoice)


@router.post("/{invoice_id}/cancel")
async def cancel_invoice(
    db: Database, owner: CurrentOwner, invoice_id: UUID, body: PurchaseDocumentCancellation
) -> InvoiceDetail:
    invoice = await service.cancel_invoice(
        db, member=owner, invoice_id=invoice_id, reason=body.reason
    )
    return InvoiceDetail.model_validate(invoice)
