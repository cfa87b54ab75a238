from asyncio.subprocess import STDOUT

import pytest

from tests.support.accounts import PASSWORD
from tests.support.servers import find_unused_port, run_api_process


@pytest.fixture
async def failed_requests(owner_client, tmp_path):
    """Send secrets to an API that cannot reach its database. Return the responses and the log."""
    log_path = tmp_path / "api.log"
    database_url = f"postgresql://user:database-secret@127.0.0.1:{find_unused_port()}/kilotill"
    with log_path.open("w") as log_file:
        options = {"stdout": log_file, "stderr": STDOUT}
        async with run_api_process("info", options, DATABASE_URL=database_url) as client:
            login = {"email": owner_client.email, "password": PASSWORD}
            refresh = {"refreshToken": owner_client.tokens["refreshToken"]}
            responses = [
                await client.post("/auth/login", json=login),
                await client.post("/auth/refresh", json=refresh),
                await client.get("/profile", headers=owner_client.headers),
            ]
    return responses, log_path.read_text()


async def test_error_and_access_lines_carry_the_request_id(failed_requests):
    responses, log_text = failed_requests

    request_id = responses[0].headers["X-Request-ID"]

    assert f"[{request_id}] kilotill.core.error_handlers: Request failed" in log_text
    assert f"[{request_id}] uvicorn.access" in log_text


async def test_log_holds_no_token_or_password(failed_requests, owner_client):
    _, log_text = failed_requests

    tokens = owner_client.tokens
    secrets = [PASSWORD, "database-secret", tokens["accessToken"], tokens["refreshToken"]]

    assert [secret for secret in secrets if secret in log_text] == []
