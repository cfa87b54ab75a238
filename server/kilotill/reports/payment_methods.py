from datetime import datetime
from decimal import Decimal

from sqlalchemy import ColumnElement, ScalarSelect, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.cash.models import CashSession
from kilotill.reports.expressions import build_percentage, build_ratio, build_sum
from kilotill.reports.schemas import PaymentMethodReport, PaymentMethodRow
from kilotill.reports.scope import ReportScope
from kilotill.sales.models import Sale, SaleMethod, SaleStatus

# Voiding tickets after the closing can leave less than was declared.
DECLARED_CARD_TOTAL = func.least(CashSession.scale_card_total, CashSession.assumed_cash_total)


async def get_payment_method_report(db: AsyncSession, *, scope: ReportScope) -> PaymentMethodReport:
    """Sum sales by method, moving what the closings declared as paid by card out of cash."""
    sums = (
        select(
            *(
                build_sum(case((Sale.method == method, Sale.total))).label(method.value)
                for method in SaleMethod
            ),
            build_sum(Sale.total).label("sales_total"),
            _build_scale_card_total(scope).label("scale_card_total"),
        )
        .where(scope.build_sale_condition())
        .subquery()
    )
    amounts = {
        SaleMethod.CASH: sums.c.cash - sums.c.scale_card_total,
        SaleMethod.CARD: sums.c.card + sums.c.scale_card_total,
        SaleMethod.ACCOUNT: sums.c.account,
    }
    statement = select(sums.c.sales_total, sums.c.scale_card_total).add_columns(
        *(amount.label(f"{method}_total") for method, amount in amounts.items()),
        *(
            build_percentage(amount, sums.c.sales_total).label(f"{method}_share")
            for method, amount in amounts.items()
        ),
    )
    figures = (await db.execute(statement)).one()._asdict()
    rows = [
        PaymentMethodRow(
            method=method,
            sales_total=figures[f"{method}_total"],
            share_percent=figures[f"{method}_share"],
        )
        for method in SaleMethod
    ]
    return PaymentMethodReport(rows=rows, totals=figures)


def _build_scale_card_total(scope: ReportScope) -> ScalarSelect[Decimal]:
    return (
        select(
            build_sum(_build_card_total_before(scope.end) - _build_card_total_before(scope.start))
        )
        .where(
            CashSession.store_id.in_(scope.store_ids),
            CashSession.closed_at > scope.start,
            CashSession.opened_at < scope.end,
            DECLARED_CARD_TOTAL > 0,
        )
        .scalar_subquery()
    )


def _build_card_total_before(instant: datetime) -> ColumnElement[Decimal]:
    """Build the part of a session's declared card total that belongs before `instant`.

    A session that spans `instant` shares it in proportion to its tickets without a method, so
    that no day's cash is negative and consecutive ranges add up to the declared amount.
    """
    earlier_ticket_total = (
        select(build_sum(Sale.total))
        .where(
            Sale.cash_session_id == CashSession.id,
            Sale.is_method_assumed,
            Sale.status == SaleStatus.COMPLETED,
            Sale.at < instant,
        )
        .correlate(CashSession)
        .scalar_subquery()
    )
    return case(
        (CashSession.closed_at <= instant, DECLARED_CARD_TOTAL),
        (CashSession.opened_at >= instant, 0),
        else_=build_ratio(
            DECLARED_CARD_TOTAL * earlier_ticket_total, CashSession.assumed_cash_total
        ),
    )
