"""Compares two versions of a case's files."""

import difflib
import filecmp
from dataclasses import dataclass, field
from typing import Literal

from true_crime_story.publishing.source_files import TEXT_SUFFIXES, SourceFiles, read_text


@dataclass(frozen=True)
class LineChange:
    line: int
    old_text: str
    new_text: str


@dataclass(frozen=True)
class FileChange:
    path: str
    kind: Literal["removed", "changed", "added"]
    line_changes: list[LineChange] = field(default_factory=list)


def list_file_changes(old_files: SourceFiles, new_files: SourceFiles) -> list[FileChange]:
    """Both versions must be valid cases. Removals come first."""
    changes = [FileChange(path, "removed") for path in old_files if path not in new_files]
    for path in sorted(old_files.keys() & new_files.keys()):
        if path.endswith(TEXT_SUFFIXES):
            if line_changes := _diff_lines(read_text(old_files, path), read_text(new_files, path)):
                changes.append(FileChange(path, "changed", line_changes))
        elif not filecmp.cmp(old_files[path], new_files[path], shallow=False):
            changes.append(FileChange(path, "changed"))
    return changes + [FileChange(path, "added") for path in new_files if path not in old_files]


def _diff_lines(old_text: str, new_text: str) -> list[LineChange]:
    old_lines, new_lines = old_text.splitlines(), new_text.splitlines()
    opcodes = difflib.SequenceMatcher(a=old_lines, b=new_lines).get_opcodes()
    return [
        LineChange(
            line=new_start + 1,
            old_text="\n".join(old_lines[old_start:old_end]),
            new_text="\n".join(new_lines[new_start:new_end]),
        )
        for tag, old_start, old_end, new_start, new_end in opcodes
        if tag != "equal"
    ]
