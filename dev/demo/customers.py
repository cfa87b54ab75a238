"""Restaurants that buy on account once a week and pay every other week."""

from datetime import date
from decimal import Decimal
from random import Random
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.shop import TIME_ZONE, DaySimulation, DemoShop, TradingDay
from kilotill.core.dates import get_local_date
from kilotill.customers.models import Customer
from kilotill.customers.schemas import CustomerCreate
from kilotill.customers.service import create_customer
from kilotill.payments.models import PaymentDirection, PaymentMethod
from kilotill.payments.schemas import PaymentCreate
from kilotill.payments.service import create_payment
from kilotill.sales.models import SaleMethod
from kilotill.sales.schemas import SaleCreate, SaleLineInput
from kilotill.sales.service import create_sale

# By the weekday on which they buy: the customer, the PLUs of their order, and how they pay.
CUSTOMERS = {
    0: (
        CustomerCreate(name="Bar La Plaza", phone="+34 921 000 101", credit_limit="250"),
        {101, 501},
        PaymentMethod.CASH,
    ),
    3: (
        CustomerCreate(
            name="Asador El Roble", tax_id="B00000102", phone="+34 921 000 102", credit_limit="900"
        ),
        {102, 104, 401},
        PaymentMethod.TRANSFER,
    ),
    4: (
        CustomerCreate(name="Mesón del Río", tax_id="B00000103", credit_limit="400"),
        {201, 202, 301},
        PaymentMethod.CARD,
    ),
}


async def set_up_customers(db: AsyncSession, shop: DemoShop, *, random: Random) -> DaySimulation:
    customers_by_weekday = {
        weekday: await create_customer(db, business_id=shop.owner.business_id, body=body)
        for weekday, (body, _, _) in CUSTOMERS.items()
    }

    async def simulate_day(day: TradingDay) -> None:
        trading_date = get_local_date(day.opens_at, TIME_ZONE)
        customer = customers_by_weekday.get(trading_date.weekday())
        if customer is None or day.store is not shop.stores[0]:
            return
        _, plus, method = CUSTOMERS[trading_date.weekday()]
        if customer.balance and trading_date.toordinal() // 7 % 2:
            body = _build_collection(day, trading_date, customer=customer, method=method)
            await create_payment(db, member=shop.owner, body=body)
        sale = SaleCreate(
            client_id=uuid4(),
            store_id=day.store.id,
            method=SaleMethod.ACCOUNT,
            customer_id=customer.id,
            lines=[
                SaleLineInput(
                    item_id=item.id,
                    quantity=Decimal(random.randrange(1200, 2400, 5)) / 1000,
                    price=item.price,
                )
                for item in shop.items
                if item.plu in plus
            ],
        )
        await create_sale(db, member=shop.owner, body=sale)

    return simulate_day


def _build_collection(
    day: TradingDay, trading_date: date, *, customer: Customer, method: PaymentMethod
) -> PaymentCreate:
    is_cash = method is PaymentMethod.CASH
    return PaymentCreate(
        client_id=uuid4(),
        direction=PaymentDirection.COLLECTION,
        party_id=customer.id,
        amount=customer.balance // 10 * 10 if is_cash else customer.balance,
        method=method,
        date=trading_date,
        cash_session_id=day.session.id if is_cash else None,
    )
