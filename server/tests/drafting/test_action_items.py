from datetime import date

import pytest

from councilbook.drafting import AgendaTopic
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


def test_it_is_replaced_by_the_thing_that_was_reported() -> None:
    entries = draft_kind("actionItem", "1: The step stool is broken.", "2: I'll fix it tomorrow.")

    assert list_texts(entries) == ["Fix the step stool"]


def test_pronoun_is_not_replaced_by_a_noun_of_another_number() -> None:
    entries = draft_kind("actionItem", "1: The step stool is broken.", "2: I'll order them tomorrow.")

    assert list_texts(entries) == ["Order them"]


def test_task_with_an_unresolved_pronoun_is_prefixed_with_the_agenda_title() -> None:
    entries = draft_kind(
        "actionItem", "1: Neil, can you submit it by Friday?", "3: Sure.", agenda=[AgendaTopic("Audit", 0.0)]
    )

    assert list_texts(entries) == ["Audit — Submit it"]


def test_stopping_by_is_a_visit_to_the_person_last_named() -> None:
    entries = draft_kind("actionItem", "1: Sister Kemp is home now.", "2: I'll stop by tomorrow.")

    assert list_texts(entries) == ["Visit Sister Kemp"]


def test_pledge_without_a_task_gives_no_item() -> None:
    assert draft_kind("actionItem", "1: It was a long winter.", "2: I'll do that tomorrow.") == []


def test_other_finished_work_does_not_withdraw_a_task() -> None:
    entries = draft_kind(
        "actionItem",
        "1: Dana, can you pay the deposit?",
        "2: Yep, I'll take care of it.",
        "3: I already talked to the Morgans about their trailer.",
    )

    assert list_texts(entries) == ["Pay the deposit"]


def test_recap_that_lists_several_owners_assigns_each_task() -> None:
    entries = draft_kind(
        "actionItem",
        "2: I'll order the folding tables.",
        "3: I'll print the programs.",
        "4: I'll call the caterer.",
        *SMALL_TALK,
        "1: So Dana has the tables, Neil the programs, and Prescott on the caterer.",
    )

    assert [entry.suggested_assignee for entry in entries] == ["Dana Reyes", "Neil Ashby", "Will Prescott"]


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


def test_pledge_by_the_chair_is_assigned_to_the_presiding_attendee() -> None:
    entries = draft_kind(
        "actionItem",
        "1: Dana, how was the dinner?",
        "2: Crowded.",
        "1: Neil, was the hall clean?",
        "3: Spotless.",
        "1: I'll call the stake office tomorrow.",
    )

    assert [entry.suggested_assignee for entry in entries] == ["Gordon Hale"]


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
        pytest.param(["2: I'll buy the pizza myself.", "2: I'm kidding."], id="joke"),
        pytest.param(["1: Will, can you make the flyer?", "4: Sorry, I can't."], id="refused"),
        pytest.param(
            ["2: I'll buy the donuts.", "3: There's breakfast.", "2: Never mind the donuts."], id="withdrawn"
        ),
    ],
)
def test_talk_that_assigns_nothing_gives_no_item(lines: list[str]) -> None:
    assert draft_kind("actionItem", *lines) == []
