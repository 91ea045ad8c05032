import pytest

from councilbook.drafting import AgendaTopic
from tests.drafting.builders import draft_kind, list_texts


def test_decision_is_worded_without_its_lead_in() -> None:
    entries = draft_kind(
        "decision", "2: Room twelve is empty.", "1: Okay, um, let's move the nursery to room twelve."
    )

    assert list_texts(entries) == ["Move the nursery to room twelve"]


def test_carried_motion_takes_its_words_from_the_motion() -> None:
    entries = draft_kind(
        "decision",
        "2: I move that we accept the roofing bid.",
        "3: Second.",
        "1: All in favor? The motion carries.",
    )

    assert list_texts(entries) == ["Accept the roofing bid"]


def test_reversed_decision_is_replaced() -> None:
    entries = draft_kind(
        "decision",
        "1: Okay, let's hold the picnic at the lake.",
        "2: The lake is closed all summer.",
        "3: There was a notice about algae.",
        "1: Then scratch the lake. We'll hold the picnic at the school.",
    )

    assert list_texts(entries) == ["Hold the picnic at the school"]


def test_decision_about_it_is_prefixed_with_the_agenda_title() -> None:
    entries = draft_kind(
        "decision",
        "2: Friday is free.",
        "1: Okay, let's move it to Friday.",
        agenda=[AgendaTopic("Chili dinner", 0.0)],
    )

    assert list_texts(entries) == ["Chili dinner — Move it to Friday"]


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param(["2: What if we rented a bounce house?", "1: No, that's too expensive."], id="declined"),
        pytest.param(["1: Okay, let's get started."], id="procedure"),
        pytest.param(["1: It's ten after, let's get going."], id="opening"),
        pytest.param(["2: He needs rides to therapy.", "2: Tuesdays and Thursdays, I think."], id="guess"),
        pytest.param(["2: I move that we replace the roof.", "1: The motion fails."], id="failed motion"),
        pytest.param(["1: Let's table the budget until next month."], id="deferred"),
    ],
)
def test_talk_that_settles_nothing_gives_no_decision(lines: list[str]) -> None:
    assert draft_kind("decision", *lines) == []
