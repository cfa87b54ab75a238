from sqlalchemy import Subquery, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.members.models import Member
from kilotill.reports.expressions import build_percentage, build_ratio, build_sum
from kilotill.reports.rollups import fetch_rollup
from kilotill.reports.schemas import EmployeeReport
from kilotill.reports.scope import ReportScope
from kilotill.sales.models import Sale
from kilotill.time_entries.flags import build_counted_condition, build_flagged_condition
from kilotill.time_entries.models import TimeEntry


async def get_employee_report(db: AsyncSession, *, scope: ReportScope) -> EmployeeReport:
    """Return a row per member with sales or shifts, and one for scale sales, which have none."""
    sales, shifts = _build_sale_sums(scope), _build_shift_sums(scope)
    sales_total = build_sum(sales.c.total).label("sales_total")
    minutes = build_sum(shifts.c.minutes).label("minutes")
    # Rounded per member, like a wage, so that the rows add up to the total.
    labour_cost = build_sum(func.round(Member.hourly_cost * shifts.c.minutes / 60, 2))

    rows, totals = await fetch_rollup(
        db,
        select(
            Member.id.label("member_id"),
            Member.name,
            sales_total,
            minutes,
            build_sum(sales.c.ticket_count).label("ticket_count"),
            build_sum(shifts.c.shift_count).label("shift_count"),
            build_sum(shifts.c.flagged_count).label("flagged_shift_count"),
            build_ratio(sales_total * 60, minutes).label("sales_per_hour"),
            labour_cost.label("labour_cost"),
            build_percentage(labour_cost, sales_total).label("labour_cost_percent"),
        )
        .join_from(sales, shifts, sales.c.member_id == shifts.c.member_id, full=True)
        .outerjoin(Member, Member.id == func.coalesce(sales.c.member_id, shifts.c.member_id))
        .group_by(func.rollup(tuple_(Member.id, Member.name)))
        .order_by(func.grouping(Member.id), sales_total.desc(), Member.name),
    )
    return EmployeeReport(rows=rows, totals=totals)


def _build_sale_sums(scope: ReportScope) -> Subquery:
    return (
        select(
            Sale.member_id, func.sum(Sale.total).label("total"), func.count().label("ticket_count")
        )
        .where(scope.build_sale_condition())
        .group_by(Sale.member_id)
        .subquery()
    )


def _build_shift_sums(scope: ReportScope) -> Subquery:
    is_counted = build_counted_condition()
    return (
        select(
            TimeEntry.member_id,
            func.sum(TimeEntry.minutes).filter(is_counted).label("minutes"),
            func.count().filter(is_counted).label("shift_count"),
            func.count().filter(build_flagged_condition()).label("flagged_count"),
        )
        .where(
            TimeEntry.business_id == scope.business_id,
            scope.build_condition(TimeEntry.store_id, TimeEntry.clock_in),
        )
        .group_by(TimeEntry.member_id)
        .subquery()
    )
