from kilotill.core.errors import AppError
from kilotill.core.inputs import FieldValueError
from kilotill.core.translation import Translation


class TooFewValueDigitsError(FieldValueError):
    code = "too_few_value_digits"
    user_message = Translation(
        en="That leaves {digit_count} digits for the weight or price, which needs {minimum}.",
        es="Así quedan {digit_count} dígitos para el peso o el precio, que necesita {minimum}.",
    )


class TooManyPriceDecimalsError(FieldValueError):
    code = "too_many_price_decimals"
    user_message = Translation(
        en="A price has at most {maximum} decimals.",
        es="Un precio tiene como máximo {maximum} decimales.",
    )


class DuplicateLabelPrefixError(FieldValueError):
    code = "duplicate_label_prefix"
    user_message = Translation(
        en="There is already a layout for codes that start with {prefix}.",
        es="Ya hay un formato para los códigos que empiezan por {prefix}.",
    )


class UnknownItemCodeError(AppError):
    status_code = 404
    code = "unknown_item_code"
    user_message = Translation(
        en="No item has the code {item_code}.", es="Ningún artículo tiene el código {item_code}."
    )
