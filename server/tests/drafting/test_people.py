import pytest

from councilbook.drafting import Attendee
from councilbook.drafting.people import Roster
from tests.drafting.builders import ATTENDEES


def list_names(roster: Roster, text: str) -> list[str | None]:
    return [mention.name for mention in roster.find_mentions(text)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Sister Reyes has the list.", ["Dana Reyes"]),
        ("Ask the clerk.", ["Neil Ashby"]),
        ("Thanks, Bishop.", ["Gordon Hale"]),
        ("Thanks, Danna.", ["Dana Reyes"]),
        ("Will, can you help?", ["Will Prescott"]),
        ("will can you help", ["Will Prescott"]),
        ("Will you help?", []),
        ("they will help", []),
        ("Bishop Dorsey called.", []),
    ],
)
def test_mentions_resolve_to_attendees(text: str, expected: list[str]) -> None:
    assert list_names(Roster(ATTENDEES), text) == expected


def test_shared_first_name_resolves_to_nobody() -> None:
    roster = Roster([Attendee("Dana Reyes"), Attendee("Dana Cole")])

    assert list_names(roster, "Dana has it.") == [None]


def test_presiding_title_is_learned_from_the_transcript() -> None:
    roster = Roster([Attendee("Gordon Hale")], "Bishop Hale is conducting.")

    assert list_names(roster, "Thanks, Bishop.") == ["Gordon Hale"]
