"""Fixtures on a PostgreSQL database that the migrations build for this run.

DATABASE_URL and REDIS_URL name the servers. The database in DATABASE_URL is never touched.
"""

import os
import secrets

import flask_migrate
import pytest
from hypothesis import settings as hypothesis_settings
from redis import Redis
from sqlalchemy import make_url

from shoalbook.app import create_app
from shoalbook.auth.models import Account
from shoalbook.auth.tokens import issue_token
from shoalbook.config import Settings
from shoalbook.databases import create_database, drop_database
from shoalbook.extensions import Base, db

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost:5432/postgres")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
RUN_NAME = f"shoalbook_test_{secrets.token_hex(6)}"

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    url = make_url(DATABASE_URL).set(database=RUN_NAME)
    create_database(url)
    yield url.render_as_string(hide_password=False)
    drop_database(url)
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"*{RUN_NAME}*", count=1000):
            redis.delete(key)


def build_settings(database_url, media_directory, **overrides):
    values = {
        "database_url": database_url,
        "redis_url": REDIS_URL,
        "redis_key_prefix": f"{RUN_NAME}_{secrets.token_hex(4)}",
        "jwt_secret_key": RUN_NAME + "-0123456789abcdef",
        "media_directory": media_directory,
        "public_url": "https://shoalbook.example.com",
        "mail_server": "127.0.0.1",
        "mail_use_tls": False,
        "mail_default_sender": "Shoalbook <codes@example.com>",
    }
    return Settings.model_validate(values | overrides)


@pytest.fixture(scope="session")
def migrated_engine(database_url, tmp_path_factory):
    app = create_app(build_settings(database_url, tmp_path_factory.mktemp("media")))
    with app.app_context():
        flask_migrate.upgrade()
        engine = db.engine
    yield engine
    engine.dispose()


@pytest.fixture
def create_test_app(database_url, migrated_engine, tmp_path):
    """Return a factory of applications on an empty database. Keywords override settings."""
    apps = []

    def create(**overrides):
        url = overrides.pop("database_url", database_url)
        apps.append(create_app(build_settings(url, tmp_path / "media", **overrides)))
        return apps[-1]

    yield create
    for app in apps:
        with app.app_context():
            for engine in db.engines.values():
                engine.dispose()
    with migrated_engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def app(create_test_app):
    return create_test_app()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def create_auth_headers(app):
    """Return a function that creates an account and returns its Authorization header."""

    def create():
        with app.app_context():
            account = Account(email=f"{secrets.token_hex(4)}@example.com")
            db.session.add(account)
            db.session.flush()
            token = issue_token(account.id)
            db.session.commit()
        return {"Authorization": f"Bearer {token}"}

    return create


@pytest.fixture
def auth_headers(create_auth_headers):
    return create_auth_headers()
