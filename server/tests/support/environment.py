"""A database and Redis keys of one run's own, on the servers that the environment names."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import flask_migrate
from flask import Flask
from redis import Redis
from sqlalchemy import make_url

from shoalbook.app import create_app
from shoalbook.auth.models import Account
from shoalbook.auth.tokens import issue_token
from shoalbook.config import Settings
from shoalbook.databases import create_database, drop_database
from shoalbook.extensions import db

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost:5432/postgres")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")


def build_settings(database_url: str, media_directory: Path, **overrides: object) -> Settings:
    """Return settings with a new Redis prefix, which starts with the database's name."""
    database_name = make_url(database_url).database
    values = {
        "database_url": database_url,
        "redis_url": REDIS_URL,
        "redis_key_prefix": f"{database_name}_{secrets.token_hex(4)}",
        "jwt_secret_key": f"{database_name}-0123456789abcdef",
        "media_directory": media_directory,
        "public_url": "https://shoalbook.example.com",
        "mail_server": "127.0.0.1",
        "mail_use_tls": False,
        "mail_default_sender": "Shoalbook <codes@example.com>",
    }
    return Settings.model_validate(values | overrides)


def close_connections(app: Flask) -> None:
    with app.app_context():
        for engine in db.engines.values():
            engine.dispose()
    app.extensions["celery"].close()
    app.extensions["redis"].connection_pool.disconnect()


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a migrated database, then drop it and the Redis keys named after it."""
    url = make_url(DATABASE_URL).set(database=f"shoalbook_test_{secrets.token_hex(6)}")
    database_url = url.render_as_string(hide_password=False)
    create_database(url)
    try:
        app = create_app(build_settings(database_url, Path()))
        with app.app_context():
            flask_migrate.upgrade()
        close_connections(app)
        yield database_url
    finally:
        drop_database(url)
        with Redis.from_url(REDIS_URL) as redis:
            for key in redis.scan_iter(f"{url.database}*", count=1000):
                redis.delete(key)


def create_account(app: Flask) -> dict[str, str]:
    """Create an account and return its Authorization header."""
    with app.app_context():
        account = Account(email=f"{secrets.token_hex(4)}@example.com")
        db.session.add(account)
        db.session.flush()
        token = issue_token(account.id)
        db.session.commit()
    return {"Authorization": f"Bearer {token}"}
