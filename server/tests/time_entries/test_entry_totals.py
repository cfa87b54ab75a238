from tests.support.clock import set_clock
from tests.support.http import get_json, get_results, read_json


async def test_duration_across_daylight_saving_is_a_difference_of_instants(post_entry):
    response = await post_entry(start="2020-03-29T01:49+01:00", end="2020-03-29T03:15+02:00")

    assert read_json(response)["minutes"] == 26


async def test_overnight_shift_belongs_to_the_day_it_started(employee_client, post_entry):
    await post_entry(start="2024-07-13T18:30+02:00", end="2024-07-14T07:10+02:00")

    first_day = await get_results(
        employee_client, "/time-entries", **{"from": "2024-07-13", "to": "2024-07-13"}
    )
    second_day = await get_results(employee_client, "/time-entries", **{"from": "2024-07-14"})

    assert ([entry["minutes"] for entry in first_day], second_day) == ([760], [])


async def test_weeks_start_on_monday_in_the_business_zone(employee_client, post_entry):
    await post_entry(start="2024-01-14T22:00+01:00", end="2024-01-15T00:10+01:00")
    await post_entry(start="2024-01-15T00:30+01:00", end="2024-01-15T01:30+01:00")
    await post_entry(start="2024-01-21T08:00+01:00", end="2024-01-21T10:00+01:00")

    assert await get_json(employee_client, "/time-entries/weekly-totals") == {
        "rows": [
            {"weekStart": "2024-01-15", "minutes": 180, "entryCount": 2},
            {"weekStart": "2024-01-08", "minutes": 130, "entryCount": 1},
        ],
        "totalMinutes": 310,
    }


async def test_summary_totals_the_local_day_and_week(employee_client, post_entry):
    await post_entry(start="2024-01-14T08:00+01:00", end="2024-01-14T13:00+01:00")
    await post_entry(start="2024-01-15T08:00+01:00", end="2024-01-15T10:00+01:00")
    await post_entry(start="2024-01-17T00:05+01:00", end="2024-01-17T00:35+01:00")

    with set_clock("2024-01-17T00:45+01:00"):
        summary = await get_json(employee_client, "/time-entries/summary")

    assert summary == {
        "openEntry": None,
        "date": "2024-01-17",
        "weekStart": "2024-01-15",
        "todayMinutes": 30,
        "weekMinutes": 150,
    }


async def test_list_pages_from_the_newest_entry(employee_client, post_entry, entry):
    await post_entry(start="2024-01-16T08:00+01:00", end="2024-01-16T09:00+01:00")

    page = await get_json(employee_client, "/time-entries", limit=1)
    remaining = await get_results(employee_client, "/time-entries", cursor=page["nextCursor"])

    assert [row["minutes"] for row in page["results"] + remaining] == [60, 120]
