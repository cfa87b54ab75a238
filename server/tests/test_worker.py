import asyncio

import pytest
from sqlalchemy import func, select

from kilotill.auth.models import AuthUser, RefreshToken
from kilotill.auth.service import purge_expired_tokens
from kilotill.core.database import open_transaction
from kilotill.members.models import Member
from tests.support.accounts import invite_member, register_owner
from tests.support.clock import set_clock
from tests.support.http import post_json
from tests.support.servers import run_module, wait_until


async def count_refresh_tokens(client):
    async with open_transaction(client.app.state.engine) as db:
        return await db.scalar(
            select(func.count()).where(RefreshToken.member_id == client.member["id"])
        )


@pytest.fixture
def celery_app(app):
    from kilotill import worker  # Reads the test settings on import.

    return worker.app


async def test_every_scheduled_task_is_registered_and_succeeds(celery_app):
    states = {}
    for name, entry in celery_app.conf.beat_schedule.items():
        # A task starts an event loop of its own.
        result = await asyncio.to_thread(celery_app.tasks[entry["task"]].apply, throw=True)
        states[name] = result.state

    assert states == {
        "log_discrepancies": "SUCCESS",
        "notify_overdue_entries": "SUCCESS",
        "purge_expired_imports": "SUCCESS",
        "purge_expired_tokens": "SUCCESS",
        "resume_stalled_imports": "SUCCESS",
    }


async def test_worker_runs_the_scheduled_purge_of_expired_tokens(app, celery_app):
    with set_clock("2020-01-01T00:00:00Z"):
        client = await register_owner(app)
    task_name = celery_app.conf.beat_schedule["purge_expired_tokens"]["task"]

    async def is_purged():
        return await count_refresh_tokens(client) == 0

    async with run_module("celery", "--quiet", "-A", "kilotill.worker", "worker", "--pool=solo"):
        await asyncio.to_thread(celery_app.send_task, task_name)
        await wait_until(is_purged)

    assert await count_refresh_tokens(client) == 0


async def test_purge_keeps_a_valid_token(engine, owner_client):
    async with open_transaction(engine) as db:
        await purge_expired_tokens(db)

    assert await count_refresh_tokens(owner_client) == 1


async def test_purge_removes_only_expired_invite_codes(engine, owner_client):
    with set_clock("2020-01-01T00:00:00Z"):
        await invite_member(owner_client)
    member = await invite_member(owner_client)

    async with open_transaction(engine) as db:
        await purge_expired_tokens(db)
        codes = await db.scalars(
            select(Member.invite_code).where(Member.business_id == member["businessId"])
        )

    assert set(codes) == {None, member["inviteCode"]}


async def test_purge_removes_an_expired_reset_code(engine, owner_client, employee_client):
    with set_clock("2020-01-01T00:00:00Z"):
        await post_json(owner_client, f"/members/{employee_client.member['id']}/reset-code")

    async with open_transaction(engine) as db:
        await purge_expired_tokens(db)
        user = await db.scalar(select(AuthUser).where(AuthUser.email == employee_client.email))

    assert user.reset_code_hash is None
