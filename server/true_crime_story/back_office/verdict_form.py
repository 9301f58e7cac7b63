"""The verdict form's state, and the manifest text that saves it."""

import itertools
import re
from dataclasses import dataclass
from typing import Self

from starlette.datastructures import FormData

from true_crime_story.cases.models import Case
from true_crime_story.language import Language
from true_crime_story.publishing import limits
from true_crime_story.publishing.case_layout import MANIFEST_PATH, get_translation_path
from true_crime_story.publishing.source_files import SourceFiles, read_text
from true_crime_story.publishing.yaml_editing import set_top_level_value

MAX_KEY_WORD_COUNT = 4
KEY_WORD_PATTERN = re.compile(r"[a-z0-9]{1,15}")


@dataclass
class OptionRow:
    # Empty for an option that is not stored yet.
    key: str
    labels: dict[Language, str]


@dataclass
class VerdictForm:
    questions: dict[Language, str]
    options: list[OptionRow]

    @classmethod
    def from_case(cls, case: Case) -> Self:
        questions = {item.language: item.verdict_question or "" for item in case.translations}
        languages = _list_languages(case)
        form = cls(
            questions={language: questions[language] for language in languages},
            options=[
                OptionRow(
                    option.key,
                    {
                        language: option.labels_by_language.get(language, "")
                        for language in languages
                    },
                )
                for option in case.verdict_options
            ],
        )
        while len(form.options) < limits.MIN_VERDICT_OPTION_COUNT:
            form.add_option()
        return form

    @classmethod
    def from_fields(cls, case: Case, fields: FormData) -> Self:
        def read_translations(name: str) -> dict[Language, str]:
            return {
                language: " ".join(str(fields.get(f"{name}-{language}", "")).split())
                for language in _list_languages(case)
            }

        return cls(
            questions=read_translations("question"),
            options=[
                OptionRow(str(key), read_translations(f"label-{index}"))
                for index, key in enumerate(fields.getlist("key"))
            ],
        )

    def add_option(self) -> None:
        self.options.append(OptionRow("", dict.fromkeys(self.questions, "")))

    def apply_action(self, action: str) -> int:
        """Apply `add`, `up:N`, `down:N` or `remove:N`. Return the index of the option to focus."""
        if action == "add":
            self.add_option()
        for index, option in enumerate(self.options):
            if action == f"remove:{index}":
                del self.options[index]
                return max(index - 1, 0)
            if action in (f"up:{index}", f"down:{index}"):
                new_index = max(index - 1, 0) if action.startswith("up") else index + 1
                del self.options[index]
                self.options.insert(new_index, option)
                return new_index
        return len(self.options) - 1

    def find_errors(self) -> dict[str, str]:
        """Return messages by field name, for the rules that an editor meets in this form."""
        errors = {}
        if not self.questions[Language.EN]:
            errors["question-en"] = "Write the question in English."
        for index, option in enumerate(self.options):
            if not option.labels[Language.EN]:
                errors[f"label-{index}-en"] = "Write this option in English, or remove it."
        if len(self.options) < limits.MIN_VERDICT_OPTION_COUNT:
            errors["options"] = "Give readers at least two options."
        return errors

    def build_manifest_texts(self, case: Case, files: SourceFiles) -> dict[str, str]:
        options_by_key = dict(zip(self._list_keys(case), self.options, strict=True))
        manifest_text = read_text(files, MANIFEST_PATH)
        texts = {
            MANIFEST_PATH: set_top_level_value(manifest_text, "verdict_options", [*options_by_key])
        }
        for language, question in self.questions.items():
            labels = {key: option.labels[language] for key, option in options_by_key.items()}
            verdict = {
                "question": question or None,
                "options": {key: label for key, label in labels.items() if label},
            }
            path = get_translation_path(language)
            texts[path] = set_top_level_value(read_text(files, path), "verdict", verdict)
        return texts

    def _list_keys(self, case: Case) -> list[str]:
        # A new option must not take a removed one's key, which would give it that one's votes.
        used_keys = {option.key for option in case.verdict_options}
        used_keys.update(option.key for option in self.options)
        keys = []
        for option in self.options:
            keys.append(option.key or _generate_key(option.labels[Language.EN], used_keys))
            used_keys.update(keys)
        return keys


def _list_languages(case: Case) -> list[Language]:
    languages = {translation.language for translation in case.translations}
    return [language for language in Language if language in languages]


def _generate_key(label: str, used_keys: set[str]) -> str:
    stem = "-".join(KEY_WORD_PATTERN.findall(label.lower())[:MAX_KEY_WORD_COUNT]) or "option"
    candidates = itertools.chain([stem], (f"{stem}-{number}" for number in itertools.count(2)))
    return next(key for key in candidates if key not in used_keys)
