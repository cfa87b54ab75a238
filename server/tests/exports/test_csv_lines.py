from datetime import date, datetime
from decimal import Decimal

import pytest
from sqlalchemy import Text, literal, select

from kilotill.exports.csv_lines import build_csv_line


async def format_line(engine, values, *, language="en", time_zone="UTC"):
    columns = [literal(value, Text if value is None else None) for value in values]
    line = build_csv_line(columns, language=language, time_zone=time_zone)
    async with engine.connect() as connection:
        return await connection.scalar(select(line))


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", '"Jamón, 1.5",-1234.50,,7,2026-03-02\r\n'),
        ("es", "Jamón, 1.5;-1234,50;;7;2026-03-02\r\n"),
    ],
)
async def test_separators_follow_the_language(engine, language, expected):
    values = ["Jamón, 1.5", Decimal("-1234.50"), None, 7, date(2026, 3, 2)]

    assert await format_line(engine, values, language=language) == expected


async def test_text_that_looks_like_a_formula_is_marked_as_text(engine):
    values = ["=1+1", "+34 600", "-5", "@home", "'=1+1", "'Nduja"]

    assert await format_line(engine, values) == "'=1+1,'+34 600,'-5,'@home,''=1+1,'Nduja\r\n"


async def test_quotes_and_line_breaks_stay_in_their_cell(engine):
    assert await format_line(engine, ['5" ribs', "a\nb"]) == '"5"" ribs","a\nb"\r\n'


@pytest.mark.parametrize(
    ("time_zone", "instant", "expected"),
    [
        ("Europe/Madrid", "2026-03-29T00:59:59.999Z", "2026-03-29 01:59"),
        ("Europe/Madrid", "2026-03-29T01:00Z", "2026-03-29 03:00"),
        ("Europe/Madrid", "2026-10-25T01:00Z", "2026-10-25 02:00"),
        ("America/Mexico_City", "2026-07-02T01:30Z", "2026-07-01 19:30"),
    ],
)
async def test_instant_is_formatted_as_local_time(engine, time_zone, instant, expected):
    values = [datetime.fromisoformat(instant)]

    assert await format_line(engine, values, time_zone=time_zone) == f"{expected}\r\n"
