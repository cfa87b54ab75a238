from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import with_expression

from kilotill.businesses.models import Business
from kilotill.categories.models import Category
from kilotill.categories.service import get_category
from kilotill.core.database import flush_or_raise, get_record, match_any_id
from kilotill.core.idempotency import find_repeated_record, lock_client_id
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.core.text import normalize_search_text
from kilotill.events.schemas import Audience, Event
from kilotill.events.service import add_event
from kilotill.items import errors
from kilotill.items.models import Item, ItemUnit
from kilotill.items.schemas import (
    MAX_PLU,
    ItemCreate,
    ItemListQuery,
    ItemUpdate,
    normalize_barcode,
)
from kilotill.stock.expressions import IS_SOLD_HERE, STOCK_QUANTITY, build_level_join
from kilotill.stock.models import StockLevel, StockMovement
from kilotill.stores.service import get_store, lock_all_stores

SELECT_ITEMS_BY_ID = select(Item).where(
    Item.business_id == bindparam("business_id"), match_any_id(Item.id, "item_ids")
)


async def get_item(db: AsyncSession, *, business_id: UUID, item_id: UUID) -> Item:
    return await get_record(db, Item, business_id=business_id, record_id=item_id)


async def get_items_by_id(
    db: AsyncSession, *, business_id: UUID, item_ids: Collection[UUID]
) -> dict[UUID, Item]:
    """Return those of `item_ids` that belong to the business."""
    items = await db.scalars(
        SELECT_ITEMS_BY_ID, {"business_id": business_id, "item_ids": list(item_ids)}
    )
    return {item.id: item for item in items}


async def lock_items(
    db: AsyncSession, *, business_id: UUID, condition: ColumnElement[bool]
) -> list[Item]:
    """Lock the matching items in id order. Items come last in the lock order."""
    items = await db.scalars(
        select(Item)
        .where(Item.business_id == business_id, condition)
        .order_by(Item.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(items)


async def list_items(
    db: AsyncSession, *, business_id: UUID, query: ItemListQuery
) -> RecordPage[Item]:
    """List items in category order, and by name within a category."""
    statement = (
        select(Item)
        .join(Category)
        .where(
            Item.business_id == business_id,
            Item.active == query.active,
            build_search_condition(query.search),
        )
    )
    if query.category_id:
        await get_category(db, business_id=business_id, category_id=query.category_id)
        statement = statement.where(Item.category_id == query.category_id)
    if query.store_id:
        await get_store(db, business_id=business_id, store_id=query.store_id)
        statement = statement.outerjoin(StockLevel, build_level_join(query.store_id)).options(
            with_expression(Item.stock_quantity, STOCK_QUANTITY),
            with_expression(Item.is_sold_here, IS_SOLD_HERE),
        )
    return await fetch_page(
        db,
        statement,
        query=query,
        sort_columns=[Category.sort_order, Category.id, Item.search_name, Item.id],
    )


def build_search_condition(search: str) -> ColumnElement[bool]:
    """Match items whose name has every word of `search`, or whose PLU or barcode equals it."""
    words = normalize_search_text(search).split()
    if not words:
        return true()
    alternatives = [
        and_(*(Item.search_name.contains(word, autoescape=True) for word in words)),
        Item.barcode == normalize_barcode(search),
    ]
    if search.isdecimal() and int(search) <= MAX_PLU:
        alternatives.append(Item.plu == int(search))
    return or_(*alternatives)


async def create_item(db: AsyncSession, *, business: Business, body: ItemCreate) -> Item:
    """Create an item. A repeat returns that item as it is now, with any later edits."""
    await lock_client_id(db, business_id=business.id, client_id=body.client_id)
    request_hash = body.calculate_hash()
    if repeated_item := await find_repeated_record(
        db, Item, business_id=business.id, client_id=body.client_id, request_hash=request_hash
    ):
        return repeated_item
    await get_category(db, business_id=business.id, category_id=body.category_id)

    item = Item(
        business_id=business.id, request_hash=request_hash, **body.model_dump(by_alias=False)
    )
    if body.tax_rate is None:
        item.tax_rate = business.default_tax_rate
    db.add(item)
    await _flush_item(db, item=item)
    add_item_event(db, "item.created", business_id=business.id, ids=[item.id])
    return item


async def update_item(
    db: AsyncSession, *, business_id: UUID, item_id: UUID, body: ItemUpdate
) -> Item:
    item = await get_item(db, business_id=business_id, item_id=item_id)
    changes = body.get_changes()
    if "category_id" in changes:
        await get_category(db, business_id=business_id, category_id=body.category_id)
    if changes.get("unit", item.unit) != item.unit:
        await _check_unit_unlocked(db, item=item)

    item.assign_values(changes)
    await _flush_item(db, item=item)
    add_item_event(db, "item.updated", business_id=business_id, ids=[item.id])
    return item


def check_quantity_unit(item: Item, *, quantity: Decimal, field: str) -> None:
    if item.unit is ItemUnit.UNIT and quantity % 1 != 0:
        raise errors.FractionalUnitQuantityError(field=field, name=item.name, quantity=quantity)


def add_item_event(
    db: AsyncSession, event_type: str, *, business_id: UUID, ids: list[UUID]
) -> None:
    add_event(
        db, Event(type=event_type, business_id=business_id, ids=ids, audience=Audience.SELLERS)
    )


async def _check_unit_unlocked(db: AsyncSession, *, item: Item) -> None:
    # The store locks keep a first movement from being recorded between this check and the commit.
    await lock_all_stores(db, business_id=item.business_id)
    if await db.scalar(select(exists().where(StockMovement.item_id == item.id))):
        raise errors.ItemUnitLockedError(name=item.name)


async def _flush_item(db: AsyncSession, *, item: Item) -> None:
    await flush_or_raise(
        db,
        {
            "uq_items_plu": errors.DuplicatePluError(plu=item.plu),
            "uq_items_barcode": errors.DuplicateBarcodeError(barcode=item.barcode),
        },
    )
