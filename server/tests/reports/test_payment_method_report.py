import pytest

from tests.support.http import get_results
from tests.support.items import create_item
from tests.support.reports import build_range, get_report, pick_fields, record_scale_session
from tests.support.sales import void_sale


@pytest.fixture(autouse=True)
async def two_day_session(owner_client, store):
    """Tickets of 12.00 on 2 March and 24.00 on 3 March, of which 20.00 was paid by card."""
    await create_item(owner_client, plu=1)
    record = {"storeId": store["id"], "plu": 1, "price": "12.00", "terminalRef": "Scale 1"}
    await record_scale_session(
        owner_client,
        store=store,
        start="2026-03-02T08:00+01:00",
        end="2026-03-03T20:00+01:00",
        records=[
            {**record, "weightKg": "1.000", "total": "12.00", "at": "2026-03-02T10:00:00+01:00"},
            {**record, "weightKg": "2.000", "total": "24.00", "at": "2026-03-03T10:00:00+01:00"},
        ],
        card_amount="20.00",
    )


async def test_declared_card_amount_is_reported_as_card(owner_client):
    report = await get_report(owner_client, "payment-methods")

    assert pick_fields(report["rows"], "method", "salesTotal", "sharePercent") == [
        ("cash", "16.00", "44.4"),
        ("card", "20.00", "55.6"),
        ("account", "0.00", "0.0"),
    ]
    assert report["totals"] == {"salesTotal": "36.00", "scaleCardTotal": "20.00"}


@pytest.mark.parametrize(
    ("day", "expected"), [("2026-03-02", ["5.33", "6.67"]), ("2026-03-03", ["10.67", "13.33"])]
)
async def test_card_amount_is_shared_between_the_days_of_a_session(owner_client, day, expected):
    report = await get_report(owner_client, "payment-methods", build_range(day))

    assert [row["salesTotal"] for row in report["rows"][:2]] == expected


async def test_card_amount_never_exceeds_the_tickets_left_after_a_void(owner_client):
    latest_sale = (await get_results(owner_client, "/sales"))[0]
    await void_sale(owner_client, sale=latest_sale, isCashRefunded=False)

    report = await get_report(owner_client, "payment-methods")

    assert [row["salesTotal"] for row in report["rows"][:2]] == ["0.00", "12.00"]
