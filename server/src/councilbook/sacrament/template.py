"""The programme that every new sacrament meeting gets."""

from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from councilbook.agenda.models import AgendaItem
from councilbook.agenda.queries import list_agenda_items
from councilbook.core.clock import get_current_time
from councilbook.meetings.models import Meeting
from councilbook.sacrament.models import PartKind, Programme, ProgrammePart, SundayKind

# Each kind's title and minutes. Every kind of Sunday totals 60 minutes.
PART_DEFAULTS = {
    PartKind.CONDUCTING: ("Conducting", 1),
    PartKind.PRESIDING: ("Presiding", 1),
    PartKind.OPENING_HYMN: ("Opening hymn", 3),
    PartKind.INVOCATION: ("Invocation", 2),
    PartKind.ANNOUNCEMENTS: ("Announcements", 2),
    PartKind.WARD_BUSINESS: ("Ward business", 2),
    PartKind.SACRAMENT_HYMN: ("Sacrament hymn", 3),
    PartKind.SACRAMENT: ("The sacrament", 10),
    PartKind.SPEAKER: ("Speaker", 9),
    PartKind.INTERMEDIATE_MUSIC: ("Intermediate music", 4),
    PartKind.TESTIMONIES: ("Testimonies", 31),
    PartKind.SPECIAL_PROGRAMME: ("Special programme", 31),
    PartKind.CLOSING_HYMN: ("Closing hymn", 3),
    PartKind.BENEDICTION: ("Benediction", 2),
}
TEMPLATE: list[tuple[PartKind, SundayKind | None]] = [
    (PartKind.CONDUCTING, None),
    (PartKind.PRESIDING, None),
    (PartKind.OPENING_HYMN, None),
    (PartKind.INVOCATION, None),
    (PartKind.ANNOUNCEMENTS, None),
    (PartKind.WARD_BUSINESS, None),
    (PartKind.SACRAMENT_HYMN, None),
    (PartKind.SACRAMENT, None),
    (PartKind.SPEAKER, SundayKind.REGULAR),
    (PartKind.SPEAKER, SundayKind.REGULAR),
    (PartKind.INTERMEDIATE_MUSIC, SundayKind.REGULAR),
    (PartKind.SPEAKER, SundayKind.REGULAR),
    (PartKind.TESTIMONIES, SundayKind.FAST),
    (PartKind.SPECIAL_PROGRAMME, SundayKind.SPECIAL),
    (PartKind.CLOSING_HYMN, None),
    (PartKind.BENEDICTION, None),
]


def apply_programme_template(session: Session, meeting: Meeting) -> None:
    """Appends a regular Sunday's parts to the agenda of `meeting`.

    The parts of the other kinds are inserted suspended, so that a phone can change the kind offline.
    """
    first_position = max((item.position + 1 for item in list_agenda_items(session, meeting.id)), default=0)
    rows = [build_part(meeting, uuid4(), kind, sunday_kind) for kind, sunday_kind in TEMPLATE]
    for position, (item, part) in enumerate(rows, first_position):
        item.position = position
        set_suspended(item, part, part.sunday_kind not in (None, SundayKind.REGULAR))
    session.add_all(item for item, _ in rows)
    session.flush()
    session.add_all(part for _, part in rows)
    session.add(Programme(meeting_id=meeting.id, org_id=meeting.org_id))
    session.flush()


def build_part(
    meeting: Meeting, item_id: UUID, kind: PartKind, sunday_kind: SundayKind | None
) -> tuple[AgendaItem, ProgrammePart]:
    title, minutes = PART_DEFAULTS[kind]
    keys = {"org_id": meeting.org_id, "meeting_id": meeting.id}
    return (
        AgendaItem(id=item_id, title=title, minutes=minutes, **keys),
        ProgrammePart(agenda_item_id=item_id, kind=kind, sunday_kind=sunday_kind, **keys),
    )


def set_suspended(item: AgendaItem, part: ProgrammePart, is_suspended: bool) -> None:
    part.is_suspended = is_suspended
    item.deleted_at = get_current_time() if is_suspended else None
