from typing import Any
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from kilotill.categories import errors
from kilotill.categories.models import Category
from kilotill.categories.schemas import MAX_CATEGORY_COUNT
from kilotill.core.database import flush_or_raise, get_record
from kilotill.core.errors import NotFoundError
from kilotill.core.pagination import PageQuery, RecordPage, fetch_page
from kilotill.events.schemas import Audience, Event
from kilotill.events.service import add_event
from kilotill.items.models import Item


async def get_category(db: AsyncSession, *, business_id: UUID, category_id: UUID) -> Category:
    return await get_record(db, Category, business_id=business_id, record_id=category_id)


async def list_categories(
    db: AsyncSession, *, business_id: UUID, query: PageQuery
) -> RecordPage[Any]:
    """List the categories in their order, each with its number of active items."""
    row = Bundle[Any](
        "category",
        Category.id,
        Category.business_id,
        Category.name,
        Category.sort_order,
        func.count(Item.id).label("item_count"),
    )
    item_condition = and_(
        Item.business_id == business_id, Item.category_id == Category.id, Item.active
    )
    statement = (
        select(row)
        .select_from(Category)
        .outerjoin(Item, item_condition)
        .where(Category.business_id == business_id)
        .group_by(Category.id)
    )
    return await fetch_page(
        db, statement, query=query, sort_columns=[Category.sort_order, Category.id]
    )


async def create_category(db: AsyncSession, *, business_id: UUID, name: str) -> Category:
    """Add a category after the existing ones."""
    result = await db.execute(
        select(func.count(), func.coalesce(func.max(Category.sort_order) + 1, 0)).where(
            Category.business_id == business_id
        )
    )
    category_count, sort_order = result.one()
    if category_count >= MAX_CATEGORY_COUNT:
        raise errors.TooManyCategoriesError(limit=MAX_CATEGORY_COUNT)

    category = Category(business_id=business_id, name=name, sort_order=sort_order)
    db.add(category)
    await flush_or_raise(db, {"uq_categories_name": errors.DuplicateCategoryNameError(name=name)})
    _add_category_event(db, "category.created", business_id=business_id, ids=[category.id])
    return category


async def rename_category(
    db: AsyncSession, *, business_id: UUID, category_id: UUID, name: str
) -> Category:
    category = await get_category(db, business_id=business_id, category_id=category_id)
    category.name = name
    await flush_or_raise(db, {"uq_categories_name": errors.DuplicateCategoryNameError(name=name)})
    _add_category_event(db, "category.updated", business_id=business_id, ids=[category_id])
    return category


async def reorder_categories(
    db: AsyncSession, *, business_id: UUID, category_ids: list[UUID]
) -> None:
    """Store the order of `category_ids`, which must name each category exactly once."""
    categories = await db.scalars(
        select(Category)
        .where(Category.business_id == business_id)
        .order_by(Category.id)
        .with_for_update(key_share=True)
    )
    categories_by_id = {category.id: category for category in categories}
    if unknown_ids := set(category_ids) - set(categories_by_id):
        raise NotFoundError(table=Category.__tablename__, record_ids=unknown_ids)
    if sorted(category_ids) != sorted(categories_by_id):
        raise errors.CategoryOrderOutdatedError(expected_count=len(categories_by_id))

    for index, category_id in enumerate(category_ids):
        categories_by_id[category_id].sort_order = index
    _add_category_event(db, "category.updated", business_id=business_id, ids=category_ids)


async def delete_category(db: AsyncSession, *, business_id: UUID, category_id: UUID) -> None:
    category = await get_category(db, business_id=business_id, category_id=category_id)
    await db.delete(category)
    await flush_or_raise(
        db, {"fk_items_category_id": errors.CategoryNotEmptyError(name=category.name)}
    )
    _add_category_event(db, "category.deleted", business_id=business_id, ids=[category_id])


def _add_category_event(
    db: AsyncSession, event_type: str, *, business_id: UUID, ids: list[UUID]
) -> None:
    add_event(
        db, Event(type=event_type, business_id=business_id, ids=ids, audience=Audience.SELLERS)
    )
