from collections import defaultdict
from datetime import date, datetime, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.auth.models import AuthUser
from kilotill.cash.queries import find_open_session
from kilotill.core.dates import get_day_end, get_day_start, get_now
from kilotill.core.money import ZERO, round_money
from kilotill.dashboard.schemas import DashboardResponse, HourlySales
from kilotill.items.models import Item
from kilotill.members.models import Member
from kilotill.sales.models import Sale, SaleStatus
from kilotill.sales.queries import list_sales, summarize_sales
from kilotill.sales.schemas import SaleListQuery
from kilotill.stock.service import count_low_stock_items
from kilotill.stores.models import Store

RECENT_SALE_COUNT = 10


async def get_dashboard(db: AsyncSession, *, owner: Member, store: Store) -> DashboardResponse:
    time_zone = owner.business.time_zone
    local_now = get_now().astimezone(ZoneInfo(time_zone))
    today = local_now.date()
    # Arithmetic on a zoned datetime keeps the wall-clock time across a daylight-saving change.
    week_ago = local_now - timedelta(weeks=1)

    query = SaleListQuery(
        store_id=store.id, from_date=today, to_date=today, limit=RECENT_SALE_COUNT
    )
    summary = await summarize_sales(db, viewer=owner, filters=query)
    recent_sales = await list_sales(db, viewer=owner, query=query)
    open_session = await find_open_session(db, store=store)
    return DashboardResponse(
        date=today,
        current_hour=local_now.hour,
        sales_total=summary.sales_total,
        ticket_count=summary.ticket_count,
        average_ticket=round_money(summary.sales_total / max(summary.ticket_count, 1)),
        cash_balance=open_session.expected if open_session else None,
        low_stock_count=await count_low_stock_items(db, store=store),
        last_week_sales_total=await _sum_sales(
            db, store=store, start=get_day_start(week_ago.date(), time_zone), end=week_ago
        ),
        hourly_sales=await _list_hourly_sales(db, store=store, day=today, time_zone=time_zone),
        recent_sales=recent_sales.results,
        **await _get_setup_flags(db, owner=owner),
    )


async def _get_setup_flags(db: AsyncSession, *, owner: Member) -> dict[str, bool]:
    has_items = exists().where(Item.business_id == owner.business_id)
    has_sales = exists().where(Store.business_id == owner.business_id, Store.last_ticket_number > 0)
    has_recovery_code = exists().where(
        AuthUser.id == owner.auth_user_id, AuthUser.recovery_code_hash.is_not(None)
    )
    result = await db.execute(
        select(
            has_items.label("has_items"),
            has_sales.label("has_sales"),
            has_recovery_code.label("has_recovery_code"),
        )
    )
    return result.one()._asdict()


def _build_period_condition(store: Store, start: datetime, end: datetime) -> ColumnElement[bool]:
    return and_(
        Sale.store_id == store.id,
        Sale.status == SaleStatus.COMPLETED,
        Sale.at >= start,
        Sale.at < end,
    )


async def _sum_sales(db: AsyncSession, *, store: Store, start: datetime, end: datetime) -> Decimal:
    total = await db.scalar(
        select(func.sum(Sale.total)).where(_build_period_condition(store, start, end))
    )
    return total or ZERO


async def _list_hourly_sales(
    db: AsyncSession, *, store: Store, day: date, time_zone: str
) -> list[HourlySales]:
    day_start = get_day_start(day, time_zone)
    hour_start = func.date_bin(timedelta(hours=1), Sale.at, day_start).label("hour_start")
    rows = await db.execute(
        select(hour_start, func.sum(Sale.total))
        .where(_build_period_condition(store, day_start, get_day_end(day, time_zone)))
        .group_by(hour_start)
    )
    # One local hour occurs twice on the day that daylight saving ends.
    totals_by_hour: defaultdict[int, Decimal] = defaultdict(Decimal)
    for instant, total in rows:
        totals_by_hour[instant.astimezone(ZoneInfo(time_zone)).hour] += total
    return [
        HourlySales(hour=hour, sales_total=total) for hour, total in sorted(totals_by_hour.items())
    ]
