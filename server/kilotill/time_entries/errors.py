from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class AlreadyClockedInError(AppError):
    code = "already_clocked_in"
    user_message = Translation(
        en="{name} is already clocked in.", es="{name} ya ha fichado la entrada."
    )


class NotClockedInError(AppError):
    code = "not_clocked_in"
    user_message = Translation(
        en="{name} wasn't clocked in at that time.",
        es="{name} no tenía la entrada fichada en ese momento.",
    )


class TimeEntryOverlapError(AppError):
    code = "time_entry_overlap"
    field = "clockIn"
    user_message = Translation(
        en="{name} has a time entry that ends after this clock-in.",
        es="{name} tiene un fichaje que termina después de esta entrada.",
    )


class EditedEntryOverlapError(TimeEntryOverlapError):
    user_message = Translation(
        en="That overlaps the entry that starts on {day} at {time}.",
        es="Se solapa con el fichaje que empieza el {day} a las {time}.",
    )


class ReversedTimesError(AppError):
    code = "reversed_times"
    field = "clockOut"
    user_message = Translation(
        en="The clock-out must be after the clock-in.",
        es="La salida debe ser posterior a la entrada.",
    )


class FutureTimeError(AppError):
    code = "future_time"
    user_message = Translation(
        en="That time hasn't happened yet.", es="Esa hora aún no ha llegado."
    )
