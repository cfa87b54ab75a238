import pytest
from sqlalchemy import event

from tests.support.openapi import ROUTES
from tests.support.tour import run_tour
from tests.support.tour.recording import Tour


@pytest.fixture
def tour(owner_client, engine):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    yield Tour(owner_client, engine=engine, get_query_count=lambda: len(statements))
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)


async def test_tour_calls_every_route(tour):
    await run_tour(tour)

    assert sorted(tour.calls) == sorted(ROUTES)


async def test_no_query_count_grows_with_the_number_of_rows(tour):
    await run_tour(tour, row_count=3)
    await run_tour(tour, row_count=3)
    initial_counts = {route: call.query_count for route, call in tour.calls.items()}

    await run_tour(tour, row_count=8)

    grown_counts = {
        route: (initial_counts[route], call.query_count)
        for route, call in tour.calls.items()
        if call.query_count > initial_counts[route]
    }
    assert grown_counts == {}
