from uuid import UUID

from pydantic import Field

from kilotill.core.inputs import DateInput
from kilotill.core.schemas import Schema


class StockValueQuery(Schema):
    date: DateInput | None = Field(
        None, description="Stock at the end of this day. Default: today."
    )
    store_id: UUID | None = None
