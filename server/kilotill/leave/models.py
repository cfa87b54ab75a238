from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kilotill.core.dates import get_now
from kilotill.core.models import IdempotentRecord
from kilotill.members.models import Member


class LeaveType(StrEnum):
    VACATION = "vacation"
    SICK = "sick"
    PERSONAL = "personal"
    OTHER = "other"


class LeaveStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class LeaveRequest(IdempotentRecord):
    __tablename__ = "leave_requests"
    __table_args__ = (
        UniqueConstraint("business_id", "client_id"),
        Index(None, "business_id", "from_date", "id"),
        Index(None, "member_id", "from_date", "id"),
        Index(None, "business_id", "status", "from_date", "id"),
        CheckConstraint("to_date >= from_date", name="dates_in_order"),
        ExcludeConstraint(
            ("member_id", "="),
            (text("daterange(from_date, to_date, '[]')"), "&&"),
            where=text("status = 'approved'"),
            name="ex_leave_requests_approved_overlap",
        ),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    type: Mapped[LeaveType]
    from_date: Mapped[date]
    to_date: Mapped[date]
    note: Mapped[str | None]
    status: Mapped[LeaveStatus]
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    reviewer_comment: Mapped[str | None]
    reviewed_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    member: Mapped[Member] = relationship(foreign_keys=member_id, lazy="raise")

    @property
    def days(self) -> int:
        return (self.to_date - self.from_date).days + 1

    @property
    def member_name(self) -> str:
        return self.member.name
