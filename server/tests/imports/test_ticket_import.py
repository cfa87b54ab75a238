import asyncio
from datetime import date, time

import pytest

from tests.support.http import read_error
from tests.support.imports import build_workbook, get_row_counts
from tests.support.scales import build_ticket, list_sale_totals, list_tickets, send_tickets

HEADER = "at,plu,weightKg,price,total,terminalRef"
ROW = "2026-03-14T10:30:00,101,0.750,12.00,9.00,Scale 1"
VARIANTS = {
    "clean": f"{HEADER}\n{ROW}",
    "spanish": (
        "Listado de ventas del día\r\n\r\nFECHA;HORA;CÓDIGO;PESO;PRECIO/KG;IMPORTE (€);BALANZA\r\n"
        "14/03/2026;10:30;00101;0,750;12,00;9,00;scale 1\r\n"
    ).encode("cp1252"),
    "grams and cents": "Time,PLU,Weight,Price (cents),Total (cents),Scale\n"
    "3/14/2026 10:30 AM,101,750,1200,900,Scale 1",
    "workbook": build_workbook(
        [
            ["Date", "Time", "PLU", "Weight", "Price", "Total", "Scale"],
            [date(2026, 3, 14), time(10, 30), 101, 0.75, 12, 9, "Scale 1"],
        ]
    ),
}


def build_file(*instants):
    return "\n".join([HEADER, *(f'"{at}",101,0.750,12.00,9.00,Scale 1' for at in instants)])


async def list_instants(importer, job):
    return [row["record"]["at"] for row in await importer.list_rows(job)]


@pytest.mark.parametrize("variant", VARIANTS)
async def test_variant_is_the_ticket_that_the_api_receives(
    owner_client, ticket_importer, store, variant
):
    job = await ticket_importer.import_file(VARIANTS[variant])

    await send_tickets(owner_client, build_ticket(store))

    assert get_row_counts(job) == {"create": 1}
    assert await list_sale_totals(owner_client) == ["9.00"]


async def test_date_spellings_give_the_same_instant(ticket_importer):
    spellings = [
        "2026-03-14 15:30",
        "2026/3/14 15.30.00",
        "2026-03-14T14:30:00.000Z",
        "2026-03-14 08:30:00 -0600",
        "14.03.2026 15:30",
        "14-03-26 3:30 p. m.",
        "14-Mar-26 15:30",
        "Saturday, March 14th, 2026 at 3:30 PM",
        "sábado, 14 de marzo de 2026 15:30",
        "20260314153000",
        "46095.6458333333",
    ]

    job = await ticket_importer.preview_file(build_file(*spellings))

    assert await list_instants(ticket_importer, job) == ["2026-03-14T14:30:00Z"] * 11


@pytest.mark.parametrize(
    ("at", "expected"),
    [
        ("2026-03-14", "needs a time of day"),
        ("2026-03-14 25:00", "needs a time of day"),
        ("2026-03-14 10:30 PST", "needs a time of day"),
        ("30/02/2026 10:30", "Write a date"),
        ("2099-03-14 10:30", "is in the future"),
        ("1970-01-01 10:30", "from the years 2000"),
    ],
)
async def test_unusable_time_is_a_row_error(ticket_importer, at, expected):
    job = await ticket_importer.preview_file(build_file(at))

    assert expected in (await ticket_importer.list_messages(job))[0]


@pytest.mark.parametrize(
    "instants",
    [["01/02/2026 10:30"], ["25/03/26 10:30"], ["13/01/2026 10:30", "01/13/2026 10:30"]],
)
async def test_ambiguous_date_blocks_confirmation(owner_client, ticket_importer, instants):
    job = await ticket_importer.preview_file(build_file(*instants))

    response = await owner_client.post(f"/imports/{job['id']}/confirm")

    assert list(job["questions"]) == ["dateOrder"]
    assert read_error(response) == (422, "mapping_incomplete")


@pytest.mark.parametrize(
    ("at", "expected"),
    [("03/02/2026 10:30", "2026-03-02T09:30:00Z"), ("13/02/2026 10:30", "2026-02-13T09:30:00Z")],
)
async def test_mapping_is_remembered_unless_the_file_disproves_it(ticket_importer, at, expected):
    await ticket_importer.import_file(build_file("01/02/2026 10:30"), dateOrder="monthFirst")

    job = await ticket_importer.preview_file(build_file(at))

    assert await list_instants(ticket_importer, job) == [expected]


async def test_weight_that_the_total_does_not_explain_is_asked_about(ticket_importer):
    job = await ticket_importer.preview_file(
        "Date,PLU,Weight,Price,Total\n2026-03-14 10:30,101,75,12.00,9.00"
    )

    assert job["questions"] == {"weightUnit": "Is the weight “75” in grams or in kilos?"}


async def test_missing_terminal_is_asked_about_and_finds_duplicates(
    owner_client, ticket_importer, store
):
    await send_tickets(owner_client, build_ticket(store))
    content = VARIANTS["clean"].replace("Scale 1", "")

    unanswered_job = await ticket_importer.preview_file(content)
    answered_job = await ticket_importer.preview_file(content, defaultTerminalRef="scale 1")

    assert list(unanswered_job["questions"]) == ["defaultTerminalRef"]
    assert get_row_counts(answered_job) == {"skip": 1}


@pytest.mark.parametrize("cell", ["1 002", "1.002", '"1,002.00"', "01002"])
async def test_formatted_ticket_number_is_the_same_ticket(
    owner_client, ticket_importer, store, cell
):
    await send_tickets(owner_client, build_ticket(store, ticketNumber=1002))

    job = await ticket_importer.preview_file(f"{HEADER},ticketNumber\n{ROW},{cell}")

    assert get_row_counts(job) == {"skip": 1}


async def test_unit_item_keeps_its_count_in_a_file_of_grams(ticket_importer):
    job = await ticket_importer.preview_file(
        "Date,PLU,Weight,Price,Total\n"
        "2026-03-14 10:30,101,750,12.00,9.00\n2026-03-14 10:31,105,3,2.00,6.00"
    )

    rows = await ticket_importer.list_rows(job)
    assert [row["record"]["weightKg"] for row in rows] == ["0.750", "3.000"]


async def test_weighed_row_of_a_unit_item_is_held_with_its_cause(ticket_importer):
    job = await ticket_importer.import_file(f"{HEADER}\n{ROW.replace('101', '105')}")

    assert get_row_counts(job) == {"hold": 1}
    assert await ticket_importer.list_messages(job) == [
        "Burger goes by the unit, but this weighs 0.750 kg, so it waits in unmatched tickets."
    ]


@pytest.mark.parametrize(
    ("header", "cells"),
    [
        ("Type", "-0.750,12.00,-9.00,"),
        ("Type", "-0.750,12.00,9.00,"),
        ("Type", "0.750,12.00,(9.00),"),
        ("Type", "0.750,12.00,9.00-,"),
        ("Type", "0.750,12.00,€-9.00,"),
        ("Type", "0.750,12.00,9.00,Refund"),
        ("Tipo de operación", "0.750,12.00,9.00,DEVOLUCIÓN"),
        ("Refund", "0.750,12.00,9.00,Y"),
    ],
)
async def test_refund_row_says_what_to_do(ticket_importer, header, cells):
    job = await ticket_importer.preview_file(
        f"Date,PLU,Weight,Price,Total,{header}\n2026-03-14 10:30,101,{cells}"
    )

    [message] = await ticket_importer.list_messages(job)
    assert "Refunds aren't imported. Find the original sale in Sales and void it." in message


@pytest.mark.parametrize(("header", "cell"), [("Type", "Sale"), ("Tipo", "1"), ("Refund", "N")])
async def test_row_that_is_not_marked_as_a_refund_is_a_sale(ticket_importer, header, cell):
    job = await ticket_importer.preview_file(f"{HEADER},{header}\n{ROW},{cell}")

    assert get_row_counts(job) == {"create": 1}


async def test_preview_classifies_rows_and_writes_nothing(owner_client, ticket_importer, store):
    await send_tickets(owner_client, build_ticket(store))
    rows = [ROW, ROW, ROW.replace("101", "900"), ROW.replace("9.00", "8.00"), "Total,,,,35.00,"]

    job = await ticket_importer.preview_file("\n".join([HEADER, *rows]))

    assert get_row_counts(job) == {"skip": 1, "create": 2, "hold": 1, "error": 1, "warning": 1}
    assert len(await list_tickets(owner_client)) == 1


@pytest.mark.usefixtures("second_store")
@pytest.mark.parametrize(
    ("store_cells", "expected"),
    [
        (["market hall", "High Street"], {"create": 1, "error": 1}),
        (["High Street"], {"error": 1}),
        (["001", "001"], {"create": 2}),
        (["001", "002"], {"error": 2}),
    ],
)
async def test_rows_of_another_store_are_refused(ticket_importer, store_cells, expected):
    lines = [f"{HEADER},store", *(f"{ROW},{cell}" for cell in store_cells)]

    assert get_row_counts(await ticket_importer.preview_file("\n".join(lines))) == expected


async def test_overlapping_files_confirmed_at_once_add_each_ticket_once(ticket_importer):
    jobs = [
        await ticket_importer.preview_file("\n".join([HEADER, *[ROW] * row_count]))
        for row_count in (510, 520)
    ]

    jobs = await asyncio.gather(*map(ticket_importer.confirm_job, jobs))

    assert sum(job["rowCounts"]["create"] for job in jobs) == 520
