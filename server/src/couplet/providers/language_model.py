from typing import Protocol


class LanguageModel(Protocol): ...
