"""Validation and pricing of a draft's lines."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from kilotill.core.errors import NotFoundError
from kilotill.core.money import ZERO, calculate_line_total
from kilotill.items.errors import ItemArchivedError
from kilotill.items.models import Item, ItemUnit
from kilotill.items.service import check_quantity_unit
from kilotill.sales.drafts import SaleDraft, SaleLineDraft
from kilotill.sales.errors import PriceChangedError, WeightTooLargeError
from kilotill.sales.models import SaleLine

MAX_WEIGHT = Decimal("999.999")


def build_sale_lines(draft: SaleDraft, *, items: Mapping[UUID, Item]) -> list[SaleLine]:
    sale_lines = []
    for index, line in enumerate(draft.lines):
        item = items.get(line.item_id)
        if item is None:
            raise NotFoundError(field=f"lines.{index}.itemId", item_id=line.item_id)
        _check_quantity(line, item=item, index=index)
        if draft.is_live:
            _check_current_offer(line, item=item, index=index)
        sale_lines.append(
            SaleLine(
                line_index=index,
                item_id=item.id,
                name=item.name,
                unit=item.unit,
                quantity=line.quantity,
                price=line.price,
                cost=item.cost,
                tax_rate=item.tax_rate,
                line_total=calculate_line_total(line.quantity, line.price),
            )
        )
    return sale_lines


def calculate_unrounded_profit(lines: Sequence[SaleLine]) -> Decimal:
    return sum((line.quantity * (line.price - line.cost) for line in lines), ZERO)


def _check_quantity(line: SaleLineDraft, *, item: Item, index: int) -> None:
    field = f"lines.{index}.quantity"
    check_quantity_unit(item, quantity=line.quantity, field=field)
    if item.unit is ItemUnit.KG and line.quantity > MAX_WEIGHT:
        raise WeightTooLargeError(field=field, name=item.name, max_weight=MAX_WEIGHT)


def _check_current_offer(line: SaleLineDraft, *, item: Item, index: int) -> None:
    if not item.active:
        raise ItemArchivedError(field=f"lines.{index}.itemId", name=item.name)
    if line.price != item.price:
        raise PriceChangedError(
            field=f"lines.{index}.price",
            name=item.name,
            item_price=item.price,
            line_price=line.price,
        )
