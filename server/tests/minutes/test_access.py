"""Raw SQL as the request role against the policies and triggers of the minutes tables."""

import pytest

from councilbook.minutes.models import EntryReview, SpeakerName
from dev.factories import insert_draft_entry, insert_row, mark_meeting_approved
from tests.support.request_role import is_statement_allowed

READERS = {"admin", "leader", "member"}
LEADERS = {"admin", "leader"}
INSERT_ENTRY = """
    INSERT INTO draft_entries (id, org_id, meeting_id, kind, text, review, created_by)
    VALUES (gen_random_uuid(), :org_id, :meeting_id, '{kind}', 'Buy chairs', '{review}', :member_id)
"""
# Each statement, with the people who may run it on a meeting in review.
ENTRY_WRITES = {
    INSERT_ENTRY.format(kind="decision", review="pending"): READERS,
    INSERT_ENTRY.format(kind="decision", review="accepted"): LEADERS,
    INSERT_ENTRY.format(kind="summary", review="pending"): LEADERS,
    "UPDATE draft_entries SET text = 'Changed' WHERE id = :entry_id": LEADERS,
    "UPDATE draft_entries SET review = 'rejected' WHERE id = :entry_id": LEADERS,
    "UPDATE draft_entries SET meeting_id = meeting_id WHERE id = :entry_id": set(),
    "DELETE FROM draft_entries WHERE id = :entry_id": LEADERS,
}
UNFROZEN_STATEMENTS = {
    "SELECT FROM draft_entries WHERE id = :entry_id": READERS,
    "SELECT FROM speaker_names WHERE recording_id = :recording_id": READERS,
    "INSERT INTO speaker_names (recording_id, speaker, org_id, guest_name) "
    "VALUES (:recording_id, 'Speaker 2', :org_id, 'Hale')": LEADERS,
    "UPDATE speaker_names SET guest_name = 'Changed' WHERE recording_id = :recording_id": LEADERS,
    "DELETE FROM speaker_names WHERE recording_id = :recording_id": LEADERS,
}


@pytest.fixture
def people(session, ward, other_ward):
    """The meeting is in the council series, so these stand for each row of the access table."""
    outside_leader, deactivated_leader = ward.members["Ruth Mbeki"], ward.members["president"]
    outside_leader.role, deactivated_leader.active = ward.members["bishop"].role, False
    session.flush()
    return {
        "admin": ward.members["admin"],
        "leader": ward.members["bishop"],
        "member": ward.members["councilMember"],
        "leader outside the series": outside_leader,
        "assignee outside the series": ward.members["assignee"],
        "deactivated leader": deactivated_leader,
        "admin of another organization": other_ward.members["admin"],
    }


@pytest.fixture
def entry(session, ward, meeting):
    return insert_draft_entry(
        session, meeting, review=EntryReview.ACCEPTED, assignee_id=ward.members["assignee"].id
    )


@pytest.fixture
def list_allowed_people(runtime, session, people, meeting, recording, entry):
    insert_row(
        session,
        SpeakerName(org_id=meeting.org_id, recording_id=recording.id, speaker="Speaker 1", guest_name="Hale"),
    )
    ids = {
        "org_id": meeting.org_id,
        "meeting_id": meeting.id,
        "entry_id": entry.id,
        "recording_id": recording.id,
    }

    def run_as_each_person(statement):
        return {
            name
            for name, member in people.items()
            if is_statement_allowed(runtime, member, statement, member_id=member.id, **ids)
        }

    return run_as_each_person


@pytest.mark.parametrize(("statement", "expected_people"), (ENTRY_WRITES | UNFROZEN_STATEMENTS).items())
def test_access_in_review(list_allowed_people, statement, expected_people):
    assert list_allowed_people(statement) == expected_people


@pytest.mark.parametrize("statement", ENTRY_WRITES)
def test_approval_freezes_entries(session, people, meeting, list_allowed_people, statement):
    mark_meeting_approved(session, meeting, people["leader"])

    assert list_allowed_people(statement) == set()


@pytest.mark.parametrize(("statement", "expected_people"), UNFROZEN_STATEMENTS.items())
def test_approval_leaves_reading_and_speaker_names(
    session, people, meeting, list_allowed_people, statement, expected_people
):
    mark_meeting_approved(session, meeting, people["leader"])

    assert list_allowed_people(statement) == expected_people


def test_approval_freezes_the_minutes_text(session, people, meeting, list_allowed_people):
    mark_meeting_approved(session, meeting, people["leader"])

    assert list_allowed_people("UPDATE meetings SET minutes_text = 'Changed' WHERE id = :meeting_id") == set()


def test_member_cannot_accept_own_mark(session, people, meeting, list_allowed_people):
    insert_draft_entry(session, meeting, created_by=people["member"].id)

    assert (
        list_allowed_people("UPDATE draft_entries SET review = 'accepted' WHERE review = 'pending'")
        == LEADERS
    )


def test_pending_entry_blocks_approval(session, meeting, list_allowed_people):
    statement = "UPDATE meetings SET status = 'approved' WHERE id = :meeting_id"
    assert list_allowed_people(statement) == LEADERS

    insert_draft_entry(session, meeting)

    assert list_allowed_people(statement) == set()
