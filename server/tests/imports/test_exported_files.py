"""Files in the layouts of other systems and of scale software."""

import pytest

from tests.support.imports import get_row_counts

TICKET_HEADER = "Fecha;Hora;PLU;Peso;Precio;Importe"
TICKET_ROW = "14/03/2026;10:30;101;0,750;12,00;9,00"
SQUARE_HEADER = "Item Name,Variation Name,Unit and Precision,Price,Archived"


async def test_loyverse_variants_inherit_their_first_rows_cells(item_importer):
    await item_importer.import_file(
        "Handle,SKU,Name,Category,Sold by weight,Option 1 name,Option 1 value,Option 2 name,"
        "Option 2 value,Price [Centro]\n"
        "ham,10001,Ham,Pork,Y,Cut,Sliced,Cure,Dry,30.00\n"
        "ham,10002,,,,,Whole,,Smoked,25.00"
    )

    assert await item_importer.list_item_lines() == [
        "Ham (Sliced / Dry),Pork,kg,30.00,0.00,10,,10001,0,0",
        "Ham (Whole / Smoked),Pork,kg,25.00,0.00,10,,10002,0,0",
    ]


@pytest.mark.parametrize(
    "header",
    [
        "Name,Internal Reference,Sales Price,Cost,Quantity On Hand,Unit of Measure,"
        "Product Category",
        "Nombre,Referencia interna,Precio de venta,Coste,Cantidad a mano,Unidad de medida,"
        "Categoría de producto",
        "name,default_code,list_price,standard_price,qty_available,uom_id,categ_id",
    ],
    ids=["English", "Spanish", "import-compatible"],
)
async def test_odoo_columns_need_no_mapping(item_importer, header):
    await item_importer.import_file(f"{header}\nMince,101,12.0,7.0,4.5,kg,Beef")

    assert await item_importer.list_item_lines() == ["Mince,Beef,kg,12.00,7.00,10,,101,0,4.5"]


async def test_square_unit_column_gives_the_unit(item_importer):
    job = await item_importer.preview_file(
        f"{SQUARE_HEADER}\nMince,Regular,kg (.000),12.00,N\nPie,Regular,,2.00,N"
    )

    assert [row["record"]["unit"] for row in await item_importer.list_rows(job)] == ["kg", "unit"]


async def test_tax_columns_give_the_rate_in_their_header(item_importer):
    job = await item_importer.import_file(
        'Name,Option 1 value,Sold by weight,Price,"Tax - ""IVA"" (4%)",Tax - General (21%),Note\n'
        "Cheese,Mild,Y,9.00,Y,N,\n,Cured,,12.00,,,\nWine,,N,6.00,N,Y,"
    )

    lines = await item_importer.list_item_lines()
    assert [line.split(",")[5] for line in lines] == ["4", "4", "21"]
    assert [column["header"] for column in job["columns"] if not column["isRead"]] == ["Note"]


async def test_archived_item_is_skipped(item_importer):
    job = await item_importer.preview_file(f"{SQUARE_HEADER}\nPie,Regular,,variable,Y")

    assert get_row_counts(job) == {"skip": 1}
    assert await item_importer.list_messages(job) == ["The file marks it as archived."]


async def test_spanish_price_list_formats_are_read(item_importer):
    await item_importer.import_file(
        "Cód.;Artículo;Ud.;Precio sin IVA;Precio con IVA;Coste\n7;Pie;Ud.;2,00;2,20 €/ud; -   € "
    )

    assert await item_importer.list_item_lines() == ["Pie,Uncategorised,unit,2.20,0.00,10,,7,0,0"]


async def test_two_price_columns_are_asked_about(item_importer):
    job = await item_importer.preview_file("Nombre;Unidad;Precio;P.V.P.\nPicada;kg;7,00;12,00")

    assert job["questions"] == {"columns.price": "Which of these columns applies: Precio, P.V.P.?"}


@pytest.mark.parametrize("encoding", ["cp850", "mac_roman"])
async def test_ms_dos_or_macintosh_csv_fails_with_its_cause(item_importer, encoding):
    job = await item_importer.preview_file("Nombre;Precio\nJamón añejo;12,00".encode(encoding))

    assert "Save it as “CSV UTF-8”" in job["failureMessage"]


async def test_windows_punctuation_is_not_taken_for_another_encoding(item_importer):
    name = "¡Oferta! Tom\u2019s pie—new \u2013 £2"
    job = await item_importer.preview_file(f"Name;Unit;Price\n{name};kg;2,00".encode("cp1252"))

    assert [row["title"] for row in await item_importer.list_rows(job)] == [name]


async def test_line_and_ticket_total_columns_are_asked_about(ticket_importer):
    job = await ticket_importer.preview_file(f"{TICKET_HEADER};Total\n{TICKET_ROW};15,00")

    assert list(job["questions"]) == ["columns.total"]


async def test_voided_ticket_is_skipped(ticket_importer):
    job = await ticket_importer.import_file(
        f"{TICKET_HEADER};Anulado\n{TICKET_ROW};S\n{TICKET_ROW};N"
    )

    assert get_row_counts(job) == {"create": 1, "skip": 1}
    assert await ticket_importer.list_messages(job) == ["The file marks it as voided."]


async def test_count_column_applies_to_rows_without_a_weight(ticket_importer):
    job = await ticket_importer.preview_file(
        "Fecha;Cód. Artículo;Peso;Unidades;Precio;Importe\n"
        "14/03/2026 10:30;101;750;1;12,00;9,00\n"
        "14/03/2026 10:31;105;0;3;2,00;6,00\n"
        "14/03/2026 10:32;105;;2;2,00;4,00"
    )

    rows = await ticket_importer.list_rows(job)
    assert [row["record"]["weightKg"] for row in rows] == ["0.750", "3.000", "2.000"]


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ("14032026;930", "2026-03-14T08:30:00Z"),
        ("20032026;93015", "2026-03-20T08:30:15Z"),
        ("40326;10:30", None),
    ],
)
async def test_dates_and_times_without_separators(ticket_importer, cells, expected):
    job = await ticket_importer.preview_file(f"{TICKET_HEADER}\n{cells};101;0,750;12,00;9,00")

    assert [row["record"]["at"] for row in await ticket_importer.list_rows(job)] == [expected]


async def test_second_table_with_other_columns_fails_the_file(ticket_importer):
    job = await ticket_importer.preview_file(
        f"{TICKET_HEADER}\n{TICKET_ROW}\n{TICKET_HEADER};Balanza\n{TICKET_ROW};Front"
    )

    assert job["failureMessage"].startswith("Row 3 starts another table")


async def test_truncated_last_row_is_an_error(ticket_importer):
    job = await ticket_importer.preview_file(
        f"{TICKET_HEADER};Balanza\n{TICKET_ROW};Front\n14/03/2026;10:31;101;1,750;12,00;2"
    )

    assert get_row_counts(job) == {"create": 1, "error": 1}
    assert (await ticket_importer.list_messages(job))[0].startswith("Row 3 ends early.")


async def test_footer_does_not_invalidate_rows_with_a_trailing_delimiter(ticket_importer):
    job = await ticket_importer.preview_file(f"{TICKET_HEADER}\n{TICKET_ROW};\nFin del listado\n")

    assert get_row_counts(job) == {"create": 1, "error": 1}
