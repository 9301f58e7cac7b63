import asyncio

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from true_crime_story.accounts.dependencies import authenticate_token
from true_crime_story.errors import ApiError, ErrorCode
from true_crime_story.events.hub import EventHub, ResultsWatch, Subscriber
from true_crime_story.events.schemas import ErrorEvent, SubscribedEvent, SubscribeMessage

router = APIRouter()

SEND_TIMEOUT_SECONDS = 10


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    """Send releases and revisions to every client, and live results to readers who voted."""
    hub: EventHub = websocket.app.state.event_hub
    await websocket.accept()
    try:
        with hub.add_subscriber() as subscriber:
            async with asyncio.TaskGroup() as task_group:
                task_group.create_task(_send_queued_messages(websocket, subscriber))
                await _receive_subscriptions(websocket, subscriber)
    except* (WebSocketDisconnect, TimeoutError):
        # The client left or stopped reading. Returning drops the connection.
        pass


async def _send_message(websocket: WebSocket, message: str) -> None:
    async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
        await websocket.send_text(message)


async def _send_queued_messages(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        await _send_message(websocket, await subscriber.messages.get())


async def _receive_subscriptions(websocket: WebSocket, subscriber: Subscriber) -> None:
    """End by raising `WebSocketDisconnect`, which cancels the sending task."""
    while (frame := await websocket.receive())["type"] == "websocket.receive":
        try:
            subscriber.watch = await _create_watch(websocket, frame.get("text") or "")
        except ApiError as error:
            event = ErrorEvent(code=error.code, detail=error.detail)
            await _send_message(websocket, event.model_dump_json())
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
            break
        # Sent directly, so that a client that does not read cannot fill its queue with these.
        await _send_message(websocket, SubscribedEvent().model_dump_json())
    raise WebSocketDisconnect


async def _create_watch(websocket: WebSocket, text: str) -> ResultsWatch | None:
    try:
        message = SubscribeMessage.model_validate_json(text)
        reader = await authenticate_token(websocket, message.token) if message.token else None
    except ValidationError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "Expected a SubscribeMessage.") from error
    except SQLAlchemyError as error:
        raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.") from error
    if reader is None or message.case_id is None:
        return None
    return ResultsWatch(reader.token_id, message.case_id)
