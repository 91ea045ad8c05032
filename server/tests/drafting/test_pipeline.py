import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st

from councilbook.drafting import AgendaTopic, Attendee, Mark, MeetingInput, Segment, draft_minutes
from councilbook.drafting.peaks import find_peaks
from councilbook.drafting.schemas import MAX_ENTRY_LENGTH, MAX_SUMMARY_LENGTH
from councilbook.drafting.scoring import is_council_meeting
from councilbook.drafting.transcript import build_transcript
from tests.drafting.builders import ATTENDEES, SUNDAY, build_meeting, draft_kind

LINES = (
    "1: Welcome, everyone.",
    "2: The ward dinner has outgrown the Primary room.",
    "1: Dana, could you reserve the cultural hall?",
    "3: The youth camp needs two more leaders.",
)
AGENDA = (
    AgendaTopic("Opening prayer", 0.0, key="opening"),
    AgendaTopic("Ward dinner", 5.0, key="dinner"),
    AgendaTopic("Youth camp", 15.0, notes="Two leaders short. Ask the stake.", key="camp"),
    AgendaTopic("Budget", None, key="budget"),
)
PHRASES = st.sampled_from(
    [
        *(
            "I'll",
            "can you",
            "Dana",
            "will",
            "it",
            "by Friday",
            "let's",
            "never mind",
            "amen",
            "um",
            "the hall",
        ),
        *("I can't", "recap", "thanks", "next time", ".", ",", "?"),
    ]
)
TEXTS = st.lists(PHRASES | st.text(max_size=8), max_size=12).map(" ".join)
SEGMENTS = st.builds(
    lambda start_sec, duration_sec, speaker, text: Segment(
        start_sec, start_sec + duration_sec, speaker, text
    ),
    st.floats(0, 100),
    st.floats(0, 15),
    st.sampled_from("AB"),
    TEXTS,
)


def test_no_segments_give_no_entries() -> None:
    assert draft_minutes(MeetingInput(segments=[])) == []


def test_fillers_alone_give_no_entries() -> None:
    assert draft_minutes(build_meeting("1: Um.", "2: ...")) == []


def test_recognizer_loop_gives_only_a_summary() -> None:
    entries = draft_minutes(build_meeting("1: " + "okay so " * 200))

    assert [entry.kind for entry in entries] == ["summary"]


def test_summary_follows_the_discussed_agenda_items() -> None:
    (summary,) = draft_kind("summary", *LINES, agenda=AGENDA)

    assert summary.text == "The meeting covered Ward dinner and Youth camp. One assignment was given."


def test_each_discussed_item_has_a_topic() -> None:
    topics = draft_kind("topic", *LINES, agenda=AGENDA)

    assert [(topic.agenda_key, topic.start_sec, topic.end_sec) for topic in topics] == [
        ("dinner", 5.0, 15.0),
        ("camp", 15.0, 20.0),
    ]


def test_topic_prefers_typed_notes_to_the_transcript() -> None:
    assert draft_kind("topic", *LINES, agenda=AGENDA)[-1].text == "Youth camp: Two leaders short"


def test_entry_belongs_to_the_current_agenda_item() -> None:
    (entry,) = draft_kind("actionItem", *LINES, agenda=AGENDA)

    assert entry.agenda_key == "dinner"


def test_untimed_agenda_item_starts_where_its_title_is_spoken() -> None:
    (topic,) = draft_kind("topic", *LINES, agenda=[AgendaTopic("Youth camp", key="camp")])

    assert (topic.agenda_key, topic.start_sec) == ("camp", 15.0)


def test_long_meeting_without_church_terms_is_not_a_council() -> None:
    meeting = build_meeting(*["1: The battery in the prototype lasts for about two days."] * 200)

    assert not is_council_meeting(build_transcript(meeting))


def test_peak_suppresses_its_weaker_neighbor() -> None:
    transcript = build_transcript(build_meeting(*["1: We can test the battery."] * 10))
    scores = np.array([0.5, 2.0, *[-1.0] * 7, 0.5])

    assert [index for index, _ in find_peaks(transcript, scores)] == [1, 9]


def test_general_meeting_is_summarized_by_its_key_phrases() -> None:
    remarks = ["1: We charged the battery for about two days.", "2: Yeah, that seems short to me."] * 100

    (summary,) = draft_kind("summary", *remarks)

    assert summary.text.startswith("The meeting covered battery.")


@settings(max_examples=150, deadline=None)
@given(st.lists(SEGMENTS, max_size=12), st.text(max_size=400))
def test_entries_of_any_transcript_are_well_formed(segments: list[Segment], title: str) -> None:
    marks = [Mark("first", "decision", 30.0, ""), Mark("second", "actionItem", 60.0, "")]
    attendees = [*ATTENDEES, Attendee(title)]

    for entry in draft_minutes(MeetingInput(segments, SUNDAY, attendees, [AgendaTopic(title, 10.0)], marks)):
        assert (
            0
            < len(entry.text.strip())
            <= (MAX_SUMMARY_LENGTH if entry.kind == "summary" else MAX_ENTRY_LENGTH)
        )
        assert 0 <= entry.start_sec <= entry.end_sec
