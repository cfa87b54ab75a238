"""Roles, tenants and limits of every report and export."""

import pytest

from tests.support.http import read_error, read_invalid_fields
from tests.support.openapi import ROUTES
from tests.support.reports import MARCH, build_range

PATHS = [
    route.removeprefix("GET ")
    for route in ROUTES
    if route.startswith(("GET /reports/", "GET /exports/"))
]
STORE_PATHS = [path for path in PATHS if path not in ("/exports/purchases", "/exports/payments")]
RANGE_PATHS = [path for path in PATHS if path != "/exports/stock-value"]


async def request_errors(client, paths, **params):
    return {read_error(await client.get(path, params=params)) for path in paths}


async def test_employee_reaches_no_report_or_export(employee_client):
    assert await request_errors(employee_client, PATHS, **MARCH) == {(403, "forbidden")}


async def test_store_of_another_business_is_not_found(other_business_client, store):
    errors = await request_errors(other_business_client, STORE_PATHS, **MARCH, storeId=store["id"])

    assert errors == {(404, "not_found")}


async def test_range_of_731_days_is_accepted(owner_client):
    params = build_range("2024-01-01", "2025-12-31")

    assert {(await owner_client.get(path, params=params)).status_code for path in PATHS} == {200}


async def test_range_of_732_days_is_refused(owner_client):
    errors = await request_errors(
        owner_client, RANGE_PATHS, **build_range("2024-01-01", "2026-01-01")
    )

    assert errors == {(422, "date_range_too_long")}


@pytest.mark.parametrize(
    ("params", "field"),
    [
        (build_range("2026-03-02", "2026-03-01"), "to"),
        (build_range("0001-01-01", "2026-03-01"), "from"),
        ({"to": "2026-03-01"}, "from"),
        ({**MARCH, "groupBy": "year"}, "groupBy"),
    ],
)
async def test_invalid_parameter_is_named(owner_client, params, field):
    response = await owner_client.get("/reports/daily-sales", params=params)

    assert read_invalid_fields(response) == [field]
