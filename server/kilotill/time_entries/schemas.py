from datetime import date, datetime
from uuid import UUID, uuid4

from pydantic import Field

from kilotill.core.idempotency import IdempotentRequest
from kilotill.core.inputs import DateRangeQuery, InstantInput, NoteInput
from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import OMITTED, PatchSchema, Schema
from kilotill.time_entries.models import TimeEntrySource


class ClockInRequest(IdempotentRequest):
    store_id: UUID


class ClockOutRequest(Schema):
    client_id: UUID = Field(default_factory=uuid4)


class TimeEntryCreate(IdempotentRequest):
    client_id: UUID = Field(default_factory=uuid4)
    member_id: UUID
    store_id: UUID
    clock_in: InstantInput
    clock_out: InstantInput
    reason: NoteInput


class TimeEntryUpdate(PatchSchema):
    """A `reason` alone confirms a flagged entry that has a clock-out."""

    store_id: UUID = OMITTED
    clock_in: InstantInput = OMITTED
    clock_out: InstantInput | None = OMITTED
    reason: NoteInput


class MemberPeriodQuery(DateRangeQuery):
    member_id: UUID | None = None


class TimeEntryListQuery(MemberPeriodQuery, PageQuery):
    store_id: UUID | None = None
    is_open: bool | None = None
    is_flagged: bool | None = None


class OpenEntryResponse(Schema):
    id: UUID
    store_id: UUID
    clock_in: datetime


class TimeEntryResponse(OpenEntryResponse):
    member_id: UUID
    member_name: str
    clock_out: datetime | None
    minutes: int | None
    source: TimeEntrySource
    edited: bool
    editor_name: str | None
    is_flagged: bool


class TimeEntryEditResponse(Schema):
    id: UUID
    editor_name: str
    old_store_id: UUID | None
    old_clock_in: datetime | None
    old_clock_out: datetime | None
    reason: str
    at: datetime


class TimeEntryDetail(TimeEntryResponse):
    edits: list[TimeEntryEditResponse]


class TimeSummary(Schema):
    """The minutes are those of closed entries that are not flagged."""

    open_entry: OpenEntryResponse | None
    week_start: date
    date: date
    today_minutes: int
    week_minutes: int


class WeeklyTotal(Schema):
    week_start: date
    minutes: int
    entry_count: int


class WeeklyTotals(Schema):
    rows: list[WeeklyTotal]
    total_minutes: int
