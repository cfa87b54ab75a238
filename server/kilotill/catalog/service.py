"""PostgreSQL builds the catalogue's JSON, several times faster than a model per item would."""

from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Text, Uuid, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.cash.models import CashSession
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


async def get_catalog_json(db: AsyncSession, *, store: Store, time_zone: str) -> str:
    """Return a serialised `CatalogResponse`."""
    open_session_id = select(CashSession.id).where(
        CashSession.store_id == store.id, CashSession.closed_at.is_(None)
    )
    categories = (
        select(_build_object(id=Category.id, name=Category.name))
        .where(Category.business_id == store.business_id)
        .order_by(Category.sort_order, Category.id)
    )
    catalog = _build_object(
        storeId=literal(store.id, Uuid),
        openCashSessionId=open_session_id.scalar_subquery(),
        categories=_build_array(categories),
        items=_build_array(_select_items(store)),
        topSellerIds=_build_array(_select_top_seller_ids(store, time_zone)),
        customers=_build_array(_select_customers(store)),
    )
    return (await db.scalars(select(catalog.cast(Text)))).one()


def _build_object(**values: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    return func.json_build_object(*(part for pair in values.items() for part in pair))


def _build_array(statement: Select[Any]) -> ColumnElement[Any]:
    return func.array(statement.scalar_subquery())


def _select_sold_items(column: SQLColumnExpression[Any], store: Store) -> Select[Any]:
    return (
        select(column)
        .select_from(Item)
        .outerjoin(StockLevel, build_level_join(store.id))
        .where(Item.business_id == store.business_id, Item.active, IS_SOLD_HERE)
    )


def _select_items(store: Store) -> Select[Any]:
    item = _build_object(
        id=Item.id,
        categoryId=Item.category_id,
        name=Item.name,
        unit=Item.unit,
        price=Item.price.cast(Text),
        taxRate=func.trim_scale(Item.tax_rate).cast(Text),
        barcode=Item.barcode,
        plu=Item.plu,
        isLowStock=IS_LOW_STOCK,
    )
    return _select_sold_items(item, store).order_by(Item.plu, Item.search_name, Item.id)


def _select_customers(store: Store) -> Select[Any]:
    available_credit = func.round(func.greatest(Customer.credit_limit - Customer.balance, 0), 2)
    customer = _build_object(
        id=Customer.id, name=Customer.name, availableCredit=available_credit.cast(Text)
    )
    return (
        select(customer)
        .where(Customer.business_id == store.business_id, Customer.active)
        .order_by(Customer.search_name, Customer.id)
    )


def _select_top_seller_ids(store: Store, time_zone: str) -> Select[Any]:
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
    line_counts = (
        select(SaleLine.item_id, func.count().label("line_count"))
        .where(SaleLine.sale_id.in_(recent_sale_ids))
        .group_by(SaleLine.item_id)
        .subquery()
    )
    return (
        _select_sold_items(Item.id, store)
        .join(line_counts, line_counts.c.item_id == Item.id)
        .order_by(line_counts.c.line_count.desc(), Item.id)
        .limit(TOP_SELLER_COUNT)
    )
