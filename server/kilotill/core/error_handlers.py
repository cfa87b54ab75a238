import logging
import socket

from asyncpg import exceptions as postgres_errors
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kilotill.core import errors
from kilotill.core.database import get_constraint_name
from kilotill.core.dependencies import get_language
from kilotill.core.validation import build_validation_response

logger = logging.getLogger(__name__)

DATABASE_CONNECTION_ERRORS = (
    ConnectionError,
    TimeoutError,
    socket.gaierror,
    sqlalchemy_errors.TimeoutError,
    postgres_errors.PostgresConnectionError,
    postgres_errors.OperatorInterventionError,
    postgres_errors.TooManyConnectionsError,
)

ERRORS_BY_STATUS_CODE: dict[int, type[errors.AppError]] = {
    404: errors.NotFoundError,
    405: errors.MethodNotAllowedError,
}


async def render_error(request: Request, error: errors.AppError) -> JSONResponse:
    response = error.build_response(await get_language(request))
    return JSONResponse(response.model_dump(exclude_none=True), error.status_code)


def register_error_handlers(app: FastAPI) -> None:
    """Make every failure of `app` answer in the API's error format."""
    app.exception_handler(errors.AppError)(render_error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        response = build_validation_response(error.errors(), await get_language(request))
        return JSONResponse(response.model_dump(), 422)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        error_class = ERRORS_BY_STATUS_CODE.get(error.status_code, errors.InvalidInputError)
        response = await render_error(request, error_class())
        response.headers.update(error.headers or {})
        return response

    async def handle_failure(request: Request, error: Exception) -> JSONResponse:
        app_error = _classify_failure(error)
        logger.error(
            "Request failed: method=%s path=%s code=%s",
            request.method,
            request.url.path,
            app_error.code,
            exc_info=error,
        )
        return await render_error(request, app_error)

    for error_class in (*DATABASE_CONNECTION_ERRORS, sqlalchemy_errors.DBAPIError, Exception):
        app.add_exception_handler(error_class, handle_failure)


def _classify_failure(error: Exception) -> errors.AppError:
    if isinstance(error, sqlalchemy_errors.IntegrityError):
        # Parallel requests that reuse a client id in different stores hold different locks, so
        # only the unique constraint can refuse the second one.
        is_reused = get_constraint_name(error).endswith("_client_id")
        return errors.ClientIdReusedError() if is_reused else errors.InternalError()
    if isinstance(error, sqlalchemy_errors.DBAPIError):
        is_unavailable = error.connection_invalidated
    else:
        is_unavailable = isinstance(error, DATABASE_CONNECTION_ERRORS)
    return errors.DatabaseUnavailableError() if is_unavailable else errors.InternalError()


class RequestTooLargeMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit with the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                limit_megabytes = scope[MAX_BODY_SIZE_SCOPE_KEY] // 2**20
                error = errors.RequestTooLargeError(limit_megabytes=limit_megabytes)
                response = await render_error(Request(scope), error)
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_message)
