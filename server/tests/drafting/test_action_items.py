from datetime import date

import pytest

from tests.drafting.builders import draft_kind, list_texts

SMALL_TALK = (
    "3: The choir sounded wonderful this morning.",
    "4: The tenors were missing, though.",
    "3: They were at the hospital with their new baby.",
    "4: That is a fine excuse.",
    "3: It was a girl.",
    "4: How lovely.",
)


def test_request_and_acceptance_are_one_item() -> None:
    entries = draft_kind(
        "actionItem",
        "1: Dana, could you reserve the cultural hall for the ward dinner?",
        "2: Sure, I'll do that.",
    )

    assert list_texts(entries) == ["Reserve the cultural hall for the ward dinner"]


def test_item_and_its_recap_are_one_item() -> None:
    entries = draft_kind(
        "actionItem",
        "2: I'll order the folding tables.",
        *SMALL_TALK,
        "1: Let's recap. Dana is ordering the tables.",
    )

    assert [(entry.text, entry.suggested_assignee) for entry in entries] == [
        ("Order the folding tables", "Dana Reyes")
    ]


def test_consecutive_requests_to_two_people_are_two_items() -> None:
    entries = draft_kind(
        "actionItem",
        "1: Dana, can you print the programs?",
        "2: Sure.",
        "1: And Neil, would you call the stake office?",
        "3: Yes.",
    )

    assert [entry.suggested_assignee for entry in entries] == ["Dana Reyes", "Neil Ashby"]


def test_deadline_moves_from_text_to_due_date() -> None:
    (entry,) = draft_kind("actionItem", "1: Neil, can you print the programs by next Sunday?", "3: Sure.")

    assert (entry.text, entry.suggested_due_date) == ("Print the programs", date(2027, 2, 14))


def test_pronoun_is_replaced_by_the_only_person_it_can_mean() -> None:
    entries = draft_kind("actionItem", "1: Brother Kemp had surgery.", "2: I'll visit him tomorrow.")

    assert list_texts(entries) == ["Visit Brother Kemp"]


def test_task_about_it_quotes_what_it_refers_to() -> None:
    entries = draft_kind("actionItem", "1: The step stool is broken.", "2: I'll fix it tomorrow.")

    assert list_texts(entries) == ["Fix it (“The step stool is broken”)"]


def test_assignee_is_matched_by_calling() -> None:
    (entry,) = draft_kind(
        "actionItem", "1: Could the Relief Society president visit the Olsens?", "2: Of course."
    )

    assert entry.suggested_assignee == "Dana Reyes"


def test_volunteer_is_identified_by_a_thank_you() -> None:
    (entry,) = draft_kind("actionItem", "2: I'll call the caterer.", "1: Thanks, Will.")

    assert entry.suggested_assignee == "Will Prescott"


def test_assignee_is_empty_when_nobody_is_named() -> None:
    (entry,) = draft_kind("actionItem", "1: Could somebody pick up bowls and spoons?", "2: I can do that.")

    assert entry.suggested_assignee is None


def test_recipient_of_a_task_is_not_its_assignee() -> None:
    (entry,) = draft_kind("actionItem", "2: I'll send the budget report to Neil.")

    assert entry.suggested_assignee is None


def test_refused_task_goes_to_the_volunteer() -> None:
    entries = draft_kind(
        "actionItem",
        "1: Will, can you make the flyer?",
        "4: I can't, I'm out of town all week.",
        "2: I'll do it.",
        "1: Thanks, Dana.",
    )

    assert [(entry.text, entry.suggested_assignee) for entry in entries] == [("Make the flyer", "Dana Reyes")]


def test_unformatted_recognizer_output_gives_a_formatted_item() -> None:
    (entry,) = draft_kind("actionItem", "2: um yeah ill call sister ogilvie by friday", "1: thanks dana")

    assert (entry.text, entry.suggested_assignee, entry.suggested_due_date) == (
        "Call Sister Ogilvie",
        "Dana Reyes",
        date(2027, 2, 12),
    )


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param(
            ["2: Heavenly Father, we thank thee. We will visit the sick this week. Amen."], id="prayer"
        ),
        pytest.param(["2: He told me, I'll fix the porch myself on Saturday."], id="quotation"),
        pytest.param(["2: If we had the money I would buy new hymnbooks."], id="hypothetical"),
        pytest.param(["2: I sent the quarterly report last week."], id="finished"),
        pytest.param(["1: Dana, would you offer the closing prayer?", "2: Sure."], id="procedure"),
        pytest.param(["1: Will, can you make the flyer?", "4: Sorry, I can't."], id="refused"),
        pytest.param(
            ["2: I'll buy the donuts.", "3: There's breakfast.", "2: Never mind the donuts."], id="withdrawn"
        ),
    ],
)
def test_talk_that_assigns_nothing_gives_no_item(lines: list[str]) -> None:
    assert draft_kind("actionItem", *lines) == []
