"""Looks up vocabulary phrases and units in a token sequence."""

from collections.abc import Mapping
from typing import TypeVar

from shoalbook.assistant.recognition.numbers import split_words
from shoalbook.assistant.spans import Kind
from shoalbook.assistant.vocabulary import PHRASE_TABLES, UNIT_LABELS, expand_phrases

Entry = TypeVar("Entry")

PHRASES: dict[tuple[str, ...], tuple[Kind, str]] = {
    tuple(split_words(phrase)): (Kind(kind), label)
    for kind, table in PHRASE_TABLES.items()
    for label, patterns in table.items()
    for pattern in patterns
    for phrase in expand_phrases(pattern)
}
UNITS = {tuple(split_words(phrase) or [phrase]): label for phrase, label in UNIT_LABELS.items()}
MAX_PHRASE_LENGTH = max(map(len, PHRASES))


def match_longest(
    table: Mapping[tuple[str, ...], Entry], words: list[str], index: int
) -> tuple[int, Entry] | None:
    """Return the word count and the entry of the longest phrase that starts at `index`."""
    for length in range(min(MAX_PHRASE_LENGTH, len(words) - index), 0, -1):
        entry = table.get(tuple(words[index : index + length]))
        if entry is not None:
            return length, entry
    return None


def get_word_kind(word: str) -> Kind:
    return PHRASES.get((word,), (Kind.WORD, ""))[0]
