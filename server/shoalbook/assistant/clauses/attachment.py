"""Decides whether a segment belongs to the clause before it or to the one after it."""

from shoalbook.assistant.clauses.chatter import is_chatter
from shoalbook.assistant.clauses.clause import STOCK_INTENTS, Clause, Intent, Segment
from shoalbook.assistant.clauses.conflicts import continues_tank_list, has_conflict
from shoalbook.assistant.clauses.guards import skip_leading_fillers
from shoalbook.assistant.clauses.intents import detect_intent, detect_verbal_intent
from shoalbook.assistant.spans import (
    NAMES,
    Kind,
    Span,
    has_any_kind,
    has_past_tense,
    has_span,
    select_spans,
    take_until,
)

# A reminder with only these kinds has no task yet.
NON_TASK_KINDS = frozenset(
    {Kind.REMIND, Kind.TIME, Kind.PREPOSITION, Kind.FILLER, Kind.POLITE, Kind.ARTICLE, Kind.NUMBER}
)


def has_task(spans: list[Span]) -> bool:
    return any(span.kind not in NON_TASK_KINDS for span in spans)


def ends_reminder(segment: Segment, reminder: Clause) -> bool:
    """Return whether the segment is a new command and no more of the reminder's task."""
    spans = skip_leading_fillers(segment.spans)
    if has_span(spans, Kind.REMIND):
        return reminder.has_span(Kind.TIME)
    intent = detect_intent(spans)
    if (
        intent is None
        or has_span(segment.delimiters, Kind.COMMA, "colon")
        or len(reminder.spans) == 1
    ):
        return False
    is_photo_command = intent is Intent.PHOTO and has_any_kind(spans, Kind.ADD, Kind.DELETE)
    if is_photo_command or has_past_tense(spans) or has_any_kind(spans, Kind.LOG, Kind.TEXT):
        return True
    if not has_task([span for span in reminder.spans if span.kind is not Kind.TANK]):
        return False
    if segment.starts_sentence and not has_span(segment.delimiters, Kind.CONJUNCTION, "then"):
        return True
    # Shorthand such as "a1 30% wc" has no verb to show its tense.
    is_shorthand = spans[0].kind in (Kind.TANK, Kind.NUMBER, Kind.SETTING) and has_any_kind(
        spans, *NAMES
    )
    is_undated = reminder.has_span(Kind.TIME) and not has_span(spans, Kind.TIME)
    return has_span(spans, Kind.NUMBER) and (
        has_span(spans, Kind.READING) or (is_shorthand and is_undated)
    )


def is_task_of_reminder(clause: Clause, reminder: Segment, later_segments: list[Segment]) -> bool:
    """Return whether the task came first: "clean the A1 filter on Friday, remind me"."""
    is_shorthand = clause.has_span(Kind.NUMBER) and not has_any_kind(
        clause.spans, Kind.PLAN, Kind.TIME
    )
    if clause.intent is Intent.REMINDER or is_shorthand or has_past_tense(clause.spans):
        return False
    remaining = [reminder, *(segment for segment in later_segments if not is_chatter(segment))]
    return clause.has_span(Kind.PLAN) or not any(has_task(segment.spans) for segment in remaining)


def is_implied_detail(spans: list[Span], intent: Intent, clause: Clause) -> bool:
    """Return whether values that alone would imply `intent` only describe the clause."""
    if clause.intent is Intent.UPDATE_TANK and intent is Intent.MAINTENANCE:
        return not has_span(spans, Kind.TANK) and not has_span(spans, Kind.NUMBER, "percent")
    if clause.intent not in (Intent.SALE, Intent.MOVE):
        return False
    if intent is Intent.BREEDING:
        return not has_any_kind(spans, Kind.COUNTING, Kind.FILLER, Kind.WORD)
    if intent is not Intent.GENDER or has_span(spans, Kind.GROUP):
        return False
    # "Sold 5, 2 were male" and "sold 5, they were all male" give the genders of the sold fish.
    is_whole_sale = clause.intent is Intent.SALE and not has_span(spans, Kind.NUMBER)
    return is_whole_sale or not has_any_kind(spans, Kind.SEXING, Kind.QUANTIFIER)


def continues_clause(segment: Segment, clause: Clause) -> bool:
    """Return whether the segment has the clause's intent, or none of its own."""
    spans = segment.spans
    intent = detect_intent(spans)
    if clause.intent in (Intent.REMINDER, Intent.CREATE_ROOM) or intent is Intent.NOTE:
        return False
    if intent is None:
        accepts_verbs = clause.intent in (Intent.PHOTO, Intent.MAINTENANCE, Intent.UPDATE_TANK)
        return accepts_verbs or not has_any_kind(spans[:3], Kind.DELETE, Kind.ADD)
    if intent is clause.intent:
        return True
    return detect_verbal_intent(spans) is None and is_implied_detail(spans, intent, clause)


def opens_stock_clause(segment: Segment, previous: Clause, action: Segment) -> bool:
    """Return whether fish are the subject of the next action: "…, netted 5 rams and sold them"."""
    intent = detect_intent(action.spans)
    if intent not in STOCK_INTENTS:
        return False
    if previous.intent not in STOCK_INTENTS:
        return True
    is_counted = has_span(segment.spans, Kind.NUMBER) and not has_span(segment.spans, Kind.MOVE)
    if previous.intent is Intent.SALE and intent is not Intent.SALE and is_counted:
        return False
    is_listed = intent is Intent.BREEDING and action.spans[0].kind in (Kind.GROUP, Kind.ARTICLE)
    is_new_action = intent is not previous.intent or detect_verbal_intent(action.spans) is not None
    lacks_subject = is_new_action and not has_span(action.spans, Kind.GROUP)
    return (is_listed or lacks_subject) and has_conflict(previous, segment)


def opens_tank_clause(segment: Segment, previous: Clause, action: Segment) -> bool:
    """Return whether a tank is the subject of the next action: "A1 20%, A2 and A3 40%"."""
    needs_tank = previous.intent not in STOCK_INTENTS and not previous.has_span(Kind.TANK)
    if (
        needs_tank
        or segment.spans[0].label in ("from", "to")
        or continues_tank_list(previous, segment)
    ):
        return False
    starts_list = has_any_kind(skip_leading_fillers(action.spans)[:1], Kind.TANK, Kind.ARTICLE)
    return starts_list or not has_span(action.spans, Kind.TANK)


def find_path_to_action(later_segments: list[Segment]) -> list[Segment]:
    """Return the segments up to and including the first with an action, or none."""
    path: list[Segment] = []
    for segment in later_segments:
        if not is_chatter(segment):
            path.append(segment)
            if detect_intent(segment.spans):
                return path
    return []


def find_topic(remark: Segment, later_segments: list[Segment]) -> Segment | None:
    """Return the fish that a remark introduces: "the kribs were fighting, so I moved them"."""
    groups = select_spans(remark.spans, Kind.GROUP)
    path = find_path_to_action(later_segments)
    if (
        len(groups) != 1
        or not path
        or detect_intent(path[-1].spans) not in (*STOCK_INTENTS, Intent.PHOTO)
    ):
        return None
    if any(has_span(segment.spans, Kind.GROUP) for segment in path) or has_span(
        remark.delimiters, Kind.CONJUNCTION, "reason"
    ):
        return None
    noun_phrase = [
        span for span in take_until(remark.spans, Kind.COPULA) if span.kind in (Kind.SEX, Kind.AGE)
    ]
    return Segment(noun_phrase + groups, remark.delimiters)


def opens_next_clause(segment: Segment, previous: Clause, later_segments: list[Segment]) -> bool:
    """Return whether a segment with no action is part of the action after it."""
    spans = segment.spans
    if detect_intent(spans) or has_span(spans, Kind.DITTO):
        return False
    path = find_path_to_action(later_segments)
    if not path:
        return False
    action = path[-1]
    if previous.intent is Intent.REMINDER:
        return segment.starts_sentence and ends_reminder(action, previous)
    is_capture = has_any_kind(spans, Kind.MOVE, Kind.BUY)
    is_resumed = is_capture and has_span(action.spans, Kind.PRONOUN)
    if any(item.starts_sentence for item in path) and not is_resumed:
        is_heading = segment.starts_sentence and has_any_kind(spans, *NAMES)
        return (
            is_heading
            and not has_any_kind(action.spans, *NAMES)
            and has_conflict(previous, segment)
        )
    if segment.starts_sentence or has_span(path[0].delimiters, Kind.COMMA, "colon"):
        return True
    if has_span(spans, Kind.GROUP) or (is_capture and has_span(spans, Kind.NUMBER, "")):
        return opens_stock_clause(segment, previous, action)
    if has_span(spans, Kind.NUMBER) or has_span(spans, Kind.TIME, "clock"):
        return False
    if has_any_kind(spans, Kind.TANK, Kind.ROOM):
        return opens_tank_clause(segment, previous, action)
    is_set_apart = previous.has_span(Kind.TIME, "day") or has_span(
        segment.delimiters, Kind.CONJUNCTION
    )
    return has_span(spans, Kind.TIME) and is_set_apart
