"""An admin's copy of the organization's records, as one JSON document."""

from itertools import chain
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ScalarSelect, Table, Text, cast, func, literal_column, select
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.core.database import get_visible_row
from councilbook.core.models import Base
from councilbook.organizations.audit import AuditAction, record_audit_event
from councilbook.organizations.models import Organization

FORMAT_VERSION = 1
# A table is exported only when it is listed here.
EXPORTED_TABLES = (
    "organizations",
    "members",
    "member_emails",
    "series",
    "series_members",
    "recurrences",
    "standing_items",
    "meetings",
    "attendance",
    "agenda_items",
    "recordings",
    "transcript_segments",
    "speaker_names",
    "draft_entries",
    "action_items",
    "comments",
    "callings",
    "planned_releases",
    "position_settings",
    "programmes",
    "programme_parts",
    "hymns",
    "audit_events",
)
INTERNAL_COLUMNS = {
    "org_id",
    "auth_user_id",
    "former_auth_user_id",
    "roster_name",
    "storage_key",
    "run_id",
    "revision",
    "generated_revision",
    "mailed_assignee_id",
    "mailed_due_date",
    "lookup_key",
}


def export_records(session: Session, actor: Actor, org_id: UUID) -> str:
    """Returns JSON text. One statement builds it, so every table is from the same snapshot."""
    get_visible_row(session, Organization, org_id)
    record_audit_event(session, actor, action=AuditAction.RECORDS_EXPORTED, subject_id=None)
    fields = {"formatVersion": FORMAT_VERSION, "exportedAt": func.now()} | {
        to_camel(name): _select_rows_as_json(Base.metadata.tables[name], org_id) for name in EXPORTED_TABLES
    }
    document = func.json_build_object(*chain.from_iterable(fields.items()))
    return session.scalars(select(cast(document, Text))).one()


def _select_rows_as_json(table: Table, org_id: UUID) -> ScalarSelect[Any]:
    columns = [
        column.label(to_camel(column.name)) for column in table.c if column.name not in INTERNAL_COLUMNS
    ]
    org_column = table.c.org_id if "org_id" in table.c else table.c.id
    rows = select(*columns).where(org_column == org_id).order_by(*table.primary_key).subquery()
    return select(func.coalesce(func.json_agg(rows.table_valued()), literal_column("'[]'"))).scalar_subquery()
