"""Callings, planned releases and position settings."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

ACCESS_RULES = """
ALTER TABLE callings ENABLE ROW LEVEL SECURITY;
ALTER TABLE planned_releases ENABLE ROW LEVEL SECURITY;
ALTER TABLE position_settings ENABLE ROW LEVEL SECURITY;

GRANT SELECT, INSERT, DELETE, UPDATE (
    position, unit, member_id, member_name, status, changed_at, proposed_at, approved_at, extended_at,
    sustained_at, set_apart_at, released_at, declined_at, withdrawn_at, sustained_meeting_id, released_meeting_id
) ON callings TO councilbook_request;
CREATE POLICY select_sustained ON callings FOR SELECT
    USING (org_id = (SELECT get_org_id()) AND sustained_at IS NOT NULL);
-- A leader does not learn that someone else proposed them.
CREATE POLICY manage_as_leader ON callings USING (
    org_id = (SELECT get_org_id()) AND (SELECT is_leader()) AND (
        (SELECT is_admin()) OR sustained_at IS NOT NULL
        OR member_id IS DISTINCT FROM (SELECT get_member_id()) OR proposed_by = (SELECT get_member_id())
    )
);
CREATE POLICY insert_as_proposer ON callings AS RESTRICTIVE FOR INSERT
    WITH CHECK (proposed_by = (SELECT get_member_id()));

GRANT SELECT, INSERT, UPDATE (release_date), DELETE ON planned_releases TO councilbook_request;
CREATE POLICY manage_as_leader ON planned_releases
    USING ((SELECT is_leader()) AND EXISTS (SELECT FROM callings WHERE callings.id = calling_id));

GRANT SELECT, INSERT, UPDATE (is_needed) ON position_settings TO councilbook_request;
CREATE POLICY select_in_org ON position_settings FOR SELECT USING (org_id = (SELECT get_org_id()));
CREATE POLICY manage_as_leader ON position_settings
    USING (org_id = (SELECT get_org_id()) AND (SELECT is_leader()));
"""


def upgrade() -> None:
    op.create_table(
        "callings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("member_name", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "proposed",
                "approved",
                "extended",
                "sustained",
                "setApart",
                "released",
                "declined",
                "withdrawn",
                name="callingstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("proposed_by", sa.Uuid(), nullable=False),
        sa.Column("proposed_at", sa.Date(), nullable=True),
        sa.Column("approved_at", sa.Date(), nullable=True),
        sa.Column("extended_at", sa.Date(), nullable=True),
        sa.Column("sustained_at", sa.Date(), nullable=True),
        sa.Column("set_apart_at", sa.Date(), nullable=True),
        sa.Column("released_at", sa.Date(), nullable=True),
        sa.Column("declined_at", sa.Date(), nullable=True),
        sa.Column("withdrawn_at", sa.Date(), nullable=True),
        sa.Column("sustained_meeting_id", sa.Uuid(), nullable=True),
        sa.Column("released_meeting_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(sustained_at IS NOT NULL) = (status IN ('sustained', 'setApart', 'released'))",
            name=op.f("callings_sustained_at_check"),
        ),
        sa.CheckConstraint(
            "(member_id IS NULL) <> (member_name IS NULL)", name=op.f("callings_holder_check")
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "member_id"],
            ["members.org_id", "members.id"],
            name=op.f("callings_org_id_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "proposed_by"],
            ["members.org_id", "members.id"],
            name=op.f("callings_org_id_proposed_by_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "released_meeting_id"],
            ["meetings.org_id", "meetings.id"],
            name=op.f("callings_org_id_released_meeting_id_fkey"),
            ondelete="SET NULL (released_meeting_id)",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "sustained_meeting_id"],
            ["meetings.org_id", "meetings.id"],
            name=op.f("callings_org_id_sustained_meeting_id_fkey"),
            ondelete="SET NULL (sustained_meeting_id)",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("callings_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("callings_pkey")),
        sa.UniqueConstraint("org_id", "id", name=op.f("callings_org_id_id_key")),
    )
    op.create_table(
        "planned_releases",
        sa.Column("calling_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("release_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "calling_id"],
            ["callings.org_id", "callings.id"],
            name=op.f("planned_releases_org_id_calling_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("planned_releases_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("calling_id", name=op.f("planned_releases_pkey")),
    )
    op.create_table(
        "position_settings",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("position", sa.Text(), nullable=False),
        sa.Column("is_needed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("position_settings_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("org_id", "unit", "position", name=op.f("position_settings_pkey")),
    )
    op.execute(ACCESS_RULES)
