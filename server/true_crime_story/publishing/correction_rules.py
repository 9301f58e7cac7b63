"""What a correction may not change, because readers' records refer to it."""

from collections.abc import Iterator
from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from true_crime_story.cases.models import Case, VerdictOption
from true_crime_story.language import Language
from true_crime_story.publishing.case_layout import MANIFEST_PATH
from true_crime_story.publishing.case_parser import ParsedCase, ParsedChapter
from true_crime_story.publishing.problems import InvalidCaseError, Problem, raise_for_problems
from true_crime_story.publishing.scheduling import is_released
from true_crime_story.votes.models import Vote


def check_slug(parsed_case: ParsedCase, expected_slug: str | None) -> None:
    """Another slug would create or overwrite another case."""
    slug = parsed_case.manifest.slug
    if expected_slug not in (None, slug):
        message = f"slug: This is {slug}, but the case to change is {expected_slug}."
        raise InvalidCaseError(Problem(MANIFEST_PATH, None, message))


async def check_correction(
    session: AsyncSession, *, stored_case: Case, parsed_case: ParsedCase, now: datetime
) -> None:
    problems: list[Problem] = []
    if stored_case.release_at and not parsed_case.manifest.verdict_options:
        message = (
            "verdict_options: A case with a release date needs them. Download the case to get "
            "the options that were defined in the back office."
        )
        problems.append(Problem(MANIFEST_PATH, None, message))
    if is_released(stored_case, now):
        problems.extend(_find_chapter_problems(stored_case, parsed_case))
        problems.extend(await _find_option_problems(session, stored_case, parsed_case))
    raise_for_problems(problems)


async def _find_option_problems(
    session: AsyncSession, stored_case: Case, parsed_case: ParsedCase
) -> list[Problem]:
    removed_options = select(VerdictOption.key).where(
        VerdictOption.case_id == stored_case.id,
        VerdictOption.key.not_in(parsed_case.manifest.verdict_options),
    )
    # The lock waits for votes in flight and holds off new ones, so the next query sees them all.
    await session.execute(removed_options.with_for_update())
    has_votes = exists().where(Vote.option_id == VerdictOption.id)
    return [
        Problem(MANIFEST_PATH, None, f"The verdict option {key} has votes and cannot be removed.")
        for key in await session.scalars(removed_options.where(has_votes))
    ]


def _find_chapter_problems(stored_case: Case, parsed_case: ParsedCase) -> Iterator[Problem]:
    """Progress and highlights identify a chapter by its language and index."""
    for language in (translation.language for translation in stored_case.translations):
        names = [chapter.name for chapter in stored_case.chapters if chapter.language == language]
        if language in parsed_case.translations:
            chapters = parsed_case.translations[language].chapters
            yield from _find_chapter_order_problems(language, names, chapters)
        else:
            yield Problem(language, None, "A language cannot be removed from a released case.")


def _find_chapter_order_problems(
    language: Language, stored_names: list[str], chapters: list[ParsedChapter]
) -> Iterator[Problem]:
    if len(chapters) != len(stored_names):
        message = (
            f"The case was released with {len(stored_names)} chapters, and there are now "
            f"{len(chapters)}. Chapters cannot be added or removed after the release."
        )
        yield Problem(language, None, message)
        return
    for chapter, stored_name in zip(chapters, stored_names, strict=True):
        if chapter.name != stored_name and chapter.name in stored_names:
            message = (
                f"This was chapter {stored_names.index(chapter.name) + 1}. "
                "Chapters cannot be reordered after the release."
            )
            yield Problem(chapter.path, None, message)
