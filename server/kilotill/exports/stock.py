from sqlalchemy import Numeric, func, select, true

from kilotill.categories.models import Category
from kilotill.core.translation import Translation
from kilotill.exports import texts
from kilotill.exports.tables import ExportColumn, ExportTable, select_columns
from kilotill.items.models import Item
from kilotill.reports.expressions import build_sum
from kilotill.reports.scope import ReportScope
from kilotill.stock.models import StockLevel, StockMovement
from kilotill.stores.models import Store


def build_stock_value_export(scope: ReportScope) -> ExportTable:
    """Build a row per store and item with stock at the end of the period, at its current cost."""
    later_movements = (
        select(build_sum(StockMovement.delta).label("delta"))
        .where(
            StockMovement.item_id == StockLevel.item_id,
            StockMovement.store_id == StockLevel.store_id,
            StockMovement.at >= scope.end,
        )
        .lateral()
    )
    quantity = StockLevel.quantity - later_movements.c.delta
    # As in the Stock list, negative stock has no value.
    value = func.greatest(quantity, 0) * Item.cost
    columns: list[ExportColumn] = [
        (texts.STORE, Store.name),
        (texts.CATEGORY, Category.name),
        (Translation(en="Item", es="Artículo"), Item.name),
        (Translation(en="Quantity", es="Cantidad"), quantity),
        (texts.UNIT, Item.unit),
        (Translation(en="Cost with tax", es="Coste con impuestos"), Item.cost),
        (texts.TAX_RATE, func.trim_scale(Item.tax_rate, type_=Numeric)),
        (
            Translation(en="Value with tax", es="Valor con impuestos"),
            func.round(value, 2, type_=Numeric),
        ),
        (
            Translation(en="Value without tax", es="Valor sin impuestos"),
            func.round(value * 100 / (Item.tax_rate + 100), 2, type_=Numeric),
        ),
    ]
    return ExportTable(
        columns,
        select_columns(columns)
        .join_from(StockLevel, later_movements, true())
        .join(Store, Store.id == StockLevel.store_id)
        .join(Item, Item.id == StockLevel.item_id)
        .join(Category, Category.id == Item.category_id)
        .where(StockLevel.store_id.in_(scope.store_ids), quantity != 0)
        .order_by(Store.name, Store.id, Category.sort_order, Item.search_name, Item.id),
    )
