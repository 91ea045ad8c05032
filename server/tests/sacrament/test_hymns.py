import base64
from uuid import uuid4

import pytest

from councilbook.core.clock import get_local_date
from councilbook.sacrament.hymns import MAX_HYMN_COUNT
from tests.support.api_user import get_error
from tests.support.programmes import find_part, insert_sunday, patch_part


def import_text(user, text):
    return user.post("/hymns/import", json={"text": text})


def list_hymns(user):
    return [(hymn["number"], hymn["title"]) for hymn in user.get("/hymns").json()]


@pytest.fixture
def sunday(session, ward):
    return insert_sunday(session, ward, day_offset=-7)


@pytest.mark.parametrize("number", [2, None])
def test_the_list_grows_from_what_was_entered(bishop, sunday, number):
    patch_part(bishop, sunday, "openingHymn", hymnNumber=number, hymnTitle="Morning Song")
    assert list_hymns(bishop) == [(number, "Morning Song")]


def test_a_number_alone_takes_its_title_from_the_list(bishop, sunday):
    import_text(bishop, "2,Morning Song")
    programme = patch_part(bishop, sunday, "openingHymn", hymnNumber=2, hymnTitle="").json()
    assert find_part(programme, "openingHymn")["title"] == "Opening hymn: 2 Morning Song"


def test_free_text_does_not_overwrite_a_listed_hymn(bishop, sunday):
    import_text(bishop, "2,Morning Song")
    patch_part(bishop, sunday, "openingHymn", hymnNumber=2, hymnTitle="Mroning")
    assert list_hymns(bishop) == [(2, "Morning Song")]


def test_a_hymn_keeps_its_last_date_when_an_import_corrects_its_title(bishop, sunday):
    patch_part(bishop, sunday, "openingHymn", hymnNumber=2, hymnTitle="Mroning")
    import_text(bishop, "2,Morning Song")
    expected_date = str(get_local_date("America/Denver", sunday.starts_at))
    assert bishop.get("/hymns").json()[0]["lastDate"] == expected_date


@pytest.mark.parametrize(
    "text",
    [
        'number,title\n2,"Still, Still"\n1001,Añoranza',
        "Ward hymns\n\nTitle;Hymn No.\nStill, Still;2\nAñoranza;1.001\n",
        "Hymn\tTitle\n002\tStill, Still\n1,001\tAñoranza",
        '2.0,"Still, Still"\n1001.0,Añoranza',
        "\uff12;Still, Still\n1001;Añoranza",
        "2. Still, Still\n#1001 - Añoranza",
    ],
)
def test_the_import_reads_common_layouts(bishop, text):
    import_text(bishop, text)
    assert list_hymns(bishop) == [(2, "Still, Still"), (1001, "Añoranza")]


def test_the_import_reads_a_file(bishop):
    content = "number,title,is_sacrament_hymn\r\n169,Bread and Water,TRUE\r\n".encode("utf-16")
    bishop.post("/hymns/import", json={"fileBase64": base64.b64encode(content).decode()})
    assert bishop.get("/hymns").json()[0]["isSacramentHymn"] is True


def test_the_import_counts_what_it_changed(bishop):
    import_text(bishop, "1,One\n2,Two")
    result = import_text(bishop, "1,One\n2,Second\n3,One").json()
    assert (result["unchangedCount"], result["updatedCount"], result["addedCount"]) == (1, 1, 1)


@pytest.mark.parametrize(
    ("line", "reason"),
    [
        ("2b,Two", "invalidNumber"),
        ("2,", "invalidTitle"),
        ("1,Other", "duplicateNumber"),
        ("2,Still, Still", "extraCells"),
    ],
)
def test_the_import_names_the_line_that_it_skips(bishop, line, reason):
    [skipped] = import_text(bishop, f"number,title\n1,One\n{line}").json()["skippedLines"]
    assert (skipped["lineNumber"], skipped["reason"]) == (3, reason)


@pytest.mark.parametrize("text", ["name,email\nAna,ana@example.org", "number,is_sacrament_hymn\n1,false"])
def test_a_table_without_hymns_is_refused(bishop, text):
    assert get_error(import_text(bishop, text)) == (422, "no_hymns_found")


def test_the_list_has_a_limit(bishop):
    text = "\n".join(f"{number + 1},Hymn {number}" for number in range(MAX_HYMN_COUNT + 1))
    assert get_error(import_text(bishop, text)) == (409, "too_many_hymns")


def test_a_member_cannot_import(council_member):
    assert get_error(import_text(council_member, "1,One")) == (403, "forbidden")


def test_a_listed_hymn_can_be_corrected(bishop):
    hymn_id = str(uuid4())
    bishop.post("/hymns", json={"id": hymn_id, "title": "One"})
    bishop.patch(f"/hymns/{hymn_id}", json={"number": 1})
    assert list_hymns(bishop) == [(1, "One")]


def test_deleting_a_hymn_leaves_programmes_unchanged(bishop, sunday):
    expected = patch_part(bishop, sunday, "openingHymn", hymnNumber=2, hymnTitle="Morning Song").json()
    bishop.delete(f"/hymns/{bishop.get('/hymns').json()[0]['id']}")
    assert (list_hymns(bishop), bishop.get(f"/programmes/{sunday.id}").json()) == ([], expected)
