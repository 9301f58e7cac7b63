import pytest

from true_crime_story.language import Language
from true_crime_story.publishing.chapter_markdown import parse_chapter
from true_crime_story.publishing.problems import InvalidCaseError


def parse_body(body, language=Language.EN):
    return parse_chapter("en/01.md", f"# Title\n\n{body}", language)


def test_first_heading_is_the_title_and_not_a_block():
    chapter = parse_body("Text.")

    assert (chapter.title, [block.text for block in chapter.blocks]) == ("Title", ["Text."])


@pytest.mark.parametrize(
    ("markdown", "kind", "html", "text"),
    [
        ("A *b* **c**", "paragraph", "A <em>b</em> <strong>c</strong>", "A b c"),
        ("A  \nb", "paragraph", "A<br>b", "A\nb"),
        ("A\nb", "paragraph", "A b", "A b"),
        ("\tIndented", "paragraph", "Indented", "Indented"),
        ("1 < 2 & &lt;em&gt;", "paragraph", "1 &lt; 2 &amp; &lt;em&gt;", "1 < 2 & <em>"),
        ("[1]: Report", "paragraph", "[1]: Report", "[1]: Report"),
        ("## Part", "heading", "Part", "Part"),
        ("> Words", "quote", "Words", "Words"),
        ("> [!NOTE]\n> A *key*", "file_note", "A <em>key</em>", "A key"),
        ("> [!note]\n>\n> One\n>\n> Two", "file_note", "One<br>Two", "One\nTwo"),
    ],
)
def test_markdown_becomes_a_block(markdown, kind, html, text):
    [block] = parse_body(markdown).blocks

    assert (block.kind, block.html, block.text) == (kind, html, text)


def test_list_items_carry_their_markers():
    blocks = parse_body("- a\n\n---\n\n3. b\n4. c").blocks

    assert [block.list_marker for block in blocks] == ["•", None, "3.", "4."]


def test_wrapped_japanese_line_gains_no_space():
    [block] = parse_body("灯台は\n暗かった。", Language.JA).blocks

    assert block.text == "灯台は暗かった。"


def test_offsets_count_utf16_units_and_one_separator_per_block():
    chapter = parse_body("𠮷a\n\n![Alt](a.svg)\n\nbc")

    assert [block.text_start for block in chapter.blocks] == [0, 4, 5]
    assert chapter.text_length == 7


def test_illustration_reference_ignores_letter_case_and_url_encoding():
    [reference] = parse_body('Text.\n\n![Alt](../Illustrations/Mòr.SVG "Caption")').illustrations

    assert (reference.path, reference.caption) == ("illustrations/mòr.svg", "Caption")


def test_reading_time_of_japanese_counts_characters():
    assert parse_body("灯" * 1200, Language.JA).reading_minutes == 3


@pytest.mark.parametrize(
    ("markdown", "expected_problem"),
    [
        ("<script>alert(1)</script>", "en/01.md:3: HTML is not supported"),
        ("One\ntwo <img src=x onerror=y>", "en/01.md:4: HTML is not supported"),
        ("[a](https://example.com)", "en/01.md:3: A link is not supported"),
        ("a | b\n--|--\n1 | 2", "en/01.md:3: A table is not supported"),
        ("- a\n  - b", "en/01.md:4: A nested list"),
        ("Text ![Alt](a.svg)", "en/01.md:3: An illustration inside other text"),
        ("![Alt](west landing.svg)", "en/01.md:3: Write an illustration as"),
        ("![](a.svg)", "en/01.md:3: Describe the illustration"),
        ("> [!WARNING]\n> Text", "en/01.md:3: Write a file note as"),
        ("これは**「鍵」**です", "en/01.md:3: The ** marks would show as text"),
        ("##\u00a0Heading", "en/01.md:3: Type an ordinary space after the #"),
        ("", "en/01.md:1: The chapter has no text"),
    ],
)
def test_unsupported_markdown_is_refused_at_its_line(markdown, expected_problem):
    with pytest.raises(InvalidCaseError) as error:
        parse_body(markdown)

    assert str(error.value).startswith(expected_problem)


def test_chapter_without_a_title_is_refused():
    with pytest.raises(InvalidCaseError, match="Start the chapter with its title"):
        parse_chapter("en/01.md", "Text.", Language.EN)
