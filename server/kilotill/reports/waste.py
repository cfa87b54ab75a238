from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.items.models import Item
from kilotill.reports.expressions import build_percentage, build_sum
from kilotill.reports.rollups import fetch_rollup
from kilotill.reports.schemas import WasteReport
from kilotill.reports.scope import ReportScope
from kilotill.sales.models import Sale
from kilotill.waste.models import WasteRecord


async def get_waste_report(db: AsyncSession, *, scope: ReportScope) -> WasteReport:
    condition = and_(
        WasteRecord.business_id == scope.business_id,
        WasteRecord.cancelled_at.is_(None),
        scope.build_condition(WasteRecord.store_id, WasteRecord.at),
    )
    value = build_sum(WasteRecord.value).label("value")
    sales_total = select(func.sum(Sale.total)).where(scope.build_sale_condition()).scalar_subquery()

    rows = await db.execute(
        select(
            Item.id.label("item_id"),
            Item.name,
            Item.unit,
            func.sum(WasteRecord.quantity).label("quantity"),
            value,
        )
        .join_from(WasteRecord, Item)
        .where(condition)
        .group_by(Item.id)
        .order_by(value.desc(), Item.search_name)
    )
    reasons, totals = await fetch_rollup(
        db,
        select(
            WasteRecord.reason, value, build_percentage(value, sales_total).label("sales_percent")
        )
        .where(condition)
        .group_by(func.rollup(WasteRecord.reason))
        .order_by(WasteRecord.reason.is_(None), value.desc(), WasteRecord.reason),
    )
    return WasteReport(rows=rows.all(), reasons=reasons, totals=totals)
