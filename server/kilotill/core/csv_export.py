"""CSV that opens correctly in a spreadsheet set to the user's language."""

import csv
import io
from collections.abc import Iterable, Sequence
from decimal import Decimal

from babel.numbers import get_decimal_symbol

from kilotill.core.translation import Language

CSV_MEDIA_TYPE = "text/csv; charset=utf-8"
# Excel reads a file without it in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
DELIMITERS = {"en": ",", "es": ";"}
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
TEXT_MARKER = "'"


def format_csv_rows(rows: Iterable[Sequence[object]], language: Language) -> str:
    """Format rows of text, numbers, dates and `None`. A file starts with `BYTE_ORDER_MARK`."""
    decimal_symbol = get_decimal_symbol(language)
    output = io.StringIO()
    csv.writer(output, delimiter=DELIMITERS[language]).writerows(
        [_format_cell(value, decimal_symbol) for value in row] for row in rows
    )
    return output.getvalue()


def _format_cell(value: object, decimal_symbol: str) -> object:
    if isinstance(value, Decimal):
        return f"{value:zf}".replace(".", decimal_symbol)
    if isinstance(value, str) and value.lstrip(TEXT_MARKER).startswith(FORMULA_PREFIXES):
        return TEXT_MARKER + value
    return value
