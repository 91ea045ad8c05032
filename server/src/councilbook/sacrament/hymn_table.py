"""Finds hymns in the rows of an imported table."""

import re
import unicodedata
from dataclasses import dataclass, field

from councilbook.core.tables import TableRow
from councilbook.sacrament.hymns import build_lookup_key
from councilbook.sacrament.schemas import SkippedHymnLine

MAX_TITLE_LENGTH = 300
NUMBER_HEADER = re.compile(r"(hymn|song)?(number|no|nr|num|#)")
TITLE_HEADER = re.compile(r"(hymn|song)?(title|name)|hymn|song")
# Spreadsheets write 1001 as "1,001", "1.001", "1 001" or "1001.0", and people write "#2" or "2.".
NUMBER = re.compile(r"['#]? ?(?:([1-9])[,.' ]([0-9]{3})|0*([1-9][0-9]{0,3}))(?:[.,]0{0,2})?")
NUMBERED_TITLE = re.compile(r"#?([0-9]+)[.):]? (?:[-\u2013\u2014] )?(.+)")
TRUE_VALUES = {"true", "t", "yes", "y", "x", "1"}


@dataclass(frozen=True)
class TableHymn:
    number: int | None
    title: str
    # None when the table has no such column.
    is_sacrament_hymn: bool | None


@dataclass
class HymnTable:
    hymns: dict[str, TableHymn] = field(default_factory=dict)
    skipped_lines: list[SkippedHymnLine] = field(default_factory=list)


@dataclass(frozen=True)
class Columns:
    number: int
    title: int
    sacrament: int | None
    cell_count: int


def parse_hymn_table(rows: list[TableRow]) -> HymnTable:
    """Reads the rows under a header, or without a header those that hold a number and then a title."""
    header_index = next((index for index, row in enumerate(rows) if _parse_header(row.cells)), None)
    columns = None if header_index is None else _parse_header(rows[header_index].cells)
    table = HymnTable()
    for row in rows[header_index or 0 :]:
        if _parse_header(row.cells):
            continue
        hymn = _parse_row(row.cells, columns) if columns else _parse_headerless_row(row.cells)
        if isinstance(hymn, TableHymn):
            first_hymn = table.hymns.setdefault(build_lookup_key(hymn.number, hymn.title), hymn)
            if first_hymn.title.casefold() == hymn.title.casefold():
                continue
        text = ", ".join(filter(None, row.cells))[:MAX_TITLE_LENGTH]
        reason = hymn if isinstance(hymn, str) else "duplicateNumber"
        table.skipped_lines.append(
            SkippedHymnLine.model_validate({"line_number": row.line_number, "text": text, "reason": reason})
        )
    return table


def _parse_header(cells: list[str]) -> Columns | None:
    names = [re.sub(r"[^\w#]|_", "", cell.casefold()) for cell in cells]
    number = next((index for index, name in enumerate(names) if NUMBER_HEADER.fullmatch(name)), None)
    titles = [index for index, name in enumerate(names) if TITLE_HEADER.fullmatch(name)]
    sacrament = next((index for index, name in enumerate(names) if "sacrament" in name), None)
    if number is None and len(titles) == 2:
        # In "Hymn, Title" the first column holds the number.
        number = titles[0]
    if number is None or not titles:
        return None
    return Columns(number, titles[-1], sacrament, len(cells))


def _parse_row(cells: list[str], columns: Columns) -> TableHymn | str:
    """Returns the hymn, or the reason for skipping the row."""
    if any(cells[columns.cell_count :]):
        return "extraCells"
    cells = cells + [""] * (columns.cell_count - len(cells))
    is_sacrament = None if columns.sacrament is None else cells[columns.sacrament].casefold() in TRUE_VALUES
    return _build_hymn(cells[columns.number], cells[columns.title], is_sacrament)


def _parse_headerless_row(cells: list[str]) -> TableHymn | str:
    first_cell, *other_cells = filter(None, cells)
    if not NUMBER.fullmatch(first_cell) and (match := NUMBERED_TITLE.fullmatch(first_cell)):
        # A typed list has no quotes, so the title's commas split it into cells.
        return _build_hymn(match[1], ", ".join([match[2], *other_cells]), None)
    return _build_hymn(first_cell, other_cells[0] if other_cells else "", None)


def _build_hymn(number_text: str, title: str, is_sacrament_hymn: bool | None) -> TableHymn | str:
    match = NUMBER.fullmatch(unicodedata.normalize("NFKC", number_text))
    if number_text and match is None:
        return "invalidNumber"
    # In a table without a title column, the cell after the number is a flag.
    if not 0 < len(title) <= MAX_TITLE_LENGTH or title.casefold() in {"true", "false"}:
        return "invalidTitle"
    number = int("".join(match.groups(""))) if match else None
    return TableHymn(number, title, is_sacrament_hymn)
