"""A real SMTP server that keeps what it receives."""

import re
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from tests.support.network import find_free_port


class Inbox:
    def __init__(self):
        self.reset()

    def reset(self):
        self.envelopes = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"

    def get_latest_code(self):
        return re.search(r"^(\d{6})\s*$", self.envelopes[-1].content.decode(), re.MULTILINE)[1]


@contextmanager
def run_smtp_server(**options):
    controller = Controller(Inbox(), hostname="127.0.0.1", port=find_free_port(), **options)
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
