"""A customer's account sales and collections with a running balance."""

from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.date_filters import build_day_conditions
from kilotill.core.dates import build_date_conditions, get_local_date
from kilotill.core.inputs import DateRangeQuery
from kilotill.customers.models import Customer
from kilotill.customers.schemas import (
    CustomerStatement,
    StatementEntry,
    StatementEntryKind,
    StatementRow,
)
from kilotill.payments.models import Payment, PaymentStatus
from kilotill.sales.models import Sale, SaleMethod, SaleStatus

MAX_ROW_COUNT = 100


async def get_statement(
    db: AsyncSession, *, customer: Customer, period: DateRangeQuery, time_zone: str
) -> CustomerStatement:
    """Return the latest `MAX_ROW_COUNT` rows of `period`, without voids and reversals."""
    entries = [
        *await _list_sale_entries(db, customer=customer, period=period, time_zone=time_zone),
        *await _list_collection_entries(db, customer=customer, period=period),
    ]
    latest_entries = sorted(entries, key=lambda entry: (entry.date, entry.at))[-MAX_ROW_COUNT:]
    closing_balance = await _calculate_balance(
        db, customer=customer, to_date=period.to_date, time_zone=time_zone
    )
    opening_balance = closing_balance - sum(entry.amount for entry in latest_entries)

    balance = opening_balance
    rows = []
    for entry in latest_entries:
        balance += entry.amount
        rows.append(StatementRow(**dict(entry), balance=balance))
    return CustomerStatement(
        opening_balance=opening_balance,
        closing_balance=closing_balance,
        rows=rows,
        is_truncated=len(entries) > MAX_ROW_COUNT,
    )


def _build_sale_conditions(
    customer: Customer, period: DateRangeQuery, time_zone: str
) -> list[ColumnElement[bool]]:
    return [
        Sale.business_id == customer.business_id,
        Sale.customer_id == customer.id,
        Sale.method == SaleMethod.ACCOUNT,
        Sale.status == SaleStatus.COMPLETED,
        *build_date_conditions(
            Sale.at, from_date=period.from_date, to_date=period.to_date, time_zone=time_zone
        ),
    ]


def _build_collection_conditions(
    customer: Customer, period: DateRangeQuery
) -> list[ColumnElement[bool]]:
    return [
        Payment.business_id == customer.business_id,
        Payment.customer_id == customer.id,
        Payment.status == PaymentStatus.COMPLETED,
        *build_day_conditions(Payment.date, period),
    ]


async def _list_sale_entries(
    db: AsyncSession, *, customer: Customer, period: DateRangeQuery, time_zone: str
) -> list[StatementEntry]:
    sales = await db.scalars(
        select(Sale)
        .where(*_build_sale_conditions(customer, period, time_zone))
        .order_by(Sale.at.desc())
        .limit(MAX_ROW_COUNT + 1)
    )
    return [
        StatementEntry(
            kind=StatementEntryKind.SALE,
            doc_id=sale.id,
            date=get_local_date(sale.at, time_zone),
            at=sale.at,
            ticket_number=sale.ticket_number,
            amount=sale.total,
        )
        for sale in sales
    ]


async def _list_collection_entries(
    db: AsyncSession, *, customer: Customer, period: DateRangeQuery
) -> list[StatementEntry]:
    payments = await db.scalars(
        select(Payment)
        .where(*_build_collection_conditions(customer, period))
        .order_by(Payment.date.desc(), Payment.created_at.desc())
        .limit(MAX_ROW_COUNT + 1)
    )
    return [
        StatementEntry(
            kind=StatementEntryKind.COLLECTION,
            doc_id=payment.id,
            date=payment.date,
            at=payment.created_at,
            method=payment.method,
            amount=-payment.amount,
        )
        for payment in payments
    ]


async def _calculate_balance(
    db: AsyncSession, *, customer: Customer, to_date: date | None, time_zone: str
) -> Decimal:
    period = DateRangeQuery(to_date=to_date)
    sales_total = select(func.coalesce(func.sum(Sale.total), 0)).where(
        *_build_sale_conditions(customer, period, time_zone)
    )
    collected_total = select(func.coalesce(func.sum(Payment.amount), 0)).where(
        *_build_collection_conditions(customer, period)
    )
    result = await db.execute(
        select(sales_total.scalar_subquery() - collected_total.scalar_subquery())
    )
    return Decimal(result.scalar_one())
