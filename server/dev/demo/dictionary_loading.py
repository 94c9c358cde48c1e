"""Loads the demo's dictionary entries for the languages that have no real dictionary."""

from couplet.dictionary.importer import ImportOptions, import_dictionary
from couplet.dictionary.sources import list_sources
from couplet.linguistics.languages import TARGET_LANGUAGES
from couplet.runtime import Runtime
from dev.demo.loader import DICTIONARY_PATH

DEMO_GLOSS_LANG = "en"


def load_demo_dictionary(runtime: Runtime) -> None:
    with runtime.create_session.begin() as session, DICTIONARY_PATH.open(encoding="utf-8") as lines:
        covered_langs = {
            source.lang
            for source in list_sources(session)
            if source.gloss_lang == DEMO_GLOSS_LANG and not source.is_sample
        }
        if langs := [lang for lang in TARGET_LANGUAGES if lang not in covered_langs]:
            import_dictionary(session, lines, ImportOptions("demo", DEMO_GLOSS_LANG, langs, is_sample=True))


def has_only_demo_dictionary(runtime: Runtime) -> bool:
    with runtime.create_session() as session:
        return all(source.is_sample for source in list_sources(session))
