"""The production entry points as real processes, with a real SMTP server."""

import email
import email.policy
import os
import re
import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import parse_qs, urlsplit

import httpx2
from aiosmtpd.controller import Controller
from pydantic import SecretStr

from tests.support.processes import ChildProcess, find_free_port, is_port_open, wait_until
from tests.support.sign_in import exchange_code, submit_code, submit_email

CLI = Path(sys.executable).with_name("councilbook")


class MailCollector:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"

    def list_bodies(self, recipient):
        return [message.get_body().get_content() for message in self.messages if recipient in message["To"]]


@dataclass
class ProductionStack:
    clients: list[httpx2.Client]
    mail: MailCollector

    def sign_in(self, address):
        """Returns the Authorization header. Consecutive steps go to different API processes."""
        first_client, second_client = self.clients
        code_page = submit_email(first_client, address)
        code = re.search(r"\d{6}", self.mail.list_bodies(address)[-1])[0]
        redirect = submit_code(second_client, code_page, code)
        authorization_code = parse_qs(urlsplit(redirect.headers["Location"]).query)["code"][0]
        token = exchange_code(first_client, authorization_code).json()["access_token"]
        return {"Authorization": f"Bearer {token}"}


def build_environment(settings):
    values = {name.upper(): value for name, value in settings if value is not None}
    return os.environ | {
        name: value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in values.items()
    }


@contextmanager
def run_production_stack(settings, log_directory):
    """Runs two API processes, two workers per queue and the scheduler."""
    ports = [find_free_port(), find_free_port()]
    commands = [
        *(["run-api", f"--port={port}"] for port in ports),
        *(["run-worker", f"--queue={queue}"] for queue in ["default", "transcription"] * 2),
        ["run-scheduler"],
    ]
    mail = MailCollector()
    smtp_server = Controller(mail, hostname=settings.smtp_host, port=settings.smtp_port, ready_timeout=60)
    with ExitStack() as stack:
        smtp_server.start()
        stack.callback(smtp_server.stop)
        for index, command in enumerate(commands):
            log_path = log_directory / f"{command[0]}-{index}.log"
            stack.enter_context(
                ChildProcess([CLI, *command], log_path=log_path, environment=build_environment(settings))
            )
        wait_until(lambda: all(map(is_port_open, ports)))
        clients = [
            stack.enter_context(httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=60))
            for port in ports
        ]
        yield ProductionStack(clients, mail)
