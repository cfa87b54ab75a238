"""Decides how to read a table, and asks wherever it has two readings.

A setting comes from the first of: the owner's choice for this file, what the file's values prove,
the owner's choice for an earlier file with the same headers, and what the headers state.
"""

from dataclasses import dataclass, field
from decimal import Decimal

from kilotill.core.translation import Translation
from kilotill.imports import headers
from kilotill.imports.cells import Cell
from kilotill.imports.dates import ALL_ORDERS, read_dates, split_instant
from kilotill.imports.headers import REQUIRED_FIELDS, TICKET_FIGURES
from kilotill.imports.models import ImportKind
from kilotill.imports.numbers import WrittenNumber, has_decimal_places, split_number
from kilotill.imports.schemas import ImportField, ImportMapping, MoneyUnit, WeightUnit
from kilotill.imports.tables import Table

COLUMN_QUESTIONS = {
    ImportField.NAME: Translation(
        en="Which column has the name?", es="¿Qué columna tiene el nombre?"
    ),
    ImportField.PRICE: Translation(
        en="Which column has the price?", es="¿Qué columna tiene el precio?"
    ),
    ImportField.DATE: Translation(
        en="Which column has the date?", es="¿Qué columna tiene la fecha?"
    ),
    ImportField.PLU: Translation(en="Which column has the PLU?", es="¿Qué columna tiene el PLU?"),
    ImportField.WEIGHT: Translation(
        en="Which column has the weight?", es="¿Qué columna tiene el peso?"
    ),
    ImportField.TOTAL: Translation(
        en="Which column has the total?", es="¿Qué columna tiene el total?"
    ),
}
SEVERAL_COLUMNS = Translation(
    en="Which of these columns applies: {headers}?",
    es="¿Cuál de estas columnas hay que usar: {headers}?",
)
DECIMAL_QUESTION = Translation(
    en="Does “{value}” have decimals or thousands?", es="¿«{value}» lleva decimales o miles?"
)
MONEY_QUESTION = Translation(
    en="Is the price “{value}” in cents or in whole units?",
    es="¿El precio «{value}» está en céntimos o es el importe completo?",
)
WEIGHT_QUESTION = Translation(
    en="Is the weight “{value}” in grams or in kilos?",
    es="¿El peso «{value}» está en gramos o en kilos?",
)
DATE_QUESTION = Translation(
    en="In the date “{value}”, which is the day and which the month?",
    es="En la fecha «{value}», ¿cuál es el día y cuál el mes?",
)

MONEY_FIELDS = (ImportField.PRICE, ImportField.COST, ImportField.TOTAL)
QUANTITY_FIELDS = (ImportField.WEIGHT, ImportField.STOCK, ImportField.MIN_STOCK)
TOTAL_TOLERANCE = Decimal("0.02")


@dataclass(kw_only=True)
class MappingResolver:
    """Completes `mapping`, which starts as the owner's choices for this file."""

    table: Table
    mapping: ImportMapping
    saved_mapping: ImportMapping
    questions: dict[str, dict[str, str]] = field(default_factory=dict)

    def resolve_mapping(self, *, kind: ImportKind, store_name: str) -> None:
        mapping, saved = self.mapping, self.saved_mapping
        self._resolve_columns(kind, store_name)
        self._resolve_decimal_separator()
        if "decimalSeparator" not in self.questions:
            mapping.money_unit = mapping.money_unit or self._find_money_unit()
            mapping.weight_unit = mapping.weight_unit or self._find_weight_unit()
        self._resolve_date_order()
        mapping.default_unit = mapping.default_unit or saved.default_unit
        if "default_terminal_ref" not in mapping.model_fields_set:
            mapping.default_terminal_ref = saved.default_terminal_ref

    def _resolve_columns(self, kind: ImportKind, store_name: str) -> None:
        names = self.table.headers
        candidates = headers.find_column_candidates(names, kind=kind, store_name=store_name)
        chosen_columns = {**self.saved_mapping.columns, **self.mapping.columns}
        self.mapping.columns = {}
        for name in headers.ALIASES[kind]:
            indexes = [i for i in candidates.get(name, []) if i not in chosen_columns.values()]
            index = chosen_columns.get(name, indexes[0] if len(indexes) == 1 else None)
            self.mapping.columns[name] = index
            if name not in chosen_columns and len(indexes) > 1:
                header_list = ", ".join(names[index] for index in indexes)
                self._add_question(f"columns.{name}", SEVERAL_COLUMNS, headers=header_list)
            elif index is None and name in REQUIRED_FIELDS[kind]:
                self._add_question(f"columns.{name}", COLUMN_QUESTIONS[name])

    def _resolve_decimal_separator(self) -> None:
        numbers = self._collect_numbers(*MONEY_FIELDS, *QUANTITY_FIELDS, ImportField.TAX_RATE)
        ambiguous_cell = next((cell for cell, number in numbers if number.is_ambiguous), None)
        if ambiguous_cell is None or self.mapping.decimal_separator:
            return
        separators = {
            separator
            for _, number in numbers
            if len(number.readings) == 1
            for separator in number.readings
        }
        if len(separators) == 1:
            self.mapping.decimal_separator = separators.pop()
        elif not separators and self.saved_mapping.decimal_separator:
            self.mapping.decimal_separator = self.saved_mapping.decimal_separator
        else:
            self._add_question("decimalSeparator", DECIMAL_QUESTION, value=ambiguous_cell)

    def _find_money_unit(self) -> MoneyUnit | None:
        numbers = [number for _, number in self._collect_numbers(*MONEY_FIELDS)]
        prices = [self._get_value(number) for _, number in self._collect_numbers(ImportField.PRICE)]
        if not prices:
            return None
        is_headed_cents = self._has_header_word(headers.CENT_WORDS, *MONEY_FIELDS)
        has_decimals = any(
            number.has_currency or has_decimal_places(self._get_value(number)) for number in numbers
        )
        if has_decimals:
            if not is_headed_cents:
                return "units"
        elif self.saved_mapping.money_unit:
            return self.saved_mapping.money_unit
        elif is_headed_cents:
            return "cents"
        elif max(prices) < 100:  # As cents, nothing in the file would cost even 1.00.
            return "units"
        self._add_question("moneyUnit", MONEY_QUESTION, value=max(prices))
        return None

    def _find_weight_unit(self) -> WeightUnit | None:
        numbers = self._collect_numbers(ImportField.WEIGHT)
        weights = [self._get_value(number) for _, number in numbers if not number.unit]
        if not weights:
            return None
        if unit := self._derive_weight_unit_from_totals():
            return unit
        if any(weight % 1 for weight in weights):
            return "kg"
        if self.saved_mapping.weight_unit:
            return self.saved_mapping.weight_unit
        if self._has_header_word(headers.GRAM_WORDS, ImportField.WEIGHT):
            return "g"
        if self._has_header_word(headers.KILOGRAM_WORDS, ImportField.WEIGHT):
            return "kg"
        self._add_question("weightUnit", WEIGHT_QUESTION, value=max(weights))
        return None

    def _derive_weight_unit_from_totals(self) -> WeightUnit | None:
        """Return the unit in which weight × price gives the total in most rows."""
        kilogram_count = gram_count = row_count = 0
        for cells in zip(*map(self._list_cells, TICKET_FIGURES), strict=True):
            numbers = [number for number in map(split_number, cells) if number]
            if len(numbers) == len(TICKET_FIGURES) and not numbers[0].unit:
                weight, price, total = map(self._get_value, numbers)
                row_count += weight != 0
                kilogram_count += abs(weight * price - total) < total * TOTAL_TOLERANCE
                gram_count += abs(weight * price / 1000 - total) < total * TOTAL_TOLERANCE
        if (kilogram_count + gram_count) * 2 <= row_count:
            return None
        # The counts of unit items multiply like kilograms, also in a file of grams.
        return "g" if gram_count else "kg"

    def _resolve_date_order(self) -> None:
        texts = dict.fromkeys(split_instant(cell)[0] for cell in self._list_cells(ImportField.DATE))
        order_dependent_dates = {
            text: dates
            for text in texts
            if (dates := read_dates(text)) and len({dates.get(order) for order in ALL_ORDERS}) > 1
        }
        if not order_dependent_dates or self.mapping.date_order:
            return
        readings = order_dependent_dates.values()
        orders = [order for order in ALL_ORDERS if all(order in dates for dates in readings)]
        ambiguous_texts = [
            text
            for text, dates in order_dependent_dates.items()
            if len({dates[order] for order in orders}) != 1
        ]
        if self.saved_mapping.date_order in orders:
            self.mapping.date_order = self.saved_mapping.date_order
        elif ambiguous_texts:
            self._add_question("dateOrder", DATE_QUESTION, value=ambiguous_texts[0])
        elif len(orders) == 1:
            self.mapping.date_order = orders[0]

    def _add_question(self, path: str, question: Translation, **parameters: object) -> None:
        self.questions[path] = question.format_texts(**parameters)

    def _list_cells(self, name: ImportField) -> list[Cell]:
        index = self.mapping.columns.get(name)
        return [row.get_cell(index) for row in self.table.rows]

    def _collect_numbers(self, *names: ImportField) -> list[tuple[Cell, WrittenNumber]]:
        cells = {str(cell): cell for name in names for cell in self._list_cells(name)}
        return [(cell, number) for cell in cells.values() if (number := split_number(cell))]

    def _get_value(self, number: WrittenNumber) -> Decimal:
        return number.get_value(self.mapping.decimal_separator)

    def _has_header_word(self, words: set[str], *names: ImportField) -> bool:
        return any(
            words.intersection(headers.split_header(self.table.headers[index]))
            for name in names
            if (index := self.mapping.columns.get(name)) is not None
        )
