from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class ReviewItemResolvedError(AppError):
    code = "review_item_resolved"
    user_message = Translation(en="This has already been decided.", es="Esto ya está resuelto.")


class NotDiscardableError(AppError):
    code = "not_discardable"
    user_message = Translation(
        en="This is already recorded, so it can only be marked as checked.",
        es="Esto ya está registrado, así que solo se puede marcar como revisado.",
    )


class EarlierClockEntryPendingError(AppError):
    code = "earlier_clock_entry_pending"
    user_message = Translation(
        en="Decide on the earlier clock-in or clock-out of {name} first.",
        es="Resuelve primero el fichaje anterior de {name}.",
    )


class ClockInPendingError(AppError):
    code = "clock_in_pending"
    user_message = Translation(
        en="The clock-in of this shift wasn't recorded.",
        es="La entrada de este turno no se registró.",
    )


class FlaggedEntryPendingError(AppError):
    code = "flagged_entry_pending"
    user_message = Translation(
        en="{name} has an entry over 16 h that covers this time. Set its real clock-out first.",
        es="{name} tiene un fichaje de más de 16 h que cubre esta hora. Corrige antes su salida.",
    )
