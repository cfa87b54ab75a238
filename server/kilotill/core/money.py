from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

ZERO = Decimal(0)


def round_money(value: Decimal) -> Decimal:
    return value.quantize(Decimal("0.01"), rounding=ROUND_HALF_UP)


def round_quantity(value: Decimal) -> Decimal:
    return value.quantize(Decimal("0.001"), rounding=ROUND_HALF_UP)


def calculate_line_total(quantity: Decimal, price: Decimal) -> Decimal:
    return round_money(quantity * price)


@dataclass(frozen=True)
class TaxTotal:
    rate: Decimal
    base: Decimal
    tax: Decimal
    total: Decimal


def calculate_included_taxes(lines: Iterable[tuple[Decimal, Decimal]]) -> list[TaxTotal]:
    """Group `(tax_rate, line_total)` pairs by rate and round the included tax once per rate."""
    totals_by_rate: defaultdict[Decimal, Decimal] = defaultdict(Decimal)
    for tax_rate, line_total in lines:
        totals_by_rate[tax_rate] += line_total

    taxes = []
    for rate, total in sorted(totals_by_rate.items()):
        tax = round_money(total * rate / (100 + rate))
        taxes.append(TaxTotal(rate=rate, base=total - tax, tax=tax, total=total))
    return taxes
