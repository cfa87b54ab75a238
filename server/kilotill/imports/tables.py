"""Finds the table in an uploaded file: its delimiter or sheet, its header and its rows."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice

from openpyxl.utils import get_column_letter

from kilotill.core.text import hash_text
from kilotill.imports import csv_files, errors, xlsx_files
from kilotill.imports.cells import SourceRow, normalize_keyword
from kilotill.imports.headers import (
    MAX_HEADER_LENGTH,
    REQUIRED_FIELDS,
    find_column_candidates,
    match_header,
)
from kilotill.imports.models import ImportKind
from kilotill.imports.numbers import split_number
from kilotill.imports.schemas import MAX_ROW_COUNT

HEADER_SEARCH_ROW_COUNT = 30
MAX_SOURCE_ROW_COUNT = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT
MIN_HEADER_FIELD_COUNT = 2


@dataclass(frozen=True, kw_only=True)
class Table:
    headers: list[str]
    rows: list[SourceRow]
    # Rows with a stray delimiter, whose values are under the wrong headers.
    shifted_row_numbers: set[int]
    truncated_row_number: int | None

    def calculate_header_hash(self) -> str:
        return hash_text("|".join(map(normalize_keyword, self.headers)))


def check_file_limits(content: bytes, kind: ImportKind) -> None:
    """Refuse an oversized upload, parsing it only if its raw row count leaves that open."""
    if xlsx_files.is_workbook(content):
        row_count = xlsx_files.count_workbook_rows(content)
        _check_row_count(row_count - HEADER_SEARCH_ROW_COUNT)
    else:
        row_count = content.count(b"\n") + content.count(b"\r") - content.count(b"\r\n")
        row_count += not content.endswith((b"\n", b"\r"))
    if row_count > MAX_ROW_COUNT + 1:
        read_table(content, kind)


def read_table(content: bytes, kind: ImportKind) -> Table:
    is_workbook = xlsx_files.is_workbook(content)
    rows = _read_workbook(content, kind) if is_workbook else _read_csv(content, kind)
    if not rows:
        raise errors.EmptyFileError

    _check_single_table(rows, kind)
    first_row = _find_first_row(rows[:HEADER_SEARCH_ROW_COUNT], kind)
    rows = rows[rows.index(first_row) :]
    if _count_fields(first_row, kind) or not any(map(split_number, first_row.cells)):
        names = [str(cell)[:MAX_HEADER_LENGTH] for cell in first_row.cells]
        # Printed reports and joined files repeat the header.
        rows = [row for row in rows if row.cells != first_row.cells]
    else:
        names = [""] * len(first_row.cells)
    if not rows:
        raise errors.EmptyFileError
    _check_row_count(len(rows))
    return Table(
        headers=[name or get_column_letter(index + 1) for index, name in enumerate(names)],
        rows=rows,
        shifted_row_numbers=set() if is_workbook else _find_shifted_rows(rows, len(names)),
        truncated_row_number=None if is_workbook else _find_truncated_row(rows, content),
    )


def _check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise errors.TooManyRowsError(limit_thousands=MAX_ROW_COUNT // 1000)


def _check_single_table(rows: Iterable[SourceRow], kind: ImportKind) -> None:
    """Refuse headers with different columns, because one table would be dropped or misread."""
    first_columns = None
    for row in rows:
        if any(map(split_number, row.cells)):
            continue
        columns = find_column_candidates([*map(str, row.cells)], kind=kind, store_name="")
        if REQUIRED_FIELDS[kind].issubset(columns):
            first_columns = first_columns or columns
            if columns != first_columns:
                raise errors.SeveralTablesError(row_number=row.number)


def _read_csv(content: bytes, kind: ImportKind) -> list[SourceRow]:
    text = csv_files.decode_text(content)
    # `csv.Sniffer` is misled by title rows and decimal commas, so the header decides.
    delimiter = max(
        csv_files.DELIMITERS,
        key=lambda candidate: _score_rows(
            csv_files.read_csv_rows(text, candidate, is_strict=False), kind
        ),
    )
    return list(islice(csv_files.read_csv_rows(text, delimiter), MAX_SOURCE_ROW_COUNT + 1))


def _read_workbook(content: bytes, kind: ImportKind) -> list[SourceRow]:
    sheets = xlsx_files.read_sheets(content, max_row_count=MAX_SOURCE_ROW_COUNT + 1)
    field_counts = {name: _score_rows(rows, kind)[0] for name, rows in sheets.items() if rows}
    names = [name for name, count in field_counts.items() if count == max(field_counts.values())]
    if len(names) > 1:
        raise errors.SeveralSheetsError(names=", ".join(names))
    return sheets[names[0]] if names else []


def _score_rows(rows: Iterable[SourceRow], kind: ImportKind) -> tuple[int, int]:
    return max(
        (
            (_count_fields(row, kind), row.count_filled_cells())
            for row in islice(rows, HEADER_SEARCH_ROW_COUNT)
        ),
        default=(0, 0),
    )


def _count_fields(row: SourceRow, kind: ImportKind) -> int:
    fields = {match[0] for cell in row.cells if (match := match_header(cell, kind))}
    return len(fields) if len(fields) >= MIN_HEADER_FIELD_COUNT else 0


def _find_first_row(rows: Sequence[SourceRow], kind: ImportKind) -> SourceRow:
    """Return the row that names the most fields, or else the first that is wider than a title."""
    header = max(rows, key=lambda row: _count_fields(row, kind))
    if _count_fields(header, kind):
        return header
    column_count = max(row.count_filled_cells() for row in rows)
    return next(row for row in rows if row.count_filled_cells() * 2 > column_count)


def _find_truncated_row(rows: Sequence[SourceRow], content: bytes) -> int | None:
    """Return the last row's number if it is unterminated and shorter than every other row."""
    *other_rows, last_row = rows
    min_cell_count = min((len(row.cells) for row in other_rows), default=0)
    is_terminated = content.rstrip(b"\x00").endswith((b"\n", b"\r"))
    return last_row.number if len(last_row.cells) < min_cell_count and not is_terminated else None


def _find_shifted_rows(rows: Sequence[SourceRow], column_count: int) -> set[int]:
    # Some programs end every row, but not the header, with a delimiter.
    cell_counts = [len(row.cells) for row in rows if len(row.cells) >= column_count]
    max_cell_count = min(cell_counts, default=column_count)
    return {
        row.number
        for row in rows
        if len(row.cells) > max_cell_count or any(row.cells[column_count:])
    }
