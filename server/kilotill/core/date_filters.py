from datetime import date

from sqlalchemy import ColumnElement, SQLColumnExpression

from kilotill.core.inputs import DateRangeQuery


def build_day_conditions(
    date_column: SQLColumnExpression[date], period: DateRangeQuery
) -> list[ColumnElement[bool]]:
    """Restrict a calendar date column to the inclusive `period`."""
    conditions = []
    if period.from_date:
        conditions.append(date_column >= period.from_date)
    if period.to_date:
        conditions.append(date_column <= period.to_date)
    return conditions
