import re

import pytest

from true_crime_story.language import Language

LEGAL_PATHS = ["/terms", "/privacy"]
TRANSLATED_LANGUAGES = [language for language in Language if language != Language.EN]


def list_tag_names(response):
    return re.findall(r"<(\w+)", response.text)


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("path", LEGAL_PATHS)
async def test_page_names_the_publisher_and_the_contact(client, settings, path, language):
    settings.publisher_name = "Example & Sons"
    settings.publisher_email = "help@example.com"

    page = (await client.get(f"{path}?lang={language}")).text

    assert "Example &amp; Sons" in page
    assert 'href="mailto:help@example.com"' in page


async def test_contact_defaults_to_the_mail_sender(client):
    assert "mailto:sign-in@example.com" in (await client.get("/privacy")).text


async def test_page_is_in_the_language_of_the_browser(client):
    page = (await client.get("/terms", headers={"Accept-Language": "ar-EG"})).text

    assert '<html lang="ar" dir="rtl">' in page
    assert "<h2>ما هو مجاني</h2>" in page


async def test_lang_parameter_overrides_the_browser(client):
    page = (await client.get("/privacy?lang=de", headers={"Accept-Language": "ja"})).text

    assert "<h2>Deine Rechte</h2>" in page


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
@pytest.mark.parametrize("path", LEGAL_PATHS)
async def test_translation_has_every_section_of_the_english_text(client, path, language):
    english_page = await client.get(path)

    translated_page = await client.get(f"{path}?lang={language}")

    assert list_tag_names(translated_page) == list_tag_names(english_page)


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("path", LEGAL_PATHS)
async def test_links_to_other_pages_keep_the_language(client, path, language):
    page = (await client.get(f"{path}?lang={language}")).text

    queries = re.findall(r'<a href="/[\w-]+([^"]*)"', page)

    assert set(queries) == {f"?lang={language}"}
