from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kilotill.core.idempotency import IdempotentRequest
from kilotill.core.inputs import AS_QUANTITY, MAX_QUANTITY, NON_ZERO, NoteInput, SearchInput
from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import Money, Quantity, Schema
from kilotill.items.models import ItemUnit
from kilotill.stock.models import StockMovementKind

DeltaInput = Annotated[
    Decimal, Field(ge=-MAX_QUANTITY, le=MAX_QUANTITY, decimal_places=3), AS_QUANTITY, NON_ZERO
]


class StockDocumentType(StrEnum):
    SALE = "sale"
    DELIVERY_NOTE = "deliveryNote"
    TRANSFER = "transfer"
    CUTTING = "cutting"
    WASTE = "waste"
    STOCK_COUNT = "stockCount"
    IMPORT = "import"


class StockSummaryQuery(Schema):
    store_id: UUID


class StockListQuery(PageQuery):
    store_id: UUID
    search: SearchInput = Field(default="", description="Words of the name, a PLU or a barcode.")
    is_low: bool | None = None
    is_negative: bool | None = None
    is_sold_here: bool | None = None


class StockMovementListQuery(PageQuery):
    store_id: UUID
    item_id: UUID


class StockAdjustmentCreate(IdempotentRequest):
    store_id: UUID
    item_id: UUID
    delta: DeltaInput
    reason: NoteInput


class StockAvailabilityUpdate(Schema):
    store_id: UUID
    is_sold_here: bool


class StockLevelFigures(Schema):
    quantity: Quantity
    value: Money = Field(description="At the item's cost. Zero while the quantity is negative.")
    is_low: bool
    is_negative: bool
    is_sold_here: bool


class StockRow(StockLevelFigures):
    item_id: UUID
    name: str
    unit: ItemUnit
    min_stock: Quantity


class StockSummary(Schema):
    value: Money
    item_count: int
    low_count: int
    negative_count: int
    not_sold_count: int


class StoreStockLevel(StockLevelFigures):
    store_id: UUID
    incoming_quantity: Quantity = Field(description="In transfers on their way to the store.")


class ItemStockResponse(Schema):
    item_id: UUID
    name: str
    unit: ItemUnit
    cost: Money
    min_stock: Quantity
    levels: list[StoreStockLevel]


class StockAdjustmentResponse(Schema):
    id: UUID
    store_id: UUID
    item_id: UUID
    delta: Quantity
    reason: str
    member_id: UUID
    at: datetime


class StockMovementResponse(Schema):
    id: UUID
    store_id: UUID
    item_id: UUID
    delta: Quantity
    kind: StockMovementKind
    ref_id: UUID
    document_type: StockDocumentType | None = Field(description="The resource that `refId` names.")
    document_number: str | None
    reason: str | None
    member_name: str | None
    at: datetime
