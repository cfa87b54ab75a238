"""Each field of each valid request is replaced in turn by values that no route may accept."""

import json
import re

import pytest

from tests.support import accounts
from tests.support.route_access import MEMBER_ROUTES, OWNER_ROUTES, PUBLIC_ROUTES, SELLER_ROUTES
from tests.support.tour import run_tour
from tests.support.tour.recording import Tour

pytestmark = pytest.mark.xdist_group("invalid_values")

# These answer 200 and refuse each bad record by itself, so that the others are kept.
BATCH_ROUTES = ["POST /sync", "POST /sync/handovers", "POST /scale/tickets"]
ROUTES = [
    route
    for route in [*PUBLIC_ROUTES, *MEMBER_ROUTES, *SELLER_ROUTES, *OWNER_ROUTES]
    if route not in BATCH_ROUTES
]


def list_invalid_values(value):
    if re.fullmatch(r"-?[\d.]{1,12}", str(value)):
        return ["NaN", float("inf"), "1e400", 10**30, -(10**30)]
    if re.fullmatch(r"\d{4}-\d\d-\d\d", str(value)):
        return ["0001-01-01", "9999-12-31"]
    if re.match(r"\d{4}-\d\d-\d\dT", str(value)):
        return ["0001-01-01T00:00+14:00", "9999-12-31T23:59-12:00"]
    return [f"{value}\0", "x" * 10_000]


def generate_variants(value):
    """Yield copies of the JSON `value`, each with one leaf replaced."""
    if isinstance(value, dict):
        for key, child in value.items():
            yield from ({**value, key: variant} for variant in generate_variants(child))
    elif isinstance(value, list):
        yield from ([variant, *value[1:]] for variant in generate_variants(value[0]))
    else:
        yield from list_invalid_values(value)


async def send_variants(client, call):
    headers = {"Content-Type": "application/json"}
    for params in generate_variants(call.options.get("params") or {}):
        yield params, await client.request(call.method, call.path, params=params)
    for body in generate_variants(call.options.get("json") or {}):
        content = json.dumps(body)
        yield body, await client.request(call.method, call.path, content=content, headers=headers)


@pytest.fixture(scope="module")
async def tour(app):
    tour = Tour(await accounts.register_owner(app), engine=app.state.engine)
    await run_tour(tour)
    return tour


@pytest.mark.parametrize("route", ROUTES)
async def test_route_answers_422(tour, route):
    unrefused_variants = [
        (response.status_code, str(variant)[:300])
        async for variant, response in send_variants(tour.client, tour.calls[route])
        if response.status_code != 422
    ]

    assert unrefused_variants == []


@pytest.mark.parametrize("route", BATCH_ROUTES)
async def test_batch_route_has_no_server_error(tour, route):
    variants = send_variants(tour.client, tour.calls[route])

    assert {response.status_code async for _, response in variants} <= {200, 204, 422}
