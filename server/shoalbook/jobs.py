"""Configures Celery for an application."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from shoalbook.auth.tasks import delete_expired_credentials
from shoalbook.config import DEPENDENCY_TIMEOUT_SECONDS, Settings
from shoalbook.photos.tasks import requeue_photos

JOB_TIMEOUT_SECONDS = 120


def init_jobs(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=str(settings.redis_url),
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:jobs:",
            "socket_connect_timeout": DEPENDENCY_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        task_publish_retry_policy={"max_retries": 1},
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_time_limit=JOB_TIMEOUT_SECONDS,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        beat_schedule={
            "requeue-photos": {"task": requeue_photos.name, "schedule": 60, "args": [300]},
            "delete-expired": {"task": delete_expired_credentials.name, "schedule": 3600},
        },
    )
    app.extensions["celery"] = celery
