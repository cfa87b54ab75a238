from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from kilotill.core.dependencies import Database
from kilotill.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    service: Literal["kilotill"]
    status: Literal["ok"]
    is_redis_connected: bool


@router.get("/health")
async def get_health(db: Database, request: Request) -> HealthResponse:
    """Answer 200 while the database is reachable. Selling does not need Redis."""
    await db.execute(select(1))
    return HealthResponse(
        service="kilotill", status="ok", is_redis_connected=request.app.state.event_bus.is_connected
    )
