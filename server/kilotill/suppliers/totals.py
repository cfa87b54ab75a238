"""The totals of delivery notes and purchase invoices."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from kilotill.core.inputs import MAX_AMOUNT
from kilotill.core.money import ZERO, TaxTotal, calculate_added_taxes, calculate_included_taxes
from kilotill.suppliers.errors import DocumentTotalOutOfRangeError
from kilotill.suppliers.models import PurchaseDocument, PurchaseLine


@dataclass(frozen=True, kw_only=True)
class PurchaseTotals:
    taxes: list[TaxTotal]
    tax: Decimal
    total: Decimal


def calculate_totals(lines: Iterable[PurchaseLine], *, prices_exclude_tax: bool) -> PurchaseTotals:
    calculate_taxes = calculate_added_taxes if prices_exclude_tax else calculate_included_taxes
    taxes = calculate_taxes((line.tax_rate, line.line_total) for line in lines)
    total = sum((entry.total for entry in taxes), ZERO)
    if not ZERO <= total <= MAX_AMOUNT:
        raise DocumentTotalOutOfRangeError(total=total, max_total=MAX_AMOUNT)
    return PurchaseTotals(taxes=taxes, tax=sum((entry.tax for entry in taxes), ZERO), total=total)


def assign_totals(document: PurchaseDocument, totals: PurchaseTotals) -> None:
    document.subtotal = totals.total - totals.tax
    document.tax = totals.tax
    document.total = totals.total
