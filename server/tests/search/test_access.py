"""The index and its functions, checked with raw SQL as the request role."""

import pytest

from councilbook.meetings.models import MeetingStatus
from councilbook.minutes.models import EntryReview
from dev.factories import (
    insert_draft_entry,
    insert_meeting,
    insert_recording,
    insert_transcript,
    mark_meeting_approved,
)
from tests.support.request_role import is_statement_allowed


@pytest.fixture(autouse=True)
def approved_meeting(session, ward):
    bishop = ward.members["bishop"]
    meeting = insert_meeting(session, ward.series["council"], title="Boiler", status=MeetingStatus.REVIEW)
    insert_draft_entry(session, meeting, text="Replace the boiler", review=EntryReview.ACCEPTED)
    insert_transcript(session, insert_recording(session, meeting, bishop), ["The boiler failed."])
    mark_meeting_approved(session, meeting, bishop)


@pytest.mark.parametrize("kind", ["meeting", "decision", "transcript"])
def test_ids_reach_only_active_members_of_the_series(runtime, session, ward, other_ward, kind):
    ward.members["president"].active = False
    session.flush()
    actors = {**ward.members, "otherOrganization": other_ward.members["admin"]}
    statement = "SELECT * FROM search_visible_documents(ARRAY[:kind], 'boiler', 0, 5)"
    allowed = {
        name for name, member in actors.items() if is_statement_allowed(runtime, member, statement, kind=kind)
    }
    assert allowed == {"admin", "bishop", "councilMember"}


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT * FROM search_documents",
        "DELETE FROM search_documents",
        "SELECT * FROM find_search_documents('meeting', get_visible_series_ids(), 'boiler', NULL, 5, false)",
    ],
)
def test_index_is_closed_even_to_an_admin(runtime, ward, statement):
    assert not is_statement_allowed(runtime, ward.members["admin"], statement)
