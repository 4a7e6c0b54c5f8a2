"""The typed span, which recognition produces and every later stage reads."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from datetime import date, datetime, time
from enum import StrEnum, auto
from itertools import pairwise, takewhile

from shoalbook.assistant.vocabulary import IRREGULAR_PAST_VERBS


class Kind(StrEnum):
    """The first block comes from recognisers. The rest are the tables of the vocabulary files."""

    BOUNDARY = auto()
    WORD = auto()
    NUMBER = auto()
    TIME = auto()
    TANK = auto()
    ROOM = auto()
    GROUP = auto()
    TEXT = auto()

    SELL = auto()
    BUY = auto()
    MOVE = auto()
    SEXING = auto()
    EVENT = auto()
    COUNTING = auto()
    WATER_CHANGE = auto()
    CARE = auto()
    EQUIPMENT = auto()
    REPLACE = auto()
    READING = auto()
    SETTING = auto()
    LIGHT_TYPE = auto()
    RENAME = auto()
    REMIND = auto()
    NOTE = auto()
    PHOTO = auto()
    PHOTO_ORDER = auto()
    ADD = auto()
    DELETE = auto()
    LOG = auto()
    UNSUPPORTED = auto()

    STOP = auto()
    COMMA = auto()
    CONJUNCTION = auto()
    PREPOSITION = auto()
    ARTICLE = auto()
    COPULA = auto()
    SPEAKER = auto()
    PRONOUN = auto()
    DITTO = auto()
    QUANTIFIER = auto()
    FRACTION = auto()
    SEX = auto()
    SET = auto()
    AGE = auto()
    RATE = auto()
    ROOM_NOUN = auto()
    TANK_NOUN = auto()
    POLITE = auto()
    NEGATION = auto()
    PLAN = auto()
    DOUBT = auto()
    CORRECTION = auto()
    INTERROGATIVE = auto()
    FILLER = auto()


DELIMITERS = frozenset({Kind.STOP, Kind.COMMA, Kind.CONJUNCTION, Kind.BOUNDARY})
NAMES = frozenset({Kind.TANK, Kind.ROOM, Kind.GROUP})
FISH_NOUNS = frozenset({Kind.GROUP, Kind.SEX, Kind.SET, Kind.AGE})
TEMPERATURE_UNITS = ("C", "F", "degrees")
VOLUME_UNITS = ("L", "USgal", "imperial_gallon")


@dataclass(frozen=True, slots=True)
class TimeValue:
    """What a time expression states. "Friday" has both a past and a future date."""

    past_date: date | None = None
    future_date: date | None = None
    instant: datetime | None = None
    clock: time | None = None
    is_clock_ambiguous: bool = False
    part_of_day: str = ""
    repeat_days: int = 0


@dataclass(eq=False, slots=True)
class Span:
    """A run of tokens. `text` is normalised, and `start` and `end` index the original sentence.

    A name's `ids` are its best matches, and are empty if it matches no record. `related_ids` are
    all tanks that a tank name fits in part, or the tanks that a group or room name also names.
    """

    kind: Kind
    start: int = 0
    end: int = 0
    text: str = ""
    label: str = ""
    value: float = 0
    is_spelled_number: bool = False
    ids: tuple[str, ...] = ()
    related_ids: tuple[str, ...] = ()
    time: TimeValue = TimeValue()
    left: "Span | None" = field(default=None, repr=False)
    right: "Span | None" = field(default=None, repr=False)

    @property
    def previous(self) -> "Span":
        return self.left or BOUNDARY

    @property
    def following(self) -> "Span":
        return self.right or BOUNDARY

    def matches(self, kind: Kind, *labels: str) -> bool:
        return self.kind is kind and (not labels or self.label in labels)

    def iterate_previous(self) -> Iterator["Span"]:
        span = self.left
        while span:
            yield span
            span = span.left

    def iterate_following(self) -> Iterator["Span"]:
        span = self.right
        while span:
            yield span
            span = span.right

    def find_previous(self, *skipped_kinds: Kind) -> "Span":
        return next(
            (span for span in self.iterate_previous() if span.kind not in skipped_kinds), BOUNDARY
        )

    def find_following(self, *skipped_kinds: Kind) -> "Span":
        return next(
            (span for span in self.iterate_following() if span.kind not in skipped_kinds), BOUNDARY
        )

    def get_preposition(self) -> str:
        """Return the label of the preposition that governs this span, or an empty string."""
        span = self.find_previous(Kind.ARTICLE, Kind.TANK_NOUN, Kind.FILLER, Kind.QUANTIFIER)
        if self.kind is Kind.TANK and span.kind in (Kind.ROOM, Kind.WORD, Kind.ADD):
            span = span.find_previous(Kind.ARTICLE)
        return span.label if span.kind is Kind.PREPOSITION else ""


BOUNDARY = Span(Kind.BOUNDARY)


def link_spans(spans: list[Span]) -> list[Span]:
    if spans:
        spans[0].left = spans[-1].right = None
    for left, right in pairwise(spans):
        left.right, right.left = right, left
    return spans


def select_spans(spans: Iterable[Span], kind: Kind, *labels: str) -> list[Span]:
    return [span for span in spans if span.matches(kind, *labels)]


def has_span(spans: Iterable[Span], kind: Kind, *labels: str) -> bool:
    return any(span.matches(kind, *labels) for span in spans)


def has_any_kind(spans: Iterable[Span], *kinds: Kind) -> bool:
    return any(span.kind in kinds for span in spans)


def is_past_tense(span: Span) -> bool:
    verb = span.text.partition(" ")[0]
    is_regular = (
        verb.endswith("ed")
        and not verb.endswith("eed")
        and span.kind not in (Kind.GROUP, Kind.TANK, Kind.SEX, Kind.LIGHT_TYPE, Kind.TIME)
    )
    return is_regular or verb in IRREGULAR_PAST_VERBS


def has_word(spans: Iterable[Span], *texts: str) -> bool:
    return any(span.text in texts for span in spans)


def has_past_tense(spans: Iterable[Span]) -> bool:
    return any(map(is_past_tense, spans))


def take_until(spans: Iterable[Span], *kinds: Kind) -> list[Span]:
    return list(takewhile(lambda span: span.kind not in kinds, spans))


def get_segment_after(span: Span) -> list[Span]:
    """Return the spans from `span` to the next delimiter, both excluded."""
    return take_until(span.iterate_following(), *DELIMITERS)


def get_segment_before(span: Span) -> list[Span]:
    """Return the spans from the last delimiter to `span`, both excluded."""
    return take_until(span.iterate_previous(), *DELIMITERS)[::-1]


def join_spans(first: Span, last: Span, kind: Kind, ids: tuple[str, ...] = ()) -> Span:
    """Return one name span for both. With no `ids`, the name matches no record."""
    text = first.text if first is last else f"{first.text} {last.text}"
    label = "exact" if ids else "unknown"
    return Span(kind, first.start, last.end, text, label, ids=ids, related_ids=ids)
