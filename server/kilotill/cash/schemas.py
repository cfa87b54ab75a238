from datetime import datetime
from uuid import UUID

from pydantic import Field

from kilotill.cash.models import CashEntryKind, CashSessionStatus
from kilotill.core.idempotency import IdempotentRequest
from kilotill.core.inputs import AmountInput, DateRangeQuery, NoteInput, SignedAmountInput
from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import Money, Schema


class CashSessionOpening(IdempotentRequest):
    store_id: UUID
    opening_float: AmountInput


class CashSessionClosing(Schema):
    counted: AmountInput
    scale_card_amount: AmountInput | None = Field(
        None, description="The part of the scale tickets without a method that was paid by card."
    )


class ScaleCardCorrection(Schema):
    scale_card_amount: AmountInput = Field(description="The session's new total paid by card.")


class CashMovementCreate(IdempotentRequest):
    amount: SignedAmountInput
    reason: NoteInput


class CashSessionListQuery(PageQuery, DateRangeQuery):
    store_id: UUID | None = None
    status: CashSessionStatus | None = None


class CashMovementResponse(Schema):
    id: UUID
    cash_session_id: UUID
    amount: Money
    reason: str
    kind: CashEntryKind
    ref_id: UUID | None
    member_name: str
    at: datetime


class CashCorrectionResponse(Schema):
    id: UUID
    kind: CashEntryKind
    amount: Money
    ref_id: UUID
    at: datetime


class CashSessionResponse(Schema):
    """An employee's view: it has no figures, so their count is blind."""

    id: UUID
    store_id: UUID
    status: CashSessionStatus
    opened_at: datetime
    closed_at: datetime | None


class OwnerCashSessionResponse(CashSessionResponse):
    opened_by: UUID
    opened_by_name: str
    closed_by_name: str | None
    opening_float: Money
    sales_total: Money
    collection_total: Money
    supplier_payment_total: Money
    movement_total: Money
    correction_total: Money
    assumed_cash_total: Money
    scale_card_total: Money
    expected: Money
    counted: Money | None
    difference: Money | None
    adjusted_difference: Money | None


class CashSessionDetail(OwnerCashSessionResponse):
    movements: list[CashMovementResponse]
    corrections: list[CashCorrectionResponse] = Field(description="The latest 50.")


class ClosingCheck(Schema):
    """What to ask and mention before a closing. It has no amounts, so a count stays blind."""

    has_tickets_without_method: bool
    unmatched_ticket_count: int
    unmatched_plus: list[int]
