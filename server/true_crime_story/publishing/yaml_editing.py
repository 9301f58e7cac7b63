"""Changes one value of a valid YAML file and keeps the editor's other lines and comments."""

import math
import textwrap

import yaml


def set_top_level_value(text: str, key: str, value: object) -> str:
    root = yaml.compose(text, Loader=yaml.BaseLoader)
    if not isinstance(root, yaml.MappingNode):
        raise TypeError("text must hold a YAML mapping")
    entries = root.value
    lines = (text.removesuffix("\n") + "\n").splitlines(keepends=True)
    start_index = end_index = _find_end_line_index(entries[-1][1])
    for key_node, value_node in entries:
        if key_node.value == key:
            start_index, end_index = key_node.start_mark.line, _find_end_line_index(value_node)

    entry = yaml.safe_dump({key: value}, allow_unicode=True, sort_keys=False, width=math.inf)
    indentation = " " * entries[0][0].start_mark.column
    lines[start_index:end_index] = [textwrap.indent(entry, indentation)]
    return "".join(lines)


def _find_end_line_index(node: yaml.Node) -> int:
    # A block collection's own end mark lies past the comments that follow it.
    while isinstance(node, yaml.CollectionNode) and not node.flow_style:
        node = node.value[-1][1] if isinstance(node, yaml.MappingNode) else node.value[-1]
    end_line_index: int = node.end_mark.line + (1 if node.end_mark.column else 0)
    return end_line_index
