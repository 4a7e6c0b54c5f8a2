from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from shoalbook.auth.models import SignInCode
from shoalbook.auth.tasks import delete_expired_credentials
from tests.support.concurrency import run_concurrently
from tests.support.payloads import get_error

EMAIL = "breeder@example.com"


@pytest.fixture
def request_code(client, inbox):
    def request(email=EMAIL):
        assert client.post("/auth/code", json={"email": email}).status_code == 204
        return inbox.get_latest_code()

    return request


@pytest.fixture
def verify_code(app):
    def verify(code, email=EMAIL):
        return app.test_client().post("/auth/verify", json={"email": email, "code": code})

    return verify


def build_wrong_codes(code, count):
    return [f"{(int(code) + offset) % 10**6:06}" for offset in range(1, count + 1)]


def advance_code_age(engine, minutes):
    with engine.begin() as connection:
        expires_at = SignInCode.expires_at - timedelta(minutes=minutes)
        connection.execute(update(SignInCode).values(expires_at=expires_at))


def test_emailed_code_gives_a_working_token(client, inbox, request_code, verify_code):
    token = verify_code(request_code()).json["token"]

    account = client.get("/account", headers={"Authorization": f"Bearer {token}"}).json
    assert account["email"] == EMAIL
    assert inbox.envelopes[0].rcpt_tos == [EMAIL]


def test_email_case_and_padding_name_the_same_account(request_code, verify_code):
    first = verify_code(request_code()).json["account"]

    second = verify_code(request_code(" Breeder@Example.COM "), "BREEDER@example.com").json

    assert second["account"] == first


def test_known_and_unknown_emails_get_the_same_response(client, request_code, verify_code):
    verify_code(request_code())

    known = client.post("/auth/code", json={"email": EMAIL})
    unknown = client.post("/auth/code", json={"email": "unknown@example.com"})

    assert (known.status, known.data) == (unknown.status, unknown.data)


def test_code_is_stored_hashed(engine, request_code):
    code = request_code()

    with engine.connect() as connection:
        assert len(connection.scalar(select(SignInCode.code_hash))) == 64 != len(code)


def test_wrong_code_is_rejected(request_code, verify_code):
    (wrong_code,) = build_wrong_codes(request_code(), 1)

    assert get_error(verify_code(wrong_code)) == (400, "code_incorrect")


def test_code_of_another_email_is_rejected(request_code, verify_code):
    assert get_error(verify_code(request_code(), "other@example.com")) == (400, "code_expired")


def test_reused_code_is_rejected(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "code_expired")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(
    engine, request_code, verify_code, age_minutes, expected_status
):
    code = request_code()
    advance_code_age(engine, age_minutes)

    assert verify_code(code).status_code == expected_status


def test_new_code_replaces_the_earlier_one(monkeypatch, request_code, verify_code):
    numbers = iter([1, 2])
    monkeypatch.setattr("shoalbook.auth.codes.secrets.randbelow", lambda _: next(numbers))
    earlier_code, later_code = request_code(), request_code()

    assert get_error(verify_code(earlier_code)) == (400, "code_incorrect")
    assert verify_code(later_code).status_code == 200


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected_status):
    code = request_code()
    for wrong_code in build_wrong_codes(code, failure_count):
        verify_code(wrong_code)

    assert verify_code(code).status_code == expected_status


def test_concurrent_guesses_share_five_attempts(request_code, verify_code):
    responses = run_concurrently(verify_code, build_wrong_codes(request_code(), 20))

    error_counts = Counter(response.json["code"] for response in responses)
    assert error_counts == {"code_incorrect": 5, "code_attempts_exceeded": 15}


def test_concurrent_uses_of_a_code_give_one_token(request_code, verify_code):
    responses = run_concurrently(verify_code, [request_code()] * 8)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 7}


@pytest.mark.parametrize(
    "email",
    [
        "a@example.com\r\nBcc: b@example.com",
        "a\n@example.com",
        "a@example.com, b@example.com",
        "a\x00@example.com",
        "a" * 250 + "@example.com",
        "breeder",
        "",
    ],
)
def test_malformed_email_sends_nothing(client, inbox, email):
    response = client.post("/auth/code", json={"email": email})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json["fields"]) == ["email"]
    assert inbox.envelopes == []


def test_email_with_a_non_ascii_local_part_is_rejected(client, inbox):
    response = client.post("/auth/code", json={"email": "züchter@example.com"})

    assert get_error(response) == (422, "validation_failed")


def test_internationalized_domain_is_sent_as_punycode(inbox, request_code):
    request_code("breeder@züchter.example.com")

    assert inbox.envelopes[0].rcpt_tos == ["breeder@xn--zchter-3ya.example.com"]


@pytest.mark.parametrize(
    ("reply", "expected"),
    [("550 Unknown", (422, "email_rejected")), ("451 Try later", (503, "mail_unavailable"))],
)
def test_refused_recipient_is_reported(client, inbox, reply, expected):
    inbox.recipient_reply = reply

    assert get_error(client.post("/auth/code", json={"email": EMAIL})) == expected


def test_unsent_code_keeps_the_earlier_one(client, inbox, request_code, verify_code):
    code = request_code()
    inbox.recipient_reply = "451 Try later"
    client.post("/auth/code", json={"email": EMAIL})

    assert verify_code(code).status_code == 200


def test_unsent_code_grants_no_new_attempts(client, inbox, request_code, verify_code):
    code = request_code()
    for wrong_code in build_wrong_codes(code, 5):
        verify_code(wrong_code)
    inbox.recipient_reply = "451 Try later"
    client.post("/auth/code", json={"email": EMAIL})

    assert get_error(verify_code(code)) == (400, "code_attempts_exceeded")


def test_cleanup_deletes_only_expired_codes(engine, request_code, run_task):
    request_code("expired@example.com")
    advance_code_age(engine, 11)
    request_code()

    run_task(delete_expired_credentials)

    with engine.connect() as connection:
        assert connection.scalars(select(SignInCode.email)).all() == [EMAIL]
