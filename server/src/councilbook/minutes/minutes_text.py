"""The plain text of approved minutes."""

from collections.abc import Sequence

from councilbook.agenda.models import AgendaItem
from councilbook.minutes.models import KEPT_REVIEWS, DraftEntry, EntryKind

PREFIX_BY_KIND = {
    EntryKind.TOPIC: "",
    EntryKind.DECISION: "Decision: ",
    EntryKind.ACTION_ITEM: "Action item: ",
    EntryKind.FUTURE_TOPIC: "Future topic: ",
}


def compose_minutes_text(items: Sequence[AgendaItem], entries: Sequence[DraftEntry]) -> str:
    """Leaves out attendees, presenters and assignees: a copied name would survive account deletion."""
    kept_entries = [entry for entry in entries if entry.review in KEPT_REVIEWS]
    blocks = [entry.text for entry in kept_entries if entry.kind == EntryKind.SUMMARY]
    for item in items:
        blocks += _compose_block(item.title, [e for e in kept_entries if e.agenda_item_id == item.id])
    item_ids = {item.id for item in items}
    blocks += _compose_block("Other business", [e for e in kept_entries if e.agenda_item_id not in item_ids])
    return "\n\n".join(blocks)


def _compose_block(title: str, entries: Sequence[DraftEntry]) -> list[str]:
    lines = [
        prefix + entry.text.removeprefix(f"{title}: ")
        for kind, prefix in PREFIX_BY_KIND.items()
        for entry in entries
        if entry.kind == kind
    ]
    return ["\n".join([title, *lines])] if lines else []
