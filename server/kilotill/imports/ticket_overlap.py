"""Finds a file's tickets that are already stored under another fingerprint.

Excel drops the seconds of a date and time when it saves a CSV file, and a scale's export can name
the terminal differently from its integration.
"""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from typing import NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.scales.identity import TicketRecord, assign_occurrence_indexes, normalize_reference
from kilotill.scales.models import ScaleTicket
from kilotill.stores.models import Store


class StoredTicket(NamedTuple):
    fingerprint: UUID
    at: datetime
    plu: int
    weight_kg: Decimal
    total: Decimal
    terminal_ref: str
    ticket_number: str | None


TicketT = TypeVar("TicketT", TicketRecord, StoredTicket)
WeighingKey = tuple[datetime, int, Decimal, Decimal]


async def list_overlapping_tickets(
    db: AsyncSession, *, store: Store, records: Sequence[TicketRecord]
) -> list[StoredTicket]:
    """Return the store's tickets that share a minute with one of `records`."""
    minutes = sorted({_truncate_to_minute(record.at) for record in records})
    if not minutes:
        return []
    minute_array = cast(minutes, ARRAY(DateTime(timezone=True)))
    rows = await db.execute(
        select(*(getattr(ScaleTicket, name) for name in StoredTicket._fields)).where(
            ScaleTicket.business_id == store.business_id,
            ScaleTicket.store_id == store.id,
            ScaleTicket.at.between(minutes[0], minutes[-1] + timedelta(minutes=1)),
            func.date_trunc("minute", ScaleTicket.at).in_(select(func.unnest(minute_array))),
        )
    )
    return [StoredTicket(*row) for row in rows]


def assign_stored_times(records: Sequence[TicketRecord], tickets: Sequence[StoredTicket]) -> None:
    """Give a record the `at` and `fingerprint` of a ticket that differs only by lost seconds."""
    has_seconds = any(record.at.second for record in records)
    tickets_by_key = _group_by_weighing(tickets)
    for key, equal_records in _group_by_weighing(records).items():
        if key not in tickets_by_key:
            continue
        for candidates, stored_tickets in _split_by_number(equal_records, tickets_by_key[key]):
            unpaired_tickets = [
                ticket
                for ticket in _subtract_fingerprints(stored_tickets, candidates)
                if not (has_seconds and ticket.at.second)
            ]
            unpaired_records = _subtract_fingerprints(candidates, stored_tickets)
            for record, ticket in zip(unpaired_records, unpaired_tickets, strict=False):
                record.at, record.fingerprint = ticket.at, ticket.fingerprint
    assign_occurrence_indexes(records)


def find_other_terminal_refs(
    records: Iterable[TicketRecord], tickets: Sequence[StoredTicket], *, known_refs: Iterable[str]
) -> dict[int, str]:
    """Return the terminal of an equal ticket, by `source_index`, for records of a new terminal."""
    known_keys = set(map(normalize_reference, known_refs))
    refs_by_key = {_build_weighing_key(ticket): ticket.terminal_ref for ticket in tickets}
    return {
        record.source_index: refs_by_key[key]
        for record in records
        if (key := _build_weighing_key(record)) in refs_by_key
        and normalize_reference(record.terminal_ref) not in known_keys
    }


def _truncate_to_minute(at: datetime) -> datetime:
    return at.replace(second=0, microsecond=0)


def _build_weighing_key(ticket: TicketRecord | StoredTicket) -> WeighingKey:
    return _truncate_to_minute(ticket.at), ticket.plu, ticket.weight_kg, ticket.total


def _group_by_weighing(tickets: Iterable[TicketT]) -> dict[tuple[WeighingKey, str], list[TicketT]]:
    groups = defaultdict(list)
    for ticket in tickets:
        groups[_build_weighing_key(ticket), normalize_reference(ticket.terminal_ref)].append(ticket)
    return groups


def _split_by_number(
    records: list[TicketRecord], tickets: list[StoredTicket]
) -> Iterable[tuple[list[TicketRecord], list[StoredTicket]]]:
    """Group both lists by `ticket_number`, unless one entry has none and could match any."""
    groups: dict[str | None, tuple[list[TicketRecord], list[StoredTicket]]]
    groups = defaultdict(lambda: ([], []))
    for record in records:
        groups[record.ticket_number][0].append(record)
    for ticket in tickets:
        groups[ticket.ticket_number][1].append(ticket)
    return [(records, tickets)] if None in groups else groups.values()


def _subtract_fingerprints(
    tickets: Iterable[TicketT], other_tickets: Iterable[TicketRecord | StoredTicket]
) -> list[TicketT]:
    """Return the multiset difference of `tickets` and `other_tickets`, by `fingerprint`."""
    counts = Counter(ticket.fingerprint for ticket in other_tickets)
    difference = []
    for ticket in tickets:
        counts[ticket.fingerprint] -= 1
        if counts[ticket.fingerprint] < 0:
            difference.append(ticket)
    return difference
