"""What a row would change. The preview and the confirmation apply the same checks."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, cast, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.categories.errors import TooManyCategoriesError
from kilotill.categories.models import Category
from kilotill.categories.schemas import MAX_CATEGORY_COUNT
from kilotill.core.money import ZERO
from kilotill.core.translation import Translation
from kilotill.imports import row_errors
from kilotill.imports.item_matching import ItemIndex, list_codes, normalize_name
from kilotill.imports.item_records import ItemRecord
from kilotill.imports.models import ImportJob, RowAction
from kilotill.imports.outcomes import RowOutcome
from kilotill.imports.row_errors import RowError
from kilotill.items.errors import FractionalUnitQuantityError, ItemUnitLockedError
from kilotill.items.models import Item, ItemUnit
from kilotill.stock.models import StockLevel, StockMovement

DEFAULT_CATEGORY_NAMES = {"en": "Uncategorised", "es": "Sin categoría"}
CHANGE_MESSAGES = {
    "name": Translation(en="Name: {old} → {new}", es="Nombre: {old} → {new}"),
    "category": Translation(en="Category: {old} → {new}", es="Categoría: {old} → {new}"),
    "unit": Translation(en="The unit changes.", es="Cambia la unidad."),
    "price": Translation(en="Price: {old} → {new}", es="Precio: {old} → {new}"),
    "cost": Translation(en="Cost: {old} → {new}", es="Coste: {old} → {new}"),
    "tax_rate": Translation(en="Tax: {old}% → {new}%", es="Impuesto: {old} % → {new} %"),
    "barcode": Translation(en="Barcode: {old} → {new}", es="Código de barras: {old} → {new}"),
    "plu": Translation(en="PLU: {old} → {new}", es="PLU: {old} → {new}"),
    "min_stock": Translation(en="Minimum stock: {old} → {new}", es="Stock mínimo: {old} → {new}"),
    "stock": Translation(en="Stock: {old} → {new}", es="Stock: {old} → {new}"),
}
NEW_CATEGORY = Translation(en="New category: {name}", es="Categoría nueva: {name}")
STOCK_KEPT = Translation(
    en="It already has stock movements, so its stock stays at {old}, not {new}.",
    es="Ya tiene movimientos de stock, así que se queda en {old} y no en {new}.",
)


@dataclass(kw_only=True)
class ItemPlanner:
    index: ItemIndex
    language: str
    replaces_stock: bool
    # The existing categories and those that earlier rows create.
    category_names: set[str]
    # The items with a movement in any store, and the stock of those with one in this store.
    moved_item_ids: set[UUID]
    stock_by_item_id: dict[UUID, Decimal]

    def plan_row(self, record: ItemRecord, item: Item | None, outcome: RowOutcome) -> list[str]:
        """Describe the row in `outcome`, and return the attributes of `record` that change."""
        changes = self.index.find_changes(record, item) if item else {}
        self._check_record(record, item)
        if item is None:
            record.category = record.category or DEFAULT_CATEGORY_NAMES[self.language]

        stock = self.stock_by_item_id.get(item.id) if item else None
        if record.stock is not None and record.stock != (stock or ZERO):
            if stock is not None and not self.replaces_stock:
                outcome.add_warning(STOCK_KEPT, old=stock.normalize(), new=record.stock.normalize())
            elif record.stock % 1 and (record.unit or (item and item.unit)) is ItemUnit.UNIT:
                raise FractionalUnitQuantityError(name=record.name, quantity=record.stock)
            else:
                changes["stock"] = (stock or ZERO, record.stock)

        if record.category and normalize_name(record.category) not in self.category_names:
            if len(self.category_names) >= MAX_CATEGORY_COUNT:
                raise TooManyCategoriesError(limit=MAX_CATEGORY_COUNT)
            self.category_names.add(normalize_name(record.category))
            outcome.add_message(NEW_CATEGORY, name=record.category)
        for name, values in changes.items():
            old, new = (_format_value(name, value) for value in values)
            outcome.add_message(CHANGE_MESSAGES[name], old=old, new=new)
        if item is None:
            outcome.action = RowAction.CREATE
        elif changes:
            outcome.action = RowAction.UPDATE
        return list(changes)

    def _check_record(self, record: ItemRecord, item: Item | None) -> None:
        for code in list_codes(record):
            owner = self.index.items_by_code.get(code)
            if owner and owner is not item:
                raise RowError(row_errors.CODE_IN_USE, code=code, name=owner.name)
        if item:
            if record.unit not in (None, item.unit) and item.id in self.moved_item_ids:
                raise ItemUnitLockedError(name=item.name)
        elif record.price is None:
            raise RowError(row_errors.MISSING_PRICE)
        elif record.unit is None:
            raise RowError(row_errors.MISSING_UNIT)


async def load_planner(
    db: AsyncSession, *, job: ImportJob, items: Sequence[Item], replaces_stock: bool
) -> ItemPlanner:
    item_ids = any_(cast([item.id for item in items], ARRAY(Uuid)))
    categories = await db.scalars(select(Category).where(Category.business_id == job.business_id))
    moved_item_ids = await db.scalars(
        select(Item.id).where(Item.id == item_ids, exists().where(StockMovement.item_id == Item.id))
    )
    levels = await db.execute(
        select(StockLevel.item_id, StockLevel.quantity).where(
            StockLevel.store_id == job.store_id,
            StockLevel.item_id == item_ids,
            exists().where(
                StockMovement.store_id == job.store_id, StockMovement.item_id == StockLevel.item_id
            ),
        )
    )
    index = ItemIndex(items, categories)
    return ItemPlanner(
        index=index,
        language=job.language,
        replaces_stock=replaces_stock,
        category_names=set(index.categories_by_name),
        moved_item_ids=set(moved_item_ids),
        stock_by_item_id=dict(levels.all()),
    )


def _format_value(attribute: str, value: object) -> object:
    if isinstance(value, Decimal) and attribute not in ("price", "cost"):
        return value.normalize()
    return "—" if value is None else value
