from couplet.linguistics.frameworks import Framework
from couplet.quotas.schemas import Quota
from couplet.schemas import ApiModel


class GrammarItem(ApiModel):
    span: str
    """A substring of the sentence."""
    name: str
    level: str
    explanation: str


class GrammarResult(ApiModel):
    sentence: str
    """The whole sentence, which can extend beyond the requested cue."""
    lang: str
    framework: Framework
    items: list[GrammarItem]
    """Empty, and free of charge, if the sentence has no notable construction."""
    quota: Quota
