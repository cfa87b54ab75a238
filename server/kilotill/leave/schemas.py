from datetime import date, datetime
from uuid import UUID, uuid4

from pydantic import Field

from kilotill.core.idempotency import IdempotentRequest
from kilotill.core.inputs import DateInput, DateRangeQuery, NoteInput
from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import Schema
from kilotill.leave.models import LeaveStatus, LeaveType


class LeaveRequestCreate(IdempotentRequest, DateRangeQuery):
    """An owner who sends `memberId` records an absence, which is approved at once."""

    client_id: UUID = Field(default_factory=uuid4)
    member_id: UUID | None = None
    type: LeaveType
    from_date: DateInput = Field(alias="from")
    to_date: DateInput = Field(alias="to")
    note: NoteInput | None = None


class LeaveDecision(Schema):
    reviewer_comment: NoteInput | None = None


class LeaveRequestListQuery(DateRangeQuery, PageQuery):
    """`from` and `to` match the requests that have at least one day between them."""

    member_id: UUID | None = None
    status: LeaveStatus | None = None


class LeaveRequestResponse(Schema):
    id: UUID
    member_id: UUID
    member_name: str
    type: LeaveType
    from_date: date = Field(alias="from")
    to_date: date = Field(alias="to")
    days: int
    note: str | None
    status: LeaveStatus
    reviewer_comment: str | None
    reviewed_at: datetime | None
    created_at: datetime
