from datetime import datetime, timedelta
from functools import partial
from zoneinfo import ZoneInfo

import pytest

from councilbook.core.clock import get_current_time
from councilbook.meetings.models import MeetingStatus
from dev.factories import insert_meeting, insert_recording, mark_meeting_approved
from tests.support.api_user import get_error
from tests.support.organizations import ORGANIZATION_BODY, list_audit_events, run_concurrently


def patch_organization(user, **fields):
    return user.patch(f"/orgs/{user.member.org_id}", json=fields)


def test_creator_becomes_admin(newcomer):
    assert newcomer.post("/orgs", json=ORGANIZATION_BODY).json()["membership"]["member"]["role"] == "admin"


def test_new_organization_keeps_audio_for_90_days(newcomer):
    membership = newcomer.post("/orgs", json=ORGANIZATION_BODY).json()["membership"]
    assert membership["organization"]["retentionDays"] == 90


def test_repeated_creation_makes_one_organization(newcomer):
    responses = run_concurrently(*[partial(newcomer.post, "/orgs", json=ORGANIZATION_BODY)] * 4)
    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    "fields",
    [
        {"timeZone": "Mars/Olympus"},
        {"retentionDays": -1},
        {"retentionDays": 3651},
        {"name": " "},
        {"name": None},
    ],
)
def test_invalid_setting_is_refused(admin, fields):
    assert get_error(patch_organization(admin, **fields)) == (422, "invalid_input")


def test_leader_cannot_change_settings(bishop):
    assert get_error(patch_organization(bishop, retentionDays=0)) == (403, "forbidden")


def test_retention_change_applies_to_approved_recordings(admin, ward, session):
    meeting = insert_meeting(session, ward.series["council"])
    recording = insert_recording(
        session, meeting, admin.member, delete_after=get_current_time() + timedelta(days=90)
    )
    mark_meeting_approved(session, meeting, admin.member)
    patch_organization(admin, retentionDays=7).raise_for_status()
    session.refresh(recording)
    assert recording.delete_after == meeting.approved_at + timedelta(days=7)


def test_time_zone_change_keeps_the_local_time_of_planned_meetings(admin, ward, session):
    starts_at = datetime(2100, 3, 7, 7, 0, tzinfo=ZoneInfo("America/Denver"))
    meeting = insert_meeting(session, ward.series["council"], starts_at=starts_at)
    patch_organization(admin, timeZone="Europe/London").raise_for_status()
    session.refresh(meeting)
    assert meeting.starts_at == starts_at.replace(tzinfo=ZoneInfo("Europe/London"))


def test_time_zone_change_leaves_held_meetings(admin, ward, session):
    meeting = insert_meeting(session, ward.series["council"], status=MeetingStatus.REVIEW)
    starts_at = meeting.starts_at
    patch_organization(admin, timeZone="Europe/London").raise_for_status()
    session.refresh(meeting)
    assert meeting.starts_at == starts_at


def test_only_changed_settings_are_logged(admin):
    patch_organization(admin, retentionDays=30, timeZone="America/Denver", name="Cedar Ridge Ward")
    [event] = list_audit_events(admin)
    assert (event["action"], event["details"]) == ("retentionChanged", {"retentionDays": 30})


def test_audit_log_names_the_meeting(admin, ward, session):
    meeting = insert_meeting(session, ward.series["council"], title="January council")
    mark_meeting_approved(session, meeting, admin.member)
    admin.post(f"/meetings/{meeting.id}/reopen").raise_for_status()
    assert list_audit_events(admin)[0]["meetingTitle"] == "January council"


def test_leader_cannot_read_the_audit_log(bishop):
    assert get_error(bishop.get("/audit-events")) == (403, "forbidden")


def test_time_zone_list_has_cities_and_no_aliases(newcomer):
    time_zones = set(newcomer.get("/time-zones").json())
    assert time_zones & {"America/Denver", "Pacific/Apia", "US/Mountain"} == {
        "America/Denver",
        "Pacific/Apia",
    }
