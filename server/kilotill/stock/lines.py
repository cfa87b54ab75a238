"""The item lines of transfers and cuttings."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from kilotill.core.errors import NotFoundError
from kilotill.core.inputs import QuantityInput
from kilotill.core.schemas import Schema
from kilotill.items.errors import ItemArchivedError
from kilotill.items.models import Item
from kilotill.items.service import check_quantity_unit
from kilotill.stock.errors import DuplicateLineError


class StockLineInput(Schema):
    item_id: UUID
    quantity: QuantityInput


def check_lines(lines: Sequence[StockLineInput], *, items: Mapping[UUID, Item]) -> None:
    """Check that each line names a different active one of `items`, in a quantity of its unit."""
    listed_ids = set()
    for index, line in enumerate(lines):
        item = items.get(line.item_id)
        if item is None:
            raise NotFoundError(field=f"lines.{index}.itemId", item_id=line.item_id)
        field = f"lines.{index}.quantity"
        if not item.active:
            raise ItemArchivedError(field=field, name=item.name)
        if item.id in listed_ids:
            raise DuplicateLineError(field=field, name=item.name)
        check_quantity_unit(item, quantity=line.quantity, field=field)
        listed_ids.add(item.id)
