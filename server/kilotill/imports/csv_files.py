import csv
import io
import re
from collections.abc import Iterator

import charset_normalizer

from kilotill.imports.cells import SourceRow, clean_text
from kilotill.imports.errors import MalformedCsvError, UnreadableFileError, UnsupportedEncodingError
from kilotill.imports.schemas import MAX_COLUMN_COUNT

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
# The Spanish letters of code page 850 and Mac OS Roman, as Windows-1252 decodes them.
MISDECODED_WORD = re.compile(r"[A-Za-z]{1,20}(?:[\u201a¡¢¤¥‡Ž„]|—n\b)[A-Za-z]{0,20}")


def decode_text(content: bytes) -> str:
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1.0)
    # `best()` ranks by resemblance to prose, and can prefer Windows-1252 for UTF-8 with a "€".
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if match is None or "\x00" in str(match):
        raise UnreadableFileError(byte_count=len(content))
    if match.encoding == "cp1252" and (word := MISDECODED_WORD.search(str(match))):
        raise UnsupportedEncodingError(sample=word[0])
    return str(match)


def read_csv_rows(text: str, delimiter: str, *, is_strict: bool = True) -> Iterator[SourceRow]:
    """Yield the rows with content. Strict reading stops an open quote from swallowing rows."""
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    row_number = 0
    try:
        for row_number, values in enumerate(reader, start=1):
            if any(values):
                row = SourceRow(row_number, [*map(clean_text, values[:MAX_COLUMN_COUNT])])
                if row.count_filled_cells():
                    yield row
    except csv.Error as error:
        if is_strict:
            raise MalformedCsvError(row_number=row_number + 1) from error
