"""The phone's side of the upload protocol."""

import hashlib
import uuid
from datetime import timedelta

from councilbook.core.clock import get_current_time


class Upload:
    """Creates a recording of the bytes in `chunks`, started at `start_times` (default: an hour apart)."""

    def __init__(self, user, meeting, chunks, *, start_times=None, part_size_bytes=4096):
        self.user = user
        self.id = uuid.uuid4()
        self.path = f"/recordings/{self.id}"
        self.key_prefix = f"{meeting.org_id}/{self.id}/"
        self.parts = {}
        start_times = start_times or [get_current_time() + timedelta(hours=i) for i in range(len(chunks))]
        self.manifest = {
            "chunks": [
                {"startedAt": started_at.isoformat(), "parts": self._add_parts(content, part_size_bytes)}
                for content, started_at in zip(chunks, start_times, strict=True)
            ]
        }
        body = {"id": str(self.id), "meetingId": str(meeting.id), "startedAt": start_times[0].isoformat()}
        user.post("/recordings", json=body).raise_for_status()

    def start(self):
        return self.user.put(f"{self.path}/upload", json=self.manifest)

    def get_missing_urls(self):
        """Returns the signed URL of each missing part, by digest."""
        return {
            part["sha256"]: part["url"] for part in self.start().raise_for_status().json()["missingParts"]
        }

    def complete(self):
        return self.user.post(f"{self.path}/complete")

    def get_recording(self):
        return self.user.get(self.path).raise_for_status().json()

    def _add_parts(self, content, part_size_bytes):
        manifest_parts = []
        for offset in range(0, len(content), part_size_bytes):
            part = content[offset : offset + part_size_bytes]
            sha256 = hashlib.sha256(part).hexdigest()
            self.parts[sha256] = part
            manifest_parts.append({"sha256": sha256, "sizeBytes": len(part)})
        return manifest_parts
