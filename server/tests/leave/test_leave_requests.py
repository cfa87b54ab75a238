import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from kilotill.core.database import open_transaction
from kilotill.leave.models import LeaveRequest, LeaveStatus
from kilotill.leave.queries import count_pending_leave
from tests.support.accounts import create_employee
from tests.support.http import get_json, get_results, read_error, read_invalid_fields, read_json
from tests.support.servers import open_event_socket, receive_events_until
from tests.support.staff import create_leave, post_leave, post_leave_action


@pytest.fixture
async def leave(employee_client):
    """A pending vacation from 1 to 3 July 2030."""
    return await create_leave(employee_client)


@pytest.fixture
async def approved_leave(owner_client, leave):
    return read_json(await post_leave_action(owner_client, leave, "approve"))


@pytest.mark.parametrize(
    ("start", "end", "expected_days"),
    [
        ("2030-07-01", "2030-07-01", 1),
        ("2030-07-05", "2030-07-08", 4),
        ("2028-02-28", "2028-03-01", 3),
    ],
)
async def test_request_counts_calendar_days(employee_client, start, end, expected_days):
    leave = await create_leave(employee_client, start=start, end=end)

    assert (leave["from"], leave["to"], leave["days"]) == (start, end, expected_days)


@pytest.mark.parametrize("end", ["2030-06-30", "2031-07-02"])
async def test_reversed_or_too_long_range_is_refused(employee_client, end):
    assert read_invalid_fields(await post_leave(employee_client, end=end)) == ["to"]


async def test_repeated_request_returns_the_same_record(employee_client):
    client_id = str(uuid4())
    leave = await create_leave(employee_client, clientId=client_id)

    assert await create_leave(employee_client, clientId=client_id) == leave


@pytest.mark.parametrize(
    ("action", "expected_status"), [("approve", "approved"), ("reject", "rejected")]
)
async def test_employee_sees_the_decision_and_comment(
    owner_client, employee_client, leave, action, expected_status
):
    await post_leave_action(owner_client, leave, action, reviewerComment="Noted")

    decided = await get_json(employee_client, f"/leave-requests/{leave['id']}")

    assert (decided["status"], decided["reviewerComment"]) == (expected_status, "Noted")


async def test_employee_receives_the_event_of_the_decision(owner_client, employee_client, leave):
    async with open_event_socket(employee_client) as websocket:
        await post_leave_action(owner_client, leave, "approve")

        messages = await receive_events_until(websocket, "leaveRequest.approved")
    assert messages[-1]["ids"] == [leave["id"]]


async def test_overlap_with_approved_leave_is_refused(employee_client, approved_leave):
    response = await post_leave(employee_client, start="2030-07-03", end="2030-07-05")

    assert read_error(response) == (422, "leave_overlap")
    assert "from 1 Jul 2030 to 3 Jul 2030" in response.json()["message"]


async def test_request_for_the_day_after_approved_leave_is_accepted(
    employee_client, approved_leave
):
    response = await post_leave(employee_client, start="2030-07-04", end="2030-07-05")

    assert response.status_code == 201


async def test_another_member_can_request_the_same_days(owner_client, approved_leave):
    assert (await create_leave(owner_client))["status"] == "pending"


async def test_only_one_of_two_overlapping_requests_is_approved(
    owner_client, employee_client, leave
):
    requests = [leave, await create_leave(employee_client, start="2030-07-03")]

    responses = await asyncio.gather(
        *(post_leave_action(owner_client, request, "approve") for request in requests)
    )

    assert sorted(map(read_error, responses)) == [(200, None), (422, "leave_overlap")]


async def test_constraint_forbids_overlapping_approved_leave(engine, employee_client, leave):
    await create_leave(employee_client, start="2030-07-03")
    statement = update(LeaveRequest).where(LeaveRequest.member_id == leave["memberId"])

    with pytest.raises(IntegrityError, match="ex_leave_requests_approved_overlap"):
        async with open_transaction(engine) as db:
            await db.execute(statement.values(status=LeaveStatus.APPROVED))


async def test_pending_request_can_be_cancelled(employee_client, leave):
    response = await post_leave_action(employee_client, leave, "cancel")

    assert read_json(response)["status"] == "cancelled"


async def test_approved_leave_cannot_be_cancelled(employee_client, approved_leave):
    response = await post_leave_action(employee_client, approved_leave, "cancel")

    assert read_error(response) == (422, "leave_not_pending")


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_decision_and_cancellation_exclude_each_other(
    owner_client, employee_client, leave, action
):
    responses = await asyncio.gather(
        post_leave_action(employee_client, leave, "cancel"),
        post_leave_action(owner_client, leave, action),
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_revoking_requires_a_comment(owner_client, approved_leave):
    response = await post_leave_action(owner_client, approved_leave, "reject")

    assert read_invalid_fields(response) == ["reviewerComment"]


async def test_revoking_frees_the_days(owner_client, employee_client, approved_leave):
    await post_leave_action(owner_client, approved_leave, "reject", reviewerComment="Swapped")

    assert (await post_leave(employee_client)).status_code == 201


async def test_absence_recorded_by_an_owner_is_approved(owner_client, employee_client):
    await create_leave(owner_client, memberId=employee_client.member["id"], type="sick")

    [leave] = await get_results(employee_client, "/leave-requests")

    assert (leave["type"], leave["status"]) == ("sick", "approved")


async def test_employee_who_names_themselves_still_needs_approval(employee_client):
    leave = await create_leave(employee_client, memberId=employee_client.member["id"])

    assert leave["status"] == "pending"


async def test_employee_cannot_request_leave_for_another_member(owner_client, employee_client):
    response = await post_leave(employee_client, memberId=owner_client.member["id"])

    assert response.status_code == 403


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_employee_cannot_decide(employee_client, leave, action):
    assert (await post_leave_action(employee_client, leave, action)).status_code == 403


async def test_colleague_cannot_see_or_cancel_the_request(owner_client, leave):
    client = await create_employee(owner_client, can_sell=True, name="Marco")

    assert await get_results(client, "/leave-requests") == []
    assert (await post_leave_action(client, leave, "cancel")).status_code == 404


@pytest.mark.parametrize("action", ["approve", "reject", "cancel"])
async def test_other_business_cannot_change_the_request(other_business_client, leave, action):
    assert (await post_leave_action(other_business_client, leave, action)).status_code == 404


async def test_other_business_cannot_record_an_absence(owner_client, other_business_client):
    response = await post_leave(other_business_client, memberId=owner_client.member["id"])

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("params", "expected_count"),
    [
        ({"from": "2030-07-02", "to": "2030-07-02"}, 1),
        ({"from": "2030-07-04"}, 0),
        ({"to": "2030-06-30"}, 0),
        ({"status": "pending"}, 1),
        ({"status": "approved"}, 0),
    ],
)
async def test_list_filters_requests(owner_client, leave, params, expected_count):
    assert len(await get_results(owner_client, "/leave-requests", **params)) == expected_count


async def test_list_pages_from_the_latest_start(employee_client, leave):
    await create_leave(employee_client, start="2030-07-02")

    page = await get_json(employee_client, "/leave-requests", limit=1)

    assert await get_results(employee_client, "/leave-requests", cursor=page["nextCursor"]) == [
        leave
    ]


async def test_count_holds_only_pending_requests(engine, owner_client, approved_leave):
    await create_leave(owner_client)

    async with open_transaction(engine) as db:
        count = await count_pending_leave(db, business_id=UUID(owner_client.member["businessId"]))
    assert count == 1
