"""Applies a speaker's self-corrections: "sold three, no wait, four guppies"."""

from dataclasses import replace

from shoalbook.assistant.spans import DELIMITERS, Kind, Span, has_any_kind, link_spans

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
    if value.kind not in CORRECTABLE_KINDS:
        return None
    for index in reversed(range(len(spans))):
        span = spans[index]
        if span.kind is value.kind and (
            span.kind is not Kind.NUMBER or value.label in ("", span.label) or not span.label
        ):
            is_adjacent = all(item.kind in SKIPPED_KINDS for item in spans[index + 1 :])
            is_final = value.find_following(Kind.FILLER, Kind.RATE, Kind.SEX).kind in DELIMITERS
            rivals = [item for item in spans if item.kind is span.kind and item.label == span.label]
            is_unique = span.kind is not Kind.NUMBER or len(rivals) == 1
            return (
                index
                if is_adjacent
                or (is_final and is_unique)
                or value.following.kind is spans[index].following.kind is Kind.GROUP
                else None
            )
    return None


def find_rejected_value(span: Span, earlier: list[Span]) -> Span | None:
    """Return the 60 of "54 liters, not 60" if `span` is that "not"."""
    value = span.find_following(Kind.ARTICLE, Kind.PREPOSITION)
    is_contrast = (
        span.text == "not" and span.previous.text != "but" and value.kind in REJECTABLE_KINDS
    )
    is_final = value.find_following(Kind.FILLER, Kind.POLITE).kind in DELIMITERS
    is_stated = any(item.kind is value.kind and item.ids != (value.ids or None) for item in earlier)
    is_exception = any(item.kind is Kind.QUANTIFIER for item in earlier)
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
