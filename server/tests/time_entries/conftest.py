import pytest

from tests.support.http import read_json
from tests.support.staff import post_time_entry


@pytest.fixture
def post_entry(owner_client, employee_client, store):
    """A function with which the owner adds an entry for the employee."""

    async def post(**options):
        return await post_time_entry(
            owner_client, member=employee_client.member, store=store, **options
        )

    return post


@pytest.fixture
async def entry(post_entry):
    """The employee's entry of 15 January 2024, from 15:00 to 17:00 in Madrid."""
    return read_json(await post_entry())
