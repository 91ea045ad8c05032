import uuid
from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from councilbook.action_items.models import ActionItemStatus
from councilbook.core.clock import get_current_time
from dev.factories import insert_action_item, insert_meeting, mark_meeting_approved
from tests.support.api_user import get_error
from tests.support.query_count import count_queries


def post_action_item(user, assignee, **fields):
    body = {"id": str(uuid.uuid4()), "title": "Order chairs", "assigneeId": str(assignee.id), **fields}
    return user.post("/action-items", json=body)


def list_titles(user, **parameters):
    return [item["title"] for item in user.get("/action-items", params=parameters).json()["items"]]


@pytest.fixture
def meeting(session, ward):
    return insert_meeting(session, ward.series["council"], title="January council")


@pytest.fixture
def item(session, assignee, bishop, meeting):
    return insert_action_item(session, assignee.member, bishop.member, meeting_id=meeting.id)


def test_created_item_appears_in_the_assignees_list(bishop, assignee):
    assert post_action_item(bishop, assignee.member).status_code == 201
    assert list_titles(assignee) == ["Order chairs"]


def test_item_can_be_added_to_an_approved_meeting(session, bishop, meeting):
    mark_meeting_approved(session, meeting, bishop.member)
    response = post_action_item(bishop, bishop.member, meetingId=str(meeting.id))
    assert response.json()["meetingTitle"] == "January council"


def test_member_cannot_assign_to_another_member(council_member, assignee):
    assert get_error(post_action_item(council_member, assignee.member)) == (403, "forbidden")


def test_hidden_meeting_is_refused(assignee, meeting):
    response = post_action_item(assignee, assignee.member, meetingId=str(meeting.id))
    assert get_error(response) == (403, "not_visible")


def test_member_of_another_organization_is_refused(bishop, other_ward):
    assert get_error(post_action_item(bishop, other_ward.members["admin"])) == (403, "not_visible")


def test_deactivated_assignee_is_refused(session, bishop, assignee):
    assignee.member.active = False
    session.flush()
    assert get_error(post_action_item(bishop, assignee.member)) == (409, "assignee_inactive")


@pytest.mark.parametrize("fields", [{"title": "  "}, {"title": "x" * 301}, {"dueDate": "2027-02-30"}])
def test_invalid_field_is_refused(bishop, fields):
    assert get_error(post_action_item(bishop, bishop.member, **fields)) == (422, "invalid_input")


def test_assignee_outside_the_series_sees_the_item_without_its_meeting(assignee, item):
    body = assignee.get(f"/action-items/{item.id}").json()
    assert (body["title"], body["meetingTitle"], body["seriesId"]) == (item.title, None, None)


def test_assignee_outside_the_series_completes_the_item(assignee, item):
    assert assignee.patch(f"/action-items/{item.id}", json={"status": "done"}).json()["status"] == "done"


def test_series_member_cannot_complete_another_members_item(council_member, item):
    response = council_member.patch(f"/action-items/{item.id}", json={"status": "done"})
    assert get_error(response) == (403, "forbidden")


def test_finish_time_is_the_time_of_the_offline_change(assignee, item):
    body = {"status": "done", "changedAt": "2020-01-05T10:00:00Z"}
    assert assignee.patch(f"/action-items/{item.id}", json=body).json()["finishedAt"] == body["changedAt"]


def test_finish_time_is_never_in_the_future(assignee, item):
    response = assignee.patch(
        f"/action-items/{item.id}", json={"status": "done", "changedAt": "2199-01-01T00:00:00Z"}
    )
    assert datetime.fromisoformat(response.json()["finishedAt"]) <= get_current_time()


def test_reopening_clears_the_finish_time(assignee, item):
    assignee.patch(f"/action-items/{item.id}", json={"status": "done"})
    assert assignee.patch(f"/action-items/{item.id}", json={"status": "open"}).json()["finishedAt"] is None


def test_cancelling_without_a_comment_is_refused(bishop, item):
    response = bishop.patch(f"/action-items/{item.id}", json={"status": "cancelled"})
    assert get_error(response) == (422, "invalid_input")


def test_cancelling_stores_the_comment_as_the_reason(bishop, item):
    comment = {"id": str(uuid.uuid4()), "body": "The stake booked it"}
    bishop.patch(f"/action-items/{item.id}", json={"status": "cancelled", "comment": comment})
    [stored] = bishop.get("/comments", params={"actionItemId": item.id}).json()["items"]
    assert (stored["body"], stored["isCancellation"]) == ("The stake booked it", True)


def test_both_assigners_keep_an_item_that_was_passed_on(session, bishop, president, assignee):
    item = insert_action_item(session, president.member, bishop.member)
    president.patch(f"/action-items/{item.id}", json={"assigneeId": str(assignee.member.id)})
    assert list_titles(president, scope="assignedByMe") == [item.title]
    assert list_titles(bishop, scope="assignedByMe") == [item.title]


def test_all_filter_is_refused_for_a_member(council_member):
    assert get_error(council_member.get("/action-items?scope=all")) == (403, "forbidden")


def test_member_lists_the_items_of_their_meeting(council_member, meeting, item):
    assert list_titles(council_member, meetingId=meeting.id) == [item.title]


def test_series_filter_excludes_other_series(bishop, ward, item):
    assert list_titles(bishop, seriesId=ward.series["council"].id) == [item.title]
    assert list_titles(bishop, seriesId=ward.series["bishopric"].id) == []


@pytest.mark.parametrize(
    ("status", "expected"),
    [("unfinished", ["open", "inProgress"]), ("inProgress", ["inProgress"]), ("cancelled", ["cancelled"])],
)
def test_status_filter(session, bishop, status, expected):
    for item_status in ActionItemStatus:
        insert_action_item(session, bishop.member, bishop.member, title=item_status, status=item_status)
    assert list_titles(bishop, status=status) == expected


def test_pages_run_from_the_earliest_due_date_to_none(session, bishop):
    for title, due_date in [("never", None), ("later", date(2030, 1, 2)), ("first", date(2020, 1, 1))]:
        insert_action_item(session, bishop.member, bishop.member, title=title, due_date=due_date)
    first_page = bishop.get("/action-items?limit=2").json()
    assert [item["title"] for item in first_page["items"]] == ["first", "later"]
    assert list_titles(bishop, cursor=first_page["nextCursor"]) == ["never"]


@pytest.mark.parametrize(("utc_hour", "expected"), [(6, False), (7, True)])
def test_overdue_starts_at_midnight_in_the_organizations_time_zone(session, bishop, utc_hour, expected):
    item = insert_action_item(session, bishop.member, bishop.member, due_date=date(2026, 1, 14))
    with time_machine.travel(datetime(2026, 1, 15, utc_hour, 30, tzinfo=UTC)):
        assert bishop.get(f"/action-items/{item.id}").json()["isOverdue"] is expected


def test_counts_by_scope_and_status(session, bishop, assignee):
    last_week = get_current_time().date() - timedelta(days=7)
    insert_action_item(session, bishop.member, bishop.member, due_date=last_week)
    insert_action_item(session, assignee.member, bishop.member, due_date=last_week, status="done")
    counts = bishop.get("/action-items/counts").json()
    assert counts["mine"] == {"open": 1, "inProgress": 0, "done": 0, "cancelled": 0, "overdue": 1}
    assert counts["assignedByMe"] == {"open": 1, "inProgress": 0, "done": 1, "cancelled": 0, "overdue": 1}


def test_counts_exclude_hidden_items(session, president, bishop):
    insert_action_item(session, bishop.member, bishop.member)
    assert president.get("/action-items/counts").json()["all"]["open"] == 0


def test_member_gets_no_count_of_all_items(council_member):
    assert council_member.get("/action-items/counts").json()["all"] is None


@pytest.mark.parametrize("path", ["/action-items?scope=all", "/action-items/counts"])
def test_query_count_is_independent_of_the_item_count(runtime, session, ward, bishop, item, path):
    expected = count_queries(runtime, lambda: bishop.get(path))
    for member in ward.members.values():
        meeting = insert_meeting(session, ward.series["council"])
        insert_action_item(session, member, bishop.member, meeting_id=meeting.id)
    assert count_queries(runtime, lambda: bishop.get(path)) == expected
