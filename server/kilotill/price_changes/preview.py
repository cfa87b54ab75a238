from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.categories.service import get_category
from kilotill.core.errors import NotFoundError
from kilotill.core.inputs import MAX_PRICE
from kilotill.core.money import round_money
from kilotill.items.models import Item
from kilotill.items.service import get_items_by_id
from kilotill.price_changes import errors
from kilotill.price_changes.queries import build_line_responses
from kilotill.price_changes.schemas import (
    MAX_LINE_COUNT,
    PriceChangeType,
    PriceLineResponse,
    PricePreview,
    PricePreviewRequest,
)

MIN_PRICE = Decimal("0.01")


async def preview_price_change(
    db: AsyncSession, *, business_id: UUID, body: PricePreviewRequest
) -> PricePreview:
    """Calculate the new prices of the selected active items, without writing."""
    if body.category_id:
        items = await _get_category_items(db, business_id=business_id, category_id=body.category_id)
    else:
        items = await _get_listed_items(db, business_id=business_id, item_ids=body.item_ids or [])

    lines = build_line_responses(
        (item, item.price, _calculate_new_price(item.price, body)) for item in items
    )
    for line in lines:
        _check_price_range(line)
    return PricePreview(lines=lines)


def _calculate_new_price(old_price: Decimal, body: PricePreviewRequest) -> Decimal:
    if body.change_type is PriceChangeType.PERCENT:
        return round_money(old_price * (1 + body.change_value / 100))
    return round_money(old_price + body.change_value)


def _check_price_range(line: PriceLineResponse) -> None:
    parameters = line.model_dump(include={"name", "old_price", "new_price"}, by_alias=False)
    if line.new_price < MIN_PRICE:
        raise errors.NewPriceTooLowError(limit=MIN_PRICE, **parameters)
    if line.new_price > MAX_PRICE:
        raise errors.NewPriceTooHighError(limit=MAX_PRICE, **parameters)


async def _get_category_items(
    db: AsyncSession, *, business_id: UUID, category_id: UUID
) -> list[Item]:
    await get_category(db, business_id=business_id, category_id=category_id)
    items = list(
        await db.scalars(
            select(Item)
            .where(Item.business_id == business_id, Item.category_id == category_id, Item.active)
            .limit(MAX_LINE_COUNT + 1)
        )
    )
    if len(items) > MAX_LINE_COUNT:
        raise errors.SelectionTooLargeError(field="categoryId", limit=MAX_LINE_COUNT)
    return items


async def _get_listed_items(
    db: AsyncSession, *, business_id: UUID, item_ids: list[UUID]
) -> list[Item]:
    items = await get_items_by_id(db, business_id=business_id, item_ids=item_ids)
    for index, item_id in enumerate(item_ids):
        if item_id not in items:
            raise NotFoundError(field=f"itemIds.{index}", item_id=item_id)
    return [item for item in items.values() if item.active]
