from datetime import datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kilotill.core.dates import get_now
from kilotill.core.models import Record, TaxRateColumn


class Business(Record):
    __tablename__ = "businesses"

    name: Mapped[str]
    currency: Mapped[str]
    default_tax_rate: Mapped[TaxRateColumn]
    time_zone: Mapped[str]
    tax_id: Mapped[str | None]
    address: Mapped[str | None]
    # Serialised `LabelLayout` objects.
    label_layouts: Mapped[list[dict[str, object]]] = mapped_column(JSONB, default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
