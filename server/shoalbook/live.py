"""Live updates over Socket.IO. Each account has one room; Redis relays between processes."""

from datetime import UTC, datetime
from threading import BoundedSemaphore
from typing import Any, Literal
from uuid import UUID

from flask import Flask, request
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError
from socketio.redis_manager import RedisManager

from shoalbook.auth.models import AccountSession
from shoalbook.auth.tokens import close_live_connection, decode_session_id
from shoalbook.config import DEPENDENCY_TIMEOUT_SECONDS, Settings
from shoalbook.errors import ApiError, render_error
from shoalbook.extensions import db, get_socketio
from shoalbook.schemas import ApiModel


def publish_event(
    account_id: UUID, name: Literal["listingChanged", "photoProcessed"], payload: ApiModel
) -> None:
    """Send to the account's connected devices. Delivery is best effort and never raises."""
    get_socketio().emit(name, payload.model_dump(mode="json", by_alias=True), to=str(account_id))


def authenticate_connection(auth: object = None) -> None:
    """Join the room of the token in `auth`, replacing that session's earlier connection."""
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session_id = decode_session_id(str(token))
    except ApiError as error:
        raise ConnectionRefusedError("invalid_token") from error
    session = db.session.get(AccountSession, session_id, with_for_update=True)
    if session is None or session.expires_at <= datetime.now(UTC):
        raise ConnectionRefusedError("invalid_token")
    previous_connection_id = session.live_connection_id
    session.live_connection_id = request.sid  # type: ignore[attr-defined]
    db.session.commit()
    close_live_connection(previous_connection_id)
    join_room(str(session.account_id))


def limit_live_connections(app: Flask, max_count: int) -> None:
    """Refuse connections past `max_count`: each holds a thread that the API would lack."""
    semaphore = BoundedSemaphore(max_count)
    wsgi_app = app.wsgi_app

    def handle_request(environ: dict[str, Any], start_response: Any) -> Any:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return wsgi_app(environ, start_response)
        if not semaphore.acquire(blocking=False):
            error = ApiError(503, "live_unavailable", f"process has {max_count} live connections")
            with app.app_context():
                return render_error(error)(environ, start_response)
        try:
            return wsgi_app(environ, start_response)
        finally:
            semaphore.release()

    app.wsgi_app = handle_request  # type: ignore[method-assign]


def init_live_updates(app: Flask, settings: Settings) -> None:
    manager = RedisManager(
        str(settings.redis_url),
        channel=f"{settings.redis_key_prefix}:live",
        redis_options={
            "socket_connect_timeout": DEPENDENCY_TIMEOUT_SECONDS,
            "socket_timeout": DEPENDENCY_TIMEOUT_SECONDS,
        },
    )
    socketio = SocketIO(
        app,
        async_mode="threading",
        client_manager=manager,
        # Long polling would need sticky sessions at the load balancer.
        transports=["websocket"],
        # Disables the origin check, which protects cookies. Clients authenticate with a token.
        cors_allowed_origins=[],
        max_http_buffer_size=4096,
    )
    socketio.on_event("connect", authenticate_connection)
    limit_live_connections(app, settings.max_live_connections)
