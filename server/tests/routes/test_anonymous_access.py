import re
from uuid import uuid4

import pytest

from tests.support.http import read_error
from tests.support.openapi import ROUTES
from tests.support.route_access import PUBLIC_ROUTES


@pytest.mark.parametrize("route", [route for route in ROUTES if route not in PUBLIC_ROUTES])
async def test_route_refuses_anonymous_caller(anonymous_client, route):
    method, path = route.split()

    response = await anonymous_client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))

    assert read_error(response) == (401, "not_authenticated")
