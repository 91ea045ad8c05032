"""Organizations, members, invites and series, and the functions that every policy calls."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

ACCESS_RULES = """
-- Each function returns null or an empty array for a deactivated member. Policies wrap the calls in
-- a subquery, so that they run once per statement.
CREATE FUNCTION get_member_id() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (
        SELECT id FROM members
        WHERE id = nullif(current_setting('councilbook.member_id', true), '')::uuid AND active
    );
END $$;

CREATE FUNCTION get_org_id() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (SELECT org_id FROM members WHERE id = (SELECT get_member_id()));
END $$;

CREATE FUNCTION get_member_role() RETURNS text
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (SELECT role FROM members WHERE id = (SELECT get_member_id()));
END $$;

CREATE FUNCTION is_admin() RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN coalesce(get_member_role() = 'admin', false);
END $$;

CREATE FUNCTION is_leader() RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN coalesce(get_member_role() IN ('admin', 'leader'), false);
END $$;

CREATE FUNCTION get_visible_series_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN ARRAY(
        SELECT series.id FROM members JOIN series USING (org_id)
        WHERE members.id = (SELECT get_member_id()) AND (
            members.role = 'admin'
            OR EXISTS (SELECT FROM series_members WHERE series_id = series.id AND member_id = members.id)
        )
    );
END $$;

-- The lock on the organization serializes two admins who demote each other: the second one's check
-- runs after the first has committed.
CREATE FUNCTION guard_last_admin() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM FROM organizations WHERE id = OLD.org_id FOR NO KEY UPDATE;
    IF FOUND AND NOT EXISTS (
        SELECT FROM members WHERE org_id = OLD.org_id AND role = 'admin' AND active AND auth_user_id IS NOT NULL
    ) THEN
        RAISE 'last_admin' USING ERRCODE = 'CB409';
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER guard_last_admin AFTER UPDATE OF role, active, auth_user_id ON members FOR EACH ROW
    WHEN (OLD.role = 'admin' AND OLD.active AND OLD.auth_user_id IS NOT NULL)
    EXECUTE FUNCTION guard_last_admin();

ALTER TABLE organizations ENABLE ROW LEVEL SECURITY;
ALTER TABLE members ENABLE ROW LEVEL SECURITY;
ALTER TABLE member_emails ENABLE ROW LEVEL SECURITY;
ALTER TABLE invites ENABLE ROW LEVEL SECURITY;
ALTER TABLE series ENABLE ROW LEVEL SECURITY;
ALTER TABLE series_members ENABLE ROW LEVEL SECURITY;
ALTER TABLE audit_events ENABLE ROW LEVEL SECURITY;
ALTER TABLE idempotency_keys ENABLE ROW LEVEL SECURITY;

GRANT SELECT, UPDATE (name, unit_type, time_zone, retention_days) ON organizations TO councilbook_request;
CREATE POLICY select_own ON organizations FOR SELECT USING (id = (SELECT get_org_id()));
CREATE POLICY update_as_admin ON organizations FOR UPDATE
    USING (id = (SELECT get_org_id()) AND (SELECT is_admin()));

GRANT SELECT, INSERT, UPDATE (display_name, roster_name, role, active, receives_email)
    ON members TO councilbook_request;
CREATE POLICY select_in_org ON members FOR SELECT USING (org_id = (SELECT get_org_id()));
CREATE POLICY insert_as_leader ON members FOR INSERT WITH CHECK (
    org_id = (SELECT get_org_id()) AND (SELECT is_leader()) AND role = 'member'
    AND auth_user_id IS NULL AND former_auth_user_id IS NULL AND NOT is_anonymized
);
CREATE POLICY update_as_admin ON members FOR UPDATE
    USING (org_id = (SELECT get_org_id()) AND (SELECT is_admin()) AND NOT is_anonymized);
CREATE POLICY update_self ON members FOR UPDATE USING (id = (SELECT get_member_id()))
    WITH CHECK (id = (SELECT get_member_id()) AND role = (SELECT get_member_role()) AND active);

GRANT SELECT, INSERT, UPDATE (email), DELETE ON member_emails TO councilbook_request;
CREATE POLICY select_own ON member_emails FOR SELECT USING (member_id = (SELECT get_member_id()));
CREATE POLICY manage_as_admin ON member_emails USING (org_id = (SELECT get_org_id()) AND (SELECT is_admin()));

GRANT SELECT, INSERT, UPDATE (email, revoked_at) ON invites TO councilbook_request;
CREATE POLICY manage_as_admin ON invites USING (org_id = (SELECT get_org_id()) AND (SELECT is_admin()));

GRANT SELECT, INSERT, UPDATE (name, type, recording_allowed), DELETE ON series TO councilbook_request;
CREATE POLICY select_visible ON series FOR SELECT USING (id = ANY ((SELECT get_visible_series_ids())::uuid[]));
CREATE POLICY manage_as_admin ON series USING (org_id = (SELECT get_org_id()) AND (SELECT is_admin()));

GRANT SELECT, INSERT, DELETE ON series_members TO councilbook_request;
CREATE POLICY select_visible ON series_members FOR SELECT
    USING (series_id = ANY ((SELECT get_visible_series_ids())::uuid[]));
CREATE POLICY manage_as_admin ON series_members USING (org_id = (SELECT get_org_id()) AND (SELECT is_admin()));

GRANT SELECT, INSERT ON audit_events TO councilbook_request;
CREATE POLICY select_as_admin ON audit_events FOR SELECT
    USING (org_id = (SELECT get_org_id()) AND (SELECT is_admin()));
CREATE POLICY insert_as_leader ON audit_events FOR INSERT
    WITH CHECK (org_id = (SELECT get_org_id()) AND actor_id = (SELECT get_member_id()) AND (SELECT is_leader()));

GRANT SELECT, INSERT ON idempotency_keys TO councilbook_request;
CREATE POLICY manage_own ON idempotency_keys USING (member_id = (SELECT get_member_id()));

-- Migration 0001 precedes get_member_id(), which also excludes a deactivated member.
ALTER POLICY insert_in_request ON jobs WITH CHECK ((SELECT get_member_id()) IS NOT NULL);
"""


def upgrade() -> None:
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "unit_type",
            sa.Enum(
                "stake",
                "ward",
                "branch",
                name="unittype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("retention_days", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.CheckConstraint("retention_days >= 0", name=op.f("organizations_retention_days_check")),
        sa.PrimaryKeyConstraint("id", name=op.f("organizations_pkey")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("auth_user_id", sa.Uuid(), nullable=True),
        sa.Column("former_auth_user_id", sa.Uuid(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("roster_name", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "admin", "leader", "member", name="role", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("receives_email", sa.Boolean(), nullable=False),
        sa.Column("is_anonymized", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_user_id"], ["accounts.id"], name=op.f("members_auth_user_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["former_auth_user_id"],
            ["accounts.id"],
            name=op.f("members_former_auth_user_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("members_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("members_pkey")),
        sa.UniqueConstraint("auth_user_id", name=op.f("members_auth_user_id_key")),
        sa.UniqueConstraint("org_id", "id", name=op.f("members_org_id_id_key")),
    )
    op.create_index(op.f("members_former_auth_user_id_idx"), "members", ["former_auth_user_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.CHAR(length=6), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "admin", "leader", "member", name="role", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "created_by"],
            ["members.org_id", "members.id"],
            name=op.f("invites_org_id_created_by_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "member_id"],
            ["members.org_id", "members.id"],
            name=op.f("invites_org_id_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "used_by"],
            ["members.org_id", "members.id"],
            name=op.f("invites_org_id_used_by_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("invites_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("invites_pkey")),
        sa.UniqueConstraint("code", name=op.f("invites_code_key")),
        sa.UniqueConstraint("org_id", "id", name=op.f("invites_org_id_id_key")),
    )

    op.create_table(
        "member_emails",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "member_id"],
            ["members.org_id", "members.id"],
            name=op.f("member_emails_org_id_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("member_emails_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("member_emails_pkey")),
    )
    op.create_table(
        "series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "sacrament",
                "council",
                "presidency",
                "other",
                name="seriestype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("recording_allowed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("series_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("series_pkey")),
        sa.UniqueConstraint("org_id", "id", name=op.f("series_org_id_id_key")),
    )
    op.create_table(
        "series_members",
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "member_id"],
            ["members.org_id", "members.id"],
            name=op.f("series_members_org_id_member_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "series_id"],
            ["series.org_id", "series.id"],
            name=op.f("series_members_org_id_series_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("series_members_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("series_id", "member_id", name=op.f("series_members_pkey")),
    )
    op.create_index(op.f("series_members_member_id_idx"), "series_members", ["member_id"], unique=False)
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "actor_id"],
            ["members.org_id", "members.id"],
            name=op.f("audit_events_org_id_actor_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("audit_events_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("audit_events_pkey")),
    )
    op.create_index(
        op.f("audit_events_org_id_created_at_idx"), "audit_events", ["org_id", "created_at"], unique=False
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("idempotency_keys_member_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", "key", name=op.f("idempotency_keys_pkey")),
    )
    op.execute(ACCESS_RULES)
