"""Each dependency is reached through a proxy of the test's own, which is stopped and resumed."""

import socket
from functools import partial
from uuid import uuid4

import pytest

from tests.support.environment import REDIS_URL, create_account
from tests.support.network import TcpProxy, find_free_port
from tests.support.payloads import get_error, put_listing, upload_photo

REQUESTS = {
    "health": lambda client, _: client.get("/health"),
    "code": lambda client, _: client.post("/auth/code", json={"email": "breeder@example.com"}),
    "species": lambda client, _: client.get("/species?q=guppy"),
    "account": lambda client, headers: client.get("/account", headers=headers),
    "listing": put_listing,
    "upload": upload_photo,
}


@pytest.fixture
def proxies(database_url, smtp_server):
    with (
        TcpProxy(database_url, 5432) as database,
        TcpProxy(REDIS_URL, 6379) as redis,
        TcpProxy("smtp://127.0.0.1", smtp_server.port) as mail,
    ):
        yield {"database": database, "redis": redis, "mail": mail}


@pytest.fixture
def create_proxied_app(proxies, create_test_app, inbox):
    return partial(
        create_test_app,
        database_url=proxies["database"].url,
        redis_url=proxies["redis"].url,
        mail_port=proxies["mail"].port,
    )


@pytest.fixture
def app(create_proxied_app):
    return create_proxied_app()


@pytest.mark.parametrize(
    ("dependency", "request_name"),
    [
        *[("database", name) for name in ["health", "code", "account", "listing", "upload"]],
        *[("redis", name) for name in ["health", "code", "upload"]],
        ("mail", "code"),
    ],
)
def test_outage_gives_503_and_recovers(client, auth_headers, proxies, dependency, request_name):
    send_request = REQUESTS[request_name]
    assert send_request(client, auth_headers).status_code < 300

    proxies[dependency].stop()
    # The first request loses its pooled connection; the second cannot open one.
    for _ in range(2):
        response = send_request(client, auth_headers)
        assert get_error(response) == (503, f"{dependency}_unavailable")
        assert response.headers["Retry-After"] == "30"

    proxies[dependency].resume()
    assert send_request(client, auth_headers).status_code < 300


@pytest.mark.parametrize(
    ("dependency", "request_name"),
    [("redis", "listing"), ("database", "species"), ("mail", "health")],
)
def test_unrelated_route_works_during_an_outage(
    client, auth_headers, proxies, dependency, request_name
):
    proxies[dependency].stop()

    assert REQUESTS[request_name](client, auth_headers).status_code == 200


def test_open_route_gives_503_without_redis(client, proxies):
    proxies["redis"].stop()

    assert get_error(client.get("/species?q=guppy")) == (503, "redis_unavailable")


@pytest.mark.parametrize("dependency", ["database", "redis"])
def test_public_page_shows_an_outage_as_html(client, proxies, dependency):
    proxies[dependency].stop()

    response = client.get("/shop/riverbend")

    assert (response.status_code, response.mimetype) == (503, "text/html")
    assert "Try again in a minute" in response.text


def test_upload_that_cannot_be_queued_is_kept(create_test_app):
    app = create_test_app()
    client, headers, photo_id = app.test_client(), create_account(app), uuid4()
    app.extensions["celery"].conf.broker_url = f"redis://127.0.0.1:{find_free_port()}"

    response = upload_photo(client, headers, photo_id=photo_id)

    assert get_error(response) == (503, "redis_unavailable")
    assert client.get("/photos", headers=headers).json[0]["state"] == "processing"


def test_unresponsive_mail_server_times_out(create_test_app, monkeypatch):
    monkeypatch.setattr("shoalbook.auth.mail.SMTP_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        client = create_test_app(mail_port=listener.getsockname()[1]).test_client()

        assert get_error(REQUESTS["code"](client, {})) == (503, "mail_unavailable")


@pytest.mark.parametrize("request_name", ["account", "listing"])
def test_first_request_after_a_database_restart_succeeds(
    client, auth_headers, proxies, request_name
):
    REQUESTS[request_name](client, auth_headers)
    proxies["database"].stop()
    proxies["database"].resume()

    assert REQUESTS[request_name](client, auth_headers).status_code == 200


@pytest.mark.parametrize("dependency", ["mail", "database"])
def test_code_requests_during_an_outage_do_not_use_the_limits(
    create_proxied_app, proxies, dependency
):
    limits = {"rate_limit_code_per_email": "1/hour;1/day", "rate_limit_code_per_address": "1/hour"}
    client = create_proxied_app(**limits).test_client()
    proxies[dependency].stop()
    outage_statuses = [REQUESTS["code"](client, {}).status_code for _ in range(2)]
    proxies[dependency].resume()

    later_statuses = [REQUESTS["code"](client, {}).status_code for _ in range(2)]

    assert (outage_statuses, later_statuses) == ([503, 503], [204, 429])


def test_guesses_during_an_outage_do_not_use_the_limit(create_proxied_app, proxies):
    client = create_proxied_app(rate_limit_verify_per_address="1/hour").test_client()
    body = {"email": "breeder@example.com", "code": "000000"}
    proxies["database"].stop()
    client.post("/auth/verify", json=body)
    proxies["database"].resume()

    assert [client.post("/auth/verify", json=body).status_code for _ in range(2)] == [400, 429]


def test_code_requests_during_an_outage_are_limited_to_30_a_minute(client, proxies):
    proxies["mail"].stop()

    assert [REQUESTS["code"](client, {}).status_code for _ in range(31)] == [503] * 30 + [429]


def test_no_code_is_sent_without_the_database(client, proxies, inbox):
    proxies["database"].stop()

    REQUESTS["code"](client, {})

    assert inbox.envelopes == []
