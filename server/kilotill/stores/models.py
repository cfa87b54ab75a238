from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kilotill.core.dates import get_now
from kilotill.core.models import BusinessRecord


class PaymentPoint(StrEnum):
    """Where customers pay in a store that has both scale tickets and scanned scale labels."""

    SCALE = "scale"
    COUNTER = "counter"


class Store(BusinessRecord):
    __tablename__ = "stores"
    __table_args__ = (
        Index(None, "business_id"),
        Index(
            "uq_stores_active_name",
            "business_id",
            text("lower(name)"),
            unique=True,
            postgresql_where=text("active"),
        ),
    )

    name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    last_ticket_number: Mapped[int] = mapped_column(default=0)
    uses_scale_labels: Mapped[bool] = mapped_column(default=False)
    uses_scale_tickets: Mapped[bool] = mapped_column(default=False)
    payment_point: Mapped[PaymentPoint | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
