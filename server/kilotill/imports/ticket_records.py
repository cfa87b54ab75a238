"""Reads the rows of a ticket file as the records that `POST /scale/tickets` takes."""

import re
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal

from kilotill.imports import row_errors
from kilotill.imports.cells import Cell, normalize_keyword, split_words
from kilotill.imports.dates import read_dates, read_time, split_instant
from kilotill.imports.row_reader import BOOLEANS, RowReader
from kilotill.imports.schemas import ImportField
from kilotill.scales.schemas import ScaleTicketInput
from kilotill.stores.models import Store

METHODS = {
    **dict.fromkeys(["cash", "efectivo", "contado", "metalico"], "cash"),
    **dict.fromkeys(["card", "creditcard", "debitcard", "tarjeta", "visa", "mastercard"], "card"),
}
SIGNED_FIELDS = (ImportField.TOTAL, ImportField.WEIGHT, ImportField.COUNT, ImportField.PRICE)
# "-9.00", "€ -9.00", "(9.00)" or "9.00-", but not "-0.00".
NEGATIVE_NUMBER = re.compile(r"(?=.*[1-9])(\D{0,4}[-−(]\D{0,4}\d.*|\d.*[-−])")
REFUND_WORDS = {"refund", "refunded", "return", "returned", "devolucion", "devuelto", "abono"}


@dataclass(frozen=True, kw_only=True)
class TicketFile:
    store: Store
    # The values of the file's store column that stand for another store.
    other_store_cells: set[Cell]
    latest_date: date

    def read_ticket(self, reader: RowReader) -> ScaleTicketInput:
        if reader.get_cell(ImportField.STORE) in self.other_store_cells:
            raise reader.build_error(
                ImportField.STORE, row_errors.OTHER_STORE, store_name=self.store.name
            )
        _check_not_refund(reader)
        price = reader.read_money(ImportField.PRICE)
        total = reader.read_money(ImportField.TOTAL)
        terminal_ref = reader.read_code(ImportField.TERMINAL) or reader.mapping.default_terminal_ref
        method = reader.read_keyword(ImportField.METHOD, METHODS, row_errors.UNKNOWN_METHOD)
        return reader.validate_values(
            ScaleTicketInput,
            {
                ImportField.STORE: self.store.id,
                ImportField.DATE: self._read_instant(reader),
                ImportField.PLU: reader.read_integer(ImportField.PLU),
                ImportField.WEIGHT: _read_weight(reader, price=price, total=total),
                ImportField.PRICE: price,
                ImportField.TOTAL: total,
                ImportField.TERMINAL: terminal_ref,
                ImportField.METHOD: method,
                ImportField.TICKET_NUMBER: reader.read_code(ImportField.TICKET_NUMBER),
            },
        )

    def _read_instant(self, reader: RowReader) -> datetime:
        date_text, time_text = split_instant(reader.get_cell(ImportField.DATE))
        # The mapping has no order only if every possible order gives the same dates.
        day = read_dates(date_text).get(reader.mapping.date_order or "dayFirst")
        if day is None:
            raise reader.build_error(ImportField.DATE, row_errors.INVALID_DATE)
        if day > self.latest_date:
            raise reader.build_error(ImportField.DATE, row_errors.FUTURE_DATE, date=day)

        time_field = ImportField.DATE
        if reader.mapping.columns.get(ImportField.TIME) is not None:
            time_field = ImportField.TIME
            time_cell = reader.get_cell(time_field)
            time_text = split_instant(time_cell)[1] or str(time_cell)
        time_of_day = read_time(time_text)
        if time_of_day is None:
            raise reader.build_error(time_field, row_errors.INVALID_TIME)
        return datetime.combine(day, time_of_day)


def _check_not_refund(reader: RowReader) -> None:
    """Refuse a row that has a negative figure, or that a type or refund column marks."""
    for field in SIGNED_FIELDS:
        if NEGATIVE_NUMBER.fullmatch(str(reader.get_cell(field))):
            raise reader.build_error(field, row_errors.REFUND)
    if marker := reader.get_cell(ImportField.REFUND):
        is_yes = BOOLEANS.get(normalize_keyword(marker), False)
        words = split_words(reader.get_header(ImportField.REFUND) if is_yes else marker)
        if REFUND_WORDS.intersection(words):
            raise reader.build_error(ImportField.REFUND, row_errors.REFUND)


def _read_weight(
    reader: RowReader, *, price: Decimal | None, total: Decimal | None
) -> Decimal | None:
    quantity = reader.read_quantity(ImportField.WEIGHT)
    if not quantity and not reader.is_blank(ImportField.COUNT):
        return reader.read_quantity(ImportField.COUNT)
    # A file of grams lists unit items by their count. The total tells the two apart, so a
    # ticket's identity does not depend on whether its item exists yet.
    is_count = quantity and price and total and total * 10 >= quantity * price
    if reader.mapping.weight_unit == "g" and not is_count:
        return reader.read_quantity(ImportField.WEIGHT, is_in_grams=True)
    return quantity
