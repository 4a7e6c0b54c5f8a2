"""Reads how many fish of each gender a clause is about."""

from dataclasses import dataclass

from shoalbook.assistant.builders.state import GENDERS, Counts, SentenceState
from shoalbook.assistant.catalog import get_name_key
from shoalbook.assistant.clauses.clause import Clause, Intent
from shoalbook.assistant.operations import Gender
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import FISH_NOUNS, Kind, Span, has_word
from shoalbook.assistant.vocabulary import SUBSET_WORDS

SET_COUNTS: dict[str, Counts] = {
    "pair": {"male": 1, "female": 1},
    "each": {"male": 1, "female": 1},
    "trio": {"male": 1, "female": 2},
    "reverse_trio": {"male": 2, "female": 1},
}
GENDER_WORDS = {"male": "males", "female": "females", "unsexed": "unsexed"}
# These may stand between a number and the gender or set that it counts.
NOUN_PHRASE_KINDS = frozenset(
    {
        Kind.ARTICLE,
        Kind.GROUP,
        Kind.AGE,
        Kind.WORD,
        Kind.FILLER,
        Kind.TANK,
        Kind.EVENT,
        Kind.SEXING,
        Kind.PHOTO_ORDER,
        Kind.ADD,
        Kind.PRONOUN,
        Kind.COPULA,
    }
)


@dataclass
class Quantity:
    counts: Counts
    # The number of pairs or trios, if the fish were counted in sets.
    set_count: int = 0

    @property
    def total(self) -> int:
        return sum(self.counts.values())


def get_gender(span: Span) -> Gender:
    return next(gender for gender in GENDERS if gender == span.label)


def get_whole_number(span: Span, state: SentenceState) -> int:
    if span.value < 1 or not float(span.value).is_integer():
        raise state.create_unclear_error(span)
    return int(span.value)


def find_determiner(noun: Span, clause: Clause) -> Span | None:
    """Return the number, fraction or quantifier of the noun's phrase, or else its article."""
    article = None
    for span in noun.iterate_previous():
        if span in clause.consumed and span.kind is Kind.NUMBER:
            break
        if span.matches(Kind.NUMBER, "") or span.kind in (Kind.FRACTION, Kind.QUANTIFIER):
            return span
        if span.kind is Kind.ARTICLE:
            article = article or span
        is_inside = (
            span.kind in NOUN_PHRASE_KINDS
            or span.text == "of"
            or span.matches(Kind.NUMBER, "other")
        )
        if not is_inside:
            break
    return article


def is_singular(noun: Span) -> bool:
    return not noun.text.endswith("s") and noun.label != "unsexed"


def count_noun(noun: Span, available: int, clause: Clause, state: SentenceState) -> int | None:
    """Return the count before or after a gender or set, or None if the clause states none."""
    determiner = find_determiner(noun, clause)
    postfix = noun.following.following if noun.following.text in ("x", ":", "=") else noun.following
    has_postfix = (
        postfix.matches(Kind.NUMBER, "")
        and postfix not in clause.consumed
        and (postfix is not noun.following or noun.end == postfix.start)
    )
    if has_postfix and (determiner is None or determiner.kind is not Kind.NUMBER):
        determiner = postfix
    if determiner is None:
        return None
    if determiner.kind is Kind.NUMBER:
        clause.consume_spans([determiner])
        return (
            int(determiner.value) if determiner.value == 0 else get_whole_number(determiner, state)
        )
    if determiner.kind is Kind.FRACTION:
        return get_fraction(clause.consume_spans([determiner])[0], available, state)
    if determiner.label in ("both", "a"):
        return 2 if determiner.label == "both" else 1
    return None


def get_fraction(span: Span, available: int, state: SentenceState) -> int:
    count = available * float(span.label)
    if abs(count - round(count)) > 0.01 * available or (span.label == "0.5" and available % 2):
        raise state.create_unclear_error(span)
    return round(count)


def assign_gender(count: int, available: Counts, clause: Clause, group_name: str) -> Counts:
    """Take a count with no gender from the only bucket with fish, or else from the unsexed."""
    filled = [gender for gender in GENDERS if available[gender]]
    total = sum(available.values())
    is_definite = clause.has_span(Kind.QUANTIFIER, "all", "both", "rest") or any(
        span.previous.text in ("the", "last", "my")
        for span in clause.spans
        if span.kind is Kind.NUMBER
    )
    if count == total and is_definite:
        return dict(available)
    if len(filled) == 1:
        return {filled[0]: count}
    if count <= available["unsexed"]:
        return {"unsexed": count}
    if count > total:
        raise ClarificationError(
            "too_many_fish", group=group_name, available=total, gender="fish", count=count
        )
    raise ClarificationError("missing_gender", group=group_name)


def read_gendered_counts(
    clause: Clause, state: SentenceState, available: Counts, group_name: str
) -> Quantity:
    quantity = Quantity({})
    nouns = [
        span
        for span in clause.spans
        if span.kind in (Kind.SEX, Kind.SET) and span not in clause.consumed
    ]
    for noun in clause.consume_spans(nouns):
        is_set = noun.label in SET_COUNTS
        bucket_count = 0 if is_set else available[get_gender(noun)]
        count = count_noun(noun, bucket_count, clause, state)
        if (
            count is None
            and len(nouns) == 1
            and len(numbers := clause.find_spans(Kind.NUMBER, "")) == 1
            and not is_set
        ):
            count = get_whole_number(clause.consume_spans(numbers)[0], state)
        if count is None and not is_set and clause.has_span(Kind.QUANTIFIER, "both"):
            count = 2
        if count is None and is_singular(noun) and (is_set or not is_group_plural(clause)):
            count = 1
        if count is None:
            if is_set or not takes_everything(clause):
                raise ClarificationError("missing_quantity", group=group_name)
            count = bucket_count
        quantity.set_count += count if is_set else 0
        for gender, factor in (SET_COUNTS[noun.label] if is_set else {get_gender(noun): 1}).items():
            quantity.counts[gender] = quantity.counts.get(gender, 0) + count * factor
    # A total may accompany its breakdown: "10 guppies, 4 male and 6 female".
    clause.consume_spans(
        [span for span in clause.find_spans(Kind.NUMBER, "") if span.value == quantity.total][:1]
    )
    return quantity


def is_group_plural(clause: Clause) -> bool:
    words = [span.text.split()[-1] for span in clause.spans if span.kind is Kind.GROUP]
    is_invariant = any(word.endswith(("fish", "shrimp", "koi", "medaka")) for word in words)
    return (
        clause.has_span(Kind.QUANTIFIER, "all", "rest")
        or has_word(clause.spans, "them")
        or is_invariant
        or any(word.endswith("s") and get_name_key(word) != word for word in words)
    )


def takes_everything(clause: Clause) -> bool:
    if any(span.previous.text in SUBSET_WORDS for span in clause.spans if span.kind in FISH_NOUNS):
        return False
    is_sold_out = has_word(clause.spans, "sold out", "sold out of", "last")
    return (
        clause.intent is Intent.MOVE
        or clause.has_span(Kind.QUANTIFIER, "all", "rest")
        or is_sold_out
    )


def read_ungendered_counts(
    clause: Clause, state: SentenceState, available: Counts, group_name: str
) -> Counts:
    total = sum(available.values())
    if numbers := clause.find_spans(Kind.NUMBER, ""):
        count = get_whole_number(clause.consume_spans(numbers[:1])[0], state)
        return assign_gender(count, available, clause, group_name)
    if fractions := clause.take_spans(Kind.FRACTION):
        return assign_gender(
            get_fraction(fractions[0], total, state), available, clause, group_name
        )
    nouns = [span for span in clause.spans if span.kind in FISH_NOUNS]
    determiner = find_determiner(nouns[0], clause) if nouns else None
    if (
        clause.has_span(Kind.QUANTIFIER, "both")
        or (determiner and determiner.label == "a")
        or has_word(clause.spans, "another")
    ):
        return assign_gender(
            2 if clause.has_span(Kind.QUANTIFIER, "both") else 1, available, clause, group_name
        )
    if not nouns and state.last_counts and not clause.has_span(Kind.QUANTIFIER, "rest", "all"):
        if state.last_intent is Intent.MOVE and state.last_counts != available:
            raise ClarificationError("split_group")
        return dict(state.last_counts)
    if nouns and nouns[0].previous.text in SUBSET_WORDS and not is_group_plural(clause):
        return assign_gender(1, available, clause, group_name)
    if takes_everything(clause) or total == 1:
        return dict(available)
    raise ClarificationError("missing_quantity", group=group_name)


def check_available(counts: Counts, available: Counts, group_name: str) -> None:
    for gender, count in counts.items():
        if count > available[gender]:
            raise ClarificationError(
                "too_many_fish",
                group=group_name,
                available=available[gender],
                gender=GENDER_WORDS[gender],
                count=count,
            )
    if sum(counts.values()) <= 0:
        raise ClarificationError("no_fish", group=group_name)


def take_quantity(clause: Clause, state: SentenceState, group_id: str) -> Quantity:
    """Consume the clause's quantity and check it against the group's current counts."""
    available = state.get_counts(group_id)
    group_name = state.catalog.get_group_name(group_id)
    if clause.has_span(Kind.QUANTIFIER, "vague") and not clause.find_spans(Kind.NUMBER, ""):
        raise ClarificationError("missing_quantity", group=group_name)
    if clause.find_spans(Kind.SEX) or clause.find_spans(Kind.SET):
        quantity = read_gendered_counts(clause, state, available, group_name)
    else:
        quantity = Quantity(read_ungendered_counts(clause, state, available, group_name))
    check_available(quantity.counts, available, group_name)
    if clause.take_spans(Kind.QUANTIFIER, "except"):
        quantity = Quantity(
            {gender: available[gender] - quantity.counts.get(gender, 0) for gender in GENDERS}
        )
        check_available(quantity.counts, available, group_name)
    quantity.counts = {gender: quantity.counts.get(gender, 0) for gender in GENDERS}
    return quantity
