"""Audio storage on an S3-compatible server."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TYPE_CHECKING, Protocol

import boto3
from boto3.exceptions import Boto3Error
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from councilbook.core.errors import UnavailableError
from councilbook.core.settings import ProductionSettings

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client


class ObjectStore(Protocol):
    """Every key starts with `<org_id>/`. Each method raises `UnavailableError` when the store is down."""

    def sign_upload_url(self, key: str, *, size_bytes: int, expires_in_sec: int) -> str:
        """Returns a URL that accepts one PUT of exactly `size_bytes`."""

    def sign_download_url(self, key: str, *, expires_in_sec: int) -> str: ...

    def read_object(self, key: str) -> Iterator[bytes]:
        """Streams the object. Raises `FileNotFoundError` when `key` does not exist."""

    def upload_file(self, key: str, path: Path, *, content_type: str) -> None: ...

    def list_objects(self, prefix: str) -> dict[str, int]:
        """Returns the size in bytes of each object under `prefix`, by key."""

    def delete_objects(self, prefix: str) -> None: ...


class S3ObjectStore:
    def __init__(self, settings: ProductionSettings) -> None:
        self._bucket = settings.s3_bucket
        self._client = _create_client(settings, settings.s3_endpoint_url)
        self._signing_client = _create_client(
            settings, settings.s3_public_endpoint_url or settings.s3_endpoint_url
        )

    def sign_upload_url(self, key: str, *, size_bytes: int, expires_in_sec: int) -> str:
        parameters = {"Bucket": self._bucket, "Key": key, "ContentLength": size_bytes}
        return self._signing_client.generate_presigned_url("put_object", parameters, expires_in_sec)

    def sign_download_url(self, key: str, *, expires_in_sec: int) -> str:
        parameters = {"Bucket": self._bucket, "Key": key}
        return self._signing_client.generate_presigned_url("get_object", parameters, expires_in_sec)

    def read_object(self, key: str) -> Iterator[bytes]:
        with _translate_errors():
            try:
                body = self._client.get_object(Bucket=self._bucket, Key=key)["Body"]
            except self._client.exceptions.NoSuchKey as error:
                raise FileNotFoundError(key) from error
            yield from body.iter_chunks(1 << 20)

    def upload_file(self, key: str, path: Path, *, content_type: str) -> None:
        with _translate_errors():
            self._client.upload_file(str(path), self._bucket, key, {"ContentType": content_type})

    def list_objects(self, prefix: str) -> dict[str, int]:
        with _translate_errors():
            pages = self._client.get_paginator("list_objects_v2").paginate(Bucket=self._bucket, Prefix=prefix)
            return {item["Key"]: item["Size"] for page in pages for item in page.get("Contents", [])}

    def delete_objects(self, prefix: str) -> None:
        with _translate_errors():
            for key in self.list_objects(prefix):
                self._client.delete_object(Bucket=self._bucket, Key=key)


def _create_client(settings: ProductionSettings, endpoint_url: str) -> "S3Client":
    # boto3's default addressing and checksum settings fail against S3-compatible servers.
    config = Config(
        signature_version="s3v4",
        s3={"addressing_style": "path"},
        request_checksum_calculation="when_required",
        response_checksum_validation="when_required",
        connect_timeout=3,
        read_timeout=30,
        retries={"total_max_attempts": 2},
    )
    return boto3.client(
        "s3",
        endpoint_url=endpoint_url,
        region_name=settings.s3_region,
        aws_access_key_id=settings.s3_access_key_id,
        aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        config=config,
    )


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (Boto3Error, BotoCoreError, ClientError) as error:
        raise UnavailableError(f"The object store request failed with {type(error).__name__}") from error
