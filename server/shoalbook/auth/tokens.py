"""Issues, checks and revokes bearer tokens."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response
from flask_jwt_extended import (
    JWTManager,
    create_access_token,
    get_jwt_identity,
    jwt_required,
    verify_jwt_in_request,
)
from flask_socketio import disconnect
from sqlalchemy import ColumnElement, bindparam, delete, select

from shoalbook.auth.models import AccountSession
from shoalbook.errors import ApiError, render_error
from shoalbook.extensions import db, execute_statement

TOKEN_LIFETIME = timedelta(days=365)

SELECT_SESSION = select(AccountSession.id).where(AccountSession.id == bindparam("session_id"))

jwt = JWTManager()

document_token = APIBlueprint("tokens", __name__).doc(security="bearer")


def require_token(view: Callable[..., Any]) -> Callable[..., Any]:
    """Respond with 401 unless the request has a valid token, and declare that in OpenAPI."""
    protected_view: Callable[..., Any] = jwt_required()(view)
    return document_token(protected_view)


def issue_token(account_id: UUID) -> str:
    """Add a session to the current transaction and return its token."""
    session = AccountSession(account_id=account_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    db.session.add(session)
    db.session.flush()
    token: str = create_access_token(str(account_id), additional_claims={"jti": str(session.id)})
    return token


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the matching sessions in the current transaction and close their live connections."""
    statement = delete(AccountSession).where(condition).returning(AccountSession.live_connection_id)
    for connection_id in db.session.scalars(statement):
        close_live_connection(connection_id)


def close_live_connection(connection_id: str | None) -> None:
    """Disconnect a Socket.IO client, whichever process serves it."""
    if connection_id is not None:
        disconnect(connection_id, namespace="/")


def get_account_id() -> UUID:
    """Return the caller's account id, in a view that has `require_token`."""
    return UUID(get_jwt_identity())


def get_optional_account_id() -> UUID | None:
    """Return the caller's account id, or None without a token. A bad token responds with 401."""
    return None if verify_jwt_in_request(optional=True) is None else get_account_id()


def create_invalid_token_error() -> ApiError:
    message = "bearer token is missing, malformed, expired or revoked"
    return ApiError(401, "invalid_token", message, {"WWW-Authenticate": "Bearer"})


@jwt.token_in_blocklist_loader
def is_token_revoked(_header: dict[str, Any], claims: dict[str, Any]) -> bool:
    return execute_statement(SELECT_SESSION, {"session_id": claims["jti"]}) is None


@jwt.unauthorized_loader
@jwt.invalid_token_loader
@jwt.expired_token_loader
@jwt.revoked_token_loader
def render_invalid_token(*_details: object) -> Response:
    return render_error(create_invalid_token_error())
