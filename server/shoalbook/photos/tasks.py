"""Processes uploads. The `photos` table is the durable queue; a Redis message only starts a job."""

import logging
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import func, update
from sqlalchemy.exc import OperationalError

from shoalbook.extensions import db, get_celery
from shoalbook.live import publish_event
from shoalbook.photos import storage
from shoalbook.photos.images import DECODE_ERRORS, create_renditions
from shoalbook.photos.models import Photo, PhotoState
from shoalbook.photos.repository import serialize_photo

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 8


def enqueue_photo(key: UUID) -> None:
    get_celery().send_task(process_photo.name, args=[str(key)])


def update_pending_photo(key: str, **values: object) -> Photo | None:
    """Commit `values`, or return None if the photo is already processed or deleted."""
    photo = db.session.scalar(
        update(Photo)
        .where(Photo.key == key, Photo.state == "processing")
        .values(**values)
        .returning(Photo)
        .execution_options(populate_existing=True)
    )
    db.session.commit()
    return photo


def write_renditions(photo: Photo) -> PhotoState:
    """Return the photo's next state. A storage error propagates, so that the job is retried."""
    content = storage.get_original_path(photo).read_bytes()
    try:
        renditions = create_renditions(content)
    except DECODE_ERRORS:
        logger.exception("photo %s cannot be decoded", photo.key)
        return "failed"
    for size, rendition in renditions.items():
        storage.write_atomically(storage.get_rendition_path(photo, size), rendition)
    return "ready"


@shared_task(
    autoretry_for=(OSError, OperationalError), retry_backoff=True, max_retries=MAX_ATTEMPT_COUNT
)
def process_photo(key: str) -> None:
    """Idempotent. The attempt count stops a photo that crashes the worker every time."""
    photo = update_pending_photo(key, attempt_count=Photo.attempt_count + 1)
    if photo is None:
        return
    state = write_renditions(photo) if photo.attempt_count <= MAX_ATTEMPT_COUNT else "failed"
    photo = update_pending_photo(key, state=state)
    if photo is not None:
        storage.get_original_path(photo).unlink(missing_ok=True)
        publish_event(photo.account_id, "photoProcessed", serialize_photo(photo))


@shared_task
def requeue_photos(min_age_seconds: int) -> None:
    """Restart the jobs that a killed worker or a Redis restart lost."""
    keys = db.session.scalars(
        update(Photo)
        .where(Photo.state == "processing")
        .where(Photo.queued_at <= func.now() - timedelta(seconds=min_age_seconds))
        .values(queued_at=func.now())
        .returning(Photo.key)
    ).all()
    db.session.commit()
    for key in keys:
        enqueue_photo(key)
