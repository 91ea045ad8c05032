"""Sacrament meeting programmes and the hymn list."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

ACCESS_RULES = """
CREATE TRIGGER touch_meeting AFTER INSERT OR UPDATE OR DELETE ON programmes
    FOR EACH ROW EXECUTE FUNCTION touch_unapproved_meeting();
CREATE TRIGGER touch_meeting AFTER INSERT OR UPDATE OR DELETE ON programme_parts
    FOR EACH ROW EXECUTE FUNCTION touch_unapproved_meeting();

ALTER TABLE programmes ENABLE ROW LEVEL SECURITY;
ALTER TABLE programme_parts ENABLE ROW LEVEL SECURITY;
ALTER TABLE hymns ENABLE ROW LEVEL SECURITY;

GRANT SELECT, INSERT, UPDATE (kind, theme) ON programmes TO councilbook_request;
CREATE POLICY select_visible ON programmes FOR SELECT
    USING (EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));
CREATE POLICY manage_as_leader ON programmes
    USING ((SELECT is_leader()) AND EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));

GRANT SELECT, INSERT, UPDATE (is_suspended, topic, invitation, invited_member_id, hymn_number, hymn_title)
    ON programme_parts TO councilbook_request;
CREATE POLICY select_visible ON programme_parts FOR SELECT
    USING (EXISTS (SELECT FROM meetings WHERE meetings.id = meeting_id));
CREATE POLICY manage_as_leader ON programme_parts USING (
    (SELECT is_leader()) AND EXISTS (
        SELECT FROM agenda_items
        WHERE agenda_items.id = agenda_item_id AND agenda_items.meeting_id = programme_parts.meeting_id
    )
);

GRANT SELECT, INSERT, UPDATE (lookup_key, number, title, is_sacrament_hymn), DELETE
    ON hymns TO councilbook_request;
CREATE POLICY select_in_org ON hymns FOR SELECT USING (org_id = (SELECT get_org_id()));
CREATE POLICY manage_as_leader ON hymns USING (org_id = (SELECT get_org_id()) AND (SELECT is_leader()));
"""


def upgrade() -> None:
    op.create_table(
        "programmes",
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "regular",
                "fast",
                "special",
                "noMeeting",
                name="sundaykind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("theme", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "meeting_id"],
            ["meetings.org_id", "meetings.id"],
            name=op.f("programmes_org_id_meeting_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("programmes_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("meeting_id", name=op.f("programmes_pkey")),
    )
    op.create_table(
        "programme_parts",
        sa.Column("agenda_item_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "conducting",
                "presiding",
                "openingHymn",
                "invocation",
                "announcements",
                "wardBusiness",
                "sacramentHymn",
                "sacrament",
                "speaker",
                "intermediateMusic",
                "testimonies",
                "specialProgramme",
                "closingHymn",
                "benediction",
                name="partkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "sunday_kind",
            sa.Enum(
                "regular",
                "fast",
                "special",
                "noMeeting",
                name="sundaykind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_suspended", sa.Boolean(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column(
            "invitation",
            sa.Enum(
                "invited",
                "confirmed",
                "declined",
                name="invitation",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("invited_member_id", sa.Uuid(), nullable=True),
        sa.Column("hymn_number", sa.Integer(), nullable=True),
        sa.Column("hymn_title", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "agenda_item_id"],
            ["agenda_items.org_id", "agenda_items.id"],
            name=op.f("programme_parts_org_id_agenda_item_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "invited_member_id"],
            ["members.org_id", "members.id"],
            name=op.f("programme_parts_org_id_invited_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "meeting_id"],
            ["meetings.org_id", "meetings.id"],
            name=op.f("programme_parts_org_id_meeting_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("programme_parts_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("agenda_item_id", name=op.f("programme_parts_pkey")),
    )
    op.create_index(op.f("programme_parts_meeting_id_idx"), "programme_parts", ["meeting_id"], unique=False)
    op.create_table(
        "hymns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("lookup_key", sa.Text(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("is_sacrament_hymn", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("hymns_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("hymns_pkey")),
        sa.UniqueConstraint("org_id", "lookup_key", name=op.f("hymns_org_id_lookup_key_key")),
    )
    op.execute(ACCESS_RULES)
