import re

import pytest

from true_crime_story.language import Language
from true_crime_story.links.localization import TEXTS, select_language


@pytest.mark.parametrize(
    ("requested_language", "accept_language", "expected"),
    [
        (None, "", "en"),
        (None, "fr-FR,fr;q=0.9,de;q=0.8,en;q=0.7", "de"),
        (None, "en;q=0.5, JA-jp", "ja"),
        (None, "ru;q=0, *;q=x", "en"),
        ("ru", "de", "ru"),
        ("fr", "de", "de"),
    ],
)
def test_parameter_then_header_then_english_selects_the_language(
    requested_language, accept_language, expected
):
    language = select_language(
        requested_language=requested_language, accept_language=accept_language
    )

    assert language == expected


@pytest.mark.parametrize("language", Language)
def test_every_language_has_every_text_and_placeholder(language):
    def list_placeholders(texts):
        return {key: re.findall(r"{\w+}", text) for key, text in texts.items()}

    assert list_placeholders(TEXTS[language]) == list_placeholders(TEXTS[Language.EN])
