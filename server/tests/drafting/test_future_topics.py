from councilbook.drafting import AgendaTopic
from tests.drafting.builders import draft_kind, list_texts


def test_deferred_subject_is_a_future_topic() -> None:
    entries = draft_kind("futureTopic", "1: Let's talk about the youth budget at our next meeting.")

    assert list_texts(entries) == ["The youth budget (next meeting)"]


def test_deferral_of_that_takes_its_subject_from_the_question() -> None:
    entries = draft_kind(
        "futureTopic", "2: What about the summer service project?", "1: That can wait until April."
    )

    assert list_texts(entries) == ["The summer service project (April)"]


def test_deferral_of_that_takes_its_subject_from_the_unreached_item() -> None:
    entries = draft_kind(
        "futureTopic",
        "2: The twenty-eighth is good.",
        "1: We didn't get to the emergency plan. Let's push that to next month.",
    )

    assert list_texts(entries) == ["The emergency plan (next month)"]


def test_deferral_of_a_whole_item_takes_its_agenda_title() -> None:
    entries = draft_kind("futureTopic", "1: Let's table that.", agenda=[AgendaTopic("Boundaries", 0.0)])

    assert list_texts(entries) == ["Boundaries"]


def test_deferral_without_a_subject_gives_no_topic() -> None:
    assert draft_kind("futureTopic", "1: Let's table that.") == []
