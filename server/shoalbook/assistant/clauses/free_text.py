"""Collapses the keeper's own words (a new name, a note) into one text span each."""

from itertools import takewhile

from shoalbook.assistant.clauses.intents import detect_intent, detect_verbal_intent
from shoalbook.assistant.spans import (
    DELIMITERS,
    NAMES,
    Kind,
    Span,
    has_any_kind,
    has_span,
    is_past_tense,
    link_spans,
)

TRAILING_WORDS = frozenset(
    {
        "please",
        "pls",
        "plz",
        "thanks",
        "thank you",
        "thx",
        "ta",
        "cheers",
        "now",
        "instead",
        "mate",
        "for me",
        "from now on",
        "too",
    }
)
NOTE_LEAD_KINDS = frozenset(
    {
        *NAMES,
        Kind.PREPOSITION,
        Kind.ARTICLE,
        Kind.TIME,
        Kind.LOG,
        Kind.TANK_NOUN,
        Kind.QUANTIFIER,
        Kind.NOTE,
    }
)
QUOTES = "\"'\u2018\u2019\u201c\u201d"

# The label of a text span, and the spans that it replaces.
Capture = tuple[str, list[Span]]


def take_sentence(start: Span) -> list[Span]:
    return list(takewhile(lambda span: span.kind is not Kind.STOP, start.iterate_following()))


def take_segment(start: Span) -> list[Span]:
    return list(takewhile(lambda span: span.kind not in DELIMITERS, start.iterate_following()))


def take_preceding_segment(end: Span) -> list[Span]:
    return list(takewhile(lambda span: span.kind not in DELIMITERS, end.iterate_previous()))[::-1]


def take_name(start: Span, prompt: str) -> list[Span]:
    """Return the spans after `start` up to the closing quote, or else the end of the clause."""
    spans = list(start.iterate_following())
    while spans and (
        spans[0].kind is Kind.COMMA
        or spans[0].text in ("it", "is", "be", "should", "to", "as", "->")
    ):
        spans.pop(0)
    if spans and spans[0].start and prompt[spans[0].start - 1] in QUOTES:
        closing = max(
            (prompt.find(quote, spans[0].start) for quote in QUOTES[0::2] + "\u201d"), default=-1
        )
        if closing > 0:
            return [span for span in spans if span.start < closing]
    name: list[Span] = []
    for span in spans:
        is_inside_name = (
            span.kind is not Kind.STOP
            and span.text != ","
            and (
                span.text == "&"
                or (
                    span.kind is Kind.COMMA
                    and span.label != "colon"
                    and (span.text != "-" or span.previous.end == span.start)
                )
            )
        )
        is_joined = (
            span.text == "and"
            and span.following.kind in (Kind.WORD, Kind.GROUP)
            and len(take_segment(span)) == 1
            and start.text not in ("rooms",)
        )
        is_purpose = name and (
            span.matches(Kind.PREPOSITION, "for", "with")
            or (span.text == "from" and span.following.text == "now")
        )
        if (
            (span.kind in DELIMITERS and not is_inside_name and not is_joined)
            or is_purpose
            or span.kind is Kind.REMIND
        ):
            break
        name.append(span)
    while name and (name[-1].text in TRAILING_WORDS or name[-1].kind is Kind.POLITE):
        name.pop()
    return name


def capture_room_names(noun: Span, prompt: str) -> list[Capture]:
    preceding = take_preceding_segment(noun)
    verb_index = next(
        (
            index
            for index, span in reversed(list(enumerate(preceding)))
            if span.kind is Kind.ADD
            or span.text in ("need", "another", "got", "i would like", "want")
        ),
        None,
    )
    following = take_sentence(noun)
    naming = next((span for span in following[:8] if span.matches(Kind.RENAME, "noun")), None)
    if (verb_index is None and not (naming and not preceding)) or has_any_kind(
        preceding, Kind.PHOTO, Kind.NOTE, Kind.REMIND, Kind.MOVE, Kind.RENAME
    ):
        return []
    if naming is None:
        opening = preceding[verb_index:][1:]
        first_verb = next(
            (index for index, span in enumerate(preceding) if span.kind is Kind.ADD), 0
        )
        if has_span(preceding, Kind.PREPOSITION, "as", "to"):
            # "Add Shed as a new room", "add Shed to my rooms".
            return [
                (
                    "room",
                    list(
                        takewhile(
                            lambda span: not span.matches(Kind.PREPOSITION, "as", "to"),
                            preceding[first_verb + 1 :],
                        )
                    ),
                )
            ]
        adjectives = [
            span
            for span in opening
            if span.kind not in (Kind.ARTICLE, Kind.FILLER, Kind.NUMBER)
            and not span.text.endswith("th")
        ]
        if adjectives and not take_name(noun, prompt):
            return [("room", [*adjectives, noun])]
    start = naming or noun
    if start.following.text == "for":
        start = (
            start.following.following
            if start.following.following.kind is Kind.ARTICLE
            else start.following
        )
        start = start.following if start.text == "me" else start
    captures: list[Capture] = []
    while name := take_name(start, prompt):
        if noun.text == "rooms" and len(name) > 2 and name[-2].text == "and":
            return [*captures, ("room", name[:-2]), ("room", name[-1:])]
        captures.append(("room", name))
        start = name[-1].following
        another = next(
            (
                span
                for span in take_segment(start)[:4]
                if span.matches(Kind.RENAME, "noun")
                and span.find_previous(Kind.NUMBER).kind is not Kind.ROOM_NOUN
                and span.previous.text in ("1", "one", "another")
            ),
            None,
        )
        if (
            start.text not in (",", "and")
            or not (noun.text == "rooms" or another)
            or (not another and detect_verbal_intent(take_segment(start)))
        ):
            break
        start = another or start
    return captures or [("room", [])]


def capture_tank_name(keyword: Span, prompt: str) -> list[Capture]:
    following = take_sentence(keyword)
    preceding = take_preceding_segment(keyword)
    if has_any_kind(preceding, Kind.PHOTO, Kind.REMIND, Kind.SELL, Kind.ADD) and not has_span(
        preceding, Kind.TANK
    ):
        return []
    if keyword.label == "noun" and has_any_kind(preceding, Kind.PHOTO, Kind.REMIND, Kind.SELL):
        return []
    is_subject_first = has_any_kind(preceding, Kind.TANK) or has_span(
        preceding, Kind.PRONOUN, "tank"
    )
    if is_subject_first:
        return [("tank", take_name(keyword, prompt))]
    subject = next(
        (span for span in following[:4] if span.kind is Kind.TANK or span.text == "it"), None
    )
    if subject is None:
        return []
    link = next(
        (span for span in take_segment(subject)[:5] if span.matches(Kind.PREPOSITION, "to", "as")),
        subject,
    )
    if link is subject and subject.following.matches(Kind.RENAME, "noun"):
        return []
    return [("tank", take_name(link, prompt))]


def starts_command(delimiter: Span) -> bool:
    """Return whether a new action, and no more of a note, follows the delimiter."""
    spans = take_segment(delimiter)
    is_sentence = (
        delimiter.kind is Kind.STOP or delimiter.label == "also" or delimiter.text == "then"
    )
    if has_any_kind(spans, Kind.REMIND, Kind.PHOTO) or has_span(spans[:3], Kind.NOTE):
        return True
    has_number = has_any_kind(spans, Kind.NUMBER)
    is_action = has_any_kind(
        spans, Kind.SELL, Kind.WATER_CHANGE, Kind.MOVE, Kind.LOG, Kind.SEXING, Kind.RENAME
    ) and (has_number or has_any_kind(spans, Kind.TANK))
    return detect_verbal_intent(spans) is not None and (
        is_action or (is_sentence and has_any_kind(spans, *NAMES))
    )


def capture_note(keyword: Span) -> list[Capture]:
    preceding = take_preceding_segment(keyword)
    if has_any_kind(preceding, Kind.REMIND, Kind.DELETE):
        return []
    spans = list(keyword.iterate_following())
    lead = list(
        takewhile(
            lambda span: (
                span.kind in NOTE_LEAD_KINDS
                or (span.text in ("and", "down", "please") and span.following.kind is not Kind.WORD)
            ),
            spans,
        )
    )
    if (
        lead
        and spans[len(lead) : len(lead) + 1]
        and spans[len(lead)].kind not in DELIMITERS
        and spans[len(lead)].text not in ("that", "saying")
    ):
        # With no delimiter, the lead ends at its last name: "note on A1 the moss is growing".
        names = [
            index
            for index, span in enumerate(lead)
            if (span.kind in NAMES and span.get_preposition())
            or (index == 0 and span.kind is Kind.TANK)
        ]
        lead = lead[: names[0] + 1] if names else []
    body = spans[len(lead) :]
    while body and (
        body[0].kind in (Kind.COMMA, Kind.STOP)
        or body[0].text in ("that", "saying", "to", "say", "says")
    ):
        body.pop(0)
    body = list(
        takewhile(lambda span: span.kind not in DELIMITERS or not starts_command(span), body)
    )
    while body and body[-1].kind in DELIMITERS:
        body.pop()
    return [("note", body)]


def is_recording_verb(keyword: Span, body: list[Span]) -> bool:
    """Return whether "note" only introduces an action: "note that I sold 3 guppies"."""
    is_verb = keyword.previous.kind is not Kind.ARTICLE or keyword.previous.previous.text == "make"
    has_value = has_any_kind(body, Kind.NUMBER) and has_any_kind(
        body, Kind.SELL, Kind.WATER_CHANGE, Kind.READING, Kind.MOVE
    )
    has_event = any(span.kind is Kind.EVENT and is_past_tense(span) for span in body)
    is_direct = keyword.following.text in ("that", "down") or keyword.following.kind in (
        Kind.ARTICLE,
        Kind.NUMBER,
    )
    return is_verb and is_direct and (has_value or has_event)


def is_observation(keyword: Span) -> bool:
    """Return whether "log that…" introduces a remark and no action."""
    sentence = take_sentence(keyword)
    is_introduced = any(span.text in ("that", ":") for span in sentence[:5])
    has_action = detect_intent(sentence) or has_any_kind(
        sentence, Kind.UNSUPPORTED, Kind.NUMBER, Kind.BUY, Kind.MOVE
    )
    return is_introduced and not has_action and has_any_kind(sentence, Kind.WORD, Kind.EQUIPMENT)


def replace_with_text(
    spans: list[Span], keyword: Span, capture: Capture, prompt: str
) -> list[Span]:
    label, captured = capture
    start, end = (captured[0].start, captured[-1].end) if captured else (keyword.end, keyword.end)
    text = Span(Kind.TEXT, start, end, prompt[start:end].strip(), label)
    # A note's subject may be named only inside it: "note that A1 is cloudy".
    text.related_ids = next((span.ids for span in captured if span.kind is Kind.TANK), ())
    text.ids = next((span.ids for span in captured if span.kind is Kind.GROUP), ())
    index = spans.index(captured[0]) if captured else spans.index(keyword) + 1
    kept = [span for span in spans[index:] if span not in captured]
    while (label != "note" and index and spans[index - 1].kind in DELIMITERS) or (
        label == "note" and captured and spans[index - 1].kind in DELIMITERS
    ):
        index -= 1
    return link_spans([*spans[:index], text, *kept])


def extract_free_text(spans: list[Span], prompt: str) -> list[Span]:
    for keyword in list(spans):
        if keyword not in spans:
            continue
        captures: list[Capture] = []
        if keyword.kind is Kind.ROOM_NOUN or (
            keyword.kind is Kind.ROOM
            and keyword.text.endswith("room")
            and keyword.following.kind is Kind.RENAME
        ):
            captures = capture_room_names(keyword, prompt)
        elif (
            keyword.kind is Kind.RENAME
            and keyword.following.kind is not Kind.TEXT
            and not has_span(take_segment(keyword), Kind.TEXT)
        ):
            captures = capture_tank_name(keyword, prompt)
        elif keyword.kind is Kind.NOTE and not has_span(take_segment(keyword), Kind.TEXT):
            captures = capture_note(keyword)
            if captures and is_recording_verb(keyword, captures[0][1]):
                keyword.kind, captures = Kind.LOG, []
        elif keyword.kind is Kind.LOG and is_observation(keyword):
            keyword.kind, captures = Kind.NOTE, capture_note(keyword)
        for capture in captures:
            spans = replace_with_text(spans, keyword, capture, prompt)
    return spans
