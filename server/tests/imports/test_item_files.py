import pytest

from tests.support.imports import build_workbook, get_row_counts

CLEAN_FILE = (
    "Name,Category,Unit,Price,Cost,Tax rate,Barcode,PLU,Minimum stock,Stock\n"
    "Jamón añejo,Charcutería,kg,1250.50,7.00,10,,101,2,1.250\n"
    "Sauce,Pantry,unit,2.21,1.15,21,0050000463916,,0,30\n"
)
SEMICOLON_FILE = CLEAN_FILE.replace(",", ";").replace(".", ",")
HEADER, *ROWS = CLEAN_FILE.splitlines()
EXPECTED_LINES = [
    "Jamón añejo,Charcutería,kg,1250.50,7.00,10,,101,2,1.25",
    "Sauce,Pantry,unit,2.21,1.15,21,0050000463916,,0,30",
]
VARIANTS = {
    "clean": CLEAN_FILE,
    "byte order mark": CLEAN_FILE.encode("utf-8-sig"),
    "windows-1252": SEMICOLON_FILE.replace("\n", "\r\n").encode("cp1252"),
    "utf-16 with tabs": CLEAN_FILE.replace(",", "\t").encode("utf-16"),
    "carriage returns": CLEAN_FILE.replace("\n", "\r"),
    "title and blank rows": "sep=;\nItems, by name, 2027\n\n" + SEMICOLON_FILE + ";;;\n\n",
    "upper-case header": "\n".join([HEADER.upper(), *ROWS]),
    "repeated header": "\n".join([HEADER, ROWS[0], HEADER, ROWS[1]]),
    "trailing delimiters": "\n".join([HEADER, *(f"{row}," for row in ROWS)]),
    "padding": CLEAN_FILE.replace(",", " ,\u00a0"),
    "formatted numbers": SEMICOLON_FILE.replace("1250,50", "1.250,50 €").replace(";21;", ";21%;"),
    "quoted thousands": CLEAN_FILE.replace("1250.50", '"$1,250.50"'),
    "exponent": CLEAN_FILE.replace("1250.50", "1.25050E+03"),
    "stock in grams": CLEAN_FILE.replace("1.250", "1250 g"),
    "barcode as a formula": CLEAN_FILE.replace("0050000463916", '="050000463916"'),
    "null markers": CLEAN_FILE.replace(",,", ",N/A,"),
    "workbook": build_workbook(
        [
            ["Price list"],
            HEADER.split(","),
            ["Jamón añejo", "Charcutería", "kg", 1250.5, 7, 0.1, None, 101, 2, 1.25],
            ["Sauce", "Pantry", "unit", 2.21, 1.1 + 0.05, 21, 50000463916, None, 0, 30],
        ],
        number_formats={"F3": "0%", "G4": "0" * 13, "H3": "0.00"},
    ),
}


@pytest.mark.parametrize("variant", VARIANTS)
async def test_variant_gives_the_clean_files_result(item_importer, variant):
    job = await item_importer.import_file(VARIANTS[variant])

    assert get_row_counts(job) == {"create": 2}
    assert await item_importer.list_item_lines() == EXPECTED_LINES


@pytest.mark.parametrize(
    "content",
    [
        "Handle,SKU,Name,Category,Description,Sold by weight,Cost,Barcode,Price [Depot],"
        "Price [Market Hall],In stock [Market Hall],Low stock [Market Hall]\n"
        "mince,10001,Mince,Beef,Lean,Y,7.00,8437000010012,9.00,12.00,4.5,2",
        "REF,Nombre,Categoria,Vendido por peso,Coste,Codigo de barras,Precio [Centro],"
        "En inventario [Centro],Existencias bajas [Centro]\n"
        "10001,Mince,Beef,Y,7.00,8437000010012,12.00,4.5,2",
        "Token,Item Name,Variation Name,SKU,Categories,Reporting Category,GTIN,Price,"
        "Default Unit Cost,Current Quantity Old Market Hall,Current Quantity Market Hall,"
        "New Quantity Market Hall,Stock Alert Count Market Hall\n"
        "X,Mince,Regular,10001,Meat,Beef,8437000010012,12.00,7.00,9,4.5,,2",
    ],
    ids=["Loyverse", "Loyverse in Spanish", "Square"],
)
async def test_columns_of_other_systems_need_no_mapping(item_importer, content):
    await item_importer.import_file(content)

    assert await item_importer.list_item_lines() == [
        "Mince,Beef,kg,12.00,7.00,10,8437000010012,10001,2,4.5"
    ]


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
async def test_short_file_with_a_euro_sign_keeps_its_text(item_importer, encoding):
    job = await item_importer.preview_file(
        "Name;Price\n€ Café;0.92\n".encode(encoding), defaultUnit="kg"
    )

    assert [row["title"] for row in await item_importer.list_rows(job)] == ["€ Café"]


async def test_square_variation_becomes_an_item_without_its_text_sku(item_importer):
    job = await item_importer.import_file("Item Name,Variation Name,SKU,Price\nPie,Large,P-1,4.50")

    assert get_row_counts(job) == {"create": 1, "warning": 1}
    assert await item_importer.list_item_lines() == [
        "Pie (Large),Uncategorised,unit,4.50,0.00,10,,,0,0"
    ]


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("Ham,kg,variable,,", "Row 3, column Price, “variable”: Enter a number."),
        ("Ham,kg,1.00,4.80001E+12,", "Row 3, column Barcode, “4.80001E+12”: The spreadsheet dam"),
        ("Ham,kg,(1.00),,", "Row 3, column Price, “(1.00)”: Enter 0.01 or more."),
        ("Ham,kg,1.005,,", "Row 3, column Price, “1.005”: Use at most 2 decimals."),
        ("Ham,lb,1.00,,", "Row 3, column Unit, “lb”: Write kg or unit."),
        ("Ham,kg,1.00,,0.21", "Row 3, column VAT, “0.21”: Write the rate as a percentage"),
        (",kg,1.00,,", "Row 3, column Name: This is required."),
        ("#REF!,kg,1.00,,", "Row 3, column Name, “#REF!”: This text has damaged characters"),
        ("Ham,kg,12,50,,", "Row 3 has more cells than the header."),
        ("Ham,kg,,,", "A new item needs a price."),
        ("Ham,,1.00,,", "A new item needs a unit"),
        ("MINCE,kg,1.00,,", "Row 2 already has this item"),
        ("Total,,12.00,,", "Row 3, column Name, “Total”: This is a totals row"),
    ],
)
async def test_invalid_row_fails_alone_and_names_the_cause(item_importer, row, expected):
    job = await item_importer.preview_file(f"Name,Unit,Price,Barcode,VAT\nMince,kg,12.00,,\n{row}")

    [error_row] = await item_importer.list_rows(job, action="error")
    assert get_row_counts(job) == {"create": 1, "error": 1}
    assert error_row["messages"][0].startswith(expected)


@pytest.mark.parametrize(
    ("content", "question", "mapping", "expected"),
    [
        ("Name,Price\nHam,12.00", "defaultUnit", {"defaultUnit": "kg"}, "12.00"),
        ("Name,Unit,Price\nHam,kg,1250", "moneyUnit", {"moneyUnit": "cents"}, "12.50"),
        ("Name;Unit;Price\nHam;kg;1.250", "decimalSeparator", {"decimalSeparator": "."}, "1.25"),
        ("Name,Unit,Tarif\nHam,kg,3.50", "columns.price", {"columns": {"price": 2}}, "3.50"),
        (
            "Name,Unit,Price [A],Price [B]\nHam,kg,1.00,2.00",
            "columns.price",
            {"columns": {"price": 3}},
            "2.00",
        ),
    ],
)
async def test_ambiguous_file_is_asked_about(item_importer, content, question, mapping, expected):
    unanswered_job = await item_importer.preview_file(content)
    answered_job = await item_importer.preview_file(content, **mapping)

    [row] = await item_importer.list_rows(answered_job)
    assert (list(unanswered_job["questions"]), get_row_counts(unanswered_job)) == ([question], {})
    assert (row["record"]["price"], row["record"]["unit"]) == (expected, "kg")


async def test_file_without_a_header_keeps_its_first_row(item_importer):
    job = await item_importer.preview_file(
        "Ham;kg;3,50\nPie;unit;1,00", columns={"name": 0, "unit": 1, "price": 2}
    )

    assert get_row_counts(job) == {"create": 2}


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"", "This file has no rows"),
        (HEADER, "This file has no rows"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(100), "This isn't a readable CSV or XLSX"),
        ('Name,Price\n"Ham,1.00\nPie,2.00', "Row 2 has a misplaced quotation mark"),
        (build_workbook(*[[["Name", "Price"], ["Ham", 1]]] * 2), "Several sheets could be"),
    ],
    ids=["empty", "only a header", "xls", "open quote", "two sheets"],
)
async def test_unreadable_file_fails_with_its_cause(item_importer, content, expected):
    job = await item_importer.preview_file(content)

    assert job["status"] == "failed"
    assert job["failureMessage"].startswith(expected)
