from kilotill.core.errors import AppError
from kilotill.core.inputs import FieldValueError
from kilotill.core.translation import Translation


class InvalidScaleKeyError(AppError):
    status_code = 401
    code = "invalid_scale_key"
    user_message = Translation(
        en="This scale key is unknown or was revoked. Create a new one in Scales.",
        es="Esta clave de balanza no existe o se ha revocado. Crea otra en Balanzas.",
    )


class ScaleKeyStoreError(AppError):
    code = "scale_key_store"
    field = "storeId"
    user_message = Translation(
        en="This key can only send the tickets of its own store.",
        es="Esta clave solo puede enviar los tickets de su propia tienda.",
    )


class TooManyScaleKeysError(AppError):
    code = "too_many_scale_keys"
    user_message = Translation(
        en="A store can have {limit} keys. Revoke one first.",
        es="Una tienda puede tener {limit} claves. Revoca una primero.",
    )


class InvalidTicketTimeError(FieldValueError):
    code = "invalid_ticket_time"
    user_message = Translation(
        en="Use a date and time from the years 2000 to 2099, such as 2027-01-09T10:30:15.",
        es="Usa una fecha y hora de los años 2000 a 2099, como 2027-01-09T10:30:15.",
    )


class TicketAlreadyResolvedError(AppError):
    code = "ticket_already_resolved"
    user_message = Translation(
        en="This ticket is no longer unmatched.", es="Este ticket ya no está sin asignar."
    )


class WeighedTicketError(AppError):
    code = "weighed_ticket"
    field = "itemId"
    user_message = Translation(
        en="{name} goes by the unit, but this ticket weighs {weight} kg. Choose another item.",
        es="{name} va por unidades, pero este ticket pesa {weight} kg. Elige otro artículo.",
    )
