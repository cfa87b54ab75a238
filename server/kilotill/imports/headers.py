"""Recognises columns by their headers, in English and Spanish."""

import re
from collections import defaultdict
from collections.abc import Sequence

from kilotill.imports.cells import Cell, normalize_keyword, split_words
from kilotill.imports.models import ImportKind
from kilotill.imports.schemas import ImportField

# Of two headers for one field, the one with the earlier alias wins.
ALIASES = {
    ImportKind.ITEMS: {
        ImportField.NAME: "item name, product name, name, nombre, nombre del artículo, item, "
        "product, artículo, producto, description, descripción",
        ImportField.VARIATION: "variation name, variation, nombre de la variante, variante, "
        "option 1 value, opción 1 valor",
        ImportField.CATEGORY: "reporting category, category, categoría, categories, familia, "
        "department, sección, product category, categoría de producto, categoría del producto, "
        "categ id",
        ImportField.UNIT: "unit, unidad, sold by, unit of measure, unidad de medida, "
        "unit and precision, uom, uom id, ud",
        ImportField.SOLD_BY_WEIGHT: "sold by weight, vendido por peso, by weight, a peso",
        ImportField.PRICE: "price, precio, pvp, selling price, sale price, retail price, "
        "unit price, precio de venta, precio venta, precio unitario, sales price, list price, "
        "precio con iva, pvp con iva",
        ImportField.COST: "cost, coste, costo, default unit cost, unit cost, cost price, "
        "precio de coste, precio de compra, standard price",
        ImportField.TAX_RATE: "tax rate, vat rate, tipo de iva, tipo impositivo, vat, iva, tax, "
        "impuesto",
        ImportField.BARCODE: "barcode, código de barras, código barras, gtin, ean, ean13, upc",
        ImportField.PLU: "plu, plu code, plu number, plu no, código plu, nº plu",
        ImportField.SKU: "sku, ref, referencia, code, código, cód, internal reference, "
        "referencia interna, default code",
        ImportField.MIN_STOCK: "minimum stock, min stock, stock mínimo, low stock, "
        "existencias bajas, stock alert count",
        ImportField.STOCK: "opening stock, stock inicial, stock, in stock, en inventario, "
        "current quantity, existencias, quantity on hand, cantidad a mano, cantidad a la mano, "
        "qty available, quantity, qty, cantidad",
        ImportField.ARCHIVED: "archived, archivado",
    },
    ImportKind.SCALE_TICKETS: {
        ImportField.DATE: "at, date time, date and time, fecha y hora, fecha hora, timestamp, "
        "date, fecha",
        ImportField.TIME: "time, hora",
        ImportField.PLU: "plu, plu code, plu number, plu no, código plu, nº plu, item code, "
        "código artículo, cód artículo, code, código, cód",
        ImportField.WEIGHT: "weight kg, net weight, peso neto, weight, peso, kg, kgs, kilos, "
        "kilogramos, grams, gramos",
        ImportField.COUNT: "quantity, qty, cantidad, units, unidades, uds, pieces, piezas",
        ImportField.PRICE: "price, precio, unit price, precio unitario, pvp",
        ImportField.TOTAL: "line total, total, importe, amount, total price",
        ImportField.TERMINAL: "terminal ref, terminal, terminal id, scale, scale id, balanza, "
        "báscula, nº balanza, nº de balanza",
        ImportField.METHOD: "method, payment method, payment, forma de pago, método de pago, "
        "método, pago",
        ImportField.TICKET_NUMBER: "ticket number, ticket no, número de ticket, nº ticket, "
        "nº de ticket, ticket, tique, tiquet, nº tiquet",
        ImportField.STORE: "store id, store, shop, tienda",
        ImportField.VOIDED: "voided, void, cancelled, canceled, anulado, anulada, cancelado",
        ImportField.REFUND: "refund, refunded, return, returned, devolución, devuelto, abono, "
        "transaction type, ticket type, receipt type, tipo de operación, tipo de ticket, "
        "operación, type, tipo",
    },
}
TICKET_FIGURES = (ImportField.WEIGHT, ImportField.PRICE, ImportField.TOTAL)
REQUIRED_FIELDS = {
    ImportKind.ITEMS: {ImportField.NAME, ImportField.PRICE},
    ImportKind.SCALE_TICKETS: {ImportField.DATE, ImportField.PLU, *TICKET_FIGURES},
}
# A required field without a column takes the column of its fallback.
FALLBACK_FIELDS = {ImportField.DATE: ImportField.TIME, ImportField.WEIGHT: ImportField.COUNT}
# No alias of these wins: "Precio" beside "PVP" can be a cost, and "Total" beside "Importe" a sum.
UNRANKED_FIELDS = {ImportField.PRICE, ImportField.TOTAL}
MATCHES_BY_KEYWORD = {
    kind: {
        normalize_keyword(alias): (field, 0 if field in UNRANKED_FIELDS else rank)
        for field, aliases in aliases_by_field.items()
        for rank, alias in enumerate(aliases.split(","))
    }
    for kind, aliases_by_field in ALIASES.items()
}

GRAM_WORDS = {"g", "gr", "grs", "gram", "grams", "gramos"}
KILOGRAM_WORDS = {"kg", "kgs", "kilo", "kilos", "kilogram", "kilograms", "kilogramo", "kilogramos"}
CENT_WORDS = {"cent", "cents", "cts", "centimos", "centavos", "pence"}
QUALIFIER_WORDS = {"per", "por", "in", "en", "eur", "euros", "usd", "gbp", "mxn"}
IGNORED_WORDS = GRAM_WORDS | KILOGRAM_WORDS | CENT_WORDS | QUALIFIER_WORDS
# A column in pounds, per 100 g or without tax would be misread, so the owner must choose it.
UNSUPPORTED_WORDS = {"lb", "lbs", "oz", "100", "100g", "ex", "excl", "sin"}
# Square appends the store's name to these without brackets.
STORE_PREFIXES = ("currentquantity", "stockalertcount")

BRACKETED_TEXT = re.compile(r"[\[(].*")
CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])")
MAX_HEADER_LENGTH = 120


def split_header(header: Cell) -> list[str]:
    return split_words(CAMEL_CASE_BOUNDARY.sub(" ", str(header)[:MAX_HEADER_LENGTH]))


def match_header(header: Cell, kind: ImportKind) -> tuple[ImportField, int] | None:
    """Return the field that `header` names, with the rank of its alias."""
    words = split_header(header)
    if UNSUPPORTED_WORDS.intersection(words):
        return None
    main_words = split_header(BRACKETED_TEXT.sub("", str(header)))
    keywords = [
        "".join(words),
        "".join(main_words),
        "".join(word for word in main_words if word not in IGNORED_WORDS),
        *(prefix for prefix in STORE_PREFIXES if "".join(words).startswith(prefix)),
    ]
    return next(filter(None, map(MATCHES_BY_KEYWORD[kind].get, keywords)), None)


def find_column_candidates(
    headers: Sequence[str], *, kind: ImportKind, store_name: str
) -> dict[ImportField, list[int]]:
    """Return each field's equally good columns. One that names the store beats the others."""
    store_keyword = normalize_keyword(store_name)
    indexes_by_rank: defaultdict[ImportField, dict[tuple[bool, int], list[int]]] = defaultdict(dict)
    for index, header in enumerate(headers):
        if match := match_header(header, kind):
            field, alias_rank = match
            rank = (_get_qualifier(header) != store_keyword, alias_rank)
            indexes_by_rank[field].setdefault(rank, []).append(index)
    candidates = {field: indexes[min(indexes)] for field, indexes in indexes_by_rank.items()}
    for field, fallback_field in FALLBACK_FIELDS.items():
        if field not in candidates and fallback_field in candidates:
            candidates[field] = candidates.pop(fallback_field)
    return candidates


def _get_qualifier(header: str) -> str:
    keyword = normalize_keyword(header)
    for prefix in STORE_PREFIXES:
        if keyword.startswith(prefix):
            return keyword.removeprefix(prefix)
    return normalize_keyword("".join(BRACKETED_TEXT.findall(header)))
