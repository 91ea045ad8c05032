from datetime import date
from pathlib import Path

import numpy as np

from councilbook.drafting import DraftedEntry, Segment
from councilbook.drafting.linear_model import LinearModel
from training.council_scripts import read_script
from training.evaluation import match_entries
from training.labels import LabelledItem

SCRIPT = """\
date: 2027-01-17
attendees: Kyle Dunn (Ward Clerk)
A1 = Update the calendar | Kyle Dunn | 2027-01-18
# Interviews
2: That's wrong. I'll change the calendar tomorrow. [A1]
"""


def test_script_tag_labels_the_sentence_before_it(tmp_path: Path) -> None:
    (tmp_path / "meeting.txt").write_text(SCRIPT)

    (item,) = read_script(tmp_path / "meeting.txt").items

    assert (item.spans[0].text, item.due_date) == ("I'll change the calendar tomorrow.", date(2027, 1, 18))


def test_one_item_matches_only_one_entry() -> None:
    item = LabelledItem("decision", "Hold the dinner", [Segment(0, 10, "", "")])
    entries = [DraftedEntry("decision", "Buy a van", 0, 5), DraftedEntry("decision", "Dinner is on", 5, 10)]

    assert match_entries(entries, [item]) == [(entries[1], item)]


def test_saved_model_predicts_the_same_scores(tmp_path: Path) -> None:
    LinearModel(["hall"], ["decision"], np.array([[2.0]]), np.array([-0.5])).save(tmp_path / "model.npz")

    scores = LinearModel.load(tmp_path / "model.npz").predict_rows([{"hall": 1.0, "unknown": 1.0}])

    assert scores["decision"].tolist() == [1.5]
