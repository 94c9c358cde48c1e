"""The start-up message of the dev server."""

from dataclasses import fields

from couplet.runtime import Runtime


def print_summary(runtime: Runtime) -> None:
    print("Providers:")
    for field in fields(runtime.providers):
        adapter = type(getattr(runtime.providers, field.name))
        kind = "stand-in" if adapter.__module__.startswith("dev.") else "real"
        print(f"  {field.name.replace('_', ' '):<18} {kind:<9} {adapter.__name__}")
    print("Sign in with any email address; the code appears in this log.")
