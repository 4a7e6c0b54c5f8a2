"""Cuts spans into segments: at delimiters, and inside run-on text that has none."""

from itertools import pairwise

from shoalbook.assistant.clauses.clause import STOCK_INTENTS, Intent, Segment
from shoalbook.assistant.clauses.intents import detect_intent, find_destinations, find_range_end
from shoalbook.assistant.spans import (
    DELIMITERS,
    FISH_NOUNS,
    NAMES,
    Kind,
    Span,
    has_any_kind,
    has_span,
    is_past_tense,
    select_spans,
)

SUBJECT_KINDS = frozenset(
    {
        *FISH_NOUNS,
        Kind.TANK,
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
    }
)
VERB_FIRST_KINDS = frozenset(
    {Kind.SELL, Kind.MOVE, Kind.SEXING, Kind.CARE, Kind.REMIND, Kind.RENAME, Kind.PHOTO}
)


def is_delimiter(span: Span) -> bool:
    previous, following = span.previous, span.following
    if span.kind not in DELIMITERS:
        return False
    is_value_label = previous.kind in (Kind.READING, Kind.SETTING) and following.kind is Kind.NUMBER
    is_between_numbers = previous.kind is Kind.NUMBER and (
        find_range_end(previous) is not None
        or (
            span.text in ("/", "-") and following.kind is Kind.NUMBER and previous.end == span.start
        )
    )
    is_between_readings = previous.kind is following.kind is Kind.READING
    is_rate = (
        span.text == "/" and previous.kind is Kind.NUMBER and following.kind is not Kind.READING
    )
    is_abbreviation = (
        span.text == "."
        and previous.text
        in ("approx", "mr", "mrs", "ms", "dr", "st", "temp", "min", "max", "no", "vs", "ea")
        and following.kind in (Kind.NUMBER, Kind.WORD)
    )
    return not (
        (span.kind is Kind.COMMA and is_value_label)
        or is_between_numbers
        or is_between_readings
        or is_rate
        or is_abbreviation
    )


def is_head(span: Span) -> bool:
    """Return whether the span can be the keyword that starts a new clause."""
    if span.previous.text in ("that", "which", "who", "after", "before", "to") or (
        span.previous.matches(Kind.ARTICLE, "the") and span.kind is not Kind.PHOTO
    ):
        return False
    if span.kind is Kind.EVENT:
        return (
            is_past_tense(span) and span.following.kind not in FISH_NOUNS
        ) or span.label == "freeSwimming"
    if span.kind is Kind.SETTING:
        return span.text == "set"
    is_verb = span.label == "verb" and span.kind in (
        Kind.SELL,
        Kind.MOVE,
        Kind.SEXING,
        Kind.REMIND,
        Kind.RENAME,
        Kind.COUNTING,
    )
    is_placing = span.matches(Kind.MOVE, "weak") and span.text in (
        "put",
        "stuck",
        "popped",
        "chucked",
    )
    return (
        is_verb
        or is_placing
        or span.kind in (Kind.WATER_CHANGE, Kind.CARE, Kind.READING, Kind.PHOTO)
    )


def find_clause_start(spans: list[Span], head_index: int) -> int:
    """Return the index at which the head's clause starts, its subject included."""
    head = spans[head_index]
    right = spans[head_index:]
    index = head_index
    while index > 1:
        span, left = spans[index - 1], spans[: index - 1]
        if span.kind in NAMES:
            has_own = (
                head.kind in VERB_FIRST_KINDS
                and has_any_kind(right, Kind.GROUP, Kind.TANK, Kind.PRONOUN)
            ) or head.kind is Kind.REMIND
            is_spare = has_any_kind(left, span.kind) or (span.kind is Kind.TANK) == (
                detect_intent(left) in STOCK_INTENTS
            )
            if (
                has_own
                or span.get_preposition()
                or not is_spare
                or has_any_kind(spans[index:head_index], span.kind)
            ):
                break
        elif span.kind in (Kind.NUMBER, Kind.FRACTION):
            is_percentage = spans[index].kind is Kind.WATER_CHANGE and (
                span.label == "percent"
                or span.kind is Kind.FRACTION
                or span.previous.kind is Kind.TANK
            )
            if not is_percentage and not (spans[index].kind in FISH_NOUNS and not span.label):
                break
        elif (
            span.kind in FISH_NOUNS and not has_any_kind(spans[index:head_index], Kind.GROUP)
        ) or (span.kind not in SUBJECT_KINDS and span.text not in ("take", "new")):
            break
        index -= 1
    return index


def find_action_boundary(spans: list[Span]) -> int | None:
    for head_index, head in enumerate(spans):
        if head_index == 0 or not is_head(head):
            continue
        index = find_clause_start(spans, head_index)
        left, right = spans[:index], spans[index:]
        left_intent, right_intent = detect_intent(left), detect_intent(right)
        if left_intent in (None, Intent.REMINDER, Intent.NOTE) or right_intent is None:
            continue
        if head.kind is Kind.REMIND:
            is_complete = has_any_kind(left, *NAMES) and (
                any(map(is_past_tense, left)) or has_any_kind(left, Kind.NUMBER)
            )
            if is_complete and head.text != "schedule":
                return index
            continue
        if (head.kind is Kind.PHOTO and not has_any_kind(right, Kind.ADD, Kind.DELETE)) or (
            left_intent is Intent.PHOTO and not (is_past_tense(head) and head.label == "verb")
        ):
            continue
        is_repeated = (
            left_intent is right_intent
            and left_intent in STOCK_INTENTS
            and has_span(left, Kind.GROUP)
            and has_span(right, Kind.GROUP)
        )
        is_different = (
            left_intent is not right_intent
            and has_any_kind(left, *NAMES, Kind.PRONOUN, Kind.NUMBER, Kind.TEXT)
            and has_any_kind(right, *NAMES, Kind.PRONOUN, Kind.NUMBER, Kind.QUANTIFIER)
        )
        if is_repeated or (
            is_different and not (left_intent is Intent.UPDATE_TANK and head.label == "temp_c")
        ):
            return index
    return None


def find_subject_boundary(spans: list[Span]) -> int | None:
    """Return where a second subject starts: "a1 20% a2 30%", "5 guppies to a1 3 rams to a2"."""
    intent = detect_intent(spans)
    if intent in (Intent.MAINTENANCE, Intent.UPDATE_TANK):
        tanks = select_spans(spans, Kind.TANK)
        values = [
            span
            for span in spans
            if span.kind in (Kind.NUMBER, Kind.WATER_CHANGE, Kind.READING, Kind.CARE)
        ]
        for first, second in pairwise(tanks):
            if any(first.start < value.start < second.start for value in values):
                is_tank_first = any(value.start > tanks[-1].start for value in values)
                return spans.index(second) if is_tank_first else spans.index(first) + 1
    groups = select_spans(spans, Kind.GROUP)
    if intent in (Intent.SALE, Intent.MOVE) and len(groups) > 1 and not groups[1].get_preposition():
        index = spans.index(groups[1])
        while (
            spans[index - 1].kind in (Kind.SEX, Kind.SET, Kind.AGE, Kind.ARTICLE)
            or spans[index - 1].text == "of"
            or (spans[index - 1].matches(Kind.NUMBER, "") and spans[index].kind is not Kind.NUMBER)
        ):
            index -= 1
        return (
            index
            if index > spans.index(groups[0])
            and has_any_kind(spans[index:], Kind.NUMBER, Kind.SET, Kind.TANK)
            else None
        )
    destinations = find_destinations(spans)
    return (
        spans.index(destinations[0]) + 1
        if intent is Intent.MOVE and len(destinations) > 1
        else None
    )


def split_run_on(segment: Segment) -> list[Segment]:
    segments = [segment]
    while index := find_action_boundary(segments[-1].spans):
        last = segments.pop()
        segments += [Segment(last.spans[:index], last.delimiters), Segment(last.spans[index:])]
    split: list[Segment] = []
    for last in segments:
        while index := find_subject_boundary(last.spans):
            split.append(Segment(last.spans[:index], last.delimiters))
            last = Segment(last.spans[index:])
        split.append(last)
    return split


def split_segments(spans: list[Span]) -> list[Segment]:
    segments = [Segment([])]
    for span in spans:
        if not is_delimiter(span):
            segments[-1].spans.append(span)
        elif segments[-1].spans:
            segments.append(Segment([], [span]))
        else:
            segments[-1].delimiters.append(span)
    return [part for segment in segments if segment.spans for part in split_run_on(segment)]
