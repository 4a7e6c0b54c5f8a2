"""Builds `markSold`."""

from dataclasses import dataclass
from itertools import takewhile

from shoalbook.assistant.builders.quantities import SET_COUNTS, Quantity, take_quantity
from shoalbook.assistant.builders.references import take_group_id
from shoalbook.assistant.builders.state import SentenceState, take_record_time
from shoalbook.assistant.clauses.clause import Clause
from shoalbook.assistant.operations import MarkSoldOp, Operation
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import (
    DELIMITERS,
    FISH_NOUNS,
    Kind,
    Span,
    has_any_kind,
    is_past_tense,
)

BUYER_END_KINDS = DELIMITERS | {Kind.NUMBER, Kind.TIME, Kind.SELL, Kind.BUY, Kind.RATE, Kind.SET}


PRICING_WORDS = frozenset(
    {"price", "priced", "cost", "costs", "worth", "value", "list", "listed", "spent", "is", "are"}
)


@dataclass(frozen=True)
class Price:
    amount: float
    # "total", "each", or "fish" for a price of every `fish_count` fish.
    basis: str
    fish_count: int = 1


def check_seller(clause: Clause) -> None:
    """Refuse a purchase by the keeper. "Sam bought…" is a sale, and "bought…" is not."""
    if clause.has(Kind.SELL):
        return
    if any(
        span.kind in (Kind.SETTING, Kind.REPLACE) or span.text in PRICING_WORDS
        for span in clause.spans
    ):
        raise ClarificationError("unsupported_listing")
    for verb in [
        span for span in clause.spans if span.kind in (Kind.BUY, Kind.ADD) or span.text == "got"
    ][:1]:
        if (verb.following.matches(Kind.NUMBER, "money") and verb.text == "got") or (
            verb.text in ("made", "took") and verb.following.label == "money"
        ):
            return
        sentence = list(takewhile(lambda span: span.kind is not Kind.STOP, verb.iterate_previous()))
        words = [
            span
            for span in sentence
            if span.kind not in (Kind.FILLER, Kind.TIME, Kind.POLITE, Kind.PREPOSITION)
        ]
        subject = (
            words[0]
            if words and words[0].kind not in DELIMITERS
            else next((span for span in reversed(words) if span.kind not in DELIMITERS), None)
        )
        is_keeper = (
            subject is None
            or subject.kind in (Kind.SPEAKER, Kind.MOVE, Kind.NUMBER, Kind.WATER_CHANGE)
            or is_past_tense(subject)
        )
        if is_keeper or verb.kind is Kind.ADD:
            raise ClarificationError("unsupported_purchase")


def take_buyer(clause: Clause, state: SentenceState) -> str:
    """Consume who bought the fish and where: "to Sam", "at the club auction", "Sam bought"."""
    phrases: list[str] = []
    for marker in clause.spans:
        if marker.kind is Kind.BUY:
            spans = list(
                takewhile(lambda span: span.kind not in BUYER_END_KINDS, marker.iterate_previous())
            )[::-1]
        elif (
            marker.matches(Kind.PREPOSITION, "to", "at")
            or marker.text.endswith(" by")
            or marker.text in ("via", "buyer")
        ):
            spans = list(
                takewhile(
                    lambda span: (
                        span.kind not in BUYER_END_KINDS
                        and not span.matches(Kind.PREPOSITION, "for", "at", "to")
                        and not (
                            span.kind is Kind.PREPOSITION
                            and span.find_following(Kind.ARTICLE).kind is Kind.TANK
                        )
                    ),
                    marker.iterate_following(),
                )
            )
        else:
            continue
        while spans and spans[-1].kind in (Kind.PREPOSITION, Kind.ARTICLE, Kind.FILLER):
            spans.pop()
        is_only_group = all(group in spans for group in clause.find(Kind.GROUP))
        clause.consume(
            span
            for span in spans
            if not (span.kind is Kind.GROUP and is_only_group)
            and not (span.kind is Kind.TANK and span.text.split()[-1].isdecimal())
        )
        if has_any_kind(spans, Kind.WORD, Kind.GROUP, Kind.ROOM, Kind.TANK):
            phrases.append(state.get_source_text(spans))
    return ", ".join(filter(None, phrases))


def read_price(number: Span, clause: Clause) -> Price | None:
    marker = number.following
    unit = marker.following
    if marker.matches(Kind.RATE, "total") or number.find_previous(
        Kind.COMMA, Kind.COPULA, Kind.PREPOSITION
    ).matches(Kind.RATE, "total"):
        is_count = (
            not number.label
            and number.get_preposition() != "for"
            and not clause.has(Kind.NUMBER, "money")
            and len(clause.find(Kind.NUMBER, "")) == 1
        )
        return None if is_count else Price(number.value, "total")
    is_priced = number.label == "money" or number.get_preposition() in ("for", "at")
    if (
        marker.text in ("per", "/", "a", "each", "for each", "the")
        and unit.kind is Kind.SET
        and (is_priced or marker.text != "the")
    ):
        clause.consume([unit])
        return Price(number.value, "fish", sum(SET_COUNTS[unit.label].values()))
    if (
        marker.text in ("per", "/") and (unit.text == "dozen" or unit.matches(Kind.NUMBER, ""))
    ) or (is_priced and marker.text == "a 12"):
        clause.consume([unit])
        return Price(number.value, "fish", int(unit.value) or 12)
    if (
        is_priced
        and marker.matches(Kind.NUMBER, "")
        and marker.value == 12
        and marker.is_spelled_number
        and marker.following.kind not in FISH_NOUNS
    ):
        clause.consume([marker])
        return Price(number.value, "fish", 12)
    if marker.text in ("per", "/") or (
        is_priced and marker.text == "a" and unit.kind is Kind.GROUP
    ):
        clause.consume([unit] if unit.kind in FISH_NOUNS else [])
        return Price(number.value, "fish")
    if marker.matches(Kind.RATE, "each"):
        return Price(number.value, "each" if marker.text in ("each", "ea", "apiece") else "fish")
    if number.get_preposition() == "at" and marker.kind is not Kind.TIME:
        return Price(number.value, "each")
    is_count = not number.label and (marker.kind in FISH_NOUNS or marker.text == "of")
    is_paid = (
        number.previous.text in ("got", "paid", "made", "price", "charged", "took")
        and not is_count
        and len(clause.find(Kind.NUMBER, "")) + len(clause.find(Kind.SET)) > 1
    )
    return Price(number.value, "total") if (is_priced and not is_count) or is_paid else None


def take_prices(clause: Clause) -> list[Price]:
    prices = [Price(0, "total") for _ in clause.take(Kind.RATE, "free")]
    for number in clause.find(Kind.NUMBER, "", "money"):
        if number not in clause.consumed and (price := read_price(number, clause)):
            clause.consume([number])
            prices.append(price)
    return prices


def compute_total(prices: list[Price], quantity: Quantity, clause: Clause) -> float | None:
    totals: set[float] = set()
    for price in prices:
        if price.basis == "total":
            multiplier = 1.0
        elif price.basis == "each":
            is_one_set = quantity.set_count == 1 and not clause.has(Kind.RATE, "each")
            multiplier = (
                quantity.set_count if quantity.set_count > 1 or is_one_set else quantity.total
            )
        else:
            multiplier = quantity.total / price.fish_count
        totals.add(round(price.amount * multiplier, 2))
    if len(totals) > 1:
        raise ClarificationError("unclear_price")
    return totals.pop() if totals else None


def build_sale(clause: Clause, state: SentenceState) -> list[Operation]:
    check_seller(clause)
    sold_at = take_record_time(clause, state).date()
    buyer_note = take_buyer(clause, state)
    prices = take_prices(clause)
    group_id = take_group_id(clause, state)
    quantity = take_quantity(clause, state, group_id)
    trailing = clause.find(Kind.NUMBER, "")
    if (
        not prices
        and len(trailing) == 1
        and trailing[0].following.kind in DELIMITERS
        and has_any_kind(
            [trailing[0].previous], Kind.COMMA, Kind.COPULA, Kind.GROUP, Kind.TANK, Kind.WORD
        )
    ):
        prices = [Price(clause.consume(trailing)[0].value, "total")]
    available = state.get_counts(group_id)
    for gender, count in quantity.counts.items():
        available[gender] -= count
    state.last_counts = None
    price = compute_total(prices, quantity, clause)
    return [
        MarkSoldOp(
            group_id=group_id,
            price=price,
            buyer_note=buyer_note,
            sold_at=sold_at,
            male=quantity.counts["male"],
            female=quantity.counts["female"],
            unsexed=quantity.counts["unsexed"],
        )
    ]
