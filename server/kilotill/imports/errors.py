"""Refusals of a whole file or request. Those of a single row are in `row_errors`."""

from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class UnreadableFileError(AppError):
    code = "unreadable_file"
    user_message = Translation(
        en="This isn't a readable CSV or XLSX file. Open it in your spreadsheet and save it as "
        "CSV or XLSX, without a password.",
        es="No es un archivo CSV o XLSX legible. Ábrelo en tu hoja de cálculo y guárdalo como "
        "CSV o XLSX, sin contraseña.",
    )


class UnsupportedEncodingError(AppError):
    code = "unsupported_encoding"
    user_message = Translation(
        en="This file's accents can't be read, as in “{sample}”. Save it as “CSV UTF-8” or XLSX, "
        "not as CSV for MS-DOS or Macintosh.",
        es="No se pueden leer los acentos de este archivo, como en «{sample}». Guárdalo como "
        "«CSV UTF-8» o XLSX, no como CSV de MS-DOS o Macintosh.",
    )


class EmptyFileError(AppError):
    code = "empty_file"
    user_message = Translation(
        en="This file has no rows to import.", es="Este archivo no tiene filas que importar."
    )


class MalformedCsvError(AppError):
    code = "malformed_csv"
    user_message = Translation(
        en="Row {row_number} has a misplaced quotation mark or an overlong cell. Correct it and "
        "upload the file again.",
        es="La fila {row_number} tiene unas comillas mal puestas o una celda demasiado larga. "
        "Corrígela y vuelve a subir el archivo.",
    )


class TooManyRowsError(AppError):
    code = "too_many_rows"
    user_message = Translation(
        en="This file has too many rows. The limit is {limit_thousands},000: split it.",
        es="Este archivo tiene demasiadas filas. El límite es de {limit_thousands}.000: divídelo.",
    )


class WorkbookTooLargeError(AppError):
    code = "workbook_too_large"
    user_message = Translation(
        en="This workbook holds more than {limit_megabytes} MB of data. Save the sheet as CSV.",
        es="Este libro contiene más de {limit_megabytes} MB de datos. Guarda la hoja como CSV.",
    )


class SeveralSheetsError(AppError):
    code = "several_sheets"
    user_message = Translation(
        en="Several sheets could be imported ({names}). Save each one as its own file.",
        es="Hay varias hojas que se podrían importar ({names}). Guarda cada una en un archivo.",
    )


class SeveralTablesError(AppError):
    code = "several_tables"
    user_message = Translation(
        en="Row {row_number} starts another table, with other columns. Save each table as its "
        "own file.",
        es="En la fila {row_number} empieza otra tabla, con otras columnas. Guarda cada tabla en "
        "un archivo.",
    )


class ImportInterruptedError(AppError):
    code = "import_interrupted"
    user_message = Translation(
        en="The server couldn't finish this file. Upload it again: nothing is imported twice.",
        es="El servidor no ha podido terminar este archivo. Vuelve a subirlo: nada se duplica.",
    )


class ImportNotReadyError(AppError):
    code = "import_not_ready"
    user_message = Translation(
        en="This file has no preview yet.", es="Este archivo aún no tiene vista previa."
    )


class ImportAlreadyConfirmedError(AppError):
    code = "import_already_confirmed"
    user_message = Translation(
        en="This import was already confirmed.", es="Esta importación ya se ha confirmado."
    )


class MappingIncompleteError(AppError):
    code = "mapping_incomplete"
    user_message = Translation(
        en="Answer the questions about this file's columns first.",
        es="Responde primero a las preguntas sobre las columnas de este archivo.",
    )


class InvalidColumnError(AppError):
    code = "invalid_column"
    user_message = Translation(
        en="Choose a column that no other field uses.",
        es="Elige una columna que no use otro dato.",
    )


class UploadLinkExpiredError(AppError):
    status_code = 401
    code = "upload_link_expired"
    user_message = Translation(
        en="This link has expired or was already used. Create a new one in the app.",
        es="Este enlace ha caducado o ya se ha usado. Crea otro en la app.",
    )
