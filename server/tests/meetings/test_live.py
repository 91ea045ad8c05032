from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from councilbook.core.clock import get_current_time
from councilbook.minutes.models import DraftEntry
from tests.support.api_user import get_error
from tests.support.meetings import create_item, create_meeting, get_agenda, post_transition

START_TIME = get_current_time() - timedelta(hours=5)


def format_event_time(offset_sec):
    return (START_TIME + timedelta(seconds=offset_sec)).isoformat()


def get_offset_sec(instant):
    return instant and (datetime.fromisoformat(instant) - START_TIME).total_seconds()


@pytest.fixture
def meeting_id(bishop, ward):
    return create_meeting(bishop, ward.series["council"], days=0)


@pytest.fixture
def item_ids(bishop, meeting_id):
    """Starts the meeting on item A."""
    item_ids = {title: create_item(bishop, meeting_id, title) for title in "AB"}
    post_transition(bishop, meeting_id, "start", occurredAt=format_event_time(0), itemId=item_ids["A"])
    return item_ids


@pytest.fixture
def go_to_item(bishop, meeting_id, item_ids):
    def put_current_item(title, offset_sec, *, finished=None):
        body = {
            "occurredAt": format_event_time(offset_sec),
            "itemId": item_ids.get(title),
            "finishedItemId": item_ids.get(finished),
        }
        return bishop.put(f"/meetings/{meeting_id}/current-item", json=body)

    return put_current_item


@pytest.fixture
def get_timings(bishop, meeting_id):
    """Returns each item's start, end, elapsed seconds and done flag."""
    return lambda: [
        (get_offset_sec(item["startedAt"]), get_offset_sec(item["endedAt"]), item["elapsedSec"], item["done"])
        for item in get_agenda(bishop, meeting_id)["items"]
    ]


def test_replay_records_the_times_of_the_taps(bishop, meeting_id, go_to_item, get_timings):
    go_to_item("B", 300, finished="A")
    post_transition(bishop, meeting_id, "end", occurredAt=format_event_time(420))
    assert get_timings() == [(0, 300, 300, True), (300, 420, 120, False)]


def test_second_leaders_next_does_not_restart_the_item(go_to_item):
    go_to_item("B", 300, finished="A")
    assert get_offset_sec(go_to_item("B", 302, finished="A").json()["currentItemStartedAt"]) == 300


def test_second_start_keeps_the_first_start_time(president, meeting_id, item_ids):
    assert get_offset_sec(post_transition(president, meeting_id, "start").json()["startedAt"]) == 0


def test_going_back_resumes_the_item(go_to_item, get_timings):
    go_to_item("B", 300, finished="A")
    go_to_item("A", 303)
    go_to_item("B", 400, finished="A")
    assert get_timings() == [(0, 400, 397, True), (400, None, 3, False)]


def test_late_replay_gives_no_negative_interval(go_to_item, get_timings):
    go_to_item("B", 300)
    go_to_item(None, 100)
    assert get_timings()[1] == (300, 300, 0, False)


def test_future_time_is_clamped(go_to_item):
    started_at = go_to_item("B", 10**7).json()["currentItemStartedAt"]
    assert datetime.fromisoformat(started_at) <= get_current_time()


def test_deleted_item_does_not_become_current(bishop, item_ids, go_to_item):
    bishop.delete(f"/agenda-items/{item_ids['B']}")
    assert go_to_item("B", 300, finished="A").json()["currentItemId"] is None


def test_ended_meeting_has_no_current_item(bishop, meeting_id, go_to_item):
    post_transition(bishop, meeting_id, "end")
    assert get_error(go_to_item("B", 300)) == (409, "invalid_meeting_status")


def test_attendance_starts_from_the_series_members(bishop, ward, meeting_id, item_ids):
    present_ids = {row["memberId"] for row in get_agenda(bishop, meeting_id)["attendance"] if row["present"]}
    assert present_ids == {
        str(ward.members[key].id) for key in ("admin", "bishop", "president", "councilMember")
    }


def test_start_keeps_an_absence_recorded_earlier(bishop, president, meeting_id):
    bishop.put(f"/meetings/{meeting_id}/attendance/{president.member.id}", json={"present": False})
    post_transition(bishop, meeting_id, "start")
    assert {"memberId": str(president.member.id), "present": False} in get_agenda(bishop, meeting_id)[
        "attendance"
    ]


def test_attendee_from_another_organization_is_rejected(bishop, other_ward, meeting_id):
    url = f"/meetings/{meeting_id}/attendance/{other_ward.members['bishop'].id}"
    assert get_error(bishop.put(url, json={"present": True})) == (422, "invalid_input")


def test_end_drafts_a_topic_from_notes(bishop, meeting_id, item_ids, session):
    bishop.patch(f"/agenda-items/{item_ids['A']}", json={"notes": "Two drivers"})
    post_transition(bishop, meeting_id, "end")
    assert "A: Two drivers" in session.scalars(select(DraftEntry.text)).all()


def test_notes_that_arrive_after_the_end_are_drafted(bishop, meeting_id, item_ids, session, run_due_jobs):
    post_transition(bishop, meeting_id, "end")
    bishop.patch(f"/agenda-items/{item_ids['A']}", json={"notes": "Two drivers"})
    run_due_jobs()
    assert "A: Two drivers" in session.scalars(select(DraftEntry.text)).all()
