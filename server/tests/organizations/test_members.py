from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from councilbook.action_items.models import ActionItemStatus
from councilbook.organizations import members
from councilbook.organizations.models import Member, Role
from dev.factories import insert_action_item, insert_meeting
from tests.support.api_user import get_error
from tests.support.organizations import (
    ORGANIZATION_BODY,
    list_audit_events,
    list_members,
    patch_member,
    run_concurrently,
)
from tests.support.query_count import count_queries


def post_member(user):
    return user.post("/members", json={"id": str(uuid4()), "displayName": "Sam Ortiz"})


def post_handover(admin, member, assignee, **fields):
    return admin.post(f"/members/{member.id}/handover", json={"assigneeId": str(assignee.id)} | fields)


def test_leader_adds_a_member_without_an_account(bishop):
    member = post_member(bishop).json()
    assert (member["role"], member["hasAccount"]) == ("member", False)


def test_member_cannot_add_a_member(council_member):
    assert get_error(post_member(council_member)) == (403, "forbidden")


def test_member_count_is_limited(bishop, ward, monkeypatch):
    monkeypatch.setattr(members, "MAX_MEMBER_COUNT", len(ward.members))
    assert get_error(post_member(bishop)) == (409, "too_many_members")


def test_leader_reads_only_their_own_email(bishop):
    assert [member["email"] for member in list_members(bishop) if member["email"]] == ["bishop@example.org"]


def test_member_edits_their_name_and_mail_preference(assignee):
    assignee.patch("/me", json={"displayName": "Grace Lee", "receivesEmail": False}).raise_for_status()
    membership = assignee.get("/me").json()["membership"]
    assert (membership["member"]["displayName"], membership["receivesEmail"]) == ("Grace Lee", False)


def test_role_change_applies_to_the_next_request(admin, bishop):
    patch_member(admin, bishop.member, role="member").raise_for_status()
    assert get_error(post_member(bishop)) == (403, "forbidden")


def test_role_change_is_logged(admin, bishop):
    patch_member(admin, bishop.member, role="member")
    [event] = list_audit_events(admin)
    assert (event["action"], event["details"]) == ("roleChanged", {"role": "member"})


def test_leader_cannot_raise_their_own_role(bishop):
    assert get_error(patch_member(bishop, bishop.member, role="admin")) == (403, "forbidden")


def test_admin_sets_the_email_of_a_member_without_an_account(admin, ward):
    response = patch_member(admin, ward.members["Ruth Mbeki"], email="ruth@example.org")
    assert response.json()["email"] == "ruth@example.org"


def test_email_of_an_account_cannot_change(admin, bishop):
    response = patch_member(admin, bishop.member, email="other@example.org")
    assert get_error(response) == (409, "member_has_account")


def test_deactivation_applies_to_the_next_request(admin, bishop):
    patch_member(admin, bishop.member, active=False).raise_for_status()
    assert get_error(bishop.get("/meetings")) == (403, "no_membership")


def test_deactivated_account_learns_only_that_it_is_deactivated(admin, bishop):
    patch_member(admin, bishop.member, active=False)
    me = bishop.get("/me").json()
    assert (me["isDeactivated"], me["membership"]) == (True, None)


def test_reactivated_member_is_in_no_series(admin, bishop):
    patch_member(admin, bishop.member, active=False)
    patch_member(admin, bishop.member, active=True)
    assert bishop.get("/series").json() == []


def test_deactivated_member_can_create_an_organization(admin, bishop):
    patch_member(admin, bishop.member, active=False)
    assert bishop.post("/orgs", json=ORGANIZATION_BODY).status_code == 201


@pytest.mark.parametrize("change", [{"role": "leader"}, {"active": False}])
def test_last_admin_cannot_step_down(admin, change):
    assert get_error(patch_member(admin, admin.member, **change)) == (409, "last_admin")


@pytest.mark.parametrize("change", [{"role": "member"}, {"active": False}])
def test_admin_steps_down_once_there_is_another(admin, bishop, change):
    patch_member(admin, bishop.member, role="admin")
    assert patch_member(admin, admin.member, **change).status_code == 200


def test_admin_without_an_account_does_not_replace_the_last_admin(admin, ward):
    patch_member(admin, ward.members["Ruth Mbeki"], role="admin").raise_for_status()
    assert get_error(patch_member(admin, admin.member, role="leader")) == (409, "last_admin")


@pytest.mark.parametrize(
    "remove_admin",
    [
        pytest.param(lambda user, other: patch_member(user, other.member, role="member"), id="demote_other"),
        pytest.param(lambda user, other: patch_member(user, user.member, active=False), id="deactivate_self"),
        pytest.param(lambda user, other: user.delete("/me"), id="delete_account"),
    ],
)
def test_one_admin_remains_when_two_leave_concurrently(admin, bishop, session, remove_admin):
    patch_member(admin, bishop.member, role="admin")
    run_concurrently(partial(remove_admin, admin, bishop), partial(remove_admin, bishop, admin))
    assert session.scalar(select(func.count()).where(Member.role == Role.ADMIN, Member.active)) == 1


def test_open_items_are_counted_by_member_and_series(admin, bishop, ward, session):
    meeting = insert_meeting(session, ward.series["council"])
    insert_action_item(session, bishop.member, admin.member, meeting_id=meeting.id)
    insert_action_item(session, bishop.member, admin.member, status=ActionItemStatus.DONE)
    assert admin.get("/open-item-counts").json() == [
        {"memberId": str(bishop.member.id), "seriesId": str(meeting.series_id), "itemCount": 1}
    ]


def test_handover_moves_only_the_open_items_of_a_deactivated_member(admin, bishop, president, session):
    items = [
        insert_action_item(session, bishop.member, admin.member, status=status) for status in ActionItemStatus
    ]
    patch_member(admin, bishop.member, active=False)
    post_handover(admin, bishop.member, president.member).raise_for_status()
    session.expire_all()
    assert [item.status for item in items if item.assignee_id == president.member.id] == [
        "open",
        "inProgress",
    ]


def test_handover_can_be_limited_to_a_series(admin, bishop, president, ward, session):
    for key in ("council", "bishopric"):
        meeting = insert_meeting(session, ward.series[key])
        insert_action_item(session, bishop.member, admin.member, meeting_id=meeting.id, title=key)
    post_handover(admin, bishop.member, president.member, seriesId=str(ward.series["council"].id))
    assert [item["title"] for item in president.get("/action-items").json()["items"]] == ["council"]


def test_handover_mails_the_new_assignee_once(admin, bishop, president, session, outbox, run_due_jobs):
    for _ in range(2):
        insert_action_item(session, bishop.member, admin.member)
    post_handover(admin, bishop.member, president.member)
    run_due_jobs()
    assert [mail.recipient for mail in outbox.list_mail()] == ["president@example.org"]


def test_handover_refuses_a_deactivated_assignee(admin, bishop, president):
    patch_member(admin, president.member, active=False)
    assert get_error(post_handover(admin, bishop.member, president.member)) == (409, "member_inactive")


def test_member_list_query_count_is_constant(admin, runtime):
    query_count = count_queries(runtime, lambda: admin.get("/members"))
    post_member(admin)
    assert count_queries(runtime, lambda: admin.get("/members")) == query_count
