"""Builds `addReminder`."""

from datetime import date, datetime, time, timedelta
from itertools import dropwhile, islice

from shoalbook.assistant.builders.dates import PART_OF_DAY_TIMES, get_part_of_day, take_clocks
from shoalbook.assistant.builders.state import SentenceState, capitalize_first
from shoalbook.assistant.builders.tank_references import take_named_tank_ids
from shoalbook.assistant.clauses.clause import Clause, Intent
from shoalbook.assistant.clauses.intents import is_maintenance
from shoalbook.assistant.operations import AddReminderOp, Operation, RepeatRule
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import (
    DELIMITERS,
    Kind,
    Span,
    get_segment_before,
    has_any_kind,
    has_span,
    has_word,
    select_spans,
)

DEFAULT_TIME = time(9)
MAX_TITLE_LENGTH = 120
REPEAT_RULES: dict[int, RepeatRule] = {0: "none", 1: "daily", 7: "weekly"}
START_WORDS = ("starting", "from", "beginning", "start", "starts")
# A title neither starts nor ends with one of these.
TITLE_EDGE_KINDS = (
    *DELIMITERS,
    Kind.PREPOSITION,
    Kind.POLITE,
    Kind.SPEAKER,
    Kind.PLAN,
    Kind.ARTICLE,
)
TITLE_EDGE_WORDS = (
    "please",
    "pls",
    "thanks",
    "that",
    "about",
    "me",
    "starting",
    "beginning",
    "repeating",
    "recurring",
    "repeat",
    "hey",
    "ok",
    "okay",
)
# A reminder with one of these is about the tank of the clause before it.
BACK_REFERENCE_KINDS = (Kind.PRONOUN, Kind.DITTO)
TANK_TASK_KINDS = (Kind.WATER_CHANGE, Kind.CARE, Kind.READING, Kind.EVENT, Kind.AGE)


def get_repeat_days(clause: Clause) -> int:
    intervals = {span.time.repeat_days for span in clause.find_spans(Kind.TIME, "repeat")}
    if 0 in intervals:
        raise ClarificationError("unsupported_repeat")
    return max(intervals, default=0)


def get_first_occurrence(day: date, clock: time, step: timedelta, now: datetime) -> datetime:
    due_at = datetime.combine(day, clock, now.tzinfo)
    due_at += step if due_at <= now else timedelta()
    if due_at <= now:
        raise ClarificationError("past_due_date")
    return due_at


def get_start_days(times: list[Span], repeat_days: int, today: date) -> list[date]:
    days = [span for span in times if span.time.future_date]
    starts = [span for span in days if has_word(get_segment_before(span)[-2:], *START_WORDS)]
    # Today's weekday is next week for one reminder, but a repeating one may start today.
    return [
        today
        if repeat_days and span.time.past_date == today - timedelta(days=7)
        else span.time.future_date or today
        for span in starts or days
    ]


def find_schedule_spans(clause: Clause) -> list[Span]:
    """Return the times of the reminder. In "Friday to pack for Sunday", Sunday is the task's."""
    times = select_spans(clause.spans, Kind.TIME)
    if any(span.previous.label == "through" for span in times):
        raise ClarificationError("unsupported_end_date")
    days = select_spans(times, Kind.TIME, "day")
    links = (Kind.PREPOSITION, Kind.COMMA, Kind.CONJUNCTION, Kind.ARTICLE)
    if not days or days[0].find_previous(*links).kind is not Kind.REMIND:
        return times
    return [
        span
        for span in times
        if span not in days[1:] or span.find_previous(*links).kind is Kind.TIME
    ]


def take_due_times(clause: Clause, repeat_days: int, now: datetime) -> list[datetime]:
    clocks = take_clocks(clause)
    times = clause.consume_spans(find_schedule_spans(clause))
    if not (clocks or times) or clause.has_span(Kind.TIME, "vague"):
        raise ClarificationError("missing_due_date")
    if instants := [span.time.instant for span in times if span.time.instant]:
        return [
            get_first_occurrence(item.date(), item.timetz(), timedelta(), now) for item in instants
        ]
    part_of_day = get_part_of_day(clause)
    days = get_start_days(times, repeat_days, now.date())
    step = timedelta(days=repeat_days if days else 1)
    is_exact = bool(part_of_day) or any(
        span.time.clock and not span.time.is_clock_ambiguous for span in times
    )
    if clocks and not is_exact and not repeat_days and days in ([], [now.date()]):
        # "At 9", said at 7 p.m., is this evening.
        evening = datetime.combine(now.date(), clocks[0], now.tzinfo) + timedelta(hours=12)
        step = timedelta(hours=12) if clocks[0].hour < 12 and evening > now else step
    if not days:
        is_period_ahead = repeat_days > 1 and not clocks and not part_of_day
        days = [now.date() + timedelta(days=repeat_days if is_period_ahead else 0)]
    clocks = clocks or [PART_OF_DAY_TIMES.get(part_of_day, DEFAULT_TIME)]
    return list(
        dict.fromkeys(
            get_first_occurrence(day, clock, step, now) for day in days for clock in clocks
        )
    )


def is_title_edge(span: Span) -> bool:
    return span.kind in TITLE_EDGE_KINDS or span.text in TITLE_EDGE_WORDS


def is_part_of_request(span: Span, clause: Clause) -> bool:
    """Return whether the span is part of "set up a weekly reminder" or of a time."""
    if span in clause.consumed or span.kind is Kind.REMIND:
        return True
    content = (
        item
        for item in span.iterate_following()
        if not is_title_edge(item) and item.kind not in (Kind.TIME, Kind.ADD)
    )
    if span.kind in (Kind.ADD, Kind.SETTING):
        return has_span(islice(content, 1), Kind.REMIND)
    is_attached = span.following in clause.consumed or span.following.kind is Kind.REMIND
    return is_attached and is_title_edge(span)


def build_title(clause: Clause, state: SentenceState) -> str:
    """Return the keeper's words for the task, without the request and the time."""
    spans = list(
        dropwhile(
            is_title_edge, (span for span in clause.spans if not is_part_of_request(span, clause))
        )
    )
    while spans and is_title_edge(spans[-1]):
        spans.pop()
    runs: list[list[Span]] = []
    for span in spans:
        if runs and runs[-1][-1] is span.previous:
            runs[-1].append(span)
        else:
            runs.append([span])
    return capitalize_first(" ".join(map(state.get_source_text, runs)).replace(" ,", ","))


def take_reminder_tank_ids(clause: Clause, state: SentenceState) -> list[str]:
    tanks = clause.find_spans(Kind.TANK)
    if clause.has_span(Kind.MOVE) and len(tanks) == 2 and tanks[1].get_preposition() == "to":
        clause.consume_spans(tanks[1:])
    if (
        not tanks
        and not clause.has_span(Kind.QUANTIFIER, "all", "both")
        and not clause.has_span(Kind.TANK_NOUN)
    ):
        clause.take_spans(Kind.ROOM)
    if tank_ids := take_named_tank_ids(clause, state):
        return tank_ids
    if clause.has_span(Kind.BUY, "verb") or has_word(clause.spans, "order"):
        return []
    is_follow_up = has_any_kind(clause.spans, *TANK_TASK_KINDS) or has_word(
        clause.spans, "another", "next"
    )
    refers_back = has_any_kind(clause.spans, *BACK_REFERENCE_KINDS) or (
        is_follow_up and state.last_intent is not Intent.REMINDER
    )
    return [
        tank_id for tank_id in state.last_tank_ids if refers_back and tank_id in state.catalog.tanks
    ]


def find_task_clause(clause: Clause, state: SentenceState) -> Clause:
    """Return the clause that states the task: "remind me again in a week" has none of its own."""
    spans = [
        span
        for span in clause.spans
        if not is_part_of_request(span, clause) and not is_title_edge(span)
    ]
    if any(span.kind not in (Kind.TANK, Kind.FILLER, *BACK_REFERENCE_KINDS) for span in spans):
        return clause
    if clause is state.clauses[0]:
        raise ClarificationError("missing_task")
    return state.clauses[state.clauses.index(clause) - 1]


def is_maintenance_task(clause: Clause) -> bool:
    spans = [
        span
        for span in clause.spans
        if not span.matches(Kind.CARE, "treatment") and span.kind not in (Kind.ADD, Kind.NUMBER)
    ]
    return is_maintenance(spans) or clause.has_span(Kind.NUMBER, "percent")


def build_reminder(clause: Clause, state: SentenceState) -> list[Operation]:
    repeat_days = get_repeat_days(clause)
    due_times = take_due_times(clause, repeat_days, state.catalog.now)
    task = find_task_clause(clause, state)
    if task is clause:
        state.last_title = build_title(clause, state)
    elif task.intent is Intent.REMINDER:
        old_name, new_name = (
            state.get_source_text(select_spans(item.spans, Kind.TANK)) for item in (task, clause)
        )
        state.last_title = (
            state.last_title.replace(old_name, new_name)
            if old_name and new_name
            else state.last_title
        )
    else:
        state.last_title = capitalize_first(state.get_source_text(task.spans))
    state.last_tank_ids = take_reminder_tank_ids(clause, state) or (
        [] if task is clause else state.last_tank_ids
    )
    clause.consume_spans(clause.spans)
    repeat = REPEAT_RULES.get(repeat_days, "everyNDays")
    tank_ids: list[str | None] = [*state.last_tank_ids] or [None]
    return [
        AddReminderOp(
            tank_id=tank_id,
            title=state.last_title[:MAX_TITLE_LENGTH],
            due_at=due_at,
            repeat=repeat,
            every_n=repeat_days if repeat == "everyNDays" else None,
            creates_maintenance=is_maintenance_task(task),
        )
        for tank_id in tank_ids
        for due_at in due_times
    ]
