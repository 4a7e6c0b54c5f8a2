"""Decides which action a run of spans describes."""

from shoalbook.assistant.clauses.clause import Intent
from shoalbook.assistant.clauses.roles import find_destinations, find_range_end
from shoalbook.assistant.spans import (
    FISH_NOUNS,
    TEMPERATURE_UNITS,
    VOLUME_UNITS,
    Kind,
    Span,
    has_any_kind,
    has_span,
    has_word,
    select_spans,
)

BIRTH_VERBS = ("drop", "drops", "dropped", "dropping", "popped")
# These report a birth only beside a word for fry.
WEAK_BIRTH_VERBS = ("had", "gave", "given", "released", "release", "threw", "produced")
SIGHTING_VERBS = ("has", "have", "got", "new", "found", "spotted", "saw", "noticed")
NUMERIC_SETTINGS = ("capacity", "lighting", "photoperiod", "minimum", "maximum", "target")


def has_fish(spans: list[Span]) -> bool:
    refers_to_fish = has_span(spans, Kind.PRONOUN, "fish") or has_span(
        spans, Kind.QUANTIFIER, "rest"
    )
    return refers_to_fish or has_any_kind(spans, *FISH_NOUNS)


def is_temperature_setting(spans: list[Span]) -> bool:
    """Return whether a temperature is a target and no reading: "24-26C", "set the temp to 25"."""
    numbers = select_spans(spans, Kind.NUMBER)
    is_range = any(find_range_end(number) and number.previous.text != "from" for number in numbers)
    if has_span(spans, Kind.READING, "temp_c") or has_span(spans, Kind.NUMBER, *TEMPERATURE_UNITS):
        is_requested = has_span(spans, Kind.PLAN, "need") or has_span(spans, Kind.REPLACE)
        return is_range or is_requested or has_span(spans, Kind.SETTING, "set")
    is_other_range = has_fish(spans) or has_any_kind(spans, Kind.READING, Kind.EVENT)
    return is_range and len(numbers) == 2 and has_span(spans, Kind.TANK) and not is_other_range


def is_capacity_statement(spans: list[Span]) -> bool:
    """Return whether a volume is the tank's and no amount of changed water."""
    volumes = select_spans(spans, Kind.NUMBER, *VOLUME_UNITS)
    if not volumes or not has_any_kind(spans, Kind.TANK, Kind.PRONOUN):
        return False
    is_amount = has_any_kind(spans, Kind.DELETE, Kind.REPLACE) or has_word(spans, "water", "added")
    return volumes[0].get_preposition() == "to" or not is_amount


def is_tank_relocation(spans: list[Span]) -> bool:
    rooms = select_spans(spans, Kind.ROOM)
    has_subject = has_span(spans, Kind.TANK) or has_span(spans, Kind.PRONOUN, "tank")
    if (
        not rooms
        or not has_subject
        or has_any_kind(spans, *FISH_NOUNS, Kind.READING, Kind.NUMBER, Kind.EVENT)
    ):
        return False
    has_verb = has_any_kind(spans, Kind.MOVE, Kind.COPULA, Kind.SETTING, Kind.ROOM_NOUN)
    return (
        has_verb
        or has_word(spans, "now", "assign", "belongs")
        or rooms[-1].get_preposition() == "to"
    )


def is_tank_object(spans: list[Span]) -> bool:
    """Return whether a tank itself is moved, as in "move A1 and…"."""
    tanks = select_spans(spans, Kind.TANK)
    has_contents = has_fish(spans) or has_any_kind(
        spans, Kind.NUMBER, Kind.QUANTIFIER, Kind.EQUIPMENT
    )
    return len(tanks) == 1 and not tanks[0].get_preposition() and not has_contents


def is_tank_update(spans: list[Span]) -> bool:
    if has_span(spans, Kind.TEXT, "tank") or has_span(spans, Kind.RENAME, "verb"):
        return True
    if has_any_kind(spans, Kind.WATER_CHANGE, Kind.CARE):
        return False
    if has_span(spans, Kind.NUMBER, "watt") or has_span(spans, Kind.LIGHT_TYPE):
        is_heater = has_span(spans, Kind.SETTING, "target")
        return has_span(spans, Kind.SETTING, "lighting", "set") or not is_heater
    has_value = has_span(spans, Kind.NUMBER) or has_span(spans, Kind.TIME, "clock")
    if has_value and has_span(spans, Kind.SETTING, *NUMERIC_SETTINGS):
        return has_span(spans, Kind.TANK) or not has_fish(spans)
    is_record = (
        has_fish(spans) or has_span(spans, Kind.READING) or has_span(spans, Kind.NUMBER, "percent")
    )
    if has_span(spans, Kind.NUMBER) and has_span(spans, Kind.SETTING, "set") and not is_record:
        return True
    return (
        is_temperature_setting(spans) or is_capacity_statement(spans) or is_tank_relocation(spans)
    )


def is_gender_statement(spans: list[Span]) -> bool:
    """Return whether a gender is the predicate: "3 are male", "as female", "male to female"."""
    genders = select_spans(spans, Kind.SEX)
    for gender in genders:
        link = gender.find_previous(Kind.ARTICLE, Kind.FILLER, Kind.QUANTIFIER)
        is_link = link.kind in (Kind.COPULA, Kind.SEXING) or link.matches(
            Kind.PREPOSITION, "as", "to"
        )
        if is_link and link in spans and gender.following.kind is not Kind.GROUP:
            return True
    if len({gender.label for gender in genders}) > 1:
        # Further words may intervene: "a female is in reality a male".
        between = spans[spans.index(genders[0]) : spans.index(genders[-1])]
        is_found = has_span(genders, Kind.SEX, "unsexed") and has_word(spans, "found", "spotted")
        if is_found or has_span(between, Kind.COPULA):
            return True
    return bool(genders) and (
        has_span(spans, Kind.SEXING) or has_word(spans, "make", "set", "among", "amongst")
    )


def is_birth(spans: list[Span]) -> bool:
    if has_span(spans, Kind.AGE, "fry"):
        return has_word(spans, *BIRTH_VERBS, *WEAK_BIRTH_VERBS)
    return has_word(spans, *BIRTH_VERBS) and has_fish(spans) and not has_span(spans, Kind.READING)


def is_fry_report(spans: list[Span]) -> bool:
    if not has_span(spans, Kind.AGE, "fry") or has_any_kind(spans, Kind.MOVE, Kind.DELETE):
        return False
    is_exclamation = spans[0].kind is Kind.AGE and spans[0].following.matches(
        Kind.PREPOSITION, "in", "from"
    )
    is_counted = has_any_kind(spans, Kind.NUMBER, Kind.COUNTING)
    return (
        is_counted
        or has_word(spans, *SIGHTING_VERBS)
        or (is_exclamation and not has_span(spans, Kind.WORD))
    )


def is_move(spans: list[Span]) -> bool:
    destinations = find_destinations(spans)
    is_counted = has_span(spans, Kind.NUMBER, "") or has_any_kind(
        spans, Kind.QUANTIFIER, Kind.FRACTION
    )
    if (
        not destinations
        or not (has_fish(spans) or is_counted)
        or has_any_kind(spans, Kind.READING, Kind.EQUIPMENT)
    ):
        return False
    has_percentage = has_span(spans, Kind.NUMBER, "percent")
    if has_span(spans, Kind.MOVE) and not has_percentage:
        # "The mollies dropped fry in tank 1" is a birth, and "dropped fry in tank 1" is a move.
        is_in_place = destinations[0].get_preposition() != "to" and spans[0].kind is not Kind.MOVE
        return not (is_birth(spans) and is_in_place)
    has_other_action = has_any_kind(spans, Kind.EVENT, Kind.WATER_CHANGE, Kind.CARE)
    return not has_other_action and (has_fish(spans) or not has_percentage)


def is_maintenance(spans: list[Span]) -> bool:
    if has_any_kind(spans, Kind.WATER_CHANGE, Kind.CARE, Kind.READING):
        return True
    is_exchange = has_any_kind(spans, Kind.REPLACE, Kind.DELETE, Kind.MOVE, Kind.ADD)
    has_amount = (
        has_span(spans, Kind.FRACTION)
        or has_span(spans, Kind.NUMBER, *VOLUME_UNITS)
        or has_span(spans, Kind.QUANTIFIER, "all")
    )
    if has_word(spans, "water"):
        return is_exchange or has_amount
    is_partial_change = has_span(spans, Kind.REPLACE) and has_amount and not has_fish(spans)
    return is_partial_change or (is_exchange and has_span(spans, Kind.EQUIPMENT))


def is_implied_sale(spans: list[Span]) -> bool:
    """Return whether fish changed hands with no currency named: "the shop took 5 for 10"."""
    amounts = [
        span for span in select_spans(spans, Kind.NUMBER, "") if span.get_preposition() == "for"
    ]
    is_priced = bool(amounts) or has_span(spans, Kind.RATE)
    has_buyer = any(verb.previous.kind is Kind.WORD for verb in select_spans(spans, Kind.BUY))
    is_traded = is_priced and has_any_kind(spans, Kind.BUY, Kind.MOVE, Kind.RATE)
    return has_fish(spans) and (has_buyer or is_traded)


def detect_verbal_intent(spans: list[Span]) -> Intent | None:
    """Return the intent that a keyword states. The order of the tests is their precedence."""
    if has_span(spans, Kind.REMIND):
        return Intent.REMINDER
    if has_span(spans, Kind.TEXT, "room"):
        return Intent.CREATE_ROOM
    if has_span(spans, Kind.NOTE):
        return Intent.NOTE
    if has_span(spans, Kind.PHOTO):
        return Intent.PHOTO
    if has_span(spans, Kind.SELL) or has_span(spans, Kind.BUY, "verb"):
        return Intent.SALE
    if has_span(spans, Kind.SEXING, "verb") and not is_move(spans):
        return Intent.GENDER
    if has_span(spans, Kind.MOVE) and is_move(spans):
        return Intent.MOVE
    if is_tank_update(spans):
        return Intent.UPDATE_TANK
    if has_span(spans, Kind.MOVE, "verb"):
        if is_tank_object(spans):
            return Intent.UPDATE_TANK
        return Intent.GENDER if is_gender_statement(spans) else Intent.MOVE
    if is_birth(spans) or (has_span(spans, Kind.EVENT) and not has_span(spans, Kind.CARE)):
        return Intent.BREEDING
    return Intent.MAINTENANCE if is_maintenance(spans) else None


def detect_implied_intent(spans: list[Span]) -> Intent | None:
    """Return the intent that values imply with no keyword: "A1 30%", "5 guppies to B"."""
    if has_span(spans, Kind.NUMBER, "money"):
        return Intent.SALE
    if is_move(spans):
        return Intent.MOVE
    if is_gender_statement(spans):
        return Intent.GENDER
    is_slashed_readings = sum(span.text == "/" for span in spans) == 2
    if is_slashed_readings or has_span(spans, Kind.NUMBER, "percent", *TEMPERATURE_UNITS):
        return Intent.MAINTENANCE
    if is_fry_report(spans):
        return Intent.BREEDING
    return Intent.SALE if is_implied_sale(spans) else None


def detect_intent(spans: list[Span]) -> Intent | None:
    return detect_verbal_intent(spans) or detect_implied_intent(spans)
