"""Reads a row's cells as typed values. Each error names the row, the column and the value."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import TypeVar, get_args

from pydantic import ValidationError

from kilotill.core.csv_export import FORMULA_PREFIXES, TEXT_MARKER
from kilotill.core.schemas import Schema
from kilotill.core.translation import Language, Translation
from kilotill.core.validation import NOT_A_NUMBER, NOT_AN_INTEGER, build_validation_response
from kilotill.imports import row_errors
from kilotill.imports.cells import Cell, SourceRow, normalize_keyword
from kilotill.imports.headers import GRAM_WORDS, KILOGRAM_WORDS
from kilotill.imports.numbers import CURRENCY_NAMES, SCIENTIFIC_NOTATION, split_number
from kilotill.imports.row_errors import RowError
from kilotill.imports.schemas import ImportField, ImportMapping
from kilotill.imports.tables import Table

ValueT = TypeVar("ValueT")
SchemaT = TypeVar("SchemaT", bound=Schema)

COUNT_WORDS = {"u", "ud", "uds", "un", "unit", "units", "unidad", "unidades", "ea", "each"} | {
    "pc", "pcs", "piece", "pieces", "pieza", "piezas"
}  # fmt: skip
QUANTITY_UNITS = GRAM_WORDS | KILOGRAM_WORDS | COUNT_WORDS
NULL_MARKERS = {"", "-", "--", "–", "—", "n/a", "#n/a", "na", "null", "none", "nan", "n/d"} | {
    "- €", "$ -", "£ -"  # Excel's accounting format.
}  # fmt: skip
BOOLEANS = {
    **dict.fromkeys(["y", "yes", "s", "si", "true", "verdadero", "1", "x"], True),
    **dict.fromkeys(["n", "no", "false", "falso", "0"], False),
}
MAX_QUOTED_LENGTH = 40

TEXT_FORMULA = re.compile(r'="(.*)"')
ZERO_DECIMALS = re.compile(r"^(\d+(?:[., ]\d{3})*)[.,]0{1,2}$")
GROUPED_INTEGER = re.compile(r"\d{1,20}|[1-9]\d{0,2}([., ]\d{3}){1,5}", re.ASCII)
# A replacement character, UTF-8 that was saved again as Windows-1252, or a failed formula.
DAMAGED_TEXT = re.compile(r"\ufffd|Ã[\xa1-\xbf]|^#(REF!|NAME\?|VALUE!|DIV/0!|##+)$")


@dataclass(frozen=True, slots=True)
class RowReader:
    table: Table
    mapping: ImportMapping
    row: SourceRow

    def check_alignment(self) -> None:
        if self.row.number in self.table.shifted_row_numbers:
            raise RowError(row_errors.EXTRA_CELLS, row_number=self.row.number)
        if self.row.number == self.table.truncated_row_number:
            raise RowError(row_errors.TRUNCATED_ROW, row_number=self.row.number)

    def get_cell(self, field: ImportField) -> Cell:
        return self.row.get_cell(self.mapping.columns.get(field))

    def get_header(self, field: ImportField) -> str:
        index = self.mapping.columns.get(field)
        return "" if index is None else self.table.headers[index]

    def is_blank(self, field: ImportField) -> bool:
        return str(self.get_cell(field)).lower() in NULL_MARKERS

    def build_error(
        self, field: ImportField, message: Translation | dict[str, str], **parameters: object
    ) -> RowError:
        value = str(self.get_cell(field))[:MAX_QUOTED_LENGTH]
        prefix = row_errors.CELL_PREFIX if value else row_errors.EMPTY_CELL_PREFIX
        prefixes = prefix.format_texts(
            row_number=self.row.number, header=self.get_header(field), value=value
        )
        causes = RowError(message, **parameters).messages
        return RowError({language: prefixes[language] + text for language, text in causes.items()})

    def read_text(self, field: ImportField) -> str | None:
        text = str(self.get_cell(field))
        if DAMAGED_TEXT.search(text):
            raise self.build_error(field, row_errors.DAMAGED_TEXT)
        if formula := TEXT_FORMULA.fullmatch(text):
            return formula[1] or None
        if text.lstrip(TEXT_MARKER).startswith(FORMULA_PREFIXES):
            return text.removeprefix(TEXT_MARKER)
        return text or None

    def read_code(self, field: ImportField) -> str | None:
        """Read an identifier, keeping its leading zeros."""
        if self.is_blank(field):
            return None
        code = (self.read_text(field) or "").removeprefix(TEXT_MARKER)
        if SCIENTIFIC_NOTATION.fullmatch(code):
            raise self.build_error(field, row_errors.DAMAGED_CODE)
        # A column formatted as a number gets decimals and thousands separators.
        code = ZERO_DECIMALS.sub(r"\1", code)
        return normalize_keyword(code) if GROUPED_INTEGER.fullmatch(code) else code or None

    def read_integer(self, field: ImportField) -> int | None:
        code = self.read_code(field)
        if code and not GROUPED_INTEGER.fullmatch(code):
            raise self.build_error(field, NOT_AN_INTEGER)
        return int(code) if code else None

    def read_keyword(
        self, field: ImportField, values: Mapping[str, ValueT], message: Translation
    ) -> ValueT | None:
        if self.is_blank(field):
            return None
        keyword = normalize_keyword(self.get_cell(field))
        if keyword not in values:
            raise self.build_error(field, message)
        return values[keyword]

    def read_boolean(self, field: ImportField) -> bool | None:
        return self.read_keyword(field, BOOLEANS, row_errors.UNKNOWN_ANSWER)

    def read_money(self, field: ImportField) -> Decimal | None:
        if self.is_blank(field):
            return None
        value, unit = self._read_number(field, CURRENCY_NAMES)
        if unit or self.mapping.money_unit != "cents":
            return value
        if value % 1:
            raise self.build_error(field, row_errors.FRACTIONAL_CENTS)
        return value / 100

    def read_quantity(self, field: ImportField, *, is_in_grams: bool = False) -> Decimal | None:
        """Read kilograms or a count. A unit in the cell overrides `is_in_grams`."""
        if self.is_blank(field):
            return None
        value, unit = self._read_number(field, QUANTITY_UNITS)
        return value / 1000 if unit in GRAM_WORDS or (is_in_grams and not unit) else value

    def read_percentage(self, field: ImportField) -> Decimal | None:
        if self.is_blank(field):
            return None
        value, unit = self._read_number(field, {"%"})
        if 0 < value < 1 and not unit and "%" not in self.get_header(field):
            raise self.build_error(field, row_errors.FRACTIONAL_TAX_RATE)
        return value

    def validate_values(
        self, schema: type[SchemaT], values: Mapping[ImportField, object]
    ) -> SchemaT:
        """Apply the API's own limits to the values that are present."""
        try:
            return schema.model_validate(
                {field.value: value for field, value in values.items() if value is not None}
            )
        except ValidationError as error:
            detail = error.errors()[0]
            field = ImportField(str(detail["loc"][0]))
            messages = {
                language: (build_validation_response([detail], language).fields or {})[field]
                for language in get_args(Language)
            }
            raise self.build_error(field, messages) from error

    def _read_number(self, field: ImportField, units: set[str]) -> tuple[Decimal, str]:
        number = split_number(self.get_cell(field))
        if number is None:
            raise self.build_error(field, NOT_A_NUMBER)
        if number.unit and number.unit not in units:
            raise self.build_error(field, row_errors.UNEXPECTED_UNIT, unit=number.unit)
        return number.get_value(self.mapping.decimal_separator), number.unit
