"""Clients connect to a gunicorn process; the changes are made in this one."""

from contextlib import ExitStack

import httpx
import pytest
import socketio

from tests.support.environment import build_settings
from tests.support.network import wait_until
from tests.support.payloads import put_listing
from tests.support.processes import run_gunicorn

EVENT_TIMEOUT_SECONDS = 10


@pytest.fixture(scope="module")
def server_settings(database_url, tmp_path_factory):
    return build_settings(database_url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="module")
def server_url(server_settings):
    with run_gunicorn(server_settings) as url:
        yield url


@pytest.fixture
def app(create_test_app, server_settings):
    return create_test_app(redis_key_prefix=server_settings.redis_key_prefix)


@pytest.fixture
def connect_device(app, server_url, settings):
    def connect(headers, url=server_url):
        device = stack.enter_context(socketio.SimpleClient(reconnection=False))
        auth = {"token": headers["Authorization"].removeprefix("Bearer ")}
        device.connect(url, auth=auth, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS)
        channel = f"{settings.redis_key_prefix}:live"
        wait_until(lambda: app.extensions["redis"].pubsub_numsub(channel)[0][1])
        return device

    with ExitStack() as stack:
        yield connect


def test_put_and_delete_send_listing_changed(client, auth_headers, connect_device):
    device = connect_device(auth_headers)

    listing = put_listing(client, auth_headers).json
    client.delete(f"/listings/{listing['remoteListingId']}", headers=auth_headers)

    ids = {name: listing[name] for name in ["groupId", "remoteListingId"]}
    assert device.receive(EVENT_TIMEOUT_SECONDS) == ["listingChanged", ids | {"deleted": False}]
    assert device.receive(EVENT_TIMEOUT_SECONDS) == ["listingChanged", ids | {"deleted": True}]


def test_job_sends_photo_processed(auth_headers, connect_device, create_photo):
    device = connect_device(auth_headers)

    key = create_photo()

    name, payload = device.receive(EVENT_TIMEOUT_SECONDS)
    assert (name, payload["remoteKey"], payload["state"]) == ("photoProcessed", key, "ready")


def test_other_accounts_events_are_not_received(
    client, auth_headers, other_headers, connect_device
):
    device = connect_device(auth_headers)

    put_listing(client, other_headers)
    own_listing = put_listing(client, auth_headers).json

    assert device.receive(EVENT_TIMEOUT_SECONDS)[1]["groupId"] == own_listing["groupId"]


def test_malformed_token_is_refused(connect_device):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_device({"Authorization": "Bearer malformed"})


def test_revoked_token_is_refused(client, auth_headers, connect_device):
    client.delete("/auth/session", headers=auth_headers)

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_device(auth_headers)


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
def test_revocation_closes_the_connection(client, auth_headers, connect_device, path):
    device = connect_device(auth_headers)

    client.delete(path, headers=auth_headers)

    assert wait_until(lambda: not device.connected)


def test_new_connection_closes_the_earlier_one(auth_headers, connect_device):
    earlier, later = connect_device(auth_headers), connect_device(auth_headers)

    wait_until(lambda: not earlier.connected)
    assert later.connected


def test_connection_limit_refuses_until_one_closes(server_settings, auth_headers, connect_device):
    with run_gunicorn(server_settings.model_copy(update={"max_live_connections": 1})) as url:
        device = connect_device(auth_headers, url)

        assert httpx.get(f"{url}/socket.io/").json()["code"] == "live_unavailable"
        assert httpx.get(f"{url}/health").status_code == 200

        device.disconnect()
        wait_until(lambda: httpx.get(f"{url}/socket.io/").status_code != 503)
