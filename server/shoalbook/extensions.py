"""Flask extensions that `create_app` binds."""

from datetime import datetime
from typing import Any, cast

from celery import Celery
from flask import current_app
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy
from redis import Redis
from sqlalchemy import DateTime, Engine, Executable, MetaData, Text, orm, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import DeclarativeBase

NAMING_CONVENTION = {
    "ix": "ix_%(column_0_label)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


class Base(DeclarativeBase):
    registry = orm.registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text()},
    )


db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})
migrate = Migrate()


def get_redis() -> Redis:
    """Return the Redis client of the current application."""
    return cast(Redis, current_app.extensions["redis"])


def get_celery() -> Celery:
    return cast(Celery, current_app.extensions["celery"])


def get_socketio() -> SocketIO:
    return cast(SocketIO, current_app.extensions["socketio"])


def ping_database() -> None:
    """Raise if PostgreSQL is unavailable. Holds no connection afterwards."""
    with db.engine.connect() as connection:
        connection.execute(select(1))


def execute_statement(statement: Executable, parameters: dict[str, Any]) -> tuple[Any, ...] | None:
    """Run one idempotent statement in autocommit mode and return its first row.

    For the most frequent statements: it saves the session's ping, BEGIN and COMMIT round trips.
    """
    try:
        return fetch_first_row(statement, parameters)
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
        # The server had closed the pooled connection, and SQLAlchemy has now emptied the pool.
        return fetch_first_row(statement, parameters)


def fetch_first_row(statement: Executable, parameters: dict[str, Any]) -> tuple[Any, ...] | None:
    engine: Engine = db.engines["autocommit"]
    with engine.connect() as connection:
        row = connection.execute(statement, parameters).first()
    return None if row is None else tuple(row)
