from uuid import UUID

from kilotill.exports import texts
from kilotill.exports.tables import ExportColumn, ExportTable, select_columns
from kilotill.items.models import Item


def build_price_list(business_id: UUID) -> ExportTable:
    """Build a row per active item with a PLU, for loading into a scale."""
    columns: list[ExportColumn] = [
        (texts.PLU, Item.plu),
        (texts.NAME, Item.name),
        (texts.UNIT, Item.unit),
        (texts.PRICE, Item.price),
    ]
    return ExportTable(
        columns,
        select_columns(columns)
        .where(Item.business_id == business_id, Item.active, Item.plu.is_not(None))
        .order_by(Item.plu),
    )
