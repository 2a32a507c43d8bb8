"""Prometheus metrics. They have a listener of their own, so the public port never serves them."""

from collections.abc import Iterator
from contextlib import contextmanager

from prometheus_client import Counter, Gauge, Histogram, start_http_server

REQUEST_DURATION = Histogram(
    "kinloop_request_duration_seconds", "HTTP response time", ["method", "route", "status"]
)
SOCKET_CONNECTIONS = Gauge("kinloop_socket_connections", "Authenticated sockets")
STORED_MESSAGES = Counter("kinloop_stored_messages", "Sent messages that were committed")
EVENT_ERRORS = Counter("kinloop_event_errors", "Socket events answered with an error", ["code"])
REDIS_FAILURES = Counter("kinloop_redis_failures", "Failed Redis operations")
JOB_FINISH_TIME = Gauge("kinloop_job_finish_timestamp_seconds", "Last successful run", ["job"])


@contextmanager
def serve_metrics(host: str, port: int) -> Iterator[None]:
    server, _ = start_http_server(port, host)
    with server:
        yield
        server.shutdown()
