import pytest

from councilbook.metadata import load_metadata
from councilbook.organizations.export import EXPORTED_TABLES
from dev.sample_data.ward import create_sample_ward
from tests.support.api_user import get_error
from tests.support.organizations import create_invite, list_audit_events


@pytest.fixture
def ward(session):
    return create_sample_ward(session, with_records=True)


def post_export(user):
    return user.post(f"/orgs/{user.member.org_id}/export")


def test_every_organization_table_is_exported_or_deliberately_omitted():
    table_names = {name for name, table in load_metadata().tables.items() if "org_id" in table.c}
    assert table_names - set(EXPORTED_TABLES) == {"invites", "audio_chunks", "search_documents"}


def test_export_has_the_minutes(admin):
    assert any(meeting["minutesText"] for meeting in post_export(admin).json()["meetings"])


def test_export_has_series_that_the_admin_is_not_in(admin):
    assert "Relief Society Presidency" in [series["name"] for series in post_export(admin).json()["series"]]


def test_export_has_no_secret(admin, ward):
    secrets = [create_invite(admin)["code"], "storageKey", *(str(a.id) for a in ward.accounts.values())]
    document = post_export(admin).raise_for_status().text
    assert [secret for secret in secrets if secret in document] == []


def test_export_has_no_other_organization(admin, other_ward):
    assert "+other@" not in post_export(admin).raise_for_status().text


def test_export_is_logged(admin):
    post_export(admin)
    assert list_audit_events(admin)[0]["action"] == "recordsExported"


def test_leader_cannot_export(bishop):
    assert get_error(post_export(bishop)) == (403, "forbidden")
