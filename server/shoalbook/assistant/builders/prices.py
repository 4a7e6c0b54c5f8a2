"""Reads the price of a sale and multiplies it out."""

from dataclasses import dataclass

from shoalbook.assistant.builders.quantities import SET_COUNTS, Quantity
from shoalbook.assistant.clauses.clause import Clause
from shoalbook.assistant.clauses.roles import is_price
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import DELIMITERS, FISH_NOUNS, Kind, Span

PAYMENT_WORDS = ("got", "paid", "made", "price", "charged", "took")
DOZEN = 12


@dataclass(frozen=True)
class Price:
    amount: float
    # The number of fish that the amount buys, or None for a total.
    fish_count: int | None = None
    # "Each" may mean each fish or each pair.
    is_per_item: bool = False


def take_unit_size(number: Span, clause: Clause) -> int | None:
    """Consume the unit of "a pair", "per shrimp" or "a dozen", and return its number of fish."""
    marker, unit = number.following, number.following.following
    is_per = marker.text in ("per", "/")
    if unit.kind is Kind.SET and (
        is_per or marker.text in ("a", "each") or (marker.text == "the" and is_price(number))
    ):
        clause.consume_spans([unit])
        return sum(SET_COUNTS[unit.label].values())
    if is_per:
        clause.consume_spans([unit])
        return DOZEN if unit.text == "dozen" else int(unit.value) or 1
    if not is_price(number):
        return None
    if marker.is_spelled_number and marker.value == DOZEN and unit.kind not in FISH_NOUNS:
        clause.consume_spans([marker])
        return DOZEN
    return 1 if marker.text == "a" and unit.kind is Kind.GROUP else None


def is_labelled_total(number: Span, clause: Clause) -> bool:
    """Return whether the number is marked as the total: "40 total", "40 for the pair"."""
    label = number.find_previous(Kind.COMMA, Kind.COPULA, Kind.PREPOSITION)
    has_other_quantity = len(clause.find_spans(Kind.NUMBER)) + len(clause.find_spans(Kind.SET)) > 1
    if number.following.matches(Kind.RATE, "total") or label.matches(Kind.RATE, "total"):
        return has_other_quantity or number.label == "money" or number.get_preposition() == "for"
    subject = number.following.following.following
    is_for_set = (
        number.following.text == "for"
        and subject.kind is Kind.SET
        and subject.previous.text == "the"
    )
    if is_for_set and (clause.has_span(Kind.SEX) or len(clause.find_spans(Kind.SET)) > 1):
        clause.consume_spans([subject])
    return is_for_set or (
        number.previous.text in PAYMENT_WORDS
        and has_other_quantity
        and number.following.kind not in FISH_NOUNS
        and number.following.text != "of"
        and number.following.kind is not Kind.RATE
    )


def read_price(number: Span, clause: Clause) -> Price | None:
    marker = number.following
    if unit_size := take_unit_size(number, clause):
        return Price(number.value, unit_size)
    if marker.matches(Kind.RATE, "each"):
        return Price(number.value, 1, is_per_item=marker.text in ("each", "ea", "apiece"))
    if number.find_previous(Kind.COMMA, Kind.COPULA).text in ("unit price", "price each"):
        return Price(number.value, 1)
    if is_labelled_total(number, clause):
        return Price(number.value)
    if not is_price(number) or (marker.kind is Kind.RATE and not number.label):
        return None
    return (
        Price(number.value, 1, is_per_item=True)
        if number.get_preposition() == "at"
        else Price(number.value)
    )


def take_prices(clause: Clause) -> list[Price]:
    prices = [Price(0) for _ in clause.take_spans(Kind.RATE, "free")]
    for number in clause.find_spans(Kind.NUMBER, "", "money"):
        if number not in clause.consumed and (price := read_price(number, clause)):
            clause.consume_spans([number])
            prices.append(price)
    return prices


def take_trailing_price(clause: Clause) -> list[Price]:
    """Consume the last number of "sold 2 rams 15", once the quantity is consumed."""
    numbers = clause.find_spans(Kind.NUMBER, "")
    is_last = len(numbers) == 1 and numbers[0].following.kind in (
        *DELIMITERS,
        Kind.TIME,
        Kind.PREPOSITION,
    )
    is_count = is_last and (
        numbers[0].previous.kind in (Kind.CONJUNCTION, Kind.PREPOSITION)
        or numbers[0].following.text in ("of", "from")
    )
    return [
        Price(span.value)
        for span in clause.consume_spans(numbers if is_last and not is_count else [])
    ]


def compute_total(prices: list[Price], quantity: Quantity, clause: Clause) -> float | None:
    """Return the total. A unit price and a total that are both stated must agree."""
    # "A pair at 10" costs 10, "a pair at 10 each" 20, and "two pairs at 10 each" 20.
    is_sold_in_sets = quantity.set_count > (1 if clause.has_span(Kind.RATE, "each") else 0)
    totals: set[float] = set()
    for price in prices:
        multiplier = quantity.total / price.fish_count if price.fish_count else 1
        totals.add(
            round(
                price.amount
                * (quantity.set_count if price.is_per_item and is_sold_in_sets else multiplier),
                2,
            )
        )
    if len(totals) > 1:
        raise ClarificationError("unclear_price")
    return totals.pop() if totals else None
