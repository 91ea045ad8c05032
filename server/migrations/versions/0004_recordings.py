"""Recordings and transcripts."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

ACCESS_RULES = """
CREATE TRIGGER touch_meeting AFTER INSERT OR UPDATE OF state, capture_state OR DELETE ON recordings
    FOR EACH ROW EXECUTE FUNCTION touch_meeting();

ALTER TABLE recordings ENABLE ROW LEVEL SECURITY;
ALTER TABLE transcript_segments ENABLE ROW LEVEL SECURITY;

GRANT SELECT, INSERT, UPDATE (
    state, capture_state, duration_sec, size_bytes, storage_key, error, delete_after
) ON recordings TO councilbook_request;
CREATE POLICY select_visible ON recordings FOR SELECT
    USING (EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));
CREATE POLICY manage_as_leader ON recordings
    USING ((SELECT is_leader()) AND EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));

GRANT SELECT ON transcript_segments TO councilbook_request;
CREATE POLICY select_visible ON transcript_segments FOR SELECT
    USING (EXISTS (SELECT FROM recordings WHERE recordings.id = recording_id));
"""


def upgrade() -> None:
    op.create_table(
        "recordings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column("started_by", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "local",
                "uploading",
                "uploaded",
                "transcribing",
                "drafting",
                "ready",
                "failed",
                "discarded",
                name="recordingstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "capture_state",
            sa.Enum(
                "recording",
                "paused",
                "stopped",
                name="capturestate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("delete_after", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "meeting_id"],
            ["meetings.org_id", "meetings.id"],
            name=op.f("recordings_org_id_meeting_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "started_by"],
            ["members.org_id", "members.id"],
            name=op.f("recordings_org_id_started_by_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("recordings_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("recordings_pkey")),
        sa.UniqueConstraint("org_id", "id", name=op.f("recordings_org_id_id_key")),
    )
    op.create_index(op.f("recordings_meeting_id_idx"), "recordings", ["meeting_id"], unique=False)
    op.create_table(
        "transcript_segments",
        sa.Column("recording_id", sa.Uuid(), nullable=False),
        sa.Column("segment_index", sa.Integer(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("start_sec", sa.Double(), nullable=False),
        sa.Column("end_sec", sa.Double(), nullable=False),
        sa.Column("speaker", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("agenda_item_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "recording_id"],
            ["recordings.org_id", "recordings.id"],
            name=op.f("transcript_segments_org_id_recording_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("recording_id", "segment_index", name=op.f("transcript_segments_pkey")),
    )
    op.execute(ACCESS_RULES)
