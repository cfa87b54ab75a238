"""Field types of request bodies. Each states its limits and normalises its value."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    Field,
    StringConstraints,
    ValidationInfo,
    field_validator,
)

from kilotill.core.errors import AppError
from kilotill.core.money import round_money, round_quantity
from kilotill.core.schemas import Schema
from kilotill.core.translation import Translation

MAX_PRICE = Decimal("9999999.99")
MAX_AMOUNT = Decimal("999999999.99")
MAX_QUANTITY = Decimal("99999")

CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")


class FieldValueError(AppError, ValueError):
    """Raised in a pydantic validator, which reports it at the field being validated."""


class ControlCharacterError(FieldValueError):
    code = "control_character"
    user_message = Translation(
        en="This text has a hidden character that can't be saved. Type it again.",
        es="Este texto tiene un carácter oculto que no se puede guardar. Escríbelo de nuevo.",
    )


class ZeroValueError(FieldValueError):
    code = "zero_value"
    user_message = Translation(en="This can't be zero.", es="No puede ser cero.")


class ReversedDateRangeError(FieldValueError):
    code = "reversed_date_range"
    user_message = Translation(
        en="The last day can't be before the first.",
        es="El último día no puede ser anterior al primero.",
    )


def reject_control_characters(text: str) -> str:
    if CONTROL_CHARACTERS.search(text):
        raise ControlCharacterError
    return text


def reject_zero(value: Decimal) -> Decimal:
    if value == 0:
        raise ZeroValueError
    return value


PRINTABLE = AfterValidator(reject_control_characters)
NON_ZERO = AfterValidator(reject_zero)
AS_MONEY = AfterValidator(round_money)
AS_QUANTITY = AfterValidator(round_quantity)


def limit_text(max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=1, max_length=max_length)


CodeInput = Annotated[str, limit_text(40), PRINTABLE]
NameInput = Annotated[str, limit_text(80), PRINTABLE]
NoteInput = Annotated[str, limit_text(200), PRINTABLE]
SearchInput = Annotated[str, StringConstraints(strip_whitespace=True, max_length=80), PRINTABLE]

PriceInput = Annotated[Decimal, Field(ge=Decimal("0.01"), le=MAX_PRICE, decimal_places=2), AS_MONEY]
CostInput = Annotated[Decimal, Field(ge=0, le=MAX_PRICE, decimal_places=2), AS_MONEY]
AmountInput = Annotated[Decimal, Field(ge=0, le=MAX_AMOUNT, decimal_places=2), AS_MONEY]
SignedAmountInput = Annotated[
    Decimal, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT, decimal_places=2), AS_MONEY, NON_ZERO
]
QuantityInput = Annotated[
    Decimal, Field(ge=Decimal("0.001"), le=MAX_QUANTITY, decimal_places=3), AS_QUANTITY
]
StockLevelInput = Annotated[Decimal, Field(ge=0, le=MAX_QUANTITY, decimal_places=3), AS_QUANTITY]
TaxRateInput = Annotated[Decimal, Field(ge=0, le=100, decimal_places=3), AS_QUANTITY]

DateInput = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]
InstantInput = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]


class DateRangeQuery(Schema):
    """Inclusive dates in the business's time zone. An omitted end is unbounded."""

    from_date: DateInput | None = Field(default=None, alias="from")
    to_date: DateInput | None = Field(default=None, alias="to")

    @field_validator("to_date")
    @classmethod
    def check_date_order(cls, to_date: date | None, info: ValidationInfo) -> date | None:
        from_date = info.data.get("from_date")
        if from_date and to_date and to_date < from_date:
            raise ReversedDateRangeError(from_date=from_date, to_date=to_date)
        return to_date
