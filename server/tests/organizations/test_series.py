from uuid import uuid4

import pytest

from councilbook.meetings.models import MeetingStatus
from dev.factories import insert_action_item, insert_meeting
from tests.support.api_user import get_error
from tests.support.organizations import list_audit_events, patch_member
from tests.support.query_count import count_queries


def post_series(user, members=()):
    member_ids = [str(member.id) for member in members]
    return user.post(
        "/series", json={"id": str(uuid4()), "name": "Youth", "type": "other", "memberIds": member_ids}
    )


def list_series_names(user):
    return [series["name"] for series in user.get("/series").json()]


@pytest.fixture
def council_url(ward):
    return f"/series/{ward.series['council'].id}"


def test_new_series_does_not_allow_recording(admin):
    assert post_series(admin).json()["recordingAllowed"] is False


def test_member_sees_only_their_series(admin, assignee):
    post_series(admin, [assignee.member])
    assert list_series_names(assignee) == ["Youth"]


def test_leader_cannot_create_a_series(bishop):
    assert get_error(post_series(bishop)) == (403, "forbidden")


def test_series_refuses_a_member_of_another_organization(admin, other_ward):
    assert get_error(post_series(admin, [other_ward.members["bishop"]])) == (403, "not_visible")


def test_series_refuses_a_deactivated_member(admin, assignee):
    patch_member(admin, assignee.member, active=False)
    assert get_error(post_series(admin, [assignee.member])) == (409, "member_inactive")


def test_patch_replaces_the_members(admin, assignee, council_url):
    member_ids = [str(assignee.member.id)]
    assert admin.patch(council_url, json={"memberIds": member_ids}).json()["memberIds"] == member_ids


def test_patch_without_member_ids_keeps_the_members(admin, council_member, council_url):
    admin.patch(council_url, json={"name": "Branch Council"})
    assert list_series_names(council_member) == ["Branch Council"]


def test_removed_member_loses_the_meetings(admin, bishop, ward, session, council_url):
    meeting = insert_meeting(session, ward.series["council"])
    admin.delete(f"{council_url}/members/{bishop.member.id}").raise_for_status()
    assert get_error(bishop.get(f"/meetings/{meeting.id}")) == (403, "not_visible")


def test_adding_a_member_twice_is_logged_once(admin, assignee, council_url):
    for _ in range(2):
        admin.put(f"{council_url}/members/{assignee.member.id}").raise_for_status()
    assert [event["action"] for event in list_audit_events(admin)] == ["seriesMemberAdded"]


def test_recording_switch_is_logged(admin, council_url):
    admin.patch(council_url, json={"recordingAllowed": False})
    assert [event["action"] for event in list_audit_events(admin)] == ["recordingDisallowed"]


@pytest.mark.parametrize(("series_type", "status_code"), [("sacrament", 409), ("presidency", 200)])
def test_series_with_meetings_takes_any_type_but_sacrament(
    admin, ward, session, council_url, series_type, status_code
):
    insert_meeting(session, ward.series["council"])
    assert admin.patch(council_url, json={"type": series_type}).status_code == status_code


def test_deletion_removes_planned_meetings(admin, ward, session, council_url):
    meeting = insert_meeting(session, ward.series["council"])
    admin.delete(council_url).raise_for_status()
    assert get_error(admin.get(f"/meetings/{meeting.id}")) == (403, "not_visible")


def test_series_with_a_held_meeting_cannot_be_deleted(admin, ward, session, council_url):
    insert_meeting(session, ward.series["council"], status=MeetingStatus.REVIEW)
    assert get_error(admin.delete(council_url)) == (409, "series_has_records")


def test_series_with_an_action_item_cannot_be_deleted(admin, ward, session, council_url):
    meeting = insert_meeting(session, ward.series["council"])
    insert_action_item(session, admin.member, admin.member, meeting_id=meeting.id)
    assert get_error(admin.delete(council_url)) == (409, "series_has_records")


def test_creation_query_count_does_not_grow_with_members(admin, ward, runtime):
    members = list(ward.members.values())
    assert count_queries(runtime, lambda: post_series(admin, members)) == count_queries(
        runtime, lambda: post_series(admin, members[:2])
    )
