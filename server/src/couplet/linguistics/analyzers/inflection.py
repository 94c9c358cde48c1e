"""The form in which a language declares its suffix rules."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field

from couplet.linguistics.analyzers.candidates import Tag


class SuffixRules:
    """Rewrites the end of a form; each key is a pattern, each value its space-separated results."""

    def __init__(self, rules: Mapping[str, str] | None = None) -> None:
        # Format strings are several times as fast as `re.Match.expand`.
        self._rules = [
            (re.compile(f"(?:{pattern})$"), re.sub(r"\\(\d)", r"{\1}", replacements).split(" "))
            for pattern, replacements in (rules or {}).items()
        ]

    def apply(self, form: str) -> list[str]:
        """Return every rewriting of `form`, in rule order."""
        return [
            form[: match.start()] + suffix.format(match.group(), *match.groups(""))
            for pattern, suffixes in self._rules
            if (match := pattern.search(form))
            for suffix in suffixes
        ]


@dataclass(frozen=True)
class Inflection:
    """The suffix rules of a language; the patterns are matched against a whole form."""

    verb_probes: SuffixRules
    """From an infinitive to forms that only a verb has."""
    verb_relatives: SuffixRules
    """From an ambiguous form to the infinitive or another form of the same verb."""
    verb_tags: Mapping[Tag, str]
    """The pattern of each kind of verb form other than the infinitive."""
    singulars: SuffixRules
    plurals: SuffixRules
    adjective_bases: SuffixRules
    """From a feminine or otherwise agreeing adjective to its dictionary form."""
    adjective_probes: SuffixRules
    """From an adjective to forms that only an adjective has."""
    adjective_pattern: str
    adverb_pattern: str
    participle_adjective_share: float
    """How often a participle is an adjective with a dictionary entry of its own."""
    enclitics: SuffixRules = field(default_factory=SuffixRules)
    """From a verb with attached pronouns to the verb alone."""
    paradigm_share: float = 0.3
    """How frequent an ambiguous verb form is, relative to all other forms of its verb."""
    infinitive_share: float = 0.5
    """How often a form that looks like an infinitive is one, beyond what its paradigm suggests."""
    is_infinitive_finite: bool = False
    """Whether the infinitive is also a form of the present tense."""
    has_feminine_nouns: bool = False
    """Whether a noun can look like a feminine adjective, as Spanish `política` does."""
    has_compounds: bool = False
    """Whether compounds are written as one word."""
