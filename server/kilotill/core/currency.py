"""Amounts in messages for users, in the format of the app's `formatMoney`."""

import unicodedata
from contextvars import ContextVar
from decimal import Decimal

from babel.numbers import format_decimal, get_currency_symbol

NO_BREAK_SPACE = "\u00a0"
MINUS_SIGN = "\u2212"
# CLDR's `minimumGroupingDigits`, which Babel ignores: Spanish writes 1234,50 but 12.345,00.
MIN_GROUPED_SPANISH_AMOUNT = 10_000

_message_currency: ContextVar[str | None] = ContextVar("message_currency", default=None)


def set_message_currency(currency: str) -> None:
    """Set the currency of the current request or job. Call it where the business is loaded."""
    _message_currency.set(currency)


def format_money(amount: Decimal, language: str) -> str:
    """Format `amount` with two decimals. It has no symbol before `set_message_currency`."""
    is_grouped = language != "es" or abs(amount) >= MIN_GROUPED_SPANISH_AMOUNT
    number = format_decimal(abs(amount), "#,##0.00", locale=language, group_separator=is_grouped)
    sign = MINUS_SIGN if amount < 0 else ""
    currency = _message_currency.get()
    if currency is None:
        return f"{sign}{number}"
    symbol = get_currency_symbol(currency, language)
    if language == "es":
        return f"{sign}{number}{NO_BREAK_SPACE}{symbol}"
    # CLDR's `currencySpacing`, which Babel also ignores: €9.00 but CHF 9.00.
    separator = "" if unicodedata.category(symbol[-1]).startswith("S") else NO_BREAK_SPACE
    return f"{sign}{symbol}{separator}{number}"
