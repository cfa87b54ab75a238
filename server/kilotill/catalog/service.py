from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.cash.queries import find_open_session
from kilotill.catalog.schemas import CatalogResponse
from kilotill.categories.models import Category
from kilotill.core.dates import get_day_start, get_local_date, get_now
from kilotill.customers.models import Customer
from kilotill.items.models import Item
from kilotill.sales.models import Sale, SaleLine, SaleStatus
from kilotill.stock.expressions import IS_LOW_STOCK, IS_SOLD_HERE, build_level_join
from kilotill.stock.models import StockLevel
from kilotill.stores.models import Store

TOP_SELLER_COUNT = 12
RANKED_SALE_COUNT = 500


async def get_catalog(db: AsyncSession, *, store: Store, time_zone: str) -> CatalogResponse:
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
        .where(Item.business_id == store.business_id, Item.active, IS_SOLD_HERE)
        .order_by(Item.plu, Item.search_name, Item.id)
    )
    available_credit = func.greatest(Customer.credit_limit - Customer.balance, 0)
    customers = await db.execute(
        select(Customer.id, Customer.name, available_credit.label("available_credit"))
        .where(Customer.business_id == store.business_id, Customer.active)
        .order_by(Customer.search_name, Customer.id)
    )
    open_session = await find_open_session(db, store=store)
    item_rows = [row._asdict() for row in items]
    item_ids = {row["id"] for row in item_rows}
    ranked_ids = await _rank_recent_items(db, store=store, time_zone=time_zone)
    return CatalogResponse(
        store_id=store.id,
        open_cash_session_id=open_session.id if open_session else None,
        categories=categories.all(),
        items=item_rows,
        top_seller_ids=[item_id for item_id in ranked_ids if item_id in item_ids][
            :TOP_SELLER_COUNT
        ],
        customers=customers.all(),
    )


async def _rank_recent_items(db: AsyncSession, *, store: Store, time_zone: str) -> list[UUID]:
    """Order items by their number of lines in the store's latest sales before today.

    Leaving today out keeps the counter's grid from rearranging itself between customers.
    """
    today_start = get_day_start(get_local_date(get_now(), time_zone), time_zone)
    recent_sale_ids = (
        select(Sale.id)
        .where(
            Sale.store_id == store.id, Sale.at < today_start, Sale.status == SaleStatus.COMPLETED
        )
        .order_by(Sale.at.desc())
        .limit(RANKED_SALE_COUNT)
    )
    item_ids = await db.scalars(
        select(SaleLine.item_id)
        .where(SaleLine.sale_id.in_(recent_sale_ids))
        .group_by(SaleLine.item_id)
        .order_by(func.count().desc(), SaleLine.item_id)
    )
    return list(item_ids)
