"""Reads a lone number or letter as a tank: "the 75", "move to b", "tanks 1, 2 and 3"."""

from shoalbook.assistant.catalog import Catalog, Keys, get_name_keys, is_code, is_number
from shoalbook.assistant.recognition.tank_names import rank_tanks
from shoalbook.assistant.recognition.windows import NameMatch
from shoalbook.assistant.spans import (
    DELIMITERS,
    FISH_NOUNS,
    VOLUME_UNITS,
    Kind,
    Span,
    has_any_kind,
    has_span,
    join_spans,
    select_spans,
)

# A number before one of these is a count or a price.
COUNTED_KINDS = (*FISH_NOUNS, Kind.RATE, Kind.EVENT, Kind.WORD, Kind.TANK_NOUN, Kind.EQUIPMENT)
# After one of these, "to 30" is a value.
VALUE_SETTING_KINDS = (
    Kind.SETTING,
    Kind.READING,
    Kind.REPLACE,
    Kind.RENAME,
    Kind.EVENT,
    Kind.COUNTING,
)


def get_code(span: Span) -> str:
    """Return the number or letter that the span could contribute to a tank's name, if any."""
    if span.kind is Kind.NUMBER:
        return span.text.split()[0] if span.label in ("", *VOLUME_UNITS) else ""
    return span.text if is_code(span.text) and span.kind is not Kind.TANK else ""


def is_value(span: Span) -> bool:
    """Return whether a number or letter reads as a count, a price, a reading or a word."""
    following = span.following
    if span.kind is not Kind.NUMBER:
        ends_phrase = following.kind in (*DELIMITERS, Kind.PREPOSITION, Kind.TIME)
        return span.kind is not Kind.WORD and not ends_phrase
    is_located = span.previous.text == "the" and span.get_preposition() in (
        "in",
        "on",
        "from",
        "to",
    )
    if span.label or (is_located and following.kind not in FISH_NOUNS):
        return False
    if following.kind is Kind.READING:
        return following.find_following(Kind.COPULA, Kind.PREPOSITION).kind is not Kind.NUMBER
    return following.kind in COUNTED_KINDS or following.text in ("of", "more", "x")


def match_sibling(tank: Span, keys: Keys, catalog: Catalog) -> tuple[str, ...]:
    """Return the tanks named like `tank` but for their last keys: "growout 1 and 2"."""
    name = catalog.tank_index.keys_by_id[tank.ids[0]] if tank.ids else ()
    if not name or (is_code(name[-1]), is_number(name[-1])) != (
        is_code(keys[-1]),
        is_number(keys[-1]),
    ):
        return ()
    match = rank_tanks(catalog, name[: -len(keys)] + keys)
    return match.ids if match and match.is_exact else ()


def find_sibling_source(span: Span, earlier: list[Span]) -> Span | None:
    """Return the tank whose name a code shortens: in a list, or in "from growout 1 to 2"."""
    following = span.following
    tanks = select_spans(earlier, Kind.TANK)
    if not tanks or span.label:
        return None
    if span.get_preposition() == "to":
        return None if has_any_kind(earlier[-6:], *VALUE_SETTING_KINDS) else tanks[-1]
    awaits_reading = has_span(earlier, Kind.READING) and not has_span(earlier, Kind.NUMBER)
    if awaits_reading and span.following.kind in (Kind.BOUNDARY, Kind.STOP):
        return None
    between = earlier[earlier.index(tanks[-1]) + 1 :]
    if any(
        item.kind not in (Kind.COMMA, Kind.CONJUNCTION) or item.label == "colon" for item in between
    ):
        return None
    # In "5 to A1 and 3 to A2" and "… in A1, 3 are male", the number counts fish.
    is_gender_count = following.kind is Kind.COPULA and has_span(span.iterate_following(), Kind.SEX)
    is_count = following.matches(Kind.PREPOSITION, "to", "from") or is_gender_count
    is_list = bool(between) or tanks[-1].text.startswith("tanks") or following.text == "and"
    return tanks[-1] if is_list and not is_count else None


def is_beside_maintenance(span: Span) -> bool:
    """Return whether the code is the subject or object of maintenance: "7 ph 6.5", "wc b"."""
    previous, following = span.previous, span.following
    # In "30 wc" and "wc 30", a number is the percentage unless there is another.
    is_no_percentage = span.kind is not Kind.NUMBER or any(
        item.label == "percent" for item in (previous.previous, following, following.following)
    )
    if previous.kind not in DELIMITERS:
        return previous.kind in (Kind.CARE, Kind.RENAME) or (
            previous.kind is Kind.WATER_CHANGE and is_no_percentage
        )
    if following.kind is Kind.WATER_CHANGE:
        return is_no_percentage
    has_keyword = following.kind in (Kind.CARE, Kind.READING, Kind.SETTING) or following.text in (
        "got",
        "had",
        "has",
    )
    return has_keyword or following.label in ("percent", "colon")


def is_in_tank_position(
    span: Span, match: NameMatch, earlier: list[Span], catalog: Catalog
) -> bool:
    previous, preposition = span.previous, span.get_preposition()
    if previous.kind is Kind.TANK_NOUN and not match.is_exact:
        return False
    if span.label in VOLUME_UNITS and previous.text == "both":
        return not has_span(earlier, Kind.TANK)
    is_after_setting = has_any_kind(earlier[-6:], *VALUE_SETTING_KINDS)
    is_located = preposition in ("in", "on") or (
        preposition in ("to", "from") and not is_after_setting
    )
    if is_located or previous.matches(Kind.ARTICLE, "the") or previous.text in ("tanks", "both"):
        return True
    # In "2 labs 125 to Q2", the fish are already counted.
    is_source = (
        previous.kind is Kind.GROUP
        and span.following.label == "to"
        and has_span(earlier, Kind.NUMBER)
    )
    if is_source and span.following.find_following(Kind.ARTICLE).kind is Kind.TANK:
        return True
    has_other_tank = has_span(earlier, Kind.TANK) or has_span(span.iterate_following(), Kind.TANK)
    if span.label in VOLUME_UNITS and match.is_exact and not has_other_tank:
        return True
    has_owner = has_any_kind(
        earlier, Kind.PHOTO, Kind.NOTE, Kind.WATER_CHANGE, Kind.CARE, Kind.READING
    )
    is_owner = preposition in ("for", "of") and has_owner and not is_after_setting
    is_first_word = all(
        catalog.tank_index.keys_by_id[tank_id][0] == get_code(span) for tank_id in match.ids
    )
    return (match.is_exact or is_first_word) and (is_owner or is_beside_maintenance(span))


def match_bare_code(span: Span, earlier: list[Span], catalog: Catalog) -> Span | None:
    code = get_code(span)
    has_prefix = span.previous.end == span.start and span.previous.text.isalpha()
    has_suffix = span.end == span.following.start and span.following.kind is Kind.NUMBER
    if not code or has_prefix or has_suffix or is_value(span):
        return None
    source = find_sibling_source(span, earlier)
    if source and (ids := match_sibling(source, (code,), catalog)):
        return join_spans(span, span, Kind.TANK, ids)
    match = rank_tanks(catalog, tuple(get_name_keys(span.text.split())))
    if match and is_in_tank_position(span, match, earlier, catalog):
        return join_spans(span, span, Kind.TANK, match.ids)
    return None
