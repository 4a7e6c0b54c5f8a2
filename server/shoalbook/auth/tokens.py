"""Issues and checks bearer tokens."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from flask import Response
from flask_jwt_extended import (
    JWTManager,
    create_access_token,
    get_jwt_identity,
    verify_jwt_in_request,
)

from shoalbook.auth.models import AccountSession
from shoalbook.errors import ApiError, render_error
from shoalbook.extensions import db

TOKEN_LIFETIME = timedelta(days=365)

jwt = JWTManager()


def issue_token(account_id: UUID) -> str:
    """Add a session to the current transaction and return its token."""
    session = AccountSession(account_id=account_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    db.session.add(session)
    db.session.flush()
    token: str = create_access_token(str(account_id), additional_claims={"jti": str(session.id)})
    return token


def get_optional_account_id() -> UUID | None:
    """Return the caller's account id, or None without a token. A bad token responds with 401."""
    if verify_jwt_in_request(optional=True) is None:
        return None
    return UUID(get_jwt_identity())


@jwt.token_in_blocklist_loader
def is_token_revoked(_header: dict[str, Any], claims: dict[str, Any]) -> bool:
    return db.session.get(AccountSession, UUID(claims["jti"])) is None


@jwt.unauthorized_loader
@jwt.invalid_token_loader
@jwt.expired_token_loader
@jwt.revoked_token_loader
def render_invalid_token(*_details: object) -> Response:
    message = "bearer token is missing, malformed, expired or revoked"
    return render_error(ApiError(401, "invalid_token", message, {"WWW-Authenticate": "Bearer"}))
