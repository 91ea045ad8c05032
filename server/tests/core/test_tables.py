import base64

import pytest

from councilbook.core.errors import InvalidInputError
from councilbook.core.tables import TableRow, TableUpload, read_table

EXPECTED_CELLS = [["Name", "Email"], ["Núñez, José", "jose@example.org"]]


def read_file(content):
    return read_table(TableUpload(file_base64=base64.b64encode(content)))


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_spreadsheet_encodings_give_the_same_cells(encoding):
    rows = read_file('Name,Email\r\n"Núñez, José",jose@example.org\r\n'.encode(encoding))

    assert [row.cells for row in rows] == EXPECTED_CELLS


@pytest.mark.parametrize("delimiter", ["\t", ";"])
def test_comma_in_a_name_is_not_the_delimiter(delimiter):
    text = "\n".join(delimiter.join(cells) for cells in EXPECTED_CELLS)

    assert [row.cells for row in read_table(TableUpload(text=text))] == EXPECTED_CELLS


def test_empty_rows_are_skipped_and_still_counted():
    assert read_file(b"\n,\na,b") == [TableRow(3, ["a", "b"])]


def test_binary_file_is_refused():
    with pytest.raises(InvalidInputError):
        read_file(b"PK\x03\x04\x00\x00\x81\x8d\x00")
