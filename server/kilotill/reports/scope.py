"""The business, stores and dates that a report or an export covers."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    SQLColumnExpression,
    TableValuedAlias,
    and_,
    column,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.businesses.models import Business
from kilotill.core.dates import get_day_end, get_day_start
from kilotill.core.errors import NotFoundError
from kilotill.reports.errors import DateRangeTooLongError
from kilotill.reports.periods import Period
from kilotill.reports.schemas import ReportQuery
from kilotill.sales.models import Sale, SaleStatus
from kilotill.stores.models import Store

MAX_DAY_COUNT = 731

Instant = datetime | SQLColumnExpression[datetime]


@dataclass(frozen=True, kw_only=True)
class ReportScope:
    business_id: UUID
    time_zone: str
    # Verified to belong to the business, so filtering by them also scopes a query to it.
    store_ids: Sequence[UUID]
    period: Period

    @property
    def start(self) -> datetime:
        return get_day_start(self.period.from_date, self.time_zone)

    @property
    def end(self) -> datetime:
        """Exclusive."""
        return get_day_end(self.period.to_date, self.time_zone)

    def build_condition(
        self, store_column: SQLColumnExpression[UUID], instant_column: SQLColumnExpression[Any]
    ) -> ColumnElement[bool]:
        return and_(
            store_column.in_(self.store_ids),
            instant_column >= self.start,
            instant_column < self.end,
        )

    def build_sale_condition(
        self, *, start: Instant | None = None, end: Instant | None = None
    ) -> ColumnElement[bool]:
        """Match the stores' completed sales of the period, or those from `start` until `end`."""
        return and_(
            Sale.store_id.in_(self.store_ids),
            Sale.status == SaleStatus.COMPLETED,
            Sale.at >= (self.start if start is None else start),
            Sale.at < (self.end if end is None else end),
        )


async def load_scope(db: AsyncSession, *, business: Business, query: ReportQuery) -> ReportScope:
    period = Period(query.from_date, query.to_date)
    if period.day_count > MAX_DAY_COUNT:
        raise DateRangeTooLongError(day_count=period.day_count, max_day_count=MAX_DAY_COUNT)
    store_ids = list(await db.scalars(select(Store.id).where(Store.business_id == business.id)))
    if query.store_id and query.store_id not in store_ids:
        raise NotFoundError(table=Store.__tablename__, record_id=query.store_id)
    return ReportScope(
        business_id=business.id,
        time_zone=business.time_zone,
        store_ids=[query.store_id] if query.store_id else store_ids,
        period=period,
    )


def build_period_table(periods: Sequence[Period], time_zone: str) -> TableValuedAlias:
    """Build a table of consecutive periods with their instants, so SQL converts no time zone."""
    starts = [get_day_start(period.from_date, time_zone) for period in periods]
    ends = [*starts[1:], get_day_end(periods[-1].to_date, time_zone)]
    dates, instants = ARRAY(Date), ARRAY(DateTime(timezone=True))
    return (
        func.unnest(
            literal([period.from_date for period in periods], dates),
            literal([period.to_date for period in periods], dates),
            literal(starts, instants),
            literal(ends, instants),
        )
        .table_valued(column("from_date", Date), column("to_date", Date), "start_at", "end_at")
        .render_derived("periods")
    )
