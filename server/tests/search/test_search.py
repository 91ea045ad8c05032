from datetime import timedelta

import pytest
from sqlalchemy import delete, func, select, update

from councilbook.core.clock import get_current_time
from councilbook.meetings.models import MeetingStatus
from councilbook.minutes.models import EntryReview
from councilbook.organizations.models import SeriesMember
from councilbook.recordings.models import TranscriptSegment
from councilbook.search.models import SearchDocument
from dev.factories import (
    insert_action_item,
    insert_draft_entry,
    insert_meeting,
    insert_recording,
    insert_transcript,
    mark_meeting_approved,
)
from tests.support.query_count import count_queries


def search_group(user, group, query, **parameters):
    return user.get("/search", params={"q": query, **parameters}).json()[group]


def list_snippets(user, group, query, **parameters):
    return [item["snippet"]["text"] for item in search_group(user, group, query, **parameters)["items"]]


def count_results(user, query):
    return sum(len(group["items"]) for group in user.get("/search", params={"q": query}).json().values())


@pytest.fixture
def meeting(session, ward):
    return insert_meeting(
        session, ward.series["council"], title="January council", status=MeetingStatus.REVIEW
    )


@pytest.fixture
def recording(session, meeting, bishop):
    return insert_recording(session, meeting, bishop.member)


@pytest.fixture
def approved_meeting(session, meeting, recording, bishop):
    """Has the word "boiler" in its minutes, a decision, an action item and its transcript."""
    insert_draft_entry(session, meeting, text="Replace the boiler", review=EntryReview.ACCEPTED)
    insert_action_item(session, bishop.member, bishop.member, title="Boiler quotes", meeting_id=meeting.id)
    insert_transcript(session, recording, ["The boiler failed."])
    meeting.minutes_text = "We discussed the boiler."
    mark_meeting_approved(session, meeting, bishop.member)
    return meeting


def test_results_are_grouped_by_kind(council_member, approved_meeting):
    groups = council_member.get("/search?q=boiler").json()
    assert {name: [item["snippet"]["text"] for item in group["items"]] for name, group in groups.items()} == {
        "meetings": ["We discussed the boiler."],
        "decisions": ["Replace the boiler"],
        "actionItems": ["Boiler quotes"],
        "transcripts": ["The boiler failed."],
    }


def test_member_outside_the_series_finds_nothing(assignee, approved_meeting):
    groups = assignee.get("/search?q=boiler").json()
    assert list(groups.values()) == [{"items": [], "hasMore": False}] * 4


def test_hidden_records_take_no_slot_of_a_page(session, president, bishop):
    insert_action_item(session, president.member, bishop.member, title="Visible chairs")
    for _ in range(3):
        insert_action_item(session, bishop.member, bishop.member, title="Hidden chairs")
    group = search_group(president, "actionItems", "chairs", limit=1)
    assert ([item["snippet"]["text"] for item in group["items"]], group["hasMore"]) == (
        ["Visible chairs"],
        False,
    )


def test_assignee_outside_the_series_finds_their_item_without_its_meeting(session, meeting, assignee, bishop):
    insert_action_item(session, assignee.member, bishop.member, title="Order chairs", meeting_id=meeting.id)
    [result] = search_group(assignee, "actionItems", "chairs")["items"]
    assert result["meetingTitle"] is None


def test_unapproved_minutes_and_decisions_are_not_found(session, meeting, bishop):
    insert_draft_entry(session, meeting, text="Replace the boiler", review=EntryReview.ACCEPTED)
    meeting.minutes_text = "We discussed the boiler."
    session.flush()
    assert count_results(bishop, "boiler") == 0


def test_reopening_hides_the_minutes_and_decisions(admin, approved_meeting):
    admin.post(f"/meetings/{approved_meeting.id}/reopen").raise_for_status()
    assert list_snippets(admin, "meetings", "boiler") + list_snippets(admin, "decisions", "boiler") == []


def test_second_approval_shows_each_decision_once(admin, approved_meeting):
    for step in ("reopen", "approve"):
        admin.post(f"/meetings/{approved_meeting.id}/{step}").raise_for_status()
    assert list_snippets(admin, "decisions", "boiler") == ["Replace the boiler"]


def test_rejected_decision_is_not_found(session, meeting, bishop):
    entry = insert_draft_entry(session, meeting, text="Replace the boiler", review=EntryReview.ACCEPTED)
    entry.review = EntryReview.REJECTED
    session.flush()
    mark_meeting_approved(session, meeting, bishop.member)
    assert count_results(bishop, "boiler") == 0


def test_renamed_meeting_is_found_by_its_new_title_only(session, meeting, bishop):
    meeting.title = "Budget review"
    session.flush()
    assert (count_results(bishop, "budget"), count_results(bishop, "january")) == (1, 0)


def test_renamed_action_item_is_found_by_its_new_title_only(session, bishop):
    item = insert_action_item(session, bishop.member, bishop.member, title="Order chairs")
    bishop.patch(f"/action-items/{item.id}", json={"title": "Order tables"})
    assert (count_results(bishop, "tables"), count_results(bishop, "chairs")) == (1, 0)


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("Ask Will", "will"),
        ("Ask Don", "DON"),
        ("Ask Peter O'Brien", "O'Brien"),
        ("Ask Peter O'Brien", "o\u2019bri"),
        ("Ask Peter O\u2019Brien", "obrien"),
        ("Ask José Núñez", "jose nunez"),
        ("Ask Jose Nunez", "Núñez"),
        ("Ask Søren", "soren"),
        ("Return Don's ladder", "don"),
        ("Plan the follow-up visit", "up"),
        ("Email clerk@example.org", "example"),
        ("Plan the youth camp", "camp you"),
        ("Позвонить Марии", "мари"),
    ],
)
def test_word_is_found_and_highlighted(session, bishop, text, query):
    insert_action_item(session, bishop.member, bishop.member, title=text)
    [result] = search_group(bishop, "actionItems", query)["items"]
    assert len(result["snippet"]["highlights"]) == len(query.split())


@pytest.mark.parametrize(
    "query", ["", "'", "\\", "a:*&|!(", "<->", "%_", "😀", "'; DROP TABLE meetings; --", "x" * 200]
)
def test_punctuation_causes_no_error(bishop, query):
    assert count_results(bishop, query) == 0


def test_whole_word_comes_before_a_newer_prefix_match(session, bishop):
    insert_action_item(session, bishop.member, bishop.member, title="Call Don")
    insert_action_item(session, bishop.member, bishop.member, title="Collect donations")
    assert list_snippets(bishop, "actionItems", "don") == ["Call Don", "Collect donations"]


def test_offset_continues_from_whole_words_into_prefix_matches(session, bishop):
    for title in ["Call Don", "Buy donuts", "Collect donations"]:
        insert_action_item(session, bishop.member, bishop.member, title=title)
    assert list_snippets(bishop, "actionItems", "don", kind="actionItem", offset=2) == ["Buy donuts"]


def test_meeting_nearest_to_the_present_comes_first(session, ward, bishop):
    for day_offset in (-30, 60, -2):
        starts_at = get_current_time() + timedelta(days=day_offset)
        insert_meeting(session, ward.series["council"], title=f"Budget {day_offset}", starts_at=starts_at)
    titles = [item["meetingTitle"] for item in search_group(bishop, "meetings", "budget")["items"]]
    assert titles == ["Budget -2", "Budget -30", "Budget 60"]


def test_transcript_result_has_the_time_of_the_segment_with_every_word(session, recording, bishop):
    insert_transcript(
        session, recording, ["The youth met.", "We like to camp."] * 60 + ["Youth camp is in June."]
    )
    [result] = search_group(bishop, "transcripts", "youth camp")["items"]
    assert (result["sourceId"], result["startSec"]) == (str(recording.id), 600)


def test_deleted_transcript_leaves_the_index(session, recording, bishop):
    insert_transcript(session, recording, ["The boiler failed."])
    session.execute(delete(TranscriptSegment))
    assert session.scalar(select(func.count()).where(SearchDocument.source_id == recording.id)) == 0


def test_deleted_recording_leaves_the_index(session, recording):
    insert_transcript(session, recording, ["The boiler failed."])
    session.delete(recording)
    session.flush()
    assert session.scalar(select(func.count()).where(SearchDocument.source_id == recording.id)) == 0


def test_deleting_one_segment_keeps_the_others(session, recording, bishop):
    insert_transcript(session, recording, ["The boiler failed.", "The boiler is old."])
    session.execute(delete(TranscriptSegment).where(TranscriptSegment.segment_index == 0))
    assert list_snippets(bishop, "transcripts", "boiler") == ["The boiler is old."]


def test_changed_segment_is_found_by_its_new_text_only(session, recording, bishop):
    insert_transcript(session, recording, ["The boiler failed."])
    session.execute(update(TranscriptSegment).values(text="The furnace failed."))
    assert (count_results(bishop, "furnace"), count_results(bishop, "boiler")) == (1, 0)


def test_query_count_is_independent_of_the_result_count(runtime, bishop, approved_meeting):
    expected = count_queries(runtime, lambda: bishop.get("/search?q=quotes"))
    assert count_queries(runtime, lambda: bishop.get("/search?q=boiler")) == expected


def test_records_follow_a_meeting_into_another_series(session, ward, meeting, recording, bishop, president):
    insert_transcript(session, recording, ["The boiler failed."])
    insert_action_item(session, bishop.member, bishop.member, title="Boiler quotes", meeting_id=meeting.id)
    meeting.series_id = ward.series["reliefSociety"].id
    session.flush()
    session.execute(delete(SeriesMember).where(SeriesMember.series_id == ward.series["council"].id))
    assert count_results(president, "boiler") == 2


def test_match_older_than_the_latest_documents_is_found(session, bishop):
    for title in ["Order chairs"] + ["Order tables"] * 70:
        insert_action_item(session, bishop.member, bishop.member, title=title)
    assert list_snippets(bishop, "actionItems", "chairs") == ["Order chairs"]
