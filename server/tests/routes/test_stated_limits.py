import pytest

from tests.support.openapi import OPENAPI, ROUTES, get_operation

LIMIT_KEYWORDS = {
    "string": {"maxLength", "format", "enum", "const", "pattern", "contentMediaType"},
    "array": {"maxItems"},
    "integer": {"maximum", "enum"},
    "number": {"maximum"},
}


def find_unlimited_fields(schema, path):
    if "$ref" in schema:
        schema = OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    keywords = LIMIT_KEYWORDS.get(schema.get("type"))
    if keywords and keywords.isdisjoint(schema):
        yield path
    for name, child in schema.get("properties", {}).items():
        yield from find_unlimited_fields(child, f"{path}.{name}")
    alternatives = schema.get("anyOf", [])
    # A decimal may be a number or a string, and its schema states the limits on the number.
    numbers = [child for child in alternatives if child.get("type") == "number"]
    for child in numbers or alternatives:
        yield from find_unlimited_fields(child, path)
    if "items" in schema:
        yield from find_unlimited_fields(schema["items"], f"{path}[]")


@pytest.mark.parametrize("route", ROUTES)
def test_every_text_list_and_number_of_a_request_has_a_limit(route):
    operation = get_operation(route)
    inputs = {parameter["name"]: parameter for parameter in operation.get("parameters", [])}
    inputs.update(operation.get("requestBody", {}).get("content", {}))

    unlimited_fields = [
        field
        for name, definition in inputs.items()
        for field in find_unlimited_fields(definition["schema"], name)
    ]

    assert unlimited_fields == []
