"""Guards the accuracy targets on the model-labelled meetings that training never reads."""

from pathlib import Path

import pytest

from training.council_scripts import read_scripts
from training.degradation import DEGRADATION_BY_NAME, degrade_meeting
from training.evaluation import evaluate_meetings

TARGET_BY_METRIC = {
    "decision_f1": 0.6,
    "action_item_f1": 0.75,
    "assignee_accuracy": 0.8,
    "due_date_accuracy": 0.8,
}
SCRIPTS = read_scripts(Path(__file__).parent / "transcripts")


@pytest.fixture(scope="module")
def metrics() -> dict[str, float]:
    return evaluate_meetings(SCRIPTS).compute_metrics()


@pytest.mark.parametrize("metric", TARGET_BY_METRIC)
def test_held_out_meetings_meet_the_target(metrics: dict[str, float], metric: str) -> None:
    assert metrics[metric] >= TARGET_BY_METRIC[metric]


def test_action_items_meet_the_target_without_capitals_or_punctuation() -> None:
    meetings = [degrade_meeting(script, DEGRADATION_BY_NAME["unformatted"]) for script in SCRIPTS]

    assert evaluate_meetings(meetings).compute_f1("actionItem") >= TARGET_BY_METRIC["action_item_f1"]
