from datetime import date
from decimal import Decimal

import pytest

from kilotill.core.csv_export import format_csv_rows


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", '"Jamón, cured",-1234.50,7,2026-03-02,\r\n'),
        ("es", "Jamón, cured;-1234,50;7;2026-03-02;\r\n"),
    ],
)
def test_separators_follow_the_language(language, expected):
    row = ["Jamón, cured", Decimal("-1234.50"), 7, date(2026, 3, 2), None]

    assert format_csv_rows([row], language) == expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+34 600", "'+34 600"),
        ("-discount", "'-discount"),
        ("@home", "'@home"),
        ("'=1+1", "''=1+1"),
        ("'Nduja", "'Nduja"),
    ],
)
def test_text_that_looks_like_a_formula_is_marked_as_text(value, expected):
    assert format_csv_rows([[value]], "en") == f"{expected}\r\n"


@pytest.mark.parametrize(("value", "expected"), [("1E+3", "1000"), ("-0.00", "0.00")])
def test_numbers_have_no_exponent_or_negative_zero(value, expected):
    assert format_csv_rows([[Decimal(value)]], "en") == f"{expected}\r\n"


def test_quotes_and_line_breaks_stay_in_their_cell():
    assert format_csv_rows([['5" ribs\nfrozen', "x"]], "es") == '"5"" ribs\nfrozen";x\r\n'
