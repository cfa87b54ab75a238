import json

from dev.environment import SERVER_DIRECTORY

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())

# Every operation as "METHOD /path".
ROUTES = [
    f"{method.upper()} {path}"
    for path, operations in OPENAPI["paths"].items()
    for method in operations
]


def get_operation(route):
    method, path = route.split()
    return OPENAPI["paths"][path][method.lower()]


def list_choices(schema):
    """List the values of an enum or boolean `schema`. Any other schema has none."""
    if "$ref" in schema:
        return list_choices(OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]])
    if "anyOf" in schema:
        return [choice for option in schema["anyOf"] for choice in list_choices(option)]
    return ["true", "false"] if schema.get("type") == "boolean" else schema.get("enum", [])
