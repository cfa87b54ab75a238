from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import APIKeyHeader

from kilotill.auth import dependencies as auth
from kilotill.businesses.models import Business
from kilotill.core.currency import set_message_currency
from kilotill.core.dependencies import Database
from kilotill.scales.keys import authenticate_key

SCALE_KEY_HEADER = APIKeyHeader(name="X-Scale-Key", scheme_name="ScaleKey", auto_error=False)


@dataclass(frozen=True)
class TicketSender:
    business: Business
    # Null for an owner, who may send the tickets of any store.
    key_store_id: UUID | None


async def require_ticket_sender(
    db: Database,
    bearer: auth.BearerCredentials,
    secret: Annotated[str | None, Depends(SCALE_KEY_HEADER)],
) -> TicketSender:
    if secret:
        key = await authenticate_key(db, secret=secret)
        business = await db.get_one(Business, key.business_id)
        set_message_currency(business.currency)
        return TicketSender(business, key.store_id)
    member = await auth.require_member(await auth.require_claims(bearer), db)
    owner = await auth.require_owner(member)
    return TicketSender(owner.business, None)


CurrentTicketSender = Annotated[TicketSender, Depends(require_ticket_sender)]
