"""Release entry: `python -m kinloop`."""

import sys

from pydantic import ValidationError

from kinloop.adapters import create_adapters
from kinloop.app import create_app
from kinloop.config import Settings
from kinloop.http_server import create_http_server
from kinloop.logs import configure_logging


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("Invalid settings. " + "; ".join(problems))


def main() -> None:
    settings = load_settings()
    configure_logging()
    app = create_app(settings, create_adapters(settings))
    create_http_server(app, settings).run()


if __name__ == "__main__":
    main()
