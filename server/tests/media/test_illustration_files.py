import io

import pytest
from PIL import Image

from tests.support.errors import get_error


@pytest.fixture
async def cover(client, publish_case):
    case = await publish_case()
    return (await client.get(f"/cases/{case.id}")).json()["coverIllustration"]


async def test_strokes_url_serves_stroke_data(client, cover):
    response = await client.get(cover["strokesUrl"])

    assert response.json() == {
        "width": 1600,
        "height": 400,
        "paths": [
            {"d": "m0 0l300 400", "color": "#E8E0D0", "strokeWidth": 1, "opacity": 1, "length": 500}
        ],
    }


@pytest.mark.parametrize(
    ("field", "size"), [("imageUrl", (1080, 270)), ("thumbnailUrl", (480, 120))]
)
async def test_image_is_webp_with_strokes_on_transparency(client, cover, field, size):
    response = await client.get(cover[field])

    image = Image.open(io.BytesIO(response.content))
    min_alpha, max_alpha = image.getchannel("A").getextrema()
    assert (response.headers["Content-Type"], image.size) == ("image/webp", size)
    assert min_alpha == 0 < max_alpha


async def test_image_is_cacheable_forever(client, cover):
    response = await client.get(cover["imageUrl"])

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_stored_image_is_not_rendered_again(publish_case, settings, cover):
    path = settings.media_directory / cover["imageUrl"].removeprefix("/media/")
    inode = path.stat().st_ino

    await publish_case()

    assert path.stat().st_ino == inode


@pytest.mark.usefixtures("cover")
@pytest.mark.parametrize("template", ["sources/{}", "illustrations/..%2Fsources%2F{}"])
async def test_uploaded_file_is_not_served(client, settings, template):
    source_path = next((settings.media_directory / "sources").iterdir())

    response = await client.get("/media/" + template.format(source_path.name))

    assert response.status_code == 404


@pytest.mark.parametrize("file_name", ["0123.json", "%00", "a" * 300])
async def test_unknown_file_is_not_found(client, file_name):
    response = await client.get(f"/media/illustrations/{file_name}")

    assert get_error(response) == (404, "not_found")
