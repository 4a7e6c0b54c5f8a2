"""Stores listings. Every statement is restricted to one account."""

from typing import Any
from uuid import UUID

from sqlalchemy import any_, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from shoalbook.auth.accounts import load_account
from shoalbook.config import get_settings
from shoalbook.errors import ApiError
from shoalbook.extensions import db, execute_statement
from shoalbook.listings import schemas
from shoalbook.listings.models import Listing
from shoalbook.live import publish_event
from shoalbook.photos.models import Photo

# Built once, because every sale runs it.
# It matches nothing for a new group or a foreign photo key.
UPDATE_LISTING = (
    update(Listing)
    .where(
        Listing.account_id == bindparam("owner_id"),
        Listing.group_id == bindparam("target_group_id"),
        select(func.count())
        .where(Photo.account_id == bindparam("owner_id"))
        .where(Photo.key == any_(bindparam("required_keys", type_=Listing.photo_keys.type)))
        .scalar_subquery()
        == bindparam("required_key_count"),
    )
    .values(updated_at=func.now())
    .returning(Listing.remote_listing_id, Listing.updated_at)
)


def find_listings(account_id: UUID) -> list[Listing]:
    statement = select(Listing).where(Listing.account_id == account_id).order_by(Listing.group_id)
    return list(db.session.scalars(statement))


def save_listing(
    account_id: UUID, group_id: UUID, content: schemas.ListingInput
) -> schemas.Listing:
    """Create or replace the group's listing."""
    photo_keys = list(dict.fromkeys(content.photo_keys))
    values = content.model_dump() | {"photo_keys": photo_keys}
    conditions = {
        "owner_id": account_id,
        "target_group_id": group_id,
        "required_keys": photo_keys,
        "required_key_count": len(photo_keys),
    }
    row = execute_statement(UPDATE_LISTING, values | conditions)
    remote_listing_id, updated_at = row or insert_listing(account_id, group_id, values)
    publish_change(account_id, group_id, remote_listing_id)
    return schemas.Listing(
        **values, group_id=group_id, remote_listing_id=remote_listing_id, updated_at=updated_at
    )


def insert_listing(account_id: UUID, group_id: UUID, values: dict[str, Any]) -> tuple[Any, ...]:
    """Insert under the account's lock, so that concurrent requests cannot exceed the quota."""
    load_account(account_id, lock=True)
    validate_photo_keys(account_id, values["photo_keys"])
    max_count = get_settings().max_listings_per_account
    other_count = db.session.scalars(
        select(func.count()).where(Listing.account_id == account_id, Listing.group_id != group_id)
    ).one()
    if other_count >= max_count:
        raise ApiError(409, "listing_quota_exceeded", f"account already has {max_count} listings")
    row = db.session.execute(
        insert(Listing)
        .values(account_id=account_id, group_id=group_id, **values)
        .on_conflict_do_update(
            index_elements=["account_id", "group_id"], set_=values | {"updated_at": func.now()}
        )
        .returning(Listing.remote_listing_id, Listing.updated_at)
    ).one()
    db.session.commit()
    return tuple(row)


def validate_photo_keys(account_id: UUID, photo_keys: list[UUID]) -> None:
    own_keys = db.session.scalars(
        select(Photo.key).where(Photo.account_id == account_id, Photo.key.in_(photo_keys))
    )
    if unknown_keys := set(photo_keys) - set(own_keys):
        key_list = ", ".join(sorted(map(str, unknown_keys)))
        raise ApiError(422, "photo_key_unknown", f"account has no photo with key {key_list}")


def delete_listing(account_id: UUID, remote_listing_id: UUID) -> None:
    group_id = db.session.scalar(
        delete(Listing)
        .where(Listing.account_id == account_id, Listing.remote_listing_id == remote_listing_id)
        .returning(Listing.group_id)
    )
    db.session.commit()
    if group_id is not None:
        publish_change(account_id, group_id, remote_listing_id, deleted=True)


def detach_photo(account_id: UUID, photo_key: UUID) -> list[tuple[UUID, UUID]]:
    """Remove the key in the current transaction. Return the changed (group id, listing id)s."""
    statement = (
        update(Listing)
        .where(Listing.account_id == account_id, any_(Listing.photo_keys) == photo_key)
        .values(photo_keys=func.array_remove(Listing.photo_keys, photo_key), updated_at=func.now())
        .returning(Listing.group_id, Listing.remote_listing_id)
    )
    return [(group_id, listing_id) for group_id, listing_id in db.session.execute(statement)]


def publish_change(
    account_id: UUID, group_id: UUID, remote_listing_id: UUID, *, deleted: bool = False
) -> None:
    change = schemas.ListingChange(
        group_id=group_id, remote_listing_id=remote_listing_id, deleted=deleted
    )
    publish_event(account_id, "listingChanged", change)
