"""Applies a speaker's self-corrections: "sold three, no wait, four guppies"."""

from dataclasses import replace

from shoalbook.assistant.spans import (
    DELIMITERS,
    Kind,
    Span,
    has_any_kind,
    has_span,
    link_spans,
    select_spans,
)

CORRECTABLE_KINDS = frozenset(
    {Kind.NUMBER, Kind.TANK, Kind.GROUP, Kind.ROOM, Kind.TIME, Kind.SEX, Kind.READING, Kind.SET}
)
SKIPPED_KINDS = (
    Kind.COMMA,
    Kind.STOP,
    Kind.FILLER,
    Kind.CORRECTION,
    Kind.ARTICLE,
    Kind.PREPOSITION,
    Kind.COPULA,
    Kind.PRONOUN,
)
REJECTABLE_KINDS = frozenset({Kind.NUMBER, Kind.TANK, Kind.GROUP, Kind.ROOM, Kind.TIME})
# These markers are corrections only before a value; elsewhere they are chatter.
WEAK_MARKERS = frozenset(
    {"sorry", "oops", "whoops", "wait", "make it", "i mean", "correction", "no", "actually"}
)


def is_marker(span: Span) -> bool:
    if span.text not in ("no", "actually") or span.kind is Kind.NUMBER:
        return span.kind is Kind.CORRECTION
    value = span.find_following(*SKIPPED_KINDS)
    is_between_values = value.kind is span.find_previous(Kind.COMMA).kind in CORRECTABLE_KINDS
    is_set_off = span.text == "no" or span.previous.kind is Kind.COMMA
    return span.following.kind is Kind.CORRECTION or (is_between_values and is_set_off)


def find_corrected_index(spans: list[Span], value: Span) -> int | None:
    """Return the index of the span that `value` replaces, if it is clear which that is."""
    if value.kind not in CORRECTABLE_KINDS:
        return None
    candidates = select_spans(spans, value.kind)
    if value.kind is Kind.NUMBER and value.label:
        candidates = select_spans(candidates, Kind.NUMBER, "", value.label)
    if not candidates:
        return None
    old = candidates[-1]
    index = spans.index(old)
    is_adjacent = all(span.kind in SKIPPED_KINDS for span in spans[index + 1 :])
    is_unique = old.kind is not Kind.NUMBER or len(select_spans(spans, old.kind, old.label)) == 1
    is_final = value.find_following(Kind.FILLER, Kind.RATE, Kind.SEX).kind in DELIMITERS
    counts_same_fish = value.following.kind is old.following.kind is Kind.GROUP
    return index if is_adjacent or (is_final and is_unique) or counts_same_fish else None


def find_rejected_value(span: Span, earlier: list[Span]) -> Span | None:
    """Return the 60 of "54 liters, not 60" if `span` is that "not"."""
    value = span.find_following(Kind.ARTICLE, Kind.PREPOSITION)
    is_contrast = (
        span.text == "not" and span.previous.text != "but" and value.kind in REJECTABLE_KINDS
    )
    is_final = value.find_following(Kind.FILLER, Kind.POLITE).kind in DELIMITERS
    is_stated = has_span(earlier, value.kind)
    is_exception = has_span(earlier, Kind.QUANTIFIER)
    return value if is_contrast and is_final and is_stated and not is_exception else None


def apply_corrections(spans: list[Span]) -> list[Span]:
    corrected: list[Span] = []
    resume_offset = 0
    for span in spans:
        if span.end <= resume_offset:
            continue
        if rejected := find_rejected_value(span, corrected):
            resume_offset = rejected.end
            continue
        if not is_marker(span):
            corrected.append(span)
            continue
        value = span.find_following(*SKIPPED_KINDS)
        index = find_corrected_index(corrected, value)
        if index is None or (span.text == "make it" and value.kind is not Kind.NUMBER):
            is_chatter = span.text in WEAK_MARKERS or not has_any_kind(
                corrected, *CORRECTABLE_KINDS
            )
            corrected.append(
                replace(span, kind=Kind.FILLER if is_chatter else Kind.DOUBT, label="retraction")
            )
            continue
        while corrected[-1].kind in (Kind.COMMA, Kind.STOP):
            corrected.pop()
        corrected[index] = replace(value, label=value.label or corrected[index].label)
        resume_offset = value.end
    return link_spans(corrected)
