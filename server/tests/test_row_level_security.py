"""Reads the catalog, so that these rules cover every table that a later migration adds."""

import pytest
from sqlalchemy import text

UNPROTECTED_TABLES = text("""
    SELECT relname FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p') AND relname <> 'alembic_version'
        AND NOT (relrowsecurity AND EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid))""")


def test_every_table_has_row_level_security_and_a_policy(session):
    assert session.scalars(UNPROTECTED_TABLES).all() == []


@pytest.mark.parametrize(
    "protection",
    ["ALTER TABLE notes ENABLE ROW LEVEL SECURITY", "CREATE POLICY deny_all ON notes USING (false)"],
)
def test_check_reports_a_new_table_that_is_half_protected(runtime, protection):
    with runtime.engine.connect() as connection:
        connection.execute(text(f"CREATE TABLE notes (id uuid); {protection}"))
        assert connection.scalars(UNPROTECTED_TABLES).all() == ["notes"]


def test_no_view_bypasses_the_policies(session):
    statement = text("""
        SELECT relname FROM pg_class
        WHERE relnamespace = 'public'::regnamespace AND relkind IN ('v', 'm')
            AND NOT 'security_invoker=true' = ANY (coalesce(reloptions, '{}'))""")
    assert session.scalars(statement).all() == []


def test_every_definer_function_fixes_its_search_path(session):
    statement = text("""
        SELECT proname FROM pg_proc
        WHERE pronamespace = 'public'::regnamespace AND prosecdef
            AND coalesce(proconfig, '{}')::text NOT LIKE '%search_path=%'""")
    assert session.scalars(statement).all() == []


def test_request_role_cannot_bypass_the_policies(session):
    statement = text("SELECT rolsuper OR rolbypassrls FROM pg_roles WHERE rolname = 'councilbook_request'")
    assert session.scalar(statement) is False
