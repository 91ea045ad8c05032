from uuid import uuid4

import pytest

from councilbook.meetings.models import MeetingStatus
from councilbook.sacrament.anonymization import unassign_upcoming_parts
from dev.factories import insert_meeting, mark_meeting_approved
from tests.support.api_user import get_error
from tests.support.programmes import find_part, insert_sunday, patch_part

OPENING = [
    "Conducting",
    "Presiding",
    "Opening hymn",
    "Invocation",
    "Announcements",
    "Ward business",
    "Sacrament hymn",
    "The sacrament",
]
SPEAKERS = ["Speaker", "Speaker", "Intermediate music", "Speaker"]
CLOSING = ["Closing hymn", "Benediction"]


@pytest.fixture
def sunday(session, ward):
    return insert_sunday(session, ward)


@pytest.fixture
def speaker_id(ward):
    return str(ward.members["Ruth Mbeki"].id)


def list_items(user, meeting_id):
    return user.get(f"/meetings/{meeting_id}/agenda").json()["items"]


def list_titles(user, meeting_id):
    return [item["title"] for item in list_items(user, meeting_id)]


def set_kind(user, meeting, kind):
    return user.patch(f"/programmes/{meeting.id}", json={"kind": kind})


def post_programme(user, ward, **fields):
    body = {
        "meetingId": str(uuid4()),
        "seriesId": str(ward.series["sacrament"].id),
        "title": "Sacrament Meeting",
        "startsAt": "2030-03-03T17:00:00Z",
    }
    return user.post("/programmes", json=body | fields)


def post_part(user, meeting, kind):
    return user.post(f"/programmes/{meeting.id}/parts", json={"id": str(uuid4()), "kind": kind})


@pytest.mark.parametrize(
    ("kind", "expected_titles"),
    [("regular", SPEAKERS), ("fast", ["Testimonies"]), ("special", ["Special programme"])],
)
def test_a_new_sunday_gets_the_template_of_its_kind(bishop, ward, kind, expected_titles):
    meeting_id = post_programme(bishop, ward, kind=kind).json()["meetingId"]
    assert list_titles(bishop, meeting_id) == OPENING + expected_titles + CLOSING


@pytest.mark.parametrize("kind", ["regular", "fast", "special"])
def test_each_template_lasts_an_hour(bishop, sunday, kind):
    set_kind(bishop, sunday, kind)
    assert sum(item["minutes"] for item in list_items(bishop, sunday.id)) == 60


def test_a_sunday_is_planned_only_once(bishop, ward):
    post_programme(bishop, ward)
    response = post_programme(bishop, ward, startsAt="2030-03-04T01:00:00Z")
    assert get_error(response) == (409, "sunday_already_planned")


def test_a_council_meeting_has_no_programme(bishop, ward):
    response = post_programme(bishop, ward, seriesId=str(ward.series["council"].id))
    assert get_error(response) == (403, "not_visible")


def test_a_leader_outside_the_series_sees_no_programmes(president, sunday):
    assert president.get("/programmes").json()["items"] == []


def test_the_list_omits_older_meetings(bishop, session, ward, sunday):
    insert_sunday(session, ward, day_offset=-7)
    items = bishop.get("/programmes", params={"pastDayCount": 6}).json()["items"]
    assert [item["meetingId"] for item in items] == [str(sunday.id)]


def test_speakers_return_when_a_fast_sunday_becomes_regular_again(bishop, sunday):
    patch_part(bishop, sunday, "speaker", topic="Faith")
    set_kind(bishop, sunday, "fast")
    set_kind(bishop, sunday, "regular")
    assert list_titles(bishop, sunday.id) == [*OPENING, "Speaker: Faith", *SPEAKERS[1:], *CLOSING]


def test_a_removed_speaker_does_not_return(bishop, sunday):
    part = find_part(bishop.get(f"/programmes/{sunday.id}").json(), "speaker")
    bishop.delete(f"/agenda-items/{part['id']}")
    set_kind(bishop, sunday, "fast")
    set_kind(bishop, sunday, "regular")
    assert list_titles(bishop, sunday.id).count("Speaker") == 2


def test_a_sunday_without_a_meeting_is_cancelled(bishop, sunday):
    assert set_kind(bishop, sunday, "noMeeting").json()["status"] == "cancelled"


def test_a_cancelled_sunday_can_be_held_after_all(bishop, sunday):
    set_kind(bishop, sunday, "noMeeting")
    assert set_kind(bishop, sunday, "fast").json()["status"] == "scheduled"


def test_a_started_meeting_cannot_become_no_meeting(bishop, session, ward):
    meeting = insert_sunday(session, ward, status=MeetingStatus.LIVE)
    assert get_error(set_kind(bishop, meeting, "noMeeting")) == (409, "sunday_started")


def test_a_meeting_without_a_programme_gets_one_on_its_first_change(bishop, session, ward):
    meeting = insert_meeting(session, ward.series["sacrament"])
    set_kind(bishop, meeting, "regular")
    assert list_titles(bishop, meeting.id) == OPENING + SPEAKERS + CLOSING


def test_an_added_speaker_precedes_the_closing_hymn(bishop, sunday):
    post_part(bishop, sunday, "speaker")
    assert list_titles(bishop, sunday.id) == [*OPENING, *SPEAKERS, "Speaker", *CLOSING]


def test_a_fast_sunday_refuses_a_speaker(bishop, sunday):
    set_kind(bishop, sunday, "fast")
    assert get_error(post_part(bishop, sunday, "speaker")) == (409, "fast_sunday_has_no_speakers")


def test_a_speaker_is_the_agenda_items_presenter(bishop, sunday, speaker_id):
    patch_part(bishop, sunday, "speaker", memberId=speaker_id, topic="Faith")
    item = list_items(bishop, sunday.id)[len(OPENING)]
    assert (item["title"], item["presenterId"]) == ("Speaker: Faith", speaker_id)


def test_a_declined_speaker_is_shown_only_in_the_programme(bishop, sunday, speaker_id):
    programme = patch_part(bishop, sunday, "speaker", memberId=speaker_id, invitation="declined").json()
    assert find_part(programme, "speaker")["memberId"] == speaker_id
    assert list_items(bishop, sunday.id)[len(OPENING)]["presenterId"] is None


def test_replacing_a_speaker_clears_the_invitation(bishop, ward, sunday, speaker_id):
    patch_part(bishop, sunday, "speaker", memberId=speaker_id, invitation="confirmed")
    programme = patch_part(bishop, sunday, "speaker", memberId=str(ward.members["assignee"].id)).json()
    assert find_part(programme, "speaker")["invitation"] is None


def test_a_prayer_takes_no_hymn(bishop, sunday):
    assert patch_part(bishop, sunday, "invocation", hymnNumber=2).status_code == 422


def test_an_approved_programme_is_read_only(bishop, session, sunday):
    mark_meeting_approved(session, sunday, bishop.member)
    assert get_error(patch_part(bishop, sunday, "speaker", topic="Faith")) == (409, "meeting_approved")


def test_participation_has_the_last_and_next_talk(bishop, session, ward, speaker_id):
    for day in ("2020-01-06", "2021-01-04", "2040-01-02"):
        meeting = insert_sunday(session, ward)
        meeting.starts_at = f"{day}T01:00:00Z"
        session.flush()
        patch_part(bishop, meeting, "speaker", memberId=speaker_id)
    assert bishop.get("/participation").json() == [
        {"memberId": speaker_id, "activity": "talk", "lastDate": "2021-01-03", "nextDate": "2040-01-01"}
    ]


def test_participation_counts_a_prayer_apart_from_talks(bishop, sunday, speaker_id):
    patch_part(bishop, sunday, "benediction", memberId=speaker_id)
    assert [item["activity"] for item in bishop.get("/participation").json()] == ["prayer"]


@pytest.mark.parametrize(
    ("kind", "invitation"), [("fast", None), ("noMeeting", None), ("regular", "declined")]
)
def test_participation_ignores_a_talk_that_was_not_given(bishop, sunday, speaker_id, kind, invitation):
    patch_part(bishop, sunday, "speaker", memberId=speaker_id, invitation=invitation)
    set_kind(bishop, sunday, kind)
    assert bishop.get("/participation").json() == []


@pytest.mark.parametrize(("day_offset", "is_assigned"), [(7, False), (-7, True)])
def test_a_deleted_member_loses_only_upcoming_parts(
    bishop, session, ward, speaker_id, day_offset, is_assigned
):
    meeting = insert_sunday(session, ward, day_offset)
    patch_part(bishop, meeting, "speaker", memberId=speaker_id, invitation="confirmed")
    unassign_upcoming_parts(session, ward.members["Ruth Mbeki"])
    part = find_part(bishop.get(f"/programmes/{meeting.id}").json(), "speaker")
    assert (part["memberId"] == speaker_id) == is_assigned
