import pytest

from tests.support.clock import set_clock
from tests.support.http import get_results
from tests.support.sync import (
    accept_review_items,
    build_sale_entry,
    list_review_kinds,
    sync_entries,
)

SERVER_TIME = "2026-03-02T12:00:00Z"


@pytest.fixture
def sync_sale(owner_client, store, item):
    async def send_entry(*, device_time="2026-03-02T10:00:00Z", sent_at=SERVER_TIME):
        entry = build_sale_entry(store=store, item=item, device_time=device_time)
        with set_clock(SERVER_TIME):
            await sync_entries(owner_client, entry, sentAt=sent_at)

    return send_entry


@pytest.mark.parametrize("device_day", ["2026-03-05", "1970-01-01"])
async def test_device_time_is_corrected_by_the_offset_of_sent_at(
    owner_client, sync_sale, device_day
):
    device_time = f"{device_day}T07:00:00Z"

    await sync_sale(device_time=device_time, sent_at=f"{device_day}T08:00:00Z")

    [sale] = await get_results(owner_client, "/sales")
    assert (sale["at"][:16], sale["deviceTime"]) == ("2026-03-02T11:00", device_time)


@pytest.mark.parametrize(("sent_at", "expected"), [("11:56:00", []), ("11:54:00", ["clockOffset"])])
async def test_offset_over_five_minutes_goes_to_review(owner_client, sync_sale, sent_at, expected):
    await sync_sale(sent_at=f"2026-03-02T{sent_at}Z")

    assert await list_review_kinds(owner_client) == expected


async def test_offset_is_listed_once_for_several_batches(owner_client, sync_sale):
    for _ in range(3):
        await sync_sale(sent_at="2026-03-02T11:50:00Z")

    assert await list_review_kinds(owner_client) == ["clockOffset"]


async def test_offset_is_listed_again_after_it_was_checked(owner_client, sync_sale):
    await sync_sale(sent_at="2026-03-02T11:50:00Z")
    await accept_review_items(owner_client)

    await sync_sale(sent_at="2026-03-02T11:50:00Z")

    assert await list_review_kinds(owner_client) == ["clockOffset"]


@pytest.mark.parametrize("device_time", ["1970-01-01T00:10:00Z", "2026-03-05T10:00:00Z"])
async def test_sale_from_before_a_clock_change_counts_on_arrival_and_goes_to_review(
    owner_client, sync_sale, device_time
):
    await sync_sale(device_time=device_time)

    [sale] = await get_results(owner_client, "/sales")
    assert sale["at"][:16] == "2026-03-02T12:00"
    assert await list_review_kinds(owner_client) == ["clockOffset"]
