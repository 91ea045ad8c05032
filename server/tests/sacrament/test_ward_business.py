import pytest

from councilbook.core.clock import get_local_date
from councilbook.meetings.models import MeetingStatus
from dev.factories import mark_meeting_approved
from dev.sample_data.callings import insert_calling
from tests.support.api_user import get_error
from tests.support.programmes import insert_sunday


@pytest.fixture
def sunday(session, ward):
    return insert_sunday(session, ward, day_offset=-2)


@pytest.fixture
def extended(session, ward):
    return insert_calling(session, ward, "assignee", extended_at=5)


@pytest.fixture
def serving(session, ward):
    return insert_calling(session, ward, "Laura Chen", sustained_at=500)


def confirm_business(user, meeting, *, released=(), sustained=()):
    body = {
        "date": str(get_local_date("America/Denver", meeting.starts_at)),
        "releasedCallingIds": [str(calling.id) for calling in released],
        "sustainedCallingIds": [str(calling.id) for calling in sustained],
    }
    return user.post(f"/programmes/{meeting.id}/ward-business", json=body)


def get_calling(user, calling):
    return user.get(f"/callings/{calling.id}").json()


def test_one_confirmation_releases_and_sustains_on_the_meetings_date(bishop, sunday, extended, serving):
    confirm_business(bishop, sunday, released=[serving], sustained=[extended])
    expected_date = str(get_local_date("America/Denver", sunday.starts_at))
    assert get_calling(bishop, serving)["releasedAt"] == expected_date
    assert get_calling(bishop, extended)["sustainedAt"] == expected_date


def test_a_calling_that_was_left_out_stays_extended(bishop, sunday, extended, serving):
    confirm_business(bishop, sunday, released=[serving])
    assert get_calling(bishop, extended)["status"] == "extended"


def test_a_second_confirmation_keeps_the_first_meeting(bishop, session, ward, sunday, extended):
    confirm_business(bishop, sunday, sustained=[extended])
    confirm_business(bishop, insert_sunday(session, ward, day_offset=0), sustained=[extended])
    assert get_calling(bishop, extended)["sustainedMeetingId"] == str(sunday.id)


def test_a_withdrawn_calling_fails_the_whole_confirmation(bishop, session, ward, sunday, serving):
    withdrawn = insert_calling(session, ward, "assignee", extended_at=5, withdrawn_at=4)
    response = confirm_business(bishop, sunday, released=[serving], sustained=[withdrawn])
    assert get_error(response) == (409, "calling_changed")
    assert get_calling(bishop, serving)["status"] == "sustained"


@pytest.mark.parametrize(
    ("day_offset", "status"), [(2, MeetingStatus.SCHEDULED), (-2, MeetingStatus.CANCELLED)]
)
def test_business_needs_a_meeting_that_was_held(bishop, session, ward, extended, day_offset, status):
    meeting = insert_sunday(session, ward, day_offset, status=status)
    assert get_error(confirm_business(bishop, meeting, sustained=[extended])) == (409, "meeting_not_held")


def test_business_can_be_confirmed_after_approval(bishop, session, sunday, extended):
    mark_meeting_approved(session, sunday, bishop.member)
    assert confirm_business(bishop, sunday, sustained=[extended]).status_code == 204


def test_a_leader_outside_the_series_cannot_confirm(president, sunday, extended):
    assert get_error(confirm_business(president, sunday, sustained=[extended])) == (403, "not_visible")


def test_a_leader_cannot_sustain_their_own_hidden_calling(bishop, admin, session, ward, sunday):
    hidden = insert_calling(session, ward, "bishop", extended_at=5, proposed_by=admin.member.id)
    assert get_error(confirm_business(bishop, sunday, sustained=[hidden])) == (403, "not_visible")
