"""Refuses questions, negations, plans and requests that no operation covers."""

from itertools import takewhile

from shoalbook.assistant.clauses.clause import Clause, Intent, Segment
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import (
    DELIMITERS,
    FISH_NOUNS,
    Kind,
    Span,
    has_any_kind,
    has_span,
    is_past_tense,
    select_spans,
)
from shoalbook.assistant.vocabulary import FOREIGN_COMMANDS

AUXILIARIES = frozenset(
    {
        "did",
        "do",
        "does",
        "has",
        "have",
        "had",
        "is",
        "are",
        "was",
        "were",
        "am",
        "should",
        "can",
        "could",
        "would",
        "will",
        "shall",
    }
)
# These intents are requests by nature, so "I want to…" is no plan.
REQUEST_INTENTS = frozenset({Intent.CREATE_ROOM, Intent.UPDATE_TANK, Intent.PHOTO, Intent.NOTE})


def skip_leading_fillers(spans: list[Span]) -> list[Span]:
    count = len(
        list(
            takewhile(lambda span: span.kind is Kind.FILLER and span.text not in AUXILIARIES, spans)
        )
    )
    return spans[count:]


def is_interrogative(segment: Segment) -> bool:
    spans = skip_leading_fillers(segment.spans)
    if not spans:
        return False
    first = spans[0]
    second = first.following
    if first.kind is Kind.INTERROGATIVE:
        is_relative = (
            first.text in ("which", "who", "where")
            and bool(segment.delimiters)
            and not segment.starts_sentence
        )
        return (
            not is_relative and second.kind is not Kind.SPEAKER and second.text not in ("a", "they")
        )
    if first.text not in AUXILIARIES or (
        segment.delimiters and not segment.starts_sentence and second.kind is not Kind.SPEAKER
    ):
        return False
    if second.kind is Kind.SPEAKER or second.text in (
        "you",
        "anyone",
        "any",
        "there",
        "it",
        "they",
        "that",
    ):
        return second.text not in ("that", "it") or first.kind is Kind.COPULA
    subject = first.find_following(Kind.ARTICLE)
    is_inverted = subject.kind in FISH_NOUNS or (
        subject.kind is Kind.TANK
        and has_span(spans[1:], Kind.FILLER)
        and any(span.text in ("get", "have", "had", "been") for span in spans[1:])
    )
    return (
        first.kind is Kind.COPULA
        or first.text in ("does", "has", "should")
        or (
            (is_inverted and not has_any_kind(spans, Kind.WATER_CHANGE, Kind.COUNTING))
            or (is_inverted and subject.kind is Kind.TANK)
        )
    )


def has_question_mark(segment: Segment) -> bool:
    """Return whether the segment's sentence ends in a question mark and is no polite request."""
    span = segment.spans[0]
    before = list(takewhile(lambda item: item.kind is not Kind.STOP, span.iterate_previous()))
    after = list(
        takewhile(lambda item: item.kind is not Kind.STOP, segment.spans[-1].iterate_following())
    )
    sentence = [*before, *segment.spans, *after]
    last = (after or segment.spans)[-1]
    is_request = has_any_kind(sentence, Kind.POLITE, Kind.REMIND, Kind.LOG) or any(
        item.text in ("please", "pls", "mind") for item in sentence
    )
    return (
        last.following.matches(Kind.STOP, "question")
        and not is_request
        and last.text not in ("ok", "okay", "yeah", "eh")
    )


def check_mood(segment: Segment) -> None:
    if is_interrogative(segment) or has_question_mark(segment):
        raise ClarificationError("is_question")


def check_unsupported(spans: list[Span]) -> None:
    for span in select_spans(spans, Kind.UNSUPPORTED):
        if span.find_previous(Kind.FILLER).kind is not Kind.NEGATION and span.previous.text != "0":
            raise ClarificationError(f"unsupported_{span.label}")


def check_chatter(segment: Segment, is_leading: bool) -> None:
    """Check a segment that has no action and no value, before it is discarded."""
    spans = segment.spans
    check_unsupported(spans)
    if has_span(spans, Kind.DOUBT, "retraction") or (
        has_span(spans, Kind.DOUBT) and len(spans) < 3
    ):
        raise ClarificationError("is_doubt")
    content = [
        span
        for span in spans
        if span.kind
        not in (Kind.FILLER, Kind.SPEAKER, Kind.ARTICLE, Kind.COPULA, Kind.POLITE, Kind.PRONOUN)
    ]
    if content and all(span.kind is Kind.PLAN for span in content):
        raise ClarificationError("is_plan")
    if content and not is_leading and all(span.kind is Kind.NEGATION for span in content):
        raise ClarificationError("is_negation")
    if not is_leading and is_interrogative(segment):
        raise ClarificationError("is_question")
    first = next(
        (span for span in spans if span.kind is not Kind.POLITE and span.text != "please"), spans[0]
    )
    is_about_record = has_any_kind(spans, Kind.LOG) or (
        first.following.text in ("it", "that", "this") and len(spans) < 4
    )
    if (
        first.text in FOREIGN_COMMANDS
        and len(content) > 1
        and not is_about_record
        and not is_leading
    ):
        raise ClarificationError("unsupported_other")


def is_contrast(negation: Span) -> bool:
    """Return whether "not" rejects only the value after it: "male, not female"."""
    value = negation.find_following(Kind.ARTICLE, Kind.PREPOSITION)
    return negation.text == "not" and value.kind is Kind.SEX


def is_trailing_remark(span: Span, clause: Clause) -> bool:
    """Return whether the span is in a relative clause that adds nothing to record."""
    before = list(takewhile(lambda item: item.kind not in DELIMITERS, span.iterate_previous()))
    after = list(takewhile(lambda item: item.kind not in DELIMITERS, span.iterate_following()))
    is_relative = any(item.text in ("who", "which", "whose") for item in before)
    return (
        is_relative
        and not has_any_kind(after, Kind.SELL, Kind.MOVE)
        and any(map(is_past_tense, clause.spans))
    )


def check_clause(clause: Clause) -> None:
    if clause.intent is Intent.REMINDER:
        check_reminder(clause)
        return
    if clause.intent is not Intent.PHOTO:
        check_unsupported(clause.spans)
    for span in clause.spans:
        if is_trailing_remark(span, clause):
            continue
        if span.kind is Kind.DOUBT:
            raise ClarificationError("is_doubt")
        if span.kind is Kind.NEGATION and not (
            clause.intent is Intent.GENDER and is_contrast(span)
        ):
            raise ClarificationError("is_negation")
        is_request = clause.intent in REQUEST_INTENTS or (
            clause.intent is Intent.GENDER
            and (span.text == "should" or has_any_kind(clause.spans, Kind.SEX))
        )
        if span.kind is Kind.PLAN and not (span.label == "need" and is_request):
            is_narration = span.text in ("later", "overdue", "due") and any(
                map(is_past_tense, clause.spans)
            )
            if not is_narration:
                raise ClarificationError("is_plan")


def check_reminder(clause: Clause) -> None:
    keyword = next(iter(clause.find(Kind.REMIND)), clause.spans[0])
    before = list(takewhile(lambda span: span.kind not in DELIMITERS, keyword.iterate_previous()))
    if has_span(clause.spans, Kind.DOUBT, "retraction"):
        raise ClarificationError("is_doubt")
    is_existing = keyword.label == "noun" and (
        (
            any(
                span.text
                in (
                    "delete",
                    "remove",
                    "cancel",
                    "stop",
                    "snooze",
                    "move",
                    "reschedule",
                    "complete",
                    "mark",
                    "edit",
                    "turn",
                    "push",
                    "clear",
                    "postpone",
                    "tick",
                )
                for span in before[-2:]
            )
            and has_span(before, Kind.ARTICLE, "the")
        )
        or any(span.text in ("done", "complete", "completed") for span in clause.spans)
        or has_any_kind(before[-1:], Kind.DELETE, Kind.UNSUPPORTED)
        or (has_any_kind(before[-1:], Kind.REPLACE) and has_span(before[-2:], Kind.ARTICLE, "the"))
    )
    if is_existing:
        raise ClarificationError("unsupported_other")
    if has_any_kind(before[:3], Kind.NEGATION):
        raise ClarificationError("is_negation")
    if keyword.following.kind is Kind.INTERROGATIVE and not clause.has(Kind.TIME):
        raise ClarificationError("is_question")
