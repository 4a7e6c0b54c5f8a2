import pytest

from shoalbook.rate_limits import BATCH_SIZE
from tests.support.environment import create_account
from tests.support.payloads import get_error, upload_photo


def request_code(client, email, address="192.0.2.1"):
    return client.post("/auth/code", json={"email": email}, environ_base={"REMOTE_ADDR": address})


def get_species_status(client, address="192.0.2.1", forwarded_for=""):
    return client.get(
        "/species?q=guppy",
        environ_base={"REMOTE_ADDR": address},
        headers={"X-Forwarded-For": forwarded_for},
    ).status_code


def test_codes_are_limited_per_email_across_addresses(client, inbox):
    for index in range(5):
        request_code(client, "breeder@example.com", f"192.0.2.{index}")

    response = request_code(client, "Breeder@example.com", "192.0.2.99")

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60 + 1
    assert len(inbox.envelopes) == 5


def test_codes_are_limited_per_address_across_emails(create_test_app, inbox):
    client = create_test_app(rate_limit_code_per_address="1/hour").test_client()

    statuses = [request_code(client, f"{name}@example.com").status_code for name in "ab"]

    assert statuses == [204, 429]


def test_rejected_recipient_counts_against_the_limit(create_test_app, inbox):
    client = create_test_app(rate_limit_code_per_address="1/hour").test_client()
    inbox.recipient_reply = "550 Unknown"

    assert [request_code(client, f"{name}@example.com").status_code for name in "ab"] == [422, 429]


def test_guesses_are_limited_per_address(create_test_app):
    client = create_test_app(rate_limit_verify_per_address="1/hour").test_client()
    bodies = [{"email": f"{name}@example.com", "code": "000000"} for name in "ab"]

    assert [client.post("/auth/verify", json=body).status_code for body in bodies] == [400, 429]


def test_uploads_are_limited_per_account(create_test_app):
    app = create_test_app(rate_limit_uploads_per_account="1/hour")
    first, second = create_account(app), create_account(app)

    responses = [upload_photo(app.test_client(), headers) for headers in [first, first, second]]

    assert [response.status_code for response in responses] == [200, 429, 200]


def test_open_route_allows_300_requests_a_minute(client):
    assert [get_species_status(client) for _ in range(301)] == [200] * 300 + [429]


def test_assistant_is_limited(create_test_app):
    client = create_test_app(rate_limit_open_routes="1/hour").test_client()

    assert [client.post("/assistant", json={}).status_code for _ in range(2)] == [422, 429]


def test_processes_share_counters(create_test_app, settings):
    overrides = {"rate_limit_open_routes": "1/hour", "redis_key_prefix": settings.redis_key_prefix}
    clients = [create_test_app(**overrides).test_client() for _ in range(2)]

    assert [get_species_status(client) for client in clients] == [200, 429]


@pytest.mark.parametrize(
    ("addresses", "expected"),
    [
        (["192.0.2.1", "192.0.2.2"], [200, 200]),
        (["::ffff:192.0.2.1", "::ffff:192.0.2.2"], [200, 200]),
        (["2001:db8:0:1::1", "2001:db8:0:2::1"], [200, 200]),
        (["2001:db8::1", "2001:db8::2"], [200, 429]),
    ],
)
def test_limit_applies_per_ipv4_address_or_ipv6_network(create_test_app, addresses, expected):
    client = create_test_app(rate_limit_open_routes="1/hour").test_client()

    assert [get_species_status(client, address) for address in addresses] == expected


@pytest.mark.parametrize(("proxy_count", "expected"), [(0, [200, 429]), (1, [200, 200])])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    create_test_app, proxy_count, expected
):
    app = create_test_app(rate_limit_open_routes="1/hour", trusted_proxy_count=proxy_count)
    addresses = ["198.51.100.1:50000", "[2001:db8::1]:50000"]

    assert [get_species_status(app.test_client(), forwarded_for=a) for a in addresses] == expected


def test_second_process_exceeds_the_limit_by_less_than_a_batch(client, create_test_app, settings):
    second_client = create_test_app(redis_key_prefix=settings.redis_key_prefix).test_client()
    clients = [second_client] * 5 + [client] * 320 + [second_client] * 20

    allowed_count = [get_species_status(caller) for caller in clients].count(200)

    assert 300 <= allowed_count < 300 + BATCH_SIZE
