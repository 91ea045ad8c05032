from datetime import date

import pytest

from councilbook.drafting.due_dates import find_deadline
from tests.drafting.builders import SUNDAY


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I'll do it tonight", date(2027, 2, 7)),
        ("tomorrow morning", date(2027, 2, 8)),
        ("by Saturday", date(2027, 2, 13)),
        ("by next Sunday", date(2027, 2, 14)),
        ("the Sunday after next", date(2027, 2, 21)),
        ("two weeks from today", date(2027, 2, 21)),
        ("a week from Friday", date(2027, 2, 19)),
        ("in ten days", date(2027, 2, 17)),
        ("by the twenty third", date(2027, 2, 23)),
        ("by the first", date(2027, 3, 1)),
        ("by the thirtieth", date(2027, 3, 30)),
        ("before March 14", date(2027, 3, 14)),
        ("by the fifth of January", date(2028, 1, 5)),
        ("by the end of the month", date(2027, 2, 28)),
        ("book Saturday's room by Tuesday", date(2027, 2, 9)),
        ("call Monday, and have it done by Friday", date(2027, 2, 12)),
    ],
)
def test_deadline_resolves_against_the_meeting_date(text: str, expected: date) -> None:
    phrase = find_deadline(text, SUNDAY)

    assert phrase is not None
    assert phrase.due_date == expected


@pytest.mark.parametrize(
    "text",
    [
        "I called last Friday",
        "find a Sunday School teacher",
        "write the first draft",
        "book the hall for the twentieth",
        "by February 31",
    ],
)
def test_other_mentions_of_days_are_not_deadlines(text: str) -> None:
    assert find_deadline(text, SUNDAY) is None
