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
        en="That overlaps another time entry of {name}.",
        es="Se solapa con otro fichaje de {name}.",
    )
