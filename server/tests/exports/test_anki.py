"""Imports the exported package with Anki's own library."""

import html
import tempfile
from pathlib import Path
from uuid import UUID

import pytest
from anki.collection import Collection, ImportAnkiPackageRequest

from couplet.frames.files import build_frame_url, create_frame_path
from couplet.vocabulary.service import set_context_frame


@pytest.fixture
def collection(tmp_path):
    collection = Collection(str(tmp_path / "collection.anki2"))
    yield collection
    collection.close()


@pytest.fixture
def import_export(client, collection, tmp_path):
    """Return a function that imports a new export with Anki's defaults and returns all notes."""

    def run_import():
        path = tmp_path / "export.apkg"
        path.write_bytes(client.get("/exports/anki").raise_for_status().content)
        collection.import_anki_package(ImportAnkiPackageRequest(package_path=str(path)))
        return [collection.get_note(note_id) for note_id in collection.find_notes("")]

    return run_import


def test_a_word_becomes_a_card_with_its_sentence_meaning_and_note(save_word, edit_note, import_export):
    edit_note(save_word(), "like merchant")

    [note] = import_export()

    [card] = note.cards()
    assert "El <b>mercado</b> abre." in card.question()
    assert "market" not in card.question()
    assert all(text in card.answer() for text in (">market<", "The market opens.", "like merchant"))


def test_a_second_export_updates_the_note_and_keeps_its_schedule(
    save_word, edit_note, import_export, collection, clock
):
    saved_word = save_word()
    [original] = import_export()
    collection.sched.set_due_date(original.card_ids(), "30!")
    clock.advance(minutes=1)
    edit_note(saved_word, "edited later")

    [updated] = import_export()

    assert (updated.id, updated["Note"], updated.cards()[0].ivl) == (original.id, "edited later", 30)


def test_a_second_export_adds_only_the_new_word(save_word, import_export, clock):
    save_word("mercado")
    import_export()
    clock.advance(minutes=1)
    save_word("puente")

    assert sorted(note["Word"] for note in import_export()) == ["mercado", "puente"]


def test_each_language_has_its_own_deck(save_word, import_export, collection):
    save_word("pan", "es")
    save_word("pan", "pl")

    deck_names = {collection.decks.name(note.cards()[0].did) for note in import_export()}

    assert deck_names == {"Couplet::Spanish", "Couplet::Polish"}


def test_further_sentences_share_the_note(save_word, import_export, clock):
    save_word("banco", meaning="bank")
    clock.advance(minutes=1)
    save_word("banco", meaning="bench", cueIndex=1)

    [note] = import_export()

    assert note["Meaning"] == "bank"
    assert "bench" in note["Other sentences"]


def test_the_frame_is_imported_as_media(save_word, import_export, collection, settings, session, learner):
    context_id = UUID(save_word()["context"]["id"])
    frame_path = create_frame_path(settings, learner.user.id, "capture")
    frame_path.write_bytes(b"frame")
    set_context_frame(session, learner.user.id, context_id, build_frame_url(frame_path))
    session.commit()

    [note] = import_export()

    [name] = collection.media.files_in_str(note.mid, note["Frame"])
    assert Path(collection.media.dir(), name).read_bytes() == b"frame"


@pytest.mark.parametrize(
    "meaning",
    ["=1+1", "<img src=x onerror=alert(1)> & <b>", "[sound:a.mp3]", "[latex]x[/latex]", "{{Word}} {{c1::x}}"],
)
def test_markup_stays_text(save_word, import_export, meaning):
    save_word(meaning=meaning)

    [note] = import_export()

    [card] = note.cards()
    assert html.unescape(note["Meaning"]) == meaning
    assert f">{note['Meaning']}<" in card.answer()
    assert "<" not in note["Meaning"]
    assert card.answer_av_tags() == []


def test_a_field_separator_in_a_meaning_shifts_no_field(save_word, import_export):
    save_word(meaning="market\x1fstall")

    [note] = import_export()

    assert (note["Meaning"], note["Language"]) == ("market stall", "es")


def test_the_word_is_located_by_utf16_offsets(save_word, import_export):
    save_word("食べる", "ja", sentence="𠮷野家で😀食べる", surfaceStart=7, surfaceEnd=10)

    assert import_export()[0]["Sentence"] == "𠮷野家で😀<b>食べる</b>"


def test_an_export_without_words_imports(import_export):
    assert import_export() == []


def test_an_export_leaves_no_temporary_file(client, save_word, tmp_path, monkeypatch):
    save_word()
    temporary_directory = tmp_path / "temporary"
    temporary_directory.mkdir()
    monkeypatch.setattr(tempfile, "tempdir", str(temporary_directory))

    client.get("/exports/anki").raise_for_status()

    assert list(temporary_directory.iterdir()) == []
