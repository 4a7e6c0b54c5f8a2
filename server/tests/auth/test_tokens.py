import re
from uuid import uuid4

import jwt
import pytest
from sqlalchemy import func, update

from shoalbook.app import create_api
from shoalbook.auth.models import AccountSession
from shoalbook.auth.tokens import issue_token
from shoalbook.extensions import db
from shoalbook.openapi import build_spec
from tests.support.payloads import get_error

OPEN_PATHS = {"/auth/code", "/auth/verify", "/species", "/assistant", "/health"}
PROTECTED_OPERATIONS = [
    (method, path)
    for path, operations in build_spec(create_api())["paths"].items()
    for method in operations
    if path not in OPEN_PATHS
]


def sign_token(headers, key, algorithm="HS256", **claim_overrides):
    claims = jwt.decode(headers["Authorization"].split()[1], options={"verify_signature": False})
    return {"Authorization": f"Bearer {jwt.encode(claims | claim_overrides, key, algorithm)}"}


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_route_requires_a_token(client, method, path):
    response = client.open(re.sub(r"{\w+}", str(uuid4()), path), method=method)

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi"])
def test_malformed_token_is_rejected(client, header):
    response = client.get("/account", headers={"Authorization": header})

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_token_without_the_server_signature_is_rejected(client, auth_headers, key, algorithm):
    response = client.get("/account", headers=sign_token(auth_headers, key, algorithm))

    assert get_error(response) == (401, "invalid_token")


def test_expired_token_is_rejected(client, auth_headers, settings):
    headers = sign_token(auth_headers, settings.jwt_secret_key.get_secret_value(), exp=1)

    assert get_error(client.get("/account", headers=headers)) == (401, "invalid_token")


def test_cached_token_expires_with_its_session(client, auth_headers, engine):
    client.get("/account", headers=auth_headers)
    with engine.begin() as connection:
        connection.execute(update(AccountSession).values(expires_at=func.now()))

    assert get_error(client.get("/account", headers=auth_headers)) == (401, "invalid_token")


def test_sign_out_revokes_only_that_token(app, client, auth_headers):
    account_id = client.get("/account", headers=auth_headers).json["id"]
    with app.app_context():
        second_device_headers = {"Authorization": f"Bearer {issue_token(account_id)}"}
        db.session.commit()

    client.delete("/auth/session", headers=auth_headers)

    assert client.get("/account", headers=auth_headers).status_code == 401
    assert client.get("/account", headers=second_device_headers).status_code == 200
