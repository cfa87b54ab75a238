import datetime as dt
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kilotill.core.idempotency import IdempotentRequest
from kilotill.core.inputs import AS_MONEY, MAX_AMOUNT, DateInput, DateRangeQuery, NoteInput
from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import Money, Schema
from kilotill.payments.models import PaymentDirection, PaymentMethod, PaymentStatus

MAX_ALLOCATION_COUNT = 200

PositiveAmountInput = Annotated[
    Decimal, Field(ge=Decimal("0.01"), le=MAX_AMOUNT, decimal_places=2), AS_MONEY
]


class AllocationInput(Schema):
    doc_id: UUID = Field(description="A supplier's invoice or a customer's account sale.")
    amount: PositiveAmountInput


class PaymentCreate(IdempotentRequest):
    direction: PaymentDirection
    party_id: UUID
    amount: PositiveAmountInput
    method: PaymentMethod
    date: DateInput
    allocations: list[AllocationInput] | None = Field(
        None,
        max_length=MAX_ALLOCATION_COUNT,
        description="What they leave of `amount` goes to the oldest unpaid documents.",
    )
    cash_session_id: UUID | None = Field(
        None, description="An open session. Cash without one does not go through a till."
    )
    note: NoteInput | None = None


class PaymentReversal(Schema):
    reason: NoteInput
    is_cash_refunded: bool | None = Field(
        None, description="Required for a payment whose cash session is closed."
    )


class PaymentFilters(DateRangeQuery):
    direction: PaymentDirection | None = None
    party_id: UUID | None = None
    doc_id: UUID | None = None
    cash_session_id: UUID | None = None
    method: PaymentMethod | None = None
    status: PaymentStatus | None = None


class PaymentListQuery(PaymentFilters, PageQuery):
    pass


class UnpaidDocumentListQuery(PageQuery):
    direction: PaymentDirection
    party_id: UUID


class UnpaidDocument(Schema):
    doc_id: UUID
    number: str
    date: dt.date
    total: Money
    outstanding: Money


class AllocationResponse(Schema):
    doc_id: UUID
    number: str
    amount: Money


class PaymentResponse(Schema):
    id: UUID
    client_id: UUID
    direction: PaymentDirection
    party_id: UUID
    party_name: str
    amount: Money
    unallocated: Money = Field(description="The part that is still the customer's credit.")
    method: PaymentMethod
    date: dt.date
    note: str | None
    allocations: list[AllocationResponse]
    cash_session_id: UUID | None
    store_id: UUID | None
    status: PaymentStatus
    created_at: dt.datetime
    reversal_reason: str | None
    reversed_at: dt.datetime | None


class PaymentsSummary(Schema):
    """Totals of the payments that match the filters and are not reversed."""

    collection_total: Money
    supplier_payment_total: Money
