"""Finds the spans of a note's text."""

from itertools import dropwhile, takewhile

from shoalbook.assistant.clauses.intents import detect_intent, detect_verbal_intent
from shoalbook.assistant.spans import (
    DELIMITERS,
    NAMES,
    Kind,
    Span,
    get_segment_after,
    has_any_kind,
    has_past_tense,
    has_span,
    has_word,
    select_spans,
    take_until,
)

# These may stand between "note" and its text: "note for the A1 log yesterday: …".
LEAD_KINDS = (
    *NAMES,
    Kind.PREPOSITION,
    Kind.ARTICLE,
    Kind.TIME,
    Kind.LOG,
    Kind.TANK_NOUN,
    Kind.QUANTIFIER,
    Kind.NOTE,
)
INTRODUCING_WORDS = ("that", "saying", "to", "say", "says")
ACTION_KINDS = (Kind.SELL, Kind.WATER_CHANGE, Kind.MOVE)


def starts_command(delimiter: Span) -> bool:
    """Return whether a new action, and no more of a note, follows the delimiter."""
    spans = get_segment_after(delimiter)
    if has_any_kind(spans, Kind.REMIND, Kind.PHOTO) or has_span(spans[:3], Kind.NOTE):
        return True
    if detect_verbal_intent(spans) is None:
        return False
    if has_any_kind(spans, *ACTION_KINDS, Kind.LOG, Kind.SEXING, Kind.RENAME) and has_any_kind(
        spans, Kind.NUMBER, Kind.TANK
    ):
        return True
    starts_sentence = (
        delimiter.kind is Kind.STOP or delimiter.label == "also" or delimiter.text == "then"
    )
    return starts_sentence and has_any_kind(spans, *NAMES)


def is_lead(span: Span) -> bool:
    is_connective = span.text in ("and", "down", "please") and span.following.kind is not Kind.WORD
    return span.kind in LEAD_KINDS or is_connective


def count_lead_spans(spans: list[Span]) -> int:
    lead = list(takewhile(is_lead, spans))
    if (
        not lead
        or lead[-1].following.kind in DELIMITERS
        or lead[-1].following.text in ("that", "saying")
    ):
        return len(lead)
    # With no delimiter, the lead ends at its name: "note on A1 the moss is growing".
    for index, span in enumerate(lead):
        if span.kind in NAMES and (
            span.get_preposition() or (index == 0 and span.kind is Kind.TANK)
        ):
            return index + 1
    return 0


def find_note_text(keyword: Span) -> list[Span]:
    spans = list(keyword.iterate_following())
    spans = spans[count_lead_spans(spans) :]
    rest = dropwhile(
        lambda span: span.kind in (Kind.COMMA, Kind.STOP) or span.text in INTRODUCING_WORDS, spans
    )
    text = list(
        takewhile(lambda span: span.kind not in DELIMITERS or not starts_command(span), rest)
    )
    while text and text[-1].kind in DELIMITERS:
        text.pop()
    return text


def introduces_action(keyword: Span) -> bool:
    """Return whether "note" only introduces an action: "note that I sold 3 guppies"."""
    is_verb = keyword.previous.kind is not Kind.ARTICLE or keyword.previous.previous.text == "make"
    is_direct = keyword.following.text in ("that", "down") or keyword.following.kind in (
        Kind.ARTICLE,
        Kind.NUMBER,
    )
    text = find_note_text(keyword)
    # In "pH 7 in A1, please note", nothing follows to be noted.
    if is_verb and all(span.kind in (Kind.FILLER, Kind.PRONOUN, Kind.DITTO) for span in text):
        return detect_intent(list(keyword.iterate_previous())[::-1]) is not None
    has_value = has_span(text, Kind.NUMBER) and has_any_kind(text, *ACTION_KINDS, Kind.READING)
    return is_verb and is_direct and (has_value or has_past_tense(select_spans(text, Kind.EVENT)))


def introduces_remark(keyword: Span) -> bool:
    """Return whether "log that…" introduces a remark and no action."""
    sentence = take_until(keyword.iterate_following(), Kind.STOP)
    has_action = detect_intent(sentence) or has_any_kind(
        sentence, Kind.UNSUPPORTED, Kind.NUMBER, Kind.BUY, Kind.MOVE
    )
    has_remark = has_word(sentence[:5], "that", ":") and has_any_kind(
        sentence, Kind.WORD, Kind.EQUIPMENT
    )
    return has_remark and not has_action
