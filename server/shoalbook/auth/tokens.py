"""Issues, checks and revokes bearer tokens."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from functools import lru_cache, wraps
from typing import Any
from uuid import UUID

from apiflask import APIBlueprint
from flask import Flask, current_app, g, request
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import disconnect
from jwt import PyJWTError
from sqlalchemy import ColumnElement, bindparam, delete, func, select

from shoalbook.auth.models import AccountSession
from shoalbook.errors import ApiError
from shoalbook.extensions import db, execute_statement

TOKEN_LIFETIME = timedelta(days=365)
TOKEN_CACHE_SIZE = 4096

SELECT_ACCOUNT_ID = select(AccountSession.account_id).where(
    AccountSession.id == bindparam("session_id"), AccountSession.expires_at > func.now()
)

document_token = APIBlueprint("tokens", __name__).doc(security="bearer")


def init_tokens(app: Flask) -> None:
    JWTManager(app)
    # Only the signature check is cached. Each request checks expiry and revocation in the database.
    app.extensions["decode_token"] = lru_cache(TOKEN_CACHE_SIZE)(decode_token)


def issue_token(account_id: UUID) -> str:
    """Add a session to the current transaction and return its token."""
    session = AccountSession(account_id=account_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    db.session.add(session)
    db.session.flush()
    token: str = create_access_token(
        str(account_id), expires_delta=TOKEN_LIFETIME, additional_claims={"jti": str(session.id)}
    )
    return token


def create_invalid_token_error() -> ApiError:
    message = "bearer token is missing, malformed, expired or revoked"
    return ApiError(401, "invalid_token", message, {"WWW-Authenticate": "Bearer"})


def decode_session_id(token: str) -> UUID:
    try:
        return UUID(current_app.extensions["decode_token"](token)["jti"])
    except (JWTExtendedException, PyJWTError, UnicodeError) as error:
        raise create_invalid_token_error() from error


def authenticate_request() -> None:
    """Identify the caller's session and account, or respond with 401."""
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise create_invalid_token_error()
    session_id = decode_session_id(token)
    row = execute_statement(SELECT_ACCOUNT_ID, {"session_id": session_id})
    if row is None:
        raise create_invalid_token_error()
    g.session_id, g.account_id = session_id, row[0]


def require_token(view: Callable[..., Any]) -> Callable[..., Any]:
    """Authenticate before `view`, and declare the token in OpenAPI."""

    @wraps(view)
    def run_view(**arguments: Any) -> Any:
        authenticate_request()
        return view(**arguments)

    return document_token(run_view)


def get_account_id() -> UUID:
    """Return the caller's account id, in a view that has `require_token`."""
    account_id: UUID = g.account_id
    return account_id


def get_optional_account_id() -> UUID | None:
    """Return the caller's account id, or None without a token. A bad token responds with 401."""
    if "Authorization" not in request.headers:
        return None
    authenticate_request()
    return get_account_id()


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the matching sessions in the current transaction and close their live connections."""
    statement = delete(AccountSession).where(condition).returning(AccountSession.live_connection_id)
    for connection_id in db.session.scalars(statement):
        close_live_connection(connection_id)


def revoke_current_session() -> None:
    revoke_sessions(AccountSession.id == g.session_id)
    db.session.commit()


def close_live_connection(connection_id: str | None) -> None:
    """Disconnect a Socket.IO client, whichever process serves it."""
    if connection_id is not None:
        disconnect(connection_id, namespace="/")
