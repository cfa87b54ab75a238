from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kilotill.core.idempotency import IdempotentRequest
from kilotill.core.inputs import NoteInput, StockLevelInput
from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import OMITTED, Money, PatchSchema, Quantity, Schema
from kilotill.items.models import ItemUnit
from kilotill.stock.lines import StockLineInput
from kilotill.transfers.models import TransferStatus

MAX_LINE_COUNT = 200

TransferLinesInput = Annotated[list[StockLineInput], Field(min_length=1, max_length=MAX_LINE_COUNT)]


class TransferCreate(IdempotentRequest):
    from_store_id: UUID
    to_store_id: UUID
    lines: TransferLinesInput


class TransferUpdate(PatchSchema):
    from_store_id: UUID = OMITTED
    to_store_id: UUID = OMITTED
    lines: TransferLinesInput = OMITTED


class TransferReceiptLine(Schema):
    item_id: UUID
    quantity: StockLevelInput


class TransferReceipt(Schema):
    lines: list[TransferReceiptLine] = Field(
        default_factory=list,
        max_length=MAX_LINE_COUNT,
        description="What arrived. An omitted item is received in full.",
    )


class TransferCancellation(Schema):
    reason: NoteInput | None = None


class TransferListQuery(PageQuery):
    store_id: UUID | None = Field(default=None, description="The origin or the destination.")
    status: TransferStatus | None = None


class TransferLineResponse(Schema):
    item_id: UUID
    name: str
    unit: ItemUnit
    quantity: Quantity
    received_quantity: Quantity | None


class TransferResponse(Schema):
    id: UUID
    from_store_id: UUID
    to_store_id: UUID
    lines: list[TransferLineResponse]
    status: TransferStatus
    has_shortfall: bool
    shortfall_value: Money
    created_by: UUID
    created_by_name: str
    at: datetime
    sent_at: datetime | None
    received_at: datetime | None
    cancelled_at: datetime | None
    cancel_reason: str | None
