"""Converts a chapter's Markdown to blocks. All HTML is generated here; none is passed through."""

import html
import math
import posixpath
import re
from dataclasses import dataclass
from urllib.parse import unquote

from markdown_it import MarkdownIt
from markdown_it.tree import SyntaxTreeNode

from true_crime_story.cases.schemas import Block, BlockKind
from true_crime_story.language import Language
from true_crime_story.publishing.problems import Problem, raise_for_problems
from true_crime_story.publishing.source_files import normalize_path

# The disabled rules would misread prose: an indented paragraph as code, the line above `---` as a
# heading, and `[1]: text` as an invisible link definition. Tables are parsed to be refused.
MARKDOWN = MarkdownIt("commonmark").disable(["code", "lheading", "reference"]).enable("table")
NOTE_MARKER_PATTERN = re.compile(r"\A\[!NOTE\]\s*(?:<br>)?", re.IGNORECASE)
ALERT_MARKER_PATTERN = re.compile(r"\[!\w+\]")
MESSAGES_BY_UNPARSED_PATTERN = {
    re.compile(
        r"\A#+[\u00a0\u3000]"
    ): "Type an ordinary space after the #, not a no-break or wide one.",
    re.compile(r"\*\*[^*\s][^*]*\*\*"): (
        "The ** marks would show as text. Move spaces and punctuation outside them."
    ),
    re.compile(r"!\[[^\[\]]*\] ?\("): (
        'Write an illustration as ![Description](../illustrations/name.svg "Caption"), with no '
        "space in the name and no straight quotation mark inside the caption."
    ),
}
TAG_PATTERN = re.compile(r"</?(?:em|strong)>")
UNSUPPORTED_SYNTAX_NAMES = {
    "html_block": "HTML",
    "html_inline": "HTML",
    "fence": "Code",
    "code_inline": "Code",
    "link": "A link",
    "table": "A table",
    "image": "An illustration inside other text",
}
WORDS_PER_MINUTE = 220
JAPANESE_CHARACTERS_PER_MINUTE = 500


@dataclass(frozen=True)
class IllustrationReference:
    path: str
    line: int
    alt: str
    caption: str | None


@dataclass(frozen=True)
class ChapterText:
    title: str
    blocks: list[Block]
    illustrations: list[IllustrationReference]
    text_length: int
    reading_minutes: int


def parse_chapter(path: str, markdown: str, language: Language) -> ChapterText:
    parser = _ChapterParser(path, language)
    nodes = SyntaxTreeNode(MARKDOWN.parse(markdown)).children
    title = ""
    if nodes and nodes[0].type == "heading" and nodes[0].tag == "h1":
        title = _convert_to_text(parser.render_inline(nodes.pop(0)))
    if not title:
        parser.add_problem(1, "Start the chapter with its title, as in: # No Answer")
    for node in nodes:
        parser.add_node(node)
    text = "\n".join(block.text for block in parser.blocks)
    if not text.strip() and not parser.problems:
        parser.add_problem(1, "The chapter has no text.")
    raise_for_problems(parser.problems)
    return ChapterText(
        title=title,
        blocks=parser.blocks,
        illustrations=parser.illustrations,
        text_length=_count_utf16_units(text),
        reading_minutes=_estimate_reading_minutes(text, language),
    )


def _count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2


def _estimate_reading_minutes(text: str, language: Language) -> int:
    if language == Language.JA:
        return math.ceil(len(text) / JAPANESE_CHARACTERS_PER_MINUTE)
    return math.ceil(len(text.split()) / WORDS_PER_MINUTE)


def _convert_to_text(inline_html: str) -> str:
    return html.unescape(TAG_PATTERN.sub("", inline_html).replace("<br>", "\n"))


def _get_line(node: SyntaxTreeNode) -> int:
    return node.map[0] + 1 if node.map else 1


class _ChapterParser:
    def __init__(self, path: str, language: Language) -> None:
        self.blocks: list[Block] = []
        self.illustrations: list[IllustrationReference] = []
        self.problems: list[Problem] = []
        self._path = path
        # Japanese has no spaces between words, so a wrapped line must not add one.
        self._soft_break = "" if language == Language.JA else " "
        self._text_start = 0
        self._line = 1

    def add_problem(self, line: int, message: str) -> None:
        self.problems.append(Problem(self._path, line, message))

    def add_node(self, node: SyntaxTreeNode) -> None:
        match node.type:
            case "paragraph":
                self._add_paragraph(node)
            case "heading":
                self._add_block("heading", self.render_inline(node))
            case "blockquote":
                self._add_quote(node)
            case "bullet_list" | "ordered_list":
                self._add_list(node)
            case "hr":
                self._add_block("divider")
            case _:
                self._refuse_node(node, _get_line(node))

    def render_inline(self, block_node: SyntaxTreeNode) -> str:
        self._line = _get_line(block_node)
        inline_html = self._render_nodes(block_node.children[0].children)
        for pattern, message in MESSAGES_BY_UNPARSED_PATTERN.items():
            if pattern.search(inline_html):
                self.add_problem(_get_line(block_node), message)
        return inline_html.strip(" ")

    def _render_nodes(self, nodes: list[SyntaxTreeNode]) -> str:
        return "".join(self._render_node(node) for node in nodes)

    def _render_node(self, node: SyntaxTreeNode) -> str:
        match node.type:
            case "text" | "text_special":
                return html.escape(re.sub(r"[ \t\r\n]+", " ", node.content), quote=False)
            case "em" | "strong":
                return f"<{node.type}>{self._render_nodes(node.children)}</{node.type}>"
            case "softbreak" | "hardbreak":
                self._line += 1
                return self._soft_break if node.type == "softbreak" else "<br>"
            case _:
                self._refuse_node(node, self._line)
                return ""

    def _refuse_node(self, node: SyntaxTreeNode, line: int) -> None:
        name = UNSUPPORTED_SYNTAX_NAMES.get(node.type, "A nested list, heading or quotation")
        self.add_problem(line, f"{name} is not supported in a chapter.")

    def _add_block(
        self,
        kind: BlockKind,
        inline_html: str = "",
        *,
        list_marker: str | None = None,
        illustration_index: int | None = None,
    ) -> None:
        text = _convert_to_text(inline_html)
        self.blocks.append(
            Block(
                kind=kind,
                html=inline_html,
                text=text,
                text_start=self._text_start,
                list_marker=list_marker,
                illustration_index=illustration_index,
            )
        )
        self._text_start += _count_utf16_units(text) + len("\n")

    def _add_paragraph(self, node: SyntaxTreeNode) -> None:
        children = node.children[0].children
        if len(children) == 1 and children[0].type == "image":
            self._add_illustration(children[0], _get_line(node))
        elif inline_html := self.render_inline(node):
            self._add_block("paragraph", inline_html)

    def _add_illustration(self, image: SyntaxTreeNode, line: int) -> None:
        self._line = line
        alt = _convert_to_text(self._render_nodes(image.children)).strip()
        if not alt:
            self.add_problem(line, "Describe the illustration between the square brackets.")
        target = normalize_path(unquote(str(image.attrs["src"])))
        self._add_block("illustration", illustration_index=len(self.illustrations))
        self.illustrations.append(
            IllustrationReference(
                # All illustrations are in one directory, so the file name identifies one.
                path=f"illustrations/{posixpath.basename(target)}",
                line=line,
                alt=alt,
                caption=str(image.attrs.get("title", "")).strip() or None,
            )
        )

    def _render_paragraphs(self, container: SyntaxTreeNode) -> list[str]:
        paragraphs = []
        for child in container.children:
            if child.type == "paragraph":
                paragraphs.append(self.render_inline(child))
            else:
                self._refuse_node(child, _get_line(child))
        return paragraphs

    def _add_quote(self, node: SyntaxTreeNode) -> None:
        paragraphs = self._render_paragraphs(node)
        note_html, marker_count = NOTE_MARKER_PATTERN.subn("", "<br>".join(paragraphs))
        if marker_count and note_html:
            self._add_block("file_note", note_html)
        elif ALERT_MARKER_PATTERN.search("".join(paragraphs)):
            self.add_problem(
                _get_line(node), "Write a file note as > [!NOTE] with its text on the next line."
            )
        else:
            for paragraph in paragraphs:
                self._add_block("quote", paragraph)

    def _add_list(self, node: SyntaxTreeNode) -> None:
        first_number = int(node.attrs.get("start", 1))
        for number, item in enumerate(node.children, first_number):
            marker = f"{number}." if node.type == "ordered_list" else "•"
            item_html = "<br>".join(self._render_paragraphs(item))
            self._add_block("list_item", item_html, list_marker=marker)
