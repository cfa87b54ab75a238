from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class DateRangeTooLongError(AppError):
    code = "date_range_too_long"
    field = "to"
    user_message = Translation(
        en="Those dates cover {day_count} days. Choose {max_day_count} days or fewer.",
        es="Esas fechas abarcan {day_count} días. Elige {max_day_count} días o menos.",
    )
