"""Simplemma's table of forms and wordfreq's frequencies for one language."""

from collections import defaultdict
from functools import lru_cache
from itertools import islice

from simplemma.strategies import DefaultStrategy, StreamDictionaryFactory

from couplet.linguistics.frequency import get_word_frequencies
from couplet.linguistics.languages import TARGET_LANGUAGES, TargetLanguage
from couplet.linguistics.normalization import normalize_key

# The frequency lists stop at one occurrence per million words.
UNLISTED_FREQUENCY = 2e-7
# The stream dictionaries take a tenth of the default memory and write no cache file.
DICTIONARY_FACTORY = StreamDictionaryFactory(cache_max_size=len(TARGET_LANGUAGES))

_LEMMA_CACHE_SIZE = 12_288
_MIN_COMMON_FREQUENCY = 1e-5
_SUMMED_FORM_COUNT = 10_000


class Lexicon:
    """Looks up forms; Simplemma lists one lemma per form, even for a homograph."""

    def __init__(self, lang: TargetLanguage) -> None:
        self._lang = lang
        self._lemmas = DICTIONARY_FACTORY.get_dictionary(lang)
        self._strategy = DefaultStrategy(dictionary_factory=DICTIONARY_FACTORY)
        self._frequencies = get_word_frequencies(lang)
        self.get_lemma = lru_cache(_LEMMA_CACHE_SIZE)(self._read_lemma)

    def guess_lemma(self, form: str) -> str:
        """Return the lemma that Simplemma's affix rules give the unlisted `form`, or `form`."""
        lemma = (self._strategy.get_lemma(form, self._lang) or form).replace("_", "")
        return lemma if self.is_plausible_lemma(lemma, form) else form

    def is_plausible_lemma(self, lemma: str, form: str) -> bool:
        """Return false if `form` is common while `lemma` is in no frequency list."""
        return self.get_frequency(form) < _MIN_COMMON_FREQUENCY or self.get_frequency(lemma) > 0

    def get_frequency(self, form: str) -> float:
        """Return the share of `form` in running text, or 0 if it is rare."""
        frequency = self._frequencies.get(form)
        return frequency or self._frequencies.get(normalize_key(form, self._lang).casefold(), 0.0)

    def is_more_frequent(self, form: str, base: str, min_ratio: float) -> bool:
        """Return whether `form` is over `min_ratio` times as frequent as `base`, beyond list noise."""
        return self.get_frequency(form) > min_ratio * (self.get_frequency(base) + 3 * UNLISTED_FREQUENCY)

    def sum_inflection_frequencies(self) -> dict[str, float]:
        """Return, per lemma, the total frequency of the common forms listed under it."""
        totals: defaultdict[str, float] = defaultdict(float)
        for form, frequency in islice(self._frequencies.items(), _SUMMED_FORM_COUNT):
            lemma = self._read_lemma(form)
            if lemma and lemma != form:
                totals[lemma] += frequency
        return dict(totals)

    def _read_lemma(self, form: str) -> str | None:
        lemma = self._lemmas.get(form)
        if lemma is None:
            return None
        # Some English forms are listed under an archaic spelling, such as playing under playe.
        is_archaic = self._lang == "en" and lemma != form and lemma.endswith("e")
        if is_archaic and not self.get_frequency(lemma) and self.get_frequency(form):
            return lemma[:-1] if self._lemmas.get(lemma[:-1]) else lemma
        # An underscore separates the particle of some Dutch verbs.
        return lemma.replace("_", "")
