"""Finds the known word that a misspelt word stands for."""

from rapidfuzz import process
from rapidfuzz.distance import OSA
from spellchecker import SpellChecker

from shoalbook.assistant.catalog import Catalog, get_name_key
from shoalbook.assistant.recognition.lexicon import PHRASES, UNITS, get_word_kind
from shoalbook.assistant.spans import Kind
from shoalbook.assistant.vocabulary import CARDINALS, ORDINALS, TENS, TIME_WORDS

ENGLISH_FREQUENCIES = SpellChecker().word_frequency.dictionary
# An English word below this corpus frequency may still be a misspelt name.
RARE_WORD_FREQUENCY = 300
COMMON_WORD_FREQUENCY = 50_000
VOCABULARY_WORDS = frozenset(
    {word for phrase in (*PHRASES, *UNITS) for word in phrase if word.isalpha()}
    | {*CARDINALS, *TENS, *ORDINALS, *TIME_WORDS}
)
VOCABULARY_TARGETS = sorted(word for word in VOCABULARY_WORDS if len(word) > 2)
# Among equally close corrections, these kinds come first.
PREFERRED_KINDS = (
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
)
MIN_LENGTH_FOR_TWO_EDITS = 7


def is_subsequence(short: str, long: str) -> bool:
    remaining = iter(long)
    return all(letter in remaining for letter in short)


def is_slip(word: str, target: str) -> bool:
    """Return whether `word` is `target` with letters left out or transposed."""
    return is_subsequence(word, target) or sorted(word) == sorted(target)


def rank_correction(word: str, target: str, catalog: Catalog) -> tuple[bool, ...]:
    """Rank equally distant corrections; a lower tuple is better."""
    is_preferred = (
        catalog.has_name_key(get_name_key(target)) or get_word_kind(target) in PREFERRED_KINDS
    )
    is_common = ENGLISH_FREQUENCIES.get(target, 0) > COMMON_WORD_FREQUENCY
    return target[0] != word[0], not is_slip(word, target), not is_preferred, not is_common


def find_correction(
    word: str, targets: list[str], max_distance: int, catalog: Catalog
) -> str | None:
    """Return the closest target, unless there is none or the closest differ in meaning."""
    matches = process.extract(
        word, targets, scorer=OSA.distance, score_cutoff=max_distance, limit=None
    )
    # A wrong letter in three, or two wrong letters that include the first, is too weak a clue.
    distances = {
        target: distance
        for target, distance, _ in matches
        if (len(word) > 3 or is_slip(word, target)) and (distance == 1 or target[0] == word[0])
    }
    closest = sorted(target for target in distances if distances[target] == min(distances.values()))
    # "Nitrte" is as close to nitrite as to nitrate.
    meanings = {
        PHRASES[(target,)]
        for target in closest
        if get_word_kind(target) in (Kind.READING, Kind.SEX)
    }
    if not closest or len(meanings) > 1:
        return None
    return min(closest, key=lambda target: rank_correction(word, target, catalog))
