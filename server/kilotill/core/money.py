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
    taxes = []
    for rate, total in _sum_by_rate(lines):
        tax = round_money(total * rate / (100 + rate))
        taxes.append(TaxTotal(rate=rate, base=total - tax, tax=tax, total=total))
    return taxes


def calculate_added_taxes(lines: Iterable[tuple[Decimal, Decimal]]) -> list[TaxTotal]:
    """Group `(tax_rate, line_total)` pairs by rate and round the added tax once per rate."""
    taxes = []
    for rate, base in _sum_by_rate(lines):
        tax = round_money(base * rate / 100)
        taxes.append(TaxTotal(rate=rate, base=base, tax=tax, total=base + tax))
    return taxes


def add_tax(amount: Decimal, tax_rate: Decimal) -> Decimal:
    return round_money(amount * (100 + tax_rate) / 100)


def _sum_by_rate(lines: Iterable[tuple[Decimal, Decimal]]) -> list[tuple[Decimal, Decimal]]:
    totals_by_rate: defaultdict[Decimal, Decimal] = defaultdict(Decimal)
    for tax_rate, line_total in lines:
        totals_by_rate[tax_rate] += line_total
    return sorted(totals_by_rate.items())
