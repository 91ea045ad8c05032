"""The organization's hymn list."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.core.database import get_visible_row
from councilbook.core.errors import ConflictError
from councilbook.sacrament.history import select_part_dates
from councilbook.sacrament.models import MUSIC_KINDS, Hymn, PartKind, ProgrammePart
from councilbook.sacrament.schemas import HymnCreate, HymnPatch, HymnRead

MAX_HYMN_COUNT = 3000


def build_lookup_key(number: int | None, title: str) -> str:
    """A number identifies a hymn, because titles repeat. A hymn without one is identified by its title."""
    return f"number:{number}" if number else f"title:{title.casefold()}"


def list_hymns(session: Session, actor: Actor) -> list[HymnRead]:
    last_dates: dict[str, list[date]] = defaultdict(list)
    next_dates: dict[str, list[date]] = defaultdict(list)
    usage = select_part_dates(actor, ProgrammePart.hymn_number, ProgrammePart.hymn_title)
    for row in session.execute(usage.where(ProgrammePart.kind.in_(MUSIC_KINDS))):
        key = build_lookup_key(row.hymn_number, row.hymn_title)
        last_dates[key].extend(filter(None, [row.last_date]))
        next_dates[key].extend(filter(None, [row.next_date]))
    return [
        HymnRead(
            id=hymn.id,
            number=hymn.number,
            title=hymn.title,
            is_sacrament_hymn=hymn.is_sacrament_hymn,
            last_date=max(last_dates[hymn.lookup_key], default=None),
            next_date=min(next_dates[hymn.lookup_key], default=None),
        )
        for hymn in session.scalars(select(Hymn).order_by(Hymn.number, Hymn.title))
    ]


def create_hymn(session: Session, actor: Actor, body: HymnCreate) -> None:
    key = build_lookup_key(body.number, body.title)
    session.add(Hymn(org_id=actor.org_id, lookup_key=key, **body.model_dump()))
    validate_hymn_count(count_hymns(session))


def update_hymn(session: Session, hymn_id: UUID, body: HymnPatch) -> None:
    hymn = get_visible_row(session, Hymn, hymn_id)
    body.apply_to(hymn)
    hymn.lookup_key = build_lookup_key(hymn.number, hymn.title)


def delete_hymn(session: Session, hymn_id: UUID) -> None:
    """Programmes keep their own copy of the number and title."""
    session.delete(get_visible_row(session, Hymn, hymn_id))


def complete_part_hymn(session: Session, part: ProgrammePart) -> None:
    """Fills in a missing title from the list, or adds a new hymn to the list. Never changes a listed hymn."""
    key = build_lookup_key(part.hymn_number, part.hymn_title)
    if not part.hymn_title:
        part.hymn_title = session.scalar(select(Hymn.title).where(Hymn.lookup_key == key)) or ""
    elif count_hymns(session) < MAX_HYMN_COUNT:
        session.execute(
            insert(Hymn)
            .values(
                org_id=part.org_id,
                lookup_key=key,
                number=part.hymn_number,
                title=part.hymn_title,
                is_sacrament_hymn=part.kind == PartKind.SACRAMENT_HYMN,
            )
            .on_conflict_do_nothing()
        )


def count_hymns(session: Session) -> int:
    return session.execute(select(func.count()).select_from(Hymn)).scalar_one()


def validate_hymn_count(hymn_count: int) -> None:
    if hymn_count > MAX_HYMN_COUNT:
        raise ConflictError(f"The limit is {MAX_HYMN_COUNT} hymns", code="too_many_hymns")
