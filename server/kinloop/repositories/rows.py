from typing import Any, TypeAlias

from sqlalchemy import Result

# A row by column name.
Fields: TypeAlias = dict[str, Any]


def list_fields(result: Result[*tuple[Any, ...]]) -> list[Fields]:
    """This is several times as fast as `Row._asdict`, which looks up each column by its name."""
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result]
