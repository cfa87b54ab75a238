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
