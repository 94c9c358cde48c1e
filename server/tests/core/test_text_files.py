import pytest

from couplet.errors import InvalidInputError
from couplet.text_files import TableRow, decode_text, read_table

EXPECTED_VALUES = [{"lemma": "año", "level": "A1"}, {"lemma": "sí, claro", "level": "A2"}]


@pytest.mark.parametrize(
    "content",
    [
        'lemma,level\naño,A1\n"sí, claro",A2\n'.encode(),
        "Lemma ; LEVEL\r\naño;A1\r\n;\r\nsí, claro;A2\r\n".encode("utf-8-sig"),
        "My list\n\nlemma\tlevel\naño\tA1\nsí, claro\tA2".encode("utf-16"),
    ],
    ids=["clean", "semicolons with BOM", "UTF-16 with a title"],
)
def test_spreadsheet_variants_give_the_same_rows(content):
    assert [row.values for row in read_table(content, ["lemma"])] == EXPECTED_VALUES


def test_row_number_counts_title_and_empty_rows():
    assert read_table(b"Title\nlemma\n\nsol\n", ["lemma"]) == [TableRow(4, {"lemma": "sol"})]


def test_missing_header_names_the_expected_column():
    with pytest.raises(InvalidInputError, match="column named lemma"):
        read_table(b"word,level\nsol,A1\n", ["lemma"])


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_short_text_with_emoji_is_decoded_exactly(encoding):
    assert decode_text("lemma\nsol 👨‍🔧 ✅".encode(encoding)) == "lemma\nsol 👨‍🔧 ✅"


def test_legacy_code_page_is_refused_with_the_remedy():
    with pytest.raises(InvalidInputError, match="save it as UTF-8"):
        decode_text("lemma\naño\n".encode("cp1252"))
