from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from kilotill.core.idempotency import IdempotentRequest
from kilotill.core.inputs import MAX_PRICE, PriceInput
from kilotill.core.schemas import Money, Schema
from kilotill.items.models import ItemUnit
from kilotill.price_changes.errors import RepeatedItemError, SelectionRequiredError

MAX_LINE_COUNT = 10_000


class PriceChangeType(StrEnum):
    PERCENT = "percent"
    FIXED = "fixed"


class PricePreviewRequest(Schema):
    """Takes exactly one of `categoryId` and `itemIds`."""

    category_id: UUID | None = None
    item_ids: list[UUID] | None = Field(None, min_length=1, max_length=MAX_LINE_COUNT)
    change_type: PriceChangeType
    change_value: Decimal = Field(ge=-MAX_PRICE, le=MAX_PRICE, decimal_places=2)

    @model_validator(mode="after")
    def check_selection(self) -> Self:
        if (self.category_id is None) == (self.item_ids is None):
            raise SelectionRequiredError(category_id=self.category_id)
        return self


class PriceLineInput(Schema):
    item_id: UUID
    old_price: PriceInput
    new_price: PriceInput


class PriceChangeCreate(IdempotentRequest):
    lines: list[PriceLineInput] = Field(min_length=1, max_length=MAX_LINE_COUNT)

    @field_validator("lines")
    @classmethod
    def check_unique_items(cls, lines: list[PriceLineInput]) -> list[PriceLineInput]:
        if len({line.item_id for line in lines}) < len(lines):
            raise RepeatedItemError
        return lines


class PriceLineResponse(Schema):
    """`name`, `unit` and `cost` are the item's current values."""

    item_id: UUID
    name: str
    unit: ItemUnit
    cost: Money
    old_price: Money
    new_price: Money
    is_below_cost: bool


class PricePreview(Schema):
    lines: list[PriceLineResponse]


class PriceChangeSummary(Schema):
    id: UUID
    client_id: UUID
    item_count: int
    created_by: UUID
    created_by_name: str
    at: datetime
    undone_by: UUID | None
    undone_at: datetime | None


class PriceChangeResponse(PriceChangeSummary):
    can_undo: bool
    lines: list[PriceLineResponse]
