"""Finds the names of tanks, rooms and groups in a token sequence."""

from dataclasses import dataclass

from shoalbook.assistant.catalog import (
    TANK_NOUN_KEYS,
    Catalog,
    Keys,
    NameIndex,
    get_name_key,
    get_name_keys,
    is_code,
    is_number,
)
from shoalbook.assistant.recognition.lexicon import PHRASES, UNITS, get_word_kind, match_longest
from shoalbook.assistant.recognition.tokens import Token
from shoalbook.assistant.spans import VOLUME_UNITS, Kind, Span
from shoalbook.assistant.vocabulary import COMMON_MODIFIERS, TIME_WORDS

MAX_NAME_TOKENS = 12
SEPARATORS = frozenset("-/#.()&")
LOCATIVE_WORDS = frozenset({"in", "into", "to", "from", "on", "->", "of", "for"})
NON_VOCABULARY_KINDS = (Kind.WORD, Kind.TANK_NOUN, Kind.ROOM_NOUN)


@dataclass(frozen=True, slots=True)
class NameMatch:
    kind: Kind
    length: int
    ids: tuple[str, ...]
    related_ids: tuple[str, ...] = ()
    is_exact: bool = False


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
    required_keys = index.remove_optional_keys(keys)
    names = {
        tank_id: index.get_required_keys(tank_id)
        for tank_id in index.find_ids(required_keys or keys)
    }
    related_ids = {
        tank_id for tank_id, name in names.items() if is_partial_name(required_keys, name)
    }
    exact_ids = {
        tank_id for tank_id in related_ids if sorted(names[tank_id]) == sorted(required_keys)
    }
    if not related_ids or not (required_keys or exact_ids):
        return None
    best_ids = exact_ids or related_ids
    if not exact_ids and is_code(required_keys[-1]):
        endings = {
            tank_id
            for tank_id in best_ids
            if names[tank_id][-len(required_keys) :] == required_keys
        }
        best_ids = endings if endings and len(required_keys) > 1 else best_ids
    # "Tank 10" and "10 Gallon" differ only in optional keys.
    best_ids = best_ids & index.find_ids(keys) or best_ids
    return NameMatch(
        Kind.TANK,
        0,
        catalog.sort_tank_ids(best_ids),
        catalog.sort_tank_ids(related_ids),
        bool(exact_ids),
    )


class NameRecognizer:
    def __init__(self, tokens: list[Token], catalog: Catalog) -> None:
        self.tokens = tokens
        self.catalog = catalog
        self.words = [token.text for token in tokens]
        self.keys = get_name_keys(self.words)

    def find_names(self) -> dict[int, tuple[int, Span]]:
        """Return each name's token count and span by the index of its first token."""
        names: dict[int, tuple[int, Span]] = {}
        index = 0
        while index < len(self.tokens):
            phrase_length = self.get_phrase_length(index)
            match = self.select_match(index, phrase_length)
            if match is None:
                next_match = self.select_match(index + 1, 0) if phrase_length > 1 else None
                is_phrase_overlapped = next_match and next_match.length >= phrase_length
                index += 1 if is_phrase_overlapped else max(phrase_length, 1)
                continue
            end = index + match.length
            span = Span(
                match.kind,
                self.tokens[index].start,
                self.tokens[end - 1].end,
                " ".join(self.words[index:end]),
            )
            span.ids, span.related_ids = match.ids, match.related_ids
            span.label = "exact" if match.is_exact else "partial"
            names[index] = match.length, span
            index = end
        return names

    def get_word(self, index: int) -> str:
        return self.words[index] if 0 <= index < len(self.words) else ""

    def get_key(self, index: int) -> str:
        return get_name_key(self.get_word(index))

    def get_phrase_length(self, index: int) -> int:
        phrase = match_longest(PHRASES, self.words, index)
        return phrase[0] if phrase and phrase[1][0] not in NON_VOCABULARY_KINDS else 0

    def follows_locative(self, index: int) -> bool:
        index -= 2 if self.get_word(index - 1) in ("the", "my") else 1
        word = self.get_word(index)
        return self.get_word(index - 1) == "out" if word == "of" else word in LOCATIVE_WORDS

    def select_match(self, index: int, phrase_length: int) -> NameMatch | None:
        tank, room, group = self.match_tank(index), self.match_room(index), self.match_group(index)
        matches = [
            match for match in (room, group, tank) if match and match.length >= phrase_length
        ]
        if not matches:
            return None
        best = max(matches, key=lambda match: match.length)
        if tank is None or tank is best or tank.length < best.length:
            return best
        if (
            tank.is_exact
            and self.follows_locative(index)
            and self.get_word(index - 1) not in ("for", "of")
        ):
            return tank
        if best is room and not room.is_exact:
            return tank
        return NameMatch(best.kind, best.length, best.ids, tank.ids, best.is_exact)

    def collect_windows(self, start: int, index: NameIndex) -> list[tuple[int, Keys]]:
        """Return the end and keys of each run from `start` that one name holds, longest first."""
        windows: list[tuple[int, Keys]] = []
        keys: list[str] = []
        if self.get_word(start) in ("the", "no") or self.get_word(start) in SEPARATORS - {"#"}:
            return windows
        for position in range(start, min(start + MAX_NAME_TOKENS, len(self.keys))):
            key = "and" if self.keys[position] == "&" else self.keys[position]
            if key in SEPARATORS:
                is_abbreviation = self.get_word(position - 1) == "no" or self.is_attached(
                    position + 1
                )
                if key == "." and not is_abbreviation:
                    break
                continue
            is_repeated_noun = key in TANK_NOUN_KEYS and key in keys
            keys.append(key)
            required_keys = index.remove_optional_keys(keys)
            if is_repeated_noun or (required_keys and not index.find_ids(required_keys)):
                break
            if key not in ("the", "no", "number", "and") and not self.is_measurement(position):
                windows.append((position + 1, tuple(keys)))
        return windows[::-1]

    def is_attached(self, position: int) -> bool:
        return (
            0 < position < len(self.tokens)
            and self.tokens[position - 1].end == self.tokens[position].start
        )

    def is_measurement(
        self,
        position: int,
    ) -> bool:
        """Return whether the number at `position` belongs to a unit that follows it."""
        unit = match_longest(UNITS, self.words, position + 1)
        if unit is None or self.tokens[position].value is None:
            return False
        if self.is_attached(position) and not self.is_attached(position + 1):
            return False
        is_prefix_of_amount = (
            self.tokens[position + 2 :]
            and self.is_attached(position + 2)
            and is_number(self.get_word(position + 2))
        )
        return unit[1] not in VOLUME_UNITS and not is_prefix_of_amount

    def match_tank(self, start: int) -> NameMatch | None:
        for end, keys in self.collect_windows(start, self.catalog.tank_index):
            is_noun_of_next_name = (
                keys[-1] in TANK_NOUN_KEYS
                and any(map(is_code, keys))
                and self.starts_tank_code(end - 1)
            )
            match = None if is_noun_of_next_name else rank_tanks(self.catalog, keys)
            if match and self.is_tank_mention(start, end, keys, match):
                return NameMatch(
                    Kind.TANK, end - start, match.ids, match.related_ids, match.is_exact
                )
        return None

    def starts_tank_code(self, position: int) -> bool:
        return any(
            len(keys) > 1 for _, keys in self.collect_windows(position, self.catalog.tank_index)
        )

    def is_tank_mention(self, start: int, end: int, keys: Keys, match: NameMatch) -> bool:
        index = self.catalog.tank_index
        required_keys = index.remove_optional_keys(keys)
        has_noun = bool(TANK_NOUN_KEYS.intersection(keys)) or self.words[start] in ("#", "number")
        previous_word = self.get_word(start - 1)
        if not required_keys:
            return has_noun
        if len(required_keys) == 1 and is_code(required_keys[0]):
            # "Tank 3" is not "Growout 3" in a fish room that numbers its tanks.
            is_numbered = any(
                len(name) == 2 and name[0] in TANK_NOUN_KEYS and is_code(name[1])
                for name in index.keys_by_id.values()
            )
            is_count = keys[-1] in TANK_NOUN_KEYS and (
                self.words[end - 1].endswith("s") or keys[0] == "a"
            )
            is_volume = "gallon" in keys or "liter" in keys
            is_ending = not is_numbered and is_number(required_keys[0])
            return (
                has_noun
                and not is_count
                and (match.is_exact or is_ending or is_volume or previous_word == "the")
            )
        if (
            keys[0] == "a"
            and not self.is_attached(start + 1)
            and not match.is_exact
            and not is_code(keys[1])
        ):
            return keys[1] in ("rack", "row", "shelf")
        if has_noun or any(map(is_code, required_keys)):
            is_quantity = is_number(keys[0]) and not match.is_exact and self.is_fish_word(keys[1])
            return not is_quantity
        is_located = self.follows_locative(start)
        words = self.words[start:end]
        if all(
            self.is_fish_word(key) or get_word_kind(word) not in NON_VOCABULARY_KINDS
            for key, word in zip(keys, words, strict=False)
        ):
            if all(key in self.catalog.group_index.ids_by_key for key in keys) and self.match_group(
                start
            ):
                return len(keys) == 1 or match.is_exact
            if match.is_exact and len(keys) > 1:
                return not is_number(previous_word) or is_located
            is_final = end == len(self.words) or get_word_kind(self.get_word(end)) is not Kind.WORD
            is_as_named = self.words[start] in self.catalog.name_words
            return (
                match.is_exact
                and is_located
                and is_final
                and is_as_named
                and not self.is_fish_word(self.get_key(end))
            )
        if len(keys) == 1 and (keys[0] in COMMON_MODIFIERS or keys[0] in TIME_WORDS):
            is_whole_name = any(len(index.keys_by_id[tank_id]) == 1 for tank_id in match.ids)
            is_noun_phrase = is_located and get_word_kind(self.get_word(end)) not in (
                Kind.WORD,
                Kind.EQUIPMENT,
            )
            is_noun_phrase |= is_located and end == len(self.words)
            return is_whole_name or (
                keys[0] not in ("water", "fish", *TIME_WORDS)
                and (is_noun_phrase or (match.is_exact and previous_word != "a"))
            )
        return True

    def is_fish_word(self, key: str) -> bool:
        return key in self.catalog.group_index.ids_by_key or get_word_kind(key) in (
            Kind.AGE,
            Kind.SEX,
            Kind.SET,
        )

    def match_room(self, start: int) -> NameMatch | None:
        index = self.catalog.room_index
        for end, keys in self.collect_windows(start, index):
            required_keys = index.remove_optional_keys(keys)
            ids = index.find_ids(required_keys)
            exact_ids = {
                room_id for room_id in ids if index.get_required_keys(room_id) == required_keys
            }
            is_common = all(
                is_code(key) or key in COMMON_MODIFIERS or get_word_kind(key) is not Kind.WORD
                for key in keys
            )
            is_whole_name = any(
                index.keys_by_id[room_id] in (keys, ("the", *keys)) for room_id in ids
            )
            if ids and (is_whole_name or not is_common or ("room" in keys and exact_ids)):
                return NameMatch(
                    Kind.ROOM, end - start, tuple(sorted(exact_ids or ids)), (), bool(exact_ids)
                )
        return None

    def match_group(self, start: int) -> NameMatch | None:
        index = self.catalog.group_index
        for end, keys in self.collect_windows(start, index):
            is_repeated = len(set(keys)) < len(keys)
            if not is_repeated and self.is_group_mention(start, end, keys):
                ids = index.find_ids(keys)
                is_exact = any(set(index.keys_by_id[group_id]) <= set(keys) for group_id in ids)
                return NameMatch(
                    Kind.GROUP, end - start, self.prefer_whole_names(ids, set(keys)), (), is_exact
                )
        return None

    def is_group_mention(self, start: int, end: int, keys: Keys) -> bool:
        for offset, key in enumerate(keys):
            # A number is part of a name only after its letter, as in "L046".
            if is_number(key) and not (offset and len(keys[offset - 1]) <= 2):
                return (
                    len(keys) == 1
                    and self.tokens[start].end - self.tokens[start].start > len(key)
                    and not self.tokens[start].is_spelled_number
                    and key.isdecimal()
                )
        if len(keys) > 1:
            return any(
                get_word_kind(key) is Kind.WORD and key not in ("sp", "x") for key in keys
            ) or all(len(key) > 2 for key in keys)
        word = self.words[start]
        if len(word) < 2 or get_word_kind(word) is not Kind.WORD:
            return False
        if keys[0] in COMMON_MODIFIERS or keys[0] in TIME_WORDS:
            is_counted = is_number(self.get_word(start - 1)) and keys[0] not in TIME_WORDS
            is_counted &= get_word_kind(self.get_word(end)) is not Kind.WORD or end == len(
                self.words
            )
            return (
                word != keys[0]
                or is_counted
                or get_word_kind(self.get_word(end)) in (Kind.SEX, Kind.AGE, Kind.SET)
                or self.get_word(end) == "ones"
            )
        return True

    def prefer_whole_names(self, ids: set[str], keys: set[str]) -> tuple[str, ...]:
        """Prefer "Neon Tetra" to "Black Neon Tetra", and the variant "Koi" to "Red Koi"."""
        groups = [group for group in self.catalog.context.groups if group.id in ids]
        get_keys = self.catalog.get_keys
        whole = [
            group for group in groups if len(keys) > 1 and set(get_keys(group.common_name)) == keys
        ]
        groups = whole or groups
        if len({group.common_name for group in groups}) == 1:
            whole = [
                group for group in groups if group.variant and set(get_keys(group.variant)) <= keys
            ]
        return tuple(group.id for group in whole or groups)
