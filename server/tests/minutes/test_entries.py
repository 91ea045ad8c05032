import uuid

import pytest
from sqlalchemy import select

from councilbook.action_items.models import ActionItem
from councilbook.meetings.models import MeetingStatus
from councilbook.minutes import service
from councilbook.minutes.models import EntryKind, EntryReview
from dev.factories import insert_agenda_item, insert_draft_entry, insert_meeting, insert_recording
from tests.support.api_user import get_error


def post_entry(user, meeting, **values):
    body = {"id": str(uuid.uuid4()), "meetingId": str(meeting.id), "kind": "decision", "text": "Buy chairs"}
    return user.post("/draft-entries", json=body | values)


def get_entries(user, meeting):
    return user.get(f"/meetings/{meeting.id}/draft-entries").json()


def list_action_items(session):
    return session.scalars(select(ActionItem).execution_options(populate_existing=True)).all()


@pytest.fixture
def suggestion(session, ward, meeting):
    return insert_draft_entry(
        session,
        meeting,
        kind=EntryKind.ACTION_ITEM,
        text="Book the hall",
        assignee_id=ward.members["assignee"].id,
    )


class TestMarks:
    def test_member_marks_a_decision_without_text(self, session, ward, council_member):
        meeting = insert_meeting(session, ward.series["council"], status=MeetingStatus.LIVE)

        post_entry(council_member, meeting, text="", markedAt="2027-01-10T15:00:00Z")

        [entry] = get_entries(council_member, meeting)
        assert (entry["text"], entry["review"], entry["markedAt"]) == ("", "pending", "2027-01-10T15:00:00Z")

    def test_member_types_words_into_own_mark(self, meeting, council_member):
        entry_id = post_entry(council_member, meeting, text="").json()["id"]

        response = council_member.patch(f"/draft-entries/{entry_id}", json={"text": "Buy tables"})

        assert response.json()["text"] == "Buy tables"

    def test_member_deletes_own_mark(self, meeting, council_member):
        entry_id = post_entry(council_member, meeting).json()["id"]

        council_member.delete(f"/draft-entries/{entry_id}")

        assert get_entries(council_member, meeting) == []

    def test_member_cannot_change_another_members_mark(self, meeting, bishop, council_member):
        entry_id = post_entry(bishop, meeting).json()["id"]

        assert get_error(council_member.delete(f"/draft-entries/{entry_id}")) == (403, "forbidden")

    @pytest.mark.parametrize("values", [{"review": "accepted"}, {"kind": "summary"}])
    def test_member_creates_only_pending_marks(self, meeting, council_member, values):
        assert get_error(post_entry(council_member, meeting, **values)) == (403, "forbidden")

    def test_member_outside_the_series_sees_no_entries(self, meeting, assignee):
        assert get_error(assignee.get(f"/meetings/{meeting.id}/draft-entries")) == (403, "not_visible")

    def test_cancelled_meeting_takes_no_mark(self, session, ward, bishop):
        meeting = insert_meeting(session, ward.series["council"], status=MeetingStatus.CANCELLED)

        assert get_error(post_entry(bishop, meeting)) == (409, "meeting_cancelled")


class TestValidation:
    def test_agenda_item_must_belong_to_the_meeting(self, session, ward, meeting, bishop):
        item = insert_agenda_item(session, insert_meeting(session, ward.series["council"]))

        assert get_error(post_entry(bishop, meeting, agendaItemId=str(item.id))) == (422, "invalid_input")

    def test_recording_must_belong_to_the_meeting(self, session, ward, meeting, bishop):
        recording = insert_recording(session, insert_meeting(session, ward.series["council"]), bishop.member)

        response = post_entry(bishop, meeting, recordingId=str(recording.id), startSec=0, endSec=5)

        assert get_error(response) == (422, "invalid_input")

    def test_assignee_must_belong_to_the_organization(self, meeting, bishop, other_ward):
        response = post_entry(bishop, meeting, assigneeId=str(other_ward.members["bishop"].id))

        assert get_error(response) == (422, "invalid_input")

    @pytest.mark.parametrize(
        "values", [{"startSec": 3}, {"kind": "actionItem", "text": "x" * 301}, {"text": "a\0b"}]
    )
    def test_invalid_body_is_refused(self, meeting, bishop, values):
        assert get_error(post_entry(bishop, meeting, **values)) == (422, "invalid_input")

    def test_entry_count_is_limited(self, monkeypatch, meeting, bishop):
        monkeypatch.setattr(service, "MAX_ENTRY_COUNT", 1)
        post_entry(bishop, meeting)

        assert get_error(post_entry(bishop, meeting)) == (409, "too_many_entries")

    def test_empty_mark_cannot_be_accepted(self, session, meeting, bishop):
        entry = insert_draft_entry(session, meeting, text="")

        response = bishop.patch(f"/draft-entries/{entry.id}", json={"review": "accepted"})

        assert get_error(response) == (409, "entry_text_required")

    def test_review_waits_for_the_end_of_the_meeting(self, session, ward, bishop):
        meeting = insert_meeting(session, ward.series["council"], status=MeetingStatus.LIVE)

        assert get_error(post_entry(bishop, meeting, review="accepted")) == (409, "meeting_not_ended")

    def test_generated_entry_cannot_be_deleted(self, suggestion, bishop):
        assert get_error(bishop.delete(f"/draft-entries/{suggestion.id}")) == (409, "entry_generated")

    def test_entry_cannot_become_a_summary(self, suggestion, bishop):
        response = bishop.patch(f"/draft-entries/{suggestion.id}", json={"kind": "summary"})

        assert get_error(response) == (422, "invalid_input")


class TestActionItems:
    def test_accepting_creates_an_item_linked_to_the_meeting(self, session, meeting, suggestion, bishop):
        bishop.patch(f"/draft-entries/{suggestion.id}", json={"review": "accepted", "dueDate": "2027-02-01"})

        [item] = list_action_items(session)
        assert (item.meeting_id, item.title, item.assignee_id, item.assigned_by, str(item.due_date)) == (
            meeting.id,
            "Book the hall",
            suggestion.assignee_id,
            bishop.member.id,
            "2027-02-01",
        )

    def test_accepting_twice_creates_one_item(self, session, suggestion, bishop, president):
        for leader in (bishop, president):
            leader.patch(f"/draft-entries/{suggestion.id}", json={"review": "accepted"})

        assert len(list_action_items(session)) == 1

    @pytest.mark.parametrize("changes", [{"review": "pending"}, {"review": "rejected"}, {"kind": "decision"}])
    def test_withdrawing_the_entry_removes_the_item(self, session, suggestion, bishop, changes):
        bishop.patch(f"/draft-entries/{suggestion.id}", json={"review": "accepted"})

        bishop.patch(f"/draft-entries/{suggestion.id}", json=changes)

        assert list_action_items(session) == []

    def test_deleting_a_typed_entry_removes_the_item(self, session, meeting, bishop):
        values = {"kind": "actionItem", "review": "accepted", "assigneeId": str(bishop.member.id)}
        entry_id = post_entry(bishop, meeting, **values).json()["id"]

        response = bishop.delete(f"/draft-entries/{entry_id}")

        assert (response.status_code, list_action_items(session)) == (204, [])

    def test_editing_the_entry_changes_only_that_field_of_the_item(self, session, suggestion, bishop):
        bishop.patch(f"/draft-entries/{suggestion.id}", json={"review": "accepted"})
        [item] = list_action_items(session)
        bishop.patch(f"/action-items/{item.id}", json={"title": "Book the cultural hall"})

        bishop.patch(f"/draft-entries/{suggestion.id}", json={"dueDate": "2027-02-01"})

        [item] = list_action_items(session)
        assert (item.title, str(item.due_date)) == ("Book the cultural hall", "2027-02-01")

    def test_accepting_needs_an_assignee(self, suggestion, bishop):
        response = bishop.patch(
            f"/draft-entries/{suggestion.id}", json={"review": "accepted", "assigneeId": None}
        )

        assert get_error(response) == (409, "assignee_required")

    def test_accepting_refuses_a_deactivated_assignee(self, session, ward, suggestion, bishop):
        ward.members["assignee"].active = False
        session.flush()

        response = bishop.patch(f"/draft-entries/{suggestion.id}", json={"review": "accepted"})

        assert get_error(response) == (409, "assignee_required")


class TestBatchReview:
    def review_entries(self, user, meeting, entry_ids, review):
        body = {"entryIds": [str(entry_id) for entry_id in entry_ids], "review": review}
        return user.patch(f"/meetings/{meeting.id}/draft-entries", json=body)

    def test_only_the_listed_entries_change(self, session, meeting, bishop):
        entries = [insert_draft_entry(session, meeting) for _ in range(3)]

        self.review_entries(bishop, meeting, [entries[0].id, entries[1].id, uuid.uuid4()], "rejected")

        assert [entry["review"] for entry in get_entries(bishop, meeting)] == [
            "rejected",
            "rejected",
            "pending",
        ]

    def test_one_incomplete_entry_refuses_the_whole_batch(self, session, meeting, suggestion, bishop):
        unassigned = insert_draft_entry(session, meeting, kind=EntryKind.ACTION_ITEM)

        self.review_entries(bishop, meeting, [suggestion.id, unassigned.id], "accepted")

        assert {entry["review"] for entry in get_entries(bishop, meeting)} == {EntryReview.PENDING}

    def test_member_cannot_review(self, meeting, suggestion, council_member):
        response = self.review_entries(council_member, meeting, [suggestion.id], "accepted")

        assert get_error(response) == (403, "forbidden")
