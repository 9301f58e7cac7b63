"""Reads a YAML file into a pydantic model and keeps the line of every value."""

import re
import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

import yaml
from pydantic import BaseModel, ValidationError

from true_crime_story.publishing.problems import InvalidCaseError, Problem, raise_for_problems

ModelT = TypeVar("ModelT", bound=BaseModel)
Location = tuple[str | int, ...]

NULL_SCALARS = {"", "~", "null"}
NUMBER_SIGN_PATTERN = re.compile(r" #\S")
SPACING_HINT = "Use ordinary spaces, not tabs or no-break spaces, to indent and after a colon."
QUOTING_HINT = 'Put a value in quotation marks if it contains ": " or starts with a symbol.'
NUMBER_HINT = "Write a number with a decimal point and no unit, such as 58.288 or -7.59."
URL_HINT = "Write a whole web address, such as https://example.com/report."
# The placeholders are the keys of the pydantic error's context.
MESSAGES_BY_ERROR_TYPE = {
    "missing": "A value is required.",
    "extra_forbidden": "This key is unknown. Check its spelling and indentation.",
    "string_type": f"Text is expected. {QUOTING_HINT}",
    "model_type": "Keys with values are expected.",
    "dict_type": "Keys with values are expected.",
    "list_type": "A list is expected. Start each entry on its own line, with a hyphen and a space.",
    "int_parsing": "Write a whole number, in the digits 0 to 9.",
    "float_parsing": NUMBER_HINT,
    "finite_number": NUMBER_HINT,
    "bool_parsing": "Write true or false.",
    "url_parsing": URL_HINT,
    "url_scheme": URL_HINT,
    "string_too_short": "A value is required.",
    "string_too_long": "The text is too long: the limit is {max_length} characters.",
    "too_long": "The list is too long: the limit is {max_length} entries.",
    "greater_than_equal": "The lowest possible value is {ge:g}.",
    "less_than_equal": "The highest possible value is {le:g}.",
    "string_pattern_mismatch": "Use only lower-case letters, digits and hyphens.",
}


@dataclass(frozen=True)
class YamlDocument(Generic[ModelT]):
    path: str
    content: ModelT
    lines: dict[Location, int]

    def create_problem(self, location: Location, message: str) -> Problem:
        return _create_problem(self.path, self.lines, location, message)


def parse_yaml_document(path: str, text: str, model: type[ModelT]) -> YamlDocument[ModelT]:
    converter = _NodeConverter(path, text)
    try:
        # Every scalar stays a string, so that `1900`, `1900-12-26` and `No` are read as typed.
        root = yaml.compose(text, Loader=yaml.BaseLoader)
        values = converter.convert_node(root, ()) if root else {}
    except yaml.MarkedYAMLError as error:
        line = error.problem_mark.line + 1 if error.problem_mark else None
        message = f"Invalid YAML: {error.problem}. {SPACING_HINT} {QUOTING_HINT}"
        raise InvalidCaseError(Problem(path, line, message)) from error

    try:
        content = model.model_validate(values)
    except ValidationError as error:
        problems = [
            _create_problem(path, converter.lines, details["loc"], _describe_error(details))
            for details in error.errors()
        ]
        raise InvalidCaseError(*converter.problems, *problems) from error
    raise_for_problems(converter.problems)
    return YamlDocument(path, content, converter.lines)


def _describe_error(details: Mapping[str, Any]) -> str:
    if message := MESSAGES_BY_ERROR_TYPE.get(details["type"]):
        return message.format_map(details.get("ctx", {}))
    return f"{details['msg'].removeprefix('Value error, ')}."


def _create_problem(
    path: str, lines: dict[Location, int], location: Location, message: str
) -> Problem:
    """Report at the line of `location`, or of its nearest ancestor if the value is absent."""
    ancestors = (location[:length] for length in range(len(location), 0, -1))
    line = next((lines[ancestor] for ancestor in ancestors if ancestor in lines), 1)
    name = ".".join(str(part + 1 if isinstance(part, int) else part) for part in location)
    return Problem(path, line, f"{name}: {message}" if name else message)


class _NodeConverter:
    def __init__(self, path: str, text: str) -> None:
        self.path = path
        self._text = text
        self.lines: dict[Location, int] = {}
        self.problems: list[Problem] = []
        self._visited_nodes: set[yaml.Node] = set()

    def convert_node(self, node: yaml.Node, location: Location) -> object:
        line = self.lines.setdefault(location, node.start_mark.line + 1)
        if isinstance(node, yaml.ScalarNode):
            return self._convert_scalar(node, line)
        # Nested aliases of collections expand exponentially.
        if node in self._visited_nodes:
            message = "An alias of a list or mapping is not supported. Write the value out."
            raise InvalidCaseError(Problem(self.path, line, message))
        self._visited_nodes.add(node)
        if isinstance(node, yaml.SequenceNode):
            return [
                self.convert_node(item, (*location, index)) for index, item in enumerate(node.value)
            ]
        return self._convert_mapping(node, location)

    def _convert_scalar(self, node: yaml.ScalarNode, line: int) -> str | None:
        text: str = node.value
        if node.style is None and text in NULL_SCALARS:
            return None
        # YAML would silently cut `Witness #5` to `Witness`.
        if node.style is None and NUMBER_SIGN_PATTERN.match(self._text, node.end_mark.index):
            message = "A # starts a comment. Put the value in quotation marks to keep it whole."
            self.problems.append(Problem(self.path, line, message))
        # An escape sequence in a quoted value can produce characters that PostgreSQL refuses.
        if any(char == "\0" or unicodedata.category(char) == "Cs" for char in text):
            message = "Replace the escape sequence with the character itself."
            raise InvalidCaseError(Problem(self.path, line, message))
        return text

    def _convert_mapping(self, node: yaml.Node, location: Location) -> dict[str, object]:
        values = {}
        for key_node, value_node in node.value:
            key = str(key_node.value) if isinstance(key_node, yaml.ScalarNode) else "?"
            line = key_node.start_mark.line + 1
            if key in values:
                self.problems.append(Problem(self.path, line, f"The key {key} appears twice."))
            self.lines[(*location, key)] = line
            values[key] = self.convert_node(value_node, (*location, key))
        return {key: value for key, value in values.items() if value is not None}
