"""Reports that sum the lines of completed sales: items, categories and tax rates."""

from typing import Any

from sqlalchemy import Label, Select, Subquery, case, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.categories.models import Category
from kilotill.items.models import Item, ItemUnit
from kilotill.reports.expressions import build_percentage, build_rounded_sum, build_sum
from kilotill.reports.rollups import fetch_rollup
from kilotill.reports.schemas import LineReport, TaxReport
from kilotill.reports.scope import ReportScope
from kilotill.sales.models import Sale, SaleLine


def build_tax_figures(line: type[SaleLine]) -> list[Label[Any]]:
    """Build the columns of a query that groups `line`, which may be an alias, by tax rate."""
    total, tax = build_sum(line.line_total), build_sum(line.tax_share)
    return [
        line.tax_rate.label("rate"),
        (total - tax).label("base"),
        tax.label("tax"),
        total.label("total"),
    ]


async def get_item_report(db: AsyncSession, *, scope: ReportScope) -> LineReport:
    rows, totals = await fetch_rollup(db, _select_line_figures(scope, group_model=Item))
    return LineReport(rows=rows, totals=totals)


async def get_category_report(db: AsyncSession, *, scope: ReportScope) -> LineReport:
    """Group the sold lines by their item's current category."""
    statement = _select_line_figures(scope, group_model=Category)
    rows, totals = await fetch_rollup(db, statement.join(Category, Category.id == Item.category_id))
    return LineReport(rows=rows, totals=totals)


async def get_tax_report(db: AsyncSession, *, scope: ReportScope) -> TaxReport:
    # PostgreSQL never runs a rollup in parallel, so the lines are first summed without one.
    sums = (
        select(*build_tax_figures(SaleLine))
        .join_from(Sale, SaleLine)
        .where(scope.build_sale_condition())
        .group_by(SaleLine.tax_rate)
        .subquery()
    )
    figures = [
        build_sum(column).label(column.name) for column in (sums.c.base, sums.c.tax, sums.c.total)
    ]
    rows, totals = await fetch_rollup(
        db,
        select(sums.c.rate, *figures)
        .group_by(func.rollup(sums.c.rate))
        .order_by(sums.c.rate.nulls_last()),
    )
    return TaxReport(rows=rows, totals=totals)


def _select_line_figures(
    scope: ReportScope, *, group_model: type[Item] | type[Category]
) -> Select[*tuple[Any, ...]]:
    """Select a row per record of `group_model`, highest sales first, and then the totals."""
    sums = _build_item_sums(scope)
    sales_total = build_sum(sums.c.total).label("sales_total")
    return (
        select(
            group_model.id,
            group_model.name,
            sales_total,
            build_sum(case((Item.unit == ItemUnit.KG, sums.c.quantity))).label("weight"),
            build_sum(case((Item.unit == ItemUnit.UNIT, sums.c.quantity))).label("unit_count"),
            build_rounded_sum(sums.c.profit).label("gross_profit"),
            build_percentage(build_sum(sums.c.profit), sales_total).label("margin_percent"),
        )
        .join_from(sums, Item, Item.id == sums.c.item_id)
        .where(Item.business_id == scope.business_id)
        .group_by(func.rollup(tuple_(group_model.id, group_model.name)))
        .order_by(group_model.id.is_(None), sales_total.desc(), group_model.name)
    )


def _build_item_sums(scope: ReportScope) -> Subquery:
    return (
        select(
            SaleLine.item_id,
            func.sum(SaleLine.quantity).label("quantity"),
            func.sum(SaleLine.line_total).label("total"),
            func.sum(SaleLine.unrounded_profit).label("profit"),
        )
        .join_from(Sale, SaleLine)
        .where(scope.build_sale_condition())
        .group_by(SaleLine.item_id)
        .subquery()
    )
