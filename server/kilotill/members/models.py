from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kilotill.businesses.models import Business
from kilotill.core.dates import get_now
from kilotill.core.models import MoneyColumn, OptionalIdempotentRecord
from kilotill.core.money import ZERO


class MemberRole(StrEnum):
    OWNER = "owner"
    EMPLOYEE = "employee"


class MemberStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    DISABLED = "disabled"


class Member(OptionalIdempotentRecord):
    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("business_id", "client_id"),
        Index(
            "uq_members_invite_code",
            "invite_code",
            unique=True,
            postgresql_where=text("invite_code IS NOT NULL"),
        ),
        CheckConstraint("invite_code IS NULL OR status = 'invited'", name="code_only_if_invited"),
    )

    auth_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("auth_users.id"), unique=True)
    name: Mapped[str]
    role: Mapped[MemberRole]
    status: Mapped[MemberStatus]
    can_sell: Mapped[bool]
    hourly_cost: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    invite_code: Mapped[str | None]
    invite_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    business: Mapped[Business] = relationship(lazy="raise")

    @property
    def is_owner(self) -> bool:
        return self.role is MemberRole.OWNER

    @property
    def is_seller(self) -> bool:
        return self.is_owner or self.can_sell

    def clear_invite_code(self) -> None:
        self.invite_code = None
        self.invite_expires_at = None
