from dataclasses import dataclass, field
from typing import Any, NamedTuple

from kilotill.core.errors import AppError
from kilotill.core.translation import Translation
from kilotill.imports.models import RowAction
from kilotill.imports.row_errors import RowError


class PlannedRow(NamedTuple):
    """The columns of a previewed `ImportRow` that applying it needs."""

    row_number: int
    action: RowAction
    record: dict[str, Any]


@dataclass(kw_only=True)
class RowOutcome:
    """The columns of an `ImportRow`, without the cost of 100,000 mapped objects."""

    row_number: int
    title: str = ""
    action: RowAction = RowAction.SKIP
    apply_index: int | None = None
    has_warning: bool = False
    messages: list[dict[str, str]] = field(default_factory=list)
    record: dict[str, Any] = field(default_factory=dict)

    def add_message(self, message: Translation, **parameters: object) -> None:
        self.messages.append(message.format_texts(**parameters))

    def add_warning(self, message: Translation, **parameters: object) -> None:
        self.has_warning = True
        self.add_message(message, **parameters)

    def set_error(self, error: RowError | AppError) -> None:
        self.action = RowAction.ERROR
        self.has_warning = False
        self.messages = [error.messages if isinstance(error, RowError) else describe_error(error)]


def describe_error(error: AppError) -> dict[str, str]:
    return error.user_message.format_texts(**error.parameters)
