import pytest

from councilbook.drafting.cues import Cue
from councilbook.drafting.sentences import build_sentences
from tests.drafting.builders import build_meeting


def find_sentence_cues(text: str) -> frozenset[Cue]:
    return build_sentences(build_meeting(f"1: {text}"))[0].cues


@pytest.mark.parametrize(
    ("text", "cue"),
    [
        ("I'll just call the Olsens.", Cue.TASK_PLEDGE),
        ("Could you, um, book the hall?", Cue.TASK_REQUEST),
        ("Dana will send the forms.", Cue.ASSIGNMENT),
        ("Riverside it is.", Cue.RATIFICATION),
        ("Let's table that.", Cue.DEFERRAL),
        ("Don't order the cake.", Cue.WITHDRAWAL),
        ("He said, I'll fix it myself.", Cue.QUOTED_PLEDGE),
    ],
)
def test_phrase_has_its_cue(text: str, cue: Cue) -> None:
    assert cue in find_sentence_cues(text)


@pytest.mark.parametrize(
    ("text", "cue"),
    [
        ("I'll tell you what.", Cue.TASK_PLEDGE),
        ("I can't believe it.", Cue.REFUSAL),
        ("Of course it is.", Cue.RATIFICATION),
        ("Like I said, I'll fix it.", Cue.QUOTED_PLEDGE),
    ],
)
def test_similar_phrase_lacks_the_cue(text: str, cue: Cue) -> None:
    assert cue not in find_sentence_cues(text)
