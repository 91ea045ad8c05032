"""Meetings, attendance, agenda items and schedules, with the triggers that freeze an approved meeting."""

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

-- Changes the order of one item. The role `member` cannot update the other items' rows, whose relative
-- order this function preserves, so it repeats the check of the policy update_own_or_as_leader.
CREATE FUNCTION move_agenda_item(moved_id uuid, after_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    moved_meeting_id uuid;
    after_position integer;
BEGIN
    SELECT meeting_id INTO moved_meeting_id FROM agenda_items JOIN meetings ON meetings.id = meeting_id
    WHERE agenda_items.id = moved_id AND series_id = ANY (get_visible_series_ids())
        AND (created_by = get_member_id() OR is_leader());
    IF NOT FOUND THEN
        RAISE insufficient_privilege;
    END IF;
    SELECT position INTO after_position FROM agenda_items WHERE id = after_id AND meeting_id = moved_meeting_id;
    UPDATE agenda_items SET position = ordered.position
    FROM (
        SELECT id, row_number() OVER (
            ORDER BY CASE WHEN id = moved_id THEN after_position + 0.5 ELSE position END NULLS FIRST, id
        ) - 1 AS position
        FROM agenda_items WHERE meeting_id = moved_meeting_id
    ) AS ordered
    WHERE agenda_items.id = ordered.id AND agenda_items.position <> ordered.position;
END $$;

-- Answers an agenda poll in one statement. Called by the owner, it checks the session as
-- `assume_member_role` does, and reads the revision as the request role. Null means no access.
CREATE FUNCTION get_meeting_revision(auth_session_id uuid, meeting_id uuid) RETURNS integer
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM set_config('councilbook.member_id', members.id::text, true)
    FROM auth_sessions JOIN members ON members.auth_user_id = auth_sessions.account_id AND members.active
    WHERE auth_sessions.id = auth_session_id;
    IF NOT FOUND THEN
        RETURN NULL;
    END IF;
    SET LOCAL ROLE councilbook_request;
    RETURN (SELECT revision FROM meetings WHERE id = meeting_id);
END $$;

-- Column grants cannot differ between leaders and members, who share the request role.
CREATE FUNCTION guard_agenda_item_timing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF current_user = 'councilbook_request' AND NOT is_leader() THEN
        RAISE insufficient_privilege;
    END IF;
    RETURN NEW;
END $$;
CREATE TRIGGER guard_timing BEFORE UPDATE OF started_at, ended_at, elapsed_sec, origin, standing_item_id
    ON agenda_items FOR EACH ROW EXECUTE FUNCTION guard_agenda_item_timing();

ALTER TABLE meetings ENABLE ROW LEVEL SECURITY;
ALTER TABLE attendance ENABLE ROW LEVEL SECURITY;
ALTER TABLE agenda_items ENABLE ROW LEVEL SECURITY;
ALTER TABLE recurrences ENABLE ROW LEVEL SECURITY;
ALTER TABLE standing_items ENABLE ROW LEVEL SECURITY;

GRANT SELECT, INSERT, DELETE, UPDATE (
    title, starts_at, location, status, recording_enabled, current_item_id, current_item_started_at, started_at,
    ended_at, minutes_text, approved_by, approved_at, reopened_by, reopened_at, revision, occurrence_date,
    generated_revision
) ON meetings TO councilbook_request;
CREATE POLICY select_visible ON meetings FOR SELECT
    USING (series_id = ANY ((SELECT get_visible_series_ids())::uuid[]));
CREATE POLICY insert_as_leader ON meetings FOR INSERT WITH CHECK (
    series_id = ANY ((SELECT get_visible_series_ids())::uuid[]) AND (SELECT is_leader())
    AND status IN ('draft', 'scheduled')
);
CREATE POLICY update_as_leader ON meetings FOR UPDATE
    USING (series_id = ANY ((SELECT get_visible_series_ids())::uuid[]) AND (SELECT is_leader()));
CREATE POLICY delete_unedited_as_leader ON meetings FOR DELETE USING (
    series_id = ANY ((SELECT get_visible_series_ids())::uuid[]) AND (SELECT is_leader())
    AND status = 'scheduled' AND revision = generated_revision
);

GRANT SELECT, INSERT, UPDATE (present) ON attendance TO councilbook_request;
CREATE POLICY select_visible ON attendance FOR SELECT
    USING (EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));
CREATE POLICY insert_as_leader ON attendance FOR INSERT
    WITH CHECK ((SELECT is_leader()) AND EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));
CREATE POLICY update_as_leader ON attendance FOR UPDATE
    USING ((SELECT is_leader()) AND EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));

GRANT SELECT, INSERT, UPDATE (
    position, title, presenter_id, minutes, notes, done, off_record, origin, standing_item_id, started_at,
    ended_at, elapsed_sec, deleted_at
) ON agenda_items TO councilbook_request;
CREATE POLICY select_visible ON agenda_items FOR SELECT
    USING (EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));
CREATE POLICY insert_own_or_as_leader ON agenda_items FOR INSERT WITH CHECK (
    ((SELECT is_leader()) OR (
        created_by = (SELECT get_member_id()) AND origin = 'added' AND carried_from_id IS NULL
        AND started_at IS NULL AND ended_at IS NULL AND elapsed_sec = 0
    ))
    AND EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id)
);
CREATE POLICY update_own_or_as_leader ON agenda_items FOR UPDATE USING (
    (created_by = (SELECT get_member_id()) OR (SELECT is_leader()))
    AND EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id)
);

GRANT SELECT, INSERT, UPDATE (generated_through), DELETE ON recurrences TO councilbook_request;
CREATE POLICY select_visible ON recurrences FOR SELECT
    USING (series_id = ANY ((SELECT get_visible_series_ids())::uuid[]));
CREATE POLICY manage_as_leader ON recurrences
    USING (series_id = ANY ((SELECT get_visible_series_ids())::uuid[]) AND (SELECT is_leader()));

GRANT SELECT, INSERT, DELETE ON standing_items TO councilbook_request;
CREATE POLICY select_visible ON standing_items FOR SELECT
    USING (series_id = ANY ((SELECT get_visible_series_ids())::uuid[]));
CREATE POLICY manage_as_leader ON standing_items
    USING (series_id = ANY ((SELECT get_visible_series_ids())::uuid[]) AND (SELECT is_leader()));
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
        sa.Column("current_item_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("minutes_text", sa.Text(), nullable=True),
        sa.Column("approved_by", sa.Uuid(), nullable=True),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reopened_by", sa.Uuid(), nullable=True),
        sa.Column("reopened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column("occurrence_date", sa.Date(), nullable=True),
        sa.Column("generated_revision", sa.Integer(), nullable=True),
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
        sa.UniqueConstraint(
            "series_id", "occurrence_date", name=op.f("meetings_series_id_occurrence_date_key")
        ),
    )
    op.create_index(
        op.f("meetings_org_id_starts_at_id_idx"), "meetings", ["org_id", "starts_at", "id"], unique=False
    )
    op.create_index(
        op.f("meetings_org_id_status_idx"),
        "meetings",
        ["org_id", "status"],
        unique=False,
        postgresql_where=sa.text("status <> 'approved'"),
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
        sa.Column(
            "origin",
            sa.Enum(
                "added",
                "opening",
                "closing",
                "unfinished",
                "futureTopic",
                name="itemorigin",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            server_default="added",
            nullable=False,
        ),
        sa.Column("standing_item_id", sa.Uuid(), nullable=True),
        sa.Column("carried_from_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("elapsed_sec", sa.Integer(), server_default="0", nullable=False),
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
    op.create_index(
        op.f("agenda_items_carried_from_id_idx"),
        "agenda_items",
        ["carried_from_id"],
        unique=True,
        postgresql_where=sa.text("carried_from_id IS NOT NULL"),
    )
    op.create_index(op.f("agenda_items_meeting_id_idx"), "agenda_items", ["meeting_id"], unique=False)
    op.create_table(
        "recurrences",
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "frequency",
            sa.Enum(
                "weekly",
                "biweekly",
                "monthly",
                name="frequency",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("weeks_of_month", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("local_time", sa.Time(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("recording_enabled", sa.Boolean(), nullable=False),
        sa.Column("generated_through", sa.Date(), nullable=True),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name=op.f("recurrences_weekday_check")),
        sa.ForeignKeyConstraint(
            ["org_id", "series_id"],
            ["series.org_id", "series.id"],
            name=op.f("recurrences_org_id_series_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("recurrences_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("series_id", name=op.f("recurrences_pkey")),
    )
    op.create_table(
        "standing_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("presenter_id", sa.Uuid(), nullable=True),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("is_closing", sa.Boolean(), nullable=False),
        sa.CheckConstraint("minutes BETWEEN 1 AND 120", name=op.f("standing_items_minutes_check")),
        sa.ForeignKeyConstraint(
            ["org_id", "presenter_id"],
            ["members.org_id", "members.id"],
            name=op.f("standing_items_org_id_presenter_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "series_id"],
            ["series.org_id", "series.id"],
            name=op.f("standing_items_org_id_series_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("standing_items_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("standing_items_pkey")),
    )
    op.create_index(op.f("standing_items_series_id_idx"), "standing_items", ["series_id"], unique=False)
    op.execute(ACCESS_RULES)
