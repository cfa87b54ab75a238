import time
from datetime import timedelta
from functools import partial
from threading import Thread
from uuid import UUID

from celery.schedules import crontab
from celery.signals import worker_ready

from kilotill.auth import service as auth_service
from kilotill.core.jobs import enqueue_task, get_celery_app, run_service, send_heartbeats
from kilotill.core.metadata import load_metadata
from kilotill.imports import processing as import_processing
from kilotill.imports.scheduling import PROCESS_IMPORT_TASK
from kilotill.reconciliation import service as reconciliation_service
from kilotill.time_entries import flags as time_entry_flags

RESUME_INTERVAL_SECONDS = 30
STALL_TIMEOUT_SECONDS = 30

load_metadata()

app = get_celery_app()
app.conf.beat_schedule = {
    "purge_expired_tokens": {
        "task": "kilotill.worker.purge_expired_tokens",
        "schedule": crontab(minute=15),
    },
    "purge_expired_imports": {
        "task": "kilotill.worker.purge_expired_imports",
        "schedule": crontab(minute=45),
    },
    "notify_overdue_entries": {
        "task": "kilotill.worker.notify_overdue_entries",
        "schedule": crontab(minute="*/5"),
    },
    "log_discrepancies": {
        "task": "kilotill.worker.log_discrepancies",
        "schedule": crontab(hour=3, minute=0),
    },
    "resume_stalled_imports": {
        "task": "kilotill.worker.resume_stalled_imports",
        "schedule": RESUME_INTERVAL_SECONDS,
        "options": {"expires": RESUME_INTERVAL_SECONDS},
    },
}


@worker_ready.connect
def announce_worker(**_arguments: object) -> None:
    Thread(target=send_heartbeats, daemon=True).start()
    resume_stalled_imports.delay(timeout_seconds=0)


@app.task
def purge_expired_tokens() -> None:
    run_service(auth_service.purge_expired_tokens)


@app.task
def purge_expired_imports() -> None:
    run_service(import_processing.purge_expired_imports)


@app.task
def notify_overdue_entries() -> None:
    run_service(time_entry_flags.notify_overdue_entries)


@app.task
def log_discrepancies() -> None:
    run_service(reconciliation_service.log_discrepancies)


@app.task(name=PROCESS_IMPORT_TASK)
def process_import(job_id: str) -> None:
    has_next_step = run_service(partial(import_processing.start_attempt, job_id=UUID(job_id)))
    chunk_size = import_processing.MIN_CHUNK_SIZE
    while has_next_step:
        started_at = time.perf_counter()
        has_next_step = run_service(
            partial(import_processing.run_next_step, job_id=UUID(job_id), chunk_size=chunk_size)
        )
        chunk_size = import_processing.calculate_next_chunk_size(
            chunk_size, elapsed_seconds=time.perf_counter() - started_at
        )


@app.task
def resume_stalled_imports(timeout_seconds: int = STALL_TIMEOUT_SECONDS) -> None:
    """Enqueue the imports whose message was lost or whose worker died."""
    idle_period = timedelta(seconds=timeout_seconds)
    for job_id in run_service(
        partial(import_processing.list_stalled_job_ids, idle_period=idle_period)
    ):
        enqueue_task(PROCESS_IMPORT_TASK, str(job_id))
