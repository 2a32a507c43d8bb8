from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar, TypeVarTuple
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, Subquery, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.schemas.pagination import PageQuery, encode_cursor

Record = TypeVar("Record")
Columns = TypeVarTuple("Columns")

CursorTime = Annotated[
    AwareDatetime, Field(gt=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))
]
TIME_AND_ID = TypeAdapter(tuple[CursorTime, UUID])


@dataclass(frozen=True)
class RecordPage(Generic[Record]):
    records: Sequence[Record]
    next_cursor: str | None


def limit_to_page(
    statement: Select[*Columns],
    page: PageQuery,
    *,
    time_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
    is_newest_first: bool = True,
) -> Select[*Columns]:
    """Restrict `statement` to the rows of `page`, plus one that shows whether a page follows."""
    last_key = page.decode_cursor(TIME_AND_ID)
    if last_key:
        sort_key = tuple_(time_column, id_column)
        statement = statement.where(sort_key < last_key if is_newest_first else sort_key > last_key)
    order = (time_column.desc(), id_column.desc()) if is_newest_first else (time_column, id_column)
    return statement.order_by(*order).limit(page.limit + 1)


def sort_candidates(
    statement: Select[UUID, datetime], page: PageQuery, *, is_newest_first: bool = True
) -> Subquery:
    """Sort the ids and times of `statement` in the order of `page`, without a limit.

    A page that joins the result evaluates its costly conditions only until it is full. OFFSET 0
    keeps PostgreSQL from evaluating them for every candidate before the sort.
    """
    id_column, time_column = statement.selected_columns
    ordered = limit_to_page(
        statement,
        page,
        time_column=time_column,
        id_column=id_column,
        is_newest_first=is_newest_first,
    )
    return ordered.limit(None).offset(0).subquery()


async def fetch_page(
    session: AsyncSession,
    statement: Select[Record],
    page: PageQuery,
    *,
    time_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
    is_newest_first: bool = True,
    parameters: Mapping[str, object] | None = None,
) -> RecordPage[Record]:
    """Fetch one page of the single entity or column of `statement`, ordered by time and id."""
    statement = limit_to_page(
        statement,
        page,
        time_column=time_column,
        id_column=id_column,
        is_newest_first=is_newest_first,
    )
    result = await session.execute(statement.add_columns(time_column, id_column), parameters)
    rows = result.all()
    has_next_page = len(rows) > page.limit
    return RecordPage(
        records=[row[0] for row in rows[: page.limit]],
        next_cursor=encode_cursor(tuple(rows[page.limit - 1][1:])) if has_next_page else None,
    )
