from kilotill.core.errors import AppError
from kilotill.core.inputs import FieldValueError
from kilotill.core.translation import Translation


class SelectionRequiredError(FieldValueError):
    code = "selection_required"
    user_message = Translation(
        en="Choose either a category or some items.", es="Elige una categoría o varios artículos."
    )


class RepeatedItemError(FieldValueError):
    code = "repeated_item"
    user_message = Translation(
        en="Each item can have only one new price.",
        es="Cada artículo solo puede tener un precio nuevo.",
    )


class SelectionTooLargeError(AppError):
    code = "selection_too_large"
    user_message = Translation(
        en="You can change up to {limit} prices at a time. Choose fewer items.",
        es="Puedes cambiar hasta {limit} precios a la vez. Elige menos artículos.",
    )


class NewPriceTooLowError(AppError):
    code = "new_price_too_low"
    field = "changeValue"
    user_message = Translation(
        en="{name} would go from {old_price:money} to {new_price:money}. "
        "A price must be at least {limit:money}.",
        es="{name} pasaría de {old_price:money} a {new_price:money}. "
        "El precio mínimo es {limit:money}.",
    )


class NewPriceTooHighError(AppError):
    code = "new_price_too_high"
    field = "changeValue"
    user_message = Translation(
        en="{name} would go from {old_price:money} to {new_price:money}. "
        "A price can't be over {limit:money}.",
        es="{name} pasaría de {old_price:money} a {new_price:money}. "
        "El precio máximo es {limit:money}.",
    )


class NoPriceChangedError(AppError):
    code = "no_price_changed"
    user_message = Translation(
        en="This change leaves every price as it is.",
        es="Este cambio deja todos los precios como están.",
    )


class PreviewOutdatedError(AppError):
    code = "preview_outdated"
    user_message = Translation(
        en="{name} is now {item_price:money}, not {old_price:money}. "
        "Nothing was changed: check the preview.",
        es="{name} ahora vale {item_price:money}, no {old_price:money}. "
        "No se ha cambiado nada: revísalo.",
    )


class PriceChangeAlreadyUndoneError(AppError):
    code = "price_change_already_undone"
    user_message = Translation(
        en="This change has already been undone.", es="Este cambio ya se ha deshecho."
    )


class PriceChangeNotLatestError(AppError):
    code = "price_change_not_latest"
    user_message = Translation(
        en="Only the last price change can be undone.",
        es="Solo se puede deshacer el último cambio de precios.",
    )


class ItemRepricedError(AppError):
    code = "item_repriced"
    user_message = Translation(
        en="This can't be undone: {name} has since gone from {new_price:money} "
        "to {item_price:money}.",
        es="No se puede deshacer: {name} ha pasado después de {new_price:money} "
        "a {item_price:money}.",
    )
