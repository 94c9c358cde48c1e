"""Finds the modules that every feature package names alike."""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

import couplet


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `couplet.<feature>.<module_name>` for each feature that has such a module."""
    names = [
        f"couplet.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(couplet.__path__)
        if package.ispkg
    ]
    return [import_module(name) for name in names if find_spec(name)]
