from tests.drafting.builders import draft_kind, list_texts


def test_deferred_subject_is_a_future_topic() -> None:
    entries = draft_kind("futureTopic", "1: Let's talk about the youth budget at our next meeting.")

    assert list_texts(entries) == ["The youth budget (next meeting)"]


def test_deferral_of_that_takes_its_subject_from_the_question() -> None:
    entries = draft_kind(
        "futureTopic", "2: What about the summer service project?", "1: That can wait until April."
    )

    assert list_texts(entries) == ["The summer service project (April)"]
