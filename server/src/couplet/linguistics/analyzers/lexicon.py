"""Simplemma's table of forms and wordfreq's frequencies for one language."""

from functools import lru_cache

from simplemma.strategies import DefaultStrategy, StreamDictionaryFactory

from couplet.linguistics.frequency import get_word_frequencies
from couplet.linguistics.languages import TargetLanguage
from couplet.linguistics.normalization import normalize_key

# The frequency lists stop at one occurrence per million words.
UNLISTED_FREQUENCY = 2e-7

_LEMMA_CACHE_SIZE = 4096


class Lexicon:
    """Looks up forms; Simplemma lists one lemma per form, even for a homograph."""

    def __init__(self, lang: TargetLanguage) -> None:
        # The stream dictionaries take a tenth of the default memory and write no cache file.
        dictionary_factory = StreamDictionaryFactory()
        self._lang = lang
        self._lemmas = dictionary_factory.get_dictionary(lang)
        self._strategy = DefaultStrategy(dictionary_factory=dictionary_factory)
        self._frequencies = get_word_frequencies(lang)
        self.get_lemma = lru_cache(_LEMMA_CACHE_SIZE)(self._read_lemma)

    def guess_lemma(self, form: str) -> str:
        """Return the lemma that Simplemma's affix rules give the unlisted `form`, or `form`."""
        return (self._strategy.get_lemma(form, self._lang) or form).replace("_", "")

    def get_frequency(self, form: str) -> float:
        """Return the share of `form` in running text, or 0 if it is rare."""
        return self._frequencies.get(normalize_key(form, self._lang).casefold(), 0.0)

    def _read_lemma(self, form: str) -> str | None:
        lemma = self._lemmas.get(form)
        # An underscore separates the particle of some Dutch verbs.
        return lemma.replace("_", "") if lemma else None
