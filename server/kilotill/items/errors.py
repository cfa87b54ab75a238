from kilotill.core.errors import AppError
from kilotill.core.inputs import FieldValueError
from kilotill.core.translation import Translation


class InvalidBarcodeError(FieldValueError):
    code = "invalid_barcode"
    user_message = Translation(
        en="A barcode can't contain accents or special characters.",
        es="Un código de barras no puede llevar tildes ni caracteres especiales.",
    )


class DuplicatePluError(AppError):
    code = "duplicate_plu"
    field = "plu"
    user_message = Translation(
        en="Another item already uses PLU {plu}.", es="Otro artículo ya usa el PLU {plu}."
    )


class DuplicateBarcodeError(AppError):
    code = "duplicate_barcode"
    field = "barcode"
    user_message = Translation(
        en="Another item already uses the barcode {barcode}.",
        es="Otro artículo ya usa el código de barras {barcode}.",
    )


class ItemUnitLockedError(AppError):
    code = "item_unit_locked"
    field = "unit"
    user_message = Translation(
        en="{name} already has stock movements, so its unit can't change. Create a new item.",
        es="{name} ya tiene movimientos de stock y su unidad no puede cambiar. Crea otro artículo.",
    )


class ItemArchivedError(AppError):
    code = "item_archived"
    user_message = Translation(en="{name} is no longer sold.", es="{name} ya no se vende.")


class FractionalUnitQuantityError(AppError):
    code = "fractional_unit_quantity"
    user_message = Translation(
        en="{name} goes by the unit. Enter a whole number.",
        es="{name} va por unidades. Introduce un número entero.",
    )
