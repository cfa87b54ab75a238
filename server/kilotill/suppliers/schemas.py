import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kilotill.core.idempotency import OptionalIdempotentRequest
from kilotill.core.inputs import CodeInput, DateRangeQuery, NameInput, NoteInput, SearchInput
from kilotill.core.parties import PhoneInput
from kilotill.core.schemas import OMITTED, Money, PatchSchema, Quantity, Schema, TaxRate

TermsDaysInput = Annotated[int, Field(ge=0, le=365)]


class SupplierCreate(OptionalIdempotentRequest):
    name: NameInput
    tax_id: CodeInput | None = None
    contact_name: NameInput | None = None
    phone: PhoneInput | None = None
    terms_days: TermsDaysInput
    prices_exclude_tax: bool = False


class SupplierUpdate(PatchSchema):
    name: NameInput = OMITTED
    tax_id: CodeInput | None = OMITTED
    contact_name: NameInput | None = OMITTED
    phone: PhoneInput | None = OMITTED
    terms_days: TermsDaysInput = OMITTED
    prices_exclude_tax: bool = OMITTED
    active: bool = OMITTED


class SupplierResponse(Schema):
    id: UUID
    client_id: UUID | None
    business_id: UUID
    name: str
    tax_id: str | None
    contact_name: str | None
    phone: str | None
    terms_days: int
    prices_exclude_tax: bool
    balance: Money
    overdue_total: Money
    uninvoiced_note_count: int
    active: bool


class PurchaseDocumentFilters(DateRangeQuery):
    supplier_id: UUID | None = None
    search: SearchInput = Field("", description="Parts of the number or the supplier's name.")


class PurchaseDocumentCancellation(Schema):
    reason: NoteInput


class PurchaseLineResponse(Schema):
    name: str
    quantity: Quantity
    unit_cost: Money
    tax_rate: TaxRate
    line_total: Money


class PurchaseDocumentResponse(Schema):
    id: UUID
    client_id: UUID
    supplier_id: UUID
    supplier_name: str
    number: str
    date: dt.date
    prices_exclude_tax: bool
    subtotal: Money
    tax: Money
    total: Money
    cancel_reason: str | None
    cancelled_at: dt.datetime | None
