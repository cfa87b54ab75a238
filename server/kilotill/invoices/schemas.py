import datetime as dt
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kilotill.core.idempotency import IdempotentRequest
from kilotill.core.inputs import (
    AS_MONEY,
    MAX_AMOUNT,
    CodeInput,
    DateInput,
    NameInput,
    QuantityInput,
    TaxRateInput,
)
from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import OMITTED, Money, PatchSchema, Schema
from kilotill.delivery_notes.models import DeliveryNoteStatus
from kilotill.invoices.errors import InvoiceLinesRequiredError
from kilotill.invoices.models import InvoiceStatus
from kilotill.items.models import ItemUnit
from kilotill.sales.schemas import TaxTotalResponse
from kilotill.suppliers.schemas import (
    PurchaseDocumentFilters,
    PurchaseDocumentResponse,
    PurchaseLineResponse,
)

MAX_LINE_COUNT = 1000
MAX_NOTE_COUNT = 100

SignedCostInput = Annotated[
    Decimal, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT, decimal_places=2), AS_MONEY
]


class InvoiceLineInput(Schema):
    """An item or, with `name` instead of `itemId`, a charge. A negative charge is a discount."""

    item_id: UUID | None = None
    name: NameInput | None = None
    quantity: QuantityInput = Decimal(1)
    unit_cost: SignedCostInput
    tax_rate: TaxRateInput | None = Field(
        None, description="Defaults to the item's rate or, for a charge, to the business's."
    )


def require_lines(lines: list[InvoiceLineInput]) -> list[InvoiceLineInput]:
    if not lines:
        raise InvoiceLinesRequiredError
    return lines


InvoiceLinesInput = Annotated[
    list[InvoiceLineInput], Field(max_length=MAX_LINE_COUNT), AfterValidator(require_lines)
]


class InvoiceCreate(IdempotentRequest):
    supplier_id: UUID
    number: CodeInput
    date: DateInput
    due_date: DateInput | None = Field(None, description="Defaults to the supplier's terms.")
    note_ids: list[UUID] = Field(default_factory=list, max_length=MAX_NOTE_COUNT)
    lines: InvoiceLinesInput | None = Field(None, description="Defaults to the notes' lines.")


class InvoiceUpdate(PatchSchema):
    """Changes to an invoice. `lines` can change only while nothing is paid."""

    number: CodeInput = OMITTED
    date: DateInput = OMITTED
    due_date: DateInput = OMITTED
    lines: InvoiceLinesInput = OMITTED


class InvoiceFilters(PurchaseDocumentFilters):
    status: InvoiceStatus | None = None
    is_overdue: bool = False


class InvoiceListQuery(InvoiceFilters, PageQuery):
    pass


class InvoiceLineResponse(PurchaseLineResponse):
    item_id: UUID | None
    unit: ItemUnit | None


class InvoiceNote(Schema):
    id: UUID
    store_id: UUID
    number: str
    date: dt.date
    total: Money
    status: DeliveryNoteStatus


class InvoiceResponse(PurchaseDocumentResponse):
    due_date: dt.date
    note_ids: list[UUID]
    paid: Money
    paid_date: dt.date | None
    outstanding: Money
    overdue_days: int = Field(description="0 unless the invoice is unpaid after its due date.")
    status: InvoiceStatus


class InvoiceDetail(InvoiceResponse):
    supplier_tax_id: str | None
    lines: list[InvoiceLineResponse]
    taxes: list[TaxTotalResponse]
    notes: list[InvoiceNote]
    notes_difference: Money | None = Field(description="`total` minus that of the notes' lines.")


class InvoicesSummary(Schema):
    """What is unpaid of the invoices that match the filters."""

    outstanding_total: Money
    overdue_total: Money
    overdue_count: int
