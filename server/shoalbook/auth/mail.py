"""Sends the sign-in code by SMTP."""

import ssl
from datetime import timedelta
from smtplib import SMTP, SMTPException, SMTPRecipientsRefused

from flask import current_app, render_template
from flask_mail import Connection, Message

from shoalbook.auth.codes import CODE_LIFETIME
from shoalbook.errors import ApiError

SMTP_TIMEOUT_SECONDS = 5
MIN_PERMANENT_FAILURE_STATUS = 500


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail lacks."""

    def configure_host(self) -> SMTP:
        host = SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def send_code(email: str, code: str) -> None:
    minute_count = CODE_LIFETIME // timedelta(minutes=1)
    message = Message(
        subject=f"{code} is your Shoalbook code",
        recipients=[email],
        body=render_template("sign_in_code.txt", code=code, minute_count=minute_count),
    )
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except SMTPRecipientsRefused as error:
        if any(status < MIN_PERMANENT_FAILURE_STATUS for status, _ in error.recipients.values()):
            raise
        raise ApiError(422, "email_rejected", "the mail server rejected email") from error
    except OSError as error:
        raise SMTPException(str(error)) from error
