from datetime import datetime
from typing import Literal
from uuid import UUID

from kilotill.core.idempotency import IdempotentRequest
from kilotill.core.inputs import DateRangeQuery, NoteInput, QuantityInput
from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import Money, Quantity, Schema
from kilotill.items.models import ItemUnit
from kilotill.waste.models import WasteReason


class WasteCreate(IdempotentRequest):
    store_id: UUID
    item_id: UUID
    quantity: QuantityInput
    reason: Literal["spoiled", "trim", "expired", "other"]
    note: NoteInput | None = None


class WasteCancellation(Schema):
    reason: NoteInput


class WasteFilter(DateRangeQuery):
    store_id: UUID | None = None


class WasteListQuery(WasteFilter, PageQuery):
    pass


class WasteResponse(Schema):
    id: UUID
    store_id: UUID
    item_id: UUID
    name: str
    unit: ItemUnit
    quantity: Quantity
    value: Money
    reason: WasteReason
    note: str | None
    transfer_id: UUID | None
    member_name: str
    at: datetime
    cancelled_at: datetime | None
    cancel_reason: str | None


class WasteSummary(Schema):
    value: Money
    record_count: int
