from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from string import Formatter
from typing import Literal, get_args

from babel.dates import format_date
from babel.numbers import get_decimal_symbol

from kilotill.core.currency import format_money

Language = Literal["en", "es"]


def parse_language(accept_language: str) -> Language:
    """Return Spanish if it is the first language of the header, and English otherwise."""
    return "es" if accept_language.lower().startswith("es") else "en"


@dataclass(frozen=True)
class Translation:
    """A user-facing `str.format` template in each supported language.

    A placeholder such as `{total:money}` is shown in the business's currency.
    """

    en: str
    es: str

    def format_text(self, language: Language, parameters: Mapping[str, object]) -> str:
        template = self.es if language == "es" else self.en
        return _ParameterFormatter(language).vformat(template, (), parameters)

    def format_texts(self, **parameters: object) -> dict[str, str]:
        """Return the text by language, for storing."""
        return {language: self.format_text(language, parameters) for language in get_args(Language)}


class _ParameterFormatter(Formatter):
    def __init__(self, language: Language) -> None:
        self.language = language

    def format_field(self, value: object, format_spec: str) -> str:
        if format_spec == "money" and isinstance(value, Decimal):
            return format_money(value, self.language)
        if isinstance(value, Decimal):
            return f"{value:f}".replace(".", get_decimal_symbol(self.language))
        if isinstance(value, date):
            return format_date(value, "d MMM y", locale=self.language)
        return str(value)
