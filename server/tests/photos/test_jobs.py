import os
from unittest.mock import DEFAULT, Mock

import pytest
from sqlalchemy import select, update

from shoalbook.photos import storage, tasks
from shoalbook.photos.models import Photo
from shoalbook.photos.tasks import MAX_ATTEMPT_COUNT, process_photo, requeue_photos
from tests.support.network import wait_until
from tests.support.payloads import encode_image, upload_photo
from tests.support.processes import run_worker


@pytest.fixture
def photo(client, auth_headers):
    return upload_photo(client, auth_headers).json


@pytest.fixture
def original_path(photo, settings):
    (path,) = settings.media_directory.glob("*/*/original")
    return path


@pytest.fixture
def get_column(engine):
    def get(column):
        with engine.connect() as connection:
            return connection.scalar(select(column))

    return get


def test_job_replaces_the_original_with_renditions(photo, original_path, run_task):
    run_task(process_photo, photo["remoteKey"])

    assert {path.name for path in original_path.parent.iterdir()} == {"full.jpg", "thumbnail.jpg"}


def test_duplicate_job_changes_nothing(photo, run_task, get_column):
    for _ in range(2):
        run_task(process_photo, photo["remoteKey"])

    assert (get_column(Photo.state), get_column(Photo.attempt_count)) == ("ready", 1)


def test_job_retries_after_a_storage_error(photo, run_task, get_column, monkeypatch):
    write = Mock(
        wraps=storage.write_atomically, side_effect=[OSError("disk full"), DEFAULT, DEFAULT]
    )
    monkeypatch.setattr(storage, "write_atomically", write)

    run_task(process_photo, photo["remoteKey"])

    assert (get_column(Photo.state), get_column(Photo.attempt_count)) == ("ready", 2)


def test_job_stops_at_the_attempt_limit(photo, run_task, get_column, engine):
    with engine.begin() as connection:
        connection.execute(update(Photo).values(attempt_count=MAX_ATTEMPT_COUNT))

    run_task(process_photo, photo["remoteKey"])

    assert get_column(Photo.state) == "failed"


def test_failed_photo_can_be_uploaded_again(
    client, auth_headers, photo, original_path, run_task, get_column
):
    original_path.write_bytes(b"undecodable")
    run_task(process_photo, photo["remoteKey"])
    assert get_column(Photo.state) == "failed"

    upload_photo(client, auth_headers, photo_id=photo["photoId"])
    run_task(process_photo, photo["remoteKey"])

    assert get_column(Photo.state) == "ready"


def test_job_of_a_deleted_account_writes_nothing(client, auth_headers, photo, run_task, settings):
    client.delete("/account", headers=auth_headers)

    run_task(process_photo, photo["remoteKey"])

    assert list(settings.media_directory.iterdir()) == []


@pytest.mark.parametrize(("min_age_seconds", "expected_count"), [(0, 1), (300, 0)])
def test_only_stale_pending_photos_are_requeued(
    photo, create_photo, run_task, monkeypatch, min_age_seconds, expected_count
):
    create_photo()
    monkeypatch.setattr(tasks, "enqueue_photo", enqueue := Mock())

    run_task(requeue_photos, min_age_seconds)

    assert enqueue.call_count == expected_count


def test_worker_killed_during_a_job_loses_no_photo(
    client, auth_headers, photo, original_path, settings, get_column
):
    # Opening a FIFO blocks, which holds the first worker inside the job.
    original_path.unlink()
    os.mkfifo(original_path)
    with run_worker(settings):
        wait_until(lambda: get_column(Photo.attempt_count) == 1)
    storage.write_atomically(original_path, encode_image())

    with run_worker(settings):
        wait_until(lambda: get_column(Photo.state) != "processing")

    assert client.get(f"/photos/{photo['remoteKey']}", headers=auth_headers).status_code == 200
