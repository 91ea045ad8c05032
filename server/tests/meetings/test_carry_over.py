from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from councilbook.core.clock import get_current_time
from councilbook.meetings.carry_over import carry_over_future_topics
from councilbook.minutes.models import EntryKind, EntryReview
from dev.factories import insert_draft_entry, insert_meeting, mark_meeting_approved
from tests.support.meetings import (
    build_standing_item,
    create_item,
    create_meeting,
    get_agenda,
    hold_meeting,
    list_titles,
    post_transition,
    put_schedule,
)


@pytest.fixture
def series(ward):
    return ward.series["council"]


@pytest.fixture
def meeting_id(bishop, council_member, series):
    """A meeting with one finished and one unfinished item."""
    meeting_id = create_meeting(bishop, series, days=0)
    bishop.patch(f"/agenda-items/{create_item(bishop, meeting_id, 'Budget')}", json={"done": True})
    create_item(council_member, meeting_id, "Youth", notes="Two drivers", offRecord=True)
    return meeting_id


@pytest.fixture
def approve_with_topics(session, bishop, series):
    def approve_meeting(**reviews_by_text):
        meeting = insert_meeting(session, series, starts_at=get_current_time() - timedelta(days=1))
        for text, review in reviews_by_text.items():
            insert_draft_entry(session, meeting, kind=EntryKind.FUTURE_TOPIC, text=text, review=review)
        mark_meeting_approved(session, meeting, bishop.member)
        carry_over_future_topics(session, meeting)
        return meeting

    return approve_meeting


def test_unfinished_item_reaches_only_the_next_meeting(bishop, series, meeting_id):
    later_id, next_id = create_meeting(bishop, series, days=14), create_meeting(bishop, series, days=7)
    hold_meeting(bishop, meeting_id)
    assert (list_titles(bishop, next_id), list_titles(bishop, later_id)) == (["Youth"], [])


def test_unfinished_item_waits_for_a_next_meeting(bishop, series, meeting_id):
    hold_meeting(bishop, meeting_id)
    next_id, later_id = create_meeting(bishop, series, days=7), create_meeting(bishop, series, days=14)
    assert (list_titles(bishop, next_id), list_titles(bishop, later_id)) == (["Youth"], [])


def test_copy_keeps_notes_author_and_off_record(bishop, council_member, series, meeting_id):
    hold_meeting(bishop, meeting_id)
    [item] = get_agenda(bishop, create_meeting(bishop, series, days=7))["items"]
    assert (item["notes"], item["createdBy"], item["offRecord"]) == (
        "Two drivers",
        str(council_member.member.id),
        True,
    )


def test_deleted_copy_is_not_carried_again(bishop, series, meeting_id):
    hold_meeting(bishop, meeting_id)
    next_id = create_meeting(bishop, series, days=7)
    bishop.delete(f"/agenda-items/{get_agenda(bishop, next_id)['items'][0]['id']}")
    later_id = create_meeting(bishop, series, days=14)
    assert list_titles(bishop, next_id) == list_titles(bishop, later_id) == []


def test_standing_items_are_not_carried(bishop, series, meeting_id):
    put_schedule(bishop, series, standing_items=[build_standing_item("Closing", isClosing=True)])
    next_id, later_id = create_meeting(bishop, series, days=7), create_meeting(bishop, series, days=14)
    hold_meeting(bishop, meeting_id)
    hold_meeting(bishop, next_id)
    assert list_titles(bishop, later_id) == ["Youth", "Closing"]


def test_cancelled_meeting_passes_its_items_on(bishop, series, meeting_id):
    next_id = create_meeting(bishop, series, days=7)
    post_transition(bishop, meeting_id, "cancel")
    assert list_titles(bishop, next_id) == ["Youth"]


def test_meeting_that_was_not_held_is_skipped(bishop, series):
    source_id, _, next_id = (create_meeting(bishop, series, days=days) for days in (-10, -3, 4))
    create_item(bishop, source_id, "Youth")
    hold_meeting(bishop, source_id)
    assert list_titles(bishop, next_id) == ["Youth"]


def test_other_series_receives_nothing(bishop, ward, meeting_id):
    hold_meeting(bishop, meeting_id)
    assert list_titles(bishop, create_meeting(bishop, ward.series["bishopric"], days=7)) == []


def test_sacrament_meeting_carries_nothing(bishop, ward):
    source_id = create_meeting(bishop, ward.series["sacrament"], days=0)
    create_item(bishop, source_id, "Choir")
    hold_meeting(bishop, source_id)
    assert "Choir" not in list_titles(bishop, create_meeting(bishop, ward.series["sacrament"], days=7))


def test_concurrent_end_and_creation_carry_once(bishop, president, series, meeting_id):
    post_transition(bishop, meeting_id, "start")
    with ThreadPoolExecutor() as executor:
        creation = executor.submit(create_meeting, president, series, days=7)
        list(executor.map(lambda user: post_transition(user, meeting_id, "end"), [bishop, president]))
    assert list_titles(bishop, creation.result()) == ["Youth"]


def test_only_kept_topics_are_carried(bishop, series, approve_with_topics):
    next_id = create_meeting(bishop, series, days=7)
    approve_with_topics(Camp=EntryReview.ACCEPTED, Choir=EntryReview.REJECTED, Dance=EntryReview.EDITED)
    assert list_titles(bishop, next_id) == ["Camp", "Dance"]


def test_second_approval_duplicates_no_topic(session, bishop, series, approve_with_topics):
    next_id = create_meeting(bishop, series, days=7)
    carry_over_future_topics(session, approve_with_topics(Camp=EntryReview.ACCEPTED))
    assert list_titles(bishop, next_id) == ["Camp"]


def test_topic_waits_for_a_next_meeting(bishop, series, approve_with_topics):
    approve_with_topics(Camp=EntryReview.ACCEPTED)
    assert list_titles(bishop, create_meeting(bishop, series, days=7)) == ["Camp"]


def test_long_topic_keeps_its_text_in_notes(bishop, series, approve_with_topics):
    text = " ".join(["camp"] * 100)
    approve_with_topics(**{text: EntryReview.ACCEPTED})
    [item] = get_agenda(bishop, create_meeting(bishop, series, days=7))["items"]
    assert len(item["title"]) <= 300
    assert item["notes"] == text
