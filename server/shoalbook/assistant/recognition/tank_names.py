"""Matches windows of tokens against the names of tanks."""

from shoalbook.assistant.catalog import (
    TANK_NOUN_KEYS,
    Catalog,
    Keys,
    get_name_key,
    is_code,
    is_number,
)
from shoalbook.assistant.recognition.lexicon import get_word_kind
from shoalbook.assistant.recognition.windows import NameMatch, TokenSequence, Window
from shoalbook.assistant.spans import Kind
from shoalbook.assistant.vocabulary import COMMON_MODIFIERS, TIME_WORDS

NAME_WORD_KINDS = (Kind.WORD, Kind.TANK_NOUN, Kind.ROOM_NOUN)
FISH_WORD_KINDS = (Kind.AGE, Kind.SEX, Kind.SET)


def is_partial_name(keys: Keys, name_keys: Keys) -> bool:
    """Return whether `keys` can stand for the name. Codes keep their order and their prefix."""
    if not any(map(is_code, keys)):
        return len(set(keys)) == len(keys)
    position = 0
    for index, key in enumerate(keys):
        if key not in name_keys[position:]:
            return len(keys) == 2 and keys == name_keys[::-1] and not all(map(is_code, keys))
        position = name_keys.index(key, position) + 1
        prefix = name_keys[position - 2] if position > 1 else ""
        if is_number(key) and is_code(prefix) and keys[index - 1 : index] != (prefix,):
            return False
    return True


def rank_tanks(catalog: Catalog, keys: Keys) -> NameMatch | None:
    """Match keys against tank names: whole names first, then name endings, then any part."""
    index = catalog.tank_index
    required = index.remove_optional_keys(keys)
    names = {
        tank_id: index.get_required_keys(tank_id) for tank_id in index.find_ids(required or keys)
    }
    related_ids = {tank_id for tank_id in names if is_partial_name(required, names[tank_id])}
    exact_ids = {tank_id for tank_id in related_ids if sorted(names[tank_id]) == sorted(required)}
    if not (related_ids if required else exact_ids):
        return None
    has_code_ending = len(required) > 1 and is_code(required[-1])
    ending_ids = {
        tank_id
        for tank_id in related_ids
        if has_code_ending and names[tank_id][-len(required) :] == required
    }
    best_ids = exact_ids or ending_ids or related_ids
    # "Tank 10" and "10 Gallon" differ only in optional keys.
    best_ids = best_ids & index.find_ids(keys) or best_ids
    return NameMatch(
        Kind.TANK,
        catalog.sort_tank_ids(best_ids),
        catalog.sort_tank_ids(related_ids),
        bool(exact_ids),
    )


class TankMatcher:
    def __init__(self, sequence: TokenSequence, catalog: Catalog) -> None:
        self.sequence = sequence
        self.catalog = catalog
        self.index = catalog.tank_index

    def match(self, window: Window) -> NameMatch | None:
        if self.ends_in_next_name(window):
            return None
        match = rank_tanks(self.catalog, window.keys)
        return match if match and self.is_mention(window, match) else None

    def ends_in_next_name(self, window: Window) -> bool:
        """Return whether the last word starts another name, as "tank" does in "A1 tank B"."""
        if window.keys[-1] not in TANK_NOUN_KEYS or not any(map(is_code, window.keys)):
            return False
        return any(
            len(other.keys) > 1 for other in self.sequence.find_windows(window.end - 1, self.index)
        )

    def has_noun(self, window: Window) -> bool:
        is_numbered = self.sequence.words[window.start] in ("#", "number")
        return is_numbered or not TANK_NOUN_KEYS.isdisjoint(window.keys)

    def is_fish_key(self, key: str) -> bool:
        return key in self.catalog.group_index.ids_by_key or get_word_kind(key) in FISH_WORD_KINDS

    def is_mention(self, window: Window, match: NameMatch) -> bool:
        """Return whether words that fit a tank's name are meant as that name."""
        keys = window.keys
        required = self.index.remove_optional_keys(keys)
        if not required:
            return self.has_noun(window)
        if len(required) == 1 and is_code(required[0]):
            return self.is_code_mention(window, match, required[0])
        is_article = keys[0] == "a" and not self.sequence.is_attached(window.start + 1)
        if is_article and not match.is_exact and not is_code(keys[1]):
            return keys[1] in ("rack", "row", "shelf")
        if self.has_noun(window) or any(map(is_code, required)):
            is_quantity = is_number(keys[0]) and self.is_fish_key(keys[1])
            return match.is_exact or not is_quantity
        words = self.sequence.words[window.start : window.end]
        if all(
            self.is_fish_key(get_name_key(word)) or get_word_kind(word) not in NAME_WORD_KINDS
            for word in words
        ):
            return self.is_keyword_mention(window, match)
        if len(keys) == 1 and keys[0] in COMMON_MODIFIERS | TIME_WORDS:
            return self.is_common_word_mention(window, match)
        return True

    def is_code_mention(self, window: Window, match: NameMatch, code: str) -> bool:
        """Accept "tank 3" and "the 75 tank". A bare code is left to tank_mentions.py."""
        keys, sequence = window.keys, self.sequence
        is_count = keys[-1] in TANK_NOUN_KEYS and (
            sequence.words[window.end - 1].endswith("s") or keys[0] == "a"
        )
        if is_count or not self.has_noun(window):
            return False
        if (
            match.is_exact
            or "gallon" in keys
            or "liter" in keys
            or sequence.get_word(window.start - 1) == "the"
        ):
            return True
        # "Tank 3" is not "Growout 3" in a fish room that numbers its tanks.
        names = self.index.keys_by_id.values()
        has_numbered_tanks = any(
            len(name) == 2 and name[0] in TANK_NOUN_KEYS and is_code(name[1]) for name in names
        )
        return is_number(code) and not has_numbered_tanks

    def is_keyword_mention(self, window: Window, match: NameMatch) -> bool:
        """Decide on a tank named after fish or a keyword: "Discus", "Guppy Fry", "Males"."""
        sequence, keys = self.sequence, window.keys
        if self.catalog.group_index.find_ids(keys):
            return len(keys) == 1 or match.is_exact
        is_located = sequence.follows_locative(window.start, "for")
        if len(keys) > 1:
            return match.is_exact and (
                is_located or not is_number(sequence.get_word(window.start - 1))
            )
        is_adjective = sequence.is_unlisted_word(window.end) or self.is_fish_key(
            get_name_key(sequence.get_word(window.end))
        )
        is_as_named = sequence.words[window.start] in self.catalog.name_words
        return match.is_exact and is_located and is_as_named and not is_adjective

    def is_common_word_mention(self, window: Window, match: NameMatch) -> bool:
        """Accept "in the long" for "20 Long", but not "a long day"."""
        sequence = self.sequence
        if any(len(self.index.keys_by_id[tank_id]) == 1 for tank_id in match.ids):
            return True
        if window.keys[0] in ("water", "fish", *TIME_WORDS):
            return False
        is_adjective = (
            sequence.is_unlisted_word(window.end)
            or get_word_kind(sequence.get_word(window.end)) is Kind.EQUIPMENT
        )
        is_noun = sequence.follows_locative(window.start, "of", "for") and not is_adjective
        return is_noun or (match.is_exact and sequence.get_word(window.start - 1) != "a")
