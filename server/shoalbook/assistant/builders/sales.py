"""Builds `markSold`."""

from itertools import takewhile

from shoalbook.assistant.builders.dates import take_record_time
from shoalbook.assistant.builders.group_references import take_group_id
from shoalbook.assistant.builders.prices import compute_total, take_prices, take_trailing_price
from shoalbook.assistant.builders.quantities import take_quantity
from shoalbook.assistant.builders.state import SentenceState
from shoalbook.assistant.catalog import is_number
from shoalbook.assistant.clauses.clause import Clause
from shoalbook.assistant.operations import MarkSoldOp, Operation
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import (
    DELIMITERS,
    NAMES,
    Kind,
    Span,
    has_any_kind,
    has_word,
    is_past_tense,
    take_until,
)

PRICING_WORDS = (
    "price",
    "priced",
    "cost",
    "costs",
    "worth",
    "value",
    "list",
    "listed",
    "spent",
    "is",
    "are",
)
BUYER_END_KINDS = (*DELIMITERS, Kind.NUMBER, Kind.TIME, Kind.SELL, Kind.BUY, Kind.RATE, Kind.SET)


def is_keeper_subject(verb: Span) -> bool:
    """Return whether the keeper did it: "bought…" and "went out and bought…", not "Sam bought…"."""
    skipped_kinds = (Kind.FILLER, Kind.TIME, Kind.POLITE, Kind.PREPOSITION)
    words = [
        span
        for span in take_until(verb.iterate_previous(), Kind.STOP)
        if span.kind not in skipped_kinds
    ]
    # After a conjunction, the subject is the first word of the sentence.
    candidates = words[::-1] if has_any_kind(words[:1], *DELIMITERS) else words
    subject = next((span for span in candidates if span.kind not in DELIMITERS), None)
    return (
        subject is None
        or subject.kind in (Kind.SPEAKER, Kind.MOVE, Kind.NUMBER, Kind.WATER_CHANGE)
        or is_past_tense(subject)
    )


def is_income(number: Span) -> bool:
    """Return whether the keeper received the amount: "got $20", "got 20 for them"."""
    is_amount = number.label == "money" or number.following.text == "for"
    return is_amount and number.previous.text in ("got", "made", "took", "earned")


def check_is_sale(clause: Clause) -> None:
    """Refuse a purchase or an asking price, which also pair fish with money."""
    if clause.has_span(Kind.SELL):
        return
    if has_any_kind(clause.spans, Kind.SETTING, Kind.REPLACE) or has_word(
        clause.spans, *PRICING_WORDS
    ):
        raise ClarificationError("unsupported_listing")
    if any(map(is_income, clause.find_spans(Kind.NUMBER))):
        return
    for verb in clause.spans:
        if verb.kind is Kind.ADD and verb.previous.kind is not Kind.ARTICLE:
            raise ClarificationError("unsupported_purchase")
        if verb.kind is Kind.BUY or verb.text == "got":
            if is_keeper_subject(verb):
                raise ClarificationError("unsupported_purchase")
            return


def ends_buyer(span: Span) -> bool:
    is_source = (
        span.kind is Kind.PREPOSITION and span.find_following(Kind.ARTICLE).kind is Kind.TANK
    )
    return (
        span.kind in BUYER_END_KINDS
        or span.matches(Kind.PREPOSITION, "for", "at", "to")
        or is_source
    )


def find_buyer_phrase(marker: Span) -> list[Span]:
    """Return who bought the fish or where: "to Sam", "at the club auction", "Sam bought"."""
    spans: list[Span] = []
    if marker.kind is Kind.BUY:
        spans = take_until(marker.iterate_previous(), *BUYER_END_KINDS)[::-1]
    elif (
        marker.matches(Kind.PREPOSITION, "to", "at")
        or marker.text.endswith(" by")
        or marker.text in ("via", "buyer")
    ):
        spans = list(takewhile(lambda span: not ends_buyer(span), marker.iterate_following()))
    while spans and spans[-1].kind in (Kind.PREPOSITION, Kind.ARTICLE, Kind.FILLER):
        spans.pop()
    return spans if has_any_kind(spans, Kind.WORD, *NAMES) else []


def take_buyer(clause: Clause, state: SentenceState) -> str:
    """Consume the buyer, whose name may also be that of a fish, a room or a tank."""
    phrases = list(filter(None, map(find_buyer_phrase, clause.spans)))
    for spans in phrases:
        has_other_group = any(group not in spans for group in clause.find_spans(Kind.GROUP))
        clause.consume_spans(
            span
            for span in spans
            if (span.kind is not Kind.GROUP or has_other_group) and not is_number(span.text[-1:])
        )
    return ", ".join(map(state.get_source_text, phrases))


def build_sale(clause: Clause, state: SentenceState) -> list[Operation]:
    check_is_sale(clause)
    sold_at = take_record_time(clause, state).date()
    buyer_note = take_buyer(clause, state)
    prices = take_prices(clause)
    group_id = take_group_id(clause, state)
    quantity = take_quantity(clause, state, group_id)
    price = compute_total(prices or take_trailing_price(clause), quantity, clause)
    state.remove_fish(group_id, quantity.counts)
    state.last_counts = None
    fields = {"group_id": group_id, "price": price, "buyer_note": buyer_note, "sold_at": sold_at}
    return [MarkSoldOp.model_validate({**fields, **quantity.counts})]
