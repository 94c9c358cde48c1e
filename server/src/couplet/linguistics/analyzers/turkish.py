"""Turkish words: a stem, any derivational suffixes, and inflectional suffixes that are removed.

Simplemma reduces a word to its bare root. A dictionary lists a verb under its infinitive and a
derived word under its own entry, so the suffixes after the root are parsed again here.
"""

import re
from collections.abc import Iterator

from couplet.linguistics.analyzers.candidates import Candidate
from couplet.linguistics.analyzers.lexicon import UNLISTED_FREQUENCY, Lexicon
from couplet.linguistics.analyzers.tagger import Syntax, Tagger
from couplet.linguistics.normalization import convert_to_lowercase
from couplet.linguistics.tokens import Analyzer

_SYNTAX = Syntax(
    lang="tr",
    closed_words={
        "determiner": "bir bu şu her bazı hiçbir birkaç",
        "pronoun": """ben bana,beni,benim,bende,benden>ben sen sana,seni,senin,sende,senden>sen o
            ona,onu,onun,onda,ondan>o biz siz onlar ne kim bunu,buna,bunun,bunda,bundan>bu""",
        "conjunction": "ve veya ama fakat çünkü ki de da ile eğer",
        "particle": "mi mı mu mü değil için gibi kadar göre diye",
        "adverb": "çok daha en şimdi hiç artık sonra önce nasıl neden işte bile yine",
        "adjective": "var yok",
        "number": "iki üç dört beş altı sekiz dokuz on yirmi",
        "interjection": "evet hayır merhaba lütfen tamam teşekkürler",
    },
    # The verb ends a Turkish clause, and nouns follow each other freely.
    transitions={"noun": {"noun": 1}, "name": {"noun": 1}, "finite": {"finite": 0.7}},
)
_VARIABLE_LETTERS = {"A": "[ae]", "I": "[ıiuü]", "D": "[dt]", "C": "[cç]", "K": "[kğ]"}


def _compile_suffixes(pattern: str) -> re.Pattern[str]:
    """Compile `pattern`, in which a capital stands for the variants of a letter."""
    return re.compile(pattern.translate(str.maketrans(_VARIABLE_LETTERS)))


_PERSON = "(?:y?Im|sIn|y?Iz|sInIz|lAr|m|n|k|nIz)"
_COPULA = f"(?:(?:lAr)?y?(?:DI|mIş|sA){_PERSON}?|y?ken|(?:y?Im|sIn|y?Iz|sInIz|lAr)?(?:DIr(?:lAr)?)?)"
_CASE = "(?:[yn]?[AI]|n?DAn?|n?In|y?lA|n?CA)"
_NOUN_ENDING = f"(?:lAr)?(?:I?[mn](?:Iz)?|s?I)?{_CASE}?(?:ki(?:lAr)?{_CASE}?)?{_COPULA}"
_NOUN_SUFFIXES = _compile_suffixes(_NOUN_ENDING)
_VERB_SUFFIXES = _compile_suffixes(
    "(?:y?Abil|y?Iver|y?A?m[aeıiuü])?(?:y?Abil)?(?:"
    f"(?:DI|sA|y?A){_PERSON}?{_COPULA}|(?:I?yor|mIş|y?ACAK|[AI]?r|z|mAlI|mAktA){_COPULA}"
    f"|(?:mAK?|DIK|y?ACAK|y?An|y?Iş|mIş){_NOUN_ENDING}"
    "|y?ArAk|y?Ip|y?IncA|mAdAn|mAksIzIn|DIkçA|y?AlIm|y?In(?:Iz)?|sIn(?:lAr)?|sAnA|)"
)
_VOICE_SUFFIXES = _compile_suffixes("(?:I?[lnş]|DIr|[AI]r|I?t|lA[nş]?)*")
_PASSIVE_SUFFIX = _compile_suffixes("(?:I?l|I?n(?:Il)?)$")
_DERIVATIONAL_SUFFIXES = _compile_suffixes("(?:lIk|lI|sIz|CI|sAl|y?ICI)+")
_DEVOICED_CONSONANTS = {"b": "p", "c": "ç", "d": "t", "ğ": "k", "g": "k"}
_MIN_STEM_LENGTH = 2


class _TurkishMorphology:
    def __init__(self) -> None:
        self._lexicon = Lexicon("tr")

    def find_candidates(self, spelling: str, is_capital_distinctive: bool) -> list[Candidate]:
        # An apostrophe separates a name from its suffixes.
        stem, apostrophe, _ = spelling.partition("'")
        if apostrophe and stem[:1].isupper():
            return [Candidate(stem, "name")]
        form = convert_to_lowercase(stem or spelling, "tr")
        root = self._lexicon.get_lemma(form)
        if is_capital_distinctive and not root:
            return [Candidate(spelling, "name")]
        candidates = [*self._find_nouns(form, root), *self._find_verbs(form, root)]
        if not candidates:
            is_name = spelling[0].isupper() and not root
            return [Candidate(spelling, "name") if is_name else Candidate(root or form, "unknown")]
        return [max(candidates, key=lambda candidate: candidate.weight)]

    def _find_nouns(self, form: str, root: str | None) -> Iterator[Candidate]:
        if root and form != root and _NOUN_SUFFIXES.fullmatch(form, len(root) - 1):
            # The root loses its last vowel before a suffix, as in burun, burnu.
            if form.startswith(root[:-2] + root[-1]):
                yield Candidate(root, "noun", self._get_frequency(root) * 10)
        for stem, suffixes in _split_suffixes(form, _NOUN_SUFFIXES):
            if root and stem.startswith(root) and _DERIVATIONAL_SUFFIXES.fullmatch(stem, len(root)):
                weight = 1000.0
            elif stem == root:
                weight = 10
            elif self._lexicon.get_lemma(stem) == stem:
                weight = 0.1
            elif not root and self._lexicon.get_frequency(stem):
                weight = 0.03
            else:
                continue
            yield Candidate(stem, "noun" if suffixes else "unknown", self._get_frequency(stem) * weight)

    def _find_verbs(self, form: str, root: str | None) -> Iterator[Candidate]:
        for stem, suffixes in _split_suffixes(form, _VERB_SUFFIXES):
            frequency = self._get_verb_frequency(stem)
            if not frequency:
                continue
            weight = 10 if stem == root else 0.1 if root else 1
            if root and stem != root and stem.startswith(root):
                active_stem = _PASSIVE_SUFFIX.sub("", stem)
                if _VOICE_SUFFIXES.fullmatch(stem, len(root)):
                    weight = 10
                if self._get_verb_frequency(active_stem):
                    stem, frequency = active_stem, self._get_verb_frequency(active_stem)
            yield Candidate(_form_infinitive(stem), "finite", frequency * weight * (1 if suffixes else 0.2))
        if root and root != form and not form.startswith(root) and self._get_verb_frequency(root):
            yield Candidate(_form_infinitive(root), "finite", self._get_verb_frequency(root) * 5)

    def _get_frequency(self, form: str) -> float:
        return self._lexicon.get_frequency(form) + UNLISTED_FREQUENCY

    def _get_verb_frequency(self, stem: str) -> float:
        infinitive = _form_infinitive(stem)
        frequency = self._lexicon.get_frequency(infinitive)
        if not frequency and not self._lexicon.get_lemma(infinitive):
            return 0.0
        return 5 * (frequency + UNLISTED_FREQUENCY)


def _split_suffixes(form: str, pattern: re.Pattern[str]) -> Iterator[tuple[str, str]]:
    """Yield each stem of `form`, in its dictionary spelling, that `pattern` can follow."""
    for index in range(_MIN_STEM_LENGTH, len(form) + 1):
        stem, suffixes = form[:index], form[index:]
        if not pattern.fullmatch(suffixes):
            continue
        yield stem, suffixes
        if suffixes and stem[-1] in _DEVOICED_CONSONANTS:
            yield stem[:-1] + _DEVOICED_CONSONANTS[stem[-1]], suffixes
        if suffixes.startswith("yor"):
            yield from ((stem[:-1] + vowel, suffixes) for vowel in "ae")


def _form_infinitive(stem: str) -> str:
    return stem + ("mak" if re.search("[aıou][^eiöü]*$", stem) else "mek")


def create_analyzer() -> Analyzer:
    """Load the Turkish analyzer."""
    return Tagger(_SYNTAX, _TurkishMorphology().find_candidates).analyze
