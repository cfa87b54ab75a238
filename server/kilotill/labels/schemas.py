from uuid import UUID

from pydantic import Field, field_validator

from kilotill.core.schemas import Schema
from kilotill.items.schemas import BarcodeInput
from kilotill.labels.errors import DuplicateLabelPrefixError
from kilotill.labels.scale_labels import LabelLayout

# One for each possible prefix: 02, 2, and 20 to 29.
MAX_LAYOUT_COUNT = 12


class LabelLayoutsUpdate(Schema):
    label_layouts: list[LabelLayout] = Field(max_length=MAX_LAYOUT_COUNT)

    @field_validator("label_layouts")
    @classmethod
    def check_unique_prefixes(cls, layouts: list[LabelLayout]) -> list[LabelLayout]:
        prefixes = [layout.prefix for layout in layouts]
        for prefix in prefixes:
            if prefixes.count(prefix) > 1:
                raise DuplicateLabelPrefixError(prefix=prefix)
        return layouts


class ItemLookupQuery(Schema):
    code: BarcodeInput = Field(description="A barcode, a generated code, a scale label or a PLU.")
    store_id: UUID | None = Field(None, description="Adds that store's `stockQuantity`.")
