"""Finds the names of tanks, rooms and groups in a token sequence."""

from collections.abc import Callable
from dataclasses import replace
from itertools import pairwise

from shoalbook.assistant.catalog import Catalog, NameIndex, is_code, is_number
from shoalbook.assistant.recognition.lexicon import PHRASES, get_word_kind, match_longest
from shoalbook.assistant.recognition.tank_names import FISH_WORD_KINDS, NAME_WORD_KINDS, TankMatcher
from shoalbook.assistant.recognition.tokens import Token, create_span
from shoalbook.assistant.recognition.windows import NameMatch, TokenSequence, Window
from shoalbook.assistant.spans import Kind, Span
from shoalbook.assistant.vocabulary import COMMON_MODIFIERS, TIME_WORDS

MAX_CODE_PREFIX_LENGTH = 2

# A match, and the index of the first token after it.
Mention = tuple[NameMatch, int]


def prefer_whole_names(ids: set[str], keys: set[str], catalog: Catalog) -> tuple[str, ...]:
    """Prefer "Neon Tetra" to "Black Neon Tetra", and the variant "Koi" to "Red Koi"."""
    groups = [group for group in catalog.context.groups if group.id in ids]
    if len(keys) > 1:
        groups = [
            group for group in groups if set(catalog.get_keys(group.common_name)) == keys
        ] or groups
    if len({group.common_name for group in groups}) == 1:
        groups = [
            group
            for group in groups
            if group.variant and set(catalog.get_keys(group.variant)) <= keys
        ] or groups
    return tuple(group.id for group in groups)


class NameRecognizer:
    def __init__(self, tokens: list[Token], catalog: Catalog) -> None:
        self.sequence = TokenSequence(tokens)
        self.catalog = catalog
        self.tank_matcher = TankMatcher(self.sequence, catalog)

    def find_names(self) -> dict[int, tuple[int, Span]]:
        """Return each name's token count and span by the index of its first token."""
        names: dict[int, tuple[int, Span]] = {}
        tokens = self.sequence.tokens
        index = 0
        while index < len(tokens):
            phrase_end = index + self.get_phrase_length(index)
            mention = self.select_mention(index)
            if mention and mention[1] >= phrase_end:
                match, end = mention
                span = create_span(
                    match.kind, "exact" if match.is_exact else "partial", tokens[index:end]
                )
                span.ids, span.related_ids = match.ids, match.related_ids
                names[index] = end - index, span
                index = end
                continue
            # A name may start inside a vocabulary phrase only if it also ends after it.
            inner = self.select_mention(index + 1) if phrase_end > index + 1 else None
            index = index + 1 if inner and inner[1] > phrase_end else max(phrase_end, index + 1)
        return names

    def get_phrase_length(self, index: int) -> int:
        phrase = match_longest(PHRASES, self.sequence.words, index)
        return phrase[0] if phrase and phrase[1][0] not in NAME_WORD_KINDS else 0

    def find_longest(
        self, start: int, index: NameIndex, match_window: Callable[[Window], NameMatch | None]
    ) -> Mention | None:
        for window in self.sequence.find_windows(start, index):
            if match := match_window(window):
                return match, window.end
        return None

    def select_mention(self, start: int) -> Mention | None:
        """Return the longest name at `start`. Words that name a tank and more keep both senses."""
        room = self.find_longest(start, self.catalog.room_index, self.match_room)
        group = self.find_longest(start, self.catalog.group_index, self.match_group)
        tank = self.find_longest(start, self.catalog.tank_index, self.tank_matcher.match)
        best = max(filter(None, (room, group, tank)), key=lambda mention: mention[1], default=None)
        if best is None or tank is None or tank is best or tank[1] < best[1]:
            return best
        is_located_tank = tank[0].is_exact and self.sequence.follows_locative(start)
        if is_located_tank or (best is room and not best[0].is_exact):
            return tank
        return replace(best[0], related_ids=tank[0].ids), best[1]

    def match_room(self, window: Window) -> NameMatch | None:
        index, keys = self.catalog.room_index, window.keys
        required = index.remove_optional_keys(keys)
        ids = index.find_ids(required)
        exact_ids = {room_id for room_id in ids if index.get_required_keys(room_id) == required}
        if keys[0] == "room":
            ids = {room_id for room_id in ids if index.keys_by_id[room_id][0] == "room"}
        is_whole_name = any(index.keys_by_id[room_id] in (keys, ("the", *keys)) for room_id in ids)
        is_distinctive = any(
            not is_code(key) and key not in COMMON_MODIFIERS and get_word_kind(key) is Kind.WORD
            for key in keys
        )
        if ids and (is_whole_name or is_distinctive or ("room" in keys and exact_ids)):
            return NameMatch(Kind.ROOM, tuple(sorted(exact_ids or ids)), (), bool(exact_ids))
        return None

    def match_group(self, window: Window) -> NameMatch | None:
        index, keys = self.catalog.group_index, set(window.keys)
        if len(keys) < len(window.keys) or not self.is_group_mention(window):
            return None
        ids = index.find_ids(keys)
        is_exact = any(keys.issuperset(index.keys_by_id[group_id]) for group_id in ids)
        return NameMatch(Kind.GROUP, prefer_whole_names(ids, keys, self.catalog), (), is_exact)

    def is_group_mention(self, window: Window) -> bool:
        keys = window.keys
        for previous, key in pairwise(("no prefix", *keys)):
            # A number is part of a name only after its letter, as in "L046".
            if is_number(key) and len(previous) > MAX_CODE_PREFIX_LENGTH:
                return False
        if len(keys) > 1:
            return any(get_word_kind(key) is Kind.WORD for key in keys) or min(map(len, keys)) > 2
        if len(keys[0]) < 2 or not self.sequence.is_unlisted_word(window.start):
            return False
        return keys[0] not in COMMON_MODIFIERS | TIME_WORDS or self.is_used_as_noun(window)

    def is_used_as_noun(self, window: Window) -> bool:
        """Return whether a common word names fish: "the blues", "5 gold", "red males"."""
        sequence, key = self.sequence, window.keys[0]
        following = sequence.get_word(window.end)
        is_plural = sequence.words[window.start] != key
        is_counted = is_number(sequence.get_word(window.start - 1)) and key not in TIME_WORDS
        has_head = following == "ones" or get_word_kind(following) in FISH_WORD_KINDS
        return is_plural or has_head or (is_counted and not sequence.is_unlisted_word(window.end))
