import pytest

from shoalbook.config import load_settings
from tests.support.processes import build_environment

REQUIRED_VARIABLES = [
    "DATABASE_URL",
    "REDIS_URL",
    "JWT_SECRET_KEY",
    "MEDIA_DIRECTORY",
    "PUBLIC_URL",
    "MAIL_SERVER",
    "MAIL_DEFAULT_SENDER",
]


@pytest.fixture(autouse=True)
def _set_environment(monkeypatch, settings):
    for name, value in build_environment(settings).items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_stops_start_up_with_its_name(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET_KEY", "hunter2"),
        ("JWT_SECRET_KEY", "ab" * 32),
        ("DATABASE_URL", "mysql://user:hunter2@localhost/shoalbook"),
        ("RATE_LIMIT_OPEN_ROUTES", "unlimited"),
        ("ASSISTANT_BASE_URL", "https://model.example.com/v1"),
    ],
)
def test_invalid_variable_is_named_without_its_secret(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as error:
        load_settings()

    assert "hunter2" not in str(error.value)


def test_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("ALLOWED_ORIGINS", "https://a.example.com, https://b.example.com")

    assert load_settings().allowed_origins == ["https://a.example.com", "https://b.example.com"]
