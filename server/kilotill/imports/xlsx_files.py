import io
import re
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from itertools import islice
from typing import Any
from zipfile import ZipFile

import openpyxl
from openpyxl.styles.numbers import is_datetime

from kilotill.core.errors import AppError
from kilotill.imports.cells import Cell, SourceRow, clean_text
from kilotill.imports.errors import UnreadableFileError, WorkbookTooLargeError
from kilotill.imports.schemas import MAX_COLUMN_COUNT

ZIP_SIGNATURE = b"PK\x03\x04"
MAX_EXPANDED_MEGABYTES = 100
MAX_SHEET_ROW_NUMBER = 2**20
# Spreadsheets keep 15 significant digits; any further ones are binary rounding noise.
SIGNIFICANT_DIGIT_COUNT = 15
TIME_TOLERANCE = timedelta(milliseconds=2)
FILLED_ROW_END = re.compile(rb"</(?:v|is)>.*?(?:</row>|\Z)", re.DOTALL)


def is_workbook(content: bytes) -> bool:
    return content.startswith(ZIP_SIGNATURE)


def count_workbook_rows(content: bytes) -> int:
    """Refuse a workbook that expands too far, and count its longest sheet's rows unparsed."""
    row_count = 0
    with _translate_read_errors(), ZipFile(io.BytesIO(content)) as archive:
        members = archive.infolist()
        if sum(member.file_size for member in members) > MAX_EXPANDED_MEGABYTES * 2**20:
            raise WorkbookTooLargeError(limit_megabytes=MAX_EXPANDED_MEGABYTES)
        for member in members:
            with archive.open(member) as stream:
                # An explicit size also bounds a member that declares less than it holds.
                data = stream.read(member.file_size)
            if b"<!ENTITY" in data.replace(b"\x00", b""):
                raise UnreadableFileError(member=member.filename, reason="XML entity")
            row_count = max(row_count, sum(1 for _ in FILLED_ROW_END.finditer(data)))
    return row_count


def read_sheets(content: bytes, *, max_row_count: int) -> dict[str, list[SourceRow]]:
    """Return the first `max_row_count` rows with content of each visible sheet, by its name."""
    with (
        _translate_read_errors(),
        closing(
            openpyxl.load_workbook(
                io.BytesIO(content), read_only=True, data_only=True, keep_links=False
            )
        ) as workbook,
    ):
        return {
            sheet.title: list(islice(_read_rows(sheet), max_row_count))
            for sheet in workbook.worksheets
            if sheet.sheet_state == "visible"
        }


@contextmanager
def _translate_read_errors() -> Iterator[None]:
    # Neither zipfile nor openpyxl has a common base class for the errors of a damaged file.
    try:
        yield
    except AppError:
        raise
    except Exception as error:
        raise UnreadableFileError(reason=repr(error)) from error


def _read_rows(sheet: Any) -> Iterator[SourceRow]:  # noqa: ANN401 (openpyxl's class is private)
    # Some programs declare a wrong size, which would silently cut off rows.
    sheet.reset_dimensions()
    for row_number, cells in enumerate(sheet.iter_rows(max_row=MAX_SHEET_ROW_NUMBER), start=1):
        values = [
            "" if cell.value is None else _convert_value(cell.value, cell.number_format)
            for cell in cells[:MAX_COLUMN_COUNT]
        ]
        while values and values[-1] == "":
            values.pop()
        if values:
            yield SourceRow(row_number, values)


def _convert_value(value: object, number_format: str) -> Cell:
    if isinstance(value, int | float) and not isinstance(value, bool):
        return _convert_number(value, number_format)
    if isinstance(value, datetime):
        is_date_only = value.time() == time.min and is_datetime(number_format.lower()) == "date"
        return str(value.date() if is_date_only else _remove_time_noise(value))
    if isinstance(value, time):
        return str(_remove_time_noise(datetime.combine(date.min, value)).time())
    return clean_text(str(value))


def _convert_number(value: float, number_format: str) -> Cell:
    """Keep what the format adds to the meaning: a percent sign, leading zeros or decimals."""
    number = Decimal(f"{value:.{SIGNIFICANT_DIGIT_COUNT}g}")
    if number_format.endswith(("0%", "0 %", "#%")):
        return f"{(number * 100).normalize():f}%"
    if str(number).isdecimal() and set(number_format) == {"0"}:
        return str(number).zfill(len(number_format))
    if str(number).isdecimal() and "0.0" in number_format:
        return Decimal(f"{number}.00")
    return number


def _remove_time_noise(value: datetime) -> datetime:
    rounded = (value + TIME_TOLERANCE).replace(microsecond=0)
    return rounded if abs(rounded - value) <= TIME_TOLERANCE else value
