from fastapi import BackgroundTasks

from kilotill.core.jobs import enqueue_task
from kilotill.imports.models import ImportJob

PROCESS_IMPORT_TASK = "kilotill.worker.process_import"


def schedule_processing(background_tasks: BackgroundTasks, job: ImportJob) -> None:
    """Enqueue the job after the request's commit. If that fails, the worker finds it later."""
    background_tasks.add_task(enqueue_task, PROCESS_IMPORT_TASK, str(job.id))
