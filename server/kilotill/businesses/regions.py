"""The currencies and time zones that a business can choose, named in the user's language."""

from functools import cache

from babel import Locale
from babel.core import get_global
from babel.dates import get_timezone_location
from babel.numbers import get_currency_name, get_territory_currencies

from kilotill.businesses.schemas import TIME_ZONES, CurrencyOption, RegionOptions, TimeZoneOption
from kilotill.core.text import normalize_search_text
from kilotill.core.translation import Language

WORLD_TERRITORY = "001"


@cache
def get_region_options(language: Language) -> RegionOptions:
    time_zones = [
        _build_time_zone_option(time_zone, territory, language)
        for time_zone, territory in get_global("zone_territories").items()
        if time_zone in TIME_ZONES and territory != WORLD_TERRITORY
    ]
    currency_codes = {option.currency for option in time_zones if option.currency}
    return RegionOptions(
        currencies=[
            CurrencyOption(code=code, name=get_currency_name(code, locale=language))
            for code in sorted(currency_codes)
        ],
        time_zones=sorted(
            (option for option in time_zones if option.currency),
            key=lambda option: normalize_search_text(option.name),
        ),
    )


def _build_time_zone_option(time_zone: str, territory: str, language: Language) -> TimeZoneOption:
    city = get_timezone_location(time_zone, locale=language, return_city=True)
    country = Locale(language).territories[territory]
    currencies = get_territory_currencies(territory)
    return TimeZoneOption(
        id=time_zone, name=f"{city}, {country}", currency=currencies[0] if currencies else None
    )
