"""Raw SQL as the request role, against the tables of accounts, jobs and organizations."""

from uuid import uuid4

import pytest
from sqlalchemy import text

from councilbook.auth.models import IdempotencyKey
from councilbook.auth.service import get_or_create_account
from councilbook.core.clock import get_current_time
from councilbook.organizations.members import set_member_email
from councilbook.organizations.models import (
    AuditEvent,
    Invite,
    Member,
    Role,
    Series,
    SeriesMember,
    SeriesType,
)
from dev.factories import insert_action_item, insert_meeting, insert_row
from tests.support.request_role import is_statement_allowed

NOBODY = set()
ADMIN = {"admin_inside", "admin_outside"}
LEADERS = ADMIN | {"leader_inside", "leader_outside"}
SERIES = ADMIN | {"leader_inside", "member_inside"}
ORGANIZATION = LEADERS | {"member_inside", "member_outside", "assignee_only"}
ACTIVE = ORGANIZATION | {"other_admin"}

INSERT_MEMBER = """
    INSERT INTO members (id, org_id, auth_user_id, display_name, role, active, receives_email)
    VALUES (gen_random_uuid(), :org_id, {account_id}, 'N', '{role}', true, true)"""
INSERT_AUDIT_EVENT = """
    INSERT INTO audit_events (id, org_id, actor_id, action, details)
    VALUES (gen_random_uuid(), :org_id, {actor_id}, 'roleChanged', '{{}}')"""

RULES = {
    "SELECT FROM organizations WHERE id = :org_id": ORGANIZATION,
    "UPDATE organizations SET retention_days = 0 WHERE id = :org_id": ADMIN,
    "DELETE FROM organizations WHERE id = :org_id": NOBODY,
    "INSERT INTO organizations VALUES (gen_random_uuid(), 'N', 'ward', 'UTC', 90)": NOBODY,
    "SELECT FROM members WHERE id = :subject_id": ORGANIZATION,
    INSERT_MEMBER.format(account_id="NULL", role="member"): LEADERS,
    INSERT_MEMBER.format(account_id="NULL", role="admin"): NOBODY,
    INSERT_MEMBER.format(account_id="gen_random_uuid()", role="member"): NOBODY,
    "UPDATE members SET display_name = 'X', receives_email = false WHERE id = :own_id": ACTIVE,
    "UPDATE members SET role = 'admin' WHERE id = :own_id AND role <> 'admin'": NOBODY,
    "UPDATE members SET role = 'leader' WHERE id = :own_id AND role = 'member'": NOBODY,
    "UPDATE members SET active = true WHERE id = :own_id AND NOT active": NOBODY,
    "UPDATE members SET org_id = :org_id WHERE id = :own_id": NOBODY,
    "UPDATE members SET display_name = 'X' WHERE id = :subject_id": ADMIN,
    "UPDATE members SET role = 'leader', active = false WHERE id = :subject_id": ADMIN,
    "UPDATE members SET auth_user_id = NULL WHERE id = :subject_id": NOBODY,
    "UPDATE members SET active = true WHERE id = :anonymized_id": NOBODY,
    "UPDATE members SET role = 'leader' WHERE org_id = :org_id AND role = 'admin'": NOBODY,
    "DELETE FROM members WHERE id = :subject_id": NOBODY,
    "SELECT FROM member_emails WHERE member_id = :own_id": ACTIVE,
    "SELECT FROM member_emails WHERE member_id = :subject_id": ADMIN,
    "INSERT INTO member_emails VALUES (:nonuser_id, :org_id, 'a@example.org')": ADMIN,
    "UPDATE member_emails SET email = 'a@example.org' WHERE member_id = :subject_id": ADMIN,
    "DELETE FROM member_emails WHERE member_id = :subject_id": ADMIN,
    "SELECT FROM invites WHERE org_id = :org_id": ADMIN,
    "INSERT INTO invites (id, org_id, code, role, created_by, expires_at) "
    "VALUES (gen_random_uuid(), :org_id, 'BBBBBB', 'admin', :subject_id, now())": ADMIN,
    "UPDATE invites SET revoked_at = now() WHERE org_id = :org_id": ADMIN,
    "UPDATE invites SET used_by = NULL, expires_at = 'infinity' WHERE org_id = :org_id": NOBODY,
    "DELETE FROM invites WHERE org_id = :org_id": NOBODY,
    "SELECT FROM series WHERE id = :series_id": SERIES,
    "INSERT INTO series VALUES (gen_random_uuid(), :org_id, 'N', 'other', false)": ADMIN,
    "UPDATE series SET recording_allowed = true WHERE id = :series_id": ADMIN,
    "DELETE FROM series WHERE id = :series_id": ADMIN,
    "SELECT FROM series_members WHERE series_id = :series_id": SERIES,
    "INSERT INTO series_members VALUES (:series_id, :nonuser_id, :org_id)": ADMIN,
    "INSERT INTO series_members VALUES (:unattended_series_id, :own_id, :org_id)": ADMIN,
    "UPDATE series_members SET member_id = :own_id WHERE series_id = :series_id": NOBODY,
    "DELETE FROM series_members WHERE series_id = :series_id": ADMIN,
    "SELECT FROM audit_events WHERE org_id = :org_id": ADMIN,
    INSERT_AUDIT_EVENT.format(actor_id=":subject_id"): NOBODY,
    INSERT_AUDIT_EVENT.format(actor_id=":own_id"): LEADERS,
    "UPDATE audit_events SET action = 'X' WHERE org_id = :org_id": NOBODY,
    "DELETE FROM audit_events WHERE org_id = :org_id": NOBODY,
    "SELECT FROM idempotency_keys WHERE member_id = :subject_id": NOBODY,
    "INSERT INTO idempotency_keys VALUES (:own_id, gen_random_uuid())": ACTIVE,
    "INSERT INTO idempotency_keys VALUES (:subject_id, gen_random_uuid())": NOBODY,
    "DELETE FROM idempotency_keys": NOBODY,
    "INSERT INTO jobs (id, kind, queue, payload, run_at) "
    "VALUES (gen_random_uuid(), 'k', 'default', '{}', now())": ACTIVE,
    "SELECT count(*) FROM jobs": NOBODY,
    "UPDATE jobs SET run_at = now() RETURNING id": NOBODY,
}
SIGN_IN_TABLES = ["accounts", "auth_sessions", "email_challenges", "authorization_codes"]


@pytest.fixture
def callers(session, ward, other_ward, insert_user):
    """One member for each relation to the bishopric series."""
    series = ward.series["bishopric"]
    insert_action_item(
        session,
        ward.members["assignee"],
        ward.members["bishop"],
        meeting_id=insert_meeting(session, series).id,
    )
    inside = {"member_inside": insert_user(), "deactivated": insert_user(role=Role.ADMIN, active=False)}
    for member in inside.values():
        insert_row(session, SeriesMember(org_id=series.org_id, series_id=series.id, member_id=member.id))
    return inside | {
        "admin_inside": ward.members["admin"],
        "admin_outside": insert_user(role=Role.ADMIN),
        "leader_inside": ward.members["bishop"],
        "leader_outside": ward.members["president"],
        "member_outside": ward.members["councilMember"],
        "assignee_only": ward.members["assignee"],
        "other_admin": other_ward.members["admin"],
    }


@pytest.fixture
def insert_user(session, ward):
    def insert_member_with_account(**values):
        account = get_or_create_account(session, email=f"{uuid4().hex}@example.org")
        member = Member(org_id=ward.organization.id, auth_user_id=account.id, display_name="N", **values)
        set_member_email(session, insert_row(session, member), account.email)
        return member

    return insert_member_with_account


@pytest.fixture
def parameters(session, ward, insert_user):
    org_id, subject = ward.organization.id, insert_user()
    insert_row(
        session,
        Invite(
            org_id=org_id,
            code="AAAAAA",
            role=Role.ADMIN,
            created_by=subject.id,
            expires_at=get_current_time(),
        ),
    )
    insert_row(session, AuditEvent(org_id=org_id, actor_id=subject.id, action="roleChanged", details={}))
    insert_row(session, IdempotencyKey(member_id=subject.id, key=uuid4()))
    return {
        "org_id": org_id,
        "subject_id": subject.id,
        "nonuser_id": ward.members["Ruth Mbeki"].id,
        "anonymized_id": insert_user(active=False, is_anonymized=True).id,
        "series_id": ward.series["bishopric"].id,
        "unattended_series_id": insert_row(
            session, Series(org_id=org_id, name="N", type=SeriesType.OTHER)
        ).id,
    }


@pytest.mark.parametrize("statement", RULES, ids=lambda statement: " ".join(statement.split()))
def test_statement_is_allowed_only_for_the_expected_callers(runtime, callers, parameters, statement):
    allowed_names = {
        name
        for name, member in callers.items()
        if is_statement_allowed(runtime, member, statement, own_id=member.id, **parameters)
    }
    assert allowed_names == RULES[statement]


@pytest.mark.parametrize("table_name", SIGN_IN_TABLES)
def test_request_role_has_no_privilege_on_a_sign_in_table(session, table_name):
    statement = text("""
        SELECT has_any_column_privilege('councilbook_request', :name, 'SELECT, INSERT, UPDATE')
            OR has_table_privilege('councilbook_request', :name, 'DELETE, TRUNCATE')""")
    assert session.scalar(statement, {"name": table_name}) is False


@pytest.mark.parametrize("table_name", SIGN_IN_TABLES)
def test_nobody_reads_a_sign_in_table(runtime, callers, table_name):
    statement = f"SELECT count(*) FROM {table_name}"
    assert not any(is_statement_allowed(runtime, member, statement) for member in callers.values())
