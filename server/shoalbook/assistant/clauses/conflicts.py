"""Decides whether a segment adds to a clause or fills a slot that the clause has filled."""

from shoalbook.assistant.clauses.clause import STOCK_INTENTS, Clause, Intent, Segment
from shoalbook.assistant.clauses.roles import find_destinations, find_prices, is_parent_count
from shoalbook.assistant.spans import (
    TEMPERATURE_UNITS,
    Kind,
    Span,
    has_any_kind,
    has_span,
    has_word,
    select_spans,
)

LIST_FILLER_KINDS = (Kind.ARTICLE, Kind.PREPOSITION, Kind.FILLER, Kind.TANK_NOUN, Kind.QUANTIFIER)
AMOUNT_KINDS = (Kind.NUMBER, Kind.FRACTION)
ACTIVITY_KINDS = (Kind.WATER_CHANGE, Kind.CARE, Kind.READING, Kind.PHOTO)
# In these clauses, a name that is said twice is one subject.
RESTATING_INTENTS = (Intent.MAINTENANCE, Intent.BREEDING, Intent.UPDATE_TANK)


def is_bare_tank_list(segment: Segment) -> bool:
    kinds = {span.kind for span in segment.spans} - {
        *LIST_FILLER_KINDS,
        Kind.ROOM,
        Kind.DITTO,
        Kind.POLITE,
    }
    return kinds == {Kind.TANK}


def continues_tank_list(clause: Clause, segment: Segment) -> bool:
    """Return whether the clause ends in a tank and the segment starts with the next of a list."""
    if clause.intent in STOCK_INTENTS or has_span(segment.delimiters, Kind.STOP):
        return False
    old, new = (
        [span for span in spans if span.kind not in LIST_FILLER_KINDS]
        for spans in (clause.spans, segment.spans)
    )
    if not all(has_any_kind(edge, Kind.TANK, Kind.ROOM) for edge in (old[-1:], new[:1])):
        return False
    if old[-1].kind is Kind.ROOM and has_span(old, Kind.TANK) and has_span(new, Kind.ROOM):
        return False
    if not all(
        has_any_kind(spans, *AMOUNT_KINDS, *ACTIVITY_KINDS, Kind.TEXT) for spans in (old, new)
    ):
        return True
    # In "30% on A1 and A2 water change", the segment brings the activity for the whole list.
    if not has_any_kind(old, *ACTIVITY_KINDS) and not has_any_kind(
        new, *AMOUNT_KINDS, Kind.CARE, Kind.TEXT
    ):
        return bool(segment.delimiters)
    # In "water changes on A1 and A2 of 30%", the segment brings the amount for the whole list.
    lacks_amount = bool(segment.delimiters) and not has_any_kind(old, *AMOUNT_KINDS)
    return lacks_amount and (
        clause.intent is Intent.UPDATE_TANK or not has_any_kind(new, *ACTIVITY_KINDS)
    )


def get_tank_slots(intent: Intent, spans: list[Span]) -> set[str]:
    is_photo, is_maintenance = intent is Intent.PHOTO, intent is Intent.MAINTENANCE
    is_filled = {
        "tank": has_span(spans, Kind.TANK) and not has_span(spans, Kind.QUANTIFIER, "except"),
        "percent": has_span(spans, Kind.NUMBER, "percent") or has_span(spans, Kind.FRACTION),
        "temp_c": is_maintenance and has_span(spans, Kind.NUMBER, *TEMPERATURE_UNITS),
        "owner": is_photo and has_any_kind(spans, Kind.TANK, Kind.GROUP),
        "photo": is_photo and has_span(spans, Kind.PHOTO) and not has_span(spans, Kind.PRONOUN),
        "verb": is_photo and has_any_kind(spans, Kind.ADD, Kind.DELETE),
    }
    readings = {span.label for span in select_spans(spans, Kind.READING) if is_maintenance}
    return readings | {slot for slot in is_filled if is_filled[slot]}


def get_stock_slots(intent: Intent, spans: list[Span]) -> set[str]:
    numbers = select_spans(spans, Kind.NUMBER, "")
    groups = select_spans(spans, Kind.GROUP)
    destinations = find_destinations(spans) if intent is Intent.MOVE else []
    is_sale = intent is Intent.SALE
    is_counted = bool(numbers) or has_span(spans, Kind.SET)
    is_filled = {
        "group": any(
            span.previous.text != "per" and span.get_preposition() != "with" for span in groups
        ),
        "tank": len(select_spans(spans, Kind.TANK)) > len(destinations),
        "destination": bool(destinations),
        "total" if has_span(spans, Kind.RATE, "total") else "price": is_sale
        and bool(find_prices(spans)),
        "buyer": is_sale and is_counted and has_span(spans, Kind.PREPOSITION, "to"),
        "count": intent is Intent.BREEDING and not all(map(is_parent_count, numbers)),
    }
    return {slot for slot in is_filled if is_filled[slot]}


def get_slots(intent: Intent, spans: list[Span]) -> set[str]:
    """Return the names of the slots that the spans fill in a clause of this intent."""
    slots = (get_stock_slots if intent in STOCK_INTENTS else get_tank_slots)(intent, spans)
    is_dated = has_span(spans, Kind.TIME, "day") and intent is not Intent.UPDATE_TANK
    return slots | {"day"} if is_dated else slots


def is_restated(kind: Kind, clause: Clause, segment: Segment) -> bool:
    """Return whether the segment names the clause's tank or group again as the same subject."""
    old, new = select_spans(clause.spans, kind), select_spans(segment.spans, kind)
    if len(old) != 1 or len(new) != 1 or not set(old[0].ids) & set(new[0].ids):
        return False
    if clause.intent in RESTATING_INTENTS:
        return len(old[0].ids) == len(new[0].ids) == 1
    is_topic = clause.is_elliptical and not has_any_kind(
        clause.spans, Kind.NUMBER, Kind.SET, Kind.SEX, Kind.AGE
    )
    if is_topic and not find_destinations(clause.spans):
        return True
    # "A male ram and a female ram" are one quantity.
    old_genders, new_genders = (
        {span.label for span in select_spans(spans, Kind.SEX)}
        for spans in (clause.spans, segment.spans)
    )
    is_other_gender = bool(old_genders and new_genders) and old_genders.isdisjoint(new_genders)
    return kind is Kind.GROUP and clause.intent in (Intent.SALE, Intent.MOVE) and is_other_gender


def starts_second_action(clause: Clause, segment: Segment) -> bool:
    """Return whether the segment repeats the action: "sold 2 more", "and the rest"."""
    spans = segment.spans
    if clause.intent not in (Intent.SALE, Intent.MOVE):
        return False
    # "Put 5 in A1 and 5 in A2".
    is_distributed = (
        spans[0].kind is Kind.NUMBER and has_span(spans, Kind.TANK) and clause.intent is Intent.MOVE
    )
    if is_distributed and clause.has_span(Kind.NUMBER) and find_destinations(clause.spans):
        return True
    is_further = has_span(spans, Kind.QUANTIFIER, "rest") or has_word(spans, "another", "more")
    is_verb_repeated = has_span(spans, Kind.SELL, "verb") and clause.has_span(Kind.SELL, "verb")
    is_counted = has_any_kind(spans, Kind.NUMBER, Kind.SET, Kind.QUANTIFIER)
    return (is_further and clause.has_span(Kind.NUMBER)) or (is_verb_repeated and is_counted)


def has_conflict(clause: Clause, segment: Segment) -> bool:
    shared = get_slots(clause.intent, clause.spans) & get_slots(clause.intent, segment.spans)
    if continues_tank_list(clause, segment) or is_restated(Kind.TANK, clause, segment):
        shared -= {"tank", "owner"}
    if is_restated(Kind.GROUP, clause, segment):
        shared.discard("group")
    return bool(shared) or starts_second_action(clause, segment)
