from decimal import Decimal

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kilotill.core.models import MoneyColumn, NamedRecord, OptionalIdempotentRecord
from kilotill.core.money import ZERO, round_money


class Customer(NamedRecord, OptionalIdempotentRecord):
    __tablename__ = "customers"
    __table_args__ = (
        Index(None, "business_id", "search_name", "id"),
        UniqueConstraint("business_id", "client_id"),
    )

    tax_id: Mapped[str | None]
    phone: Mapped[str | None]
    credit_limit: Mapped[MoneyColumn]
    # Completed account sales minus collections. A negative balance is the customer's credit.
    balance: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    active: Mapped[bool] = mapped_column(default=True)

    @property
    def available_credit(self) -> Decimal:
        return round_money(max(self.credit_limit - self.balance, ZERO))
