from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from functools import partial

import socketio
from fastapi import FastAPI

from kinloop.adapters import Adapters
from kinloop.body_limit import BodyLimitMiddleware
from kinloop.config import Settings
from kinloop.database import create_database_engine, report_database_outages
from kinloop.error_handlers import register_error_handlers
from kinloop.jobs import run_scheduler
from kinloop.metrics import serve_metrics
from kinloop.middleware import RequestContextMiddleware
from kinloop.realtime.client_managers import create_client_manager
from kinloop.realtime.gateway import Gateway, run_gateway
from kinloop.realtime.publisher import SocketEventPublisher
from kinloop.realtime.server import create_socket_server
from kinloop.routers import list_routers
from kinloop.schemas.common import ErrorResponse
from kinloop.services.notification_dispatcher import run_notification_dispatcher
from kinloop.services.unit_of_work import Runtime


def create_api() -> FastAPI:
    """Create the HTTP routes alone, which is enough to write the OpenAPI document."""
    api = FastAPI(
        title="Kinloop API",
        version="1.1.0",
        openapi_url=None,
        lifespan=run_background_services,
        responses={"4XX": {"model": ErrorResponse, "description": "The request is refused"}},
        generate_unique_id_function=lambda route: route.name,
    )
    for router in list_routers():
        api.include_router(router)
    register_error_handlers(api)
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(RequestContextMiddleware)
    return api


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    """Create the server: the HTTP routes, with Socket.IO mounted at its default path."""
    socket_server = create_socket_server(settings, create_client_manager(adapters.redis))
    engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size)
    report_database_outages(engine)
    app = create_api()
    app.state.socket_server = socket_server
    app.state.runtime = Runtime(
        settings=settings,
        adapters=adapters,
        engine=engine,
        events=SocketEventPublisher(socket_server),
    )
    # As the outermost middleware, so that frames do not pass through the HTTP stack.
    app.add_middleware(partial(socketio.ASGIApp, socket_server))
    return app


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[dict[str, Gateway]]:
    runtime: Runtime = app.state.runtime
    async with AsyncExitStack() as stack:
        stack.push_async_callback(runtime.engine.dispose)
        if runtime.adapters.redis:
            stack.push_async_callback(runtime.adapters.redis.client.aclose)
        if runtime.settings.metrics_port:
            stack.enter_context(
                serve_metrics(runtime.settings.metrics_host, runtime.settings.metrics_port)
            )
        if push_sender := runtime.adapters.push_sender:
            await stack.enter_async_context(run_notification_dispatcher(runtime, push_sender))
        gateway = await stack.enter_async_context(run_gateway(app.state.socket_server, runtime))
        if runtime.settings.scheduler_enabled:
            await stack.enter_async_context(run_scheduler(runtime))
        yield {"gateway": gateway}
