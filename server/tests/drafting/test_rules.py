import numpy as np
import pytest

from councilbook.drafting.rules import OUTCOME_KINDS, OutcomeKind, apply_rules
from councilbook.drafting.transcript import build_transcript
from tests.drafting.builders import build_meeting


def list_first_sentence_kinds(lines: list[str], classifier_score: float) -> list[OutcomeKind]:
    transcript = build_transcript(build_meeting(*lines))
    scores = apply_rules(
        transcript, {kind: np.full(len(transcript.sentences), classifier_score) for kind in OUTCOME_KINDS}
    )
    return [kind for kind in OUTCOME_KINDS if scores[kind][0] > 0]


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (["1: Dana, can you pay the deposit?", "2: Yep."], "actionItem"),
        (["1: Dana, can you pay the deposit?", "2: By when?", "1: Friday.", "2: Okay."], "actionItem"),
        (["2: I'll call the Olsens tomorrow."], "actionItem"),
        (["2: I move that we accept the bid.", "3: Second.", "1: The motion carries."], "decision"),
        (["1: Let's table the budget."], "futureTopic"),
    ],
)
def test_rule_selects_a_sentence_with_a_negative_score(lines: list[str], expected: OutcomeKind) -> None:
    assert list_first_sentence_kinds(lines, -10.0) == [expected]


@pytest.mark.parametrize(
    "lines",
    [
        ["1: Let's go ahead and jump in."],
        ["2: He said, I'll fix it myself."],
        ["2: If we had the money I would build a ramp."],
        ["2: I move that we accept the bid.", "1: The motion fails."],
    ],
)
def test_rule_excludes_a_sentence_with_a_positive_score(lines: list[str]) -> None:
    assert list_first_sentence_kinds(lines, 10.0) == []
