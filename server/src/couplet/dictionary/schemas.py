from couplet.linguistics.tokens import PartOfSpeech
from couplet.schemas import ApiModel


class Sense(ApiModel):
    gloss: str
    gloss_lang: str
    """The learner's native language, or "en" for the English senses that follow it."""
    is_approximate: bool
    """Whether the gloss is another language's translation of the same English sense."""
    headword: str
    """The lemma, the tapped form if it has an entry of its own, or the word that either refers to."""
    pos: PartOfSpeech | None
    labels: list[str]
    """Usage labels in English, such as "archaic", "vulgar" or "slang"."""


class Recording(ApiModel):
    url: str
    """The path of an MP3 file on this server, which needs no token."""
    source_url: str
    """The file's page on Wikimedia Commons, which states its author and licence."""
    credit: str | None
    """The author and licence, known once any learner has played the recording."""


class Definition(ApiModel):
    lemma: str
    phonetic: str | None
    """The lemma in kana, pinyin, Korean romanization or IPA."""
    recording: Recording | None
    senses: list[Sense]
    """Most likely first."""


class Expression(Definition):
    """A dictionary expression that covers the selection, with its half-open token range."""

    token_start: int
    token_end: int
