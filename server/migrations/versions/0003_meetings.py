"""Meetings, attendance and agenda items, with the triggers that freeze an approved meeting."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

ACCESS_RULES = """
CREATE FUNCTION guard_meeting_update() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    reopening_columns CONSTANT text[] :=
        '{status, minutes_text, approved_by, approved_at, reopened_by, reopened_at, revision}';
BEGIN
    IF OLD.status = 'approved' AND to_jsonb(NEW) - 'revision' <> to_jsonb(OLD) - 'revision' AND NOT (
        NEW.status IN ('review', 'processing') AND is_admin()
        AND to_jsonb(NEW) - reopening_columns = to_jsonb(OLD) - reopening_columns
    ) THEN
        RAISE 'meeting_approved' USING ERRCODE = 'CB409';
    END IF;
    NEW.revision := OLD.revision + 1;
    RETURN NEW;
END $$;
CREATE TRIGGER guard_update BEFORE UPDATE ON meetings FOR EACH ROW EXECUTE FUNCTION guard_meeting_update();

-- For a child table that approval freezes. It is an AFTER trigger so that the policies refuse first,
-- and a hidden meeting's status is not revealed.
CREATE FUNCTION touch_unapproved_meeting() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    meeting_status text;
BEGIN
    UPDATE meetings SET revision = revision + 1
    WHERE id = coalesce(NEW.meeting_id, OLD.meeting_id) AND EXISTS (SELECT FROM organizations WHERE id = org_id)
    RETURNING status INTO meeting_status;
    IF meeting_status = 'approved' THEN
        RAISE 'meeting_approved' USING ERRCODE = 'CB409';
    END IF;
    RETURN NULL;
END $$;

-- For a child table that still changes after approval.
CREATE FUNCTION touch_meeting() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE meetings SET revision = revision + 1
    WHERE id = coalesce(NEW.meeting_id, OLD.meeting_id) AND EXISTS (SELECT FROM organizations WHERE id = org_id);
    RETURN NULL;
END $$;

CREATE TRIGGER touch_meeting AFTER INSERT OR UPDATE OR DELETE ON attendance
    FOR EACH ROW EXECUTE FUNCTION touch_unapproved_meeting();
CREATE TRIGGER touch_meeting AFTER INSERT OR UPDATE OR DELETE ON agenda_items
    FOR EACH ROW EXECUTE FUNCTION touch_unapproved_meeting();

ALTER TABLE meetings ENABLE ROW LEVEL SECURITY;
ALTER TABLE attendance ENABLE ROW LEVEL SECURITY;
ALTER TABLE agenda_items ENABLE ROW LEVEL SECURITY;

GRANT SELECT, INSERT, UPDATE ON meetings TO councilbook_request;
CREATE POLICY select_visible ON meetings FOR SELECT
    USING (series_id = ANY ((SELECT get_visible_series_ids())::uuid[]));
CREATE POLICY manage_as_leader ON meetings
    USING (series_id = ANY ((SELECT get_visible_series_ids())::uuid[]) AND (SELECT is_leader()));

GRANT SELECT, INSERT, UPDATE (present), DELETE ON attendance TO councilbook_request;
CREATE POLICY select_visible ON attendance FOR SELECT
    USING (EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));
CREATE POLICY manage_as_leader ON attendance
    USING ((SELECT is_leader()) AND EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));

GRANT SELECT, INSERT, UPDATE (
    position, title, presenter_id, minutes, notes, done, off_record, started_at, ended_at, deleted_at
) ON agenda_items TO councilbook_request;
CREATE POLICY select_visible ON agenda_items FOR SELECT
    USING (EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));
CREATE POLICY manage_own_or_as_leader ON agenda_items USING (
    (created_by = (SELECT get_member_id()) OR (SELECT is_leader()))
    AND EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id)
);
"""


def upgrade() -> None:
    op.create_table(
        "meetings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "scheduled",
                "live",
                "processing",
                "review",
                "approved",
                "cancelled",
                name="meetingstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("recording_enabled", sa.Boolean(), nullable=False),
        sa.Column("current_item_id", sa.Uuid(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("minutes_text", sa.Text(), nullable=True),
        sa.Column("approved_by", sa.Uuid(), nullable=True),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reopened_by", sa.Uuid(), nullable=True),
        sa.Column("reopened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "approved_by"],
            ["members.org_id", "members.id"],
            name=op.f("meetings_org_id_approved_by_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "reopened_by"],
            ["members.org_id", "members.id"],
            name=op.f("meetings_org_id_reopened_by_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "series_id"],
            ["series.org_id", "series.id"],
            name=op.f("meetings_org_id_series_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("meetings_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("meetings_pkey")),
        sa.UniqueConstraint("org_id", "id", name=op.f("meetings_org_id_id_key")),
    )
    op.create_index(
        op.f("meetings_series_id_starts_at_idx"), "meetings", ["series_id", "starts_at"], unique=False
    )
    op.create_table(
        "attendance",
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("present", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "meeting_id"],
            ["meetings.org_id", "meetings.id"],
            name=op.f("attendance_org_id_meeting_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "member_id"],
            ["members.org_id", "members.id"],
            name=op.f("attendance_org_id_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("attendance_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("meeting_id", "member_id", name=op.f("attendance_pkey")),
    )
    op.create_table(
        "agenda_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("presenter_id", sa.Uuid(), nullable=True),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("off_record", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("minutes BETWEEN 1 AND 120", name=op.f("agenda_items_minutes_check")),
        sa.ForeignKeyConstraint(
            ["org_id", "created_by"],
            ["members.org_id", "members.id"],
            name=op.f("agenda_items_org_id_created_by_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "meeting_id"],
            ["meetings.org_id", "meetings.id"],
            name=op.f("agenda_items_org_id_meeting_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "presenter_id"],
            ["members.org_id", "members.id"],
            name=op.f("agenda_items_org_id_presenter_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("agenda_items_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("agenda_items_pkey")),
        sa.UniqueConstraint("org_id", "id", name=op.f("agenda_items_org_id_id_key")),
    )
    op.create_index(op.f("agenda_items_meeting_id_idx"), "agenda_items", ["meeting_id"], unique=False)
    op.execute(ACCESS_RULES)
