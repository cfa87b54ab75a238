"""Normalises the valid tickets of a batch or file."""

from collections import Counter
from collections.abc import Collection, Mapping, Sequence
from datetime import UTC, datetime
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from kilotill.core.schemas import Schema
from kilotill.core.text import normalize_search_text
from kilotill.sales.models import SaleMethod
from kilotill.scales.models import TimePrecision
from kilotill.scales.schemas import ScaleTicketInput

# Store id, PLU, weight, total, minute and normalised terminal.
WeighingKey = tuple[UUID, int, Decimal, Decimal, datetime, str]


class TicketRecord(Schema):
    """A valid record with its rank in the whole batch, so that any chunk can be stored alone."""

    source_index: int
    store_id: UUID
    plu: int
    weight_kg: Decimal
    price: Decimal
    total: Decimal
    at: datetime
    # The same for every record of a batch.
    time_precision: TimePrecision = TimePrecision.SECOND
    terminal_ref: str
    method: SaleMethod | None
    ticket_number: str | None
    # The number of earlier records with this weighing and time, and of those with this number.
    occurrence_index: int = 0
    number_occurrence_index: int = 0

    def build_weighing_key(self) -> WeighingKey:
        terminal_key = normalize_reference(self.terminal_ref)
        minute = truncate_time(self.at, TimePrecision.MINUTE)
        return self.store_id, self.plu, self.weight_kg, self.total, minute, terminal_key


def normalize_reference(reference: str) -> str:
    """Ignore case, accents, spacing and the leading zeros that a spreadsheet drops."""
    text = " ".join(normalize_search_text(reference).split())
    return str(int(text)) if text.isdecimal() else text


def truncate_time(at: datetime, precision: TimePrecision) -> datetime:
    if precision is TimePrecision.MINUTE:
        return at.replace(second=0, microsecond=0)
    return at.replace(microsecond=0) if precision is TimePrecision.SECOND else at


def build_sort_key(at: datetime, ticket_number: str | None) -> tuple[datetime, int, str]:
    """Order tickets as their scale issued them: by time, then with number 9 before number 10."""
    return at, len(ticket_number or ""), ticket_number or ""


def build_ticket_records(
    inputs_by_index: Mapping[int, ScaleTicketInput], *, time_zone: str, has_seconds: bool = False
) -> list[TicketRecord]:
    """Return the records of a whole batch or file, in the order in which they must be stored.

    `has_seconds` makes the times exact even if all their seconds are zero.
    """
    zone = ZoneInfo(time_zone)
    precision = _find_time_precision(inputs_by_index.values(), has_seconds=has_seconds)
    records = [
        TicketRecord.model_validate(
            {
                **vars(ticket),
                "source_index": source_index,
                "at": ticket.at.replace(tzinfo=ticket.at.tzinfo or zone).astimezone(UTC),
                "time_precision": precision,
                "ticket_number": normalize_reference(ticket.ticket_number or "").upper() or None,
            }
        )
        for source_index, ticket in inputs_by_index.items()
    ]
    # A numbered record fits fewer stored tickets, so within its minute it is paired first.
    records.sort(
        key=lambda record: (
            truncate_time(record.at, TimePrecision.MINUTE),
            record.ticket_number is None,
            build_sort_key(record.at, record.ticket_number),
        )
    )
    _assign_occurrence_indexes(records)
    return records


def _find_time_precision(
    tickets: Collection[ScaleTicketInput], *, has_seconds: bool
) -> TimePrecision:
    if any(ticket.at.microsecond for ticket in tickets):
        return TimePrecision.MICROSECOND
    if has_seconds or any(ticket.at.second for ticket in tickets):
        return TimePrecision.SECOND
    return TimePrecision.MINUTE


def _assign_occurrence_indexes(records: Sequence[TicketRecord]) -> None:
    counts: Counter[tuple[WeighingKey, datetime]] = Counter()
    number_counts: Counter[tuple[WeighingKey, datetime, str | None]] = Counter()
    for record in records:
        key = (record.build_weighing_key(), record.at)
        number_key = (*key, record.ticket_number)
        if key in counts:
            record.occurrence_index = counts[key]
            record.number_occurrence_index = number_counts[number_key]
        counts[key] += 1
        number_counts[number_key] += 1
