"""Draft entries and speaker names, with the trigger that refuses approval while an entry is pending."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

ACCESS_RULES = """
CREATE TRIGGER touch_meeting AFTER INSERT OR UPDATE OR DELETE ON draft_entries
    FOR EACH ROW EXECUTE FUNCTION touch_unapproved_meeting();

-- A change to an entry locks its meeting's row through touch_meeting, so this check sees every entry
-- that can commit before the approval.
CREATE FUNCTION guard_meeting_approval() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM draft_entries WHERE meeting_id = NEW.id AND review = 'pending') THEN
        RAISE 'entries_pending' USING ERRCODE = 'CB409';
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER guard_approval AFTER UPDATE OF status ON meetings FOR EACH ROW
    WHEN (NEW.status = 'approved' AND OLD.status <> 'approved' AND current_user = 'councilbook_request')
    EXECUTE FUNCTION guard_meeting_approval();

ALTER TABLE draft_entries ENABLE ROW LEVEL SECURITY;
ALTER TABLE speaker_names ENABLE ROW LEVEL SECURITY;

GRANT SELECT, INSERT, UPDATE (
    kind, text, review, agenda_item_id, assignee_id, due_date, is_modified, recording_id, start_sec, end_sec
), DELETE ON draft_entries TO councilbook_request;
CREATE POLICY select_visible ON draft_entries FOR SELECT
    USING (EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));
CREATE POLICY manage_own_mark ON draft_entries USING (
    created_by = (SELECT get_member_id()) AND review = 'pending' AND kind IN ('decision', 'actionItem')
    AND EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id)
);
CREATE POLICY manage_as_leader ON draft_entries
    USING ((SELECT is_leader()) AND EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));

GRANT SELECT, INSERT, UPDATE (member_id, guest_name), DELETE ON speaker_names TO councilbook_request;
CREATE POLICY select_visible ON speaker_names FOR SELECT
    USING (EXISTS (SELECT FROM recordings WHERE recordings.id = recording_id));
CREATE POLICY manage_as_leader ON speaker_names
    USING ((SELECT is_leader()) AND EXISTS (SELECT FROM recordings WHERE recordings.id = recording_id));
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
        sa.Column("suggested_assignee_id", sa.Uuid(), nullable=True),
        sa.Column("suggested_due_date", sa.Date(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("marked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_modified", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.CheckConstraint(
            "text <> '' OR review IN ('pending', 'rejected')", name=op.f("draft_entries_kept_text_check")
        ),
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
            ["org_id", "suggested_assignee_id"],
            ["members.org_id", "members.id"],
            name=op.f("draft_entries_org_id_suggested_assignee_id_fkey"),
            ondelete="CASCADE",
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
    op.create_table(
        "speaker_names",
        sa.Column("recording_id", sa.Uuid(), nullable=False),
        sa.Column("speaker", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("guest_name", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(member_id, guest_name) = 1", name=op.f("speaker_names_one_name_check")
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "member_id"],
            ["members.org_id", "members.id"],
            name=op.f("speaker_names_org_id_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "recording_id"],
            ["recordings.org_id", "recordings.id"],
            name=op.f("speaker_names_org_id_recording_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("speaker_names_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("recording_id", "speaker", name=op.f("speaker_names_pkey")),
    )

    op.execute(ACCESS_RULES)
