"""What a store orders to last until a supplier's next delivery."""

from decimal import Decimal
from math import ceil
from random import Random

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.shop import ITEM_ROWS, DemoShop
from kilotill.core.money import round_money
from kilotill.delivery_notes.schemas import DeliveryNoteLineInput
from kilotill.items.models import Item, ItemUnit
from kilotill.stock.models import StockLevel
from kilotill.stores.models import Store

# Sale lines a day per point of an item's popularity in the first store, with a safety margin.
DAILY_LINES_PER_POPULARITY = 0.65
SPARE_LINE_COUNT = 2
UNITS_PER_BOX = 6


async def build_order_lines(
    db: AsyncSession,
    shop: DemoShop,
    *,
    random: Random,
    store: Store,
    categories: set[str],
    day_count: int,
    prices_exclude_tax: bool,
) -> list[DeliveryNoteLineInput]:
    levels = await db.execute(
        select(StockLevel.item_id, StockLevel.quantity).where(StockLevel.store_id == store.id)
    )
    quantities = dict(levels.all())
    store_share = 1 if store is shop.stores[0] else 0.65
    lines = []
    for item, row in zip(shop.items, ITEM_ROWS, strict=False):
        line_count = int(row["popularity"]) * DAILY_LINES_PER_POPULARITY * store_share * day_count
        demand = (line_count + SPARE_LINE_COUNT) * _estimate_line_quantity(item)
        shortfall = demand + float(item.min_stock - quantities.get(item.id, 0))
        if row["category"] not in categories or shortfall < 1:
            continue
        cost = Decimal(row["cost"]) * random.choice([98, 100, 100, 100, 100, 100, 100, 104]) / 100
        if prices_exclude_tax:
            cost = cost * 100 / (100 + item.tax_rate)
        lines.append(
            DeliveryNoteLineInput(
                item_id=item.id,
                quantity=_round_order_quantity(item, shortfall),
                unit_cost=round_money(cost),
            )
        )
    return lines


def _estimate_line_quantity(item: Item) -> float:
    affordable_quantity = 9 / float(item.price)
    return min(affordable_quantity, 1.1 if item.unit is ItemUnit.KG else 3.5)


def _round_order_quantity(item: Item, quantity: float) -> Decimal:
    if item.unit is ItemUnit.UNIT:
        return Decimal(ceil(quantity / UNITS_PER_BOX) * UNITS_PER_BOX)
    return Decimal(ceil(quantity * 20)) / 20
