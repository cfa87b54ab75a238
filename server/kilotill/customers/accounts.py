"""Customers' debt. A customer's lock guards their balance, collections and `Sale.paid`."""

from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.errors import NotFoundError
from kilotill.customers.errors import CreditLimitExceededError
from kilotill.customers.models import Customer
from kilotill.events.schemas import Audience, Event
from kilotill.events.service import add_event
from kilotill.payments.allocation import allocate_customer_credit, release_sale_allocations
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


async def lock_customer(db: AsyncSession, *, business_id: UUID, customer_id: UUID) -> Customer:
    customers = await lock_customers(db, business_id=business_id, customer_ids=[customer_id])
    if customer_id not in customers:
        raise NotFoundError(table=Customer.__tablename__, record_id=customer_id)
    return customers[customer_id]


def charge_account(customer: Customer, *, total: Decimal, may_exceed_limit: bool) -> None:
    if customer.balance + total > customer.credit_limit and not may_exceed_limit:
        raise CreditLimitExceededError(
            name=customer.name, available_credit=customer.available_credit, total=total
        )
    customer.balance += total


async def settle_accounts(db: AsyncSession, *, customers: Collection[Customer]) -> None:
    """Finish a flushed change of the locked customers' sales or collections.

    Afterwards none of them has both unallocated credit and an unpaid account sale.
    """
    if customers:
        await allocate_customer_credit(db, customers=customers)
    for customer in customers:
        add_customer_event(db, "customer.updated", customer=customer)


async def reverse_account_sale(db: AsyncSession, *, sale: Sale, customer_id: UUID) -> None:
    """Take a sale, already flushed as voided, off its customer's debt.

    Nothing is paid out: what was collected for the sale becomes credit.
    """
    customer = await lock_customer(db, business_id=sale.business_id, customer_id=customer_id)
    customer.balance -= sale.total
    await release_sale_allocations(db, sale=sale)
    await settle_accounts(db, customers=[customer])


def add_customer_event(db: AsyncSession, event_type: str, *, customer: Customer) -> None:
    add_event(
        db,
        Event(
            type=event_type,
            business_id=customer.business_id,
            ids=[customer.id],
            audience=Audience.SELLERS,
        ),
    )
