from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.businesses.models import Business
from kilotill.core.errors import NotFoundError
from kilotill.core.inputs import MAX_AMOUNT
from kilotill.core.money import calculate_line_total
from kilotill.delivery_notes.models import DeliveryNote
from kilotill.invoices import errors
from kilotill.invoices.models import PurchaseInvoiceLine
from kilotill.invoices.schemas import MAX_LINE_COUNT, InvoiceLineInput
from kilotill.items.models import Item
from kilotill.items.service import check_quantity_unit, get_items_by_id
from kilotill.suppliers.errors import DocumentTotalOutOfRangeError


def copy_note_lines(notes: Sequence[DeliveryNote]) -> list[PurchaseInvoiceLine]:
    note_lines = [line for note in notes for line in note.lines]
    if not note_lines:
        raise errors.InvoiceLinesRequiredError
    if len(note_lines) > MAX_LINE_COUNT:
        raise errors.TooManyInvoiceLinesError(
            line_count=len(note_lines), max_line_count=MAX_LINE_COUNT
        )
    return [
        PurchaseInvoiceLine(
            line_index=index,
            item_id=line.item_id,
            name=line.name,
            unit=line.unit,
            quantity=line.quantity,
            unit_cost=line.unit_cost,
            tax_rate=line.tax_rate,
            line_total=line.line_total,
        )
        for index, line in enumerate(note_lines)
    ]


async def build_invoice_lines(
    db: AsyncSession, *, business: Business, inputs: Sequence[InvoiceLineInput]
) -> list[PurchaseInvoiceLine]:
    items = await get_items_by_id(
        db, business_id=business.id, item_ids={line.item_id for line in inputs if line.item_id}
    )
    lines = []
    for index, line in enumerate(inputs):
        if line.item_id:
            item = _check_item_line(line, item=items.get(line.item_id), index=index)
            name, unit, default_rate = line.name or item.name, item.unit, item.tax_rate
        elif line.name:
            name, unit, default_rate = line.name, None, business.default_tax_rate
        else:
            raise errors.ChargeNameRequiredError(field=f"lines.{index}.name")

        line_total = calculate_line_total(line.quantity, line.unit_cost)
        # Discounts could otherwise hide sums per tax rate that overflow their columns.
        if abs(line_total) > MAX_AMOUNT:
            raise DocumentTotalOutOfRangeError(total=line_total, max_total=MAX_AMOUNT)
        lines.append(
            PurchaseInvoiceLine(
                line_index=index,
                item_id=line.item_id,
                name=name,
                unit=unit,
                quantity=line.quantity,
                unit_cost=line.unit_cost,
                tax_rate=default_rate if line.tax_rate is None else line.tax_rate,
                line_total=line_total,
            )
        )
    return lines


def _check_item_line(line: InvoiceLineInput, *, item: Item | None, index: int) -> Item:
    if item is None:
        raise NotFoundError(field=f"lines.{index}.itemId", item_id=line.item_id)
    if line.unit_cost < 0:
        raise errors.NegativeItemCostError(field=f"lines.{index}.unitCost", name=item.name)
    check_quantity_unit(item, quantity=line.quantity, field=f"lines.{index}.quantity")
    return item
