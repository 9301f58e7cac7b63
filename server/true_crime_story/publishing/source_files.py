"""Lists the files of an uploaded directory or ZIP archive under their canonical paths."""

import re
import shutil
import unicodedata
import zipfile
import zlib
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path, PurePosixPath
from tempfile import TemporaryDirectory

from true_crime_story.language import Language
from true_crime_story.publishing import limits
from true_crime_story.publishing.problems import InvalidCaseError, Problem, raise_for_problems

# Maps a canonical path within the case, such as "en/01-no-answer.md", to a file on disk.
SourceFiles = Mapping[str, Path]

CASE_DIRECTORY_NAMES = {*Language, "illustrations", "audio"}
SYSTEM_FILE_NAMES = {"__macosx", "thumbs.db", "desktop.ini"}
TEXT_SUFFIXES = (".md", ".yaml")
ZIP_UTF8_FLAG = 0x800
NO_BREAK_SPACE = "\u00a0"
UNBROKEN_TEXT_PATTERN = re.compile(r"[^ \n]+")
# Between two ordinary spaces. Typography needs a few, as in a name with initials or a large number.
MAX_NO_BREAK_SPACE_COUNT = 5
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f\ufffe\uffff]")


@contextmanager
def open_source_files(path: Path) -> Iterator[SourceFiles]:
    """Yield the files of the directory or ZIP archive at `path`; they last until the exit."""
    if path.is_dir():
        yield _index_files(_list_directory(path))
        return
    with TemporaryDirectory() as output_directory:
        yield _index_files(_unpack_archive(path, Path(output_directory)))


def normalize_path(path: str) -> str:
    """Remove the differences between file systems: separator, letter case and Unicode form."""
    return unicodedata.normalize("NFC", path.replace("\\", "/")).lower()


def read_text(files: SourceFiles, path: str) -> str:
    try:
        text = files[path].read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        line = error.object.count(b"\n", 0, error.start) + 1
        message = "The file is not UTF-8 text. Save it with the UTF-8 encoding."
        raise InvalidCaseError(Problem(path, line, message)) from error
    if match := CONTROL_CHARACTER_PATTERN.search(text):
        line = text.count("\n", 0, match.start()) + 1
        message = (
            f"Remove the control character U+{ord(match[0]):04X}, "
            "and save the file as plain text with the UTF-8 encoding."
        )
        raise InvalidCaseError(Problem(path, line, message))
    return UNBROKEN_TEXT_PATTERN.sub(_restore_spaces, unicodedata.normalize("NFC", text))


def _restore_spaces(match: re.Match[str]) -> str:
    """Text pasted from a web page can have only no-break spaces, so that it could never wrap."""
    text = match[0]
    is_pasted = text.count(NO_BREAK_SPACE) > MAX_NO_BREAK_SPACE_COUNT
    return text.replace(NO_BREAK_SPACE, " ") if is_pasted else text


def _is_system_file(name: str) -> bool:
    return any(
        part in SYSTEM_FILE_NAMES or (part.startswith((".", "~$")) and part != "..")
        for part in PurePosixPath(normalize_path(name)).parts
    )


def _check_totals(path: Path, file_sizes: list[int]) -> None:
    if len(file_sizes) > limits.MAX_FILE_COUNT:
        message = f"There are {len(file_sizes)} files; the limit is {limits.MAX_FILE_COUNT}."
        raise InvalidCaseError(Problem(path.name, None, message))
    if sum(file_sizes) > limits.MAX_UNPACKED_SIZE:
        message = (
            f"The files total {limits.format_size(sum(file_sizes))}; "
            f"the limit is {limits.format_size(limits.MAX_UNPACKED_SIZE)}."
        )
        raise InvalidCaseError(Problem(path.name, None, message))


def _list_directory(directory: Path) -> list[tuple[str, Path]]:
    entries = [(path.relative_to(directory).as_posix(), path) for path in directory.rglob("*")]
    files = [(name, path) for name, path in entries if path.is_file() and not _is_system_file(name)]
    _check_totals(directory, [path.stat().st_size for _, path in files])
    return files


def _unpack_archive(archive_path: Path, output_directory: Path) -> list[tuple[str, Path]]:
    if archive_path.stat().st_size > limits.MAX_ARCHIVE_SIZE:
        message = f"The archive exceeds the limit of {limits.format_size(limits.MAX_ARCHIVE_SIZE)}."
        raise InvalidCaseError(Problem(archive_path.name, None, message))
    try:
        with zipfile.ZipFile(archive_path) as archive:
            members = [
                member
                for member in archive.infolist()
                if not member.filename.endswith(("/", "\\"))
                and not _is_system_file(member.filename)
            ]
            # zipfile never returns more than a member's declared size, so the totals are reliable.
            _check_totals(archive_path, [member.file_size for member in members])
            files = []
            for index, member in enumerate(members):
                # Output files are named by index, so no member name reaches the file system.
                output_path = output_directory / str(index)
                with archive.open(member) as source, output_path.open("wb") as output:
                    shutil.copyfileobj(source, output)
                files.append((_decode_member_name(member), output_path))
            return files
    except (zipfile.BadZipFile, zlib.error, EOFError, RuntimeError, ValueError) as error:
        message = (
            "The file cannot be read as a ZIP archive. Zip the folder again, without a password."
        )
        raise InvalidCaseError(Problem(archive_path.name, None, message)) from error


def _decode_member_name(member: zipfile.ZipInfo) -> str:
    if member.flag_bits & ZIP_UTF8_FLAG:
        return member.filename
    # macOS writes UTF-8 names without setting the flag; Windows writes its OEM code page.
    try:
        return member.filename.encode("cp437").decode()
    except UnicodeError:
        return member.filename


def _index_files(files: list[tuple[str, Path]]) -> SourceFiles:
    paths = _strip_wrapping_directories([PurePosixPath(normalize_path(name)) for name, _ in files])
    indexed_files: dict[str, Path] = {}
    problems = []
    for path, (name, file) in zip(paths, files, strict=True):
        canonical_path = str(path.with_suffix(".yaml") if path.suffix == ".yml" else path)
        if ".." in PurePosixPath(normalize_path(name)).parts:
            problems.append(Problem(name, None, "The path leads outside the case's directory."))
        elif canonical_path in indexed_files:
            problems.append(Problem(name, None, f"Another file is also named {canonical_path}."))
        indexed_files[canonical_path] = file
    raise_for_problems(problems)
    return dict(sorted(indexed_files.items()))


def _strip_wrapping_directories(paths: list[PurePosixPath]) -> list[PurePosixPath]:
    while paths and all(len(path.parts) > 1 for path in paths):
        top_names = {path.parts[0] for path in paths}
        if len(top_names) > 1 or top_names & CASE_DIRECTORY_NAMES:
            break
        paths = [PurePosixPath(*path.parts[1:]) for path in paths]
    return paths
