"""Matches drafted entries with labelled items, one to one, where their spans overlap."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field

import numpy as np
from scipy.optimize import linear_sum_assignment

from councilbook.drafting import DraftedEntry, EntryKind, draft_minutes
from councilbook.drafting.words import extract_content_stems
from training.labels import REFERENCE_KEY_BY_KIND, LabelledItem, LabelledMeeting

# Small enough that shared words only break ties between matchings of equal size.
SHARED_WORD_BONUS = 0.001


def compute_affinity(entry: DraftedEntry, item: LabelledItem) -> float:
    if not any(
        min(entry.end_sec, span.end_sec) > max(entry.start_sec, span.start_sec) for span in item.spans
    ):
        return 0.0
    return 1 + SHARED_WORD_BONUS * len(extract_content_stems(entry.text) & extract_content_stems(item.text))


def match_entries(
    entries: Sequence[DraftedEntry], items: Sequence[LabelledItem]
) -> list[tuple[DraftedEntry, LabelledItem]]:
    if not entries or not items:
        return []
    affinities = np.array([[compute_affinity(entry, item) for item in items] for entry in entries])
    pairs = zip(*linear_sum_assignment(affinities, maximize=True), strict=True)
    return [(entries[row], items[column]) for row, column in pairs if affinities[row, column]]


@dataclass
class Evaluation:
    """Counts summed over meetings."""

    entry_counts: Counter[EntryKind] = field(default_factory=Counter)
    item_counts: Counter[EntryKind] = field(default_factory=Counter)
    match_counts: Counter[EntryKind] = field(default_factory=Counter)
    right_assignee_count: int = 0
    right_due_date_count: int = 0

    def add_meeting(self, entries: Sequence[DraftedEntry], items: Sequence[LabelledItem]) -> None:
        for kind in REFERENCE_KEY_BY_KIND:
            kind_entries = [entry for entry in entries if entry.kind == kind]
            kind_items = [item for item in items if item.kind == kind]
            pairs = match_entries(kind_entries, kind_items)
            self.entry_counts[kind] += len(kind_entries)
            self.item_counts[kind] += len(kind_items)
            self.match_counts[kind] += len(pairs)
            if kind == "actionItem":
                self.right_assignee_count += sum(
                    entry.suggested_assignee == item.assignee for entry, item in pairs
                )
                self.right_due_date_count += sum(
                    entry.suggested_due_date == item.due_date for entry, item in pairs
                )

    def compute_f1(self, kind: EntryKind) -> float:
        return 2 * self.match_counts[kind] / max(1, self.entry_counts[kind] + self.item_counts[kind])

    def compute_metrics(self) -> dict[str, float]:
        """Score assignee and due date on matched action items; None is right only if labelled None."""
        match_count = max(1, self.match_counts["actionItem"])
        return {
            "decision_f1": self.compute_f1("decision"),
            "action_item_f1": self.compute_f1("actionItem"),
            "future_topic_f1": self.compute_f1("futureTopic"),
            "assignee_accuracy": self.right_assignee_count / match_count,
            "due_date_accuracy": self.right_due_date_count / match_count,
        }


def evaluate_meetings(meetings: Sequence[LabelledMeeting]) -> Evaluation:
    evaluation = Evaluation()
    for labelled in meetings:
        evaluation.add_meeting(draft_minutes(labelled.meeting), labelled.items)
    return evaluation
