"""Numbers as people and spreadsheets write them."""

import re
from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache

from babel.numbers import list_currencies

from kilotill.imports.cells import Cell
from kilotill.imports.schemas import DecimalSeparator

CURRENCY_NAMES = {"€", "$", "£", "¥", "euro", "euros", *map(str.lower, list_currencies())}
NUMBER = re.compile(
    r"(?P<sign>[-+−(])? ?(?P<prefix>[€$£¥]|[a-z]{3})? ?(?P<inner_sign>[-−])?"
    r"(?P<digits>[\d.,' \u2019]{0,24}\d) ?(?P<suffix>[€$£¥%]|[a-z]{1,10})?\.?"
    r"(?: ?/ ?(?:kg|kilo|ud|unidad|unit)\.?)?\)?",
    re.ASCII,
)
DIGIT_PATTERNS: dict[DecimalSeparator, re.Pattern[str]] = {
    ".": re.compile(r"(\d*|[1-9]\d{0,2}(?:[,' \u2019]\d{3})+)(?:\.(\d+))?"),
    ",": re.compile(r"(\d*|[1-9]\d{0,2}(?:[.' \u2019]\d{3})+)(?:,(\d+))?"),
}
SCIENTIFIC_NOTATION = re.compile(r"-?\d([.,]\d+E[-+]?|E[-+])\d\d?", re.IGNORECASE)
MAX_MAGNITUDE = 15


@dataclass(frozen=True, slots=True)
class WrittenNumber:
    """A cell's value under each decimal separator that fits it: "1.250" has two readings."""

    readings: dict[DecimalSeparator, Decimal]
    unit: str = ""

    @property
    def is_ambiguous(self) -> bool:
        return len(set(self.readings.values())) > 1

    @property
    def has_currency(self) -> bool:
        return self.unit in CURRENCY_NAMES

    def get_value(self, separator: DecimalSeparator | None) -> Decimal:
        return self.readings.get(separator or ".", next(iter(self.readings.values())))


def split_number(cell: Cell) -> WrittenNumber | None:
    """Return the cell's readings and unit, or None if it is not a number."""
    if isinstance(cell, str):
        return _split_text(cell)
    is_usable = cell.is_finite() and cell.adjusted() < MAX_MAGNITUDE
    return WrittenNumber({".": cell, ",": cell}) if is_usable else None


def has_decimal_places(value: Decimal) -> bool:
    """Tell "12.00" from "12"."""
    return value.as_tuple().exponent != 0


@lru_cache(maxsize=2**14)
def _split_text(text: str) -> WrittenNumber | None:
    if SCIENTIFIC_NOTATION.fullmatch(text):
        return split_number(Decimal(format(Decimal(text.replace(",", ".")).normalize(), "f")))
    match = NUMBER.fullmatch(text.lower().removeprefix("'"))
    if not match or (match["prefix"] and match["suffix"]):
        return None
    sign = "-" if match["inner_sign"] or match["sign"] not in (None, "+") else ""
    readings = {}
    for separator, pattern in DIGIT_PATTERNS.items():
        if parts := pattern.fullmatch(match["digits"]):
            whole_digits = re.sub(r"\D", "", parts[1])
            readings[separator] = Decimal(f"{sign}{whole_digits}.{parts[2] or ''}")
    return WrittenNumber(readings, match["prefix"] or match["suffix"] or "") if readings else None
