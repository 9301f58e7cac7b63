import random

from tests.support.back_office import (
    confirm_upload,
    get_page_text,
    submit_form,
    upload_archive,
    upload_files,
)
from tests.support.case_files import (
    build_case_files,
    build_mp3,
    build_translation_files,
    replace_text,
)

CHAPTER_PATH = "en/02-the-search.md"
CLEAN_FILES = build_case_files()
CORRECTED_FILES = replace_text(CLEAN_FILES, CHAPTER_PATH, "the island", "the cliffs")
BROKEN_FILES = replace_text(CLEAN_FILES, "case.yaml", "year: 1900", "year:")


async def test_review_stores_no_case(editor):
    await upload_files(editor, CLEAN_FILES)

    assert (await editor.get("/editor/cases/dark-light")).status_code == 404


async def test_confirmed_upload_is_a_draft_in_the_editors_name(editor):
    page = await confirm_upload(editor, await upload_files(editor, CLEAN_FILES))

    assert "Release Draft" in get_page_text(page)
    assert "Uploaded case.zip 03 Mar 2030, 12:00 UTC · editor@example.com" in get_page_text(page)


async def test_upload_can_be_confirmed_on_another_process(editor, editor_on_second_app):
    review_page = await upload_files(editor, CLEAN_FILES)

    page = await confirm_upload(editor_on_second_app, review_page)

    assert (page.status_code, page.url.path) == (200, "/editor/cases/dark-light")


async def test_upload_page_links_to_an_unconfirmed_upload(editor):
    review_page = await upload_files(editor, CLEAN_FILES)

    page = await editor.get("/editor/uploads")

    assert f'href="{review_page.url.path}"' in page.text


async def test_upload_page_omits_an_expired_upload(editor, clock):
    review_page = await upload_files(editor, CLEAN_FILES)
    clock.advance(days=3)

    page = await editor.get("/editor/uploads")

    assert review_page.url.path not in page.text


async def test_second_confirmation_finds_the_upload_closed(editor):
    review_page = await upload_files(editor, CLEAN_FILES)
    await confirm_upload(editor, review_page)

    assert (await confirm_upload(editor, review_page)).status_code == 410


async def test_review_lists_all_problems_by_file_and_line(editor):
    files = {**BROKEN_FILES, CHAPTER_PATH: "# Title\n\n<b>Bold</b>\n"}

    text = get_page_text(await upload_files(editor, files))

    assert "case.yaml Fix here Line 2 year: A value is required." in text
    assert f"{CHAPTER_PATH} Fix here Line 3 HTML is not supported" in text


async def test_problem_can_be_fixed_in_the_browser(editor):
    review_page = await upload_files(editor, BROKEN_FILES)
    file_path = f"{review_page.url.path}/files/case.yaml"

    page = await submit_form(editor, file_path, text=CLEAN_FILES["case.yaml"])

    assert "No problems found" in get_page_text(page)


async def test_file_opens_with_only_its_own_problems(editor):
    review_page = await upload_files(editor, {**BROKEN_FILES, CHAPTER_PATH: "No title"})

    page = await editor.get(f"{review_page.url.path}/files/case.yaml")

    assert "1 problem in this file Line 2 year: A value is required." in get_page_text(page)


async def test_file_without_a_role_can_be_left_out(editor):
    review_page = await upload_files(editor, {**CLEAN_FILES, "notes.docx": b"PK"})

    page = await submit_form(editor, review_page, f"{review_page.url.path}/omit", path="notes.docx")

    assert "No problems found" in get_page_text(page)


async def test_review_shows_the_changed_lines(editor, case):
    text = get_page_text(await upload_files(editor, CORRECTED_FILES))

    assert f"{CHAPTER_PATH} Line 3 They searched the island. They searched the cliffs." in text


async def test_review_warns_of_removed_files(editor, publish_case):
    files = {**CLEAN_FILES, **build_translation_files("de", "Das Licht")}
    await publish_case(files=files, release_at=None)

    assert "removes 4 files" in get_page_text(await upload_files(editor, CLEAN_FILES))


async def test_review_reports_what_a_released_case_forbids(editor, case):
    page = await upload_files(editor, {**CLEAN_FILES, "en/04-more.md": "# More\n\nText.\n"})

    assert "Chapters cannot be added or removed after the release" in get_page_text(page)


async def test_case_that_changed_since_the_review_is_reviewed_again(editor, case, publish_case):
    review_page = await upload_files(editor, CORRECTED_FILES)
    await publish_case(files=replace_text(CLEAN_FILES, CHAPTER_PATH, "island", "shore"))

    page = await confirm_upload(editor, review_page)

    assert "Someone changed this case" in get_page_text(page)


async def test_archive_of_another_case_is_refused_for_the_chosen_one(editor, draft):
    page = await upload_files(editor, CLEAN_FILES, slug="draft")

    assert "This is dark-light, but the case to change is draft" in get_page_text(page)


async def test_one_language_is_added_to_the_chosen_case(editor, case, fetch_as_reader):
    files = build_translation_files("de", "Das Licht")

    await confirm_upload(editor, await upload_files(editor, files, case.slug))

    assert (await fetch_as_reader(f"/cases/{case.id}?lang=de"))["title"] == "Das Licht"


async def test_one_chapter_replaces_the_one_with_its_number(editor, case, fetch_as_reader):
    files = {"en/2 New name.md": "# New\n\nText.\n"}

    await confirm_upload(editor, await upload_files(editor, files, case.slug))

    chapters = (await fetch_as_reader(f"/cases/{case.id}"))["chapters"]
    assert [chapter["title"] for chapter in chapters] == ["No Answer", "New", "Theories"]


async def test_audio_alone_is_added_and_plays_in_the_preview(editor, draft):
    audio = build_mp3(2)

    await confirm_upload(editor, await upload_files(editor, {"audio/en/ada/1.MP3": audio}, "draft"))

    response = await editor.get("/editor/cases/draft/preview/en/chapters/1/audio/ada")
    assert response.content == audio


async def test_voice_directory_with_a_space_is_reported_by_its_name(editor, draft):
    page = await upload_files(editor, {"audio/en/Ada Smith/1.mp3": build_mp3(2)}, "draft")

    assert "1 problem to fix" in get_page_text(page)
    assert "audio/en/ada smith File Rename this folder" in get_page_text(page)


async def test_language_files_without_their_directory_are_refused(editor, case):
    files = build_translation_files("de", "Das Licht")
    top_level_files = {path.removeprefix("de/"): text for path, text in files.items()}

    page = await upload_files(editor, top_level_files, case.slug)

    assert "Put them in a folder named like de" in get_page_text(page)


async def test_partial_archive_needs_a_chosen_case(editor):
    page = await upload_files(editor, build_translation_files("de", "Das Licht"))

    assert "choose that case in the list" in get_page_text(page)


async def test_file_that_is_not_an_archive_is_refused_by_its_name(editor):
    page = await upload_archive(editor, b"Rar!")

    assert "case.zip : The file cannot be read as a ZIP archive" in get_page_text(page)


async def test_archive_may_exceed_the_size_of_other_forms(editor):
    content = random.Random(1).randbytes(3_000_000)

    page = await upload_files(editor, {**CLEAN_FILES, ".large": content})

    assert "No problems found" in get_page_text(page)


async def test_upload_past_the_size_limit_is_refused_unread(editor):
    headers = {"Content-Length": "600000000", "Content-Type": "multipart/form-data; boundary=b"}

    assert (await editor.post("/editor/uploads", headers=headers)).status_code == 413


async def test_discarding_deletes_the_files(editor, settings):
    review_page = await upload_files(editor, CLEAN_FILES)

    await submit_form(editor, review_page, f"{review_page.url.path}/discard")

    assert list(settings.media_directory.glob("uploads/*/*")) == []


async def test_next_upload_deletes_the_files_of_expired_ones(editor, settings, clock):
    await upload_files(editor, CLEAN_FILES)
    clock.advance(days=4)

    await upload_files(editor, CLEAN_FILES)

    assert len(list(settings.media_directory.glob("uploads/*/*"))) == 1


async def test_downloaded_case_uploads_without_a_change(editor, case):
    archive = await editor.get("/editor/cases/dark-light/download")

    page = await upload_archive(editor, archive.content)

    assert "These files are the same as the ones in the case" in get_page_text(page)


async def test_template_is_a_valid_case(editor):
    archive = await editor.get("/editor/template")

    assert "No problems found" in get_page_text(await upload_archive(editor, archive.content))
