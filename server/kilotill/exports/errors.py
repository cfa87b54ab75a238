from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class ExportTooLargeError(AppError):
    code = "export_too_large"
    user_message = Translation(
        en="This file is too large to share from a phone. Choose a shorter period or one store.",
        es="Este archivo es demasiado grande para compartirlo desde el móvil. "
        "Elige un periodo más corto o una sola tienda.",
    )
