"""Import limits. Each is well above what a real case needs; docs/case-format.md lists them."""

MEGABYTE = 1_000_000

MAX_ARCHIVE_SIZE = 500 * MEGABYTE
MAX_UNPACKED_SIZE = 1000 * MEGABYTE
MAX_FILE_COUNT = 2000
MAX_TEXT_FILE_SIZE = MEGABYTE // 2
MAX_SVG_FILE_SIZE = 2 * MEGABYTE
MAX_AUDIO_FILE_SIZE = 100 * MEGABYTE
MAX_CHAPTER_COUNT = 60
MAX_ILLUSTRATION_COUNT = 100
MAX_STROKE_COUNT = 20_000
MAX_SVG_ELEMENT_COUNT = 25_000
MAX_ASPECT_RATIO = 4


def format_size(byte_count: int) -> str:
    return f"{byte_count / MEGABYTE:.4g} MB"
