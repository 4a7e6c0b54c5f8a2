"""Builds `changeGender`."""

from collections import Counter
from itertools import islice, takewhile

from shoalbook.assistant.builders.dates import take_record_time
from shoalbook.assistant.builders.group_references import take_group_id
from shoalbook.assistant.builders.quantities import (
    SET_COUNTS,
    check_available,
    count_noun,
    find_determiner,
    get_fraction,
    get_gender,
    get_whole_number,
    is_group_plural,
)
from shoalbook.assistant.builders.state import Counts, SentenceState
from shoalbook.assistant.clauses.clause import Clause
from shoalbook.assistant.operations import ChangeGenderOp, Gender, Operation
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import Kind, Span, has_span, has_word, select_spans

# Before a gender, these mark what the fish was taken for.
MISTAKE_WORDS = frozenset(
    {
        "thought",
        "had",
        "down",
        "logged",
        "recorded",
        "listed",
        "marked",
        "labeled",
        "labelled",
        "counted",
    }
)


def is_predicate(gender: Span) -> bool:
    """Return whether the gender is what is said of the fish: "are male", "as male", "to male"."""
    link = gender.find_previous(Kind.ARTICLE, Kind.FILLER, Kind.WORD)
    link = link.previous if link.text == "in" else link
    is_outcome = link.kind is Kind.SEXING and link.text.startswith(("turn", "prove", "bec", "end"))
    return link.kind is Kind.COPULA or is_outcome or link.matches(Kind.PREPOSITION, "as", "to")


def is_counted(gender: Span, previous_gender: Span | None) -> bool:
    """Return whether a count stands between the previous gender and this one."""
    between = list(takewhile(lambda span: span is not previous_gender, gender.iterate_previous()))
    has_article = previous_gender is None and gender.previous.label == "a"
    return (
        has_article
        or has_span(between, Kind.NUMBER, "")
        or has_span(between, Kind.QUANTIFIER, "rest")
    )


def is_source(gender: Span, genders: list[Span]) -> bool:
    """Return whether the span is the gender that the fish had before the change."""
    link = gender.find_previous(Kind.ARTICLE, Kind.FILLER)
    if link.matches(Kind.PREPOSITION, "from") or link.kind is Kind.NEGATION:
        return True
    if len(genders) == 1:
        return False
    before = list(islice(gender.iterate_previous(), 4))
    if gender is not genders[0]:
        # "3 males among the unsexed", "male instead of female", "male, I thought female".
        is_pool = gender.label == "unsexed" and not is_predicate(gender)
        is_afterthought = has_word(before, "thought") and not is_source(genders[0], genders)
        return is_pool or is_afterthought or has_word(before, "instead", "rather")
    has_own_count = is_counted(genders[1], gender)
    if is_predicate(gender):
        return has_word(before, *MISTAKE_WORDS) and not has_own_count
    is_subject = is_predicate(genders[1]) and not has_own_count
    return (
        is_subject
        or gender.label == "unsexed"
        or (len(genders) == 2 and not is_counted(gender, None))
    )


def take_stated_count(
    preceding: list[Span], available: int, clause: Clause, state: SentenceState
) -> int | None:
    """Consume the count that the spans before a gender give it, out of `available` fish."""
    if numbers := [span for span in clause.find_spans(Kind.NUMBER, "") if span in preceding]:
        return get_whole_number(clause.consume_spans(numbers[-1:])[0], state)
    if fractions := select_spans(preceding, Kind.FRACTION):
        return get_fraction(fractions[0], available, state)
    return available if has_span(preceding, Kind.QUANTIFIER, "all", "rest") else None


def take_target_counts(
    targets: list[Span], source: Span | None, available: int, clause: Clause, state: SentenceState
) -> Counts:
    counts: Counter[Gender] = Counter()
    for index, target in enumerate(targets):
        if target.label in SET_COUNTS:
            set_count = count_noun(target, 0, clause, state) or 1
            counts.update(
                {gender: factor * set_count for gender, factor in SET_COUNTS[target.label].items()}
            )
        elif len(targets) > 1 and target.previous.matches(Kind.ARTICLE, "a"):
            counts[get_gender(target)] += 1
        else:
            start = targets[index - 1].start if index else -1
            preceding = [
                span
                for span in clause.spans
                if len(targets) == 1 or start < span.start < target.start
            ]
            count = take_stated_count(preceding, available - counts.total(), clause, state)
            counts[get_gender(target)] += count or get_implied_count(
                target, source, available, clause
            )
    return dict(counts)


def get_implied_count(target: Span, source: Span | None, available: int, clause: Clause) -> int:
    """Return the count of "a guppy is male" or "both are male", or 0 if there is none."""
    if clause.has_span(Kind.QUANTIFIER, "both"):
        return 2
    if clause.has_span(Kind.QUANTIFIER, "vague"):
        return 0
    nouns = [
        span for span in (*clause.spans, source) if span and span.kind in (Kind.GROUP, Kind.SEX)
    ]
    is_indefinite = any(
        (determiner := find_determiner(noun, clause)) and determiner.label == "a" for noun in nouns
    )
    is_singular = (
        not is_group_plural(clause)
        and not target.text.endswith("s")
        and (has_word(clause.spans, "is", "was") or available == 1)
    )
    if is_indefinite or is_singular:
        return 1
    return available if source and source.previous.text == "the" else 0


def build_gender_change(clause: Clause, state: SentenceState) -> list[Operation]:
    take_record_time(clause, state)
    is_set_to_count = any(span.previous.text == "to" for span in clause.find_spans(Kind.NUMBER, ""))
    if is_set_to_count and not clause.has_span(Kind.SEXING, "verb"):
        raise ClarificationError("unsupported_recount")
    group_id = take_group_id(clause, state)
    group_name = state.catalog.get_group_name(group_id)
    genders = clause.take_spans(Kind.SEX)
    # "From male to female" is complete, whatever genders an explanation mentions.
    explicit = [span for span in genders if span.get_preposition() in ("from", "to")]
    if [span.get_preposition() for span in explicit] == ["from", "to"]:
        genders = explicit
    sources = [span for span in genders if span.label != "each" and is_source(span, genders)]
    targets = [span for span in genders if span not in sources] or clause.take_spans(Kind.SET)
    if not targets or len({span.label for span in sources}) > 1:
        raise ClarificationError("missing_new_gender", group=group_name)
    from_gender: Gender = get_gender(sources[0]) if sources else "unsexed"
    available = state.get_counts(group_id)
    counts = take_target_counts(
        targets, sources[0] if sources else None, available[from_gender], clause, state
    )
    if not all(count > 0 for count in counts.values()) or from_gender in counts:
        raise ClarificationError("missing_new_gender", group=group_name)
    total = sum(counts.values())
    check_available({from_gender: total}, available, group_name)
    # A total may accompany its breakdown: "sexed 10: 4 male, 6 female".
    totals = [
        span
        for span in clause.find_spans(Kind.NUMBER, "")
        if span.value in (total, available[from_gender], sum(available.values()))
    ]
    clause.consume_spans(totals[:1])
    # The "one" of "one is a male and one a female" repeats the article.
    clause.consume_spans(span for span in clause.find_spans(Kind.NUMBER, "") if span.value == 1)
    available[from_gender] -= total
    for gender, count in counts.items():
        available[gender] += count
    state.last_counts = counts
    return [
        ChangeGenderOp(group_id=group_id, from_gender=from_gender, to_gender=gender, count=count)
        for gender, count in counts.items()
    ]
