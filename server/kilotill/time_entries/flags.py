"""The 16 h rule. A flag is derived from the entry's times, so it does not depend on the worker."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, literal, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.dates import get_now
from kilotill.time_entries.clocking import add_time_entry_event
from kilotill.time_entries.models import MAX_UNREVIEWED_MINUTES, TimeEntry


def build_flagged_condition() -> ColumnElement[bool]:
    return or_(_build_overdue_condition(), _build_unreviewed_condition())


def build_counted_condition() -> ColumnElement[bool]:
    """Match the entries whose `minutes` count in totals and reports."""
    return and_(TimeEntry.clock_out.is_not(None), ~_build_unreviewed_condition())


async def notify_overdue_entries(db: AsyncSession) -> None:
    """Publish one event for each entry that has been open too long, so that open apps show it."""
    entries = await db.scalars(
        update(TimeEntry)
        .where(_build_overdue_condition(), TimeEntry.flag_notified_at.is_(None))
        .values(flag_notified_at=get_now())
        .returning(TimeEntry)
    )
    for entry in entries:
        add_time_entry_event(db, "timeEntry.flagged", entry=entry)


def _build_overdue_condition() -> ColumnElement[bool]:
    threshold = get_now() - timedelta(minutes=MAX_UNREVIEWED_MINUTES)
    return and_(TimeEntry.clock_out.is_(None), TimeEntry.clock_in < threshold)


def _build_unreviewed_condition() -> ColumnElement[bool]:
    return and_(
        TimeEntry.clock_out.is_not(None),
        # A prepared statement can use the partial index only if the limit is inlined.
        TimeEntry.minutes > literal(MAX_UNREVIEWED_MINUTES, literal_execute=True),
        TimeEntry.reviewed_at.is_(None),
    )
