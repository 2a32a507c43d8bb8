"""HTTP entry points. A route parses its input, calls one service method and returns a schema."""

import importlib
import pkgutil

from fastapi import APIRouter


def list_routers() -> list[APIRouter]:
    """Return the `router` of every module in this package, in alphabetical order."""
    module_names = sorted(module.name for module in pkgutil.iter_modules(__path__))
    return [importlib.import_module(f"{__name__}.{name}").router for name in module_names]
