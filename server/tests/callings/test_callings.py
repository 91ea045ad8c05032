from datetime import timedelta
from uuid import uuid4

import pytest

from councilbook.callings.anonymization import anonymize_member_callings
from councilbook.callings.titles import list_member_titles
from councilbook.core.clock import get_local_date
from dev.sample_data.callings import insert_calling, insert_planned_release
from tests.support.api_user import get_error


def format_day(days_ago=0):
    return str(get_local_date("America/Denver") - timedelta(days=days_ago))


def post_calling(user, **fields):
    body = {"id": str(uuid4()), "position": "Primary Teacher", "unit": "Primary", "memberName": "Laura Chen"}
    return user.post("/callings", json=body | fields)


def post_step(user, calling, status, days_ago=0):
    return user.post(f"/callings/{calling.id}/steps", json={"status": status, "date": format_day(days_ago)})


@pytest.fixture
def proposed(session, ward):
    return insert_calling(session, ward, "assignee", proposed_at=10)


@pytest.fixture
def sustained(session, ward):
    return insert_calling(session, ward, "assignee", extended_at=12, sustained_at=10)


def test_a_calling_without_dates_is_proposed_today(bishop):
    calling = post_calling(bishop).json()
    assert (calling["status"], calling["proposedAt"]) == ("proposed", format_day())


def test_an_existing_calling_is_entered_with_its_sustaining_date(bishop):
    calling = post_calling(bishop, sustainedAt="2020-03-01").json()
    assert (calling["status"], calling["proposedAt"]) == ("sustained", None)


def test_a_typed_name_is_linked_to_the_member_who_has_it(bishop, ward):
    calling = post_calling(bishop, memberName="grace kim").json()
    assert (calling["memberId"], calling["memberName"]) == (str(ward.members["assignee"].id), "Grace Kim")


@pytest.mark.parametrize(
    "fields",
    [{"memberName": None}, {"position": " "}, {"setApartAt": "2020-03-01"}, {"memberId": str(uuid4())}],
)
def test_an_incomplete_calling_is_refused(bishop, fields):
    assert get_error(post_calling(bishop, **fields)) == (422, "invalid_input")


def test_another_organizations_member_cannot_be_called(bishop, other_ward):
    assert post_calling(bishop, memberId=str(other_ward.members["assignee"].id)).status_code == 422


def test_each_step_keeps_its_date(bishop, proposed):
    statuses = ["approved", "extended", "sustained", "setApart", "released"]
    for index, status in enumerate(statuses):
        calling = post_step(bishop, proposed, status, days_ago=5 - index).json()
    assert [calling[f"{status}At"] for status in statuses] == [format_day(days) for days in (5, 4, 3, 2, 1)]


@pytest.mark.parametrize("status", ["extended", "sustained", "setApart", "released"])
def test_a_step_cannot_be_skipped(bishop, proposed, status):
    assert get_error(post_step(bishop, proposed, status)) == (409, "calling_changed")


@pytest.mark.parametrize("status", ["declined", "withdrawn"])
def test_a_proposal_can_end(bishop, proposed, status):
    assert post_step(bishop, proposed, status).json()["status"] == status


def test_a_sustained_calling_cannot_be_declined(bishop, sustained):
    assert post_step(bishop, sustained, "declined").status_code == 409


def test_a_repeated_step_keeps_its_first_date(bishop, sustained):
    assert post_step(bishop, sustained, "sustained").json()["sustainedAt"] == format_day(10)


@pytest.mark.parametrize(("days_ago", "code"), [(11, "step_dates_unordered"), (-7, "step_date_in_future")])
def test_an_impossible_step_date_is_refused(bishop, proposed, days_ago, code):
    assert get_error(post_step(bishop, proposed, "approved", days_ago)) == (422, code)


def test_undo_returns_to_the_previous_step(bishop, sustained):
    calling = bishop.delete(f"/callings/{sustained.id}/steps/sustained").json()
    assert (calling["status"], calling["sustainedAt"]) == ("extended", None)


def test_only_the_latest_step_can_be_undone(bishop, sustained):
    assert get_error(bishop.delete(f"/callings/{sustained.id}/steps/extended")) == (409, "calling_changed")


def test_the_only_step_cannot_be_undone(bishop, proposed):
    assert get_error(bishop.delete(f"/callings/{proposed.id}/steps/proposed")) == (409, "no_earlier_step")


def test_undoing_a_release_restores_its_plan(bishop, session, ward, sustained):
    insert_planned_release(session, ward, sustained)
    post_step(bishop, sustained, "released")
    calling = bishop.delete(f"/callings/{sustained.id}/steps/released").json()
    assert calling["plannedReleaseDate"] == format_day()


def test_a_planned_release_can_be_cancelled(bishop, session, ward, sustained):
    insert_planned_release(session, ward, sustained)
    assert bishop.delete(f"/callings/{sustained.id}/planned-release").json()["plannedReleaseDate"] is None


def test_only_a_current_calling_has_a_planned_release(bishop, proposed):
    response = bishop.put(f"/callings/{proposed.id}/planned-release", json={"releaseDate": format_day()})
    assert response.status_code == 409


def test_a_step_date_can_be_corrected(bishop, sustained):
    calling = bishop.patch(f"/callings/{sustained.id}", json={"sustainedAt": format_day(3)}).json()
    assert calling["sustainedAt"] == format_day(3)


def test_a_patch_cannot_take_a_step(bishop, proposed):
    assert bishop.patch(f"/callings/{proposed.id}", json={"sustainedAt": format_day()}).status_code == 409


def test_a_deleted_calling_leaves_the_list(bishop, proposed):
    bishop.delete(f"/callings/{proposed.id}")
    assert bishop.get("/callings").json()["items"] == []


def test_the_list_filters_by_status(bishop, proposed, sustained):
    items = bishop.get("/callings", params={"status": ["sustained", "setApart"]}).json()["items"]
    assert [item["id"] for item in items] == [str(sustained.id)]


def test_a_member_cannot_change_a_calling(council_member, sustained):
    assert get_error(post_step(council_member, sustained, "released")) == (403, "forbidden")


def test_positions_fit_the_unit_type(council_member):
    positions = {item["position"] for item in council_member.get("/positions").json()}
    assert positions & {"Bishop", "Branch President", "Stake President"} == {"Bishop"}


def test_a_position_can_be_marked_as_not_needed(bishop):
    setting = {"unit": "Bishopric", "position": "Ward Clerk", "isNeeded": False}
    bishop.put("/positions", json=setting)
    assert setting in bishop.get("/positions").json()


def test_titles_list_only_current_callings(session, ward, sustained):
    insert_calling(session, ward, "assignee", position="Nursery Leader", extended_at=1)
    insert_calling(session, ward, "assignee", position="Choir Director", sustained_at=9, released_at=1)
    assert list_member_titles(session, ward.organization.id) == {sustained.member_id: ("Primary Teacher",)}


def test_anonymization_deletes_proposals_and_releases_callings(admin, session, ward, proposed, sustained):
    anonymize_member_callings(session, ward.members["assignee"])
    items = admin.get("/callings").json()["items"]
    assert [(item["id"], item["status"]) for item in items] == [(str(sustained.id), "released")]


def test_account_deletion_leaves_no_name_in_callings(admin, assignee, session, ward, sustained):
    insert_calling(session, ward, "Grace Kim", sustained_at=900, released_at=500)
    assert assignee.delete("/me").is_success
    assert "Grace" not in admin.get("/callings").text
