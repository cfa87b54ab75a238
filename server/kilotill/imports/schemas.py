from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from kilotill.core.inputs import NameInput
from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import Money, Quantity, Schema
from kilotill.core.translation import Language
from kilotill.imports.models import ImportJob, ImportKind, ImportRow, ImportStatus, RowAction
from kilotill.items.models import ItemUnit

MAX_FILE_MEGABYTES = 20
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 2**20
MAX_ROW_COUNT = 100_000
MAX_COLUMN_COUNT = 250

DateOrder = Literal["dayFirst", "monthFirst", "yearFirst"]
DecimalSeparator = Literal[".", ","]
MoneyUnit = Literal["units", "cents"]
WeightUnit = Literal["kg", "g"]


class ImportField(StrEnum):
    NAME = "name"
    VARIATION = "variation"
    CATEGORY = "category"
    UNIT = "unit"
    SOLD_BY_WEIGHT = "soldByWeight"
    PRICE = "price"
    COST = "cost"
    TAX_RATE = "taxRate"
    BARCODE = "barcode"
    PLU = "plu"
    SKU = "sku"
    MIN_STOCK = "minStock"
    STOCK = "stock"
    ARCHIVED = "archived"
    WEIGHT = "weightKg"
    COUNT = "unitCount"
    TOTAL = "total"
    DATE = "at"
    TIME = "time"
    TERMINAL = "terminalRef"
    METHOD = "method"
    TICKET_NUMBER = "ticketNumber"
    STORE = "storeId"
    VOIDED = "voided"
    REFUND = "refund"


class ImportMapping(Schema):
    """How to read a file. What is omitted is derived from the file, or else asked."""

    columns: dict[ImportField, Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)] | None] = Field(
        default_factory=dict, description="Zero-based column indexes; null ignores the field."
    )
    weight_unit: WeightUnit | None = None
    money_unit: MoneyUnit | None = None
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    default_unit: ItemUnit | None = None
    default_terminal_ref: NameInput | None = None
    replaces_stock: bool = Field(
        default=False, description="Also sets the stock of items that already have movements."
    )


class ImportTarget(Schema):
    kind: ImportKind
    store_id: UUID


class ImportUpload(ImportTarget):
    file: UploadFile


class ImportUpdate(Schema):
    mapping: ImportMapping


class ImportListQuery(PageQuery):
    kind: ImportKind | None = None
    store_id: UUID | None = None


class ImportRowQuery(PageQuery):
    action: RowAction | None = None
    has_warning: bool = False


class ImportColumn(Schema):
    header: str
    sample: str
    is_read: bool


class ImportRowCounts(Schema):
    create: int = 0
    update: int = 0
    hold: int = 0
    skip: int = 0
    error: int = 0
    warning: int = Field(default=0, description="Rows, of any action, that have a warning.")


class ImportResponse(Schema):
    id: UUID
    store_id: UUID
    kind: ImportKind
    status: ImportStatus
    file_name: str
    created_at: datetime
    confirmed_at: datetime | None
    columns: list[ImportColumn]
    mapping: ImportMapping
    row_counts: ImportRowCounts
    applicable_count: int
    applied_count: int
    questions: dict[str, str] = Field(
        default_factory=dict, description="By mapping path. Confirming needs all to be answered."
    )
    failure_message: str | None = None


class ImportRowValues(Schema):
    plu: int | None = None
    unit: ItemUnit | None = None
    price: Money | None = None
    weight_kg: Quantity | None = None
    total: Money | None = None
    at: datetime | None = None


class ImportRowResponse(Schema):
    row_number: int
    action: RowAction
    has_warning: bool
    title: str
    messages: list[str]
    record: ImportRowValues


class ImportAvailability(Schema):
    is_available: bool


class UploadLinkResponse(Schema):
    path: str = Field(description="To append to the API's address. The fragment is the token.")
    expires_at: datetime


class UploadLinkDetails(Schema):
    kind: ImportKind
    store_name: str


def build_import_response(job: ImportJob, language: Language) -> ImportResponse:
    response = ImportResponse.model_validate(job)
    response.questions = {path: texts[language] for path, texts in job.question_messages.items()}
    response.failure_message = job.failure_messages.get(language)
    return response


def build_row_response(row: ImportRow, language: Language) -> ImportRowResponse:
    messages = [texts[language] for texts in row.messages]
    return ImportRowResponse.model_validate({**vars(row), "messages": messages})
