import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from kilotill.core.caching import NoStoreMiddleware
from kilotill.core.database import create_pooled_engine
from kilotill.core.error_handlers import RequestTooLargeMiddleware, register_error_handlers
from kilotill.core.logs import configure_logging
from kilotill.core.schemas import ErrorResponse
from kilotill.core.settings import get_settings
from kilotill.events.bus import run_event_bus
from kilotill.routers import ROUTERS

MAX_BODY_BYTES = 5 * 2**20
# With the default of 700, a large batch spends much of its time on rescanning its own rows.
GC_ALLOCATION_THRESHOLD = 20_000


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    configure_logging()
    settings = get_settings()
    app.state.engine = create_pooled_engine(settings.database_url)
    # A full collection would otherwise scan every imported module, in the middle of a request.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    async with run_event_bus(settings.redis_url) as event_bus:
        app.state.event_bus = event_bus
        yield
    await app.state.engine.dispose()


def create_app() -> FastAPI:
    app = FastAPI(
        title="Kilotill",
        version=version("kilotill"),
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"4XX": {"model": ErrorResponse}, "503": {"model": ErrorResponse}},
        # The interactive pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(RequestTooLargeMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(CorrelationIdMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


app = create_app()
