"""Action items and comments."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

ACCESS_RULES = """
-- A policy cannot compare the old row with the new one, so this trigger holds the rules per column.
-- The policies have already limited the rows to a leader's visible items and a member's own.
CREATE FUNCTION guard_action_item_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.meeting_id IS DISTINCT FROM OLD.meeting_id THEN
        RAISE insufficient_privilege USING MESSAGE = 'meeting_id never changes';
    END IF;
    IF NEW.assignee_id <> OLD.assignee_id THEN
        NEW.reassigned_by := get_member_id();
    END IF;
    IF NOT row_security_active('action_items') OR is_leader() THEN
        RETURN NEW;
    END IF;
    IF NEW.assignee_id <> OLD.assignee_id THEN
        RAISE insufficient_privilege USING MESSAGE = 'Changing assignee_id requires the role leader or admin';
    END IF;
    IF (NEW.title, NEW.due_date) IS DISTINCT FROM (OLD.title, OLD.due_date) AND OLD.assigned_by <> get_member_id()
    THEN
        RAISE insufficient_privilege USING MESSAGE = 'Only assigned_by may change title or due_date';
    END IF;
    IF (NEW.status, NEW.finished_at) IS DISTINCT FROM (OLD.status, OLD.finished_at)
        AND OLD.assignee_id <> get_member_id()
        AND EXISTS (SELECT FROM members WHERE id = OLD.assignee_id AND auth_user_id IS NOT NULL)
    THEN
        RAISE insufficient_privilege USING MESSAGE = 'Only an assignee who has an account may change status';
    END IF;
    RETURN NEW;
END $$;
CREATE TRIGGER guard_update BEFORE UPDATE ON action_items
    FOR EACH ROW EXECUTE FUNCTION guard_action_item_update();

ALTER TABLE action_items ENABLE ROW LEVEL SECURITY;
ALTER TABLE comments ENABLE ROW LEVEL SECURITY;

GRANT SELECT, INSERT, UPDATE (title, assignee_id, due_date, status, finished_at), DELETE
    ON action_items TO councilbook_request;
CREATE POLICY select_visible ON action_items FOR SELECT USING (
    org_id = (SELECT get_org_id()) AND (
        (SELECT is_admin())
        OR (SELECT get_member_id()) IN (assignee_id, assigned_by, reassigned_by)
        OR EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id)
    )
);
CREATE POLICY insert_as_assigner ON action_items FOR INSERT WITH CHECK (
    org_id = (SELECT get_org_id()) AND assigned_by = (SELECT get_member_id()) AND reassigned_by IS NULL
    AND (assignee_id = assigned_by OR (SELECT is_leader()))
    AND (meeting_id IS NULL OR EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id))
    AND (draft_entry_id IS NULL OR (SELECT is_leader()) AND EXISTS (
        SELECT FROM draft_entries
        WHERE draft_entries.id = draft_entry_id AND draft_entries.meeting_id = action_items.meeting_id
    ))
);
CREATE POLICY update_own ON action_items FOR UPDATE
    USING ((SELECT get_member_id()) IN (assignee_id, assigned_by));
CREATE POLICY update_as_leader ON action_items FOR UPDATE USING (
    org_id = (SELECT get_org_id()) AND (SELECT is_leader()) AND (
        (SELECT is_admin())
        OR reassigned_by = (SELECT get_member_id())
        OR EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id)
    )
);
CREATE POLICY delete_before_approval ON action_items FOR DELETE USING (
    draft_entry_id IS NOT NULL AND (SELECT is_leader())
    AND EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id AND meetings.status <> 'approved')
);

GRANT SELECT, INSERT, UPDATE (body), DELETE ON comments TO councilbook_request;
CREATE POLICY select_visible ON comments FOR SELECT
    USING (EXISTS (SELECT FROM action_items WHERE action_items.id = action_item_id));
CREATE POLICY insert_as_author ON comments FOR INSERT WITH CHECK (
    author_id = (SELECT get_member_id())
    AND EXISTS (SELECT FROM action_items WHERE action_items.id = action_item_id)
);
CREATE POLICY update_as_author ON comments FOR UPDATE USING (
    author_id = (SELECT get_member_id())
    AND EXISTS (SELECT FROM action_items WHERE action_items.id = action_item_id)
);
CREATE POLICY delete_as_author ON comments FOR DELETE USING (
    author_id = (SELECT get_member_id()) AND NOT is_cancellation
    AND EXISTS (SELECT FROM action_items WHERE action_items.id = action_item_id)
);
"""


def upgrade() -> None:
    op.create_table(
        "action_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("meeting_id", sa.Uuid(), nullable=True),
        sa.Column("draft_entry_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("assigned_by", sa.Uuid(), nullable=False),
        sa.Column("reassigned_by", sa.Uuid(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "inProgress",
                "done",
                "cancelled",
                name="actionitemstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mailed_assignee_id", sa.Uuid(), nullable=True),
        sa.Column("mailed_due_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "assigned_by"],
            ["members.org_id", "members.id"],
            name=op.f("action_items_org_id_assigned_by_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "assignee_id"],
            ["members.org_id", "members.id"],
            name=op.f("action_items_org_id_assignee_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "draft_entry_id"],
            ["draft_entries.org_id", "draft_entries.id"],
            name=op.f("action_items_org_id_draft_entry_id_fkey"),
            ondelete="SET NULL (draft_entry_id)",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "meeting_id"],
            ["meetings.org_id", "meetings.id"],
            name=op.f("action_items_org_id_meeting_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "reassigned_by"],
            ["members.org_id", "members.id"],
            name=op.f("action_items_org_id_reassigned_by_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("action_items_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("action_items_pkey")),
        sa.UniqueConstraint("draft_entry_id", name=op.f("action_items_draft_entry_id_key")),
        sa.UniqueConstraint("org_id", "id", name=op.f("action_items_org_id_id_key")),
    )
    op.create_index(op.f("action_items_assigned_by_idx"), "action_items", ["assigned_by"], unique=False)
    op.create_index(op.f("action_items_assignee_id_idx"), "action_items", ["assignee_id"], unique=False)
    op.create_index(
        op.f("action_items_due_date_idx"),
        "action_items",
        ["due_date"],
        unique=False,
        postgresql_where=sa.text("status IN ('open', 'inProgress')"),
    )
    op.create_index(op.f("action_items_meeting_id_idx"), "action_items", ["meeting_id"], unique=False)
    op.create_index(
        "action_items_finish_time_idx",
        "action_items",
        ["org_id", "status", sa.text("coalesce(finished_at, created_at)"), "id"],
        unique=False,
    )
    op.create_index(op.f("action_items_reassigned_by_idx"), "action_items", ["reassigned_by"], unique=False)
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("action_item_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_cancellation", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "action_item_id"],
            ["action_items.org_id", "action_items.id"],
            name=op.f("comments_org_id_action_item_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "author_id"],
            ["members.org_id", "members.id"],
            name=op.f("comments_org_id_author_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("comments_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("comments_pkey")),
    )
    op.create_index(op.f("comments_action_item_id_idx"), "comments", ["action_item_id"], unique=False)

    op.execute(ACCESS_RULES)
