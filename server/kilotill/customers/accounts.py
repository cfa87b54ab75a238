"""The effect of account sales on customers. Every caller holds the sale's store lock."""

from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.money import ZERO, round_money
from kilotill.customers.errors import CreditLimitExceededError
from kilotill.customers.models import Customer
from kilotill.events.schemas import Audience, Event
from kilotill.events.service import add_event
from kilotill.sales.models import Sale


async def lock_customers(
    db: AsyncSession, *, business_id: UUID, customer_ids: Collection[UUID]
) -> dict[UUID, Customer]:
    """Lock the customers in id order and return those that belong to the business."""
    if not customer_ids:
        return {}
    customers = await db.scalars(
        select(Customer)
        .where(Customer.business_id == business_id, Customer.id.in_(customer_ids))
        .order_by(Customer.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {customer.id: customer for customer in customers}


def charge_account(customer: Customer, *, total: Decimal, may_exceed_limit: bool) -> None:
    if customer.balance + total > customer.credit_limit and not may_exceed_limit:
        available_credit = round_money(max(customer.credit_limit - customer.balance, ZERO))
        raise CreditLimitExceededError(
            name=customer.name, available_credit=available_credit, total=total
        )
    customer.balance += total


async def settle_accounts(db: AsyncSession, *, customers: Collection[Customer]) -> None:
    """Finish a change of the customers' sales, once those sales are flushed."""
    for customer in customers:
        add_event(
            db,
            Event(
                type="customer.updated",
                business_id=customer.business_id,
                ids=[customer.id],
                audience=Audience.SELLERS,
            ),
        )


async def reverse_account_sale(db: AsyncSession, *, sale: Sale, customer_id: UUID) -> None:
    """Take a sale, already flushed as voided, off its customer's debt. Nothing is paid out."""
    customers = await lock_customers(db, business_id=sale.business_id, customer_ids=[customer_id])
    customers[customer_id].balance -= sale.total
    await settle_accounts(db, customers=customers.values())
