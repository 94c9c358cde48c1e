"""The start-up message of the dev server."""

from dataclasses import fields

from couplet.runtime import Runtime
from dev.demo.dictionary_loading import has_only_demo_dictionary


def print_summary(runtime: Runtime) -> None:
    print("Providers:")
    for field in fields(runtime.providers):
        adapter = type(getattr(runtime.providers, field.name))
        kind = "stand-in" if adapter.__module__.startswith("dev.") else "real"
        print(f"  {field.name.replace('_', ' '):<18} {kind:<9} {adapter.__name__}")
    print("Videos outside the demo come from YouTube, through the real source.")
    print("Sign in with any email address; the code appears in this log.")
    if has_only_demo_dictionary(runtime):
        print("The dictionary covers only the demo. Import a real one (about 3 GB to download):")
        print("  poetry -C server run couplet dictionary import")
