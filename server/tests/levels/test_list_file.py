import pytest

from couplet.errors import InvalidInputError
from couplet.levels.list_file import read_level_list


@pytest.mark.parametrize(
    "content",
    [
        b"lemma\tlevel\treading\nhouse\tA1\t\nmanor\tC1\t\n",
        b'\xef\xbb\xbfMy list;\r\nWord;Level\r\n"house"; a1 \r\n;\r\nmanor;C1\r\n',
        b"headword,pos,CEFR\nhouse,noun,A1\nmanor,noun,C1\n",
        "lemma\tlevel\r\nhouse\tA1\r\nmanor\tC1\r\n".encode("utf-16"),
    ],
)
def test_a_list_reads_the_same_however_a_spreadsheet_saved_it(content):
    assert read_level_list(content, "CEFR") == [("house", "A1"), ("manor", "C1")]


@pytest.mark.parametrize(
    ("framework", "label", "level"),
    [
        ("JLPT", "JLPT n5", "N5"),
        ("HSK", "HSK 3", "3"),
        ("HSK", "7-9", "7-9"),
        ("HSK", "8", "7-9"),
        ("TOPIK", "3-4", "3"),
    ],
)
def test_a_level_may_be_written_in_the_usual_ways(framework, label, level):
    assert read_level_list(f"word,level\nx,{label}\n".encode(), framework) == [("x", level)]


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"word,level\nhouse,A1\nmanor,N1\n", "Row 3: level 'N1' is not one of CEFR's levels"),
        (b"word,level\nhouse,\n", "Row 2: no value in a column named level"),
        (b"word,level\n,A1\n", "Row 2: the word must be"),
        (b"word,level\n", "no rows below its header"),
        (b"house,A1\n", "no header row"),
    ],
)
def test_an_invalid_list_is_refused_with_its_cause(content, message):
    with pytest.raises(InvalidInputError, match=message):
        read_level_list(content, "CEFR")
