import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from councilbook.action_items.models import ActionItem
from councilbook.agenda.queries import list_agenda_items
from councilbook.meetings.models import MeetingStatus
from councilbook.minutes.models import EntryKind, EntryReview
from councilbook.organizations.models import AuditEvent
from councilbook.recordings.models import UNFINISHED_RECORDING_STATES, RecordingState
from dev.factories import insert_agenda_item, insert_draft_entry, insert_meeting, insert_recording
from tests.support.api_user import get_error

RACE_COUNT = 15


def approve(user, meeting):
    return user.post(f"/meetings/{meeting.id}/approve")


def reopen(user, meeting):
    return user.post(f"/meetings/{meeting.id}/reopen")


def insert_kept_entry(session, meeting, **values):
    return insert_draft_entry(session, meeting, review=EntryReview.ACCEPTED, **values)


def run_concurrently(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        return [future.result() for future in [executor.submit(function) for function in functions]]


class TestApproval:
    def test_pending_entry_blocks_it(self, session, meeting, bishop):
        insert_draft_entry(session, meeting)

        assert get_error(approve(bishop, meeting)) == (409, "entries_pending")

    def test_it_records_who_approved(self, session, meeting, bishop):
        approve(bishop, meeting)

        session.refresh(meeting)
        assert (meeting.status, meeting.approved_by) == (MeetingStatus.APPROVED, bishop.member.id)

    def test_minutes_text_has_kept_entries_by_agenda_item_and_no_names(self, session, meeting, bishop):
        item = insert_agenda_item(session, meeting, presenter_id=bishop.member.id)
        in_item = {"agenda_item_id": item.id, "assignee_id": bishop.member.id}
        insert_kept_entry(session, meeting, kind=EntryKind.ACTION_ITEM, text="Book the hall", **in_item)
        insert_kept_entry(session, meeting, kind=EntryKind.TOPIC, text="Ward dinner: Costs rose", **in_item)
        insert_kept_entry(session, meeting, text="Buy chairs")
        insert_draft_entry(session, meeting, text="Serve chili", review=EntryReview.REJECTED)

        approve(bishop, meeting)

        session.refresh(meeting)
        assert meeting.minutes_text == (
            "Ward dinner\nCosts rose\nAction item: Book the hall\n\nOther business\nDecision: Buy chairs"
        )

    def test_member_cannot_approve(self, meeting, council_member):
        assert get_error(approve(council_member, meeting)) == (403, "forbidden")

    def test_live_meeting_cannot_be_approved(self, session, ward, bishop):
        meeting = insert_meeting(session, ward.series["council"], status=MeetingStatus.LIVE)

        assert get_error(approve(bishop, meeting)) == (409, "meeting_not_ended")

    def test_approved_entry_is_read_only(self, session, meeting, bishop):
        entry = insert_kept_entry(session, meeting)
        approve(bishop, meeting)

        response = bishop.patch(f"/draft-entries/{entry.id}", json={"text": "Changed"})

        assert get_error(response) == (409, "meeting_approved")

    def test_assignment_mail_waits_for_it(self, session, meeting, bishop, assignee, outbox, run_due_jobs):
        entry = insert_draft_entry(
            session, meeting, kind=EntryKind.ACTION_ITEM, assignee_id=assignee.member.id
        )
        bishop.patch(f"/draft-entries/{entry.id}", json={"review": "accepted"})
        run_due_jobs()
        assert outbox.list_mail() == []

        approve(bishop, meeting)
        run_due_jobs()

        assert len(outbox.list_mail()) == 1


class TestRecordings:
    @pytest.mark.parametrize("state", UNFINISHED_RECORDING_STATES)
    def test_unfinished_recording_blocks_approval(self, session, meeting, bishop, state):
        insert_recording(session, meeting, bishop.member, state=state)

        assert get_error(approve(bishop, meeting)) == (409, "recording_unfinished")

    @pytest.mark.parametrize("state", [RecordingState.FAILED, RecordingState.DISCARDED])
    def test_failed_or_discarded_recording_does_not(self, session, meeting, bishop, state):
        insert_recording(session, meeting, bishop.member, state=state)

        assert approve(bishop, meeting).status_code == 204

    def test_approval_starts_retention_and_reopening_stops_it(self, session, meeting, admin):
        recording = insert_recording(session, meeting, admin.member, storage_key="audio.m4a")

        approve(admin, meeting)
        session.refresh(recording)
        assert recording.delete_after is not None

        reopen(admin, meeting)
        session.refresh(recording)
        assert recording.delete_after is None

    def test_reopening_processes_audio_that_arrived_after_approval(self, session, meeting, admin):
        approve(admin, meeting)
        insert_recording(session, meeting, admin.member, state=RecordingState.UPLOADED)

        reopen(admin, meeting)

        session.refresh(meeting)
        assert meeting.status == MeetingStatus.PROCESSING


class TestConcurrency:
    def test_undo_and_approval_never_both_succeed(self, session, ward, bishop, president):
        for _ in range(RACE_COUNT):
            meeting = insert_meeting(session, ward.series["council"], status=MeetingStatus.REVIEW)
            path = f"/draft-entries/{insert_kept_entry(session, meeting).id}"

            responses = run_concurrently(
                lambda meeting=meeting: approve(bishop, meeting),
                lambda path=path: president.patch(path, json={"review": "pending"}),
            )

            assert [response.status_code for response in responses] in ([204, 409], [409, 200])

    def test_new_mark_and_approval_never_both_succeed(self, session, ward, bishop, council_member):
        for _ in range(RACE_COUNT):
            meeting = insert_meeting(session, ward.series["council"], status=MeetingStatus.REVIEW)
            body = {"id": str(uuid.uuid4()), "meetingId": str(meeting.id), "kind": "decision"}

            responses = run_concurrently(
                lambda meeting=meeting: approve(bishop, meeting),
                lambda body=body: council_member.post("/draft-entries", json=body),
            )

            assert [response.status_code for response in responses] in ([204, 409], [409, 201])

    def test_minutes_hold_an_edit_exactly_when_it_succeeded(self, session, ward, bishop, president):
        for _ in range(RACE_COUNT):
            meeting = insert_meeting(session, ward.series["council"], status=MeetingStatus.REVIEW)
            path = f"/draft-entries/{insert_kept_entry(session, meeting).id}"

            _, edit = run_concurrently(
                lambda meeting=meeting: approve(bishop, meeting),
                lambda path=path: president.patch(path, json={"text": "Buy tables"}),
            )

            session.refresh(meeting)
            assert ("Buy tables" in meeting.minutes_text) == edit.is_success

    def test_two_approvals_apply_once(self, meeting, bishop, president):
        responses = run_concurrently(lambda: approve(bishop, meeting), lambda: approve(president, meeting))

        assert sorted(response.status_code for response in responses) == [204, 409]


class TestReopening:
    def test_leader_cannot_reopen(self, meeting, bishop):
        approve(bishop, meeting)

        assert get_error(reopen(bishop, meeting)) == (403, "forbidden")

    def test_unapproved_meeting_cannot_be_reopened(self, meeting, admin):
        assert get_error(reopen(admin, meeting)) == (409, "meeting_not_approved")

    def test_it_withdraws_the_minutes_and_shows_who_reopened(self, session, meeting, admin):
        approve(admin, meeting)

        reopen(admin, meeting)

        session.refresh(meeting)
        assert (meeting.status, meeting.minutes_text, meeting.reopened_by) == (
            "review",
            None,
            admin.member.id,
        )

    def test_it_is_logged(self, session, meeting, admin):
        approve(admin, meeting)

        reopen(admin, meeting)

        event = session.scalars(select(AuditEvent).filter_by(action="minutesReopened")).one()
        assert (event.actor_id, event.subject_id) == (admin.member.id, meeting.id)

    def test_approving_again_duplicates_nothing(self, session, ward, meeting, admin, outbox, run_due_jobs):
        next_meeting = insert_meeting(session, ward.series["council"])
        insert_kept_entry(session, meeting, kind=EntryKind.FUTURE_TOPIC, text="Youth camp")
        task = insert_draft_entry(
            session, meeting, kind=EntryKind.ACTION_ITEM, assignee_id=ward.members["assignee"].id
        )
        admin.patch(f"/draft-entries/{task.id}", json={"review": "accepted"})

        for change_status in (approve, reopen, approve):
            assert change_status(admin, meeting).status_code == 204
            run_due_jobs()

        assert session.scalar(select(func.count(ActionItem.id))) == 1
        assert len(outbox.list_mail()) == 1
        assert [item.title for item in list_agenda_items(session, next_meeting.id)] == ["Youth camp"]
