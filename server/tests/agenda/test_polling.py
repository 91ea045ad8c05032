import pytest
from sqlalchemy import delete, event, text

from councilbook.auth.models import AuthSession
from councilbook.organizations.models import SeriesMember
from dev.factories import insert_meeting
from tests.support.api_user import get_error
from tests.support.meetings import create_item


@pytest.fixture
def meeting(session, ward):
    return insert_meeting(session, ward.series["council"])


@pytest.fixture
def etag(council_member, meeting):
    return council_member.get(f"/meetings/{meeting.id}/agenda").headers["ETag"]


@pytest.fixture
def poll_agenda(council_member, meeting, etag):
    def send_poll(user=council_member, if_none_match=etag):
        return user.get(f"/meetings/{meeting.id}/agenda", headers={"If-None-Match": if_none_match})

    return send_poll


def test_unchanged_agenda_is_not_modified(poll_agenda):
    assert poll_agenda().status_code == 304


def test_weak_etag_matches(poll_agenda, etag):
    assert poll_agenda(if_none_match=f"W/{etag}").status_code == 304


def test_unchanged_poll_runs_one_statement(poll_agenda, runtime):
    statements = []
    event.listen(runtime.engine, "before_cursor_execute", lambda *arguments: statements.append(arguments[2]))
    poll_agenda()
    assert len(statements) == 1


def test_poll_leaves_connections_with_owner_privileges(poll_agenda, runtime):
    poll_agenda()
    with runtime.engine.connect() as first, runtime.engine.connect() as second:
        for connection in (first, second):
            assert connection.scalar(text("SELECT current_user = session_user"))
            assert not connection.connection.driver_connection.autocommit


def test_new_item_changes_the_response(poll_agenda, bishop, meeting):
    create_item(bishop, meeting.id, "Youth")
    assert [item["title"] for item in poll_agenda().json()["items"]] == ["Youth"]


def test_attendance_changes_the_response(poll_agenda, bishop, meeting):
    bishop.put(f"/meetings/{meeting.id}/attendance/{bishop.member.id}", json={"present": False})
    assert poll_agenda().json()["attendance"] == [{"memberId": str(bishop.member.id), "present": False}]


def test_matching_etag_does_not_admit_outsider(poll_agenda, assignee):
    assert get_error(poll_agenda(assignee)) == (403, "not_visible")


def test_matching_etag_does_not_admit_another_organization(poll_agenda, sign_in, other_ward):
    assert get_error(poll_agenda(sign_in(other_ward.members["admin"]))) == (403, "not_visible")


def test_removal_from_series_ends_polling(poll_agenda, session, council_member):
    session.execute(delete(SeriesMember).where(SeriesMember.member_id == council_member.member.id))
    assert get_error(poll_agenda()) == (403, "not_visible")


def test_deactivation_ends_polling(poll_agenda, session, council_member):
    council_member.member.active = False
    session.flush()
    assert get_error(poll_agenda()) == (403, "no_membership")


def test_revocation_ends_polling(poll_agenda, session):
    session.execute(delete(AuthSession))
    assert get_error(poll_agenda()) == (401, "unauthenticated")
