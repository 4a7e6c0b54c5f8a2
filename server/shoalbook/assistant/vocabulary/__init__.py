"""Loads the vocabulary files of this directory."""

import re
import tomllib
from importlib.resources import files
from itertools import product
from typing import Any

ALTERNATIVES = re.compile(r"\{([^}]*)\}")


def load_table(file_name: str) -> dict[str, Any]:
    return tomllib.loads(files(__name__).joinpath(file_name).read_text(encoding="utf-8"))


def expand_phrases(pattern: str) -> list[str]:
    """Return every phrase of a pattern: `"{top|topped} off"` gives two."""
    choices = [
        part.split("|") if index % 2 else [part]
        for index, part in enumerate(ALTERNATIVES.split(pattern))
    ]
    return [" ".join("".join(parts).split()) for parts in product(*choices)]


def invert_table(table: dict[str, str]) -> dict[str, str]:
    return {phrase: key for key, pattern in table.items() for phrase in expand_phrases(pattern)}


def load_word_set(name: str) -> frozenset[str]:
    return frozenset(expand_phrases(WORD_TABLES["lists"][name]))


WORD_TABLES = load_table("words.toml")
PHRASE_TABLES: dict[str, dict[str, list[str]]] = load_table("actions.toml") | load_table(
    "grammar.toml"
)

REPLACEMENTS: dict[str, list[str]] = {
    word: replacement.split()
    for pattern, replacement in WORD_TABLES["replacements"].items()
    for word in expand_phrases(pattern)
}
NAME_KEYS = invert_table(WORD_TABLES["name_keys"])
IMPLIED_WORDS = {key: expand_phrases(words) for key, words in WORD_TABLES["implied_words"].items()}
UNIT_LABELS = invert_table(WORD_TABLES["units"])

CARDINALS: dict[str, int] = {
    word: value for value, word in enumerate(WORD_TABLES["numbers"]["cardinals"])
}
TENS: dict[str, int] = {
    word: 10 * value for value, word in enumerate(WORD_TABLES["numbers"]["tens"], 2)
}
ORDINALS: dict[str, int] = {
    word: value for value, word in enumerate(WORD_TABLES["numbers"]["ordinals"], 1)
}

CURRENCY_PREFIXES = load_word_set("currency_prefixes")
TIME_WORDS = load_word_set("time_words")
KNOWN_WORDS = load_word_set("known_words")
COMMON_MODIFIERS = load_word_set("common_modifiers")
VARIETY_WORDS = load_word_set("variety_words")
SPECIES_WORDS = load_word_set("species_words")
SUBSET_WORDS = load_word_set("subset_words")
REMARK_VERBS = load_word_set("remark_verbs")
FOREIGN_COMMANDS = load_word_set("foreign_commands")
IRREGULAR_PAST_VERBS = load_word_set("irregular_past_verbs")
