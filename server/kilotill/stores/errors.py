from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class DuplicateStoreNameError(AppError):
    code = "duplicate_store_name"
    field = "name"
    user_message = Translation(
        en="You already have a store called {name}.", es="Ya tienes una tienda llamada {name}."
    )


class StoreArchivedError(AppError):
    code = "store_archived"
    field = "storeId"
    user_message = Translation(
        en="{name} is archived. Choose another store.",
        es="{name} está archivada. Elige otra tienda.",
    )


class LastActiveStoreError(AppError):
    code = "last_active_store"
    user_message = Translation(
        en="You can't archive your only store. Add another one first.",
        es="No puedes archivar tu única tienda. Añade otra primero.",
    )


class StoreHasOpenSessionError(AppError):
    code = "store_has_open_session"
    user_message = Translation(
        en="Close the till at {name} before archiving it.",
        es="Cierra la caja de {name} antes de archivarla.",
    )
