import pytest
import time_machine
from sqlalchemy import func, select

from councilbook.core.clock import get_current_time
from councilbook.jobs.models import Job
from councilbook.recordings.service import PROCESS_RECORDING_JOB
from councilbook.recordings.uploads import UPLOAD_URL_LIFETIME_SEC
from tests.support.api_user import get_error


def set_part_sizes(upload, sizes):
    upload.manifest["chunks"][0]["parts"] = [{"sha256": "0" * 64, "sizeBytes": size} for size in sizes]


def test_first_manifest_asks_for_every_part(upload):
    assert upload.get_missing_urls().keys() == upload.parts.keys()
    assert upload.get_recording()["state"] == "uploading"


def test_resumed_upload_asks_only_for_the_missing_parts(upload, object_client):
    (sha256, url), *remaining = upload.get_missing_urls().items()
    object_client.put(url, content=upload.parts[sha256])

    assert upload.get_missing_urls().keys() == dict(remaining).keys()


def test_expired_url_is_replaced(upload, object_client):
    with time_machine.travel(get_current_time().timestamp() - UPLOAD_URL_LIFETIME_SEC - 1):
        sha256, expired_url = upload.get_missing_urls().popitem()

    urls = (expired_url, upload.get_missing_urls()[sha256])

    assert [object_client.put(url, content=upload.parts[sha256]).status_code for url in urls] == [403, 200]


def test_complete_confirms_the_size(upload, send_parts):
    send_parts(upload)

    recording = upload.complete().json()

    assert (recording["state"], recording["sizeBytes"]) == ("uploaded", sum(map(len, upload.parts.values())))


def test_complete_without_a_manifest_is_refused(upload):
    assert get_error(upload.complete()) == (409, "upload_incomplete")


def test_complete_with_a_missing_part_is_refused(upload, object_client):
    for sha256, url in list(upload.get_missing_urls().items())[1:]:
        object_client.put(url, content=upload.parts[sha256])

    assert get_error(upload.complete()) == (409, "upload_incomplete")


def test_corrupt_part_is_requested_again(upload, object_client, send_parts):
    sha256, url = upload.get_missing_urls().popitem()
    object_client.put(url, content=bytes(len(upload.parts[sha256])))
    send_parts(upload)

    assert get_error(upload.complete()) == (409, "upload_incomplete")
    assert list(upload.get_missing_urls()) == [sha256]


def test_second_complete_enqueues_no_second_job(upload, finish_upload, session):
    finish_upload(upload)

    assert upload.complete().status_code == 200
    assert session.scalar(select(func.count()).where(Job.kind == PROCESS_RECORDING_JOB)) == 1


def test_manifest_after_complete_changes_nothing(upload, finish_upload):
    expected_recording = finish_upload(upload).get_recording()
    set_part_sizes(upload, [1])

    assert upload.get_missing_urls() == {}
    assert upload.get_recording() == expected_recording


@pytest.mark.parametrize(
    ("sizes", "expected_error"),
    [
        ([], (422, "audio_empty")),
        ([0], (422, "invalid_input")),
        ([1] * 1001, (422, "invalid_input")),
        ([5_000_000] * 26 + [1], (413, "audio_too_large")),
    ],
    ids=["no part", "empty part", "too many parts", "over 130 MB"],
)
def test_invalid_manifest_is_refused(upload, sizes, expected_error):
    set_part_sizes(upload, sizes)

    assert get_error(upload.start()) == expected_error


def test_digest_cannot_name_another_key(upload):
    upload.manifest["chunks"][0]["parts"][0]["sha256"] = "../audio.m4a"

    assert get_error(upload.start()) == (422, "invalid_input")


def test_another_leader_cannot_upload(upload, president):
    upload.user = president

    assert [get_error(upload.start()), get_error(upload.complete())] == [(403, "forbidden")] * 2


def test_upload_of_a_deleted_recording_is_refused(upload, bishop):
    bishop.delete(upload.path, params={"keepTranscript": False})

    assert [get_error(upload.start()), get_error(upload.complete())] == [(410, "recording_deleted")] * 2
