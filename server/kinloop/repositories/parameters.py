"""Named parameters for statements that are built once.

Building a statement with visibility predicates costs more CPU time than running it, so the
functions that build the frequent ones are cached.
"""

from typing import Any

from sqlalchemy import ARRAY, ColumnElement, DateTime, Uuid, any_, bindparam

from kinloop.clock import get_current_time

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
# The clock is read at each execution.
CURRENT_TIME = bindparam("current_time", callable_=get_current_time, type_=DateTime(timezone=True))
# Equals each id of the list `ids`. As one array, every length has the same SQL text.
ANY_ID: ColumnElement[Any] = any_(bindparam("ids", type_=ARRAY(Uuid)))
