"""Dates and times as scales and spreadsheets write them, in English and Spanish.

A general date parser picks one reading of 01/02/27. This one returns them all.
"""

import re
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta, timezone
from decimal import Decimal
from functools import lru_cache
from typing import Literal, get_args

from babel.dates import get_day_names, get_month_names

from kilotill.core.translation import Language
from kilotill.imports.cells import Cell, normalize_keyword, split_words
from kilotill.imports.schemas import DateOrder

NAME_WIDTHS: tuple[Literal["wide", "abbreviated"], ...] = ("wide", "abbreviated")
MONTH_NUMBERS = {
    normalize_keyword(name): number
    for language in get_args(Language)
    for width in NAME_WIDTHS
    for number, name in get_month_names(width, locale=language).items()
}
FILLER_WORDS = {"de", "del", "of", "at", "a", "las"} | {
    normalize_keyword(name)
    for language in get_args(Language)
    for width in NAME_WIDTHS
    for name in get_day_names(width, locale=language).values()
}
ALL_ORDERS: tuple[DateOrder, ...] = get_args(DateOrder)

SPREADSHEET_EPOCH = datetime(1899, 12, 30, tzinfo=UTC)
SECONDS_PER_DAY = 86_400
MAX_TEXT_LENGTH = 80
# From 2017 on: a lower number can be a `ddmmyy` date without its leading zero, such as 40326.
SERIAL_NUMBER = re.compile(r"(?:4[3-9]|[5-7]\d)\d{3}(?P<fraction>[.,]\d+)?")
COMPACT_INSTANT = re.compile(r"(20\d{6})t?(\d{4}(?:\d\d)?z?)")
TIME_START = re.compile(r"(?:(?<=\d)t| )(?=\d{1,2}:\d\d)|(?<=\d\d) (?=\d{1,2}[.h]\d\d)")
CLOCK_TIME = re.compile(
    r"(?P<hour>\d{1,2})[:.h](?P<minute>\d\d)(?:[:.](?P<second>\d\d)(?:[.,](?P<fraction>\d+))?)?"
    r" ?(?:(?P<period>[ap])\.? ?m\.?|h)? ?(?P<utc>z|utc|gmt)?"
    r"(?:(?P<offset_sign>[-+])(?P<offset_hours>\d\d?):?(?P<offset_minutes>\d\d)?)?"
)
ORDINAL_SUFFIX = re.compile(r"(?<=\d)(?:st|nd|rd|th)\b")


def split_instant(cell: Cell) -> tuple[str, str]:
    """Split a cell into the text of its date and the text of its time, which may be empty."""
    text = str(cell)[:MAX_TEXT_LENGTH].lower().removeprefix("'")
    if serial := SERIAL_NUMBER.fullmatch(text):
        instant = _convert_serial_number(text)
        return str(instant.date()), str(instant.time()) if serial["fraction"] else ""
    if compact := COMPACT_INSTANT.fullmatch(text):
        return compact[1], compact[2]
    date_text, *time_texts = TIME_START.split(text, maxsplit=1)
    return date_text, "".join(time_texts)


@lru_cache(maxsize=2**12)
def read_dates(text: str) -> dict[DateOrder, date]:
    """Return the date under each order that makes `text` a valid one."""
    words = split_words(ORDINAL_SUFFIX.sub("", text))
    if len(words) == 1 and re.fullmatch(r"\d{3,4}20\d\d", words[0]):
        words = [words[0][:-6], words[0][-6:-4], words[0][-4:]]
    elif len(words) == 1 and re.fullmatch(r"20\d{6}", words[0]):
        words = [words[0][:4], words[0][4:6], words[0][6:]]
    numbers = [word for word in words if word.isdecimal()]
    names = [word for word in words if not word.isdecimal()]
    if any(name not in MONTH_NUMBERS and name not in FILLER_WORDS for name in names):
        return {}

    # "mar" is also Tuesday in Spanish, and a weekday comes before the month.
    months = [str(MONTH_NUMBERS[name]) for name in names if name in MONTH_NUMBERS]
    if len(numbers) == 3:
        candidates = _order_numeric_parts(*numbers)
    elif len(numbers) == 2 and months:
        day, year = sorted(numbers, key=len)
        candidates = dict.fromkeys(ALL_ORDERS, (year, months[-1], day))
    else:
        return {}

    dates = {}
    for order, (year, month, day) in candidates.items():
        if len(year) in (2, 4) and len(month) <= 2 and len(day) <= 2:
            with suppress(ValueError):
                dates[order] = date(int(f"20{year}"[-4:]), int(month), int(day))
    return dates


def read_time(text: str) -> time | None:
    """Return the time of day, with its offset if it states one, or None if it is invalid."""
    text = text[:MAX_TEXT_LENGTH].lower().removeprefix("'")
    if re.fullmatch(r"0[.,]\d+", text):
        return _convert_serial_number(text).time()
    if re.fullmatch(r"\d{3}(\d\d)?", text):  # A spreadsheet drops the leading zero of 0930.
        text = f"0{text}"
    try:
        if re.fullmatch(r"\d{4}(\d\d)?z?", text):
            return time.fromisoformat(text.upper())
        match = CLOCK_TIME.fullmatch(text)
        return _build_time(match) if match else None
    except ValueError:
        return None


def _order_numeric_parts(
    first: str, second: str, third: str
) -> dict[DateOrder, tuple[str, str, str]]:
    """Return `(year, month, day)` under each order."""
    if len(first) == 4:
        return dict.fromkeys(ALL_ORDERS, (first, second, third))
    return {
        "dayFirst": (third, second, first),
        "monthFirst": (third, first, second),
        "yearFirst": (first, second, third),
    }


def _build_time(match: re.Match[str]) -> time:
    hour = int(match["hour"])
    if match["period"] and hour <= 12:
        hour = hour % 12 + (12 if match["period"] == "p" else 0)
    zone = UTC if match["utc"] else None
    if match["offset_sign"]:
        offset = timedelta(
            hours=int(match["offset_hours"]), minutes=int(match["offset_minutes"] or 0)
        )
        zone = timezone(-offset if match["offset_sign"] == "-" else offset)
    microsecond = int((match["fraction"] or "").ljust(6, "0")[:6])
    return time(hour, int(match["minute"]), int(match["second"] or 0), microsecond, zone)


def _convert_serial_number(text: str) -> datetime:
    seconds = round(Decimal(text.replace(",", ".")) * SECONDS_PER_DAY)
    return SPREADSHEET_EPOCH + timedelta(seconds=seconds)
