from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kilotill.core.idempotency import OptionalIdempotentRequest
from kilotill.core.inputs import (
    CodeInput,
    CostInput,
    NameInput,
    PriceInput,
    SearchInput,
    StockLevelInput,
    TaxRateInput,
)
from kilotill.core.money import ZERO
from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import OMITTED, Money, PatchSchema, Quantity, Schema, TaxRate
from kilotill.items.errors import InvalidBarcodeError
from kilotill.items.models import ItemUnit

MAX_PLU = 999_999
UPC_A_LENGTH = 12


def normalize_barcode(barcode: str) -> str:
    """Pad UPC-A to EAN-13: Android scans it as 12 digits and iOS as 13."""
    return f"0{barcode}" if len(barcode) == UPC_A_LENGTH and barcode.isdecimal() else barcode


def check_barcode_characters(barcode: str) -> str:
    if not (barcode.isascii() and barcode.isprintable()):
        raise InvalidBarcodeError(barcode=barcode)
    return barcode


BarcodeInput = Annotated[
    CodeInput, AfterValidator(check_barcode_characters), AfterValidator(normalize_barcode)
]
PluInput = Annotated[int, Field(ge=1, le=MAX_PLU)]


class ItemCreate(OptionalIdempotentRequest):
    name: NameInput
    category_id: UUID
    unit: ItemUnit
    price: PriceInput
    cost: CostInput = ZERO
    tax_rate: TaxRateInput | None = Field(None, description="Defaults to the business's rate.")
    barcode: BarcodeInput | None = None
    plu: PluInput | None = None
    min_stock: StockLevelInput = ZERO


class ItemUpdate(PatchSchema):
    name: NameInput = OMITTED
    category_id: UUID = OMITTED
    unit: ItemUnit = OMITTED
    price: PriceInput = OMITTED
    cost: CostInput = OMITTED
    tax_rate: TaxRateInput = OMITTED
    barcode: BarcodeInput | None = OMITTED
    plu: PluInput | None = OMITTED
    min_stock: StockLevelInput = OMITTED
    active: bool = OMITTED


class ItemListQuery(PageQuery):
    search: SearchInput = Field("", description="Words of the name, a PLU or a barcode.")
    category_id: UUID | None = None
    store_id: UUID | None = Field(None, description="Adds `stockQuantity` and `isSoldHere`.")
    active: bool = True


class ItemResponse(Schema):
    id: UUID
    business_id: UUID
    category_id: UUID
    name: str
    unit: ItemUnit
    price: Money
    cost: Money
    tax_rate: TaxRate
    barcode: str | None
    plu: int | None
    min_stock: Quantity
    active: bool


class ItemListRow(ItemResponse):
    stock_quantity: Quantity | None
    is_sold_here: bool | None
