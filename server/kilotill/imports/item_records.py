"""Reads the rows of an item file."""

import re
from collections.abc import Iterator
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kilotill.core import inputs
from kilotill.core.money import ZERO
from kilotill.core.schemas import Schema
from kilotill.imports import row_errors
from kilotill.imports.cells import SourceRow, normalize_keyword
from kilotill.imports.headers import GRAM_WORDS, KILOGRAM_WORDS, split_header
from kilotill.imports.row_reader import BOOLEANS, COUNT_WORDS, GROUPED_INTEGER, RowReader
from kilotill.imports.schemas import ImportField, ImportMapping
from kilotill.imports.tables import Table
from kilotill.items.models import ItemUnit
from kilotill.items.schemas import MAX_PLU, BarcodeInput, PluInput

# Square appends the unit's precision.
UNITS = {
    prefix + word + precision: unit
    for unit, words in [
        (ItemUnit.KG, {*KILOGRAM_WORDS, "weight", "peso"}),
        (ItemUnit.UNIT, COUNT_WORDS),
    ]
    for word in words
    for prefix in ("", "per", "por", "by")
    for precision in ("", "0", "00", "000", "1", "2", "3")
}
INHERITED_FIELDS = (ImportField.NAME, ImportField.CATEGORY, ImportField.SOLD_BY_WEIGHT)
# Loyverse's columns for a variant's second and third option.
EXTRA_OPTION_HEADER = re.compile(r"option [23] value|opci[oó]n [23] valor", re.IGNORECASE)
# Loyverse and Square have a yes-or-no column per tax, such as "Tax - VAT (21%)".
TAX_HEADER = re.compile(r"(?:tax|impuesto) - .*\((\d{1,2}(?:[.,]\d{1,3})?) ?%\)", re.IGNORECASE)
DEFAULT_VARIATIONS = {"", "regular", "normal"}
SUMMARY_NAMES = {"total", "totals", "totales", "subtotal", "grandtotal", "totalgeneral", "suma"}

# Other systems export the negative stock of oversold items.
SignedStockInput = Annotated[
    Decimal,
    Field(ge=-inputs.MAX_QUANTITY, le=inputs.MAX_QUANTITY, decimal_places=3),
    inputs.AS_QUANTITY,
]


class ItemRecord(Schema):
    """A row's values. An empty cell is `None` and leaves an existing item's value unchanged."""

    name: inputs.NameInput
    category: inputs.NameInput | None = None
    unit: ItemUnit | None = None
    price: inputs.PriceInput | None = None
    cost: inputs.CostInput | None = None
    tax_rate: inputs.TaxRateInput | None = None
    barcode: BarcodeInput | None = None
    plu: PluInput | None = None
    min_stock: inputs.StockLevelInput | None = None
    stock: SignedStockInput | None = None
    # The item that the preview matched.
    item_id: UUID | None = None


def is_implicit_column(header: str) -> bool:
    """Return whether the column is read by its header, without a field in the mapping."""
    return bool(TAX_HEADER.fullmatch(header) or EXTRA_OPTION_HEADER.fullmatch(header))


def fill_variant_rows(table: Table, mapping: ImportMapping) -> Iterator[SourceRow]:
    """Copy `INHERITED_FIELDS` and taxes, which Loyverse writes only on an item's first variant."""
    columns = mapping.columns
    inherited_indexes = {columns.get(field) for field in INHERITED_FIELDS} | {
        index for index, header in enumerate(table.headers) if TAX_HEADER.fullmatch(header)
    }
    first_variant = None
    for row in table.rows:
        cells = row.cells
        if row.get_cell(columns.get(ImportField.VARIATION)) == "":
            first_variant = None
        elif row.get_cell(columns.get(ImportField.NAME)) != "":
            first_variant = row
        elif first_variant:
            cells = [
                first_variant.get_cell(index) if cell == "" and index in inherited_indexes else cell
                for index, cell in enumerate(cells)
            ]
        yield SourceRow(row.number, cells)


def read_item_record(reader: RowReader) -> ItemRecord:
    plu = reader.read_integer(ImportField.PLU)
    record = reader.validate_values(
        ItemRecord,
        {
            ImportField.NAME: _read_name(reader),
            ImportField.CATEGORY: reader.read_text(ImportField.CATEGORY),
            ImportField.UNIT: _read_unit(reader),
            ImportField.PRICE: reader.read_money(ImportField.PRICE),
            ImportField.COST: reader.read_money(ImportField.COST),
            ImportField.TAX_RATE: _read_tax_rate(reader),
            ImportField.BARCODE: reader.read_code(ImportField.BARCODE),
            ImportField.PLU: _read_sku_as_plu(reader) if plu is None else plu,
            ImportField.MIN_STOCK: _read_stock(reader, ImportField.MIN_STOCK),
            ImportField.STOCK: _read_stock(reader, ImportField.STOCK),
        },
    )
    if not (record.category or record.unit) and normalize_keyword(record.name) in SUMMARY_NAMES:
        raise reader.build_error(ImportField.NAME, row_errors.SUMMARY_ROW)
    return record


def _read_name(reader: RowReader) -> str | None:
    name = reader.read_text(ImportField.NAME)
    variation = reader.read_text(ImportField.VARIATION) or ""
    if name and normalize_keyword(variation) not in DEFAULT_VARIATIONS:
        options = [
            str(cell)
            for header, cell in zip(reader.table.headers, reader.row.cells, strict=False)
            if cell != "" and EXTRA_OPTION_HEADER.fullmatch(header)
        ]
        return f"{name} ({' / '.join([variation, *options])})"
    return name


def _read_unit(reader: RowReader) -> ItemUnit | None:
    unit = reader.read_keyword(ImportField.UNIT, UNITS, row_errors.UNKNOWN_UNIT)
    if unit or reader.is_blank(ImportField.SOLD_BY_WEIGHT):
        return unit
    return ItemUnit.KG if reader.read_boolean(ImportField.SOLD_BY_WEIGHT) else ItemUnit.UNIT


def _read_tax_rate(reader: RowReader) -> Decimal | None:
    rates = [
        Decimal(match[1].replace(",", "."))
        for header, cell in zip(reader.table.headers, reader.row.cells, strict=False)
        if (match := TAX_HEADER.fullmatch(header)) and BOOLEANS.get(normalize_keyword(cell))
    ]
    if rates and reader.is_blank(ImportField.TAX_RATE):
        return sum(rates, ZERO)
    return reader.read_percentage(ImportField.TAX_RATE)


def _read_sku_as_plu(reader: RowReader) -> int | None:
    sku = reader.read_code(ImportField.SKU) or ""
    plu = int(sku) if GROUPED_INTEGER.fullmatch(sku) else 0
    return plu if 1 <= plu <= MAX_PLU else None


def _read_stock(reader: RowReader, field: ImportField) -> Decimal | None:
    is_in_grams = not GRAM_WORDS.isdisjoint(split_header(reader.get_header(field))[-1:])
    return reader.read_quantity(field, is_in_grams=is_in_grams)
