import re
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, ConfigDict, Field

from kilotill.core.inputs import (
    AmountInput,
    CodeInput,
    NameInput,
    NoteInput,
    PriceInput,
    QuantityInput,
)
from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import ErrorResponse, Money, Quantity, Schema
from kilotill.items.models import ItemUnit
from kilotill.items.schemas import PluInput
from kilotill.sales.models import SaleMethod
from kilotill.scales.errors import InvalidTicketTimeError
from kilotill.scales.models import ScaleTicketStatus
from kilotill.stores.models import PaymentPoint

MAX_TICKET_COUNT = 5000
TICKET_TIME_PREFIX = re.compile(r"20\d\d-\d\d-\d\d[Tt ]\d\d:\d\d")


def check_ticket_time(value: object) -> object:
    """Refuse the bare dates and numbers that pydantic would also read as instants."""
    if not TICKET_TIME_PREFIX.match(str(value)):
        raise InvalidTicketTimeError
    return value


class ScaleTicketInput(Schema):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    store_id: UUID = Field(description="May be omitted with `X-Scale-Key`.")
    plu: PluInput
    weight_kg: QuantityInput = Field(description="The count, for an item sold by the unit.")
    price: PriceInput
    total: AmountInput
    at: Annotated[datetime, BeforeValidator(check_ticket_time)] = Field(
        description="Without an offset, it is in the business's time zone."
    )
    terminal_ref: NameInput = ""
    method: Literal["cash", "card"] | None = None
    ticket_number: CodeInput | None = None


class ScaleTicketError(ErrorResponse):
    index: int = Field(description="The record's zero-based index in the request.")


class ScaleTicketBatchResponse(Schema):
    matched_count: int
    unmatched_count: int
    duplicate_count: int
    held_count: int = Field(description="Waiting for the owner to choose the payment point.")
    kept_count: int = Field(description="Stored without a sale: customers pay at the counter.")
    future_count: int = Field(
        description="New tickets dated after today. Their sales are at the time of arrival."
    )
    errors: list[ScaleTicketError]


class ScaleTicketListQuery(PageQuery):
    status: ScaleTicketStatus | None = None
    store_id: UUID | None = None
    plu: PluInput | None = None


class StorePageQuery(PageQuery):
    store_id: UUID


class ScaleTicketResponse(Schema):
    id: UUID
    store_id: UUID
    plu: int
    weight_kg: Quantity
    price: Money
    total: Money
    at: datetime
    has_future_date: bool = Field(description="`at` was after the day on which it arrived.")
    terminal_ref: str
    ticket_number: str | None
    method: SaleMethod | None
    status: ScaleTicketStatus
    item_id: UUID | None
    sale_id: UUID | None
    dismiss_reason: str | None


class ScaleTicketResolution(Schema):
    include_same_plu: bool = Field(
        default=False, description="Also resolves every other unmatched ticket with this PLU."
    )


class ScaleTicketMatch(ScaleTicketResolution):
    item_id: UUID
    save_plu: bool = Field(
        default=False, description="Stores the PLU on the item, and implies `includeSamePlu`."
    )


class ScaleTicketDismissal(ScaleTicketResolution):
    reason: NoteInput


class UnmatchedPluResponse(Schema):
    plu: int
    ticket_count: int
    total: Money
    latest_ticket_id: UUID
    latest_price: Money
    latest_at: datetime
    item_id: UUID | None = Field(description="The item that has this PLU now.")
    item_name: str | None
    item_unit: ItemUnit | None
    weighed_ticket_count: int = Field(description="Tickets that no item sold by the unit can take.")


class HeldStoreResponse(Schema):
    id: UUID
    name: str
    payment_point: PaymentPoint | None
    ticket_count: int


class ScalePriceDifference(Schema):
    ticket_id: UUID
    terminal_ref: str
    at: datetime
    plu: int
    scale_price: Money
    item_id: UUID
    name: str
    unit: ItemUnit
    price: Money


class PaymentPointChoice(Schema):
    store_id: UUID
    payment_point: PaymentPoint


class ScaleKeyCreate(Schema):
    store_id: UUID
    name: NameInput


class ScaleKeyResponse(Schema):
    id: UUID
    store_id: UUID
    name: str
    secret_suffix: str
    created_at: datetime
    last_used_at: datetime | None
    revoked_at: datetime | None


class CreatedScaleKey(ScaleKeyResponse):
    key: str = Field(description="The value for `X-Scale-Key`. It cannot be read again.")


class ScaleOverview(Schema):
    payment_point: PaymentPoint | None
    keys: list[ScaleKeyResponse]
    latest_tickets: list[ScaleTicketResponse] = Field(description="One per terminal, up to 50.")
    unmatched_count: int = Field(description="Of every store, like the list of unmatched PLUs.")
    held_count: int
    price_difference_count: int
