import re
import unicodedata
from dataclasses import dataclass
from decimal import Decimal

from kilotill.core.text import normalize_search_text

# A workbook's numbers stay numbers, because they have no separator to misread.
Cell = str | Decimal

INVISIBLE_CHARACTERS = re.compile(r"[\x00\u00ad\u200b\u200e\u200f\u2060\ufeff]")
WORD = re.compile(r"[^\W_]+")


@dataclass(frozen=True, slots=True)
class SourceRow:
    """A row that has content. `number` counts from 1, as a spreadsheet shows it."""

    number: int
    cells: list[Cell]

    def get_cell(self, index: int | None) -> Cell:
        return self.cells[index] if index is not None and index < len(self.cells) else ""

    def count_filled_cells(self) -> int:
        return len(self.cells) - self.cells.count("")


def clean_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).split())


def split_words(cell: Cell) -> list[str]:
    return WORD.findall(normalize_search_text(str(cell)))


def normalize_keyword(cell: Cell) -> str:
    """Reduce a header or keyword to its letters and digits, without case or accents."""
    return "".join(split_words(cell))
