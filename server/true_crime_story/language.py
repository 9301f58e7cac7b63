from enum import StrEnum


class Language(StrEnum):
    EN = "en"
    AR = "ar"
    DE = "de"
    JA = "ja"
    RU = "ru"

    @property
    def direction(self) -> str:
        """The value of HTML's `dir` attribute."""
        return "rtl" if self is Language.AR else "ltr"
