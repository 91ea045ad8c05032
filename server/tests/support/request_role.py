"""Raw SQL as the request role, with no API code in between."""

from contextlib import contextmanager

from psycopg import errors as postgres_errors
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError


@contextmanager
def connect_as_member(runtime, member):
    """Yields a connection under row-level security, and rolls its transaction back."""
    with runtime.engine.connect() as connection:
        connection.execute(
            text("SELECT set_config('councilbook.member_id', :id, true)"), {"id": str(member.id)}
        )
        connection.execute(text("SET LOCAL ROLE councilbook_request"))
        yield connection


def is_statement_allowed(runtime, member, statement, **parameters):
    """True when `statement` returns or changes a row; false when a grant, policy or trigger prevents it."""
    with connect_as_member(runtime, member) as connection:
        try:
            return connection.execute(text(statement), parameters).rowcount > 0
        except DBAPIError as error:
            if (
                isinstance(error.orig, postgres_errors.InsufficientPrivilege)
                or error.orig.sqlstate == "CB409"
            ):
                return False
            raise
