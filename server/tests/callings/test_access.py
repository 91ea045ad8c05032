import pytest

from councilbook.callings.models import PositionSetting
from dev.factories import insert_row
from dev.sample_data.callings import insert_calling, insert_planned_release
from tests.support.request_role import is_statement_allowed

LEADERS = {"admin", "bishop", "president"}
EVERYONE = LEADERS | {"councilMember", "assignee"}
INSERT_CALLING = """
    INSERT INTO callings (id, org_id, position, unit, member_name, status, changed_at, proposed_by)
    VALUES (gen_random_uuid(), :org_id, 'Clerk', 'Bishopric', 'Ian', 'proposed', now(), {})
"""
EXPECTED_MEMBERS = {
    "SELECT FROM callings WHERE id = :sustained": EVERYONE,
    "SELECT FROM callings WHERE id = :proposed": LEADERS,
    "SELECT FROM callings WHERE id = :declined": LEADERS,
    "SELECT FROM callings WHERE id = :president_proposed": {"admin", "bishop"},
    "SELECT FROM callings WHERE id = :self_proposed": LEADERS,
    "SELECT FROM callings WHERE id = :admin_proposed": LEADERS,
    "UPDATE callings SET unit = 'Music' WHERE id = :sustained": LEADERS,
    "UPDATE callings SET unit = 'Music' WHERE id = :president_proposed": {"admin", "bishop"},
    "UPDATE callings SET proposed_by = :member_id WHERE id = :proposed": set(),
    "DELETE FROM callings WHERE id = :sustained": LEADERS,
    "DELETE FROM callings WHERE id = :president_proposed": {"admin", "bishop"},
    INSERT_CALLING.format(":member_id"): LEADERS,
    INSERT_CALLING.format(":bishop_id"): {"bishop"},
    "SELECT FROM planned_releases": LEADERS,
    "INSERT INTO planned_releases VALUES (:sustained, :org_id, now())": LEADERS,
    "UPDATE planned_releases SET release_date = now()": LEADERS,
    "DELETE FROM planned_releases": LEADERS,
    "SELECT FROM position_settings": EVERYONE,
    "INSERT INTO position_settings VALUES (:org_id, 'Music', 'Organist', true)": LEADERS,
    "UPDATE position_settings SET is_needed = true": LEADERS,
    "DELETE FROM position_settings": set(),
}


@pytest.mark.parametrize(("statement", "expected_keys"), EXPECTED_MEMBERS.items())
def test_the_database_applies_the_access_table(runtime, session, ward, other_ward, statement, expected_keys):
    callings = {
        "sustained": insert_calling(session, ward, "assignee", sustained_at=5),
        "proposed": insert_calling(session, ward, "assignee", proposed_at=5),
        "declined": insert_calling(session, ward, "Ian Foster", proposed_at=5, declined_at=1),
        "president_proposed": insert_calling(session, ward, "president", proposed_at=5),
        "self_proposed": insert_calling(session, ward, "bishop", proposed_at=5),
        "admin_proposed": insert_calling(session, ward, "admin", proposed_at=5),
    }
    insert_planned_release(session, ward, insert_calling(session, ward, "councilMember", sustained_at=5))
    org_id = ward.organization.id
    insert_row(session, PositionSetting(org_id=org_id, unit="Music", position="Pianist", is_needed=False))
    deactivated = ward.members["Don Whitaker"]
    deactivated.role, deactivated.active = "admin", False
    session.flush()
    members = {key: ward.members[key] for key in EVERYONE}
    members |= {"deactivated": deactivated, "otherAdmin": other_ward.members["admin"]}
    parameters = {name: calling.id for name, calling in callings.items()}
    parameters |= {"org_id": org_id, "bishop_id": ward.members["bishop"].id}

    allowed_keys = {
        key
        for key, member in members.items()
        if is_statement_allowed(runtime, member, statement, member_id=member.id, **parameters)
    }

    assert allowed_keys == expected_keys
