from httpx import ASGITransport, AsyncClient


class ApiClient(AsyncClient):
    """An in-process client. After `use_tokens`, it acts as that sign-in's member."""

    def __init__(self, app):
        transport = ASGITransport(app, raise_app_exceptions=False)
        super().__init__(transport=transport, base_url="http://localhost")
        self.app = app

    def use_tokens(self, tokens):
        self.tokens = tokens
        self.member = tokens["member"]
        self.headers["Authorization"] = f"Bearer {tokens['accessToken']}"


def create_client(app, tokens=None):
    client = ApiClient(app)
    if tokens:
        client.use_tokens(tokens)
    return client


def read_json(response):
    assert response.is_success, f"status={response.status_code} body={response.text}"
    return response.json()


def read_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json().get("code")


def read_invalid_fields(response):
    assert response.status_code == 422, f"status={response.status_code} body={response.text}"
    return list(response.json()["fields"])


async def get_json(client, path, **params):
    return read_json(await client.get(path, params=params))


async def get_results(client, path, **params):
    return (await get_json(client, path, **params))["results"]


async def post_json(client, path, **body):
    return read_json(await client.post(path, json=body))


async def patch_json(client, path, **body):
    return read_json(await client.patch(path, json=body))
