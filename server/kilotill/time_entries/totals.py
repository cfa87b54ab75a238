"""Hours worked. An entry belongs to the day on which it started, in the business's time zone."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Date, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.dates import build_date_conditions, get_local_date, get_now
from kilotill.members.models import Member
from kilotill.members.service import get_visible_member
from kilotill.time_entries.flags import build_counted_condition
from kilotill.time_entries.models import TimeEntry
from kilotill.time_entries.schemas import MemberPeriodQuery, TimeSummary, WeeklyTotal, WeeklyTotals


async def get_summary(db: AsyncSession, *, viewer: Member, member_id: UUID | None) -> TimeSummary:
    member = await get_visible_member(db, viewer=viewer, member_id=member_id)
    time_zone = viewer.business.time_zone
    today = get_local_date(get_now(), time_zone)
    week_start = today - timedelta(days=today.weekday())

    # One statement, so that a parallel clock-out cannot appear both open and in the totals.
    is_counted = _build_period_condition(week_start, today, time_zone)
    result = await db.scalars(
        select(TimeEntry).where(
            TimeEntry.business_id == member.business_id,
            TimeEntry.member_id == member.id,
            is_counted | TimeEntry.clock_out.is_(None),
        )
    )
    entries = result.all()
    today_entries = [
        entry for entry in entries if get_local_date(entry.clock_in, time_zone) == today
    ]
    return TimeSummary(
        open_entry=next((entry for entry in entries if entry.clock_out is None), None),
        date=today,
        week_start=week_start,
        today_minutes=sum(entry.minutes or 0 for entry in today_entries),
        week_minutes=sum(entry.minutes or 0 for entry in entries),
    )


async def get_weekly_totals(
    db: AsyncSession, *, viewer: Member, query: MemberPeriodQuery
) -> WeeklyTotals:
    """Return one member's weeks that have counted entries, newest first."""
    member = await get_visible_member(db, viewer=viewer, member_id=query.member_id)
    time_zone = viewer.business.time_zone
    local_clock_in = func.timezone(time_zone, TimeEntry.clock_in)
    week_start = func.date_trunc("week", local_clock_in).cast(Date).label("week_start")
    result = await db.execute(
        select(
            week_start,
            func.sum(TimeEntry.minutes).label("minutes"),
            func.count().label("entry_count"),
        )
        .where(
            TimeEntry.member_id == member.id,
            _build_period_condition(query.from_date, query.to_date, time_zone),
        )
        .group_by(week_start)
        .order_by(week_start.desc())
    )
    rows = [WeeklyTotal.model_validate(row) for row in result]
    return WeeklyTotals(rows=rows, total_minutes=sum(row.minutes for row in rows))


def _build_period_condition(
    from_date: date | None, to_date: date | None, time_zone: str
) -> ColumnElement[bool]:
    return and_(
        build_counted_condition(),
        *build_date_conditions(
            TimeEntry.clock_in, from_date=from_date, to_date=to_date, time_zone=time_zone
        ),
    )
