"""Two scales in the first store. One has an outdated price, and a PLU that no item has."""

from datetime import datetime
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.shop import TIME_ZONE, DaySimulation, DemoShop, TradingDay
from kilotill.businesses.models import Business
from kilotill.core.dates import get_local_date
from kilotill.core.money import calculate_line_total
from kilotill.items.models import ItemUnit
from kilotill.scales.ingestion import ingest_tickets
from kilotill.scales.keys import create_key
from kilotill.scales.records import build_ticket_records
from kilotill.scales.schemas import ScaleKeyCreate, ScaleTicketInput

DAY_COUNT = 10
DAILY_TICKET_COUNT = 12
TERMINALS = ["Front scale", "Deli scale"]
UNKNOWN_PLU = 950
UNKNOWN_PLU_PRICE = Decimal("16.90")
PRICE_DIFFERENCE = Decimal("1.40")


async def set_up_scales(db: AsyncSession, shop: DemoShop) -> DaySimulation:
    store = shop.stores[0]
    business = await db.get_one(Business, store.business_id)
    key_body = ScaleKeyCreate(store_id=store.id, name="Counter scales")
    key, _ = await create_key(db, member=shop.owner, body=key_body)
    items = [item for item in shop.items if item.plu and item.unit is ItemUnit.KG]
    outdated_item = items.pop(1)

    def build_ticket(at: datetime, terminal: str, plu: int, price: Decimal) -> ScaleTicketInput:
        weight = Decimal(shop.random.randrange(200, 900, 5)) / 1000
        return ScaleTicketInput(
            store_id=store.id,
            plu=plu,
            weight_kg=weight,
            price=price,
            total=calculate_line_total(weight, price),
            at=at,
            terminal_ref=terminal,
            method=shop.random.choice(["cash", "card"]),
        )

    async def simulate_day(day: TradingDay) -> None:
        age = get_local_date(day.now, TIME_ZONE) - get_local_date(day.opens_at, TIME_ZONE)
        if day.store.id != store.id or age.days >= DAY_COUNT:
            return
        # Each scale sells the same items daily, so a price change leaves no stale last price.
        offers = [
            (TERMINALS[index % 2], item.plu, item.price)
            for index, item in enumerate(items[:DAILY_TICKET_COUNT])
        ]
        offers.append((TERMINALS[1], outdated_item.plu, outdated_item.price - PRICE_DIFFERENCE))
        if age.days == 0:
            offers += [(TERMINALS[1], UNKNOWN_PLU, UNKNOWN_PLU_PRICE)] * 2

        duration = min(day.closes_at, day.now) - day.opens_at
        tickets = {
            index: build_ticket(day.opens_at + duration * shop.random.uniform(0.01, 0.99), *offer)
            for index, offer in enumerate(offers)
        }
        records = build_ticket_records(tickets, time_zone=TIME_ZONE)
        await ingest_tickets(db, business=business, records=records)
        key.last_used_at = records[-1].at

    return simulate_day
