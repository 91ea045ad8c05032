"""Keyset pagination."""

import base64
from collections.abc import Sequence
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, Row, Select, SQLColumnExpression, tuple_
from sqlalchemy.orm import Session

from councilbook.core.errors import InvalidInputError
from councilbook.core.schemas import ApiModel

ItemT = TypeVar("ItemT")


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=50, ge=1, le=200)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def fetch_page(
    session: Session,
    statement: Select[Any],
    *,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    query: PageQuery,
    is_descending: bool = False,
) -> tuple[Sequence[Row[Any]], str | None]:
    """Returns one page of rows and the next cursor.

    `sort_keys` must be non-null and unique together. They are appended to each row's columns.
    """
    if query.cursor is not None:
        keys, boundary = tuple_(*sort_keys), _decode_cursor(query.cursor, sort_keys)
        statement = statement.where(keys < boundary if is_descending else keys > boundary)
    ordering = [key.desc() if is_descending else key for key in sort_keys]
    labelled_keys: list[Label[Any]] = [key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)]
    rows = session.execute(
        statement.add_columns(*labelled_keys).order_by(*ordering).limit(query.limit + 1)
    ).all()
    if len(rows) <= query.limit:
        return rows, None
    last_keys = tuple(rows[query.limit - 1][-len(sort_keys) :])
    return rows[: query.limit], base64.urlsafe_b64encode(to_json(last_keys)).decode()


def _decode_cursor(cursor: str, sort_keys: Sequence[SQLColumnExpression[Any]]) -> tuple[Any, ...]:
    try:
        values = TypeAdapter(list[Any]).validate_json(base64.urlsafe_b64decode(cursor))
        return tuple(
            TypeAdapter(key.label(None).type.python_type).validate_python(value)
            for key, value in zip(sort_keys, values, strict=True)
        )
    except ValueError as error:
        raise InvalidInputError("cursor is not a nextCursor value of this list") from error
