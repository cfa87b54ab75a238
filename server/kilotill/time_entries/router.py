from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query

from kilotill.auth.dependencies import CurrentMember, CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page
from kilotill.time_entries import clocking, queries, service, totals
from kilotill.time_entries.schemas import (
    ClockInRequest,
    ClockOutRequest,
    MemberPeriodQuery,
    TimeEntryCreate,
    TimeEntryDetail,
    TimeEntryListQuery,
    TimeEntryResponse,
    TimeEntryUpdate,
    TimeSummary,
    WeeklyTotals,
)

router = APIRouter(prefix="/time-entries", tags=["time entries"])


@router.get("")
async def list_time_entries(
    db: Database, member: CurrentMember, query: Annotated[TimeEntryListQuery, Query()]
) -> Page[TimeEntryResponse]:
    page = await queries.list_time_entries(db, viewer=member, query=query)
    return Page[TimeEntryResponse].model_validate(page)


@router.post("", status_code=201)
async def create_time_entry(
    db: Database, owner: CurrentOwner, body: TimeEntryCreate
) -> TimeEntryDetail:
    entry = await service.create_time_entry(db, owner=owner, body=body)
    return await queries.get_entry_detail(db, viewer=owner, time_entry_id=entry.id)


@router.post("/clock-in", status_code=201)
async def record_clock_in(
    db: Database, member: CurrentMember, body: ClockInRequest
) -> TimeEntryDetail:
    entry = await clocking.record_clock_in(db, member=member, body=body)
    return await queries.get_entry_detail(db, viewer=member, time_entry_id=entry.id)


@router.post("/clock-out")
async def record_clock_out(
    db: Database,
    member: CurrentMember,
    body: Annotated[ClockOutRequest, Body(default_factory=ClockOutRequest)],
) -> TimeEntryDetail:
    entry = await clocking.record_clock_out(db, member=member, client_id=body.client_id)
    return await queries.get_entry_detail(db, viewer=member, time_entry_id=entry.id)


@router.get("/summary")
async def get_time_summary(
    db: Database,
    member: CurrentMember,
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
) -> TimeSummary:
    return await totals.get_summary(db, viewer=member, member_id=member_id)


@router.get("/weekly-totals")
async def get_weekly_totals(
    db: Database, member: CurrentMember, query: Annotated[MemberPeriodQuery, Query()]
) -> WeeklyTotals:
    return await totals.get_weekly_totals(db, viewer=member, query=query)


@router.get("/{time_entry_id}")
async def get_time_entry(
    db: Database, member: CurrentMember, time_entry_id: UUID
) -> TimeEntryDetail:
    return await queries.get_entry_detail(db, viewer=member, time_entry_id=time_entry_id)


@router.patch("/{time_entry_id}")
async def update_time_entry(
    db: Database, owner: CurrentOwner, time_entry_id: UUID, body: TimeEntryUpdate
) -> TimeEntryDetail:
    await service.update_time_entry(db, owner=owner, time_entry_id=time_entry_id, body=body)
    return await queries.get_entry_detail(db, viewer=owner, time_entry_id=time_entry_id)
