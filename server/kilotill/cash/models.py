from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kilotill.core.models import BusinessRecord, IdempotentRecord, MoneyColumn
from kilotill.core.money import ZERO
from kilotill.members.models import Member


class CashSessionStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class CashEntryKind(StrEnum):
    """The cause of a movement or correction. It implies the document that `ref_id` names."""

    MANUAL = "manual"
    LATE_SALE = "lateSale"
    VOID = "void"
    PAYMENT_REVERSAL = "paymentReversal"
    SCALE_CARD = "scaleCard"


class CashSession(IdempotentRecord):
    """One opening of a store's till.

    The totals change only under the store's lock. Once the session is closed, the terms
    of `expected` never change.
    """

    __tablename__ = "cash_sessions"
    __table_args__ = (
        UniqueConstraint("business_id", "client_id"),
        Index(None, "store_id", "opened_at", "id"),
        Index(None, "store_id", "closed_at"),
        Index(None, "business_id", "opened_at", "id"),
        Index(
            "uq_cash_sessions_open",
            "store_id",
            unique=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
        CheckConstraint("(closed_at IS NULL) = (counted IS NULL)", name="counted_when_closed"),
    )

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    opened_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    opened_at: Mapped[datetime]
    closed_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    closed_at: Mapped[datetime | None]
    opening_float: Mapped[MoneyColumn]
    counted: Mapped[MoneyColumn | None]
    sales_total: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    collection_total: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    supplier_payment_total: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    movement_total: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    correction_total: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    # Scale tickets without a method, and the part of them declared as paid by card.
    assumed_cash_total: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    scale_card_total: Mapped[MoneyColumn] = mapped_column(default=ZERO)

    opener: Mapped[Member] = relationship(foreign_keys=opened_by, lazy="raise")
    closer: Mapped[Member | None] = relationship(foreign_keys=closed_by, lazy="raise")

    @property
    def is_open(self) -> bool:
        return self.closed_at is None

    @property
    def status(self) -> CashSessionStatus:
        return CashSessionStatus.OPEN if self.is_open else CashSessionStatus.CLOSED

    @property
    def expected(self) -> Decimal:
        return (
            self.opening_float
            + self.sales_total
            + self.collection_total
            - self.supplier_payment_total
            + self.movement_total
        )

    @property
    def difference(self) -> Decimal | None:
        return None if self.counted is None else self.counted - self.expected

    @property
    def adjusted_difference(self) -> Decimal | None:
        return None if self.difference is None else self.difference - self.correction_total

    @property
    def opened_by_name(self) -> str:
        return self.opener.name

    @property
    def closed_by_name(self) -> str | None:
        return self.closer.name if self.closer else None

    def covers_instant(self, instant: datetime) -> bool:
        return self.opened_at <= instant and (self.closed_at is None or instant < self.closed_at)


class CashMovement(IdempotentRecord):
    """Cash put into (positive) or taken out of (negative) an open till."""

    __tablename__ = "cash_movements"
    __table_args__ = (UniqueConstraint("business_id", "client_id"),)

    cash_session_id: Mapped[UUID] = mapped_column(ForeignKey("cash_sessions.id"), index=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    amount: Mapped[MoneyColumn]
    reason: Mapped[str]
    kind: Mapped[CashEntryKind]
    ref_id: Mapped[UUID | None]
    at: Mapped[datetime]

    member: Mapped[Member] = relationship(lazy="raise")

    @property
    def member_name(self) -> str:
        return self.member.name


class CashCorrection(BusinessRecord):
    """A change to what a closed session should have held, recorded after its closing."""

    __tablename__ = "cash_corrections"

    cash_session_id: Mapped[UUID] = mapped_column(ForeignKey("cash_sessions.id"), index=True)
    kind: Mapped[CashEntryKind]
    amount: Mapped[MoneyColumn]
    # For `SCALE_CARD`, the member who declared the amount.
    ref_id: Mapped[UUID]
    at: Mapped[datetime]
