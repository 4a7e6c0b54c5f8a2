"""One-time sign-in codes."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from shoalbook.auth.models import SignInCode
from shoalbook.config import get_settings
from shoalbook.errors import ApiError
from shoalbook.extensions import db

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def hash_code(email: str, code: str) -> str:
    """Return a keyed hash: a million unkeyed candidates could be enumerated from a dump."""
    key = get_settings().jwt_secret_key.get_secret_value()
    return hmac.new(key.encode(), f"sign-in-code:{email}:{code}".encode(), "sha256").hexdigest()


def generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"


def store_code(email: str, code: str) -> None:
    """Make `code` the only valid one for `email`."""
    values = {
        "code_hash": hash_code(email, code),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )
    db.session.commit()


def consume_code(email: str, code: str) -> None:
    """Delete the code in the current transaction, or count the attempt and raise `ApiError`.

    The row lock serializes concurrent attempts, so each one is counted.
    """
    stored = db.session.scalar(
        select(SignInCode).where(SignInCode.email == email).with_for_update()
    )
    if stored is None or stored.expires_at <= datetime.now(UTC):
        raise ApiError(400, "code_expired", "email has no unused, unexpired code")
    if stored.attempt_count >= MAX_ATTEMPT_COUNT:
        message = f"code is locked after {MAX_ATTEMPT_COUNT} failed attempts"
        raise ApiError(400, "code_attempts_exceeded", message)
    if not hmac.compare_digest(stored.code_hash, hash_code(email, code)):
        stored.attempt_count += 1
        db.session.commit()
        raise ApiError(400, "code_incorrect", "code does not match the latest one sent to email")
    db.session.delete(stored)
