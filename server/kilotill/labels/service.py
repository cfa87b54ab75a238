from collections.abc import Iterator
from operator import attrgetter

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import with_expression

from kilotill.businesses.models import Business
from kilotill.events.schemas import Audience, Event
from kilotill.events.service import add_event
from kilotill.items.models import Item
from kilotill.items.schemas import MAX_PLU
from kilotill.labels.errors import UnknownItemCodeError
from kilotill.labels.item_codes import parse_item_code
from kilotill.labels.scale_labels import LabelLayout, read_scale_label
from kilotill.labels.schemas import ItemLookupQuery
from kilotill.stock.expressions import STOCK_QUANTITY, build_level_join
from kilotill.stock.models import StockLevel
from kilotill.stores.service import get_store


def replace_label_layouts(
    db: AsyncSession, *, business: Business, layouts: list[LabelLayout]
) -> None:
    business.label_layouts = [
        layout.model_dump() for layout in sorted(layouts, key=attrgetter("prefix"))
    ]
    add_event(
        db, Event(type="business.updated", business_id=business.id, audience=Audience.EVERYONE)
    )


async def get_item_by_code(db: AsyncSession, *, business: Business, query: ItemLookupQuery) -> Item:
    statement = select(Item).where(Item.business_id == business.id, Item.active)
    if query.store_id:
        await get_store(db, business_id=business.id, store_id=query.store_id)
        statement = statement.outerjoin(StockLevel, build_level_join(query.store_id)).options(
            with_expression(Item.stock_quantity, STOCK_QUANTITY)
        )
    for condition in _build_code_conditions(query.code, business=business):
        if item := await db.scalar(statement.where(condition)):
            return item
    raise UnknownItemCodeError(item_code=query.code)


def _build_code_conditions(code: str, *, business: Business) -> Iterator[ColumnElement[bool]]:
    """Yield the interpretations of `code` by priority: an item's own barcode comes first."""
    yield Item.barcode == code
    if id_range := parse_item_code(code):
        yield Item.id.between(*id_range)
    if code.isdecimal() and int(code) <= MAX_PLU:
        yield Item.plu == int(code)
    if reading := read_scale_label(code, map(LabelLayout.model_validate, business.label_layouts)):
        yield Item.plu == reading.plu
