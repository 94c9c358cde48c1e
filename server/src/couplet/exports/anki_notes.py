"""The Anki note of a word."""

import html
import re
from collections.abc import Callable

import genanki

from couplet.exports.words import ExportedWord, build_video_url
from couplet.vocabulary.models import WordContext

FIELD_NAMES = (
    "Word",
    "Phonetic",
    "Meaning",
    "Sentence",
    "Translation",
    "Frame",
    "Source",
    "Note",
    "Other sentences",
    "Language",
)

# The MathJax classes keep a learner's \( and \[ as text.
FRONT_TEMPLATE = """<div class="tex2jax_ignore mathjax_ignore">
<div class="word" lang="{{Language}}" dir="auto">{{Word}}</div>
<div class="sentence" lang="{{Language}}" dir="auto">{{Sentence}}</div>
</div>"""

BACK_TEMPLATE = """{{FrontSide}}
<hr id="answer">
<div class="tex2jax_ignore mathjax_ignore">
<div class="detail">{{Phonetic}}</div>
<div class="meaning" dir="auto">{{Meaning}}</div>
<div dir="auto">{{Translation}}</div>
{{Frame}}
<div class="detail">{{Source}}</div>
<div dir="auto">{{Note}}</div>
{{Other sentences}}
</div>"""

STYLESHEET = """.card { font: 18px/1.5 sans-serif; text-align: center; }
.card div { margin: 8px 0; }
.card img { max-width: 100%; border-radius: 12px; }
.word { font-size: 36px; font-weight: 800; }
.sentence { font-size: 20px; }
.meaning { font-size: 22px; font-weight: 700; }
.detail { font-size: 14px; opacity: 0.75; }"""

# Anki updates notes only while the id, the fields and the templates of their model stay the same.
NOTE_MODEL = genanki.Model(
    1_749_302_816,
    "Couplet word",
    fields=[{"name": name} for name in FIELD_NAMES],
    templates=[{"name": "Recognition", "qfmt": FRONT_TEMPLATE, "afmt": BACK_TEMPLATE}],
    css=STYLESHEET,
)

# Includes U+001F, which separates the fields of a note.
CONTROL_CHARACTER = re.compile(r"[\x00-\x09\x0b-\x1f]")

# Anki reads [sound:...] and [latex] as markup, and {{c1::...}} as a cloze deletion.
ANKI_REPLACEMENTS = str.maketrans({"[": "&#91;", "{": "&#123;", "\n": "<br>"})

GetFrameName = Callable[[WordContext], str | None]


def escape_text(text: str | None) -> str:
    return html.escape(CONTROL_CHARACTER.sub(" ", text or "")).translate(ANKI_REPLACEMENTS)


def render_sentence(context: WordContext) -> str:
    """Return the sentence with its word in bold. The offsets count UTF-16 code units."""
    encoded = context.sentence.encode("utf-16-le")
    start, end = 2 * context.surface_start, 2 * context.surface_end
    before, surface, after = (
        escape_text(part.decode("utf-16-le", errors="replace"))
        for part in (encoded[:start], encoded[start:end], encoded[end:])
    )
    return f"{before}<b>{surface}</b>{after}" if surface else before + after


def render_frame(frame_name: str | None) -> str:
    return f'<img src="{html.escape(frame_name)}">' if frame_name else ""


def render_source(context: WordContext) -> str:
    return f'<a href="{html.escape(build_video_url(context))}">{escape_text(context.video_title)}</a>'


def render_other_context(context: WordContext, frame_name: str | None) -> str:
    parts = (
        render_sentence(context),
        escape_text(context.meaning),
        escape_text(context.sentence_translation),
        render_frame(frame_name),
        render_source(context),
    )
    return "<hr>" + "".join(f'<div dir="auto">{part}</div>' for part in parts if part)


def build_note(exported: ExportedWord, get_frame_name: GetFrameName, position: int) -> genanki.Note:
    """Return a note whose GUID depends on the word's id alone, so an import updates it in place."""
    word, contexts = exported.word, exported.contexts
    primary = next((context for context in contexts if context.meaning), contexts[0])
    other_contexts = [context for context in contexts if context is not primary]
    fields = [
        escape_text(word.lemma),
        escape_text(primary.phonetic),
        escape_text(primary.meaning),
        render_sentence(primary),
        escape_text(primary.sentence_translation),
        render_frame(get_frame_name(primary)),
        render_source(primary),
        escape_text(word.note),
        "".join(render_other_context(context, get_frame_name(context)) for context in other_contexts),
        word.language,
    ]
    guid = genanki.guid_for("couplet", word.id)
    return genanki.Note(NOTE_MODEL, fields, tags=["couplet"], guid=guid, due=position)
