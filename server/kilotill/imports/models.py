from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, LargeBinary
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kilotill.core.dates import get_now
from kilotill.core.models import Base, BusinessRecord


class ImportKind(StrEnum):
    ITEMS = "items"
    SCALE_TICKETS = "scaleTickets"


class ImportStatus(StrEnum):
    PROCESSING = "processing"
    READY = "ready"
    APPLIED = "applied"
    FAILED = "failed"


class RowAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    # A ticket that is stored without a sale.
    HOLD = "hold"
    SKIP = "skip"
    ERROR = "error"


class ImportJob(BusinessRecord):
    """An uploaded file. It is `processing` for its preview, and again after `confirmed_at`."""

    __tablename__ = "import_jobs"
    __table_args__ = (
        Index(None, "business_id", "created_at", "id"),
        Index(None, "status", "updated_at"),
    )

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    kind: Mapped[ImportKind]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.PROCESSING)
    file_name: Mapped[str]
    # Emptied on confirmation, after which the rows hold every value.
    content: Mapped[bytes] = mapped_column(LargeBinary, deferred=True)
    language: Mapped[str]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    confirmed_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    confirmed_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)
    # The worker's starts since its last progress.
    attempt_count: Mapped[int] = mapped_column(default=0)

    # Serialised `ImportMapping` objects: the owner's corrections, and what the preview used.
    chosen_mapping: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    mapping: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    header_hash: Mapped[str | None]
    columns: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    # Texts by language: the open questions by mapping path, and the cause of a failure.
    question_messages: Mapped[dict[str, dict[str, str]]] = mapped_column(JSONB, default=dict)
    failure_messages: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    row_counts: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
    applicable_count: Mapped[int] = mapped_column(default=0)
    applied_count: Mapped[int] = mapped_column(default=0)


class ImportRow(Base):
    """A row's planned outcome, which becomes its actual outcome when it is applied."""

    __tablename__ = "import_rows"
    __table_args__ = (Index(None, "job_id", "apply_index"),)

    job_id: Mapped[UUID] = mapped_column(
        ForeignKey("import_jobs.id", ondelete="CASCADE"), primary_key=True
    )
    row_number: Mapped[int] = mapped_column(primary_key=True)
    # The row's rank among those that confirmation applies.
    apply_index: Mapped[int | None]
    action: Mapped[RowAction]
    has_warning: Mapped[bool]
    title: Mapped[str]
    messages: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    # A serialised `ItemRecord` or `TicketRecord`; empty for a row that could not be read.
    record: Mapped[dict[str, Any]] = mapped_column(JSONB)


class SavedMapping(Base):
    """An owner's confirmed corrections, for later files with the same headers."""

    __tablename__ = "saved_import_mappings"

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    kind: Mapped[ImportKind] = mapped_column(primary_key=True)
    header_hash: Mapped[str] = mapped_column(primary_key=True)
    mapping: Mapped[dict[str, Any]] = mapped_column(JSONB)


class UploadLink(BusinessRecord):
    """Permission to upload one file of one kind for one store."""

    __tablename__ = "upload_links"

    token_hash: Mapped[str] = mapped_column(unique=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    kind: Mapped[ImportKind]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    expires_at: Mapped[datetime]
