"""Decides which incoming records are tickets that are already stored.

Sources report one weighing in different detail: a spreadsheet drops the seconds, and a file can
lack the ticket number. A record is a stored ticket if they agree in everything that both state.
The ticket then takes the record's details, so that it cannot also stand for another weighing.
"""

from collections import Counter, deque
from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID, uuid5

from sqlalchemy import ARRAY, DateTime, Integer, Numeric, Uuid, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.scales.models import ScaleTicket, TimePrecision
from kilotill.scales.records import (
    TicketRecord,
    WeighingKey,
    build_sort_key,
    normalize_reference,
    truncate_time,
)

# From the most to the least precise.
COARSER_PRECISIONS = {
    TimePrecision.MICROSECOND: [TimePrecision.SECOND, TimePrecision.MINUTE],
    TimePrecision.SECOND: [TimePrecision.MINUTE],
    TimePrecision.MINUTE: [],
}


class StoredTicket(NamedTuple):
    id: UUID
    store_id: UUID
    plu: int
    weight_kg: Decimal
    total: Decimal
    terminal_ref: str
    at: datetime
    time_precision: TimePrecision
    ticket_number: str | None


TicketsByNumber = dict[str | None, deque[StoredTicket]]

_WEIGHINGS = (
    func.unnest(
        bindparam("store_ids", type_=ARRAY(Uuid)),
        bindparam("plus", type_=ARRAY(Integer)),
        bindparam("weights", type_=ARRAY(Numeric)),
        bindparam("totals", type_=ARRAY(Numeric)),
        bindparam("minutes", type_=ARRAY(DateTime(timezone=True))),
    )
    .table_valued("store_id", "plu", "weight_kg", "total", "minute")
    .render_derived()
)
SELECT_SIMILAR_TICKETS = select(
    *(getattr(ScaleTicket, name) for name in StoredTicket._fields)
).where(
    ScaleTicket.store_id == _WEIGHINGS.c.store_id,
    ScaleTicket.plu == _WEIGHINGS.c.plu,
    ScaleTicket.weight_kg == _WEIGHINGS.c.weight_kg,
    ScaleTicket.total == _WEIGHINGS.c.total,
    ScaleTicket.at >= _WEIGHINGS.c.minute,
    ScaleTicket.at < _WEIGHINGS.c.minute + timedelta(minutes=1),
)


def build_minute_key(
    ticket: TicketRecord | StoredTicket,
) -> tuple[UUID, int, Decimal, Decimal, datetime]:
    """Return what every report of one weighing has in common, whatever it calls the terminal."""
    minute = truncate_time(ticket.at, TimePrecision.MINUTE)
    return ticket.store_id, ticket.plu, ticket.weight_kg, ticket.total, minute


async def list_similar_tickets(
    db: AsyncSession, *, records: Iterable[TicketRecord]
) -> list[StoredTicket]:
    """Return the tickets with a record's minute key. The caller has checked its store."""
    keys = set(map(build_minute_key, records))
    if not keys:
        return []
    names = ("store_ids", "plus", "weights", "totals", "minutes")
    columns = zip(*keys, strict=True)
    rows = await db.execute(SELECT_SIMILAR_TICKETS, dict(zip(names, columns, strict=True)))
    return [StoredTicket(*row) for row in rows]


def _build_issue_order_key(ticket: StoredTicket) -> tuple[bool, bool, tuple[datetime, int, str]]:
    """Sources report a minute's tickets in order, so those that lack a detail are its last."""
    return (
        ticket.time_precision is TimePrecision.MINUTE,
        ticket.ticket_number is None,
        build_sort_key(ticket.at, ticket.ticket_number),
    )


class TicketRegistry:
    """Pairs the records of one batch, in their order, with the stored tickets."""

    def __init__(self, records: Sequence[TicketRecord], tickets: Sequence[StoredTicket]) -> None:
        # The stored tickets that a record gave a more precise time or a number.
        self.completed_tickets: list[StoredTicket] = []
        self._minute_counts: Counter[WeighingKey] = Counter()
        # The tickets that are at least as precise as the records, at the records' precision.
        self._time_counts: Counter[tuple[WeighingKey, datetime]] = Counter()
        self._number_counts: Counter[tuple[WeighingKey, datetime, str | None]] = Counter()
        # The stored tickets that a record can still complete, each group in the order of issue.
        self._candidates: dict[tuple[WeighingKey, TimePrecision, datetime], TicketsByNumber] = {}
        for ticket in sorted(tickets, key=_build_issue_order_key):
            self._add_stored_ticket(ticket, records[0].time_precision)

    def claim_stored_ticket(self, record: TicketRecord) -> bool:
        """Pair `record` with a known ticket, and return whether there was one."""
        key = record.build_weighing_key()
        if key not in self._minute_counts:
            return False
        if record.ticket_number is None:
            if record.occurrence_index < self._time_counts[key, record.at]:
                return True
        elif (
            record.number_occurrence_index
            < self._number_counts[key, record.at, record.ticket_number]
        ):
            return True
        ticket = self._pop_candidate(key, record)
        if ticket:
            self._complete_ticket(key, ticket, record)
        return ticket is not None

    def add_new_ticket(self, record: TicketRecord) -> UUID:
        """Return the ticket's id. It derives from the weighing, so the primary key is a guard."""
        key = record.build_weighing_key()
        store_id, plu, weight, total, minute, terminal_key = key
        index = self._minute_counts[key]
        self._minute_counts[key] += 1
        self._time_counts[key, record.at] += 1
        self._number_counts[key, record.at, record.ticket_number] += 1
        return uuid5(store_id, f"{minute}|{plu}|{weight:.3f}|{total:z.2f}|{index}|{terminal_key}")

    def _add_stored_ticket(self, ticket: StoredTicket, precision: TimePrecision) -> None:
        key = (*build_minute_key(ticket), normalize_reference(ticket.terminal_ref))
        self._minute_counts[key] += 1
        if ticket.time_precision in COARSER_PRECISIONS[precision]:
            precision = ticket.time_precision
            at = truncate_time(ticket.at, precision)
        else:
            at = truncate_time(ticket.at, precision)
            self._time_counts[key, at] += 1
            self._number_counts[key, at, ticket.ticket_number] += 1
        candidates = self._candidates.setdefault((key, precision, at), {})
        candidates.setdefault(ticket.ticket_number, deque()).append(ticket)

    def _pop_candidate(self, key: WeighingKey, record: TicketRecord) -> StoredTicket | None:
        """Take the ticket that `record` completes: one with its number, else the most precise."""
        coarser_groups = [
            self._candidates.get((key, precision, truncate_time(record.at, precision)), {})
            for precision in COARSER_PRECISIONS[record.time_precision]
        ]
        number = record.ticket_number
        if number is None:
            choices = [(group, next(iter(group))) for group in coarser_groups if group]
        else:
            exact_group = self._candidates.get((key, record.time_precision, record.at), {})
            choices = [(group, number) for group in coarser_groups]
            choices += [(group, None) for group in (exact_group, *coarser_groups)]
        for group, group_number in choices:
            if tickets := group.get(group_number):
                if len(tickets) == 1:
                    del group[group_number]
                return tickets.popleft()
        return None

    def _complete_ticket(
        self, key: WeighingKey, ticket: StoredTicket, record: TicketRecord
    ) -> None:
        ticket = ticket._replace(ticket_number=ticket.ticket_number or record.ticket_number)
        if ticket.time_precision in COARSER_PRECISIONS[record.time_precision]:
            ticket = ticket._replace(at=record.at, time_precision=record.time_precision)
            self._time_counts[key, record.at] += 1
        self._number_counts[key, record.at, ticket.ticket_number] += 1
        self.completed_tickets.append(ticket)
