import pytest

from tests.support.items import create_item
from tests.support.reports import (
    MARCH,
    create_sale_at,
    get_export_rows,
    get_export_text,
    pick_fields,
)
from tests.support.sales import build_line, build_sale, record_past_sales, void_sale

INSTANT = "2026-03-02T10:15+01:00"


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        (
            "en",
            "\ufeffDate,Store,First ticket,Last ticket,Tax rate (%),Base,Tax,Total\r\n"
            "2026-03-02,Market Hall,1,1,5.5,1.18,0.07,1.25\r\n"
            "2026-03-02,Market Hall,1,1,22,23.69,5.21,28.90\r\n",
        ),
        (
            "es",
            "\ufeffFecha;Tienda;Primer ticket;Último ticket;Tipo de impuesto (%);"
            "Base imponible;Cuota;Total\r\n"
            "2026-03-02;Market Hall;1;1;5,5;1,18;0,07;1,25\r\n"
            "2026-03-02;Market Hall;1;1;22;23,69;5,21;28,90\r\n",
        ),
    ],
    ids=["en", "es"],
)
async def test_sales_export_follows_the_language(owner_client, store, language, expected):
    lines = [
        build_line(await create_item(owner_client, price=price, taxRate=rate), "1")
        for price, rate in [("28.90", "22"), ("1.25", "5.5")]
    ]
    await create_sale_at(owner_client, INSTANT, store=store, lines=lines)

    assert await get_export_text(owner_client, "sales", language=language) == expected


async def test_export_is_a_csv_attachment(owner_client):
    response = await owner_client.get("/exports/sales", params=MARCH)

    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    assert response.headers["content-disposition"] == 'attachment; filename="sales.csv"'


async def test_ticket_tax_is_rounded_once_per_rate(owner_client, store):
    lines = [
        build_line(await create_item(owner_client, price=price, taxRate="21"), quantity)
        for quantity, price in [("2", "3.15"), ("1", "3.60"), ("1", "0.05")]
    ]
    await create_sale_at(owner_client, INSTANT, store=store, lines=lines)

    rows = await get_export_rows(owner_client, "tickets")

    assert pick_fields(rows, "Date", "Employee", "Payment method", "Base", "Tax", "Total") == [
        ("2026-03-02 10:15", "Ana", "Card", "8.22", "1.73", "9.95")
    ]


async def test_voided_ticket_is_listed_outside_the_totals(owner_client, store, item):
    sale = await create_sale_at(owner_client, INSTANT, store=store, item=item)
    await void_sale(owner_client, sale=sale)

    rows = await get_export_rows(owner_client, "tickets")

    assert pick_fields(rows, "Status", "Tax", "Total", "Voided total", "Void reason") == [
        ("Voided", "", "", "9.00", "Wrong item")
    ]


async def test_export_of_several_chunks_has_every_row_in_order(
    owner_client, store, item, monkeypatch
):
    monkeypatch.setattr("kilotill.exports.writer.CHUNK_ROW_COUNT", 2)
    monkeypatch.setattr("kilotill.exports.writer.CHUNK_BYTES", 50)
    bodies = [build_sale(store=store, item=item) for _ in range(5)]
    await record_past_sales(owner_client, bodies=bodies, occurred_at=INSTANT)

    rows = await get_export_rows(owner_client, "tickets")

    assert [row["Ticket"] for row in rows] == ["1", "2", "3", "4", "5"]


async def test_spanish_ticket_row_localizes_numbers_but_not_text(owner_client, store):
    item = await create_item(owner_client, price="1.25", taxRate="5.5")
    sale = await create_sale_at(owner_client, INSTANT, store=store, lines=[build_line(item, "1")])
    await owner_client.post(f"/sales/{sale['id']}/void", json={"reason": "-0.5 kg; mal"})

    text = await get_export_text(owner_client, "tickets", language="es")

    assert text.splitlines()[1] == (
        "2026-03-02 10:15;Market Hall;1;Anulado;Mostrador;Ana;;;Tarjeta;"
        '5,5;;;;1,25;"\'-0.5 kg; mal"'
    )
