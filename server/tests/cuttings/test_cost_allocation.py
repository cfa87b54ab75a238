from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kilotill.cuttings.calculation import allocate_cost


@pytest.mark.parametrize(
    ("total_cost", "sales_values", "expected"),
    [
        ("600.00", ["600", "600"], ["300.00", "300.00"]),
        ("100.00", ["1", "1", "1"], ["33.34", "33.33", "33.33"]),
        ("1.00", ["1", "2"], ["0.33", "0.67"]),
        ("0.01", ["0.00001", "0.00002"], ["0.00", "0.01"]),
        ("0.00", ["5", "7"], ["0.00", "0.00"]),
    ],
)
def test_cost_is_shared_by_sales_value(total_cost, sales_values, expected):
    shares = allocate_cost(Decimal(total_cost), [Decimal(value) for value in sales_values])

    assert [str(share) for share in shares] == expected


@given(
    total_cost=st.decimals(min_value=0, max_value=10**12, places=2),
    sales_values=st.lists(
        st.decimals(min_value="0.00001", max_value=10**12, places=5), min_size=1, max_size=20
    ),
)
def test_shares_sum_to_the_cost(total_cost, sales_values):
    assert sum(allocate_cost(total_cost, sales_values)) == total_cost
