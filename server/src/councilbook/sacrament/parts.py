"""Adds and fills in programme parts. The agenda's API moves and deletes them."""

from uuid import UUID

from sqlalchemy.orm import Session

from councilbook.agenda.models import AgendaItem
from councilbook.agenda.ordering import assign_positions, list_items_with_deleted
from councilbook.core.database import get_visible_row
from councilbook.core.errors import ConflictError, InvalidInputError, NotVisibleError
from councilbook.sacrament.hymns import complete_part_hymn
from councilbook.sacrament.models import MUSIC_KINDS, Invitation, PartKind, ProgrammePart, SundayKind
from councilbook.sacrament.programmes import lock_programme
from councilbook.sacrament.queries import PartRow, get_assignment, list_part_rows
from councilbook.sacrament.schemas import PartCreate, PartPatch
from councilbook.sacrament.template import PART_DEFAULTS, TEMPLATE, build_part

MAX_PART_COUNT = 100
MAX_TITLE_LENGTH = 300
HYMN_FIELDS = {"hymn_number", "hymn_title"}


def create_part(session: Session, meeting_id: UUID, body: PartCreate) -> None:
    meeting, programme = lock_programme(session, meeting_id)
    if body.kind == PartKind.SPEAKER and programme.kind == SundayKind.FAST:
        raise ConflictError("A programme of kind fast has no speakers", code="fast_sunday_has_no_speakers")
    rows = list_part_rows(session, [meeting_id])
    if len(rows) >= MAX_PART_COUNT:
        raise ConflictError(f"The limit is {MAX_PART_COUNT} parts", code="too_many_parts")
    is_common = (body.kind, None) in TEMPLATE
    item, part = build_part(meeting, body.id, body.kind, None if is_common else programme.kind)
    items, next_item = list_items_with_deleted(session, meeting_id), _find_next_item(rows, body.kind)
    items.insert(items.index(next_item) if next_item else len(items), item)
    assign_positions(items)
    session.add(item)
    session.flush()
    session.add(part)


def update_part(session: Session, meeting_id: UUID, part_id: UUID, body: PartPatch) -> None:
    lock_programme(session, meeting_id)
    part, item = get_visible_row(session, ProgrammePart, part_id), session.get_one(AgendaItem, part_id)
    if part.meeting_id != meeting_id or (item.deleted_at and not part.is_suspended):
        raise NotVisibleError(f"ProgrammePart {part_id} is not visible")
    changes = body.get_changes()
    if changes.keys() & HYMN_FIELDS and part.kind not in MUSIC_KINDS:
        raise InvalidInputError(f"A part of kind {part.kind} has no hymn")
    _update_assignment(item, part, body)
    for name in changes.keys() & {"minutes", "notes"}:
        setattr(item, name, changes[name])
    for name in changes.keys() & {"topic", *HYMN_FIELDS}:
        setattr(part, name, changes[name])
    if changes.keys() & HYMN_FIELDS:
        complete_part_hymn(session, part)
    if changes.keys() & {"topic", *HYMN_FIELDS}:
        item.title = _build_title(part)


def _find_next_item(rows: list[PartRow], kind: PartKind) -> AgendaItem | None:
    """Returns the first item that every Sunday has and that customarily follows `kind`."""
    later_kinds = list(PartKind)[list(PartKind).index(kind) + 1 :]
    return next(
        (item for item, part in rows if part and not part.sunday_kind and part.kind in later_kinds), None
    )


def _update_assignment(item: AgendaItem, part: ProgrammePart, body: PartPatch) -> None:
    changes = body.get_changes()
    previous_member_id, previous_invitation = get_assignment(item, part)
    member_id = changes.get("member_id", previous_member_id)
    invitation = changes.get("invitation", previous_invitation if member_id == previous_member_id else None)
    part.invitation = invitation if member_id else None
    part.invited_member_id = member_id if invitation else None
    item.presenter_id = None if invitation == Invitation.DECLINED else member_id


def _build_title(part: ProgrammePart) -> str:
    """Live mode, minutes and search show this title. It never holds the person's name."""
    hymn = f"{part.hymn_number or ''} {part.hymn_title}".strip()
    detail = ", ".join(filter(None, [hymn, part.topic]))
    label, _ = PART_DEFAULTS[part.kind]
    return (f"{label}: {detail}" if detail else label)[:MAX_TITLE_LENGTH]
