"""The input of `record_sales`, common to every source of sales."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from kilotill.members.models import Member
from kilotill.sales.models import SaleMethod, SaleSource
from kilotill.sales.schemas import SaleCreate


@dataclass(frozen=True, kw_only=True)
class SaleLineDraft:
    item_id: UUID
    quantity: Decimal
    price: Decimal
    # The total on a scale's ticket. It is what the customer paid, so it replaces the formula.
    printed_total: Decimal | None = None
    label_barcode: str | None = None


@dataclass(frozen=True, kw_only=True)
class SaleDraft:
    """A sale to record.

    A live draft is being rung up now, so it can still be refused for an outdated price or a
    closed till. A draft with `occurred_at` has already happened and is recorded as charged.
    """

    client_id: UUID
    request_hash: str
    store_id: UUID
    member: Member | None
    method: SaleMethod
    source: SaleSource
    lines: list[SaleLineDraft]
    occurred_at: datetime | None
    device_time: datetime | None = None
    customer_id: UUID | None = None
    # The owner who lets the sale exceed a credit limit or its seller's permission.
    approved_by: UUID | None = None
    terminal_ref: str | None = None
    # True for a scale ticket without a method, which counts as cash until the closing.
    is_method_assumed: bool = False

    @property
    def is_live(self) -> bool:
        return self.occurred_at is None

    @property
    def has_labels(self) -> bool:
        return any(line.label_barcode for line in self.lines)


def build_counter_draft(
    body: SaleCreate,
    *,
    member: Member,
    occurred_at: datetime | None = None,
    device_time: datetime | None = None,
) -> SaleDraft:
    return SaleDraft(
        client_id=body.client_id,
        request_hash=body.calculate_hash(member.id),
        store_id=body.store_id,
        member=member,
        method=body.method,
        source=SaleSource.APP,
        lines=[SaleLineDraft(**dict(line)) for line in body.lines],
        occurred_at=occurred_at,
        device_time=device_time,
        customer_id=body.customer_id,
        approved_by=member.id if body.override_credit_limit and member.is_owner else None,
    )
