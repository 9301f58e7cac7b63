"""The image of a link preview: an opaque JPEG, since some messengers show no WebP or alpha."""

import io
from functools import lru_cache
from pathlib import Path

from PIL import Image, ImageOps

PREVIEW_WIDTH = 1200
PREVIEW_HEIGHT = 630
MARGIN = 24
BACKGROUND_COLOR = "#121212"
JPEG_QUALITY = 85


@lru_cache(maxsize=128)
def render_preview_image(cover_path: Path) -> bytes:
    """Center the cover, because messengers crop previews to a square. Its file never changes."""
    with Image.open(cover_path) as image:
        cover_size = (PREVIEW_WIDTH - 2 * MARGIN, PREVIEW_HEIGHT - 2 * MARGIN)
        cover = ImageOps.contain(image.convert("RGBA"), cover_size, Image.Resampling.LANCZOS)
    preview = Image.new("RGB", (PREVIEW_WIDTH, PREVIEW_HEIGHT), BACKGROUND_COLOR)
    position = ((PREVIEW_WIDTH - cover.width) // 2, (PREVIEW_HEIGHT - cover.height) // 2)
    preview.paste(cover, position, mask=cover)
    output = io.BytesIO()
    preview.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
