"""Reading of the EAN-13 codes that scales print, with a PLU and a weight or a price."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal, Self

from pydantic import Field, model_validator

from kilotill.core.schemas import Schema
from kilotill.labels.errors import TooFewValueDigitsError, TooManyPriceDecimalsError

EAN_13_PATTERN = re.compile(r"[0-9]{13}")
DATA_DIGIT_COUNT = 12
MIN_VALUE_DIGIT_COUNT = 4
MAX_PRICE_DECIMALS = 2


class LabelLayout(Schema):
    """The digits of a code: prefix, PLU, an optional verifier, the value and the check digit."""

    prefix: str = Field(pattern=r"^(02|2[0-9]?)$")
    plu_digits: int = Field(ge=3, le=6)
    has_verifier: bool
    value_type: Literal["weight", "price"]
    decimals: int = Field(ge=0, le=3)

    @model_validator(mode="after")
    def check_value_digits(self) -> Self:
        digit_count = DATA_DIGIT_COUNT - len(self.prefix) - self.plu_digits - self.has_verifier
        if digit_count < MIN_VALUE_DIGIT_COUNT:
            raise TooFewValueDigitsError(digit_count=digit_count, minimum=MIN_VALUE_DIGIT_COUNT)
        if self.value_type == "price" and self.decimals > MAX_PRICE_DECIMALS:
            raise TooManyPriceDecimalsError(decimals=self.decimals, maximum=MAX_PRICE_DECIMALS)
        return self


@dataclass(frozen=True)
class LabelReading:
    plu: int
    value_type: Literal["weight", "price"]
    value: Decimal


def has_valid_check_digit(barcode: str) -> bool:
    weighted_sum = sum(int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(barcode))
    return weighted_sum % 10 == 0


def read_scale_label(barcode: str, layouts: Iterable[LabelLayout]) -> LabelReading | None:
    """Read `barcode` with the layout of the longest matching prefix, if there is one."""
    if not EAN_13_PATTERN.fullmatch(barcode) or not has_valid_check_digit(barcode):
        return None
    matches = [layout for layout in layouts if barcode.startswith(layout.prefix)]
    if not matches:
        return None

    layout = max(matches, key=lambda match: len(match.prefix))
    plu_end = len(layout.prefix) + layout.plu_digits
    value_digits = barcode[plu_end + layout.has_verifier : -1]
    return LabelReading(
        plu=int(barcode[len(layout.prefix) : plu_end]),
        value_type=layout.value_type,
        value=Decimal(value_digits).scaleb(-layout.decimals),
    )
