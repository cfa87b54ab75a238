from unittest.mock import Mock

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from tests.support.http import read_error
from tests.support.sales import list_sale_ids, post_sale


@pytest.fixture
def failing_commit(monkeypatch, store, item):
    async def fail_commit(_session):
        raise ConnectionResetError

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)


async def test_failed_commit_is_not_acknowledged(owner_client, store, item, failing_commit):
    response = await post_sale(owner_client, store=store, item=item)

    assert read_error(response) == (503, "database_unavailable")


async def test_failed_commit_stores_nothing(owner_client, store, item, failing_commit, monkeypatch):
    await post_sale(owner_client, store=store, item=item)

    monkeypatch.undo()
    assert await list_sale_ids(owner_client) == []


async def test_failed_commit_publishes_no_event(
    app, owner_client, store, item, failing_commit, monkeypatch
):
    publish_events = Mock()
    monkeypatch.setattr(app.state.event_bus, "publish_events", publish_events)

    await post_sale(owner_client, store=store, item=item)

    publish_events.assert_not_called()
