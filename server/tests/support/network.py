"""Loopback ports, and a TCP proxy that simulates an outage of the service behind it."""

import socket
import time
from contextlib import suppress
from threading import Thread
from urllib.parse import urlsplit


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(get_value, timeout_seconds=30):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"condition is false after {timeout_seconds} seconds"
        time.sleep(0.02)
    return value


def shut_down_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
    connection.close()


def forward_bytes(source, destination):
    with suppress(OSError):
        while chunk := source.recv(65536):
            destination.sendall(chunk)
    shut_down_socket(destination)


class TcpProxy:
    """`url` is `target_url` through the proxy. `stop` drops every connection and new ones."""

    def __init__(self, target_url, default_port):
        parts = urlsplit(target_url)
        self.target_address = (parts.hostname, parts.port or default_port)
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.port = self.listener.getsockname()[1]
        credentials = "".join(parts.netloc.rpartition("@")[:2])
        self.url = parts._replace(netloc=f"{credentials}127.0.0.1:{self.port}").geturl()
        self.connections = []
        self.is_running = True

    def __enter__(self):
        Thread(target=self.accept_connections, daemon=True).start()
        return self

    def __exit__(self, *_exception):
        self.stop()
        shut_down_socket(self.listener)

    def accept_connections(self):
        with suppress(OSError):
            while True:
                client, _ = self.listener.accept()
                if not self.is_running:
                    shut_down_socket(client)
                    continue
                upstream = socket.create_connection(self.target_address)
                self.connections += [client, upstream]
                for pair in [(client, upstream), (upstream, client)]:
                    Thread(target=forward_bytes, args=pair, daemon=True).start()

    def stop(self):
        self.is_running = False
        while self.connections:
            shut_down_socket(self.connections.pop())

    def resume(self):
        self.is_running = True
