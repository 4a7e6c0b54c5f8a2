"""Builds `addReminder`."""

from datetime import date, datetime, time, timedelta

from shoalbook.assistant.builders.references import take_named_tank_ids
from shoalbook.assistant.builders.state import (
    PART_OF_DAY_TIMES,
    SentenceState,
    take_clocks,
    take_part_of_day,
)
from shoalbook.assistant.clauses.clause import Clause, Intent
from shoalbook.assistant.operations import AddReminderOp, Operation, RepeatRule
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.spans import DELIMITERS, Kind, Span, has_any_kind

DEFAULT_TIME = time(9)
MAX_TITLE_LENGTH = 120
REPEAT_RULES: dict[int, RepeatRule] = {0: "none", 1: "daily", 7: "weekly"}
TITLE_EDGE_KINDS = DELIMITERS | {
    Kind.PREPOSITION,
    Kind.POLITE,
    Kind.SPEAKER,
    Kind.PLAN,
    Kind.ARTICLE,
}
TITLE_EDGE_WORDS = frozenset(
    {
        "please",
        "pls",
        "thanks",
        "that",
        "about",
        "me",
        "starting",
        "start",
        "beginning",
        "repeating",
        "recurring",
        "repeat",
        "hey",
        "ok",
        "okay",
        "set",
        "add",
        "create",
        "new",
        "set up",
        "make",
    }
)


def get_repeat_days(clause: Clause) -> int:
    intervals = {span.time.repeat_days for span in clause.find(Kind.TIME, "repeat")}
    if 0 in intervals:
        raise ClarificationError("unsupported_repeat")
    return max(intervals, default=0)


def get_first_occurrence(day: date, clock: time, step_days: int, now: datetime) -> datetime:
    due_at = datetime.combine(day, clock, now.tzinfo)
    return due_at if due_at > now else due_at + timedelta(days=step_days)


def take_due_times(clause: Clause, repeat_days: int, now: datetime) -> list[datetime]:
    clocks = take_clocks(clause, accepts_bare_hour=True)
    times = clause.take(Kind.TIME)
    if (not clocks and not times) or any(span.label == "vague" for span in times):
        raise ClarificationError("missing_due_date")
    if instants := [span.time.instant for span in times if span.time.instant]:
        return instants
    has_clock = bool(clocks or take_part_of_day(clause))
    clocks = clocks or [PART_OF_DAY_TIMES.get(take_part_of_day(clause), DEFAULT_TIME)]
    days = [span for span in times if span.time.future_date]
    starts = [
        span
        for span in days
        if span.previous.text in ("starting", "from", "beginning", "start", "starts")
        or span.previous.previous.text == "starting"
    ]
    if not days:
        is_exact = any(span.time.clock and not span.time.is_clock_ambiguous for span in times)
        if has_clock and not (is_exact or repeat_days or take_part_of_day(clause)):
            # "At 9", said at 7 p.m., is this evening.
            clocks = [
                evening
                if clock.hour < 12
                and clock < now.time() < (evening := clock.replace(hour=clock.hour + 12))
                else clock
                for clock in clocks
            ]
        offset = repeat_days if repeat_days > 1 and not has_clock else 0
        return [
            get_first_occurrence(now.date() + timedelta(days=offset), clock, 1, now)
            for clock in clocks
        ]
    due_times: list[datetime] = []
    for span in starts or days:
        day = span.time.future_date or now.date()
        is_weekday_today = repeat_days and span.time.past_date == day - timedelta(days=14)
        for clock in clocks:
            if is_weekday_today:
                due_at = get_first_occurrence(now.date(), clock, 7, now)
            else:
                due_at = get_first_occurrence(day, clock, repeat_days, now)
            if (
                due_at <= now
                and not repeat_days
                and any(item.time.is_clock_ambiguous for item in times)
            ):
                due_at += timedelta(hours=12)
            if due_at <= now:
                raise ClarificationError("past_due_date")
            due_times.append(due_at)
    return list(dict.fromkeys(due_times))


def build_title(clause: Clause, state: SentenceState) -> str:
    """Return the keeper's words for the task, without "remind me" and the time."""
    spans = [
        span
        for span in clause.spans
        if span not in clause.consumed
        and span.kind is not Kind.REMIND
        and not (
            (span.kind is Kind.PREPOSITION or span.text in TITLE_EDGE_WORDS)
            and (span.following in clause.consumed or span.following.kind is Kind.REMIND)
        )
    ]
    while spans and (
        spans[0].kind in TITLE_EDGE_KINDS
        or spans[0].text
        in TITLE_EDGE_WORDS - {"set", "add", "start", "make", "set up", "create", "new"}
    ):
        spans.pop(0)
    keywords = clause.find(Kind.REMIND, "noun")
    while (
        keywords
        and spans
        and spans[0].start < keywords[0].start
        and spans[0].kind in (Kind.ADD, Kind.SETTING, Kind.ARTICLE)
    ):
        spans.pop(0)
    spans = spans[1:] if spans and spans[0].kind is Kind.PREPOSITION else spans
    while spans and (spans[-1].kind in TITLE_EDGE_KINDS or spans[-1].text in TITLE_EDGE_WORDS):
        spans.pop()
    runs: list[list[Span]] = []
    for span in spans:
        if runs and runs[-1][-1] is span.previous:
            runs[-1].append(span)
        else:
            runs.append([span])
    title = " ".join(state.get_source_text(run) for run in runs)
    return title[:1].upper() + title[1:MAX_TITLE_LENGTH]


def take_reminder_tank_ids(clause: Clause, state: SentenceState) -> list[str]:
    tanks = clause.find(Kind.TANK)
    if clause.has(Kind.MOVE) and len(tanks) == 2 and tanks[1].get_preposition() == "to":
        clause.consume(tanks[1:])
    if (
        not tanks
        and not clause.has(Kind.QUANTIFIER, "all", "both")
        and not clause.has(Kind.TANK_NOUN)
    ):
        clause.take(Kind.ROOM)
    tank_ids = take_named_tank_ids(clause, state)
    refers_back = has_any_kind(
        clause.spans,
        Kind.PRONOUN,
        Kind.DITTO,
        Kind.WATER_CHANGE,
        Kind.CARE,
        Kind.READING,
        Kind.EVENT,
        Kind.AGE,
    ) or any(span.text in ("another", "next") for span in clause.spans)
    if (
        tank_ids
        or not refers_back
        or (
            state.last_intent is Intent.REMINDER
            and not clause.has(Kind.PRONOUN)
            and not clause.has(Kind.DITTO)
        )
    ):
        return tank_ids
    return [tank_id for tank_id in state.last_tank_ids if tank_id in state.catalog.tanks]


def build_reminder(clause: Clause, state: SentenceState) -> list[Operation]:
    repeat_days = get_repeat_days(clause)
    due_times = take_due_times(clause, repeat_days, state.catalog.now)
    title = build_title(clause, state)
    has_task = any(
        span.kind
        not in TITLE_EDGE_KINDS
        | {Kind.TANK, Kind.DITTO, Kind.PRONOUN, Kind.FILLER, Kind.REMIND, Kind.ADD}
        for span in clause.spans
        if span not in clause.consumed
    )
    index = state.clauses.index(clause)
    source = clause if has_task or not index else state.clauses[index - 1]
    if source is not clause:
        title = (
            state.last_task
            if source.intent is Intent.REMINDER
            else state.get_source_text(source.spans)[:MAX_TITLE_LENGTH]
        )
    elif not has_task:
        raise ClarificationError("missing_task")
    tank_ids = take_reminder_tank_ids(clause, state) or (
        state.last_tank_ids if source is not clause else []
    )
    is_water_task = has_any_kind(source.spans, Kind.REPLACE) and (
        source.has(Kind.EQUIPMENT) or any(span.text == "water" for span in source.spans)
    )
    creates_maintenance = (
        is_water_task
        or source.has(Kind.CARE, "cleaning", "test")
        or has_any_kind(source.spans, Kind.WATER_CHANGE, Kind.READING)
    )
    clause.consume(clause.spans)
    state.last_tank_ids, state.last_task = tank_ids, title
    owner_ids: list[str | None] = [*tank_ids] or [None]
    repeat = REPEAT_RULES.get(repeat_days, "everyNDays")
    return [
        AddReminderOp(
            tank_id=tank_id,
            title=title or "Reminder",
            due_at=due_at,
            repeat=repeat,
            every_n=repeat_days if repeat == "everyNDays" else None,
            creates_maintenance=creates_maintenance,
        )
        for tank_id in owner_ids
        for due_at in due_times
    ]
