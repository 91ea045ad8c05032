"""Nothing derived from an unsustained calling or a planned release reaches an unauthorized member."""

import uuid

import pytest

from councilbook.callings.titles import list_member_titles
from councilbook.core.clock import get_current_time, get_local_date
from councilbook.organizations.models import SeriesMember
from dev.factories import insert_row
from dev.sample_data.callings import insert_calling, insert_planned_release
from tests.support.api_user import get_error
from tests.support.programmes import insert_sunday

CANDIDATE_POSITION = "Zither Coordinator"
RELEASED_POSITION = "Xylophone Specialist"
PATHS = [
    "/callings",
    "/callings?limit=1",
    "/callings?status=extended",
    "/callings/{serving}",
    "/positions",
    "/members",
    "/meetings/{meeting}",
    "/meetings/{meeting}/agenda",
    "/meetings/{meeting}/draft-entries",
    "/programmes",
    "/programmes/{meeting}",
    "/participation",
    "/action-items",
    "/search?q=Zither",
    "/search?q=Xylophone",
    "/search?q=Quilliam",
]


@pytest.fixture
def sunday(session, ward):
    """A meeting that the council member can see."""
    member = ward.members["councilMember"]
    insert_row(
        session,
        SeriesMember(org_id=member.org_id, series_id=ward.series["sacrament"].id, member_id=member.id),
    )
    return insert_sunday(session, ward, day_offset=0)


@pytest.fixture
def serving(session, ward):
    return insert_calling(session, ward, "councilMember", position=RELEASED_POSITION, sustained_at=100)


def make_confidential_changes(leader, serving):
    today, calling_id = str(get_local_date("America/Denver")), str(uuid.uuid4())
    calling = {
        "id": calling_id,
        "position": CANDIDATE_POSITION,
        "unit": "Music",
        "memberName": "Ada Quilliam",
    }
    leader.post("/callings", json=calling).raise_for_status()
    for status in ("approved", "extended"):
        leader.post(
            f"/callings/{calling_id}/steps", json={"status": status, "date": today}
        ).raise_for_status()
    leader.put(f"/callings/{serving.id}/planned-release", json={"releaseDate": today}).raise_for_status()
    return calling_id


def hold_and_approve_meeting(leader, meeting):
    now = get_current_time().isoformat()
    leader.post(f"/meetings/{meeting.id}/start", json={"occurredAt": now}).raise_for_status()
    leader.post(f"/meetings/{meeting.id}/end", json={"occurredAt": now}).raise_for_status()
    leader.post(f"/meetings/{meeting.id}/approve").raise_for_status()


def read_responses(user, sunday, serving):
    responses = {path: user.get(path.format(meeting=sunday.id, serving=serving.id)) for path in PATHS}
    return {
        path: (response.raise_for_status().json(), response.headers.get("ETag"))
        for path, response in responses.items()
    }


def test_no_response_to_a_member_changes(bishop, council_member, sunday, serving):
    expected = read_responses(council_member, sunday, serving)
    make_confidential_changes(bishop, serving)
    assert read_responses(council_member, sunday, serving) == expected


def test_no_response_to_a_proposed_leader_changes(admin, bishop, sunday, serving):
    expected = read_responses(bishop, sunday, serving)
    calling = {"id": str(uuid.uuid4()), "position": CANDIDATE_POSITION, "unit": "Music"}
    admin.post("/callings", json=calling | {"memberName": "Daniel Okafor"}).raise_for_status()
    assert read_responses(bishop, sunday, serving) == expected


@pytest.mark.parametrize("word", ["Zither", "Quilliam", "Xylophone"])
def test_approved_minutes_hold_no_unannounced_business(bishop, council_member, sunday, serving, word):
    make_confidential_changes(bishop, serving)
    hold_and_approve_meeting(bishop, sunday)
    responses = read_responses(council_member, sunday, serving)
    assert word not in str([value for path, value in responses.items() if not path.startswith("/callings")])


def test_confidential_changes_send_no_mail(bishop, sunday, serving, outbox, run_due_jobs):
    make_confidential_changes(bishop, serving)
    hold_and_approve_meeting(bishop, sunday)
    run_due_jobs()
    assert outbox.list_mail(None) == []


def test_drafting_gets_no_unsustained_position(bishop, session, ward, serving):
    insert_calling(session, ward, "councilMember", position=CANDIDATE_POSITION, extended_at=1)
    assert list_member_titles(session, ward.organization.id) == {serving.member_id: (RELEASED_POSITION,)}


def test_a_hidden_calling_answers_like_a_missing_one(bishop, council_member, serving):
    calling_id, missing_id = make_confidential_changes(bishop, serving), str(uuid.uuid4())
    hidden, missing = (council_member.get(f"/callings/{row_id}") for row_id in (calling_id, missing_id))
    assert (hidden.status_code, hidden.text.replace(calling_id, missing_id)) == (403, missing.text)


def test_a_calling_becomes_visible_when_it_is_sustained(bishop, council_member, sunday, serving):
    calling_id = make_confidential_changes(bishop, serving)
    today = str(get_local_date("America/Denver"))
    business = {"date": today, "releasedCallingIds": [], "sustainedCallingIds": [calling_id]}
    bishop.post(f"/programmes/{sunday.id}/ward-business", json=business)
    assert council_member.get(f"/callings/{calling_id}").json()["memberName"] == "Ada Quilliam"


def test_undoing_the_sustaining_hides_a_calling_again(bishop, council_member, session, ward):
    calling = insert_calling(session, ward, "assignee", extended_at=2, sustained_at=1)
    bishop.delete(f"/callings/{calling.id}/steps/sustained")
    assert get_error(council_member.get(f"/callings/{calling.id}")) == (403, "not_visible")


def test_a_leader_sees_a_planned_release(president, session, ward, serving):
    release = insert_planned_release(session, ward, serving)
    assert president.get(f"/callings/{serving.id}").json()["plannedReleaseDate"] == str(release.release_date)
