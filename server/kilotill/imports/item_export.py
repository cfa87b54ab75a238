from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.categories.models import Category
from kilotill.core.csv_export import BYTE_ORDER_MARK, format_csv_rows
from kilotill.core.translation import Language
from kilotill.items.models import Item
from kilotill.scales.terminals import UNIT_NAMES
from kilotill.stock.expressions import STOCK_QUANTITY, build_level_join
from kilotill.stock.models import StockLevel
from kilotill.stores.models import Store

HEADERS = {
    "en": "Name,Category,Unit,Price,Cost,Tax rate (%),Barcode,PLU,Minimum stock,Stock",
    "es": "Nombre,Categoría,Unidad,Precio,Coste,Impuesto (%),Código de barras,PLU,"
    "Stock mínimo,Stock",
}


async def export_items(db: AsyncSession, *, store: Store, language: Language) -> str:
    """Return the active items, with the store's stock, in the format that an import reads."""
    results = await db.execute(
        select(Item, Category.name, STOCK_QUANTITY)
        .join(Category, Category.id == Item.category_id)
        .outerjoin(StockLevel, build_level_join(store.id))
        .where(Item.business_id == store.business_id, Item.active)
        .order_by(Category.sort_order, Item.search_name, Item.id)
    )
    rows = [
        (
            item.name,
            category_name,
            UNIT_NAMES[language][item.unit],
            item.price,
            item.cost,
            item.tax_rate.normalize(),
            item.barcode,
            item.plu,
            item.min_stock.normalize(),
            stock.normalize(),
        )
        for item, category_name, stock in results
    ]
    return BYTE_ORDER_MARK + format_csv_rows([HEADERS[language].split(","), *rows], language)
