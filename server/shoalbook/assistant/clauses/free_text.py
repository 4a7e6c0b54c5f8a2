"""Collapses the keeper's own words (a new name, a note) into one text span each."""

from shoalbook.assistant.clauses.new_names import find_room_names, find_tank_names
from shoalbook.assistant.clauses.notes import find_note_text, introduces_action, introduces_remark
from shoalbook.assistant.spans import (
    DELIMITERS,
    Kind,
    Span,
    get_segment_after,
    get_segment_before,
    has_any_kind,
    has_span,
    link_spans,
    select_spans,
)


def find_texts(keyword: Span, prompt: str) -> tuple[str, list[list[Span]]]:
    """Return the label and the spans of each text that the keyword introduces."""
    # "Room called" can match an existing room, such as "Fish Room".
    is_room_noun = (
        keyword.kind is Kind.ROOM
        and keyword.text.endswith("room")
        and keyword.following.kind is Kind.RENAME
    )
    if keyword.kind is Kind.ROOM_NOUN or is_room_noun:
        return "room", find_room_names(keyword, prompt)
    if keyword.kind not in (Kind.RENAME, Kind.NOTE) or has_span(
        get_segment_after(keyword), Kind.TEXT
    ):
        return "", []
    if keyword.kind is Kind.RENAME:
        return "tank", find_tank_names(keyword, prompt)
    is_about_note = has_any_kind(get_segment_before(keyword), Kind.REMIND, Kind.DELETE)
    return "note", [] if is_about_note else [find_note_text(keyword)]


def create_text_span(label: str, parts: list[Span], keyword: Span, prompt: str) -> Span:
    start, end = (parts[0].start, parts[-1].end) if parts else (keyword.end, keyword.end)
    text = Span(Kind.TEXT, start, end, prompt[start:end].strip(), label)
    # A note's subject may be named only inside it: "note that A1 is cloudy".
    text.related_ids = next((span.ids for span in select_spans(parts, Kind.TANK)), ())
    text.ids = next((span.ids for span in select_spans(parts, Kind.GROUP)), ())
    return text


def insert_text(spans: list[Span], text: Span) -> list[Span]:
    """Replace the spans that `text` covers, and the delimiters before it, with `text`."""
    before = [span for span in spans if span.end <= text.start]
    while before and before[-1].kind in DELIMITERS:
        before.pop()
    return link_spans([*before, text, *(span for span in spans if span.start >= text.end)])


def extract_free_text(spans: list[Span], prompt: str) -> list[Span]:
    for keyword in list(spans):
        if keyword not in spans:
            continue
        if keyword.kind is Kind.NOTE and introduces_action(keyword):
            keyword.kind = Kind.LOG
        elif (
            keyword.kind is Kind.LOG
            and not has_span(spans, Kind.NOTE)
            and introduces_remark(keyword)
        ):
            keyword.kind = Kind.NOTE
        label, texts = find_texts(keyword, prompt)
        for parts in texts:
            spans = insert_text(spans, create_text_span(label, parts, keyword, prompt))
    return spans
