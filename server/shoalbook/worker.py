"""The worker's entry point: `celery --app shoalbook.worker worker`."""

from celery import Celery
from celery.signals import worker_ready

from shoalbook.app import create_app
from shoalbook.photos.tasks import requeue_photos

celery: Celery = create_app().extensions["celery"]
celery.set_default()


@worker_ready.connect
def resume_pending_photos(**_details: object) -> None:
    requeue_photos.delay(0)
