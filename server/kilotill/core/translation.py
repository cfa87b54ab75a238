from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Literal, get_args

from babel.dates import format_date
from babel.numbers import get_decimal_symbol

Language = Literal["en", "es"]


def parse_language(accept_language: str) -> Language:
    """Return Spanish if it is the first language of the header, and English otherwise."""
    return "es" if accept_language.lower().startswith("es") else "en"


@dataclass(frozen=True)
class Translation:
    """A user-facing `str.format` template in each supported language."""

    en: str
    es: str

    def format_text(self, language: Language, parameters: Mapping[str, object]) -> str:
        template = self.es if language == "es" else self.en
        return template.format_map(
            {name: _format_parameter(value, language) for name, value in parameters.items()}
        )

    def format_texts(self, **parameters: object) -> dict[str, str]:
        """Return the text by language, for storing."""
        return {language: self.format_text(language, parameters) for language in get_args(Language)}


def _format_parameter(value: object, language: Language) -> str:
    if isinstance(value, Decimal):
        return f"{value:f}".replace(".", get_decimal_symbol(language))
    if isinstance(value, date):
        return format_date(value, "d MMM y", locale=language)
    return str(value)
