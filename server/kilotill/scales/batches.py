"""Reads the records of `POST /scale/tickets` and reports their outcomes."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from pydantic import ValidationError

from kilotill.core.errors import AppError
from kilotill.core.schemas import ErrorResponse
from kilotill.core.translation import Language
from kilotill.core.validation import build_validation_response
from kilotill.scales.errors import ScaleKeyStoreError
from kilotill.scales.ingestion import TicketOutcome
from kilotill.scales.models import ScaleTicketStatus
from kilotill.scales.records import TicketRecord, build_ticket_records
from kilotill.scales.schemas import ScaleTicketBatchResponse, ScaleTicketError, ScaleTicketInput

SECONDS_PATTERN = re.compile(r"[Tt ]\d\d:\d\d:\d\d")


@dataclass
class BatchReport:
    language: Language
    errors: list[ScaleTicketError] = field(default_factory=list)
    status_counts: Counter[ScaleTicketStatus] = field(default_factory=Counter)
    duplicate_count: int = 0
    future_count: int = 0

    def read_records(
        self, values: Sequence[object], *, key_store_id: UUID | None, time_zone: str
    ) -> list[TicketRecord]:
        """Return the valid records, and add an error for each of the others."""
        tickets = {}
        for index, value in enumerate(values):
            if key_store_id and isinstance(value, dict):
                value = {"storeId": key_store_id, **value}
            try:
                ticket = ScaleTicketInput.model_validate(value)
            except ValidationError as error:
                self._add_error(index, build_validation_response(error.errors(), self.language))
                continue
            if key_store_id in (None, ticket.store_id):
                tickets[index] = ticket
            else:
                self._add_error(index, ScaleKeyStoreError().build_response(self.language))
        # An integration that writes 10:30:00 means that second, unlike a spreadsheet.
        has_seconds = any(_has_written_seconds(values[index]) for index in tickets)
        return build_ticket_records(tickets, time_zone=time_zone, has_seconds=has_seconds)

    def add_outcomes(
        self, records: Sequence[TicketRecord], outcomes: Sequence[TicketOutcome]
    ) -> None:
        for record, outcome in zip(records, outcomes, strict=True):
            if isinstance(outcome, AppError):
                self._add_error(record.source_index, outcome.build_response(self.language))
            elif outcome:
                self.status_counts[outcome.status] += 1
                self.future_count += outcome.has_future_date
            else:
                self.duplicate_count += 1

    def build_response(self) -> ScaleTicketBatchResponse:
        return ScaleTicketBatchResponse(
            matched_count=self.status_counts[ScaleTicketStatus.MATCHED],
            unmatched_count=self.status_counts[ScaleTicketStatus.UNMATCHED],
            held_count=self.status_counts[ScaleTicketStatus.HELD],
            kept_count=self.status_counts[ScaleTicketStatus.KEPT],
            duplicate_count=self.duplicate_count,
            future_count=self.future_count,
            errors=sorted(self.errors, key=lambda error: error.index),
        )

    def _add_error(self, index: int, response: ErrorResponse) -> None:
        self.errors.append(ScaleTicketError(index=index, **dict(response)))


def _has_written_seconds(value: object) -> bool:
    return isinstance(value, dict) and bool(SECONDS_PATTERN.search(value["at"]))
