from kilotill.core.errors import AppError
from kilotill.core.inputs import FieldValueError
from kilotill.core.translation import Translation


class UnknownCurrencyError(FieldValueError):
    code = "unknown_currency"
    user_message = Translation(
        en="Use a three-letter currency code, such as EUR.",
        es="Usa un código de moneda de tres letras, como EUR.",
    )


class UnknownTimeZoneError(FieldValueError):
    code = "unknown_time_zone"
    user_message = Translation(
        en="Choose a time zone, such as Europe/Madrid.",
        es="Elige una zona horaria, como Europe/Madrid.",
    )


class CurrencyInUseError(AppError):
    code = "currency_in_use"
    field = "currency"
    user_message = Translation(
        en="You already have sales in {currency}, so the currency can't change.",
        es="Ya tienes ventas en {currency}, así que la moneda no se puede cambiar.",
    )
