from datetime import timedelta

import pytest

from dev.factories import insert_draft_entry, insert_recording, insert_transcript, mark_meeting_approved
from tests.support.api_user import get_error


@pytest.fixture(autouse=True)
def transcript(session, recording):
    insert_transcript(session, recording, ["Good morning.", "Let us begin."])


def get_transcripts(user, meeting):
    return user.get(f"/meetings/{meeting.id}/transcripts").json()


def name_speaker(user, recording, **values):
    return user.put(f"/recordings/{recording.id}/speakers", json={"speaker": "Speaker 1"} | values)


def test_transcripts_come_in_the_order_of_recording(session, meeting, bishop, council_member):
    earlier = insert_recording(
        session, meeting, bishop.member, started_at=meeting.starts_at - timedelta(hours=1)
    )
    insert_transcript(session, earlier, ["Is it on?"])

    transcripts = get_transcripts(council_member, meeting)

    assert [[segment["text"] for segment in item["segments"]] for item in transcripts] == [
        ["Is it on?"],
        ["Good morning.", "Let us begin."],
    ]


def test_member_outside_the_series_sees_no_transcript(meeting, assignee):
    assert get_error(assignee.get(f"/meetings/{meeting.id}/transcripts")) == (403, "not_visible")


def test_leader_names_a_speaker_after_approval(session, meeting, recording, bishop):
    mark_meeting_approved(session, meeting, bishop.member)

    name_speaker(bishop, recording, memberId=str(bishop.member.id))

    assert get_transcripts(bishop, meeting)[0]["speakerNames"] == [
        {"speaker": "Speaker 1", "memberId": str(bishop.member.id), "guestName": None}
    ]


def test_guest_name_replaces_the_member(meeting, recording, bishop):
    name_speaker(bishop, recording, memberId=str(bishop.member.id))

    name_speaker(bishop, recording, guestName="President Hale")

    assert get_transcripts(bishop, meeting)[0]["speakerNames"] == [
        {"speaker": "Speaker 1", "memberId": None, "guestName": "President Hale"}
    ]


def test_body_without_a_name_restores_the_label(meeting, recording, bishop):
    name_speaker(bishop, recording, guestName="President Hale")

    name_speaker(bishop, recording)

    assert get_transcripts(bishop, meeting)[0]["speakerNames"] == []


def test_member_cannot_name_a_speaker(recording, council_member):
    assert get_error(name_speaker(council_member, recording, guestName="Hale")) == (403, "forbidden")


def test_unknown_speaker_label_is_refused(recording, bishop):
    response = name_speaker(bishop, recording, speaker="Speaker 9", guestName="Hale")

    assert get_error(response) == (422, "invalid_input")


def revalidate_after(change, user, meeting):
    url = f"/meetings/{meeting.id}/transcripts"
    etag = user.get(url).headers["ETag"]
    change()
    return user.get(url, headers={"If-None-Match": etag}).status_code


def test_reviewing_an_entry_does_not_resend_the_transcript(session, meeting, bishop):
    assert revalidate_after(lambda: insert_draft_entry(session, meeting), bishop, meeting) == 304


def test_naming_a_speaker_changes_the_etag(meeting, recording, bishop):
    assert revalidate_after(lambda: name_speaker(bishop, recording, guestName="Hale"), bishop, meeting) == 200


def test_second_transcript_changes_the_etag(session, meeting, bishop):
    recording = insert_recording(session, meeting, bishop.member)

    assert revalidate_after(lambda: insert_transcript(session, recording, ["Hi."]), bishop, meeting) == 200
