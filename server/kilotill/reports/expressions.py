"""SQL arithmetic. PostgreSQL rounds `numeric` ties away from zero, as `round_money` does."""

from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Numeric, SQLColumnExpression, func


def build_sum(column: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Sum `column`, giving zero for no rows."""
    return func.coalesce(func.sum(column), 0)


def build_rounded_sum(column: SQLColumnExpression[Any]) -> ColumnElement[Decimal]:
    return func.round(build_sum(column), 2)


def build_ratio(
    dividend: SQLColumnExpression[Any], divisor: SQLColumnExpression[Any], *, scale: int = 2
) -> ColumnElement[Decimal]:
    """Divide and round to `scale` decimals, giving null for a zero `divisor`."""
    return func.round(dividend / func.nullif(divisor, 0).cast(Numeric), scale)


def build_percentage(
    part: SQLColumnExpression[Any], whole: SQLColumnExpression[Any]
) -> ColumnElement[Decimal]:
    return build_ratio(part * 100, whole, scale=1)
