"""Raw SQL as the request role, against the tables of meetings and agendas."""

from datetime import date, time

import pytest
from sqlalchemy import text

from councilbook.agenda.models import StandingItem
from councilbook.meetings.models import Attendance, Frequency, Recurrence
from councilbook.organizations.models import Member, Role, SeriesMember
from dev.factories import insert_agenda_item, insert_meeting, insert_row, mark_meeting_approved
from tests.support.request_role import connect_as_member, is_statement_allowed

NOBODY = set()
LEADERS = {"admin", "leader_inside"}
SERIES = LEADERS | {"member_inside"}

INSERT_MEETING = """
    INSERT INTO meetings (id, org_id, series_id, title, starts_at, location, status, recording_enabled)
    VALUES (gen_random_uuid(), :org_id, :series_id, 'T', now(), '', '{status}', false)"""
INSERT_ITEM = """
    INSERT INTO agenda_items
        (id, org_id, meeting_id, position, title, minutes, notes, done, off_record, created_by)
    VALUES (gen_random_uuid(), :org_id, :meeting_id, 9, 'T', 5, '', false, false, {created_by})"""
INSERT_ATTENDANCE = """
    INSERT INTO attendance (org_id, meeting_id, member_id, present)
    VALUES (:org_id, :meeting_id, :author_id, true)"""

READ_RULES = {
    "SELECT FROM meetings WHERE id = :meeting_id": SERIES,
    "SELECT FROM agenda_items WHERE meeting_id = :meeting_id": SERIES,
    "SELECT FROM attendance WHERE meeting_id = :meeting_id": SERIES,
}
MEETING_WRITE_RULES = {
    "UPDATE meetings SET title = 'X' WHERE id = :meeting_id": LEADERS,
    "UPDATE meetings SET series_id = series_id WHERE id = :meeting_id": NOBODY,
    "DELETE FROM meetings WHERE id = :meeting_id": NOBODY,
    INSERT_ITEM.format(created_by="get_member_id()"): SERIES,
    INSERT_ITEM.format(created_by="NULL"): LEADERS,
    "UPDATE agenda_items SET notes = 'X' WHERE id = :members_item_id": SERIES,
    "UPDATE agenda_items SET notes = 'X' WHERE id = :leaders_item_id": LEADERS,
    "UPDATE agenda_items SET started_at = now() WHERE id = :members_item_id": LEADERS,
    "UPDATE agenda_items SET created_by = NULL WHERE id = :members_item_id": NOBODY,
    "DELETE FROM agenda_items WHERE id = :members_item_id": NOBODY,
    "SELECT move_agenda_item(:members_item_id, NULL)": SERIES,
    "SELECT move_agenda_item(:leaders_item_id, :members_item_id)": LEADERS,
    INSERT_ATTENDANCE: LEADERS,
    "UPDATE attendance SET present = false WHERE meeting_id = :meeting_id": LEADERS,
    "DELETE FROM attendance WHERE meeting_id = :meeting_id": NOBODY,
}
SERIES_RULES = {
    INSERT_MEETING.format(status="scheduled"): LEADERS,
    INSERT_MEETING.format(status="approved"): NOBODY,
    "SELECT FROM recurrences WHERE series_id = :series_id": SERIES,
    "UPDATE recurrences SET generated_through = NULL WHERE series_id = :series_id": LEADERS,
    "DELETE FROM recurrences WHERE series_id = :series_id": LEADERS,
    "INSERT INTO recurrences (org_id, series_id, frequency, weekday, weeks_of_month, local_time, starts_on, "
    "location, recording_enabled) "
    "VALUES (:org_id, :bishopric_id, 'weekly', 0, '{}', '09:00', now(), '', false)": LEADERS,
    "SELECT FROM standing_items WHERE series_id = :series_id": SERIES,
    "DELETE FROM standing_items WHERE series_id = :series_id": LEADERS,
    "INSERT INTO standing_items (id, org_id, series_id, position, title, minutes, is_closing) "
    "VALUES (gen_random_uuid(), :org_id, :series_id, 1, 'T', 5, false)": LEADERS,
}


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
        "leader_inside": ward.members["bishop"],
        "leader_outside": insert_row(
            session, Member(org_id=org_id, display_name="Outside", role=Role.LEADER)
        ),
        "member_inside": ward.members["councilMember"],
        "member_outside": ward.members["assignee"],
        "deactivated": deactivated,
        "other_organization": other_ward.members["admin"],
    }


@pytest.fixture
def meeting(session, ward):
    return insert_meeting(session, ward.series["council"])


@pytest.fixture
def list_allowed_actors(runtime, session, ward, actors, meeting):
    leader, author = actors["leader_inside"], actors["member_inside"]
    keys = {"org_id": meeting.org_id, "series_id": meeting.series_id}
    rule = {"frequency": Frequency.WEEKLY, "weekday": 0, "local_time": time(9), "starts_on": date(2027, 1, 1)}
    insert_row(session, Recurrence(**keys, **rule, weeks_of_month=[], location="", recording_enabled=False))
    insert_row(session, StandingItem(**keys, position=0, title="Prayer", minutes=2, is_closing=False))
    insert_row(
        session, Attendance(org_id=meeting.org_id, meeting_id=meeting.id, member_id=leader.id, present=True)
    )
    parameters = keys | {
        "bishopric_id": ward.series["bishopric"].id,
        "meeting_id": meeting.id,
        "author_id": author.id,
        "leaders_item_id": insert_agenda_item(session, meeting, created_by=leader.id).id,
        "members_item_id": insert_agenda_item(session, meeting, created_by=author.id).id,
    }
    return lambda statement: {
        name
        for name, actor in actors.items()
        if is_statement_allowed(runtime, actor, statement, **parameters)
    }


@pytest.mark.parametrize(
    ("statement", "expected_actors"), (READ_RULES | MEETING_WRITE_RULES | SERIES_RULES).items()
)
def test_statement_is_allowed_only_for_expected_actors(list_allowed_actors, statement, expected_actors):
    assert list_allowed_actors(statement) == expected_actors


def test_approval_freezes_the_meeting(session, actors, meeting, list_allowed_actors):
    mark_meeting_approved(session, meeting, actors["admin"])
    assert [statement for statement in MEETING_WRITE_RULES if list_allowed_actors(statement)] == []


def test_members_move_keeps_the_order_of_other_items(runtime, session, actors, meeting):
    for title in "ABC":
        insert_agenda_item(session, meeting, title=title)
    own_item = insert_agenda_item(session, meeting, title="D", created_by=actors["member_inside"].id)
    with connect_as_member(runtime, actors["member_inside"]) as connection:
        connection.execute(text("SELECT move_agenda_item(:id, NULL)"), {"id": own_item.id})
        assert connection.scalars(text("SELECT title FROM agenda_items ORDER BY position")).all() == list(
            "DABC"
        )
