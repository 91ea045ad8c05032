import pytest

from councilbook.minutes.models import EntryKind
from dev.factories import insert_draft_entry, insert_recording, insert_transcript
from tests.support.query_count import count_queries


@pytest.fixture
def add_rows(session, ward, meeting):
    def add_suggestions_and_transcripts(row_count):
        member = ward.members["bishop"]
        values = {"kind": EntryKind.ACTION_ITEM, "assignee_id": member.id, "suggested_assignee_id": member.id}
        for _ in range(row_count):
            insert_transcript(session, insert_recording(session, meeting, member), ["Hello.", "Welcome."])
        return [str(insert_draft_entry(session, meeting, **values).id) for _ in range(row_count)]

    return add_suggestions_and_transcripts


@pytest.mark.parametrize("resource", ["draft-entries", "transcripts"])
def test_query_count_of_a_list_is_constant(runtime, meeting, bishop, add_rows, resource):
    def count_after_adding(row_count):
        add_rows(row_count)
        return count_queries(runtime, lambda: bishop.get(f"/meetings/{meeting.id}/{resource}"))

    assert count_after_adding(1) == count_after_adding(10)


def test_query_count_of_a_batch_review_is_constant(runtime, meeting, bishop, add_rows):
    def count_after_adding(row_count):
        body = {"entryIds": add_rows(row_count), "review": "accepted"}
        return count_queries(
            runtime, lambda: bishop.patch(f"/meetings/{meeting.id}/draft-entries", json=body)
        )

    assert count_after_adding(2) == count_after_adding(10)
