"""Writes openapi.json: `python -m dev.write_openapi`."""

import json

from dev.config import SERVER_DIRECTORY
from kinloop.app import create_api
from kinloop.openapi import build_openapi_document

if __name__ == "__main__":
    document = json.dumps(build_openapi_document(create_api()), indent=2)
    (SERVER_DIRECTORY / "openapi.json").write_text(document + "\n", encoding="utf-8")
