"""The API as it runs in production, with several workers, for fault tests and the benchmark."""

import os
import re
import socket
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx
import psutil

WORKER_COUNT = 2
START_TIMEOUT_SECONDS = 90
# Uvicorn waits this long for a worker that dies during a health check before it replaces the
# worker, so the value must stay well below START_TIMEOUT_SECONDS.
HEALTH_CHECK_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class ApiServer:
    port: int
    process: psutil.Process

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def list_workers(self) -> list[psutil.Process]:
        children = self.process.children()
        return [child for child in children if "--multiprocessing-fork" in child.cmdline()]

    def find_worker_pid(self, client_port: int) -> int:
        return next(
            worker.pid
            for worker in self.list_workers()
            for connection in worker.net_connections()
            if connection.raddr and connection.raddr.port == client_port
        )

    def get_peak_worker_mebibytes(self) -> float:
        """Return the largest resident size that any worker has had. Linux only."""
        paths = [Path(f"/proc/{worker.pid}/status") for worker in self.list_workers()]
        return max(int(re.findall(r"VmHWM:\s*(\d+)", path.read_text())[0]) for path in paths) / 1024

    def wait_until_ready(self) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            with suppress(httpx.HTTPError, psutil.Error):
                if self._is_ready():
                    return
            time.sleep(0.1)
        raise TimeoutError(f"The API did not become ready: port={self.port}")

    def _is_ready(self) -> bool:
        # A worker that has started has an outgoing connection, to Redis.
        started_count = sum(
            any(connection.raddr for connection in worker.net_connections())
            for worker in self.list_workers()
        )
        if started_count < WORKER_COUNT:
            return False
        return httpx.get(f"{self.url}/health").raise_for_status().json()["isRedisConnected"]


@contextmanager
def run_api_server(database_url: str) -> Iterator[ApiServer]:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    options = [
        f"--port={port}",
        f"--workers={WORKER_COUNT}",
        "--timeout-keep-alive=600",
        f"--timeout-worker-healthcheck={HEALTH_CHECK_TIMEOUT_SECONDS}",
        "--log-level=warning",
    ]
    process = psutil.Popen(
        [sys.executable, "-m", "uvicorn", "kilotill.main:app", *options],
        env={**os.environ, "DATABASE_URL": database_url},
    )
    try:
        server = ApiServer(port=port, process=process)
        server.wait_until_ready()
        yield server
    finally:
        process.terminate()
        process.wait()
