from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from kilotill.core.idempotency import IdempotentRequest
from kilotill.core.inputs import NoteInput, QuantityInput
from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import Money, Quantity, Schema
from kilotill.cuttings.models import CuttingStatus
from kilotill.stock.lines import StockLineInput

MAX_CUT_COUNT = 60


class CuttingWeights(Schema):
    item_id: UUID
    quantity: QuantityInput
    lines: list[StockLineInput] = Field(min_length=1, max_length=MAX_CUT_COUNT)


class CuttingCreate(CuttingWeights, IdempotentRequest):
    store_id: UUID


class CuttingCancellation(Schema):
    reason: NoteInput


class CuttingListQuery(PageQuery):
    store_id: UUID | None = None


class CuttingTemplateQuery(Schema):
    item_id: UUID


class CutWeight(Schema):
    item_id: UUID
    name: str
    quantity: Quantity


class CuttingLineResponse(CutWeight):
    price: Money
    sales_value: Money
    cost_share: Money
    cost: Money
    previous_cost: Money


class CuttingTemplate(Schema):
    """The item to cut, with the weight and the active cuts of its last confirmed cutting."""

    item_id: UUID
    name: str
    cost: Money
    quantity: Quantity | None
    lines: list[CutWeight]


class CuttingPreview(Schema):
    name: str
    quantity: Quantity
    cost: Money
    total_cost: Money
    output_quantity: Quantity
    loss_quantity: Quantity
    yield_percent: Decimal
    sales_value: Money
    gross_profit: Money
    lines: list[CuttingLineResponse]


class CuttingResponse(CuttingPreview):
    id: UUID
    store_id: UUID
    item_id: UUID
    status: CuttingStatus
    member_name: str
    at: datetime
    cancelled_at: datetime | None
    cancel_reason: str | None
