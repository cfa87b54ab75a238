from decimal import Decimal
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.shop import DaySimulation, DemoShop, TradingDay
from kilotill.core.dates import get_now
from kilotill.stock.models import StockMovementKind
from kilotill.stock.movements import StockChange, apply_stock_changes
from kilotill.stock.schemas import StockListQuery
from kilotill.stock.service import list_stock
from kilotill.stores.models import Store


async def restock_low_items(db: AsyncSession, shop: DemoShop, *, store: Store) -> None:
    query = StockListQuery(store_id=store.id, is_low=True, limit=200)
    page = await list_stock(db, business_id=store.business_id, query=query)
    changes = [
        StockChange(
            store_id=store.id,
            item_id=row.item_id,
            delta=Decimal(round(row.min_stock * 5 - row.quantity)),
            kind=StockMovementKind.ADJUSTMENT,
            ref_id=uuid4(),
            member_id=shop.owner.id,
            reason="Morning delivery",
            at=get_now(),
        )
        for row in page.results
    ]
    await apply_stock_changes(db, business_id=store.business_id, changes=changes)


async def set_up_purchasing(db: AsyncSession, shop: DemoShop) -> DaySimulation:
    async def simulate_day(day: TradingDay) -> None:
        await restock_low_items(db, shop, store=day.store)

    return simulate_day
