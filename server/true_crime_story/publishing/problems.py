"""Validation problems of a case's files, collected so that an editor sees all of them at once."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Problem:
    path: str
    line: int | None
    message: str

    def __str__(self) -> str:
        location = self.path if self.line is None else f"{self.path}:{self.line}"
        return f"{location}: {self.message}"


class InvalidCaseError(Exception):
    """The case was refused, and nothing was stored."""

    def __init__(self, *problems: Problem) -> None:
        self.problems = sorted(
            dict.fromkeys(problems), key=lambda problem: (problem.path, problem.line or 0)
        )
        super().__init__("\n".join(map(str, self.problems)))


def raise_for_problems(problems: list[Problem]) -> None:
    if problems:
        raise InvalidCaseError(*problems)
