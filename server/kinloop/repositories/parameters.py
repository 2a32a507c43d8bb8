"""Named parameters for statements that are built once.

Building a statement with visibility predicates costs more CPU time than running it, so the
frequent ones are constants, or come from cached functions.
"""

from typing import Any

from sqlalchemy import ARRAY, ColumnElement, DateTime, Uuid, any_, bindparam

from kinloop.clock import get_current_time

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
CONVERSATION_ID = bindparam("conversation_id", type_=Uuid)
# The clock is read at each execution.
CURRENT_TIME = bindparam("current_time", callable_=get_current_time, type_=DateTime(timezone=True))
# As one array, every length of the list has the same SQL text.
IDS = bindparam("ids", type_=ARRAY(Uuid))
ANY_ID: ColumnElement[Any] = any_(IDS)
