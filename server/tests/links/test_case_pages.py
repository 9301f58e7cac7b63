import io
import re
from html import unescape
from uuid import uuid4

from PIL import Image

from tests.support.case_files import build_case_files, build_translation_files
from tests.support.clock import WEEK_START
from true_crime_story.clock import WEEK
from true_crime_story.language import Language
from true_crime_story.links.localization import TEXTS


def get_preview_tag(response, name):
    return unescape(re.search(f'<meta property="og:{name}" content="([^"]*)">', response.text)[1])


async def test_page_is_in_the_language_of_the_visitor(client, publish_case):
    case = await publish_case(files=build_case_files() | build_translation_files("ar", "المنارة"))

    response = await client.get(f"/case/{case.id}", headers={"Accept-Language": "ar-EG"})

    assert '<html lang="ar" dir="rtl">' in response.text
    assert get_preview_tag(response, "title") == "المنارة"


async def test_missing_translation_shows_english_with_a_notice(client, case):
    response = await client.get(f"/case/{case.id}?lang=ar")

    assert TEXTS[Language.AR]["english_only"] in response.text
    assert 'lang="en" dir="ltr"' in response.text


async def test_title_stays_text(client, publish_case):
    title = 'A "><script>alert(1)</script>'
    case = await publish_case(files=build_case_files() | build_translation_files("de", title))

    response = await client.get(f"/case/{case.id}?lang=de")

    assert "<script>" not in response.text
    assert get_preview_tag(response, "title") == title


async def test_preview_image_is_a_jpeg_of_the_declared_size(client, case):
    page = await client.get(f"/case/{case.id}")
    image_path = get_preview_tag(page, "image").removeprefix("https://stories.example.com")

    image = Image.open(io.BytesIO((await client.get(image_path)).content))

    assert (image.format, image.size) == ("JPEG", (1200, 630))


async def test_page_links_to_the_configured_stores(client, case, settings):
    settings.app_store_url = "https://apps.apple.com/app/id1234"
    settings.android_package_name = "com.example.stories"

    page = (await client.get(f"/case/{case.id}")).text

    assert 'href="https://apps.apple.com/app/id1234"' in page
    assert 'href="https://play.google.com/store/apps/details?id=com.example.stories"' in page


async def test_unknown_scheduled_and_malformed_ids_give_the_same_page(client, publish_case):
    scheduled_case = await publish_case(release_at=WEEK_START + WEEK)
    case_ids = [uuid4(), scheduled_case.id, "malformed", "two/segments", "%00", ""]

    responses = [await client.get(f"/case/{case_id}") for case_id in case_ids]

    [(status_code, page)] = {(response.status_code, response.text) for response in responses}
    assert status_code == 404
    assert "Case not found" in page


async def test_scheduled_case_has_no_preview_image(client, publish_case):
    case = await publish_case(release_at=WEEK_START + WEEK)

    response = await client.get(f"/media/previews/{case.id}.jpg")

    assert response.status_code == 404


async def test_latest_redirects_to_the_newest_released_case(client, case, publish_case):
    await publish_case("older", release_at=WEEK_START - WEEK)
    await publish_case("scheduled", release_at=WEEK_START + WEEK)

    response = await client.get("/latest")

    assert response.headers["Location"] == f"/case/{case.id}?lang=en"


async def test_latest_is_not_found_before_the_first_release(client):
    assert (await client.get("/latest")).status_code == 404
