from typing import Any

from sqlalchemy import Executable
from sqlalchemy.ext.asyncio import AsyncSession

ReportRow = dict[str, Any]


async def fetch_rollup(
    db: AsyncSession, statement: Executable
) -> tuple[list[ReportRow], ReportRow]:
    """Return the groups and the totals of a rollup `statement` that sorts its totals last."""
    # Pydantic validates a dictionary several times faster than the attributes of a `Row`.
    result = await db.execute(statement)
    names = tuple(result.keys())
    *rows, totals = (dict(zip(names, row, strict=True)) for row in result.all())
    return rows, totals
