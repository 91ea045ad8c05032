import pytest

from councilbook.meetings.models import MeetingStatus
from dev.factories import insert_meeting, insert_recording


@pytest.fixture
def meeting(session, ward):
    """A council meeting in review."""
    return insert_meeting(session, ward.series["council"], status=MeetingStatus.REVIEW)


@pytest.fixture
def recording(session, ward, meeting):
    return insert_recording(session, meeting, ward.members["bishop"])
