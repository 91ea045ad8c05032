"""Merges an imported table into the hymn list."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.core.errors import InvalidInputError
from councilbook.core.tables import TableUpload, read_table
from councilbook.sacrament.hymn_table import parse_hymn_table
from councilbook.sacrament.hymns import validate_hymn_count
from councilbook.sacrament.models import Hymn
from councilbook.sacrament.schemas import HymnImportRead

MAX_REPORTED_LINE_COUNT = 20


def import_hymns(session: Session, actor: Actor, upload: TableUpload) -> HymnImportRead:
    """Adds new hymns and corrects listed ones. It removes nothing, so importing twice is safe."""
    table = parse_hymn_table(read_table(upload))
    if not table.hymns:
        raise InvalidInputError("No row has a hymn number and a title", code="no_hymns_found")
    listed_hymns = {hymn.lookup_key: hymn for hymn in session.scalars(select(Hymn))}
    added_count = len(table.hymns.keys() - listed_hymns.keys())
    validate_hymn_count(len(listed_hymns) + added_count)
    updated_count = 0
    for key, imported in table.hymns.items():
        hymn = listed_hymns.get(key) or Hymn(org_id=actor.org_id, lookup_key=key, number=imported.number)
        hymn.title = imported.title
        if imported.is_sacrament_hymn is not None:
            hymn.is_sacrament_hymn = imported.is_sacrament_hymn
        if key not in listed_hymns:
            session.add(hymn)
        elif session.is_modified(hymn):
            updated_count += 1
    return HymnImportRead(
        added_count=added_count,
        updated_count=updated_count,
        unchanged_count=len(table.hymns) - added_count - updated_count,
        skipped_count=len(table.skipped_lines),
        skipped_lines=table.skipped_lines[:MAX_REPORTED_LINE_COUNT],
    )
