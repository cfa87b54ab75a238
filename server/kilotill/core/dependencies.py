from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.database import open_transaction
from kilotill.core.translation import Language, parse_language
from kilotill.events.service import get_pending_events


async def provide_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield the request's session, commit it, then publish the events that services added."""
    async with open_transaction(request.app.state.engine) as db:
        yield db
    request.app.state.event_bus.publish_events(get_pending_events(db))


async def get_language(request: Request) -> Language:
    return parse_language(request.headers.get("accept-language", ""))


# With scope="function" the commit precedes the response, so a failed commit is never a 200.
Database = Annotated[AsyncSession, Depends(provide_transaction, scope="function")]
RequestLanguage = Annotated[Language, Depends(get_language)]
