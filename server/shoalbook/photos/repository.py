"""Stores photos. Every statement is restricted to one account."""

from uuid import UUID

from flask import Response, send_file
from sqlalchemy import func, select

from shoalbook.auth.accounts import load_account
from shoalbook.config import get_settings
from shoalbook.errors import ApiError
from shoalbook.extensions import db
from shoalbook.listings.repository import detach_photo, publish_change
from shoalbook.photos import storage
from shoalbook.photos.models import Photo
from shoalbook.photos.schemas import PhotoSize, RemotePhoto


def serialize_photo(photo: Photo) -> RemotePhoto:
    return RemotePhoto(remote_key=photo.key, photo_id=photo.photo_id, state=photo.state)


def find_photos(account_id: UUID) -> list[Photo]:
    statement = select(Photo).where(Photo.account_id == account_id).order_by(Photo.photo_id)
    return list(db.session.scalars(statement))


def find_photo(account_id: UUID, key: UUID) -> Photo | None:
    return db.session.scalar(select(Photo).where(Photo.account_id == account_id, Photo.key == key))


def add_photo(account_id: UUID, photo_id: UUID) -> Photo:
    max_count = get_settings().max_photos_per_account
    count = db.session.scalars(select(func.count()).where(Photo.account_id == account_id)).one()
    if count >= max_count:
        raise ApiError(409, "photo_quota_exceeded", f"account already has {max_count} photos")
    photo = Photo(account_id=account_id, photo_id=photo_id)
    db.session.add(photo)
    db.session.flush()
    return photo


def save_photo(account_id: UUID, photo_id: UUID, content: bytes) -> Photo:
    """Write the original, then commit its row. A repeat replaces only a failed photo."""
    load_account(account_id, lock=True)
    photo = db.session.scalar(
        select(Photo).where(Photo.account_id == account_id, Photo.photo_id == photo_id)
    )
    if photo is None or photo.state == "failed":
        photo = photo or add_photo(account_id, photo_id)
        photo.state, photo.attempt_count = "processing", 0
        storage.write_original(photo, content)
    db.session.commit()
    return photo


def delete_photo(account_id: UUID, key: UUID) -> None:
    load_account(account_id, lock=True)
    photo = find_photo(account_id, key)
    if photo is None:
        return
    db.session.delete(photo)
    changed_listings = detach_photo(account_id, key)
    db.session.commit()
    storage.delete_directory(storage.get_photo_directory(photo))
    for group_id, remote_listing_id in changed_listings:
        publish_change(account_id, group_id, remote_listing_id)


def send_photo(account_id: UUID, key: UUID, size: PhotoSize) -> Response:
    """Respond with a rendition. The original is never served."""
    photo = find_photo(account_id, key)
    if photo is None:
        raise ApiError(404, "not_found", f"account has no photo with key {key}")
    if photo.state != "ready":
        raise ApiError(409, "photo_not_ready", f"photo {key} has state {photo.state}")
    try:
        response = send_file(storage.get_rendition_path(photo, size), mimetype="image/jpeg")
    except FileNotFoundError as error:
        # A concurrent request deleted the photo after its row was read.
        raise ApiError(404, "not_found", f"photo {key} has no {size} file") from error
    response.headers["Cache-Control"] = "private, max-age=3600"
    return response
