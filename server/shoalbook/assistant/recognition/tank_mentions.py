"""Completes tank spans from their neighbours, and marks names that match no tank."""

from dataclasses import replace

from shoalbook.assistant.catalog import Catalog, get_name_keys, is_code, is_number
from shoalbook.assistant.recognition.tank_codes import (
    get_code,
    is_value,
    match_bare_code,
    match_sibling,
)
from shoalbook.assistant.spans import (
    DELIMITERS,
    VOLUME_UNITS,
    Kind,
    Span,
    has_any_kind,
    is_past_tense,
    join_spans,
    link_spans,
)

MAX_RANGE_LENGTH = 200
LIST_LINKS = ("and", ",", "&", "+", "/")
# These are also equipment or furniture, so alone they name no tank.
FIXTURE_NOUNS = ("sump", "rack", "shelf", "jar", "jars")
TANK_MODIFIER_KINDS = (Kind.WORD, Kind.TANK_NOUN, Kind.AGE, Kind.EVENT, Kind.SELL, Kind.SEX)


def match_listed_word(span: Span, earlier: list[Span], catalog: Catalog) -> Span | None:
    """Read a word listed after a tank as a tank too: "rack 1 top and bottom"."""
    before = [item for item in earlier[-4:] if item.kind is not Kind.ARTICLE][-2:]
    is_listed = len(before) == 2 and before[0].kind is Kind.TANK and before[1].text in LIST_LINKS
    if not is_listed or not (
        span.kind is Kind.WORD or (span.kind is Kind.TANK and len(span.ids) > 1)
    ):
        return None
    if ids := match_sibling(before[0], tuple(get_name_keys(span.text.split(" "))), catalog):
        return join_spans(span, span, Kind.TANK, ids)
    is_noun = span.kind is Kind.WORD and before[1].text != "," and not is_past_tense(span)
    is_final = span.following.kind in DELIMITERS or span.following.label == "percent"
    return join_spans(span, span, Kind.TANK) if is_noun and is_final else None


def match_range(span: Span, earlier: list[Span], catalog: Catalog) -> Span | None:
    """Return one span for "A1 through A4". "To" and a hyphen link a range only without fish."""
    if span.kind is not Kind.TANK or len(earlier) < 2 or earlier[-2].kind is not Kind.TANK:
        return None
    first, link = earlier[-2:]
    is_move = has_any_kind(
        [*earlier, *span.iterate_following()], Kind.MOVE, Kind.GROUP, Kind.RENAME
    )
    is_weak_link = link.text == "to" or (link.text == "-" and link.end == span.start)
    if (
        not (link.label == "through" or (is_weak_link and not is_move))
        or len(first.ids) != 1
        or len(span.ids) != 1
    ):
        return None
    low, high = (catalog.tank_index.keys_by_id[end.ids[0]] for end in (first, span))
    if low[:-1] != high[:-1] or not (low[-1].isdecimal() and high[-1].isdecimal()):
        return None
    numbers = range(int(low[-1]), int(high[-1]) + 1)[:MAX_RANGE_LENGTH]
    ids = tuple(
        tank_id for number in numbers for tank_id in match_sibling(first, (str(number),), catalog)
    )
    return replace(join_spans(first, span, Kind.TANK, ids), label="range")


def is_series_name(tank: Span, catalog: Catalog) -> bool:
    """Return whether the span lacks the code that ends its tanks' names, as "growout" does."""
    if not tank.matches(Kind.TANK, "partial") or is_number(tank.text.rpartition(" ")[2]):
        return False
    return all(is_code(catalog.tank_index.keys_by_id[tank_id][-1]) for tank_id in tank.ids)


def is_unknown_code(span: Span, previous: Span, catalog: Catalog) -> bool:
    """Return whether `span` is a code that turns `previous` into the name of no tank."""
    code = get_code(span)
    if not code or span.label in VOLUME_UNITS or span.kind is Kind.SPEAKER:
        return False
    if previous.end == span.start and previous.kind is Kind.TANK:
        return True
    if previous.end == span.start and is_number(code):
        is_letter = previous.kind in (Kind.WORD, Kind.ARTICLE) and len(previous.text) <= 2
        return is_letter or previous.kind is Kind.TANK_NOUN
    if is_value(span) and (span.following.kind is not Kind.WORD or span.kind is Kind.ARTICLE):
        return False
    # "Hospital 2 50%" is not the one tank named "Hospital".
    is_numbered_copy = (
        previous.kind is Kind.TANK and 0 < span.value < 10 and not is_code(previous.text[-1])
    )
    is_numbered_copy &= span.following.kind in (*DELIMITERS, Kind.NUMBER)
    return previous.kind is Kind.TANK_NOUN or is_series_name(previous, catalog) or is_numbered_copy


def match_described_tank(noun: Span, modifier: Span, catalog: Catalog) -> Span | None:
    """Read "the guppy tank" or "the kitchen tank". Any other modifier names an unknown tank."""
    if (
        noun.kind is not Kind.TANK_NOUN
        or noun.text.endswith("s")
        or get_code(noun.following).isdecimal()
    ):
        return None
    if modifier.kind is Kind.GROUP:
        tank_ids = {catalog.groups[group_id].tank_id for group_id in modifier.ids}
        return join_spans(modifier, noun, Kind.TANK, catalog.sort_tank_ids(tank_ids))
    if modifier.kind is Kind.ROOM:
        return join_spans(modifier, noun, Kind.TANK, tuple(catalog.get_room_tank_ids(modifier.ids)))
    starts_phrase = modifier.previous.kind in (*DELIMITERS, Kind.ARTICLE, Kind.PREPOSITION)
    is_name = modifier.kind in TANK_MODIFIER_KINDS and starts_phrase and not is_past_tense(modifier)
    return join_spans(modifier, noun, Kind.TANK) if is_name and noun.label == "generic" else None


def is_unknown_tank_noun(span: Span, previous: Span) -> bool:
    """Return whether a noun such as "pond" stands alone, so that it names a tank."""
    is_modifier = get_code(span.following) or span.following.kind in (Kind.TANK, Kind.TANK_NOUN)
    is_modified = previous.kind in (Kind.TANK, Kind.WORD, Kind.REPLACE)
    is_modified |= previous.text == "in" and previous.previous.matches(Kind.NUMBER, "other")
    is_tank_noun = span.matches(Kind.TANK_NOUN, "named") and span.text not in FIXTURE_NOUNS
    return is_tank_noun and not is_modifier and not is_modified


def refine_tanks(spans: list[Span], catalog: Catalog) -> list[Span]:
    refined: list[Span] = []
    for span in spans:
        previous = refined[-1] if refined else span.previous
        span = (
            match_bare_code(span, refined, catalog)
            or match_listed_word(span, refined, catalog)
            or span
        )
        if is_unknown_code(span, previous, catalog):
            # An L-number names a pleco.
            refined[-1] = join_spans(
                previous, span, Kind.GROUP if previous.text == "l" else Kind.TANK
            )
        elif described := match_described_tank(span, previous, catalog):
            refined[-1] = described
        elif tank_range := match_range(span, refined, catalog):
            refined[-2:] = [tank_range]
        else:
            refined.append(
                join_spans(span, span, Kind.TANK) if is_unknown_tank_noun(span, previous) else span
            )
    return link_spans(refined)
