"""Finds the spans of a new room's or tank's name."""

import re
from itertools import dropwhile, takewhile

from shoalbook.assistant.clauses.intents import detect_verbal_intent
from shoalbook.assistant.spans import (
    DELIMITERS,
    Kind,
    Span,
    get_segment_after,
    get_segment_before,
    has_any_kind,
    has_span,
    select_spans,
    take_until,
)

TRAILING_WORDS = (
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
    "too",
)
LINK_WORDS = ("it", "is", "be", "should", "to", "as", "->")
REQUEST_WORDS = ("need", "want", "i would like", "another", "got")
OPENING_QUOTES = ('"', "'", "\u2018", "\u201c")
CLOSING_QUOTE = re.compile(r"[\"\u201d]|['\u2019](?!\w)")


def ends_name(span: Span) -> bool:
    if span.kind is Kind.COMMA:
        is_spaced_dash = span.text == "-" and span.previous.end < span.start
        return is_spaced_dash or span.text in (",", ":")
    if span.text == "and":
        # "Salt and Pepper" is one name.
        rest = get_segment_after(span)
        return not (len(rest) == 1 and rest[0].kind in (Kind.WORD, Kind.GROUP))
    if span.text == "for":
        return span.following.kind in (Kind.ARTICLE, Kind.FILLER, Kind.GROUP)
    is_closing_phrase = span.text == "with" or (span.text, span.following.text) == ("from", "now")
    return (
        is_closing_phrase
        or span.kind is Kind.REMIND
        or (span.kind in DELIMITERS and span.text != "&")
    )


def find_name(start: Span, prompt: str) -> list[Span]:
    """Return the spans after `start` up to the closing quote, or else the end of the clause."""
    spans = list(
        dropwhile(
            lambda span: span.kind is Kind.COMMA or span.text in LINK_WORDS,
            start.iterate_following(),
        )
    )
    if spans and prompt.startswith(("in ", "into ", "by "), spans[0].start):
        spans.pop(0)
    if spans and prompt[: spans[0].start].endswith(OPENING_QUOTES):
        closing_quote = CLOSING_QUOTE.search(prompt, spans[0].start)
        if closing_quote:
            return [span for span in spans if span.start < closing_quote.start()]
    name = list(takewhile(lambda span: not ends_name(span), spans))
    while name and (name[-1].text in TRAILING_WORDS or name[-1].kind is Kind.POLITE):
        name.pop()
    return name


def find_room_name_before(noun: Span, request: list[Span], prompt: str) -> list[Span]:
    """Return the name in "add Shed as a room" or "add a utility room"."""
    if has_span(request, Kind.PREPOSITION, "as", "to"):
        return list(takewhile(lambda span: span.label not in ("as", "to"), request[1:]))
    skipped_kinds = (Kind.ADD, Kind.ARTICLE, Kind.FILLER, Kind.NUMBER)
    name = [span for span in request[1:] if span.kind not in skipped_kinds and span.text != "2th"]
    if not name or find_name(noun, prompt):
        return []
    # In "add a Basement room", the letter case shows that "room" is no part of the name.
    is_same_case = prompt[name[0].start].isupper() == prompt[noun.start].isupper()
    return [*name, noun] if is_same_case else name


def find_listed_names(start: Span, prompt: str) -> list[list[Span]]:
    """Return each name of "rooms Loft, Cellar and Shed"."""
    names: list[list[Span]] = []
    while name := find_name(start, prompt):
        if len(name) > 2 and name[-2].text == "and":
            return [*names, name[:-2], name[-1:]]
        names.append(name)
        start = name[-1].following
        if start.text not in (",", "and") or detect_verbal_intent(get_segment_after(start)):
            break
    return names


def find_room_names(noun: Span, prompt: str) -> list[list[Span]]:
    """Return the names that a request for rooms gives, or one empty name if it gives none."""
    preceding = get_segment_before(noun)
    request = list(
        dropwhile(
            lambda span: span.kind is not Kind.ADD and span.text not in REQUEST_WORDS, preceding
        )
    )
    namings = select_spans(take_until(noun.iterate_following(), Kind.STOP)[:8], Kind.RENAME, "noun")
    is_request = bool(request) or (
        not preceding and (bool(namings) or noun.following.label == "colon")
    )
    if not is_request or has_any_kind(
        preceding, Kind.PHOTO, Kind.NOTE, Kind.REMIND, Kind.MOVE, Kind.RENAME
    ):
        return []
    if not namings and (name := find_room_name_before(noun, request, prompt)):
        return [name]
    start = namings[0] if namings else noun
    if start.following.text == "for":
        start = start.following
        start = start.following if start.following.text in ("the", "my", "me") else start
    if noun.text == "rooms":
        return find_listed_names(start, prompt) or [[]]
    # "…and another called Loft" asks for a second room.
    further = [span for span in namings[1:] if span.previous.text in ("1", "one", "another")]
    return [find_name(keyword, prompt) for keyword in (start, *further)]


def find_tank_names(keyword: Span, prompt: str) -> list[list[Span]]:
    """Return the new name that "rename", "call" or "name" gives a tank, if it gives one."""
    preceding = get_segment_before(keyword)
    if has_any_kind(preceding, Kind.PHOTO, Kind.REMIND, Kind.SELL):
        return []
    if has_span(preceding, Kind.TANK) or has_span(preceding, Kind.PRONOUN, "tank"):
        return [find_name(keyword, prompt)]
    following = take_until(keyword.iterate_following(), Kind.STOP)[:4]
    subject = next(
        (span for span in following if span.kind is Kind.TANK or span.text == "it"), None
    )
    if subject is None or has_span(preceding, Kind.ADD):
        return []
    links = select_spans(get_segment_after(subject)[:5], Kind.PREPOSITION, "to", "as")
    names = [find_name(links[0] if links else subject, prompt)]
    # "…and A2 to Growout" renames a further tank.
    while names[-1] and names[-1][-1].following.text in ("and", ","):
        tank = names[-1][-1].find_following(Kind.CONJUNCTION, Kind.COMMA, Kind.ARTICLE)
        if tank.kind is not Kind.TANK or not tank.following.matches(Kind.PREPOSITION, "to", "as"):
            break
        names.append(find_name(tank.following, prompt))
    return names
