"""The exception by which any stage stops the parse and asks the keeper."""

from collections.abc import Sequence

from shoalbook.assistant.vocabulary import load_table

QUESTION_TEMPLATES: dict[str, str] = load_table("questions.toml")
MAX_LISTED_CHOICES = 4


class ClarificationError(Exception):
    """`code` is a key of questions.toml. The message holds none of the keeper's words."""

    def __init__(self, code: str, **parameters: object) -> None:
        super().__init__(f"sentence needs clarification: {code}")
        self.code = code
        self.question = QUESTION_TEMPLATES[code].format(**parameters)


def format_choices(names: Sequence[str]) -> str:
    if len(names) > MAX_LISTED_CHOICES:
        return f"{', '.join(names[:MAX_LISTED_CHOICES])} or another"
    return f"{', '.join(names[:-1])} or {names[-1]}"
