"""Turkish words: a stem, any derivational suffixes, and inflectional suffixes that are removed.

Simplemma reduces a word to its bare root. A dictionary lists a verb under its infinitive and a
derived word under its own entry, so the suffixes after the root are parsed again here.
"""

import re
from collections.abc import Iterator

from couplet.linguistics.analyzers.candidates import Candidate, Tag
from couplet.linguistics.analyzers.lexicon import UNLISTED_FREQUENCY, Lexicon
from couplet.linguistics.analyzers.tagger import Syntax, Tagger
from couplet.linguistics.analyzers.verbs import MIN_COMMON_VERB_FREQUENCY
from couplet.linguistics.analyzers.words import compile_hyphen_splitting_pattern
from couplet.linguistics.normalization import convert_to_lowercase
from couplet.linguistics.tokens import Analyzer

_SYNTAX = Syntax(
    lang="tr",
    word_pattern=compile_hyphen_splitting_pattern(),
    closed_words={
        "determiner": "bir bu şu her bazı hiçbir birkaç",
        "pronoun": """ben bana,beni,benim,bende,benden>ben sen sana,seni,senin,sende,senden>sen o
            ona,onu,onun,onda,ondan>o biz siz ne kim bunu,buna,bunun,bunda,bundan>bu
            onlar,onları,onlara,onların,onlarla,onlardan>onlar onunla>o""",
        "conjunction": "ve veya ama fakat çünkü ki de da ile eğer",
        "particle": "idi sayesinde mi mı mu mü değil için gibi kadar göre diye",
        "adverb": """burada orada nerede buraya oraya oradan buradan nereye nereden neredesin,neredeyim>nerede
            çok daha en şimdi hiç artık sonra önce nasıl neden işte bile yine""",
        "adjective": "var,vardı,vardır,varsa,varmış>var yok,yoktu,yoktur>yok aç,açım>aç geç kaç",
        "number": "iki üç dört beş altı sekiz dokuz on yirmi otuz kırk elli altmış yetmiş seksen doksan",
        "name": "ayşe>Ayşe",
        "interjection": "evet hayır merhaba lütfen tamam teşekkürler",
    },
    # The verb ends a Turkish clause, and nouns follow each other freely.
    transitions={"noun": {"noun": 1}, "name": {"noun": 1}, "finite": {"finite": 0.7}},
)
_VARIABLE_LETTERS = {
    # The buffer y appears after a vowel and only there.
    "Y": "(?:(?<=[aeıioöuü])y|(?<![aeıioöuü]))",
    "A": "[ae]",
    "I": "[ıiuü]",
    "D": "[dt]",
    "C": "[cç]",
    "K": "[kğ]",
}


def _compile_suffixes(pattern: str) -> re.Pattern[str]:
    """Compile `pattern`, in which a capital stands for the variants of a letter."""
    return re.compile(pattern.translate(str.maketrans(_VARIABLE_LETTERS)))


_PERSON = "(?:YIm|sIn|YIz|sInIz|lAr|m|n|k|nIz)"
_COPULA = f"(?:(?:lAr)?Y(?:DI|mIş|sA){_PERSON}?|Yken|(?:YIm|sIn|YIz|sInIz|lAr)?(?:DIr(?:lAr)?)?)"
_CASE = "(?:(?:Y|n)(?:A|I)|n?DAn?|n?In|YlA|n?CA)"
_NOUN_ENDING = f"(?:lAr)?(?:I?[mn](?:Iz)?|s?I)?{_CASE}?(?:ki(?:lAr)?{_CASE}?)?{_COPULA}"
_NOUN_SUFFIXES = _compile_suffixes(_NOUN_ENDING)
_VERB_SUFFIXES = _compile_suffixes(
    "(?:YAbil|YIver|(?:YA)?m[aeıiuü])?(?:YAbil)?(?:"
    f"(?:DI|sA){_PERSON}?{_COPULA}|(?:I?yor|mIş|YACAK|(?:A|I)?r|z|mAlI|mAktA){_COPULA}"
    f"|(?:mAK?|DIK|YACAK|YAn|mIş){_NOUN_ENDING}|YIş(?!DI|mIş){_NOUN_ENDING}"
    "|YArAk|YIp|YIncA|mAdAn|mAksIzIn|DIkçA|YAlIm|YAyIm|YIn(?:Iz)?|sIn(?:lAr)?|sAnA|(?<=m[ae])(?:m|yIz)|)"
)
_VOICE_SUFFIXES = _compile_suffixes("(?:I?[lnş]|DIr|Ar|Ir|I?t|lA[nş]?)*")
_PASSIVE_SUFFIX = _compile_suffixes("(?:I?l|I?n(?:Il)?)$")
_DERIVATIONAL_SUFFIXES = _compile_suffixes("(?:lIk|lI|sIz|CI|sAl|y?ICI)+")
_UNAMBIGUOUS_VERB_SUFFIX = _compile_suffixes("I?yor|mIş|mAK|mAy|y?ACAK|mAz|DIğI|y?ArAk")
_PAST_COPULA = _compile_suffixes("DI(?!r)|mIş|sA")
_ABSTRACT_NOUN = _compile_suffixes(".{3,}lIk")
_LAST_BACK_VOWEL = re.compile("[aıou][^eiöü]*$")
_NOUN_ONLY_ENDINGS = ("lar", "ler", "da", "de", "ta", "te", "dan", "den", "tan", "ten")
_DEVOICED_CONSONANTS = {"b": "p", "c": "ç", "d": "t", "ğ": "k", "g": "k"}
_MIN_STEM_LENGTH = 2
_MIN_COMPOUND_LENGTH = 6
# A rarer causative verb is filed under its root.
_MIN_DERIVED_VERB_FREQUENCY = 5e-5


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
        if is_capital_distinctive and root in {None, form}:
            return [Candidate(spelling, "name")]
        candidates = [*self._find_nouns(form, root), *self._find_verbs(form, root)]
        if root and self._is_verb_only(root):
            if root == form:
                return [Candidate(_form_infinitive(root), "finite")]
            candidates = [item for item in candidates if item.lemma != root] or candidates
        if not candidates:
            is_name = spelling[0].isupper() and not root
            return [Candidate(spelling, "name") if is_name else Candidate(root or form, "unknown")]
        return [max(candidates, key=lambda candidate: candidate.weight)]

    def _is_verb_only(self, root: str) -> bool:
        """Return whether `root` is a common verb that takes no case or plural ending."""
        verb_frequency = self._lexicon.get_frequency(_form_infinitive(root))
        if verb_frequency < MIN_COMMON_VERB_FREQUENCY:
            return False
        noun_frequency = sum(self._lexicon.get_frequency(root + ending) for ending in _NOUN_ONLY_ENDINGS)
        return verb_frequency > 3 * noun_frequency

    def _find_nouns(self, form: str, root: str | None) -> Iterator[Candidate]:
        # Some roots lose their last vowel before a suffix, as in burun, burnu.
        has_lost_vowel = root and root != form and form.startswith(root[:-2] + root[-1])
        if root and has_lost_vowel and _NOUN_SUFFIXES.fullmatch(form, len(root) - 1):
            yield Candidate(root, "noun", self._get_frequency(root) * 10)
        for stem, suffixes in _split_suffixes(form, _NOUN_SUFFIXES):
            weight = self._weigh_noun_stem(stem, suffixes, root) * self._get_frequency(stem)
            if _PAST_COPULA.search(suffixes):
                weight *= 0.005
            if weight:
                # Without a suffix, nothing tells a noun from an adjective or an adverb.
                tag: Tag = "noun" if suffixes else "unknown"
                yield Candidate(self._restore_compound_ending(stem, suffixes), tag, weight)

    def _restore_compound_ending(self, stem: str, suffixes: str) -> str:
        """Keep the possessive vowel that is part of a compound noun, such as gökyüzü."""
        compound = stem + suffixes[:1]
        is_possible = len(stem) >= _MIN_COMPOUND_LENGTH and compound[-1] in "ıiuü"
        return compound if is_possible and self._lexicon.is_more_frequent(compound, stem, 10) else stem

    def _weigh_noun_stem(self, stem: str, suffixes: str, root: str | None) -> float:
        if root and stem.startswith(root) and _DERIVATIONAL_SUFFIXES.fullmatch(stem, len(root)):
            return 1000
        is_plural = suffixes.startswith(("lar", "ler")) and not stem.endswith(("maz", "mez"))
        if stem == root or (is_plural and self._lexicon.get_lemma(stem) == stem):
            return 10
        if len(stem) == _MIN_STEM_LENGTH:
            return 0
        if self._lexicon.get_lemma(stem) == stem:
            return 0.1
        if root and root != stem + suffixes:
            return 0
        if is_plural or (suffixes and _ABSTRACT_NOUN.fullmatch(stem)):
            return 100
        return 0.03 if self._lexicon.get_frequency(stem) else 0

    def _find_verbs(self, form: str, root: str | None) -> Iterator[Candidate]:
        for stem, suffixes in _split_suffixes(form, _VERB_SUFFIXES):
            if not form.startswith(stem) and stem[-1] in "pçk":
                # Of the final consonants of verb stems, only t is voiced before a vowel.
                continue
            frequency = self._get_verb_frequency(stem)
            if root and stem.startswith(root) and _VOICE_SUFFIXES.fullmatch(stem, len(root)):
                lemma_stem = self._remove_voice_suffixes(stem, root)
                weight = 10 * frequency or 0.5 * self._get_verb_frequency(lemma_stem)
            elif root:
                lemma_stem = stem
                weight = frequency * (10 if frequency > self._get_verb_frequency(root) > 0 else 0.1)
            else:
                lemma_stem = stem
                is_verb = bool(_UNAMBIGUOUS_VERB_SUFFIX.match(suffixes))
                weight = frequency or is_verb * UNLISTED_FREQUENCY / len(stem)
                if stem.endswith("ed"):
                    # A compound of etmek, such as hissetmek, voices its t before a vowel.
                    lemma_stem = f"{stem[:-1]}t"
            # A listed word that merely ends like an aorist, such as yer, is not one.
            if root == form and len(suffixes) == 1:
                continue
            if weight:
                yield Candidate(_form_infinitive(lemma_stem), "finite", weight * (1 if suffixes else 0.2))
        if root and not form.startswith(root) and self._get_verb_frequency(root):
            yield Candidate(_form_infinitive(root), "finite", self._get_verb_frequency(root) * 5)

    def _remove_voice_suffixes(self, stem: str, root: str) -> str:
        """Return `stem` without its passive suffix, or `root` unless that stem is a common verb."""
        active_stem = _PASSIVE_SUFFIX.sub("", stem)
        if stem != root and self._get_verb_frequency(active_stem):
            stem = active_stem
        frequency = self._get_verb_frequency(stem)
        # A reciprocal verb seldom keeps the meaning of its root.
        is_rare = frequency < _MIN_DERIVED_VERB_FREQUENCY and not (frequency and stem.endswith("ş"))
        return root if is_rare and self._get_verb_frequency(root) else stem

    def _get_frequency(self, form: str) -> float:
        return self._lexicon.get_frequency(form) + UNLISTED_FREQUENCY

    def _get_verb_frequency(self, stem: str) -> float:
        infinitive = _form_infinitive(stem)
        frequency = self._lexicon.get_frequency(infinitive)
        if not frequency and self._lexicon.get_lemma(infinitive) != stem:
            return 0.0
        return 5 * (frequency + UNLISTED_FREQUENCY)


def _split_suffixes(form: str, pattern: re.Pattern[str]) -> Iterator[tuple[str, str]]:
    """Yield each stem of `form`, in its dictionary spelling, that `pattern` can follow."""
    for index in range(_MIN_STEM_LENGTH, len(form) + 1):
        if not pattern.fullmatch(form, index):
            continue
        stem, suffixes = form[:index], form[index:]
        yield stem, suffixes
        if suffixes and stem[-1] in _DEVOICED_CONSONANTS:
            yield stem[:-1] + _DEVOICED_CONSONANTS[stem[-1]], suffixes
        if suffixes.startswith("yor"):
            yield from ((stem[:-1] + vowel, suffixes) for vowel in "ae")


def _form_infinitive(stem: str) -> str:
    return stem + ("mak" if _LAST_BACK_VOWEL.search(stem) else "mek")


def create_analyzer() -> Analyzer:
    """Load the Turkish analyzer."""
    return Tagger(_SYNTAX, _TurkishMorphology().find_candidates).analyze
