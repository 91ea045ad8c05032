from dataclasses import replace
from datetime import date

import pytest

from councilbook.drafting import DraftedEntry
from councilbook.minutes.generation import (
    delete_unreviewed_entries,
    draft_entries_from_notes,
    enqueue_note_drafting,
    store_drafted_entries,
)
from councilbook.minutes.models import EntryKind, EntryReview
from councilbook.minutes.queries import list_entries
from councilbook.minutes.tasks import JOB_TYPES
from councilbook.organizations.models import Member
from councilbook.sacrament.models import PartKind
from councilbook.sacrament.queries import list_part_rows
from dev.factories import insert_agenda_item, insert_draft_entry, insert_recording, insert_row
from tests.support.programmes import insert_sunday

SUMMARY = DraftedEntry("summary", "One recording's summary", 0, 60)
DECISION = DraftedEntry("decision", "Serve chili", 10, 15)
TASK = DraftedEntry(
    "actionItem",
    "Book the hall",
    20,
    25,
    suggested_assignee="Will Carter",
    suggested_due_date=date(2027, 2, 1),
)


@pytest.fixture
def list_stored(session, meeting):
    def list_kind_entries(kind):
        session.expire_all()
        return [entry for entry in list_entries(session, meeting.id) if entry.kind == kind]

    return list_kind_entries


@pytest.fixture
def list_texts(list_stored):
    return lambda kind: [entry.text for entry in list_stored(kind)]


@pytest.fixture
def store(session, meeting, recording):
    def store_entries(*entries, recording=recording):
        session.expire_all()
        store_drafted_entries(session, meeting, recording, list(entries))

    return store_entries


class TestRecordings:
    def test_suggested_assignee_and_due_date_are_filled_in(self, store, meeting, bishop, council_member):
        store(TASK)

        entry = bishop.get(f"/meetings/{meeting.id}/draft-entries").json()[0]
        assert (entry["assigneeId"], entry["suggestedAssignee"], entry["dueDate"]) == (
            str(council_member.member.id),
            "Will Carter",
            "2027-02-01",
        )

    def test_shared_name_means_the_member_in_the_series(self, session, ward, store, list_stored):
        insert_row(session, Member(org_id=ward.organization.id, display_name="Will Carter"))

        store(TASK)

        assert list_stored(EntryKind.ACTION_ITEM)[0].assignee_id == ward.members["councilMember"].id

    def test_retry_adds_nothing(self, session, meeting, store):
        store(SUMMARY, DECISION, TASK)
        store(SUMMARY, DECISION, TASK)

        assert len(list_entries(session, meeting.id)) == 3

    def test_retry_keeps_an_edited_entry(self, store, list_stored, list_texts, bishop):
        store(DECISION)
        bishop.patch(f"/draft-entries/{list_stored(EntryKind.DECISION)[0].id}", json={"text": "Serve soup"})

        store(DECISION)

        assert list_texts(EntryKind.DECISION) == ["Serve soup"]

    def test_retry_does_not_revive_a_rejected_entry(self, store, list_stored, bishop):
        store(DECISION)
        bishop.patch(f"/draft-entries/{list_stored(EntryKind.DECISION)[0].id}", json={"review": "rejected"})

        store(DECISION)

        assert [entry.review for entry in list_stored(EntryKind.DECISION)] == [EntryReview.REJECTED]

    def test_two_recordings_share_one_summary(self, session, ward, meeting, store, list_texts):
        store(SUMMARY, DECISION)

        second_recording = insert_recording(session, meeting, ward.members["bishop"])
        store(SUMMARY, replace(DECISION, text="Start at six"), recording=second_recording)

        assert list_texts(EntryKind.SUMMARY) == ["Two decisions were made: “Serve chili” and “Start at six”."]

    def test_recording_without_speech_invents_nothing(self, session, meeting, store):
        store()

        assert list_entries(session, meeting.id) == []

    def test_deleting_a_transcript_keeps_only_reviewed_entries(
        self, session, recording, store, list_stored, list_texts, bishop
    ):
        store(DECISION, replace(DECISION, text="Start at six", start_sec=12))
        bishop.patch(f"/draft-entries/{list_stored(EntryKind.DECISION)[0].id}", json={"review": "accepted"})
        session.expire_all()

        delete_unreviewed_entries(session, recording)

        assert list_texts(EntryKind.DECISION) == ["Serve chili"]


class TestMarks:
    def test_empty_mark_takes_the_drafted_words(self, session, ward, meeting, store, list_stored):
        mark = insert_draft_entry(session, meeting, text="", created_by=ward.members["bishop"].id)

        store(replace(DECISION, mark_key=str(mark.id)))

        [entry] = list_stored(EntryKind.DECISION)
        assert (entry.id, entry.text, entry.start_sec) == (mark.id, "Serve chili", 10)

    def test_mark_typed_during_processing_keeps_its_words(self, session, ward, meeting, store, list_texts):
        mark = insert_draft_entry(session, meeting, text="Serve soup", created_by=ward.members["bishop"].id)

        store(replace(DECISION, mark_key=str(mark.id)))

        assert list_texts(EntryKind.DECISION) == ["Serve soup"]

    def test_chosen_assignee_wins_over_the_suggestion(self, session, ward, meeting, store, list_stored):
        chosen_id = ward.members["president"].id
        mark = insert_draft_entry(
            session, meeting, kind=EntryKind.ACTION_ITEM, text="", assignee_id=chosen_id
        )

        store(replace(TASK, mark_key=str(mark.id)))

        assert list_stored(EntryKind.ACTION_ITEM)[0].assignee_id == chosen_id


class TestNotes:
    def test_ending_an_unrecorded_meeting_drafts_its_minutes(self, session, meeting, list_texts):
        insert_agenda_item(session, meeting, title="Opening prayer", done=True)
        item = insert_agenda_item(session, meeting, notes="The hall is free.")
        insert_draft_entry(session, meeting, text="Serve chili", agenda_item_id=item.id)

        draft_entries_from_notes(session, meeting)

        assert list_texts(EntryKind.TOPIC) == ["Ward dinner: The hall is free."]
        assert list_texts(EntryKind.SUMMARY) == [
            "The meeting covered Ward dinner. One decision was made: “Serve chili”."
        ]

    def test_sacrament_summary_names_only_the_talks(self, session, ward):
        sunday = insert_sunday(session, ward)
        rows = list_part_rows(session, [sunday.id])
        for item, _ in rows:
            item.done = True
        item, part = next((item, part) for item, part in rows if part.kind == PartKind.SPEAKER)
        item.presenter_id, part.topic = ward.members["bishop"].id, "Faith"

        draft_entries_from_notes(session, sunday)

        assert [entry.text for entry in list_entries(session, sunday.id)] == ["The meeting covered Faith."]

    def test_off_record_item_stays_out(self, session, meeting):
        insert_agenda_item(session, meeting, notes="A private matter", off_record=True, done=True)

        draft_entries_from_notes(session, meeting)

        assert list_entries(session, meeting.id) == []

    def test_notes_and_recording_share_one_topic(self, session, meeting, store, list_stored):
        item = insert_agenda_item(session, meeting, notes="The hall is free. So is the kitchen.")
        draft_entries_from_notes(session, meeting)

        store(DraftedEntry("topic", "Ward dinner: The hall is free", 5, 50, agenda_key=str(item.id)))

        [topic] = list_stored(EntryKind.TOPIC)
        assert (topic.text, topic.start_sec) == ("Ward dinner: The hall is free. So is the kitchen.", 5)

    def test_late_notes_reach_the_review(self, session, meeting, list_texts, run_due_jobs):
        insert_agenda_item(session, meeting, notes="Synced after the end")

        enqueue_note_drafting(session, meeting)
        run_due_jobs(JOB_TYPES)

        assert list_texts(EntryKind.TOPIC) == ["Ward dinner: Synced after the end"]

    def test_erased_notes_remove_their_pending_topic(self, session, meeting, list_texts):
        item = insert_agenda_item(session, meeting, notes="The hall is free.")
        draft_entries_from_notes(session, meeting)
        item.notes = ""

        draft_entries_from_notes(session, meeting)

        assert list_texts(EntryKind.TOPIC) == []


class TestSummary:
    @pytest.fixture
    def summary(self, store, list_stored):
        store(DECISION, TASK)
        return list_stored(EntryKind.SUMMARY)[0]

    def test_rejected_decision_leaves_an_accepted_summary(self, summary, list_stored, list_texts, bishop):
        bishop.patch(f"/draft-entries/{summary.id}", json={"review": "accepted"})

        bishop.patch(f"/draft-entries/{list_stored(EntryKind.DECISION)[0].id}", json={"review": "rejected"})

        assert list_texts(EntryKind.SUMMARY) == ["One assignment was given."]

    def test_only_the_first_decisions_are_quoted(self, store, list_texts):
        store(*(replace(DECISION, text=f"Plan {index}", start_sec=index) for index in range(12)))

        assert list_texts(EntryKind.SUMMARY) == [
            "12 decisions were made, including “Plan 0”, “Plan 1”, and “Plan 2”."
        ]

    def test_rewritten_summary_stops_following(self, summary, list_stored, list_texts, bishop):
        bishop.patch(f"/draft-entries/{summary.id}", json={"text": "A short meeting."})

        bishop.patch(f"/draft-entries/{list_stored(EntryKind.DECISION)[0].id}", json={"review": "rejected"})

        assert list_texts(EntryKind.SUMMARY) == ["A short meeting."]

    def test_processing_leaves_an_accepted_summary(self, summary, store, list_texts, bishop):
        bishop.patch(f"/draft-entries/{summary.id}", json={"review": "accepted"})

        store(replace(DECISION, text="Start at six", start_sec=40, end_sec=45))

        assert list_texts(EntryKind.SUMMARY) == [
            "One decision was made: “Serve chili”. One assignment was given."
        ]
