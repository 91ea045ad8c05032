"""Calls every operation of the OpenAPI document without a token, and with another organization's ids."""

import re
from dataclasses import dataclass

import pytest

from tests.support.api_user import get_error
from tests.support.database_dump import dump_database
from tests.support.openapi import (
    SESSION_ENDING_OPERATIONS,
    build_request,
    collect_record_ids,
    find_record_id,
    list_operations,
)

PUBLIC_OPERATIONS = {"POST /auth/session", "GET /health/live", "GET /health/ready"}
IDENTIFIER = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}|[\w+]+@example\.org")


@dataclass
class Snapshot:
    """An organization's rows, and the ids and email addresses in them."""

    rows: set[str]
    identifiers: set[str]


def take_snapshot(session, ward):
    owner_ids = [str(row.id) for row in (ward.organization, *ward.accounts.values())]
    all_rows = [row for rows in dump_database(session).values() for row in rows]
    rows = {row for row in all_rows if any(owner_id in row for owner_id in owner_ids)}
    return Snapshot(rows, set(IDENTIFIER.findall(" ".join(rows))))


def build_request_with_ids(operation, record_ids):
    return build_request(operation, lambda _, name: find_record_id(record_ids, operation, name))


def build_mixed_requests(operation, own_ids, foreign_ids):
    """Returns one request per id field, in which only that field is foreign."""
    fields = []
    build_request(operation, lambda *field: fields.append(field))
    return [
        build_request(
            operation,
            lambda *field, foreign_field=foreign_field: find_record_id(
                foreign_ids if field == foreign_field else own_ids, operation, field[1]
            ),
        )
        for foreign_field in fields
        if find_record_id(foreign_ids, operation, foreign_field[1])
    ]


def find_problems(user, request, snapshot):
    """Sends `request`, and describes each way in which its response is wrong."""
    response = user.request(**request)
    leaked = (
        set(IDENTIFIER.findall(response.text)) - set(IDENTIFIER.findall(str(request)))
    ) & snapshot.identifiers
    checks = {
        "server error": response.status_code >= 500,
        "did not pass validation": response.status_code == 422 and response.json()["fieldErrors"],
        f"leaked {leaked}": leaked,
    }
    return [
        f"{request}: {problem}: {response.text[:300]}" for problem, is_found in checks.items() if is_found
    ]


@pytest.fixture
def outsider(sign_in, other_ward):
    return sign_in(other_ward.members["admin"])


def test_only_the_expected_operations_are_public():
    names = {operation.name for operation in list_operations() if "security" not in operation.definition}
    assert names == PUBLIC_OPERATIONS


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
def test_operations_refuse_a_request_without_a_valid_token(client, session, record_ids, headers):
    rows = dump_database(session)
    errors = {
        get_error(client.request(**build_request_with_ids(operation, record_ids), headers=headers))
        for operation in list_operations()
        if operation.name not in PUBLIC_OPERATIONS
    }
    assert errors == {(401, "unauthenticated")}
    assert dump_database(session) == rows


def test_operations_refuse_a_deactivated_admin(admin, bishop, session, record_ids):
    admin.patch(f"/members/{bishop.member.id}", json={"role": "admin", "active": False}).raise_for_status()
    account_operations = {"GET /me", "GET /time-zones", "POST /orgs", "POST /invites/redeem"}
    errors = {
        get_error(bishop.request(**build_request_with_ids(operation, record_ids)))
        for operation in list_operations()
        if operation.name not in PUBLIC_OPERATIONS | SESSION_ENDING_OPERATIONS | account_operations
    }
    assert errors == {(403, "no_membership")}


def test_foreign_path_id_is_not_visible(outsider, record_ids):
    responses = {
        operation.name: outsider.request(**build_request_with_ids(operation, record_ids))
        for operation in list_operations()
        if "{" in operation.path
    }
    assert {
        name: (response.status_code, response.text)
        for name, response in responses.items()
        if response.status_code != 403 or response.json()["error"] != "not_visible"
    } == {}


def test_foreign_ids_leak_and_change_nothing(outsider, session, ward, record_ids):
    snapshot = take_snapshot(session, ward)
    # The outsider's own session has to outlive the loop.
    operations = [o for o in list_operations() if o.name not in PUBLIC_OPERATIONS | SESSION_ENDING_OPERATIONS]
    problems = [
        problem
        for operation in operations
        for problem in find_problems(outsider, build_request_with_ids(operation, record_ids), snapshot)
    ]
    assert problems == []
    assert take_snapshot(session, ward).rows == snapshot.rows


def test_one_foreign_id_among_own_ids_is_never_stored(outsider, session, ward, other_ward, record_ids):
    own_ids = collect_record_ids(session, outsider, other_ward)
    snapshot = take_snapshot(session, ward)
    problems = []
    for operation in list_operations():
        for request in build_mixed_requests(operation, own_ids, record_ids):
            problems += find_problems(outsider, request, snapshot)
    assert problems == []
    assert take_snapshot(session, ward).rows == snapshot.rows
    assert take_snapshot(session, other_ward).identifiers & snapshot.identifiers == set()


def test_ending_an_outsider_session_changes_nothing(sign_in, session, ward, other_ward, record_ids):
    snapshot = take_snapshot(session, ward)
    for name in sorted(SESSION_ENDING_OPERATIONS):
        sign_in(other_ward.members["bishop"]).request(*name.split()).raise_for_status()
    assert take_snapshot(session, ward).rows == snapshot.rows
