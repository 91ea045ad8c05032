"""The access table, checked with raw SQL as the request role."""

import pytest

from councilbook.action_items.models import Comment
from councilbook.meetings.models import MeetingStatus
from councilbook.organizations.models import Member, Role, SeriesMember
from dev.factories import (
    insert_action_item,
    insert_draft_entry,
    insert_meeting,
    insert_row,
    mark_meeting_approved,
)
from tests.support.request_role import is_statement_allowed

VIEWERS = {"admin", "assigner", "seriesLeader", "seriesMember", "assignee"}
LEADERS = {"admin", "assigner", "seriesLeader"}
ACTIVE_MEMBERS = VIEWERS | {"outsideLeader", "outsideMember"}

INSERT_ITEM = """
    INSERT INTO action_items (id, org_id, title, status, assigned_by, assignee_id, meeting_id, draft_entry_id)
    VALUES (gen_random_uuid(), :org_id, 'Order chairs', 'open', {}, {}, {}, {})
"""
INSERT_COMMENT = """
    INSERT INTO comments (id, org_id, action_item_id, body, is_cancellation, author_id)
    VALUES (gen_random_uuid(), :org_id, :item_id, 'Called', false, {})
"""


@pytest.fixture
def actors(session, ward, other_ward):
    org_id = ward.organization.id
    deactivated = insert_row(
        session, Member(org_id=org_id, display_name="Former", role=Role.LEADER, active=False)
    )
    insert_row(
        session, SeriesMember(org_id=org_id, series_id=ward.series["council"].id, member_id=deactivated.id)
    )
    return {
        "admin": ward.members["admin"],
        "assigner": ward.members["bishop"],
        "seriesLeader": ward.members["president"],
        "seriesMember": ward.members["councilMember"],
        "assignee": ward.members["assignee"],
        "outsideLeader": insert_row(session, Member(org_id=org_id, display_name="Outside", role=Role.LEADER)),
        "outsideMember": ward.members["Ruth Mbeki"],
        "deactivated": deactivated,
        "otherOrganization": other_ward.members["admin"],
    }


@pytest.fixture
def meeting(session, ward):
    return insert_meeting(session, ward.series["council"], status=MeetingStatus.REVIEW)


@pytest.fixture
def item(session, actors, meeting):
    item = insert_action_item(session, actors["assignee"], actors["assigner"], meeting_id=meeting.id)
    insert_row(
        session,
        Comment(org_id=item.org_id, action_item_id=item.id, author_id=item.assignee_id, body="Called"),
    )
    return item


@pytest.fixture
def find_allowed_actors(runtime, ward, actors):
    def run_as_each_actor(statement, item, **parameters):
        parameters |= {"org_id": item.org_id, "item_id": item.id, "meeting_id": item.meeting_id}
        parameters["other_id"] = ward.members["Don Whitaker"].id
        return {
            name
            for name, member in actors.items()
            if is_statement_allowed(runtime, member, statement, actor_id=member.id, **parameters)
        }

    return run_as_each_actor


@pytest.mark.parametrize(
    ("statement", "expected"),
    [
        ("SELECT id FROM action_items", VIEWERS),
        ("UPDATE action_items SET status = 'done'", LEADERS | {"assignee"}),
        ("UPDATE action_items SET title = 'Changed'", LEADERS),
        ("UPDATE action_items SET due_date = '2030-01-01'", LEADERS),
        ("UPDATE action_items SET assignee_id = :other_id", LEADERS),
        ("UPDATE action_items SET meeting_id = NULL", set()),
        ("UPDATE action_items SET assigned_by = :actor_id", set()),
        ("UPDATE action_items SET reassigned_by = :actor_id", set()),
        ("UPDATE action_items SET mailed_assignee_id = NULL", set()),
        ("DELETE FROM action_items", set()),
        (INSERT_ITEM.format(":actor_id", ":actor_id", "NULL", "NULL"), ACTIVE_MEMBERS),
        (INSERT_ITEM.format(":actor_id", ":other_id", "NULL", "NULL"), LEADERS | {"outsideLeader"}),
        (INSERT_ITEM.format(":actor_id", ":actor_id", ":meeting_id", "NULL"), LEADERS | {"seriesMember"}),
        (INSERT_ITEM.format(":other_id", ":actor_id", "NULL", "NULL"), set()),
        ("SELECT id FROM comments", VIEWERS),
        (INSERT_COMMENT.format(":actor_id"), VIEWERS),
        (INSERT_COMMENT.format(":other_id"), set()),
        ("UPDATE comments SET body = 'Changed'", {"assignee"}),
        ("DELETE FROM comments", {"assignee"}),
        ("SELECT * FROM search_visible_documents('{actionItem}', 'hall', 0, 5)", VIEWERS),
    ],
)
def test_item_of_a_meeting(find_allowed_actors, item, statement, expected):
    assert find_allowed_actors(statement, item) == expected


@pytest.mark.parametrize(
    ("statement", "expected"),
    [
        ("SELECT id FROM action_items", {"admin", "seriesMember"}),
        ("UPDATE action_items SET status = 'done', title = 'Changed'", {"admin", "seriesMember"}),
        ("UPDATE action_items SET assignee_id = :other_id", {"admin"}),
    ],
)
def test_members_own_item_without_a_meeting(session, actors, find_allowed_actors, statement, expected):
    item = insert_action_item(session, actors["seriesMember"], actors["seriesMember"])
    assert find_allowed_actors(statement, item) == expected


@pytest.mark.parametrize(
    ("assignee_name", "expected"),
    [("assignee", {"admin", "assignee"}), ("outsideMember", {"admin", "outsideMember", "seriesMember"})],
)
def test_assigner_who_is_a_member_completes_only_for_someone_without_an_account(
    session, actors, find_allowed_actors, assignee_name, expected
):
    item = insert_action_item(session, actors[assignee_name], actors["seriesMember"])
    assert find_allowed_actors("UPDATE action_items SET status = 'done'", item) == expected


def test_only_leaders_link_an_item_to_a_draft_entry(session, meeting, item, find_allowed_actors):
    statement = INSERT_ITEM.format(":actor_id", ":actor_id", ":meeting_id", ":entry_id")
    assert find_allowed_actors(statement, item, entry_id=insert_draft_entry(session, meeting).id) == LEADERS


def test_item_of_a_draft_entry_is_deletable_until_approval(
    session, actors, meeting, item, find_allowed_actors
):
    item.draft_entry_id = insert_draft_entry(session, meeting).id
    session.flush()
    assert find_allowed_actors("DELETE FROM action_items", item) == LEADERS
    mark_meeting_approved(session, meeting, actors["assigner"])
    assert find_allowed_actors("DELETE FROM action_items", item) == set()


def test_reason_for_a_cancellation_is_not_deletable(session, item, find_allowed_actors):
    session.query(Comment).update({"is_cancellation": True})
    assert find_allowed_actors("DELETE FROM comments", item) == set()
