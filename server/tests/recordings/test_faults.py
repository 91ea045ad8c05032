"""Faults against the production API, worker and scheduler processes, with their own Redis and S3 server."""

import socket
import tempfile
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from pathlib import Path
from types import SimpleNamespace
from urllib.parse import urlsplit

import httpx2
import pytest
import redis
from sqlalchemy import func, select, update

from councilbook.auth.tokens import issue_token
from councilbook.core.object_store import S3ObjectStore
from councilbook.jobs.models import Job
from councilbook.recordings.models import TranscriptSegment
from councilbook.recordings.service import PROCESS_RECORDING_JOB
from tests.support.api_user import ApiUser, get_error
from tests.support.audio import SPEECH_PATH, measure_duration_sec
from tests.support.processes import ChildProcess, find_free_port, wait_until
from tests.support.production_stack import CLI, build_environment
from tests.support.s3_server import run_s3_server
from tests.support.tcp_proxy import TcpProxy
from tests.support.uploads import Upload

SPEECH = SPEECH_PATH.read_bytes()


@pytest.fixture(scope="module")
def cluster(database_url, tmp_path_factory):
    directory = tmp_path_factory.mktemp("cluster")
    redis_port, api_port = find_free_port(), find_free_port()
    with ExitStack() as stack:
        s3_server = stack.enter_context(run_s3_server(directory))
        proxy = stack.enter_context(TcpProxy(s3_server.port))
        settings = s3_server.build_settings(
            database_url=database_url,
            redis_url=f"redis://127.0.0.1:{redis_port}",
            public_url=f"http://127.0.0.1:{api_port}",
            s3_endpoint_url=f"http://127.0.0.1:{proxy.port}",
            s3_public_endpoint_url=f"http://127.0.0.1:{s3_server.port}",
            speech_model="tiny",
            job_lease_sec=3,
            job_sweep_interval_sec=0.5,
        )

        def start_process(name, *arguments, port=None):
            process = ChildProcess(
                arguments,
                log_path=directory / f"{name}.log",
                port=port,
                environment=build_environment(settings),
            )
            return stack.enter_context(process)

        redis_options = ["--bind", "127.0.0.1", "--port", redis_port, "--save", "", "--dir", directory]
        start_process("redis", "redis-server", *redis_options, port=redis_port)
        start_process("scheduler", CLI, "run-scheduler")
        start_process("default", CLI, "run-worker", "--queue", "default")
        worker = start_process("transcription", CLI, "run-worker", "--queue", "transcription")
        start_process("api", CLI, "run-api", "--port", api_port, port=api_port)
        yield SimpleNamespace(settings=settings, proxy=proxy, worker=worker)


@pytest.fixture
def create_upload(cluster, session, ward, meeting):
    member = ward.members["bishop"]
    token = issue_token(session, cluster.settings, account_id=member.auth_user_id)
    with httpx2.Client(base_url=cluster.settings.public_url, timeout=60) as client:
        user = ApiUser(client, member, token)
        yield lambda chunk_count=2: Upload(user, meeting, [SPEECH] * chunk_count, part_size_bytes=30_000)
    cluster.proxy.is_down = False


@pytest.fixture
def assert_processed_once(cluster, session):
    def assert_one_transcript_and_every_byte(upload):
        chunk_count = len(upload.manifest["chunks"])
        wait_until(lambda: upload.get_recording()["state"] == "ready")
        transcript = " ".join(session.scalars(select(TranscriptSegment.text)))
        assert transcript.count("Saturday") == chunk_count
        object_store = S3ObjectStore(cluster.settings)
        stored_bytes = b"".join(
            block
            for part in upload.manifest["chunks"][0]["parts"]
            for block in object_store.read_object(f"{upload.key_prefix}parts/{part['sha256']}")
        )
        assert stored_bytes == SPEECH
        audio = httpx2.get(upload.user.get(f"{upload.path}/playback").json()["url"]).content
        assert measure_duration_sec(audio) == pytest.approx(
            chunk_count * measure_duration_sec(SPEECH), abs=0.03
        )

    return assert_one_transcript_and_every_byte


def send_parts(upload, *, skipped_count=0):
    for sha256, url in list(upload.get_missing_urls().items())[skipped_count:]:
        httpx2.put(url, content=upload.parts[sha256]).raise_for_status()


def finish_upload(upload):
    send_parts(upload)
    upload.complete().raise_for_status()


def get_job_value(session, column):
    return session.scalar(select(column).where(Job.kind == PROCESS_RECORDING_JOB))


def test_connection_cut_mid_part(create_upload, assert_processed_once):
    upload = create_upload()
    sha256, url = upload.get_missing_urls().popitem()
    address, part = urlsplit(url), upload.parts[sha256]
    head = f"PUT {address.path}?{address.query} HTTP/1.1\r\nHost: {address.netloc}\r\n"
    with socket.create_connection((address.hostname, address.port)) as connection:
        connection.sendall(f"{head}Content-Length: {len(part)}\r\n\r\n".encode() + part[: len(part) // 2])

    assert sha256 in upload.get_missing_urls()
    finish_upload(upload)
    assert_processed_once(upload)


def test_complete_sent_twice_at_once(create_upload, assert_processed_once, session):
    upload = create_upload()
    send_parts(upload)

    with ThreadPoolExecutor(2) as executor:
        status_codes = list(executor.map(lambda _: upload.complete().status_code, range(2)))

    assert (status_codes, get_job_value(session, func.count())) == ([200, 200], 1)
    assert_processed_once(upload)


def test_missing_part(create_upload, assert_processed_once):
    upload = create_upload()
    send_parts(upload, skipped_count=1)

    assert get_error(upload.complete()) == (409, "upload_incomplete")
    finish_upload(upload)
    assert_processed_once(upload)


def test_corrupt_part(create_upload, assert_processed_once):
    upload = create_upload()
    sha256, url = upload.get_missing_urls().popitem()
    httpx2.put(url, content=upload.parts[sha256][::-1]).raise_for_status()
    send_parts(upload)

    assert get_error(upload.complete()) == (409, "upload_incomplete")
    finish_upload(upload)
    assert_processed_once(upload)


def test_worker_killed_mid_job(cluster, create_upload, assert_processed_once, session):
    upload = create_upload(chunk_count=12)
    finish_upload(upload)
    wait_until(lambda: get_job_value(session, Job.checkpoint))

    cluster.worker.kill()
    cluster.worker.start()

    assert_processed_once(upload)
    assert get_job_value(session, Job.attempt) == 2
    assert list(Path(tempfile.gettempdir()).glob(f"councilbook-{upload.id}-*")) == []


def test_redis_emptied(cluster, create_upload, assert_processed_once):
    upload = create_upload()
    cluster.worker.kill()
    finish_upload(upload)

    with redis.Redis.from_url(cluster.settings.redis_url) as client:
        client.flushall()
    cluster.worker.start()

    assert_processed_once(upload)


def test_object_store_down_during_verification(cluster, create_upload, assert_processed_once):
    upload = create_upload()
    send_parts(upload)

    cluster.proxy.is_down = True
    assert get_error(upload.complete()) == (503, "unavailable")
    cluster.proxy.is_down = False

    upload.complete().raise_for_status()
    assert_processed_once(upload)


def test_object_store_down_during_processing(cluster, create_upload, assert_processed_once, session):
    upload = create_upload()
    cluster.worker.kill()
    finish_upload(upload)

    cluster.proxy.is_down = True
    cluster.worker.start()
    wait_until(lambda: get_job_value(session, Job.run_at > func.now()))
    cluster.proxy.is_down = False
    # Skips the one-minute retry delay.
    session.execute(update(Job).where(Job.kind == PROCESS_RECORDING_JOB).values(run_at=func.now()))

    assert_processed_once(upload)
