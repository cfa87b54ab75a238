from enum import StrEnum
from functools import cached_property
from uuid import UUID

from pydantic import Field

from kilotill.core.schemas import Schema

# Closes the sockets of `Event.member_id`, so that they authenticate again.
ACCESS_CHANGED = "access.changed"


class Audience(StrEnum):
    OWNERS = "owners"
    SELLERS = "sellers"
    EVERYONE = "everyone"


class EventMessage(Schema):
    """What a client receives: the kind of change and the changed ids, never the records."""

    type: str
    store_id: UUID | None = None
    ids: list[UUID] = Field(default_factory=list)


class Event(EventMessage):
    """A message for the `audience` of a business and, in addition, for `member_id`."""

    business_id: UUID
    audience: Audience = Audience.OWNERS
    member_id: UUID | None = None

    @cached_property
    def message_json(self) -> str:
        """The text that every receiving socket is sent."""
        return self.model_dump_json(include=set(EventMessage.model_fields))


class SocketAuthentication(Schema):
    token: str = Field(max_length=2000)
