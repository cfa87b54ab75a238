import asyncio

import pytest

from tests.support.imports import get_row_counts
from tests.support.scales import build_ticket, list_sale_totals, send_tickets


def build_file(*tickets, terminal_ref="Scale 1"):
    """Build a file of equal weighings. Each of `tickets` is `<time>;<ticket number>`."""
    rows = [f"14/03/2026 {ticket};101;0,750;12,00;9,00;{terminal_ref}" for ticket in tickets]
    return "\n".join(["Fecha;Ticket;PLU;Peso;Precio;Importe;Balanza", *rows])


@pytest.mark.parametrize(
    ("first_tickets", "second_tickets", "expected_count"),
    [
        (["10:30:15;"], ["10:30;"], 1),
        (["10:30;"], ["10:30:15;"], 1),
        (["10:30:00;", "10:30:15;"], ["10:30;", "10:30;", "10:30;"], 3),
        (["10:30:00;1", "10:30:15;2"], ["10:30;2", "10:30;1"], 2),
        (["10:30:15;1"], ["10:30;2"], 2),
        (["10:30:15;"], ["10:30:40;"], 2),
        (["10:30:00;"], ["10:30:00;", "10:30:15;"], 2),
        (["10:30:15;"], ["10:30:00;", "10:31:20;"], 3),
        (["10:30:15;"], ["10:31;"], 2),
        (["10:30:00;", "10:31:20;"], ["10:30:15;"], 3),
        (["10:30;1", "10:30;2"], ["10:30:10;", "10:30:15;1"], 2),
    ],
)
async def test_ticket_counts_once_with_and_without_its_seconds(
    owner_client, ticket_importer, first_tickets, second_tickets, expected_count
):
    for tickets in (first_tickets, second_tickets, first_tickets, second_tickets):
        await ticket_importer.import_file(build_file(*tickets))

    assert len(await list_sale_totals(owner_client)) == expected_count


@pytest.mark.parametrize(
    ("times", "expected_count"),
    [(["10:30:15"], 1), (["10:30:00"], 1), (["10:30:15.250"], 1), (["10:30:15", "10:30:40"], 2)],
)
@pytest.mark.parametrize("is_file_first", [True, False])
async def test_file_without_seconds_and_api_with_seconds_count_once(
    owner_client, ticket_importer, store, times, expected_count, is_file_first
):
    if is_file_first:
        await ticket_importer.import_file(build_file("10:30;"))
    for time in times:
        await send_tickets(owner_client, build_ticket(store, at=f"2026-03-14T{time}"))
    await ticket_importer.import_file(build_file("10:30;"))

    assert len(await list_sale_totals(owner_client)) == expected_count


async def test_two_versions_of_a_file_confirmed_at_once_add_each_ticket_once(ticket_importer):
    minutes = [f"{hour:02}:{minute:02}" for hour in range(8, 18) for minute in range(60)]
    jobs = [
        await ticket_importer.preview_file(build_file(*(minute + suffix for minute in minutes)))
        for suffix in (":15;", ";")
    ]

    jobs = await asyncio.gather(*map(ticket_importer.confirm_job, jobs))

    assert sum(job["rowCounts"]["create"] for job in jobs) == 600


async def test_stored_ticket_under_a_new_terminal_name_is_a_warning(
    owner_client, ticket_importer, store
):
    await send_tickets(owner_client, build_ticket(store))

    job = await ticket_importer.preview_file(build_file("10:30;", terminal_ref="1"))

    assert get_row_counts(job) == {"create": 1, "warning": 1}
    assert "from “Scale 1”" in (await ticket_importer.list_messages(job))[0]


async def test_equal_ticket_of_another_known_terminal_has_no_warning(
    owner_client, ticket_importer, store
):
    earlier_ticket = build_ticket(store, terminalRef="Scale 2", at="2026-03-13T09:00")
    await send_tickets(owner_client, build_ticket(store), earlier_ticket)

    job = await ticket_importer.preview_file(build_file("10:30;", terminal_ref="Scale 2"))

    assert get_row_counts(job) == {"create": 1}


async def test_old_preview_skips_tickets_imported_since_without_seconds(ticket_importer):
    original_job = await ticket_importer.preview_file(build_file("10:30:15;", "10:30:40;"))
    await ticket_importer.import_file(build_file("10:30;", "10:30;"))

    assert get_row_counts(await ticket_importer.confirm_job(original_job)) == {"skip": 2}
