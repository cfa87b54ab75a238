"""An employee calls every route in a business that has records of every kind."""

import re
from types import SimpleNamespace
from uuid import uuid4

import pytest

from tests.support import accounts, route_access
from tests.support.http import get_results, read_error
from tests.support.openapi import ROUTES
from tests.support.route_access import MEMBER_ROUTES, OWNER_ROUTES, SELLER_ROUTES
from tests.support.servers import open_event_socket, receive_events_until
from tests.support.sync import build_entry
from tests.support.tour import run_tour
from tests.support.tour.recording import Tour

pytestmark = pytest.mark.xdist_group("employee_access")

EMPLOYEE_ROUTES = [*MEMBER_ROUTES, *SELLER_ROUTES]
PRIVATE_KEYS = re.compile(
    r'"(\w*(?:cost|profit|margin|balance|creditLimit|paid|float|expected|difference)\w*)":',
    re.IGNORECASE,
)
SHARED_EVENT_SUBJECTS = {"business", "cashSession", "category", "customer", "item", "store"}


def find_private_data(text, shop):
    return [*PRIVATE_KEYS.findall(text), *(value for value in shop.private_values if value in text)]


async def call_employee_routes(tour):
    """Call each route that is open to employees, about the caller's own records."""
    session = await tour.create_record(
        "POST /cash-sessions", storeId=tour.store_id, openingFloat="50"
    )
    sale = await tour.call_route("POST /sales", **tour.build_sale())
    await tour.call_route("POST /sync", entries=[build_entry("sale", tour.build_sale(lines=[]))])
    await tour.create_record("POST /time-entries/clock-in", storeId=tour.store_id)
    time_entry = await tour.create_record("POST /time-entries/clock-out")
    leave = await tour.create_record(
        "POST /leave-requests", type="sick", **{"from": "2040-01-02", "to": "2040-01-02"}
    )
    await tour.call_route("POST /leave-requests/{leave_request_id}/cancel", leave)
    await tour.call_route("PATCH /profile", name="Lucía Gil")
    tour.parameters.update(
        cash_session_id=session["id"],
        sale_id=sale["id"],
        time_entry_id=time_entry["id"],
        leave_request_id=leave["id"],
    )
    await tour.call_read_routes(EMPLOYEE_ROUTES)
    await tour.call_route("POST /cash-sessions/{cash_session_id}/close", session, counted="70")
    await tour.call_route(
        "POST /auth/change-password", currentPassword=accounts.PASSWORD, newPassword=uuid4().hex
    )


@pytest.fixture(scope="module")
async def shop(app):
    owner = await accounts.register_owner(app)
    seller = await accounts.create_employee(owner, can_sell=True)
    owner_tour = Tour(owner, engine=app.state.engine)
    async with open_event_socket(seller) as websocket:
        await run_tour(owner_tour)
        await seller.patch("/profile", json={"name": "Lucía Ruiz"})
        events = await receive_events_until(websocket, "member.updated")

    seller_tour = Tour(seller, engine=app.state.engine)
    seller_tour.items = owner_tour.items
    seller_tour.parameters.update(owner_tour.parameters)
    await call_employee_routes(seller_tour)

    members = await get_results(owner, "/members")
    colleagues = [member for member in members if member["id"] != seller.member["id"]]
    return SimpleNamespace(
        seller=seller,
        non_seller=await accounts.create_employee(owner, can_sell=False),
        owner_calls=owner_tour.calls,
        seller_calls=seller_tour.calls,
        seller_events=events[:-1],
        private_values=[member[key] for member in colleagues for key in ["id", "name", "email"]],
    )


def test_every_route_is_classified_once():
    classified_routes = [
        *route_access.PUBLIC_ROUTES,
        *route_access.UPLOAD_LINK_ROUTES,
        *MEMBER_ROUTES,
        *SELLER_ROUTES,
        *OWNER_ROUTES,
    ]

    assert sorted(classified_routes) == sorted(ROUTES)


@pytest.mark.parametrize("route", OWNER_ROUTES)
async def test_owner_route_refuses_an_employee(shop, route):
    response = await shop.owner_calls[route].repeat_as(shop.seller)

    assert read_error(response) == (403, "forbidden")


@pytest.mark.parametrize("route", SELLER_ROUTES)
async def test_seller_route_refuses_an_employee_who_cannot_sell(shop, route):
    response = await shop.seller_calls[route].repeat_as(shop.non_seller)

    assert read_error(response) == (403, "forbidden")


@pytest.mark.parametrize("route", route_access.UPLOAD_LINK_ROUTES)
async def test_upload_link_route_ignores_an_employees_token(shop, route):
    response = await shop.owner_calls[route].repeat_as(shop.seller)

    assert response.status_code == 401


@pytest.mark.parametrize("route", EMPLOYEE_ROUTES)
def test_response_about_own_records_holds_no_private_data(shop, route):
    assert find_private_data(shop.seller_calls[route].response_text, shop) == []


@pytest.mark.parametrize(
    "route", [route for route in EMPLOYEE_ROUTES if route.startswith("GET ") or "{" in route]
)
async def test_repeating_the_owners_request_returns_no_private_data(shop, route):
    response = await shop.owner_calls[route].repeat_as(shop.seller)

    assert find_private_data(response.text, shop) == []


@pytest.mark.parametrize("route", [route for route in MEMBER_ROUTES if route.startswith("GET ")])
async def test_filtering_by_a_colleague_returns_no_private_data(shop, route):
    path = shop.seller_calls[route].path

    response = await shop.seller.get(path, params={"memberId": shop.private_values[0]})

    assert find_private_data(response.text, shop) == []


def test_private_data_is_found_in_an_owners_response(shop):
    text = shop.owner_calls["GET /members/{member_id}"].response_text

    assert {"hourlyCost", "Marcos"} <= set(find_private_data(text, shop))


def test_employee_receives_only_events_about_shared_records(shop):
    subjects = {event["type"].partition(".")[0] for event in shop.seller_events}

    assert subjects - {"heartbeat"} == SHARED_EVENT_SUBJECTS


def test_events_hold_only_a_type_and_ids(shop):
    assert {key for event in shop.seller_events for key in event} == {"type", "storeId", "ids"}
