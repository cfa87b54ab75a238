from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Numeric, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry, validates

from kilotill.core.text import normalize_search_text

MoneyColumn = Annotated[Decimal, mapped_column(Numeric(18, 2))]
QuantityColumn = Annotated[Decimal, mapped_column(Numeric(16, 3))]
TaxRateColumn = Annotated[Decimal, mapped_column(Numeric(6, 3))]


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [entry.value for entry in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "pk": "pk_%(table_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # Enums are stored as text, so that a new value needs no migration.
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
        },
    )

    def assign_values(self, values: Mapping[str, object]) -> None:
        for name, value in values.items():
            setattr(self, name, value)


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-3)


class BusinessRecord(Record):
    """A row that belongs to one tenant. Every query of it filters by `business_id`."""

    __abstract__ = True

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id"), sort_order=-2)


class NamedRecord(BusinessRecord):
    """A row that users search and sort by name, ignoring case and accents."""

    __abstract__ = True

    name: Mapped[str]
    search_name: Mapped[str]

    @validates("name")
    def update_search_name(self, _key: str, name: str) -> str:
        self.search_name = normalize_search_text(name)
        return name


class IdempotentRecord(BusinessRecord):
    """A row created at most once per client id.

    Subclasses declare `UniqueConstraint("business_id", "client_id")`.
    """

    __abstract__ = True

    client_id: Mapped[UUID] = mapped_column(sort_order=-1)
    request_hash: Mapped[str] = mapped_column(sort_order=-1)


class OptionalIdempotentRecord(BusinessRecord):
    """An `IdempotentRecord` whose table also has rows that no `IdempotentRequest` created."""

    __abstract__ = True

    client_id: Mapped[UUID | None] = mapped_column(sort_order=-1)
    request_hash: Mapped[str | None] = mapped_column(sort_order=-1)
