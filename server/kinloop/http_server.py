import uvicorn
from starlette.types import ASGIApp

from kinloop.config import Settings
from kinloop.realtime.server import MAX_FRAME_BYTES


def create_http_server(app: ASGIApp, settings: Settings) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=settings.host,
        port=settings.port,
        # This implementation, without compression, needs half the memory per connection.
        ws="websockets-sansio",
        ws_per_message_deflate=False,
        ws_max_size=MAX_FRAME_BYTES,
        # Engine.IO has its own heartbeat.
        ws_ping_interval=None,
        # Longer than clients keep an idle connection, so none reuses one that is being closed.
        timeout_keep_alive=75,
        log_config=None,
        access_log=False,
        server_header=False,
    )
    return uvicorn.Server(config)
