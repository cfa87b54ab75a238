from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.database import get_record
from kilotill.core.idempotency import find_repeated_record, lock_client_id
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.core.parties import PartyListQuery, build_words_condition
from kilotill.customers.accounts import add_customer_event, lock_customer
from kilotill.customers.models import Customer
from kilotill.customers.schemas import CustomerCreate, CustomersSummary, CustomerUpdate


async def get_customer(db: AsyncSession, *, business_id: UUID, customer_id: UUID) -> Customer:
    return await get_record(db, Customer, business_id=business_id, record_id=customer_id)


async def list_customers(
    db: AsyncSession, *, business_id: UUID, query: PartyListQuery
) -> RecordPage[Customer]:
    statement = select(Customer).where(
        Customer.business_id == business_id,
        Customer.active == query.active,
        build_words_condition(Customer.search_name, query.search)
        | Customer.tax_id.icontains(query.search, autoescape=True),
    )
    return await fetch_page(
        db, statement, query=query, sort_columns=[Customer.search_name, Customer.id]
    )


async def summarize_customers(db: AsyncSession, *, business_id: UUID) -> CustomersSummary:
    result = await db.execute(
        select(func.coalesce(func.sum(Customer.balance), 0), func.count()).where(
            Customer.business_id == business_id, Customer.balance > 0
        )
    )
    outstanding_total, debtor_count = result.one()
    return CustomersSummary(outstanding_total=outstanding_total, debtor_count=debtor_count)


async def create_customer(db: AsyncSession, *, business_id: UUID, body: CustomerCreate) -> Customer:
    await lock_client_id(db, business_id=business_id, client_id=body.client_id)
    request_hash = body.calculate_hash()
    if repeated_customer := await find_repeated_record(
        db, Customer, business_id=business_id, client_id=body.client_id, request_hash=request_hash
    ):
        return repeated_customer

    customer = Customer(
        business_id=business_id, request_hash=request_hash, **body.model_dump(by_alias=False)
    )
    db.add(customer)
    await db.flush()
    add_customer_event(db, "customer.created", customer=customer)
    return customer


async def update_customer(
    db: AsyncSession, *, business_id: UUID, customer_id: UUID, body: CustomerUpdate
) -> Customer:
    customer = await lock_customer(db, business_id=business_id, customer_id=customer_id)
    customer.assign_values(body.get_changes())
    await db.flush()
    add_customer_event(db, "customer.updated", customer=customer)
    return customer
