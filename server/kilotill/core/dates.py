from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression


def get_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_day_start(day: date, time_zone: str) -> datetime:
    """Return the first instant of `day` in `time_zone`, in UTC."""
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def get_day_end(day: date, time_zone: str) -> datetime:
    """Return the exclusive end of `day` in `time_zone`, in UTC."""
    return get_day_start(day + timedelta(days=1), time_zone)


def build_date_conditions(
    instant_column: SQLColumnExpression[Any],
    *,
    from_date: date | None,
    to_date: date | None,
    time_zone: str,
) -> list[ColumnElement[bool]]:
    """Restrict `instant_column` to inclusive local dates, in a form that can use an index."""
    conditions = []
    if from_date:
        conditions.append(instant_column >= get_day_start(from_date, time_zone))
    if to_date:
        conditions.append(instant_column < get_day_end(to_date, time_zone))
    return conditions
