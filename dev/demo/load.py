from datetime import timedelta

import time_machine
from sqlalchemy import select

from dev.demo.prices import set_up_prices
from dev.demo.purchasing import set_up_purchasing
from dev.demo.scales import set_up_scales
from dev.demo.shop import LOGINS, TIME_ZONE, create_demo_shop
from dev.demo.staff import set_up_staff
from dev.demo.stock import set_up_stock
from dev.demo.trading_day import simulate_trading_day
from kilotill.auth.models import AuthUser
from kilotill.core.database import create_unpooled_engine, open_transaction
from kilotill.core.dates import get_day_start, get_local_date, get_now
from kilotill.core.metadata import load_metadata

DAY_COUNT = 60
AREA_SET_UPS = [set_up_staff, set_up_purchasing, set_up_stock, set_up_prices, set_up_scales]


async def load_demo_data(database_url: str) -> None:
    """Create the demo business and its trade up to now in one transaction, unless it exists."""
    load_metadata()
    today = get_local_date(get_now(), TIME_ZONE)
    days = [today - timedelta(days=offset) for offset in range(DAY_COUNT, -1, -1)]

    async with open_transaction(create_unpooled_engine(database_url)) as db:
        if await db.scalar(select(AuthUser).where(AuthUser.email == LOGINS["owner"]["email"])):
            return
        print(f"Loading {DAY_COUNT} days of demo data...", flush=True)
        with time_machine.travel(get_day_start(days[0], TIME_ZONE).timestamp()):
            shop = await create_demo_shop(db)
            simulations = [await set_up_area(db, shop) for set_up_area in AREA_SET_UPS]
        for day in days:
            for store in shop.stores:
                await simulate_trading_day(db, shop, store=store, day=day, simulations=simulations)
