from datetime import UTC, datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import FromClause, Label, Select, func, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.dates import get_day_start, get_now
from kilotill.reports.expressions import build_percentage, build_rounded_sum, build_sum
from kilotill.reports.periods import Period, get_previous_period, split_period
from kilotill.reports.rollups import fetch_rollup
from kilotill.reports.schemas import DailySalesQuery, DailySalesReport, PreviousSales
from kilotill.reports.scope import Instant, ReportScope, build_period_table
from kilotill.sales.models import Sale


async def get_daily_sales(
    db: AsyncSession, *, scope: ReportScope, query: DailySalesQuery
) -> DailySalesReport:
    periods = build_period_table(split_period(scope.period, query.group_by), scope.time_zone)
    # One index range per group needs no sort or hash, and a group without sales still has a row.
    sums = _select_sums(scope, start=periods.c.start_at, end=periods.c.end_at).lateral()
    rows, totals = await fetch_rollup(
        db,
        select(
            periods.c.from_date.label("date"),
            periods.c.to_date.label("last_date"),
            *_build_figures(sums),
        )
        .join_from(periods, sums, true())
        .group_by(func.rollup(tuple_(periods.c.from_date, periods.c.to_date)))
        .order_by(periods.c.from_date.nulls_last()),
    )
    previous = await _get_previous_sales(db, scope=scope) if query.include_previous else None
    return DailySalesReport(rows=rows, totals=totals, previous=previous)


async def _get_previous_sales(db: AsyncSession, *, scope: ReportScope) -> PreviousSales:
    period = get_previous_period(scope.period)
    cutoff = _get_comparison_cutoff(scope, previous_period=period)
    sums = _select_sums(
        scope, start=get_day_start(period.from_date, scope.time_zone), end=cutoff or scope.start
    )
    result = await db.execute(select(*_build_figures(sums.subquery())))
    return PreviousSales(
        from_date=period.from_date, to_date=period.to_date, until=cutoff, **result.one()._asdict()
    )


def _get_comparison_cutoff(scope: ReportScope, *, previous_period: Period) -> datetime | None:
    """Return the point of `previous_period` that a period in progress has reached, if any."""
    now = get_now()
    if not scope.start <= now < scope.end:
        return None
    # Arithmetic on a zoned datetime keeps the wall-clock time across a daylight-saving change.
    offset = scope.period.from_date - previous_period.from_date
    cutoff = (now.astimezone(ZoneInfo(scope.time_zone)) - offset).astimezone(UTC)
    # A shorter previous month may have ended before that point.
    return cutoff if cutoff < scope.start else None


def _select_sums(scope: ReportScope, *, start: Instant, end: Instant) -> Select[*tuple[Any, ...]]:
    return select(
        func.count().label("ticket_count"),
        func.sum(Sale.total).label("total"),
        func.sum(Sale.unrounded_profit).label("profit"),
        func.sum(Sale.unrounded_profit_without_tax).label("profit_without_tax"),
    ).where(scope.build_sale_condition(start=start, end=end))


def _build_figures(sums: FromClause) -> list[Label[Any]]:
    sales_total = build_sum(sums.c.total)
    return [
        sales_total.label("sales_total"),
        build_sum(sums.c.ticket_count).label("ticket_count"),
        build_rounded_sum(sums.c.profit).label("gross_profit"),
        build_rounded_sum(sums.c.profit_without_tax).label("gross_profit_without_tax"),
        build_percentage(build_sum(sums.c.profit), sales_total).label("margin_percent"),
    ]
