from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from kilotill.core.schemas import Money, Quantity, Schema
from kilotill.items.models import ItemUnit
from kilotill.review.models import ReviewKind, ReviewStatus
from kilotill.sales.models import SaleMethod
from kilotill.sync.schemas import MAX_ENTRY_COUNT


class RejectedLine(Schema):
    name: str | None = Field(description="Null for an unknown item.")
    unit: ItemUnit
    quantity: Quantity
    price: Money
    line_total: Money


class RejectedEntry(Schema):
    type: Literal["sale", "clockIn", "clockOut"]
    method: SaleMethod | None = None
    lines: list[RejectedLine] = Field(default_factory=list)


class ReviewItemResponse(Schema):
    id: UUID
    kind: ReviewKind
    status: ReviewStatus
    message: str
    at: datetime
    member_id: UUID | None
    member_name: str | None
    sale_id: UUID | None
    cash_session_id: UUID | None
    entry: RejectedEntry | None = Field(description="A rejected entry, unless it is malformed.")


class ReviewAcknowledgement(Schema):
    review_item_ids: list[UUID] = Field(max_length=5000)


class SaleAcceptance(Schema):
    review_item_ids: list[UUID] = Field(max_length=MAX_ENTRY_COUNT)
