"""Builds `changeGender`."""

from itertools import islice, takewhile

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
from shoalbook.assistant.builders.references import take_group_id
from shoalbook.assistant.builders.state import Counts, SentenceState, take_record_time
from shoalbook.assistant.clauses.clause import Clause
from shoalbook.assistant.operations import ChangeGenderOp, Gender, Operation
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import Kind, Span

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
    is_outcome = link.kind is Kind.SEXING and link.text.startswith(("turn", "prove", "bec", "end"))
    return link.kind is Kind.COPULA or is_outcome or link.matches(Kind.PREPOSITION, "as", "to")


def is_counted(gender: Span, previous_gender: Span | None) -> bool:
    """Return whether a count stands between the previous gender and this one."""
    between = takewhile(lambda span: span is not previous_gender, gender.iterate_previous())
    return any(span.matches(Kind.NUMBER, "") or span.label == "rest" for span in between) or (
        previous_gender is None and gender.previous.label == "a"
    )


def is_source(gender: Span, genders: list[Span]) -> bool:
    """Return whether the span is the gender that the fish had before the change."""
    link = gender.find_previous(Kind.ARTICLE, Kind.FILLER)
    if link.matches(Kind.PREPOSITION, "from") or link.kind is Kind.NEGATION:
        return True
    if len(genders) == 1:
        return False
    words_before = {span.text for span in islice(gender.iterate_previous(), 4)}
    if gender is not genders[0]:
        is_pool = gender.label == "unsexed" and not is_predicate(gender)
        return (
            is_pool
            or bool(words_before & {"instead", "rather"})
            or (
                gender is genders[-1]
                and "thought" in words_before
                and is_predicate(genders[0])
                and not is_source(genders[0], genders)
            )
        )
    if is_predicate(gender):
        return bool(words_before & MISTAKE_WORDS) and not is_counted(genders[1], gender)
    return (
        gender.label == "unsexed"
        or (is_predicate(genders[1]) and not is_counted(genders[1], gender))
        or (not is_counted(gender, None) and len(genders) == 2)
    )


def take_target_counts(
    targets: list[Span], source: Span | None, available: int, clause: Clause, state: SentenceState
) -> Counts:
    counts: Counts = {}
    numbers = clause.find(Kind.NUMBER, "")
    for index, target in enumerate(targets):
        if target.label in SET_COUNTS:
            set_count = count_noun(target, 0, clause, state) or 1
            counts |= {
                gender: factor * set_count for gender, factor in SET_COUNTS[target.label].items()
            }
            continue
        start = targets[index - 1].start if index else -1
        preceding = [span for span in clause.spans if start < span.start < target.start]
        stated = [
            span for span in preceding if span in numbers and span not in clause.consumed
        ] or (clause.find(Kind.NUMBER, "") if len(targets) == 1 else [])
        fractions = [span for span in preceding if span.kind is Kind.FRACTION]
        if (
            len(targets) > 1
            and target.previous.matches(Kind.ARTICLE, "a")
            and not any(
                span.following.kind in (Kind.COPULA, Kind.PREPOSITION) and span.value == 1
                for span in stated
            )
        ):
            count = 1
        elif stated:
            count = get_whole_number(clause.consume(stated[-1:])[0], state)
        elif fractions:
            count = get_fraction(clause.consume(fractions)[0], available, state)
        elif any(span.matches(Kind.QUANTIFIER, "all", "rest") for span in preceding):
            count = available - sum(counts.values())
        else:
            count = get_implied_count(target, source, available, clause)
        counts[get_gender(target)] = counts.get(get_gender(target), 0) + count
    return counts


def get_implied_count(target: Span, source: Span | None, available: int, clause: Clause) -> int:
    """Return the count of "a guppy is male" or "both are male", or 0 if there is none."""
    if clause.has(Kind.QUANTIFIER, "both"):
        return 2
    if clause.has(Kind.QUANTIFIER, "vague"):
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
        and (any(span.text in ("is", "was") for span in clause.spans) or available == 1)
    )
    if is_indefinite or is_singular:
        return 1
    return available if source and source.previous.text == "the" else 0


def build_gender_change(clause: Clause, state: SentenceState) -> list[Operation]:
    take_record_time(clause, state)
    group_id = take_group_id(clause, state)
    group_name = state.catalog.get_group_name(group_id)
    genders = clause.take(Kind.SEX)
    sources = [span for span in genders if span.label != "each" and is_source(span, genders)]
    targets = [span for span in genders if span not in sources] or clause.take(Kind.SET)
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
        for span in clause.find(Kind.NUMBER, "")
        if span.value in (total, available[from_gender], sum(available.values()))
    ]
    clause.consume(totals[:1])
    available[from_gender] -= total
    for gender, count in counts.items():
        available[gender] += count
    state.last_counts = counts
    return [
        ChangeGenderOp(group_id=group_id, from_gender=from_gender, to_gender=gender, count=count)
        for gender, count in counts.items()
    ]
