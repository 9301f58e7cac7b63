"""gzip, in which the catalog holds chapters and case files and responses send them."""

from zlib_ng import gzip_ng

COMPRESSION_LEVEL = 6


def compress_json(body: bytes) -> bytes:
    # zlib-ng for speed: a subscriber's case list is unique, so each request compresses it.
    return bytes(gzip_ng.compress(body, COMPRESSION_LEVEL, mtime=0))


def decompress_json(gzip_body: bytes) -> bytes:
    return bytes(gzip_ng.decompress(gzip_body))
