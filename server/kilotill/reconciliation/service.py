"""Compares every stored running total with the append-only records behind it."""

import logging
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.cash.models import CashMovement, CashSession
from kilotill.customers.models import Customer
from kilotill.invoices.models import InvoiceStatus, PurchaseInvoice
from kilotill.payments.models import Payment, PaymentStatus
from kilotill.sales.models import Sale, SaleMethod, SaleStatus
from kilotill.stock.models import StockLevel, StockMovement
from kilotill.suppliers.models import Supplier

logger = logging.getLogger(__name__)

Amount = SQLColumnExpression[Decimal]


@dataclass(frozen=True)
class Discrepancy:
    figure: str
    record_id: UUID
    stored: Decimal
    calculated: Decimal


async def find_discrepancies(db: AsyncSession) -> list[Discrepancy]:
    """Check all businesses. Each comparison is one statement, so it sees a consistent snapshot."""
    comparisons = {
        "stock_level": _compare_stock_levels(),
        "customer_balance": _compare_customer_balances(),
        "supplier_balance": _compare_supplier_balances(),
        "open_till": _compare_open_tills(),
    }
    return [
        Discrepancy(figure, *row)
        for figure, statement in comparisons.items()
        for row in await db.execute(statement)
    ]


async def log_discrepancies(db: AsyncSession) -> None:
    for discrepancy in await find_discrepancies(db):
        logger.error("A stored total differs from its records: %s", discrepancy)


def _sum_where(amount: Amount, *conditions: ColumnElement[bool]) -> ColumnElement[Decimal]:
    return select(func.coalesce(func.sum(amount), 0)).where(*conditions).scalar_subquery()


def _sum_sales(*conditions: ColumnElement[bool]) -> ColumnElement[Decimal]:
    return _sum_where(Sale.total, Sale.status == SaleStatus.COMPLETED, *conditions)


def _sum_payments(*conditions: ColumnElement[bool]) -> ColumnElement[Decimal]:
    return _sum_where(Payment.amount, Payment.status == PaymentStatus.COMPLETED, *conditions)


def _select_differences(
    record_id: SQLColumnExpression[UUID], stored: Amount, calculated: Amount
) -> Select[UUID, Decimal, Decimal]:
    return select(record_id, stored, calculated).where(stored != calculated)


def _compare_stock_levels() -> Select[UUID, Decimal, Decimal]:
    quantity = _sum_where(
        StockMovement.delta,
        StockMovement.item_id == StockLevel.item_id,
        StockMovement.store_id == StockLevel.store_id,
    )
    return _select_differences(StockLevel.item_id, StockLevel.quantity, quantity)


def _compare_customer_balances() -> Select[UUID, Decimal, Decimal]:
    charged = _sum_sales(Sale.customer_id == Customer.id, Sale.method == SaleMethod.ACCOUNT)
    collected = _sum_payments(Payment.customer_id == Customer.id)
    return _select_differences(Customer.id, Customer.balance, charged - collected)


def _compare_supplier_balances() -> Select[UUID, Decimal, Decimal]:
    invoiced = _sum_where(
        PurchaseInvoice.total,
        PurchaseInvoice.supplier_id == Supplier.id,
        PurchaseInvoice.status != InvoiceStatus.CANCELLED,
    )
    paid = _sum_payments(Payment.supplier_id == Supplier.id)
    return _select_differences(Supplier.id, Supplier.balance, invoiced - paid)


def _compare_open_tills() -> Select[UUID, Decimal, Decimal]:
    is_session_payment = Payment.cash_session_id == CashSession.id
    stored = (
        CashSession.sales_total
        + CashSession.collection_total
        - CashSession.supplier_payment_total
        + CashSession.movement_total
    )
    calculated = (
        _sum_sales(Sale.cash_session_id == CashSession.id, Sale.method == SaleMethod.CASH)
        + _sum_payments(is_session_payment, Payment.customer_id.is_not(None))
        - _sum_payments(is_session_payment, Payment.supplier_id.is_not(None))
        + _sum_where(CashMovement.amount, CashMovement.cash_session_id == CashSession.id)
    )
    return _select_differences(CashSession.id, stored, calculated).where(
        CashSession.closed_at.is_(None)
    )
