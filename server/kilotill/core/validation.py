"""Translation of pydantic's validation errors into per-field messages for users."""

from collections.abc import Iterable

from pydantic_core import ErrorDetails

from kilotill.core.errors import AppError, InvalidInputError
from kilotill.core.schemas import ErrorResponse
from kilotill.core.translation import Language, Translation

REQUEST_PARTS = {"body", "query", "path", "header"}

INVALID_VALUE = Translation(en="This value isn't valid.", es="Este valor no es válido.")
REQUIRED = Translation(en="This is required.", es="Este dato es obligatorio.")
NOT_A_NUMBER = Translation(en="Enter a number.", es="Introduce un número.")
NOT_AN_INTEGER = Translation(en="Enter a whole number.", es="Introduce un número entero.")

MESSAGES_BY_ERROR_TYPE = {
    "missing": REQUIRED,
    "string_too_short": REQUIRED,
    "string_too_long": Translation(
        en="Use at most {max_length} characters.", es="Usa como máximo {max_length} caracteres."
    ),
    "too_short": Translation(en="Add at least {min_length}.", es="Añade al menos {min_length}."),
    "too_long": Translation(en="The limit is {max_length}.", es="El límite es {max_length}."),
    "greater_than_equal": Translation(en="Enter {ge} or more.", es="Introduce {ge} o más."),
    "less_than_equal": Translation(en="Enter {le} or less.", es="Introduce {le} o menos."),
    "decimal_max_places": Translation(
        en="Use at most {decimal_places} decimals.",
        es="Usa como máximo {decimal_places} decimales.",
    ),
    "decimal_parsing": NOT_A_NUMBER,
    "decimal_type": NOT_A_NUMBER,
    "finite_number": NOT_A_NUMBER,
    "int_parsing": NOT_AN_INTEGER,
    "int_from_float": NOT_AN_INTEGER,
}


def build_validation_response(errors: Iterable[ErrorDetails], language: Language) -> ErrorResponse:
    response = InvalidInputError().build_response(language)
    response.fields = {
        _get_field_path(error): _translate_error(error, language) for error in errors
    }
    return response


def _get_field_path(error: ErrorDetails) -> str:
    location = error["loc"]
    if len(location) > 1 and location[0] in REQUEST_PARTS:
        location = location[1:]
    return ".".join(str(segment) for segment in location)


def _translate_error(error: ErrorDetails, language: Language) -> str:
    context = error.get("ctx", {})
    if isinstance(cause := context.get("error"), AppError):
        return cause.build_response(language).message
    return MESSAGES_BY_ERROR_TYPE.get(error["type"], INVALID_VALUE).format_text(language, context)
