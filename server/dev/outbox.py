"""A mailer that prints each message and keeps it as a file, which the API and the worker share."""

import json
import time
import uuid
from dataclasses import asdict
from pathlib import Path

from councilbook.core.mailer import Mail


class OutboxMailer:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        directory.mkdir(parents=True, exist_ok=True)

    def send_mail(self, mail: Mail) -> None:
        partial_path = self._directory / f"{time.perf_counter_ns()}-{uuid.uuid4()}.partial"
        partial_path.write_text(json.dumps(asdict(mail)))
        partial_path.rename(partial_path.with_suffix(".json"))
        print(f"Mail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)

    def list_mail(self, recipient: str | None = None) -> list[Mail]:
        """Returns the newest message first."""
        paths = sorted(self._directory.glob("*.json"), key=lambda path: (path.stat().st_mtime_ns, path.name))
        messages = [Mail(**json.loads(path.read_text())) for path in reversed(paths)]
        return [mail for mail in messages if recipient in (None, mail.recipient)]
