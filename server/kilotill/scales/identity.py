"""Decides which incoming records are tickets that are already stored."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping
from datetime import UTC, datetime
from decimal import Decimal
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from kilotill.core.schemas import Schema
from kilotill.core.text import normalize_search_text
from kilotill.sales.models import SaleMethod
from kilotill.scales.schemas import ScaleTicketInput


class TicketRecord(Schema):
    """A valid record with its rank in the whole batch, so that any chunk can be stored alone."""

    source_index: int
    store_id: UUID
    plu: int
    weight_kg: Decimal
    price: Decimal
    total: Decimal
    at: datetime
    terminal_ref: str
    method: SaleMethod | None
    ticket_number: str | None
    fingerprint: UUID
    # The number of earlier records with this fingerprint, and of those with this ticket number.
    occurrence_index: int = 0
    number_occurrence_index: int = 0


def normalize_reference(reference: str) -> str:
    """Ignore case, accents, spacing and the leading zeros that a spreadsheet drops."""
    text = " ".join(normalize_search_text(reference).split())
    return str(int(text)) if text.isdecimal() else text


def build_ticket_records(
    inputs_by_index: Mapping[int, ScaleTicketInput], *, time_zone: str
) -> list[TicketRecord]:
    """Return the records of a whole batch or file, in the order in which they must be stored."""
    records = sorted(
        (_build_record(ticket, index, time_zone) for index, ticket in inputs_by_index.items()),
        key=lambda record: (record.at, record.ticket_number is None),
    )
    assign_occurrence_indexes(records)
    return records


def assign_occurrence_indexes(records: Iterable[TicketRecord]) -> None:
    fingerprint_counts: Counter[UUID] = Counter()
    number_counts: Counter[tuple[UUID, str | None]] = Counter()
    for record in records:
        record.occurrence_index = fingerprint_counts[record.fingerprint]
        record.number_occurrence_index = number_counts[record.fingerprint, record.ticket_number]
        fingerprint_counts[record.fingerprint] += 1
        number_counts[record.fingerprint, record.ticket_number] += 1


def _build_record(ticket: ScaleTicketInput, source_index: int, time_zone: str) -> TicketRecord:
    at = ticket.at.replace(tzinfo=ticket.at.tzinfo or ZoneInfo(time_zone)).astimezone(UTC)
    terminal_key = normalize_reference(ticket.terminal_ref)
    key = f"{at.isoformat()}|{ticket.plu}|{ticket.weight_kg:.3f}|{ticket.total:z.2f}|{terminal_key}"
    return TicketRecord.model_validate(
        {
            **vars(ticket),
            "source_index": source_index,
            "at": at,
            "ticket_number": normalize_reference(ticket.ticket_number or "").upper() or None,
            "fingerprint": uuid5(ticket.store_id, key),
        }
    )


class TicketRegistry:
    """The known tickets of some fingerprints. Equal tickets differ only if both have a number."""

    def __init__(self, stored_tickets: Iterable[tuple[UUID, UUID, str | None]]) -> None:
        # The numbers that records supplied for tickets stored without one, by ticket id.
        self.assigned_numbers: dict[UUID, str] = {}
        self._fingerprint_counts: Counter[UUID] = Counter()
        self._number_counts: Counter[tuple[UUID, str | None]] = Counter()
        self._unnumbered_ids: defaultdict[UUID, list[UUID]] = defaultdict(list)
        for ticket_id, fingerprint, ticket_number in stored_tickets:
            self.add_ticket(fingerprint, ticket_number)
            if ticket_number is None:
                self._unnumbered_ids[fingerprint].append(ticket_id)

    def add_ticket(self, fingerprint: UUID, ticket_number: str | None) -> int:
        """Register a ticket and return its occurrence index."""
        self._fingerprint_counts[fingerprint] += 1
        self._number_counts[fingerprint, ticket_number] += 1
        return self._fingerprint_counts[fingerprint] - 1

    def claim_stored_ticket(self, record: TicketRecord) -> bool:
        """Pair `record` with a known ticket, and return whether there was one."""
        if record.ticket_number is None:
            return record.occurrence_index < self._fingerprint_counts[record.fingerprint]
        number_key = (record.fingerprint, record.ticket_number)
        if record.number_occurrence_index < self._number_counts[number_key]:
            return True
        if unnumbered_ids := self._unnumbered_ids.get(record.fingerprint):
            self.assigned_numbers[unnumbered_ids.pop()] = record.ticket_number
            self._number_counts[number_key] += 1
            return True
        return False
