from datetime import date
from decimal import Decimal

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Integer,
    Numeric,
    SQLColumnExpression,
    case,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY

from kilotill.core.dates import get_day_end
from kilotill.core.translation import Translation
from kilotill.customers.models import Customer
from kilotill.exports import texts
from kilotill.exports.tables import ExportColumn, ExportTable, select_columns
from kilotill.members.models import Member
from kilotill.reports.periods import Grouping, split_period
from kilotill.reports.sale_lines import TAX_FIGURES
from kilotill.reports.scope import ReportScope
from kilotill.sales.models import Sale, SaleLine, SaleStatus
from kilotill.stores.models import Store


def build_sales_export(scope: ReportScope) -> ExportTable:
    """Build a row per day, store and tax rate."""
    day = _build_sale_date(scope).label("day")
    sums = (
        select(
            day,
            Sale.store_id,
            func.min(Sale.ticket_number).label("first_ticket"),
            func.max(Sale.ticket_number).label("last_ticket"),
            *TAX_FIGURES,
        )
        .join_from(Sale, SaleLine)
        .where(scope.build_sale_condition())
        .group_by(day, Sale.store_id, SaleLine.tax_rate)
        .subquery()
    )
    columns: list[ExportColumn] = [
        (texts.DATE, sums.c.day),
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
        .join_from(sums, Store, Store.id == sums.c.store_id)
        .order_by(sums.c.day, Store.name, sums.c.rate),
    )


def build_ticket_export(scope: ReportScope) -> ExportTable:
    """Build a row per ticket and tax rate.

    Voided tickets are listed, so that the numbering has no gap, but outside the summable columns.
    """
    taxes = (
        select(*TAX_FIGURES)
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


def _build_sale_date(scope: ReportScope) -> ColumnElement[date]:
    """Build a sale's local date from the number of the period's days that ended before it."""
    day_ends = [
        get_day_end(day.to_date, scope.time_zone)
        for day in split_period(scope.period, Grouping.DAY)
    ]
    day_index = func.width_bucket(
        Sale.at, literal(day_ends, ARRAY(DateTime(timezone=True))), type_=Integer
    )
    return literal(scope.period.from_date, Date) + day_index


def _build_amount(
    amount: SQLColumnExpression[Decimal], status: SaleStatus
) -> ColumnElement[Decimal]:
    """Build `amount` for sales with `status`, and null for the others."""
    return case((Sale.status == status, amount))
