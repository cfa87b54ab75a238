"""CSV lines that open correctly in a spreadsheet set to the user's language.

A year of tickets has millions of cells. Formatting them in Python would occupy the API process for
seconds, so PostgreSQL returns finished lines.
"""

import csv
from collections.abc import Iterable
from typing import Any

from babel.numbers import get_decimal_symbol
from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Enum,
    Integer,
    Numeric,
    String,
    Text,
    case,
    func,
)

from kilotill.core.csv_export import FORMULA_PREFIXES, TEXT_MARKER
from kilotill.core.translation import Language
from kilotill.exports.texts import ENUM_NAMES

DELIMITERS = {"en": ",", "es": ";"}


def build_csv_line(
    columns: Iterable[ColumnElement[Any]], *, language: Language, time_zone: str
) -> ColumnElement[str]:
    cells = [
        func.coalesce(_build_cell(column, language=language, time_zone=time_zone), "")
        for column in columns
    ]
    return func.concat_ws(DELIMITERS[language], *cells, type_=Text) + csv.excel.lineterminator


def _build_cell(
    column: ColumnElement[Any], *, language: Language, time_zone: str
) -> ColumnElement[str]:
    match column.type:
        case Enum(enums=values):
            names = {
                member.value: name.format_text(language, {})
                for member, name in ENUM_NAMES.items()
                if member in values
            }
            return case(names, value=column.cast(Text))
        case String():
            return _build_text_cell(column, delimiter=DELIMITERS[language])
        case Integer() | Numeric():
            return func.replace(column.cast(Text), ".", get_decimal_symbol(language))
        case Date():
            return func.to_char(column, "YYYY-MM-DD")
        case DateTime():
            # Spreadsheets of every language read this form, but none reads an offset.
            return func.to_char(func.timezone(time_zone, column), "YYYY-MM-DD HH24:MI")
    raise TypeError(f"unsupported export column: type={column.type!r} column={column}")


def _build_text_cell(column: ColumnElement[str], *, delimiter: str) -> ColumnElement[str]:
    is_formula = func.left(func.ltrim(column, TEXT_MARKER), 1).in_(FORMULA_PREFIXES)
    cell = case((is_formula, func.concat(TEXT_MARKER, column)), else_=column)
    quoted_cell = func.concat('"', func.replace(cell, '"', '""'), '"')
    return case((column.regexp_match(f'["\r\n{delimiter}]'), quoted_cell), else_=cell)
