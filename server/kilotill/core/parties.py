"""What customers and suppliers have in common."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true

from kilotill.core.inputs import CodeInput, FieldValueError, SearchInput
from kilotill.core.pagination import PageQuery
from kilotill.core.text import normalize_search_text
from kilotill.core.translation import Translation

PHONE_PATTERN = re.compile(r"[+( ]*[0-9][0-9 ()./-]{2,}")


class InvalidPhoneError(FieldValueError):
    code = "invalid_phone"
    user_message = Translation(
        en="Enter a phone number, such as +34 921 000 000.",
        es="Introduce un teléfono, por ejemplo +34 921 000 000.",
    )


def check_phone(phone: str) -> str:
    if not PHONE_PATTERN.fullmatch(phone):
        raise InvalidPhoneError(phone=phone)
    return phone


PhoneInput = Annotated[CodeInput, AfterValidator(check_phone)]


class PartyListQuery(PageQuery):
    search: SearchInput = Field("", description="Words of the name, or part of the tax id.")
    active: bool = True


def build_words_condition(column: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    """Match rows whose normalised `column` has every word of `search`."""
    words = normalize_search_text(search).split()
    return and_(true(), *(column.contains(word, autoescape=True) for word in words))
