"""Completes name spans from their neighbours, and marks names that match no record."""

from dataclasses import replace

from shoalbook.assistant.catalog import Catalog, get_name_key, get_name_keys, is_code, is_number
from shoalbook.assistant.recognition.names import rank_tanks
from shoalbook.assistant.spans import (
    DELIMITERS,
    FISH_NOUNS,
    VOLUME_UNITS,
    Kind,
    Span,
    has_any_kind,
    has_span,
    is_past_tense,
    link_spans,
)
from shoalbook.assistant.vocabulary import SPECIES_WORDS, VARIETY_WORDS

GROUP_GAP_KINDS = frozenset({Kind.SEX, Kind.AGE, Kind.ARTICLE, Kind.COMMA})
# A number before one of these is a count or a price, never a tank.
COUNTED_KINDS = FISH_NOUNS | {Kind.RATE, Kind.EVENT, Kind.WORD, Kind.TANK_NOUN, Kind.EQUIPMENT}
MAINTENANCE_KINDS = frozenset({Kind.WATER_CHANGE, Kind.CARE, Kind.READING, Kind.SETTING})
MAX_RANGE_LENGTH = 200


def join_spans(first: Span, last: Span, kind: Kind, ids: tuple[str, ...] = ()) -> Span:
    text = first.text if first is last else f"{first.text} {last.text}"
    return Span(
        kind, first.start, last.end, text, "exact" if ids else "unknown", ids=ids, related_ids=ids
    )


def refine_groups(spans: list[Span], catalog: Catalog) -> list[Span]:
    """Join the parts of a group's name, and mark fish that are not in stock."""
    refined: list[Span] = []
    for span in spans:
        if span.kind is Kind.WORD and get_name_key(span.text) in SPECIES_WORDS:
            is_qualifier = span.previous.kind is Kind.GROUP and get_name_key(span.text) in (
                "cichlid",
                "catfish",
                "tetra",
                "shrimp",
                "killi",
            )
            is_qualifier &= not catalog.has_name_key(get_name_key(span.text))
            span = (
                replace(span, kind=Kind.FILLER)
                if is_qualifier
                else join_spans(span, span, Kind.GROUP)
            )
        if span.kind is not Kind.GROUP:
            refined.append(span)
            continue
        index = len(refined) - 1
        while index >= 0 and refined[index].kind in GROUP_GAP_KINDS:
            index -= 1
        other = refined[index] if index >= 0 else span.previous
        is_adjacent = index == len(refined) - 1
        word_ids = (
            catalog.group_index.find_ids([get_name_key(other.text)])
            if other.kind is Kind.WORD
            else set()
        )
        shared_ids = tuple(
            group_id
            for group_id in span.ids
            if group_id in word_ids or (other.kind is Kind.GROUP and group_id in other.ids)
        )
        if shared_ids:
            refined[index] = replace(span, start=other.start, ids=shared_ids)
        elif (is_adjacent and other.kind is Kind.GROUP) or (
            other.kind is Kind.WORD
            and other.text in VARIETY_WORDS
            and span.label != "exact"
            and not has_span(refined[index:], Kind.COMMA)
        ):
            refined[index] = join_spans(other, span, Kind.GROUP)
        else:
            refined.append(span)
    return link_spans(refined)


def get_code(span: Span) -> str:
    """Return the number or letter that the span could contribute to a tank's name, if any."""
    if span.matches(Kind.NUMBER, "", *VOLUME_UNITS):
        return span.text.split()[0]
    return span.text if is_code(span.text) and span.kind not in (Kind.TANK, Kind.NUMBER) else ""


def is_value(span: Span) -> bool:
    """Return whether a number or letter is read as a count, a price, a reading or a word."""
    following = span.following
    if span.kind is not Kind.NUMBER:
        is_word = span.kind is not Kind.WORD
        is_name_position = following.kind in DELIMITERS or following.kind in (
            Kind.PREPOSITION,
            Kind.TIME,
        )
        return is_word and not is_name_position
    is_located = span.previous.text == "the" and span.get_preposition() in (
        "in",
        "on",
        "from",
        "to",
    )
    if span.label or (is_located and following.kind not in FISH_NOUNS):
        return False
    is_reading = (
        following.kind is Kind.READING
        and following.find_following(Kind.COPULA, Kind.PREPOSITION).kind is not Kind.NUMBER
    )
    return following.kind in COUNTED_KINDS or is_reading or following.text in ("of", "more", "x")


def match_sibling(tank: Span, code: str, catalog: Catalog) -> tuple[str, ...]:
    """Return the tanks named like `tank` with another last code: "growout 1 and 2"."""
    keys = catalog.tank_index.keys_by_id[tank.ids[0]] if tank.ids else ()
    if not keys or not is_code(keys[-1]) or is_number(keys[-1]) != is_number(code):
        return ()
    match = rank_tanks(catalog, (*keys[:-1], code))
    return match.ids if match and match.is_exact else ()


def match_bare_code(span: Span, previous_spans: list[Span], catalog: Catalog) -> Span | None:
    """Read a lone number or letter as a tank: "the 75", "move to b", "tanks 1, 2 and 3"."""
    code = get_code(span)
    is_attached = span.end == span.following.start and span.following.kind is Kind.NUMBER
    if (
        not code
        or is_value(span)
        or is_attached
        or (span.previous.end == span.start and span.previous.text.isalpha())
    ):
        return None
    previous = span.previous
    listed = next(
        (
            item
            for item in reversed(previous_spans)
            if item.kind not in (Kind.COMMA, Kind.CONJUNCTION)
        ),
        previous,
    )
    is_distributed = span.following.matches(Kind.PREPOSITION, "to", "from") or (
        span.following.kind is Kind.COPULA and has_span(span.iterate_following(), Kind.SEX)
    )
    if (
        listed.kind is Kind.TANK
        and not span.label
        and not is_distributed
        and previous.label != "colon"
    ):
        is_list = (
            previous.kind in DELIMITERS
            or listed.text.startswith("tanks")
            or span.following.text == "and"
        )
        if is_list and (ids := match_sibling(listed, code, catalog)):
            return join_spans(span, span, Kind.TANK, ids)
    match = rank_tanks(catalog, tuple(get_name_keys(span.text.split())))
    preposition = span.get_preposition()
    tanks = [item for item in previous_spans if item.kind is Kind.TANK]
    is_setting = has_any_kind(
        previous_spans[-6:],
        Kind.SETTING,
        Kind.READING,
        Kind.REPLACE,
        Kind.RENAME,
        Kind.EVENT,
        Kind.COUNTING,
    )
    is_located = preposition in ("in", "on") or (preposition in ("to", "from") and not is_setting)
    if (
        is_located
        and preposition == "to"
        and tanks
        and (ids := match_sibling(tanks[-1], code, catalog))
    ):
        return join_spans(span, span, Kind.TANK, ids)
    if match is None or (previous.kind is Kind.TANK_NOUN and not match.is_exact):
        return None
    following = span.following
    is_subject = previous.kind in DELIMITERS and (
        following.matches(Kind.NUMBER, "percent")
        or following.kind in MAINTENANCE_KINDS - {Kind.WATER_CHANGE}
        or following.label == "colon"
        or following.text in ("got", "had", "has")
        or (
            following.kind is Kind.WATER_CHANGE
            and (not is_number(code) or following.following.label == "percent")
        )
    )
    is_object = previous.kind in (Kind.WATER_CHANGE, Kind.CARE, Kind.RENAME) and (
        previous.previous.label == "percent"
        or following.label == "percent"
        or previous.kind is not Kind.WATER_CHANGE
        or not is_number(code)
    )
    is_named_by_size = all(
        catalog.tank_index.keys_by_id[tank_id][0] == code for tank_id in match.ids
    )
    is_sized = (
        bool(span.label)
        and match.is_exact
        and not tanks
        and not has_span(span.iterate_following(), Kind.TANK)
    )
    is_positioned = (
        is_located
        or is_subject
        or is_object
        or (
            preposition in ("for", "of")
            and has_any_kind(previous_spans, Kind.PHOTO, Kind.NOTE, *MAINTENANCE_KINDS)
            and not is_setting
        )
    )
    if (
        previous.matches(Kind.ARTICLE, "the")
        or previous.text in ("tanks", "both")
        or is_sized
        or (is_positioned and (match.is_exact or is_named_by_size or is_located))
    ):
        return join_spans(span, span, Kind.TANK, match.ids)
    return None


def match_listed_word(span: Span, previous_spans: list[Span], catalog: Catalog) -> Span | None:
    """Read a word listed after a tank as a tank too: "rack 1 top and bottom"."""
    before = [item for item in previous_spans[-4:] if item.kind is not Kind.ARTICLE][-2:]
    is_listed = (
        len(before) == 2
        and before[0].kind is Kind.TANK
        and before[1].text in ("and", ",", "&", "+", "/")
    )
    if not is_listed or not (
        span.kind is Kind.WORD or (span.kind is Kind.TANK and len(span.ids) > 1)
    ):
        return None
    keys = tuple(get_name_keys(span.text.split()))
    for tank_id in before[0].ids[:1]:
        match = rank_tanks(catalog, catalog.tank_index.keys_by_id[tank_id][: -len(keys)] + keys)
        if match and match.is_exact:
            return join_spans(span, span, Kind.TANK, match.ids)
    is_noun = span.kind is Kind.WORD and before[1].text != "," and not is_past_tense(span)
    is_final = span.following.kind in DELIMITERS or span.following.label == "percent"
    return join_spans(span, span, Kind.TANK) if is_noun and is_final else None


def expand_range(first: Span, last: Span, catalog: Catalog) -> tuple[str, ...]:
    if len(first.ids) != 1 or len(last.ids) != 1:
        return ()
    low, high = (catalog.tank_index.keys_by_id[span.ids[0]] for span in (first, last))
    if not low or low[:-1] != high[:-1] or not (low[-1].isdecimal() and high[-1].isdecimal()):
        return ()
    numbers = range(int(low[-1]), int(high[-1]) + 1)[:MAX_RANGE_LENGTH]
    return tuple(
        tank_id for number in numbers for tank_id in match_sibling(first, str(number), catalog)
    )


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
    if previous.end == span.start and is_number(code):
        is_letter = previous.kind in (Kind.WORD, Kind.ARTICLE) and len(previous.text) <= 2
        return is_letter or previous.kind in (Kind.TANK, Kind.TANK_NOUN)
    if is_value(span) and (span.following.kind is not Kind.WORD or span.kind is Kind.ARTICLE):
        return False
    is_numbered_copy = (
        previous.kind is Kind.TANK and 0 < span.value < 10 and not is_code(previous.text[-1])
    )
    is_numbered_copy &= span.following.kind in DELIMITERS | {Kind.NUMBER}
    return previous.kind is Kind.TANK_NOUN or is_series_name(previous, catalog) or is_numbered_copy


def match_unknown_tank(span: Span, previous: Span, catalog: Catalog) -> Span | None:
    """Return a span for `previous` and `span` if together they name a tank that does not exist."""
    if is_unknown_code(span, previous, catalog):
        return join_spans(previous, span, Kind.GROUP if previous.text == "l" else Kind.TANK)
    is_singular_noun = span.matches(Kind.TANK_NOUN, "generic") and not span.text.endswith("s")
    is_modifier = previous.kind in (
        Kind.WORD,
        Kind.TANK_NOUN,
        Kind.AGE,
        Kind.EVENT,
        Kind.SELL,
        Kind.SEX,
    )
    starts_phrase = previous.previous.kind in DELIMITERS | {Kind.ARTICLE, Kind.PREPOSITION}
    is_named = is_singular_noun and is_modifier and starts_phrase and not is_past_tense(previous)
    return join_spans(previous, span, Kind.TANK) if is_named else None


def refine_tanks(spans: list[Span], catalog: Catalog) -> list[Span]:
    is_move = has_span(spans, Kind.MOVE) or has_span(spans, Kind.GROUP)
    refined: list[Span] = []
    for span in spans:
        previous = refined[-1] if refined else span.previous
        tank = match_bare_code(span, refined, catalog)
        if tank is None and (unknown := match_unknown_tank(span, previous, catalog)):
            refined[-1] = unknown
            continue
        span = tank or match_listed_word(span, refined, catalog) or span
        if (
            span.kind is Kind.TANK_NOUN
            and previous.kind in (Kind.GROUP, Kind.ROOM)
            and not span.text.endswith("s")
            and not get_code(span.following)
        ):
            # "The guppy tank" and "the kitchen tank" name a tank by what it holds or where it is.
            tank_ids = (
                {catalog.groups[group_id].tank_id for group_id in previous.ids}
                if previous.kind is Kind.GROUP
                else set(catalog.get_room_tank_ids(previous.ids))
            )
            refined[-1] = join_spans(previous, span, Kind.TANK, catalog.sort_tank_ids(tank_ids))
            continue
        is_range = previous.label == "through" or (
            not is_move
            and (previous.text == "to" or (previous.text == "-" and previous.end == span.start))
        )
        if (
            span.kind is Kind.TANK
            and is_range
            and refined[-2:-1]
            and refined[-2].kind is Kind.TANK
            and (ids := expand_range(refined[-2], span, catalog))
        ):
            refined[-2:] = [replace(join_spans(refined[-2], span, Kind.TANK, ids), label="range")]
            continue
        is_unlisted_noun = (
            span.matches(Kind.TANK_NOUN, "named")
            and not get_code(span.following)
            and span.following.kind not in (Kind.TANK, Kind.TANK_NOUN)
        )
        if (
            is_unlisted_noun
            and previous.kind not in (Kind.TANK, Kind.WORD, Kind.REPLACE)
            and span.text not in ("sump", "rack", "shelf", "jar", "jars")
        ):
            span = join_spans(span, span, Kind.TANK)
        refined.append(span)
    return link_spans(refined)
