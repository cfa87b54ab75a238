from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from kilotill.core.models import BusinessRecord, IdempotentRecord
from kilotill.members.models import Member

# A longer entry is flagged and counts in no total until an owner reviews it.
MAX_UNREVIEWED_MINUTES = 16 * 60


class TimeEntrySource(StrEnum):
    ONLINE = "online"
    QUEUED = "queued"


class TimeEntry(IdempotentRecord):
    __tablename__ = "time_entries"
    __table_args__ = (
        UniqueConstraint("business_id", "client_id"),
        UniqueConstraint("member_id", "clock_out_client_id"),
        Index(None, "member_id", "clock_in", "id"),
        Index(None, "business_id", "clock_in", "id"),
        Index(None, "store_id", "clock_in", "id"),
        Index("ix_time_entries_open", "business_id", postgresql_where=text("clock_out IS NULL")),
        Index(
            "ix_time_entries_long",
            "business_id",
            postgresql_where=text(f"minutes > {MAX_UNREVIEWED_MINUTES}"),
        ),
        CheckConstraint("clock_out >= clock_in", name="clock_out_after_clock_in"),
        # An open entry is unbounded, so this also allows only one open entry per member.
        ExcludeConstraint(
            ("member_id", "="),
            (text("tstzrange(clock_in, clock_out)"), "&&"),
            name="ex_time_entries_overlap",
        ),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    clock_in: Mapped[datetime]
    clock_out: Mapped[datetime | None]
    minutes: Mapped[int | None] = mapped_column(
        Computed("floor(extract(epoch FROM clock_out - clock_in) / 60)", persisted=True)
    )
    source: Mapped[TimeEntrySource]
    edited: Mapped[bool] = mapped_column(default=False)
    clock_out_client_id: Mapped[UUID | None]
    # What the phone's clock showed, for times that arrived through the queue.
    device_clock_in: Mapped[datetime | None]
    device_clock_out: Mapped[datetime | None]
    # When an owner last saved the entry with a clock-out.
    reviewed_at: Mapped[datetime | None]
    flag_notified_at: Mapped[datetime | None]

    # Loaded by `queries.py` only.
    is_flagged: Mapped[bool] = query_expression()
    member_name: Mapped[str] = query_expression()
    editor_name: Mapped[str | None] = query_expression()


class TimeEntryEdit(BusinessRecord):
    """The values that an owner's edit replaced. They are null for an entry that an owner added."""

    __tablename__ = "time_entry_edits"

    time_entry_id: Mapped[UUID] = mapped_column(ForeignKey("time_entries.id"), index=True)
    editor_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    old_store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"))
    old_clock_in: Mapped[datetime | None]
    old_clock_out: Mapped[datetime | None]
    reason: Mapped[str]
    at: Mapped[datetime]

    editor: Mapped[Member] = relationship(lazy="raise")

    @property
    def editor_name(self) -> str:
        return self.editor.name
