import pytest

from tests.support.api_user import get_error
from tests.support.database_dump import dump_database
from tests.support.organizations import list_members, run_concurrently
from tests.support.query_count import count_queries

HEADER = "Name\tGender\tAge\tBirth Date\tPhone Number\tEmail"


def build_row(name, email="", age=41):
    return f"{name}\tM\t{age}\t3 Feb 1985\t(801) 555-0101\t{email}"


def import_rows(user, *rows):
    return user.post("/roster/import", json={"text": "\n".join([HEADER, *rows])})


def list_matched_names(response):
    return [person["matchedName"] for person in response.raise_for_status().json()["people"]]


def find_members(admin, name):
    return [member for member in list_members(admin) if member["displayName"] == name]


def test_preview_changes_nothing(admin, session):
    rows = dump_database(session)
    admin.post("/roster/preview", json={"text": build_row("Abara, Chidi")}).raise_for_status()
    assert dump_database(session) == rows


def test_import_adds_a_member_without_an_account(admin):
    import_rows(admin, build_row("Abara, Chidi", "chidi@example.org"))
    [member] = find_members(admin, "Chidi Abara")
    assert (member["email"], member["role"], member["hasAccount"]) == ("chidi@example.org", "member", False)


@pytest.mark.parametrize("discarded_value", ["3 Feb 1985", "555-0101"])
def test_import_stores_no_other_column(admin, session, discarded_value):
    import_rows(admin, build_row("Abara, Chidi")).raise_for_status()
    assert discarded_value not in str(dump_database(session))


def test_second_import_changes_no_member(admin):
    rows = [
        build_row("Abara, Chidi", "family@example.org"),
        build_row("Abara, Ngozi", "family@example.org"),
        build_row("Smith, John", age=41),
        build_row("Smith, John", age=12),
    ]
    assert list_matched_names(import_rows(admin, *rows)) == [None] * 4
    members = list_members(admin)
    import_rows(admin, *reversed(rows)).raise_for_status()
    assert sorted(list_members(admin), key=str) == sorted(members, key=str)


def test_concurrent_imports_add_a_person_once(admin):
    run_concurrently(*[lambda: import_rows(admin, build_row("Abara, Chidi"))] * 4)
    assert len(find_members(admin, "Chidi Abara")) == 1


def test_import_keeps_members_who_are_not_listed(admin):
    members = list_members(admin)
    import_rows(admin, build_row("Abara, Chidi")).raise_for_status()
    assert [member for member in list_members(admin) if member in members] == members


@pytest.mark.parametrize(
    ("row", "matched_name"),
    [
        (build_row("NUNEZ, JOSE"), "José Núñez"),
        (build_row("Mbeki, Ruth Anne"), "Ruth Mbeki"),
        (build_row("Carter, William", "councilmember@example.org"), "Will Carter"),
    ],
)
def test_existing_member_is_recognized(admin, row, matched_name):
    assert list_matched_names(import_rows(admin, row)) == [matched_name]


def test_renamed_member_is_recognized(admin):
    import_rows(admin, build_row("Smith, Robert James"))
    [member] = find_members(admin, "Robert James Smith")
    admin.patch(f"/members/{member['id']}", json={"displayName": "Bob Smith"})
    assert list_matched_names(import_rows(admin, build_row("Smith, Robert James"))) == ["Bob Smith"]


def test_relative_with_an_imported_address_is_a_new_member(admin):
    import_rows(admin, build_row("Abara, Chidi", "family@example.org"))
    assert list_matched_names(import_rows(admin, build_row("Abara, Ngozi", "family@example.org"))) == [None]


@pytest.mark.parametrize(
    ("name", "expected_email"), [("Ruth Mbeki", "new@example.org"), ("Daniel Okafor", "bishop@example.org")]
)
def test_import_fills_in_only_a_missing_email(admin, name, expected_email):
    import_rows(admin, build_row(name, "new@example.org"))
    assert [member["email"] for member in find_members(admin, name)] == [expected_email]


def test_import_does_not_reactivate(admin, bishop):
    admin.patch(f"/members/{bishop.member.id}", json={"active": False})
    import_rows(admin, build_row("Okafor, Daniel"))
    assert [member["active"] for member in find_members(admin, "Daniel Okafor")] == [False]


def test_import_query_count_does_not_grow_with_rows(admin, runtime):
    rows = [build_row(f"Lund, {letter}", f"{letter}@example.org") for letter in "ABCDEGHIJK"]
    assert count_queries(runtime, lambda: import_rows(admin, *rows[:2])) == count_queries(
        runtime, lambda: import_rows(admin, *rows[2:])
    )


def test_leader_cannot_import(bishop):
    assert get_error(import_rows(bishop, build_row("Abara, Chidi"))) == (403, "forbidden")
