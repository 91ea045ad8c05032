import pytest

from councilbook.organizations.models import SeriesMember
from councilbook.sacrament.models import Hymn
from dev.factories import insert_agenda_item, insert_meeting, insert_row, mark_meeting_approved
from dev.sample_data.sacrament import insert_sacrament_meeting
from tests.support.request_role import is_statement_allowed

SERIES_LEADERS = {"admin", "bishop"}
SERIES_MEMBERS = SERIES_LEADERS | {"councilMember"}
LEADERS = SERIES_LEADERS | {"president"}
EVERYONE = LEADERS | {"councilMember", "assignee"}
INSERT_PART = """
    INSERT INTO programme_parts (agenda_item_id, org_id, meeting_id, kind, is_suspended, topic, hymn_title)
    VALUES (:item, :org_id, {}, 'speaker', false, '', '')
"""
EXPECTED_MEMBERS = {
    "SELECT FROM programmes": SERIES_MEMBERS,
    "INSERT INTO programmes VALUES (:empty, :org_id, 'regular', '')": SERIES_LEADERS,
    "UPDATE programmes SET theme = 'Faith' WHERE meeting_id = :scheduled": SERIES_LEADERS,
    "UPDATE programmes SET theme = 'Faith' WHERE meeting_id = :approved": set(),
    "DELETE FROM programmes": set(),
    "SELECT FROM programme_parts": SERIES_MEMBERS,
    INSERT_PART.format(":scheduled"): SERIES_LEADERS,
    INSERT_PART.format(":empty"): set(),
    "UPDATE programme_parts SET topic = 'Faith' WHERE meeting_id = :scheduled": SERIES_LEADERS,
    "UPDATE programme_parts SET topic = 'Faith' WHERE meeting_id = :approved": set(),
    "DELETE FROM programme_parts": set(),
    "SELECT FROM hymns": EVERYONE,
    "INSERT INTO hymns VALUES (gen_random_uuid(), :org_id, 'number:3', 3, 'Rejoice', false)": LEADERS,
    "UPDATE hymns SET title = 'Rejoice'": LEADERS,
    "DELETE FROM hymns": LEADERS,
}


@pytest.mark.parametrize(("statement", "expected_keys"), EXPECTED_MEMBERS.items())
def test_the_database_applies_the_access_table(runtime, session, ward, other_ward, statement, expected_keys):
    org_id, series = ward.organization.id, ward.series["sacrament"]
    scheduled, approved = insert_sacrament_meeting(session, ward), insert_sacrament_meeting(session, ward)
    mark_meeting_approved(session, approved, ward.members["bishop"])
    insert_row(session, Hymn(org_id=org_id, lookup_key="number:2", number=2, title="The Spirit of God"))
    insert_row(
        session, SeriesMember(org_id=org_id, series_id=series.id, member_id=ward.members["councilMember"].id)
    )
    deactivated = ward.members["Don Whitaker"]
    deactivated.role, deactivated.active = "admin", False
    members = {key: ward.members[key] for key in EVERYONE}
    members |= {"deactivated": deactivated, "otherAdmin": other_ward.members["admin"]}
    parameters = {
        "org_id": org_id,
        "scheduled": scheduled.id,
        "approved": approved.id,
        "empty": insert_meeting(session, series).id,
        "item": insert_agenda_item(session, scheduled).id,
    }

    allowed_keys = {
        key
        for key, member in members.items()
        if is_statement_allowed(runtime, member, statement, **parameters)
    }

    assert allowed_keys == expected_keys
