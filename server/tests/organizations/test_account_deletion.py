import pytest
from sqlalchemy import select

from councilbook.action_items.models import ActionItemStatus
from councilbook.meetings.models import Meeting, MeetingStatus
from councilbook.minutes.models import SpeakerName
from councilbook.organizations.models import Organization
from dev.factories import (
    insert_action_item,
    insert_meeting,
    insert_recording,
    insert_row,
    mark_meeting_approved,
)
from dev.sample_data.ward import create_sample_ward
from tests.support.api_user import get_error
from tests.support.database_dump import dump_database
from tests.support.organizations import (
    ORGANIZATION_BODY,
    create_invite,
    list_members,
    patch_member,
)


@pytest.fixture
def ward(session):
    return create_sample_ward(session, with_records=True)


@pytest.fixture
def sole_user(admin, ward):
    for key in ward.accounts.keys() - {"admin"}:
        patch_member(admin, ward.members[key], active=False).raise_for_status()
    return admin


def find_tables_containing(session, text):
    return [name for name, rows in dump_database(session).items() if text.lower() in str(rows).lower()]


def test_token_stops_working(bishop):
    bishop.delete("/me").raise_for_status()
    assert bishop.get("/me").status_code == 401


def test_account_without_a_membership_is_deleted(newcomer, session):
    newcomer.delete("/me").raise_for_status()
    assert find_tables_containing(session, "newcomer@example.org") == []


def test_no_table_keeps_the_email_address(admin, bishop, session):
    create_invite(admin, email="bishop@example.org")
    bishop.delete("/me").raise_for_status()
    assert find_tables_containing(session, "bishop@example.org") == []


def test_no_table_keeps_the_name(admin, bishop, ward, session):
    meeting = insert_meeting(session, ward.series["council"])
    recording = insert_recording(session, meeting, bishop.member)
    insert_row(
        session,
        SpeakerName(
            org_id=meeting.org_id, recording_id=recording.id, speaker="Speaker 1", guest_name="daniel okafor"
        ),
    )
    mark_meeting_approved(session, meeting, bishop.member)
    admin.post("/roster/import", json={"text": "Okafor, Daniel"}).raise_for_status()
    bishop.delete("/me").raise_for_status()
    assert find_tables_containing(session, "Daniel Okafor") == []


def test_minutes_stay_intact(bishop, session):
    statement = select(Meeting.id, Meeting.minutes_text, Meeting.approved_by).where(
        Meeting.status == MeetingStatus.APPROVED
    )
    minutes = set(session.execute(statement))
    bishop.delete("/me").raise_for_status()
    assert minutes
    assert set(session.execute(statement)) == minutes


def test_author_is_anonymized(admin, bishop):
    bishop.delete("/me").raise_for_status()
    [member] = [member for member in list_members(admin) if member["id"] == str(bishop.member.id)]
    assert (member["displayName"], member["email"], member["isAnonymized"]) == ("Former member", None, True)


def test_anonymized_member_cannot_be_reactivated(admin, bishop):
    bishop.delete("/me")
    assert get_error(patch_member(admin, bishop.member, active=True)) == (409, "member_anonymized")


@pytest.mark.parametrize(
    ("status", "assignee_key"), [(ActionItemStatus.IN_PROGRESS, "admin"), (ActionItemStatus.DONE, "bishop")]
)
def test_only_open_items_go_to_the_admin(bishop, ward, session, status, assignee_key):
    item = insert_action_item(session, bishop.member, bishop.member, status=status)
    bishop.delete("/me").raise_for_status()
    session.refresh(item)
    assert item.assignee_id == ward.members[assignee_key].id


def test_last_admin_cannot_leave(admin):
    assert get_error(admin.delete("/me")) == (409, "last_admin")


def test_deactivated_member_deletes_their_account(admin, bishop, session):
    patch_member(admin, bishop.member, active=False)
    bishop.delete("/me").raise_for_status()
    assert find_tables_containing(session, "Daniel Okafor") == []


def test_deletion_reaches_an_earlier_organization(admin, bishop, session):
    patch_member(admin, bishop.member, active=False)
    bishop.post("/orgs", json=ORGANIZATION_BODY).raise_for_status()
    bishop.delete("/me").raise_for_status()
    assert find_tables_containing(session, "Daniel Okafor") == []


def test_sole_user_deletes_every_row_of_the_organization(sole_user, ward, session):
    sole_user.delete("/me").raise_for_status()
    assert find_tables_containing(session, str(ward.organization.id)) == ["jobs"]


def test_sole_user_leaves_other_organizations(sole_user, other_ward, session):
    sole_user.delete("/me").raise_for_status()
    assert session.scalars(select(Organization.id)).all() == [other_ward.organization.id]


def test_sole_user_deletes_the_audio(sole_user, ward, runtime, run_due_jobs, tmp_path):
    audio_path = tmp_path / "upload"
    audio_path.write_bytes(b"audio")
    store, prefix = runtime.services.object_store, f"{ward.organization.id}/"
    store.upload_file(f"{prefix}recording/audio.m4a", audio_path, content_type="audio/mp4")
    sole_user.delete("/me").raise_for_status()
    run_due_jobs()
    assert store.list_objects(prefix) == {}
