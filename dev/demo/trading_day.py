"""One store's day: open the till, restock, sell, move cash to the safe and close."""

from datetime import date, datetime, time, timedelta
from decimal import Decimal
from uuid import uuid4
from zoneinfo import ZoneInfo

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.sales import build_day_sales
from dev.demo.shop import TIME_ZONE, DaySimulation, DemoShop, TradingDay
from kilotill.cash import service as cash_service
from kilotill.cash.models import CashSession
from kilotill.cash.schemas import CashMovementCreate, CashSessionClosing, CashSessionOpening
from kilotill.core.dates import get_local_date, get_now
from kilotill.core.errors import AppError
from kilotill.sales.drafts import SaleDraft
from kilotill.sales.recording import record_sales
from kilotill.sales.schemas import SaleVoid
from kilotill.sales.service import void_sale
from kilotill.stores.models import Store

COUNTING_ERRORS = ["0", "0", "0", "0", "-0.10", "0.20", "-1.00", "0.05", "-2.35"]
VOID_REASONS = ["Wrong item", "Wrong weight", "Customer changed their mind"]
CASH_MOVEMENTS = [
    (timedelta(hours=1, minutes=30), "20.00", "Coins for change"),
    (timedelta(hours=6, minutes=15), "-125.00", "Moved to the safe"),
]


async def simulate_trading_day(
    db: AsyncSession, shop: DemoShop, *, store: Store, day: date, simulations: list[DaySimulation]
) -> None:
    """Run the services with the clock set to each step's time, up to the real current time."""
    now = get_now()
    opening_time = time(7, shop.random.randint(50, 59))
    opens_at = min(datetime.combine(day, opening_time, ZoneInfo(TIME_ZONE)), now)
    closes_at = opens_at + timedelta(hours=12, minutes=shop.random.randint(5, 20))

    with time_machine.travel(opens_at.timestamp()):
        opening = CashSessionOpening(client_id=uuid4(), store_id=store.id, opening_float="120.00")
        session = await cash_service.open_cash_session(db, member=shop.owner, body=opening)

    trading_day = TradingDay(
        store=store, session=session, opens_at=opens_at, closes_at=closes_at, now=now
    )
    for simulate_day in simulations:
        with time_machine.travel(opens_at.timestamp()):
            await simulate_day(trading_day)

    drafts = build_day_sales(shop, store=store, opens_at=opens_at, closes_at=closes_at)
    await _record_sales(db, shop, drafts=[draft for draft in drafts if draft.occurred_at < now])

    for offset, amount, reason in CASH_MOVEMENTS:
        if opens_at + offset < now:
            with time_machine.travel((opens_at + offset).timestamp()):
                movement = CashMovementCreate(client_id=uuid4(), amount=amount, reason=reason)
                await cash_service.create_cash_movement(
                    db, member=shop.owner, cash_session_id=session.id, body=movement
                )

    # Today's till stays open, so that the demo can take cash at any hour.
    if day < get_local_date(now, TIME_ZONE):
        with time_machine.travel(closes_at.timestamp()):
            await _close_session(db, shop, session=session)


async def _record_sales(db: AsyncSession, shop: DemoShop, *, drafts: list[SaleDraft]) -> None:
    for outcome in await record_sales(db, business_id=shop.owner.business_id, drafts=drafts):
        if isinstance(outcome, AppError):
            raise outcome
        if shop.random.random() < 0.008:
            with time_machine.travel(outcome.at.timestamp()):
                body = SaleVoid(reason=shop.random.choice(VOID_REASONS))
                await void_sale(db, member=shop.owner, sale_id=outcome.id, body=body)


async def _close_session(db: AsyncSession, shop: DemoShop, *, session: CashSession) -> None:
    counted = session.expected + Decimal(shop.random.choice(COUNTING_ERRORS))
    await cash_service.close_cash_session(
        db, member=shop.owner, cash_session_id=session.id, body=CashSessionClosing(counted=counted)
    )
