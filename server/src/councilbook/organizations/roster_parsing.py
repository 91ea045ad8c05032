"""Extracts names and email addresses from a clerk's member list, and discards every other column."""

import re
from dataclasses import dataclass, field

from pydantic import TypeAdapter, ValidationError

from councilbook.core.errors import InvalidInputError
from councilbook.core.schemas import Email, Name
from councilbook.core.tables import TableRow, TableUpload, read_table
from councilbook.organizations.members import MAX_MEMBER_COUNT
from councilbook.organizations.names import build_name_key, format_name
from councilbook.organizations.schemas import RosterProblem, RosterProblemCause

# Headings are compared without case, spaces and punctuation.
NAME_HEADINGS = ("preferredname", "name", "fullname", "membername", "displayname", "member")
FIRST_NAME_HEADINGS = ("firstname", "first", "givenname", "givennames")
LAST_NAME_HEADINGS = ("lastname", "last", "surname", "familyname")
GENDER_HEADINGS = ("gender", "sex")

FOOTER = re.compile(r"(count|total)\W*\d*\W*", re.IGNORECASE)
GENDER = re.compile(r"m|f|male|female", re.IGNORECASE)
EMPTY_VALUE = re.compile(r"\W*|n/?a|none|null", re.IGNORECASE)
NON_NAME_CHARACTER = re.compile(r"[\d@<>:=]")
# `Jane Doe <jane@example.org>`, as mail programs copy it.
NAME_WITH_ADDRESS = re.compile(r"([^<]+) <(\S+)>")
MAX_QUOTED_LENGTH = 100

NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(Name)
EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)


@dataclass(frozen=True)
class RosterPerson:
    line_number: int
    display_name: str
    email: str | None


@dataclass
class Roster:
    people: list[RosterPerson] = field(default_factory=list)
    problems: list[RosterProblem] = field(default_factory=list)


@dataclass(frozen=True)
class Header:
    column_count: int
    # One index for a full name, or those of the last and the first name.
    name_indexes: list[int]
    email_index: int | None
    gender_index: int | None


class RowError(Exception):
    def __init__(self, cause: RosterProblemCause, value: str) -> None:
        self.cause = cause
        self.value = value[:MAX_QUOTED_LENGTH]


def parse_roster(upload: TableUpload) -> Roster:
    """Skips titles, repeated headers, footers and repeated rows. Any other unreadable row is a problem."""
    rows = read_table(upload)
    if len(rows) > MAX_MEMBER_COUNT:
        raise InvalidInputError(f"The table has over {MAX_MEMBER_COUNT} rows", code="too_many_members")
    is_comma_separated_text = upload.file_base64 is None and not re.search("[\t;]", upload.text)
    title_count = _count_title_rows(rows)
    seen_rows = {_build_row_key(row) for row in rows[:title_count]}
    roster, header = Roster(), None
    for row in rows[title_count:]:
        if row_header := _parse_header(row.cells):
            header = row_header
            continue
        if _build_row_key(row) in seen_rows or FOOTER.fullmatch(" ".join(row.cells)):
            continue
        seen_rows.add(_build_row_key(row))
        try:
            if header:
                name, email = _select_by_header(row.cells, header)
            else:
                name, email = _select_by_content(row.cells, is_comma_separated_text=is_comma_separated_text)
            roster.people.append(RosterPerson(row.line_number, _parse_name(name, row), _parse_email(email)))
        except RowError as error:
            roster.problems.append(
                RosterProblem(line_number=row.line_number, cause=error.cause, value=error.value)
            )
    return roster


def _build_row_key(row: TableRow) -> tuple[str, ...]:
    return build_name_key(" ".join(row.cells))


def _count_title_rows(rows: list[TableRow]) -> int:
    """Counts the rows above the header or, without one, the single cells above the first clerk's row."""
    for index, row in enumerate(rows):
        if _parse_header(row.cells) or any(GENDER.fullmatch(cell) for cell in row.cells[1:]):
            return index
        if any("@" in cell for cell in row.cells[1:]):
            break
    return 0


def _parse_header(cells: list[str]) -> Header | None:
    # A header that was typed with commas above pasted tab-separated rows arrives as one cell.
    cells = cells[0].split(",") if len(cells) == 1 else cells
    headings = ["".join(build_name_key(cell.replace("_", " "))) for cell in cells]
    if any("@" in cell for cell in cells):
        return None

    def find_index(candidates: tuple[str, ...]) -> int | None:
        return next((headings.index(heading) for heading in candidates if heading in headings), None)

    last_name_index, first_name_index = find_index(LAST_NAME_HEADINGS), find_index(FIRST_NAME_HEADINGS)
    if last_name_index is not None and first_name_index is not None:
        name_indexes = [last_name_index, first_name_index]
    elif (name_index := find_index(NAME_HEADINGS)) is not None:
        name_indexes = [name_index]
    else:
        return None
    email_index = next((index for index, heading in enumerate(headings) if "email" in heading), None)
    return Header(len(cells), name_indexes, email_index, find_index(GENDER_HEADINGS))


def _select_by_header(cells: list[str], header: Header) -> tuple[str, str]:
    if _has_split_name(cells, header):
        index = header.name_indexes[0]
        cells = [*cells[:index], ",".join(cells[index : index + 2]), *cells[index + 2 :]]
    if extra_cells := [cell for cell in cells[header.column_count :] if cell]:
        raise RowError(RosterProblemCause.EXTRA_COLUMNS, extra_cells[0])
    cells = cells + [""] * header.column_count
    name = ",".join(cells[index] for index in header.name_indexes)
    email = "" if header.email_index is None else cells[header.email_index]
    # An address outside the email column means that the row has fewer cells than the header.
    return name, email or next((cell for cell in cells[: header.email_index] if "@" in cell), "")


def _has_split_name(cells: list[str], header: Header) -> bool:
    """True when the unquoted comma of `Last, First` has shifted the later cells by one column."""
    if len(header.name_indexes) > 1:
        return False
    index = header.name_indexes[0]
    if len(cells) <= index + 1 or "," in cells[index] or not _is_given_name(cells[index + 1]):
        return False
    return len(cells) > header.column_count or header.gender_index == index + 1


def _select_by_content(cells: list[str], *, is_comma_separated_text: bool) -> tuple[str, str]:
    if match := NAME_WITH_ADDRESS.fullmatch(",".join(cells)):
        return match[1], match[2]
    email = next((cell for cell in cells if "@" in cell), "")
    name, next_cell, *_ = [cell for cell in cells if cell and cell != email] + ["", ""]
    if "," in name or not _is_given_name(next_cell):
        return name, email
    if not is_comma_separated_text:
        raise RowError(RosterProblemCause.MISSING_HEADER, f"{name} | {next_cell}")
    return f"{name},{next_cell}", email


def _is_given_name(cell: str) -> bool:
    return bool(build_name_key(cell)) and not NON_NAME_CHARACTER.search(cell) and not GENDER.fullmatch(cell)


def _parse_name(text: str, row: TableRow) -> str:
    if not build_name_key(text) or GENDER.fullmatch(text):
        raise RowError(RosterProblemCause.MISSING_NAME, next(cell for cell in row.cells if cell))
    if NON_NAME_CHARACTER.search(text):
        raise RowError(RosterProblemCause.INVALID_NAME, text)
    try:
        return NAME_ADAPTER.validate_python(format_name(text))
    except ValidationError as error:
        raise RowError(RosterProblemCause.INVALID_NAME, text) from error


def _parse_email(text: str) -> str | None:
    if EMPTY_VALUE.fullmatch(text):
        return None
    try:
        return EMAIL_ADAPTER.validate_python(text)
    except ValidationError as error:
        raise RowError(RosterProblemCause.INVALID_EMAIL, text) from error
