"""Cuts spans into segments: at delimiters, and inside run-on text that has none."""

from collections.abc import Callable
from itertools import pairwise

from shoalbook.assistant.clauses.clause import STOCK_INTENTS, Intent, Segment
from shoalbook.assistant.clauses.intents import detect_intent
from shoalbook.assistant.clauses.roles import find_destinations, find_range_end
from shoalbook.assistant.spans import (
    DELIMITERS,
    FISH_NOUNS,
    NAMES,
    Kind,
    Span,
    has_any_kind,
    has_past_tense,
    has_span,
    is_past_tense,
    select_spans,
)

ABBREVIATIONS = ("approx", "mr", "mrs", "ms", "dr", "st", "temp", "min", "max", "no", "vs", "ea")
VERB_KINDS = (Kind.SELL, Kind.MOVE, Kind.SEXING, Kind.REMIND, Kind.RENAME, Kind.COUNTING)
NOUN_HEAD_KINDS = (Kind.WATER_CHANGE, Kind.CARE, Kind.READING, Kind.PHOTO)
# These keywords usually precede the names that they apply to.
OBJECT_TAKING_KINDS = (Kind.SELL, Kind.MOVE, Kind.SEXING, Kind.CARE, Kind.RENAME, Kind.PHOTO)
# These stay with the keyword that follows them.
PREFIX_KINDS = (
    Kind.ARTICLE,
    Kind.SPEAKER,
    Kind.FILLER,
    Kind.COPULA,
    Kind.QUANTIFIER,
    Kind.LOG,
    Kind.ADD,
    Kind.DELETE,
    Kind.POLITE,
    Kind.NEGATION,
    Kind.PLAN,
)
ARGUMENT_KINDS = (*NAMES, Kind.PRONOUN, Kind.NUMBER)


def is_delimiter(span: Span) -> bool:
    """Return whether punctuation or a conjunction separates, unlike that of "pH: 7" or "24-26"."""
    previous, following = span.previous, span.following
    if span.kind not in DELIMITERS:
        return False
    if previous.kind is Kind.NUMBER:
        is_hyphenated = (
            span.text == "-" and previous.end == span.start and following.kind is Kind.NUMBER
        )
        is_slashed = span.text == "/" and following.kind not in (Kind.READING, Kind.TANK)
        return not (is_hyphenated or is_slashed or find_range_end(previous))
    if span.text == "." and previous.text in ABBREVIATIONS:
        return following.kind not in (Kind.NUMBER, Kind.WORD)
    is_labelled_value = (
        previous.kind in (Kind.READING, Kind.SETTING) and following.kind is Kind.NUMBER
    )
    is_reading_list = previous.kind is following.kind is Kind.READING
    return not is_reading_list and not (span.kind is Kind.COMMA and is_labelled_value)


def is_head(span: Span) -> bool:
    """Return whether the span can be the keyword that starts a new clause."""
    is_subordinate = span.previous.text in ("that", "which", "who", "after", "before", "to")
    is_reference = span.previous.matches(Kind.ARTICLE, "the") and span.kind is not Kind.PHOTO
    if is_subordinate or is_reference:
        return False
    if span.kind is Kind.EVENT:
        is_verb = is_past_tense(span) and span.following.kind not in FISH_NOUNS
        return is_verb or span.label == "freeSwimming"
    is_verb = span.kind in VERB_KINDS and span.label == "verb"
    return (
        is_verb
        or span.kind in NOUN_HEAD_KINDS
        or span.text in ("set", "put", "stuck", "popped", "chucked")
    )


def is_subject_name(name: Span, left: list[Span], right: list[Span], head: Span) -> bool:
    """Return whether a name between two actions is the subject of the second."""
    prefix, objects = right[: right.index(head)], right[right.index(head) :]
    has_object = head.kind in OBJECT_TAKING_KINDS and has_any_kind(
        objects, Kind.GROUP, Kind.TANK, Kind.PRONOUN
    )
    if (
        has_object
        or head.kind is Kind.REMIND
        or name.get_preposition()
        or has_span(prefix, name.kind)
    ):
        return False
    needed_kind = Kind.GROUP if detect_intent(left) in STOCK_INTENTS else Kind.TANK
    return name.kind is not needed_kind or has_span(left, name.kind)


def belongs_to_head(span: Span, left: list[Span], right: list[Span], head: Span) -> bool:
    """Return whether `span`, which stands between `left` and `right`, is part of `right`."""
    if span.kind in NAMES:
        return is_subject_name(span, left, right, head)
    if span.kind in (Kind.NUMBER, Kind.FRACTION):
        is_share = (
            span.label == "percent" or span.kind is Kind.FRACTION or span.previous.kind is Kind.TANK
        )
        return (
            is_share
            if right[0].kind is Kind.WATER_CHANGE
            else right[0].kind in FISH_NOUNS and not span.label
        )
    if span.kind in FISH_NOUNS:
        return has_span(right[: right.index(head)], Kind.GROUP)
    return span.kind in PREFIX_KINDS or span.text == "take"


def are_separate_actions(left: list[Span], right: list[Span], head: Span) -> bool:
    left_intent, right_intent = detect_intent(left), detect_intent(right)
    if left_intent in (None, Intent.REMINDER, Intent.NOTE) or right_intent is None:
        return False
    if head.kind is Kind.REMIND:
        is_record = has_past_tense(left) or has_span(left, Kind.NUMBER)
        return is_record and has_any_kind(left, *NAMES) and head.text != "schedule"
    if head.kind is Kind.PHOTO and not has_any_kind(right, Kind.ADD, Kind.DELETE):
        return False
    if left_intent is Intent.PHOTO and not (is_past_tense(head) and head.label == "verb"):
        return False
    if left_intent is right_intent:
        return (
            left_intent in STOCK_INTENTS
            and has_span(left, Kind.GROUP)
            and has_span(right, Kind.GROUP)
        )
    if left_intent is Intent.UPDATE_TANK and head.label == "temp_c":
        return False
    return has_any_kind(left, *ARGUMENT_KINDS, Kind.TEXT) and has_any_kind(
        right, *ARGUMENT_KINDS, Kind.QUANTIFIER
    )


def find_action_boundary(spans: list[Span]) -> int | None:
    """Return where a second action starts: "sold 2 rams for 10 moved the kribs to a1"."""
    for head_index, head in enumerate(spans):
        if head_index == 0 or not is_head(head):
            continue
        index = head_index
        while index > 1 and belongs_to_head(
            spans[index - 1], spans[: index - 1], spans[index:], head
        ):
            index -= 1
        if are_separate_actions(spans[:index], spans[index:], head):
            return index
    return None


def find_tank_boundary(spans: list[Span]) -> int | None:
    """Return where a second tank's values start: "a1 20% a2 30%" or "20% a1 30% a2"."""
    tanks = select_spans(spans, Kind.TANK)
    values = [
        span
        for span in spans
        if span.kind in (Kind.NUMBER, Kind.WATER_CHANGE, Kind.READING, Kind.CARE)
    ]
    for first, second in pairwise(tanks):
        if any(first.start < value.start < second.start for value in values):
            is_tank_first = values[-1].start > tanks[-1].start
            return spans.index(second) if is_tank_first else spans.index(first) + 1
    return None


def find_group_boundary(spans: list[Span], groups: list[Span]) -> int | None:
    """Return where the quantity of a second group starts: "5 guppies to a1 3 rams to a2"."""
    index = spans.index(groups[1])
    while index > spans.index(groups[0]):
        span = spans[index - 1]
        is_count = span.matches(Kind.NUMBER, "") and spans[index].kind is not Kind.NUMBER
        if not (
            is_count
            or span.text == "of"
            or span.kind in (Kind.SEX, Kind.SET, Kind.AGE, Kind.ARTICLE)
        ):
            break
        index -= 1
    return index if has_any_kind(spans[index:], Kind.NUMBER, Kind.SET, Kind.TANK) else None


def find_subject_boundary(spans: list[Span]) -> int | None:
    intent = detect_intent(spans)
    if intent in (Intent.MAINTENANCE, Intent.UPDATE_TANK):
        return find_tank_boundary(spans)
    groups = select_spans(spans, Kind.GROUP)
    if intent in (Intent.SALE, Intent.MOVE) and len(groups) > 1 and not groups[1].get_preposition():
        return find_group_boundary(spans, groups)
    destinations = find_destinations(spans) if intent is Intent.MOVE else []
    return spans.index(destinations[0]) + 1 if len(destinations) > 1 else None


def cut_segments(
    segments: list[Segment], find_boundary: Callable[[list[Span]], int | None]
) -> list[Segment]:
    parts: list[Segment] = []
    for segment in segments:
        while index := find_boundary(segment.spans):
            parts.append(Segment(segment.spans[:index], segment.delimiters))
            segment = Segment(segment.spans[index:])
        parts.append(segment)
    return [part for part in parts if part.spans]


def split_segments(spans: list[Span]) -> list[Segment]:
    segments = [Segment([])]
    for span in spans:
        if not is_delimiter(span):
            segments[-1].spans.append(span)
        elif segments[-1].spans:
            segments.append(Segment([], [span]))
        else:
            segments[-1].delimiters.append(span)
    return cut_segments(cut_segments(segments, find_action_boundary), find_subject_boundary)
