"""Release entry: `python -m kinloop`."""

import gc

from kinloop.adapters import create_adapters
from kinloop.app import create_app
from kinloop.config import Settings, load_settings
from kinloop.http_server import create_http_server
from kinloop.logs import configure_logging

# Each socket event allocates short-lived tasks and timers. At the default threshold of 700 they
# survive into the older generations, whose collections pause every connection.
GC_THRESHOLD = 50_000


def main() -> None:
    settings = load_settings(Settings)
    configure_logging()
    app = create_app(settings, create_adapters(settings))
    gc.freeze()
    gc.set_threshold(GC_THRESHOLD)
    create_http_server(app, settings).run()


if __name__ == "__main__":
    main()
