"""Stores an illustration as stroke data and two raster images."""

import hashlib
import io
from xml.etree import ElementTree

import resvg_py
from PIL import Image

from true_crime_story.media.schemas import Illustration, StrokeData
from true_crime_story.media.storage import ILLUSTRATION_URL_PREFIX, MediaStorage

IMAGE_WIDTH = 1080
THUMBNAIL_WIDTH = 480
# Line art looks the same with this palette, at about half the size of lossy WebP with alpha.
PALETTE_SIZE = 32
# 80 bits cannot be guessed, and keep the compressed case list small.
HASH_LENGTH = 20


def save_illustration(
    storage: MediaStorage, strokes: StrokeData, *, alt: str, caption: str | None
) -> Illustration:
    """Render and write the files that are not stored yet."""
    strokes_json = strokes.model_dump_json().encode()
    content_hash = hashlib.sha256(strokes_json).hexdigest()[:HASH_LENGTH]
    strokes_name = f"{content_hash}.json"
    image_names = {
        width: f"{content_hash}-{width}.webp" for width in (IMAGE_WIDTH, THUMBNAIL_WIDTH)
    }

    if not storage.get_illustration_path(strokes_name).exists():
        storage.save_illustration_file(strokes_name, strokes_json)
    if not all(storage.get_illustration_path(name).exists() for name in image_names.values()):
        with _render_image(strokes) as image:
            for width, name in image_names.items():
                storage.save_illustration_file(name, _encode_image(image, width))

    return Illustration(
        strokes_url=f"{ILLUSTRATION_URL_PREFIX}/{strokes_name}",
        image_url=f"{ILLUSTRATION_URL_PREFIX}/{image_names[IMAGE_WIDTH]}",
        thumbnail_url=f"{ILLUSTRATION_URL_PREFIX}/{image_names[THUMBNAIL_WIDTH]}",
        width=strokes.width,
        height=strokes.height,
        alt=alt,
        caption=caption,
    )


def _render_image(strokes: StrokeData) -> Image.Image:
    # Rendered from the strokes, never from the upload: resvg reads local files that an SVG names.
    png = resvg_py.svg_to_bytes(_build_svg(strokes), width=IMAGE_WIDTH, skip_system_fonts=True)
    return Image.open(io.BytesIO(png))


def _encode_image(image: Image.Image, width: int) -> bytes:
    size = (width, round(image.height * width / image.width))
    quantized_image = image.resize(size, Image.Resampling.BOX).quantize(PALETTE_SIZE)
    output = io.BytesIO()
    # With `lossless`, `quality` is the effort: 25 halves the default's time for 6% more bytes.
    quantized_image.convert("RGBA").save(output, "WEBP", lossless=True, quality=25)
    return output.getvalue()


def _build_svg(strokes: StrokeData) -> str:
    root_attributes = {
        "xmlns": "http://www.w3.org/2000/svg",
        "viewBox": f"0 0 {strokes.width} {strokes.height}",
        "fill": "none",
        "stroke-linecap": "round",
        "stroke-linejoin": "round",
    }
    root = ElementTree.Element("svg", root_attributes)
    for path in strokes.paths:
        attributes = {
            "d": path.d,
            "stroke": path.color,
            "stroke-width": str(path.stroke_width),
            "stroke-opacity": str(path.opacity),
        }
        ElementTree.SubElement(root, "path", attributes)
    return ElementTree.tostring(root, encoding="unicode")
