"""Creates, updates and deletes accounts."""

import re
import secrets
import unicodedata
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from shoalbook.auth import schemas
from shoalbook.auth.models import Account, AccountSession
from shoalbook.auth.tokens import create_invalid_token_error, revoke_sessions
from shoalbook.config import get_settings
from shoalbook.errors import ApiError
from shoalbook.extensions import db
from shoalbook.photos.storage import delete_account_files

MAX_SLUG_NAME_LENGTH = 40


def upsert_account(email: str) -> Account:
    statement = (
        insert(Account)
        .values(email=email)
        .on_conflict_do_update(index_elements=["email"], set_={"email": email})
        .returning(Account)
    )
    return db.session.scalars(statement).one()


def load_account(account_id: UUID, *, lock: bool = False) -> Account:
    """Load the account. With `lock`, its other locking transactions wait for this one."""
    account = db.session.get(Account, account_id, with_for_update=lock or None)
    if account is None:
        raise create_invalid_token_error()
    return account


def create_slug(shop_name: str) -> str:
    """Return the name with a random suffix, so that a deleted shop's address is not reissued."""
    ascii_name = unicodedata.normalize("NFKD", shop_name).encode("ascii", "ignore").decode()
    words = re.findall(r"[a-z0-9]+", ascii_name.lower().replace("'", "")[:MAX_SLUG_NAME_LENGTH])
    return "-".join([*words, secrets.token_hex(3 if words else 6)])


def update_account(account_id: UUID, update: schemas.AccountUpdate) -> Account:
    account = load_account(account_id, lock=True)
    for name, value in update.model_dump(exclude_none=True).items():
        setattr(account, name, value)
    if account.shop_enabled and not account.shop_name:
        message = "shopName must not be empty while shopEnabled is true"
        raise ApiError(422, "shop_name_required", message)
    if account.shop_enabled and account.shop_slug is None:
        account.shop_slug = create_slug(account.shop_name)
    db.session.commit()
    return account


def delete_account(account_id: UUID) -> None:
    """Delete the account; foreign keys cascade to its listings and photos."""
    load_account(account_id, lock=True)
    revoke_sessions(AccountSession.account_id == account_id)
    db.session.execute(delete(Account).where(Account.id == account_id))
    db.session.commit()
    delete_account_files(account_id)


def get_shop_url(account: Account) -> str | None:
    if account.shop_slug is None:
        return None
    return f"{str(get_settings().public_url).rstrip('/')}/shop/{account.shop_slug}"


def serialize_account(account: Account) -> schemas.Account:
    return schemas.Account(
        id=str(account.id),
        email=account.email,
        shop_name=account.shop_name,
        contact_line=account.contact_line,
        shop_enabled=account.shop_enabled,
        shop_url=get_shop_url(account),
    )
