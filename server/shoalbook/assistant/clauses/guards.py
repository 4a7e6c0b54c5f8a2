"""Refuses questions, negations, plans and requests that no operation covers."""

from itertools import dropwhile

from shoalbook.assistant.clauses.clause import Clause, Intent, Segment
from shoalbook.assistant.clauses.intents import has_fish
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import (
    FISH_NOUNS,
    Kind,
    Span,
    get_segment_after,
    get_segment_before,
    has_any_kind,
    has_past_tense,
    has_span,
    has_word,
    select_spans,
    take_until,
)

AUXILIARIES = (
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
)
DANGLING_WORDS = ("and", "then", "the", "my", "for", "to", "into", "from", "at", "of", "about", "$")
# These intents are requests by nature, so "I want to…" is no plan.
REQUEST_INTENTS = (Intent.CREATE_ROOM, Intent.UPDATE_TANK, Intent.PHOTO, Intent.NOTE)
REMINDER_EDIT_VERBS = (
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
    "change",
    "turn",
    "push",
    "clear",
    "postpone",
    "tick",
)


def skip_leading_fillers(spans: list[Span]) -> list[Span]:
    return list(
        dropwhile(lambda span: span.kind is Kind.FILLER and span.text not in AUXILIARIES, spans)
    )


def is_inverted(spans: list[Span]) -> bool:
    """Return whether an opening auxiliary asks: "did the kribs spawn", not "did the wc"."""
    auxiliary = spans[0]
    subject = auxiliary.find_following(Kind.ARTICLE)
    if subject.kind is Kind.SPEAKER or subject.text in ("you", "anyone", "any", "there", "they"):
        return True
    if auxiliary.kind is Kind.COPULA or auxiliary.text in ("does", "has", "should"):
        # "Was cleaning A1 and…" leaves out its "I".
        return not subject.text.endswith("ing")
    if subject.kind is Kind.TANK:
        return has_word(spans[1:], "get", "have", "had", "been")
    return subject.kind in FISH_NOUNS and not has_any_kind(spans, Kind.WATER_CHANGE, Kind.COUNTING)


def is_interrogative(segment: Segment) -> bool:
    spans = skip_leading_fillers(segment.spans)
    if not spans:
        return False
    first, second = spans[0], spans[0].following
    is_mid_sentence = bool(segment.delimiters) and not segment.starts_sentence
    if first.kind is Kind.INTERROGATIVE:
        is_relative = is_mid_sentence and first.text in ("which", "who", "where")
        return (
            not is_relative and second.kind is not Kind.SPEAKER and second.text not in ("a", "they")
        )
    if is_mid_sentence and second.kind is not Kind.SPEAKER:
        return False
    return first.text in AUXILIARIES and is_inverted(spans)


def has_question_mark(segment: Segment) -> bool:
    """Return whether the segment's sentence ends in a question mark and is no polite request."""
    before = take_until(segment.spans[0].iterate_previous(), Kind.STOP)
    after = take_until(segment.spans[-1].iterate_following(), Kind.STOP)
    sentence = [*before, *segment.spans, *after]
    is_request = has_any_kind(sentence, Kind.POLITE, Kind.REMIND, Kind.LOG) or has_word(
        sentence, "please", "pls", "mind"
    )
    is_tag = sentence[-1].text in ("ok", "okay", "yeah", "eh")
    return sentence[-1].following.matches(Kind.STOP, "question") and not is_request and not is_tag


def check_mood(segment: Segment) -> None:
    if is_interrogative(segment) or has_question_mark(segment):
        raise ClarificationError("is_question")


def check_complete(last: Span) -> None:
    """Refuse a sentence that breaks off: "sold 3 rams for", "tested A1, the pH was"."""
    while last.kind in (Kind.STOP, Kind.COMMA):
        last = last.previous
    is_task = has_span(last.iterate_previous(), Kind.REMIND)
    awaits_value = last.kind is Kind.COPULA and has_any_kind(
        get_segment_before(last), Kind.READING, Kind.SETTING
    )
    if awaits_value or (last.text in DANGLING_WORDS and last.kind is not Kind.TEXT and not is_task):
        raise ClarificationError("incomplete_sentence")


def check_unsupported(spans: list[Span]) -> None:
    for span in select_spans(spans, Kind.UNSUPPORTED):
        is_denied = (
            span.find_previous(Kind.FILLER).kind is Kind.NEGATION or span.previous.text == "0"
        )
        if not is_denied:
            raise ClarificationError(f"unsupported_{span.label}")


def is_in_relative_clause(span: Span) -> bool:
    """Return whether the span is in an aside such as "to a man who will breed them"."""
    is_relative = has_word(get_segment_before(span), "who", "which", "whose")
    return is_relative and not has_any_kind(get_segment_after(span), Kind.SELL, Kind.MOVE)


def is_gender_contrast(negation: Span) -> bool:
    """Return whether "not" rejects only a gender: "male, not female"."""
    return (
        negation.text == "not"
        and negation.find_following(Kind.ARTICLE, Kind.PREPOSITION).kind is Kind.SEX
    )


def is_plan(marker: Span, clause: Clause) -> bool:
    if marker.label == "need":
        is_correction = clause.intent is Intent.GENDER and clause.has_span(Kind.SEX)
        return clause.intent not in REQUEST_INTENTS and not is_correction
    if marker.text == "selling":
        return not has_word(clause.spans, "made", "got", "earned")
    is_narration = marker.text in ("later", "overdue", "due") and has_past_tense(clause.spans)
    return not is_narration


def check_reminder(clause: Clause) -> None:
    keyword = next(iter(clause.find_spans(Kind.REMIND)), clause.spans[0])
    before = get_segment_before(keyword)
    if clause.has_span(Kind.DOUBT, "retraction"):
        raise ClarificationError("is_doubt")
    is_edit = has_word(before[:2], *REMINDER_EDIT_VERBS) and has_span(
        before[:3], Kind.ARTICLE, "the"
    )
    is_removal = has_any_kind(before[:1], Kind.DELETE, Kind.UNSUPPORTED)
    is_completion = has_word(clause.spans, "done", "complete", "completed")
    if keyword.label == "noun" and (is_edit or is_removal or is_completion):
        raise ClarificationError("unsupported_other")
    if has_span(before[-3:], Kind.NEGATION):
        raise ClarificationError("is_negation")
    if keyword.following.kind is Kind.INTERROGATIVE and not clause.has_span(Kind.TIME):
        raise ClarificationError("is_question")


def check_clause(clause: Clause) -> None:
    if clause.intent is Intent.REMINDER:
        check_reminder(clause)
        return
    if clause.intent is not Intent.PHOTO:
        check_unsupported(clause.spans)
    for span in clause.spans:
        if span.kind not in (Kind.DOUBT, Kind.NEGATION, Kind.PLAN):
            continue
        if is_in_relative_clause(span) and has_past_tense(clause.spans):
            continue
        if span.kind is Kind.DOUBT:
            raise ClarificationError("is_doubt")
        if span.kind is Kind.NEGATION and not (
            clause.intent is Intent.GENDER and is_gender_contrast(span)
        ):
            raise ClarificationError("is_negation")
        if span.kind is Kind.PLAN and is_plan(span, clause):
            raise ClarificationError("is_plan")


def get_refusal_code(spans: list[Span]) -> str:
    """Return the question for spans that state no action."""
    if has_span(spans, Kind.NEGATION):
        return "is_negation"
    if has_span(spans, Kind.PLAN):
        return "is_plan"
    if has_span(spans, Kind.DELETE):
        return "unsupported_deletion"
    if has_word(spans, "add", "added", "new", "got", "picked up") and has_fish(spans):
        return "unsupported_purchase"
    if has_word(spans, "add", "create", "new", "set up") and has_span(spans, Kind.TANK_NOUN):
        return "unsupported_new_tank"
    return "not_understood"
