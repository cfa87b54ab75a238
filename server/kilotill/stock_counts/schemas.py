from datetime import datetime
from uuid import UUID

from pydantic import Field

from kilotill.core.inputs import SearchInput, StockLevelInput
from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import Money, Quantity, Schema
from kilotill.items.models import ItemUnit
from kilotill.stock_counts.models import StockCountStatus


class StockCountCreate(Schema):
    store_id: UUID
    category_id: UUID | None = Field(default=None, description="Omit it to count every item.")


class StockCountLineInput(Schema):
    quantity: StockLevelInput


class StockCountListQuery(PageQuery):
    store_id: UUID | None = None


class StockCountLineListQuery(PageQuery):
    search: SearchInput = ""
    is_counted: bool | None = None


class StockCountResponse(Schema):
    id: UUID
    store_id: UUID
    category_id: UUID | None
    category_name: str | None
    status: StockCountStatus
    started_by_name: str
    started_at: datetime
    closed_at: datetime | None
    counted_item_count: int
    variance_value: Money | None = Field(description="In a list, null unless confirmed.")


class StockCountDetail(StockCountResponse):
    item_count: int
    variance_value: Money
    shortage_value: Money
    surplus_value: Money


class StockCountLineResponse(Schema):
    """An item of the count. The other fields are null until it has been counted."""

    item_id: UUID
    name: str
    unit: ItemUnit
    quantity: Quantity | None
    counted_at: datetime | None
    expected_quantity: Quantity | None = Field(description="The stock at `countedAt`.")
    delta: Quantity | None
    variance_value: Money | None
