from councilbook.drafting import Mark
from tests.drafting.builders import draft_kind, list_texts

REQUEST = ("1: Dana, could you reserve the cultural hall?", "2: Sure.", "3: It was busy last month.")


def test_typed_mark_is_not_suggested_again() -> None:
    marks = [Mark("typed", "actionItem", None, "Reserve cultural hall")]

    assert draft_kind("actionItem", *REQUEST, marks=marks) == []


def test_typed_mark_in_other_words_is_recognized_by_its_time() -> None:
    marks = [Mark("typed", "actionItem", 14.0, "Book hall for dinner")]

    assert draft_kind("actionItem", *REQUEST, marks=marks) == []


def test_typed_mark_of_the_other_kind_is_not_suggested_again() -> None:
    marks = [Mark("typed", "decision", 9.0, "Reserve the cultural hall")]

    assert draft_kind("actionItem", *REQUEST, marks=marks) == []


def test_unrelated_typed_mark_removes_nothing() -> None:
    marks = [Mark("typed", "actionItem", 9.0, "Order hymnbooks")]

    assert list_texts(draft_kind("actionItem", *REQUEST, marks=marks)) == ["Reserve the cultural hall"]


def test_tapped_mark_is_filled_by_the_item_before_it() -> None:
    entries = draft_kind("actionItem", *REQUEST, marks=[Mark("tap", "actionItem", 12.0, "")])

    assert [(entry.text, entry.mark_key) for entry in entries] == [("Reserve the cultural hall", "tap")]


def test_tapped_mark_takes_words_that_the_classifier_did_not_select() -> None:
    entries = draft_kind(
        "decision", "2: The blue carpet was cheaper.", "3: Yeah.", marks=[Mark("tap", "decision", 8.0, "")]
    )

    assert [(entry.text, entry.mark_key) for entry in entries] == [("The blue carpet was cheaper", "tap")]


def test_tapped_mark_far_from_any_speech_gives_no_entry() -> None:
    assert draft_kind("decision", *REQUEST, marks=[Mark("tap", "decision", 900.0, "")]) == []


def test_summary_includes_typed_decisions() -> None:
    (summary,) = draft_kind(
        "summary", *REQUEST, marks=[Mark("typed", "decision", 3.0, "Dinner is on Friday")]
    )

    assert "Dinner is on Friday" in summary.text
