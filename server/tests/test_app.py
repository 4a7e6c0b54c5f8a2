import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from shoalbook.app import MAX_JSON_BYTES
from shoalbook.extensions import Base
from tests.support.payloads import get_error


def test_health_is_ok_when_dependencies_respond(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_created_database_is_utf8(engine):
    with engine.connect() as connection:
        assert connection.exec_driver_sql("SHOW server_encoding").scalar() == "UTF8"


def test_unknown_route_has_the_error_shape(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json == {"code": "not_found", "message": "Not Found", "fields": {}}


def test_unexpected_exception_has_the_error_shape_and_no_detail(app):
    app.get("/failure")(lambda: 1 / 0)

    response = app.test_client().get("/failure")

    assert get_error(response) == (500, "internal_error")
    assert "zero" not in response.text


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff", b"[" * 100_000, b'{"email": NaN}', b'{"email": "\\ud800"}'],
    ids=["empty", "truncated", "not UTF-8", "deeply nested", "NaN", "lone surrogate"],
)
def test_malformed_json_is_a_bad_request(client, body):
    assert get_error(client.post("/auth/code", data=body)) == (400, "bad_request")


def test_oversized_json_is_refused(client):
    response = client.post("/auth/code", data=bytes(MAX_JSON_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("allowed_origins", "expected"),
    [
        ([], None),
        (["https://b.example.com"], None),
        (["https://a.example.com"], "https://a.example.com"),
    ],
)
def test_only_configured_origins_are_allowed(create_test_app, allowed_origins, expected):
    client = create_test_app(allowed_origins=allowed_origins).test_client()

    response = client.get("/health", headers={"Origin": "https://a.example.com"})

    assert response.headers.get("Access-Control-Allow-Origin") == expected


def test_migrations_match_the_models_after_a_downgrade(app, engine):
    with app.app_context():
        flask_migrate.downgrade(revision="base")
        flask_migrate.upgrade()

    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
