from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class MalformedEntryError(AppError):
    code = "malformed_entry"
    user_message = Translation(
        en="This entry is incomplete or damaged, so it can't be recorded.",
        es="Este registro está incompleto o dañado y no se puede guardar.",
    )


class HandedOverError(AppError):
    code = "handed_over"
    user_message = Translation(
        en="{owner_name} found this waiting on a phone.",
        es="{owner_name} lo encontró pendiente en un teléfono.",
    )
