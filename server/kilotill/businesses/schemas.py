from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from babel.numbers import is_currency
from pydantic import AfterValidator, StringConstraints

from kilotill.businesses.errors import UnknownCurrencyError, UnknownTimeZoneError
from kilotill.core.inputs import CodeInput, NameInput, NoteInput, TaxRateInput
from kilotill.core.schemas import OMITTED, PatchSchema, Schema, TaxRate
from kilotill.labels.scale_labels import LabelLayout

TIME_ZONES = available_timezones() - {"localtime", "Factory"}


def check_currency(currency: str) -> str:
    if not is_currency(currency):
        raise UnknownCurrencyError(currency=currency)
    return currency


def check_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise UnknownTimeZoneError(time_zone=time_zone)
    return time_zone


CurrencyInput = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_upper=True, max_length=10),
    AfterValidator(check_currency),
]
TimeZoneInput = Annotated[NameInput, AfterValidator(check_time_zone)]


class BusinessUpdate(PatchSchema):
    name: NameInput = OMITTED
    currency: CurrencyInput = OMITTED
    default_tax_rate: TaxRateInput = OMITTED
    time_zone: TimeZoneInput = OMITTED
    tax_id: CodeInput | None = OMITTED
    address: NoteInput | None = OMITTED


class BusinessResponse(Schema):
    id: UUID
    name: str
    currency: str
    default_tax_rate: TaxRate
    time_zone: str
    tax_id: str | None
    address: str | None
    label_layouts: list[LabelLayout]
    created_at: datetime


class CurrencyOption(Schema):
    code: str
    name: str


class TimeZoneOption(Schema):
    id: str
    name: str
    currency: str | None


class RegionOptions(Schema):
    currencies: list[CurrencyOption]
    time_zones: list[TimeZoneOption]
