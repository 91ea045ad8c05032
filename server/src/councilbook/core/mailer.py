"""Outgoing mail. A message says that something is waiting; it never carries meeting content."""

import asyncio
from dataclasses import dataclass
from typing import Protocol

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from councilbook.core.errors import UnavailableError
from councilbook.core.settings import ProductionSettings

SMTP_TIMEOUT_SEC = 10


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Sends `mail` as plain text, or raises `UnavailableError`."""


class SmtpMailer:
    def __init__(self, settings: ProductionSettings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Councilbook",
                TIMEOUT=SMTP_TIMEOUT_SEC,
            )
        )

    def send_mail(self, mail: Mail) -> None:
        message = MessageSchema(
            recipients=[NameEmail("", mail.recipient)],
            subject=" ".join(mail.subject.split()),
            body=mail.body,
            subtype=MessageType.plain,
        )
        try:
            asyncio.run(self._client.send_message(message))
        except (ConnectionErrors, SMTPException) as error:
            raise UnavailableError("The SMTP server did not accept the message") from error
