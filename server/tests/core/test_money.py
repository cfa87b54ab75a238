import json
from decimal import Decimal

import pytest

from dev.environment import ROOT_DIRECTORY
from kilotill.core.currency import format_money, set_message_currency
from kilotill.core.money import calculate_line_total
from tests.support.items import create_item
from tests.support.sales import build_line, create_sale

VECTORS = json.loads((ROOT_DIRECTORY / "test-vectors" / "money.json").read_text())


@pytest.mark.parametrize("vector", VECTORS["lineTotals"], ids=lambda vector: vector["name"])
def test_line_total_matches_vector(vector):
    total = calculate_line_total(Decimal(vector["quantity"]), Decimal(vector["price"]))

    assert str(total) == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["formattedAmounts"])
def test_formatted_amount_matches_vector(vector):
    set_message_currency(vector["currency"])

    assert format_money(Decimal(vector["amount"]), vector["language"]) == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["documents"], ids=lambda vector: vector["name"])
async def test_sale_totals_match_vector(owner_client, store, vector):
    lines = []
    for line in vector["lines"]:
        item = await create_item(owner_client, price=line["price"], taxRate=line["taxRate"])
        lines.append(build_line(item, line["quantity"]))

    sale = await create_sale(owner_client, store=store, lines=lines)

    assert (sale["total"], sale["taxes"]) == (vector["expectedTotal"], vector["expectedTaxes"])
