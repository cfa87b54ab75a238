"""Employees with their shifts and leave."""

from datetime import date, datetime, timedelta
from uuid import uuid4

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.shop import LOGINS, TIME_ZONE, DaySimulation, DemoShop, TradingDay
from kilotill.auth.registration import redeem_invite
from kilotill.auth.schemas import InviteRedemption
from kilotill.core.dates import get_local_date
from kilotill.leave import service as leave_service
from kilotill.leave.schemas import LeaveRequestCreate
from kilotill.members.models import Member
from kilotill.members.schemas import MemberCreate
from kilotill.members.service import invite_member
from kilotill.time_entries.clocking import record_clock_in, record_clock_out
from kilotill.time_entries.models import TimeEntry
from kilotill.time_entries.schemas import ClockInRequest, TimeEntryUpdate
from kilotill.time_entries.service import update_time_entry

LUCIA = LOGINS["employee"]["name"]
MARCO, ELENA, PABLO = "Marco Ruiz", "Elena Sanz", "Pablo Gil"

# Per store, the morning and the afternoon employee: name, e-mail and hourly cost.
EMPLOYEES_BY_STORE = [
    [(LUCIA, LOGINS["employee"]["email"], "12.50"), (MARCO, "marco@example.com", "13.20")],
    [(ELENA, "elena@example.com", "12.50"), (PABLO, "pablo@example.com", "11.40")],
]
SHIFT_STARTS = [timedelta(minutes=-8), timedelta(hours=5, minutes=25)]

# Days are offsets from today.
DAYS_OFF = {LUCIA: (1, 2), MARCO: (5, 6), ELENA: (1, 2), PABLO: (5, 6)}  # Modulo 7.
EDITED_SHIFT = (LUCIA, -2)
# Pablo clocks out only on the next day, when he is on leave.
FLAGGED_SHIFT = (PABLO, -4)
# Name, day of the request, first day, last day, type, note, decision and the owner's comment.
LEAVE_ROWS = [
    (LUCIA, -45, -26, -24, "vacation", None, "approved", None),
    (LUCIA, -20, -12, -11, "personal", "Moving house", "rejected", "Those are our busiest days"),
    (PABLO, -10, -3, -3, "personal", "Driving test", "approved", "Good luck!"),
    (ELENA, -14, 9, 14, "vacation", None, "approved", "Enjoy the trip"),
    (MARCO, -6, 4, 4, "sick", "Hospital appointment", "approved", None),
    (LUCIA, -1, 12, 16, "vacation", "My sister's wedding", None, None),
]


async def set_up_staff(db: AsyncSession, shop: DemoShop) -> DaySimulation:
    for store, rows in zip(shop.stores, EMPLOYEES_BY_STORE, strict=True):
        shop.sellers_by_store[store.id] = [await _create_employee(db, shop, *row) for row in rows]
    employees_by_store = dict(shop.sellers_by_store)

    async def simulate_day(day: TradingDay) -> None:
        today = get_local_date(day.now, TIME_ZONE)
        day_offset = (get_local_date(day.opens_at, TIME_ZONE) - today).days
        for member, start in zip(employees_by_store[day.store.id], SHIFT_STARTS, strict=True):
            await _request_leave(db, shop, member=member, today=today, day_offset=day_offset)
            if not _is_away(member, day_offset):
                await _record_shift(
                    db, shop, day, member=member, start=start, day_offset=day_offset
                )
        shop.sellers_by_store[day.store.id] = [
            member
            for member in employees_by_store[day.store.id]
            if not _is_away(member, day_offset)
        ]
        if day_offset == -1 and day.store is shop.stores[0]:
            body = MemberCreate(name="Sara Molina", role="employee", can_sell=False)
            await invite_member(db, owner=shop.owner, body=body)

    return simulate_day


async def _create_employee(
    db: AsyncSession, shop: DemoShop, name: str, email: str, hourly_cost: str
) -> Member:
    body = MemberCreate(name=name, role="employee", can_sell=True, hourly_cost=hourly_cost)
    member = await invite_member(db, owner=shop.owner, body=body)
    redemption = InviteRedemption(
        invite_code=member.invite_code, email=email, password=LOGINS["employee"]["password"]
    )
    await redeem_invite(db, body=redemption)
    await db.refresh(member, ["business"])
    return member


def _is_away(member: Member, day_offset: int) -> bool:
    return day_offset % 7 in DAYS_OFF[member.name] or any(
        name == member.name and first_day <= day_offset <= last_day and decision == "approved"
        for name, _, first_day, last_day, _, _, decision, _ in LEAVE_ROWS
    )


async def _record_shift(
    db: AsyncSession,
    shop: DemoShop,
    day: TradingDay,
    *,
    member: Member,
    start: timedelta,
    day_offset: int,
) -> None:
    starts_at = day.opens_at + start + timedelta(minutes=shop.random.randint(0, 6))
    ends_at = starts_at + timedelta(hours=7, minutes=shop.random.randint(-4, 12))
    if (member.name, day_offset) == FLAGGED_SHIFT:
        ends_at += timedelta(hours=13)
    if starts_at > day.now:
        return

    with time_machine.travel(starts_at.timestamp()):
        body = ClockInRequest(client_id=uuid4(), store_id=day.store.id)
        entry = await record_clock_in(db, member=member, body=body)
    if (member.name, day_offset) == EDITED_SHIFT:
        await _close_as_owner(db, shop, entry=entry, ends_at=ends_at)
    elif ends_at < day.now:
        with time_machine.travel(ends_at.timestamp()):
            await record_clock_out(db, member=member, client_id=uuid4())


async def _close_as_owner(
    db: AsyncSession, shop: DemoShop, *, entry: TimeEntry, ends_at: datetime
) -> None:
    with time_machine.travel((ends_at + timedelta(hours=2)).timestamp()):
        body = TimeEntryUpdate(clock_out=ends_at, reason="Forgot to clock out")
        await update_time_entry(db, owner=shop.owner, time_entry_id=entry.id, body=body)


async def _request_leave(
    db: AsyncSession, shop: DemoShop, *, member: Member, today: date, day_offset: int
) -> None:
    for name, request_day, first_day, last_day, leave_type, note, decision, comment in LEAVE_ROWS:
        if (name, request_day) != (member.name, day_offset):
            continue
        body = LeaveRequestCreate(
            type=leave_type,
            from_date=today + timedelta(days=first_day),
            to_date=today + timedelta(days=last_day),
            note=note,
        )
        request = await leave_service.create_leave_request(db, author=member, body=body)
        arguments = {"owner": shop.owner, "leave_request_id": request.id, "comment": comment}
        if decision == "approved":
            await leave_service.approve_leave_request(db, **arguments)
        elif decision == "rejected":
            await leave_service.reject_leave_request(db, **arguments)
