"""The rules and arithmetic of a cutting, shared by its preview and its confirmation."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from fractions import Fraction
from uuid import UUID

from kilotill.core.errors import NotFoundError
from kilotill.core.inputs import MAX_PRICE
from kilotill.core.money import calculate_line_total, round_money
from kilotill.cuttings import errors
from kilotill.cuttings.models import Cutting, CuttingLine
from kilotill.cuttings.schemas import CuttingWeights
from kilotill.items.errors import ItemArchivedError
from kilotill.items.models import Item, ItemUnit
from kilotill.stock.lines import check_lines


def allocate_cost(total_cost: Decimal, sales_values: Sequence[Decimal]) -> list[Decimal]:
    """Split `total_cost` in proportion to `sales_values` by the largest remainder method.

    The shares are whole cents and sum to `total_cost`. Equal remainders favour the lower index.
    """
    total_cents = int(total_cost * 100)
    total_value = sum(map(Fraction, sales_values))
    exact_cents = [total_cents * Fraction(value) / total_value for value in sales_values]
    cents = [int(exact) for exact in exact_cents]
    indexes = sorted(range(len(cents)), key=lambda index: cents[index] - exact_cents[index])
    for index in indexes[: total_cents - sum(cents)]:
        cents[index] += 1
    return [Decimal(share).scaleb(-2) for share in cents]


def build_cutting(weights: CuttingWeights, *, items: Mapping[UUID, Item]) -> Cutting:
    """Check `weights` and return an unsaved cutting at the current costs and prices of `items`."""
    _check_items(weights, items=items)
    input_item = items[weights.item_id]
    shares = allocate_cost(
        calculate_line_total(weights.quantity, input_item.cost),
        [line.quantity * items[line.item_id].price for line in weights.lines],
    )
    lines = [
        _build_line(items[line.item_id], index=index, quantity=line.quantity, share=shares[index])
        for index, line in enumerate(weights.lines)
    ]
    cutting = Cutting(item=input_item, quantity=weights.quantity, cost=input_item.cost, lines=lines)
    if cutting.loss_quantity < 0:
        raise errors.CutsExceedInputError(
            output_quantity=cutting.output_quantity, quantity=cutting.quantity
        )
    return cutting


def _check_items(weights: CuttingWeights, *, items: Mapping[UUID, Item]) -> None:
    input_item = items.get(weights.item_id)
    if input_item is None:
        raise NotFoundError(field="itemId", item_id=weights.item_id)
    if not input_item.active:
        raise ItemArchivedError(field="itemId", name=input_item.name)
    _check_item_weighed(input_item, field="itemId")

    check_lines(weights.lines, items=items)
    for index, line in enumerate(weights.lines):
        field = f"lines.{index}.quantity"
        _check_item_weighed(items[line.item_id], field=field)
        if line.item_id == input_item.id:
            raise errors.CutEqualsInputError(field=field, name=input_item.name)


def _check_item_weighed(item: Item, *, field: str) -> None:
    if item.unit is not ItemUnit.KG:
        raise errors.ItemNotWeighedError(field=field, name=item.name)


def _build_line(item: Item, *, index: int, quantity: Decimal, share: Decimal) -> CuttingLine:
    cost = round_money(share / quantity)
    if cost > MAX_PRICE:
        raise errors.CutCostTooHighError(field=f"lines.{index}.quantity", name=item.name, cost=cost)
    return CuttingLine(
        line_index=index,
        item=item,
        item_id=item.id,
        quantity=quantity,
        price=item.price,
        cost_share=share,
        cost=cost,
        previous_cost=item.cost,
        previous_cost_source_id=item.cost_source_id,
    )
