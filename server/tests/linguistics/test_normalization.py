import subprocess
import sys

import pytest

from couplet.linguistics.normalization import normalize_key


@pytest.mark.parametrize(
    ("lang", "text", "expected"),
    [
        ("es", "Nin\u0303o", "niño"),
        ("fr", "Aujourd’hui", "aujourd'hui"),
        ("en", " ice\u00a0 cream ", "ice cream"),
        ("nl", "zieken\u00adhuis", "ziekenhuis"),
        ("tr", "IŞIK", "ışık"),
        ("tr", "İnsan", "insan"),
        ("ru", "Ещё молоко\u0301", "еще молоко"),
        ("ru", "чай", "чай"),
        ("ar", "أَكَـلَ", "اكل"),
        ("th", "น\u0e4d\u0e49\u0e32", "น้ำ"),
    ],
)
def test_spellings_of_one_word_share_a_key(lang, text, expected):
    assert normalize_key(text, lang) == expected


def test_german_keys_keep_their_case():
    assert normalize_key("Essen", "de") != normalize_key("essen", "de")


def test_importing_the_entry_points_loads_no_analyzer():
    script = (
        "import sys, couplet.linguistics.normalization, couplet.linguistics.analysis; print(*sys.modules)"
    )

    result = subprocess.run([sys.executable, "-c", script], capture_output=True, text=True, check=True)

    assert {"simplemma", "pymorphy3", "morfeusz2", "sudachipy", "kiwipiepy"}.isdisjoint(result.stdout.split())
