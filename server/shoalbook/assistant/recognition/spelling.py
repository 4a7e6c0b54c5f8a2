"""Rewrites typos, abbreviations and split or joined words to known words."""

from collections import defaultdict
from dataclasses import replace
from functools import cached_property
from itertools import pairwise

from rapidfuzz import process
from rapidfuzz.distance import OSA
from spellchecker import SpellChecker

from shoalbook.assistant.catalog import TANK_NOUN_KEYS, Catalog, get_name_key
from shoalbook.assistant.recognition.lexicon import PHRASES, UNITS, get_word_kind
from shoalbook.assistant.recognition.tokens import Token, create_number_token, normalize_word
from shoalbook.assistant.spans import Kind
from shoalbook.assistant.vocabulary import (
    CARDINALS,
    KNOWN_WORDS,
    NAME_KEYS,
    ORDINALS,
    SPECIES_WORDS,
    TENS,
    TIME_WORDS,
    VARIETY_WORDS,
)

ENGLISH_FREQUENCIES = SpellChecker().word_frequency.dictionary
# An English word below this corpus frequency may still be a misspelt name.
RARE_WORD_FREQUENCY = 300
COMMON_WORD_FREQUENCY = 50_000
VOCABULARY_WORDS = frozenset(
    {word for phrase in (*PHRASES, *UNITS) for word in phrase if word.isalpha()}
    | {*CARDINALS, *TENS, *ORDINALS, *TIME_WORDS}
)
CORRECTION_TARGETS = sorted(word for word in VOCABULARY_WORDS if len(word) > 2)
# Among equally close corrections, these kinds come first.
PREFERRED_KINDS = frozenset(
    {
        Kind.SELL,
        Kind.MOVE,
        Kind.SEX,
        Kind.EVENT,
        Kind.READING,
        Kind.REMIND,
        Kind.PHOTO,
        Kind.TANK_NOUN,
        Kind.SET,
        Kind.CARE,
        Kind.SEXING,
    }
)
# After a number, these letters are units or genders and never initials.
UNIT_LETTERS = frozenset("mfcxuwhp")
NUMBER_PREFIXES = frozenset({"ph", "wc", "x", "m", "f"})
SPELLED_ABBREVIATIONS = ("ph", "wc", "qt", "ob", "gh", "kh", "pm")
MIN_ABBREVIATION_LENGTH = 4
NICKNAMES = sorted(name + suffix for name in (*NAME_KEYS, *SPECIES_WORDS) for suffix in ("", "s"))


def is_english(word: str) -> bool:
    return word in ENGLISH_FREQUENCIES or word in KNOWN_WORDS


def is_subsequence(short: str, long: str) -> bool:
    remaining = iter(long)
    return all(letter in remaining for letter in short)


def is_slip(word: str, target: str) -> bool:
    """Return whether `word` is `target` with letters left out or transposed."""
    return is_subsequence(word, target) or sorted(word) == sorted(target)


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
                word = " ".join(normalize_word(previous.text + token.text))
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
        if following and following.value is not None and following.start == token.end:
            if letters not in NUMBER_PREFIXES and not (previous and previous.end == token.start):
                words = {left for left, right in self.tank_key_pairs if right == following.text}
        elif (
            previous
            and previous.value
            and previous.end == token.start
            and letters not in UNIT_LETTERS
        ):
            words = {right for left, right in self.tank_key_pairs if left == previous.text}
        matches = [
            word for word in words if word[0] == letters[0] and is_subsequence(letters, word)
        ]
        is_own_series = (
            letters != "t"
            and letters in self.catalog.tank_index.ids_by_key
            and token.start != (previous and previous.end)
        )
        return matches if len(matches) == 1 and not is_own_series else []

    def correct_word(self, token: Token) -> list[str]:
        word = token.text
        key = get_name_key(word)
        if self.catalog.has_name_key(key):
            return [word]
        if (
            len(word) == 3
            and word[2] == "s"
            and word[:2] in self.catalog.name_words
            and word not in VOCABULARY_WORDS
        ):
            return [word[:2]]
        source = self.prompt[token.start : token.end]
        is_known = word in VOCABULARY_WORDS or word in KNOWN_WORDS
        is_acronym = not is_known and (not is_english(word) or source.isupper()) and len(word) > 1
        if is_acronym or self.starts_with_name_word(word):
            expansions = self.expansions.get(word) or self.expansions.get(
                word.removesuffix("s"), set()
            )
            if len(expansions) == 1:
                return list(next(iter(expansions)))
        frequency = ENGLISH_FREQUENCIES.get(word, 0)
        is_fish_word = key in SPECIES_WORDS or key in VARIETY_WORDS
        if is_known or len(word) < 3:
            return [word]
        is_common = frequency > RARE_WORD_FREQUENCY
        may_abbreviate = not is_common or is_fish_word or (source.islower() and word.endswith("ie"))
        if may_abbreviate and (completion := self.complete_abbreviation(word)):
            return [completion]
        if is_common:
            return [word]
        is_proper_noun = source.istitle() and token.start > 0
        return (
            [word]
            if is_fish_word
            else self.find_closest(word, is_name_only=frequency > 0 or is_proper_noun)
        )

    def find_closest(self, word: str, is_name_only: bool) -> list[str]:
        max_distance = 1 if len(word) < 7 or is_name_only else 2
        targets = [] if is_name_only else CORRECTION_TARGETS
        if len(word) > (4 if is_name_only else 3):
            targets = self.name_targets + targets
        matches = process.extract(
            word, targets, scorer=OSA.distance, score_cutoff=max_distance, limit=None
        )
        # In a word of three letters, a wrong letter is too weak a clue.
        distances = {
            target: distance
            for target, distance, _ in matches
            if len(word) > 3 or is_slip(word, target)
        }
        if not distances:
            return [word] if is_name_only else self.split_joined_words(word)
        closest = [
            target for target, distance in distances.items() if distance == min(distances.values())
        ]
        meanings = {
            PHRASES[target,]
            for target in closest
            if get_word_kind(target) in (Kind.READING, Kind.SEX)
        }
        if len(meanings) > 1:
            # "nitrte" is as close to nitrite as to nitrate.
            return [word]
        best = min(closest, key=lambda target: (self.rank_correction(word, target), target))
        expansions = self.expansions.get(best)
        return list(min(expansions)) if expansions and best not in VOCABULARY_WORDS else [best]

    def rank_correction(self, word: str, target: str) -> tuple[bool, ...]:
        """Rank equally distant corrections; a lower tuple is better."""
        is_name = self.catalog.has_name_key(get_name_key(target))
        is_preferred = is_name or get_word_kind(target) in PREFERRED_KINDS
        is_common = ENGLISH_FREQUENCIES.get(target, 0) > COMMON_WORD_FREQUENCY
        return target[0] != word[0], not is_slip(word, target), not is_preferred, not is_common

    def split_joined_words(self, word: str) -> list[str]:
        for index in range(2, len(word) - 1):
            parts = [word[:index], word[index:]]
            if all(part in VOCABULARY_WORDS or part in self.catalog.name_words for part in parts):
                return parts
        return [word]

    def starts_with_name_word(self, word: str) -> bool:
        return len(word) > 5 and any(
            word[:length] in self.catalog.name_words for length in range(2, len(word))
        )

    def complete_abbreviation(self, word: str) -> str | None:
        """Return the only name word that starts like "hosp" or "julies"."""
        stem = (
            word.removesuffix("s").removesuffix("e")
            if word.endswith(("ie", "ies"))
            else word.removesuffix("s")
        )
        completions = [name for name in self.name_words if name.startswith(stem)]
        is_unique = len(set(map(get_name_key, completions))) == 1
        return completions[0] if is_unique and len(stem) >= MIN_ABBREVIATION_LENGTH else None
