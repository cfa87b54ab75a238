"""Weekly cuttings and transfers, everyday waste and one stock count."""

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.shop import TIME_ZONE, DaySimulation, DemoShop, TradingDay
from kilotill.core.dates import get_local_date
from kilotill.cuttings.schemas import CuttingCreate
from kilotill.cuttings.service import create_cutting
from kilotill.items.models import Item, ItemUnit
from kilotill.items.schemas import ItemCreate
from kilotill.items.service import create_item
from kilotill.stock.adjustments import create_adjustment
from kilotill.stock.lines import StockLineInput
from kilotill.stock.schemas import StockAdjustmentCreate, StockAvailabilityUpdate
from kilotill.stock.service import get_item_stock, set_availability
from kilotill.stock_counts import service as count_service
from kilotill.stock_counts.schemas import StockCountCreate
from kilotill.stores.models import Store
from kilotill.transfers import service as transfer_service
from kilotill.transfers.schemas import TransferCreate, TransferReceiptLine
from kilotill.waste.schemas import WasteCreate
from kilotill.waste.service import create_waste

SIDE_KG = 86
CUT_SHARES = {
    "Ribeye": 0.05,
    "Sirloin": 0.06,
    "Fillet": 0.02,
    "Short ribs": 0.08,
    "Brisket": 0.05,
    "Stewing beef": 0.16,
    "Mince": 0.29,
}
TRANSFER_KG = {"Mince": 4, "Stewing beef": 2.5, "Brisket": 1.8, "Fillet": 0.8}
WASTE_REASONS = {
    "Sirloin": "trim",
    "Pork loin": "trim",
    "Jamón serrano": "trim",
    "Chicken wings": "spoiled",
    "Liver": "spoiled",
    "Pork mince": "expired",
    "Cooked ham": "expired",
}
COUNT_DAYS_AGO = 3
COUNT_VARIANCES = {"Lamb chops": "-0.240", "Lamb shank": "0.060", "Leg of lamb": "-0.085"}


async def set_up_stock(db: AsyncSession, shop: DemoShop) -> DaySimulation:
    side = await _create_side_of_beef(db, shop)

    async def simulate_day(day: TradingDay) -> None:
        days_ago = (
            get_local_date(day.now, TIME_ZONE) - get_local_date(day.opens_at, TIME_ZONE)
        ).days
        if days_ago % 2 == 0:
            await _record_waste(db, shop, store=day.store)
        if day.store is not shop.stores[0]:
            return
        if days_ago % 7 == 1:
            await _cut_side(db, shop, side=side)
        if days_ago % 7 == 0:
            await _transfer_beef(db, shop, days_ago=days_ago)
        if days_ago == COUNT_DAYS_AGO:
            await _count_lamb(db, shop)

    return simulate_day


def _get_item(shop: DemoShop, name: str) -> Item:
    return next(item for item in shop.items if item.name == name)


def _vary_weight(shop: DemoShop, kg: float, *, spread: float = 0.08) -> Decimal:
    """Return a weight within `spread` of `kg`, in the 5 g steps of a scale."""
    return Decimal(round(kg * shop.random.uniform(1 - spread, 1 + spread) * 200)) / 200


def _build_lines(shop: DemoShop, kg_by_name: dict[str, float]) -> list[StockLineInput]:
    return [
        StockLineInput(item_id=_get_item(shop, name).id, quantity=_vary_weight(shop, kg))
        for name, kg in kg_by_name.items()
    ]


async def _create_side_of_beef(db: AsyncSession, shop: DemoShop) -> Item:
    category_id = _get_item(shop, "Mince").category_id
    body = ItemCreate(
        name="Side of beef", category_id=category_id, unit=ItemUnit.KG, price="8.50", cost="6.80"
    )
    side = await create_item(db, business=shop.owner.business, body=body)
    for store in shop.stores:
        availability = StockAvailabilityUpdate(store_id=store.id, is_sold_here=False)
        await set_availability(db, business_id=side.business_id, item_id=side.id, body=availability)
    return side


async def _cut_side(db: AsyncSession, shop: DemoShop, *, side: Item) -> None:
    ids = {"store_id": shop.stores[0].id, "item_id": side.id}
    weight = _vary_weight(shop, SIDE_KG)
    purchase = StockAdjustmentCreate(
        client_id=uuid4(), delta=weight, reason="Collected from the abattoir", **ids
    )
    await create_adjustment(db, member=shop.owner, body=purchase)
    lines = _build_lines(shop, {name: float(weight) * share for name, share in CUT_SHARES.items()})
    cutting = CuttingCreate(client_id=uuid4(), quantity=weight, lines=lines, **ids)
    await create_cutting(db, member=shop.owner, body=cutting)


async def _transfer_beef(db: AsyncSession, shop: DemoShop, *, days_ago: int) -> None:
    """Today's transfer stays in transit, and last week's arrives short."""
    origin, destination = shop.stores
    lines = _build_lines(shop, TRANSFER_KG)
    body = TransferCreate(
        client_id=uuid4(), from_store_id=origin.id, to_store_id=destination.id, lines=lines
    )
    transfer = await transfer_service.create_transfer(db, member=shop.owner, body=body)
    await transfer_service.send_transfer(db, member=shop.owner, transfer_id=transfer.id)
    if days_ago == 0:
        return
    short_line = TransferReceiptLine(
        item_id=lines[0].item_id, quantity=lines[0].quantity - Decimal("0.350")
    )
    with time_machine.travel(timedelta(minutes=45)):
        await transfer_service.receive_transfer(
            db,
            member=shop.owner,
            transfer_id=transfer.id,
            lines=[short_line] if days_ago == 7 else [],
        )


async def _record_waste(db: AsyncSession, shop: DemoShop, *, store: Store) -> None:
    name, reason = shop.random.choice(list(WASTE_REASONS.items()))
    body = WasteCreate(
        client_id=uuid4(),
        store_id=store.id,
        item_id=_get_item(shop, name).id,
        quantity=_vary_weight(shop, 0.45, spread=0.6),
        reason=reason,
    )
    await create_waste(db, member=shop.owner, body=body)


async def _count_lamb(db: AsyncSession, shop: DemoShop) -> None:
    category_id = _get_item(shop, "Lamb chops").category_id
    body = StockCountCreate(store_id=shop.stores[0].id, category_id=category_id)
    count = await count_service.start_stock_count(db, member=shop.owner, body=body)
    for item in shop.items:
        if item.category_id == category_id:
            stock = await get_item_stock(db, business_id=item.business_id, item_id=item.id)
            variance = Decimal(COUNT_VARIANCES.get(item.name, "0"))
            quantity = max(stock.levels[0].quantity + variance, Decimal(0))
            await count_service.set_count_line(
                db, member=shop.owner, stock_count_id=count.id, item_id=item.id, quantity=quantity
            )
    await count_service.confirm_stock_count(db, member=shop.owner, stock_count_id=count.id)
