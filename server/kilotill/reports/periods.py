"""Calendar arithmetic on inclusive ranges of local dates."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

ONE_DAY = timedelta(days=1)


class Grouping(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


@dataclass(frozen=True)
class Period:
    from_date: date
    to_date: date

    @property
    def day_count(self) -> int:
        return (self.to_date - self.from_date).days + 1


def split_period(period: Period, grouping: Grouping) -> list[Period]:
    """Split `period` into days, weeks from Monday or months. The outer groups are clipped to it."""
    groups = []
    from_date = period.from_date
    while from_date <= period.to_date:
        to_date = min(_get_group_end(from_date, grouping), period.to_date)
        groups.append(Period(from_date, to_date))
        from_date = to_date + ONE_DAY
    return groups


def get_previous_period(period: Period) -> Period:
    """Return as many preceding months if `period` is whole months, and otherwise as many days."""
    first, last = period.from_date, period.to_date
    if first.day == 1 and last == _get_group_end(last, Grouping.MONTH):
        month_count = (last.year - first.year) * 12 + last.month - first.month + 1
        year, month_index = divmod(first.year * 12 + first.month - 1 - month_count, 12)
        return Period(date(year, month_index + 1, 1), first - ONE_DAY)
    return Period(first - timedelta(days=period.day_count), first - ONE_DAY)


def _get_group_end(day: date, grouping: Grouping) -> date:
    match grouping:
        case Grouping.DAY:
            return day
        case Grouping.WEEK:
            return day + timedelta(days=6 - day.weekday())
        case Grouping.MONTH:
            return day.replace(day=monthrange(day.year, day.month)[1])
