import pytest

from councilbook.drafting.imperatives import find_task
from councilbook.drafting.people import Roster
from councilbook.drafting.resolutions import extract_resolution
from councilbook.drafting.spelling import restore_spelling
from councilbook.drafting.wording import clean_speech, truncate_text
from tests.drafting.builders import ATTENDEES


def test_clean_speech_removes_fillers_and_repetitions() -> None:
    assert clean_speech("So, um, we need the the hall, you know, on Friday.") == "we need the hall on Friday"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Could you please call the Olsens?", "call the Olsens"),
        ("Yeah, I'll go ahead and order the manuals, because we're out.", "order the manuals"),
        ("Would you mind asking Sister Lee?", "ask Sister Lee"),
        ("I'd like a list of new members.", "provide a list of new members"),
        ("If the hall is free, I'll book it.", "book it if the hall is free"),
        ("Somebody needs to fix the door.", "fix the door"),
    ],
)
def test_task_is_worded_as_an_imperative(text: str, expected: str) -> None:
    assert find_task(text) == expected


@pytest.mark.parametrize(
    "text", ["I wasn't thinking of the screen.", "Do you have a truck?", "I'll admit it."]
)
def test_remark_has_no_task(text: str) -> None:
    assert find_task(text) is None


@pytest.mark.parametrize(
    "text", ["If it rains, we'll eat lunch indoors", "Hold the dance, but only for adults"]
)
def test_decision_keeps_its_condition(text: str) -> None:
    assert extract_resolution(text) == text


def test_long_text_is_cut_between_words() -> None:
    assert truncate_text("reserve the cultural hall", 16) == "reserve the…"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ill tell dana on friday", "I'll tell Dana on Friday"),
        ("well keep the room", "we'll keep the room"),
        ("well that went well", "well that went well"),
        ("so were moving it", "so we're moving it"),
        ("they were moving it", "they were moving it"),
        ("She has been ill.", "She has been ill."),
    ],
)
def test_spelling_is_restored_from_context(text: str, expected: str) -> None:
    assert restore_spelling(text, Roster(ATTENDEES)) == expected
