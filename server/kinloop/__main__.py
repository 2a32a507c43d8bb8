"""Release entry: `python -m kinloop`."""

from kinloop.adapters import create_adapters
from kinloop.app import create_app
from kinloop.config import Settings, load_settings
from kinloop.http_server import create_http_server
from kinloop.logs import configure_logging


def main() -> None:
    settings = load_settings(Settings)
    configure_logging()
    app = create_app(settings, create_adapters(settings))
    create_http_server(app, settings).run()


if __name__ == "__main__":
    main()
