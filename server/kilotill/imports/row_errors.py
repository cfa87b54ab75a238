"""Why a row cannot be imported."""

from kilotill.core.translation import Translation


class RowError(Exception):
    """Refuses one row. `messages` holds the explanation by language."""

    def __init__(self, message: Translation | dict[str, str], **parameters: object) -> None:
        self.messages = message if isinstance(message, dict) else message.format_texts(**parameters)
        super().__init__(self.messages["en"])


CELL_PREFIX = Translation(
    en="Row {row_number}, column {header}, “{value}”: ",
    es="Fila {row_number}, columna {header}, «{value}»: ",
)
EMPTY_CELL_PREFIX = Translation(
    en="Row {row_number}, column {header}: ", es="Fila {row_number}, columna {header}: "
)
EXTRA_CELLS = Translation(
    en="Row {row_number} has more cells than the header. A separator inside a name or a number "
    "needs quotation marks.",
    es="La fila {row_number} tiene más celdas que la cabecera. Un separador dentro de un nombre "
    "o un número necesita comillas.",
)
TRUNCATED_ROW = Translation(
    en="Row {row_number} ends early. The file may be incomplete: export or copy it again.",
    es="La fila {row_number} está cortada. El archivo puede estar incompleto: expórtalo o "
    "cópialo de nuevo.",
)
UNEXPECTED_UNIT = Translation(
    en="This column can't be in {unit}.", es="Esta columna no puede ir en {unit}."
)
FRACTIONAL_CENTS = Translation(
    en="This isn't a whole number of cents.", es="No es un número entero de céntimos."
)
FRACTIONAL_TAX_RATE = Translation(
    en="Write the rate as a percentage, such as 21 or 21%.",
    es="Escribe el tipo como porcentaje, por ejemplo 21 o 21%.",
)
DAMAGED_CODE = Translation(
    en="The spreadsheet damaged this code by shortening it. Format the column as text and type "
    "it again.",
    es="La hoja de cálculo ha dañado este código al acortarlo. Pon la columna en formato de "
    "texto y escríbelo de nuevo.",
)
DAMAGED_TEXT = Translation(
    en="This text has damaged characters or a spreadsheet error. Type it again.",
    es="Este texto tiene caracteres dañados o un error de la hoja de cálculo. Escríbelo de nuevo.",
)
INVALID_DATE = Translation(
    en="Write a date such as 2027-01-31, in the same order as the other rows.",
    es="Escribe una fecha como 2027-01-31, en el mismo orden que las demás filas.",
)
INVALID_TIME = Translation(
    en="The ticket needs a time of day, such as 10:30.",
    es="El ticket necesita una hora, como 10:30.",
)
FUTURE_DATE = Translation(
    en="This reads as {date}, which is in the future. Check the order of day and month, or "
    "correct the date and the scale's clock.",
    es="Se lee como {date}, que es una fecha futura. Revisa el orden de día y mes, o corrige la "
    "fecha y el reloj de la balanza.",
)
REFUND = Translation(
    en="Refunds aren't imported. Find the original sale in Sales and void it. If only a part was "
    "returned, take the cash out in Cash and adjust the stock.",
    es="Las devoluciones no se importan. Busca la venta original en Ventas y anúlala. Si solo se "
    "devolvió una parte, saca el efectivo en Caja y ajusta el stock.",
)
UNKNOWN_UNIT = Translation(en="Write kg or unit.", es="Escribe kg o unidad.")
UNKNOWN_ANSWER = Translation(en="Write Y or N.", es="Escribe S o N.")
UNKNOWN_METHOD = Translation(
    en="Write cash or card, or leave it empty.", es="Escribe efectivo o tarjeta, o déjalo vacío."
)
OTHER_STORE = Translation(
    en="This import is for {store_name}. If the row belongs there, ignore this column.",
    es="Esta importación es para {store_name}. Si la fila es de allí, ignora esta columna.",
)
SUMMARY_ROW = Translation(
    en="This is a totals row, not an item.", es="Es una fila de totales, no un artículo."
)
MISSING_PRICE = Translation(
    en="A new item needs a price.", es="Un artículo nuevo necesita un precio."
)
MISSING_UNIT = Translation(
    en="A new item needs a unit: kg or unit.",
    es="Un artículo nuevo necesita una unidad: kg o unidad.",
)
REPEATED_ITEM = Translation(
    en="Row {row_number} already has this item, PLU or barcode.",
    es="La fila {row_number} ya tiene este artículo, PLU o código de barras.",
)
CODE_IN_USE = Translation(
    en="The code {code} already belongs to {name}.", es="El código {code} ya pertenece a {name}."
)
AMBIGUOUS_NAME = Translation(
    en="Several items are called {name}. Give them different names or PLUs first.",
    es="Hay varios artículos llamados {name}. Ponles antes nombres o PLU distintos.",
)
