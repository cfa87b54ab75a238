"""The part of a sale that needs no lock: its validated lines, total, tax and profit."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID, uuid4

from kilotill.core.bulk import assign_untracked
from kilotill.core.errors import AppError, NotFoundError
from kilotill.core.money import (
    ZERO,
    calculate_included_taxes,
    calculate_line_total,
    round_money,
    round_quantity,
)
from kilotill.items.errors import ItemArchivedError
from kilotill.items.models import Item, ItemUnit
from kilotill.items.service import check_quantity_unit
from kilotill.labels.scale_labels import LabelLayout, LabelReading, read_scale_label
from kilotill.sales.drafts import SaleDraft, SaleLineDraft
from kilotill.sales.errors import LabelMismatchError, PriceChangedError, WeightTooLargeError
from kilotill.sales.models import Sale, SaleLine, SaleStatus

MAX_WEIGHT = Decimal("999.999")


def price_draft(
    draft: SaleDraft, *, items: Mapping[UUID, Item], layouts: Sequence[LabelLayout]
) -> Sale | AppError:
    """Return the sale for `SaleBatch` to complete, or the error that refuses one of its lines."""
    sale_id = uuid4()
    try:
        lines = _build_lines(draft, sale_id=sale_id, items=items, layouts=layouts)
    except AppError as error:
        return error
    return assign_untracked(
        Sale(),
        id=sale_id,
        client_id=draft.client_id,
        request_hash=draft.request_hash,
        store_id=draft.store_id,
        member_id=draft.member.id if draft.member else None,
        member=draft.member,
        customer_id=draft.customer_id,
        approved_by=draft.approved_by,
        lines=lines,
        total=sum((line.line_total for line in lines), ZERO),
        paid=ZERO,
        unrounded_profit=sum((line.unrounded_profit for line in lines), ZERO),
        unrounded_profit_without_tax=_calculate_profit_without_tax(lines),
        method=draft.method,
        is_method_assumed=draft.is_method_assumed,
        status=SaleStatus.COMPLETED,
        source=draft.source,
        terminal_ref=draft.terminal_ref,
        device_time=draft.device_time,
    )


def _build_lines(
    draft: SaleDraft, *, sale_id: UUID, items: Mapping[UUID, Item], layouts: Sequence[LabelLayout]
) -> list[SaleLine]:
    sale_lines = []
    for index, line in enumerate(draft.lines):
        item = items.get(line.item_id)
        if item is None:
            raise NotFoundError(field=f"lines.{index}.itemId", item_id=line.item_id)
        _check_quantity(line, item=item, index=index)
        if draft.is_live:
            _check_current_offer(line, item=item, index=index)

        printed_total = line.printed_total
        if line.label_barcode:
            reading = read_scale_label(line.label_barcode, layouts)
            if reading and _matches_label(line, item=item, reading=reading):
                printed_total = (
                    round_money(reading.value) if reading.value_type == "price" else None
                )
            elif draft.is_live or not draft.approved_by:
                raise LabelMismatchError(field=f"lines.{index}.labelBarcode", name=item.name)

        sale_lines.append(
            _build_line(line, sale_id=sale_id, item=item, index=index, printed_total=printed_total)
        )
    _assign_tax_shares(sale_lines)
    return sale_lines


def _calculate_profit_without_tax(lines: Sequence[SaleLine]) -> Decimal:
    """Remove each line's tax from its profit, unrounded. Prices and costs both include tax."""
    return sum((line.unrounded_profit * 100 / (100 + line.tax_rate) for line in lines), ZERO)


def _assign_tax_shares(lines: Sequence[SaleLine]) -> None:
    """Give each line the amount by which it raises the sale's rounded tax for its rate."""
    running_totals: dict[Decimal, tuple[Decimal, Decimal]] = {}
    for line in lines:
        previous_total, previous_tax = running_totals.get(line.tax_rate, (ZERO, ZERO))
        [included] = calculate_included_taxes([(line.tax_rate, previous_total + line.line_total)])
        assign_untracked(line, tax_share=included.tax - previous_tax)
        running_totals[line.tax_rate] = included.total, included.tax


def _build_line(
    line: SaleLineDraft, *, sale_id: UUID, item: Item, index: int, printed_total: Decimal | None
) -> SaleLine:
    formula_total = calculate_line_total(line.quantity, line.price)
    line_total = formula_total if printed_total is None else printed_total
    # Profit uses the unrounded quantity × price, unless the customer paid a different total.
    revenue = line.quantity * line.price if line_total == formula_total else line_total
    return assign_untracked(
        SaleLine(),
        sale_id=sale_id,
        line_index=index,
        item_id=item.id,
        name=item.name,
        unit=item.unit,
        quantity=line.quantity,
        price=line.price,
        cost=item.cost,
        tax_rate=item.tax_rate,
        line_total=line_total,
        unrounded_profit=revenue - line.quantity * item.cost,
        label_barcode=line.label_barcode,
    )


def _matches_label(line: SaleLineDraft, *, item: Item, reading: LabelReading) -> bool:
    """A weight label states the quantity; a price label implies it through the line's price."""
    is_price = reading.value_type == "price"
    quantity = round_quantity(reading.value / line.price) if is_price else reading.value
    return reading.plu == item.plu and quantity == line.quantity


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
