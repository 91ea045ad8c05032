"""An object store in a directory, with signed URLs, so that development audio survives a restart."""

import shutil
import uuid
from collections.abc import Iterator
from contextvars import ContextVar
from datetime import timedelta
from pathlib import Path
from typing import Any

import jwt
from fastapi import FastAPI, HTTPException, Request
from fastapi.responses import FileResponse

from councilbook.auth.tokens import ALGORITHM, load_signing_key
from councilbook.core.clock import get_current_time
from councilbook.core.settings import Settings

# The preview and a phone reach the API at different addresses, and each needs URLs on its own.
request_origin: ContextVar[str] = ContextVar("request_origin")


class DirectoryObjectStore:
    def __init__(self, directory: Path, settings: Settings) -> None:
        self._directory = directory
        self._settings = settings

    def sign_upload_url(self, key: str, *, size_bytes: int, expires_in_sec: int) -> str:
        return self._sign_url({"aud": "PUT", "key": key, "size_bytes": size_bytes}, expires_in_sec)

    def sign_download_url(self, key: str, *, expires_in_sec: int) -> str:
        return self._sign_url({"aud": "GET", "key": key}, expires_in_sec)

    def read_object(self, key: str) -> Iterator[bytes]:
        with (self._directory / key).open("rb") as file:
            yield from iter(lambda: file.read(1 << 20), b"")

    def upload_file(self, key: str, path: Path, *, content_type: str) -> None:
        self._write_object(key, path.read_bytes())

    def list_objects(self, prefix: str) -> dict[str, int]:
        paths = (self._directory / prefix.rpartition("/")[0]).rglob("*")
        sizes = {
            path.relative_to(self._directory).as_posix(): path.stat().st_size
            for path in paths
            if path.is_file()
        }
        return {key: size for key, size in sizes.items() if key.startswith(prefix)}

    def delete_objects(self, prefix: str) -> None:
        for key in self.list_objects(prefix):
            (self._directory / key).unlink(missing_ok=True)

    def create_app(self) -> FastAPI:
        """Returns the application that serves the signed URLs."""
        app = FastAPI()

        @app.put("/{token}")
        async def put_object(token: str, request: Request) -> None:
            claims = self._verify_token(token, "PUT")
            content = await request.body()
            if len(content) != claims["size_bytes"]:
                raise HTTPException(403, f"The body has {len(content)} bytes, not {claims['size_bytes']}")
            self._write_object(claims["key"], content)

        @app.get("/{token}")
        def get_object(token: str) -> FileResponse:
            path = self._directory / self._verify_token(token, "GET")["key"]
            if not path.is_file():
                raise HTTPException(404)
            return FileResponse(path)

        return app

    def _write_object(self, key: str, content: bytes) -> None:
        path, partial_path = self._directory / key, self._directory / f".partial-{uuid.uuid4()}"
        path.parent.mkdir(parents=True, exist_ok=True)
        partial_path.write_bytes(content)
        shutil.move(partial_path, path)

    def _sign_url(self, claims: dict[str, Any], expires_in_sec: int) -> str:
        expiry = get_current_time() + timedelta(seconds=expires_in_sec)
        token = jwt.encode({**claims, "exp": expiry}, load_signing_key(self._settings))
        return f"{request_origin.get(self._settings.public_url)}/objects/{token}"

    def _verify_token(self, token: str, method: str) -> dict[str, Any]:
        try:
            return jwt.decode(token, load_signing_key(self._settings), [ALGORITHM], audience=method)
        except jwt.InvalidTokenError as error:
            raise HTTPException(403, "The signature is invalid or expired") from error
