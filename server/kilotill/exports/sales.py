from decimal import Decimal

from sqlalchemy import ColumnElement, Numeric, SQLColumnExpression, case, func, select, true
from sqlalchemy.orm import aliased

from kilotill.core.translation import Translation
from kilotill.customers.models import Customer
from kilotill.exports import texts
from kilotill.exports.tables import ExportColumn, ExportTable, select_columns
from kilotill.members.models import Member
from kilotill.reports.periods import Grouping, split_period
from kilotill.reports.sale_lines import build_tax_figures
from kilotill.reports.scope import ReportScope, build_period_table
from kilotill.sales.models import Sale, SaleLine, SaleStatus
from kilotill.stores.models import Store


def build_sales_export(scope: ReportScope) -> ExportTable:
    """Build a row per day, store and tax rate."""
    days = build_period_table(split_period(scope.period, Grouping.DAY), scope.time_zone)
    # OFFSET 0 keeps this a lookup per sale. A plain join may scan every line once per day.
    lines = select(SaleLine).where(SaleLine.sale_id == Sale.id).offset(0).lateral()
    line = aliased(SaleLine, lines)
    sums = (
        select(
            Sale.store_id,
            func.min(Sale.ticket_number).label("first_ticket"),
            func.max(Sale.ticket_number).label("last_ticket"),
            *build_tax_figures(line),
        )
        .join_from(Sale, line, true())
        .where(scope.build_sale_condition(start=days.c.start_at, end=days.c.end_at))
        .group_by(Sale.store_id, line.tax_rate)
        .lateral()
    )
    columns: list[ExportColumn] = [
        (texts.DATE, days.c.from_date),
        (texts.STORE, Store.name),
        (Translation(en="First ticket", es="Primer ticket"), sums.c.first_ticket),
        (Translation(en="Last ticket", es="Último ticket"), sums.c.last_ticket),
        (texts.TAX_RATE, func.trim_scale(sums.c.rate, type_=Numeric)),
        (texts.BASE, sums.c.base),
        (texts.TAX, sums.c.tax),
        (texts.TOTAL, sums.c.total),
    ]
    return ExportTable(
        columns,
        select_columns(columns)
        .join_from(days, sums, true())
        .join(Store, Store.id == sums.c.store_id)
        .order_by(days.c.from_date, Store.name, sums.c.rate),
    )


def build_ticket_export(scope: ReportScope) -> ExportTable:
    """Build a row per ticket and tax rate.

    Voided tickets are listed, so that the numbering has no gap, but outside the summable columns.
    """
    taxes = (
        select(*build_tax_figures(SaleLine))
        .where(SaleLine.sale_id == Sale.id)
        .group_by(SaleLine.tax_rate)
        .lateral()
    )
    columns: list[ExportColumn] = [
        (texts.DATE, Sale.at),
        (texts.STORE, Store.name),
        (Translation(en="Ticket", es="Ticket"), Sale.ticket_number),
        (texts.STATUS, Sale.status),
        (Translation(en="Source", es="Origen"), Sale.source),
        (texts.EMPLOYEE, Member.name),
        (Translation(en="Customer", es="Cliente"), Customer.name),
        (texts.TAX_ID, Customer.tax_id),
        (texts.METHOD, case((~Sale.is_method_assumed, Sale.method))),
        (texts.TAX_RATE, func.trim_scale(taxes.c.rate, type_=Numeric)),
        (texts.BASE, _build_amount(taxes.c.base, SaleStatus.COMPLETED)),
        (texts.TAX, _build_amount(taxes.c.tax, SaleStatus.COMPLETED)),
        (texts.TOTAL, _build_amount(taxes.c.total, SaleStatus.COMPLETED)),
        (
            Translation(en="Voided total", es="Total anulado"),
            _build_amount(taxes.c.total, SaleStatus.VOIDED),
        ),
        (Translation(en="Void reason", es="Motivo de la anulación"), Sale.void_reason),
    ]
    return ExportTable(
        columns,
        select_columns(columns)
        .join_from(Sale, taxes, true())
        .join(Store, Store.id == Sale.store_id)
        .outerjoin(Member, Member.id == Sale.member_id)
        .outerjoin(Customer, Customer.id == Sale.customer_id)
        .where(scope.build_condition(Sale.store_id, Sale.at))
        .order_by(Sale.at, Sale.store_id, Sale.ticket_number, taxes.c.rate),
    )


def _build_amount(
    amount: SQLColumnExpression[Decimal], status: SaleStatus
) -> ColumnElement[Decimal]:
    """Build `amount` for sales with `status`, and null for the others."""
    return case((Sale.status == status, amount))
