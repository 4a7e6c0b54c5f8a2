import ssl

import pytest
import trustme

from tests.support.mail import run_smtp_server
from tests.support.payloads import get_error


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture
def tls_client(authority, create_test_app):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    with run_smtp_server(tls_context=context, require_starttls=True) as server:
        yield create_test_app(mail_port=server.port, mail_use_tls=True).test_client()


def test_code_is_sent_to_a_server_with_a_trusted_certificate(authority, tls_client, monkeypatch):
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)

        response = tls_client.post("/auth/code", json={"email": "breeder@example.com"})

    assert response.status_code == 204


def test_code_is_not_sent_to_a_server_with_an_untrusted_certificate(tls_client):
    response = tls_client.post("/auth/code", json={"email": "breeder@example.com"})

    assert get_error(response) == (503, "mail_unavailable")
