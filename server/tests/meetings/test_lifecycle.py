from datetime import timedelta

import pytest

from councilbook.core.clock import get_current_time
from councilbook.meetings.models import MeetingStatus
from councilbook.recordings.models import RecordingState
from dev.factories import insert_meeting, insert_recording
from tests.support.api_user import get_error
from tests.support.meetings import create_meeting, list_meetings, list_titles, post_meeting, post_transition

# Status, transition and resulting status. Every other pair is a conflict.
TRANSITIONS = {
    ("draft", "schedule"): "scheduled",
    ("draft", "cancel"): "cancelled",
    ("scheduled", "schedule"): "scheduled",
    ("scheduled", "cancel"): "cancelled",
    ("scheduled", "start"): "live",
    ("live", "start"): "live",
    ("live", "end"): "review",
    ("processing", "end"): "processing",
    ("review", "end"): "review",
    ("cancelled", "cancel"): "cancelled",
}


@pytest.fixture
def series(ward):
    return ward.series["council"]


@pytest.mark.parametrize("status", MeetingStatus)
def test_status_allows_only_its_transitions(session, bishop, series, status):
    for transition in ("schedule", "cancel", "start", "end"):
        response = post_transition(bishop, insert_meeting(session, series, status=status).id, transition)
        expected_status = TRANSITIONS.get((status, transition))
        assert (response.status_code, response.json().get("status")) == (
            200 if expected_status else 409,
            expected_status,
        ), transition


@pytest.mark.parametrize("transition", ["schedule", "cancel", "start", "end"])
def test_member_cannot_change_status(session, council_member, series, transition):
    response = post_transition(council_member, insert_meeting(session, series).id, transition)
    assert get_error(response) == (403, "forbidden")


def test_end_waits_for_an_unfinished_recording(session, bishop, series):
    meeting = insert_meeting(session, series, status=MeetingStatus.LIVE)
    insert_recording(session, meeting, bishop.member, state=RecordingState.LOCAL)
    assert post_transition(bishop, meeting.id, "end").json()["status"] == "processing"


def test_new_meeting_cannot_be_approved(bishop, series):
    assert get_error(post_meeting(bishop, series, status="approved")) == (422, "invalid_input")


def test_leader_cannot_create_in_another_series(president, ward):
    assert get_error(post_meeting(president, ward.series["bishopric"])) == (403, "not_visible")


def test_sacrament_meeting_gets_the_template(bishop, ward):
    assert "Opening hymn" in list_titles(bishop, create_meeting(bishop, ward.series["sacrament"]))


def test_patch_overwrites_only_its_fields(bishop, series):
    meeting_id = create_meeting(bishop, series, location="Room 2")
    meeting = bishop.patch(f"/meetings/{meeting_id}", json={"title": "Youth council"}).json()
    assert (meeting["title"], meeting["location"]) == ("Youth council", "Room 2")


@pytest.mark.parametrize(
    ("period", "expected_titles"),
    [
        ("upcoming", ["live", "draft", "scheduled"]),
        ("past", ["review", "not held", "approved"]),
        ("unapproved", ["review"]),
    ],
)
def test_period_selects_and_sorts_meetings(session, bishop, series, period, expected_titles):
    for title, days in [
        ("scheduled", 3),
        ("draft", 2),
        ("review", 1),
        ("live", -2),
        ("not held", -3),
        ("approved", -9),
    ]:
        status = MeetingStatus.SCHEDULED if title == "not held" else MeetingStatus(title)
        insert_meeting(
            session, series, title=title, status=status, starts_at=get_current_time() + timedelta(days=days)
        )
    assert [meeting["title"] for meeting in list_meetings(bishop, period=period)] == expected_titles


def test_list_filters_by_series(session, bishop, ward, series):
    insert_meeting(session, series)
    insert_meeting(session, ward.series["bishopric"])
    assert [meeting["title"] for meeting in list_meetings(bishop, seriesId=str(series.id))] == [series.name]


def test_list_hides_other_series(session, council_member, ward):
    insert_meeting(session, ward.series["bishopric"])
    assert list_meetings(council_member) == []


def test_cursor_continues_the_list(bishop, series):
    meeting_ids = [create_meeting(bishop, series, days=days) for days in (1, 2, 3)]
    cursor = bishop.get("/meetings", params={"limit": 2}).json()["nextCursor"]
    assert [meeting["id"] for meeting in list_meetings(bishop, cursor=cursor)] == meeting_ids[2:]
