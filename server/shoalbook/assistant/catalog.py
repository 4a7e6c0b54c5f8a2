"""Indexes the rooms, tanks and groups of one request by the words of their names."""

from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from zoneinfo import ZoneInfo

from shoalbook.assistant.recognition.numbers import FIRST_WORDS, split_words
from shoalbook.assistant.schemas import AssistantContext, AssistantGroup
from shoalbook.assistant.vocabulary import IMPLIED_WORDS, NAME_KEYS, REPLACEMENTS

Keys = tuple[str, ...]

TANK_NOUN_KEYS = frozenset({"tank", "aquarium", "tk", "tnk"})
# A name matches with or without these.
OPTIONAL_TANK_KEYS = TANK_NOUN_KEYS | {"the", "number", "no", "gallon", "liter"}
OPTIONAL_ROOM_KEYS = frozenset({"the", "room"})
VOLUME_LETTERS = {"g": "gallon", "gals": "gallon", "l": "liter"}
TOKENIZED_WORDS = frozenset({*REPLACEMENTS, *FIRST_WORDS, *VOLUME_LETTERS})
FISH_COMPOUNDS = frozenset({"goldfish", "catfish", "crayfish", "clownfish"})


def get_name_key(word: str) -> str:
    """Return the form that a word shares with its plural and its nicknames."""
    if len(word) > 3:
        if word.endswith(("shes", "ches", "xes", "uses", "oes")):
            word = word[:-2].removesuffix("s")
        elif word.endswith("ies"):
            word = word[:-3] + "y"
        elif word.endswith("ie"):
            word = word[:-2] + "y"
        elif not word.endswith("ss"):
            word = word.removesuffix("s")
        if len(word) > 7 and word not in FISH_COMPOUNDS:
            word = word.removesuffix("fish")
    return NAME_KEYS.get(word, word)


def get_name_keys(words: list[str]) -> list[str]:
    return [
        VOLUME_LETTERS[word]
        if word in VOLUME_LETTERS
        and index
        and is_number(words[index - 1])
        and not is_number(following)
        else get_name_key(word)
        for index, (word, following) in enumerate(zip(words, [*words[1:], ""], strict=False))
    ]


def convert_plain_word(word: str) -> str:
    """Return the word's key, or an empty string if the word needs the tokenizer."""
    is_plain = word.isascii() and word.isalpha() and len(word) > 1
    return get_name_key(word) if is_plain and word not in TOKENIZED_WORDS else ""


def is_number(key: str) -> bool:
    return key[:1].isdigit() and key[-1].isdigit()


def is_code(key: str) -> bool:
    """Return whether the key is a number or a single letter, as in "A1" or "Tank B"."""
    return is_number(key) or (len(key) == 1 and key.isalpha())


class NameIndex:
    """An inverted index from a name's keys to record ids."""

    def __init__(self, keys_by_id: dict[str, Keys], optional_keys: frozenset[str]) -> None:
        self.keys_by_id = keys_by_id
        self.optional_keys = optional_keys
        self.ids_by_key: defaultdict[str, set[str]] = defaultdict(set)
        for record_id, keys in keys_by_id.items():
            for key in keys:
                self.ids_by_key[key].add(record_id)

    def remove_optional_keys(self, keys: Iterable[str]) -> Keys:
        return tuple(key for key in keys if key not in self.optional_keys)

    def get_required_keys(self, record_id: str) -> Keys:
        return self.remove_optional_keys(self.keys_by_id[record_id])

    def find_ids(self, keys: Iterable[str]) -> set[str]:
        """Return the ids of the records whose names hold every key."""
        id_sets = [self.ids_by_key.get(key, set()) for key in keys]
        return set.intersection(*id_sets) if id_sets else set()


class Catalog:
    def __init__(self, context: AssistantContext) -> None:
        self.context = context
        self.now = context.now.astimezone(ZoneInfo(context.time_zone))
        self.rooms = {room.id: room for room in context.rooms}
        self.tanks = {tank.id: tank for tank in context.tanks}
        self.groups = {group.id: group for group in context.groups}
        # The words of all names, and each name's word sequence, for spelling correction.
        self.name_words: set[str] = set()
        self.word_sequences: set[Keys] = set()
        # The caches belong to this request, so no name outlives it.
        self.keys_by_name: dict[str, Keys] = {}
        self.convert_plain_word = cache(convert_plain_word)

        room_keys = {room.id: self.get_keys(room.name) for room in context.rooms}
        tank_keys = {tank.id: self.get_keys(tank.name) for tank in context.tanks}
        group_keys = {group.id: self.get_group_keys(group) for group in context.groups}
        self.room_index = NameIndex(room_keys, OPTIONAL_ROOM_KEYS)
        self.tank_index = NameIndex(tank_keys, OPTIONAL_TANK_KEYS)
        self.group_index = NameIndex(group_keys, frozenset())
        group_ids_by_key = self.group_index.ids_by_key
        for key in IMPLIED_WORDS.keys() & group_ids_by_key.keys():
            for implied_key in IMPLIED_WORDS[key]:
                group_ids_by_key[implied_key] |= group_ids_by_key[key]

    def get_keys(self, name: str) -> Keys:
        if name not in self.keys_by_name:
            self.keys_by_name[name] = self.split_name(name)
        return self.keys_by_name[name]

    def split_name(self, name: str) -> Keys:
        # Most names are plain words, which are converted once each however often they occur.
        converted = [self.convert_plain_word(word) for word in name.lower().split()]
        if all(converted):
            words, keys = name.lower().split(), converted
        else:
            words = [word for word in split_words(name.replace("&", " and ")) if word[:1].isalnum()]
            keys = get_name_keys(words)
        self.name_words.update(words)
        self.word_sequences.add(tuple(words))
        return tuple(keys)

    def get_group_keys(self, group: AssistantGroup) -> Keys:
        return self.get_keys(group.variant) + self.get_keys(group.common_name)

    def has_name_key(self, key: str) -> bool:
        indexes = (self.tank_index, self.group_index, self.room_index)
        return any(key in index.ids_by_key for index in indexes)

    def get_room_tank_ids(self, room_ids: Iterable[str]) -> list[str]:
        room_id_set = set(room_ids)
        return [tank.id for tank in self.tanks.values() if tank.room_id in room_id_set]

    def sort_tank_ids(self, tank_ids: set[str]) -> tuple[str, ...]:
        return tuple(tank_id for tank_id in self.tanks if tank_id in tank_ids)

    def get_group_name(self, group_id: str) -> str:
        group = self.groups[group_id]
        return f"{group.variant} {group.common_name}".strip()
