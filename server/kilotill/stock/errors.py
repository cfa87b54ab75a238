from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class DuplicateLineError(AppError):
    code = "duplicate_line"
    user_message = Translation(
        en="{name} is listed twice. Keep one line with the total.",
        es="{name} aparece dos veces. Deja una sola línea con el total.",
    )
