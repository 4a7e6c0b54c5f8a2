"""The media directory: `<account id>/<photo key>/{original,full.jpg,thumbnail.jpg}`."""

import os
import shutil
from contextlib import suppress
from pathlib import Path
from uuid import UUID, uuid4

from shoalbook.config import get_settings
from shoalbook.errors import StorageError
from shoalbook.photos.models import Photo
from shoalbook.photos.schemas import PhotoSize


def get_account_directory(account_id: UUID) -> Path:
    return get_settings().media_directory / str(account_id)


def get_photo_directory(photo: Photo) -> Path:
    return get_account_directory(photo.account_id) / str(photo.key)


def get_original_path(photo: Photo) -> Path:
    return get_photo_directory(photo) / "original"


def get_rendition_path(photo: Photo, size: PhotoSize) -> Path:
    return get_photo_directory(photo) / f"{size}.jpg"


def write_atomically(path: Path, content: bytes) -> None:
    """Write so that a crash leaves either the whole content at `path` or no change."""
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def write_original(photo: Photo, content: bytes) -> None:
    try:
        get_photo_directory(photo).mkdir(parents=True, exist_ok=True)
        write_atomically(get_original_path(photo), content)
    except OSError as error:
        raise StorageError(str(error)) from error


def delete_directory(directory: Path) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(directory)


def delete_account_files(account_id: UUID) -> None:
    delete_directory(get_account_directory(account_id))
