from celery import Celery
from celery.schedules import crontab

from kilotill.auth import service as auth_service
from kilotill.core.jobs import run_service
from kilotill.core.metadata import load_metadata
from kilotill.core.settings import get_settings

load_metadata()

app = Celery("kilotill", broker=get_settings().redis_url)
app.conf.update(
    task_default_queue=get_settings().task_queue,
    task_ignore_result=True,
    # Every task is idempotent, so one that a dying worker interrupts is delivered again.
    task_acks_late=True,
    task_reject_on_worker_lost=True,
    broker_connection_max_retries=None,
    beat_schedule={
        "purge_expired_tokens": {
            "task": "kilotill.worker.purge_expired_tokens",
            "schedule": crontab(minute=15),
        },
    },
)


@app.task
def purge_expired_tokens() -> None:
    run_service(auth_service.purge_expired_tokens)
