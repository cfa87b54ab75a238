import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from kilotill.auth.service import get_signed_in_member
from kilotill.auth.tokens import AccessClaims, decode_access_token
from kilotill.core.database import open_transaction
from kilotill.core.dates import get_now
from kilotill.core.errors import NotAuthenticatedError
from kilotill.events.bus import EventBus, EventQueue
from kilotill.events.schemas import ACCESS_CHANGED, Audience, Event, SocketAuthentication
from kilotill.members.models import Member

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_SECONDS = 20
CLOSE_NOT_AUTHENTICATED = 4401

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_connection(websocket, await _receive_claims(websocket))
        except NotAuthenticatedError:
            await websocket.close(CLOSE_NOT_AUTHENTICATED)


async def _receive_claims(websocket: WebSocket) -> AccessClaims:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        authentication = SocketAuthentication.model_validate_json(message.get("text") or "")
    except (TimeoutError, ValidationError) as error:
        raise NotAuthenticatedError(reason="no token in the first message") from error
    return decode_access_token(authentication.token)


async def _serve_connection(websocket: WebSocket, claims: AccessClaims) -> None:
    bus: EventBus = websocket.app.state.event_bus
    # Subscribing first ensures that no access change falls between the lookup and the stream.
    with bus.open_subscription(claims.business_id) as queue:
        async with open_transaction(websocket.app.state.engine) as db:
            member = await get_signed_in_member(db, claims=claims)
        if not bus.is_connected:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
            return

        await websocket.send_json({"type": "ready"})
        forwarding = asyncio.create_task(_forward_events(websocket, queue, member, claims))
        try:
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
        finally:
            forwarding.cancel()
            await asyncio.gather(forwarding, return_exceptions=True)


async def _forward_events(
    websocket: WebSocket, queue: EventQueue, member: Member, claims: AccessClaims
) -> None:
    while get_now() < claims.expires_at:
        try:
            async with asyncio.timeout(HEARTBEAT_SECONDS):
                event = await queue.get()
        except TimeoutError:
            await websocket.send_json({"type": "heartbeat"})
            continue

        if event is None:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
            return
        if event.type == ACCESS_CHANGED and event.member_id == member.id:
            break
        if _can_receive_event(member, event):
            await websocket.send_text(event.message_json)
    await websocket.close(CLOSE_NOT_AUTHENTICATED)


def _can_receive_event(member: Member, event: Event) -> bool:
    return (
        member.is_owner
        or event.member_id == member.id
        or event.audience is Audience.EVERYONE
        or (event.audience is Audience.SELLERS and member.is_seller)
    )
