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

    @property
    def is_live(self) -> bool:
        return self.occurred_at is None


def build_counter_draft(
    body: SaleCreate, *, member: Member, occurred_at: datetime | None = None
) -> SaleDraft:
    return SaleDraft(
        client_id=body.client_id,
        request_hash=body.calculate_hash(member.id),
        store_id=body.store_id,
        member=member,
        method=body.method,
        source=SaleSource.APP,
        lines=[
            SaleLineDraft(item_id=line.item_id, quantity=line.quantity, price=line.price)
            for line in body.lines
        ],
        occurred_at=occurred_at,
    )
