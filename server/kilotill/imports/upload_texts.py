from babel.numbers import format_decimal

from kilotill.core.errors import RequestTooLargeError
from kilotill.core.translation import Language, Translation
from kilotill.imports.errors import UploadLinkExpiredError
from kilotill.imports.schemas import MAX_FILE_MEGABYTES, MAX_ROW_COUNT

PAGE_TEXTS = {
    "title": Translation(en="Upload a file", es="Subir un archivo"),
    "items": Translation(en="Import items", es="Importar artículos"),
    "scaleTickets": Translation(en="Import scale tickets", es="Importar tickets de balanza"),
    "checking": Translation(en="Checking the link…", es="Comprobando el enlace…"),
    "choose": Translation(
        en="Choose a file or drop it here", es="Elige un archivo o suéltalo aquí"
    ),
    "limits": Translation(
        en="CSV or XLSX, up to {limit_megabytes} MB and {row_count} rows",
        es="CSV o XLSX, hasta {limit_megabytes} MB y {row_count} filas",
    ),
    "upload": Translation(en="Upload", es="Subir"),
    "uploading": Translation(en="Uploading…", es="Subiendo…"),
    "note": Translation(
        en="Nothing changes until you confirm the preview in the app.",
        es="No cambia nada hasta que confirmes la vista previa en la app.",
    ),
    "received": Translation(en="File received", es="Archivo recibido"),
    "receivedHelp": Translation(
        en="Go back to Kilotill on your phone to check the preview and confirm.",
        es="Vuelve a Kilotill en tu móvil para revisar la vista previa y confirmar.",
    ),
    "noFile": Translation(en="Choose a file first.", es="Elige primero un archivo."),
    "unreachable": Translation(
        en="Can't reach the server. Check your connection and try again.",
        es="No hay conexión con el servidor. Compruébala e inténtalo de nuevo.",
    ),
    "noScript": Translation(
        en="This page needs JavaScript.", es="Esta página necesita JavaScript."
    ),
    "tooLarge": RequestTooLargeError.user_message,
    "expired": UploadLinkExpiredError.user_message,
}


def get_page_texts(language: Language) -> dict[str, str]:
    limits = {
        "limit_megabytes": MAX_FILE_MEGABYTES,
        "row_count": format_decimal(MAX_ROW_COUNT, locale=language),
    }
    return {name: text.format_text(language, limits) for name, text in PAGE_TEXTS.items()}
