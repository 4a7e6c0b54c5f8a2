"""Copies into a clause what it leaves out and a neighbouring clause states."""

from itertools import pairwise

from shoalbook.assistant.clauses.clause import Clause, Intent
from shoalbook.assistant.clauses.intents import is_birth
from shoalbook.assistant.clauses.roles import find_destinations, find_prices
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import NAMES, Kind, Span, has_any_kind, has_word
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
AMOUNT_KINDS = (Kind.NUMBER, Kind.FRACTION)
EVENT_KINDS = (Kind.EVENT, Kind.COUNTING, Kind.AGE, Kind.MOVE)
UNDATED_INTENTS = (Intent.REMINDER, Intent.PHOTO, Intent.UPDATE_TANK, Intent.CREATE_ROOM)
# These may precede a date that still opens its clause.
OPENING_KINDS = (Kind.FILLER, Kind.PREPOSITION, Kind.POLITE, Kind.WORD, Kind.SPEAKER)


def select_kinds(clause: Clause, *kinds: Kind) -> list[Span]:
    return [span for span in clause.spans if span.kind in kinds]


def is_bare(clause: Clause) -> bool:
    """Return whether the clause says nothing of its own: "and the rams", "the rams did too"."""
    return clause.has_span(Kind.DITTO) or not clause.has_span(Kind.WORD)


def complete_tank_clause(clause: Clause, source: Clause) -> None:
    """Complete "…and 10 in A2" with the reading's label, or "same for A2" with the values too."""
    has_amount = has_any_kind(clause.spans, *AMOUNT_KINDS)
    numbers, source_numbers = clause.find_spans(Kind.NUMBER), source.find_spans(Kind.NUMBER)
    if has_any_kind(clause.spans, *ACTIVITY_KINDS, Kind.TEXT):
        if not has_amount and clause.has_span(Kind.WATER_CHANGE) and has_word(clause.spans, "same"):
            clause.spans += source.find_spans(Kind.NUMBER, "percent")
    elif not has_amount:
        has_verb = has_any_kind(clause.spans, Kind.COPULA, Kind.WORD, Kind.ADD, Kind.DELETE)
        if clause.has_span(Kind.DITTO) or not has_verb:
            clause.spans += select_kinds(source, *ACTIVITY_KINDS, *AMOUNT_KINDS)
    elif len(source.find_spans(Kind.TANK)) > 1 and not has_any_kind(
        clause.spans, *NAMES, Kind.TIME
    ):
        # "A1 and A2 got 30% and 40%" pairs its lists in an order that it does not state.
        raise ClarificationError("missing_tank")
    elif clause.has_span(Kind.NUMBER, "percent") or clause.has_span(Kind.FRACTION):
        clause.spans += source.find_spans(Kind.WATER_CHANGE)
    elif len(source_numbers) == len(numbers):
        clause.spans[:0] = select_kinds(source, Kind.READING, Kind.SETTING) or source.find_spans(
            Kind.WATER_CHANGE
        )
        for number, source_number in zip(numbers, source_numbers, strict=True):
            number.label = number.label or source_number.label


def lacks_event(clause: Clause) -> bool:
    has_event = clause.has_span(Kind.EVENT) or is_birth(clause.spans)
    return (
        clause.intent is Intent.BREEDING
        and clause.is_elliptical
        and is_bare(clause)
        and not has_event
    )


def lacks_destination(clause: Clause) -> bool:
    return clause.intent is Intent.MOVE and not find_destinations(clause.spans)


def complete_from_previous(clause: Clause, previous: Clause) -> None:
    is_imperative = clause.is_elliptical and clause.spans[0].text in FOREIGN_COMMANDS
    if clause.intent is Intent.PHOTO:
        if not has_any_kind(clause.spans, Kind.ADD, Kind.DELETE):
            clause.spans += select_kinds(previous, Kind.ADD, Kind.DELETE)
    elif is_imperative:
        raise ClarificationError("unsupported_other")
    elif clause.intent in (Intent.MAINTENANCE, Intent.UPDATE_TANK):
        complete_tank_clause(clause, previous)
    elif lacks_destination(clause) and find_destinations(
        previous.find_spans(Kind.MOVE, "weak") + clause.spans
    ):
        clause.spans[:0] = previous.find_spans(Kind.MOVE, "weak")
    elif lacks_destination(clause) and is_bare(clause):
        if (
            clause.is_elliptical
            or clause.has_span(Kind.PRONOUN, "tank")
            or clause.has_span(Kind.DITTO)
        ):
            clause.spans += find_destinations(previous.spans)
    elif lacks_event(clause):
        clause.spans += select_kinds(previous, *EVENT_KINDS)
    elif (
        clause.intent is Intent.NOTE
        and clause.has_span(Kind.DITTO)
        and not clause.has_span(Kind.TEXT)
    ):
        clause.spans += previous.find_spans(Kind.TEXT)


def share_price(clause: Clause, following: Clause) -> None:
    """Give "5 rams and 5 kribs at 2 each" its unit price. A shared total cannot be divided."""
    prices = find_prices(following.spans)
    is_unit_price = any(
        span.following.label == "each" or span.previous.text == "@" for span in prices
    )
    if prices and not is_unit_price:
        raise ClarificationError("shared_price")
    clause.spans += prices


def complete_from_next(clause: Clause, following: Clause) -> None:
    is_list = following.is_elliptical or clause.is_elliptical
    if lacks_destination(clause):
        clause.spans += find_destinations(following.spans)
    elif lacks_event(clause):
        clause.spans += select_kinds(following, *EVENT_KINDS)
    elif clause.intent is Intent.SALE and is_list and not find_prices(clause.spans):
        share_price(clause, following)


def share_dates(records: list[Clause]) -> None:
    """A date that opens a sentence covers its clauses; any other covers only its own list."""
    opening_days: list[Span] = []
    for index, clause in enumerate(records):
        previous = records[index - 1]
        is_continuation = previous.intent is clause.intent and not clause.starts_sentence
        if days := clause.find_spans(Kind.TIME, "day"):
            first = next(span for span in clause.spans if span.kind not in OPENING_KINDS)
            opening_days = days if first is days[0] else []
        elif index and (clause.is_elliptical or is_continuation):
            clause.spans += previous.find_spans(Kind.TIME, "day")
        else:
            clause.spans += opening_days
    for following, clause in pairwise(reversed(records)):
        is_list = following.intent is clause.intent and (
            following.is_elliptical or clause.is_elliptical
        )
        is_separate = following.starts_sentence or following.has_span(Kind.DITTO)
        if is_list and not is_separate and not clause.has_span(Kind.TIME, "day"):
            clause.spans += [
                day
                for day in following.find_spans(Kind.TIME, "day")
                if day is not following.spans[0]
            ]


def complete_clauses(clauses: list[Clause]) -> list[Clause]:
    for following, clause in pairwise(reversed(clauses)):
        if following.intent is clause.intent and not following.starts_sentence:
            complete_from_next(clause, following)
    for previous, clause in pairwise(clauses):
        if previous.intent is clause.intent:
            complete_from_previous(clause, previous)
    share_dates([clause for clause in clauses if clause.intent not in UNDATED_INTENTS])
    return clauses
