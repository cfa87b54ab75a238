import asyncio
from uuid import uuid4

from tests.support.accounts import create_employee
from tests.support.http import get_json, get_results, patch_json, read_error, read_json
from tests.support.servers import open_event_socket, receive_events_until
from tests.support.staff import post_clock_in, post_clock_out, record_shift


async def test_employee_who_cannot_sell_can_clock_in(owner_client, store):
    client = await create_employee(owner_client, can_sell=False)

    entry = read_json(await post_clock_in(client, store=store))

    assert (entry["minutes"], entry["source"], entry["edited"]) == (None, "online", False)


async def test_clock_out_sets_whole_minutes(employee_client, store):
    entry = await record_shift(
        employee_client, store=store, start="2024-01-15T07:00:00Z", end="2024-01-15T14:06:40Z"
    )

    assert entry["minutes"] == 426


async def test_second_clock_in_is_refused(employee_client, store):
    await post_clock_in(employee_client, store=store)

    response = await post_clock_in(employee_client, store=store)

    assert read_error(response) == (422, "already_clocked_in")


async def test_parallel_clock_ins_open_one_entry(employee_client, store):
    responses = await asyncio.gather(
        *(post_clock_in(employee_client, store=store) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [201, 422, 422]


async def test_repeated_clock_in_returns_the_same_entry(employee_client, store):
    client_id = str(uuid4())
    entry = read_json(await post_clock_in(employee_client, store=store, client_id=client_id))

    response = await post_clock_in(employee_client, store=store, client_id=client_id)

    assert read_json(response) == entry


async def test_repeated_clock_out_leaves_the_next_entry_open(employee_client, store):
    client_id = str(uuid4())
    await post_clock_in(employee_client, store=store)
    await post_clock_out(employee_client, client_id=client_id)
    await post_clock_in(employee_client, store=store)

    await post_clock_out(employee_client, client_id=client_id)

    assert len(await get_results(employee_client, "/time-entries", isOpen=True)) == 1


async def test_clock_out_without_an_open_entry_is_refused(employee_client):
    response = await employee_client.post("/time-entries/clock-out")

    assert read_error(response) == (422, "not_clocked_in")


async def test_clock_in_at_an_archived_store_is_refused(owner_client, second_store):
    await patch_json(owner_client, f"/stores/{second_store['id']}", active=False)

    response = await post_clock_in(owner_client, store=second_store)

    assert read_error(response) == (422, "store_archived")


async def test_clock_in_at_a_store_of_another_business_is_refused(other_business_client, store):
    assert (await post_clock_in(other_business_client, store=store)).status_code == 404


async def test_summary_holds_the_open_entry(employee_client, store):
    entry = read_json(await post_clock_in(employee_client, store=store))

    summary = await get_json(employee_client, "/time-entries/summary")

    assert summary["openEntry"] == {
        "id": entry["id"],
        "storeId": store["id"],
        "clockIn": entry["clockIn"],
    }


async def test_member_list_shows_who_is_clocked_in(owner_client, employee_client, store):
    await post_clock_in(employee_client, store=store)

    members = await get_results(owner_client, "/members")

    assert [member["name"] for member in members if member["openEntry"]] == ["Lucía"]


async def test_owner_receives_the_event_of_a_clock_in(owner_client, employee_client, store):
    async with open_event_socket(owner_client) as websocket:
        entry = read_json(await post_clock_in(employee_client, store=store))

        messages = await receive_events_until(websocket, "timeEntry.created")
    assert messages[-1]["ids"] == [entry["id"]]
