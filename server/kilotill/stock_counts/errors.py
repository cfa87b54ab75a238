from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class StockCountClosedError(AppError):
    code = "stock_count_closed"
    user_message = Translation(
        en="This count has already been confirmed or discarded. Start a new one.",
        es="Este recuento ya se ha confirmado o descartado. Empieza uno nuevo.",
    )


class StockCountEmptyError(AppError):
    code = "stock_count_empty"
    user_message = Translation(
        en="Count at least one item before confirming.",
        es="Cuenta al menos un artículo antes de confirmar.",
    )


class ItemOutsideCountError(AppError):
    code = "item_outside_count"
    user_message = Translation(
        en="{name} isn't in {category_name}, the category of this count.",
        es="{name} no está en {category_name}, la categoría de este recuento.",
    )
