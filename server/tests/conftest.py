"""Fixtures on a PostgreSQL database that the migrations build for this run.

DATABASE_URL and REDIS_URL name the servers. The database in DATABASE_URL is never touched.
"""

import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import create_engine, make_url

from shoalbook.app import create_app
from shoalbook.extensions import Base
from shoalbook.photos.tasks import process_photo
from tests.support.environment import (
    build_settings,
    close_connections,
    create_account,
    create_temporary_database,
)
from tests.support.mail import run_smtp_server
from tests.support.payloads import upload_photo

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(make_url(database_url).set(drivername="postgresql+psycopg"))
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def inbox(smtp_server):
    smtp_server.handler.reset()
    return smtp_server.handler


@pytest.fixture
def create_test_app(database_url, engine, smtp_server, tmp_path):
    """Return a factory of applications on an empty database. Keywords override settings."""
    apps = []
    defaults = {
        "database_url": database_url,
        "media_directory": tmp_path / "media",
        "mail_port": smtp_server.port,
    }

    def create(**overrides):
        apps.append(create_app(build_settings(**(defaults | overrides))))
        return apps[-1]

    yield create
    for app in apps:
        close_connections(app)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def app(create_test_app):
    return create_test_app()


@pytest.fixture
def settings(app):
    return app.extensions["settings"]


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def auth_headers(app):
    return create_account(app)


@pytest.fixture
def other_headers(app):
    """The Authorization header of a second account."""
    return create_account(app)


@pytest.fixture
def run_task(app):
    """Return a function that runs a Celery task in this process, with its retries."""
    return lambda task, *arguments: app.extensions["celery"].tasks[task.name].apply(arguments).get()


@pytest.fixture
def create_photo(client, auth_headers, run_task):
    """Return a function that uploads and processes a photo, and returns its key."""

    def create(content=None):
        key = upload_photo(client, auth_headers, content).json["remoteKey"]
        run_task(process_photo, key)
        return key

    return create
