from sqlalchemy import Numeric, func

from kilotill.categories.models import Category
from kilotill.core.translation import Translation
from kilotill.exports import texts
from kilotill.exports.tables import ExportColumn, ExportTable, select_columns
from kilotill.items.models import Item
from kilotill.stock.expressions import STOCK_QUANTITY, build_level_join
from kilotill.stock.models import StockLevel
from kilotill.stores.models import Store


def build_item_export(store: Store) -> ExportTable:
    """Build a row per active item, with the store's stock, in the format that an import reads."""
    columns: list[ExportColumn] = [
        (texts.NAME, Item.name),
        (texts.CATEGORY, Category.name),
        (texts.UNIT, Item.unit),
        (texts.PRICE, Item.price),
        (Translation(en="Cost", es="Coste"), Item.cost),
        (
            Translation(en="Tax rate (%)", es="Impuesto (%)"),
            func.trim_scale(Item.tax_rate, type_=Numeric),
        ),
        (Translation(en="Barcode", es="Código de barras"), Item.barcode),
        (texts.PLU, Item.plu),
        (
            Translation(en="Minimum stock", es="Stock mínimo"),
            func.trim_scale(Item.min_stock, type_=Numeric),
        ),
        (Translation(en="Stock", es="Stock"), func.trim_scale(STOCK_QUANTITY, type_=Numeric)),
    ]
    return ExportTable(
        columns,
        select_columns(columns)
        .join_from(Item, Category, Category.id == Item.category_id)
        .outerjoin(StockLevel, build_level_join(store.id))
        .where(Item.business_id == store.business_id, Item.active)
        .order_by(Category.sort_order, Item.search_name, Item.id),
    )
