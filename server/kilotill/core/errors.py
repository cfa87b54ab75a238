from typing import ClassVar

from kilotill.core.schemas import ErrorResponse
from kilotill.core.translation import Language, Translation


class AppError(Exception):
    """A refusal that the API reports as `{code, message, fields?}`.

    `parameters` fill the placeholders of `user_message` and appear in the exception's own
    technical message. `field` is the camelCase path of the request field at fault, if any.
    """

    status_code: ClassVar[int] = 422
    code: ClassVar[str]
    user_message: ClassVar[Translation]
    field: str | None = None

    def __init__(self, *, field: str | None = None, **parameters: object) -> None:
        values = ", ".join(f"{name}={value}" for name, value in parameters.items())
        super().__init__(f"{self.code}({values})")
        self.field = field or self.field
        self.parameters = parameters

    def build_response(self, language: Language) -> ErrorResponse:
        message = self.user_message.format_text(language, self.parameters)
        fields = {self.field: message} if self.field else None
        return ErrorResponse(code=self.code, message=message, fields=fields)


class NotAuthenticatedError(AppError):
    status_code = 401
    code = "not_authenticated"
    user_message = Translation(en="Sign in to continue.", es="Inicia sesión para continuar.")


class ForbiddenError(AppError):
    status_code = 403
    code = "forbidden"
    user_message = Translation(
        en="You don't have permission to do that. Ask an owner.",
        es="No tienes permiso para hacer eso. Pídeselo a un propietario.",
    )


class NotFoundError(AppError):
    status_code = 404
    code = "not_found"
    user_message = Translation(
        en="We couldn't find that record.", es="No hemos encontrado ese registro."
    )


class MethodNotAllowedError(AppError):
    status_code = 405
    code = "method_not_allowed"
    user_message = Translation(
        en="That action isn't available.", es="Esa acción no está disponible."
    )


class RequestTooLargeError(AppError):
    status_code = 413
    code = "request_too_large"
    user_message = Translation(
        en="That is too large to send. The limit is {limit_megabytes} MB.",
        es="Es demasiado grande para enviarlo. El límite es de {limit_megabytes} MB.",
    )


class InvalidInputError(AppError):
    code = "invalid_input"
    user_message = Translation(
        en="Some details aren't valid. Check them and try again.",
        es="Algunos datos no son válidos. Revísalos e inténtalo de nuevo.",
    )


class ClientIdReusedError(AppError):
    code = "client_id_reused"
    field = "clientId"
    user_message = Translation(
        en="This was already saved with different details. Check it before entering it again.",
        es="Esto ya se guardó con otros datos. Compruébalo antes de introducirlo de nuevo.",
    )


class InternalError(AppError):
    status_code = 500
    code = "internal_error"
    user_message = Translation(
        en="Something went wrong on the server. Try again in a moment.",
        es="Algo ha fallado en el servidor. Inténtalo de nuevo en un momento.",
    )


class DatabaseUnavailableError(AppError):
    status_code = 503
    code = "database_unavailable"
    user_message = Translation(
        en="The server is unavailable right now. Try again in a moment.",
        es="El servidor no está disponible ahora. Inténtalo de nuevo en un momento.",
    )
