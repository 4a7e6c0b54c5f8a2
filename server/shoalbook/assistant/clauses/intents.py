"""Decides which action a run of spans describes."""

from shoalbook.assistant.clauses.clause import Intent
from shoalbook.assistant.spans import (
    FISH_NOUNS,
    TEMPERATURE_UNITS,
    VOLUME_UNITS,
    Kind,
    Span,
    has_any_kind,
    has_span,
    select_spans,
)

BIRTH_VERBS = frozenset(
    {
        "drop",
        "drops",
        "dropped",
        "dropping",
        "popped",
        "released",
        "release",
        "threw",
        "produced",
        "had",
    }
)
TEMPERATURE_RANGE_WORDS = frozenset({"-", "to", "and", "/", "through"})


def find_destinations(spans: list[Span]) -> list[Span]:
    """Return the tanks that fish go to: those after "to", or else after "put … in"."""
    tanks = select_spans(spans, Kind.TANK)
    explicit = [tank for tank in tanks if tank.get_preposition() == "to"]
    located = [tank for tank in tanks if tank.get_preposition() in ("in", "on", "with")]
    if explicit or not located:
        return explicit
    if any(tank.get_preposition() == "from" for tank in tanks):
        return located[-1:]
    verbs = [
        span for span in spans if span.kind is Kind.MOVE or span.text in ("now", "added", "add")
    ]
    has_copula = (
        located[-1].find_previous(Kind.ARTICLE, Kind.PREPOSITION, Kind.FILLER).kind is Kind.COPULA
    )
    is_placement = any(span.start < located[-1].start or has_copula for span in verbs)
    is_capture = all(
        span.text.startswith(("net", "pull", "catch", "caught", "scoop", "fished"))
        for span in verbs
    )
    is_source = (
        len(tanks) == 1
        and has_span(verbs, Kind.MOVE, "verb")
        and located[-1].find_previous(Kind.ARTICLE, Kind.PREPOSITION).kind is Kind.GROUP
    )
    return located[-1:] if is_placement and not is_capture and not is_source else []


def find_range_end(number: Span) -> Span | None:
    """Return the second number of "24-26", "24 to 26" or "between 24 and 26"."""
    link, end = number.following, number.following.following
    is_range = link.text in TEMPERATURE_RANGE_WORDS and end.matches(
        Kind.NUMBER, "", *TEMPERATURE_UNITS
    )
    is_range &= link.text != "and" or number.previous.text == "between"
    return end if is_range and number.label in ("", *TEMPERATURE_UNITS) else None


def has_fish(spans: list[Span]) -> bool:
    return (
        has_any_kind(spans, *FISH_NOUNS)
        or has_span(spans, Kind.PRONOUN, "fish")
        or has_span(spans, Kind.QUANTIFIER, "rest")
    )


def has_temperature(spans: list[Span]) -> bool:
    return has_span(spans, Kind.READING, "temp_c") or has_span(
        spans, Kind.NUMBER, *TEMPERATURE_UNITS
    )


def is_tank_update(spans: list[Span]) -> bool:
    numbers = select_spans(spans, Kind.NUMBER)
    is_care = has_any_kind(spans, Kind.WATER_CHANGE, Kind.CARE)
    if (has_any_kind(spans, Kind.RENAME) and has_span(spans, Kind.TEXT)) or has_span(
        spans, Kind.RENAME, "verb"
    ):
        return True
    if is_care:
        return False
    if has_span(spans, Kind.NUMBER, "watt") or has_span(spans, Kind.LIGHT_TYPE):
        return has_span(spans, Kind.SETTING, "lighting", "set") or not has_span(
            spans, Kind.SETTING, "target"
        )
    if has_span(
        spans, Kind.SETTING, "capacity", "lighting", "photoperiod", "minimum", "maximum", "target"
    ) and (numbers or has_span(spans, Kind.TIME, "clock")):
        return not has_fish(spans) or has_any_kind(spans, Kind.TANK)
    is_range = any(find_range_end(number) and number.previous.text != "from" for number in numbers)
    is_setting = (
        has_span(spans, Kind.SETTING, "set")
        or has_any_kind(spans, Kind.REPLACE)
        or has_span(spans, Kind.PLAN, "need")
    )
    is_bare_range = (
        is_range
        and has_span(spans, Kind.TANK)
        and len(numbers) == 2
        and not has_fish(spans)
        and not has_any_kind(spans, Kind.READING, Kind.EVENT)
    )
    if is_bare_range or (has_temperature(spans) and (is_range or is_setting)):
        return True
    if (
        has_span(spans, Kind.SETTING, "set")
        and numbers
        and not has_fish(spans)
        and not has_any_kind(spans, Kind.READING)
        and not has_span(spans, Kind.NUMBER, "percent")
    ):
        return True
    if (
        has_span(spans, Kind.NUMBER, *VOLUME_UNITS)
        and has_any_kind(spans, Kind.TANK, Kind.PRONOUN)
        and not has_any_kind(spans, Kind.DELETE)
        and not any(span.text in ("water", "changed", "change", "added") for span in spans[:])
    ):
        return True
    return is_tank_relocation(spans)


def is_tank_relocation(spans: list[Span]) -> bool:
    rooms = select_spans(spans, Kind.ROOM)
    has_subject = has_any_kind(spans, Kind.TANK) or has_span(spans, Kind.PRONOUN, "tank")
    if (
        not rooms
        or not has_subject
        or has_any_kind(spans, *FISH_NOUNS, Kind.READING, Kind.NUMBER, Kind.EVENT)
    ):
        return False
    has_verb = has_any_kind(spans, Kind.MOVE, Kind.COPULA, Kind.SETTING, Kind.ROOM_NOUN) or any(
        span.text in ("now", "assign", "belongs") for span in spans
    )
    return has_verb or rooms[-1].get_preposition() == "to"


def is_gender_statement(spans: list[Span]) -> bool:
    """Return whether a gender is the predicate: "3 are male", "as female", "male to female"."""
    for gender in select_spans(spans, Kind.SEX):
        link = gender.find_previous(Kind.ARTICLE, Kind.FILLER, Kind.QUANTIFIER)
        is_predicate = link.kind in (Kind.COPULA, Kind.SEXING) or link.matches(
            Kind.PREPOSITION, "as", "to"
        )
        if link in spans and is_predicate and gender.following.kind is not Kind.GROUP:
            return True
    is_marked = has_span(spans, Kind.SEXING, "weak") or any(
        span.text in ("make", "set") for span in spans
    )
    is_discovery = (
        has_span(spans, Kind.SEX, "unsexed")
        and has_span(spans, Kind.SEX, "male", "female")
        and any(span.text in ("found", "spotted", "among", "amongst") for span in spans)
    )
    return (is_marked and has_span(spans, Kind.SEX)) or is_discovery


def is_birth(spans: list[Span]) -> bool:
    verbs = [span for span in spans if span.text in BIRTH_VERBS]
    has_fry = has_span(spans, Kind.AGE, "fry")
    is_drop = any(span.text.startswith(("drop", "popped")) for span in verbs) and not has_any_kind(
        spans, Kind.READING
    )
    return bool(verbs) and (has_fry or (is_drop and has_fish(spans)))


def counts_parents(number: Span) -> bool:
    """Return whether the number counts parents, as in "one of the females dropped 20 fry"."""
    noun = number.find_following(Kind.ARTICLE, Kind.PREPOSITION, Kind.WORD)
    head = noun.following if noun.kind is Kind.GROUP else noun
    is_subject = (
        noun.kind in (Kind.SEX, Kind.SET, Kind.GROUP)
        and head.kind is not Kind.AGE
        and head.text not in ("eggs", "egg")
    )
    return (
        is_subject
        and (number.following.text == "of" or number.value < 5)
        and number.find_previous(Kind.FILLER).kind not in (Kind.COUNTING, Kind.EVENT)
    )


def is_fry_report(spans: list[Span]) -> bool:
    is_report = has_any_kind(spans, Kind.NUMBER, Kind.COUNTING) or any(
        span.text in ("has", "have", "new", "found", "spotted", "got", "saw", "noticed")
        for span in spans
    )
    return (
        has_span(spans, Kind.AGE, "fry")
        and is_report
        and not has_any_kind(spans, Kind.MOVE, Kind.DELETE)
    )


def is_move(spans: list[Span]) -> bool:
    destinations = find_destinations(spans)
    is_counted = has_span(spans, Kind.NUMBER, "") or has_any_kind(
        spans, Kind.QUANTIFIER, Kind.FRACTION
    )
    if not destinations or not (has_fish(spans) or is_counted):
        return False
    if (
        has_span(spans, Kind.MOVE)
        and not has_span(spans, Kind.NUMBER, "percent")
        and not has_any_kind(spans, Kind.READING)
    ):
        is_birth_in_place = (
            is_birth(spans)
            and destinations[0].get_preposition() != "to"
            and spans[0].kind is not Kind.MOVE
        )
        return not is_birth_in_place and not has_any_kind(spans, Kind.EQUIPMENT)
    return not has_any_kind(
        spans, Kind.EVENT, Kind.WATER_CHANGE, Kind.CARE, Kind.READING, Kind.EQUIPMENT
    ) and (has_fish(spans) or not has_span(spans, Kind.NUMBER, "percent"))


def is_maintenance(spans: list[Span]) -> bool:
    if has_any_kind(spans, Kind.WATER_CHANGE, Kind.CARE, Kind.READING):
        return True
    is_replacement = has_any_kind(spans, Kind.REPLACE, Kind.DELETE, Kind.MOVE, Kind.ADD)
    has_water = any(span.text == "water" for span in spans)
    is_partial = (
        has_any_kind(spans, Kind.FRACTION)
        or has_span(spans, Kind.NUMBER, *VOLUME_UNITS)
        or has_span(spans, Kind.QUANTIFIER, "all")
    )
    is_water_change = (has_water and (is_replacement or is_partial)) or (
        has_any_kind(spans, Kind.REPLACE) and is_partial and not has_fish(spans)
    )
    return is_water_change or (is_replacement and has_any_kind(spans, Kind.EQUIPMENT))


def detect_verbal_intent(spans: list[Span]) -> Intent | None:
    """Return the intent that a keyword states."""
    if has_any_kind(spans, Kind.REMIND):
        return Intent.REMINDER
    if has_span(spans, Kind.TEXT, "room"):
        return Intent.CREATE_ROOM
    if has_any_kind(spans, Kind.NOTE):
        return Intent.NOTE
    if has_any_kind(spans, Kind.PHOTO):
        return Intent.PHOTO
    if has_any_kind(spans, Kind.SELL) or has_span(spans, Kind.BUY, "verb"):
        return Intent.SALE
    is_moving = is_move(spans)
    if has_span(spans, Kind.SEXING, "verb") and not is_moving:
        return Intent.GENDER
    if is_moving and has_any_kind(spans, Kind.MOVE):
        return Intent.MOVE
    if is_tank_update(spans):
        return Intent.UPDATE_TANK
    if has_span(spans, Kind.MOVE, "verb"):
        return Intent.GENDER if is_gender_statement(spans) else Intent.MOVE
    if (has_any_kind(spans, Kind.EVENT) and not has_any_kind(spans, Kind.CARE)) or is_birth(spans):
        return Intent.BREEDING
    return Intent.MAINTENANCE if is_maintenance(spans) else None


def detect_implied_intent(spans: list[Span]) -> Intent | None:
    """Return the intent that values imply where there is no keyword: "A1 30%", "5 guppies to B"."""
    if has_span(spans, Kind.NUMBER, "money"):
        return Intent.SALE
    if is_move(spans):
        return Intent.MOVE
    if is_gender_statement(spans):
        return Intent.GENDER
    is_test_result = sum(span.text == "/" for span in spans) == 2
    if is_test_result or has_span(spans, Kind.NUMBER, "percent", *TEMPERATURE_UNITS):
        return Intent.MAINTENANCE
    if is_fry_report(spans):
        return Intent.BREEDING
    is_priced = has_span(spans, Kind.RATE) or any(
        span.get_preposition() == "for" for span in select_spans(spans, Kind.NUMBER, "")
    )
    if (
        has_span(spans, Kind.BUY)
        and has_fish(spans)
        and (is_priced or select_spans(spans, Kind.BUY)[0].previous.kind is Kind.WORD)
    ):
        return Intent.SALE
    return (
        Intent.SALE
        if is_priced and has_fish(spans) and has_any_kind(spans, Kind.MOVE, Kind.RATE)
        else None
    )


def detect_intent(spans: list[Span]) -> Intent | None:
    return detect_verbal_intent(spans) or detect_implied_intent(spans)
