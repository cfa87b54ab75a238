import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from kilotill.core.idempotency import OptionalIdempotentRequest
from kilotill.core.inputs import AmountInput, CodeInput, NameInput
from kilotill.core.parties import PhoneInput
from kilotill.core.schemas import OMITTED, Money, PatchSchema, Schema
from kilotill.payments.models import PaymentMethod


class CustomerCreate(OptionalIdempotentRequest):
    name: NameInput
    tax_id: CodeInput | None = None
    phone: PhoneInput | None = None
    credit_limit: AmountInput = Field(description="0 means no credit.")


class CustomerUpdate(PatchSchema):
    name: NameInput = OMITTED
    tax_id: CodeInput | None = OMITTED
    phone: PhoneInput | None = OMITTED
    credit_limit: AmountInput = OMITTED
    active: bool = OMITTED


class CustomerResponse(Schema):
    id: UUID
    client_id: UUID | None
    business_id: UUID
    name: str
    tax_id: str | None
    phone: str | None
    credit_limit: Money
    balance: Money = Field(description="Negative when the customer has paid in advance.")
    available_credit: Money
    active: bool


class CustomersSummary(Schema):
    """The customers who owe money, archived ones included."""

    outstanding_total: Money
    debtor_count: int


class StatementEntryKind(StrEnum):
    SALE = "sale"
    COLLECTION = "collection"


class StatementEntry(Schema):
    kind: StatementEntryKind
    doc_id: UUID
    date: dt.date
    at: dt.datetime
    ticket_number: int | None = None
    method: PaymentMethod | None = None
    amount: Money = Field(description="Positive for a sale and negative for a collection.")


class StatementRow(StatementEntry):
    balance: Money


class CustomerStatement(Schema):
    opening_balance: Money
    closing_balance: Money
    rows: list[StatementRow]
    is_truncated: bool = Field(description="Earlier rows are part of `openingBalance`.")
