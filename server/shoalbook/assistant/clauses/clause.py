"""A clause: the spans of one action, and which of them a builder has consumed."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from enum import StrEnum, auto

from shoalbook.assistant.spans import Kind, Span, has_span, select_spans


class Intent(StrEnum):
    CREATE_ROOM = auto()
    UPDATE_TANK = auto()
    MOVE = auto()
    GENDER = auto()
    SALE = auto()
    MAINTENANCE = auto()
    NOTE = auto()
    REMINDER = auto()
    BREEDING = auto()
    PHOTO = auto()


STOCK_INTENTS = frozenset({Intent.MOVE, Intent.GENDER, Intent.SALE, Intent.BREEDING})


@dataclass(eq=False)
class Segment:
    """The spans between two delimiters. `delimiters` are those before it."""

    spans: list[Span]
    delimiters: list[Span] = field(default_factory=list)

    @property
    def starts_sentence(self) -> bool:
        is_connective = has_span(self.delimiters, Kind.CONJUNCTION, "then", "also")
        return is_connective or has_span(self.delimiters, Kind.STOP)


@dataclass(eq=False)
class Clause:
    """`is_elliptical` marks a clause with no verb of its own: "…and 10 to A2"."""

    intent: Intent
    spans: list[Span]
    starts_sentence: bool = False
    is_elliptical: bool = False
    consumed: set[Span] = field(default_factory=set)

    def find_spans(self, kind: Kind, *labels: str) -> list[Span]:
        """Return the matching spans that are not consumed."""
        return [
            span for span in select_spans(self.spans, kind, *labels) if span not in self.consumed
        ]

    def has_span(self, kind: Kind, *labels: str) -> bool:
        return has_span(self.spans, kind, *labels)

    def consume_spans(self, spans: Iterable[Span]) -> list[Span]:
        spans = list(spans)
        self.consumed.update(spans)
        return spans

    def take_spans(self, kind: Kind, *labels: str) -> list[Span]:
        return self.consume_spans(self.find_spans(kind, *labels))
