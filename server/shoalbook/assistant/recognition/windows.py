"""Finds the runs of tokens whose words all occur in one record's name."""

from dataclasses import dataclass

from shoalbook.assistant.catalog import TANK_NOUN_KEYS, Keys, NameIndex, get_name_keys, is_number
from shoalbook.assistant.recognition.lexicon import UNITS, get_word_kind, match_longest
from shoalbook.assistant.recognition.tokens import Token
from shoalbook.assistant.spans import VOLUME_UNITS, Kind

MAX_NAME_TOKENS = 12
SEPARATORS = frozenset("-/#.()")
LOCATIVE_WORDS = ("in", "into", "to", "from", "on", "->")
# A name may hold these, but a mention never ends in one.
NON_FINAL_KEYS = ("the", "no", "number", "and")


@dataclass(frozen=True, slots=True)
class NameMatch:
    kind: Kind
    ids: tuple[str, ...]
    related_ids: tuple[str, ...] = ()
    is_exact: bool = False


@dataclass(frozen=True, slots=True)
class Window:
    """The tokens from `start` up to `end`, and their keys without punctuation."""

    start: int
    end: int
    keys: Keys


class TokenSequence:
    """A sentence's tokens, with lookups that return an empty word outside the sentence."""

    def __init__(self, tokens: list[Token]) -> None:
        self.tokens = tokens
        self.words = [token.text for token in tokens]
        self.keys = get_name_keys(["and" if word == "&" else word for word in self.words])

    def get_word(self, index: int) -> str:
        return self.words[index] if 0 <= index < len(self.words) else ""

    def is_unlisted_word(self, index: int) -> bool:
        """Return whether there is a word at `index` that the vocabulary lacks."""
        word = self.get_word(index)
        return word.isalpha() and get_word_kind(word) is Kind.WORD

    def is_attached(self, index: int) -> bool:
        """Return whether no space precedes the token."""
        return (
            0 < index < len(self.tokens) and self.tokens[index - 1].end == self.tokens[index].start
        )

    def follows_locative(self, index: int, *further_words: str) -> bool:
        index -= 2 if self.get_word(index - 1) in ("the", "my") else 1
        word = self.get_word(index)
        return word in (*LOCATIVE_WORDS, *further_words) or (self.get_word(index - 1), word) == (
            "out",
            "of",
        )

    def is_measurement(self, index: int) -> bool:
        """Return whether the token is a number that belongs to the unit after it."""
        unit = match_longest(UNITS, self.words, index + 1)
        if unit is None or self.tokens[index].value is None or unit[1] in VOLUME_UNITS:
            return False
        if self.is_attached(index + 1):
            return True
        is_code_number = self.is_attached(index) or (
            self.keys[index - 1] in TANK_NOUN_KEYS and unit[1] == "other"
        )
        # In "A1 $12", the symbol starts the next value.
        is_prefix = self.is_attached(index + 2) and is_number(self.get_word(index + 2))
        return not (is_code_number or is_prefix or self.get_word(index + 2) == "before")

    def find_windows(self, start: int, index: NameIndex) -> list[Window]:
        """Return the windows from `start` that fit a name in the index, longest first."""
        windows: list[Window] = []
        keys: Keys = ()
        if self.get_word(start) in {"the", "no", *SEPARATORS} - {"#"}:
            return windows
        for position in range(start, min(start + MAX_NAME_TOKENS, len(self.keys))):
            key = self.keys[position]
            is_full_stop = (
                key == "."
                and self.get_word(position - 1) != "no"
                and not self.is_attached(position + 1)
            )
            if is_full_stop or (key in TANK_NOUN_KEYS and key in keys):
                break
            if key in SEPARATORS:
                continue
            keys += (key,)
            required_keys = index.remove_optional_keys(keys)
            if required_keys and not index.find_ids(required_keys):
                break
            if key not in NON_FINAL_KEYS and not self.is_measurement(position):
                windows.append(Window(start, position + 1, keys))
        return windows[::-1]
