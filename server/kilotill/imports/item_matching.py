"""Pairs the rows of a file with existing items: by PLU, then barcode, then name."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping
from uuid import UUID

from kilotill.categories.models import Category
from kilotill.core.text import normalize_search_text
from kilotill.imports import row_errors
from kilotill.imports.cells import clean_text
from kilotill.imports.item_records import ItemRecord
from kilotill.imports.row_errors import RowError
from kilotill.items.models import Item

COMPARED_ATTRIBUTES = ("name", "unit", "price", "cost", "tax_rate", "barcode", "plu", "min_stock")


def normalize_name(name: str) -> str:
    return normalize_search_text(clean_text(name))


def list_codes(record: ItemRecord | Item) -> list[int | str]:
    return [code for code in (record.plu, record.barcode) if code]


class ItemIndex:
    def __init__(self, items: Iterable[Item], categories: Iterable[Category]) -> None:
        self.categories = {category.id: category for category in categories}
        self.categories_by_name = {
            normalize_name(category.name): category for category in self.categories.values()
        }
        self.items = {item.id: item for item in items}
        # A PLU is an integer and a barcode is text, so they never collide.
        self.items_by_code = {
            code: item for item in self.items.values() for code in list_codes(item)
        }
        self.items_by_name: defaultdict[str, list[Item]] = defaultdict(list)
        for item in self.items.values():
            self.items_by_name[normalize_name(item.name)].append(item)

    def find_by_code(self, record: ItemRecord) -> Item | None:
        return next(filter(None, map(self.items_by_code.get, list_codes(record))), None)

    def find_by_name(self, record: ItemRecord, *, excluded_ids: Collection[UUID]) -> Item | None:
        items = self.list_namesakes(record, excluded_ids=excluded_ids)
        identical_items = [item for item in items if not self.find_changes(record, item)]
        items = (
            identical_items[:1]
            or [item for item in items if "category" not in self.find_changes(record, item)]
            or items
        )
        if len(items) > 1:
            raise RowError(row_errors.AMBIGUOUS_NAME, name=record.name)
        return items[0] if items else None

    def list_namesakes(self, record: ItemRecord, *, excluded_ids: Collection[UUID]) -> list[Item]:
        items = self.items_by_name.get(normalize_name(record.name), [])
        return [item for item in items if item.id not in excluded_ids]

    def find_changes(self, record: ItemRecord, item: Item) -> dict[str, tuple[object, object]]:
        """Return `(old_value, new_value)` by attribute of `record`."""
        changes = {
            name: (getattr(item, name), value)
            for name in COMPARED_ATTRIBUTES
            if (value := getattr(record, name)) not in (None, getattr(item, name))
        }
        if record.name == clean_text(item.name):
            changes.pop("name", None)
        # A spreadsheet drops the leading zeros of an exported barcode.
        if item.barcode and (record.barcode or "").zfill(len(item.barcode)) == item.barcode:
            changes.pop("barcode", None)
        category = self.categories[item.category_id]
        if record.category and normalize_name(record.category) != normalize_name(category.name):
            changes["category"] = (category.name, record.category)
        return changes


def match_records(records: Mapping[int, ItemRecord], index: ItemIndex) -> dict[int, RowError]:
    """Set the `item_id` of each record that has an item, and return the errors by row number."""
    errors: dict[int, RowError] = {}
    for record in records.values():
        item = index.find_by_code(record)
        record.item_id = item.id if item else None
    matched_ids = {record.item_id for record in records.values() if record.item_id}

    def is_in_other_category(row_number: int) -> bool:
        record = records[row_number]
        items = index.list_namesakes(record, excluded_ids=matched_ids)
        return all("category" in index.find_changes(record, item) for item in items)

    # Of two rows with an item's name, the one in its category is that item.
    unmatched_numbers = [number for number, record in records.items() if not record.item_id]
    for row_number in sorted(unmatched_numbers, key=is_in_other_category):
        try:
            if item := index.find_by_name(records[row_number], excluded_ids=matched_ids):
                records[row_number].item_id = item.id
                matched_ids.add(item.id)
        except RowError as error:
            errors[row_number] = error
    return {**_find_repeated_rows(records), **errors}


def _find_repeated_rows(records: Mapping[int, ItemRecord]) -> dict[int, RowError]:
    errors = {}
    row_numbers_by_key: dict[object, int] = {}
    for row_number, record in records.items():
        name_key = (normalize_name(record.name), normalize_name(record.category or ""))
        keys: list[object] = [key for key in (record.item_id, *list_codes(record)) if key]
        if first_number := next(filter(None, map(row_numbers_by_key.get, keys or [name_key])), 0):
            errors[row_number] = RowError(row_errors.REPEATED_ITEM, row_number=first_number)
        else:
            row_numbers_by_key.update(dict.fromkeys([*keys, name_key], row_number))
    return errors
