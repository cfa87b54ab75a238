import pytest

from tests.support.http import read_error, read_invalid_fields
from tests.support.items import post_item
from tests.support.servers import find_unused_port, run_api_process


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [
        ("en-GB", "Sign in to continue."),
        ("es-MX,es;q=0.9", "Inicia sesión para continuar."),
        ("fr", "Sign in to continue."),
    ],
)
async def test_message_follows_accept_language(anonymous_client, accept_language, expected):
    response = await anonymous_client.get("/items", headers={"Accept-Language": accept_language})

    assert response.json() == {"code": "not_authenticated", "message": expected}


@pytest.mark.parametrize(
    ("language", "expected"), [("en", "Enter 0.01 or more."), ("es", "Introduce 0,01 o más.")]
)
async def test_field_message_follows_accept_language(owner_client, language, expected):
    owner_client.headers["Accept-Language"] = language

    response = await post_item(owner_client, price="0")

    assert response.json()["fields"] == {"price": expected}


async def test_placeholder_in_user_text_stays_text(owner_client):
    await owner_client.post("/categories", json={"name": "{name.__class__}"})

    response = await owner_client.post("/categories", json={"name": "{name.__class__}"})

    assert response.json()["message"] == "You already have a category called {name.__class__}."


async def test_unknown_path_answers_in_the_error_format(anonymous_client):
    assert read_error(await anonymous_client.get("/missing")) == (404, "not_found")


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b'{"name": "\\ud800"}'])
async def test_malformed_body_is_invalid_input(owner_client, content):
    response = await owner_client.post(
        "/categories", content=content, headers={"Content-Type": "application/json"}
    )

    assert read_error(response) == (422, "invalid_input")


async def test_nul_character_is_refused_at_its_field(owner_client):
    response = await owner_client.post("/categories", json={"name": "Be\x00ef"})

    assert read_invalid_fields(response) == ["name"]


async def test_oversized_body_is_refused_with_the_limit(owner_client):
    response = await owner_client.post("/categories", json={"name": "x" * 6_000_000})

    assert response.status_code == 413
    assert response.json()["message"] == "That is too large to send. The limit is 5 MB."


async def test_unreachable_database_answers_503(database_url):
    unreachable_url = f"postgresql://127.0.0.1:{find_unused_port()}/kilotill"

    async with run_api_process(DATABASE_URL=unreachable_url) as client:
        response = await client.get("/health")

    assert read_error(response) == (503, "database_unavailable")
