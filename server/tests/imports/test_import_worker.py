from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select, text

from kilotill.core.database import open_transaction
from kilotill.imports import processing
from kilotill.scales.models import LatestScaleTicket
from tests.support.clock import advance_clock
from tests.support.http import get_json, get_results, post_json, read_json
from tests.support.imports import get_row_counts, post_import
from tests.support.servers import find_unused_port, run_api_process, run_module, wait_until

ITEM_FILE = "Name,Unit,Price\nHam,kg,9.50"
IS_BLOCKING_ANOTHER_CONNECTION = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def run_worker():
    return run_module(
        *("celery", "--quiet", "-A", "kilotill.worker", "worker", "--pool=solo"),
        *("--without-mingle", "--without-gossip"),
    )


async def wait_for_job(importer, job, predicate):
    async def is_satisfied():
        return predicate(await importer.get_job(job))

    await wait_until(is_satisfied)


async def get_availability(client):
    return (await get_json(client, "/imports/availability"))["isAvailable"]


async def test_worker_killed_in_the_middle_of_a_file_resumes_without_repeating(
    engine, owner_client, ticket_importer, store
):
    job = await ticket_importer.preview_file(
        "at,plu,weightKg,price,total\n" + "2026-03-14 10:30,101,0.750,12.00,9.00\n" * 1000
    )
    await post_json(owner_client, f"/imports/{job['id']}/confirm")
    async with open_transaction(engine) as db:
        await processing.run_next_step(db, job_id=UUID(job["id"]), chunk_size=100)

    async with open_transaction(engine) as db:
        # The worker waits for this row after it has written its chunk's sales.
        await db.execute(
            select(LatestScaleTicket)
            .where(LatestScaleTicket.store_id == UUID(store["id"]))
            .with_for_update()
        )
        async with run_worker() as worker:
            await wait_until(lambda: db.scalar(IS_BLOCKING_ANOTHER_CONNECTION))
            worker.kill()
    interrupted_job = await ticket_importer.get_job(job)
    async with run_worker():
        await wait_for_job(ticket_importer, job, lambda job: job["status"] == "applied")

    stock = await get_results(owner_client, "/stock", storeId=store["id"])
    assert (interrupted_job["status"], interrupted_job["appliedCount"]) == ("processing", 100)
    assert get_row_counts(await ticket_importer.get_job(job)) == {"create": 1000}
    assert {row["quantity"] for row in stock} == {"-750.000", "0.000"}


async def test_upload_accepted_without_redis_is_processed_later(owner_client, item_importer, store):
    async with run_api_process(REDIS_URL=f"redis://127.0.0.1:{find_unused_port()}") as client:
        client.headers["Authorization"] = owner_client.headers["Authorization"]
        assert not await get_availability(client)
        job = read_json(await post_import(client, ITEM_FILE, store=store))

    async with run_worker():
        await wait_for_job(item_importer, job, lambda job: job["status"] == "ready")
        assert await get_availability(owner_client)


async def test_imports_are_unavailable_without_a_worker(owner_client):
    assert not await get_availability(owner_client)


async def test_import_without_progress_counts_as_stalled(engine, item_importer):
    job_id = UUID((await item_importer.upload_file(ITEM_FILE))["id"])
    idle_period = timedelta(minutes=5)

    async with open_transaction(engine) as db:
        assert job_id not in await processing.list_stalled_job_ids(db, idle_period=idle_period)
        with advance_clock(minutes=6):
            assert job_id in await processing.list_stalled_job_ids(db, idle_period=idle_period)


async def test_import_fails_after_five_starts_without_progress(engine, item_importer):
    job = await item_importer.upload_file(ITEM_FILE)

    for _ in range(6):
        async with open_transaction(engine) as db:
            await processing.start_attempt(db, job_id=UUID(job["id"]))

    assert "couldn't finish" in (await item_importer.get_job(job))["failureMessage"]


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(0.01, 500), (0.6, 100), (9, 50)])
def test_chunk_size_follows_the_duration_of_the_last_step(elapsed_seconds, expected):
    assert processing.calculate_next_chunk_size(200, elapsed_seconds=elapsed_seconds) == expected


async def test_purge_keeps_an_upload_that_still_waits(engine, owner_client, item_importer):
    await item_importer.import_file(ITEM_FILE)
    waiting_job = await item_importer.upload_file(ITEM_FILE)

    with advance_clock(days=31):
        async with open_transaction(engine) as db:
            await processing.purge_expired_imports(db)

    assert [job["id"] for job in await get_results(owner_client, "/imports")] == [waiting_job["id"]]
