from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kilotill.core.dates import get_now
from kilotill.core.models import Base, Record


class AuthUser(Record):
    __tablename__ = "auth_users"

    email: Mapped[str] = mapped_column(unique=True)  # Always lower case.
    password_hash: Mapped[str]
    reset_code_hash: Mapped[str | None]
    reset_code_expires_at: Mapped[datetime | None]
    recovery_code_hash: Mapped[str | None]

    def clear_reset_code(self) -> None:
        self.reset_code_hash = None
        self.reset_code_expires_at = None


class RefreshToken(Record):
    """One sign-in on one device. Deleting the row also invalidates its access tokens."""

    __tablename__ = "refresh_tokens"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime]


class AttemptCounter(Base):
    """The number of unsuccessful attempts at one secret in the current rate-limit window."""

    __tablename__ = "attempt_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
