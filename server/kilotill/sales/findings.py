"""Review items for sales that were recorded as charged although their figures are unusual."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.money import calculate_line_total
from kilotill.core.translation import Translation
from kilotill.items.models import Item
from kilotill.review.models import ReviewItem, ReviewKind
from kilotill.review.recording import add_review_items
from kilotill.sales.models import Sale, SaleLine, SaleSource

PRICE_DIFFERENCE = Translation(
    en="{name} was charged at {line_price:money}, but its price is {item_price:money}.",
    es="{name} se cobró a {line_price:money}, pero su precio es {item_price:money}.",
)
TOTAL_MISMATCH = Translation(
    en="The scale charged {line_total:money} for {name}, but {quantity} × "
    "{price:money} is {formula_total:money}.",
    es="La balanza cobró {line_total:money} por {name}, pero {quantity} × "
    "{price:money} son {formula_total:money}.",
)


def add_sale_findings(
    db: AsyncSession, *, sales: Sequence[Sale], items: Mapping[UUID, Item]
) -> None:
    findings = [
        _check_scale_total(sale, line)
        if sale.source is SaleSource.SCALE
        else _check_price(sale, line, item=items[line.item_id])
        for sale in sales
        for line in sale.lines
    ]
    add_review_items(db, [finding for finding in findings if finding])


def _check_price(sale: Sale, line: SaleLine, *, item: Item) -> ReviewItem | None:
    if line.price == item.price:
        return None
    messages = PRICE_DIFFERENCE.format_texts(
        name=line.name, line_price=line.price, item_price=item.price
    )
    return _build_finding(sale, kind=ReviewKind.PRICE_DIFFERENCE, messages=messages)


def _check_scale_total(sale: Sale, line: SaleLine) -> ReviewItem | None:
    formula_total = calculate_line_total(line.quantity, line.price)
    if line.line_total == formula_total:
        return None
    messages = TOTAL_MISMATCH.format_texts(
        name=line.name,
        quantity=line.quantity,
        price=line.price,
        line_total=line.line_total,
        formula_total=formula_total,
    )
    return _build_finding(sale, kind=ReviewKind.TOTAL_MISMATCH, messages=messages)


def _build_finding(sale: Sale, *, kind: ReviewKind, messages: dict[str, str]) -> ReviewItem:
    return ReviewItem(
        business_id=sale.business_id,
        kind=kind,
        messages=messages,
        member_id=sale.member_id,
        sale_id=sale.id,
        at=sale.at,
    )
