"""gzip, in which the catalog holds chapters and case files and responses send them.

ISA-L is several times faster than zlib, for output about 4% larger. That matters because a
subscriber's case list is unique, so each request compresses it.
"""

from isal import igzip


def compress_json(body: bytes) -> bytes:
    return bytes(igzip.compress(body, compresslevel=2, mtime=0))


def decompress_json(gzip_body: bytes) -> bytes:
    return bytes(igzip.decompress(gzip_body))
