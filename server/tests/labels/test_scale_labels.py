from decimal import Decimal

import pytest

from kilotill.labels.scale_labels import LabelLayout, LabelReading, read_scale_label
from tests.support.http import get_results, patch_json, read_error
from tests.support.items import create_item
from tests.support.labels import PRICE_LAYOUT, VECTORS, WEIGHT_LAYOUT, save_layouts
from tests.support.sales import build_line, build_sale, create_sale, post_sale, record_past_sales

LAYOUTS = [LabelLayout.model_validate(layout) for layout in VECTORS["layouts"].values()]
# PLU 12345 for 29.97.
PRICE_LABEL = "0212345029978"


@pytest.fixture
async def secreto(owner_client):
    await save_layouts(owner_client, WEIGHT_LAYOUT, PRICE_LAYOUT)
    return await create_item(owner_client, name="Secreto", plu=12345, price="24.90", cost="10.00")


@pytest.mark.parametrize("vector", VECTORS["labels"], ids=lambda vector: vector["name"])
def test_reading_matches_vector(vector):
    expected = vector["expectedReading"]

    assert read_scale_label(vector["barcode"], LAYOUTS) == LabelReading(
        plu=expected["plu"], value_type=expected["valueType"], value=Decimal(expected["value"])
    )


@pytest.mark.parametrize("vector", VECTORS["unreadable"], ids=lambda vector: vector["name"])
def test_unreadable_code_has_no_reading(vector):
    assert read_scale_label(vector["barcode"], LAYOUTS) is None


@pytest.mark.parametrize("vector", VECTORS["labels"], ids=lambda vector: vector["name"])
async def test_label_sale_total_matches_vector(owner_client, store, vector):
    await save_layouts(owner_client, *VECTORS["layouts"].values())
    item = await create_item(owner_client, plu=vector["expectedReading"]["plu"], **vector["item"])
    line = build_line(item, vector["expectedQuantity"], labelBarcode=vector["barcode"])

    sale = await create_sale(owner_client, store=store, lines=[line])

    assert sale["total"] == vector["expectedTotal"]


async def test_profit_uses_the_printed_total(owner_client, store, secreto):
    line = build_line(secreto, "1.204", labelBarcode=PRICE_LABEL)

    sale = await create_sale(owner_client, store=store, lines=[line])

    assert (sale["lines"][0]["lineTotal"], sale["grossProfit"]) == ("29.97", "17.93")


async def test_upc_a_label_is_padded(owner_client, store, secreto):
    line = build_line(secreto, "1.204", labelBarcode=PRICE_LABEL[1:])

    assert (await create_sale(owner_client, store=store, lines=[line]))["total"] == "29.97"


async def test_queued_label_keeps_its_total_after_repricing(owner_client, store, secreto):
    body = build_sale(store=store, lines=[build_line(secreto, "1.204", labelBarcode=PRICE_LABEL)])
    await patch_json(owner_client, f"/items/{secreto['id']}", price="27.00")

    [sale] = await record_past_sales(owner_client, bodies=[body], occurred_at="2026-03-02T10:00Z")

    assert sale.total == Decimal("29.97")


@pytest.mark.parametrize(
    ("quantity", "barcode"),
    [
        pytest.param("2.000", PRICE_LABEL, id="weight not implied by the total"),
        pytest.param("2.000", "2112345027500", id="weight other than the printed one"),
        pytest.param("2.750", "2100001027506", id="PLU of another item"),
        pytest.param("1.204", "0212345029979", id="wrong check digit"),
        pytest.param("6.870", "2811111068708", id="prefix without a layout"),
    ],
)
async def test_mismatched_label_is_refused(owner_client, store, secreto, quantity, barcode):
    line = build_line(secreto, quantity, labelBarcode=barcode)

    response = await post_sale(owner_client, store=store, lines=[line])

    assert read_error(response) == (422, "label_mismatch")
    assert await get_results(owner_client, "/sales") == []


async def test_label_at_another_unit_price_is_refused(owner_client, store, secreto):
    line = build_line(secreto, "2.997", price="10.00", labelBarcode=PRICE_LABEL)

    response = await post_sale(owner_client, store=store, lines=[line])

    assert read_error(response) == (422, "price_changed")
