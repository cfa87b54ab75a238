from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kilotill.core.idempotency import IdempotentRequest
from kilotill.core.inputs import CodeInput, CostInput, DateInput, QuantityInput
from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import OMITTED, Money, PatchSchema, Schema
from kilotill.delivery_notes.models import DeliveryNoteStatus
from kilotill.items.models import ItemUnit
from kilotill.suppliers.schemas import (
    PurchaseDocumentFilters,
    PurchaseDocumentResponse,
    PurchaseLineResponse,
)

MAX_LINE_COUNT = 200


class DeliveryNoteLineInput(Schema):
    item_id: UUID
    quantity: QuantityInput
    unit_cost: CostInput = Field(description="With tax, unless the supplier's prices exclude it.")


DeliveryNoteLinesInput = Annotated[
    list[DeliveryNoteLineInput], Field(min_length=1, max_length=MAX_LINE_COUNT)
]


class DeliveryNoteCreate(IdempotentRequest):
    supplier_id: UUID
    store_id: UUID
    number: CodeInput
    date: DateInput
    lines: DeliveryNoteLinesInput
    is_received: bool = Field(False, description="Receives the note instead of saving a draft.")


class DeliveryNoteUpdate(PatchSchema):
    """Changes to a draft."""

    supplier_id: UUID = OMITTED
    store_id: UUID = OMITTED
    number: CodeInput = OMITTED
    date: DateInput = OMITTED
    lines: DeliveryNoteLinesInput = OMITTED


class DeliveryNoteListQuery(PurchaseDocumentFilters, PageQuery):
    store_id: UUID | None = None
    status: DeliveryNoteStatus | None = None
    is_delivered: bool = Field(False, description="Only received and invoiced notes.")


class LastCostListQuery(PageQuery):
    supplier_id: UUID


class LastCost(Schema):
    item_id: UUID
    unit_cost: Money


class DeliveryNoteLineResponse(PurchaseLineResponse):
    item_id: UUID
    unit: ItemUnit
    is_item_active: bool


class CostIncrease(Schema):
    """A cost that a note raised, with the item's current price. All three include tax."""

    item_id: UUID
    name: str
    unit: ItemUnit
    previous_cost: Money
    item_cost: Money
    price: Money


class DeliveryNoteResponse(PurchaseDocumentResponse):
    store_id: UUID
    invoice_id: UUID | None
    status: DeliveryNoteStatus
    received_at: datetime | None
    lines: list[DeliveryNoteLineResponse]
    cost_increases: list[CostIncrease]
