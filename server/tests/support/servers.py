import asyncio
import inspect
import json
import os
import socket
import sys
from contextlib import asynccontextmanager

import uvicorn
from httpx import AsyncClient
from websockets.asyncio.client import connect

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(predicate):
    """Poll a plain or async `predicate` until it is true."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = predicate()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@asynccontextmanager
async def serve_app(app):
    """Run `app` with its lifespan in this process and yield its `host:port`."""
    server = uvicorn.Server(uvicorn.Config(app, port=0, log_level="warning"))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await task


@asynccontextmanager
async def run_module(*arguments, environment=None, **options):
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-m", *arguments, env={**os.environ, **(environment or {})}, **options
    )
    try:
        yield process
    finally:
        if process.returncode is None:
            process.terminate()
        await process.wait()


@asynccontextmanager
async def run_api_process(log_level="critical", process_options=None, **environment):
    """Run a separate API process and yield an anonymous client for it."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        arguments = ["kilotill.main:app", f"--fd={listener.fileno()}", f"--log-level={log_level}"]
        options = {"pass_fds": [listener.fileno()], **(process_options or {})}
        async with (
            run_module("uvicorn", *arguments, environment=environment, **options),
            AsyncClient(base_url=base_url, timeout=TIMEOUT_SECONDS) as client,
        ):
            await client.get("/region-options")  # Waits for the process to start.
            yield client


def find_unused_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@asynccontextmanager
async def open_event_socket(client):
    async with connect(f"ws://{client.app.state.address}/events") as websocket:
        await websocket.send(json.dumps({"token": client.tokens["accessToken"]}))
        await receive_events_until(websocket, "ready")
        yield websocket


async def receive_events_until(websocket, event_type):
    """Return the received messages, up to and including the first of `event_type`."""
    messages = []
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not messages or messages[-1]["type"] != event_type:
            messages.append(json.loads(await websocket.recv()))
    return messages


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code
