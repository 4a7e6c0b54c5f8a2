"""Copies into a clause what it leaves out and a neighbouring clause states."""

from itertools import pairwise

from shoalbook.assistant.clauses.clause import Clause, Intent
from shoalbook.assistant.clauses.intents import find_destinations, is_birth
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import Kind, Span, has_any_kind, select_spans
from shoalbook.assistant.vocabulary import FOREIGN_COMMANDS

ACTIVITY_KINDS = (
    Kind.WATER_CHANGE,
    Kind.CARE,
    Kind.READING,
    Kind.EQUIPMENT,
    Kind.REPLACE,
    Kind.SETTING,
    Kind.LIGHT_TYPE,
    Kind.ROOM,
)
VALUE_KINDS = (Kind.NUMBER, Kind.FRACTION)


def select_kinds(clause: Clause, *kinds: Kind) -> list[Span]:
    return [span for span in clause.spans if span.kind in kinds]


def find_price_spans(clause: Clause) -> list[Span]:
    numbers = clause.find(Kind.NUMBER)
    return [
        span
        for span in numbers
        if span.label == "money"
        or span.get_preposition() in ("for", "at")
        or span.following.kind is Kind.RATE
    ]


def complete_tank_clause(clause: Clause, source: Clause) -> None:
    """Complete "…and 10 in A2" with the reading's label, or "same for A2" with the values too."""
    has_value = has_any_kind(clause.spans, *VALUE_KINDS)
    if has_any_kind(clause.spans, *ACTIVITY_KINDS):
        is_same_change = (
            clause.has(Kind.DITTO)
            and clause.has(Kind.WATER_CHANGE)
            and any(span.text == "same" for span in clause.spans)
        )
        clause.spans += (
            source.find(Kind.NUMBER, "percent") if is_same_change and not has_value else []
        )
        return
    if (
        has_any_kind(clause.spans, Kind.COPULA, Kind.WORD, Kind.ADD, Kind.DELETE)
        and not has_value
        and not clause.has(Kind.DITTO)
    ):
        return
    if not has_value:
        clause.spans += select_kinds(source, *ACTIVITY_KINDS, *VALUE_KINDS)
    elif clause.has(Kind.NUMBER, "percent") or clause.has(Kind.FRACTION):
        clause.spans += source.find(Kind.WATER_CHANGE)
    elif len(source.find(Kind.NUMBER)) == len(clause.find(Kind.NUMBER)):
        clause.spans[:0] = select_kinds(source, Kind.READING, Kind.SETTING) or source.find(
            Kind.WATER_CHANGE
        )


def complete_from_previous(clause: Clause, previous: Clause) -> None:
    if (
        clause.is_elliptical
        and any(span.text in FOREIGN_COMMANDS for span in clause.spans[:1])
        and clause.intent is not Intent.PHOTO
    ):
        raise ClarificationError("unsupported_other")
    if clause.intent in (Intent.MAINTENANCE, Intent.UPDATE_TANK):
        complete_tank_clause(clause, previous)
    elif clause.intent is Intent.MOVE and not find_destinations(clause.spans):
        is_plain = not clause.has(Kind.WORD) or clause.has(Kind.DITTO)
        clause.spans += (
            find_destinations(previous.spans)
            if is_plain
            and (clause.is_elliptical or clause.has(Kind.PRONOUN, "tank") or clause.has(Kind.DITTO))
            else []
        )
    elif (
        clause.intent is Intent.BREEDING
        and clause.is_elliptical
        and not clause.has(Kind.EVENT)
        and not is_birth(clause.spans)
    ):
        if not clause.has(Kind.WORD) or clause.has(Kind.DITTO):
            clause.spans += select_kinds(previous, Kind.EVENT, Kind.COUNTING, Kind.AGE, Kind.MOVE)
    elif clause.intent is Intent.PHOTO and not has_any_kind(clause.spans, Kind.ADD, Kind.DELETE):
        clause.spans += select_kinds(previous, Kind.ADD, Kind.DELETE)
    elif clause.intent is Intent.NOTE and not clause.has(Kind.TEXT) and clause.has(Kind.DITTO):
        clause.spans += previous.find(Kind.TEXT)


def complete_from_next(clause: Clause, following: Clause) -> None:
    if following.starts_sentence:
        return
    if clause.intent is Intent.MOVE and not find_destinations(clause.spans):
        clause.spans += find_destinations(following.spans)
    elif (
        clause.intent is Intent.BREEDING
        and clause.is_elliptical
        and not clause.has(Kind.WORD)
        and not clause.has(Kind.EVENT)
    ):
        clause.spans += select_kinds(following, Kind.EVENT, Kind.MOVE, Kind.AGE)
    elif (
        clause.intent is Intent.SALE
        and (following.is_elliptical or clause.is_elliptical)
        and not find_price_spans(clause)
    ):
        prices = find_price_spans(following)
        is_unit_price = any(
            span.following.label == "each" or span.previous.text == "@" for span in prices
        )
        if prices and not is_unit_price:
            raise ClarificationError("shared_price")
        clause.spans += prices


def share_dates(clauses: list[Clause]) -> None:
    """A date that opens a sentence covers its clauses; any other covers only its own list."""
    records = [
        clause
        for clause in clauses
        if clause.intent
        not in (Intent.REMINDER, Intent.PHOTO, Intent.UPDATE_TANK, Intent.CREATE_ROOM)
    ]
    fronted: list[Span] = []
    for previous, clause in zip([None, *records], records, strict=False):
        days = clause.find(Kind.TIME, "day")
        if days:
            content = [
                span
                for span in clause.spans
                if span.kind
                not in (Kind.FILLER, Kind.PREPOSITION, Kind.POLITE, Kind.WORD, Kind.SPEAKER)
            ]
            fronted = days if content[0] is days[0] else []
        elif previous and (
            clause.is_elliptical
            or (previous.intent is clause.intent and not clause.starts_sentence)
        ):
            clause.spans += previous.find(Kind.TIME, "day")
        else:
            clause.spans += fronted
    for following, clause in pairwise(reversed(records)):
        is_listed = (
            following.intent is clause.intent
            and not following.starts_sentence
            and (following.is_elliptical or clause.is_elliptical)
        )
        days = select_spans(following.spans, Kind.TIME, "day")
        if is_listed and not clause.has(Kind.TIME, "day") and not following.has(Kind.DITTO):
            clause.spans += [day for day in days if day.start > following.spans[0].start]


def complete_clauses(clauses: list[Clause]) -> list[Clause]:
    for following, clause in pairwise(reversed(clauses)):
        if following.intent is clause.intent:
            complete_from_next(clause, following)
    for previous, clause in pairwise(clauses):
        if previous.intent is clause.intent:
            complete_from_previous(clause, previous)
    share_dates(clauses)
    return clauses
