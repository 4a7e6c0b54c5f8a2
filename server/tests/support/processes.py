"""Runs the production entry points as child processes."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx
from pydantic import SecretStr

from shoalbook.config import Settings

SERVER_DIRECTORY = Path(__file__).parents[2]
START_TIMEOUT_SECONDS = 60


def build_environment(settings: Settings) -> dict[str, str]:
    return os.environ | {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if name in settings.model_fields_set
    }


@contextmanager
def run_module(command: str, settings: Settings, pass_fds: Sequence[int] = ()) -> Iterator[None]:
    """Run `python -m <command>`. Leaving the context sends SIGKILL to its process group."""
    with subprocess.Popen(
        [sys.executable, "-m", *command.split()],
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings),
        pass_fds=pass_fds,
        start_new_session=True,
    ) as process:
        try:
            yield
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)


@contextmanager
def run_worker(settings: Settings) -> Iterator[None]:
    with run_module("celery --app shoalbook.worker --quiet worker --pool solo", settings):
        yield


@contextmanager
def run_gunicorn(settings: Settings, wsgi_app: str = "") -> Iterator[str]:
    """Yield the URL of one gunicorn process, configured by gunicorn.conf.py, once it responds."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        command = f"gunicorn --workers 1 --log-level warning --bind fd://{listener.fileno()}"
        with run_module(f"{command} {wsgi_app}", settings, [listener.fileno()]):
            httpx.get(f"{url}/health", timeout=START_TIMEOUT_SECONDS, trust_env=False)
            yield url
