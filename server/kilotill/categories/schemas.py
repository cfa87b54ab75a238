from uuid import UUID

from pydantic import Field

from kilotill.core.inputs import NameInput
from kilotill.core.schemas import Schema

MAX_CATEGORY_COUNT = 200  # One page holds them all.


class CategoryInput(Schema):
    name: NameInput


class CategoryOrder(Schema):
    category_ids: list[UUID] = Field(max_length=MAX_CATEGORY_COUNT)


class CategoryResponse(Schema):
    id: UUID
    business_id: UUID
    name: str
    sort_order: int


class CategoryListRow(CategoryResponse):
    item_count: int = Field(description="Active items, whichever stores sell them.")
