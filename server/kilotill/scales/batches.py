"""Reads the records of `POST /scale/tickets` and reports their outcomes."""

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
from kilotill.scales.identity import TicketRecord
from kilotill.scales.ingestion import TicketOutcome
from kilotill.scales.models import ScaleTicketStatus
from kilotill.scales.schemas import ScaleTicketBatchResponse, ScaleTicketError, ScaleTicketInput


@dataclass
class BatchReport:
    language: Language
    errors: list[ScaleTicketError] = field(default_factory=list)
    status_counts: Counter[ScaleTicketStatus | None] = field(default_factory=Counter)

    def validate_records(
        self, values: Sequence[object], *, key_store_id: UUID | None
    ) -> dict[int, ScaleTicketInput]:
        """Return the valid records by index, and add an error for each of the others."""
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
        return tickets

    def add_outcomes(
        self, records: Sequence[TicketRecord], outcomes: Sequence[TicketOutcome]
    ) -> None:
        for record, outcome in zip(records, outcomes, strict=True):
            if isinstance(outcome, AppError):
                self._add_error(record.source_index, outcome.build_response(self.language))
            else:
                self.status_counts[outcome.status if outcome else None] += 1

    def build_response(self) -> ScaleTicketBatchResponse:
        return ScaleTicketBatchResponse(
            matched_count=self.status_counts[ScaleTicketStatus.MATCHED],
            unmatched_count=self.status_counts[ScaleTicketStatus.UNMATCHED],
            held_count=self.status_counts[ScaleTicketStatus.HELD],
            kept_count=self.status_counts[ScaleTicketStatus.KEPT],
            duplicate_count=self.status_counts[None],
            errors=sorted(self.errors, key=lambda error: error.index),
        )

    def _add_error(self, index: int, response: ErrorResponse) -> None:
        self.errors.append(ScaleTicketError(index=index, **dict(response)))
