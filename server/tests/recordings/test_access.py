"""Raw SQL as the request role against the recording tables."""

import pytest

from councilbook.organizations.models import Member, Role, SeriesMember
from councilbook.recordings.models import AudioChunk, RecordingState
from dev.factories import (
    insert_action_item,
    insert_recording,
    insert_row,
    insert_transcript,
    mark_meeting_approved,
)
from tests.support.request_role import is_statement_allowed

VIEWERS = {"admin", "starter", "leader", "member"}
LEADERS = {"admin", "starter", "leader"}
INSERT_RECORDING = """
    INSERT INTO recordings (
        id, org_id, meeting_id, started_by, started_at, state, capture_state, duration_sec, size_bytes,
        progress_percent
    ) VALUES (gen_random_uuid(), :org_id, :meeting_id, {started_by}, now(), 'local', 'recording', 0, 0, 0)
"""
INSERT_CHUNK = """
    INSERT INTO audio_chunks (recording_id, chunk_index, org_id, started_at, parts, duration_sec)
    VALUES (:recording_id, 1, :org_id, now(), '[]', 0)
"""
INSERT_SEGMENT = """
    INSERT INTO transcript_segments (recording_id, segment_index, org_id, start_sec, end_sec, speaker, text)
    VALUES (:recording_id, 9, :org_id, 0, 1, 'Speaker 1', 'Never said')
"""
EXPECTED_ACCESS = {
    "SELECT FROM recordings": VIEWERS,
    INSERT_RECORDING.format(started_by="get_member_id()"): LEADERS,
    INSERT_RECORDING.format(started_by=":starter_id"): {"starter"},
    "UPDATE recordings SET state = 'discarded'": LEADERS,
    "UPDATE recordings SET meeting_id = :meeting_id": set(),
    "DELETE FROM recordings": set(),
    "SELECT FROM audio_chunks": VIEWERS,
    INSERT_CHUNK: {"starter"},
    "UPDATE audio_chunks SET parts = '[]'": set(),
    "DELETE FROM audio_chunks": {"starter"},
    "SELECT FROM transcript_segments": VIEWERS,
    INSERT_SEGMENT: set(),
    "UPDATE transcript_segments SET text = 'Never said'": set(),
    "DELETE FROM transcript_segments": LEADERS,
}


@pytest.fixture
def recording(session, ward, meeting):
    recording = insert_recording(
        session, meeting, ward.members["bishop"], state=RecordingState.UPLOADING, uploaded_at=None
    )
    insert_row(
        session,
        AudioChunk(
            org_id=meeting.org_id,
            recording_id=recording.id,
            chunk_index=0,
            started_at=meeting.starts_at,
            parts=[],
        ),
    )
    insert_transcript(session, recording, ["Confidential"])
    return recording


@pytest.fixture
def people(session, ward, other_ward):
    def add_person(name, *, is_in_series=False, **values):
        member = insert_row(session, Member(org_id=ward.organization.id, display_name=name, **values))
        if is_in_series:
            series_id = ward.series["council"].id
            insert_row(session, SeriesMember(org_id=member.org_id, series_id=series_id, member_id=member.id))
        return member

    return {
        "admin": add_person("Admin outside the series", role=Role.ADMIN),
        "starter": ward.members["bishop"],
        "leader": ward.members["president"],
        "member": ward.members["councilMember"],
        "outside leader": add_person("Outside leader", role=Role.LEADER),
        "outside member": add_person("Outside member"),
        "assignee": ward.members["assignee"],
        "deactivated": add_person("Former leader", is_in_series=True, role=Role.LEADER, active=False),
        "other organization": other_ward.members["admin"],
    }


@pytest.fixture
def list_allowed_people(runtime, session, people, meeting, recording):
    insert_action_item(session, people["assignee"], people["starter"], meeting_id=meeting.id)
    parameters = {
        "org_id": meeting.org_id,
        "meeting_id": meeting.id,
        "recording_id": recording.id,
        "starter_id": recording.started_by,
    }
    return lambda statement: {
        name
        for name, member in people.items()
        if is_statement_allowed(runtime, member, statement, **parameters)
    }


@pytest.mark.parametrize(("statement", "expected_people"), EXPECTED_ACCESS.items())
def test_access(list_allowed_people, statement, expected_people):
    assert list_allowed_people(statement) == expected_people


def test_recording_needs_the_series_to_allow_it(list_allowed_people, session, ward):
    ward.series["council"].recording_allowed = False
    session.flush()

    assert list_allowed_people(INSERT_RECORDING.format(started_by="get_member_id()")) == set()


def test_verified_chunks_cannot_be_removed(list_allowed_people, session, recording):
    recording.uploaded_at = recording.started_at
    session.flush()

    assert list_allowed_people("DELETE FROM audio_chunks") == set()


def test_approved_transcript_cannot_be_deleted(list_allowed_people, session, meeting, ward):
    mark_meeting_approved(session, meeting, ward.members["bishop"])

    assert list_allowed_people("DELETE FROM transcript_segments") == set()
