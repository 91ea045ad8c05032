"""Recordings, their audio chunks and their transcripts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"

ACCESS_RULES = """
CREATE TRIGGER touch_meeting AFTER INSERT OR UPDATE OF state, capture_state OR DELETE ON recordings
    FOR EACH ROW EXECUTE FUNCTION touch_meeting();

ALTER TABLE recordings ENABLE ROW LEVEL SECURITY;
ALTER TABLE audio_chunks ENABLE ROW LEVEL SECURITY;
ALTER TABLE transcript_segments ENABLE ROW LEVEL SECURITY;

GRANT SELECT, INSERT, UPDATE (
    state, capture_state, size_bytes, storage_key, error, progress_percent, run_id, uploaded_at, delete_after,
    audio_deleted_at, deleted_at
) ON recordings TO councilbook_request;
CREATE POLICY select_visible ON recordings FOR SELECT
    USING (EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));
CREATE POLICY insert_as_leader ON recordings FOR INSERT WITH CHECK (
    (SELECT is_leader()) AND started_by = (SELECT get_member_id()) AND EXISTS (
        SELECT FROM meetings JOIN series ON series.id = meetings.series_id
        WHERE meetings.id = meeting_id AND meetings.recording_enabled AND series.recording_allowed
    )
);
CREATE POLICY update_as_leader ON recordings FOR UPDATE
    USING ((SELECT is_leader()) AND EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));

GRANT SELECT, INSERT, DELETE ON audio_chunks TO councilbook_request;
CREATE POLICY select_visible ON audio_chunks FOR SELECT
    USING (EXISTS (SELECT FROM recordings WHERE recordings.id = recording_id));
CREATE POLICY manage_own_upload ON audio_chunks USING ((SELECT is_leader()) AND EXISTS (
    SELECT FROM recordings
    WHERE recordings.id = recording_id AND started_by = (SELECT get_member_id()) AND uploaded_at IS NULL
));

GRANT SELECT, DELETE ON transcript_segments TO councilbook_request;
CREATE POLICY select_visible ON transcript_segments FOR SELECT
    USING (EXISTS (SELECT FROM recordings WHERE recordings.id = recording_id));
CREATE POLICY delete_before_approval ON transcript_segments FOR DELETE USING ((SELECT is_leader()) AND EXISTS (
    SELECT FROM recordings JOIN meetings ON meetings.id = recordings.meeting_id
    WHERE recordings.id = recording_id AND meetings.status <> 'approved'
));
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
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("has_speech", sa.Boolean(), nullable=True),
        sa.Column("run_id", sa.Uuid(), nullable=True),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delete_after", sa.DateTime(timezone=True), nullable=True),
        sa.Column("audio_deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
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
    op.create_index(
        op.f("recordings_delete_after_idx"),
        "recordings",
        ["delete_after"],
        unique=False,
        postgresql_where=sa.text("delete_after IS NOT NULL"),
    )
    op.create_index(op.f("recordings_meeting_id_idx"), "recordings", ["meeting_id"], unique=False)
    op.create_table(
        "audio_chunks",
        sa.Column("recording_id", sa.Uuid(), nullable=False),
        sa.Column("chunk_index", sa.Integer(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("parts", postgresql.JSONB(), nullable=False),
        sa.Column("duration_sec", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "recording_id"],
            ["recordings.org_id", "recordings.id"],
            name=op.f("audio_chunks_org_id_recording_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("recording_id", "chunk_index", name=op.f("audio_chunks_pkey")),
    )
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
