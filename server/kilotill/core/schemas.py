"""Base classes and output types of API bodies."""

from decimal import Decimal
from typing import Annotated, Any

from pydantic import BaseModel, ConfigDict, PlainSerializer
from pydantic.alias_generators import to_camel

Money = Annotated[Decimal, PlainSerializer(lambda value: f"{value:z.2f}", str, "json")]
Quantity = Annotated[Decimal, PlainSerializer(lambda value: f"{value:z.3f}", str, "json")]
TaxRate = Annotated[Decimal, PlainSerializer(lambda value: f"{value.normalize():f}", str, "json")]


class Schema(BaseModel):
    """A body that is camelCase in JSON and can be read from an object's attributes."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class PatchSchema(Schema):
    """A partial update. Fields default to `OMITTED`; only `X | None` fields accept null."""

    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True, by_alias=False)


# Pydantic does not validate defaults, so this makes a field optional without making it nullable.
OMITTED: Any = None


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None
