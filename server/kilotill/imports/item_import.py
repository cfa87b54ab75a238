from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.businesses.models import Business
from kilotill.categories.models import Category
from kilotill.core.dates import get_now
from kilotill.core.errors import AppError
from kilotill.core.money import ZERO
from kilotill.core.text import normalize_search_text
from kilotill.core.translation import Translation
from kilotill.imports.cells import normalize_keyword
from kilotill.imports.item_matching import (
    COMPARED_ATTRIBUTES,
    ItemIndex,
    list_codes,
    match_records,
    normalize_name,
)
from kilotill.imports.item_planning import load_planner
from kilotill.imports.item_records import ItemRecord, fill_variant_rows, read_item_record
from kilotill.imports.mapping import MappingResolver
from kilotill.imports.models import ImportJob, RowAction
from kilotill.imports.outcomes import PlannedRow, RowOutcome
from kilotill.imports.row_errors import RowError
from kilotill.imports.row_reader import MAX_QUOTED_LENGTH, RowReader
from kilotill.imports.schemas import ImportField, ImportMapping
from kilotill.items.errors import ItemArchivedError
from kilotill.items.models import Item, ItemUnit
from kilotill.items.service import add_item_event, lock_items
from kilotill.stock.counting import CountedQuantity, apply_counts
from kilotill.stores.models import Store
from kilotill.stores.service import lock_all_stores

UNIT_QUESTION = Translation(
    en="The file has no unit column. Are its new items sold by weight or by the unit?",
    es="El archivo no tiene columna de unidad. ¿Sus artículos nuevos van a peso o por unidades?",
)
ARCHIVED = Translation(
    en="The file marks it as archived.", es="El archivo lo marca como archivado."
)
SKU_IGNORED = Translation(
    en="The {header} isn't a number of up to 6 digits, so it isn't saved as the PLU.",
    es="El valor de {header} no es un número de hasta 6 cifras y no se guarda como PLU.",
)
SHORT_BARCODE = Translation(
    en="The barcode {barcode} is short. The spreadsheet may have dropped its leading zeros.",
    es="El código {barcode} es corto. La hoja de cálculo puede haber quitado sus ceros iniciales.",
)
# A UPC-A code without one or two leading zeros.
SHORT_BARCODE_LENGTHS = (10, 11)


async def preview_rows(
    db: AsyncSession, *, job: ImportJob, store: Store, resolver: MappingResolver
) -> list[RowOutcome]:
    mapping = resolver.mapping
    rows = fill_variant_rows(resolver.table, mapping)
    readers = {row.number: RowReader(resolver.table, mapping, row) for row in rows}
    outcomes = {number: RowOutcome(row_number=number) for number in readers}
    records = {
        number: record
        for number, reader in readers.items()
        if (record := _read_row(reader, outcomes[number]))
    }
    items = await db.scalars(select(Item).where(Item.business_id == store.business_id, Item.active))
    planner = await load_planner(
        db, job=job, items=items.all(), replaces_stock=mapping.replaces_stock
    )
    for number, match_error in match_records(records, planner.index).items():
        outcomes[number].set_error(match_error)
        del records[number]

    applicable_count = 0
    for number, record in records.items():
        outcome = outcomes[number]
        item = planner.index.items[record.item_id] if record.item_id else None
        record.unit = record.unit or (item.unit if item else _choose_unit(record, readers[number]))
        if record.unit is None and not _has_unit_column(mapping):
            resolver.questions["defaultUnit"] = UNIT_QUESTION.format_texts()
            return []
        try:
            planner.plan_row(record, item, outcome)
        except (RowError, AppError) as error:
            outcome.set_error(error)
        outcome.record = record.model_dump(mode="json")
        if outcome.action in (RowAction.CREATE, RowAction.UPDATE):
            outcome.apply_index = applicable_count
            applicable_count += 1
    return list(outcomes.values())


async def apply_rows(
    db: AsyncSession, *, job: ImportJob, rows: Sequence[PlannedRow]
) -> list[RowOutcome]:
    """Apply one chunk, planned again under lock because the catalogue may have changed."""
    business = await db.get_one(Business, job.business_id)
    # These locks also serialise a business's imports, and keep a unit from changing mid-sale.
    stores = {store.id: store for store in await lock_all_stores(db, business_id=business.id)}
    records = [ItemRecord.model_validate(row.record) for row in rows]
    planner = await load_planner(
        db,
        job=job,
        items=await _lock_related_items(db, business=business, records=records),
        replaces_stock=ImportMapping.model_validate(job.mapping).replaces_stock,
    )

    outcomes, items, counts = [], [], []
    for row, record in zip(rows, records, strict=True):
        outcome = RowOutcome(row_number=row.row_number)
        outcomes.append(outcome)
        try:
            item = _find_current_item(record, planner.index)
            changed_names = planner.plan_row(record, item, outcome)
        except (RowError, AppError) as error:
            outcome.set_error(error)
            continue
        names = changed_names if item else [*COMPARED_ATTRIBUTES, "category"]
        item = item or _build_item(business)
        _assign_values(item, record, names=names, index=planner.index)
        items.append(item)
        if record.stock is not None and "stock" in changed_names:
            counts.append(
                CountedQuantity(item_id=item.id, quantity=record.stock, counted_at=get_now())
            )

    db.add_all([*planner.index.categories.values(), *items])
    await db.flush()
    member_id = job.confirmed_by or job.created_by
    await apply_counts(
        db, store=stores[job.store_id], member_id=member_id, ref_id=job.id, counts=counts
    )
    add_item_event(db, "category.updated", business_id=business.id, ids=[])
    add_item_event(db, "item.updated", business_id=business.id, ids=[item.id for item in items])
    return outcomes


def _read_row(reader: RowReader, outcome: RowOutcome) -> ItemRecord | None:
    outcome.title = str(reader.get_cell(ImportField.NAME))[:MAX_QUOTED_LENGTH]
    try:
        reader.check_alignment()
        if reader.read_boolean(ImportField.ARCHIVED):
            outcome.add_message(ARCHIVED)
            return None
        record = read_item_record(reader)
    except RowError as error:
        outcome.set_error(error)
        return None
    outcome.title = record.name
    if record.plu is None and not reader.is_blank(ImportField.SKU):
        outcome.add_warning(SKU_IGNORED, header=reader.get_header(ImportField.SKU))
    barcode = record.barcode or ""
    if barcode.isdecimal() and len(barcode) in SHORT_BARCODE_LENGTHS:
        outcome.add_warning(SHORT_BARCODE, barcode=barcode)
    return record


def _has_unit_column(mapping: ImportMapping) -> bool:
    unit_fields = (ImportField.UNIT, ImportField.SOLD_BY_WEIGHT)
    return any(mapping.columns.get(field) is not None for field in unit_fields)


def _choose_unit(record: ItemRecord, reader: RowReader) -> ItemUnit | None:
    """Square's items without a unit are counted, unless their stock is fractional."""
    is_square_file = normalize_keyword(reader.get_header(ImportField.VARIATION)) == "variationname"
    if reader.mapping.default_unit or not is_square_file:
        return reader.mapping.default_unit
    return ItemUnit.KG if record.stock and record.stock % 1 else ItemUnit.UNIT


async def _lock_related_items(
    db: AsyncSession, *, business: Business, records: Sequence[ItemRecord]
) -> list[Item]:
    condition = or_(
        Item.id.in_({record.item_id for record in records} - {None}),
        Item.plu.in_({record.plu for record in records} - {None}),
        Item.barcode.in_({record.barcode for record in records} - {None}),
        Item.search_name.in_({normalize_search_text(record.name) for record in records}),
    )
    return await lock_items(db, business_id=business.id, condition=condition & Item.active)


def _find_current_item(record: ItemRecord, index: ItemIndex) -> Item | None:
    """Return the previewed item, or the one that a second upload of the file has created since."""
    if record.item_id:
        if record.item_id not in index.items:
            raise ItemArchivedError(name=record.name)
        return index.items[record.item_id]
    for item in index.list_namesakes(record, excluded_ids=()):
        has_same_category = "category" not in index.find_changes(record, item)
        if has_same_category and list_codes(item) == list_codes(record):
            return item
    return None


def _build_item(business: Business) -> Item:
    return Item(
        id=uuid4(),
        business_id=business.id,
        cost=ZERO,
        tax_rate=business.default_tax_rate,
        min_stock=ZERO,
    )


def _assign_values(item: Item, record: ItemRecord, *, names: list[str], index: ItemIndex) -> None:
    attributes = set(names).intersection(COMPARED_ATTRIBUTES)
    item.assign_values(record.model_dump(include=attributes, exclude_none=True, by_alias=False))
    if record.category and "category" in names:
        key = normalize_name(record.category)
        if key not in index.categories_by_name:
            sort_orders = (category.sort_order for category in index.categories.values())
            category = Category(
                id=uuid4(),
                business_id=item.business_id,
                name=record.category,
                sort_order=max(sort_orders, default=-1) + 1,
            )
            index.categories[category.id] = index.categories_by_name[key] = category
        item.category_id = index.categories_by_name[key].id
