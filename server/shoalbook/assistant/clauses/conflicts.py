"""Decides whether a segment adds to a clause or fills a slot that the clause has filled."""

from shoalbook.assistant.clauses.clause import STOCK_INTENTS, Clause, Intent, Segment
from shoalbook.assistant.clauses.intents import counts_parents, find_destinations
from shoalbook.assistant.spans import (
    FISH_NOUNS,
    TEMPERATURE_UNITS,
    Kind,
    Span,
    has_any_kind,
    has_span,
    select_spans,
)

LIST_ITEM_KINDS = frozenset(
    {
        Kind.TANK,
        Kind.ROOM,
        Kind.ARTICLE,
        Kind.PREPOSITION,
        Kind.QUANTIFIER,
        Kind.TANK_NOUN,
        Kind.FILLER,
        Kind.DITTO,
        Kind.POLITE,
    }
)


def is_bare_tank_list(segment: Segment) -> bool:
    return has_span(segment.spans, Kind.TANK) and all(
        span.kind in LIST_ITEM_KINDS for span in segment.spans
    )


def continues_tank_list(clause: Clause, segment: Segment) -> bool:
    """Return whether the clause ends in a tank and the segment starts with the next one."""
    ignored_kinds = (Kind.ARTICLE, Kind.PREPOSITION, Kind.FILLER, Kind.TANK_NOUN, Kind.QUANTIFIER)
    last = next((span for span in reversed(clause.spans) if span.kind not in ignored_kinds), None)
    first = next((span for span in segment.spans if span.kind not in ignored_kinds), None)
    if (
        last is None
        or first is None
        or clause.intent in STOCK_INTENTS
        or has_span(segment.delimiters, Kind.STOP)
    ):
        return False
    if last.kind not in (Kind.TANK, Kind.ROOM) or first.kind not in (Kind.TANK, Kind.ROOM):
        return False
    value_kinds = (
        Kind.NUMBER,
        Kind.WATER_CHANGE,
        Kind.CARE,
        Kind.READING,
        Kind.FRACTION,
        Kind.TEXT,
        Kind.PHOTO,
    )
    is_incomplete = not has_any_kind(clause.spans, Kind.NUMBER, Kind.FRACTION) and bool(
        segment.delimiters
    )
    is_amount_only = not has_any_kind(
        segment.spans, Kind.WATER_CHANGE, Kind.CARE, Kind.READING, Kind.PHOTO
    )
    has_no_action = not has_any_kind(clause.spans, *value_kinds)
    return (
        has_no_action
        or not has_any_kind(segment.spans, *value_kinds)
        or (is_incomplete and (is_amount_only or clause.intent is Intent.UPDATE_TANK))
    )


def get_slots(intent: Intent, spans: list[Span]) -> set[str]:
    """Return the names of the slots that the spans fill in a clause of this intent."""
    slots = (
        {"day"} if has_span(spans, Kind.TIME, "day") and intent is not Intent.UPDATE_TANK else set()
    )
    numbers = select_spans(spans, Kind.NUMBER, "")
    if intent not in STOCK_INTENTS:
        slots |= (
            {span.label for span in select_spans(spans, Kind.READING)}
            if intent is Intent.MAINTENANCE
            else set()
        )
        if has_span(spans, Kind.NUMBER, "percent") or has_span(spans, Kind.FRACTION):
            slots.add("percent")
        is_excluded = has_span(spans, Kind.QUANTIFIER, "except")
        if (has_span(spans, Kind.TANK) and not is_excluded) or (
            intent is Intent.PHOTO and has_span(spans, Kind.GROUP)
        ):
            slots.add("tank")
        if intent is Intent.PHOTO and has_any_kind(spans, Kind.ADD, Kind.DELETE):
            slots.add("verb")
        if intent is Intent.MAINTENANCE and has_span(spans, Kind.NUMBER, *TEMPERATURE_UNITS):
            slots.add("temp_c")
        return slots
    groups = [
        span
        for span in select_spans(spans, Kind.GROUP)
        if span.previous.text != "per" and span.get_preposition() != "with"
    ]
    slots |= {"group"} if groups else set()
    destinations = find_destinations(spans) if intent is Intent.MOVE else []
    slots |= {"destination"} if destinations else set()
    slots |= {"tank"} if len(select_spans(spans, Kind.TANK)) > len(destinations) else set()
    if intent is Intent.SALE:
        is_priced = has_span(spans, Kind.NUMBER, "money") or any(
            span.get_preposition() in ("for", "at") and span.following.kind not in FISH_NOUNS
            for span in numbers
        )
        is_total = has_span(spans, Kind.RATE, "total")
        slots |= {"total" if is_total else "price"} if is_priced else set()
        slots |= (
            {"buyer"}
            if has_span(spans, Kind.PREPOSITION, "to")
            and (numbers or has_any_kind(spans, Kind.SET))
            else set()
        )
    if intent is Intent.BREEDING and not all(map(counts_parents, numbers)):
        slots.add("count")
    return slots


def has_other_gender(clause: Clause, segment: Segment) -> bool:
    old, new = (
        {span.label for span in select_spans(spans, Kind.SEX)}
        for spans in (clause.spans, segment.spans)
    )
    return clause.intent in (Intent.SALE, Intent.MOVE) and bool(old and new) and not old & new


def has_conflict(clause: Clause, segment: Segment) -> bool:
    shared = get_slots(clause.intent, clause.spans) & get_slots(clause.intent, segment.spans)
    if continues_tank_list(clause, segment):
        shared.discard("tank")
    for kind, slot in ((Kind.GROUP, "group"), (Kind.TANK, "tank")):
        old, new = select_spans(clause.spans, kind), select_spans(segment.spans, kind)
        is_restated = (
            len(old) == len(new) == 1 and old[0].ids == new[0].ids and len(old[0].ids) == 1
        )
        # "A male ram and a female ram" are one quantity.
        is_same_group = (
            kind is Kind.GROUP
            and len(old) == len(new) == 1
            and set(old[0].ids) & set(new[0].ids)
            and has_other_gender(clause, segment)
        )
        if is_same_group or (
            is_restated
            and clause.intent in (Intent.MAINTENANCE, Intent.BREEDING, Intent.UPDATE_TANK)
        ):
            shared.discard(slot)
    is_new_subject = (
        has_span(segment.spans, Kind.TANK)
        and clause.intent is Intent.MAINTENANCE
        and segment.starts_sentence
        and has_any_kind(segment.spans, Kind.NUMBER)
    )
    has_new_verb = (
        has_span(segment.spans, Kind.SELL, "verb")
        and clause.has(Kind.SELL, "verb")
        and has_any_kind(segment.spans, Kind.NUMBER, Kind.SET, Kind.QUANTIFIER)
    )
    is_remainder = (
        any(span.label == "rest" or span.text in ("another", "more") for span in segment.spans)
        and clause.intent in (Intent.SALE, Intent.MOVE)
        and clause.has(Kind.NUMBER)
    )
    return (
        bool(shared) or has_new_verb or is_remainder or (is_new_subject and clause.has(Kind.TANK))
    )
