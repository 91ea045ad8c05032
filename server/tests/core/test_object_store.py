"""The contract of `ObjectStore`, for the boto3 store against a real server and for the development store."""

import uuid

import httpx2
import pytest
from fastapi.testclient import TestClient

from councilbook.core.errors import UnavailableError
from councilbook.core.object_store import S3ObjectStore
from dev.directory_store import DirectoryObjectStore
from dev.settings import DevSettings
from tests.support.processes import wait_until
from tests.support.s3_server import run_s3_server
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture(scope="module")
def s3_server(tmp_path_factory):
    with run_s3_server(tmp_path_factory.mktemp("s3")) as server:
        yield server


@pytest.fixture(params=["s3", "directory"])
def store(request, s3_server, tmp_path):
    if request.param == "s3":
        return S3ObjectStore(s3_server.build_settings())
    return DirectoryObjectStore(tmp_path / "objects", DevSettings(public_url="http://testserver"))


@pytest.fixture
def http_client(store):
    """Reaches the signed URLs of `store`."""
    is_directory = isinstance(store, DirectoryObjectStore)
    with TestClient(store.create_app(), root_path="/objects") if is_directory else httpx2.Client() as client:
        yield client


@pytest.fixture
def prefix():
    return f"{uuid.uuid4()}/"


@pytest.fixture
def write_object(store, tmp_path):
    def write(key, content):
        (tmp_path / "source").write_bytes(content)
        store.upload_file(key, tmp_path / "source", content_type="audio/mp4")

    return write


@pytest.fixture
def refusal_status_codes(store, s3_server):
    """What a bad signature gets. moto checks none, so only Garage proves the boto3 store's signatures."""
    is_checked = isinstance(store, DirectoryObjectStore) or s3_server.verifies_signatures
    return (400, 403) if is_checked else (200,)


def test_signed_upload_is_readable(store, http_client, prefix):
    url = store.sign_upload_url(f"{prefix}part", size_bytes=5, expires_in_sec=60)

    http_client.put(url, content=b"audio").raise_for_status()

    assert b"".join(store.read_object(f"{prefix}part")) == b"audio"


def test_signed_upload_refuses_another_size(store, http_client, prefix, refusal_status_codes):
    url = store.sign_upload_url(f"{prefix}part", size_bytes=5, expires_in_sec=60)

    assert http_client.put(url, content=b"longer audio").status_code in refusal_status_codes


def test_download_url_does_not_accept_an_upload(store, http_client, prefix, refusal_status_codes):
    url = store.sign_download_url(f"{prefix}audio", expires_in_sec=60)

    assert http_client.put(url, content=b"audio").status_code in refusal_status_codes


def test_signed_url_expires(store, http_client, prefix, write_object, refusal_status_codes):
    write_object(f"{prefix}audio", b"audio")
    url = store.sign_download_url(f"{prefix}audio", expires_in_sec=1)

    assert wait_until(lambda: http_client.get(url).status_code in refusal_status_codes, timeout_sec=10)


def test_signed_download_serves_a_byte_range(store, http_client, prefix, write_object):
    write_object(f"{prefix}audio", b"0123456789")

    response = http_client.get(
        store.sign_download_url(f"{prefix}audio", expires_in_sec=60), headers={"Range": "bytes=2-4"}
    )

    assert (response.status_code, response.content) == (206, b"234")


def test_file_above_the_multipart_threshold_round_trips(store, prefix, write_object):
    content = bytes(range(256)) * 40_000

    write_object(f"{prefix}audio", content)

    assert b"".join(store.read_object(f"{prefix}audio")) == content


def test_reading_a_missing_key_raises(store, prefix):
    with pytest.raises(FileNotFoundError):
        list(store.read_object(f"{prefix}absent"))


def test_listing_returns_the_sizes_under_a_prefix(store, prefix, write_object):
    write_object(f"{prefix}first/parts/a", b"123")
    write_object(f"{prefix}second/parts/a", b"1")

    assert store.list_objects(f"{prefix}first/") == {f"{prefix}first/parts/a": 3}


def test_deletion_affects_only_its_prefix(store, prefix, write_object):
    for key in ("first/audio", "first/parts/a", "second/audio"):
        write_object(prefix + key, b"1")

    store.delete_objects(f"{prefix}first/")

    assert list(store.list_objects(prefix)) == [f"{prefix}second/audio"]


def test_deleting_an_unused_prefix_succeeds(store, prefix):
    store.delete_objects(prefix)

    assert store.list_objects(prefix) == {}


@pytest.mark.parametrize(
    "call_store",
    [
        pytest.param(lambda store: list(store.read_object("org/key")), id="read"),
        pytest.param(
            lambda store: store.upload_file("org/key", __file__, content_type="audio/mp4"), id="upload"
        ),
        pytest.param(lambda store: store.list_objects("org/"), id="list"),
        pytest.param(lambda store: store.delete_objects("org/"), id="delete"),
    ],
)
def test_outage_raises_unavailable(s3_server, call_store):
    with TcpProxy(s3_server.port) as proxy:
        store = S3ObjectStore(s3_server.build_settings(s3_endpoint_url=f"http://127.0.0.1:{proxy.port}"))
        proxy.is_down = True

        with pytest.raises(UnavailableError):
            call_store(store)
