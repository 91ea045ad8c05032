"""Draft entries."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

ACCESS_RULES = """
CREATE TRIGGER touch_meeting AFTER INSERT OR UPDATE OR DELETE ON draft_entries
    FOR EACH ROW EXECUTE FUNCTION touch_unapproved_meeting();

ALTER TABLE draft_entries ENABLE ROW LEVEL SECURITY;

GRANT SELECT, INSERT, UPDATE (text, review, agenda_item_id, assignee_id, due_date), DELETE
    ON draft_entries TO councilbook_request;
CREATE POLICY select_visible ON draft_entries FOR SELECT
    USING (EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));
CREATE POLICY insert_mark ON draft_entries FOR INSERT WITH CHECK (
    created_by = (SELECT get_member_id()) AND review = 'pending' AND kind IN ('decision', 'actionItem')
    AND EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id)
);
CREATE POLICY manage_as_leader ON draft_entries
    USING ((SELECT is_leader()) AND EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));
"""


def upgrade() -> None:
    op.create_table(
        "draft_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "summary",
                "decision",
                "topic",
                "futureTopic",
                "actionItem",
                name="entrykind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "review",
            sa.Enum(
                "pending",
                "accepted",
                "rejected",
                "edited",
                name="entryreview",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("agenda_item_id", sa.Uuid(), nullable=True),
        sa.Column("recording_id", sa.Uuid(), nullable=True),
        sa.Column("start_sec", sa.Double(), nullable=True),
        sa.Column("end_sec", sa.Double(), nullable=True),
        sa.Column("suggested_assignee", sa.Text(), nullable=True),
        sa.Column("suggested_due_date", sa.Date(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("marked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "agenda_item_id"],
            ["agenda_items.org_id", "agenda_items.id"],
            name=op.f("draft_entries_org_id_agenda_item_id_fkey"),
            ondelete="SET NULL (agenda_item_id)",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "assignee_id"],
            ["members.org_id", "members.id"],
            name=op.f("draft_entries_org_id_assignee_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "created_by"],
            ["members.org_id", "members.id"],
            name=op.f("draft_entries_org_id_created_by_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "meeting_id"],
            ["meetings.org_id", "meetings.id"],
            name=op.f("draft_entries_org_id_meeting_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "recording_id"],
            ["recordings.org_id", "recordings.id"],
            name=op.f("draft_entries_org_id_recording_id_fkey"),
            ondelete="SET NULL (recording_id)",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("draft_entries_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("draft_entries_pkey")),
        sa.UniqueConstraint("org_id", "id", name=op.f("draft_entries_org_id_id_key")),
    )
    op.create_index(
        op.f("draft_entries_agenda_item_id_idx"), "draft_entries", ["agenda_item_id"], unique=False
    )
    op.create_index(op.f("draft_entries_meeting_id_idx"), "draft_entries", ["meeting_id"], unique=False)
    op.create_index(op.f("draft_entries_recording_id_idx"), "draft_entries", ["recording_id"], unique=False)
    op.execute(ACCESS_RULES)
