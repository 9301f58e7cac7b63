from enum import StrEnum


class Language(StrEnum):
    EN = "en"
    AR = "ar"
    DE = "de"
    JA = "ja"
    RU = "ru"
