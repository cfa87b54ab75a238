from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.cash.queries import find_open_session
from kilotill.catalog.schemas import CatalogResponse
from kilotill.categories.models import Category
from kilotill.items.models import Item
from kilotill.stock.expressions import IS_LOW_STOCK, build_level_join
from kilotill.stock.models import StockLevel
from kilotill.stores.models import Store


async def get_catalog(db: AsyncSession, *, store: Store) -> CatalogResponse:
    categories = await db.execute(
        select(Category.id, Category.name)
        .where(Category.business_id == store.business_id)
        .order_by(Category.sort_order, Category.id)
    )
    items = await db.execute(
        select(
            Item.id,
            Item.category_id,
            Item.name,
            Item.unit,
            Item.price,
            Item.tax_rate,
            Item.barcode,
            Item.plu,
            IS_LOW_STOCK.label("is_low_stock"),
        )
        .outerjoin(StockLevel, build_level_join(store.id))
        .where(Item.business_id == store.business_id, Item.active)
        .order_by(Item.plu, Item.search_name, Item.id)
    )
    open_session = await find_open_session(db, store=store)
    return CatalogResponse(
        store_id=store.id,
        open_cash_session_id=open_session.id if open_session else None,
        categories=categories.all(),
        items=[row._asdict() for row in items],
    )
