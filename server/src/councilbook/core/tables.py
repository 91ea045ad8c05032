"""Reads a table that a user pasted or saved from a spreadsheet."""

import csv
import io
from dataclasses import dataclass

from charset_normalizer import from_bytes
from pydantic import Base64Bytes, ConfigDict, Field

from councilbook.core.errors import InvalidInputError
from councilbook.core.schemas import ApiModel

MAX_TABLE_BYTES = 1024 * 1024
DELIMITERS = "\t;,"
# What spreadsheets save as "CSV UTF-8", "Unicode Text" and "CSV", in order of preference.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]


class TableUpload(ApiModel):
    """Either pasted `text` or a file's bytes."""

    # Stripping would shift line numbers and drop a leading empty cell.
    model_config = ConfigDict(str_strip_whitespace=False)

    text: str = Field(default="", max_length=MAX_TABLE_BYTES)
    file_base64: Base64Bytes | None = Field(default=None, max_length=MAX_TABLE_BYTES * 2)


@dataclass(frozen=True)
class TableRow:
    line_number: int
    cells: list[str]


def read_table(upload: TableUpload) -> list[TableRow]:
    """Returns the non-empty rows, with the whitespace in each cell collapsed."""
    text = upload.text if upload.file_base64 is None else _decode_file(upload.file_base64)
    if "\x00" in text:
        raise InvalidInputError("The table contains NUL characters", code="file_not_text")
    reader = csv.reader(
        io.StringIO(text.removeprefix("\ufeff"), newline=None),
        delimiter=_find_delimiter(text),
        skipinitialspace=True,
    )
    try:
        rows = [TableRow(reader.line_num, [" ".join(cell.split()) for cell in cells]) for cells in reader]
    except csv.Error as error:
        raise InvalidInputError(f"Line {reader.line_num} is not valid CSV", code="file_not_text") from error
    return [row for row in rows if any(row.cells)]


def _decode_file(content: bytes) -> str:
    match = from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None:
        raise InvalidInputError("fileBase64 is not a text file", code="file_not_text")
    return str(match)


def _find_delimiter(text: str) -> str:
    """Returns the first of `DELIMITERS` that is common in `text`. The comma is last: names hold one."""
    lines = [line for line in text.splitlines() if line.strip()]
    line_counts = {delimiter: sum(delimiter in line for line in lines) for delimiter in DELIMITERS}
    return next(
        delimiter for delimiter, count in line_counts.items() if 2 * count >= max(line_counts.values())
    )
