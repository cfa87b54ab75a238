"""An export is a query whose columns have headings."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select, SQLColumnExpression, select

from kilotill.core.translation import Translation

# The expression's SQL type selects its format, so a function of unknown type needs `type_`.
ExportColumn = tuple[Translation, SQLColumnExpression[Any]]


@dataclass(frozen=True)
class ExportTable:
    columns: Sequence[ExportColumn]
    # Built by `select_columns(columns)`.
    statement: Select[*tuple[Any, ...]]


def select_columns(columns: Sequence[ExportColumn]) -> Select[*tuple[Any, ...]]:
    return select(*(expression for _, expression in columns))
