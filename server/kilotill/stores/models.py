from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kilotill.core.dates import get_now
from kilotill.core.models import BusinessRecord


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
    created_at: Mapped[datetime] = mapped_column(default=get_now)
