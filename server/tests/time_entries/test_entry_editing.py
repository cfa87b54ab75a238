import asyncio
from uuid import uuid4

import pytest

from tests.support.accounts import create_employee
from tests.support.clock import set_clock
from tests.support.http import get_json, get_results, read_error, read_json
from tests.support.staff import patch_time_entry, post_clock_in, record_shift


@pytest.fixture
async def colleague_client(owner_client):
    return await create_employee(owner_client, can_sell=True, name="Marco")


async def test_added_entry_is_marked_as_edited(entry):
    assert (entry["minutes"], entry["edited"], entry["editorName"]) == (120, True, "Ana")


async def test_repeated_addition_returns_the_same_entry(post_entry):
    client_id = str(uuid4())
    entry = read_json(await post_entry(clientId=client_id))

    assert read_json(await post_entry(clientId=client_id)) == entry


async def test_edit_recalculates_the_minutes(owner_client, entry):
    response = await patch_time_entry(owner_client, entry, clockOut="2024-01-15T18:30+01:00")

    assert read_json(response)["minutes"] == 210


async def test_employee_sees_the_old_values_author_and_reason(owner_client, employee_client, entry):
    await patch_time_entry(owner_client, entry, clockOut="2024-01-15T18:30+01:00", reason="Stayed")

    edit = (await get_json(employee_client, f"/time-entries/{entry['id']}"))["edits"][0]

    assert (edit["oldClockIn"], edit["oldClockOut"], edit["editorName"], edit["reason"]) == (
        "2024-01-15T14:00:00Z",
        "2024-01-15T16:00:00Z",
        "Ana",
        "Stayed",
    )


async def test_edit_keeps_the_old_store(owner_client, entry, store, second_store):
    edited = read_json(await patch_time_entry(owner_client, entry, storeId=second_store["id"]))

    assert (edited["edits"][0]["oldStoreId"], edited["storeId"]) == (
        store["id"],
        second_store["id"],
    )


async def test_winter_entry_saved_in_summer_is_unchanged(owner_client, entry):
    with set_clock("2024-07-15T10:00:00Z"):
        response = await patch_time_entry(
            owner_client, entry, clockIn=entry["clockIn"], clockOut=entry["clockOut"]
        )

    saved = read_json(response)
    assert (saved["clockIn"], saved["clockOut"]) == ("2024-01-15T14:00:00Z", "2024-01-15T16:00:00Z")


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"reason": " "}, "invalid_input"),
        ({"clockIn": "2024-01-15T15:00"}, "invalid_input"),
        ({"clockOut": "2024-01-15T15:00+01:00"}, "reversed_times"),
        ({"clockOut": "2099-01-01T00:00Z"}, "future_time"),
        ({"clockIn": "2099-01-01T00:00Z", "clockOut": None}, "future_time"),
    ],
)
async def test_invalid_edit_changes_nothing(owner_client, entry, changes, expected_code):
    response = await patch_time_entry(owner_client, entry, **changes)

    assert read_error(response) == (422, expected_code)
    assert await get_json(owner_client, f"/time-entries/{entry['id']}") == entry


async def test_overlap_names_the_other_entry(post_entry, entry):
    response = await post_entry(start="2024-01-15T16:59+01:00", end="2024-01-15T19:00+01:00")

    assert response.json()["fields"] == {
        "clockIn": "That overlaps the entry that starts on 15 Jan 2024 at 15:00."
    }


async def test_adjacent_entry_is_accepted(post_entry, entry):
    response = await post_entry(start="2024-01-15T17:00+01:00", end="2024-01-15T19:00+01:00")

    assert response.status_code == 201


async def test_entry_after_an_open_one_overlaps_it(post_entry, employee_client, store):
    await record_shift(employee_client, store=store, start="2024-01-10T08:00Z")

    assert read_error(await post_entry()) == (422, "time_entry_overlap")


async def test_reopening_before_a_later_entry_is_refused(
    owner_client, employee_client, store, entry
):
    await post_clock_in(employee_client, store=store)

    response = await patch_time_entry(owner_client, entry, clockOut=None)

    assert read_error(response) == (422, "time_entry_overlap")


async def test_parallel_additions_do_not_overlap(post_entry):
    responses = await asyncio.gather(post_entry(), post_entry())

    assert sorted(response.status_code for response in responses) == [201, 422]


async def test_employee_cannot_edit_their_entry(employee_client, entry):
    assert (await patch_time_entry(employee_client, entry)).status_code == 403


async def test_colleague_cannot_read_the_entry(colleague_client, entry):
    assert await get_results(colleague_client, "/time-entries") == []
    assert (await colleague_client.get(f"/time-entries/{entry['id']}")).status_code == 404


@pytest.mark.parametrize("suffix", ["", "/summary", "/weekly-totals"])
async def test_only_the_owner_can_name_another_member(
    colleague_client, other_business_client, employee_client, suffix
):
    path = f"/time-entries{suffix}?memberId={employee_client.member['id']}"

    assert (await colleague_client.get(path)).status_code == 403
    assert (await other_business_client.get(path)).status_code == 404


async def test_other_business_cannot_edit_the_entry(other_business_client, entry):
    assert (await patch_time_entry(other_business_client, entry)).status_code == 404


async def test_ids_of_another_business_are_refused(
    owner_client, other_business_client, post_entry, entry
):
    [other_store] = await get_results(other_business_client, "/stores")

    responses = [
        await post_entry(memberId=other_business_client.member["id"]),
        await post_entry(storeId=other_store["id"]),
        await patch_time_entry(owner_client, entry, storeId=other_store["id"]),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


async def test_queued_clock_in_inside_an_extended_entry_is_rejected(
    owner_client, employee_client, store
):
    async def sync_entry(entry_type, device_time):
        queued_entry = {
            "clientId": str(uuid4()),
            "type": entry_type,
            "deviceTime": device_time,
            "payload": {"storeId": store["id"]},
        }
        response = await employee_client.post("/sync", json={"entries": [queued_entry]})
        return read_json(response)["results"][0]

    entry = await record_shift(employee_client, store=store, start="2024-01-15T07:00Z")
    await sync_entry("clockOut", "2024-01-15T12:00Z")
    await patch_time_entry(owner_client, entry, clockOut="2024-01-15T15:00Z")

    result = await sync_entry("clockIn", "2024-01-15T13:00Z")

    assert result["error"]["code"] == "time_entry_overlap"
