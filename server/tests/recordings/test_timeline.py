from datetime import UTC, datetime, timedelta

import pytest

from councilbook.agenda.models import AgendaItem
from councilbook.recordings.models import AudioChunk
from councilbook.recordings.timeline import Timeline


def get_time(elapsed_sec):
    return datetime(2027, 1, 10, 9, tzinfo=UTC) + timedelta(seconds=elapsed_sec)


def build_item(title, start_sec, end_sec=None, elapsed_sec=0):
    ended_at = None if end_sec is None else get_time(end_sec)
    return AgendaItem(title=title, started_at=get_time(start_sec), ended_at=ended_at, elapsed_sec=elapsed_sec)


def list_changes(*items):
    return [
        (change.start_sec, change.item and change.item.title)
        for change in Timeline(CHUNKS, items).agenda_changes
    ]


# Recorded from 100 to 200 and from 500 to 600, with an unreadable chunk in between.
CHUNKS = [
    AudioChunk(started_at=get_time(100), duration_sec=100),
    AudioChunk(started_at=get_time(300), duration_sec=0),
    AudioChunk(started_at=get_time(500), duration_sec=100),
]


def test_item_that_started_before_the_recording_is_current_from_zero():
    assert list_changes(build_item("Earlier", 0, 50), build_item("Dinner", 50)) == [(0, "Dinner")]


def test_change_after_a_pause_omits_the_pause():
    assert list_changes(build_item("Dinner", 0, 530), build_item("Youth", 530)) == [
        (0, "Dinner"),
        (130, "Youth"),
    ]


def test_item_discussed_during_a_pause_has_no_audio():
    items = [build_item("Dinner", 0, 210), build_item("Welfare", 210, 490), build_item("Youth", 490)]

    assert list_changes(*items) == [(0, "Dinner"), (100, "Youth")]


def test_revisited_item_becomes_current_again():
    changes = list_changes(build_item("Dinner", 0, 700), build_item("Youth", 120, 150))

    assert changes == [(0, "Dinner"), (20, "Youth"), (50, "Dinner")]


def test_going_back_and_then_forward_gives_each_item_both_visits():
    changes = list_changes(build_item("Dinner", 100, 170, elapsed_sec=40), build_item("Youth", 120, 700))

    assert changes == [(0, "Dinner"), (20, "Youth"), (50, "Dinner"), (70, "Youth")]


def test_no_item_is_current_before_the_first_or_after_the_last():
    assert list_changes(build_item("Dinner", 120, 150)) == [(0, None), (20, "Dinner"), (50, None)]


@pytest.mark.parametrize(
    ("marked_sec", "expected_position_sec"),
    [(50, None), (150, 50), (205, 100), (300, None), (550, 150), (900, None)],
)
def test_mark_position(marked_sec, expected_position_sec):
    assert Timeline(CHUNKS, []).find_mark_position_sec(get_time(marked_sec)) == expected_position_sec
