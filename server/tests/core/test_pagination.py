import pytest
from sqlalchemy import select

from councilbook.core.errors import InvalidInputError
from councilbook.core.pagination import PageQuery, fetch_page
from councilbook.meetings.models import Meeting
from dev.factories import insert_meeting


def fetch_meetings(session, cursor, is_descending=False):
    rows, next_cursor = fetch_page(
        session,
        select(Meeting),
        sort_keys=[Meeting.starts_at, Meeting.id],
        query=PageQuery(cursor=cursor, limit=2),
        is_descending=is_descending,
    )
    return [row.Meeting for row in rows], next_cursor


@pytest.mark.parametrize("is_descending", [False, True])
def test_pages_hold_every_row_once(session, ward, is_descending):
    meetings = [insert_meeting(session, ward.series["council"]) for _ in range(3)]

    first_page, cursor = fetch_meetings(session, None, is_descending)
    last_page, final_cursor = fetch_meetings(session, cursor, is_descending)

    assert (first_page + last_page, final_cursor) == (meetings[::-1] if is_descending else meetings, None)


@pytest.mark.parametrize("cursor", ["", "é", "e30=", "WzEsMl0="])
def test_malformed_cursor_is_invalid_input(session, cursor):
    with pytest.raises(InvalidInputError):
        fetch_meetings(session, cursor)
