"""FastAPI dependencies that every router shares."""

from collections.abc import AsyncIterator
from typing import Annotated, Any

from fastapi import Depends, Query, Request
from fastapi.security import OAuth2PasswordBearer

from kinloop.exceptions import UnauthorizedError
from kinloop.schemas.pagination import PageQuery
from kinloop.services.sessions import AuthenticatedUser, SessionService
from kinloop.services.unit_of_work import Runtime, Service, UnitOfWork

bearer_scheme = OAuth2PasswordBearer(tokenUrl="/auth/login", auto_error=False)


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]


async def open_unit_of_work(runtime: RuntimeDependency) -> AsyncIterator[UnitOfWork]:
    async with runtime.open_unit_of_work() as work:
        yield work


# With the function scope, the transaction commits before the response is sent.
UnitOfWorkDependency = Annotated[UnitOfWork, Depends(open_unit_of_work, scope="function")]


def inject_service(service_class: type[Service]) -> Any:
    """Return a dependency that creates `service_class` on the request's transaction."""

    async def create_service(work: UnitOfWorkDependency) -> Service:
        return service_class(work)

    return Depends(create_service)


async def get_current_user(
    token: Annotated[str | None, Depends(bearer_scheme)], work: UnitOfWorkDependency
) -> AuthenticatedUser:
    if token is None:
        raise UnauthorizedError
    return await SessionService(work).authenticate_token(token)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
ClientAddress = Annotated[str, Depends(get_client_address)]
PageParameters = Annotated[PageQuery, Query()]
