from datetime import datetime
from uuid import UUID

from pydantic import Field

from kilotill.core.idempotency import IdempotentRequest
from kilotill.core.inputs import DateRangeQuery, NoteInput, PriceInput, QuantityInput, SearchInput
from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import Money, Quantity, Schema, TaxRate
from kilotill.items.models import ItemUnit
from kilotill.items.schemas import BarcodeInput
from kilotill.sales.models import SaleMethod, SaleSource, SaleStatus

MAX_LINE_COUNT = 200


class SaleLineInput(Schema):
    item_id: UUID
    quantity: QuantityInput
    price: PriceInput
    label_barcode: BarcodeInput | None = Field(None, description="The scanned scale label.")


class SaleCreate(IdempotentRequest):
    store_id: UUID
    method: SaleMethod
    customer_id: UUID | None = Field(None, description="Required for an account sale.")
    override_credit_limit: bool = Field(False, description="Has effect only for an owner.")
    lines: list[SaleLineInput] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class SaleVoid(Schema):
    reason: NoteInput
    is_cash_refunded: bool | None = Field(
        None, description="Required for a cash sale whose cash session is not open."
    )


class SaleFilters(DateRangeQuery):
    store_id: UUID | None = None
    member_id: UUID | None = None
    cash_session_id: UUID | None = None
    has_cash_session: bool | None = None
    customer_id: UUID | None = None
    method: SaleMethod | None = None
    source: SaleSource | None = None
    status: SaleStatus | None = None
    search: SearchInput = Field("", description="A ticket number or a ticket's short reference.")


class SaleListQuery(SaleFilters, PageQuery):
    pass


class TaxTotalResponse(Schema):
    rate: TaxRate
    base: Money
    tax: Money
    total: Money


class SaleLineResponse(Schema):
    item_id: UUID
    name: str
    unit: ItemUnit
    quantity: Quantity
    price: Money
    tax_rate: TaxRate
    line_total: Money


class OwnerSaleLineResponse(SaleLineResponse):
    cost: Money


class SaleResponseBase(Schema):
    id: UUID
    client_id: UUID
    store_id: UUID
    member_id: UUID | None
    member_name: str | None
    cash_session_id: UUID | None
    customer_id: UUID | None
    customer_name: str | None
    ticket_number: int
    reference: str
    total: Money
    taxes: list[TaxTotalResponse]
    method: SaleMethod
    status: SaleStatus
    source: SaleSource
    terminal_ref: str | None
    at: datetime
    void_reason: str | None
    voided_at: datetime | None


class SaleResponse(SaleResponseBase):
    """An employee's view: it has no costs or profit."""

    lines: list[SaleLineResponse]


class OwnerSaleResponse(SaleResponseBase):
    lines: list[OwnerSaleLineResponse]
    gross_profit: Money
    paid: Money
    approved_by: UUID | None
    device_time: datetime | None


class SalesSummary(Schema):
    """Totals of the completed sales that match the filters."""

    sales_total: Money
    ticket_count: int
