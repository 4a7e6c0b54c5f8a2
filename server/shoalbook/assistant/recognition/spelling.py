"""Rewrites typos, abbreviations and split or joined words to known words."""

from collections import defaultdict
from dataclasses import replace
from functools import cached_property
from itertools import pairwise

from shoalbook.assistant.catalog import TANK_NOUN_KEYS, Catalog, get_name_key
from shoalbook.assistant.recognition.tokens import Token, create_number_token, normalize_word
from shoalbook.assistant.recognition.typos import (
    ENGLISH_FREQUENCIES,
    MIN_LENGTH_FOR_TWO_EDITS,
    RARE_WORD_FREQUENCY,
    VOCABULARY_TARGETS,
    VOCABULARY_WORDS,
    find_correction,
    is_subsequence,
)
from shoalbook.assistant.vocabulary import KNOWN_WORDS, NAME_KEYS, SPECIES_WORDS, VARIETY_WORDS

# After a number, these letters are units or genders and never initials.
UNIT_LETTERS = frozenset("mfcxuwhp")
NUMBER_PREFIXES = frozenset({"ph", "wc", "x", "m", "f"})
SPELLED_ABBREVIATIONS = ("ph", "wc", "qt", "ob", "gh", "kh", "pm")
MIN_ABBREVIATION_LENGTH = 4
NICKNAMES = sorted(name + suffix for name in (*NAME_KEYS, *SPECIES_WORDS) for suffix in ("", "s"))


class SpellingCorrector:
    def __init__(self, prompt: str, catalog: Catalog) -> None:
        self.prompt = prompt
        self.catalog = catalog
        self.name_words = sorted(word for word in catalog.name_words if word.isalpha())

    @cached_property
    def tank_key_pairs(self) -> set[tuple[str, str]]:
        names = self.catalog.tank_index.keys_by_id.values()
        return {pair for keys in names for pair in pairwise(keys)}

    @cached_property
    def name_targets(self) -> list[str]:
        """The words of names, with their plurals, nicknames and joined forms."""
        plurals = [word + "s" for word in self.name_words]
        plurals += [word[:-1] + "ies" for word in self.name_words if word.endswith("y")]
        nicknames = [word for word in NICKNAMES if self.catalog.has_name_key(get_name_key(word))]
        joined_words = [word for word in self.expansions if len(word) > 5]
        return [
            word
            for word in (*self.name_words, *plurals, *nicknames, *joined_words)
            if len(word) > 2
        ]

    @cached_property
    def expansions(self) -> dict[str, set[tuple[str, ...]]]:
        """Map joined words ("growout") and acronyms ("ebr") to the words of a name."""
        expansions: defaultdict[str, set[tuple[str, ...]]] = defaultdict(set)
        for words in self.catalog.word_sequences:
            for left, right in pairwise(words):
                if left.isalpha() and right.isalpha():
                    expansions[left + right].add((left, right))
        for keys in {*self.catalog.word_sequences, *self.catalog.group_index.keys_by_id.values()}:
            if len(keys) > 1 and "".join(keys).isalpha():
                expansions["".join(key[0] for key in keys)].add(keys)
        return expansions

    def correct_tokens(self, tokens: list[Token]) -> list[Token]:
        corrected: list[Token] = []
        for index, token in enumerate(tokens):
            previous = corrected[-1] if corrected else None
            if previous and self.is_tank_number_list(previous, token):
                corrected += self.split_at_comma(token)
            elif not token.text.isalpha():
                corrected.append(token)
            elif previous and self.is_split_word(previous.text, token.text):
                word = "".join(normalize_word(previous.text + token.text))
                corrected[-1] = Token(word, previous.start, token.end)
            else:
                following = tokens[index + 1] if index + 1 < len(tokens) else None
                words = self.expand_initial(previous, token, following) or self.correct_word(token)
                corrected.extend(replace(token, text=word) for word in words)
        return corrected

    def is_tank_number_list(self, previous: Token, token: Token) -> bool:
        """Return whether the comma of "growout 1,2" separates tanks and is no decimal mark."""
        first, comma, _ = self.prompt[token.start : token.end].partition(",")
        if not comma or token.value is None or token.value >= 1000:
            return False
        key = get_name_key(previous.text)
        return key in TANK_NOUN_KEYS or (key, first) in self.tank_key_pairs

    def split_at_comma(self, token: Token) -> list[Token]:
        comma = self.prompt.index(",", token.start)
        left, right = self.prompt[token.start : comma], self.prompt[comma + 1 : token.end]
        return [
            create_number_token(int(left), token.start, comma),
            Token(",", comma, comma + 1),
            create_number_token(int(right), comma + 1, token.end),
        ]

    def is_split_word(self, left: str, right: str) -> bool:
        joined = left + right
        if len(left) == len(right) == 1:
            # Dictation spells out "pH" and "QT".
            return joined in SPELLED_ABBREVIATIONS
        is_name_word = (
            joined in self.catalog.name_words or joined.removesuffix("s") in self.catalog.name_words
        )
        return left.isalpha() and len(left) > 1 and len(joined) > 5 and is_name_word

    def expand_initial(
        self, previous: Token | None, token: Token, following: Token | None
    ) -> list[str]:
        """Expand "t3" to "tank 3" and "40b" to "40 breeder", unless a name is written that way."""
        letters = token.text
        if len(letters) > 2:
            return []
        words: set[str] = set()
        if previous and previous.value and previous.end == token.start:
            if letters not in UNIT_LETTERS and not (
                following and following.value and following.start == token.end
            ):
                words = {right for left, right in self.tank_key_pairs if left == previous.text}
        elif following and following.value and following.start == token.end:
            is_own_series = letters != "t" and letters in self.catalog.tank_index.ids_by_key
            if letters not in NUMBER_PREFIXES and not is_own_series:
                words = {left for left, right in self.tank_key_pairs if right == following.text}
        matches = [
            word for word in words if word[0] == letters[0] and is_subsequence(letters, word)
        ]
        return matches if len(matches) == 1 else []

    def correct_word(self, token: Token) -> list[str]:
        word, source = token.text, self.prompt[token.start : token.end]
        if self.catalog.has_name_key(get_name_key(word)):
            return [word]
        if expansion := self.expand_word(word, source):
            return expansion
        if word in VOCABULARY_WORDS or word in KNOWN_WORDS or len(word) < 3:
            return [word]
        frequency = ENGLISH_FREQUENCIES.get(word, 0)
        is_common = frequency > RARE_WORD_FREQUENCY
        is_fish_word = get_name_key(word) in SPECIES_WORDS | VARIETY_WORDS
        may_abbreviate = not is_common or is_fish_word or (source.islower() and word.endswith("ie"))
        if may_abbreviate and (completion := self.complete_abbreviation(word)):
            return [completion]
        if is_common or is_fish_word:
            return [word]
        is_proper_noun = source.istitle() and token.start > 0
        return self.correct_name(word) if frequency or is_proper_noun else self.correct_typo(word)

    def expand_word(self, word: str, source: str) -> list[str]:
        """Return the words of a name that "growout", "ebr" or "OBs" stands for."""
        singular = word.removesuffix("s")
        is_known = word in VOCABULARY_WORDS or word in KNOWN_WORDS
        if not is_known and len(singular) == 2 and singular in self.catalog.name_words:
            return [singular]
        is_acronym = (
            not is_known and len(word) > 1 and (word not in ENGLISH_FREQUENCIES or source.isupper())
        )
        is_compound = len(word) > 5 and any(
            word[:length] in self.catalog.name_words for length in range(2, len(word))
        )
        if not is_acronym and not is_compound:
            return []
        expansions = self.expansions.get(word) or self.expansions.get(singular, set())
        return list(min(expansions)) if len(expansions) == 1 else []

    def complete_abbreviation(self, word: str) -> str | None:
        """Return the only name word that starts like "hosp" or "julies"."""
        stem = word.removesuffix("s")
        stem = stem[:-1] if stem.endswith("ie") else stem
        completions = [name for name in self.name_words if name.startswith(stem)]
        is_unique = len(set(map(get_name_key, completions))) == 1
        return completions[0] if is_unique and len(stem) >= MIN_ABBREVIATION_LENGTH else None

    def correct_name(self, word: str) -> list[str]:
        """Correct a rare or capitalised word, which may be right as it is, only to a name."""
        target = (
            find_correction(word, self.name_targets, 1, self.catalog) if len(word) > 4 else None
        )
        return self.split_target(target) if target else [word]

    def correct_typo(self, word: str) -> list[str]:
        targets = self.name_targets + VOCABULARY_TARGETS if len(word) > 3 else VOCABULARY_TARGETS
        max_distance = 1 if len(word) < MIN_LENGTH_FOR_TWO_EDITS else 2
        if target := find_correction(word, targets, max_distance, self.catalog):
            return self.split_target(target)
        for index in range(2, len(word) - 1):
            parts = [word[:index], word[index:]]
            if all(part in VOCABULARY_WORDS or part in self.catalog.name_words for part in parts):
                return parts
        return [word]

    def split_target(self, target: str) -> list[str]:
        expansions = self.expansions.get(target)
        return list(min(expansions)) if expansions and target not in VOCABULARY_WORDS else [target]
